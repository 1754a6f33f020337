/** Brings new swims in from Strava. Each is saved as it arrives, so a sync that is cut short loses nothing. */
import type { Checkpoint } from '../../models/checkpoint';
import { Cancelled } from '../../models/errors';
import type { Pool } from '../../models/swim';
import { recordingProblem, startProblem } from '../../models/validation';
import { DAY_MS } from '../../utils/dates';
import { formatCount } from '../../utils/format';
import type { Database } from '../database/database';
import { findDuplicates } from '../database/duplicates';
import { addSwims } from '../database/logChanges';
import { loadStravaLink, markActivitySeen, saveStravaLink, seenActivities } from '../database/stravaLink';
import { activityIdentity, isOpenWater, swimOfActivity } from './activities';
import type { StravaClient } from './client';
import { StravaFailure } from './failures';
import { idOf, type StravaSwim } from './replies';

/** Strava filters on when a swim started, and swims are often uploaded days later. */
const LATE_UPLOAD_MS = 30 * DAY_MS;

type Outcome = 'added' | 'duplicate' | 'openWater' | 'noDistance' | 'unreadable';

export interface SyncResult {
    counts: Record<Outcome, number>;
    /** What stopped it early, if anything did. */
    failure: StravaFailure | null;
}

export interface SyncJob {
    client: StravaClient;
    database: Database;
    usualPool: Pool;
    now(): number;
    checkpoint?: Checkpoint;
}

async function bringIn(
    activity: StravaSwim,
    { client, database, usualPool, now }: SyncJob,
): Promise<Outcome> {
    const id = idOf(activity);
    if (activity.distance === 0) return 'noDistance';
    if (isOpenWater(activity, usualPool)) return 'openWater';

    const [isDuplicate] = await database.read((sql) =>
        findDuplicates(sql, [activityIdentity(activity, usualPool)]),
    );
    if (isDuplicate) {
        await database.write((sql) => markActivitySeen(sql, id));
        return 'duplicate';
    }
    const swim = swimOfActivity(activity, activity.manual ? [] : await client.laps(id), usualPool);
    if (recordingProblem(swim) ?? startProblem(swim.startAt, now())) return 'unreadable';
    await database.write(async (sql) => {
        await addSwims(sql, [swim], now());
        await markActivitySeen(sql, id);
    });
    return 'added';
}

export async function syncSwims(job: SyncJob): Promise<SyncResult> {
    const { client, database, checkpoint } = job;
    const counts = { added: 0, duplicate: 0, openWater: 0, noDistance: 0, unreadable: 0 };
    const startedAt = job.now();
    try {
        const link = await database.read(loadStravaLink);
        if (!link) throw new StravaFailure('disconnected');
        const listed = await client.listSwims(
            link.lastSyncAt === null ? null : link.lastSyncAt - LATE_UPLOAD_MS,
        );
        const seen = await database.read((sql) => seenActivities(sql, listed.map(idOf)));
        const unseen = listed.filter((activity) => !seen.has(idOf(activity)));
        for (const [index, activity] of unseen.entries()) {
            await checkpoint?.(index / unseen.length);
            counts[await bringIn(activity, job)]++;
        }
        await database.write((sql) => saveStravaLink(sql, { ...link, lastSyncAt: startedAt }));
        return { counts, failure: null };
    } catch (error) {
        if (error instanceof StravaFailure) return { counts, failure: error };
        if (error instanceof Cancelled) return { counts, failure: new StravaFailure('stopped') };
        throw error;
    }
}

/** "3 new swims, 1 already here, 1 open water skipped". */
export function describeSync({
    added,
    duplicate,
    openWater,
    noDistance,
    unreadable,
}: SyncResult['counts']): string {
    return [
        added > 0 ? formatCount(added, 'new swim') : 'No new swims',
        duplicate > 0 && `${duplicate} already here`,
        openWater > 0 && `${openWater} open water skipped`,
        noDistance > 0 && `${noDistance} with no distance skipped`,
        unreadable > 0 && `${unreadable} with impossible figures skipped`,
    ]
        .filter(Boolean)
        .join(', ');
}
