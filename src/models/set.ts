/** Sets: consecutive laps of one stroke and distance. They are derived from laps, never stored. */
import type { CheckedLength } from './doubt';
import type { Stroke } from './swim';

/** The indexes of a first and a last lap. */
export interface LapRange {
    first: number;
    last: number;
}

/** One unbroken swim: a lap, or several with no rest between them. */
export interface Repeat {
    laps: LapRange;
    stroke: Stroke;
    /** Averages stand in where the lengths were not timed. */
    lengths: readonly CheckedLength[];
    /** The most lengths that share one measured time: 1 when every length was timed. */
    coarsestTiming: number;
    timeSec: number;
    restSec: number | null;
    doubted: boolean;
}

/** A step by which pacing is read: a repeat of a set, or a 100 of a long swim. */
export interface Split {
    timeSec: number;
    strokesPerLength: number | null;
}

export type Verdict = 'held' | 'descended' | 'faded';

export interface SwimSet {
    laps: LapRange;
    repeats: readonly Repeat[];
    stroke: Stroke;
    /** Of one repeat, in the pool's unit. */
    distance: number;
    /** Of the repeats with no open doubt, where there are any. */
    averageSec: number;
    /** The usual rest between repeats, where it is known. */
    restSec: number | null;
    /** The send-off, where swim plus rest is steady. */
    intervalSec: number | null;
    /** Its times can be compared: it is not drills, nor a different mix of strokes each time. */
    likeForLike: boolean;
    /** Leaves out doubted swimming. */
    splits: readonly Split[];
    verdict: Verdict | null;
}
