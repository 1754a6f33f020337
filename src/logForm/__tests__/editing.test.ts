import { keyed, NEW_TOTAL } from '../../../test/logForms';
import { day, POOL_25YD, POOL_50M, swimOf, timedLap, times, typedLap } from '../../../test/swims';
import { asRecorded, inPool } from '../../analysis/corrections/amend';
import { distanceOf, metresOf } from '../../analysis/metrics/totals';
import { editedSwim, formOfSwim, swimOfForm } from '../convert';
import { withoutRow, withRow, withTotalAddedUp, withTotalsOnly } from '../edits';
import { formProblems } from '../problems';

const typed = (keys, form?) => swimOfForm(keyed(keys, form), day(0));
const retyped = (swim, cell, keys) => editedSwim(swim, keyed(keys, formOfSwim(swim), cell));

describe('editing an imported swim', () => {
    const laps = [
        { ...timedLap([24.312, 25.687], { restSec: 17.44 }), heartRate: 140 },
        timedLap([26.125, 27.5], { restSec: 0.02 }),
        timedLap([30, 31]),
    ];
    const swim = swimOf(laps, { source: 'fit', durationSec: 400.25 });

    test('changes nothing when a cell is keyed again as it was', () => {
        expect(retyped(swim, [0, 'extent'], '2 50 10 17')).toEqual(swim);
    });

    test('keeps the timed lengths of the other laps, its total, and the way back', () => {
        const edited = retyped(swim, [2, 'time'], '105');
        expect(edited.laps).toEqual([laps[0], laps[1], typedLap(2, 65, { strokeCount: 20, restSec: 20 })]);
        expect(edited).toMatchObject({ durationSec: 400.25, recorded: { laps } });
    });

    test('keeps a lap’s length times and heart rate through a change of stroke, strokes or rest', () => {
        const form = withRow(keyed('12 30', formOfSwim(swim), [0, 'strokes']), 0, { stroke: 'back' });
        expect(editedSwim(swim, form).laps[0]).toEqual({
            ...timedLap([24.312, 25.687], { stroke: 'back', strokeCount: 12, restSec: 30 }),
            heartRate: 140,
            countedPerLength: true,
        });
    });

    test('takes a removed lap and its rest off the total', () => {
        expect(editedSwim(swim, withoutRow(formOfSwim(swim), 2)).durationSec).toBe(400.25 - 81);
    });

    test('can be undone whole, with its date and way of counting', () => {
        const edited = editedSwim(swim, {
            ...formOfSwim(swim),
            startAt: day(-3),
            utcOffsetMin: 60,
            strokeCounting: 'both-arms',
        });
        expect(edited).toMatchObject({ startAt: day(-3), strokeCounting: 'both-arms' });
        expect(asRecorded(edited)).toEqual(swim);
    });

    test('isn’t a correction when it only adds a note', () => {
        expect(editedSwim(swim, { ...formOfSwim(swim), note: ' Busy lane ', effort: 7 })).toEqual({
            ...swim,
            note: 'Busy lane',
            effort: 7,
        });
    });
});

describe('editing a typed swim', () => {
    test('takes a removed repeat off its total, typed or added up', () => {
        expect(retyped(typed('8 4 140  20=2000'), [0, 'reps'], '7').durationSec).toBe(1080);
        expect(retyped(typed('8 4 140  20'), [0, 'reps'], '7').durationSec).toBe(820);
    });

    test('says when its laps outgrow a typed total', () => {
        const swim = typed('8 4 140  20=2000');
        const form = keyed('12', formOfSwim(swim), [0, 'reps']);
        expect(formProblems(form)[0].message).toBe(
            'The total can’t be less than the 23:40 of laps and rests.',
        );
        expect(editedSwim(swim, withTotalAddedUp(form)).durationSec).toBe(1420);
    });

    test('estimates its blank times again, and a typed time is no longer an estimate', () => {
        const { laps, durationSec } = retyped(typed('1 16+1 8=1200'), [1, 'time'], '340');
        expect(laps).toEqual([typedLap(16, 500, { timeEstimated: true }), typedLap(8, 220)]);
        expect(durationSec).toBe(720);
    });

    test('can say that its one lap had rests in it', () => {
        const swim = typed('1 60 4000');
        expect(editedSwim(swim, { ...withTotalsOnly(formOfSwim(swim), true), nonStop: false })).toEqual({
            ...swim,
            totalsOnly: true,
        });
    });
});

test('sets typed over a synced total share its time, then and after a later edit', () => {
    const synced = swimOf([typedLap(40, 1200, { statedMetres: 1000 })], {
        source: 'strava',
        totalsOnly: true,
    });
    const withSets = editedSwim(synced, keyed('5 8', withTotalsOnly(formOfSwim(synced), false)));
    expect(withSets).toMatchObject({
        totalsOnly: false,
        laps: times(5, { timeSec: 240, timeEstimated: true }),
    });
    expect(retyped(withSets, [0, 'reps'], '6').laps).toMatchObject(times(6, { timeSec: 200 }));
    expect(asRecorded(withSets)).toEqual(synced);
});

describe.each([
    ['a watch', swimOf([typedLap(51, 2000, { statedMetres: 1275 })], { source: 'fit', totalsOnly: true })],
    ['the swimmer', typed('1275 3320', NEW_TOTAL)],
])('a distance that %s stated', (_, swim) => {
    test.each([POOL_50M, POOL_25YD])(
        'is kept in a $length $unit pool, by the form and the sheet alike',
        (pool) => {
            const edited = editedSwim(swim, { ...formOfSwim(swim), pool });
            expect(metresOf(edited)).toBe(1275);
            expect(edited.laps).toEqual(inPool(swim, pool).laps);
        },
    );
});

test('counted lengths are kept in another pool', () => {
    const swim = typed('4 4 140');
    expect(distanceOf(editedSwim(swim, { ...formOfSwim(swim), pool: POOL_50M }))).toBe(800);
});
