/** Logs to ask questions of, on real SQLite. */
import { addSwims } from '../src/services/database/logChanges';
import { openLog } from './sqlite';
import { swimOf } from './swims';

/** "2025-03-23" as a day. */
export const dayOf = (date) => Date.parse(date) / 86_400_000;

export const swimOn = (date, laps, rest = {}) =>
    swimOf(laps, { startAt: Date.parse(`${date}T07:00Z`), ...rest });

export const FAR_FUTURE = Date.UTC(2040, 0);

/** Gives the connection, and the swims' ids in the order given. */
export async function logOf(swims) {
    const { database, connection } = await openLog();
    return { sql: connection, ids: await database.write((sql) => addSwims(sql, swims, FAR_FUTURE)) };
}
