/** Reads the stored summaries of swims: as the history at an instant, or page by page from one. */
import { type History, inSwimOrder, LATEST_SWIMS, Timeline } from '../../analysis/history/history';
import { REFERENCE_WINDOW_MS } from '../../analysis/history/referencePace';
import type { Summary } from '../../models/summary';
import { IN_LIST, type Sql, type SqlValue } from './sql';

async function summariesWhere(sql: Sql, clause: string, params: SqlValue[]): Promise<Summary[]> {
    const rows = await sql.getAllAsync<{ summary: string }>(
        `SELECT summary FROM workouts JOIN analyses ON workout_id = id WHERE ${clause}`,
        params,
    );
    return rows.map((row) => JSON.parse(row.summary) as Summary);
}

/** What a swim that starts at this instant is analyzed against. Its cost doesn't grow with the log. */
export async function loadHistory(sql: Sql, instant: number): Promise<History> {
    const recent = await summariesWhere(
        sql,
        `start_at < ? AND start_at >= MIN(?, (
            SELECT MIN(start_at) FROM (SELECT start_at FROM workouts WHERE start_at < ? ORDER BY start_at DESC LIMIT ?)
        ))`,
        [instant, instant - REFERENCE_WINDOW_MS, instant, LATEST_SWIMS],
    );
    const bests = await sql.getAllAsync<{ mark: string; value: number }>(
        'SELECT mark, MIN(value) AS value FROM bests WHERE achieved_at < ? GROUP BY mark',
        [instant],
    );
    const history = {
        recent: inSwimOrder(recent),
        bests: new Map(bests.map(({ mark, value }) => [mark, value])),
    };
    return new Timeline(history).moveTo(instant);
}

export function summariesAfter(
    sql: Sql,
    { startAt, workoutId }: Pick<Summary, 'startAt' | 'workoutId'>,
    count: number,
): Promise<Summary[]> {
    return summariesWhere(sql, '(start_at, id) > (?, ?) ORDER BY start_at, id LIMIT ?', [
        startAt,
        workoutId,
        count,
    ]);
}

export function summariesOf(sql: Sql, workoutIds: readonly string[]): Promise<Summary[]> {
    return summariesWhere(sql, `id ${IN_LIST}`, [JSON.stringify(workoutIds)]);
}
