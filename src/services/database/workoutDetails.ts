/** Reads whole workouts together with their analyses. */
import * as z from 'zod/mini';
import { SCORES_FROM, usualScoresOf } from '../../analysis/history/usualScores';
import { analysisSchema } from '../../models/analysis';
import { sessionSchema } from '../../models/session';
import type { WorkoutDetail } from '../../models/views';
import { loadWorkouts } from './loadWorkouts';
import { IN_LIST, type Sql } from './sql';

const earlierScoresSchema = z.array(z.tuple([z.number(), sessionSchema.shape.kind]));

const INSIGHTS = 'SELECT group_concat(facts ORDER BY rank) FROM insights WHERE workout_id = own.id';

const EARLIER_SCORES = `SELECT json_group_array(json_array(score, session_kind) ORDER BY start_at DESC) FROM (
    SELECT score, session_kind, start_at
    FROM workouts CROSS JOIN analyses INDEXED BY analyses_with_kinds ON workout_id = id
    WHERE start_at < own.start_at AND start_at >= own.start_at - ${SCORES_FROM.withinMs}
    ORDER BY start_at DESC LIMIT ${SCORES_FROM.swims}
)`;

/** In the order of `ids`, without those that are gone. */
export async function loadDetails(sql: Sql, ids: readonly string[]): Promise<WorkoutDetail[]> {
    const workouts = await loadWorkouts(sql, ids);
    const rows = await sql.getAllAsync<{
        id: string;
        analysis: string;
        insights: string | null;
        scores: string;
    }>(
        `SELECT id, analysis, (${INSIGHTS}) AS insights, (${EARLIER_SCORES}) AS scores
        FROM workouts AS own JOIN analyses ON workout_id = id WHERE id ${IN_LIST}`,
        [JSON.stringify(ids)],
    );
    const workoutsById = new Map(workouts.map((workout) => [workout.id, workout]));
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    return ids.flatMap((id) => {
        const [workout, row] = [workoutsById.get(id), rowsById.get(id)];
        if (!workout || !row) return [];
        const insights: unknown = JSON.parse(`[${row.insights ?? ''}]`);
        const analysis = analysisSchema.parse({ ...JSON.parse(row.analysis), insights });
        const earlier = earlierScoresSchema.parse(JSON.parse(row.scores));
        return { workout, analysis, usualScores: usualScoresOf(earlier, analysis.session.kind) };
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
