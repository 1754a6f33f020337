/** The changes that the swimmer makes to a log form. */
import type { Cell, LogForm, LogRow, RowField, RowPlace } from '../models/logForm';
import { entryOfSeconds } from '../utils/padEntry';
import { readForm } from './readForm';
import { BLANK_ROW, isBlank, lapOfRow, repsOf } from './rows';
import { rowOfSet, setOfLap } from './sets';

/** Fields that say the same thing in two ways. */
const OTHER_WAY: Partial<Record<Cell['field'], RowField>> = {
    lengths: 'distance',
    distance: 'lengths',
    rest: 'sendOff',
    sendOff: 'rest',
};

export function rowAt(form: LogForm, place: RowPlace): LogRow {
    return place === 'whole' ? form.whole : (form.rows[place] ?? BLANK_ROW);
}

function replaceRow(form: LogForm, index: number, replace: (row: LogRow) => LogRow[]): LogForm {
    const rows = form.rows.flatMap((row, at) => (at === index ? replace(row) : row));
    return { ...form, rows: rows.length > 0 ? rows : [BLANK_ROW] };
}

export function withRow(form: LogForm, place: RowPlace, change: Partial<LogRow>): LogForm {
    if (place === 'whole') return { ...form, whole: { ...form.whole, ...change } };
    return replaceRow(form, place, (row) => [{ ...row, ...change }]);
}

export function withEntry(form: LogForm, { row, field }: Cell, entry: string): LogForm {
    if (row === null) return { ...form, duration: entry };
    const other = OTHER_WAY[field];
    return withRow(form, row, { [field]: entry, ...(other && { [other]: null }) });
}

export function withRowInserted(form: LogForm, index: number): LogForm {
    return { ...form, rows: [...form.rows.slice(0, index), BLANK_ROW, ...form.rows.slice(index)] };
}

/** The same set again below it, without its times. */
export function withRowRepeated(form: LogForm, index: number): LogForm {
    return replaceRow(form, index, (row) => [
        row,
        rowOfSet(repsOf(row), setOfLap(lapOfRow(row, form.pool), form.pool)),
    ]);
}

export function withRowMoved(form: LogForm, index: number, to: number): LogForm {
    const rows = form.rows.filter((_, at) => at !== index);
    rows.splice(to, 0, rowAt(form, index));
    return { ...form, rows };
}

/** A row for each repeat, so that each can have its own time. */
export function withRowSplit(form: LogForm, index: number): LogForm {
    return replaceRow(form, index, (row) => new Array<LogRow>(repsOf(row)).fill({ ...row, reps: '1' }));
}

export function withoutRow(form: LogForm, index: number): LogForm {
    return replaceRow(form, index, () => []);
}

/** Goes between "Sets" and "Just the total". The total time comes along where the other side is empty. */
export function withTotalsOnly(form: LogForm, totalsOnly: boolean): LogForm {
    if (totalsOnly === form.totalsOnly) return form;
    if (totalsOnly) {
        const time = isBlank(form.whole) && form.duration ? form.duration : form.whole.time;
        return { ...form, totalsOnly, whole: { ...form.whole, time } };
    }
    const durationSec = Math.round(readForm(form).durationSec);
    const comesAlong = durationSec > 0 && form.rows.every(isBlank);
    return { ...form, totalsOnly, duration: comesAlong ? entryOfSeconds(durationSec) : form.duration };
}

export function withTotalAddedUp(form: LogForm): LogForm {
    return { ...form, duration: '', keptTotal: undefined };
}

/** Whether it holds nothing that the swimmer would miss. */
export function isEmpty({ rows, whole, duration, note, effort }: LogForm): boolean {
    return rows.every(isBlank) && isBlank(whole) && !duration && !note && !effort;
}

/** For a swimmer who left sooner than the board said. Untimed sets then share the total instead. */
export function withoutSendOffs(form: LogForm): LogForm {
    return {
        ...form,
        rows: form.rows.map((row) =>
            lapOfRow(row, form.pool).sendOffSec ? { ...row, sendOff: '', rest: '' } : row,
        ),
    };
}
