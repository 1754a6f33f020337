import { brief, sessionOf, set } from '../../../../test/briefings';
import {
    day,
    POOL_25YD,
    POOL_50M,
    PROFILE,
    swimOf,
    timedLap,
    times,
    typedLap,
    withIds,
} from '../../../../test/swims';
import { analyzeAll } from '../../analyzeSwim';

const hundreds = (timeSec, days, lap = {}, swim = {}) =>
    sessionOf(set(100, times(8, timeSec), lap), days, swim);

describe('a record', () => {
    test('leads, with the one that it beat', () => {
        const { headline, paragraph } = brief([
            hundreds(100, 0),
            sessionOf(set(100, [100, 100, 100, 97.5]), 3),
        ]);
        expect(headline).toBe('A new 100 free record, 1:37.5');
        expect(paragraph).toMatch(/^Your 100 free in 1:37.5 took 2.5 s off your 25 m pool record/);
    });

    test('says which longer swim it was part of', () => {
        const later = swimOf([timedLap(times(6, 24))], { startAt: day(3) });
        expect(brief([hundreds(100, 0), later]).paragraph).toContain('100 free split of 1:36 in the 150');
    });

    test('doesn’t lead from a warm-up', () => {
        const opening = (timeSec, days) =>
            swimOf([typedLap(8, timeSec, { stroke: 'back' }), ...set(100, times(10, 90))], {
                startAt: day(days),
            });
        const { headline, kinds } = brief([opening(260, 0), opening(255, 3)]);
        expect(kinds).toContain('pr');
        expect(headline).toContain('10 × 100');
    });
});

describe('the same set', () => {
    const sameSet = (...swims) => brief(swims).insights.find(({ kind }) => kind === 'same_set');

    test('is found years later, past any number of other swims', () => {
        const between = Array.from({ length: 30 }, (_, index) =>
            sessionOf(set(200, times(4, 190)), 700 + index * 3),
        );
        expect(brief([hundreds(100, 0), ...between, hundreds(98, 790)]).paragraph).toContain(
            '2 s per 100 quicker than the same set on 5 January 2026',
        );
    });

    test('owns up to more rest, and tells the heart rate', () => {
        expect(
            sameSet(hundreds(100, 0, { restSec: 15 }), hundreds(98, 3, { restSec: 30 })).sentence,
        ).toContain('on 15 s more rest');
        expect(
            sameSet(hundreds(100, 0, { heartRate: 150 }), hundreds(100, 3, { heartRate: 144 })).sentence,
        ).toContain('6 beats lower');
    });

    test('is neither good nor bad when level', () => {
        expect(sameSet(hundreds(100, 0), hundreds(100.4, 3))).toMatchObject({
            chip: 'Same set, level',
            tone: 'note',
        });
    });

    test.each([
        ['with fins', hundreds(95, 0, { kit: ['fins'] })],
        ['in another pool', hundreds(98, 0, {}, { pool: POOL_25YD })],
        ['swum easy', hundreds(115, 0)],
    ])('is not one %s', (_, earlier) => {
        expect(sameSet(earlier, hundreds(100, 3))).toBeUndefined();
    });
});

test('a total is held against the last total of that distance', () => {
    const total = (timeSec, days) =>
        swimOf([typedLap(60, timeSec)], { totalsOnly: true, startAt: day(days) });
    expect(brief([total(2400, 0), total(2310, 3)]).headline).toBe('1,500 m in 1:30 less than last time');
});

describe('volume', () => {
    const warnings = (days) =>
        analyzeAll(withIds(days.map((each) => hundreds(100, each))), PROFILE).filter(({ analysis }) =>
            analysis.insights.some(({ kind }) => kind === 'volume_jump'),
        );
    const BUILD_UP = [35, 36, 37, 38, 39, 40, 41, 42, 43, 44];

    test('is warned of once in a build-up, and an easy swim follows', () => {
        const [warned, ...again] = warnings([0, 3, 7, 10, 14, 17, 21, 24, 28, 31, ...BUILD_UP]);
        expect(warned.analysis.briefing.nextStep).toMatchObject({ reason: 'recover', key: { zone: 1 } });
        expect(again).toEqual([]);
    });

    test('needs four regular weeks to compare with', () => {
        expect(warnings([24, 31, ...BUILD_UP])).toEqual([]);
    });
});

test('a long time away outranks a fade, and nothing is added', () => {
    const { headline, nextStep } = brief([hundreds(88, 0), sessionOf(set(100, [90, 93, 96, 99]), 49)]);
    expect(headline).toBe('Back in the water after 7 weeks');
    expect(nextStep).toMatch(/^Settle back in.*4 × 100/);
});

test('a fortnight is no time away for someone who swims once a fortnight', () => {
    expect(brief([0, 14, 28].map((days) => hundreds(100, days))).kinds).not.toContain('comeback');
});

test('the furthest swim is told in its own pool’s unit', () => {
    const total = (lengths, days) =>
        swimOf([typedLap(lengths, lengths * 30)], { totalsOnly: true, pool: POOL_25YD, startAt: day(days) });
    expect(brief([total(40, 0), total(48, 3)]).headline).toBe('1,200 yd, your furthest yet');
});

test('a swim in the wrong pool is not the furthest, and has no insight at all', () => {
    const doubled = swimOf(times(20, timedLap(times(4, 17))), {
        pool: POOL_50M,
        source: 'fit',
        startAt: day(3),
    });
    const { kinds, everything } = brief([hundreds(100, 0), doubled]);
    expect(kinds).toEqual([]);
    expect(everything).not.toContain('4,000');
});

describe('the best of 90 days', () => {
    const season = [100, 103, 106, 109, 112, 115].map((days) => hundreds(100, days));

    test('is told where it is no record', () => {
        expect(
            brief([hundreds(90, 0), ...season, sessionOf(set(100, times(5, 98)), 118)]).paragraph,
        ).toContain('The 100 free in 1:38 is your quickest in this pool in 90 days.');
    });

    test('may be the longest unbroken swim', () => {
        expect(brief([...season, sessionOf(set(700, [735]), 118)]).paragraph).toContain(
            'Today’s 700 is your longest unbroken freestyle in 90 days.',
        );
    });
});

test('a quicker 200 moves the reference pace', () => {
    const twoHundreds = (timeSec, days) => swimOf(set(200, [timeSec]), { startAt: day(days) });
    expect(brief([twoHundreds(200, 0), twoHundreds(194, 3)]).insights).toContainEqual(
        expect.objectContaining({ chip: 'Reference now 1:37' }),
    );
});

test('the best SWOLF is compared only where strokes were counted the same way', () => {
    const counted = (strokeCount, days, strokeCounting) =>
        swimOf(times(3, timedLap(times(4, 25), { strokeCount })), { startAt: day(days), strokeCounting });
    expect(
        brief([...[0, 1, 2].map((days) => counted(12, days, 'one-arm')), counted(11, 3, 'one-arm')])
            .paragraph,
    ).toContain('SWOLF averaged 36');
    expect(
        brief([...[0, 1, 2].map((days) => counted(22, days, 'both-arms')), counted(11, 3, 'one-arm')]).kinds,
    ).not.toContain('swolf_best');
});

describe('for want of another strength', () => {
    const month = [0, 4, 8, 12, 16, 20].map((days) =>
        swimOf([...set(400, [360]), ...set(400, [440])], { startAt: day(days) }),
    );

    test('swims with no verdict are held against the usual pace of their stroke', () => {
        expect(brief([...month, swimOf(set(300, [285]), { startAt: day(24) })]).paragraph).toContain(
            'The 300 free was 5 s per 100 quicker than your usual freestyle in this pool.',
        );
    });

    test('regular swimming is told only of a swim with no times', () => {
        const total = swimOf([typedLap(20, 900)], { totalsOnly: true, startAt: day(24) });
        expect(brief([...month, total]).paragraph).toContain('seven swims in four weeks');
        expect(brief([...month, swimOf(set(100, [130, 140]), { startAt: day(24) })]).paragraph).not.toContain(
            'four weeks',
        );
    });
});
