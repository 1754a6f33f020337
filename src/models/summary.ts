/** The little that later swims need to know of a swim, so that analysing never reads its history's lengths. */
import type { CoachNotes } from './briefing';
import type { Pool, Stroke } from './swim';

/** A lap of 200 or more, which can set the reference pace. */
export interface LongLap {
    /** In the pool's unit. */
    distance: number;
    stroke: Stroke;
    secPer100M: number;
}

export type StrokeTotals = Partial<Record<Stroke, { metres: number; timeSec: number }>>;

/** A swim's median pace in each stroke that it has enough of, in seconds per 100 m. */
export type MedianPaces = Partial<Record<Stroke, number>>;

export interface Summary extends CoachNotes {
    workoutId: string;
    startAt: number;
    pool: Pool;
    metres: number;
    /** The time of a swim that is known only by its totals. */
    totalsOnlySec: number | null;
    score: number;
    longLap: LongLap | null;
    /** Leaves out doubted swimming, and is empty for a totals-only swim. */
    strokes: StrokeTotals;
    medianPaces: MedianPaces;
    /** Figures that have an all-time best, such as record times, by key. Lower is better. */
    bestValues: Record<string, number>;
}
