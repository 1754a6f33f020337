/** CSV text as numbered rows. */
import { parse } from 'papaparse';
import type { Checkpoint } from '../../../models/checkpoint';
import { Refusal } from '../../../models/errors';
import type { SkippedRow } from '../../../models/fileReading';

export interface Row {
    /** As a spreadsheet would number it. */
    number: number;
    /** Trimmed, and with full-width letters and the like made plain. */
    cells: string[];
    asWritten: string[];
}

export interface Table {
    header: Row;
    rows: Row[];
}

const ROWS_AT_A_TIME = 5000;
const LONGEST_QUOTED_VALUE = 40;
const LONGEST_QUOTED_ROW = 80;

function tidy(cell: string): string {
    const text = (/[^\x00-\x7f]/.test(cell) ? cell.normalize('NFKC') : cell).trim();
    return text.length > 1 && text.startsWith('"') && text.endsWith('"') ? text.slice(1, -1) : text;
}

/** Papa Parse splits the whole text in its fast mode, however few rows are asked for. */
function parseSome(text: string, delimiter: string, count: number, rowsBefore: number) {
    const { data, errors, meta } = parse<string[]>(text, {
        delimiter,
        newline: '\n',
        preview: count,
        fastMode: false,
    });
    const rows = data
        .map((asWritten, index) => ({
            number: rowsBefore + index + 1,
            cells: asWritten.map(tidy),
            asWritten,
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
    return heading.toLowerCase().replace(/[^a-z0-9\u00c0-\uffff]/g, '');
}

/** The index of the column with this heading, or -1. */
export function columnOf(header: Row, heading: string): number {
    const key = headingKey(heading);
    return header.cells.findIndex((cell) => headingKey(cell) === key);
}

export function cellOf(row: Row, column: number): string {
    return column < 0 ? '' : (row.cells[column] ?? '');
}

/** Whether over half of the items pass. */
export function mostly<T>(items: readonly T[], passes: (item: T) => unknown): boolean {
    return items.filter((item) => passes(item)).length > items.length / 2;
}

const cutTo = (length: number, text: string) => (text.length > length ? `${text.slice(0, length)}…` : text);

export const quoted = (value: string) => `"${cutTo(LONGEST_QUOTED_VALUE, value).replace(/\s/g, ' ')}"`;

export class BadRow extends Refusal {
    constructor(
        readonly row: Row,
        readonly reason: string,
    ) {
        super(`Row ${row.number}: ${reason}`);
    }
}

/** A refusal that names the row, the column and the value. */
export function badCell(row: Row, heading: string, value: string, reason: string): BadRow {
    const name = cutTo(LONGEST_QUOTED_VALUE, heading);
    return new BadRow(row, `${name} is ${value ? quoted(value) : 'empty'}. ${reason}`);
}

export function skipped({ number, cells }: Row, kind: SkippedRow['kind'], reason: string): SkippedRow {
    return { row: number, kind, reason, text: cutTo(LONGEST_QUOTED_ROW, cells.filter(Boolean).join(' · ')) };
}
