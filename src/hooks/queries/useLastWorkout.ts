/** The latest swim with its analysis, or null in an empty log. */
import { latestDetails } from '../../services/database/workoutDetails';
import { useRead } from './useRead';

export function useLastWorkout() {
    return useRead(['last workout'], async (sql) => (await latestDetails(sql, 1))[0] ?? null);
}
