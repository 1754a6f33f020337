/** Reads whole workouts, with their laps and lengths. */
import { followedPlanSchema } from '../../models/followedPlan';
import {
    asRecordedSchema,
    type Lap,
    lapMarksSchema,
    type Length,
    type Stroke,
    type Unit,
    type Workout,
} from '../../models/swim';
import { IN_LIST, type Sql } from './sql';

type PlainField =
    | 'id'
    | 'startAt'
    | 'utcOffsetMin'
    | 'source'
    | 'externalId'
    | 'device'
    | 'strokeCounting'
    | 'durationSec'
    | 'createdAt'
    | 'updatedAt';

interface WorkoutRow extends Pick<Workout, PlainField> {
    poolLength: number;
    unit: Unit;
    hasClockTime: number;
    totalsOnly: number;
    note: string | null;
    effort: number | null;
    plan: string | null;
    recorded: string | null;
    /** JSON of `LapCells`. */
    laps: string;
}

type LengthCells = [
    stroke: Stroke,
    timeSec: number,
    strokeCount: number | null,
    confirmed: number,
    strokeByHand: number,
];

type LapCells = [
    stroke: Stroke,
    lengthCount: number,
    timeSec: number,
    strokeCount: number | null,
    restSec: number | null,
    confirmed: number,
    heartRate: number | null,
    marks: unknown,
    lengths: LengthCells[],
];

/** `quote` keeps every digit of a number, where the JSON functions of the phone's SQLite keep 15. */
const exact = (column: string) => `lower(quote(${column}))`;

/** A table's rows as one JSON text, since each row that leaves SQLite by itself is slow. */
const rowsAsJson = (cells: readonly string[], from: string) =>
    `(SELECT concat('[', group_concat('[' || concat_ws(',', ${cells.join()}) || ']' ORDER BY position), ']') FROM ${from})`;

const LENGTHS = rowsAsJson(
    ['json_quote(stroke)', exact('time_sec'), exact('stroke_count'), 'confirmed', 'stroke_by_hand'],
    'lengths WHERE lap_id = laps.id',
);

const LAPS = rowsAsJson(
    [
        'json_quote(stroke)',
        'length_count',
        ...['time_sec', 'stroke_count', 'rest_sec'].map(exact),
        'confirmed',
        exact('heart_rate'),
        "ifnull(marks, 'null')",
        LENGTHS,
    ],
    'laps WHERE workout_id = workouts.id',
);

function lengthOf([stroke, timeSec, strokeCount, confirmed, strokeByHand]: LengthCells): Length {
    const length: Length = { stroke, timeSec, strokeCount, confirmed: Boolean(confirmed) };
    if (strokeByHand) length.strokeByHand = true;
    return length;
}

function lapOf(cells: LapCells): Lap {
    const [stroke, lengthCount, timeSec, strokeCount, restSec, confirmed, heartRate, marks, lengths] = cells;
    const lap: Lap = {
        stroke,
        lengthCount,
        timeSec,
        strokeCount,
        restSec,
        lengths: lengths.map(lengthOf),
        confirmed: Boolean(confirmed),
    };
    if (heartRate !== null) lap.heartRate = heartRate;
    return marks === null ? lap : { ...lap, ...lapMarksSchema.parse(marks) };
}

function workoutOf({ poolLength, unit, note, effort, plan, ...row }: WorkoutRow): Workout {
    return {
        ...row,
        pool: { length: poolLength, unit },
        hasClockTime: Boolean(row.hasClockTime),
        totalsOnly: Boolean(row.totalsOnly),
        laps: JSON.parse(row.laps).map(lapOf),
        recorded: row.recorded === null ? null : asRecordedSchema.parse(JSON.parse(row.recorded)),
        ...(note !== null && { note }),
        ...(effort !== null && { effort }),
        ...(plan !== null && { plan: followedPlanSchema.parse(JSON.parse(plan)) }),
    };
}

export async function loadWorkouts(sql: Sql, ids: readonly string[]): Promise<Workout[]> {
    const rows = await sql.getAllAsync<WorkoutRow>(
        `SELECT id, start_at AS startAt, utc_offset_min AS utcOffsetMin, has_clock_time AS hasClockTime, source,
            external_id AS externalId, device, pool_length AS poolLength, unit, stroke_counting AS strokeCounting,
            totals_only AS totalsOnly, duration_sec AS durationSec, note, effort, plan,
            created_at AS createdAt, updated_at AS updatedAt, recorded, ${LAPS} AS laps
        FROM workouts WHERE id ${IN_LIST}`,
        [JSON.stringify(ids)],
    );
    return rows.map(workoutOf);
}
