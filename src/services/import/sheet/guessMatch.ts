/** The app's guess at what a sheet's columns hold: by their headings, held against what is under them. */
import {
    type ColumnMatch,
    type ColumnUse,
    type Field,
    FIELDS,
    type FieldUnit,
} from '../../../models/columnMatch';
import type { Unit } from '../../../models/swim';
import { maxBy, median, minBy } from '../../../utils/maths';
import { parseClockTime } from '../csv/clockTimes';
import { looksLikeDate } from '../csv/dates';
import { isBlank, parseDistance, parseNumber, parsePool, parseSeconds } from '../csv/numbers';
import { parseKit, parseStroke } from '../csv/strokeNames';
import { cellOf, headingKey, mostly, type Row, type Table } from '../csv/table';
import { splitRepeats } from './amounts';
import {
    guessTimeUnit,
    oddnessOfTimes,
    ROWS_TO_TELL,
    type SampleRow,
    sampleRowsOf,
    withUnits,
} from './guessUnits';
import { type Heading, rankOf, readHeading } from './headings';
import { requiredFieldOf, specColumnsProblem } from './specColumns';
import { areSports } from './sports';

interface Column extends Heading {
    index: number;
    key: string;
    /** Some of its values, without the blanks. */
    cells: string[];
    field?: Field;
}

const MEASURES: readonly Field[] = ['distance', 'lengths', 'time', 'duration', 'endTime', 'sendOff'];

/** From about 1:00 to 6:00 a hundred. */
const ODDEST_PACE = 0.4;

/** A row of a day with several rows is a lap, unless such rows are usually longer than this. */
const LONGEST_USUAL_LAP_M = 600;

export function samplesOf(rows: readonly Row[], column: number, count = ROWS_TO_TELL): string[] {
    const cells: string[] = [];
    for (const row of rows) {
        if (!isBlank(cellOf(row, column)) && cells.push(cellOf(row, column)) === count) break;
    }
    return cells;
}

const isNumber = (cell: string) => parseNumber(cell) >= 0;
const isTime = (cell: string) => parseSeconds(cell) >= 0;
const distanceIn = (cell: string, unit?: FieldUnit) => parseDistance(splitRepeats(cell).each, unit).value;
const secondsOfDay = (cell: string) => parseClockTime(cell.toLowerCase())?.seconds ?? NaN;
const holdsDates = ({ cells }: Pick<Column, 'cells'>) => mostly(withDigits(cells).slice(0, 9), looksLikeDate);
const withDigits = (cells: readonly string[]) => cells.filter((cell) => /\d/.test(cell));
const areFlags = ({ cells }: Column) => cells.every((cell) => /^(yes|no|true|false|[xyn01])$/i.test(cell));

/** 1, 2, 3, either way round, and starting again wherever it likes. */
function countsUp({ cells }: Column): boolean {
    const numbers = cells.map((cell) => parseNumber(cell.replace(/^\D+/, ''))).filter((value) => value >= 0);
    const steps = numbers.slice(1).map((value, index) => Math.abs(value - (numbers[index] ?? NaN)));
    return numbers.length === 1
        ? numbers[0] === 1
        : steps.filter((step) => step === 1).length > steps.length / 3;
}

/** A column called just "Time" is the time of day if it says am or pm, or if another column has the duration. */
function isTimeOfDay(column: Column, all: readonly Column[]): boolean {
    if (column.timeUnit && column.timeUnit !== 'hours') return false;
    if (rankOf('time', column) < 0) return mostly(column.cells, (cell) => secondsOfDay(cell) >= 0);
    const isDuration = (other: Column) =>
        other !== column &&
        (rankOf('duration', other) >= 0 || rankOf('time', other) >= 0) &&
        mostly(other.cells, isTime);
    return (
        mostly(column.cells, (cell) => /[ap]\.?m/i.test(cell)) ||
        (all.some(isDuration) &&
            column.cells.every((cell) => cell.includes(':') && secondsOfDay(cell) >= 4 * 3600))
    );
}

/** What a column must hold for its heading to be believed. The fields are given out in the order of `FIELDS`. */
const HOLDS: Partial<Record<Field, (column: Column, all: readonly Column[]) => boolean>> = {
    date: holdsDates,
    startTime: isTimeOfDay,
    endTime: ({ cells }) =>
        mostly(cells, (cell) => secondsOfDay(cell) >= 0 || (cell.includes(':') && looksLikeDate(cell))),
    sport: ({ cells, name }) =>
        areSports(cells) && (name !== 'workout' || !mostly(cells, (cell) => /\d/.test(cell))),
    session: ({ cells }) => new Set(cells).size < cells.length,
    lap: (column) => countsUp(column) && (column.name === 'lap' || column.cells.includes('1')),
    reps: ({ cells }) => mostly(cells, (cell) => /^\d+(\.0+)? ?[x×]?$/i.test(cell)),
    stroke: ({ cells, name }) => name === 'stroke' || mostly(cells, parseStroke),
    distance: ({ cells, name }) =>
        mostly(withDigits(cells), (cell) => distanceIn(cell) >= (name === 'length' ? 200 : 0)),
    lengths: ({ cells }) => mostly(withDigits(cells), (cell) => isNumber(splitRepeats(cell).each)),
    time: ({ cells }) => mostly(withDigits(cells), isTime),
    duration: ({ cells }) => mostly(withDigits(cells), isTime),
    rest: ({ cells, key }) => key === 'restsec' || mostly(cells, isTime),
    sendOff: ({ cells, name }) =>
        mostly(cells, (cell) => parseSeconds(cell.replace('@', '')) >= (name === 'sendoff' ? 0 : 20)),
    pool: ({ cells, key }) => key === 'poollength' || mostly(cells, (cell) => parsePool(cell).value > 0),
    kit: ({ cells }) => cells.some((cell) => parseKit(cell).length > 0),
    effort: ({ cells }) => mostly(cells, (cell) => parseNumber(cell.replace(/\/ ?10$/, '')) <= 10),
    excluded: areFlags,
    inMainSet: areFlags,
};

function matchByHeadings(columns: readonly Column[]): void {
    // Of two columns with one heading, only the swimmer knows which is meant.
    const hasTwin = (column: Column) => columns.some((other) => other !== column && other.key === column.key);
    for (const field of FIELDS) {
        if (columns.some((column) => column.field === field)) continue;
        const named = columns.filter(
            (column) => !column.field && rankOf(field, column) >= 0 && !hasTwin(column),
        );
        const fitting = named.filter((column) => HOLDS[field]?.(column, columns) ?? true);
        const best = minBy(
            fitting,
            (column) => rankOf(field, column) + (column.key.includes('total') ? 0.5 : 0),
        );
        if (best) best.field = field;
    }
}

/** Dates under any heading; or a year, a month and a day; or, so that its fault is named, whatever is called the date. */
function matchDate(columns: readonly Column[]): void {
    if (columns.some(({ field }) => field === 'date')) return;
    const called = (name: string) => columns.filter((column) => column.name === name).slice(0, 1);
    const parts = ['year', 'month', 'day'].flatMap(called);
    const dated = columns.filter((column) => !column.field && holdsDates(column)).slice(0, 1);
    for (const column of dated.length > 0 ? dated : parts.length === 3 ? parts : called('date'))
        column.field = 'date';
}

/** Rows are laps when they share their days, and are short or have what only laps have. */
function areLaps(samples: readonly SampleRow[], columns: readonly Column[]): boolean {
    const has = (...fields: Field[]) => columns.some(({ field }) => field && fields.includes(field));
    const dates = columns.filter(({ field }) => field === 'date');
    const days = new Set(
        samples.map(({ row }) =>
            dates.map(({ index }) => cellOf(row, index).replace(/\d\d?:\d\d.*/, '')).join(''),
        ),
    );
    days.delete('');
    const isShort = median(samples.map(({ metres }) => metres)) <= LONGEST_USUAL_LAP_M;
    return has('reps') || (samples.length >= 1.5 * days.size && (isShort || has('lap', 'rest', 'sendOff')));
}

export function guessMatch(table: Table, usual: Unit): ColumnMatch {
    const isOwn = specColumnsProblem(table.header) === null;
    const columns: Column[] = table.header.cells.map((heading, index) => ({
        ...readHeading(heading),
        index,
        key: headingKey(heading),
        cells: samplesOf(table.rows, index),
        field: isOwn ? requiredFieldOf(heading) : undefined,
    }));
    matchByHeadings(columns);
    matchDate(columns);
    const matchAs = (rowIs: ColumnMatch['rowIs']) =>
        withUnits(table, { rowIs, columns: columns.map(({ field }) => (field ? { field } : null)) }, usual);
    const free = () => columns.filter(({ field }) => !field);

    // With no heading to go by, round numbers are the distance, and what gives a swimmer's pace is the time.
    const isUnlabelled = !columns.some(({ field }) => field && MEASURES.includes(field));
    const isRound = (cell: string) => distanceIn(cell) > 0 && distanceIn(cell) % 25 === 0;
    const round = isUnlabelled ? free().filter(({ cells }) => mostly(cells, isRound)) : [];
    const distance = maxBy(round, ({ cells }) =>
        Math.min(...cells.map((cell) => distanceIn(cell) || Infinity)),
    );
    if (distance) distance.field = 'distance';

    const samples = sampleRowsOf(table, matchAs('swim'));
    const rowIs = isOwn || areLaps(samples, columns) ? 'lap' : 'swim';
    const oddnessOf = ({ index }: Column) =>
        oddnessOfTimes(samples, index, guessTimeUnit(samples, index, rowIs));
    const time =
        distance &&
        minBy(
            free().filter((column) => oddnessOf(column) < ODDEST_PACE),
            oddnessOf,
        );
    if (time) time.field = 'time';
    return matchAs(rowIs);
}

/** Whether some columns could be a date, a distance and a time, so that matching them is worth offering. */
export function couldHoldSwims({ rows }: Table, { columns }: ColumnMatch): boolean {
    const figures = columns.filter(
        (use, index) =>
            (!use || MEASURES.includes(use.field)) &&
            mostly(samplesOf(rows, index), (cell) => /^\d/.test(cell)),
    );
    return columns.some((use) => use?.field === 'date') && figures.length >= 2;
}
