/** Keying a log form: the cell in focus, what a key does there, and where Next goes. */
import type { Cell, ExtentField, GapField, LogForm, RowField, RowPlace } from '../models/logForm';
import { type PadKey, withKey } from '../utils/padEntry';
import { rowAt, withEntry, withRowInserted } from './edits';
import { entryKindOf, entryOfRow, gapFieldOf, isBlank, lapOfRow } from './rows';

export interface Typing {
    form: LogForm;
    focus: Cell | null;
    /** Nothing has been keyed since the focus moved, so the next digit replaces the cell. */
    replaces: boolean;
    /** Next brought the focus here from the cell on its left. */
    isAcross: boolean;
    /** What the table's third column shows. */
    extent: ExtentField;
    /** What the last column of a row takes, until the row has one or the other. */
    gap: GapField;
    /** The time since the swimmer began at the poolside, offered as the total. */
    totalGhost: string;
}

/** The table's typed columns, in the order in which Next visits them. */
const COLUMNS = ['reps', 'extent', 'time', 'strokes', 'gap'] as const;
export type Column = (typeof COLUMNS)[number];

export function columnOf(field: RowField): Column {
    if (field === 'lengths' || field === 'distance') return 'extent';
    return field === 'rest' || field === 'sendOff' ? 'gap' : field;
}

function cellIn({ form, extent, gap }: Typing, row: RowPlace, column: Column): Cell {
    if (column === 'gap') return { row, field: gapFieldOf(rowAt(form, row), form.pool) ?? gap };
    if (column !== 'extent') return { row, field: column };
    return { row, field: row !== 'whole' ? extent : form.whole.lengths ? 'lengths' : 'distance' };
}

export function focusedOn(typing: Typing, focus: Cell | null): Typing {
    return { ...typing, focus, replaces: true, isAcross: false };
}

export function focusedIn(typing: Typing, row: RowPlace, column: Column): Typing {
    return focusedOn(typing, cellIn(typing, row, column));
}

/** On the cell that a problem or a question is about, with a distance shown the way that it is being typed. */
export function pointedAt(typing: Typing, cell: Cell): Typing {
    return cell.field === 'lengths' ? focusedIn(typing, cell.row, 'extent') : focusedOn(typing, cell);
}

/** On the first cell of whichever of "Sets" and "Just the total" is showing, if that is still empty. */
export function readyToType(typing: Typing): Typing {
    const { totalsOnly, whole, rows } = typing.form;
    if (!(totalsOnly ? [whole] : rows).every(isBlank)) return focusedOn(typing, null);
    return totalsOnly ? focusedIn(typing, 'whole', 'extent') : focusedIn(typing, 0, 'reps');
}

export function entryAt(form: LogForm, { row, field }: Cell): string {
    return row === null ? form.duration : entryOfRow(rowAt(form, row), field, form.pool);
}

/** What the row above suggests for the cell in focus, while that is empty. It counts only once it is taken. */
export function ghostOf({ form, focus: cell, totalGhost }: Typing): string {
    if (!cell || entryAt(form, cell)) return '';
    if (cell.row === null) return totalGhost;
    if (cell.row === 'whole' || cell.row === 0 || cell.field === 'reps') return '';
    const own = lapOfRow(rowAt(form, cell.row), form.pool);
    const above = lapOfRow(rowAt(form, cell.row - 1), form.pool);
    // Another stroke won't have taken as many strokes, nor another distance as long.
    if ((cell.field === 'strokes' || cell.field === 'time') && own.stroke !== above.stroke) return '';
    if (cell.field === 'time' && own.lengthCount !== above.lengthCount) return '';
    if (cell.field === 'rest' && above.sendOffSec) return '';
    return entryAt(form, { ...cell, row: cell.row - 1 });
}

export function afterKey(typing: Typing, key: PadKey): Typing {
    const { form, focus, replaces } = typing;
    if (!focus) return typing;
    const before = replaces && key !== 'delete' ? '' : entryAt(form, focus);
    const entry = withKey(before, key, entryKindOf(focus));
    return entry === before ? typing : { ...typing, form: withEntry(form, focus, entry), replaces: false };
}

export function afterNewRow(typing: Typing, index: number): Typing {
    return focusedIn({ ...typing, form: withRowInserted(typing.form, index) }, index, 'reps');
}

/** A new last row, unless that is still blank. */
export function afterAddRow(typing: Typing): Typing {
    const last = typing.form.rows.length - 1;
    return isBlank(rowAt(typing.form, last))
        ? focusedIn(typing, last, 'reps')
        : afterNewRow(typing, last + 1);
}

export function afterNext(typing: Typing): Typing {
    const { form, focus } = typing;
    if (!focus || focus.row === null) return focusedOn(typing, null);
    const column = columnOf(focus.field);
    if (focus.row === 'whole')
        return column === 'extent' ? focusedIn(typing, 'whole', 'time') : focusedOn(typing, null);

    const below = focus.row + 1;
    // Whoever went straight to a time is filling in times, so Next runs down that column.
    if (column === 'time' && entryAt(form, { row: below, field: 'lengths' }) && !typing.isAcross)
        return focusedIn(typing, below, 'time');
    const next = COLUMNS[COLUMNS.indexOf(column) + 1];
    if (next) return { ...focusedIn(typing, focus.row, next), isAcross: true };
    return below < form.rows.length ? focusedIn(typing, below, 'reps') : afterAddRow(typing);
}

export function afterTakingGhost(typing: Typing): Typing {
    const { form, focus } = typing;
    return focus ? afterNext({ ...typing, form: withEntry(form, focus, ghostOf(typing)) }) : typing;
}

/** Shows the same distance the other way. */
export function afterChoosingExtent(typing: Typing, field: ExtentField): Typing {
    const row = typing.focus?.row ?? null;
    if (row === null) return typing;
    return focusedOn(row === 'whole' ? typing : { ...typing, extent: field }, { row, field });
}

/** What was keyed as a rest was the send-off, or the other way round. */
export function afterChoosingGap(typing: Typing, field: GapField): Typing {
    const { form, focus } = typing;
    if (!focus || focus.row === null) return typing;
    const keyed = rowAt(form, focus.row)[focus.field];
    const cell = { row: focus.row, field };
    return focusedOn({ ...typing, gap: field, form: keyed ? withEntry(form, cell, keyed) : form }, cell);
}
