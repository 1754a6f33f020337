import * as fc from 'fast-check';
import { generateSwims } from '../../../../dev/samples/generateSwims';
import { anyLog, anyStart, anySwim } from '../../../../test/arbitraries';
import { NOW, openLog } from '../../../../test/sqlite';
import { day, PROFILE, swimOf, times, typedLap, typedSet } from '../../../../test/swims';
import { analyzeAll } from '../../../analysis/analyzeSwim';
import { amend, asRecorded } from '../../../analysis/corrections/amend';
import { withExcluded } from '../../../analysis/corrections/marks';
import { dismissDoubts, fixDoubts } from '../../../analysis/doubts/fixes';
import { withManualPace } from '../../../analysis/history/manualPaces';
import { dayOfSwim } from '../../../utils/days';
import { seededRandom } from '../../../utils/random';
import { CACHE_TABLES } from '../cacheTables';
import { loadWorkouts } from '../loadWorkouts';
import {
    addSwims,
    deleteWorkout,
    doubtsOnceSaved,
    replaceSwims,
    restoreWorkouts,
    updateWorkout,
} from '../logChanges';
import { loadProfile, rebuildAnalyses, refreshAnalysis, saveProfile } from '../profile';
import { loadDetail, loadDetails } from '../workoutDetails';

const dayNumber = (days) => dayOfSwim({ startAt: day(days), utcOffsetMin: 0 });

const allIds = async (sql) =>
    (await sql.getAllAsync('SELECT id FROM workouts ORDER BY start_at, moving_sec')).map(({ id }) => id);

async function derivedRows(sql) {
    const tables = {};
    for (const table of ['workouts', ...CACHE_TABLES]) {
        tables[table] = (await sql.getAllAsync(`SELECT * FROM ${table}`))
            .map((row) => JSON.stringify(row))
            .sort();
    }
    return tables;
}

async function expectAsRebuilt(sql) {
    const stored = await derivedRows(sql);
    await rebuildAnalyses(sql);
    expect(stored).toEqual(await derivedRows(sql));
}

async function expectAsInMemory(sql) {
    const details = await loadDetails(sql, await allIds(sql));
    const inMemory = analyzeAll(
        details.map(({ workout }) => workout),
        await loadProfile(sql),
    );
    expect(details.map(({ analysis }) => analysis)).toEqual(inMemory.map(({ analysis }) => analysis));
}

/** Small swims over years, with breaks, rare sets and strokes, and laps near the edge of being doubted. */
function sparseSwims(seed, count) {
    const random = seededRandom(seed);
    const oneOf = (...choices) => choices[Math.floor(random() ** 2 * choices.length)];
    return Array.from({ length: count }, () => {
        const [lengths, stroke] = [oneOf(4, 8, 2), oneOf('free', 'free', 'mixed', 'back', 'fly')];
        const timeSec = Math.round(lengths * 30 * (1 - 0.2 * random() ** 6));
        const set = typedSet(lengths, times(oneOf(4, 5, 6), timeSec), { stroke });
        return swimOf([typedLap(8, 260, { restSec: 60 }), ...set], {
            startAt: day(380 - 10 * Math.floor(random() * 90)),
        });
    });
}

/** An action on whichever stored workout a number picks. */
const onWorkout = (extra, act) =>
    fc.tuple(fc.noBias(fc.nat()), extra).map(([pick, value]) => async (sql, deleted) => {
        const ids = await allIds(sql);
        if (ids.length > 0) await act(sql, await loadDetail(sql, ids[pick % ids.length]), value, deleted);
    });
const edit = (extra, change) =>
    onWorkout(extra, (sql, detail, value) => updateWorkout(sql, change(detail, value), NOW));
const nothing = fc.constant(null);

async function saveAsPreviewed(sql, replacedIds, swims) {
    const previewed = await doubtsOnceSaved(sql, swims, replacedIds);
    const details = await loadDetails(sql, await replaceSwims(sql, replacedIds, swims, NOW));
    expect(previewed).toEqual(details.map(({ analysis }) => analysis.doubts));
}

const anyAction = (newSwims) =>
    fc.oneof(
        newSwims.map((swims) => (sql) => saveAsPreviewed(sql, [], swims)),
        onWorkout(newSwims, (sql, { workout }, swims) => saveAsPreviewed(sql, [workout.id], swims)),
        edit(newSwims, ({ workout }, [{ pool, laps, totalsOnly }]) =>
            amend(workout, { pool, laps, totalsOnly }),
        ),
        edit(anyStart, ({ workout }, startAt) => ({ ...workout, startAt })),
        edit(fc.constantFrom(fixDoubts, dismissDoubts), ({ workout, analysis }, settle) =>
            amend(workout, { laps: settle(workout.laps, analysis.doubts) }),
        ),
        edit(nothing, ({ workout }) => withExcluded(workout, { first: 0, last: 9 }, true)),
        edit(nothing, ({ workout }) => asRecorded(workout)),
        onWorkout(nothing, (sql, { workout }) => addSwims(sql, [workout], NOW)),
        onWorkout(nothing, async (sql, { workout }, _, deleted) =>
            deleted.push(await deleteWorkout(sql, workout.id)),
        ),
        fc.constant((sql, deleted) => restoreWorkouts(sql, deleted.splice(0))),
        fc.tuple(fc.constantFrom(null, 95, 130), fc.constantFrom('all', ...[5, 200, 400].map(dayNumber))).map(
            ([pace, from]) =>
                async (sql) =>
                    saveProfile(sql, withManualPace(await loadProfile(sql), pace, from), NOW),
        ),
    );

test.each([
    ['any swims', anyLog(14), fc.array(anySwim, { minLength: 1, maxLength: 4 }), 20],
    [
        'years of swims',
        fc.nat().map((seed) => sparseSwims(seed, 80)),
        fc.nat().map((seed) => sparseSwims(seed, 3)),
        10,
    ],
])(
    'starting from %s, what is stored after any changes equals an analysis from scratch',
    async (_name, log, newSwims, numRuns) => {
        const actions = fc.array(anyAction(newSwims), { minLength: 8, maxLength: 10 });
        await fc.assert(
            fc.asyncProperty(log, actions, async (swims, toDo) => {
                const { database } = await openLog();
                const deleted = [];
                await database.write((sql) => addSwims(sql, swims, NOW));
                for (const action of toDo) {
                    await database.write((sql) => action(sql, deleted));
                    await database.write(expectAsRebuilt);
                }
                await database.read(expectAsInMemory);
            }),
            { seed: 7, numRuns, endOnFailure: true },
        );
    },
);

/** A log, and a way to count the swims that a job analyses again. */
async function watchedLog(swims) {
    const { database, connection } = await openLog();
    const ids = await database.write((sql) => addSwims(sql, swims, NOW));
    async function countAnalyzed(job) {
        await connection.execAsync("UPDATE analyses SET analysis = analysis || ' '");
        await database.write(job);
        const [{ count }] = await connection.getAllAsync(
            "SELECT COUNT(*) AS count FROM analyses WHERE analysis LIKE '%}'",
        );
        await connection.execAsync('UPDATE analyses SET analysis = trim(analysis)');
        await database.write(expectAsRebuilt);
        return count;
    }
    const analysisOf = async (index) => (await database.read((sql) => loadDetail(sql, ids[index]))).analysis;
    return { database, connection, ids, countAnalyzed, analysisOf };
}

/** The same swim every week, for three years. */
const weekly = Array.from({ length: 150 }, (_, week) =>
    swimOf(typedSet(8, times(4, 200)), { startAt: day(-1060 + week * 7) }),
);

describe('a change reaches only the swims that can tell', () => {
    test('deleting an old record reaches the swim that now holds it, years later', async () => {
        const fly = (timeSec, days) =>
            swimOf([typedLap(4, timeSec, { stroke: 'fly' })], { startAt: day(days) });
        const { ids, countAnalyzed, analysisOf } = await watchedLog([
            fly(100, -1000),
            fly(110, 0),
            ...weekly,
        ]);
        expect(await countAnalyzed((sql) => deleteWorkout(sql, ids[0]))).toBe(21);
        expect((await analysisOf(1)).records).toMatchObject([
            { stroke: 'fly', timeSec: 110, previousSec: null },
        ]);
    });

    test('deleting an old main set reaches the next time that it was swum', async () => {
        const set = (timeSec, days) => swimOf(typedSet(8, times(7, timeSec)), { startAt: day(days) });
        const { ids, countAnalyzed } = await watchedLog([
            set(210, -1050),
            set(230, -900),
            set(220, 0),
            ...weekly,
        ]);
        expect(await countAnalyzed((sql) => deleteWorkout(sql, ids[1]))).toBe(21);
    });

    test('a note reaches no other swim', async () => {
        const { ids, countAnalyzed } = await watchedLog(weekly);
        const addNote = async (sql) =>
            updateWorkout(sql, { ...(await loadWorkouts(sql, [ids[0]]))[0], note: 'Busy lane' }, NOW);
        expect(await countAnalyzed(addNote)).toBe(1);
    });

    test('the unit reaches none', async () => {
        const { countAnalyzed } = await watchedLog(weekly);
        expect(await countAnalyzed((sql) => saveProfile(sql, { ...PROFILE, unit: 'yd' }, NOW))).toBe(0);
    });

    test('a pace from today reaches today’s swim, and an old one that had no pace', async () => {
        const short = (days) => swimOf([typedLap(4, 110)], { startAt: day(days) });
        const { countAnalyzed, analysisOf } = await watchedLog([short(-1100), short(0), ...weekly]);
        const profile = withManualPace(PROFILE, 90, dayNumber(0));
        expect(await countAnalyzed((sql) => saveProfile(sql, profile, NOW))).toBe(2);
        const paceOf = async (index) => (await analysisOf(index)).reference.secPer100M;
        expect([await paceOf(0), await paceOf(151), await paceOf(1)]).toEqual([90, 100, 90]);
    });
});

test('a best 100 that is slower in pace than the 200 record is listed, and announced once that 200 is gone', async () => {
    const swim = (days, ...laps) => swimOf(laps, { startAt: day(days) });
    const fly = (lengths, timeSec) => typedLap(lengths, timeSec, { stroke: 'fly' });
    const { connection, ids, countAnalyzed, analysisOf } = await watchedLog([
        swim(-1001, fly(4, 130)),
        swim(-1000, fly(8, 230)),
        swim(0, fly(4, 120)),
        ...weekly,
    ]);
    expect((await analysisOf(2)).records).toMatchObject([{ outpaced: true }]);
    expect(
        await connection.getAllAsync('SELECT time_sec FROM personal_records WHERE workout_id = ?', [ids[2]]),
    ).toEqual([{ time_sec: 120 }]);
    await countAnalyzed((sql) => deleteWorkout(sql, ids[1]));
    expect((await analysisOf(2)).records).toMatchObject([
        { timeSec: 120, previousSec: 130, outpaced: false },
    ]);
});

test('analyses made by other rules are made again, whatever their shape, with every derived column', async () => {
    const { database, connection } = await watchedLog(
        generateSwims({ count: 5, days: 10, endAt: day(0), seed: 1 }),
    );
    const before = await derivedRows(connection);
    await connection.execAsync(`UPDATE profile SET analysis_version = 0; UPDATE summaries SET summary = ''; UPDATE analyses SET analysis = '';
        DROP TABLE bests; UPDATE workouts SET score = 0, open_doubts = 9, moving_sec = 1, distance = 1, metres = 1,
        recorded_metres = 1, swolf = 1, local_day = 1`);
    await database.write((sql) => refreshAnalysis(sql, PROFILE));
    expect(await derivedRows(connection)).toEqual(before);
});

test('a score is shown against earlier days of its kind, or against all where those are few', async () => {
    const hard = (days) => swimOf(typedSet(8, times(8, 200)), { startAt: day(days) });
    const drills = (days) => swimOf(typedSet(2, times(8, 70), { stroke: 'drill' }), { startAt: day(days) });
    const { database, ids } = await watchedLog([hard(0), hard(1), drills(2), hard(3), hard(4), hard(5)]);
    const details = await database.read((sql) => loadDetails(sql, ids));
    const score = (index) => details[index].analysis.score.total;
    expect(details[2].usualScores).toBeNull();
    expect(details[3].usualScores).toEqual({ kind: null, low: score(2), high: score(0) });
    expect(details[5].usualScores).toEqual({ kind: 'threshold', low: score(1), high: score(3) });
});
