/** The swimmer's settings and weekly goal. Figures are metric, so changing the unit only changes how they show. */
import type { Pool, Unit } from './swim';

export interface Profile {
    /** Where the swimmer usually swims. */
    pool: Pool;
    /** The unit of everything that spans swims: goal, trends, usual distance, reference pace. */
    unit: Unit;
    /** The reference pace that the swimmer set. Null leaves it automatic. */
    manualPaceSecPer100M: number | null;
}

export const GOAL_TYPES = ['distance', 'time'] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

export interface WeeklyGoal {
    type: GoalType;
    /** Metres, or seconds of moving time. */
    target: number;
}
