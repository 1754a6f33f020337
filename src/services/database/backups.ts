/** What backups need of the database: every swim in turn, and when the last backup was made. */
import { chunk } from 'es-toolkit/array';
import type { BackupStatus, SwimCounts } from '../../models/backup';
import type { Checkpoint } from '../../models/checkpoint';
import type { Workout } from '../../models/swim';
import { loadWorkouts } from './loadWorkouts';
import { firstRow, insertRows, type Sql } from './sql';

const SWIMS_A_PAGE = 40;

/** Oldest first. One index holds all of this, so it can often be read for swims that are damaged. */
export function listSwims(sql: Sql): Promise<Pick<Workout, 'id' | 'startAt'>[]> {
    return sql.getAllAsync('SELECT id, start_at AS startAt FROM workouts ORDER BY start_at, id', []);
}

/** Gives all the workouts, oldest first and a page at a time. */
export async function forEachPage(
    sql: Sql,
    onPage: (workouts: Workout[]) => void,
    checkpoint?: Checkpoint,
): Promise<void> {
    const pages = chunk(
        (await listSwims(sql)).map(({ id }) => id),
        SWIMS_A_PAGE,
    );
    for (const [index, ids] of pages.entries()) {
        const workouts = await loadWorkouts(sql, ids);
        onPage(workouts.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)));
        await checkpoint?.((index + 1) / pages.length);
    }
}

export async function countSwims(sql: Sql): Promise<SwimCounts> {
    const counts = await firstRow<SwimCounts>(
        sql,
        'SELECT COUNT(*) AS total, total(updated_at > (SELECT made_at FROM last_backup)) AS newer FROM workouts',
    );
    return counts ?? { total: 0, newer: 0 };
}

export async function loadBackupStatus(sql: Sql): Promise<BackupStatus> {
    const last = await firstRow<{ made_at: number }>(sql, 'SELECT made_at FROM last_backup');
    // Word for word the condition of the index workouts_by_hand, or SQLite would read every swim.
    const atRisk = await firstRow<{ count: number }>(
        sql,
        `SELECT COUNT(*) AS count FROM workouts
        WHERE updated_at > ? AND (source = 'manual' OR recorded IS NOT NULL OR updated_at <> created_at)`,
        [last?.made_at ?? -1],
    );
    return { lastMadeAt: last?.made_at ?? null, swimsAtRisk: atRisk?.count ?? 0 };
}

export async function noteBackup(sql: Sql, madeAt: number): Promise<void> {
    await sql.runAsync('REPLACE INTO last_backup VALUES (1, ?)', [madeAt]);
}

/** The swims from the first format whose clock time may be hours out, which the duplicate rule allows for. */
export async function loadUnknownZones(sql: Sql): Promise<string[]> {
    const rows = await sql.getAllAsync<{ id: string }>('SELECT external_id AS id FROM unknown_zones', []);
    return rows.map(({ id }) => id);
}

export function addUnknownZones(sql: Sql, externalIds: readonly string[]): Promise<void> {
    return insertRows(
        sql,
        'unknown_zones',
        externalIds.map((id) => ({ external_id: id })),
    );
}
