/** Doubts: places where a watch seems to have miscounted. */
import type { Lap, Length } from './swim';

/** Neighbouring lengths of one lap, by index. */
export interface Span {
    lap: number;
    first: number;
    count: number;
}

/** `usualSec` is what one such length usually takes this swimmer. */
export type Doubt = Span &
    (
        | { kind: 'false-turn'; usualSec: number }
        | { kind: 'missed-turn'; usualSec: number; parts: number }
        | { kind: 'rest-inside'; usualSec: number }
        | { kind: 'too-many-strokes' }
        | { kind: 'too-fast'; usualSec: number | null }
    );

export interface CheckedLength extends Length {
    /** An open doubt covers it, so it stays out of records, the reference pace and insights. */
    doubted?: boolean;
}

export interface CheckedLap extends Lap {
    /** An open doubt covers the lap or one of its lengths. */
    doubted?: boolean;
    lengths: readonly CheckedLength[];
}
