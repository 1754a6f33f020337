/** Finds a CSV's separator and its kind: FORM's, Garmin's splits, or any other sheet. */
import { maxBy } from 'es-toolkit/array';
import { MatchNeeded, OtherKindOfFile, type ReadOptions } from '../../models/fileReading';
import { allRows, firstRows, headingKey, type Row } from './csv/table';
import { isFormHeader, readFormGoggles } from './formGoggles';
import { readSplits } from './garmin/readSplits';
import { splitColumnsOf } from './garmin/splitColumns';
import type { OpenedFile } from './openedFile';
import { LEAST_SCORE, tableOf, tableScore } from './sheet/findHeader';
import { couldHoldSwims } from './sheet/guessMatch';
import { layoutOf } from './sheet/knownLayouts';
import { readSheet } from './sheet/readSheet';
import { missingHeadings, specColumnsProblem } from './sheet/specColumns';

const SEPARATORS = [',', ';', '\t', '|'];

/** How far down a header is looked for. */
const HEAD_ROWS = 60;
const HEAD_CHARACTERS = 100_000;

/** Strava's list, the widest known, has about 100. */
const MOST_COLUMNS = 500;

function openSheet(rows: readonly Row[], { pool }: ReadOptions): OpenedFile {
    const table = tableOf(rows, HEAD_ROWS);
    table.header.cells.splice(MOST_COLUMNS);
    const layout = layoutOf(table, pool);
    const problem = specColumnsProblem(table.header) ?? '';
    if (!layout.isKnown && !couldHoldSwims(table, layout.match))
        throw new OtherKindOfFile(
            table.rows.length > 0 ? problem : `${problem} It has no rows under its header.`,
        );
    return {
        likeness: table.header.cells.map(headingKey).join(),
        sheet: { table, guess: layout.match },
        async read(options) {
            if (!layout.isKnown && !options.answers?.match) throw new MatchNeeded(problem);
            return readSheet(table, layout, options);
        },
    };
}

type Opener = typeof openSheet;

const openForm: Opener = (rows) => ({
    likeness: 'FORM',
    read: async (options) => readFormGoggles(rows, options),
});
const openSplits: Opener = (rows) => ({
    likeness: 'Garmin',
    read: async (options) => readSplits(rows, options),
});

function openerOf(head: readonly Row[]): Opener | null {
    if (head.some((row) => missingHeadings(row).length === 0)) return openSheet;
    return head.some(isFormHeader) ? openForm : splitColumnsOf(head) ? openSplits : null;
}

function cutOf(text: string): { separator: string; open: Opener } {
    const heads = new Map<string, Row[]>();
    for (const separator of SEPARATORS) {
        const head = firstRows(withQuotesAtStart(text, separator), separator, HEAD_ROWS);
        const open = openerOf(head);
        if (open) return { separator, open };
        heads.set(separator, head);
    }
    const [separator, head] = maxBy([...heads], ([, rows]) => tableScore(rows)) ?? [',', []];
    // Any other text is turned away by its first rows, however long it is.
    if (tableScore(head) < LEAST_SCORE)
        throw new OtherKindOfFile(specColumnsProblem(tableOf(head, HEAD_ROWS).header) ?? '');
    return { separator, open: openSheet };
}

/** Where a space follows every separator, Papa Parse would not see a value's opening quotation mark. */
function withQuotesAtStart(text: string, separator: string): string {
    const [, ...afterSeparators] = text.slice(0, text.indexOf('\n')).split(separator);
    const isSpaced = afterSeparators.length > 1 && afterSeparators.every((cell) => cell.startsWith(' '));
    return isSpaced ? text.replaceAll(`${separator} "`, `${separator}"`) : text;
}

export async function openCsv(fileText: string, options: ReadOptions): Promise<OpenedFile> {
    const text = fileText.replace(/\r\n?/g, '\n');
    const { separator, open } = cutOf(text.slice(0, HEAD_CHARACTERS));
    return open(await allRows(withQuotesAtStart(text, separator), separator, options.checkpoint), options);
}
