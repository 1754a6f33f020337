import { keyed, NEW_FORM, NEW_TOTAL } from '../../../test/logForms';
import {
    analyzeLast,
    day,
    POOL_25M,
    POOL_25YD,
    POOL_50M,
    swimOf,
    timedLap,
    times,
    typedLap,
} from '../../../test/swims';
import { distanceOf, movingSecOf } from '../../analysis/metrics/totals';
import { blocksOf } from '../../analysis/session/readBlocks';
import { formOfPlan, swimOfForm } from '../convert';
import {
    withoutRow,
    withRow,
    withRowInserted,
    withRowMoved,
    withRowRepeated,
    withRowSplit,
    withTotalsOnly,
} from '../edits';
import { formProblems } from '../problems';
import { formQuestions, withRestsIncluded } from '../questions';
import { withSetsOf } from '../sets';

const HUNDREDS = '8 4 140 18 20';
const HUNDRED = typedLap(4, 100, { strokeCount: 72, restSec: 20, countedPerLength: true });

function saved(form) {
    expect(formProblems(form)).toEqual([]);
    return swimOfForm(form, day(0));
}
const column = (form, field) => saved(form).laps.map((lap) => lap[field]);
const problemsOf = (form) => formProblems(form).map(({ cell }) => cell.field);
const questionsOf = (form, now = day(0)) => formQuestions(form, now).map(({ text }) => text);

test('a row repeats, and its strokes per length become the lap’s total', () => {
    expect(saved(keyed(HUNDREDS))).toMatchObject({
        laps: times(8, HUNDRED),
        durationSec: 940,
        strokeCounting: 'both-arms',
    });
});

describe('just the total', () => {
    const form = keyed('1500 4000', NEW_TOTAL);

    test('assumes rests, and so sets no record or reference pace', () => {
        expect(saved(form)).toMatchObject({
            totalsOnly: true,
            durationSec: 2400,
            laps: [{ lengthCount: 60 }],
        });
        expect(analyzeLast([saved(form)])).toMatchObject({ records: [], reference: null });
    });

    test('sets them once it is said to be non-stop', () => {
        const { records } = analyzeLast([saved({ ...form, nonStop: true })]);
        expect(records).toMatchObject([{ distance: 1500, timeSec: 2400 }]);
    });

    test('takes lengths, or a distance that isn’t whole lengths', () => {
        expect(distanceOf(saved(keyed('l60 4000', NEW_TOTAL)))).toBe(1500);
        expect(distanceOf(saved({ ...form, pool: { length: 18, unit: 'm' } }))).toBe(1500);
    });

    test('is in the unit of a pool that is chosen afterwards', () => {
        expect(distanceOf(saved({ ...form, pool: POOL_25YD }))).toBe(1500);
    });

    test('takes one or two digits as minutes', () => {
        expect(saved(keyed('1500 40', NEW_TOTAL))).toEqual(saved(form));
        expect(saved(keyed('15 4=90')).durationSec).toBe(5400);
    });

    test('refuses an impossible time, and needs both figures', () => {
        expect(problemsOf(keyed('1500 105', NEW_TOTAL))).toEqual(['time']);
        expect(problemsOf(NEW_TOTAL)).toEqual(['lengths', 'time']);
    });

    test('hands its time on to the sets, and a look at it changes no sets', () => {
        expect(saved(keyed('15 4', withTotalsOnly(form, false))).durationSec).toBe(2400);
        const sets = keyed(HUNDREDS);
        expect(withTotalsOnly(withTotalsOnly(sets, true), false)).toEqual(sets);
    });
});

describe('nothing is saved that wasn’t typed', () => {
    test('a row doesn’t take the strokes or the rest of the one above, even when Next passes them', () => {
        expect(saved(keyed('1 16 730 20 0+2 4 140   ')).laps.slice(1)).toEqual(times(2, typedLap(4, 100)));
    });

    test('a ghost counts once it is taken', () => {
        expect(saved(keyed(`${HUNDREDS}+ """"`)).laps).toEqual(times(9, HUNDRED));
    });

    test('another distance is offered no time', () => {
        expect(problemsOf(keyed(`${HUNDREDS}+ 8 "`))).toEqual(['time']);
    });

    test('a stroke belongs to its own row', () => {
        const afterKick = keyed('+1 4 140', withRow(keyed('1 2 110'), 0, { stroke: 'kick' }));
        expect(column(afterKick, 'stroke')).toEqual(['kick', 'free']);
        expect(column(withRow(afterKick, 0, { stroke: 'back' }), 'stroke')).toEqual(['back', 'free']);
    });
});

describe('blank times', () => {
    test('come from a send-off, and set no record', () => {
        const swim = saved(keyed('4 8   @400'));
        expect(swim.laps).toEqual(
            times(4, typedLap(8, 204, { restSec: 36, sendOffSec: 240, timeEstimated: true })),
        );
        expect(analyzeLast([swim])).toMatchObject({ records: [], reference: null });
    });

    test('are no slower for a long send-off', () => {
        expect(column(keyed('1 4   @200+1 2   200'), 'timeSec')).toEqual([102, 51]);
    });

    test('share what the timed laps and the rests leave of the total', () => {
        const swim = saved(keyed('1 16+2 4 140  20+1 8=1600'));
        expect(swim.laps.map((lap) => [lap.timeSec, lap.timeEstimated])).toEqual([
            [480, true],
            [100, undefined],
            [100, undefined],
            [240, true],
        ]);
        expect(swim.durationSec).toBe(960);
    });

    test('don’t soak up a long pause, where other laps give a pace', () => {
        const swim = saved(keyed('1 16+8 4 140=4000'));
        expect([swim.laps[0].timeSec, swim.durationSec]).toEqual([520, 2400]);
    });

    test('give kick longer than swimming, and never come to more than the total', () => {
        const { laps, durationSec } = saved(withRow(keyed('7 4+3 4=2000'), 1, { stroke: 'kick' }));
        expect(laps[9].timeSec / laps[0].timeSec).toBeCloseTo(1.4);
        expect([Math.ceil(movingSecOf(laps)), durationSec]).toEqual([1200, 1200]);
    });

    test('are the spec’s error with nothing to go on', () => {
        expect(formProblems(keyed('8 4'))[0].message).toMatch(/^A lap needs a time above 0\./);
    });
});

test('a timed row on a send-off rests for what is left, and keys typed as a rest can become the send-off', () => {
    expect(saved(keyed('2 4 141  200@')).laps[0]).toEqual(typedLap(4, 101, { restSec: 19, sendOffSec: 120 }));
});

test('two lengths of a 33⅓ m pool can be keyed as 67', () => {
    expect(
        distanceOf(saved(keyed('3 d67 110', { ...NEW_FORM, pool: { length: 33.33, unit: 'm' } }))),
    ).toBeCloseTo(200, 6);
});

test.each([
    ['0 4 140', 'reps'],
    ['8 0 140', 'lengths'],
    ['8 d4 140', 'lengths'],
    ['1251 4 140', 'lengths'],
    ['8 4 30', 'time'],
    ['8 4 0', 'time'],
    ['8 4 175', 'time'],
    ['8 4 140 101', 'strokes'],
    ['8 4 140  175', 'rest'],
    ['8 4 140  @20', 'sendOff'],
    ['8 4   @20', 'sendOff'],
    ['8 4=145', 'duration'],
    [`${HUNDREDS}=1000`, 'duration'],
    [`${HUNDREDS}=1500`, 'duration'],
])('"%s" has a problem with its %s', (keys, field) => {
    expect(problemsOf(keyed(keys))).toEqual([field]);
});

describe('on saving, the swimmer is asked about', () => {
    test('nothing in an ordinary swim', () => {
        expect(
            [keyed(HUNDREDS), keyed('1500 4000', NEW_TOTAL), keyed('500 3000', NEW_TOTAL)].flatMap((form) =>
                questionsOf(form),
            ),
        ).toEqual([]);
    });

    test('a time, a rest or a total with a digit too many', () => {
        expect(questionsOf(keyed('1 8 4000'))).toEqual(['200 m in 40:00?']);
        expect(questionsOf(keyed('8 4 140  2000'))).toEqual(['20:00 of rest?']);
        expect(questionsOf(keyed('8 4=20000'))).toEqual(['800 m in 2:00:00?']);
        expect(questionsOf(keyed('150 4000', NEW_TOTAL))).toEqual(['150 m in 40:00?']);
    });

    test('one long lap, which may be a total', () => {
        const form = keyed('1 60 4000');
        expect(questionsOf(form)).toEqual(['Was the 1,500 m non-stop?']);
        expect(saved(withRestsIncluded(form))).toMatchObject({
            totalsOnly: true,
            laps: [typedLap(60, 2400)],
        });
    });

    test('the day of a draft that was begun on another, unless its date was chosen', () => {
        expect(questionsOf(keyed(HUNDREDS), day(2))).toEqual(['Which day was this swim?']);
        expect(questionsOf({ ...keyed(HUNDREDS), startAssumed: false }, day(2))).toEqual([]);
    });
});

describe('a row can be', () => {
    const form = keyed('1 8 330+3 4 140');

    test('inserted, moved and removed', () => {
        expect(column(keyed('1 2 50', withRowInserted(form, 1), [1, 'reps']), 'lengthCount')).toEqual([
            8, 2, 4, 4, 4,
        ]);
        expect(column(withRowMoved(form, 0, 1), 'lengthCount')).toEqual([4, 4, 4, 8]);
        expect(column(withoutRow(form, 1), 'lengthCount')).toEqual([8]);
    });

    test('split, after which Next runs down the times', () => {
        expect(column(keyed('138 141 144', withRowSplit(form, 1), [1, 'time']), 'timeSec')).toEqual([
            210, 98, 101, 104,
        ]);
    });

    test('repeated, without its time', () => {
        const repeated = withRowRepeated(form, 0);
        expect(problemsOf(repeated)).toEqual(['time']);
        expect(column(keyed('335', repeated, [1, 'time']), 'timeSec')).toEqual([210, 215, 100, 100, 100]);
    });
});

describe('starting from an earlier swim', () => {
    const again = (swim) => withSetsOf(NEW_TOTAL, swim, blocksOf(swim, []));

    test('takes its pool, sets, rests and kit, and none of its times or strokes', () => {
        const earlier = saved(
            withRow(keyed('1 4 330 40+2 2 140 38 20', { ...NEW_FORM, pool: POOL_50M }), 1, { kit: ['fins'] }),
        );
        const { pool, laps } = saved(keyed('=820', again(earlier)));
        expect(pool).toEqual(POOL_50M);
        expect(laps).toEqual([
            typedLap(4, 240, { statedMetres: 200, timeEstimated: true }),
            ...times(
                2,
                typedLap(2, 120, { statedMetres: 100, timeEstimated: true, restSec: 20, kit: ['fins'] }),
            ),
        ]);
    });

    test('reads a watch’s laps back into sets', () => {
        const laps = [11, 35, 19, 52].map((restSec) => timedLap([24, 25, 25, 26], { restSec }));
        const { rows } = again(swimOf([timedLap(times(16, 28)), ...laps], { source: 'fit' }));
        expect(rows).toMatchObject([
            { reps: '1', distance: '400', time: null, rest: null },
            { reps: '4', distance: '100', time: null, rest: null },
        ]);
    });
});

test('a plan’s target is never saved as a time', () => {
    const row = {
        reps: 2,
        distance: 100,
        stroke: 'free',
        pull: true,
        restSec: 25,
        sendOffSec: 120,
        targetSec: 95,
        inMainSet: true,
    };
    const { laps, startAt } = saved(formOfPlan({ pool: POOL_25M, startedAt: day(-1), rows: [row] }, day(0)));
    expect(startAt).toBe(day(-1));
    expect(laps).toMatchObject(
        times(2, { timeSec: 102, timeEstimated: true, sendOffSec: 120, kit: ['pull-buoy'], inMainSet: true }),
    );
});
