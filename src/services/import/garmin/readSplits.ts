/** Reads Garmin Connect's splits CSV: each lap's row, its lengths under it, and a summary to check them against. */
import { sumBy } from 'es-toolkit/math';
import { poolOf } from '../../../analysis/metrics/pools';
import { Refusal } from '../../../models/errors';
import type { FileReading, ReadOptions, SkippedRow } from '../../../models/fileReading';
import type { Stroke } from '../../../models/swim';
import { lengthCountProblem, poolLengthProblem } from '../../../models/validation';
import { formatNumber } from '../../../utils/format';
import { runsOf } from '../../../utils/lists';
import { median, roundTo } from '../../../utils/maths';
import { assembleLaps, type RecordedLength } from '../assembleLaps';
import { assumedUnit } from '../assumedUnit';
import { believableHeartRate } from '../believable';
import {
    isBlank,
    isMinutesAsHours,
    mayBeMinutesAsHours,
    parseDistance,
    parseNumber,
    parseSeconds,
} from '../csv/numbers';
import { parseStroke } from '../csv/strokeNames';
import { badCell, cellOf, type Row, skipped } from '../csv/table';
import { draftSwim } from '../draftSwim';
import { figureColumnsOf, hasTimes, type SplitColumns, splitColumnsOf } from './splitColumns';

interface Split {
    row: Row;
    isLength: boolean;
    stroke: Stroke | null;
    lengthCount: number;
    distance: number;
    timeSec: number;
    strokeCount: number;
    heartRate: number | undefined;
}

const EXPORT_AGAIN = 'Export the file from Garmin Connect again.';

/** The table ends at its summary, whose label is a translated word or whatever was typed over it. */
function partRows(rows: readonly Row[], { interval, lengths, distance, time }: SplitColumns) {
    const labelOf = (row: Row) => cellOf(row, interval);
    const withFigures = rows.filter((row) =>
        [lengths, distance, time].some((column) => /^\d/.test(cellOf(row, column))),
    );
    const isNumbered = (row: Row) => parseNumber(labelOf(row)) >= 0;
    const isSum = (row: Row) =>
        row.cells.slice(0, interval + 1).some((cell) => /[^\d.,-]/.test(cell)) && !isNumbered(row);
    const lastNumbered = withFigures.map(isNumbered).lastIndexOf(true);
    const end = withFigures.findIndex(
        (row, index) => index > lastNumbered && (isSum(row) || parseNumber(cellOf(row, lengths)) > 1),
    );
    const splits = new Set(withFigures.slice(0, end < 0 ? undefined : end).filter((row) => !isSum(row)));
    return {
        splits: [...splits],
        summary: withFigures[end],
        sums: withFigures.filter((row) => !splits.has(row)),
    };
}

function readRows(rows: readonly Row[], header: Row | undefined, columns: SplitColumns): Split[] {
    const text = (row: Row, name: keyof SplitColumns) => cellOf(row, columns[name]);
    // "1.10" is the tenth length of lap 1, and a spreadsheet may have made it 1.1. Older files number no lengths.
    const isLength = (row: Row) =>
        parseNumber(text(row, 'interval')) % 1 > 0 ||
        (isBlank(text(row, 'interval')) && isBlank(text(row, 'lengths')));
    const lengthCountOf = (row: Row) => (isLength(row) ? 1 : parseNumber(text(row, 'lengths')));
    const swum = rows.filter((row) => parseDistance(text(row, 'distance')).value > 0);
    const { strokes, heartRate } = figureColumnsOf(
        swum.filter((row) => !isLength(row)),
        columns,
    );

    const hasMinutesAsHours = swum.some((row) => isMinutesAsHours(text(row, 'time'), lengthCountOf(row)));
    const secondsIn = (cell: string) =>
        parseSeconds(cell) / (hasMinutesAsHours && mayBeMinutesAsHours(cell) ? 60 : 1);

    return rows.map((row) => {
        const figure = (
            name: 'distance' | 'lengths' | 'time',
            parse: (cell: string) => number,
            isNeeded: boolean,
        ) => {
            const cell = row.cells[columns[name]];
            const value = cell === undefined ? NaN : isBlank(cell) ? 0 : parse(cell);
            if (isNeeded ? value > 0 : value >= 0) return value;
            throw badCell(row, (header && text(header, name)) || name, cell ?? '', EXPORT_AGAIN);
        };
        const distance = figure('distance', (cell) => parseDistance(cell).value, false);
        const lengthCount = isLength(row) ? 1 : figure('lengths', parseNumber, distance > 0);
        return {
            row,
            isLength: isLength(row),
            stroke: parseStroke(text(row, 'stroke')),
            lengthCount,
            distance,
            timeSec: figure('time', secondsIn, distance > 0),
            strokeCount: Math.max(0, parseNumber(cellOf(row, strokes), lengthCount) || 0),
            heartRate: believableHeartRate(parseNumber(cellOf(row, heartRate))),
        };
    });
}

/** Drill laps, and all laps of a file exported with its rows folded, have no length rows. */
function equalShares({ stroke, lengthCount, timeSec, strokeCount, heartRate }: Split): RecordedLength[] {
    return Array.from({ length: lengthCount }, () => ({
        stroke: stroke ?? (strokeCount > 0 ? 'mixed' : 'drill'),
        timeSec: timeSec / lengthCount,
        strokeCount: strokeCount / lengthCount,
        heartRate,
        pauseSec: 0,
        endsLap: false,
        averaged: true,
    }));
}

function lengthsOf(
    splits: readonly Split[],
    poolLength: number,
    skippedRows: SkippedRow[],
): RecordedLength[] {
    const lengths: RecordedLength[] = [];
    const pauseFor = ({ timeSec }: Split) => {
        const last = lengths.at(-1);
        if (last) last.pauseSec += timeSec;
    };
    for (const [lap, ...lengthRows] of runsOf(splits, (_, split) => split.isLength)) {
        const swum = lengthRows.filter(({ distance }) => distance > 0);
        if (lap.distance === 0 ? swum.length > 0 : lap.isLength) {
            throw new Refusal(
                `Row ${(swum[0] ?? lap).row.number}: this length is under no lap with a distance. ${EXPORT_AGAIN}`,
            );
        }
        if (lap.distance === 0) {
            pauseFor(lap);
            continue;
        }
        // A lap's own count may take in its idle lengths.
        const lengthCount = Math.max(1, Math.round(lap.distance / poolLength));
        if (swum.length === lengthCount) {
            for (const split of lengthRows) {
                const { timeSec, strokeCount, heartRate = lap.heartRate } = split;
                const stroke = split.stroke ?? lap.stroke ?? 'mixed';
                if (split.distance === 0) pauseFor(split);
                else lengths.push({ stroke, timeSec, strokeCount, heartRate, pauseSec: 0, endsLap: false });
            }
        } else {
            lengths.push(...equalShares({ ...lap, lengthCount }));
            const reason = `The lengths under row ${lap.row.number} don’t add up to it, so only that row is read.`;
            for (const { row } of lengthRows) skippedRows.push(skipped(row, 'unreadable', reason));
        }
        const last = lengths.at(-1);
        if (last) last.endsLap = true;
    }
    return lengths;
}

/** The distances are rounded, so the pool is taken from all the laps that agree on it. */
function poolLengthOf(laps: readonly Split[]): number {
    const middle = median(laps.map((lap) => lap.distance / lap.lengthCount));
    const agreeing = laps.filter((lap) => Math.abs(lap.distance / lap.lengthCount - middle) < 1);
    if (agreeing.length <= laps.length / 2 || middle <= 1) {
        throw new Refusal(
            `This file’s distances don’t fit its lengths, as if columns had been moved. ${EXPORT_AGAIN}`,
        );
    }
    const exact = sumBy(agreeing, (lap) => lap.distance) / sumBy(agreeing, (lap) => lap.lengthCount);
    const length =
        Math.abs(exact - 100 / 3) < 0.2 ? 33.33 : Number.isInteger(middle) ? middle : roundTo(exact, 1);
    const problem =
        poolLengthProblem(length) ??
        lengthCountProblem(Math.ceil(sumBy(laps, (lap) => lap.distance) / length));
    if (problem) throw new Refusal(`This file’s pool is ${length} long. ${problem}`);
    return length;
}

export function readSplits(rows: readonly Row[], options: ReadOptions): FileReading {
    const columns = splitColumnsOf(rows);
    if (!columns)
        throw new Refusal(`This file starts as Garmin’s splits, but its columns change. ${EXPORT_AGAIN}`);
    const first = rows.findIndex(hasTimes);
    const { splits: splitRows, summary, sums } = partRows(rows, columns);
    const header = rows.slice(0, first).find((row) => cellOf(row, columns.time) !== '');
    const splits = readRows(splitRows, header, columns);

    const length = poolLengthOf(splits.filter((split) => !split.isLength && split.distance > 0));
    const pool = poolOf(length, assumedUnit(length, options));
    const skippedRows = sums
        .filter((row) => row !== summary)
        .map((row) => skipped(row, 'total', 'It is a sum of other rows.'));
    const lengths = lengthsOf(splits, length, skippedRows);

    const [stated, found] = [
        parseDistance(summary ? cellOf(summary, columns.distance) : '').value,
        lengths.length * length,
    ];
    if (summary && Math.abs(stated - found) > length / 2) {
        const reason = `It gives a total of ${formatNumber(stated)}, but the laps above it come to ${formatNumber(found)}.`;
        skippedRows.push(skipped(summary, 'unreadable', reason));
    }
    const swim = draftSwim({
        ...assembleLaps(lengths),
        source: 'csv',
        device: 'Garmin',
        startAt: null,
        pool,
    });
    return {
        swims: [swim],
        skippedRows: skippedRows.sort((a, b) => a.row - b.row),
        open: { unitless: [pool] },
    };
}
