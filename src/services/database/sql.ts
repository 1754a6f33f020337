/** The part of expo-sqlite that the app uses, and helpers for many rows at once. */
import { chunksOf } from '../../utils/lists';

export type SqlValue = string | number | null;

export interface Sql {
    execAsync(source: string): Promise<void>;
    runAsync(source: string, params: SqlValue[]): Promise<unknown>;
    getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

export interface Connection extends Sql {
    withTransactionAsync(task: () => Promise<void>): Promise<void>;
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

/** Every row has the same keys, which name the columns. */
export async function insertRows(
    sql: Sql,
    table: string,
    rows: readonly Record<string, SqlValue>[],
    onConflict = '',
): Promise<void> {
    const columns = Object.keys(rows[0] ?? {});
    const slots = `(${columns.map(() => '?').join()})`;
    for (const chunk of chunksOf(rows, ROWS_A_STATEMENT)) {
        const params: SqlValue[] = [];
        for (const row of chunk) params.push(...Object.values(row));
        const values = chunk.map(() => slots).join();
        await sql.runAsync(`INSERT INTO ${table} (${columns.join()}) VALUES ${values} ${onConflict}`, params);
    }
}
