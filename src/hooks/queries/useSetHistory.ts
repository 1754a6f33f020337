/** A block of a workout, through all the times that it was swum in that pool. */
import type { SetInWorkout } from '../../models/views';
import { loadSetHistory, timesSwum } from '../../services/database/setViews';
import { useRead } from './useRead';

export function useSetHistory(set: SetInWorkout) {
    return useRead(['set history', set], (sql) => loadSetHistory(sql, set));
}

/** 0 until it is known. All the blocks of a workout share one read. */
export function useTimesSwum({ workoutId, block }: SetInWorkout): number {
    const { data, isPlaceholderData } = useRead(['times swum', workoutId], (sql) =>
        timesSwum(sql, workoutId),
    );
    return isPlaceholderData ? 0 : (data?.[block] ?? 0);
}
