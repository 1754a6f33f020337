/** Copies the readable rows of a damaged database into an empty one of the same format, all but its caches. */
import { zipObject } from 'es-toolkit/array';
import type { Checkpoint } from '../../models/checkpoint';
import { CACHE_TABLES } from '../database/cacheTables';
import { firstRow, insertSoundRows, type Sql } from '../database/sql';
import { unlessDamaged } from '../database/storageFaults';
import { readRows, type Row } from './readableRows';

/** Each table with the column that it is stored by, and before any that refers to it. */
const TABLES = `
    SELECT m.name, iif(wr, (SELECT name FROM pragma_table_info(m.name) WHERE pk = 1), 'rowid') AS key
    FROM sqlite_master AS m JOIN pragma_table_list(m.name)
    WHERE m.type = 'table' AND m.name NOT LIKE 'sqlite%' ORDER BY m.rowid`;

/** An index on JSON refuses a whole statement for one garbled row. */
async function insertWhatFits(sql: Sql, table: string, rows: readonly Row[]): Promise<void> {
    const isRefused = (await unlessDamaged(insertSoundRows(sql, table, rows))) === null;
    if (isRefused && rows.length > 1) for (const row of rows) await insertWhatFits(sql, table, [row]);
}

async function removeOrphans(sql: Sql, table: string): Promise<void> {
    const references = await sql.getAllAsync<{ table: string; from: string }>(
        'SELECT * FROM pragma_foreign_key_list(?)',
        [table],
    );
    for (const { table: parent, from } of references) {
        await sql.execAsync(
            `DELETE FROM ${table} WHERE ${from} IS NOT NULL AND ${from} NOT IN (SELECT id FROM ${parent})`,
        );
    }
}

/** Foreign keys must be off. Gives the tables that lost rows to the damage. */
export async function copyTables(damaged: Sql, fresh: Sql, checkpoint?: Checkpoint): Promise<Set<string>> {
    const all = await fresh.getAllAsync<{ name: string; key: string }>(TABLES, []);
    const tables = all.filter(({ name }) => !CACHE_TABLES.includes(name));
    const torn = new Set<string>();
    for (const [index, table] of tables.entries()) {
        const columns = await fresh.getAllAsync<{ name: string }>('SELECT name FROM pragma_table_info(?)', [
            table.name,
        ]);
        const names = columns.map(({ name }) => name);
        let read = 0;
        const isWhole = await readRows(damaged, table, async (rows) => {
            read += rows.length;
            // By position, as the damage may be in a column's name.
            await insertWhatFits(
                fresh,
                table.name,
                rows.map((row) => zipObject(names, Object.values(row))),
            );
            await checkpoint?.(index / tables.length);
        });
        const kept = await firstRow<{ count: number }>(fresh, `SELECT COUNT(*) AS count FROM ${table.name}`);
        if (!isWhole || kept?.count !== read) torn.add(table.name);
    }
    for (const { name } of tables) await removeOrphans(fresh, name);
    return torn;
}
