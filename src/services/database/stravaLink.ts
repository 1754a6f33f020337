/** What is stored about Strava that is no secret: who is connected, the last sync, and the activities seen. */
import type { Checkpoint } from '../../models/checkpoint';
import { deleteWorkouts } from './logChanges';
import { firstRow, IN_LIST, type Sql } from './sql';

export interface StravaLink {
    athleteId: string;
    lastSyncAt: number | null;
}

export function loadStravaLink(sql: Sql): Promise<StravaLink | null> {
    return firstRow(sql, 'SELECT athlete_id AS athleteId, last_sync_at AS lastSyncAt FROM strava_link');
}

/** Null disconnects. */
export async function saveStravaLink(sql: Sql, link: StravaLink | null): Promise<void> {
    await sql.runAsync('DELETE FROM strava_link', []);
    if (link) await sql.runAsync('INSERT INTO strava_link VALUES (?, ?)', [link.athleteId, link.lastSyncAt]);
}

/** An activity stays seen when its workout is deleted, so that the next sync doesn't bring it back. */
export async function markActivitySeen(sql: Sql, id: string): Promise<void> {
    await sql.runAsync('INSERT OR IGNORE INTO strava_activities VALUES (?)', [id]);
}

export async function seenActivities(sql: Sql, ids: readonly string[]): Promise<Set<string>> {
    const rows = await sql.getAllAsync<{ id: string }>(
        `SELECT id FROM strava_activities WHERE id ${IN_LIST}`,
        [JSON.stringify(ids)],
    );
    return new Set(rows.map(({ id }) => id));
}

export async function hasStravaHistory(sql: Sql): Promise<boolean> {
    return (await firstRow(sql, 'SELECT 1 FROM strava_activities LIMIT 1')) !== null;
}

/** Removes everything that came from Strava, and says how many workouts that was. */
export async function removeStravaHistory(sql: Sql, checkpoint?: Checkpoint): Promise<number> {
    const rows = await sql.getAllAsync<{ id: string }>("SELECT id FROM workouts WHERE source = 'strava'", []);
    await deleteWorkouts(
        sql,
        rows.map(({ id }) => id),
        checkpoint,
    );
    await sql.runAsync('DELETE FROM strava_activities', []);
    return rows.length;
}
