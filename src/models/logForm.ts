/** The manual log, as it stands while it is being typed. It is stored as a draft in this shape. */
import type { Lap, Pool, Stroke, StrokeCounting } from './swim';

export type LogSubject = { kind: 'new' } | { kind: 'plan' } | { kind: 'edit'; workoutId: string };

/** A row's typed cells, in the order in which Next visits them. */
export const ROW_FIELDS = ['reps', 'lengths', 'time', 'strokes', 'rest'] as const;
export type RowField = (typeof ROW_FIELDS)[number];

/** Each cell holds the keys that were typed. Null shows, and stands for, the value of the row above. */
export interface LogRow extends Record<RowField, string | null> {
    stroke: Stroke | null;
    /** The stored lap that the row began as. Cells that are left alone keep its exact figures. */
    original?: Lap;
    /** A plan's target time. It is only a hint until the swimmer accepts it. */
    targetSec?: number;
}

export interface LogForm {
    startAt: number;
    hasClockTime: boolean;
    pool: Pool;
    /** Typed keys. Empty leaves it at the laps and rests added up. */
    duration: string;
    strokeCounting: StrokeCounting;
    totalsOnly: boolean;
    rows: LogRow[];
}

export type Cell = { row: number; field: RowField } | { row: null; field: 'duration' };
