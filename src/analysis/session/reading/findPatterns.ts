/** Writes a set in as few lines as it can: from each line's start, the pattern that goes furthest. */
import type { Shape } from '../../../models/session';
import { runsOf } from '../../../utils/lists';
import { ladderAt, spacedAt, stepsAt } from './ladders';
import type { MeasuredRepeat } from './repeats';
import { roundsAt } from './rounds';
import { keepsTheSwimmersWord } from './rows';
import { plain, splitRepeats } from './splitRepeats';

export interface Pattern {
    shape: Shape;
    repeats: MeasuredRepeat[];
    /** How many repeats make a round. Without it they are all one round. */
    period?: number;
    /** Of a ladder with the same swims between its rungs: the rungs and those swims by turns. */
    runs?: MeasuredRepeat[][];
}

/** A set's repeats by their distances. */
export interface Distances {
    repeats: readonly MeasuredRepeat[];
    counts: readonly number[];
    /** By index: where the distance next changes. */
    ends: readonly number[];
}

const longer = (a: Pattern | null, b: Pattern | null) =>
    b && (!a || b.repeats.length > a.repeats.length) ? b : a;

/** By their distances alone. It stops short at more than `most` patterns. */
export function roughPatterns(repeats: MeasuredRepeat[], most = Infinity): Pattern[] {
    const first = (repeats[0] as MeasuredRepeat).lengthCount;
    if (repeats.every(({ lengthCount }) => lengthCount === first)) return [plain(repeats)];
    const counts = repeats.map(({ lengthCount }) => lengthCount);
    const ends = counts.slice();
    counts.reduceRight(
        (end, count, index) => (ends[index] = count === counts[end - 1] ? end : index + 1),
        counts.length,
    );

    const distances = { repeats, counts, ends };
    const patterns: Pattern[] = [];
    for (let start = 0; start < repeats.length && patterns.length <= most;) {
        const end = ends[start] as number;
        const hasThreeRuns = end < repeats.length && (ends[end] as number) < repeats.length;
        const found =
            hasThreeRuns &&
            longer(
                longer(roundsAt(distances, start), ladderAt(distances, start)),
                longer(spacedAt(distances, start), stepsAt(distances, start)),
            );
        const pattern: Pattern = found || plain(repeats.slice(start, end));
        patterns.push(pattern);
        start += pattern.repeats.length;
    }
    return patterns;
}

/** Runs of one distance may be rounds, or several typed rows. */
export function refined(patterns: readonly Pattern[]): Pattern[] {
    const parts: Pattern[] = [];
    patterns.forEach((pattern) => {
        const { shape, repeats } = pattern;
        if (shape === 'repeats') parts.push(...splitRepeats(repeats));
        else if (shape === 'single' || keepsTheSwimmersWord(pattern)) parts.push(pattern);
        else parts.push(...runsOf(repeats, (a, b) => a.lengthCount === b.lengthCount).flatMap(splitRepeats));
    });
    return parts;
}
