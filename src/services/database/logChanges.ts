/** Every change to the log of swims. Each is validated, stored and analysed inside the caller's transaction. */
import { checkSwim, doubtSummaryOf } from '../../analysis/doubts/checkSwim';
import type { Checkpoint } from '../../models/checkpoint';
import type { Doubt } from '../../models/doubt';
import { Refusal } from '../../models/errors';
import type { DoubtSummary } from '../../models/summary';
import type { Swim, Workout } from '../../models/swim';
import { validateSwim } from '../../models/swimSchema';
import { type Analyzer, followChanges, keptIfEqual } from './followChanges';
import { loadWorkouts } from './loadWorkouts';
import { loadProfile } from './profile';
import { reanalyzeAfter } from './reanalyze';
import { IN_LIST, type Sql } from './sql';
import { summariesOf } from './summaries';

/** Ids sort by start, which keeps a bulk import's writes close together on disk. */
function newId({ startAt }: Swim): string {
    return `${Math.floor(startAt / 1000)
        .toString(36)
        .padStart(7, '0')}${Math.random().toString(36).slice(2, 10)}`;
}

const asWorkout = (swim: Swim, now: number): Workout => ({
    ...swim,
    id: newId(swim),
    createdAt: now,
    updatedAt: now,
});

/** Deletes some workouts and stores others, whole and under their own ids, in one pass. They are not validated. */
export async function changeLog(
    sql: Sql,
    removedIds: readonly string[],
    added: readonly Workout[],
    checkpoint?: Checkpoint,
): Promise<void> {
    const profile = await loadProfile(sql);
    if (!profile) throw new Error('Swims cannot be analysed before there is a profile.');

    const removed = await summariesOf(sql, removedIds);
    if (removedIds.length > 0) {
        await sql.runAsync(`DELETE FROM workouts WHERE id ${IN_LIST}`, [JSON.stringify(removedIds)]);
    }
    await reanalyzeAfter(sql, { added, removed }, profile, checkpoint);
}

/** Saves new swims in place of some stored ones, and gives their ids. */
export async function replaceSwims(
    sql: Sql,
    replacedIds: readonly string[],
    swims: readonly Swim[],
    now: number,
    checkpoint?: Checkpoint,
): Promise<string[]> {
    for (const swim of swims) {
        validateSwim(swim, now);
        await checkpoint?.(0);
    }
    const workouts = swims.map((swim) => asWorkout(swim, now));
    await changeLog(sql, replacedIds, workouts, checkpoint);
    return workouts.map(({ id }) => id);
}

/** Gives the new workouts' ids. */
export function addSwims(
    sql: Sql,
    swims: readonly Swim[],
    now: number,
    checkpoint?: Checkpoint,
): Promise<string[]> {
    return replaceSwims(sql, [], swims, now, checkpoint);
}

/** The doubts that each of some swims will have once `replaceSwims` has saved them all. It only reads. */
export async function doubtsOnceSaved(
    sql: Sql,
    swims: readonly Swim[],
    replacedIds: readonly string[] = [],
    checkpoint?: Checkpoint,
): Promise<Doubt[][]> {
    const added = swims.map((swim) => asWorkout(swim, 0));
    const doubts = new Map<string, Doubt[]>();
    const checker: Analyzer<DoubtSummary> = {
        recall: doubtSummaryOf,
        async analyze(workout, history, { before }) {
            const { id: workoutId, startAt } = workout;
            const check = checkSwim(workout, history);
            doubts.set(workoutId, check.doubts);
            const hasDoubts = check.doubts.length > 0;
            return keptIfEqual(before, doubtSummaryOf({ ...check, workoutId, startAt, hasDoubts }));
        },
    };
    const until = added.reduce((latest, { startAt }) => Math.max(latest, startAt), -Infinity);
    const removed = (await summariesOf(sql, replacedIds)).filter(({ startAt }) => startAt <= until);
    await followChanges(sql, { added, removed }, checker, { checkpoint, until });
    return added.map(({ id }) => doubts.get(id) ?? []);
}

export async function updateWorkout(
    sql: Sql,
    workout: Workout,
    now: number,
    checkpoint?: Checkpoint,
): Promise<void> {
    validateSwim(workout);
    await changeLog(sql, [workout.id], [{ ...workout, updatedAt: now }], checkpoint);
}

export function deleteWorkouts(sql: Sql, ids: readonly string[], checkpoint?: Checkpoint): Promise<void> {
    return changeLog(sql, ids, [], checkpoint);
}

/** Gives what was deleted, for `restoreWorkouts`. */
export async function deleteWorkout(sql: Sql, id: string, checkpoint?: Checkpoint): Promise<Workout> {
    const [workout] = await loadWorkouts(sql, [id]);
    if (!workout) throw new Refusal('This workout has already been deleted.');
    await deleteWorkouts(sql, [id], checkpoint);
    return workout;
}

export function restoreWorkouts(
    sql: Sql,
    workouts: readonly Workout[],
    checkpoint?: Checkpoint,
): Promise<void> {
    return changeLog(
        sql,
        workouts.map(({ id }) => id),
        workouts,
        checkpoint,
    );
}
