import {
    analyzeLast,
    day,
    POOL_25YD,
    POOL_50M,
    PROFILE,
    swimOf,
    timedLap,
    times,
    typedLap,
    typedSet,
    withIds,
} from '../../../../test/swims';
import { analyzeAll } from '../../analyzeSwim';
import { inPool } from '../../corrections/amend';
import { dismissDoubts, leaveOutLaps } from '../fixes';
import { doubtWords } from '../words';

const doubtsOf = (...swims) => analyzeLast(swims).doubts;
const kindsOf = (...swims) => doubtsOf(...swims).map(({ kind }) => kind);
const hundreds = typedSet(4, times(4, 120));

describe('too fast to be true', () => {
    const usual = [-9, -6, -3].map((days) =>
        swimOf([...hundreds, ...typedSet(4, times(2, 170), { stroke: 'back' })], { startAt: day(days) }),
    );

    test.each([
        ['a 200 in 74% of the usual time', typedLap(8, 178), 1],
        ['a 200 in 76%', typedLap(8, 182), 0],
        ['a 200 in 74% with fins', typedLap(8, 178, { kit: ['fins'] }), 0],
        ['a 100 in 59%', typedLap(4, 71), 1],
        ['a 100 in 61%', typedLap(4, 73), 0],
        ['backstroke in half its own usual time', typedLap(4, 85, { stroke: 'back' }), 1],
    ])('%s', (_name, lap, count) => {
        expect(doubtsOf(...usual, swimOf([...hundreds, lap]))).toHaveLength(count);
    });

    test('a swim in the wrong pool sets no record or pace, and is nobody’s furthest', () => {
        const swim = swimOf([timedLap(times(40, 30))], { pool: POOL_50M });
        const { analysis, summary } = analyzeAll(withIds([...usual, swim]), PROFILE).at(-1);
        expect(analysis).toMatchObject({
            doubts: [{ kind: 'too-fast', count: 40 }],
            records: [],
            reference: null,
            insights: [],
        });
        expect([summary.mostlyInDoubt, summary.bestValues]).toEqual([true, {}]);
    });

    test('a wrong pool that is chosen afterwards is doubted too', () => {
        const swim = swimOf([timedLap(times(16, 30))], { source: 'fit' });
        expect(kindsOf(...usual, inPool(swim, POOL_50M))).toEqual(['too-fast']);
    });

    test('above 2.5 m/s needs no history', () => {
        expect(kindsOf(swimOf([typedLap(4, 39)]))).toEqual(['too-fast']);
    });

    test('nor does a champion’s pace on far fewer strokes than a champion takes', () => {
        const withStrokes = (strokeCount) =>
            swimOf([timedLap(times(8, 30), { strokeCount })], { pool: POOL_50M });
        expect([kindsOf(withStrokes(10)), kindsOf(withStrokes(16))]).toEqual([['too-fast'], []]);
    });

    test.each([
        ['one slow swim ten years ago', [-3650]],
        ['five slow swims a year ago', [-369, -368, -367, -366, -365]],
        ['one slow swim yesterday', [-1]],
    ])('%s is no ground for doubt', (_name, days) => {
        const slow = days.map((ago) => swimOf([typedLap(40, 2400)], { startAt: day(ago) }));
        expect(doubtsOf(...slow, swimOf(times(3, timedLap(times(8, 29)))))).toEqual([]);
    });
});

describe('beyond the swimmer’s best', () => {
    const session = [typedLap(8, 220), ...typedSet(4, times(4, 100)), typedLap(4, 120, { stroke: 'back' })];
    const swimsBefore = (count, lastDay = -1, laps = session) =>
        Array.from({ length: count }, (_, index) => swimOf(laps, { startAt: day(lastDay - 3 * index) }));
    const twenty = swimsBefore(20);
    const adding = (lap, rest = {}) => swimOf([...session, lap], rest);

    test.each([
        ['a 100 that is 7% quicker', typedLap(4, 93), true],
        ['a 100 that is 5% quicker', typedLap(4, 95), false],
        ['a 200 at the best pace for 100', typedLap(8, 200), true],
        ['a 50 that is 5% quicker than the best 100', typedLap(2, 47.5), false],
        ['backstroke that is 8% quicker than their backstroke', typedLap(4, 110, { stroke: 'back' }), true],
        ['mixed strokes just quicker than their freestyle', typedLap(4, 99, { stroke: 'mixed' }), true],
        ['mixed strokes just slower', typedLap(4, 101, { stroke: 'mixed' }), false],
        ['a first fly, far quicker than their freestyle', typedLap(4, 85, { stroke: 'fly' }), true],
        ['a first 800, with no such laps to go by', typedLap(32, 800), false],
        ['a quick 100 with fins', typedLap(4, 85, { kit: ['fins'] }), false],
    ])('%s', (_name, lap, isDoubt) => {
        expect(kindsOf(...twenty, adding(lap))).toEqual(isDoubt ? ['beats-best'] : []);
    });

    test('holds a long mixed lap against recent form, as it would set the reference pace', () => {
        const heyday = swimOf([typedLap(16, 380)], { startAt: day(-900) });
        const mixed = (timeSec) =>
            doubtsOf(heyday, ...twenty, adding(typedLap(8, timeSec, { stroke: 'mixed' })));
        const slowDays = swimsBefore(20, -1, typedSet(8, times(4, 220)));
        expect(
            doubtsOf(heyday, ...slowDays, swimOf([typedLap(8, 200, { stroke: 'mixed' }), typedLap(16, 440)])),
        ).toMatchObject([{ against: 'recent-form', bestSecPer100M: 110 }]);
        expect(mixed(216)).toEqual([]);
    });

    test('compares across pools in metres', () => {
        const inYards = (timeSec) => swimOf([typedLap(4, timeSec)], { pool: POOL_25YD });
        expect([kindsOf(...twenty, inYards(88)), kindsOf(...twenty, inYards(85))]).toEqual([
            [],
            ['beats-best'],
        ]);
    });

    test('takes twenty swims, and not all from long ago', () => {
        const swim = adding(typedLap(4, 90));
        expect([kindsOf(...swimsBefore(19), swim), kindsOf(...swimsBefore(20, -400), swim)]).toEqual([
            [],
            [],
        ]);
    });

    test('believes a pace that has been swum on three days already', () => {
        const quicker = [0, 2, 4, 6, 8].map((days) => adding(typedLap(4, 90), { startAt: day(days) }));
        const analyses = analyzeAll(withIds([...twenty, ...quicker]), PROFILE).slice(20);
        expect(analyses.map(({ analysis }) => [analysis.doubts.length, analysis.records.length])).toEqual([
            [1, 0],
            [1, 0],
            [1, 0],
            [0, 1],
            [0, 0],
        ]);
    });

    test('lets a swimmer whose laps are never labelled improve', () => {
        const unlabelled = (timeSec) => typedSet(4, times(4, timeSec), { stroke: 'mixed' });
        expect(kindsOf(...swimsBefore(20, -1, unlabelled(100)), swimOf(unlabelled(97)))).toEqual([]);
    });

    test('sets no record or pace until one tap says that it is right', () => {
        const swim = adding(typedLap(8, 190));
        const { doubts, records, reference } = analyzeLast([...twenty, swim]);
        expect([records, reference.secPer100M]).toEqual([[], 110]);
        expect(doubtWords(doubts[0], swim)).toMatchObject({
            title: 'This beats your best by 14%',
            compared: [{ label: 'Lap 7, 200 free', shown: '3:10' }, { shown: '3:40' }],
        });

        const after = (settle) => analyzeLast([...twenty, { ...swim, laps: settle(swim.laps, doubts) }]);
        expect(after(dismissDoubts)).toMatchObject({
            doubts: [],
            records: [{ distance: 200, timeSec: 190 }],
            reference: { secPer100M: 95 },
        });
        expect(after(leaveOutLaps)).toMatchObject({
            doubts: [],
            records: [],
            reference: { secPer100M: 110 },
        });
    });
});

describe('one absurd figure', () => {
    test.each([
        ['a 200 typed as 40:00', [typedLap(8, 2400)], ['too-slow']],
        ['a 100 in five times the usual time', [...hundreds, typedLap(4, 600)], ['too-slow']],
        ['a length that lasts a day', [timedLap([30, 86000])], ['too-slow']],
        ['the same among others', [timedLap([30, 30, 30, 86000])], ['rest-inside']],
        ['a beginner’s 100 in 7:00', [typedLap(4, 420)], []],
        ['slow kick', [...hundreds, typedLap(4, 500, { stroke: 'kick' })], []],
    ])('%s', (_name, laps, kinds) => {
        expect(kindsOf(swimOf(laps))).toEqual(kinds);
    });

    test('sets no pace and no first time', () => {
        expect(analyzeLast([swimOf([typedLap(8, 2400)])])).toMatchObject({ reference: null, records: [] });
    });
});
