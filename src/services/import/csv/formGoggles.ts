/** Reads the CSV of FORM goggles: one row a length or a rest, in any order. */
import { Refusal } from '../../../models/errors';
import { NOT_A_POOL_SWIM } from '../../../models/fileReading';
import type { Unit } from '../../../models/swim';
import { assembleLaps, type RecordedLength } from '../assembleLaps';
import { draftSwim } from '../draftSwim';
import { dateOrderOf, parseDate } from './dates';
import { isBlank, parseNumber, parseSeconds } from './numbers';
import { parseStroke } from './strokeNames';
import { badCell, cellOf, columnOf, type CsvReader, type Row } from './table';

const HEADINGS = ['Swim Date', 'Swim Time', 'Strk', 'Move Time', 'Rest Time', 'Cumul Time', 'Strk Count'];

const LENGTH_HEADINGS: readonly (readonly [string, Unit])[] = [
    ['Length (m)', 'm'],
    ['Length (yd)', 'yd'],
    ['Length (yds)', 'yd'],
    ['Length (y)', 'yd'],
];

const CLOCK_TIME = /\d:\d\d/;

function entryReader(header: Row, lengthHeading: string) {
    const columns = new Map(
        [...HEADINGS, lengthHeading].map((heading) => [heading, columnOf(header, heading)]),
    );
    return (row: Row) => {
        const text = (heading: string) => cellOf(row, columns.get(heading) ?? -1);
        const figure = (heading: string, parse: (text: string) => number) => {
            const value = parse(text(heading));
            if (value >= 0 && Number.isFinite(value)) return value;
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
        } as const;
    };
}

export const formGoggles: CsvReader = {
    isHeader: (row) => HEADINGS.every((heading) => columnOf(row, heading) >= 0),

    read({ header, rows }, options) {
        const lengthColumn = LENGTH_HEADINGS.find(([heading]) => columnOf(header, heading) >= 0);
        if (!lengthColumn)
            throw new Refusal('This FORM file is missing the column Length (m) or Length (yd).');
        const [lengthHeading, unit] = lengthColumn;

        const dateColumn = columnOf(header, 'Swim Date');
        const unsorted = rows
            .filter(
                ({ cells }) =>
                    cells.some((cell) => CLOCK_TIME.test(cell)) && !/^\D+$/.test(cells[dateColumn] ?? ''),
            )
            .map(entryReader(header, lengthHeading));
        // FORM writes the month first, unless a spreadsheet has since turned its dates round.
        const order = dateOrderOf(
            unsorted.map(({ date }) => date),
            options.dateOrder ?? 'month-first',
        );
        const entries = unsorted
            .map((entry) => {
                const start = parseDate(entry.date, order);
                if (!start || !CLOCK_TIME.test(entry.date))
                    throw badCell(entry.row, 'Swim Date', entry.date, 'That is not a date and time.');
                return { ...entry, startAt: start.startAt };
            })
            // A spreadsheet drops the hours from the cumulative time, so it only breaks ties.
            .sort((a, b) => a.startAt - b.startAt || a.endSec - b.endSec);

        const lengths: RecordedLength[] = [];
        for (const { stroke, distance, timeSec, strokeCount } of entries) {
            const last = lengths.at(-1);
            if (distance > 0) lengths.push({ stroke, timeSec, strokeCount, pauseSec: 0, endsLap: false });
            else if (last) Object.assign(last, { pauseSec: last.pauseSec + timeSec, endsLap: true });
        }

        const [length, ...otherLengths] = new Set(entries.map(({ distance }) => distance).filter(Boolean));
        if (length === undefined || otherLengths.length > 0) throw new Refusal(NOT_A_POOL_SWIM);
        const swim = draftSwim({
            ...assembleLaps(lengths),
            source: 'csv',
            device: 'FORM',
            strokeCounting: 'both-arms',
            startAt: entries[0]?.startAt ?? null,
            pool: { length, unit },
            poolAssumed: false,
        });
        return { swims: [swim], strokesPer: null };
    },
};
