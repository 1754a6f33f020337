import { day, POOL_25M, swimOf, timedLap, times, typedLap } from '../../../test/swims';
import { editedSwim, emptyForm, formOfPlan, formOfSwim, swimOfForm } from '../convert';
import { withoutRow, withRow, withTargetsAccepted } from '../edits';
import { formProblems } from '../problems';
import { GHOST_ROW } from '../rows';

const formOf = (...rows) => ({
    ...emptyForm(POOL_25M, day(0)),
    rows: rows.map((row) => ({ ...GHOST_ROW, ...row })),
});
const HUNDREDS = { reps: '8', lengths: '4', time: '140', strokes: '18', rest: '20' };
const HUNDRED = typedLap(4, 100, { strokeCount: 72, restSec: 20 });
const problemsOf = (form) => formProblems(form).map(({ cell }) => cell.field);

test('a row repeats, and its strokes per length become the lap’s total', () => {
    expect(swimOfForm(formOf(HUNDREDS))).toMatchObject({
        laps: times(8, HUNDRED),
        durationSec: 940,
        strokeCounting: 'both-arms',
    });
});

describe('ghosts', () => {
    const secondLap = (row) => swimOfForm(formOf({ ...HUNDREDS, reps: '1' }, row)).laps[1];

    test('stand for the row above', () => {
        expect(secondLap({ time: '142' })).toEqual({ ...HUNDRED, timeSec: 102 });
    });

    test('can be cleared, which leaves a rest unknown and not 0', () => {
        expect([secondLap({ rest: '' }).restSec, secondLap({ rest: '0' }).restSec]).toEqual([null, 0]);
    });

    test('never lend a time to another distance', () => {
        expect(problemsOf(formOf(HUNDREDS, { lengths: '8' }))).toEqual(['time']);
    });

    test('outlive the row that they came from', () => {
        expect(swimOfForm(withoutRow(formOf(HUNDREDS, {}), 0)).laps).toEqual([HUNDRED]);
    });
});

test.each([
    ['reps', '0'],
    ['lengths', '0'],
    ['time', '30'],
    ['time', ''],
    ['time', '175'],
    ['strokes', '101'],
])('%s of "%s" is a problem in that cell', (field, entry) => {
    expect(problemsOf(formOf({ ...HUNDREDS, [field]: entry }))).toEqual([field]);
});

test('more than 5,000 lengths in all are a problem', () => {
    expect(problemsOf(formOf({ ...HUNDREDS, reps: '1251' }))).toEqual(['lengths']);
});

test('the total cannot be less than the swimming', () => {
    expect(problemsOf({ ...formOf(HUNDREDS), duration: '1000' })).toEqual(['duration']);
    expect(swimOfForm({ ...formOf(HUNDREDS), duration: '2000' }).durationSec).toBe(1200);
});

describe('editing an imported swim', () => {
    const laps = [
        timedLap([24.312, 25.687], { restSec: 17.44 }),
        timedLap([26.125, 27.5], { restSec: 0.02 }),
        timedLap([30, 31]),
    ];
    const swim = swimOf(laps, { source: 'fit', durationSec: 400.25 });
    const edit = (row, change) => editedSwim(swim, withRow(formOfSwim(swim), row, change));

    test('changes nothing that was left alone', () => {
        expect(edit(0, {})).toEqual(swim);
    });

    test('keeps the timed lengths of the other laps, and the way back', () => {
        const edited = edit(2, { time: '105' });
        expect(edited.laps).toEqual([laps[0], laps[1], typedLap(2, 65, { strokeCount: 20, restSec: 20 })]);
        expect(edited).toMatchObject({ durationSec: 400.25, recorded: { laps } });
    });

    test('keeps a lap’s timed lengths through a change of stroke or rest', () => {
        expect(edit(0, { stroke: 'back', rest: '30' }).laps[0]).toEqual(
            timedLap([24.312, 25.687], { stroke: 'back', restSec: 30 }),
        );
    });
});

test('a plan’s target times are not swum times until they are accepted', () => {
    const form = formOfPlan(
        { pool: POOL_25M, sets: [{ reps: 2, distance: 100, stroke: 'free', restSec: 20, targetSec: 102 }] },
        day(0),
    );
    expect(problemsOf(form)).toEqual(['time']);
    expect(swimOfForm(withTargetsAccepted(form)).laps).toEqual(times(2, typedLap(4, 102, { restSec: 20 })));
});
