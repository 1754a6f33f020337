/** What a swim remembers of the plan that it followed, with the targets as they stood that day. */
import * as z from 'zod/mini';
import { PLAN_GOALS } from './focusSet';
import { lineSchema } from './session';
import { STROKES, UNITS } from './swim';

const plannedRepeatSchema = z.object({
    distance: z.number(),
    stroke: z.enum(STROKES),
    /** An easy swim between the work. */
    easy: z.boolean(),
    targetSec: z.nullable(z.number()),
});
export type PlannedRepeat = z.infer<typeof plannedRepeatSchema>;

export const followedPlanSchema = z.object({
    /** Names the plan, which is done for as long as a swim remembers it. */
    savedAt: z.number(),
    goal: z.enum(PLAN_GOALS),
    distance: z.number(),
    unit: z.enum(UNITS),
    mainSet: lineSchema,
    /** Each swim of the main set, in order. */
    repeats: z.array(plannedRepeatSchema),
});
export type FollowedPlan = z.infer<typeof followedPlanSchema>;
