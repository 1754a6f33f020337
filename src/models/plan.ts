/** A planned workout: what was asked for, the blocks that were written, and how far they have been swum. */
import * as z from 'zod/mini';
import { focusSetSchema, PLAN_GOALS, setToSwimSchema } from './focusSet';
import { type Pool, poolSchema, RACE_STROKES, type Stroke } from './swim';

export const PLAN_PARTS = ['warm-up', 'main', 'cool-down'] as const;
export type PlanPart = (typeof PLAN_PARTS)[number];

/** What a block is there for. It can be swapped for any other of its role. */
const ROLES = [
    'loosen',
    'prepare',
    'skill',
    'drill',
    'lead-in',
    'main',
    'second',
    'steady',
    'change',
    'easy',
] as const;
export type Role = (typeof ROLES)[number];

/** Its target and send-off are null, and worked out when it is shown, unless a briefing gave them. */
const planSetSchema = z.extend(setToSwimSchema, {
    restSec: z.number(),
    style: z.optional(z.enum(['build', 'descend', 'pull', 'medley-order'])),
});
export type PlanSet = z.infer<typeof planSetSchema>;

/** One line of the board. */
const planBlockSchema = z.object({
    part: z.enum(PLAN_PARTS),
    role: z.enum(ROLES),
    rounds: setToSwimSchema.shape.reps,
    sets: z.array(planSetSchema).check(z.minLength(1)),
    /** Only a briefing's set has its own. Any other block's line follows from its sets. */
    lines: focusSetSchema.shape.lines,
    /** How to swim it. */
    note: z.string(),
});
export type PlanBlock = z.infer<typeof planBlockSchema>;

/** Exactly one of the two targets is set. */
const planRequestSchema = z.object({
    goal: z.enum(PLAN_GOALS),
    stroke: z.enum(RACE_STROKES),
    /** The swimmer's everyday stroke, which a typed pace is for. It counts only until their swims show one. */
    ownStroke: z.enum(RACE_STROKES),
    pool: poolSchema,
    /** In the pool's unit. */
    targetDistance: z.nullable(z.number()),
    targetDurationMin: z.nullable(z.number()),
});
export type PlanRequest = z.infer<typeof planRequestSchema>;

const planSchema = z.extend(planRequestSchema, { blocks: z.array(planBlockSchema).check(z.minLength(1)) });
export type Plan = z.infer<typeof planSchema>;

const placeSchema = z.object({
    /** The indexes of the blocks that have been swum. */
    done: z.array(z.number()),
    /** The block to swim now. One past the last means that the swim is over. */
    current: z.number(),
    startedAt: z.nullable(z.number()),
});
export type PoolsidePlace = z.infer<typeof placeSchema>;

export const savedPlanSchema = z.extend(planSchema, { savedAt: z.number(), place: placeSchema });
export type SavedPlan = z.infer<typeof savedPlanSchema>;

/** A set with today's times. Its target is null when it is swum by feel. */
export interface TimedSet extends PlanSet {
    sendOffSec: number | null;
    /** In a descending set, the first repeat's target. `targetSec` is then the last one's. */
    firstSec: number | null;
    /** What a repeat will probably take, target or none. */
    swimSec: number;
    /** It is only there to warm up, recover or cool down. */
    easy: boolean;
    /** It has no target, because one in its zone would have to beat the swimmer's best lap. */
    beyondBest: boolean;
}

export type TimedBlock = Omit<PlanBlock, 'sets'> & { sets: TimedSet[] };
export type Timed<P extends Plan> = Omit<P, 'blocks'> & { blocks: TimedBlock[] };

export interface PlanState {
    plan: Timed<SavedPlan>;
    /** The id of the workout that it became. */
    doneBy: string | null;
}

/** What the log form starts from after a plan: the sets that were done, in order. */
export interface PlanToLog {
    pool: Pool;
    /** When the swim began, if it was followed at the poolside. */
    startedAt: number | null;
    rows: {
        reps: number;
        distance: number;
        stroke: Stroke;
        /** With a pull buoy. */
        pull: boolean;
        restSec: number;
        sendOffSec: number | null;
        inMainSet: boolean;
    }[];
}
