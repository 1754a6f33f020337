/** Brings new swims in from Strava. Each is saved as it arrives, so a sync that is cut short loses nothing. */
import { once } from 'es-toolkit/function';
import { isCertain } from '../../analysis/duplicates/duplicates';
import { identityOf } from '../../analysis/duplicates/identity';
import type { Checkpoint } from '../../models/checkpoint';
import type { Duplicate, DuplicateChoice, SwimIdentity } from '../../models/duplicate';
import { Cancelled } from '../../models/errors';
import type { Pool } from '../../models/swim';
import { recordingProblem, startProblem } from '../../models/validation';
import type { Database, Job } from '../database/database';
import { findDuplicates } from '../database/duplicates';
import { saveNewSwims } from '../database/newSwims';
import {
    loadSeenActivities,
    loadStravaLink,
    markActivitiesSeen,
    saveStravaLink,
} from '../database/stravaLink';
import { isOpenWater, swimOfActivity } from './activities';
import type { StravaClient } from './client';
import { type FailureKind, StravaFailure } from './failures';
import { idOf, type StravaSwim } from './replies';

type Outcome = 'added' | 'replaced' | 'duplicate' | 'openWater' | 'noDistance' | 'unreadable' | 'notSent';

/** A swim that may be in the log already. It stays out until the swimmer answers. */
export interface Question {
    activity: StravaSwim;
    swim: SwimIdentity;
    duplicate: Duplicate;
}

export interface SyncResult {
    counts: Partial<Record<Outcome, number>>;
    questions: Question[];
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

/** These can be about one activity's laps. Any other failure would meet every request. */
const ONE_ACTIVITY_FAILURES: readonly FailureKind[] = ['server-error', 'bad-reply', 'timed-out'];

/** The app stays in use during a sync, so the swimmer may have deleted everything since it began. */
function writeIfLinked<T>(database: Database, job: Job<T>): Promise<T> {
    return database.write(async (sql) => {
        if (!(await loadStravaLink(sql))) throw new Cancelled();
        return job(sql);
    });
}

/** An activity is marked as seen only once it is settled, so one that was skipped is tried again next time. */
async function bringIn(
    activity: StravaSwim,
    { client, database, usualPool, now }: SyncJob,
    choice?: DuplicateChoice,
): Promise<Outcome | Question> {
    const id = idOf(activity);
    const fetchLaps = once(async () => (activity.manual ? [] : client.laps(id)));
    const settle = (outcome: Outcome) =>
        writeIfLinked(database, (sql) => markActivitiesSeen(sql, [id])).then(() => outcome);
    if (activity.distance === 0) return 'noDistance';
    if (choice === 'skip') return settle('duplicate');
    if (await isOpenWater(activity, usualPool, fetchLaps)) return settle('openWater');

    // Its totals are enough to tell, which spares a request.
    const totals = identityOf(swimOfActivity(activity, [], usualPool));
    const [match] = choice ? [] : await database.read((sql) => findDuplicates(sql, [totals]));
    if (match) return isCertain(match) ? settle('duplicate') : { activity, swim: totals, duplicate: match };

    const swim = swimOfActivity(activity, await fetchLaps(), usualPool);
    if (recordingProblem(swim) ?? startProblem(swim.startAt, now())) return 'unreadable';
    return writeIfLinked(database, async (sql) => {
        // Its file may have been imported while the laps were on their way.
        const [duplicate] = await findDuplicates(sql, [totals]);
        if (duplicate && !choice) return 'duplicate';
        await saveNewSwims(sql, [{ swim, duplicate, choice }], now());
        await markActivitiesSeen(sql, [id]);
        return duplicate && choice === 'replace' ? 'replaced' : 'added';
    });
}

function outcomeOfFailure(error: unknown): Outcome {
    if (error instanceof StravaFailure && ONE_ACTIVITY_FAILURES.includes(error.kind)) return 'notSent';
    throw error;
}

async function bringAllIn(
    activities: readonly StravaSwim[],
    job: SyncJob,
    result: SyncResult,
    choice?: DuplicateChoice,
) {
    for (const [index, activity] of activities.entries()) {
        await job.checkpoint?.(index / activities.length);
        const outcome = await bringIn(activity, job, choice).catch(outcomeOfFailure);
        if (typeof outcome === 'string') result.counts[outcome] = (result.counts[outcome] ?? 0) + 1;
        else result.questions.push(outcome);
    }
}

async function resultOf(work: (result: SyncResult) => Promise<void>): Promise<SyncResult> {
    const result: SyncResult = { counts: {}, questions: [], failure: null };
    try {
        await work(result);
        return result;
    } catch (error) {
        if (error instanceof StravaFailure) return { ...result, failure: error };
        if (error instanceof Cancelled) return { ...result, failure: new StravaFailure('stopped') };
        throw error;
    }
}

export function syncSwims(job: SyncJob): Promise<SyncResult> {
    const { client, database } = job;
    const startedAt = job.now();
    return resultOf(async (result) => {
        const link = await database.read(loadStravaLink);
        if (!link) throw new StravaFailure('disconnected');
        const handled = new Set(await database.read(loadSeenActivities));
        // Strava filters on when a swim started, and one can be added any time later. So the new ones come
        // first, and then the whole list is looked over.
        for (const since of new Set([link.lastSyncAt, null])) {
            const { swims, malformed } = await client.listSwims(since);
            const unseen = swims.filter((activity) => !handled.has(idOf(activity)));
            for (const activity of unseen) handled.add(idOf(activity));
            await bringAllIn(unseen, job, result);
            if (since === null) result.counts.unreadable = (result.counts.unreadable ?? 0) + malformed;
        }
        if (!result.counts.notSent)
            await writeIfLinked(database, (sql) => saveStravaLink(sql, { ...link, lastSyncAt: startedAt }));
    });
}

/** Gives back the questions that it couldn't settle. */
export async function answerQuestions(
    questions: readonly Question[],
    choice: DuplicateChoice,
    job: SyncJob,
): Promise<SyncResult> {
    const activities = questions.map(({ activity }) => activity);
    const result = await resultOf((soFar) => bringAllIn(activities, job, soFar, choice));
    const seen = new Set(await job.database.read(loadSeenActivities));
    return { ...result, questions: questions.filter(({ activity }) => !seen.has(idOf(activity))) };
}
