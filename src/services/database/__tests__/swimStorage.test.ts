import * as fc from 'fast-check';
import { anyMarkedSwim } from '../../../../test/arbitraries';
import { readOne } from '../../../../test/files';
import { NOW, openLog, openSqlite } from '../../../../test/sqlite';
import { day, POOL_25M, POOL_50M, swimOf, timedLap, typedLap } from '../../../../test/swims';
import { asRecorded, inPool } from '../../../analysis/corrections/amend';
import { correctLap } from '../../../analysis/corrections/lapEdits';
import { identityOf } from '../../../analysis/duplicates/identity';
import { metresOf } from '../../../analysis/metrics/totals';
import { editedSwim, swimOfForm } from '../../../logForm/convert';
import { workoutSchema } from '../../../models/swimSchema';
import { dayOfSwim, formatDayAs, formatStart, weekOfDay } from '../../../utils/days';
import { pickerInstantOf, startOfPicked } from '../../../utils/wallClock';
import { Database } from '../database';
import { loadDraft } from '../drafts';
import { findDuplicates } from '../duplicates';
import { loadWorkouts } from '../loadWorkouts';
import { addSwims, updateWorkout } from '../logChanges';
import { MIGRATIONS } from '../migrations';
import { firstRow, insertRows } from '../sql';

const ZONES = [
    'Europe/Berlin',
    'Europe/London',
    'America/Los_Angeles',
    'Pacific/Auckland',
    'Asia/Kolkata',
    'Pacific/Honolulu',
];
afterEach(() => setTimeZone('UTC'));

const save = async (database, swim) => (await database.write((sql) => addSwims(sql, [swim], NOW)))[0];
const load = async (database, id) => (await database.read((sql) => loadWorkouts(sql, [id])))[0];
const csvOn = (date) =>
    `date,lap,stroke,lengths,time_sec,pool_length\n${date},1,free,16,450,25\n${date},2,back,8,260,25`;
const duplicateOf = async (database, csv) => {
    const identity = identityOf(await readOne(csv));
    return (await database.read((sql) => findDuplicates(sql, [identity])))[0]?.workoutId;
};
const shown = (workout) => formatStart(workout, dayOfSwim(workout));

test('a swim is read back exactly as it was saved', async () => {
    const { database } = await openLog();
    const byHand = timedLap([{ timeSec: 25 / 3, strokeByHand: true }]);
    const estimated = typedLap(4, 102, { timeEstimated: true, sendOffSec: 120, restSec: 18 });
    const check = async (read) => {
        const swim = inPool(
            { ...read, laps: [byHand, estimated, ...read.laps], totalsOnly: false },
            POOL_50M,
        );
        const workout = await load(database, await save(database, swim));
        expect(workout).toEqual({ ...swim, id: workout.id, createdAt: NOW, updatedAt: NOW });
        expect(workoutSchema.parse(workout)).toEqual(workout);
    };
    await fc.assert(fc.asyncProperty(anyMarkedSwim, check), { seed: 11, numRuns: 25 });
});

test.each([
    [{ laps: [] }, 'A workout needs at least 1 lap.'],
    [{ laps: [typedLap(4, NaN)] }, 'Lap 1: A lap needs a time above 0.'],
    [{ pool: { length: 9, unit: 'm' } }, 'Pool length must be between 10 and 100.'],
    [{ startAt: NOW + 1 }, 'The date cannot be in the future.'],
    [{ effort: 11 }, 'Effort must be a whole number from 1 to 10.'],
    [{ laps: [typedLap(4, 100, { kit: ['snorkel'] })] }, 'laps.0.kit.0'],
])('%j is refused', async (fields, message) => {
    const { database } = await openLog();
    await expect(save(database, swimOf([typedLap(4, 100)], fields))).rejects.toThrow(message);
});

test('a swim can be edited with the clock set back to before it', async () => {
    const { database } = await openLog();
    const workout = await load(database, await save(database, swimOf([typedLap(4, 100)])));
    await database.write((sql) => updateWorkout(sql, correctLap(workout, 0, { stroke: 'back' }), day(-30)));
    expect((await load(database, workout.id)).laps[0].stroke).toBe('back');
});

test('saving in one time zone and reading in another changes no day, clock time, week or duplicate', async () => {
    const anyDate = fc
        .integer({ min: 0, max: 364 })
        .map((days) => new Date(day(days)).toISOString().slice(0, 10));
    const check = async (here, there, date, time) => {
        const csv = csvOn(`${date} ${time}`.trim());
        setTimeZone(here);
        const { database } = await openLog();
        const id = await save(database, await readOne(csv));
        const view = async () => {
            const workout = await load(database, id);
            const { local_day } = await database.read((sql) =>
                firstRow(sql, 'SELECT local_day FROM workouts'),
            );
            const [stored, monday] = [local_day, weekOfDay(dayOfSwim(workout)).from].map((one) =>
                formatDayAs(one, 'yyyy-MM-dd'),
            );
            return { stored, monday, shown: shown(workout), duplicate: await duplicateOf(database, csv) };
        };
        const before = await view();
        expect(before).toMatchObject({ stored: date, shown: expect.stringContaining(time), duplicate: id });
        setTimeZone(there);
        expect(await view()).toEqual(before);
    };
    const anyZone = fc.constantFrom(...ZONES);
    await fc.assert(
        fc.asyncProperty(anyZone, anyZone, anyDate, fc.constantFrom('', '00:20', '07:30', '23:45'), check),
        {
            seed: 11,
            numRuns: 40,
            examples: [['Europe/Berlin', 'Europe/London', '2026-03-16', '']],
        },
    );
});

test('a swim’s time is picked on the clock of its own pool', () => {
    setTimeZone('Europe/London');
    const inTokyo = { startAt: Date.UTC(2026, 2, 15, 22), utcOffsetMin: 540, hasClockTime: true };
    expect(pickerInstantOf(inTokyo)).toBe(new Date(2026, 2, 16, 7).getTime());
    expect(startOfPicked(new Date(2026, 2, 16, 7, 30).getTime(), inTokyo)).toEqual({
        ...inTokyo,
        startAt: Date.UTC(2026, 2, 15, 22, 30),
    });

    const dayOnly = { startAt: Date.UTC(2026, 2, 16), utcOffsetMin: 0, hasClockTime: false };
    expect(startOfPicked(new Date(2026, 6, 1).getTime(), dayOnly)).toEqual({
        startAt: Date.UTC(2026, 5, 30, 23),
        utcOffsetMin: 60,
        hasClockTime: false,
    });
});

describe('a database of the first format', () => {
    /** Writes one swim, called "old", and any drafts as that format did, then opens it. */
    async function upgraded(swim, drafts = {}) {
        const sql = await openSqlite();
        await sql.execAsync(`${MIGRATIONS[0]}; PRAGMA user_version = 1`);
        const metres = swim.laps.reduce((sum, lap) => sum + lap.lengthCount * swim.pool.length, 0);
        await insertRows(sql, 'workouts', [
            {
                id: 'old',
                start_at: swim.startAt,
                has_clock_time: Number(swim.hasClockTime),
                source: swim.source,
                external_id: swim.externalId,
                pool_length: swim.pool.length,
                unit: 'm',
                stroke_counting: 'one-arm',
                totals_only: Number(swim.totalsOnly),
                duration_sec: swim.durationSec,
                moving_sec: swim.durationSec,
                distance: metres,
                metres,
                recorded_metres: metres,
                score: 70,
                open_doubts: 0,
                created_at: NOW,
                updated_at: NOW,
                recorded: swim.recorded && JSON.stringify(swim.recorded),
            },
        ]);
        for (const [position, lap] of swim.laps.entries()) {
            await sql.runAsync("INSERT INTO laps VALUES (NULL, 'old', ?, ?, ?, ?, ?, ?, 0)", [
                position,
                lap.stroke,
                lap.lengthCount,
                lap.timeSec,
                lap.strokeCount,
                lap.restSec,
            ]);
        }
        for (const [name, fields] of Object.entries(drafts)) {
            const form = {
                startAt: swim.startAt,
                hasClockTime: true,
                pool: POOL_25M,
                duration: '',
                strokeCounting: 'one-arm',
                totalsOnly: false,
                ...fields,
            };
            await sql.runAsync('INSERT INTO drafts VALUES (?, ?, NULL, ?)', [
                name,
                name === 'old' ? name : null,
                JSON.stringify(form),
            ]);
        }
        const database = await Database.open(sql);
        return { database, workout: await load(database, 'old') };
    }

    const laps = [typedLap(16, 450), typedLap(8, 260, { stroke: 'back' })];
    const inBerlin = { source: 'csv', externalId: 'csv-1x2y3z' };

    test.each(ZONES)('keeps the day of a Berlin diary, and knows its file again, in %s', async (zone) => {
        setTimeZone(zone);
        const dayOnly = await upgraded(
            swimOf(laps, { ...inBerlin, startAt: Date.UTC(2026, 2, 15, 23), hasClockTime: false }),
        );
        expect(shown(dayOnly.workout)).toBe('Mon 16 Mar');
        expect(await duplicateOf(dayOnly.database, csvOn('2026-03-16'))).toBe('old');

        const timed = await upgraded(swimOf(laps, { ...inBerlin, startAt: Date.UTC(2026, 2, 16, 6, 30) }));
        expect(await duplicateOf(timed.database, csvOn('2026-03-16 07:30'))).toBe('old');
    });

    test('gives a swim the phone’s offset on its own date', async () => {
        setTimeZone('Europe/Berlin');
        expect(shown((await upgraded(swimOf(laps, { startAt: Date.UTC(2026, 6, 1, 22, 30) }))).workout)).toBe(
            'Thu 2 Jul, 00:30',
        );
    });

    test('knows a stated distance, in the swim, its recording and a draft of it', async () => {
        const original = typedLap(51, 2000);
        const recorded = { pool: POOL_25M, laps: [typedLap(49, 2000)], durationSec: 2000, totalsOnly: true };
        const row = {
            reps: '1',
            stroke: 'free',
            lengths: '51',
            time: '3320',
            strokes: '',
            rest: '',
            original,
        };
        const { database, workout } = await upgraded(
            swimOf([original], { source: 'fit', totalsOnly: true, recorded }),
            {
                old: { pool: POOL_50M, totalsOnly: true, rows: [row] },
            },
        );
        const draft = await database.read((sql) => loadDraft(sql, { kind: 'edit', workoutId: 'old' }));
        const swims = [
            inPool(workout, POOL_50M),
            inPool(asRecorded(workout), POOL_50M),
            editedSwim(workout, draft),
        ];
        expect(swims.map(metresOf)).toEqual([1275, 1225, 1275]);
        expect(swims[2].totalsOnly).toBe(true);
    });

    test('knows that typed strokes were per length, and that 33.3 m is 33⅓', async () => {
        const { database, workout } = await upgraded(
            swimOf([typedLap(60, 2400, { strokeCount: 1200 })], { pool: { length: 33.3, unit: 'm' } }),
        );
        expect(correctLap(workout, 0, { lengthCount: 30 }).laps[0].strokeCount).toBe(600);
        expect(await database.read((sql) => firstRow(sql, 'SELECT distance, metres FROM workouts'))).toEqual({
            distance: 2000,
            metres: 2000,
        });
    });

    test('keeps what each row of a draft showed', async () => {
        const ghosts = { reps: null, stroke: null, lengths: null, time: null, strokes: null, rest: null };
        const rows = [
            { ...ghosts, stroke: 'back', lengths: '4', time: '150', rest: '20' },
            ghosts,
            { ...ghosts, time: '152' },
        ];
        const { database } = await upgraded(swimOf(laps), { new: { rows } });
        const draft = await database.read((sql) => loadDraft(sql, { kind: 'new' }));
        expect(swimOfForm(draft, NOW).laps).toEqual(
            [110, 110, 112].map((timeSec) => typedLap(4, timeSec, { stroke: 'back', restSec: 20 })),
        );
    });
});
