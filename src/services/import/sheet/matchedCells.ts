/** A sheet's cells by what their columns hold. */
import type { ColumnMatch, Field, FieldUnit } from '../../../models/columnMatch';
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

    /** The filled cells of a figure, which may be in parts, such as minutes and seconds. */
    parts(row: Row, field: Field): { text: string; unit: FieldUnit | undefined }[] {
        const parts = [];
        for (const column of this.columns[field] ?? []) {
            const text = cellOf(row, column);
            if (!isBlank(text)) parts.push({ text, unit: this.match.columns[column]?.unit });
        }
        return parts;
    }

    /** A note in the last column runs over when it was typed with a separator in it. */
    endsInNote(row: Row): boolean {
        const { columns } = this.match;
        return columns.at(-1)?.field === 'note' && /[^\d\s.,:]/.test(cellOf(row, columns.length - 1));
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

    refusal(row: Row, field: Field, reason: string, value?: string): BadRow {
        const written = this.columns[field]
            ?.map((column) => cellOf(row, column))
            .join(' ')
            .trim();
        return badCell(row, this.headingOf(field), value ?? written ?? '', reason);
    }
}
