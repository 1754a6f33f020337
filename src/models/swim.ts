/** A swim as it was swum: what a file, the form and Strava all produce. swimSchema.ts adds the limits. */
import * as z from 'zod/mini';
import type { FollowedPlan } from './followedPlan';

export const STROKES = ['free', 'back', 'breast', 'fly', 'im', 'mixed', 'kick', 'drill'] as const;
export type Stroke = (typeof STROKES)[number];

/** The strokes that hold records and that a plan can be built around. */
export const RACE_STROKES = ['free', 'back', 'breast', 'fly', 'im'] as const;
export type RaceStroke = (typeof RACE_STROKES)[number];

export const MEDLEY_ORDER = ['fly', 'back', 'breast', 'free'] as const;

export const UNITS = ['m', 'yd'] as const;
export type Unit = (typeof UNITS)[number];

export const SOURCES = ['fit', 'csv', 'manual', 'strava'] as const;
export type Source = (typeof SOURCES)[number];

/** Watches count one arm's strokes; people and FORM goggles count both. */
export const STROKE_COUNTINGS = ['both-arms', 'one-arm'] as const;
export type StrokeCounting = (typeof STROKE_COUNTINGS)[number];

export const KITS = ['fins', 'paddles', 'pull-buoy'] as const;
export type Kit = (typeof KITS)[number];

export const poolSchema = z.object({ length: z.number(), unit: z.enum(UNITS) });
export type Pool = z.infer<typeof poolSchema>;

const lengthSchema = z.object({
    stroke: z.enum(STROKES),
    timeSec: z.number(),
    strokeCount: z.nullable(z.number()),
    /** The swimmer said it is right, so it raises no doubt. */
    confirmed: z.boolean(),
    /** The swimmer set its stroke, so that is never taken for a watch's stray label. */
    strokeByHand: z.optional(z.boolean()),
});

/** One timed crossing of the pool. */
export type Length = z.infer<typeof lengthSchema>;

/** What few laps have: where a figure came from if it wasn't measured, and what the swimmer said of the lap. */
export const lapMarksSchema = z.partial(
    z.object({
        /** Nobody timed it: `timeSec` was worked out from a send-off, the swim's total or a recorded rest. */
        timeEstimated: z.boolean(),
        /** Its distance, where that was stated and `lengthCount` is only the nearest number of lengths. */
        statedMetres: z.number().check(z.positive()),
        /** Its strokes were given per length, and `strokeCount` only multiplied up. */
        countedPerLength: z.boolean(),
        /** As typed: from this lap's start to the next one's. */
        sendOffSec: z.number().check(z.positive()),
        kit: z.readonly(z.array(z.enum(KITS)).check(z.minLength(1))),
        /** The swimmer took it out of records and the reference pace. */
        excluded: z.boolean(),
        /** The swimmer marked its block as the main set. */
        inMainSet: z.boolean(),
    }),
);
export type LapMarks = z.infer<typeof lapMarksSchema>;

export const lapSchema = z.object({
    stroke: z.enum(STROKES),
    lengthCount: z.number(),
    timeSec: z.number(),
    /** The lap's total. */
    strokeCount: z.nullable(z.number()),
    /** The rest that follows. Null is unknown; 0 means that the swimmer carried straight on. */
    restSec: z.nullable(z.number()),
    /** All `lengthCount` lengths, or none when they were not timed one by one. */
    lengths: z.readonly(z.array(lengthSchema)),
    /** The swimmer said its pace is right, so it raises no doubt. */
    confirmed: z.boolean(),
    /** The average, in beats a minute. */
    heartRate: z.optional(z.number().check(z.positive())),
    ...lapMarksSchema.shape,
});

/** Lengths swum without a rest. */
export type Lap = z.infer<typeof lapSchema>;

const recordingSchema = z.object({
    pool: poolSchema,
    laps: z.readonly(z.array(lapSchema)),
    /** Start to finish, rests included. */
    durationSec: z.number().check(z.nonnegative()),
    /** Only the distance and time are known. It is one lap, whose time may include rests. */
    totalsOnly: z.boolean(),
});

/** What was swum, whenever that was. */
export type Recording = z.infer<typeof recordingSchema>;

const DAY_MIN = 24 * 60;

export const startSchema = z.object({
    /** Epoch milliseconds. */
    startAt: z.number().check(z.gte(Date.UTC(1899, 0)), z.lte(Date.UTC(9999, 0))),
    /** How far ahead of UTC the clock at the pool was. */
    utcOffsetMin: z.number().check(z.gte(-DAY_MIN), z.lte(DAY_MIN)),
    /** False when only the day is known; `startAt` is then midnight at the pool. */
    hasClockTime: z.boolean(),
});
export type Start = z.infer<typeof startSchema>;

/** Its start and way of counting are there once they have been changed. */
export const asRecordedSchema = z.object({
    ...recordingSchema.shape,
    ...z.partial(startSchema).shape,
    strokeCounting: z.optional(z.enum(STROKE_COUNTINGS)),
});

export const remarksSchema = z.object({
    note: z.optional(z.string()),
    /** How hard it felt, from 1 to 10. */
    effort: z.optional(z.number()),
});
export type Remarks = z.infer<typeof remarksSchema>;

export const swimFields = z.object({
    ...recordingSchema.shape,
    ...startSchema.shape,
    ...remarksSchema.shape,
    source: z.enum(SOURCES),
    /** Strava's activity id, or an id made from an imported swim's own content. */
    externalId: z.nullable(z.string()),
    /** What recorded it, such as "Garmin". */
    device: z.nullable(z.string()),
    strokeCounting: z.enum(STROKE_COUNTINGS),
    /** The swim as it arrived, kept from its first fix or edit onwards. */
    recorded: z.nullable(asRecordedSchema),
});

export type Swim = z.infer<typeof swimFields> & { plan?: FollowedPlan };

/** A stored swim. */
export interface Workout extends Swim {
    id: string;
    createdAt: number;
    updatedAt: number;
}

export function isRaceStroke(stroke: Stroke): stroke is RaceStroke {
    return stroke !== 'mixed' && !isTechniqueWork(stroke);
}

export function isTechniqueWork(stroke: Stroke): boolean {
    return stroke === 'kick' || stroke === 'drill';
}

/** Some pools take three lengths to the 100 or the 50, which no decimal gives: 33.3 and 33.33 are 33⅓. */
export function exactLengthOf({ length }: Pick<Pool, 'length'>): number {
    const third = length > 25 ? 100 / 3 : 50 / 3;
    return Math.abs(length - third) < 0.04 ? third : length;
}

export function isSamePool(a: Pool, b: Pool): boolean {
    return exactLengthOf(a) === exactLengthOf(b) && a.unit === b.unit;
}
