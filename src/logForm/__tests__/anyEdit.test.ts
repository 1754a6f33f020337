import { omit } from 'es-toolkit/object';
import * as fc from 'fast-check';
import { anyMarkedSwim } from '../../../test/arbitraries';
import { keyed, NEW_FORM, NEW_TOTAL } from '../../../test/logForms';
import { day, POOL_25YD, POOL_50M } from '../../../test/swims';
import { amend, answerPool, asRecorded, inPool } from '../../analysis/corrections/amend';
import { correctLap, joinLaps, restAsLengths } from '../../analysis/corrections/lapEdits';
import {
    deleteLength,
    joinLengths,
    setLengthStroke,
    splitLength,
} from '../../analysis/corrections/lengthEdits';
import { withExcluded, withKit, withMainSet } from '../../analysis/corrections/marks';
import { strokeWithin } from '../../analysis/metrics/laps';
import { logFormSchema } from '../../models/logForm';
import { validateSwim } from '../../models/swimSchema';
import { editedSwim, formOfSwim, swimOfForm } from '../convert';
import { withoutRow, withRow, withRowMoved, withRowSplit } from '../edits';
import { formProblems } from '../problems';

const holds = (...args) => fc.assert(fc.property(...args), { seed: 11, numRuns: 150 });

/** With a row for each lap. */
function formOfLaps(swim) {
    const form = formOfSwim(swim);
    return form.totalsOnly
        ? form
        : form.rows.reduceRight((split, _, index) => withRowSplit(split, index), form);
}
const inForm = (change) => (swim, lap) => {
    const form = formOfLaps(swim);
    return editedSwim(swim, change(form, form.totalsOnly ? 'whole' : lap));
};
const retype = (column, keys) => inForm((form, row) => keyed(keys, form, [row, column]));
const onLaps = (change) => (swim, lap) => amend(swim, { laps: change(swim.laps, lap, swim.pool) });
const onLengths = (change, count = 1) =>
    onLaps((laps, lap) => (laps[lap].lengths.length > 1 ? change(laps, { lap, first: 0, count }) : laps));
const only = (lap) => ({ first: lap, last: lap });

const EXTENT = ['lengthCount', 'statedMetres', 'strokeCount', 'confirmed', 'times', 'counts', 'strokes'];

/** Each edit of one lap, with all that it may change there. */
const LAP_EDITS = [
    [
        'a stroke in the sheet',
        (swim, lap) => correctLap(swim, lap, { stroke: 'back' }),
        ['stroke', 'strokes'],
    ],
    [
        'a stroke in the form',
        inForm((form, row) => withRow(form, row, { stroke: 'fly' })),
        ['stroke', 'strokes'],
    ],
    ['lengths in the sheet', (swim, lap) => correctLap(swim, lap, { lengthCount: 21 }), EXTENT],
    ['a distance in the form', retype('extent', 'd2100'), EXTENT],
    ['a time', retype('time', '14'), ['timeSec', 'confirmed', 'times', 'counts', 'strokes']],
    ['strokes', retype('strokes', '31'), ['strokeCount', 'countedPerLength', 'counts']],
    ['a rest', retype('gap', '0'), ['restSec']],
    ['kit', (swim, lap) => withKit(swim, only(lap), ['paddles']), ['kit']],
    ['not counting it', (swim, lap) => withExcluded(swim, only(lap), true), ['excluded']],
    [
        'a join of lengths',
        onLengths(joinLengths, 2),
        ['stroke', 'lengthCount', 'strokeCount', 'times', 'counts', 'strokes'],
    ],
    [
        'a split',
        onLengths((laps, span) => splitLength(laps, span, 2)),
        ['stroke', 'lengthCount', 'strokeCount', 'times', 'counts', 'strokes'],
    ],
    ['the first length’s stroke', onLengths((laps, span) => setLengthStroke(laps, span, 'kick')), ['stroke']],
];

const OTHER_EDITS = [
    onLaps(joinLaps),
    onLaps((laps, lap) => restAsLengths(laps, lap, { stroke: 'kick', lengthCount: 1 })),
    onLengths(deleteLength),
    (swim, lap) => withMainSet(swim, only(lap)),
    (swim) => inPool(swim, POOL_50M),
    inForm((form) => ({ ...form, pool: POOL_25YD })),
    inForm((form) => ({ ...form, startAt: day(-9), utcOffsetMin: 330, hasClockTime: false })),
    inForm((form) => ({ ...form, strokeCounting: 'both-arms', nonStop: true })),
    inForm((form) => keyed('=95959', form)),
    inForm((form) => (form.rows.length > 1 ? withoutRow(withRowMoved(form, 0, 1), 0) : form)),
];

/** A lap's figures, with those of its lengths in lists. `strokes` is what the lengths after the first count as. */
const figuresOf = ({ lengths, timeSec, ...lap }) => ({
    ...lap,
    times: lengths.map((length) => length.timeSec),
    counts: lengths.map((length) => length.strokeCount),
    strokes: lengths.slice(1).map((length) => strokeWithin(lap, length)),
});

test.each(LAP_EDITS)('%s changes nothing that it wasn’t aimed at', (_, edit, aimedAt) => {
    holds(anyMarkedSwim, fc.nat(), (swim, pick) => {
        const index = pick % swim.laps.length;
        const restOf = ({ laps, durationSec, ...fields }) => ({
            ...omit(fields, ['recorded']),
            laps: laps.map((lap, at) => (at === index ? omit(figuresOf(lap), aimedAt) : lap)),
        });
        const edited = edit(swim, index);
        expect(restOf(edited)).toEqual(restOf(swim));
        if (!aimedAt.includes('timeSec'))
            expect(edited.laps[index].timeSec).toBeCloseTo(swim.laps[index].timeSec, 6);
        // A total that is only the laps added up follows them.
        if (!aimedAt.includes('timeSec') && !aimedAt.includes('restSec'))
            expect(edited.durationSec).toBeCloseTo(swim.durationSec, 6);
    });
});

test('any run of edits, and then back to as recorded, gives the swim as it was saved', () => {
    const anyEdit = fc.constantFrom(...LAP_EDITS.map(([, edit]) => edit), ...OTHER_EDITS);
    holds(
        anyMarkedSwim,
        fc.boolean(),
        fc.array(fc.tuple(anyEdit, fc.nat()), { maxLength: 8 }),
        (read, isAnswered, edits) => {
            const saved = isAnswered ? answerPool(read, POOL_50M) : read;
            const edited = edits.reduce((swim, [edit, pick]) => edit(swim, pick % swim.laps.length), saved);
            expect(asRecorded(edited)).toEqual(saved);
        },
    );
});

test('opening the form and saving it changes no swim', () => {
    holds(anyMarkedSwim, (swim) => {
        const form = logFormSchema.parse(JSON.parse(JSON.stringify(formOfSwim(swim))));
        expect(formProblems(form)).toEqual([]);
        expect(editedSwim(swim, form)).toEqual(swim);
    });
});

test('whatever is keyed, a form with no problems gives a swim that can be stored, and edited back to itself', () => {
    const anyCell = (...keys) => fc.constantFrom(...keys, ...keys, ...keys, '', '0', '<', '.', '99999');
    const anyRow = fc
        .tuple(
            anyCell('1', '8'),
            anyCell('l4', 'd110'),
            anyCell('140', '155.25', ''),
            anyCell('18', '17.5'),
            anyCell('r20', '@200'),
        )
        .map((cells) => cells.join(' '));
    let stored = 0;
    const check = (rows, total, start) => {
        const form = keyed(start.totalsOnly ? `1500 ${total}` : `${rows.join('+')}=${total}`, start);
        if (formProblems(form).length > 0) return;
        const swim = swimOfForm(form, day(0));
        validateSwim(swim, day(0));
        expect(formProblems(formOfSwim(swim))).toEqual([]);
        expect(editedSwim(swim, formOfSwim(swim))).toEqual(swim);
        stored++;
    };
    const anyStart = fc.constantFrom(NEW_FORM, NEW_FORM, NEW_FORM, NEW_TOTAL);
    fc.assert(
        fc.property(fc.array(anyRow, { minLength: 1, maxLength: 3 }), anyCell('4500', ''), anyStart, check),
        { seed: 11, numRuns: 1500 },
    );
    expect(stored).toBeGreaterThan(200);
});
