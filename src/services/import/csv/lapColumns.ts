/** The columns of Lanenote's own CSV, which has one row a lap. */
import { Refusal } from '../../../models/errors';
import { minBy } from '../../../utils/maths';
import { headingKey, type Row } from './table';

/** Each heading with its near spellings, as `headingKey` gives them. A near miss must not pass for no column. */
const SPELLINGS = {
    date: /^date(time)?$/,
    lap: /^lap(no|number)?$/,
    stroke: /^stroke$/,
    lengths: /^lengths$/,
    time_sec: /^time(s|secs?|seconds)$/,
    strokes: /^(strokes(perlength|perlap)?|strokecount|totalstrokes)$/,
    rest_sec: /^rest(time)?(s|secs?|seconds)?$/,
    pool_length: /^pool(?:length|len|size)?(m|met(?:re|er)s|yds?|yards)?$/,
    unit: /^(pool)?units?$/,
    start_time: /^(starttime|timeofday)$/,
};

export type Heading = keyof typeof SPELLINGS;

const REQUIRED: readonly Heading[] = ['date', 'lap', 'stroke', 'lengths', 'time_sec'];

/** Each heading's column, or -1 for an optional one that is absent. */
export type Columns = Record<Heading, number> & {
    /** From a heading such as "Pool length (yd)". */
    headingUnit: string | undefined;
};

function columnsCalled(heading: Heading, { cells }: Row): number[] {
    return cells.flatMap((cell, column) => (SPELLINGS[heading].test(headingKey(cell)) ? column : []));
}

const missingFrom = (row: Row) => REQUIRED.filter((heading) => columnsCalled(heading, row).length === 0);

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
    const entries = (Object.keys(SPELLINGS) as Heading[]).map((heading) => {
        const [column = -1, ...others] = columnsCalled(heading, header);
        if (others.length > 0)
            throw new Refusal(`This CSV has two columns for ${heading}. Remove or rename one.`);
        return [heading, column];
    });
    const columns = Object.fromEntries(entries) as Record<Heading, number>;
    return {
        ...columns,
        headingUnit: SPELLINGS.pool_length.exec(headingKey(header.cells[columns.pool_length] ?? ''))?.[1],
    };
}
