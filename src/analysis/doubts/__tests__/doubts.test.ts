import { sumBy } from 'es-toolkit/math';
import { analyzeLast, POOL_50M, swimOf, timedLap, times } from '../../../../test/swims';
import { pickOne, seededRandom } from '../../../utils/random';
import { amend } from '../../corrections/amend';
import { allLengthsOf } from '../../metrics/laps';
import { elapsedSecOf, lengthCountOf } from '../../metrics/totals';
import { dismissDoubts, fixDoubts, hasFix } from '../fixes';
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

    test('counts for the reference pace at the slower of its two readings', () => {
        const paceAfter = (settle) =>
            analyzeLast([{ ...swim, laps: settle(swim.laps, doubts) }]).reference.secPer100M;
        expect(analyzeLast([swim]).reference.secPer100M).toBeCloseTo(
            Math.max(paceAfter(fixDoubts), paceAfter(dismissDoubts)),
        );
    });

    test('goes when the swimmer says that the watch was right', () => {
        expect(doubtsOf({ ...swim, laps: dismissDoubts(swim.laps, doubts) })).toEqual([]);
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
        doubts: [{ kind: 'scrambled' }],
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

test('short laps that agree with each other, of lengths that do not, were one length each', () => {
    const lapOf = (...pieces) =>
        timedLap(pieces.map((timeSec) => length(timeSec, Math.round(timeSec / 2.4))));
    const swim = swimOf([lapOf(40, 85), lapOf(62, 36), lapOf(76, 54), lapOf(37, 33, 30)], { pool: POOL_50M });
    expect(lengthCountOf(fixDoubts(swim.laps, doubtsOf(swim)))).toBe(4);
});

test('laps of one hard length and one easy one are left alone', () => {
    expect(doubtsOf(swimOf(times(6, timedLap([length(18, 11), length(30, 10)]))))).toEqual([]);
});

test('three times the time and the strokes is two missed turns, in a swim of four lengths too', () => {
    const withOne = (odd) => doubtsOf(swimOf([timedLap([30, 30, odd, 30])]));
    expect(withOne(length(90, 30))).toMatchObject([{ kind: 'missed-turn', parts: 3 }]);
    expect(withOne(length(55, 18))).toEqual([]);
});

describe('a phantom at the wall', () => {
    const steady = timedLap(times(8, 28));
    const endingIn = (...odd) => swimOf([steady, timedLap([...times(8, 28), ...odd]), steady]);

    test('is offered as a rest, and sets no quicker pace or record meanwhile', () => {
        const swim = endingIn(length(18, 2));
        const { doubts, reference, records } = analyzeLast([swim]);
        expect(doubts).toMatchObject([{ kind: 'phantom', lap: 1, first: 8 }]);
        expect(doubtWords(doubts[0], swim).detail).toMatch(/2 strokes.*about 10.*600 m/);
        expect(fixDoubts(swim.laps, doubts)[1]).toMatchObject({ lengthCount: 8, timeSec: 224, restSec: 38 });
        expect([reference.secPer100M, records[0].timeSec]).toEqual([112, 56]);
    });

    test('may be a lap of its own', () => {
        const swim = swimOf([steady, timedLap([length(24, 2)]), steady]);
        expect(fixDoubts(swim.laps, doubtsOf(swim)).map((lap) => lap.restSec)).toEqual([64, 20]);
    });

    test('is a false turn when the length before it lacks those strokes', () => {
        expect(doubtsOf(endingIn(length(21, 8), length(7, 2)))).toMatchObject([{ kind: 'false-turn' }]);
    });
});

test('whatever is fixed or called right, no length that was in no doubt comes into doubt', () => {
    const random = seededRandom(5);
    const wildLength = () => {
        const [share, stroke] = [
            pickOne([0.4, 0.6, 1, 1, 1, 1, 1, 1.3, 2], random),
            pickOne(['free', 'free', 'back'], random),
        ];
        return length(28 * share * (0.9 + random() / 5), Math.round(10 * share), stroke);
    };
    const doubtedIn = (swim) =>
        doubtsOf(swim).flatMap(({ lap, first, count }) => swim.laps[lap].lengths.slice(first, first + count));
    const timesOf = (lengths) => lengths.map(({ timeSec }) => timeSec);

    let settled = 0;
    for (let run = 0; run < 150; run++) {
        let swim = swimOf(
            times(4, 0).map(() => timedLap(times(6, 0).map(wildLength))),
            { source: 'fit' },
        );
        const doubted = doubtedIn(swim);
        const clear = timesOf(allLengthsOf(swim.laps).filter((one) => !doubted.includes(one)));
        for (let [doubt] = doubtsOf(swim); doubt; [doubt] = doubtsOf(swim), settled++) {
            const settle = hasFix(doubt) && random() < 0.7 ? fixDoubts : dismissDoubts;
            swim = amend(swim, { laps: settle(swim.laps, [doubt]) });
            expect(timesOf(doubtedIn(swim)).filter((timeSec) => clear.includes(timeSec))).toEqual([]);
        }
    }
    expect(settled).toBeGreaterThan(300);
});
