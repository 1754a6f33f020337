/** A database in memory that holds the sample season, so that it never mixes with a real log. */
import { openDatabaseAsync } from 'expo-sqlite';
import { Database } from '../../src/services/database/database';
import type { Connection } from '../../src/services/database/sql';
import { addSampleSeason } from './season';

export async function openSeasonDatabase(): Promise<Connection> {
    const now = Date.now();
    const connection = await openDatabaseAsync(':memory:', { useNewConnection: true });
    const database = await Database.open(connection);
    await database.write((sql) => addSampleSeason(sql, now));
    return connection;
}
