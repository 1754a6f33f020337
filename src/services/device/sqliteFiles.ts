/** The database's files, through expo-sqlite. */
import { File } from 'expo-file-system';
import {
    backupDatabaseAsync,
    deleteDatabaseAsync,
    openDatabaseAsync,
    type SQLiteDatabase,
} from 'expo-sqlite';
import { Platform } from 'react-native';
import type { SqlValue } from '../database/sql';
import type { DatabaseFiles, Slot } from '../database/storedDatabase';

/** In a browser the library's own `getAllAsync` reports every failure as "Error finalizing statement". */
async function rowsOf<Row>(database: SQLiteDatabase, source: string, params: SqlValue[]): Promise<Row[]> {
    const statement = await database.prepareAsync(source);
    let rows;
    try {
        rows = await (await statement.executeAsync<Row>(params)).getAllAsync();
    } catch (cause) {
        // Finalizing a statement that failed frees it, and fails again for the same cause.
        await Promise.allSettled([statement.finalizeAsync()]);
        throw cause;
    }
    await statement.finalizeAsync();
    return rows;
}

export function sqliteFiles(logName: string): DatabaseFiles {
    const names: Record<Slot, string> = { log: logName, spare: `spare-${logName}` };
    const opened = new Map<Slot, SQLiteDatabase>();

    /** On Android, two handles to one file share a connection, which closes when either is collected. */
    async function openOnce(slot: Slot): Promise<SQLiteDatabase> {
        const database = opened.get(slot) ?? (await openDatabaseAsync(names[slot]));
        opened.set(slot, database);
        return database;
    }

    return {
        async open(slot) {
            const database = await openOnce(slot);
            return {
                execAsync: (source) => database.execAsync(source),
                runAsync: (source, params) => rowsOf(database, source, params),
                getAllAsync: (source, params) => rowsOf(database, source, params),
                isInTransactionAsync: () => database.isInTransactionAsync(),
            };
        },

        async remove(slot) {
            const database = opened.get(slot);
            opened.delete(slot);
            await database?.closeAsync();
            await deleteDatabaseAsync(names[slot]).catch((error: unknown) => {
                if (!/not found/.test(String(error))) throw error;
            });
        },

        async copy(from, to) {
            await backupDatabaseAsync({
                sourceDatabase: await openOnce(from),
                destDatabase: await openOnce(to),
            });
        },

        async bytes(slot) {
            const database = await openOnce(slot);
            if (Platform.OS === 'web') return new Uint8Array(await database.serializeAsync());
            return new File(`file://${encodeURI(database.databasePath)}`).bytes();
        },
    };
}
