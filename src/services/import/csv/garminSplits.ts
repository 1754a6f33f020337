/** Reads Garmin Connect's splits CSV. Its words are translated, but its columns keep their order. */
import { Refusal } from '../../../models/errors';
import type { Pool } from '../../../models/swim';
import { lengthCountProblem } from '../../../models/validation';
import { runsOf } from '../../../utils/lists';
import { roundTo, sumBy } from '../../../utils/maths';
import { assembleLaps, type RecordedLength } from '../assembleLaps';
import { draftSwim } from '../draftSwim';
import { isBlank, parseNumber, parseSeconds } from './numbers';
import { parseStroke } from './strokeNames';
import { badCell, cellOf, type CsvReader, type Row } from './table';

const COLUMN = { interval: 1, stroke: 2, lengths: 3, distance: 4, time: 5, cumulativeTime: 6, strokes: 12 };

const SHORTEST_DISTANCE = 10;

interface Split {
    isLength: boolean;
    stroke: RecordedLength['stroke'] | null;
    lengthCount: number;
    distance: number;
    timeSec: number;
    strokeCount: number;
}

const hasTimes = (row: Row) =>
    [COLUMN.time, COLUMN.cumulativeTime].every((column) => /^\d+:\d\d/.test(cellOf(row, column)));

const labelOf = (row: Row) => cellOf(row, COLUMN.interval);

const isSplit = (row: Row) =>
    /^(\d|-*$)/.test(labelOf(row)) &&
    row.cells.slice(COLUMN.interval, COLUMN.cumulativeTime).some((cell) => /^\d/.test(cell));

/** The table ends at its summary, whose label is a translated word or whatever was typed over it. */
function splitRows(rows: readonly Row[]): Row[] {
    const lastNumbered = rows.map((row) => /^[\d.,]+$/.test(labelOf(row))).lastIndexOf(true);
    const isSummary = (row: Row) => !isSplit(row) || (row === rows.at(-1) && /[^\d.,-]/.test(labelOf(row)));
    const end = rows.findIndex((row, index) => index > lastNumbered && isSummary(row));
    return (end < 0 ? rows : rows.slice(0, end)).filter(isSplit);
}

function readSplit(row: Row, header: Row): Split {
    const figure = (column: number, parse: (text: string) => number, least = 0) => {
        const text = row.cells[column];
        const value = text === undefined ? NaN : isBlank(text) ? 0 : parse(text);
        if (value >= least && Number.isFinite(value)) return value;
        throw badCell(row, cellOf(header, column), text ?? '', 'Export the file from Garmin Connect again.');
    };
    const distance = figure(COLUMN.distance, (text) => parseNumber(text, SHORTEST_DISTANCE));
    const lengthCount = figure(COLUMN.lengths, parseNumber, distance > 0 ? 1 : 0);
    return {
        // "1.10" is the tenth length of lap 1. A spreadsheet may have made it 1.1, so only having a fraction counts.
        isLength: parseNumber(labelOf(row)) % 1 > 0,
        stroke: parseStroke(cellOf(row, COLUMN.stroke)),
        lengthCount,
        distance,
        timeSec: figure(COLUMN.time, parseSeconds),
        strokeCount: figure(COLUMN.strokes, (text) => parseNumber(text, lengthCount)),
    };
}

/** Drill laps, and all laps of a file exported with its rows folded, have no length rows. */
function equalShares({ stroke, lengthCount, timeSec, strokeCount }: Split): RecordedLength[] {
    return Array.from({ length: lengthCount }, () => ({
        stroke: stroke ?? (strokeCount > 0 ? 'mixed' : 'drill'),
        timeSec: timeSec / lengthCount,
        strokeCount: strokeCount / lengthCount,
        pauseSec: 0,
        endsLap: false,
        averaged: true,
    }));
}

function lengthsOf(splits: readonly Split[]): RecordedLength[] {
    const lengths: RecordedLength[] = [];
    const pauseFor = ({ timeSec }: Split) => {
        const last = lengths.at(-1);
        if (last) last.pauseSec += timeSec;
    };
    for (const [lap, ...lengthRows] of runsOf(splits, (_, split) => split.isLength)) {
        if (lap.distance === 0) {
            pauseFor(lap);
            continue;
        }
        if (lengthRows.length === 0) lengths.push(...equalShares(lap));
        for (const split of lengthRows) {
            const { timeSec, strokeCount } = split;
            const stroke = split.stroke ?? lap.stroke ?? 'mixed';
            if (split.distance === 0) pauseFor(split);
            else lengths.push({ stroke, timeSec, strokeCount, pauseSec: 0, endsLap: false });
        }
        const last = lengths.at(-1);
        if (last) last.endsLap = true;
    }
    return lengths;
}

/** The file names no unit, and its distances are rounded, so the pool is taken from all of them together. */
function poolOf(splits: readonly Split[], { unit }: Pool): Pool {
    const laps = splits.filter((split) => !split.isLength && split.distance > 0);
    const lengthCount = sumBy(laps, (lap) => lap.lengthCount);
    const problem = lengthCountProblem(lengthCount);
    if (problem) throw new Refusal(problem);
    const length = sumBy(laps, (lap) => lap.distance) / lengthCount;
    return { length: Math.abs(length - 100 / 3) < 0.2 ? 33.33 : roundTo(length, 1), unit };
}

export const garminSplits: CsvReader = {
    isHeader: (row, following) =>
        cellOf(row, COLUMN.strokes) !== '' &&
        !hasTimes(row) &&
        following.some(
            (next) =>
                hasTimes(next) &&
                [COLUMN.interval, COLUMN.lengths].every((column) =>
                    Number.isInteger(parseNumber(cellOf(next, column))),
                ) &&
                !/\d/.test(cellOf(next, COLUMN.stroke)),
        ),

    read({ header, rows }, options) {
        const splits = splitRows(rows).map((row) => readSplit(row, header));
        const pool = poolOf(splits, options.pool);
        const swim = draftSwim({
            ...assembleLaps(lengthsOf(splits)),
            source: 'csv',
            device: 'Garmin',
            startAt: null,
            pool,
            poolAssumed: true,
        });
        return { swims: [swim], strokesPer: null };
    },
};
