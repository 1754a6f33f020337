/** Workouts as the screens show them. No query here reads more as the log grows. */
import type { Insight } from '../../models/briefing';
import type { Analysis } from '../../models/analysis';
import type { InsightLine, WorkoutDetail, WorkoutLine } from '../../models/views';
import { type Week, weekOf } from '../../utils/dates';
import { loadWorkouts } from './loadWorkouts';
import { firstRow, type Sql } from './sql';

const LINES_A_PAGE = 20;
const RECENT_INSIGHTS = { swims: 8, each: 3 };

const LINE = `id, start_at AS startAt, source, duration_sec AS durationSec, distance, unit, metres,
    moving_sec AS movingSec, score, open_doubts AS openDoubts,
    (SELECT COUNT(previous_sec) FROM personal_records WHERE workout_id = id) AS recordsBroken`;

const NEWEST_FIRST = 'ORDER BY start_at DESC, id DESC';

export async function loadDetail(sql: Sql, id: string): Promise<WorkoutDetail | null> {
    const [workout] = await loadWorkouts(sql, [id]);
    const stored = await firstRow<{ analysis: string }>(
        sql,
        'SELECT analysis FROM analyses WHERE workout_id = ?',
        [id],
    );
    if (!workout || !stored) return null;
    const rows = await sql.getAllAsync<Pick<Insight, 'kind' | 'tone' | 'text'> & { evidence: string }>(
        'SELECT kind, tone, text, evidence FROM insights WHERE workout_id = ? ORDER BY rank',
        [id],
    );
    const insights = rows.map(({ evidence, ...row }) => ({ ...(JSON.parse(evidence) as Insight), ...row }));
    return { workout, analysis: { ...(JSON.parse(stored.analysis) as Analysis), insights } };
}

export function linesWithin(sql: Sql, { from, to }: Week): Promise<WorkoutLine[]> {
    return sql.getAllAsync(
        `SELECT ${LINE} FROM workouts WHERE start_at >= ? AND start_at < ? ${NEWEST_FIRST}`,
        [from, to],
    );
}

export interface LinePage {
    lines: WorkoutLine[];
    /** Where the next page starts; null when there are no older workouts. */
    nextBefore: number | null;
}

/** A page holds whole weeks, so that each week's total is complete. */
export async function linesBefore(sql: Sql, before: number): Promise<LinePage> {
    const last = await firstRow<{ startAt: number }>(
        sql,
        `SELECT start_at AS startAt FROM workouts WHERE start_at < ? ${NEWEST_FIRST} LIMIT 1 OFFSET ?`,
        [before, LINES_A_PAGE],
    );
    const nextBefore = last && weekOf(last.startAt).from;
    return {
        lines: await linesWithin(sql, { from: nextBefore ?? Number.MIN_SAFE_INTEGER, to: before }),
        nextBefore,
    };
}

export function lastWorkout(sql: Sql): Promise<(WorkoutLine & { headline: string }) | null> {
    return firstRow(
        sql,
        `SELECT ${LINE}, (SELECT json_extract(analysis, '$.briefing.headline') FROM analyses WHERE workout_id = id) AS headline
        FROM workouts ${NEWEST_FIRST} LIMIT 1`,
    );
}

export function recentInsights(sql: Sql): Promise<InsightLine[]> {
    return sql.getAllAsync(
        `SELECT id AS workoutId, start_at AS startAt, kind, tone, text
        FROM (SELECT id, start_at FROM workouts ${NEWEST_FIRST} LIMIT ?) JOIN insights ON workout_id = id
        WHERE rank < ? ${NEWEST_FIRST}, rank`,
        [RECENT_INSIGHTS.swims, RECENT_INSIGHTS.each],
    );
}
