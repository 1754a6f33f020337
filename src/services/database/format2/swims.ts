/** What the second format changes for swims: local time, notes, and where each figure came from. */
import type { Migration, Sql } from '../sql';

const DAY_MIN = 24 * 60;
const METRES_IN: Record<string, number> = { m: 1, yd: 0.9144 };

/**
 * The first format kept no offset, so a swim takes the phone's on its date. One with no clock time was stored
 * as midnight where it was read, which gives the offset of that place, wherever the phone is now.
 */
export function offsetOfFirstFormat(startAt: number, hasClockTime: boolean): number {
    const phoneMin = 0 - new Date(startAt).getTimezoneOffset();
    if (hasClockTime) return phoneMin;
    const utcMin = startAt / 60_000;
    const nearest = Math.round((utcMin + phoneMin) / DAY_MIN) * DAY_MIN - utcMin;
    // Zones run from 11 hours behind UTC to 14 ahead.
    if (nearest > 14 * 60) return nearest - DAY_MIN;
    return nearest < -11 * 60 ? nearest + DAY_MIN : nearest;
}

async function addOffsets(sql: Sql): Promise<void> {
    const swims = await sql.getAllAsync<{ id: string; start_at: number; has_clock_time: number }>(
        'SELECT id, start_at, has_clock_time FROM workouts',
        [],
    );
    const changes = swims.map(({ id, start_at, has_clock_time }) => {
        const offset = offsetOfFirstFormat(start_at, Boolean(has_clock_time));
        return [id, offset, Math.floor((start_at / 60_000 + offset) / DAY_MIN)];
    });
    await sql.runAsync(
        `UPDATE workouts SET utc_offset_min = value ->> 1, local_day = value ->> 2
        FROM json_each(?) WHERE workouts.id = value ->> 0`,
        [JSON.stringify(changes)],
    );
}

export interface FirstRecording {
    pool: { length: number; unit: string };
    laps: { stroke: string; lengthCount: number; strokeCount: number | null; lengths: unknown[] }[];
}

/** Pools of three lengths to the 100 or the 50 are now written in one way, and measured exactly. */
const THIRDS = [
    { whole: 100, written: 33.33 },
    { whole: 50, written: 16.67 },
];
const THIRD_TOLERANCE = 0.04;

const thirdOf = (length: number) =>
    THIRDS.find(({ whole }) => Math.abs(length - whole / 3) < THIRD_TOLERANCE);

export function asWrittenNow({ length, unit }: FirstRecording['pool']): FirstRecording['pool'] {
    return { length: thirdOf(length)?.written ?? length, unit };
}

/**
 * Marks laps that are stored as JSON, as the SQL below marks those in rows. Strava and some watches gave
 * distances, from which the lengths were only worked out, and strokes were typed per length.
 */
export function withProvenance(recording: FirstRecording, source: string): FirstRecording {
    const pool = asWrittenNow(recording.pool);
    const third = thirdOf(pool.length);
    const lengthMetres = (third ? third.whole / 3 : pool.length) * (METRES_IN[pool.unit] ?? 1);
    const isStated =
        source === 'strava' ||
        (source === 'fit' &&
            recording.laps.every((lap) => lap.lengths.length === 0 && lap.stroke !== 'drill'));
    const laps = recording.laps.map((lap) => ({
        ...lap,
        ...(isStated && { statedMetres: lap.lengthCount * lengthMetres }),
        ...(source === 'manual' && lap.strokeCount !== null && { countedPerLength: true }),
    }));
    return { ...recording, pool, laps };
}

async function convertRecordings(sql: Sql): Promise<void> {
    const swims = await sql.getAllAsync<{ id: string; source: string; recorded: string }>(
        'SELECT id, source, recorded FROM workouts WHERE recorded IS NOT NULL',
        [],
    );
    for (const { id, source, recorded } of swims) {
        const converted = JSON.stringify(withProvenance(JSON.parse(recorded), source));
        if (converted !== recorded)
            await sql.runAsync('UPDATE workouts SET recorded = ? WHERE id = ?', [converted, id]);
    }
}

function poolsOfAThird({ whole, written }: (typeof THIRDS)[number]): string {
    const exact = `(${whole} / 3.0)`;
    const scaled = (column: string) => `round(${column} / pool_length * ${exact}, 8)`;
    const isSuchAPool = `abs(pool_length - ${exact}) < ${THIRD_TOLERANCE}`;
    return `
UPDATE workouts SET pool_length = ${written}, distance = ${scaled('distance')}, metres = ${scaled('metres')},
    recorded_metres = iif(recorded IS NULL, ${scaled('metres')}, recorded_metres) WHERE ${isSuchAPool};
UPDATE profile SET pool_length = ${written} WHERE ${isSuchAPool};
UPDATE planned_workouts SET pool_length = ${written} WHERE ${isSuchAPool};
`;
}

export const SWIMS: Migration = [
    `
ALTER TABLE workouts ADD COLUMN utc_offset_min INTEGER NOT NULL DEFAULT 0;
ALTER TABLE workouts ADD COLUMN local_day INTEGER NOT NULL DEFAULT 0;
ALTER TABLE workouts ADD COLUMN note TEXT;
ALTER TABLE workouts ADD COLUMN effort INTEGER;
ALTER TABLE workouts ADD COLUMN plan TEXT;
ALTER TABLE laps ADD COLUMN heart_rate REAL;
ALTER TABLE laps ADD COLUMN marks TEXT;
ALTER TABLE lengths ADD COLUMN stroke_by_hand INTEGER NOT NULL DEFAULT 0;
`,
    ...THIRDS.map(poolsOfAThird),
    `
UPDATE laps SET marks = '{"countedPerLength":true}'
WHERE stroke_count IS NOT NULL AND workout_id IN (SELECT id FROM workouts WHERE source = 'manual');

UPDATE laps SET marks = json_object('statedMetres', length_count * metres / round(distance / pool_length))
FROM workouts WHERE workouts.id = laps.workout_id AND (source = 'strava' OR source = 'fit' AND NOT EXISTS (
    SELECT 1 FROM laps AS own WHERE own.workout_id = workouts.id
        AND (own.stroke = 'drill' OR EXISTS (SELECT 1 FROM lengths WHERE lap_id = own.id))
));
`,
    addOffsets,
    convertRecordings,
    'CREATE INDEX workouts_by_day ON workouts (local_day, start_at, id);',
];
