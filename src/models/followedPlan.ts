/** What a swim remembers of the plan that it followed, and how the two compare. */
import * as z from 'zod/mini';
import { PLAN_GOALS } from './focusSet';
import { lapRangeSchema, lineSchema } from './session';
import { STROKES, UNITS } from './swim';

const plannedRepeatSchema = z.object({
    distance: z.number(),
    stroke: z.enum(STROKES),
    /** Its place in the main set, if it has one. */
    main: z.optional(z.enum(['work', 'easy'])),
    /** Its target, or else what it was expected to take. */
    timeSec: z.number().check(z.positive()),
    isTarget: z.boolean(),
});
export type PlannedRepeat = z.infer<typeof plannedRepeatSchema>;

const outline = { goal: z.enum(PLAN_GOALS), unit: z.enum(UNITS), mainLines: z.array(lineSchema) };

/** The targets stay as they stood on the day. */
export const followedPlanSchema = z.object({
    ...outline,
    /** Names the plan, which is done for as long as a swim remembers it. */
    savedAt: z.number(),
    repeats: z.array(plannedRepeatSchema),
});
export type FollowedPlan = z.infer<typeof followedPlanSchema>;

export const againstPlanSchema = z.object({
    kind: z.literal('against_plan'),
    ...outline,
    plannedDistance: z.number(),
    /** In the unit of the swim's own pool. */
    swumDistance: z.number(),
    /** Of the main set's work. None can be counted in a swim that is known only by its totals. */
    repeats: z.nullable(z.object({ planned: z.number(), swum: z.number() })),
    /** The main set's timed repeats of one distance and stroke. */
    times: z.nullable(
        z.object({
            distance: z.number(),
            /** Only where the main set has others. */
            stroke: z.optional(z.enum(STROKES)),
            count: z.number(),
            meanSec: z.number(),
            meanTargetSec: z.number(),
        }),
    ),
    laps: z.nullable(lapRangeSchema),
});
export type AgainstPlan = z.infer<typeof againstPlanSchema>;
