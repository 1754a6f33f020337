/** The rows that hold what was swum. */
import { allLengthsOf } from '../../analysis/metrics/laps';
import { distanceOf, efficiencyOf, metresOf, movingSecOf } from '../../analysis/metrics/totals';
import { type Lap, type LapMarks, lapMarksSchema, type Workout } from '../../models/swim';
import { dayOfSwim } from '../../utils/days';
import { firstRow, insertRows, type Sql, type SqlValue } from './sql';

export function workoutRow(workout: Workout) {
    // An estimated time, or one that holds rests, would put a false SWOLF in the trend.
    const timedLaps = workout.totalsOnly ? [] : workout.laps.filter((lap) => !lap.timeEstimated);
    return {
        id: workout.id,
        start_at: workout.startAt,
        utc_offset_min: workout.utcOffsetMin,
        local_day: dayOfSwim(workout),
        has_clock_time: Number(workout.hasClockTime),
        source: workout.source,
        external_id: workout.externalId,
        device: workout.device,
        pool_length: workout.pool.length,
        unit: workout.pool.unit,
        stroke_counting: workout.strokeCounting,
        totals_only: Number(workout.totalsOnly),
        duration_sec: workout.durationSec,
        moving_sec: movingSecOf(workout.laps),
        distance: distanceOf(workout),
        metres: metresOf(workout),
        recorded_metres: metresOf(workout.recorded ?? workout),
        swolf: efficiencyOf(allLengthsOf(timedLaps))?.swolf ?? null,
        note: workout.note ?? null,
        effort: workout.effort ?? null,
        plan: workout.plan ? JSON.stringify(workout.plan) : null,
        created_at: workout.createdAt,
        updated_at: workout.updatedAt,
        recorded: workout.recorded && JSON.stringify(workout.recorded),
    };
}

const MARK_NAMES = Object.keys(lapMarksSchema.shape) as (keyof LapMarks)[];

/** Most laps have no marks, so these share one column: a column each would nearly double the cost of a row. */
function marksOf(lap: Lap): string | null {
    return MARK_NAMES.some((name) => lap[name] !== undefined) ? JSON.stringify(lap, MARK_NAMES) : null;
}

export async function insertLaps(sql: Sql, workouts: readonly Workout[]): Promise<void> {
    if (workouts.length === 0) return;
    let lapId = (await firstRow<{ id: number | null }>(sql, 'SELECT MAX(id) AS id FROM laps'))?.id ?? 0;
    const lapRows: Record<string, SqlValue>[] = [];
    const lengthRows: Record<string, SqlValue>[] = [];
    for (const workout of workouts) {
        workout.laps.forEach((lap, position) => {
            lapRows.push({
                id: ++lapId,
                workout_id: workout.id,
                position,
                stroke: lap.stroke,
                length_count: lap.lengthCount,
                time_sec: lap.timeSec,
                stroke_count: lap.strokeCount,
                rest_sec: lap.restSec,
                confirmed: Number(lap.confirmed),
                heart_rate: lap.heartRate ?? null,
                marks: marksOf(lap),
            });
            lap.lengths.forEach((length, index) => {
                lengthRows.push({
                    lap_id: lapId,
                    position: index,
                    stroke: length.stroke,
                    time_sec: length.timeSec,
                    stroke_count: length.strokeCount,
                    confirmed: Number(length.confirmed),
                    stroke_by_hand: Number(length.strokeByHand ?? false),
                });
            });
        });
    }
    await insertRows(sql, 'laps', lapRows);
    await insertRows(sql, 'lengths', lengthRows);
}
