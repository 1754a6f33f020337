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

    /** The swimmer's own words, untouched. */
    asWritten(row: Row, field: Field): string {
        return this.columns[field]?.flatMap((column) => row.asWritten[column]?.trim() || []).join('\n') ?? '';
    }

    refusal(row: Row, field: Field, reason: string, value?: string): BadRow {
        const [column] = this.columns[field] ?? [];
        if (column === undefined) return badCell(row, field, '', reason);
        return badCell(row, columnNameOf(this.header, column), value ?? cellOf(row, column), reason);
    }
}
