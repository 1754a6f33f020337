/** Offers the repeats and rounds that start at a place. Plain repeats are rounds of one swim. */
import { isTechniqueWork } from '../../../models/swim';
import { fit, MOST_LENGTHS_OUT, type Place } from './fit';
import { COST, edgeCost, offer, type Search, unevenness } from './search';

/** These bounds keep the search linear in the number of laps. */
const LONGEST_ROUND = { repeats: 24, steps: 6 };
const MOST_FLAWS = 8;

/** Small costs, which settle what distances alone leave open. */
const TIE_BREAK = { unevenness: 3, openEnd: 0.3, easyStart: 1.2, twoStrokes: 1.2, oddModel: 0.05 };

/** A round that starts in the middle of like repeats, at no change of pace, is likely out of step. */
const MID_RUN = { cost: 1.5, paceSlack: 0.06 };

/** Repeats are parted by pace later on. Here a jump in it only makes them yield a swim that another pattern wants. */
const JUMP = { least: 0.09, cost: 5, mostCost: 1.7 };
const EASY_BETWEEN = 0.1;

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
    { recorded, lengthCounts }: Search,
    start: number,
    period: number,
    slot: number,
    rounds: number,
): boolean {
    if ((rounds < 2 && period > 2) || lengthCounts[start + slot - 1] === lengthCounts[start + slot])
        return false;
    const first = (recorded[start] as Place).like;
    const between = (recorded[start + slot] as Place).like;
    if (lengthCounts.slice(start + slot, start + period).some((count) => count !== between.lengthCount))
        return false;

    const work = lengthCounts.slice(start, start + slot);
    const isShorter = between.lengthCount * (period - slot) <= work.reduce((sum, count) => sum + count);
    const isEasy = between.ease - first.ease > EASY_BETWEEN && !isTechniqueWork(first.stroke);
    if (rounds < 2) return isEasy && between.lengthCount < first.lengthCount;
    return (
        isEasy ||
        (isShorter &&
            (isTechniqueWork(between.stroke) || between.ease > first.ease - EASY_BETWEEN / 2) &&
            work.every((count) => count === first.lengthCount))
    );
}

/** A coach writes the work first, and the easy swim after it. */
function startsEasy(round: readonly Place[]): boolean {
    return (round[0]?.like.ease ?? 0) - (round[round.length - 1]?.like.ease ?? 0) > EASY_BETWEEN;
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
    const endsEasy = fellow.like.ease - first.like.ease > EASY_BETWEEN;
    return (endsEasy ? 0 : edgeCost(last, fellow)) + (isChancy ? TIE_BREAK.twoStrokes : 0);
}

/** Takes the `period` swims from `start` as the model round, and offers every count of rounds that follows it. */
function followRounds(search: Search, start: number, period: number, lineCost: number): void {
    const { recorded, costs, lengthCounts } = search;
    const places = start >= period ? roundBefore(search, start, period) : [];
    const shape = period === 1 ? 'repeats' : 'rounds';
    let cost = (costs[places[0]?.start ?? start] ?? 0) + lineCost;
    let support = 0;
    places.forEach((place) => {
        cost += place.cost;
        support += place.support;
    });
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
            cost += (unevenness(fellow, place) * TIE_BREAK.unevenness) / period;
            if (places.length === period)
                cost += edgeCost(fellow, place) > 0 || startsEasy(places) ? TIE_BREAK.easyStart : 0;
        } else {
            const jump = unevenness(fellow, place);
            if (jump > JUMP.least) cost += Math.min(JUMP.mostCost, jump * JUMP.cost);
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

/** A quick look at the distances alone: whether the swims from `start` come again, but for one flaw or an open end. */
function comesAgain(counts: readonly number[], start: number, period: number): boolean {
    const end = start + period;
    let index = start;
    while (index < end && counts[index] === counts[index + period]) index++;
    if (index === end || (period === 2 && index > start)) return true;

    const missing = (counts[index] ?? 0) - (counts[index + period] ?? Infinity);
    const next = counts[index + 1 < end ? index + 1 : start];
    if (missing === counts[index + period + 1])
        return index + 1 === end || next === counts[index + period + 2];
    const isLast = index + 1 === end && (period > 1 || (counts[index] ?? 0) > 8);
    return missing * missing <= MOST_LENGTHS_OUT ** 2 && (isLast || next === counts[index + period + 1]);
}

/** Whether the same round came just before, from where it has been followed already at no more cost. */
function isUnderWay({ lengthCounts: counts, costs }: Search, start: number, period: number): boolean {
    if (start < period || (costs[start] ?? 0) < (costs[start - period] ?? 0)) return false;
    for (let index = start; index < start + period; index++)
        if (counts[index] !== counts[index - period]) return false;
    return true;
}

function isMidRun({ lengthCounts: counts, recorded }: Search, index: number): boolean {
    if (index === 0 || counts[index - 1] !== counts[index]) return false;
    return (
        counts[index + 1] === counts[index] &&
        unevenness(recorded[index - 1] as Place, recorded[index] as Place) < MID_RUN.paceSlack
    );
}

export function offerRounds(search: Search, start: number): void {
    const counts = search.lengthCounts;
    const before = counts[start] ?? 0;
    const mayFollowMiscount = before > 8 && start > 0 && Math.abs((counts[start - 1] ?? 0) - before) === 1;
    if (!isUnderWay(search, start, 1) && (mayFollowMiscount || comesAgain(counts, start, 1)))
        followRounds(search, start, 1, COST.repeats);

    const limit = start + Math.min(LONGEST_ROUND.repeats, (counts.length - start + 1) >> 1);
    const change = search.nextChanges[start] ?? limit;
    const after = counts[change];
    for (let last = change, steps = 1; last < limit; last++) {
        if (counts[last] !== counts[last - 1] && ++steps > LONGEST_ROUND.steps) return;
        const period = last + 1 - start;
        // Most periods fail here: the first change of distance must come again, with at most one side of it flawed.
        const again = counts[change + period];
        const beforeAgain = counts[change + period - 1];
        if (again === beforeAgain || (again !== after && beforeAgain !== before)) continue;
        if (comesAgain(counts, start, period) && !isUnderWay(search, start, period))
            followRounds(
                search,
                start,
                period,
                COST.rounds +
                    steps * COST.step +
                    (isMidRun(search, start) || isMidRun(search, last + 1) ? MID_RUN.cost : 0),
            );
    }
}
