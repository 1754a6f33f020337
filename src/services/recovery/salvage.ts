/** Saves what a damaged database still holds into an empty one, and works out its caches afresh. */
import { chunk } from 'es-toolkit/array';
import type { Losses } from '../../models/backup';
import type { Checkpoint } from '../../models/checkpoint';
import type { Pool } from '../../models/swim';
import { workoutSchema } from '../../models/swimSchema';
import { partOf } from '../../utils/checkpoints';
import { SHELVES } from '../backup/belongings';
import { listSwims } from '../database/backups';
import { prepare } from '../database/database';
import { loadWorkouts } from '../database/loadWorkouts';
import { formatOf, migrate } from '../database/migrate';
import { loadProfile, rebuildAnalyses, saveProfile } from '../database/profile';
import { type Connection, firstRow, inTransaction, type Sql } from '../database/sql';
import { unlessDamaged } from '../database/storageFaults';
import { copyTables } from './copyTables';

const SWIMS_AT_A_TIME = 64;

/** A swim that lost laps would show wrong figures, so it goes. A lap that lost lengths keeps its own. */
const REMOVE_PARTS_OF_SWIMS = `
    DELETE FROM workouts
    WHERE abs(moving_sec - (SELECT total(time_sec) FROM laps WHERE workout_id = workouts.id)) > 0.01;
    DELETE FROM lengths WHERE lap_id IN (
        SELECT id FROM laps WHERE length_count <> (SELECT COUNT(*) FROM lengths WHERE lap_id = laps.id)
    )`;

async function removeGarbled(sql: Sql, ids: readonly string[]): Promise<void> {
    const checked = loadWorkouts(sql, ids).then((swims) => swims.map((swim) => workoutSchema.parse(swim)));
    if (await unlessDamaged(checked)) return;
    if (ids.length === 1) await sql.runAsync('DELETE FROM workouts WHERE id = ?', [...ids]);
    else for (const id of ids) await removeGarbled(sql, [id]);
}

/** What is garbled goes, as it would stop its screen from opening. */
async function namesOfLost(sql: Sql, torn: ReadonlySet<string>): Promise<string[]> {
    const names = [];
    for (const { name, table, load } of Object.values(SHELVES)) {
        const isReadable = await unlessDamaged(load(sql).then(() => true));
        if (!isReadable) await sql.execAsync(`DELETE FROM ${table}`);
        if (!isReadable || torn.has(table)) names.push(name);
    }
    return names;
}

/** Swims can't be analysed without a profile, so a lost one is made again from the latest swim. */
async function ensureProfile(sql: Sql): Promise<void> {
    if (await loadProfile(sql)) return;
    const latest = await firstRow<Pool & { savedAt: number }>(
        sql,
        'SELECT pool_length AS length, unit, created_at AS savedAt FROM workouts ORDER BY start_at DESC LIMIT 1',
    );
    if (!latest) return;
    const { savedAt, ...pool } = latest;
    await saveProfile(sql, { pool, unit: pool.unit, manualPaceSecPer100M: null }, savedAt);
}

async function copyOut(damaged: Connection, fresh: Connection, checkpoint?: Checkpoint) {
    // With this on, SQLite reads a file that is cut off, or whose list of tables is damaged.
    await damaged.execAsync('PRAGMA writable_schema = ON');
    try {
        await migrate(fresh, (await unlessDamaged(formatOf(damaged))) || undefined);
        const torn = await inTransaction(fresh, (sql) => copyTables(damaged, sql, checkpoint));
        return { torn, listed: await unlessDamaged(listSwims(damaged)) };
    } finally {
        await damaged.execAsync('PRAGMA writable_schema = OFF');
    }
}

/** Null when nothing was lost but caches. The damaged database is only read. */
export async function salvage(
    damaged: Connection,
    fresh: Connection,
    checkpoint: Checkpoint,
): Promise<Losses | null> {
    const { torn, listed } = await copyOut(damaged, fresh, partOf(checkpoint, 0, 0.3));
    const copied = await listSwims(fresh);

    await prepare(fresh);
    return inTransaction(fresh, async (sql) => {
        await sql.execAsync(REMOVE_PARTS_OF_SWIMS);
        const pages = chunk(copied, SWIMS_AT_A_TIME);
        for (const [index, page] of pages.entries()) {
            await removeGarbled(
                sql,
                page.map(({ id }) => id),
            );
            await checkpoint(0.3 + (0.2 * index) / pages.length);
        }
        const others = await namesOfLost(sql, torn);
        if (torn.has('lengths')) others.push('The lengths of some laps');
        await ensureProfile(sql);
        await rebuildAnalyses(sql, partOf(checkpoint, 0.5, 1));

        const saved = new Set((await listSwims(sql)).map(({ id }) => id));
        const known = torn.has('workouts') ? listed : copied;
        const lostStarts = known && known.filter(({ id }) => !saved.has(id)).map(({ startAt }) => startAt);
        return lostStarts?.length === 0 && others.length === 0
            ? null
            : { savedSwims: saved.size, lostStarts, others };
    });
}
