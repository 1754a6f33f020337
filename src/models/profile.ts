/** The swimmer's settings and weekly goal. Figures are metric, so changing the unit only changes how they show. */
import * as z from 'zod/mini';
import { POOL_LENGTH } from './limits';
import { UNITS } from './swim';

/** Null leaves the pace automatic. */
const manualPace = z.nullable(z.number().check(z.positive()));

export const profileSchema = z.object({
    /** Where the swimmer usually swims. */
    pool: z.object({
        length: z.number().check(z.gte(POOL_LENGTH.min), z.lte(POOL_LENGTH.max)),
        unit: z.enum(UNITS),
    }),
    /** The unit of everything that spans swims: goal, trends, usual distance, reference pace. */
    unit: z.enum(UNITS),
    /** The reference pace that the swimmer set. */
    manualPaceSecPer100M: manualPace,
    /** What held before it, oldest first, each up to and not including a day. With none, it holds for all swims. */
    earlierPaces: z.optional(z.array(z.object({ untilDay: z.int(), secPer100M: manualPace }))),
});
export type Profile = z.infer<typeof profileSchema>;

/** All that an analysis knows of the settings. */
export type ManualPaces = Pick<Profile, 'manualPaceSecPer100M' | 'earlierPaces'>;

export const GOAL_TYPES = ['distance', 'time'] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

export interface WeeklyGoal {
    type: GoalType;
    /** Metres, or seconds of moving time. */
    target: number;
}
