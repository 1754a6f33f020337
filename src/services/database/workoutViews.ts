/** Workouts as the screens show them. No query here reads more as the log grows. */
import type { WorkoutLine } from '../../models/views';
import { type Week, weekOf } from '../../utils/dates';
import type { DayRange } from '../../utils/days';
import { firstRow, type Sql } from './sql';

const LINES_A_PAGE = 20;

const LINE = `id, start_at AS startAt, local_day AS day, source, duration_sec AS durationSec, distance, unit, metres,
    moving_sec AS movingSec, score, open_doubts AS openDoubts,
    (SELECT COUNT(previous_sec) FROM personal_records WHERE workout_id = id) AS recordsBroken`;

const NEWEST_FIRST = 'ORDER BY start_at DESC, id DESC';

export function linesWithin(sql: Sql, { from, to }: Week): Promise<WorkoutLine[]> {
    return sql.getAllAsync(
        `SELECT ${LINE} FROM workouts WHERE start_at >= ? AND start_at < ? ${NEWEST_FIRST}`,
        [from, to],
    );
}

/** Newest first. */
export function linesOfDays(sql: Sql, { from, to }: DayRange): Promise<WorkoutLine[]> {
    return sql.getAllAsync(
        `SELECT ${LINE} FROM workouts WHERE local_day >= ? AND local_day < ?
        ORDER BY local_day DESC, start_at DESC, id DESC`,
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
