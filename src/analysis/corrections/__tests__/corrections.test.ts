import { sumBy } from 'es-toolkit/math';
import {
    analyzeLast,
    day,
    POOL_25M,
    POOL_50M,
    swimOf,
    timedLap,
    times,
    typedLap,
} from '../../../../test/swims';
import { isSamePool } from '../../../models/swim';
import { strokeWithin } from '../../metrics/laps';
import { poolOf } from '../../metrics/pools';
import { distanceOf, elapsedSecOf, metresOf } from '../../metrics/totals';
import { amend, answerPool, answerStart, asRecorded, inPool } from '../amend';
import { changeLap, correctLap, joinLaps, restAsLengths } from '../lapEdits';
import { deleteLength, joinLengths, setLengthStroke, splitLength } from '../lengthEdits';
import { withExcluded, withKit, withMainSet, withRemarks } from '../marks';

const laps = [timedLap([24, 26, 28, 30]), timedLap([{ timeSec: 51, strokeCount: 21 }])];
const swim = swimOf(laps, { source: 'fit' });
const shapeOf = (edited) =>
    edited.map((lap) => [lap.lengths.map(({ timeSec }) => timeSec), lap.strokeCount, lap.restSec]);
const at = (lap, first, count = 1) => ({ lap, first, count });
const only = (index) => ({ first: index, last: index });

test('joining and splitting keep the time and the strokes', () => {
    expect(shapeOf(joinLengths(laps, at(0, 1, 2)))[0]).toEqual([[24, 54, 30], 40, 20]);
    expect(shapeOf(splitLength(laps, at(1, 0), 2))[1]).toEqual([[25.5, 25.5], 21, 20]);
});

test('a deleted length becomes a rest, so that no record can run across it', () => {
    expect(shapeOf(deleteLength(laps, at(0, 1))).slice(0, 2)).toEqual([
        [[24], 10, 26],
        [[28, 30], 20, 20],
    ]);
    expect(shapeOf(deleteLength(laps, at(1, 0)))).toEqual([[[24, 26, 28, 30], 40, 91]]);
});

describe('a stroke set by hand', () => {
    const long = timedLap([45, ...times(18, 55), { timeSec: 55, stroke: 'breast' }], { strokeCount: 22 });

    test('relabels a medley’s lengths in order', () => {
        expect(changeLap(laps[0], { stroke: 'im' }, POOL_25M).lengths.map(({ stroke }) => stroke)).toEqual([
            'fly',
            'back',
            'breast',
            'free',
        ]);
    });

    test.each(['fly', 'kick'])(
        'is no stray label: one length of %s in twenty holds no free record',
        (stroke) => {
            const { records } = analyzeLast([
                swimOf(setLengthStroke([long], at(0, 0), stroke), { pool: POOL_50M, source: 'fit' }),
            ]);
            const fifties = records.filter(({ distance }) => distance === 50);
            expect(Object.fromEntries(fifties.map((record) => [record.stroke, record.timeSec]))).toEqual({
                free: 55,
                ...(stroke === 'fly' && { fly: 45 }),
            });
        },
    );

    test('outlasts a join with a longer piece', () => {
        const [lap] = joinLengths(setLengthStroke([long], at(0, 0), 'kick'), at(0, 0, 2));
        expect(strokeWithin(lap, lap.lengths[0])).toBe('kick');
    });
});

describe('with another number of lengths', () => {
    const strokesAfter = (marks) =>
        changeLap(typedLap(16, 450, { strokeCount: 320, ...marks }), { lengthCount: 12 }, POOL_25M)
            .strokeCount;

    test('a count that was typed per length stays per length', () => {
        expect(strokesAfter({ countedPerLength: true }) / 12).toBe(20);
    });

    test('a counted total stays the total', () => {
        expect(strokesAfter({})).toBe(320);
    });

    test('a typed swim’s blank times share its total anew', () => {
        const typed = swimOf(times(2, typedLap(8, 300, { timeEstimated: true })));
        expect(correctLap(typed, 0, { lengthCount: 16 })).toMatchObject({
            durationSec: 600,
            laps: [{ timeSec: 400 }, { timeSec: 200 }],
        });
    });
});

test('two laps join with the rest between them, so that no time is lost', () => {
    const [lap] = joinLaps(
        [
            { ...laps[0], heartRate: 120 },
            { ...laps[1], heartRate: 150, kit: ['fins'] },
        ],
        0,
        POOL_25M,
    );
    expect(shapeOf([lap])).toEqual([[[24, 26, 28, 50, 51], 61, 20]]);
    expect(lap).toMatchObject({ heartRate: 130, kit: ['fins'] });
    expect(
        joinLaps([typedLap(4, 100, { restSec: 2 }), typedLap(2, 60, { stroke: 'back' })], 0, POOL_25M),
    ).toEqual([typedLap(6, 162, { stroke: 'mixed' })]);
});

test('a rest made into lengths adds distance and no time, as an estimate', () => {
    const rested = [{ ...laps[0], restSec: 150 }, laps[1]];
    const changed = restAsLengths(rested, 0, { stroke: 'kick', lengthCount: 4 });
    expect(changed[1]).toEqual(typedLap(4, 150, { stroke: 'kick', timeEstimated: true }));
    expect(elapsedSecOf(changed)).toBe(elapsedSecOf(rested));
});

describe('back to as recorded', () => {
    test('keeps a pool and a date that the preview was given, before or after a fix', () => {
        const start = { startAt: day(3), utcOffsetMin: 60, hasClockTime: true };
        const answered = (read) => answerStart(answerPool(read, POOL_50M), start);
        const fixed = (read) => amend(read, { laps: deleteLength(laps, at(0, 0)) });
        const read = { ...swim, startAt: null };
        for (const changed of [fixed(answered(read)), answered(fixed(read))])
            expect(asRecorded(changed)).toEqual({ ...swim, ...start, pool: POOL_50M });
    });

    test('undoes a later change of pool, and keeps the note', () => {
        const changed = withRemarks(inPool(swim, POOL_50M), { note: 'Cold', effort: 4 });
        expect(distanceOf(changed)).toBe(250);
        expect(asRecorded(changed)).toEqual({ ...swim, note: 'Cold', effort: 4 });
    });

    test('is not offered once a mark has been taken off again', () => {
        expect(withKit(withKit(swim, only(0), ['fins']), only(0), [])).toStrictEqual(swim);
        expect(withExcluded(withExcluded(swim, only(1), true), only(1), false)).toStrictEqual(swim);
    });
});

test('there is one main set', () => {
    expect(withMainSet(withMainSet(swim, only(0)), only(1)).laps.map((lap) => lap.inMainSet)).toEqual([
        undefined,
        true,
    ]);
});

test.each([33.3, 33.33])('three 2,000 m swims in a %d m pool are 6,000 m', (length) => {
    const pool = { length, unit: 'm' };
    expect(sumBy(times(3, swimOf([typedLap(60, 2400)], { pool })), metresOf)).toBe(6000);
    expect([poolOf(length, 'm').length, isSamePool(pool, poolOf(100 / 3, 'm'))]).toEqual([33.33, true]);
});
