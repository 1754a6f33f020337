/** Deletes a workout at once, and offers to undo that. */
import { useCallback } from 'react';
import { deleteWorkout, restoreWorkout } from '../services/database/logChanges';
import { showToast } from '../services/device/toasts';
import { useTask } from './useTask';

export function useDeleteWorkout(): (id: string, onDeleted?: () => void) => Promise<void> {
    const run = useTask();
    return useCallback(
        (id, onDeleted) =>
            run('Deleting', async ({ database, checkpoint }) => {
                const workout = await database.write((sql) => deleteWorkout(sql, id, checkpoint));
                const undo = (): Promise<void> =>
                    run(
                        'Restoring',
                        (tools) => database.write((sql) => restoreWorkout(sql, workout, tools.checkpoint)),
                        {
                            onFault: 'The workout couldn’t be restored.',
                            // The only copy is in memory, so the offer must stand.
                            retry: undo,
                        },
                    );
                onDeleted?.();
                showToast('Workout deleted', { label: 'Undo', onPress: undo });
            }),
        [run],
    );
}
