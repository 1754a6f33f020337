/** The app's guess at what a sheet's columns hold: by their headings, and failing those by their values. */
import { maxBy, minBy } from 'es-toolkit/array';
import { type ColumnMatch, type Field, FIELDS, hasField } from '../../../models/columnMatch';
import type { Unit } from '../../../models/swim';
import { median } from '../../../utils/maths';
import { parseStroke } from '../csv/strokeNames';
import { cellOf, mostly, type Row, type Table } from '../csv/table';
import {
    bearsOut,
    type Column,
    columnsOf,
    couldHold,
    distanceIn,
    holdsSetNumbers,
    mayBeTimesOfDay,
} from './columnContents';
import { guessTimeUnit, oddnessOfTimes, type SampleRow, sampleRowsOf, withUnits } from './guessUnits';
import { PHRASE_RANK, PHRASED, rankOf } from './headings';
import { requiredFieldOf, specColumnsProblem } from './specColumns';

const MEASURES: readonly Field[] = ['distance', 'lengths', 'time', 'duration', 'endTime', 'sendOff'];

/** From about 0:50 to 8:00 a hundred. */
const ODDEST_PACE = 0.5;

/** A row of a day with several rows is a lap, unless such rows are usually longer than this. */
const LONGEST_USUAL_LAP_M = 600;

const holding = (columns: readonly Column[], ...fields: Field[]) =>
    columns.filter(({ field }) => field && fields.includes(field));
const freeOf = (columns: readonly Column[]) => columns.filter(({ field }) => !field);

/** Those whose headings say nothing for or against them. */
const unlabelledOf = (columns: readonly Column[]) =>
    freeOf(columns).filter(
        (column) => column.topics.length > 0 && FIELDS.every((field) => rankOf(field, column) < 0),
    );

function give(field: Field, ...columns: (Column | undefined)[]): void {
    for (const column of columns) if (column) column.field = field;
}

function matchField(columns: readonly Column[], field: Field, takesPhrases: boolean): void {
    const named = freeOf(columns).filter(
        (column) => rankOf(field, column) >= 0 && (takesPhrases || rankOf(field, column) < PHRASE_RANK),
    );
    // Of two columns with one heading, only the swimmer knows which is meant.
    const hasTwin = (column: Column) => columns.some((other) => other !== column && other.key === column.key);
    const fitting = named.filter((column) => !hasTwin(column) && couldHold(field, column, columns));
    // "Swim time" before "Time", before "Total time"; and metres before kilometres, which are rounded.
    const handicapOf = ({ key, distanceUnit }: Column) =>
        (key.includes('swim') ? 0 : 0.2) +
        (key.includes('total') ? 0.2 : 0) +
        (distanceUnit === 'km' || distanceUnit === 'mi' ? 0.5 : 0);
    give(
        field,
        minBy(fitting, (column) => rankOf(field, column) + handicapOf(column)),
    );
}

/** Whole names first, in the order of `FIELDS`. Phrases then supply only what is still lacking. */
function matchByHeadings(columns: readonly Column[]): void {
    for (const field of FIELDS) if (holding(columns, field).length === 0) matchField(columns, field, false);
    for (const alike of PHRASED) {
        for (const field of alike)
            if (holding(columns, ...alike).length === 0) matchField(columns, field, true);
    }
    if (holding(columns, 'time').length === 0) give('time', ...holding(columns, 'duration'));
}

/** Dates under any heading; or a year, a month and a day; or, so that its fault is named, whatever is called the date. */
function matchDate(columns: readonly Column[]): void {
    const free = freeOf(columns);
    const dated = free.find((column) => couldHold('date', column, columns));
    const parts = ['year', 'month', 'day'].map((part) => free.find(({ name }) => name === part));
    const called = free.filter((column) => rankOf('date', column) >= 0);
    if (dated || parts.includes(undefined))
        give('date', dated ?? minBy(called, (column) => rankOf('date', column)));
    else give('date', ...parts);
}

/** A column for each stroke adds up, unless one has their total. Failing any heading, the largest round numbers are it. */
function matchDistance(columns: readonly Column[]): void {
    const isOfAStroke = (column: Column) =>
        (column.topics.some(parseStroke) || /^(kick|other)$/.test(column.name)) &&
        column.figures.length > 0 &&
        couldHold('distance', column, columns);
    const found = holding(columns, 'distance', 'lengths');
    if (found.some((column) => !isOfAStroke(column))) return;
    const byStroke = [...found, ...freeOf(columns).filter(isOfAStroke)];
    const round = unlabelledOf(columns).filter(({ figures }) =>
        mostly(figures, (cell) => distanceIn(cell) > 0 && distanceIn(cell) % 25 === 0),
    );
    const total = freeOf(columns).find(
        (column) => column.name === 'total' && couldHold('distance', column, columns),
    );
    if (byStroke.length > 1)
        give(found[0]?.field ?? (round.length > 0 ? 'distance' : 'lengths'), ...(total ? [total] : byStroke));
    else if (found.length === 0)
        give(
            'distance',
            maxBy(round, ({ figures }) => distanceIn(figures[0] ?? '')),
        );
}

/** "Yards" beside "Meters", each filled in on its own days. */
function matchOtherUnit(columns: readonly Column[], { rows }: Table): void {
    const [first] = holding(columns, 'distance');
    const other = freeOf(columns).find(
        ({ name, distanceUnit }) =>
            name === first?.name && [distanceUnit, first.distanceUnit].sort().join() === 'm,yd',
    );
    if (!first || !other || other.key.includes('total') !== first.key.includes('total')) return;
    const isFilled = (row: Row, { index }: Column) => /[1-9]/.test(cellOf(row, index));
    const own = rows.filter((row) => isFilled(row, other));
    if (mostly(own, (row) => !isFilled(row, first))) give('distance', other);
}

function matchTime(
    columns: readonly Column[],
    samples: readonly SampleRow[],
    rowIs: ColumnMatch['rowIs'],
    hasHeadings: boolean,
): void {
    const oddnessOf = ({ index }: Column) =>
        oddnessOfTimes(samples, index, guessTimeUnit(samples, index, rowIs));
    const [time] = holding(columns, 'time');
    if (!time) {
        // Where the headings were understood, bare numbers under another heading are something else.
        const possible = unlabelledOf(columns).filter(
            ({ figures }) => !hasHeadings || mostly(figures, (cell) => cell.includes(':')),
        );
        return give(
            'time',
            minBy(
                possible.filter((column) => oddnessOf(column) < ODDEST_PACE),
                oddnessOf,
            ),
        );
    }
    // "Hours", "Minutes" and "Seconds" add up, where the smaller ones never reach 60.
    const parts = (['hours', 'min', 'sec'] as const).flatMap(
        (unit) => columns.find(({ name, timeUnit }) => name === time.name && timeUnit === unit) ?? [],
    );
    const isWhole = ({ figures }: Column) => figures.every((cell) => /^\d+$/.test(cell));
    const isUnder60 = ({ figures }: Column) => figures.every((cell) => parseFloat(cell) < 60);
    if (
        parts.length > 1 &&
        parts.includes(time) &&
        parts.slice(0, -1).every(isWhole) &&
        parts.slice(1).every(isUnder60)
    )
        give('time', ...parts);
    else if (
        mayBeTimesOfDay(time) &&
        oddnessOf(time) > ODDEST_PACE &&
        holding(columns, 'startTime').length === 0
    )
        give('startTime', time);
}

/** Rows are laps when they share their days, and are short or have what only laps have. */
function areLaps(samples: readonly SampleRow[], columns: readonly Column[]): boolean {
    const dayOf = ({ row }: SampleRow) =>
        holding(columns, 'date')
            .map(({ index }) => cellOf(row, index).replace(/\d\d?:\d\d.*/, ''))
            .join('');
    const days = new Set(samples.map(dayOf).filter(Boolean));
    const isShort = median(samples.map(({ metres }) => metres)) <= LONGEST_USUAL_LAP_M;
    const areLapLike =
        isShort ||
        columns.some(({ name }) => name === 'set') ||
        holding(columns, 'lap', 'rest', 'sendOff').length > 0;
    return holding(columns, 'reps').length > 0 || (samples.length >= 1.5 * days.size && areLapLike);
}

export function guessMatch(table: Table, usual: Unit): ColumnMatch {
    const columns = columnsOf(table);
    const matchAs = (rowIs: ColumnMatch['rowIs']) =>
        withUnits(table, { rowIs, columns: columns.map(({ field }) => (field ? { field } : null)) }, usual);
    const isOwn = specColumnsProblem(table.header) === null;
    if (isOwn) for (const column of columns) column.field = requiredFieldOf(column.key);
    if (columns.some(holdsSetNumbers)) for (const column of holding(columns, 'lap')) column.field = undefined;
    matchByHeadings(columns);
    if (isOwn) {
        // Rows with lengths and a stroke were swum, whatever their session is called.
        for (const column of holding(columns, 'sport'))
            if (/name$|^workout$/.test(column.key)) column.field = undefined;
        return matchAs('lap');
    }

    const hasHeadings = holding(columns, ...MEASURES).length > 0;
    if (holding(columns, 'date').length === 0) matchDate(columns);
    matchDistance(columns);
    matchOtherUnit(columns, table);
    const samples = sampleRowsOf(table, matchAs('swim'));
    const rowIs = areLaps(samples, columns) ? 'lap' : 'swim';
    matchTime(columns, samples, rowIs, hasHeadings);
    return matchAs(rowIs);
}

/** Whether some columns could be a date, a distance and a time, so that matching them is worth offering. */
export function couldHoldSwims(table: Table, match: ColumnMatch): boolean {
    const candidates = columnsOf(table).filter(({ index, figures }) => {
        const use = match.columns[index];
        return (!use || MEASURES.includes(use.field)) && bearsOut(figures, (cell) => /^\d/.test(cell));
    });
    return hasField(match, 'date') && candidates.length >= 2;
}
