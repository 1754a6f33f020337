/** Deletes a workout at once, and offers to undo that. */
import { useCallback } from 'react';
import type { Workout } from '../../models/swim';
import { deleteWorkout, restoreWorkouts } from '../../services/database/logChanges';
import { offeredAction, showToast, type ToastAction } from '../../services/device/toasts';
import { useTask } from './useTask';

/** The offer holds the only copy of what was deleted. */
type Undo = ToastAction & { workouts?: readonly Workout[] };

export function useDeleteWorkout(): (id: string, onDeleted?: () => void) => Promise<void> {
    const run = useTask();
    return useCallback(
        (id, onDeleted) =>
            run('Deleting', async ({ database, checkpoint }) => {
                const workout = await database.write((sql) => deleteWorkout(sql, id, checkpoint));
                // A second swipe must not cost the swimmer the chance to undo the first.
                const standing: Undo | undefined = offeredAction();
                const workouts = [...(standing?.workouts ?? []), workout];
                const restore = (): Promise<void> =>
                    run(
                        'Restoring',
                        (tools) => database.write((sql) => restoreWorkouts(sql, workouts, tools.checkpoint)),
                        {
                            onFault: 'That couldn’t be undone.',
                            retry: restore,
                        },
                    );
                const undo: Undo = { label: 'Undo', onPress: restore, workouts };
                onDeleted?.();
                showToast(
                    workouts.length > 1 ? `${workouts.length} workouts deleted` : 'Workout deleted',
                    undo,
                );
            }),
        [run],
    );
}
