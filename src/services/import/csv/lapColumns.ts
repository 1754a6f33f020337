/** The columns of Lanenote's own CSV, which has one row a lap. */
import { Refusal } from '../../../models/errors';
import { minBy } from '../../../utils/maths';
import { columnOf, headingKey, type Row } from './table';

const REQUIRED = ['date', 'lap', 'stroke', 'lengths', 'time_sec'] as const;
const HEADINGS = [...REQUIRED, 'strokes', 'rest_sec', 'pool_length', 'unit'] as const;

export type Heading = (typeof HEADINGS)[number];

/** Each heading's column, or -1 for an optional one that is absent. */
export type Columns = Record<Heading, number>;

const missingFrom = (row: Row) => REQUIRED.filter((heading) => columnOf(row, heading) < 0);

export function isLapHeader(row: Row): boolean {
    return missingFrom(row).length === 0;
}

/** Names what is missing from the row that comes closest to being the header. */
export function missingColumns(rows: readonly Row[]): Refusal {
    const missing = minBy(rows.map(missingFrom), (headings) => headings.length) ?? REQUIRED;
    const columns = missing.length === 1 ? 'column' : 'columns';
    return new Refusal(`This CSV is missing the ${columns} ${missing.join(', ')}.`);
}

export function columnsOf(header: Row): Columns {
    const keys = header.cells.map(headingKey);
    const entries = HEADINGS.map((heading) => {
        const column = columnOf(header, heading);
        if (column !== keys.lastIndexOf(headingKey(heading))) {
            throw new Refusal(`This CSV has two columns called ${heading}. Remove or rename one.`);
        }
        return [heading, column];
    });
    return Object.fromEntries(entries) as Columns;
}
