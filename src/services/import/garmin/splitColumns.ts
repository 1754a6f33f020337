/** Finds the columns of Garmin Connect's splits by what they hold, as their headings are translated and their set varies. */
import { maxBy } from 'es-toolkit/array';
import { believableHeartRate } from '../believable';
import { looksLikeDate } from '../csv/dates';
import { isBlank, parseNumber, parseSeconds } from '../csv/numbers';
import { cellOf, mostly, type Row } from '../csv/table';

export interface SplitColumns {
    interval: number;
    /** -1 when there is none. */
    stroke: number;
    lengths: number;
    distance: number;
    time: number;
}

/** The splits have 15. */
const MOST_COLUMNS = 30;

const isClock = (cell: string) => /^\d+:\d\d/.test(cell);

export const hasTimes = ({ cells }: Row) => cells.filter(isClock).length >= 2;

/** Null for any other sheet. The splits have a number, lengths and a distance, and then a time and its running total. */
export function splitColumnsOf(rows: readonly Row[]): SplitColumns | null {
    const splits = rows.filter(hasTimes);
    const columns = splits[0]?.cells.slice(0, MOST_COLUMNS).map((_, column) => column) ?? [];
    const holding = (passes: (cell: string) => boolean, end = columns.length) =>
        columns.slice(0, end).filter((column) =>
            mostly(
                splits.map((row) => cellOf(row, column)).filter((cell) => !isBlank(cell)),
                passes,
            ),
        );

    const [time, cumulativeTime] = holding(isClock);
    if (time === undefined || cumulativeTime === undefined) return null;
    const numbers = holding((cell) => parseNumber(cell) >= 0, time);
    const [interval, lengths, distance] = numbers.slice(-3);
    if (interval === undefined || lengths === undefined || distance === undefined) return null;

    const hasSwolf = rows.some(({ cells }) => cells.some((cell) => /swolf/i.test(cell)));
    const addsUp = splits.some((row) => cellOf(row, time) === cellOf(row, cumulativeTime));
    const hasLengthRows = splits.some((row) => /^\d+[.,]1$/.test(cellOf(row, interval)));
    const isDated = splits[0]?.cells.some(looksLikeDate);
    if (!(hasSwolf || addsUp) || (isDated && !hasLengthRows)) return null;

    const stroke = holding((cell) => !/^\d/.test(cell), lengths).at(-1) ?? -1;
    return { interval, stroke, lengths, distance, time };
}

/**
 * The strokes are the column that others follow from: the strokes a length, and SWOLF. The heart rate is the
 * first of two neighbouring pulses, the average and the highest.
 */
export function figureColumnsOf(
    laps: readonly Row[],
    { lengths, time }: SplitColumns,
): { strokes: number; heartRate: number } {
    const valueOf = (row: Row, column: number) => parseNumber(cellOf(row, column), 10);
    const perLength = (row: Row, value: number) => value / valueOf(row, lengths);
    const filled = (column: number) => laps.filter((row) => valueOf(row, column) > 0);
    const columns = (laps[0]?.cells.slice(0, MOST_COLUMNS) ?? [])
        .map((_, column) => column)
        .filter((column) => column > time && filled(column).length > 0);

    /** The other column that holds this figure, give or take its rounding. */
    const columnHolding = (from: number, figureOf: (row: Row) => number) =>
        columns.find(
            (column) =>
                column !== from &&
                mostly(filled(from), (row) => Math.abs(valueOf(row, column) - figureOf(row)) <= 1),
        );
    const averageOf = (column: number) =>
        columnHolding(column, (row) => perLength(row, valueOf(row, column)));
    const swolfOf = (column: number) =>
        columnHolding(column, (row) =>
            perLength(row, valueOf(row, column) + parseSeconds(cellOf(row, time))),
        );
    const evidenceFor = (column: number) =>
        (averageOf(column) === column + 1 ? 2 : 0) + (swolfOf(column) === undefined ? 0 : 1);
    const strokes = maxBy(columns.filter(evidenceFor), evidenceFor) ?? -1;

    const taken = strokes < 0 ? [] : [strokes, averageOf(strokes), swolfOf(strokes)];
    const isPulse = (column: number) =>
        columns.includes(column) &&
        !taken.includes(column) &&
        mostly(filled(column), (row) => believableHeartRate(valueOf(row, column)));
    const isAverage = (column: number) =>
        isPulse(column) &&
        isPulse(column + 1) &&
        filled(column).every((row) => valueOf(row, column) <= valueOf(row, column + 1));
    return { strokes, heartRate: columns.filter(isAverage).at(-1) ?? -1 };
}
