/** What the app makes of a swim, given the swims before it and the profile. */
import type { Coaching } from './briefing';
import type { Doubt } from './doubt';
import type { RecordSet } from './record';
import type { Stroke } from './swim';

export const SCORE_WEIGHTS = { distance: 40, pace: 30, consistency: 30 } as const;
export type ScoreParts = Record<keyof typeof SCORE_WEIGHTS, number>;

export interface Score {
    total: number;
    /** Unrounded. */
    parts: ScoreParts;
    /** The mean distance per swim over the four weeks before; null with no such swim. */
    usualMetres: number | null;
    /** The coefficient of variation of lap pace. */
    variation: number;
}

export interface Reference {
    secPer100M: number;
    /** The lap that it came from; null when the swimmer set it. */
    from: { workoutId: string; startAt: number; distance: number; stroke: Stroke } | null;
}

export interface Analysis extends Coaching {
    score: Score;
    /** The mean score over the four weeks before; null with no such swim. */
    usualScore: number | null;
    reference: Reference | null;
    doubts: Doubt[];
    records: RecordSet[];
}
