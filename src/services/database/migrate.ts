/** Brings a database up to the current schema, all the way or not at all. */
import { Refusal } from '../../models/errors';
import { MIGRATIONS } from './migrations';
import { type Connection, firstRow, inTransaction, type Sql } from './sql';

const FROM_A_NEWER_VERSION =
    'Your swims were saved by a newer version of Lanenote. Update the app to open them. Nothing has been changed.';

/** 0 for an empty file. */
export async function formatOf(sql: Sql): Promise<number> {
    return (await firstRow<{ user_version: number }>(sql, 'PRAGMA user_version'))?.user_version ?? 0;
}

export async function migrate(connection: Connection, toFormat = MIGRATIONS.length): Promise<void> {
    const format = await formatOf(connection);
    if (Math.max(format, toFormat) > MIGRATIONS.length) throw new Refusal(FROM_A_NEWER_VERSION);
    if (format === toFormat) return;

    await inTransaction(connection, async (sql) => {
        for (const step of MIGRATIONS.slice(format, toFormat).flat()) {
            await (typeof step === 'string' ? sql.execAsync(step) : step(sql));
        }
        await sql.execAsync(`PRAGMA user_version = ${toFormat}`);
    });
}
