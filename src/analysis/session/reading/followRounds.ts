/** Follows a model round for as long as it comes again, and offers each count of rounds. */
import { fit, type Place } from './fit';
import { edgeCost, offer, type Search, unevenness } from './search';

/** Each flaw starts another search, so this bound keeps the whole linear in the number of laps. */
const MOST_FLAWS = 5;

/** Small costs, which settle what distances alone leave open. */
const TIE_BREAK = {
    unevenness: 3,
    openEnd: 0.3,
    easyStart: 1.2,
    twoStrokes: 1.2,
    pause: 1.2,
    oddModel: 0.05,
};

/** Repeats are parted by pace later on. Here a jump in it only makes them yield a swim that another pattern wants. */
const JUMP = { least: 0.09, cost: 5, mostCost: 1.7 };

/** Only the first rounds are compared, so that small differences never add up to a reason for another line. */
const ROUNDS_COMPARED = 6;
const EASY_BETWEEN = 0.1;
const PAUSE_SEC = 25;

export const isEasier = (a: Place, b: Place) => a.like.ease - b.like.ease > EASY_BETWEEN;

/** One of two like places has a far longer rest after it, as at the end of a set. */
export function pausesApart({ like: a }: Place, { like: b }: Place): boolean {
    return a.restSec !== null && b.restSec !== null && Math.abs(a.restSec - b.restSec) >= PAUSE_SEC;
}

/** A flawed round just before the model one, where taking it in is cheaper than writing it apart. */
function roundBefore({ recorded, costs }: Search, start: number, period: number): Place[] {
    const places: Place[] = [];
    let index = start;
    let cost = 0;
    for (let slot = period - 1; slot >= 0; slot--) {
        const model = recorded[start + slot] as Place;
        const place = fit(recorded, index - 1, -1, model.lengthCount, model.like);
        if (!place || (place.cost > 0 && cost > 0)) return [];
        places.push(place);
        index = place.start;
        cost += place.cost;
    }
    return cost > 0 && !places[period - 1]?.onlyInside && (costs[index] ?? 0) + cost < (costs[start] ?? 0)
        ? places.reverse()
        : [];
}

/**
 * The last round may lack its last step: at once where that is far easier than the first, and otherwise
 * where three rounds show it to be a shorter something between sets of one distance.
 */
function mayEndAt(
    { recorded, nextChanges }: Search,
    start: number,
    period: number,
    slot: number,
    rounds: number,
): boolean {
    const isLastStep =
        nextChanges[start + slot - 1] === start + slot && (nextChanges[start + slot] ?? 0) >= start + period;
    if (!isLastStep || (rounds < 2 && period > slot + 1)) return false;
    const first = (recorded[start] as Place).like;
    const between = (recorded[start + slot] as Place).like;
    const isEasy = between.ease - first.ease > EASY_BETWEEN && !first.isTechnique;
    if (rounds < 2) return isEasy && (period > 3 || between.lengthCount < first.lengthCount);
    const isShorter =
        nextChanges[start] === start + slot &&
        between.lengthCount * (period - slot) <= first.lengthCount * slot;
    return isEasy || (isShorter && (between.isTechnique || between.ease > first.ease - EASY_BETWEEN / 2));
}

/** What speaks against rounds ending here. Two rounds in different strokes are often chance. */
function endCost(places: readonly Place[], period: number): number {
    const first = places[0] as Place;
    const last = places[places.length - 1] as Place;
    const fellow = places[places.length - 1 - period] as Place;
    if (places.length % period > 0) return TIE_BREAK.openEnd + edgeCost(last, fellow);

    const isChancy =
        places.length === 2 * period &&
        last.like.stroke !== fellow.like.stroke &&
        first.like.stroke !== places[period]?.like.stroke;
    // The last of the easy swims between is often the easiest.
    const endsEasy = isEasier(fellow, first);
    const edge = endsEasy ? 0 : edgeCost(last, fellow);
    // A warm-up and a cool-down can look like one more round between them.
    const bothEdges = edge && edgeCost(first, places[period] as Place);
    const pause =
        last.like.restSec !== null &&
        places
            .slice(-period, -1)
            .some((place, slot) => pausesApart(place, places[places.length - 2 * period + slot] as Place));
    return edge + bothEdges + (pause ? TIE_BREAK.pause : 0) + (isChancy ? TIE_BREAK.twoStrokes : 0);
}

/** Takes the `period` swims from `start` as the model round, and offers every count of rounds that follows it. */
export function followRounds(search: Search, start: number, period: number, lineCost: number): void {
    const { recorded, costs, lengthCounts } = search;
    const places = start >= period ? roundBefore(search, start, period) : [];
    const shape = period === 1 ? 'repeats' : 'rounds';
    let cost = (costs[places[0]?.start ?? start] ?? 0) + lineCost;
    let support = 0;
    for (let slot = 0; slot < places.length; slot++) {
        cost += places[slot]?.cost ?? 0;
        support += places[slot]?.support ?? 0;
    }
    for (let slot = 0; slot < period; slot++) places.push(recorded[start + slot] as Place);
    if (places.length > period && support >= 0) offer(search, cost, shape, places, period);

    for (let slot = 0, flaws = 0, index = start + period; flaws <= MOST_FLAWS;) {
        const { lengthCount } = recorded[start + slot] as Place;
        const fellow = places[places.length - period] as Place;
        const isExact = lengthCounts[index] === lengthCount;
        const place = isExact ? recorded[index] : fit(recorded, index, 1, lengthCount, fellow.like);
        if (!place || (place.cost > 0 && support < 0)) return;
        if (place.cost > 0) {
            flaws++;
            cost += place.cost + (fellow.like.distance % 100 > 0 ? TIE_BREAK.oddModel : 0);
        } else if (period > 1) {
            if (places.length < period * ROUNDS_COMPARED)
                cost += (unevenness(fellow, place) * TIE_BREAK.unevenness) / period;
            if (
                places.length < 2 * period &&
                slot > 0 &&
                pausesApart(places[slot - 1] as Place, places[places.length - 1] as Place)
            )
                cost += TIE_BREAK.pause;
            // A coach writes the work first, and the easy swim after it.
            if (places.length === period)
                cost +=
                    edgeCost(fellow, place) > 0 || isEasier(fellow, places[period - 1] as Place)
                        ? TIE_BREAK.easyStart
                        : 0;
        } else {
            const jump = Math.abs(fellow.like.ease - place.like.ease);
            if (jump > JUMP.least && fellow.cost === 0) cost += Math.min(JUMP.mostCost, jump * JUMP.cost);
        }
        support += place.support;
        index = place.end;
        places.push(place);
        slot = (slot + 1) % period;

        if (support < 0) continue;
        if (period === 1) {
            if (!place.onlyInside) offer(search, cost, shape, places, period);
        } else if (slot === 0 || mayEndAt(search, start, period, slot, Math.floor(places.length / period))) {
            offer(search, cost + endCost(places, period), shape, places, period);
        }
    }
}
