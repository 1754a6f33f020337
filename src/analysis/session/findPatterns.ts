/** Finds the cheapest way to write a run of repeats, by dynamic programming over their distances. */
import type { Shape } from '../../models/session';
import type { Pool } from '../../models/swim';
import { fit, type Place, repeatAt } from './fit';
import type { MeasuredRepeat } from './repeats';

export interface Pattern {
    shape: Shape;
    repeats: MeasuredRepeat[];
    /** How many repeats make a round. Without it they are all one round. */
    period?: number;
}

/** What each thing costs to write. `unevenness` is for each unit of difference in pace between like swims. */
const COST = {
    single: 2,
    repeats: 2.2,
    ladder: 3,
    pyramid: 3.2,
    rounds: 2,
    step: 1,
    openEnd: 0.4,
    unevenness: 3,
};

/** Flaws must be earned: this much of their cost is allowed for each swim that bears the pattern out. */
const FLAW_ALLOWANCE = 1.5;

/** These bounds keep the search linear in the number of laps. */
const LONGEST_ROUND = { repeats: 24, steps: 6 };
const RUNGS = { least: 3, most: 20 };

/** The cheapest writing of the repeats before an index, by its last pattern. */
interface Writing {
    cost: number;
    shape: Shape;
    period: number;
    places: readonly Place[];
    /** The part of `places` that the pattern takes. */
    from: number;
    to: number;
}

class Search {
    readonly cheapest: Writing[] = [];
    /** The least cost at which rounds of a period have run on through an index. Starting there for more is futile. */
    private readonly passing = new Map<number, number>();
    private readonly counts: number[];

    constructor(private readonly repeats: readonly MeasuredRepeat[]) {
        this.counts = repeats.map((repeat) => repeat.lengthCount);
        const exact = repeats.map((like, start): Place => ({
            start,
            end: start + 1,
            lengthCount: like.lengthCount,
            like,
            cost: 0,
        }));
        for (let start = 0; start < repeats.length; start++) {
            this.offer(this.costUpTo(start) + COST.single, 'single', 0, exact, start, start + 1);
            this.tryRounds(exact, start);
            this.tryLadders(exact, start);
        }
    }

    private costUpTo(index: number): number {
        return index === 0 ? 0 : (this.cheapest[index]?.cost ?? Infinity);
    }

    private offer(cost: number, shape: Shape, period: number, places: Place[], from: number, to: number) {
        const end = places[to - 1]?.end ?? 0;
        if (cost < this.costUpTo(end)) this.cheapest[end] = { cost, shape, period, places, from, to };
    }

    /** Plain repeats are rounds of one swim. A longer round is tried where its first change of distance recurs. */
    private tryRounds(exact: Place[], start: number) {
        const { counts } = this;
        this.followRounds(exact.slice(start, start + 1), COST.repeats);

        const longest = Math.min(LONGEST_ROUND.repeats, (counts.length - start + 2) >> 1);
        let steps = 1;
        let change = 0;
        for (let period = 2; period <= longest; period++) {
            const last = start + period - 1;
            if (counts[last] !== counts[last - 1]) {
                if (++steps > LONGEST_ROUND.steps) return;
                change ||= last;
            }
            if (change === 0) continue;
            if (
                counts[change + period] === counts[change] ||
                counts[change + period - 1] === counts[change - 1]
            )
                this.followRounds(exact.slice(start, last + 1), COST.rounds + steps * COST.step);
        }
    }

    /** A flawed round just before the model one, where taking it in is cheaper than writing it apart. */
    private roundBefore(model: readonly Place[], start: number): { places: Place[]; cost: number } | null {
        const places: Place[] = [];
        let index = start;
        let cost = 0;
        while (places.length < model.length) {
            const { lengthCount, like } = model[model.length - 1 - places.length] as Place;
            const place = fit(this.repeats, index - 1, -1, lengthCount, like);
            if (!place) return null;
            places.unshift(place);
            index = place.start;
            cost += place.cost;
        }
        return cost > 0 && this.costUpTo(index) + cost < this.costUpTo(start) ? { places, cost } : null;
    }

    private followRounds(model: Place[], lineCost: number) {
        const period = model.length;
        const { start } = model[0] as Place;
        const before = this.roundBefore(model, start);
        let flaws = before?.cost ?? 0;
        let cost = this.costUpTo(before?.places[0]?.start ?? start) + lineCost;
        const passingKey = (index: number) => index * (LONGEST_ROUND.repeats + 1) + period;
        if ((this.passing.get(passingKey(start)) ?? Infinity) <= cost + flaws) return;

        const places = before ? [...before.places, ...model] : [...model];
        const shape = period === 1 ? 'repeats' : 'rounds';
        const lastStep = startOfLastStep(model);
        let allowance = FLAW_ALLOWANCE;
        let index = start + period;
        for (let slot = 0; ; slot = (slot + 1) % period) {
            const { lengthCount, like } = model[slot] as Place;
            const place = fit(this.repeats, index, 1, lengthCount, like);
            if (!place) return;
            if (place.cost === 0) {
                if (slot === 0 && flaws <= allowance) this.passing.set(passingKey(index), cost + flaws);
                allowance += FLAW_ALLOWANCE;
                if (period > 1)
                    cost += this.unevenness(places[places.length - period], place) / Math.sqrt(period);
            }
            flaws += place.cost;
            index = place.end;
            places.push(place);
            if (flaws > allowance + 2 * FLAW_ALLOWANCE) return;
            if (flaws > allowance) continue;

            if (slot === period - 1) this.offer(cost + flaws, shape, period, places, 0, places.length);
            else if (slot === lastStep - 1 && mayLackLastStep(model, lastStep, places.length))
                this.offer(cost + flaws + COST.openEnd, shape, period, places, 0, places.length);
        }
    }

    private unevenness(a: Place | undefined, b: Place): number {
        const gap = (this.repeats[a?.start ?? b.start]?.ease ?? 0) - (this.repeats[b.start]?.ease ?? 0);
        return Math.abs(gap) * COST.unevenness;
    }

    /** Two neighbours set a ladder's way: by their difference, or by doubling or halving. */
    private tryLadders(exact: Place[], start: number) {
        const { counts } = this;
        const [a = 0, b = a] = [counts[start], counts[start + 1]];
        if (a === b) return;
        const step = b - a;
        if (
            counts[start - 1] !== a - step &&
            (counts[start + 2] === b + step ||
                counts[start + 3] === b + 2 * step ||
                counts[start - 2] === a - 2 * step ||
                Math.abs(step) > 2)
        )
            this.followLadder(exact.slice(start, start + 2), (rung) => a + step * rung);
        if ((b === 2 * a || a === 2 * b) && counts[start + 2] === (b * b) / a)
            this.followLadder(exact.slice(start, start + 2), (rung) => a * (b / a) ** rung);
    }

    private followLadder(rungs: Place[], lengthsAt: (rung: number) => number) {
        const { like } = rungs[0] as Place;
        const next = (edge: Place, direction: 1 | -1, lengthCount: number) =>
            Number.isInteger(lengthCount)
                ? fit(this.repeats, direction > 0 ? edge.end : edge.start - 1, direction, lengthCount, like)
                : null;

        for (
            let place;
            rungs.length < RUNGS.most && (place = next(rungs.at(-1) as Place, 1, lengthsAt(rungs.length)));
        )
            rungs.push(place);
        // The first two rungs on a pyramid's way down may add up to one more on the way up.
        const highest = rungs.at(-1) as Place;
        if (highest.end - highest.start > 1) rungs.pop();
        let earlier = 0;
        for (
            let place;
            earlier < 2 && (place = next(rungs[0] as Place, -1, lengthsAt(-earlier - 1)));
            earlier++
        )
            rungs.unshift(place);
        if (rungs.length < RUNGS.least) return;

        const top = rungs.length - 1;
        const secondTop = next(rungs[top] as Place, 1, (rungs[top] as Place).lengthCount);
        if (secondTop?.cost === 0) rungs.push(secondTop);
        const turn = rungs.length;
        for (let rung = top - 1, place; rung >= 0; rung--) {
            if (!(place = next(rungs.at(-1) as Place, 1, (rungs[rung] as Place).lengthCount))) break;
            rungs.push(place);
        }

        // Its first rung may rather end the line before, and its last start the line after.
        for (let from = 0; from <= earlier + 1 && top + 1 - from >= RUNGS.least; from++) {
            this.offerRungs('ladder', rungs, from, top + 1);
            if (top - from >= RUNGS.least) this.offerRungs('ladder', rungs, from, top);
            if (turn + top - from <= rungs.length) this.offerRungs('pyramid', rungs, from, turn + top - from);
        }
    }

    private offerRungs(shape: 'ladder' | 'pyramid', rungs: Place[], from: number, to: number) {
        let flaws = 0;
        let allowance = -FLAW_ALLOWANCE;
        let cost = this.costUpTo(rungs[from]?.start ?? 0) + COST[shape];
        rungs.slice(from, to).forEach((rung, index, taken) => {
            flaws += rung.cost;
            if (rung.cost > 0) return;
            allowance += FLAW_ALLOWANCE;
            cost += this.unevenness(taken[index - 1], rung);
        });
        if (flaws <= allowance) this.offer(cost + flaws, shape, 0, rungs, from, to);
    }
}

function startOfLastStep(round: readonly Place[]): number {
    let index = round.length - 1;
    while (index > 0 && round[index - 1]?.lengthCount === round[index]?.lengthCount) index--;
    return index;
}

/** A round's last step may come only between rounds: when it is far easier, or when three rounds show as much. */
function mayLackLastStep(model: readonly Place[], lastStep: number, filled: number): boolean {
    const [first, last] = [model[0]?.like, model[lastStep]?.like];
    if (!first || !last) return false;
    const isEasier = last.ease - first.ease > 0.1 && last.lengthCount < first.lengthCount;
    return isEasier || filled > 2 * model.length;
}

/** The patterns cover the repeats, in order. */
export function findPatterns(repeats: readonly MeasuredRepeat[], pool: Pool): Pattern[] {
    const { cheapest } = new Search(repeats);
    const patterns: Pattern[] = [];
    for (let writing = cheapest[repeats.length]; writing;) {
        const { shape, period } = writing;
        const places = writing.places.slice(writing.from, writing.to);
        patterns.push({
            shape,
            repeats: places.map((place) => repeatAt(place, repeats, pool)),
            period: shape === 'rounds' ? period : undefined,
        });
        writing = cheapest[places[0]?.start ?? 0];
    }
    return patterns.reverse();
}
