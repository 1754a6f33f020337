/** Reads what a damaged table still holds, stepping over the pages that SQLite refuses. */
import type { Sql, SqlValue } from '../database/sql';
import { unlessDamaged } from '../database/storageFaults';

export type Row = Record<string, SqlValue>;

const ROWS_A_READ = 2048;
const LONGEST_LEAP = 2 ** 31;

/**
 * Reads in the order of `key`, which the table is stored by, so that no index is needed. At damage it slows to a
 * row at a time, then leaps ever further until it finds a key from which it can go on. Says if all was readable.
 */
export async function readRows(
    sql: Sql,
    { name, key }: { name: string; key: string },
    onRows: (rows: Row[]) => Promise<void>,
): Promise<boolean> {
    const rowsFrom = (from: SqlValue, count: number, passed = 0) =>
        unlessDamaged(
            sql.getAllAsync<Row & { _key: SqlValue }>(
                `SELECT ${key} AS _key, * FROM ${name} WHERE ${key} >= ? ORDER BY ${key} LIMIT ? OFFSET ?`,
                [from, count, passed],
            ),
        );

    async function keyAfterDamage(damaged: number): Promise<number | null> {
        for (let leap = 1; leap < LONGEST_LEAP; leap *= 2) {
            if (await rowsFrom(damaged + leap, 1))
                return leap === 1 ? damaged + 1 : keyAfterDamage(damaged + leap / 2);
        }
        return null;
    }

    // Rows may share a key, as a lap's lengths do: `passed` counts those of `from` that are already read.
    let from: SqlValue = -1;
    let passed = 0;
    let count = ROWS_A_READ;
    let isWhole = true;
    while (from !== null) {
        const rows: (Row & { _key: SqlValue })[] | null = await rowsFrom(from, count, passed);
        const last: SqlValue = rows?.at(-1)?._key ?? null;
        // A garbled key that is out of order would lead back over the same rows for ever.
        if (rows && !(last !== null && last < from)) {
            await onRows(rows.map(({ _key, ...row }) => row));
            passed = (last === from ? passed : 0) + rows.filter(({ _key }) => _key === last).length;
            from = rows.length < count ? null : last;
            count = Math.min(count * 2, ROWS_A_READ);
        } else if (count > 1) {
            count = 1;
        } else {
            isWhole = false;
            from = typeof from === 'number' ? await keyAfterDamage(from) : null;
            passed = 0;
        }
    }
    return isWhole;
}
