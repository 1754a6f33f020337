/** Checks incoming swims against the stored ones. */
import { markDuplicates, SAME_START_MS, type SwimIdentity } from '../../analysis/duplicates/duplicates';
import { IN_LIST, type Sql } from './sql';

const IDENTITY = `start_at AS startAt, external_id AS externalId, metres, recorded_metres AS recordedMetres,
    pool_length * metres / distance AS poolMetres`;

export async function findDuplicates(sql: Sql, incoming: readonly SwimIdentity[]): Promise<boolean[]> {
    const candidates = await sql.getAllAsync<SwimIdentity>(
        `SELECT ${IDENTITY} FROM json_each(?) CROSS JOIN workouts ON start_at BETWEEN value - ? AND value + ?
        UNION SELECT ${IDENTITY} FROM workouts WHERE external_id ${IN_LIST}`,
        [
            JSON.stringify(incoming.map(({ startAt }) => startAt)),
            SAME_START_MS,
            SAME_START_MS,
            JSON.stringify(incoming.map(({ externalId }) => externalId)),
        ],
    );
    return markDuplicates(incoming, candidates);
}
