/** The little that later swims need to know of a swim, so that judging never reads its history's lengths. */
import type { Pool, Stroke } from './swim';

/** A lap of 200 or more, which can set the reference pace. */
export interface LongLap {
    /** In the pool's unit. */
    distance: number;
    stroke: Stroke;
    secPer100M: number;
}

export type StrokeTotals = Partial<Record<Stroke, { metres: number; timeSec: number }>>;

export interface Summary {
    workoutId: string;
    startAt: number;
    pool: Pool;
    metres: number;
    score: number;
    longLap: LongLap | null;
    /** Leaves out doubted swimming, and is empty for a totals-only swim. */
    strokes: StrokeTotals;
    /** Figures that have an all-time best, such as record times, by key. Lower is better. */
    marks: Record<string, number>;
}
