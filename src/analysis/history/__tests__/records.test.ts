import { day, analyzeLast, POOL_25YD, swimOf, timedLap, times, typedLap } from '../../../../test/swims';
import { setLengthStroke } from '../../corrections/lengthEdits';

const recordsOf = (...swims) =>
    Object.fromEntries(
        analyzeLast(swims).records.map(({ distance, stroke, timeSec }) => [`${distance} ${stroke}`, timeSec]),
    );
const inStroke = (stroke, timeSec = 25) => ({ stroke, timeSec });

test('the best stretch inside a timed lap counts', () => {
    expect(recordsOf(swimOf([timedLap([26, 27, 24, 24, 25, 25, 28, 28])]))).toEqual({
        '50 free': 48,
        '100 free': 98,
        '200 free': 207,
    });
});

test('a lap with no timed lengths counts only whole', () => {
    expect(recordsOf(swimOf([typedLap(8, 200), typedLap(6, 140)]))).toEqual({ '200 free': 200 });
});

test.each([
    [0, { '100 free': 100, '200 free': 200 }],
    [null, { '100 free': 100 }],
    [1, { '100 free': 100 }],
])('two 100s with a rest of %s between them', (restSec, records) => {
    expect(recordsOf(swimOf(times(2, typedLap(4, 100, { restSec }))))).toEqual(records);
});

test('kick, drill, mixed and totals-only swimming holds no records', () => {
    expect(
        recordsOf(swimOf(['kick', 'drill', 'mixed'].map((stroke) => typedLap(4, 110, { stroke })))),
    ).toEqual({});
    expect(recordsOf(swimOf([typedLap(16, 500)], { totalsOnly: true }))).toEqual({});
});

test('a medley counts as a whole lap only', () => {
    const medley = timedLap(
        ['fly', 'back', 'breast', 'free'].flatMap((stroke) => times(2, inStroke(stroke))),
        { restSec: 0 },
    );
    expect(recordsOf(swimOf([medley, medley]))).toEqual({ '200 im': 200 });
});

test('one stray label in ten does not break a stretch, and two do', () => {
    const withStrays = (...strays) =>
        timedLap(
            times(10, 25).map((timeSec, index) => (strays.includes(index) ? inStroke('breast') : timeSec)),
        );
    expect(recordsOf(swimOf([withStrays(4)]))).toHaveProperty('200 free', 200);
    expect(recordsOf(swimOf([withStrays(4, 7)]))).toEqual({ '50 free': 50, '100 free': 100 });
});

test('a doubted length is in no record, and the rest of its lap can be', () => {
    const halves = times(2, { timeSec: 12.5, strokeCount: 5 });
    expect(recordsOf(swimOf([timedLap([25, 25, 25, 25, 25, ...halves, 25])]))).toEqual({
        '50 free': 50,
        '100 free': 100,
    });
});

test('an 18 m pool scales the fewest lengths that cover the distance, and a 33.33 m pool need not', () => {
    const hundredIn = (length, lengths) =>
        analyzeLast([swimOf([timedLap(lengths)], { pool: { length, unit: 'm' } })]).records.find(
            ({ distance }) => distance === 100,
        );
    expect(hundredIn(18, times(6, 18))).toMatchObject({ timeSec: 100, approximate: true });
    expect(hundredIn(33.33, times(3, 33))).toMatchObject({ timeSec: 99, approximate: false });
});

test('yards never beat metres, and have their own distances', () => {
    const { records } = analyzeLast([
        swimOf([typedLap(4, 100)], { startAt: day(-1) }),
        swimOf([typedLap(4, 90), typedLap(20, 480)], { pool: POOL_25YD }),
    ]);
    expect(records.map(({ distance, previousSec }) => [distance, previousSec])).toEqual([
        [100, null],
        [500, null],
    ]);
});

test('equalling a record does not take it', () => {
    expect(recordsOf(swimOf([typedLap(4, 100)], { startAt: day(-1) }), swimOf([typedLap(4, 100)]))).toEqual(
        {},
    );
});

test.each([{ timeEstimated: true }, { kit: ['fins'] }, { excluded: true }, { statedMetres: 90 }])(
    'a lap with %j sets no record, alone or with its neighbour',
    (marks) => {
        const laps = [typedLap(4, 80, { restSec: 0, ...marks }), typedLap(4, 100)];
        expect(recordsOf(swimOf(laps))).toEqual({ '100 free': 100 });
    },
);

test.each(['fly', 'kick'])('a length that is set to %s by hand leaves the freestyle record', (stroke) => {
    const laps = setLengthStroke([timedLap([22, ...times(9, 25)])], { lap: 0, first: 0, count: 1 }, stroke);
    expect(recordsOf(swimOf(laps))).toEqual({ '50 free': 50, '100 free': 100, '200 free': 200 });
});

test('a record knows its laps, and the longer swim that it was part of', () => {
    const laps = [typedLap(2, 45, { restSec: 30 }), typedLap(4, 101, { restSec: 0 }), typedLap(4, 100)];
    expect(analyzeLast([swimOf(laps)]).records).toMatchObject([
        { distance: 50, laps: { first: 0, last: 0 }, within: null },
        { distance: 100, laps: { first: 2, last: 2 }, within: 200 },
        { distance: 200, laps: { first: 1, last: 2 }, within: null },
    ]);
});

test('a record must be quicker at the tenth that is shown', () => {
    const after = (timeSec) =>
        recordsOf(swimOf([typedLap(4, 100.34)], { startAt: day(-1) }), swimOf([typedLap(4, timeSec)]));
    expect([after(100.26), after(100.24)]).toEqual([{}, { '100 free': 100.24 }]);
});
