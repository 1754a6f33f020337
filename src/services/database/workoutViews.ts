/** Workouts as lines of a list: a page at a time, searched and filtered. */
import { searchNeedles } from '../../analysis/progress/searchTerms';
import { sessionSchema } from '../../models/session';
import type { WorkoutFilter, WorkoutLine } from '../../models/views';
import { type Day, type DayRange, weekOfDay } from '../../utils/days';
import { firstRow, type Sql, type SqlValue } from './sql';

const LINES_A_PAGE = 20;

/** A filter as conditions on `search_entries`. What the swimmer typed is only ever a bound value. */
function conditionsOf({ text = '', records, doubts, kind, pool }: WorkoutFilter): [string, ...SqlValue[]][] {
    const conditions: [string, ...SqlValue[]][] = [];
    if (records) conditions.push(['has_record']);
    if (doubts) conditions.push(['has_doubt']);
    if (kind) conditions.push(['entry.kind = ?', kind]);
    if (pool) conditions.push(['pool = ?', pool]);
    for (const needle of searchNeedles(text)) conditions.push(['instr(terms, ?)', needle]);
    return conditions;
}

export function narrowsTheList(filter: WorkoutFilter): boolean {
    return conditionsOf(filter).length > 0;
}

function whereOf({ from, to }: DayRange, filter: WorkoutFilter) {
    const conditions = conditionsOf(filter);
    return {
        where: ['entry.local_day >= ? AND entry.local_day < ?', ...conditions.map(([test]) => test)].join(
            ' AND ',
        ),
        params: [from, to, ...conditions.flatMap(([, ...values]) => values)],
    };
}

const daysBefore = (to: Day): DayRange => ({ from: Number.MIN_SAFE_INTEGER, to });

type LineRow = Omit<WorkoutLine, 'blocks'> & { session: string };

/** Newest first. */
export async function linesOfDays(
    sql: Sql,
    days: DayRange,
    filter: WorkoutFilter = {},
): Promise<WorkoutLine[]> {
    const { where, params } = whereOf(days, filter);
    const rows = await sql.getAllAsync<LineRow>(
        `SELECT id, swim.start_at AS startAt, entry.local_day AS day, source, duration_sec AS durationSec, distance,
            unit, metres, moving_sec AS movingSec, swim.score, open_doubts AS openDoubts, note,
            (SELECT COUNT(previous_sec) FROM personal_records WHERE workout_id = id) AS recordsBroken,
            (SELECT analysis -> 'session' FROM analyses WHERE workout_id = id) AS session
        FROM search_entries AS entry CROSS JOIN workouts AS swim ON id = entry.workout_id
        WHERE ${where} ORDER BY entry.local_day DESC, swim.start_at DESC, id DESC`,
        params,
    );
    return rows.map(({ session, ...line }) => ({
        ...line,
        blocks: sessionSchema.parse(JSON.parse(session)).blocks,
    }));
}

export interface LinePage {
    lines: WorkoutLine[];
    /** Where the next page starts; null when there are no older workouts. */
    nextBefore: Day | null;
}

/** A page holds whole weeks, so that each week's total is complete. */
export async function linesBefore(sql: Sql, before: Day, filter: WorkoutFilter = {}): Promise<LinePage> {
    const { where, params } = whereOf(daysBefore(before), filter);
    const last = await firstRow<{ day: Day }>(
        sql,
        `SELECT local_day AS day FROM search_entries AS entry WHERE ${where} ORDER BY local_day DESC LIMIT 1 OFFSET ?`,
        [...params, LINES_A_PAGE],
    );
    const nextBefore = last && weekOfDay(last.day).from;
    const days = nextBefore === null ? daysBefore(before) : { from: nextBefore, to: before };
    return { lines: await linesOfDays(sql, days, filter), nextBefore };
}

/** From the day of the first swim to that of the last; null for an empty log. */
export async function loggedDays(sql: Sql): Promise<DayRange | null> {
    return firstRow(
        sql,
        `SELECT (SELECT MIN(local_day) FROM workouts) AS "from", (SELECT MAX(local_day) FROM workouts) + 1 AS "to"
        WHERE "from" IS NOT NULL`,
    );
}

/** The filters that would find something in this log. With one pool, that filter would find all of it. */
export async function usefulFilters(sql: Sql): Promise<(keyof WorkoutFilter)[]> {
    const some = (condition: string) => `EXISTS (SELECT 1 FROM search_entries WHERE ${condition})`;
    const rows = await sql.getAllAsync<{ name: keyof WorkoutFilter }>(
        `SELECT 'records' AS name WHERE ${some('has_record')}
        UNION ALL SELECT 'doubts' WHERE ${some('has_doubt')}
        UNION ALL SELECT 'kind' WHERE ${some('kind IS NOT NULL')}
        UNION ALL SELECT 'pool' WHERE (SELECT MIN(pool) FROM search_entries) < (SELECT MAX(pool) FROM search_entries)`,
        [],
    );
    return rows.map(({ name }) => name);
}

/** The kinds or the pools in the log, the commonest first. */
export function filterChoices<Name extends 'kind' | 'pool'>(
    sql: Sql,
    name: Name,
): Promise<{ value: NonNullable<WorkoutFilter[Name]>; swims: number }[]> {
    return sql.getAllAsync(
        `SELECT ${name} AS value, COUNT(*) AS swims FROM search_entries WHERE ${name} IS NOT NULL
        GROUP BY ${name} ORDER BY swims DESC`,
        [],
    );
}
