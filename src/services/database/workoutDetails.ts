/** Reads whole workouts together with their analyses. */
import type { Analysis } from '../../models/analysis';
import type { Insight } from '../../models/briefing';
import type { WorkoutDetail } from '../../models/views';
import { loadWorkouts } from './loadWorkouts';
import { IN_LIST, type Sql } from './sql';

/** In the order of `ids`, without those that are gone. */
export async function loadDetails(sql: Sql, ids: readonly string[]): Promise<WorkoutDetail[]> {
    const workouts = await loadWorkouts(sql, ids);
    const rows = await sql.getAllAsync<{ id: string; analysis: string; insights: string }>(
        `SELECT workout_id AS id, analysis, (
            SELECT json_group_array(json(facts) ORDER BY rank) FROM insights WHERE workout_id = analyses.workout_id
        ) AS insights FROM analyses WHERE workout_id ${IN_LIST}`,
        [JSON.stringify(ids)],
    );
    return ids.flatMap((id) => {
        const workout = workouts.find((found) => found.id === id);
        const row = rows.find((found) => found.id === id);
        if (!workout || !row) return [];
        const insights = JSON.parse(row.insights) as Insight[];
        return { workout, analysis: { ...(JSON.parse(row.analysis) as Analysis), insights } };
    });
}

export async function loadDetail(sql: Sql, id: string): Promise<WorkoutDetail | null> {
    return (await loadDetails(sql, [id]))[0] ?? null;
}

/** Newest first. */
export async function latestDetails(sql: Sql, count: number): Promise<WorkoutDetail[]> {
    const rows = await sql.getAllAsync<{ id: string }>(
        'SELECT id FROM workouts ORDER BY start_at DESC, id DESC LIMIT ?',
        [count],
    );
    return loadDetails(
        sql,
        rows.map(({ id }) => id),
    );
}
