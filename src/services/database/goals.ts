/** The weekly goal. */
import type { StoredGoal } from '../../models/goal';
import type { WeeklyGoal } from '../../models/profile';
import { dayOnPhone, weekOfDay } from '../../utils/days';
import { firstRow, insertRows, type Sql } from './sql';

export function loadGoal(sql: Sql): Promise<StoredGoal | null> {
    return firstRow(sql, 'SELECT type, target, active_from AS activeFrom FROM weekly_goals');
}

/** Null removes the goal. */
export async function storeGoal(sql: Sql, goal: StoredGoal | null): Promise<void> {
    await sql.runAsync('DELETE FROM weekly_goals', []);
    if (!goal) return;
    const { type, target, activeFrom } = goal;
    await insertRows(sql, 'weekly_goals', [{ type, target, active_from: activeFrom }]);
}

/** A goal from this week on, or none. */
export function saveGoal(sql: Sql, goal: WeeklyGoal | null, now: number): Promise<void> {
    return storeGoal(sql, goal && { ...goal, activeFrom: weekOfDay(dayOnPhone(now)).from });
}
