/** The part of expo-sqlite that the app uses, and helpers for many rows at once. */
import { chunk } from 'es-toolkit/array';

export type SqlValue = string | number | null;

export interface Sql {
    execAsync(source: string): Promise<void>;
    runAsync(source: string, params: SqlValue[]): Promise<unknown>;
    getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

export interface Connection extends Sql {
    isInTransactionAsync(): Promise<boolean>;
}

/** The steps from one format to the next: SQL, or a function where stored JSON changes shape. */
export type Migration = readonly (string | ((sql: Sql) => Promise<void>))[];

/** A statement costs far more than a row does. */
const ROWS_A_STATEMENT = 500;

/** Matches any item of a list that is bound as one JSON parameter. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export async function firstRow<Row>(sql: Sql, source: string, params: SqlValue[] = []): Promise<Row | null> {
    return (await sql.getAllAsync<Row>(source, params))[0] ?? null;
}

export async function inTransaction<T>(connection: Connection, work: (sql: Sql) => Promise<T>): Promise<T> {
    await connection.execAsync('BEGIN');
    try {
        const result = await work(connection);
        await connection.execAsync('COMMIT');
        return result;
    } catch (error) {
        // Full storage ends the transaction: SQLite rolls it back, or in a browser leaves a COMMIT half done.
        // A bare ROLLBACK would then fail and hide the cause, and without one the next write would finish that COMMIT.
        await connection.execAsync(
            (await connection.isInTransactionAsync()) ? 'ROLLBACK' : 'BEGIN; ROLLBACK',
        );
        throw error;
    }
}

/** Every row has the same keys, which name the columns. */
type Rows = readonly Record<string, SqlValue>[];

async function inBatches(sql: Sql, insertInto: string, rows: Rows, onConflict = ''): Promise<void> {
    const columns = Object.keys(rows[0] ?? {});
    const slots = `(${columns.map(() => '?').join()})`;
    for (const batch of chunk(rows, ROWS_A_STATEMENT)) {
        const params: SqlValue[] = [];
        for (const row of batch) params.push(...Object.values(row));
        const values = batch.map(() => slots).join();
        await sql.runAsync(`${insertInto} (${columns.join()}) VALUES ${values} ${onConflict}`, params);
    }
}

export function insertRows(sql: Sql, table: string, rows: Rows, onConflict?: string): Promise<void> {
    return inBatches(sql, `INSERT INTO ${table}`, rows, onConflict);
}

/** Leaves out the rows that break a constraint. */
export function insertSoundRows(sql: Sql, table: string, rows: Rows): Promise<void> {
    return inBatches(sql, `INSERT OR IGNORE INTO ${table}`, rows);
}
