/** The little that later swims need to know of a swim, so that analysing never reads its history's lengths. */
import * as z from 'zod/mini';
import { coachNotesSchema } from './briefing';
import { longLapSchema, setPaceSchema } from './pace';
import { poolSchema, STROKES } from './swim';

const stroke = z.enum(STROKES);

/** A lap that no lap of its stroke beats for both distance and pace. */
const bestLapSchema = z.object({
    stroke,
    metres: z.number(),
    secPer100M: z.number(),
    /** How many laps of that stroke in its swim are at least as long. */
    count: z.number(),
});
export type BestLap = z.infer<typeof bestLapSchema>;

const swum = { metres: z.number(), timeSec: z.number() };
const strokeTotalSchema = z.object({
    ...swum,
    /** The part that says nothing of the swimmer's pace: estimated, swum with kit or left out. */
    unpaced: z.optional(z.object(swum)),
});

export const summarySchema = z.object({
    workoutId: z.string(),
    startAt: z.number(),
    day: z.number(),
    pool: poolSchema,
    metres: z.number(),
    hasDoubts: z.boolean(),
    mostlyInDoubt: z.boolean(),
    /** Its median pace in each stroke that it has enough of, in seconds per 100 m. */
    medianPaces: z.partialRecord(stroke, z.number()),
    bestLaps: z.array(bestLapSchema),
    /** The best of its laps that are in doubt only for beating the swimmer's best. */
    doubtedBests: z.array(bestLapSchema),
    longLap: z.nullable(longLapSchema),
    setPace: z.nullable(setPaceSchema),
    /** Leaves out doubted swimming, and is empty for a totals-only swim. */
    strokes: z.partialRecord(stroke, strokeTotalSchema),
    /** Equal for swims with the same main set in the same pool. */
    mainSetKey: z.nullable(z.string()),
    /** Figures that have an all-time best, such as record times, by key. Lower is better. */
    bestValues: z.record(z.string(), z.number()),
    notes: coachNotesSchema,
});
export type Summary = z.infer<typeof summarySchema>;

export type MedianPaces = Summary['medianPaces'];
export type StrokeTotals = Summary['strokes'];

/** The part of a summary that a later swim's doubts depend on. */
export type DoubtSummary = Pick<
    Summary,
    | 'workoutId'
    | 'startAt'
    | 'hasDoubts'
    | 'medianPaces'
    | 'bestLaps'
    | 'doubtedBests'
    | 'bestValues'
    | 'mainSetKey'
>;
