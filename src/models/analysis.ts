/** What the app makes of a swim, given the swims before it and the swimmer's own paces. */
import { z } from 'zod';
import type { Coaching } from './briefing';
import { doubtSchema } from './doubt';
import { paceOfferSchema, referenceSchema } from './pace';
import { recordSetSchema } from './record';
import { type SessionKind, sessionSchema } from './session';

export type { Reference } from './pace';

export const SCORE_WEIGHTS = { distance: 40, pace: 30, consistency: 30 } as const;

const scoreSchema = z.object({
    total: z.number(),
    /** Unrounded. */
    parts: z.object({ distance: z.number(), pace: z.number(), consistency: z.number() }),
    /** The mean distance per swim over the four weeks before; null with no such swim. */
    usualMetres: z.number().nullable(),
    /** The coefficient of variation of lap pace. */
    variation: z.number(),
});
export type Score = z.infer<typeof scoreSchema>;
export type ScoreParts = Score['parts'];

export const analysisSchema = z.object({
    score: scoreSchema,
    usualScore: z.number().nullable(),
    reference: referenceSchema.nullable(),
    paceOffer: paceOfferSchema.nullable(),
    doubts: z.array(doubtSchema),
    records: z.array(recordSetSchema),
    session: sessionSchema,
    insights: z.custom<Coaching['insights']>(),
    briefing: z.custom<Coaching['briefing']>(),
});
export type Analysis = z.infer<typeof analysisSchema>;

/** What the swimmer's earlier swims mostly scored: those of one kind of day, or all of them. */
export interface UsualScores {
    low: number;
    high: number;
    kind: SessionKind | null;
}
