/** What is stored about Strava that is no secret: who is connected, the last sync, and the activities seen. */
import type { Checkpoint } from '../../models/checkpoint';
import type { StravaLink } from '../../models/strava';
import { deleteWorkouts } from './logChanges';
import { firstRow, type Sql } from './sql';

export function loadStravaLink(sql: Sql): Promise<StravaLink | null> {
    return firstRow(sql, 'SELECT athlete_id AS athleteId, last_sync_at AS lastSyncAt FROM strava_link');
}

/** Null disconnects. */
export async function saveStravaLink(sql: Sql, link: StravaLink | null): Promise<void> {
    await sql.runAsync('DELETE FROM strava_link', []);
    if (link) await sql.runAsync('INSERT INTO strava_link VALUES (?, ?)', [link.athleteId, link.lastSyncAt]);
}

/** An activity stays seen when its workout is deleted, so that the next sync doesn't bring it back. */
export async function markActivitiesSeen(sql: Sql, ids: readonly string[]): Promise<void> {
    await sql.runAsync('INSERT OR IGNORE INTO strava_activities SELECT value FROM json_each(?)', [
        JSON.stringify(ids),
    ]);
}

export async function loadSeenActivities(sql: Sql): Promise<string[]> {
    const rows = await sql.getAllAsync<{ id: string }>('SELECT id FROM strava_activities', []);
    return rows.map(({ id }) => id);
}

async function stravaWorkoutIds(sql: Sql): Promise<string[]> {
    const rows = await sql.getAllAsync<{ id: string }>("SELECT id FROM workouts WHERE source = 'strava'", []);
    return rows.map(({ id }) => id);
}

export async function countStravaWorkouts(sql: Sql): Promise<number> {
    return (await stravaWorkoutIds(sql)).length;
}

/** Removes everything that came from Strava, and says how many workouts that was. */
export async function removeStravaHistory(sql: Sql, checkpoint?: Checkpoint): Promise<number> {
    const ids = await stravaWorkoutIds(sql);
    await deleteWorkouts(sql, ids, checkpoint);
    await sql.runAsync('DELETE FROM strava_activities', []);
    return ids.length;
}
