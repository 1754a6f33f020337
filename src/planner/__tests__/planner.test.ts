import * as fc from 'fast-check';
import { POOL_25M, POOL_25YD, POOL_50M } from '../../../test/swims';
import { strokePacesOf } from '../../analysis/history/targetTimes';
import { zoneOf } from '../../analysis/metrics/zones';
import { drillsFor } from '../../data/drills';
import { PLAN_GOALS } from '../../models/plan';
import { RACE_STROKES } from '../../models/swim';
import { makePlan, overruns, seedForAnother, totalOf } from '../makePlan';

const POOLS = [
    POOL_25M,
    POOL_50M,
    POOL_25YD,
    { length: 18, unit: 'm' },
    { length: 33.33, unit: 'm' },
    { length: 100, unit: 'yd' },
];
const WORK_ZONES = { endurance: [2, 3], speed: [4, 5], technique: [1, 2], recovery: [1] };

const inputsFor = (request = {}, rest = {}) => ({
    request: {
        goal: 'endurance',
        stroke: 'free',
        pool: POOL_25M,
        targetDistance: 2000,
        targetDurationMin: null,
        ...request,
    },
    paces: { free: 100 },
    focusSet: null,
    seed: 1,
    trimmed: false,
    ...rest,
});
const partOf = (plan, part) => plan.sets.filter((set) => set.part === part);

function checkPlan(plan) {
    const { goal, stroke, pool, targetDistance, sets } = plan;
    const total = totalOf(sets);
    expect(Math.abs(total - targetDistance)).toBeLessThanOrEqual(pool.length + 0.001);
    for (const part of ['warm-up', 'cool-down']) {
        const distance = totalOf(partOf(plan, part));
        expect(distance).toBeGreaterThanOrEqual(2 * pool.length - 0.001);
        expect(Math.abs(distance - Math.max(total * 0.15, 2 * pool.length))).toBeLessThanOrEqual(
            pool.length + 0.001,
        );
    }
    for (const set of sets) {
        expect(set.distance / pool.length).toBeCloseTo(Math.max(1, Math.round(set.distance / pool.length)));
        expect(set.distance).toBeLessThanOrEqual(
            { fly: Math.max(pool.length, 54), im: 216 }[set.stroke] ?? 600,
        );
        expect(set.reps).toBeGreaterThanOrEqual(1);
    }

    const main = partOf(plan, 'main');
    const work = main.filter(({ zone }) => goal !== 'speed' || zone > 2);
    expect(work.filter(({ zone }) => !WORK_ZONES[goal].includes(zone))).toEqual([]);
    expect(work.some((set) => set.stroke === stroke || (stroke === 'im' && set.stroke === 'mixed'))).toBe(
        true,
    );
    if (goal === 'speed') {
        expect(totalOf(work)).toBeLessThanOrEqual(800);
        expect(work.filter(({ distance, restSec }) => distance > 140 || restSec < 40)).toEqual([]);
        expect(main.filter((set, index) => set.zone > 2 && main[index + 1]?.zone > 2)).toEqual([]);
    }
    if (goal === 'technique') {
        const drills = main.flatMap(({ drill }) => drill ?? []);
        expect(drills.length).toBeGreaterThan(0);
        expect(drillsFor(stroke)).toEqual(expect.arrayContaining(drills));
    }
}

describe.each(PLAN_GOALS)('a plan for %s', (goal) => {
    test.each(RACE_STROKES)('in %s holds its total, shares and zones in every pool', (stroke) => {
        fc.assert(
            fc.property(fc.integer({ min: 500, max: 5000 }), fc.nat(), (targetDistance, seed) => {
                for (const pool of POOLS)
                    checkPlan(makePlan(inputsFor({ goal, stroke, pool, targetDistance }, { seed })));
            }),
            {
                seed: 5,
                numRuns: 15,
                examples: [
                    [500, 0],
                    [5000, 0],
                ],
            },
        );
    });

    test('regenerates as a different one', () => {
        const inputs = inputsFor({ goal });
        expect(partOf(makePlan({ ...inputs, seed: seedForAnother(inputs) }), 'main')).not.toEqual(
            partOf(makePlan(inputs), 'main'),
        );
    });

    test('has target times inside their own zones', () => {
        const timed = makePlan(inputsFor({ goal })).sets.filter(({ stroke }) => stroke === 'free');
        expect(timed.map(({ targetSec, distance }) => zoneOf((targetSec * 100) / distance, 100))).toEqual(
            timed.map(({ zone }) => zone),
        );
    });
});

describe('a time target', () => {
    const byTime = (targetDurationMin, rest = {}) =>
        makePlan(inputsFor({ targetDistance: null, targetDurationMin }, rest));

    test('gives the distance swum at 115% of the reference pace, or of 2:00 without one, within the limits', () => {
        expect(
            [byTime(46), byTime(46, { paces: {} }), byTime(120), byTime(15, { paces: { free: 300 } })].map(
                ({ sets }) => totalOf(sets),
            ),
        ).toEqual([2400, 2000, 5000, 500]);
    });

    test('can be trimmed so that the rests fit too', () => {
        expect([overruns(byTime(45)), overruns(byTime(45, { trimmed: true }))]).toEqual([true, false]);
    });
});

test('a briefing’s set leads the main part, as it was given', () => {
    const focusSet = {
        reps: 12,
        distance: 100,
        stroke: 'free',
        zone: 3,
        restSec: 20,
        targetSec: 101,
        drill: null,
    };
    const plan = makePlan(inputsFor({}, { focusSet }));
    expect(partOf(plan, 'main')[0]).toMatchObject(focusSet);
    expect(totalOf(plan.sets)).toBe(2000);
});

test('another stroke has a pace only once it has been swum beside freestyle', () => {
    const recent = [
        { strokes: { free: { metres: 1000, timeSec: 1100 }, back: { metres: 200, timeSec: 264 } } },
    ];
    expect(strokePacesOf({ secPer100M: 100, from: null }, recent)).toEqual({ free: 100, back: 120 });
    expect(strokePacesOf({ secPer100M: 120, from: { stroke: 'back' } }, recent)).toEqual({
        free: 100,
        back: 120,
    });
    expect(strokePacesOf(null, recent)).toEqual({});
});
