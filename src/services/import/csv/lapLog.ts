/** Reads Lanenote's own CSV: one row a lap, and any number of swims. */
import { lengthCountOf } from '../../../analysis/metrics';
import { Refusal } from '../../../models/errors';
import type { ReadOptions, StrokesPer } from '../../../models/fileReading';
import type { Lap, Pool } from '../../../models/swim';
import { lengthCountProblem, startProblem, strokesPerLengthProblem } from '../../../models/validation';
import { inSteps, partOf } from '../../../utils/checkpoints';
import { groupBy, type NonEmpty } from '../../../utils/lists';
import { poolMetres } from '../../../utils/units';
import { draftSwim } from '../draftSwim';
import { dateOrderOf, parseDate, type Start } from './dates';
import { type Columns, columnsOf, isLapHeader } from './lapColumns';
import { type LapRow, readLapRow } from './lapRow';
import { guessStrokesPer } from './strokesPer';
import { badCell, cellOf, type CsvReader, type Row, type Table } from './table';

type DatedRow = LapRow & { start: Start };

const SUM_LABEL = /^((grand |sub)?totals?|sum|average)\b/i;

/** Notes, sums and repeated headers stand among the laps of files that people keep by hand. */
function isLap(row: Row, columns: Columns): boolean {
    const [first = ''] = row.cells;
    const date = cellOf(row, columns.date);
    const lap = cellOf(row, columns.lap);
    if (first.startsWith('#') && first !== lap) return false;
    if (/\d/.test(date) && /^\d/.test(lap)) return true;
    const isNote = !/\d/.test(cellOf(row, columns.lengths) + cellOf(row, columns.time_sec));
    return !isNote && !row.cells.some((cell) => SUM_LABEL.test(cell));
}

function readRows({ header, rows }: Table, options: ReadOptions): Promise<DatedRow[]> {
    const columns = columnsOf(header);
    const laps = rows.filter((row) => isLap(row, columns));
    const order = dateOrderOf(new Set(laps.map((row) => cellOf(row, columns.date))), options.dateOrder);

    let above: { text: string; start: Start } | undefined;
    const startOf = (row: Row) => {
        const text = cellOf(row, columns.date);
        // People often write the date on a swim's first row only.
        if (above && (text === '' || text === above.text)) return above.start;
        const start = parseDate(text, order);
        if (!start) throw badCell(row, 'date', text, 'Write it like 2026-03-14 or 2026-03-14 07:30.');
        const problem = startProblem(start.startAt, options.now);
        if (problem) throw badCell(row, 'date', text, problem);
        above = { text, start };
        return start;
    };

    return inSteps(laps, partOf(options.checkpoint, 0, 0.8), (row) => {
        if (row.cells.length > header.cells.length && row.cells.slice(header.cells.length).some(Boolean)) {
            throw new Refusal(
                `Row ${row.number} has more values than the header has columns. Look for a decimal comma or a stray separator.`,
            );
        }
        return { start: startOf(row), ...readLapRow(row, columns) };
    });
}

/** Rows with one date are one swim, in any order, until the first lap's number comes round again. */
function splitIntoSwims(sameDate: readonly DatedRow[]): NonEmpty<DatedRow>[] {
    const [first, second] = sameDate;
    const isNewestFirst = first && second && first.lapNumber > second.lapNumber;
    const swims: NonEmpty<DatedRow>[] = [];
    const numbers = new Set<number>();
    for (const dated of isNewestFirst ? [...sameDate].reverse() : sameDate) {
        const { row, lapNumber } = dated;
        if (numbers.has(lapNumber)) {
            if (lapNumber > 1)
                throw badCell(row, 'lap', String(lapNumber), 'This swim already has that lap.');
            numbers.clear();
        }
        if (numbers.size === 0) swims.push([dated]);
        else swims[swims.length - 1]?.push(dated);
        numbers.add(lapNumber);
    }
    return swims.map((swim) => swim.sort((a, b) => a.lapNumber - b.lapNumber));
}

/** The pool need only be on one of a swim's rows, but the rows must not disagree. */
function stated<K extends keyof Pool>(rows: readonly LapRow[], key: K): Pool[K] | undefined {
    const value = rows.find(({ pool }) => pool[key] !== undefined)?.pool[key];
    const other = rows.find(({ pool }) => (pool[key] ?? value) !== value);
    if (!other) return value;
    const heading = key === 'unit' ? 'unit' : 'pool_length';
    throw badCell(other.row, heading, String(other.pool[key]), `Another lap of this swim says ${value}.`);
}

function withTotalStrokes({ row, lap }: LapRow, strokesPer: StrokesPer | null): Lap {
    if (lap.strokeCount === null) return lap;
    const strokeCount = strokesPer === 'length' ? lap.strokeCount * lap.lengthCount : lap.strokeCount;
    const problem = strokesPerLengthProblem(strokeCount / lap.lengthCount);
    if (problem) throw badCell(row, 'strokes', String(lap.strokeCount), problem);
    return { ...lap, strokeCount };
}

function swimOfRows(rows: NonEmpty<DatedRow>, usualPool: Pool) {
    const [{ row, start }] = rows;
    const problem = lengthCountProblem(lengthCountOf(rows.map(({ lap }) => lap)));
    if (problem) throw new Refusal(`Row ${row.number} starts a swim that is too long. ${problem}`);
    const length = stated(rows, 'length');
    const pool = { length: length ?? usualPool.length, unit: stated(rows, 'unit') ?? usualPool.unit };
    return { ...start, pool, poolAssumed: length === undefined, rows };
}

export const lapLog: CsvReader = {
    isHeader: isLapHeader,

    async read(table, options) {
        const byDate = groupBy(await readRows(table, options), ({ start }) => start.startAt);
        if (byDate.size === 0) throw new Refusal('This CSV has a header, but no laps under it.');
        const found = [...byDate.values()]
            .flatMap(splitIntoSwims)
            .map((rows) => swimOfRows(rows, options.pool));

        const samples = found.flatMap(({ rows, pool }) =>
            rows.flatMap(({ lap: { strokeCount: written, lengthCount } }) =>
                written === null ? [] : { written, lengthCount, poolMetres: poolMetres(pool) },
            ),
        );
        const strokesPer = samples.length > 0 ? (options.strokesPer ?? guessStrokesPer(samples)) : null;
        const swims = await inSteps(found, partOf(options.checkpoint, 0.8, 1), ({ rows, ...swim }) =>
            draftSwim({ ...swim, source: 'csv', laps: rows.map((row) => withTotalStrokes(row, strokesPer)) }),
        );
        return { swims, strokesPer };
    },
};
