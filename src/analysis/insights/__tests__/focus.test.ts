import { swimFrom } from '../../../../test/boards';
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

test('swims far harder than the main set are told too', () => {
    const { paragraph } = brief(sessionOf([...set(400, [410], { inMainSet: true }), ...set(100, [84, 82])]));
    expect(paragraph).toContain('Later, 2 × 100 free took 1:24 and 1:22.');
});

describe('a main set of many lines', () => {
    const marked = (text) =>
        brief(
            sessionOf(
                swimFrom(text).laps.map((lap) => ({ ...lap, inMainSet: true })),
                0,
                { source: 'csv' },
            ),
        );

    test('is named by its work, and asked for again as the same set', () => {
        const { paragraph, nextStep } = marked('500@82 500@80 150@90 100mixed@99 150@92 100mixed@98 500@79');
        expect(paragraph).toContain('2,000 m built around three 500s free, with 150s and 100s mixed in.');
        expect(paragraph).toContain('6:50, 6:40 and 6:35');
        expect(nextStep).toContain('Swim the same set, holding the 500s at 6:37');
    });

    test('leaves a lone recovery swim out of its repeats', () => {
        const { analysis } = marked('100@75 100@76 100@75 100@76 3x50back@110 100@95 200@90');
        expect(analysis.briefing.subject.key).toMatchObject({ times: [75, 76, 75, 76], toldBy: 'working' });
    });

    test('gets no fade from like swims that lie far apart at another pace', () => {
        const { kinds, analysis } = marked('100@80 100@81 100@80 100@81 3x200back@112 100@89 100@90');
        expect(kinds).not.toContain('pace_drop');
        expect(analysis.briefing.subject.key.toldBy).toBe('earlier');
    });

    test('is no pyramid because two distances happen to come twice', () => {
        expect(
            marked('200@89 4x50@82 300@83 50@99 150@81 150@85 50@98 3x100@82 200@83').everything,
        ).not.toContain('pyramid');
    });
});

test('rounds that slowed are told, though their longest swims held', () => {
    const { headline } = brief(
        swimFrom('400@100 100@77 200@80 300@85 100@82 200@84 300@84 100@86 200@86 300@86'),
    );
    expect(headline).toBe('Three rounds, each one slower');
});

test('a swim that was recorded in two laps is added up, and the briefing says so', () => {
    const { paragraph } = brief(swimFrom('400@110 3x200@90 150@90 50@88 4x200@91'));
    expect(paragraph).toContain('all eight');
    expect(paragraph).toContain('Your watch recorded a 200 as two laps');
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
    expect(nextStep).toContain('Swim 5 × 800 free on 30 s rest');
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
        const { key, scope } = brief(
            swimOf(
                laps.map((lap) => ({ ...lap, restSec: 15 })),
                { source: 'csv' },
            ),
        ).analysis.briefing.subject;
        expect([scope, key.times.length, Math.max(...key.times)]).toEqual(['main', 10, 85]);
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

describe('a session is told as it was swum', () => {
    const told = (laps) => brief(swimFrom(laps)).everything;

    test('a slow last lap after level repeats is the swim-down, and no failed repeat', () => {
        expect(told('400@96 200@80 200@82 200@81 200@81 200@88')).toContain(
            'The main set was 4 × 200 free. Your pacing was even',
        );
    });

    test('two laps of different strokes are never added up as one swim', () => {
        const laps =
            '400@100 200mixed@103 100@102 200mixed@107 100@105 200mixed@107 100@94 150mixed@105 50breast@98';
        expect(told(laps)).not.toMatch(/four mixed 200s/i);
    });

    test('a 400 that is half the session is not passed over for a few odd laps', () => {
        expect(
            told('400@100r272 50breast@193r12 75mixed@95r9 75mixed@98r3 100@87r18 25breast@157'),
        ).toContain('The main set was a 400 free');
    });

    test('sprints that were mostly fly are asked for as fly', () => {
        expect(told('500@100 25@62 9x25fly@61 25@63 25fly@60 200@105')).toMatch(/Swim \d+ × 25 fly/);
    });
});
