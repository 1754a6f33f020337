/** Saves a changed workout. Given what it was before, it offers to undo that. */
import { distanceOf } from '../../analysis/metrics/totals';
import type { Workout } from '../../models/swim';
import { updateWorkout } from '../../services/database/logChanges';
import { showToast } from '../../services/device/toasts';
import { formatDistance } from '../../utils/format';
import { useTask } from './useTask';

export function useUpdateWorkout() {
    const run = useTask();
    const update = (workout: Workout, before?: Workout): Promise<void> =>
        run('Saving and scoring', async ({ database, now, checkpoint }) => {
            await database.write((sql) => updateWorkout(sql, workout, now(), checkpoint));
            const distance = formatDistance(distanceOf(workout), workout.pool.unit);
            const message =
                before && distanceOf(before) === distanceOf(workout) ? 'Saved' : `Saved, at ${distance}`;
            if (before) showToast(message, { label: 'Undo', onPress: () => update(before) });
        });
    return update;
}
