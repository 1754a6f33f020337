/** The weekly goal, or null when there is none. */
import { loadGoal } from '../../services/database/goals';
import { useRead } from './useRead';

export function useGoal() {
    return useRead(['goal'], loadGoal);
}
