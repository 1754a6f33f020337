/** Accounts for every row of a sheet: each one with figures was swum, is a rest, or is skipped with its reason. */
import type { DateQuestion, ReadOptions, SkippedRow } from '../../../models/fileReading';
import type { Start } from '../../../models/swim';
import { restProblem } from '../../../models/validation';
import { inSteps } from '../../../utils/checkpoints';
import { parseNumber, parseSeconds } from '../csv/numbers';
import { isRestName, parseStroke } from '../csv/strokeNames';
import { BadRow, quoted, type Row, skipped } from '../csv/table';
import { amountsOf } from './amounts';
import type { Layout } from './knownLayouts';
import type { MatchedCells } from './matchedCells';
import { NOT_A_TIME, readRow, type SwumRow } from './readRow';
import { RowDates } from './rowDates';
import { isOtherSport, openWaterIn } from './sports';
import { totalFinder } from './totals';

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

const hasDigit = (text: string) => /\d/.test(text);

/** Why a row is no pool swim, or null. */
function otherSportOf(row: Row, cells: MatchedCells, layout: Layout): string | null {
    if (isOtherSport(row, cells)) return `${quoted(cells.text(row, 'sport'))} is not a pool swim.`;
    const place = cells.match.rowIs === 'swim' && !cells.has('sport') && openWaterIn(row);
    if (place) return `${quoted(place)} is not a pool.`;
    return layout.isOpenWater?.(row) ? 'It has no pool length, and seems to be in open water.' : null;
}

export async function sortRows(
    rows: readonly Row[],
    cells: MatchedCells,
    layout: Layout,
    options: ReadOptions,
): Promise<SortedRows> {
    const entries: Entry[] = [];
    const skippedRows: SkippedRow[] = [];
    const skip = (row: Row, kind: SkippedRow['kind'], reason: string) =>
        void skippedRows.push(skipped(row, kind, reason));
    const areLaps = cells.match.rowIs === 'lap';
    const dates = new RowDates(rows, cells, options);
    const totalOf = totalFinder(cells);
    const width = cells.header.cells.length;
    const namesItsSwims =
        !areLaps && rows.some((row) => cells.text(row, 'sport') && !isOtherSport(row, cells));
    let otherSport: string | null = null;

    /** A title, a remark, a date for the rows below, or a template's row that was never filled in. */
    function passOver(row: Row) {
        const date = cells.text(row, 'date');
        if (/[\d#]/.test(date) && !/^#\s*[a-z]/i.test(date)) dates.enter(row);
        const isDated = dates.hasOwnDate(row);
        const understood = [
            isDated ? date : '',
            cells.text(row, 'startTime'),
            cells.text(row, 'lap'),
            ...cells.header.cells,
        ];
        const hasStrayFigure = row.cells.some((cell) => hasDigit(cell) && !understood.includes(cell));
        if (hasStrayFigure || (isDated && FIGURES.some((field) => cells.text(row, field)))) {
            skip(row, 'no-distance', 'It has no distance and no time in figures.');
        }
    }

    /** It has what the laps above it have and a total lacks: a stroke, a number in their count, or a new date. */
    function isNamedLap(row: Row, lapNumber: number | null, hasStroke: boolean): boolean {
        const above = entries.at(-1)?.lapNumber ?? null;
        if (hasStroke && (lapNumber !== null || above === null)) return true;
        const isInCount = lapNumber === 1 || Math.abs((lapNumber ?? NaN) - (above ?? NaN)) === 1;
        return (isInCount && !cells.has('stroke')) || dates.isNewDate(row);
    }

    function sortRow(row: Row) {
        const continuesSport =
            areLaps && cells.has('sport') && !cells.text(row, 'sport') && !dates.isNewDate(row);
        if (!continuesSport) otherSport = otherSportOf(row, cells, layout);
        if (otherSport) {
            dates.enter(row);
            return row.cells.some(hasDigit) ? skip(row, 'other-sport', otherSport) : undefined;
        }
        const [lapText, strokeText] = [cells.text(row, 'lap'), cells.text(row, 'stroke')];
        const lapNumber = lapText ? parseNumber(lapText.replace(/^(lap|#) ?|\.$/i, '')) : null;
        const hasStroke = parseStroke(strokeText) !== null;
        const isRestRow = areLaps && !hasStroke && row.cells.some(isRestName);
        const hasFigures = FIGURES.some((field) => hasDigit(cells.text(row, field)));
        const isFilledIn =
            hasFigures ||
            (areLaps && hasStroke && hasDigit(lapText)) ||
            (isRestRow && hasDigit(cells.text(row, 'rest')));
        if (!isFilledIn) return passOver(row);
        if (/^#\s*\d/.test(cells.text(row, 'date')))
            return skip(row, 'no-distance', 'It is marked as a comment.');

        const amounts = amountsOf(row, cells);
        const total = totalOf(
            row,
            amounts,
            areLaps ? isNamedLap(row, lapNumber, hasStroke) : dates.hasOwnDate(row),
        );
        if (total) return skip(row, 'total', total);

        dates.enter(row);
        if (namesItsSwims && !cells.text(row, 'sport')) return skip(row, 'other-sport', 'It names no sport.');
        if (row.cells.length > width && row.cells.slice(width).some(Boolean) && !cells.endsInNote(row)) {
            throw new BadRow(
                row,
                'It has more values than the header has columns. Look for a decimal comma or a stray separator.',
            );
        }
        const hasNoDistance = (amounts.lengths ?? 0) === 0 && (amounts.distance?.value ?? 0) === 0;
        const isRest = hasNoDistance && !(layout.isStrict && hasStroke);
        const restField = amounts.timeSec === null ? 'rest' : 'time';
        const restSec = isRest
            ? (amounts.timeSec ?? parseSeconds(cells.text(row, 'rest') || '0', cells.units.rest))
            : 0;
        if (isRest && (!areLaps || restSec === 0)) return skip(row, 'no-distance', 'It has no distance.');
        if (Number.isNaN(restSec)) throw cells.refusal(row, restField, NOT_A_TIME);
        if (restProblem(restSec))
            return skip(row, 'no-distance', 'It has no distance, and is no believable rest.');
        if (
            !isRest &&
            lapNumber !== null &&
            !(Number.isInteger(lapNumber) && lapNumber >= 0) &&
            layout.isStrict
        ) {
            throw cells.refusal(row, 'lap', 'Laps are numbered 1, 2, 3 and so on.');
        }

        const start = dates.startOf(row);
        amounts.durationSec ??= areLaps ? null : dates.secondsUntilEnd(row, start);
        const swum = isRest ? null : readRow(row, amounts, cells, layout.isStrict);
        const number = Number.isInteger(lapNumber) ? lapNumber : null;
        entries.push({ row, start, session: cells.text(row, 'session'), lapNumber: number, swum, restSec });
        if (!areLaps && !namesItsSwims) dates.forget();
    }

    await inSteps(rows, options.checkpoint, (row) => {
        try {
            sortRow(row);
        } catch (error) {
            if (!(error instanceof BadRow)) throw error;
            skip(row, 'unreadable', error.reason);
        }
    });
    return { entries, skippedRows, questions: dates.questions };
}
