/** Personal records, kept per pool, stroke and distance. */
import * as z from 'zod/mini';
import { lapRangeSchema } from './session';
import { RACE_STROKES } from './swim';

/** A time over one record distance. */
const effortSchema = z.object({
    stroke: z.enum(RACE_STROKES),
    /** In the pool's unit. */
    distance: z.number(),
    timeSec: z.number(),
    /** The distance is not whole lengths of this pool, so the time is scaled. */
    approximate: z.boolean(),
});
export type Effort = z.infer<typeof effortSchema>;

/** A swim's best time over one record distance, and where it was swum. */
const swumEffortSchema = z.extend(effortSchema, {
    laps: lapRangeSchema,
    /** The distance of the longer unbroken swim that it was part of. */
    within: z.nullable(z.number()),
});
export type SwumEffort = z.infer<typeof swumEffortSchema>;

/** An effort that was the swimmer's best when it was swum. */
export const recordSetSchema = z.extend(swumEffortSchema, {
    /** The record that it beat. Null makes it a benchmark: a first time at the distance. */
    previousSec: z.nullable(z.number()),
    /** A longer record has a quicker pace, so this one is listed but not announced. */
    outpaced: z.boolean(),
});
export type RecordSet = z.infer<typeof recordSetSchema>;
