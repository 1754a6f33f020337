/** Records, for all time or since a day, and how each came down. The first of equal times holds. */
import type { Pool, Workout } from '../../models/swim';
import type { DatedEffort, RecordEvent, RecordHistory } from '../../models/views';
import type { Day } from '../../utils/days';
import { formatPool } from '../../utils/format';
import { loadWorkouts } from './loadWorkouts';
import type { Sql, SqlValue } from './sql';

type EffortRow = Omit<DatedEffort, 'pool' | 'laps' | 'approximate'> &
    Pool &
    DatedEffort['laps'] & { approximate: number };

/** The efforts of some tables for which a window function is true, oldest first. */
async function effortsWhere(
    sql: Sql,
    isWanted: string,
    from: string,
    params: SqlValue[],
): Promise<DatedEffort[]> {
    const rows = await sql.getAllAsync<EffortRow>(
        `SELECT length, unit, stroke, distance, timeSec, approximate, first, last, within, workoutId, day FROM (
            SELECT pool_length AS length, unit, effort.stroke, effort.distance, effort.time_sec AS timeSec,
                effort.approximate, effort.first_lap AS first, effort.last_lap AS last, effort.within,
                id AS workoutId, swim.local_day AS day, swim.start_at, ${isWanted} AS isWanted
            FROM ${from}
        ) WHERE isWanted ORDER BY start_at, workoutId`,
        params,
    );
    return rows.map(({ length, unit, first, last, approximate, ...row }) => ({
        ...row,
        pool: { length, unit },
        laps: { first, last },
        approximate: Boolean(approximate),
    }));
}

const quickestOfEach = (group: string) =>
    `1 = ROW_NUMBER() OVER (PARTITION BY ${group} ORDER BY effort.time_sec, swim.start_at, id)`;

const EFFORTS_SINCE =
    'workouts AS swim CROSS JOIN efforts AS effort ON effort.workout_id = id WHERE swim.local_day >= ?';

/** Only an effort that was once a record can be one now, and those are few. */
const PAST_RECORDS = `personal_records CROSS JOIN efforts AS effort USING (workout_id, stroke, distance)
    CROSS JOIN workouts AS swim ON id = workout_id`;

/** The best time in each pool, stroke and distance. Null is all time. */
export function standingRecords(sql: Sql, since: Day | null = null): Promise<DatedEffort[]> {
    const isBest = quickestOfEach('pool_length, unit, effort.stroke, effort.distance');
    return since === null
        ? effortsWhere(sql, isBest, PAST_RECORDS, [])
        : effortsWhere(sql, isBest, EFFORTS_SINCE, [since]);
}

export async function recordHistory(sql: Sql, event: RecordEvent, since: Day | null): Promise<RecordHistory> {
    const { pool, stroke, distance } = event;
    const efforts = (isWanted: string) =>
        effortsWhere(
            sql,
            isWanted,
            `${EFFORTS_SINCE} AND pool_length = ? AND unit = ? AND effort.stroke = ? AND effort.distance = ?`,
            [since ?? Number.MIN_SAFE_INTEGER, pool.length, pool.unit, stroke, distance],
        );
    const bestBefore =
        'MIN(effort.time_sec) OVER (ORDER BY swim.start_at, id ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING)';
    return {
        progression: await efforts(`COALESCE(effort.time_sec < ${bestBefore}, TRUE)`),
        monthlyBests: await efforts(quickestOfEach("strftime('%Y-%m', swim.local_day * 86400, 'unixepoch')")),
    };
}

/** The workouts in a pool that have a lap which the swimmer took out of the records. */
export async function workoutsWithUncountedLaps(sql: Sql, pool: Pool): Promise<Workout[]> {
    const rows = await sql.getAllAsync<{ id: string }>(
        'SELECT workout_id AS id FROM search_entries WHERE has_uncounted_lap AND pool = ?',
        [formatPool(pool)],
    );
    return loadWorkouts(
        sql,
        rows.map(({ id }) => id),
    );
}
