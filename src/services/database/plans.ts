/** The next workout. There is at most one. */
import type { Plan, PlanSet, PlanToLog } from '../../models/plan';
import type { Unit } from '../../models/swim';
import { firstRow, insertRows, type Sql } from './sql';

export async function loadNextPlan(sql: Sql): Promise<Plan | null> {
    const row = await firstRow<Omit<Plan, 'pool' | 'sets'> & { length: number; unit: Unit; sets: string }>(
        sql,
        `SELECT goal, stroke, pool_length AS length, unit, target_distance AS targetDistance,
            target_duration_min AS targetDurationMin, sets, estimated_sec AS estimatedSec
        FROM planned_workouts`,
    );
    if (!row) return null;
    const { length, unit, sets, ...plan } = row;
    return { ...plan, pool: { length, unit }, sets: JSON.parse(sets) as PlanSet[] };
}

export async function clearNextPlan(sql: Sql): Promise<void> {
    await sql.runAsync('DELETE FROM planned_workouts', []);
}

export async function saveNextPlan(sql: Sql, plan: Plan, now: number): Promise<void> {
    await clearNextPlan(sql);
    await insertRows(sql, 'planned_workouts', [
        {
            goal: plan.goal,
            stroke: plan.stroke,
            pool_length: plan.pool.length,
            unit: plan.pool.unit,
            target_distance: plan.targetDistance,
            target_duration_min: plan.targetDurationMin,
            sets: JSON.stringify(plan.sets),
            estimated_sec: plan.estimatedSec,
            saved_at: now,
        },
    ]);
}

export async function loadPlanToLog(sql: Sql, _now: number): Promise<PlanToLog | null> {
    const plan = await loadNextPlan(sql);
    if (!plan) return null;
    const rows = plan.sets.map((set) => ({ ...set, pull: false, sendOffSec: null, inMainSet: false }));
    return { pool: plan.pool, startedAt: null, rows };
}
