/** CSV text as numbered rows, and what each CSV reader must offer. */
import { parse } from 'papaparse';
import type { Checkpoint } from '../../../models/checkpoint';
import { Refusal } from '../../../models/errors';
import type { FileReading, ReadOptions } from '../../../models/fileReading';

export interface Row {
    /** As a spreadsheet would number it. */
    number: number;
    cells: string[];
}

export interface Table {
    header: Row;
    rows: Row[];
}

export interface CsvReader {
    /** Whether this row is the format's header, given the few rows after it. */
    isHeader(row: Row, following: readonly Row[]): boolean;
    read(table: Table, options: ReadOptions): FileReading | Promise<FileReading>;
}

const ROWS_AT_A_TIME = 5000;
const LONGEST_QUOTED_VALUE = 40;

/** Papa Parse splits the whole text in its fast mode, however few rows are asked for. */
function parseSome(text: string, delimiter: string, count: number, rowsBefore: number) {
    const { data, errors, meta } = parse<string[]>(text, {
        delimiter,
        newline: '\n',
        preview: count,
        fastMode: false,
    });
    const rows = data
        .map((cells, index) => ({
            number: rowsBefore + index + 1,
            cells: cells.map((cell) => cell.trim().replace(/^"(.*)"$/, '$1')),
        }))
        .filter(({ cells }) => cells.some(Boolean));
    return { rows, strayQuote: errors.find(({ type }) => type === 'Quotes'), cursor: meta.cursor };
}

/** The rows among the first `count` that hold anything. */
export function firstRows(text: string, delimiter: string, count: number): Row[] {
    return parseSome(text, delimiter, count, 0).rows;
}

/** Every row that holds anything. */
export async function allRows(text: string, delimiter: string, checkpoint?: Checkpoint): Promise<Row[]> {
    const parts: Row[][] = [];
    for (let at = 0; at < text.length;) {
        const rowsBefore = parts.length * ROWS_AT_A_TIME;
        const { rows, strayQuote, cursor } = parseSome(text.slice(at), delimiter, ROWS_AT_A_TIME, rowsBefore);
        if (strayQuote) {
            const number = rowsBefore + (strayQuote.row ?? 0) + 1;
            throw new Refusal(
                `Row ${number} has a stray quotation mark. Remove it, or save the file again from a spreadsheet.`,
            );
        }
        parts.push(rows);
        at += Math.max(1, cursor);
        await checkpoint?.(at / text.length);
    }
    return parts.flat();
}

/** A heading without its case, spaces and punctuation: "Time (sec)" and "time_sec" are one column. */
export function headingKey(heading: string): string {
    return heading.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** The index of the column with this heading, or -1. */
export function columnOf(header: Row, heading: string): number {
    const key = headingKey(heading);
    return header.cells.findIndex((cell) => headingKey(cell) === key);
}

export function cellOf(row: Row, column: number): string {
    return row.cells[column] ?? '';
}

/** A refusal that names the row, the column and the value. */
export function badCell(row: Row, heading: string, value: string, reason: string): Refusal {
    const shown = value.length > LONGEST_QUOTED_VALUE ? `${value.slice(0, LONGEST_QUOTED_VALUE)}…` : value;
    return new Refusal(`Row ${row.number}: ${heading} is ${value ? `"${shown}"` : 'empty'}. ${reason}`);
}
