/** Looks for incoming swims among those that are stored. */
import { uniq } from 'es-toolkit/array';
import { type Candidate, matchDuplicates } from '../../analysis/duplicates/duplicates';
import type { Duplicate, SwimIdentity } from '../../models/duplicate';
import type { Pool } from '../../models/swim';
import { dayOfSwim } from '../../utils/days';
import { IN_LIST, type Sql } from './sql';

type Flag = 'hasClockTime' | 'zoneUnknown';
type Row = Omit<SwimIdentity, 'pool' | Flag> & Pool & Record<Flag, number> & { workoutId: string };

function candidateOf({ workoutId, length, unit, hasClockTime, zoneUnknown, ...swim }: Row): Candidate {
    const flags = { hasClockTime: Boolean(hasClockTime), zoneUnknown: Boolean(zoneUnknown) };
    return { workoutId, other: { ...swim, pool: { length, unit }, ...flags } };
}

/** With the days either side: two recordings of one swim can disagree about the time zone. */
function daysAround({ startAt, utcOffsetMin }: SwimIdentity): number[] {
    return startAt === null ? [] : [-1, 0, 1].map((step) => dayOfSwim({ startAt, utcOffsetMin }) + step);
}

export async function findDuplicates(
    sql: Sql,
    incoming: readonly SwimIdentity[],
): Promise<(Duplicate | null)[]> {
    const rows = await sql.getAllAsync<Row>(
        `SELECT id AS workoutId, start_at AS startAt, utc_offset_min AS utcOffsetMin, has_clock_time AS hasClockTime,
            duration_sec AS durationSec, source, external_id AS externalId, pool_length AS length, unit, metres,
            recorded_metres AS recordedMetres, external_id IN unknown_zones AS zoneUnknown,
            CASE WHEN totals_only THEN 'totals'
                WHEN EXISTS (SELECT 1 FROM laps JOIN lengths ON lap_id = laps.id WHERE workout_id = workouts.id)
                THEN 'lengths' ELSE 'laps' END AS detail
        FROM workouts WHERE local_day ${IN_LIST} OR external_id ${IN_LIST}`,
        [
            JSON.stringify(uniq(incoming.flatMap(daysAround))),
            JSON.stringify(incoming.flatMap(({ externalId }) => externalId ?? [])),
        ],
    );
    return matchDuplicates(incoming, rows.map(candidateOf));
}
