/** Finds a sheet's header among its first rows, under any titles and above any row of units. */
import { maxBy } from 'es-toolkit/array';
import { looksLikeDate } from '../csv/dates';
import { cellOf, type Row, type Table } from '../csv/table';
import { isKnownHeading, readHeading } from './headings';
import { missingHeadings } from './specColumns';

const isFigure = (cell: string) => /^\d/.test(cell);

/** A date and two more figures. */
const isDataRow = ({ cells }: Row) =>
    cells.filter((cell) => /\d/.test(cell)).length >= 3 && cells.some(looksLikeDate);

/** A title or a remark scores less: it has one known heading at most. */
export const LEAST_SCORE = 1.5;

/** The known headings in a row. Of equal rows, the one nearest to Lanenote's own columns is ahead. */
function headerScore(row: Row): number {
    if (row.cells.some(isFigure) && isDataRow(row)) return 0;
    return row.cells.filter(isKnownHeading).length - missingHeadings(row).length / 100;
}

/** How well a separator cut these rows. */
export function tableScore(head: readonly Row[]): number {
    const hasFigures = head.some(({ cells }) => cells.filter(isFigure).length >= 3);
    return Math.max(0, ...head.map(headerScore)) + (head.some(isDataRow) ? 4 : hasFigures ? 2 : 0);
}

function isUnitsRow({ cells }: Row): boolean {
    const isUnit = (cell: string) => {
        const { name, timeUnit, distanceUnit } = readHeading(cell);
        return (timeUnit && name === 'time') || (distanceUnit && name === 'distance');
    };
    return (
        !cells.some((cell) => /\d/.test(cell) || (isKnownHeading(cell) && !isUnit(cell))) &&
        cells.some(isUnit)
    );
}

/** A sheet with no header gets one of empty headings. */
export function tableOf(rows: readonly Row[], headRows: number): Table {
    const head = rows.slice(0, headRows);
    const own = head.find((row) => missingHeadings(row).length === 0);
    if (own) return { header: own, rows: rows.slice(head.indexOf(own) + 1) };

    const best = maxBy(head, headerScore);
    const firstData = head.findIndex(isDataRow);
    const wordsIn = ({ cells }: Row) => cells.filter((cell) => cell && !isFigure(cell)).length;
    const wordiest = maxBy(head.slice(0, Math.max(0, firstData)).reverse(), wordsIn);
    const isSure = best && (headerScore(best) > LEAST_SCORE || firstData < 0);
    const found = isSure ? best : wordiest && wordsIn(wordiest) >= 2 ? wordiest : undefined;

    const below = rows.slice(found ? head.indexOf(found) + 1 : 0);
    const units = below[0] && isUnitsRow(below[0]) ? below[0] : undefined;
    const cells = found
        ? found.cells.map((cell, column) =>
              units && cellOf(units, column) ? `${cell} (${cellOf(units, column)})` : cell,
          )
        : (head[firstData]?.cells.map(() => '') ?? []);
    return {
        header: { number: found?.number ?? 0, cells, asWritten: cells },
        rows: units ? below.slice(1) : below,
    };
}
