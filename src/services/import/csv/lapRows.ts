/** Picks the laps out of a CSV that may have been kept by hand, and gives each its swim's start. */
import { isSameDay } from 'date-fns/isSameDay';
import { Refusal } from '../../../models/errors';
import type { ReadOptions } from '../../../models/fileReading';
import { startProblem } from '../../../models/validation';
import { inSteps } from '../../../utils/checkpoints';
import { dateOrderOf, parseDate, type Start } from './dates';
import { type Columns, columnsOf } from './lapColumns';
import { type LapRow, readLapRow, readRestRow } from './lapRow';
import { badCell, cellOf, type Row, type Table } from './table';

export type DatedRow = LapRow & { start: Start };

const SUM_LABEL = /\b((sub)?totals?|sum|average|avg|mean)\b/i;

const isRest = (row: Row, columns: Columns) =>
    /^rest$/i.test(cellOf(row, columns.stroke)) && !/[1-9]/.test(cellOf(row, columns.lengths));

/** As opposed to a note, a sum, a repeated header or a template row that was never filled in. */
function isSwum(row: Row, columns: Columns): boolean {
    const [first = ''] = row.cells;
    const [lap, stroke] = [cellOf(row, columns.lap), cellOf(row, columns.stroke)];
    const figures = cellOf(row, columns.lengths) + cellOf(row, columns.time_sec);
    if (first.startsWith('#') && first !== lap) return false;
    const date = cellOf(row, columns.date);
    if (/\d/.test(lap)) return stroke !== '' || (figures !== '' && !SUM_LABEL.test(date));
    return /\d/.test(figures) && stroke !== '' && !SUM_LABEL.test(`${first} ${date} ${lap} ${stroke}`);
}

function checkWidth({ number, cells }: Row, header: Row): void {
    if (cells.length > header.cells.length && cells.slice(header.cells.length).some(Boolean)) {
        throw new Refusal(
            `Row ${number} has more values than the header has columns. Look for a decimal comma or a stray separator.`,
        );
    }
}

export async function readLapRows(
    { header, rows }: Table,
    { dateOrder, now, checkpoint }: ReadOptions,
): Promise<DatedRow[]> {
    const columns = columnsOf(header);
    const swum = rows.filter((row) => isSwum(row, columns));
    const order = dateOrderOf(new Set(swum.map((row) => cellOf(row, columns.date))), dateOrder);

    const knownStarts = new Set<number>();
    let above: (DatedRow & { written: string }) | undefined;
    const startOf = ({ row, lapNumber }: LapRow, written: string): Start => {
        // People often write the date on a swim's first row only.
        if (above && (written === '' || written === above.written)) return above.start;
        const start = parseDate(written, order);
        if (!start) throw badCell(row, 'date', written, 'Write it like 2026-03-14 or 2026-03-14 07:30.');
        const problem = startProblem(start.startAt, now);
        if (problem) throw badCell(row, 'date', written, problem);
        // Others give each lap its own time of day.
        return above?.lapNumber === lapNumber - 1 &&
            isSameDay(above.start.startAt, start.startAt) &&
            !knownStarts.has(start.startAt)
            ? above.start
            : start;
    };

    const read = await inSteps(swum, checkpoint, (row): DatedRow | null => {
        checkWidth(row, header);
        if (isRest(row, columns)) {
            if (above) above.lap.restSec = (above.lap.restSec ?? 0) + readRestRow(row, columns);
            return null;
        }
        const lapRow = readLapRow(row, columns);
        const date = cellOf(row, columns.date);
        const written =
            date === '' || date.includes(':') ? date : `${date} ${cellOf(row, columns.start_time)}`.trim();
        above = { ...lapRow, start: startOf(lapRow, written), written };
        knownStarts.add(above.start.startAt);
        return above;
    });
    return read.filter((row) => row !== null);
}
