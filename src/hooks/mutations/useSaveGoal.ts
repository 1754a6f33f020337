/** Sets the weekly goal. Null removes it. */
import type { WeeklyGoal } from '../../models/profile';
import { saveGoal } from '../../services/database/goals';
import { useTask } from './useTask';

export function useSaveGoal(): (goal: WeeklyGoal | null, onSaved: () => void) => Promise<void> {
    const run = useTask();
    return (goal, onSaved) =>
        run('Saving', async ({ database, now }) => {
            await database.write((sql) => saveGoal(sql, goal, now()));
            onSaved();
        });
}
