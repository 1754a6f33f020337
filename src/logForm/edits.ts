/** The changes that the swimmer makes to a log form. */
import { type Cell, type LogForm, type LogRow, ROW_FIELDS } from '../models/logForm';
import { entryOfSeconds } from '../utils/padEntry';
import { filledRows, GHOST_ROW } from './rows';

export function isSameCell(a: Cell | null, b: Cell): boolean {
    return a?.row === b.row && a.field === b.field;
}

/** What a cell stands for, typed or ghost. */
export function entryAt(form: LogForm, cell: Cell): string {
    return cell.row === null ? form.duration : (filledRows(form.rows)[cell.row]?.[cell.field] ?? '');
}

export function withRow(form: LogForm, index: number, change: Partial<LogRow>): LogForm {
    return { ...form, rows: form.rows.map((row, at) => (at === index ? { ...row, ...change } : row)) };
}

export function withEntry(form: LogForm, cell: Cell, entry: string): LogForm {
    return cell.row === null
        ? { ...form, duration: entry }
        : withRow(form, cell.row, { [cell.field]: entry });
}

export function withNewRow(form: LogForm): LogForm {
    return { ...form, rows: [...form.rows, GHOST_ROW] };
}

/** The row below keeps what it showed, which may have been ghosts of the one that goes. */
export function withoutRow(form: LogForm, index: number): LogForm {
    const { rows } = withRow(form, index + 1, filledRows(form.rows)[index + 1] ?? {});
    return { ...form, rows: rows.filter((_, at) => at !== index) };
}

export function hasOpenTarget(row: LogRow): row is LogRow & { targetSec: number } {
    return row.targetSec !== undefined && !row.time;
}

export function withTargetsAccepted(form: LogForm): LogForm {
    return {
        ...form,
        rows: form.rows.map((row) =>
            hasOpenTarget(row) ? { ...row, time: entryOfSeconds(row.targetSec) } : row,
        ),
    };
}

/** Where Next goes. At the last cell it stays, so that the pad is still open for another lap. */
export function cellAfter(form: LogForm, cell: Cell): Cell | null {
    if (cell.row === null) return null;
    // A plan fills in all but the times, so there Next runs down that column.
    if (cell.field === 'time' && form.rows[cell.row + 1]?.time === '')
        return { row: cell.row + 1, field: 'time' };
    const field = ROW_FIELDS[ROW_FIELDS.indexOf(cell.field) + 1];
    if (field) return { row: cell.row, field };
    return cell.row + 1 < form.rows.length ? { row: cell.row + 1, field: 'reps' } : cell;
}
