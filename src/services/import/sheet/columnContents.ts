/** A sheet's columns with some of their values, and what those must look like for a heading to be believed. */
import type { Field } from '../../../models/columnMatch';
import { isWithin, POOL_LENGTH } from '../../../models/limits';
import { median } from '../../../utils/maths';
import { parseClockTime } from '../csv/clockTimes';
import { looksLikeDate } from '../csv/dates';
import { isBlank, parseDistance, parseNumber, parsePool, parseSeconds } from '../csv/numbers';
import { parseKit, parseStroke } from '../csv/strokeNames';
import { cellOf, headingKey, mostly, type Row, type Table } from '../csv/table';
import { splitRepeats } from './amounts';
import { ROWS_TO_TELL } from './guessUnits';
import { type Heading, rankOf, readHeading } from './headings';
import { areSports } from './sports';

export interface Column extends Heading {
    index: number;
    key: string;
    /** Its first values, without the blanks. */
    cells: string[];
    /** Those with a digit in them, as titles and remarks stray into any column. */
    figures: string[];
    field?: Field;
}

/** Earlier than this, "1:05" is a duration. */
const POOLS_OPEN_SEC = 4 * 3600;

/** A sum in kilometres or miles is rounded, so its steps can be this far off. */
const STEP_TOLERANCE = 0.05;

export function samplesOf(rows: readonly Row[], column: number, count = ROWS_TO_TELL): string[] {
    const cells: string[] = [];
    for (const row of rows) {
        if (!isBlank(cellOf(row, column)) && cells.push(cellOf(row, column)) === count) break;
    }
    return cells;
}

export function columnsOf({ header, rows }: Table): Column[] {
    return header.cells.map((heading, index) => {
        const cells = samplesOf(rows, index);
        return {
            ...readHeading(heading),
            index,
            key: headingKey(heading),
            cells,
            figures: cells.filter((cell) => /\d/.test(cell)),
        };
    });
}

export const distanceIn = (cell: string) => parseDistance(splitRepeats(cell).each).value;

/** Half will do, so that one bad cell in a diary of two rows is listed, and doesn't hide its column. */
export function bearsOut(figures: readonly string[], fits: (cell: string) => unknown): boolean {
    return figures.filter(fits).length * 2 >= Math.max(1, figures.length);
}

const secondsOfDay = (cell: string) => parseClockTime(cell.toLowerCase())?.seconds ?? NaN;
const holdsTimes = ({ figures }: Column) => bearsOut(figures, (cell) => parseSeconds(cell) >= 0);
const holdsFlags = ({ cells }: Column) => cells.every((cell) => /^(yes|no|true|false|[xyn01])$/i.test(cell));

/** "7:30", "7.30", "7h30" or "7am"; and "1815" too, where another is "0730". */
export function mayBeTimesOfDay({ figures }: Column): boolean {
    return (
        figures.some((cell) => /^0|^\D*\d\d?\D/.test(cell)) &&
        figures.every((cell) => secondsOfDay(cell) >= POOLS_OPEN_SEC)
    );
}

/** A column called just "Time" is the time of day if it says am or pm, or if another column has the duration. */
function holdsStartTimes(column: Column, all: readonly Column[]): boolean {
    if (column.timeUnit && column.timeUnit !== 'hours') return false;
    if (rankOf('time', column) < 0) return mostly(column.figures, (cell) => secondsOfDay(cell) >= 0);
    if (/swim|total|lap|moving/.test(column.key) && !column.cells.some((cell) => /[ap]m/i.test(cell)))
        return false;
    const isDuration = (other: Column) =>
        other !== column &&
        Math.max(rankOf('duration', other), rankOf('time', other)) >= 0 &&
        holdsTimes(other);
    return (
        mostly(column.cells, (cell) => /[ap]\.?m/i.test(cell)) ||
        (all.some(isDuration) && mayBeTimesOfDay(column))
    );
}

/** Beside these, laps may be numbered from 1 in each set, and their numbers don't tell where a swim begins. */
export const holdsSetNumbers = ({ name, cells }: Column) =>
    name === 'set' && mostly(cells, (cell) => /^\d+$/.test(cell));

/** 1, 2, 3, either way round. */
function holdsLapNumbers({ figures, name }: Column, all: readonly Column[]): boolean {
    const numbers = figures.map((cell) => parseNumber(cell.replace(/^\D+/, '')));
    const steps = numbers.slice(1).map((value, index) => Math.abs(value - (numbers[index] ?? NaN)));
    const counts = steps.length === 0 || steps.filter((step) => step === 1).length > steps.length / 3;
    const isFromOne = numbers.includes(1) || (name === 'lap' && steps.length > 0);
    return counts && isFromOne && !all.some(holdsSetNumbers);
}

/** A total is the sum so far if it grows by each row's own figure, down the sheet or up it. */
function isRunningTotal(column: Column, all: readonly Column[]): boolean {
    if (!column.key.includes('total')) return false;
    const valuesOf = ({ figures }: Column) =>
        figures.slice(0, Math.min(4, column.figures.length)).map((cell) => parseSeconds(cell, 'sec', 10));
    const sums = valuesOf(column);
    const toOlder = (sums[0] ?? NaN) > (sums[1] ?? NaN) ? 1 : -1;
    const steps = sums.map((sum, row) => sum - (sums[row + toOlder] ?? 0));
    const growsWith = (other: Column) => {
        const rates = valuesOf(other).map((value, row) => (steps[row] ?? NaN) / value);
        const rate = median(rates);
        const inStep = steps.filter((_, row) => Math.abs((rates[row] ?? NaN) / rate - 1) < STEP_TOLERANCE);
        const isAlike =
            other.name === column.name || (column.name === 'distance' && /^l(ap|ength)s$/.test(other.name));
        // The oldest sum may carry on from earlier rows, but equal steps alone could be a swimmer building up.
        const carriesOn = inStep.length === steps.length - 1 && new Set(inStep).size > 1;
        return (isAlike || rate === 1) && (inStep.length === steps.length || carriesOn);
    };
    return steps.length > 1 && all.some((other) => other !== column && growsWith(other));
}

const HOLDS: Partial<Record<Field, (column: Column, all: readonly Column[]) => boolean>> = {
    date: ({ figures }) => mostly(figures.slice(0, 9), looksLikeDate),
    startTime: holdsStartTimes,
    endTime: ({ figures }) =>
        bearsOut(figures, (cell) => secondsOfDay(cell) >= 0 || (cell.includes(':') && looksLikeDate(cell))),
    sport: ({ cells, figures, key }) => areSports(cells, key) && figures.length <= cells.length / 2,
    session: ({ cells }) =>
        new Set(cells).size < cells.length && mostly(cells, (cell) => /\d|^[ap]m$/i.test(cell)),
    lap: holdsLapNumbers,
    reps: ({ cells }) => mostly(cells, (cell) => /^\d+(\.0+)? ?[x×]?$/i.test(cell)),
    stroke: ({ cells, name }) => name === 'stroke' || mostly(cells, parseStroke),
    distance: ({ figures, name }) =>
        bearsOut(figures, (cell) => distanceIn(cell) >= (name === 'length' ? 2 * POOL_LENGTH.max : 0)),
    lengths: ({ figures, name }) =>
        bearsOut(figures, (cell) => /^\d/.test(cell) && !cell.includes(':')) &&
        !(name === 'lap' && figures.includes('1')),
    time: holdsTimes,
    duration: holdsTimes,
    rest: (column) => column.key === 'restsec' || holdsTimes(column),
    sendOff: ({ cells, name }) =>
        mostly(cells, (cell) => parseSeconds(cell.replace('@', '').trim()) >= (name === 'sendoff' ? 0 : 20)),
    pool: ({ cells, key }) =>
        key === 'poollength' || mostly(cells, (cell) => isWithin(parsePool(cell).value, POOL_LENGTH)),
    kit: ({ cells }) => cells.some((cell) => parseKit(cell).length > 0),
    effort: ({ cells }) => mostly(cells, (cell) => parseNumber(cell.replace(/\/ ?10$/, '')) <= 10),
    excluded: holdsFlags,
    inMainSet: holdsFlags,
};

export function couldHold(field: Field, column: Column, all: readonly Column[]): boolean {
    return (HOLDS[field]?.(column, all) ?? true) && !isRunningTotal(column, all);
}
