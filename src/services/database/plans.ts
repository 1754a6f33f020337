/** The next workout. There is at most one, and it is done for as long as a swim remembers it. */
import {
    type Plan,
    type PlanState,
    type PlanToLog,
    type PoolsidePlace,
    type SavedPlan,
    savedPlanSchema,
    type Timed,
} from '../../models/plan';
import type { Pool } from '../../models/swim';
import { planToLog } from '../../planner/following';
import { NOT_STARTED } from '../../planner/poolside';
import { type Habits, habitsOf, swimmerOf } from '../../planner/swimmer';
import { withTimes } from '../../planner/targets';
import { DAY_MS } from '../../utils/days';
import { loadCurrentPaces } from './currentPaces';
import { loadWorkouts } from './loadWorkouts';
import { firstRow, insertRows, type Sql } from './sql';

const HABITS = { swims: 10, days: 90 };

export async function loadSavedPlan(sql: Sql): Promise<SavedPlan | null> {
    const row = await firstRow<Pool & { blocks: string; place: string }>(
        sql,
        `SELECT goal, stroke, own_stroke AS ownStroke, pool_length AS length, unit, target_distance AS targetDistance,
            target_duration_min AS targetDurationMin, blocks, place, saved_at AS savedAt
        FROM planned_workouts`,
    );
    if (!row) return null;
    const { length, unit, blocks, place } = row;
    return savedPlanSchema.parse({
        ...row,
        pool: { length, unit },
        blocks: JSON.parse(blocks),
        place: JSON.parse(place),
    });
}

/** Any times that were typed for it go too. */
export async function clearNextPlan(sql: Sql): Promise<void> {
    await sql.runAsync('DELETE FROM planned_workouts', []);
}

export async function storePlan(sql: Sql, plan: SavedPlan): Promise<void> {
    await clearNextPlan(sql);
    await insertRows(sql, 'planned_workouts', [
        {
            goal: plan.goal,
            stroke: plan.stroke,
            own_stroke: plan.ownStroke,
            pool_length: plan.pool.length,
            unit: plan.pool.unit,
            target_distance: plan.targetDistance,
            target_duration_min: plan.targetDurationMin,
            blocks: JSON.stringify(plan.blocks),
            place: JSON.stringify(plan.place),
            saved_at: plan.savedAt,
        },
    ]);
}

export function saveNextPlan(sql: Sql, plan: Plan, now: number): Promise<void> {
    return storePlan(sql, { ...plan, savedAt: now, place: NOT_STARTED });
}

/** Makes a plan that is done the next workout once more. */
export async function repeatPlan(sql: Sql, now: number): Promise<void> {
    const plan = await loadSavedPlan(sql);
    if (plan) await saveNextPlan(sql, plan, now);
}

export async function savePlace(sql: Sql, place: PoolsidePlace): Promise<void> {
    await sql.runAsync('UPDATE planned_workouts SET place = ?', [JSON.stringify(place)]);
}

/** The saved plan with today's times, whether it is done or not. */
export async function loadPlanState(sql: Sql, now: number): Promise<PlanState | null> {
    const plan = await loadSavedPlan(sql);
    if (!plan) return null;
    const swim = await firstRow<{ id: string }>(
        sql,
        "SELECT id FROM workouts WHERE plan IS NOT NULL AND plan ->> 'savedAt' = ?",
        [plan.savedAt],
    );
    return { plan: withTimes(plan, swimmerOf(await loadCurrentPaces(sql, now))), doneBy: swim?.id ?? null };
}

export async function loadNextPlan(sql: Sql, now: number): Promise<Timed<SavedPlan> | null> {
    const state = await loadPlanState(sql, now);
    return state && !state.doneBy ? state.plan : null;
}

export async function loadPlanToLog(sql: Sql, now: number): Promise<PlanToLog | null> {
    const plan = await loadNextPlan(sql, now);
    return plan && planToLog(plan);
}

/** From the latest swims that have laps. */
export async function loadHabits(sql: Sql, now: number): Promise<Habits> {
    const rows = await sql.getAllAsync<{ id: string }>(
        'SELECT id FROM workouts WHERE start_at > ? AND NOT totals_only ORDER BY start_at DESC LIMIT ?',
        [now - HABITS.days * DAY_MS, HABITS.swims],
    );
    return habitsOf(
        await loadWorkouts(
            sql,
            rows.map(({ id }) => id),
        ),
    );
}
