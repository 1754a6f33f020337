import * as fc from 'fast-check';
import { inputsFor, logWith, SESSIONS } from '../../../test/planning';
import { POOL_25M, POOL_25YD, POOL_50M } from '../../../test/swims';
import { bestPace } from '../../analysis/history/bestLaps';
import { zoneOf } from '../../analysis/metrics/zones';
import { repeatsLine } from '../../analysis/session/lines';
import { drillsFor } from '../../data/drills';
import { PLAN_GOALS } from '../../models/focusSet';
import { exactLengthOf, RACE_STROKES } from '../../models/swim';
import { blockDistance, mainBlockOf, repeatCount, totalDistance } from '../blocks';
import { limitReached, makePlan, seedForAnother } from '../makePlan';
import { withBlockSwapped } from '../swapBlock';
import { durationOf, withTimes } from '../targets';
import { aimWords, blockTitle, mainSetTitle } from '../words';

const POOLS = [
    POOL_25M,
    POOL_50M,
    POOL_25YD,
    ...[10, 18, 20, 33.33].map((length) => ({ length, unit: 'm' })),
    { length: 55, unit: 'yd' },
];
const WORK_ZONES = { endurance: [2, 3], speed: [4, 5], technique: [1, 2], recovery: [1] };
const SEEDS = Array.from({ length: 25 }, (_, seed) => seed);

/** `typed` gave a pace of 1:40 and has no swims. `unknown` has neither. */
const known = {};
beforeAll(async () => {
    for (const name in SESSIONS) known[name] = (await logWith(SESSIONS[name])).known;
    known.typed = (await logWith([], 100)).known;
    known.unknown = (await logWith([])).known;
});

const planFor = (who, request?, rest?) =>
    withTimes(makePlan(inputsFor(known[who], request, rest)), known[who].swimmer);
const plansFor = (who, request) => SEEDS.map((seed) => planFor(who, request, { seed }));
const partOf = (plan, part) => plan.blocks.filter((block) => block.part === part);
const setsOf = (blocks) => blocks.flatMap(({ sets }) => sets);
const minutes = (plan, which) => Math.round(durationOf(plan.blocks)[which] / 60);

function checkPlan(plan) {
    const { goal, stroke, pool, targetDistance, blocks } = plan;
    const length = exactLengthOf(pool);
    const total = totalDistance(blocks);
    expect(Math.abs(total - targetDistance)).toBeLessThanOrEqual(length + 0.001);
    for (const part of ['warm-up', 'cool-down']) {
        const pairs = totalDistance(partOf(plan, part)) / length / 2;
        expect(pairs).toBeCloseTo(Math.max(1, Math.round(Math.round(total / length / 2) * 0.15)));
    }
    const isAmiss = ({ distance, stroke, sendOffSec }) =>
        Math.abs(distance / length - Math.round(distance / length)) > 0.001 ||
        (stroke === 'fly' && distance > Math.max(length, 70)) ||
        sendOffSec % 5 !== 0;
    expect(setsOf(blocks).filter(isAmiss)).toEqual([]);

    const work = mainBlockOf(plan).sets.filter((set) => !set.easy && !['drill', 'kick'].includes(set.stroke));
    expect(WORK_ZONES[goal]).toEqual(expect.arrayContaining(work.map(({ zone }) => zone)));
    expect(Math.max(...setsOf(partOf(plan, 'main')).map(({ zone }) => zone))).toBeLessThanOrEqual(
        WORK_ZONES[goal].at(-1),
    );
    expect(work.map((set) => set.stroke).join()).toMatch(
        stroke === 'im' ? /im|fly,back,breast,free/ : stroke,
    );
    const drills = setsOf(blocks).flatMap(({ drill }) => drill ?? []);
    expect(drillsFor(stroke)).toEqual(expect.arrayContaining(drills));
    if (goal === 'technique') expect(drills).not.toEqual([]);
}

describe.each(PLAN_GOALS)('a plan for %s', (goal) => {
    test.each(RACE_STROKES)('in %s holds its total, shares and zones in every pool', (stroke) => {
        const swimmers = fc.constantFrom('beginner', 'triathlete', 'masters', 'typed', 'unknown');
        fc.assert(
            fc.property(
                fc.integer({ min: 500, max: 5000 }),
                swimmers,
                fc.nat(),
                (targetDistance, who, seed) => {
                    for (const pool of POOLS)
                        checkPlan(planFor(who, { goal, stroke, pool, targetDistance }, { seed }));
                },
            ),
            {
                seed: 5,
                numRuns: 4,
                endOnFailure: true,
                examples: [
                    [500, 'beginner', 0],
                    [5000, 'beginner', 0],
                ],
            },
        );
    });

    test('can be written at 500 in the longest pool', () => {
        for (const stroke of RACE_STROKES) {
            const { blocks } = planFor('typed', {
                goal,
                stroke,
                pool: { length: 100, unit: 'm' },
                targetDistance: 500,
            });
            expect(totalDistance(blocks)).toBe(600);
        }
    });

    test('regenerates with another main set', () => {
        const inputs = inputsFor(known.typed, { goal });
        const plan = makePlan(inputs);
        expect(mainBlockOf(makePlan({ ...inputs, seed: seedForAnother(plan, inputs) }))).not.toEqual(
            mainBlockOf(plan),
        );
    });

    test.each(['typed', 'triathlete', 'masters'])(
        'gives a %s swimmer times in their zones and under their bests',
        (who) => {
            const { reference, bestLaps } = known[who].swimmer;
            const timed = plansFor(who, { goal })
                .flatMap(({ blocks }) => setsOf(blocks))
                .filter((set) => set.targetSec && set.stroke === 'free');
            const paceOf = ({ targetSec, distance }) => (targetSec * 100) / distance;
            expect(timed.length).toBeGreaterThan(SEEDS.length / 2);
            expect(timed.filter((set) => zoneOf(paceOf(set), reference.secPer100M) !== set.zone)).toEqual([]);
            expect(timed.filter((set) => paceOf(set) <= bestPace(bestLaps, 'free', set.distance))).toEqual(
                [],
            );
        },
    );

    test('gives every repeat a send-off that leaves its rest', () => {
        const blocks = plansFor('typed', { goal }).flatMap((plan) => plan.blocks);
        const repeats = setsOf(blocks).filter(({ reps }) => reps > 1);
        const isOff = ({ sendOffSec, firstSec, swimSec, restSec }) =>
            Math.abs(sendOffSec - (firstSec ?? swimSec) - restSec) > 2.501;
        expect(repeats.filter(isOff)).toEqual([]);
    });
});

test('plans draw on every kind of block', () => {
    const titles = [{}, { goal: 'speed' }, { stroke: 'im', targetDistance: 1200 }]
        .flatMap((request) => plansFor('masters', request))
        .flatMap(({ blocks }) => blocks.map(blockTitle))
        .join('\n');
    for (const kind of [
        /^\d × \(/m,
        /ladder/,
        /pyramid/,
        /descend/,
        /easy between/,
        /in IM order/,
        /kick/,
        /\d pull/,
    ])
        expect(titles).toMatch(kind);
});

test('repeats and rests are sized to what the swimmer has been swimming', () => {
    const mainSets = (who) => plansFor(who, { targetDistance: 1200 }).map(mainBlockOf);
    const meanRepeats = (who) => mainSets(who).map((block) => blockDistance(block) / repeatCount(block));
    const restsAfter50s = (who) =>
        new Set(setsOf(mainSets(who)).flatMap(({ distance, restSec }) => (distance === 50 ? restSec : [])));
    expect(Math.max(...meanRepeats('beginner'))).toBeLessThanOrEqual(75);
    expect(Math.min(...meanRepeats('triathlete'))).toBeGreaterThanOrEqual(90);
    expect(['beginner', 'masters'].map(restsAfter50s)).toEqual([new Set([40]), new Set([10])]);
});

test('swapping a block keeps its distance, and every other block', () => {
    const inputs = inputsFor(known.masters);
    const plan = makePlan(inputs);
    const index = plan.blocks.indexOf(mainBlockOf(plan));
    const { blocks } = withBlockSwapped(plan, index, inputs);
    const others = (all) =>
        all.filter(({ role, part }) => role !== 'main' && (role !== 'easy' || part !== 'main'));
    expect(others(blocks)).toEqual(others(plan.blocks));
    expect(blocks[index].sets).not.toEqual(plan.blocks[index].sets);
    expect(totalDistance(blocks)).toBe(2000);
});

test('fly endurance is a fly set, and not freestyle with a little fly', () => {
    for (const plan of plansFor('typed', { stroke: 'fly', targetDistance: 3700 })) {
        const fly = totalDistance(
            plan.blocks.map((block) => ({
                ...block,
                sets: block.sets.filter(({ stroke }) => stroke === 'fly'),
            })),
        );
        expect(fly / totalDistance(partOf(plan, 'main'))).toBeGreaterThan(0.3);
    }
});

test('a breaststroker who typed a pace gets breaststroke times, and a freestyler gets slower ones', () => {
    const pacesWith = (ownStroke) =>
        plansFor('typed', { stroke: 'breast', ownStroke })
            .flatMap((plan) => mainBlockOf(plan).sets)
            .filter(({ stroke, zone, distance }) => stroke === 'breast' && zone === 3 && distance === 100)
            .map(({ targetSec }) => targetSec);
    expect([new Set(pacesWith('breast')), new Set(pacesWith('free'))]).toEqual([
        new Set([102]),
        new Set([128]),
    ]);
});

test('a sprint 25 is a sprint, or goes by feel for someone who has yet to swim one', () => {
    const aims = (who) =>
        plansFor(who, { goal: 'speed' })
            .map(mainBlockOf)
            .flatMap((block) =>
                block.sets
                    .filter(({ zone, distance }) => zone > 3 && distance === 25)
                    .map((set) => aimWords(set)),
            );
    expect([new Set(aims('typed')), new Set(aims('triathlete'))]).toEqual([
        new Set(['0:20']),
        new Set(['flat out']),
    ]);
});

test('with no pace to go by, no time is made up', () => {
    expect(setsOf(planFor('unknown').blocks).filter((set) => set.targetSec || set.sendOffSec)).toEqual([]);
});

describe('a time target', () => {
    const byTime = (targetDurationMin, rest = {}) => ({ targetDistance: null, targetDurationMin, ...rest });

    test('gives the distance swum at 115% of the reference pace, or of 2:00 without one', () => {
        expect(['typed', 'unknown'].map((who) => totalDistance(planFor(who, byTime(46)).blocks))).toEqual([
            2400, 2000,
        ]);
    });

    test.each(PLAN_GOALS)('for %s is about its swimming time, and can take the rests in too', (goal) => {
        for (const stroke of RACE_STROKES) {
            const request = byTime(45, { goal, stroke });
            expect(Math.abs(minutes(planFor('typed', request), 'swimmingSec') - 45)).toBeLessThanOrEqual(
                stroke === 'free' ? 5 : 9,
            );
            const fitted = minutes(planFor('typed', request, { fitsRests: true }), 'totalSec');
            expect([fitted > 39, fitted <= 45]).toEqual([true, true]);
        }
    });

    test('says when a limit sets the distance', () => {
        const limitAt = (who, targetMinutes) => {
            const inputs = inputsFor(known[who], byTime(targetMinutes));
            return limitReached(makePlan(inputs), inputs);
        };
        expect([
            limitAt('typed', 90),
            limitAt('typed', 120),
            limitAt('masters', 90),
            limitAt('beginner', 14),
        ]).toEqual([null, 'max', 'max', 'min']);
    });
});

describe('a briefing’s set', () => {
    const set = (reps, distance, rest = {}) => ({
        reps,
        distance,
        stroke: 'free',
        zone: 3,
        restSec: null,
        targetSec: null,
        drill: null,
        ...rest,
    });
    const around = (rounds, sets, request = {}) => planFor('typed', request, { focusSet: { rounds, sets } });

    test('is the main set, with its own time and send-off', () => {
        const plan = around(1, [set(6, 200, { targetSec: 207, sendOffSec: 225 })]);
        expect([mainSetTitle(plan), totalDistance(plan.blocks)]).toEqual(['6 × 200 free on 3:45', 2000]);
        expect(mainBlockOf(plan).sets).toMatchObject([{ targetSec: 207, zone: 3, restSec: 18 }]);
    });

    test('lends its pace to the rest of its round, and loses rounds to a short plan', () => {
        const plan = around(3, [set(1, 100), set(1, 300, { targetSec: 312 })], { targetDistance: 1200 });
        expect(mainBlockOf(plan)).toMatchObject({
            rounds: 2,
            sets: [{ targetSec: 104 }, { targetSec: 312 }],
        });
    });

    test('keeps the briefing’s own words, and none of its timed swims becomes an easy one', () => {
        const lines = [repeatsLine(2, 300, 'free'), repeatsLine(4, 100, 'free')];
        const sets = [set(2, 300, { zone: 1, targetSec: 350 }), set(4, 100, { targetSec: 103 })];
        const plan = planFor('typed', {}, { focusSet: { rounds: 1, sets, lines } });
        expect(mainSetTitle(plan)).toBe('2 × 300 free + 4 × 100 free');
        expect(mainBlockOf(plan).sets.map(aimWords)).toEqual(['5:50', '1:43']);
    });

    test.each(PLAN_GOALS)('of any size fits a %s plan of any distance', (goal) => {
        for (const sets of [[set(5, 25)], [set(3, 75)], [set(1, 1500)], [set(40, 100)]]) {
            for (const targetDistance of [500, 5000])
                expect(totalDistance(around(1, sets, { goal, targetDistance }).blocks)).toBe(targetDistance);
        }
    });
});
