/** One workout with its analysis, or null once it is deleted. */
import { loadDetail } from '../../services/database/workoutDetails';
import { useRead } from './useRead';

export function useWorkout(id: string) {
    return useRead(['workout', id], (sql) => loadDetail(sql, id));
}
