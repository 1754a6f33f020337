/** Personal records, kept per pool, stroke and distance. */
import type { RaceStroke } from './swim';

/** A swim's best time over one record distance. */
export interface Effort {
    stroke: RaceStroke;
    /** In the pool's unit. */
    distance: number;
    timeSec: number;
    /** The distance is not whole lengths of this pool, so the time is scaled. */
    approximate: boolean;
}

/** An effort that was the swimmer's best when it was swum. */
export interface RecordSet extends Effort {
    /** The record that it beat. Null makes it a benchmark: a first time at the distance. */
    previousSec: number | null;
}
