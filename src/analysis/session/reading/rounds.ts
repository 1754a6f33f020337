/** Distances that come again in the same order. */
import type { Distances, Pattern } from './findPatterns';
import type { MeasuredRepeat } from './repeats';

const MOST_STEPS = 8;
const EASY_BETWEEN = 0.1;

/**
 * The last round may lack its last step, which begins at `step`: at once where that is far easier than the
 * first, and otherwise where three rounds show it to be a shorter something between sets of one distance.
 */
function mayLack({ repeats, ends }: Distances, start: number, step: number, period: number, rounds: number) {
    if (ends[step - 1] !== step || (ends[step] as number) < start + period) return false;
    const first = repeats[start] as MeasuredRepeat;
    const between = repeats[step] as MeasuredRepeat;
    if (between.ease - first.ease > EASY_BETWEEN && !first.isTechnique) return true;
    const isShorter = between.lengthCount * (start + period - step) <= first.lengthCount * (step - start);
    return (
        rounds > 1 &&
        (ends[start] !== step || isShorter) &&
        (between.isTechnique || between.ease > first.ease - EASY_BETWEEN / 2)
    );
}

/** Two rounds come by chance too often to cut like repeats in two. */
function runsOn(repeats: readonly MeasuredRepeat[], end: number): boolean {
    const last = repeats[end - 1] as MeasuredRepeat;
    const next = repeats[end];
    return (
        next?.lengthCount === last.lengthCount &&
        next.stroke === last.stroke &&
        Math.abs(next.ease - last.ease) < EASY_BETWEEN / 2
    );
}

export function roundsAt(distances: Distances, start: number): Pattern | null {
    const { repeats, counts, ends } = distances;
    const opening = (ends[start] as number) - start;
    let furthest: Pattern | null = null;
    let again = start + opening;
    for (
        let steps = 1;
        steps <= MOST_STEPS && again < counts.length;
        steps++, again = ends[again] as number
    ) {
        if (counts[again] !== counts[start]) continue;
        // A round may end in the distance that it opens with, so the next one starts within that run.
        const period = (ends[again] as number) - opening - start;
        if (start + period < again) continue;
        let end = start + period;
        while (end < counts.length && counts[end] === counts[end - period]) end++;
        const spare = (end - start) % period;
        const rounds = (end - start - spare) / period;
        if (spare > 0 && !mayLack(distances, start, start + spare, period, rounds)) end -= spare;
        if (rounds < 3 && runsOn(repeats, end)) continue;
        if (end - start > Math.max(period, furthest?.repeats.length ?? 0))
            furthest = { shape: 'rounds', repeats: repeats.slice(start, end), period };
    }
    return furthest;
}
