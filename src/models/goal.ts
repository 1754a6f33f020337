/** The weekly goal as it is stored. */
import * as z from 'zod/mini';
import { GOAL_TYPES } from './profile';

export const storedGoalSchema = z.object({
    type: z.enum(GOAL_TYPES),
    target: z.number().check(z.positive()),
    /** The Monday of the week in which it was set, in days since 1970. */
    activeFrom: z.int(),
});
export type StoredGoal = z.infer<typeof storedGoalSchema>;
