/** Brings a database up to the current schema, all the way or not at all. */
import { Refusal } from '../../models/errors';
import { MIGRATIONS } from './migrations';
import { type Connection, firstRow, type Sql } from './sql';

const FROM_A_NEWER_VERSION =
    'Your swims were saved by a newer version of Lanenote. Update the app to open them. Nothing has been changed.';

async function dropTables(sql: Sql): Promise<void> {
    // Newest first, so that no table goes before those that refer to it.
    const tables = await sql.getAllAsync<{ name: string }>(
        "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rowid DESC",
        [],
    );
    for (const { name } of tables) await sql.execAsync(`DROP TABLE "${name}"`);
}

export async function migrate(connection: Connection, { afresh = false } = {}): Promise<void> {
    const stored = await firstRow<{ user_version: number }>(connection, 'PRAGMA user_version');
    const version = afresh ? 0 : (stored?.user_version ?? 0);
    if (version > MIGRATIONS.length) throw new Refusal(FROM_A_NEWER_VERSION);
    if (version === MIGRATIONS.length) return;

    await connection.withTransactionAsync(async () => {
        if (afresh) await dropTables(connection);
        for (const step of MIGRATIONS.slice(version).flat()) {
            await (typeof step === 'string' ? connection.execAsync(step) : step(connection));
        }
        await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
}
