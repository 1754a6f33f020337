/** Finds a CSV's separator and header, and hands its rows to the reader that knows them. */
import type { FileReading, ReadOptions } from '../../../models/fileReading';
import { partOf } from '../../../utils/checkpoints';
import { formGoggles } from './formGoggles';
import { garminSplits } from './garminSplits';
import { missingColumns } from './lapColumns';
import { lapLog } from './lapLog';
import { allRows, firstRows, type Row } from './table';

const READERS = [lapLog, formGoggles, garminSplits];
const SEPARATORS = [',', ';', '\t', '|'];

/** How far down a header is looked for. */
const HEAD_ROWS = 60;

export async function readCsv(fileText: string, options: ReadOptions): Promise<FileReading> {
    const text = fileText.normalize('NFKC').replace(/\r\n?/g, '\n');
    const tried: Row[] = [];
    for (const separator of SEPARATORS) {
        const head = firstRows(text, separator, HEAD_ROWS);
        tried.push(...head);
        for (const reader of READERS) {
            const at = head.findIndex((row, index) => reader.isHeader(row, head.slice(index + 1)));
            const header = head[at];
            if (!header) continue;

            const rows = await allRows(text, separator, partOf(options.checkpoint, 0, 0.4));
            const table = { header, rows: rows.slice(at + 1) };
            return reader.read(table, { ...options, checkpoint: partOf(options.checkpoint, 0.4, 1) });
        }
    }
    throw missingColumns(tried);
}
