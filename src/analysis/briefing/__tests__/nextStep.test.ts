import * as fc from 'fast-check';
import { anyLog } from '../../../../test/arbitraries';
import { brief, rungs, sessionOf, set, withPace } from '../../../../test/briefings';
import { PROFILE, swimOf, times, withIds } from '../../../../test/swims';
import { goalOfZone } from '../../../models/focusSet';
import { DAY_MS } from '../../../utils/days';
import { toMetres } from '../../../utils/units';
import { analyzeAll } from '../../analyzeSwim';
import { lapMetres } from '../../metrics/totals';
import { zoneOf } from '../../metrics/zones';

const nextAfter = (main) => brief(sessionOf(main), withPace(100)).nextStep;

test.each([
    ['a held set grows', set(200, [203, 205, 204, 204]), 'Swim 5 × 200 free, holding 3:24 in Z3.'],
    [
        'a fade is swum at its average',
        set(100, [96, 99, 102, 105, 108]),
        'Swim 5 × 100 free, holding 1:42 in Z3.',
    ],
    [
        'a full set gets quicker',
        set(100, [100, ...times(11, 102)]),
        'Swim 12 × 100 free, holding 1:41 in Z3.',
    ],
    [
        'a full set at the swimmer’s best loses rest',
        set(200, times(8, 203.6), { restSec: 30 }),
        'Swim 8 × 200 free on 25 s rest, holding 3:24 in Z3.',
    ],
    [
        'a typed send-off is kept',
        set(100, times(6, 100.6), { sendOffSec: 120, restSec: 19.4 }),
        'Swim 7 × 100 free on 2:00, holding 1:41 in Z3.',
    ],
    [
        'a long swim goes further',
        set(1500, [1620]),
        'Swim a 1,600 free, aiming for 28:48 (1:48 per 100) in Z2.',
    ],
])('%s', (_, main, words) => {
    expect(nextAfter(main)).toContain(words);
});

test('rounds are asked for whole, and the planner gets every step with its own time', () => {
    const rounds = [306, 300, 303].flatMap((sec) => rungs([100, 100.6], [200, 201.6], [300, sec]));
    const earlier = sessionOf(set(300, [290]), -5);
    const { nextStep, focusSet } = brief([earlier, sessionOf(rounds)], withPace(100));
    expect(nextStep).toContain('Swim 3 × (100, 200, 300) free, holding the 300s at 5:00 in Z3.');
    expect(focusSet).toMatchObject({
        goal: 'endurance',
        rounds: 3,
        sets: [
            { distance: 100, targetSec: 101 },
            { distance: 200, targetSec: 202 },
            { distance: 300, targetSec: 300 },
        ],
    });
});

test('a beginner’s 50s lead to less rest, and not to sprints or 100s', () => {
    const { keySet } = brief(swimOf(set(50, [88, 90, 89, 90, 88, 89, 90, 89], { restSec: 120 })));
    expect(keySet).toMatchObject({ reps: 8, distance: 50, zone: 2, targetSec: 89, restSec: 95 });
});

describe.each([
    ['an automatic pace', PROFILE],
    ['a manual pace that is far too quick', withPace(55)],
])('any next step, with %s', (_, profile) => {
    const steps = fc.sample(anyLog(5), { seed: 12, numRuns: 150 }).flatMap((log) => {
        const analyzed = analyzeAll(withIds(log), profile);
        return analyzed
            .map(({ swim, analysis }) => ({ ...analysis.briefing.nextStep, swim, analysis, analyzed }))
            .filter(({ key }) => key.targetSec !== null);
    });

    test('is no quicker than the best like lap of 90 days, and repeats are slower', () => {
        let held = 0;
        for (const { key, swim, analyzed } of steps) {
            const metres = toMetres(key.distance, swim.pool.unit);
            const season = analyzed.filter(
                (other) =>
                    other.swim === swim ||
                    (other.swim.startAt < swim.startAt && other.swim.startAt >= swim.startAt - 90 * DAY_MS),
            );
            const worth = season.flatMap(({ swim: { laps, pool } }) =>
                laps
                    .filter((lap) => lap.stroke === key.stroke && lapMetres(lap, pool) >= metres * 0.9)
                    .map((lap) => (lap.timeSec * metres) / lapMetres(lap, pool)),
            );
            const isPlain = season.every(
                (other) => other.analysis.doubts.length === 0 && !other.swim.totalsOnly,
            );
            if (worth.length === 0 || !isPlain) continue;
            held++;
            expect(key.targetSec - Math.min(...worth)).toBeGreaterThan(key.reps > 1 ? 0 : -0.01);
        }
        expect(held).toBeGreaterThan(50);
    });

    test('names the zone of its time, and the goal of that zone', () => {
        for (const { key, swim, analysis, zoneBy, focusSet } of steps) {
            expect(focusSet.goal).toBe(goalOfZone(key.zone));
            const isSound = analysis.reference?.provisional === false;
            if (['feel', 'name', 'test'].includes(zoneBy)) continue;
            expect(isSound).toBe(true);
            const pace = (key.targetSec * 100) / toMetres(key.distance, swim.pool.unit);
            expect(key.zone).toBe(zoneOf(pace, analysis.reference.secPer100M));
        }
    });
});
