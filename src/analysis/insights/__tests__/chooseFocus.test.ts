import { brief, bySplits, sessionOf, set } from '../../../../test/briefings';
import { day, swimOf, times } from '../../../../test/swims';

const medleys = (distance, lapTimes) => set(distance, lapTimes, { stroke: 'mixed' });

describe('swims with others between them', () => {
    test('are judged together', () => {
        const { headline, paragraph } = brief(
            sessionOf([
                ...set(300, [301]),
                ...medleys(100, [99, 100, 102]),
                ...set(300, [295]),
                ...medleys(150, [149, 154]),
                ...set(300, [289]),
            ]),
        );
        expect(headline).toMatch(/300.*, each one quicker/);
        expect(paragraph).toContain('You took the 300s down every time: 5:01, 4:55 and 4:49.');
    });

    test('are not joined to like swims at another pace', () => {
        const main = [
            ...set(200, [160, 161, 160, 162]),
            ...medleys(50, [50, 51, 50]),
            ...set(200, [190, 191]),
        ];
        expect(brief(sessionOf(main)).kinds).not.toContain('pace_drop');
    });
});

describe('rounds of all strokes', () => {
    const rounds = (...changes) =>
        changes.flatMap((change) =>
            Object.entries({ fly: 50, back: 56, breast: 55, free: 49 }).flatMap(([stroke, sec]) =>
                set(50, [sec + change], { stroke }),
            ),
        );

    test('are told by their whole times', () => {
        expect(brief(sessionOf(rounds(0, -1, -2))).paragraph).toContain(
            'each one quicker: 3:30, 3:26 and 3:22.',
        );
    });

    test('that slow are asked for at their average', () => {
        expect(brief(sessionOf(rounds(0, 1, 2))).nextStep).toContain('each round in 3:34');
    });
});

test('a fast swim on every third beat is no fade, though the set drifts', () => {
    const lapTimes = [164, 150, 166, 171, 157, 171, 173, 151, 181, 176, 150, 178];
    expect(brief(sessionOf(set(200, lapTimes))).analysis.briefing.subject.key.times).toEqual([
        150, 157, 151, 150,
    ]);
});

test('descents are told as descents, though their first swims are slow', () => {
    expect(brief(sessionOf(set(100, [81, 75, 72.6, 89, 83, 73]))).headline).toContain(
        'descended in two groups',
    );
});

test('swims far harder than the main set are told, and built on', () => {
    const { headline, nextStep } = brief(
        sessionOf([...set(400, [410], { inMainSet: true }), ...set(100, [84, 82])]),
    );
    expect(headline).toBe('Two fast 100s in 1:24 and 1:22');
    expect(nextStep).toContain('Swim 3 × 100 free on 1:25 rest, holding 1:24');
});

test('a verdict must hold with a miscounted repeat put back', () => {
    const { kinds } = brief(
        sessionOf([...set(225, [222]), ...set(250, [213]), ...set(225, [219, 214])], 0, { source: 'csv' }),
    );
    expect(kinds).not.toContain('set_descended');
});

test('long swims of chance distances are one swim with stops', () => {
    const laps = [10, 7, 4, 12, 3].map((hundreds) => bySplits(times(hundreds, 120), { restSec: 30 }));
    const { paragraph, nextStep } = brief(swimOf(laps, { source: 'fit' }));
    expect(paragraph).toContain('You swam 3,600 m in 1 h 12 min, as one long swim with a few stops.');
    expect(nextStep).toContain('Swim 7 × 500 free on 30 s rest');
});

test('a quick start that set a record is not corrected', () => {
    const before = sessionOf(set(100, [90, 90, 90, 90]));
    const { kinds, nextStep } = brief([before, sessionOf(set(100, [86, 89, 91, 93]), 3)]);
    expect(kinds).toEqual(expect.arrayContaining(['pr', 'pace_drop']));
    expect(nextStep).toMatch(/^Keep the quick ones/);
});

test('one lap from someone who swims far more is too little to judge', () => {
    const usual = [0, 2, 4, 6].map((days) => sessionOf(set(100, times(15, 100)), days));
    const { headline, kinds } = brief([...usual, swimOf(set(50, [55]), { startAt: day(8) })]);
    expect(headline).toBe('Only 50 m recorded');
    expect(kinds).toEqual([]);
});

describe('nothing false is said of', () => {
    test('a learner’s scattered 50s, which are all counted', () => {
        const laps = [
            ...set(50, [67, 70, 72]),
            ...set(150, [242]),
            ...set(50, [75]),
            ...set(100, [162]),
            ...set(50, [74, 69, 85]),
            ...set(100, [164]),
            ...set(50, [66, 78, 67]),
        ];
        const { key, scope } = brief(swimOf(laps)).analysis.briefing.subject;
        expect([scope, key.times.length, Math.max(...key.times)]).toEqual(['thread', 10, 85]);
    });

    test('rounds that go quick, slow, slow, quick, which are no descents', () => {
        const round = (lapTimes, freeSec) => [...medleys(75, lapTimes), ...set(75, [freeSec])];
        const main = [...round([69.9, 74.5, 74.2], 69.4), ...round([67.5, 73.8, 72.9], 70)];
        expect(brief(sessionOf(main, 0, { source: 'csv' })).everything).not.toMatch(/descend/i);
    });

    test('two laps with no known rest between them, which may not be one swim', () => {
        const easy = set(50, [55, 55]);
        const main = [
            ...set(300, [272]),
            ...set(100, [88]),
            ...easy,
            ...set(200, [185]),
            ...set(100, [91, 94]),
            ...easy,
        ];
        expect(brief(sessionOf(main, 0, { source: 'csv' })).everything).not.toMatch(/2 × \(300|300s/);
    });

    test('rounds with easy swims in them, which get no round time', () => {
        const round = (medleySec, freeSec) => [
            ...medleys(100, [medleySec]),
            ...set(50, [70]),
            ...set(75, [freeSec]),
        ];
        const main = [...round(99, 70), ...round(96, 68), ...round(94, 66)];
        expect(brief(sessionOf(main)).kinds).not.toContain('round_times');
    });

    test('a record among laps that are too quick to be true', () => {
        const before = sessionOf(set(100, [90, 90, 90, 90]));
        const suspect = sessionOf([...set(100, [87]), ...set(100, [35, 36, 35]), ...set(400, [400, 402])], 3);
        const { headline, paragraph } = brief([before, suspect]);
        expect(headline).not.toContain('record');
        expect(paragraph).toContain('would be a record');
    });
});

test('descents in two strokes are never told as one stroke’s', () => {
    const { headline, paragraph } = brief(
        sessionOf([
            ...set(100, [89, 83, 80, 92, 86, 81]),
            ...set(100, [104, 100, 97, 108, 104, 99], { stroke: 'breast' }),
        ]),
    );
    expect(headline).toBe('Six free 100s, descended in two groups');
    expect(paragraph).toContain('breast 100s');
});
