import { brief, sessionOf, set } from '../../../../test/briefings';
import { day, swimOf, times, typedLap } from '../../../../test/swims';

const total = (lengths, timeSec, days, stroke = 'breast') =>
    swimOf([typedLap(lengths, timeSec, { stroke })], { totalsOnly: true, startAt: day(days) });

test('one time typed for a row gets no praise for pacing, and a slower target says that it is slower', () => {
    const { paragraph, nextStep, kinds } = brief(sessionOf(set(100, times(8, 98))));
    expect(paragraph).toContain('8 × 100 free, in 1:38 each.');
    expect(kinds).not.toContain('set_held');
    expect(nextStep).toContain('Allow yourself 1 s more, and make the set a little longer.');
});

describe('swims known by their totals', () => {
    test('are asked for times once, in their own stroke', () => {
        const { paragraph, nextStep } = brief(total(32, 1920, 0));
        expect(paragraph).toContain('4:00 per 100 with any rests counted in');
        expect(nextStep).toMatch(/^Note each time.* 4 × 100 breast/);
    });

    test('then grow, and are compared with each other', () => {
        const { paragraph, nextStep } = brief([total(16, 1440, 0), total(20, 1350, 7), total(24, 1440, 14)]);
        expect(paragraph).toContain('30 s per 100 less than your 500 m took on 12 January.');
        expect(paragraph).toContain('On 5 January you took 6:00 per 100');
        expect(paragraph).not.toContain('no pacing');
        expect(nextStep).toContain('Swim a 650 breast');
    });

    test('are not compared across strokes', () => {
        expect(brief([total(32, 1920, 0), total(32, 1200, 7, 'free')]).kinds).not.toContain('same_distance');
    });
});

test('a mistyped time is not blamed on a watch', () => {
    const { analysis, everything } = brief(swimOf([typedLap(16, 138)]));
    expect(analysis.doubts).not.toEqual([]);
    expect(everything).not.toContain('watch');
});

test('Strava’s laps have no stroke, so the next step names none', () => {
    const laps = set(100, [100, 101, 100, 101, 100], { stroke: 'mixed' });
    expect(brief(swimOf(laps, { source: 'strava' })).nextStep).toContain('Swim 6 × 100,');
});
