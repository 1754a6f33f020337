/** A sheet's cells by what their columns hold. */
import { memoize } from 'es-toolkit/function';
import type { ColumnMatch, Field, FieldUnit } from '../../../models/columnMatch';
import type { Problem } from '../../../models/validation';
import { isBlank } from '../csv/numbers';
import { badCell, type BadRow, cellOf, type Row } from '../csv/table';

export const columnNameOf = (header: Row, column: number) => cellOf(header, column) || `Column ${column + 1}`;

export class MatchedCells {
    private readonly columns: Partial<Record<Field, number[]>> = {};
    readonly units: Partial<Record<Field, FieldUnit>> = {};

    constructor(
        readonly header: Row,
        readonly match: ColumnMatch,
    ) {
        match.columns.forEach((use, column) => {
            if (!use) return;
            (this.columns[use.field] ??= []).push(column);
            this.units[use.field] ??= use.unit;
        });
    }

    has(field: Field): boolean {
        return this.columns[field] !== undefined;
    }

    /** Empty where there is no such column, or its cell stands for nothing. */
    text(row: Row, field: Field): string {
        const columns = this.columns[field];
        if (!columns) return '';
        const text =
            columns.length === 1
                ? cellOf(row, columns[0] ?? -1)
                : columns
                      .map((column) => cellOf(row, column))
                      .join(' ')
                      .trim();
        return isBlank(text) ? '' : text;
    }

    /** Works something out once for each different way in which these fields are filled. Most rows repeat another's. */
    remembering<T>(fields: readonly Field[], workOut: (row: Row) => T): (row: Row) => T {
        const columns = fields.flatMap((field) => this.columns[field] ?? []);
        const getCacheKey = ({ asWritten }: Row) => columns.map((column) => asWritten[column]).join('\0');
        return memoize(workOut, { getCacheKey });
    }

    /** The filled cells of a figure, which may be in parts, such as minutes and seconds. */
    parts(row: Row, field: Field): { text: string; unit: FieldUnit | undefined }[] {
        const parts = [];
        for (const column of this.columns[field] ?? []) {
            const text = cellOf(row, column);
            if (!isBlank(text)) parts.push({ text, unit: this.match.columns[column]?.unit });
        }
        return parts;
    }

    /** Only a note in the last column may run over, when it was typed with a separator in it. */
    isTooWide(row: Row): boolean {
        const { columns } = this.match;
        if (row.cells.length <= columns.length || !row.cells.slice(columns.length).some(Boolean))
            return false;
        return !(columns.at(-1)?.field === 'note' && /[^\d\s.,:]/.test(cellOf(row, columns.length - 1)));
    }

    /** The swimmer's own words, untouched. */
    note(row: Row): string {
        const last = this.match.columns.length - 1;
        const wordsIn = (column: number) =>
            row.asWritten
                .slice(column, column < last ? column + 1 : undefined)
                .filter(Boolean)
                .join();
        return this.columns.note?.flatMap((column) => wordsIn(column).trim() || []).join('\n') ?? '';
    }

    headingOf(field: Field): string {
        return this.columns[field]?.map((column) => columnNameOf(this.header, column)).join(', ') ?? field;
    }

    /** Gives the value back, or refuses its cell: as `unreadable` if it is NaN. */
    checked(
        row: Row,
        field: Field,
        value: number,
        unreadable: string,
        problemOf: (value: number) => Problem,
    ): number {
        const problem = Number.isNaN(value) ? unreadable : problemOf(value);
        if (problem) throw this.refusal(row, field, problem);
        return value;
    }

    refusal(row: Row, field: Field, reason: string, value?: string): BadRow {
        const written = this.columns[field]
            ?.map((column) => cellOf(row, column))
            .join(' ')
            .trim();
        return badCell(row, this.headingOf(field), value ?? written ?? '', reason);
    }
}
