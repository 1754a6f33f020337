/** A block of a workout, through all the times that it was swum in that pool. */
import type { SetInWorkout } from '../../models/views';
import { loadSetHistory, timesSwum } from '../../services/database/setViews';
import { useRead } from './useRead';

export function useSetHistory(set: SetInWorkout) {
    return useRead(['set history', set], (sql) => loadSetHistory(sql, set));
}

/** How often a workout's block has been swum, by its index; 0 where no other swim has it, or until that is known. */
export function useTimesSwum(workoutId: string): (block: number) => number {
    const { data, isPlaceholderData } = useRead(['times swum', workoutId], (sql) =>
        timesSwum(sql, workoutId),
    );
    return (block) => (isPlaceholderData ? 0 : (data?.[block] ?? 0));
}
