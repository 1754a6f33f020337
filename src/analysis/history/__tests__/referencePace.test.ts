import {
    day,
    analyzeLast,
    POOL_25M,
    POOL_25YD,
    PROFILE,
    swimOf,
    times,
    typedLap,
} from '../../../../test/swims';
import { toMetricPace } from '../../../utils/units';
import { lapZone, zoneOf, zoneShares } from '../../metrics/zones';
import { paceFromTimeTrials } from '../referencePace';

const paceOf = (swims, profile = PROFILE) => analyzeLast(swims, profile).reference?.secPer100M ?? null;
const short = swimOf([typedLap(4, 100)]);

describe('the automatic reference pace', () => {
    test('is the best lap of 200 or more in the 90 days up to the swim', () => {
        const earlier = (days, timeSec) => swimOf([typedLap(8, timeSec)], { startAt: day(-days) });
        expect(paceOf([earlier(91, 170), earlier(90, 190), earlier(5, 200), short])).toBe(95);
    });

    test.each([
        ['a lap under 200', swimOf([typedLap(7, 175)])],
        ['kick', swimOf([typedLap(8, 200, { stroke: 'kick' })])],
        ['drill', swimOf([typedLap(8, 200, { stroke: 'drill' })])],
        ['a totals-only swim', swimOf([typedLap(40, 1200)], { totalsOnly: true })],
        ['a lap that is too fast', swimOf([typedLap(8, 70)])],
        ['an estimated lap', swimOf([typedLap(8, 200, { timeEstimated: true })])],
        ['a lap with kit', swimOf([typedLap(8, 200, { kit: ['paddles'] })])],
        ['a lap that the swimmer left out', swimOf([typedLap(8, 200, { excluded: true })])],
        ['100s whose rests are unknown', swimOf(times(4, typedLap(4, 100)))],
    ])('is not set by %s', (_name, swim) => {
        expect(paceOf([swim])).toBeNull();
    });

    test('counts laps with no rest between them as one', () => {
        expect(paceOf([swimOf(times(2, typedLap(4, 100, { restSec: 0 })))])).toBe(100);
    });

    test('takes 200 yd as a long lap, and converts its pace', () => {
        expect(paceOf([swimOf([typedLap(8, 182.88)], { pool: POOL_25YD })])).toBeCloseTo(100);
    });

    test('gives way to a manual pace', () => {
        expect(paceOf([swimOf([typedLap(8, 200)])], { ...PROFILE, manualPaceSecPer100M: 111 })).toBe(111);
    });
});

test('a 400 and a 200 give a pace only when the 200 was the faster', () => {
    expect(paceFromTimeTrials(420, 196)).toEqual({ secPer100: 112, problem: null });
    expect(paceFromTimeTrials(400, 200).problem).toMatch(/200 must be at a faster pace/);
    expect(paceFromTimeTrials(1500, 700).problem).toMatch(/between 0:40 and 6:00/);
});

describe('zones', () => {
    test('have these edges', () => {
        expect([115.01, 115, 105.01, 105, 100, 99.99, 95, 94.99].map((pace) => zoneOf(pace, 100))).toEqual([
            1, 2, 2, 3, 3, 4, 4, 5,
        ]);
    });

    test('keep their edges through a change of unit', () => {
        for (let pace = 60; pace <= 180; pace += 20) {
            const zoneAt = (ratio) => lapZone(typedLap(4, pace * ratio), POOL_25YD, toMetricPace(pace, 'yd'));
            expect([1.15, 1.05, 1, 0.95].map(zoneAt)).toEqual([2, 3, 3, 4]);
        }
    });

    test('are shared out by moving time', () => {
        expect(zoneShares([typedLap(4, 100), typedLap(8, 300)], POOL_25M, 100)).toEqual({
            1: 0.75,
            2: 0,
            3: 0.25,
            4: 0,
            5: 0,
        });
    });
});
