/** Distances that step up or down. */
import type { Distances, Pattern } from './findPatterns';
import type { MeasuredRepeat } from './repeats';

const LEAST_RUNGS = 3;

/** What lies between rungs is no longer than they are, unless it is this much easier. */
const STANDS_APART = 0.08;

/** Single swims that step evenly or double, and perhaps come all the way back. The top may be swum twice. */
export function ladderAt({ repeats, counts }: Distances, start: number): Pattern | null {
    const a = counts[start] as number;
    const b = counts[start + 1] as number;
    if (a === b) return null;
    const doubles = (b === 2 * a || a === 2 * b) && counts[start + 2] === (b * b) / a;
    let top = start + 1;
    while (
        counts[top + 1] === (doubles ? ((counts[top] as number) * b) / a : (counts[top] as number) + b - a)
    )
        top++;
    if (top === start + 1) return null;
    // Its last rung is not the first of a set of repeats.
    if (
        counts[top + 1] === counts[top] &&
        counts[top + 2] === counts[top] &&
        repeats[top]?.stroke === repeats[top + 1]?.stroke &&
        Math.abs((repeats[top]?.ease ?? 0) - (repeats[top + 1]?.ease ?? 0)) < STANDS_APART
    )
        top--;
    const rungs = top - start + 1;
    // Three distances double by chance too often, unless they had one effort.
    if (
        rungs < LEAST_RUNGS ||
        (doubles &&
            rungs === LEAST_RUNGS &&
            Math.abs((repeats[top] as MeasuredRepeat).ease - (repeats[start] as MeasuredRepeat).ease) >
                STEP.effort)
    )
        return null;

    let end = counts[top + 1] === counts[top] ? top + 2 : top + 1;
    let down = top - 1;
    for (; down >= start && counts[end] === counts[down]; down--) end++;
    return down < start
        ? { shape: 'pyramid', repeats: repeats.slice(start, end) }
        : { shape: 'ladder', repeats: repeats.slice(start, top + 1) };
}

/** Neighbouring steps are alike in size and effort. */
const STEP = { mostRatio: 2.5, mostSizeRatio: 3, effort: 0.11 };

const ratio = (a: number, b: number) => (a > b ? a / b : b / a);

/** Whether the run at `next` may follow the one at `last` in a ladder that goes one `way`. */
function isNextStep({ repeats, ends }: Distances, last: number, next: number, way: number): boolean {
    const a = repeats[last] as MeasuredRepeat;
    const b = repeats[next];
    if (!b || a.isTechnique !== b.isTechnique || (b.lengthCount - a.lengthCount) * way < 0) return false;
    if (ratio(a.lengthCount, b.lengthCount) > STEP.mostRatio) return false;
    const end = ends[next] as number;
    const effortGap =
        (repeats[(last + next) >> 1] as MeasuredRepeat).ease -
        (repeats[(next + end) >> 1] as MeasuredRepeat).ease;
    return (
        Math.abs(effortGap) <= STEP.effort &&
        ratio((next - last) * a.lengthCount, (end - next) * b.lengthCount) <= STEP.mostSizeRatio
    );
}

/** Runs that go one way, as 6 × 150, 6 × 100, 6 × 50 do, or there and back. Each keeps its own line if it has a typed send-off. */
export function stepsAt(distances: Distances, start: number): Pattern | null {
    const { repeats, counts, ends } = distances;
    let top = start;
    let end = ends[start] as number;
    const way = (counts[end] as number) - (counts[start] as number);
    if (((counts[ends[end] as number] as number) - (counts[end] as number)) * way < 0) return null;
    let steps = 1;
    for (; isNextStep(distances, top, end, way) && !repeats[end]?.swum[0].sendOffSec; steps++)
        end = ends[(top = end)] as number;
    if (steps < LEAST_RUNGS || repeats[start]?.swum[0].sendOffSec) return null;

    let back = 0;
    while (top - back > start && counts[end + back] === counts[top - back - 1]) back++;
    return top - back === start
        ? { shape: 'pyramid', repeats: repeats.slice(start, end + back) }
        : { shape: 'ladder', repeats: repeats.slice(start, end) };
}

/** Rungs of changing distance with the same swims between each: 400, 100, 2 × 300, 100, 3 × 200. Only single ones may turn. */
export function spacedAt({ repeats, counts, ends }: Distances, start: number): Pattern | null {
    const second = ends[start] as number;
    const third = ends[second] as number;
    if (counts[ends[third] as number] !== counts[second] || counts[third] === counts[start]) return null;
    const between = repeats[second] as MeasuredRepeat;
    const reps = third - second;
    const first = repeats[start] as MeasuredRepeat;
    const isEasy = between.ease - first.ease >= STANDS_APART;
    const way = (counts[third] as number) - first.lengthCount;

    const runs: MeasuredRepeat[][] = [];
    let end = start;
    for (let last = NaN, rung = repeats[end]; rung; last = rung.lengthCount, rung = repeats[end]) {
        // The last rung may be as short as the swims between.
        const isLikeBetween = rung.lengthCount === between.lengthCount;
        const rungEnd = isLikeBetween ? end + 1 : (ends[end] as number);
        const mayTurn = rungEnd === end + 1 && second === start + 1 && rung.stroke === first.stroke;
        if (rung.lengthCount === last || ((rung.lengthCount - last) * way < 0 && !mayTurn)) break;
        if (rung.isTechnique !== first.isTechnique || Math.abs(rung.ease - first.ease) > STEP.effort) break;
        const before = runs[runs.length - 2];
        if (
            before?.[0] &&
            (ratio(before.length * last, (rungEnd - end) * rung.lengthCount) > STEP.mostSizeRatio ||
                (rung.stroke !== before[0].stroke && before.length > 1 !== rungEnd > end + 1))
        )
            break;
        if (isLikeBetween && (ends[end] as number) > end + 1 + reps) break;
        if (!isEasy && rung.lengthCount < between.lengthCount) break;
        runs.push(repeats.slice(end, (end = rungEnd)));
        if (counts[end] !== between.lengthCount || (ends[end] as number) < end + reps) break;
        runs.push(repeats.slice(end, (end += reps)));
        if (isLikeBetween) break;
    }
    return runs.length < 2 * LEAST_RUNGS - 1
        ? null
        : { shape: 'ladder', repeats: repeats.slice(start, end), runs };
}
