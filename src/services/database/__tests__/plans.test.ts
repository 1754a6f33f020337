import * as fc from 'fast-check';
import { inputsFor, logWith, SESSIONS, swumOnTarget } from '../../../../test/planning';
import { NOW, openSqlite } from '../../../../test/sqlite';
import {
    POOL_25M,
    POOL_25YD,
    POOL_50M,
    PROFILE,
    swimOf,
    times,
    typedLap,
    typedSet,
} from '../../../../test/swims';
import { briefingOf } from '../../../analysis/briefing/briefingOf';
import { identityOf } from '../../../analysis/duplicates/identity';
import { untiedFromPlan } from '../../../analysis/plans/matchPlan';
import { mainSetOf } from '../../../analysis/session/blocks';
import { PLAN_GOALS } from '../../../models/focusSet';
import { RACE_STROKES } from '../../../models/swim';
import { mainBlockOf, repeatCount } from '../../../planner/blocks';
import { makePlan } from '../../../planner/makePlan';
import { afterBlockDone, movedTo } from '../../../planner/poolside';
import { blockNote, blockTitle } from '../../../planner/words';
import { DAY_MS } from '../../../utils/days';
import { Database } from '../database';
import { findDuplicates } from '../duplicates';
import { deleteWorkout, updateWorkout } from '../logChanges';
import { MIGRATIONS } from '../migrations';
import { saveNewSwims } from '../newSwims';
import { loadNextPlan, loadPlanToLog, loadSavedPlan, repeatPlan, saveNextPlan, savePlace } from '../plans';
import { saveProfile } from '../profile';
import { loadDetail } from '../workoutDetails';

const block = (part, role, reps, distance, zone, stroke = 'free') => ({
    part,
    role,
    rounds: 1,
    note: '',
    sets: [{ reps, distance, stroke, zone, restSec: 20, targetSec: null, drill: null }],
});

/** At a pace of 1:40: 200 easy, 8 × 100 holding 1:42, 3 × 100 holding 1:50, and 100 back. */
const PLAN = {
    ...inputsFor({}, { targetDistance: 1400 }).request,
    blocks: [
        block('warm-up', 'loosen', 1, 200, 1),
        block('main', 'main', 8, 100, 3),
        block('main', 'steady', 3, 100, 2),
        block('cool-down', 'change', 1, 100, 1, 'back'),
    ],
};

let database;
const next = () => database.read((sql) => loadNextPlan(sql, NOW));
const plan = (planned) => database.write((sql) => saveNextPlan(sql, planned, NOW)).then(next);

async function save(swim, entry = {}) {
    const [id] = await database.write((sql) => saveNewSwims(sql, [{ swim, ...entry }], NOW + DAY_MS));
    const { workout, analysis } = await database.read((sql) => loadDetail(sql, id));
    return { workout, analysis, briefing: briefingOf(workout, analysis, 'm') };
}
const remove = ({ id }) => database.write((sql) => deleteWorkout(sql, id));

describe.each([
    ['a pace and no swims', [], 100],
    ['a beginner’s log', SESSIONS.beginner, null],
    ['a masters swimmer’s log', SESSIONS.masters, null],
])('with %s, a plan swum on target', (_name, sessions, pace) => {
    const POOLS = [POOL_25M, POOL_50M, POOL_25YD, { length: 33.33, unit: 'm' }, { length: 18, unit: 'm' }];
    let known;
    beforeAll(async () => ({ database, known } = await logWith(sessions, pace)));

    async function checkReadsBack(request, seed) {
        const planned = await plan(makePlan(inputsFor(known, request, { seed })));
        const { workout, analysis, briefing } = await save(swumOnTarget(planned));
        await remove(workout);

        const main = mainBlockOf(planned);
        const first = planned.blocks
            .slice(0, planned.blocks.indexOf(main))
            .reduce((sum, one) => sum + repeatCount(one), 0);
        const read = mainSetOf(analysis.session.blocks);
        const zones = main.sets.map(({ zone }) => zone);
        expect({
            title: blockTitle(main),
            laps: [read[0]?.laps.first, read.at(-1)?.laps.last],
            untrue: analysis.insights.filter(
                ({ kind, zone }) =>
                    ['pace_drop', 'fast_start', 'long_rests'].includes(kind) ||
                    (kind === 'zone_heavy' && !zones.includes(zone)),
            ),
            verdict: briefing.insights.find(({ kind }) => kind === 'against_plan')?.chip,
        }).toEqual({
            title: blockTitle(main),
            laps: [first, first + repeatCount(main) - 1],
            untrue: [],
            verdict: main.sets.some(({ targetSec }) => targetSec) ? 'Plan: on target' : 'Plan done',
        });
    }

    test.each(PLAN_GOALS)(
        'for %s reads back with its own main set, unfaded and in its zone',
        (goal) =>
            fc.assert(
                fc.asyncProperty(fc.gen(), async (draw) => {
                    for (const pool of POOLS) {
                        for (const stroke of RACE_STROKES) {
                            const targetDistance =
                                100 *
                                draw(fc.integer, { min: 5, max: sessions === SESSIONS.beginner ? 12 : 50 });
                            await checkReadsBack({ goal, pool, stroke, targetDistance }, draw(fc.nat));
                        }
                    }
                }),
                {
                    seed: PLAN_GOALS.indexOf(goal),
                    numRuns: 1,
                    endOnFailure: true,
                    unbiased: true,
                },
            ),
        60_000,
    );
});

describe('a saved plan', () => {
    const hundreds = (...repeatTimes) => typedSet(4, repeatTimes);
    const warmUp = typedSet(8, [240]);
    const after = [...hundreds(110, 110, 110), typedLap(4, 140, { stroke: 'back' })];
    const watch = (laps, rest = {}) => swimOf(laps.flat(), { source: 'fit', startAt: NOW + 60_000, ...rest });
    const swumAt = (timeSec, count = 8) => watch([warmUp, hundreds(...times(count, timeSec)), after]);

    beforeEach(async () => {
        ({ database } = await logWith([], 100));
        await plan(PLAN);
    });

    test('follows the reference pace, while a swim keeps the targets of its day', async () => {
        const setPace = (manualPaceSecPer100M) =>
            database.write((sql) => saveProfile(sql, { ...PROFILE, manualPaceSecPer100M }, NOW));
        await setPace(130);
        expect(mainBlockOf(await next()).sets).toMatchObject([{ targetSec: 133, sendOffSec: 155, zone: 3 }]);
        await setPace(110);
        expect(mainBlockOf(await next()).sets).toMatchObject([{ targetSec: 112, sendOffSec: 130, zone: 3 }]);

        const { workout } = await save(swumAt(112));
        await setPace(90);
        const { analysis } = await database.read((sql) => loadDetail(sql, workout.id));
        expect(briefingOf(workout, analysis, 'm').paragraph).toContain('target of 1:52');
    });

    test.each([
        ['on target', swumAt(103), 'Plan: on target', /the planned 1,400 m.*1:43.*target of 1:42/],
        ['quicker', swumAt(98), 'Plan: 4 s under target', /1:38.*target of 1:42/],
        ['slower', swumAt(106), 'Plan: 4 s over target', /1:46.*target of 1:42/],
        ['two repeats short', swumAt(102, 6), 'Plan: on target', /six of the eight repeats/],
        ['with two more', swumAt(102, 10), 'Plan: on target', /1,600 m against a planned 1,400 m/],
        [
            'with one lap miscounted',
            watch([warmUp, hundreds(102, 102, 102), typedSet(5, [102]), hundreds(102, 102, 102, 102), after]),
            'Plan: on target',
            /1,425 m/,
        ],
        [
            'inside another session',
            watch([typedSet(2, times(10, 60)), hundreds(...times(8, 102)), typedSet(16, [500])]),
            'Plan: on target',
            /1,700 m/,
        ],
        [
            'in a yard pool',
            { ...swumAt(93), pool: POOL_25YD },
            'Plan done',
            /1,400 yd against a planned 1,400 m\./,
        ],
        [
            'and logged as a total',
            watch([typedLap(56, 2100)], { source: 'manual', totalsOnly: true }),
            'Plan done',
            /the planned 1,400 m\./,
        ],
    ])('swum %s is done, and its briefing compares the two', async (_name, swim, chip, words) => {
        const { briefing } = await save(swim);
        expect([await next(), briefing.insights.map((insight) => insight.chip)]).toEqual([
            null,
            expect.arrayContaining([chip]),
        ]);
        expect(briefing.paragraph).toMatch(words);
    });

    test.each([
        ['the same distance, straight', watch([typedLap(56, 1500)])],
        ['another set', watch([warmUp, typedSet(8, times(4, 210)), after])],
        ['twenty 100s', watch([hundreds(...times(20, 102))])],
        ['its set in another stroke', watch([warmUp, typedSet(4, times(8, 120), { stroke: 'breast' })])],
        ['100s scattered through rounds', watch(times(8, [...hundreds(102), ...typedSet(12, [330])]))],
        ['the plan itself, recorded before it was saved', { ...swumAt(102), startAt: NOW - 3_600_000 }],
    ])('is not done by %s', async (_name, swim) => {
        expect([(await save(swim)).workout.plan, await next()]).toEqual([undefined, expect.anything()]);
    });

    test('comes back when its swim is untied or deleted, or when it is repeated', async () => {
        const { workout } = await save(swumAt(102));
        await database.write((sql) => updateWorkout(sql, untiedFromPlan(workout), NOW + DAY_MS));
        expect([untiedFromPlan(workout).laps, await next()]).toEqual([swumAt(102).laps, expect.anything()]);

        await remove((await save(swumAt(103))).workout);
        expect(await next()).not.toBeNull();

        await save(swumAt(104));
        await database.write((sql) => repeatPlan(sql, NOW + DAY_MS));
        expect(await next()).not.toBeNull();
    });

    test('stays done when its typed swim is replaced by the watch’s file', async () => {
        await save(watch([typedLap(56, 2100)], { source: 'manual' }), { followsPlan: true });
        const [duplicate] = await database.read((sql) => findDuplicates(sql, [identityOf(swumAt(102))]));
        const { briefing } = await save(swumAt(102), { duplicate, choice: 'replace' });
        expect([await next(), briefing.paragraph]).toEqual([null, expect.stringContaining('target of 1:42')]);
    });

    test('says nothing of times that were only estimated', async () => {
        const { laps } = swumAt(102);
        const { briefing } = await save(
            watch(
                laps.map((lap) => ({ ...lap, timeEstimated: true })),
                { source: 'manual' },
            ),
            { followsPlan: true },
        );
        expect(briefing.paragraph).toContain('You swam the planned 1,400 m.');
    });

    test('leads to a log of the sets that were ticked, from when the first began', async () => {
        const step = async (placeOf) => {
            const place = placeOf(await next());
            await database.write((sql) => savePlace(sql, place));
        };
        await step((saved) => afterBlockDone(saved, NOW + 300_000));
        await step((saved) => afterBlockDone(saved, NOW + 900_000));
        await step((saved) => movedTo(3, saved.place));
        await step((saved) => afterBlockDone(saved, NOW + 999_000));
        expect((await next()).place.current).toBe(4);
        expect(await database.read((sql) => loadPlanToLog(sql, NOW))).toMatchObject({
            startedAt: NOW + 60_000,
            rows: [
                { reps: 1, distance: 200 },
                { reps: 8, sendOffSec: 120, inMainSet: true },
                { stroke: 'back' },
            ],
        });
    });
});

test('a plan of the first format comes over whole, and only a briefing’s set keeps its time', async () => {
    const set = (part, reps, distance, zone, note, targetSec, rest = {}) => ({
        part,
        reps,
        distance,
        stroke: 'free',
        zone,
        restSec: 25,
        targetSec,
        drill: null,
        note,
        ...rest,
    });
    const sets = [
        set('warm-up', 1, 200, 1, 'Long and easy', 312),
        set('main', 4, 100, 3, 'From your briefing', 131),
        set('main', 6, 200, 2, 'Even pace', 286),
        set('main', 4, 50, 1, 'Let the front hand wait', null, { stroke: 'drill', drill: 'catch-up' }),
        set('cool-down', 2, 100, 1, 'Loose', null, { stroke: 'back' }),
    ];
    const connection = await openSqlite();
    await connection.execAsync(`${[MIGRATIONS[0]].flat()}; PRAGMA user_version = 1`);
    await connection.runAsync(
        "INSERT INTO planned_workouts VALUES (1, 'endurance', 'free', 25, 'yd', NULL, 45, ?, 3000, 7)",
        [JSON.stringify(sets)],
    );

    const saved = await (await Database.open(connection)).read(loadSavedPlan);
    expect(saved).toMatchObject({ goal: 'endurance', pool: POOL_25YD, targetDurationMin: 45, savedAt: 7 });
    expect(saved.blocks.map((one) => ({ ...one.sets[0], part: one.part, note: blockNote(one) }))).toEqual(
        sets.map((one, index) => ({ ...one, targetSec: index === 1 ? 131 : null })),
    );
    expect(blockTitle(mainBlockOf(saved))).toBe('4 × 100 free');
});
