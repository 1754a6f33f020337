/** Records and weekly sums, for the Progress screen. */
import type { Unit } from '../../models/swim';
import type { PersonalRecord, WeekSlice } from '../../models/views';
import type { Week } from '../../utils/dates';
import type { Sql } from './sql';

type WithFlatPool<T> = Omit<T, 'pool'> & { length: number; unit: Unit };

/** The table keeps every record that was ever set. The standing one is the quickest, and the first of equals. */
export async function standingRecords(sql: Sql): Promise<PersonalRecord[]> {
    const rows = await sql.getAllAsync<WithFlatPool<PersonalRecord>>(
        `SELECT length, unit, stroke, distance, timeSec, approximate, workoutId, achievedAt FROM (
            SELECT pool_length AS length, unit, stroke, record.distance, time_sec AS timeSec, approximate,
                id AS workoutId, start_at AS achievedAt,
                ROW_NUMBER() OVER (PARTITION BY pool_length, unit, stroke, record.distance ORDER BY time_sec, id) AS place
            FROM personal_records AS record CROSS JOIN workouts ON id = workout_id
        ) WHERE place = 1`,
        [],
    );
    return rows.map(({ length, unit, ...row }) => ({
        ...row,
        pool: { length, unit },
        approximate: Boolean(row.approximate),
    }));
}

export async function weekSlices(sql: Sql, weeks: readonly Week[]): Promise<WeekSlice[]> {
    const rows = await sql.getAllAsync<WithFlatPool<WeekSlice>>(
        `SELECT week.key AS weekIndex, pool_length AS length, unit, stroke_counting AS strokeCounting,
            COUNT(*) AS swims, TOTAL(metres) AS metres, TOTAL(moving_sec) AS movingSec,
            TOTAL(metres * (1 - totals_only)) AS pacedMetres, TOTAL(moving_sec * (1 - totals_only)) AS pacedSec,
            TOTAL(score) AS scoreSum, TOTAL(swolf) AS swolfSum, COUNT(swolf) AS swolfSwims
        FROM json_each(?) AS week CROSS JOIN workouts
            ON start_at >= json_extract(week.value, '$.from') AND start_at < json_extract(week.value, '$.to')
        GROUP BY week.key, pool_length, unit, stroke_counting`,
        [JSON.stringify(weeks)],
    );
    return rows.map(({ length, unit, ...row }) => ({ ...row, pool: { length, unit } }));
}
