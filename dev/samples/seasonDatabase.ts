/** A database in memory that holds the sample season, so that it never mixes with a real log. */
import { openDatabaseAsync } from 'expo-sqlite';
import { Database } from '../../src/services/database/database';
import { saveGoal } from '../../src/services/database/goals';
import { addSwims } from '../../src/services/database/logChanges';
import { saveProfile } from '../../src/services/database/profile';
import type { Connection } from '../../src/services/database/sql';
import { generateSwims, HOME_POOL } from './generateSwims';

export async function openSeasonDatabase(): Promise<Connection> {
    const now = Date.now();
    const connection = await openDatabaseAsync(':memory:', { useNewConnection: true });
    const database = await Database.open(connection);
    await database.write(async (sql) => {
        await saveProfile(sql, { pool: HOME_POOL, unit: 'm', manualPaceSecPer100M: null }, now);
        await saveGoal(sql, { type: 'distance', target: 8000 }, now);
        await addSwims(sql, generateSwims({ count: 76, days: 182, endAt: now, seed: 11 }), now);
    });
    return connection;
}
