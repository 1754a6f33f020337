/** Reads the stored summaries of swims: as the history at an instant, or page by page from one. */
import { type History, inSwimOrder, LATEST_SWIMS, RECENT_MS, Timeline } from '../../analysis/history/history';
import { type Summary, summarySchema } from '../../models/summary';
import { IN_LIST, type Sql, type SqlValue } from './sql';

export type SwimPlace = Pick<Summary, 'startAt' | 'workoutId'>;

const parseSummary = (text: string) => summarySchema.parse(JSON.parse(text));

async function textsWhere(sql: Sql, clause: string, params: SqlValue[]): Promise<string[]> {
    const rows = await sql.getAllAsync<{ summary: string }>(
        `SELECT summary FROM summaries WHERE ${clause}`,
        params,
    );
    return rows.map((row) => row.summary);
}

async function summariesWhere(sql: Sql, clause: string, params: SqlValue[]): Promise<Summary[]> {
    return (await textsWhere(sql, clause, params)).map(parseSummary);
}

/** By their text. A preview, its save and the screens that follow all read much the same history. */
let lastHistory = new Map<string, Summary>();

/** What a swim that starts at this instant is analysed against. Its cost doesn't grow with the log. */
export async function loadHistory(sql: Sql, instant: number): Promise<History> {
    const recent = await textsWhere(
        sql,
        `start_at < ? AND start_at >= MIN(?, (
            SELECT MIN(start_at) FROM (SELECT start_at FROM summaries WHERE start_at < ? ORDER BY start_at DESC LIMIT ?)
        ))`,
        [instant, instant - RECENT_MS, instant, LATEST_SWIMS],
    );
    const bests = await sql.getAllAsync<{ name: string; value: number }>(
        'SELECT name, MIN(value) AS value FROM bests WHERE achieved_at < ? GROUP BY name',
        [instant],
    );
    lastHistory = new Map(recent.map((text) => [text, lastHistory.get(text) ?? parseSummary(text)]));
    const history = {
        recent: inSwimOrder([...lastHistory.values()]),
        bests: new Map(bests.map(({ name, value }) => [name, value])),
    };
    return new Timeline(history).moveTo(instant);
}

/** The latest swim before an instant that had this main set. */
export async function lastTimeOf(sql: Sql, mainSetKey: string, instant: number): Promise<Summary | null> {
    const latest = await summariesWhere(
        sql,
        `main_set_key = ? AND start_at = (
            SELECT MAX(start_at) FROM summaries WHERE main_set_key = ? AND start_at < ?
        )`,
        [mainSetKey, mainSetKey, instant],
    );
    return inSwimOrder(latest).at(-1) ?? null;
}

/** For each of some main sets, the first swim from an instant on that has it. */
export async function nextTimesOf(
    sql: Sql,
    mainSetKeys: readonly string[],
    instant: number,
): Promise<SwimPlace[]> {
    if (mainSetKeys.length === 0) return [];
    return sql.getAllAsync(
        `SELECT workout_id AS workoutId, start_at AS startAt FROM json_each(?) AS wanted CROSS JOIN summaries
        ON main_set_key = wanted.value AND start_at = (
            SELECT MIN(start_at) FROM summaries WHERE main_set_key = wanted.value AND start_at >= ?
        )`,
        [JSON.stringify(mainSetKeys), instant],
    );
}

export function summariesAfter(
    sql: Sql,
    { startAt, workoutId }: SwimPlace,
    count: number,
): Promise<Summary[]> {
    return summariesWhere(sql, '(start_at, workout_id) > (?, ?) ORDER BY start_at, workout_id LIMIT ?', [
        startAt,
        workoutId,
        count,
    ]);
}

export async function summariesOf(sql: Sql, workoutIds: readonly string[]): Promise<Summary[]> {
    return workoutIds.length > 0
        ? summariesWhere(sql, `workout_id ${IN_LIST}`, [JSON.stringify(workoutIds)])
        : [];
}
