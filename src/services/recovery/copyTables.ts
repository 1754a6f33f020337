/** Copies the readable rows of a damaged database into an empty one of the same format, all but its caches. */
import type { Checkpoint } from '../../models/checkpoint';
import { CACHE_TABLES } from '../database/cacheTables';
import { firstRow, insertSoundRows, type Sql } from '../database/sql';
import { readRows } from './readableRows';

/** Each table with the column that it is stored by, and before any that refers to it. */
const TABLES = `
    SELECT m.name, iif(wr, (SELECT name FROM pragma_table_info(m.name) WHERE pk = 1), 'rowid') AS key
    FROM sqlite_master AS m JOIN pragma_table_list(m.name)
    WHERE m.type = 'table' AND m.name NOT LIKE 'sqlite%' ORDER BY m.rowid`;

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
        let read = 0;
        const isWhole = await readRows(damaged, table, async (rows) => {
            read += rows.length;
            await insertSoundRows(fresh, table.name, rows);
            await checkpoint?.(index / tables.length);
        });
        const kept = await firstRow<{ count: number }>(fresh, `SELECT COUNT(*) AS count FROM ${table.name}`);
        if (!isWhole || kept?.count !== read) torn.add(table.name);
    }
    for (const { name } of tables) await removeOrphans(fresh, name);
    return torn;
}
