import {
    day,
    analyzeLast,
    POOL_50M,
    swimOf,
    timedLap,
    times,
    typedLap,
    typedSet,
} from '../../../../test/swims';
import { sumBy } from '../../../utils/maths';
import { elapsedSecOf, lengthCountOf } from '../../metrics/totals';
import { dismissDoubts, fixDoubts } from '../fixes';
import { doubtWords } from '../words';

const length = (timeSec, strokeCount, stroke = 'free') => ({ timeSec, strokeCount, stroke });
const among = (...odd) => swimOf([timedLap([...times(7, 28), ...odd, ...times(7, 28)])]);
const doubtsOf = (...swims) => analyzeLast(swims).doubts;

describe.each([
    ['false-turn', [length(12, 4), length(16, 6)], 15, /took 12 s and 16 s.*about 28 s.*375 m/],
    ['false-turn', [length(9, 3), length(8, 3), length(12, 4)], 15, /Three lengths/],
    ['missed-turn', [length(57, 21)], 16, /Split in two, the swim is 400 m/],
    ['missed-turn', [length(85, 31)], 17, /Split in three/],
    ['rest-inside', [length(200, 10)], 15, /took 3:20/],
])('%s %j', (kind, odd, fixedLengths, words) => {
    const swim = among(...odd);
    const doubts = doubtsOf(swim);

    test('is found and explained', () => {
        expect(doubts).toMatchObject([{ kind, lap: 0, first: 7, count: odd.length }]);
        expect(doubtWords(doubts[0], swim).detail).toMatch(words);
    });

    test('is fixed with no time or stroke lost', () => {
        const laps = fixDoubts(swim.laps, doubts);
        expect([lengthCountOf(laps), elapsedSecOf(laps), sumBy(laps, (lap) => lap.strokeCount)]).toEqual([
            fixedLengths,
            swim.durationSec,
            swim.laps[0].strokeCount,
        ]);
        expect(doubtsOf({ ...swim, laps })).toEqual([]);
    });

    test('keeps the lap from setting a reference pace until it is dismissed', () => {
        expect(analyzeLast([swim]).reference).toBeNull();
        expect(analyzeLast([{ ...swim, laps: dismissDoubts(swim.laps, doubts) }])).toMatchObject({
            doubts: [],
            reference: { from: { stroke: 'free' } },
        });
    });
});

test('several fixes in one lap all land in the right place', () => {
    const swim = among(length(14, 5), length(14, 5), 28, length(128, 10), 28, length(56, 20));
    const laps = fixDoubts(swim.laps, doubtsOf(swim));
    expect(laps.map((lap) => [lap.lengthCount, lap.timeSec / lap.lengthCount, lap.restSec])).toEqual([
        [10, 28, 100],
        [10, 28, 20],
    ]);
});

test('a length with over 100 strokes is a doubt', () => {
    expect(doubtsOf(among(length(28, 140)))).toMatchObject([{ kind: 'too-many-strokes' }]);
});

test.each([
    ['a sprint', [length(18, 10), length(19, 11)]],
    ['a little of a much slower stroke', times(2, length(50, 18, 'breast'))],
    ['kick, with no strokes counted', [length(60, null)]],
])('%s is not doubted', (_name, odd) => {
    expect(doubtsOf(among(...odd))).toEqual([]);
});

test('where the lengths agree on no usual one, no turn is offered and no record is set', () => {
    const lengths = [30, 64, 41, 88, 33, 70, 35, 52, 95, 31, 76, 38, 84].map((timeSec) =>
        length(timeSec, Math.round(timeSec / 2)),
    );
    expect(analyzeLast([swimOf([timedLap(lengths)], { pool: POOL_50M })])).toMatchObject({
        doubts: [{ kind: 'too-fast' }],
        records: [],
    });
});

test('for a swimmer who rests at every wall, a lap as long as the slow single lengths is joined', () => {
    const singles = [75, 130, 76, 128, 74, 133, 77].map((timeSec) =>
        timedLap([length(timeSec, Math.round(timeSec / 2.5))]),
    );
    const swim = swimOf([...singles, timedLap([length(60, 24), length(72, 29)])], { pool: POOL_50M });
    expect(doubtsOf(swim)).toMatchObject([{ kind: 'false-turn', lap: 7, count: 2 }]);
});

describe('too fast to be true', () => {
    const usual = [-9, -6, -3].map((days) =>
        swimOf([...typedSet(4, times(4, 120)), ...typedSet(4, times(2, 170), { stroke: 'back' })], {
            startAt: day(days),
        }),
    );

    test.each([
        ['a 200 in 74% of the usual time', typedLap(8, 178), 1],
        ['a 200 in 76%', typedLap(8, 182), 0],
        ['a 100 in 59%', typedLap(4, 71), 1],
        ['a 100 in 61%', typedLap(4, 73), 0],
        ['backstroke in half its own usual time', typedLap(4, 85, { stroke: 'back' }), 1],
    ])('%s', (_name, lap, count) => {
        expect(doubtsOf(...usual, swimOf([...typedSet(4, times(4, 120)), lap]))).toHaveLength(count);
    });

    test('a whole swim with the watch set to the wrong pool sets no record', () => {
        const analysis = analyzeLast([...usual, swimOf([timedLap(times(16, 30))], { pool: POOL_50M })]);
        expect(analysis).toMatchObject({
            doubts: [{ kind: 'too-fast', count: 16 }],
            records: [],
            reference: null,
        });
    });

    test('above 2.5 m/s needs no history', () => {
        expect(doubtsOf(swimOf([typedLap(4, 39)]))).toMatchObject([{ kind: 'too-fast' }]);
    });
});
