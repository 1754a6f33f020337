/** What the app makes of a swim, given the swims before it and the swimmer's own paces. */
import * as z from 'zod/mini';
import { coachingSchema } from './briefing';
import { doubtSchema } from './doubt';
import { paceOfferSchema, referenceSchema } from './pace';
import { recordSetSchema } from './record';
import { type SessionKind, sessionSchema } from './session';

export const SCORE_WEIGHTS = { distance: 40, pace: 30, consistency: 30 } as const;

const scoreSchema = z.object({
    total: z.number(),
    /** Unrounded. */
    parts: z.object({ distance: z.number(), pace: z.number(), consistency: z.number() }),
    /** The mean distance per swim over the four weeks before; null with no such swim. */
    usualMetres: z.nullable(z.number()),
    /** The coefficient of variation of lap pace. */
    variation: z.number(),
});
export type Score = z.infer<typeof scoreSchema>;
export type ScoreParts = Score['parts'];

export const analysisSchema = z.object({
    score: scoreSchema,
    reference: z.nullable(referenceSchema),
    paceOffer: z.nullable(paceOfferSchema),
    doubts: z.array(doubtSchema),
    records: z.array(recordSetSchema),
    session: sessionSchema,
    ...coachingSchema.shape,
});
export type Analysis = z.infer<typeof analysisSchema>;

/** What the swimmer's earlier swims mostly scored: those of one kind of day, or all of them. */
export interface UsualScores {
    low: number;
    high: number;
    kind: SessionKind | null;
}
