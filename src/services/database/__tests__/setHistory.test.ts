import { dayOf, FAR_FUTURE, logOf, swimOn } from '../../../../test/history';
import { POOL_25M, POOL_25YD, times, typedLap, typedSet } from '../../../../test/swims';
import { withExcluded } from '../../../analysis/corrections/marks';
import { uncountedEfforts } from '../../../analysis/progress/uncountedEfforts';
import { WHOLE_MAIN_SET } from '../../../models/views';
import { deleteWorkout, updateWorkout } from '../logChanges';
import { loadPatterns } from '../patternViews';
import { recordHistory, workoutsWithUncountedLaps } from '../recordViews';
import { loadSetHistory, timesSwum } from '../setViews';
import { latestDetails, loadDetail } from '../workoutDetails';

const WARM_UP = typedLap(20, 620, { restSec: 60 });
const COOL_DOWN = typedLap(6, 200, { stroke: 'back' });
const session = (date, mainSet, rest) => swimOn(date, [WARM_UP, ...mainSet, COOL_DOWN], rest);
const hundreds = (timeSec, lap) => typedSet(4, times(8, timeSec), lap);
const ladders = (paces, lap) =>
    paces.flatMap((pace) =>
        [1, 2, 3].map((rung) => typedLap(4 * rung, pace * rung, { restSec: 20, ...lap })),
    );
const mainSetHistory = ({ sql, ids }, index) => loadSetHistory(sql, { workoutId: ids.at(index), block: 1 });

describe('a set’s history', () => {
    test('holds each time in this pool, at any date, and none with kit or of another stroke', async () => {
        const log = await logOf([
            session('2018-05-01', hundreds(104)),
            session('2025-03-03', hundreds(90), { pool: POOL_25YD }),
            session('2025-03-05', hundreds(85, { kit: ['fins'] })),
            session('2025-03-07', hundreds(112, { stroke: 'breast' })),
            session('2025-03-10', hundreds(102)),
            session('2025-03-12', hundreds(95, { timeEstimated: true })),
            session('2025-03-17', hundreds(100)),
        ]);
        const { outings, first, last, comparison } = await mainSetHistory(log, -1);
        expect(outings.map(({ pace }) => pace)).toEqual([104, 102, null, 100]);
        expect([first.day, last.day]).toEqual(['2018-05-01', '2025-03-10'].map(dayOf));
        expect(comparison).toMatchObject({ by: 'repeat', times: times(8, { before: 102, now: 100 }) });
        expect((await timesSwum(log.sql, log.ids.at(-1)))[1]).toBe(4);

        expect((await mainSetHistory(log, 4)).comparison.times[0]).toMatchObject({ before: 104, now: 102 });
        expect((await mainSetHistory(log, 0)).last).toBeUndefined();
        await deleteWorkout(log.sql, log.ids[4]);
        expect(await mainSetHistory(log, 4)).toBeNull();
        expect((await mainSetHistory(log, -1)).last.pace).toBe(104);
    });

    test('is not offered for a set that only one swim has, even twice', async () => {
        const { sql, ids } = await logOf([session('2025-03-03', [...hundreds(100), WARM_UP])]);
        expect(await timesSwum(sql, ids[0])).toEqual({});
    });

    test('compares rounds with rounds, and strokes only where they were counted alike', async () => {
        const log = await logOf([
            session('2025-03-03', ladders([104, 105, 106], { heartRate: 150, strokeCount: 120 }), {
                strokeCounting: 'both-arms',
            }),
            session('2025-03-10', ladders([102, 101, 100], { heartRate: 148, strokeCount: 80 })),
        ]);
        expect((await mainSetHistory(log, -1)).comparison).toMatchObject({
            by: 'round',
            times: [
                { distance: 600, before: 624, now: 612 },
                { distance: 600, before: 630, now: 606 },
                { distance: 600, before: 636, now: 600 },
            ],
            restSec: { before: 20, now: 20 },
            strokesPerLength: { before: null, now: expect.closeTo(10) },
            heartRate: { before: 150, now: 148 },
        });
    });

    test('says how much of a set was timed, and goes repeat by repeat when a round is broken', async () => {
        const broken = ladders([102, 101, 100]).map((lap, index) =>
            index === 2 ? { ...lap, excluded: true } : lap,
        );
        const log = await logOf([
            session('2025-03-03', ladders([104, 105, 106])),
            session('2025-03-10', broken),
        ]);
        const { current, comparison } = await mainSetHistory(log, -1);
        expect(current).toMatchObject({ timedRepeats: 8, repeats: 9, pace: (306 + 606 + 600) / 15 });
        expect(comparison.times.slice(1, 4)).toMatchObject([
            { before: 208, now: 204 },
            { before: 312, now: null },
            { before: 105, now: 101 },
        ]);
    });

    test('is kept for a main set of two blocks, and for each of them', async () => {
        const twoBlocks = (timeSec) =>
            [...hundreds(timeSec), ...typedSet(2, times(6, 58), { stroke: 'breast' })].map((lap) => ({
                ...lap,
                inMainSet: true,
            }));
        const { sql, ids } = await logOf([
            session('2025-03-03', twoBlocks(104)),
            session('2025-03-05', hundreds(103)),
            session('2025-03-10', twoBlocks(102)),
        ]);
        expect(await timesSwum(sql, ids[2])).toMatchObject({ [WHOLE_MAIN_SET]: 2, 1: 3, 2: 2 });
        const { comparison } = await loadSetHistory(sql, { workoutId: ids[2], block: WHOLE_MAIN_SET });
        expect(comparison.times).toMatchObject([
            ...times(8, { before: 104, now: 102 }),
            ...times(6, { before: 58 }),
        ]);
    });

    test('holds a set of two strokes against the last one with as much of each', async () => {
        const withBack = (every) =>
            typedSet(4, times(12, 100)).map((lap, index) =>
                (index + 1) % every ? lap : { ...lap, stroke: 'back', timeSec: 104 },
            );
        const log = await logOf([2, 3, 2].map((every, week) => session(`2025-03-1${week}`, withBack(every))));
        const { outings, last } = await mainSetHistory(log, -1);
        expect(outings.map(({ strokeMix }) => strokeMix)).toEqual([
            '6 back,6 free',
            '4 back,8 free',
            '6 back,6 free',
        ]);
        expect(last).toBe(outings[0]);
    });

    test('holds work against work, and not against the same swim as a warm-up', async () => {
        const asWork = (date, timeSec) =>
            swimOn(date, [
                typedLap(6, 200, { restSec: 60 }),
                typedLap(20, timeSec, { restSec: 60 }),
                COOL_DOWN,
            ]);
        const log = await logOf([
            asWork('2025-03-03', 510),
            session('2025-03-10', hundreds(100)),
            asWork('2025-03-17', 500),
        ]);
        const { outings, last } = await mainSetHistory(log, -1);
        expect([outings.map(({ part }) => part), last.pace]).toEqual([['main', 'warm-up', 'main'], 102]);
    });
});

test('“Don’t count this” brings back the record before, and the time can be counted again', async () => {
    const event = { pool: POOL_25M, stroke: 'free', distance: 100 };
    const { sql, ids } = await logOf([
        session('2024-01-08', hundreds(104)),
        session('2025-03-03', typedSet(4, [101, 102, 96, 102])),
        session('2025-03-10', hundreds(100)),
    ]);
    const timesOf = (efforts) => efforts.map(({ timeSec }) => timeSec);
    const progression = async (since = null) => timesOf((await recordHistory(sql, event, since)).progression);
    const uncounted = async () => uncountedEfforts(await workoutsWithUncountedLaps(sql, POOL_25M), event);
    const exclude = async ({ laps }, excluded) =>
        updateWorkout(sql, withExcluded((await loadDetail(sql, ids[1])).workout, laps, excluded), FAR_FUTURE);
    const { progression: records, monthlyBests } = await recordHistory(sql, event, null);
    expect([timesOf(records), timesOf(monthlyBests), await progression(dayOf('2024-03-24'))]).toEqual([
        [104, 96],
        [104, 96],
        [96],
    ]);

    await exclude(records.at(-1), true);
    expect([await progression(), timesOf(await uncounted())]).toEqual([[104, 101, 100], [96]]);
    await exclude((await uncounted())[0], false);
    expect([await progression(), await uncounted()]).toEqual([[104, 96], []]);
});

describe('across weeks', () => {
    const onDay = (day) => new Date(Date.UTC(2025, 0, 6 + day)).toISOString().slice(0, 10);
    const every = (days, mainSets) => mainSets.map((mainSet, index) => session(onDay(index * days), mainSet));
    async function patternsOf(swims) {
        const { sql } = await logOf(swims);
        return loadPatterns(sql, await latestDetails(sql, 8));
    }
    const kindsOf = async (swims) => (await patternsOf(swims)).map(({ kind }) => kind);

    test('a set keeps improving from its last slower day on', async () => {
        const [pattern] = await patternsOf(
            every(
                14,
                [100, 106, 104, 104, 101].map((timeSec) => hundreds(timeSec)),
            ),
        );
        expect([pattern.kind, pattern.outings.map(({ pace }) => pace)]).toEqual([
            'set_improving',
            [106, 104, 104, 101],
        ]);
    });

    test.each([
        ['one quicker day', 14, [104, 104, 100]],
        ['a run that has ended', 14, [106, 104, 101, 102]],
        ['three days in one week', 2, [106, 104, 101]],
    ])('%s is no pattern', async (_, days, paces) => {
        expect(
            await kindsOf(
                every(
                    days,
                    paces.map((timeSec) => hundreds(timeSec)),
                ),
            ),
        ).toEqual([]);
    });

    test('three fades are a habit, and two are not', async () => {
        const fading = typedSet(4, [100, 100, 101, 103, 105, 107, 109, 110]);
        expect(await kindsOf(every(14, times(3, fading)))).toEqual(['fading']);
        expect(await kindsOf(every(14, times(2, fading)))).toEqual([]);
    });

    test('four weeks are held against the four before, and at most three things are said', async () => {
        const [steady, more] = [
            hundreds(110, { strokeCount: 60 }),
            typedSet(4, times(16, 100), { strokeCount: 60 }),
        ];
        expect(await patternsOf(every(7, [...times(5, steady), ...times(4, more)]))).toMatchObject([
            { kind: 'pace', swims: 8, values: [expect.closeTo(1700 / 14.5), expect.closeTo(2420 / 22.5)] },
            { kind: 'swolf', values: [40 + 2.5, 40] },
            { kind: 'volume', totals: [{ metres: 4 * 1450 }, { metres: 4 * 2250 }] },
        ]);
    });

    test('a streak ends at the first week with no swim', async () => {
        const swims = [0, 14, 21, 28, 30, 35, 42].map((day) => session(onDay(day), hundreds(100)));
        expect(await patternsOf(swims)).toMatchObject([
            {
                kind: 'streak',
                weeks: { from: dayOf(onDay(14)), to: dayOf(onDay(49)) },
                totals: { swims: 6, metres: 6 * 1450 },
            },
        ]);
    });
});
