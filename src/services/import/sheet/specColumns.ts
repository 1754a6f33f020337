/** The five columns of Lanenote's own CSV, which needs no matching. */
import type { Field } from '../../../models/columnMatch';
import { headingKey, type Row } from '../csv/table';

/** Each heading with its near spellings, as `headingKey` gives them. */
const REQUIRED: readonly (readonly [heading: string, Field, RegExp])[] = [
    ['date', 'date', /^date(time)?$/],
    ['lap', 'lap', /^lap(no|number)?$/],
    ['stroke', 'stroke', /^stroke$/],
    ['lengths', 'lengths', /^lengths$/],
    ['time_sec', 'time', /^time(s|secs?|seconds)$/],
];

export function missingHeadings({ cells }: Pick<Row, 'cells'>): string[] {
    const keys = cells.map(headingKey);
    return REQUIRED.filter(([, , spelling]) => !keys.some((key) => spelling.test(key))).map(
        ([heading]) => heading,
    );
}

export function requiredFieldOf(heading: string): Field | undefined {
    return REQUIRED.find(([, , spelling]) => spelling.test(headingKey(heading)))?.[1];
}

/** Why a header is not Lanenote's own, or null when it is. */
export function specColumnsProblem(header: Pick<Row, 'cells'>): string | null {
    const missing = missingHeadings(header);
    if (missing.length > 0) {
        return `This CSV is missing the ${missing.length === 1 ? 'column' : 'columns'} ${missing.join(', ')}.`;
    }
    const fields = header.cells.map(requiredFieldOf);
    const [twice] = REQUIRED.find(([, field]) => fields.indexOf(field) !== fields.lastIndexOf(field)) ?? [];
    return twice ? `This CSV has two columns for ${twice}.` : null;
}
