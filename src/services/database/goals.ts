/** The weekly goal. */
import type { WeeklyGoal } from '../../models/profile';
import { weekOf } from '../../utils/dates';
import { firstRow, insertRows, type Sql } from './sql';

export function loadGoal(sql: Sql): Promise<WeeklyGoal | null> {
    return firstRow(sql, 'SELECT type, target FROM weekly_goals');
}

/** Null removes the goal. */
export async function saveGoal(sql: Sql, goal: WeeklyGoal | null, now: number): Promise<void> {
    await sql.runAsync('DELETE FROM weekly_goals', []);
    if (goal)
        await insertRows(sql, 'weekly_goals', [
            { type: goal.type, target: goal.target, active_from: weekOf(now).from },
        ]);
}
