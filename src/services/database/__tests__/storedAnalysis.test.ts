import * as fc from 'fast-check';
import { generateSwims } from '../../../../dev/samples/generateSwims';
import { anyLog, anyStart, anySwim } from '../../../../test/arbitraries';
import { NOW, openLog } from '../../../../test/sqlite';
import { day, PROFILE, swimOf, typedLap } from '../../../../test/swims';
import { analyzeAll } from '../../../analysis/analyzeSwim';
import { amend, asRecorded } from '../../../analysis/corrections/amend';
import { dismissDoubts, fixDoubts } from '../../../analysis/doubts/fixes';
import { recordKey } from '../../../analysis/history/records';
import { addSwims, deleteWorkout, restoreWorkouts, updateWorkout } from '../logChanges';
import { loadProfile, refreshAnalysis, saveProfile } from '../profile';
import { standingRecords } from '../progressViews';
import { loadDetail } from '../workoutDetails';
import { linesBefore } from '../workoutViews';

async function allLines(sql) {
    const lines = [];
    for (let before = Number.MAX_SAFE_INTEGER; before !== null;) {
        const page = await linesBefore(sql, before);
        lines.push(...page.lines);
        before = page.nextBefore;
    }
    return lines;
}

async function expectAsFromScratch(sql) {
    const stored = new Map();
    for (const { id, score } of await allLines(sql))
        stored.set(id, { score, ...(await loadDetail(sql, id)) });
    const scratch = analyzeAll(
        [...stored.values()].map(({ workout }) => workout),
        await loadProfile(sql),
    );

    const records = {};
    for (const { swim, analysis } of scratch) {
        expect(stored.get(swim.id).analysis).toEqual(analysis);
        expect(stored.get(swim.id).score).toBe(analysis.score.total);
        for (const record of analysis.records) {
            const key = recordKey(swim.pool, record);
            records[key] = Math.min(records[key] ?? Infinity, record.timeSec);
        }
    }
    const standing = await standingRecords(sql);
    expect(
        Object.fromEntries(standing.map((record) => [recordKey(record.pool, record), record.timeSec])),
    ).toEqual(records);
}

/** An action on whichever stored workout a number picks. */
const onWorkout = (extra, act) =>
    fc.tuple(fc.noBias(fc.nat()), extra).map(([pick, value]) => async (sql, deleted) => {
        const lines = await allLines(sql);
        if (lines.length > 0)
            await act(sql, await loadDetail(sql, lines[pick % lines.length].id), value, deleted);
    });
const edit = (extra, change) =>
    onWorkout(extra, (sql, detail, value) => updateWorkout(sql, change(detail, value), NOW));
const nothing = fc.constant(null);

const anyAction = fc.oneof(
    anyLog(6).map((swims) => (sql) => addSwims(sql, swims, NOW)),
    edit(anySwim, ({ workout }, { pool, laps, totalsOnly }) => amend(workout, { pool, laps, totalsOnly })),
    edit(anyStart, ({ workout }, startAt) => ({ ...workout, startAt })),
    edit(fc.constantFrom(fixDoubts, dismissDoubts), ({ workout, analysis }, settle) =>
        amend(workout, { laps: settle(workout.laps, analysis.doubts) }),
    ),
    edit(nothing, ({ workout }) => asRecorded(workout)),
    onWorkout(nothing, (sql, { workout }) => addSwims(sql, [workout], NOW)),
    onWorkout(nothing, async (sql, { workout }, _, deleted) =>
        deleted.push(await deleteWorkout(sql, workout.id)),
    ),
    fc.constant((sql, deleted) => restoreWorkouts(sql, deleted.splice(0))),
    fc
        .record({
            unit: fc.constantFrom('m', 'yd'),
            manualPaceSecPer100M: fc.constantFrom(null, null, 95, 130),
        })
        .map((change) => (sql) => saveProfile(sql, { ...PROFILE, ...change }, NOW)),
);

test.each([
    ['any swims', anyLog(14), 40],
    [
        'a full year',
        fc.nat().map((seed) => generateSwims({ count: 100, days: 380, endAt: day(380), seed })),
        4,
    ],
])(
    'starting from %s, what is stored after any changes equals an analysis from scratch',
    async (_name, startingLog, numRuns) => {
        await fc.assert(
            fc.asyncProperty(
                startingLog,
                fc.array(anyAction, { minLength: 5, maxLength: 10 }),
                async (swims, actions) => {
                    const { database } = await openLog();
                    const deleted = [];
                    await database.write((sql) => addSwims(sql, swims, NOW));
                    for (const action of actions) {
                        await database.write((sql) => action(sql, deleted));
                        await database.read(expectAsFromScratch);
                    }
                },
            ),
            { seed: 7, numRuns, endOnFailure: true },
        );
    },
);

test('deleting an old record reaches the swim that now holds it, years later, and not those between', async () => {
    const { database, connection } = await openLog();
    const between = generateSwims({ count: 300, days: 900, endAt: day(-10), seed: 1 });
    const fly = (timeSec, days) => swimOf([typedLap(4, timeSec, { stroke: 'fly' })], { startAt: day(days) });
    const [oldest, latest] = await database.write((sql) =>
        addSwims(sql, [fly(100, -1000), fly(110, 0), ...between], NOW),
    );

    const before = await connection.getAllAsync('SELECT total_changes() AS rows');
    await database.write((sql) => deleteWorkout(sql, oldest));
    const after = await connection.getAllAsync('SELECT total_changes() AS rows');

    expect((await database.read(standingRecords)).filter(({ stroke }) => stroke === 'fly')).toMatchObject([
        { workoutId: latest, timeSec: 110 },
    ]);
    expect(after[0].rows - before[0].rows).toBeLessThan(between.length * 3);
    await database.read(expectAsFromScratch);
});

test('analyses made by other rules are made again, whatever their shape', async () => {
    const { database, connection } = await openLog();
    await database.write((sql) =>
        addSwims(sql, generateSwims({ count: 5, days: 10, endAt: day(0), seed: 1 }), NOW),
    );
    await connection.execAsync(
        "UPDATE profile SET analysis_version = 0; UPDATE analyses SET summary = '', analysis = ''",
    );
    await database.write((sql) => refreshAnalysis(sql, PROFILE));
    await database.read(expectAsFromScratch);
});
