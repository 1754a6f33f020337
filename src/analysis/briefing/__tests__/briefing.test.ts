import * as fc from 'fast-check';
import { anyLog, anyMarkedSwim } from '../../../../test/arbitraries';
import { brief, set } from '../../../../test/briefings';
import { PROFILE, swimOf, timedLap, times, typedLap, typedSet, withIds } from '../../../../test/swims';
import { coachingSchema } from '../../../models/briefing';
import { analyzeAll } from '../../analyzeSwim';
import { briefingOf } from '../briefingOf';

describe('a first swim whose only long laps are its warm-up and cool-down', () => {
    const { analysis, kinds, paragraph, nextStep } = brief(
        swimOf([
            typedLap(16, 456),
            ...set(50, times(4, 64), { stroke: 'drill' }),
            ...typedSet(4, [98, ...times(11, 99.5)]),
            typedLap(8, 250, { stroke: 'back' }),
        ]),
    );

    test('draws nothing from the provisional reference pace', () => {
        expect(analysis.reference.provisional).toBe(true);
        expect(paragraph).toMatch(/^The main set was 12 × 100 free/);
        expect(paragraph).not.toMatch(/reference|Z\d/);
        expect(kinds).not.toContain('zone_heavy');
    });

    test('names the next step’s effort by the pace that the set suggests', () => {
        expect(nextStep).toMatch(/× 100 free.*about Z[34]\.$/);
    });
});

test('a typed rest is not made into a send-off', () => {
    const { everything } = brief(swimOf(typedSet(4, times(8, 101))));
    expect(everything).toContain('You swam 8 × 100 free on 20 s rest');
    expect(everything).not.toContain('2:00');
});

test('a swim that sets the reference pace is not also told that it has outgrown it', () => {
    const { everything } = brief(swimOf([typedLap(8, 250, { restSec: 60 }), ...typedSet(4, times(8, 95))]));
    expect(everything).not.toMatch(/reference|outgrown/);
});

describe('doubts', () => {
    const clean = timedLap(times(4, 25));
    const miscounted = timedLap([25, 25, ...times(2, { timeSec: 12.5, strokeCount: 5 }), 31]);

    test('only the times are said to leave a doubtful swim out, and they do', () => {
        const { paragraph } = brief(swimOf([clean, clean, miscounted, clean, clean], { source: 'fit' }));
        expect(paragraph).toContain(
            'You paced the 100s evenly, all at 1:40. One doubtful swim is left out of these times until you check it.',
        );
        expect(paragraph).not.toMatch(/525|1:46/);
    });

    test('one in the warm-up changes nothing that is said', () => {
        const warmUp = (middle) => timedLap([...times(8, 31), ...middle, ...times(7, 31)], { restSec: 90 });
        const briefWith = (middle) => brief(swimOf([warmUp(middle), ...times(20, clean)], { source: 'fit' }));
        const doubted = briefWith(times(2, { timeSec: 15.5, strokeCount: 5 }));
        expect(doubted.analysis.doubts).toHaveLength(1);
        expect(doubted.everything).toBe(briefWith([31]).everything);
    });
});

test.each([
    ['kit', { kit: ['fins'] }, 'Kit changes your speed'],
    ['estimated times', { timeEstimated: true }, 'The times are estimates'],
    ['laps that aren’t counted', { excluded: true }, 'You chose not to count it'],
])('a set with %s gets no verdict and gives no time', (_, marks, why) => {
    const { paragraph, kinds, keySet } = brief(swimOf(set(100, [80, 82, 84, 86, 88, 90], marks)));
    expect(paragraph).toContain(why);
    expect(kinds).toEqual(['first_swim']);
    expect(keySet.targetSec).toBeNull();
});

test('a total alone has no pacing to read', () => {
    const { headline, paragraph } = brief(swimOf([typedLap(60, 2400)], { totalsOnly: true }));
    expect(headline).toBe('1,500 m in 40:00');
    expect(paragraph).toContain('there is no pacing to read');
});

describe('any briefing', () => {
    const logs = [
        ...fc.sample(anyLog(5), { seed: 10, numRuns: 120 }),
        ...fc.sample(fc.array(anyMarkedSwim, { minLength: 1, maxLength: 2 }), { seed: 11, numRuns: 120 }),
    ];
    const analyzed = logs.flatMap((log) => analyzeAll(withIds(log), PROFILE));

    test('has a headline, a paragraph and a next step of the right size', () => {
        for (const { swim, analysis } of analyzed) {
            const { headline, paragraph, nextStep, insights } = briefingOf(swim, analysis, 'm');
            expect(headline).toMatch(/^.{3,60}$/);
            expect(paragraph).toMatch(/^[A-Z](\S* ){14,89}\S+\.$/);
            expect(nextStep).toMatch(/\d.*(Z[1-5]| drill)/);
            expect(JSON.stringify([headline, paragraph, nextStep, insights])).not.toMatch(
                /NaN|undefined|Infinity| {2}|[^:]false/,
            );
        }
    });

    test('is stored as facts that its schema gives back, with no words among them', () => {
        for (const { analysis } of analyzed) {
            const coaching = { insights: analysis.insights, briefing: analysis.briefing };
            const stored = JSON.stringify(coaching);
            expect(coachingSchema.parse(JSON.parse(stored))).toEqual(coaching);
            expect(stored).not.toContain(' ');
        }
    });

    test('is stored the same whatever the profile’s unit', () => {
        for (const log of logs.slice(0, 30)) {
            expect(analyzeAll(withIds(log), { ...PROFILE, unit: 'yd' })).toEqual(
                analyzeAll(withIds(log), PROFILE),
            );
        }
    });
});
