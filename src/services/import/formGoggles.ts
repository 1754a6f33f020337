/** Reads the CSV of FORM goggles: one row a length or a rest, in any order. */
import { poolOf } from '../../analysis/metrics/pools';
import { Refusal } from '../../models/errors';
import {
    type FileReading,
    type ImportedSwim,
    NotAPoolSwim,
    type ReadOptions,
} from '../../models/fileReading';
import type { Start, Unit } from '../../models/swim';
import { poolLengthProblem } from '../../models/validation';
import { type NonEmpty, runsOf } from '../../utils/lists';
import { assembleLaps, type RecordedLength } from './assembleLaps';
import { believableHeartRate } from './believable';
import { dateReaderOf } from './csv/dates';
import { isBlank, parseNumber, parseSeconds } from './csv/numbers';
import { parseStroke } from './csv/strokeNames';
import { badCell, cellOf, columnOf, headingKey, type Row, skipped } from './csv/table';
import { draftSwim } from './draftSwim';

const HEADINGS = ['Swim Date', 'Swim Time', 'Strk', 'Move Time', 'Rest Time', 'Cumul Time', 'Strk Count'];
const HEART_RATE = 'Avg BPM (moving)';

const LENGTH_HEADINGS: readonly (readonly [string, Unit])[] = [
    ['Length (m)', 'm'],
    ['Length (yd)', 'yd'],
    ['Length (yds)', 'yd'],
    ['Length (y)', 'yd'],
];

/** Rests have rows too, so a gap between rows is where one export was pasted under another. */
const LONGEST_GAP_SEC = 3600;

const CLOCK_TIME = /\d:\d\d/;

/** As FORM writes it, with the month first. A spreadsheet that spells it otherwise may have turned it round. */
const OWN_DATE = /^\d\d\/\d\d\/\d{4} \d\d:\d\d:\d\d[AP]M$/i;

export function isFormHeader({ cells }: Row): boolean {
    const keys = cells.map(headingKey);
    return HEADINGS.filter((heading) => keys.includes(headingKey(heading))).length >= HEADINGS.length - 1;
}

function entryReader(header: Row, lengthHeading: string) {
    const missing = HEADINGS.find((heading) => columnOf(header, heading) < 0);
    if (missing) throw new Refusal(`This FORM file is missing the column ${missing}.`);
    const columns = new Map(
        [...HEADINGS, HEART_RATE, lengthHeading].map((heading) => [heading, columnOf(header, heading)]),
    );
    return (row: Row) => {
        const text = (heading: string) => cellOf(row, columns.get(heading) ?? -1);
        const figure = (heading: string, parse: (text: string) => number) => {
            const value = parse(text(heading));
            if (value >= 0) return value;
            throw badCell(row, heading, text(heading), 'Export the file from FORM again.');
        };
        return {
            row,
            date: `${text('Swim Date')} ${text('Swim Time')}`,
            // The goggles see no arm strokes in a kick set, and call its lengths rest.
            stroke: /^rest$/i.test(text('Strk')) ? 'kick' : (parseStroke(text('Strk')) ?? 'mixed'),
            distance: figure(lengthHeading, parseNumber),
            timeSec: figure('Move Time', parseSeconds) + figure('Rest Time', parseSeconds),
            endSec: figure('Cumul Time', parseSeconds),
            strokeCount: isBlank(text('Strk Count')) ? null : figure('Strk Count', parseNumber),
            heartRate: believableHeartRate(parseNumber(text(HEART_RATE))),
        } as const;
    };
}

type Entry = ReturnType<ReturnType<typeof entryReader>> & { start: Start };

function swimOf(
    entries: NonEmpty<Entry>,
    placeInFile: number,
    lengthHeading: string,
    unit: Unit,
): ImportedSwim | null {
    const [first, ...swum] = entries.filter(({ distance }) => distance > 0);
    if (!first) return null;
    if (swum.some(({ distance }) => distance !== first.distance)) throw new NotAPoolSwim();
    const problem = poolLengthProblem(first.distance);
    if (problem) throw badCell(first.row, lengthHeading, String(first.distance), problem);

    const lengths: RecordedLength[] = [];
    for (const { stroke, distance, timeSec, strokeCount, heartRate } of entries) {
        const last = lengths.at(-1);
        if (distance > 0)
            lengths.push({ stroke, timeSec, strokeCount, heartRate, pauseSec: 0, endsLap: false });
        else if (last) Object.assign(last, { pauseSec: last.pauseSec + timeSec, endsLap: true });
    }
    return draftSwim({
        ...assembleLaps(lengths),
        ...entries[0].start,
        source: 'csv',
        device: 'FORM',
        placeInFile,
        strokeCounting: 'both-arms',
        pool: poolOf(first.distance, unit),
    });
}

export function readFormGoggles(allRows: readonly Row[], options: ReadOptions): FileReading {
    const [header, ...rows] = allRows.slice(allRows.findIndex(isFormHeader));
    const lengthColumn = header && LENGTH_HEADINGS.find(([heading]) => columnOf(header, heading) >= 0);
    if (!lengthColumn) throw new Refusal('This FORM file is missing the column Length (m) or Length (yd).');
    const [lengthHeading, unit] = lengthColumn;

    const dateColumn = columnOf(header, 'Swim Date');
    const isEntry = ({ cells }: Row) =>
        cells.some((cell) => CLOCK_TIME.test(cell)) && !/^\D+$/.test(cells[dateColumn] ?? '');
    const unsorted = rows.filter(isEntry).map(entryReader(header, lengthHeading));
    const written = unsorted.map(({ date }) => date);
    const isAsExported = written.every((date) => OWN_DATE.test(date));
    const dates = dateReaderOf(
        written,
        isAsExported ? { ...options, answers: { dateOrder: 'month-first' } } : options,
    );
    const entries = unsorted
        .map((entry) => {
            const start = dates.startOf(entry.date);
            if (start && CLOCK_TIME.test(entry.date)) return { ...entry, start };
            throw badCell(entry.row, 'Swim Date with Swim Time', entry.date, 'That is not a date and time.');
        })
        // A spreadsheet drops the hours from the cumulative time, so it only breaks ties.
        .sort((a, b) => a.start.startAt - b.start.startAt || a.endSec - b.endSec);

    const visits = runsOf(
        entries,
        (before, { start }) =>
            start.startAt - before.start.startAt <= (before.timeSec + LONGEST_GAP_SEC) * 1000,
    );
    const swims = visits.flatMap((visit, place) => swimOf(visit, place, lengthHeading, unit) ?? []);
    if (swims.length === 0) throw new Refusal('This FORM file has no length in it.');
    const skippedRows = rows
        .filter((row) => !isEntry(row) && row.cells.some((cell) => /^\d/.test(cell)))
        .map((row) => skipped(row, 'total', 'It is neither a length nor a rest.'));
    return { swims, skippedRows, open: { dates: isAsExported ? [] : dates.questions } };
}
