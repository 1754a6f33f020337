/** The manual log, as it stands while it is being typed. It is stored as a draft in this shape. */
import * as z from 'zod/mini';
import { KITS, lapSchema, poolSchema, remarksSchema, startSchema, STROKE_COUNTINGS, STROKES } from './swim';

export const logSubjectSchema = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('new') }),
    z.object({ kind: z.literal('plan') }),
    z.object({ kind: z.literal('edit'), workoutId: z.string() }),
]);
export type LogSubject = z.infer<typeof logSubjectSchema>;

/** The two ways to say how far a lap went. A row holds one of them. */
export const EXTENT_FIELDS = ['lengths', 'distance'] as const;
export type ExtentField = (typeof EXTENT_FIELDS)[number];

/** The two ways to say when the next lap began. A row holds one of them. */
export const GAP_FIELDS = ['rest', 'sendOff'] as const;
export type GapField = (typeof GAP_FIELDS)[number];

export const ROW_FIELDS = ['reps', ...EXTENT_FIELDS, 'time', 'strokes', ...GAP_FIELDS] as const;
export type RowField = (typeof ROW_FIELDS)[number];

/** The keys that were typed. Null is untouched, and empty is cleared. */
const keys = z.nullable(z.string());

const rowSchema = z.object({
    reps: keys,
    stroke: z.nullable(z.enum(STROKES)),
    lengths: keys,
    distance: keys,
    time: keys,
    strokes: keys,
    rest: keys,
    sendOff: keys,
    kit: z.optional(z.readonly(z.array(z.enum(KITS)))),
    inMainSet: z.optional(z.boolean()),
    /** The stored lap that the row began as. Untouched cells keep its exact figures. */
    original: z.optional(lapSchema),
});
export type LogRow = z.infer<typeof rowSchema>;

export const logFormSchema = z.object({
    ...startSchema.shape,
    ...remarksSchema.shape,
    /** The start is only when the form was opened: the swimmer hasn't said. */
    startAssumed: z.boolean(),
    pool: poolSchema,
    strokeCounting: z.enum(STROKE_COUNTINGS),
    /** "Just the total" is chosen, so `whole` counts and `rows` don't. Each keeps what was typed in it. */
    totalsOnly: z.boolean(),
    whole: rowSchema,
    /** A swim of one lap had no rests inside it. */
    nonStop: z.boolean(),
    rows: z.array(rowSchema),
    /** The keys of the total time. Empty leaves it at `keptTotal`, or else at the laps and rests added up. */
    duration: z.string(),
    /** An edited swim's own total, and how much of it the laps accounted for. */
    keptTotal: z.optional(z.object({ totalSec: z.number(), lapsSec: z.number(), wasTyped: z.boolean() })),
});
export type LogForm = z.infer<typeof logFormSchema>;

export const draftSchema = z.object({ subject: logSubjectSchema, form: logFormSchema });
export type Draft = z.infer<typeof draftSchema>;

/** A row of the table, or the one row of "Just the total". */
export type RowPlace = number | 'whole';

export type Cell = { row: RowPlace; field: RowField } | { row: null; field: 'duration' };

export const DURATION_CELL: Cell = { row: null, field: 'duration' };
