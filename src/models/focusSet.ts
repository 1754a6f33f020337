/** The set that a briefing's next step asks for, for the planner to build a workout around. */
import * as z from 'zod/mini';
import { MAX_LENGTHS_PER_SWIM } from './limits';
import { lineSchema } from './session';
import { poolSchema, RACE_STROKES, STROKES } from './swim';
import { type Zone, ZONES } from './zone';

export const PLAN_GOALS = ['endurance', 'speed', 'technique', 'recovery'] as const;
export type PlanGoal = (typeof PLAN_GOALS)[number];

const drillSchema = z.enum([
    'closed-fists',
    'sculling',
    'single-arm',
    'fingertip-drag',
    'six-one-six',
    'catch-up',
    'six-kicks-and-switch',
    'two-kicks-one-pull',
    'counted-glide',
    'three-three-three',
    'body-dolphin',
    'swim-golf',
]);
export type Drill = z.infer<typeof drillSchema>;

const count = z.int().check(z.gte(1), z.lte(MAX_LENGTHS_PER_SWIM));
const amount = z.number().check(z.positive());

/** Equal repeats to swim. A time that is null is left to the planner. */
export const setToSwimSchema = z.object({
    reps: count,
    /** Of each repeat, in the pool's unit: always whole lengths. */
    distance: amount,
    stroke: z.enum(STROKES),
    zone: z.literal(ZONES),
    targetSec: z.nullable(amount),
    restSec: z.nullable(z.number()),
    sendOffSec: z.nullish(amount),
    drill: z.nullable(drillSchema),
});
export type SetToSwim = z.infer<typeof setToSwimSchema>;

/** 6 × 200 is one round of one set, and 3 × (100, 200, 300) is three rounds of three. */
export const focusSetSchema = z.object({
    goal: z.enum(PLAN_GOALS),
    stroke: z.enum(RACE_STROKES),
    pool: poolSchema,
    rounds: count,
    sets: z.array(setToSwimSchema).check(z.minLength(1)),
    /** The same sets as the briefing wrote them. */
    lines: z.optional(z.array(lineSchema)),
});
export type FocusSet = z.infer<typeof focusSetSchema>;

export function goalOfZone(zone: Zone): PlanGoal {
    if (zone === 1) return 'recovery';
    return zone <= 3 ? 'endurance' : 'speed';
}
