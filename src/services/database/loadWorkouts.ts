/** Reads whole workouts, with their laps and lengths. */
import type { Lap, Length, Recording, Unit, Workout } from '../../models/swim';
import { groupBy } from '../../utils/lists';
import { IN_LIST, type Sql } from './sql';

type WorkoutRow = Omit<Workout, 'pool' | 'laps' | 'recorded' | 'hasClockTime' | 'totalsOnly'> & {
    poolLength: number;
    unit: Unit;
    hasClockTime: number;
    totalsOnly: number;
    recorded: string | null;
};
type LapRow = Omit<Lap, 'lengths' | 'confirmed'> & { id: number; workoutId: string; confirmed: number };
type LengthRow = Omit<Length, 'confirmed'> & { lapId: number; confirmed: number };

export async function loadWorkouts(sql: Sql, ids: readonly string[]): Promise<Workout[]> {
    const list = [JSON.stringify(ids)];
    const workouts = await sql.getAllAsync<WorkoutRow>(
        `SELECT id, start_at AS startAt, utc_offset_min AS utcOffsetMin, has_clock_time AS hasClockTime, source, external_id AS externalId, device,
            pool_length AS poolLength, unit, stroke_counting AS strokeCounting, totals_only AS totalsOnly,
            duration_sec AS durationSec, created_at AS createdAt, updated_at AS updatedAt, recorded
        FROM workouts WHERE id ${IN_LIST}`,
        list,
    );
    const lapRows = await sql.getAllAsync<LapRow>(
        `SELECT id, workout_id AS workoutId, stroke, length_count AS lengthCount, time_sec AS timeSec,
            stroke_count AS strokeCount, rest_sec AS restSec, confirmed
        FROM laps WHERE workout_id ${IN_LIST} ORDER BY workout_id, position`,
        list,
    );
    const lengthRows = await sql.getAllAsync<LengthRow>(
        `SELECT lap_id AS lapId, stroke, time_sec AS timeSec, stroke_count AS strokeCount, confirmed
        FROM lengths WHERE lap_id IN (SELECT id FROM laps WHERE workout_id ${IN_LIST}) ORDER BY lap_id, position`,
        list,
    );

    const laps = groupBy(lapRows, (lap) => lap.workoutId);
    const lengths = groupBy(lengthRows, (length) => length.lapId);
    const lengthOf = ({ stroke, timeSec, strokeCount, confirmed }: LengthRow): Length => ({
        stroke,
        timeSec,
        strokeCount,
        confirmed: Boolean(confirmed),
    });
    const lapOf = ({ id, stroke, lengthCount, timeSec, strokeCount, restSec, confirmed }: LapRow): Lap => ({
        stroke,
        lengthCount,
        timeSec,
        strokeCount,
        restSec,
        lengths: lengths.get(id)?.map(lengthOf) ?? [],
        confirmed: Boolean(confirmed),
    });
    return workouts.map(({ poolLength, unit, ...row }) => ({
        ...row,
        pool: { length: poolLength, unit },
        hasClockTime: Boolean(row.hasClockTime),
        totalsOnly: Boolean(row.totalsOnly),
        laps: laps.get(row.id)?.map(lapOf) ?? [],
        recorded: row.recorded === null ? null : (JSON.parse(row.recorded) as Recording),
    }));
}
