/** Offers the ladders and pyramids whose way is set by two neighbours: by their difference, or by doubling. */
import { fit, type Place } from './fit';
import { COST, edgeCost, offer, type Search, unevenness } from './search';

const RUNGS = { least: 3, most: 20, mostBefore: 2 };

/** Three distances fall in a row by chance often enough, so a ladder must be swum at about one effort. */
const UNEVENNESS = { slack: 0.05, cost: 45 };

/** A rung beside repeats of its own distance belongs to the ladder, unless its pace says otherwise. */
const RUNG_CREDIT = { each: 0.15, mostRungs: 6 };

function offerRungs(search: Search, shape: 'ladder' | 'pyramid', rungs: readonly Place[]): void {
    const first = rungs[0] as Place;
    const isTechnique = first.like.isTechnique;
    let flaws = first.cost;
    let uneven = 0;
    // The rungs that set its way prove little.
    let support = first.support - 1;
    for (let index = 1; index < rungs.length; index++) {
        const rung = rungs[index] as Place;
        if (rung.like.isTechnique !== isTechnique) return;
        flaws += rung.cost;
        support += rung.support;
        uneven += Math.max(0, unevenness(rungs[index - 1] as Place, rung) - UNEVENNESS.slack);
    }
    if (support < (first.end - first.start > 1 ? 1 : 0)) return;

    const written =
        COST[shape] - RUNG_CREDIT.each * Math.min(rungs.length - RUNGS.least, RUNG_CREDIT.mostRungs);
    const edges = edgeCost(first, rungs[1] as Place) + edgeCost(rungs.at(-1) as Place, rungs.at(-2) as Place);
    const cost = written + flaws + edges + (uneven * UNEVENNESS.cost) / (rungs.length - 1);
    offer(search, (search.costs[first.start] ?? 0) + cost, shape, rungs);
}

/** Adds a rung after the last (1) or before the first (-1), and tells whether one fitted. */
function addRung({ recorded }: Search, rungs: Place[], direction: 1 | -1, lengthCount: number): boolean {
    const { start, end, like } = rungs[direction > 0 ? rungs.length - 1 : 0] as Place;
    const place =
        Number.isInteger(lengthCount) &&
        fit(recorded, direction > 0 ? end : start - 1, direction, lengthCount, like);
    if (place) rungs.splice(direction > 0 ? rungs.length : 0, 0, place);
    return Boolean(place);
}

/** The same rung again, or the one before, is the turn of a pyramid and no miscount, unless the ladder then goes on. */
function isTurning(
    { lengthCounts: counts }: Search,
    rungs: readonly Place[],
    lengthsAt: (rung: number) => number,
): boolean {
    const { end } = rungs[rungs.length - 1] as Place;
    if (counts[end] !== lengthsAt(rungs.length - 1) && counts[end] !== lengthsAt(rungs.length - 2))
        return false;
    const further = lengthsAt(rungs.length + 1);
    return counts[end + 1] !== further && counts[end + 2] !== further;
}

function followLadder(search: Search, start: number, lengthsAt: (rung: number) => number): void {
    const rungs = search.recorded.slice(start, start + 2);
    while (
        rungs.length < RUNGS.most &&
        !isTurning(search, rungs, lengthsAt) &&
        addRung(search, rungs, 1, lengthsAt(rungs.length))
    );
    const next = search.lengthCounts[(rungs[rungs.length - 1] as Place).end];
    const top = lengthsAt(rungs.length - 1);
    let earlier = 0;
    while (earlier < RUNGS.mostBefore && addRung(search, rungs, -1, lengthsAt(-earlier - 1))) earlier++;
    if (rungs.length < RUNGS.least) return;

    const height = rungs.length;
    if (next === top) addRung(search, rungs, 1, top);
    const turn = rungs.length;
    let down = height - 2;
    while (down >= 0 && addRung(search, rungs, 1, (rungs[down] as Place).lengthCount)) down--;

    // Its first rung may rather end the line before, and its last start the line after.
    for (let from = 0; from <= earlier + 1 && height - from >= RUNGS.least; from++) {
        for (let to = from + RUNGS.least; to <= height; to++)
            if (to >= height - 1 || rungs[to]?.cost) offerRungs(search, 'ladder', rungs.slice(from, to));
        const end = turn + height - 1 - from;
        if (end <= rungs.length) offerRungs(search, 'pyramid', rungs.slice(from, end));
    }
}

/** A quick look at the distances alone, for one more rung near where a flaw might have pushed it, or a way back. */
function mayClimb(counts: readonly number[], start: number, a: number, b: number): boolean {
    const step = b - a;
    const next = counts[start + 2] ?? 0;
    const previous = start > 0 ? (counts[start - 1] ?? 0) : -Infinity;
    return (
        Math.abs(next - b - step) <= 1 ||
        (next === a && counts[start + 3] === a - step) ||
        counts[start + 3] === b + 2 * step ||
        counts[start + 4] === b + 2 * step ||
        (start > 1 && counts[start - 2] === a - 2 * step) ||
        (Math.abs(previous - a + step) === 1 && (next === a || next === b))
    );
}

/** Three swims double by chance too often, so there must be a fourth, or a way back. */
function doubles(counts: readonly number[], start: number, a: number, b: number): boolean {
    const third = (b * b) / a;
    if ((b !== 2 * a && a !== 2 * b) || counts[start + 2] !== third) return false;
    const fourth = counts[start + 3];
    return (
        fourth === (third * b) / a ||
        (fourth === b && counts[start + 4] === a) ||
        (fourth === third && counts[start + 5] === a)
    );
}

export function offerLadders(search: Search, start: number): void {
    const counts = search.lengthCounts;
    const a = counts[start] ?? 0;
    const b = counts[start + 1] ?? a;
    const step = b - a;
    // Rungs are multiples of their step: 200, 300, 400, and not 500, 300, 100.
    if (step === 0 || a % step !== 0) return;
    const isUnderWay = start > 0 && counts[start - 1] === a - step;
    if (!isUnderWay && mayClimb(counts, start, a, b)) followLadder(search, start, (rung) => a + step * rung);
    if (doubles(counts, start, a, b)) followLadder(search, start, (rung) => a * (b / a) ** rung);
}
