/** A file whose bytes have been decoded, and which can be read again whenever the swimmer answers a question. */
import type { ColumnMatch } from '../../models/columnMatch';
import type { FileReading, ReadOptions } from '../../models/fileReading';
import type { Table } from './csv/table';

export interface OpenedFile {
    /** The same for files that raise the same questions. For a sheet it is the header, by which a match is remembered. */
    likeness: string;
    /** Where it has columns to match. */
    sheet?: { table: Table; guess: ColumnMatch };
    read(options: ReadOptions): Promise<FileReading>;
}

export type OpenedSheet = Required<OpenedFile>;

export const isSheet = (opened: OpenedFile | null): opened is OpenedSheet => opened?.sheet !== undefined;
