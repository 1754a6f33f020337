/** Doubts: places where a watch seems to have miscounted. */
import type { Lap, Length } from './swim';

export interface CheckedLength extends Length {
    /** An open doubt covers it, so it stays out of records, the reference pace and insights. */
    doubted: boolean;
}

export interface CheckedLap extends Lap {
    /** An open doubt covers the lap or one of its lengths. */
    doubted: boolean;
    lengths: readonly CheckedLength[];
}
