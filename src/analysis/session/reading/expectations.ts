/** The distance that the swims around a lap expect of it: by the same neighbours elsewhere, or as a rung. */
import type { MeasuredRepeat, Repeats } from './repeats';

/** How many swims away a like one is looked for, and how many of its neighbours are compared on each side. */
const VIEW = { swims: 12, neighbours: 2 };

/** A swimmer loses count by at most this share of a swim. */
const LOSES_COUNT_BY = 1 / 7;
export const PACE = { same: 0.03, slack: 0.08, unlikely: 0.1, odd: 0.17, absurd: 0.3 };
const CUT = { longestStumbleSec: 8, longestScrap: 2 };

/** How many more neighbours must expect the other distance than expect the recorded one. */
const NEEDED = { absurd: 0, plain: 1, likely: 2, bold: 3 };

/** A lap that this many neighbours expect stands as recorded. */
const SETTLED = 2;

/** How many of the neighbours of `first` to `last` come again around `other`, in that order or mirrored. */
function matchesAround(counts: readonly number[], first: number, last: number, other: number): number {
    let most = 0;
    for (let way = 1; way >= -1; way -= 2) {
        let matches = 0;
        for (let side = 1; side >= -1; side -= 2) {
            const edge = side > 0 ? last : first;
            for (let step = side; step * side <= VIEW.neighbours; step += side, matches++) {
                const there = other + way * step;
                if (edge + step < 0 || there < 0) break;
                const count = counts[there >= first && there <= last ? other : there];
                if (count === undefined || counts[edge + step] !== count || there === edge + step) break;
            }
        }
        // Mirrored neighbours come by chance more often.
        if (way < 0) matches--;
        if (matches > most) most = matches;
    }
    return most;
}

/** In how many ways a count there would be a rung among its neighbours. */
function rungsAround(counts: readonly number[], first: number, last: number, count: number): number {
    const before = first > 0 ? (counts[first - 1] as number) : NaN;
    const after = counts[last + 1] ?? NaN;
    const down = count - before;
    const up = after - count;
    // Rungs are multiples of their step: 200, 300, 400, and not 50, 125, 200.
    let rungs = down === up && count % up === 0 ? 1 : 0;
    for (
        let step = 2;
        step <= first && step < 5 && count % down === 0 && counts[first - step] === count - step * down;
        step++
    )
        rungs++;
    for (let step = 2; count % up === 0 && step < 5 && counts[last + step] === count + step * up; step++)
        rungs++;
    return rungs;
}

/** Few boards ask for a swim that ends at the far wall of a short pool. */
const isOddDistance = (count: number, { distance, lengthCount }: MeasuredRepeat) =>
    count % 2 > 0 && distance < 50 * lengthCount ? 1 : 0;

/** Either the watch miscounted, and the time is as expected, or the swimmer did, and the pace is. */
function neededToRecount(repeat: MeasuredRepeat, count: number, like: MeasuredRepeat, usualEase: number) {
    const own = repeat.lengthCount;
    const gap = Math.abs(repeat.logPace - like.logPace);
    const gapIfRecounted = Math.abs(repeat.logPace - like.logPace + Math.log(own / count));
    const losesAHundred =
        repeat.distance > 100 && repeat.distance % 100 === 0 && ((repeat.distance * count) / own) % 100 > 0;
    const evens = losesAHundred ? -1 : isOddDistance(own, repeat) - isOddDistance(count, repeat);
    if (gapIfRecounted >= Math.min(gap / 2, Math.max(PACE.slack, gap / 4)))
        return Math.abs(own - count) <= count * LOSES_COUNT_BY && gap < PACE.slack
            ? NEEDED.bold - evens
            : Infinity;

    const oddness = Math.abs(repeat.ease - usualEase) - Math.abs(like.ease - usualEase);
    if (losesAHundred && oddness < PACE.same) return Infinity;
    // A slow lap may simply have been an easy one.
    if (own < count && oddness < PACE.absurd) {
        const makesAHundred =
            count === own + 1 && repeat.distance > 100 && ((repeat.distance * count) / own) % 100 === 0
                ? 1
                : evens;
        return (oddness > -PACE.slack && count > 3 ? NEEDED.bold - makesAHundred : NEEDED.bold + 1) - evens;
    }
    if (oddness > PACE.odd) return oddness > PACE.absurd ? NEEDED.absurd : NEEDED.plain - Math.min(0, evens);
    return (oddness > -PACE.slack && count > 3 ? NEEDED.likely : NEEDED.bold + 1) - evens;
}

/** Two laps may be one swim where their pace is right. If the rest between is unknown, one must be a mere scrap. */
function neededToRejoin(a: MeasuredRepeat, b: MeasuredRepeat, like: MeasuredRepeat): number {
    const shorter = Math.min(a.lengthCount, b.lengthCount);
    const mayBeOneSwim =
        (a.restSec === null ? shorter <= CUT.longestScrap : a.restSec <= CUT.longestStumbleSec) &&
        (shorter === 1 ||
            a.stroke === b.stroke ||
            (a.restSec !== null && (a.stroke === 'mixed' || b.stroke === 'mixed')) ||
            [a, b].every(({ stroke }) => stroke === 'free' || stroke === 'mixed')) &&
        a.isTechnique === b.isTechnique &&
        Math.abs(a.logPace - b.logPace) < PACE.odd &&
        Math.abs(Math.log((a.timeSec + b.timeSec) / (a.distance + b.distance)) - like.logPace) < PACE.slack;
    if (!mayBeOneSwim) return Infinity;
    return NEEDED.bold - isOddDistance(a.lengthCount, a) * isOddDistance(b.lengthCount, b);
}

/** A reading of the repeats from one up to `last` as a swim of `count` lengths that resembles `like`. */
export interface Reading {
    count: number;
    last: number;
    like: MeasuredRepeat;
    support: number;
}

interface Search {
    repeats: Repeats;
    counts: readonly number[];
    usualEase: number;
}

/** Keeps the reading of a repeat as `count` lengths, alone or with the next, if it is the best so far. */
function consider(
    { repeats, counts, usualEase }: Search,
    index: number,
    count: number,
    other: number,
    best: Reading,
) {
    const repeat = repeats[index] as MeasuredRepeat;
    const like = repeats[other] as MeasuredRepeat;
    if (like.isTechnique !== repeat.isTechnique || !like.trusted) return;
    const next = repeats[index + 1];
    const alone =
        Math.abs(count - repeat.lengthCount) > 2 ? Infinity : neededToRecount(repeat, count, like, usualEase);
    const together =
        next && next !== like && count === repeat.lengthCount + next.lengthCount
            ? neededToRejoin(repeat, next, like)
            : Infinity;
    for (let last = index, needed = alone; last <= index + 1; last++, needed = together) {
        if (needed === Infinity) continue;
        const matches = like.lengthCount === count ? matchesAround(counts, index, last, other) : -1;
        const rungs = rungsAround(counts, index, last, count);
        const support = (rungs > 0 ? Math.max(matches, rungs) + (matches > 0 ? 1 : 0) : matches) - needed;
        if (support > best.support) Object.assign(best, { count, last, like, support });
    }
}

/** What its neighbours expect of a repeat, where they expect it more than what was recorded. */
export function expectedAt(search: Search, index: number): Reading | null {
    const { repeats, counts, usualEase } = search;
    const repeat = repeats[index] as MeasuredRepeat;
    const own = repeat.lengthCount;
    const start = index > VIEW.swims ? index - VIEW.swims : 0;
    const end = Math.min(counts.length, index + VIEW.swims);
    let support = rungsAround(counts, index, index, own);
    for (
        let other = counts.indexOf(own, start);
        other >= 0 && other < end && support < SETTLED;
        other = counts.indexOf(own, other + 1)
    )
        if (
            other !== index &&
            Math.abs((repeats[other] as MeasuredRepeat).logPace - repeat.logPace) < PACE.odd
        )
            support = Math.max(support, matchesAround(counts, index, index, other));
    const isOdd = Math.abs(repeat.ease - usualEase) > PACE.odd;
    if (support >= SETTLED && !isOdd) return null;

    const best = { count: own, last: index, like: repeat, support: support - 0.5 };
    const next = counts[index + 1] ?? NaN;
    const mostOut = isOdd || own * LOSES_COUNT_BY > 1.5 ? 2 : own > 2 ? 1 : 0;
    for (let other = start; other < end; other++) {
        const out = (counts[other] as number) - own;
        if (out === next || (out !== 0 && out <= mostOut && out >= -mostOut))
            consider(search, index, own + out, other, best);
    }
    for (const out of own > 2 ? [-1, 1, next] : [next])
        if (own + out > 0 && rungsAround(counts, index, out > 1 ? index + 1 : index, own + out) > 0)
            consider(search, index, own + out, nearestRung(search, index, own + out), best);
    return best.count === own ? null : best;
}

/** The neighbour that is nearer in distance. */
function nearestRung({ counts }: Search, index: number, count: number): number {
    const [before = Infinity, after = Infinity] = [counts[index - 1], counts[index + 1]];
    return Math.abs(before - count) <= Math.abs(after - count) ? index - 1 : index + 1;
}

/** Boards ask for whole 100s, and a shorter lap was not cut from its neighbour if that is as long or itself whole. */
export function isAsExpected({ distance, restSec }: MeasuredRepeat, next?: MeasuredRepeat): boolean {
    if (restSec !== null && restSec <= CUT.longestStumbleSec) return false;
    if (distance % 100 === 0)
        return !next || next.distance % 50 === 0 || (next.lengthCount === 1 && next.stroke !== 'free');
    return next?.distance === distance || (distance <= 50 && (!next || next.distance % 100 === 0));
}
