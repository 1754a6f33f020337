/** Reads Lanenote's own CSV: one row a lap, and any number of swims. */
import { lengthCountOf } from '../../../analysis/metrics/totals';
import { Refusal } from '../../../models/errors';
import type { StrokesPer } from '../../../models/fileReading';
import type { Lap, Pool } from '../../../models/swim';
import { lengthCountProblem, strokesPerLengthProblem } from '../../../models/validation';
import { inSteps, partOf } from '../../../utils/checkpoints';
import { groupBy, type NonEmpty } from '../../../utils/lists';
import { poolMetres } from '../../../utils/units';
import { draftSwim } from '../draftSwim';
import { isLapHeader } from './lapColumns';
import type { LapRow } from './lapRow';
import { type DatedRow, readLapRows } from './lapRows';
import { guessStrokesPer } from './strokesPer';
import { badCell, type CsvReader } from './table';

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
        const lapRows = await readLapRows(table, {
            ...options,
            checkpoint: partOf(options.checkpoint, 0, 0.8),
        });
        const byDate = groupBy(lapRows, ({ start }) => start.startAt);
        if (byDate.size === 0) throw new Refusal('This CSV has a header, but no laps under it.');
        const found = [...byDate.values()]
            .flatMap(splitIntoSwims)
            .map((rows) => swimOfRows(rows, options.pool));

        const samples = found.flatMap(({ rows, pool }) =>
            rows.flatMap(({ lap: { strokeCount: written, lengthCount, stroke } }) =>
                written === null ? [] : { written, lengthCount, stroke, poolMetres: poolMetres(pool) },
            ),
        );
        const strokesPer = samples.length > 0 ? guessStrokesPer(samples) : null;
        const swims = await inSteps(found, partOf(options.checkpoint, 0.8, 1), ({ rows, ...swim }) =>
            draftSwim({ ...swim, source: 'csv', laps: rows.map((row) => withTotalStrokes(row, strokesPer)) }),
        );
        return { swims, strokesPer };
    },
};
