/** Real SQLite for tests, behind the same few calls that the app makes of expo-sqlite. */
import { attempt } from 'es-toolkit/util';
import initSqlJs from 'sql.js';
import { Database } from '../src/services/database/database';
import { saveProfile } from '../src/services/database/profile';
import { day, PROFILE } from './swims';

export const NOW = day(400);

/** `onStatement` runs before each statement, and can throw to fail it. */
export async function openSqlite(bytes?) {
    const sqlite = new (await initSqlJs()).Database(bytes && new Uint8Array(bytes));
    const connection = {
        onStatement: (_source) => {},
        /** Closes and reopens the file, as a restart would. */
        fileBytes: () => sqlite.export(),
        async execAsync(source) {
            for (const statement of source.split(';').filter((part) => part.trim())) {
                connection.onStatement(statement);
                sqlite.run(statement);
            }
        },
        runAsync: (source, params) => connection.getAllAsync(source, params),
        async getAllAsync(source, params = []) {
            connection.onStatement(source);
            const [{ columns, values } = { columns: [], values: [] }] = sqlite.exec(source, params);
            return values.map((row) =>
                Object.fromEntries(columns.map((column, index) => [column, row[index]])),
            );
        },
        async isInTransactionAsync() {
            const [alreadyBegun] = attempt(() => sqlite.run('BEGIN; ROLLBACK'));
            return alreadyBegun !== null;
        },
        /** Every row of every table, and the schema's version. */
        dump() {
            const tables =
                sqlite.exec("SELECT name FROM sqlite_master WHERE type = 'table'")[0]?.values.flat() ?? [];
            const rowsOf = (table) => sqlite.exec(`SELECT * FROM ${table}`)[0]?.values ?? [];
            return Object.fromEntries(
                [...tables, 'pragma_user_version'].map((table) => [table, rowsOf(table)]),
            );
        },
    };
    return connection;
}

/** A database as it is straight after onboarding. */
export async function openLog(profile = PROFILE) {
    const connection = await openSqlite();
    const database = await Database.open(connection);
    await database.write((sql) => saveProfile(sql, profile, NOW));
    return { connection, database };
}

/** The database's files, in memory. `connections` holds those that exist. */
export async function memoryFiles(logBytes?) {
    const connections = { log: await openSqlite(logBytes) };
    return {
        connections,
        open: async (slot) => (connections[slot] ??= await openSqlite()),
        remove: async (slot) => void delete connections[slot],
        copy: async (from, to) => void (connections[to] = await openSqlite(connections[from].fileBytes())),
        bytes: async (slot) => connections[slot].fileBytes(),
    };
}

/** Fails the first statement, then the second, and so on until the action gets through. */
export async function expectAllOrNothing(connection, action) {
    const before = connection.dump();
    for (let failing = 0; ; failing++) {
        let statements = 0;
        connection.onStatement = () => {
            if (statements++ === failing) throw new Error('interrupted');
        };
        const [outcome] = await Promise.allSettled([action()]);
        if (statements <= failing) break;
        expect(outcome.reason.message).toBe('interrupted');
        expect(connection.dump()).toEqual(before);
    }
    connection.onStatement = () => {};
    expect(connection.dump()).not.toEqual(before);
}

export function memoryStore() {
    const items = new Map();
    return {
        items,
        getItem: async (key) => items.get(key) ?? null,
        setItem: async (key, value) => void items.set(key, value),
        removeItem: async (key) => void items.delete(key),
    };
}
