/** "Don't count this" and the way back: takes a time's laps out of the records, or puts them in again, with Undo. */
import { withEqualLaps, withExcluded } from '../../analysis/corrections/marks';
import { Refusal } from '../../models/errors';
import type { DatedEffort } from '../../models/views';
import { loadWorkouts } from '../../services/database/loadWorkouts';
import { updateWorkout } from '../../services/database/logChanges';
import { showToast } from '../../services/device/toasts';
import { formatEffort } from '../../utils/format';
import { useTask } from './useTask';

export function useCountEffort() {
    const run = useTask();
    const setCounted = (effort: DatedEffort, counts: boolean): Promise<void> =>
        run('Working out your records again', async ({ database, now, checkpoint }) => {
            await database.write(async (sql) => {
                const [workout] = await loadWorkouts(sql, [effort.workoutId]);
                if (!workout) throw new Refusal('This workout has been deleted.');
                const laps = withEqualLaps(workout.laps, effort.laps);
                await updateWorkout(sql, withExcluded(workout, laps, !counts), now(), checkpoint);
            });
            showToast(`${formatEffort(effort)} ${counts ? 'counts again' : 'no longer counts'}`, {
                label: 'Undo',
                onPress: () => setCounted(effort, !counts),
            });
        });
    return setCounted;
}
