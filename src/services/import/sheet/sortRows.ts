/** Accounts for every row of a sheet: each one with figures was swum, is a rest, or is skipped with its reason. */
import type { Field } from '../../../models/columnMatch';
import type { DateQuestion, ReadOptions, SkippedRow } from '../../../models/fileReading';
import type { Start } from '../../../models/swim';
import { restProblem } from '../../../models/validation';
import { inSteps } from '../../../utils/checkpoints';
import { parseNumber, parseSeconds } from '../csv/numbers';
import { parseStroke } from '../csv/strokeNames';
import { BadRow, quoted, type Row, skipped } from '../csv/table';
import { type Amounts, amountsOf } from './amounts';
import type { Layout } from './knownLayouts';
import type { MatchedCells } from './matchedCells';
import { rowReader, type SwumRow } from './readRow';
import { RowDates } from './rowDates';
import { NOT_A_TIME } from './rowTimes';
import { isOtherSport, openWaterIn } from './sports';
import { type Neighbours, totalFinder } from './totals';

export interface Entry {
    row: Row;
    start: Start;
    session: string;
    lapNumber: number | null;
    /** Null for a rest. */
    swum: SwumRow | null;
    restSec: number;
}

export interface SortedRows {
    entries: Entry[];
    skippedRows: SkippedRow[];
    questions: DateQuestion[];
}

const FIGURES = ['distance', 'lengths', 'time', 'duration'] as const;

const COMMENT = /^#\s*[\da-z][^!?]*$/i;
const TOO_WIDE =
    'It has more values than the header has columns. Look for a decimal comma or a stray separator.';

const hasDigit = (text: string) => /\d/.test(text);

/** Why a row is no pool swim, or null. */
function otherSportOf(row: Row, cells: MatchedCells, layout: Layout): string | null {
    if (isOtherSport(row, cells)) return `${quoted(cells.text(row, 'sport'))} is not a pool swim.`;
    const place = cells.match.rowIs === 'swim' && !layout.isKnown && openWaterIn(row);
    if (place && place !== cells.text(row, 'sport')) return `${quoted(place)} is not a pool.`;
    return layout.isOpenWater?.(row) ? 'It has no pool length, and seems to be in open water.' : null;
}

/** Takes the rows in order, as each may lean on those above it for its date and its sport. */
class RowSorter {
    readonly entries: Entry[] = [];
    readonly skippedRows: SkippedRow[] = [];
    readonly dates: RowDates;
    private readonly areLaps: boolean;
    private readonly readRow: ReturnType<typeof rowReader>;
    private readonly totalOf: ReturnType<typeof totalFinder>;
    /** In a list of several sports, a row that names none is no swim. */
    private readonly namesItsSwims: boolean;
    private otherSport: string | null = null;
    private neighbours: Neighbours = { before: undefined, after: undefined };

    constructor(
        rows: readonly Row[],
        private readonly cells: MatchedCells,
        private readonly layout: Layout,
        options: ReadOptions,
    ) {
        this.dates = new RowDates(rows, cells, options);
        this.areLaps = cells.match.rowIs === 'lap';
        this.readRow = rowReader(cells, layout.isStrict);
        this.totalOf = totalFinder(cells);
        this.namesItsSwims =
            !this.areLaps && rows.some((row) => cells.text(row, 'sport') && !isOtherSport(row, cells));
    }

    take(row: Row, neighbours: Neighbours): void {
        const { cells, dates, areLaps } = this;
        this.neighbours = neighbours;
        const continuesSport =
            areLaps && cells.has('sport') && !cells.text(row, 'sport') && !dates.isNewDate(row);
        if (!continuesSport) this.otherSport = otherSportOf(row, cells, this.layout);
        if (this.otherSport) {
            dates.enter(row);
            if (row.cells.some(hasDigit)) this.skip(row, 'other-sport', this.otherSport);
            return;
        }
        if (!this.isFilledIn(row)) return this.passOver(row);
        try {
            this.takeFigures(row);
        } catch (error) {
            if (!(error instanceof BadRow)) throw error;
            this.skip(row, 'unreadable', error.reason);
        }
        if (areLaps) return;
        // In a diary of swims alone, a date serves one row, unless the next says when that day it was.
        const isSameDay =
            !this.beside('after', 'date') &&
            (this.beside('after', 'session') || this.beside('after', 'startTime'));
        if (!this.namesItsSwims && !isSameDay) dates.forget();
    }

    private beside(side: keyof Neighbours, field: Field): string {
        const row = this.neighbours[side];
        return row ? this.cells.text(row, field) : '';
    }

    private skip(row: Row, kind: SkippedRow['kind'], reason: string): void {
        this.skippedRows.push(skipped(row, kind, reason));
    }

    private isFilledIn(row: Row): boolean {
        const has = (field: Field) => hasDigit(this.cells.text(row, field));
        return (
            FIGURES.some(has) ||
            (this.areLaps && has(parseStroke(this.cells.text(row, 'stroke')) ? 'lap' : 'rest'))
        );
    }

    /** A title, a remark, a date for the rows below, or a template's row that was never filled in. */
    private passOver(row: Row): void {
        const { cells, dates } = this;
        const text = (field: Field) => cells.text(row, field);
        const isDated = dates.hasOwnDate(row);
        // "Set 2" is no garbled date, if the laps count on under it.
        const isTitle =
            !isDated && /[a-z]/i.test(text('date')) && parseNumber(this.beside('after', 'lap')) > 1;
        if (/[\d#]/.test(text('date')) && !COMMENT.test(text('date')) && !isTitle) dates.enter(row);
        const understood = [isDated && text('date'), text('startTime'), text('lap')];
        const isStray = (cell: string, column: number) =>
            hasDigit(cell) && !understood.includes(cell) && cell !== cells.header.cells[column];
        if (row.cells.some(isStray) || (isDated && FIGURES.some(text))) {
            this.skip(row, 'no-distance', 'It has no distance and no time in figures.');
        }
    }

    /** It has what a total lacks: a swim its date, and a lap a stroke, a number in the count or a new date. */
    private isNamed(row: Row, lapNumber: number | null, hasStroke: boolean): boolean {
        if (!this.areLaps) return this.dates.hasOwnDate(row);
        const above = this.entries.at(-1)?.lapNumber ?? null;
        if (hasStroke && (lapNumber !== null || above === null)) return true;
        const isInCount = lapNumber === 1 || Math.abs((lapNumber ?? NaN) - (above ?? NaN)) === 1;
        return (isInCount && !this.beside('before', 'stroke')) || this.dates.isNewDate(row);
    }

    private takeFigures(row: Row): void {
        const { cells, dates } = this;
        const { isStrict } = this.layout;
        if (COMMENT.test(cells.text(row, 'date')))
            return this.skip(row, 'no-distance', 'It is marked as a comment.');

        const lapText = cells.text(row, 'lap');
        const number = lapText ? parseNumber(lapText.replace(/^(lap|#) ?|\.$/i, '')) : null;
        const hasStroke = parseStroke(cells.text(row, 'stroke')) !== null;
        const amounts = amountsOf(row, cells);
        const total = this.totalOf(row, amounts, this.isNamed(row, number, hasStroke), this.neighbours);
        if (total) return this.skip(row, 'total', total);

        dates.enter(row);
        if (this.namesItsSwims && !cells.text(row, 'sport'))
            return this.skip(row, 'other-sport', 'It names no sport.');
        if (cells.isTooWide(row)) throw new BadRow(row, TOO_WIDE);

        // Programs may give a rest a stroke and a distance of 0. With a stroke and a blank, the distance was forgotten.
        const sizes = [amounts.lengths, amounts.distance?.value ?? null];
        const hasNoDistance = sizes.every((size) => size === null || size === 0);
        if (hasNoDistance && (!hasStroke || (!isStrict && sizes.includes(0))))
            return this.takeRest(row, amounts, number);

        const lapNumber = number !== null && Number.isInteger(number) && number >= 0 ? number : null;
        if (isStrict && lapNumber !== number)
            throw cells.refusal(row, 'lap', 'Laps are numbered 1, 2, 3 and so on.');
        const start = dates.startOf(row);
        if (!this.areLaps) amounts.durationSec ??= dates.secondsUntilEnd(row, start);
        const swum = this.readRow(row, amounts);
        this.entries.push({ row, start, session: cells.text(row, 'session'), lapNumber, swum, restSec: 0 });
    }

    private takeRest(row: Row, { timeSec }: Amounts, lapNumber: number | null): void {
        const { cells } = this;
        const restSec = this.areLaps
            ? timeSec || parseSeconds(cells.text(row, 'rest') || '0', cells.units.rest)
            : 0;
        if (Number.isNaN(restSec)) throw cells.refusal(row, 'rest', NOT_A_TIME);
        if (restSec === 0 || restProblem(restSec))
            return this.skip(row, 'no-distance', 'It has no distance.');
        const start = this.dates.startOf(row);
        this.entries.push({
            row,
            start,
            session: cells.text(row, 'session'),
            lapNumber,
            swum: null,
            restSec,
        });
    }
}

export async function sortRows(
    rows: readonly Row[],
    cells: MatchedCells,
    layout: Layout,
    options: ReadOptions,
): Promise<SortedRows> {
    const sorter = new RowSorter(rows, cells, layout, options);
    await inSteps([...rows.entries()], options.checkpoint, ([index, row]) =>
        sorter.take(row, { before: rows[index - 1], after: rows[index + 1] }),
    );
    return { entries: sorter.entries, skippedRows: sorter.skippedRows, questions: sorter.dates.questions };
}
