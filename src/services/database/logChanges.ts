/** Every change to the log of swims. Each is validated, stored and analysed inside the caller's transaction. */
import type { Checkpoint } from '../../models/checkpoint';
import { Refusal } from '../../models/errors';
import type { Swim, Workout } from '../../models/swim';
import { validateSwim } from '../../models/validation';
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

async function change(
    sql: Sql,
    removedIds: readonly string[],
    added: readonly Workout[],
    checkpoint?: Checkpoint,
) {
    const profile = await loadProfile(sql);
    if (!profile) throw new Error('Swims cannot be analyzed before there is a profile.');

    const removed = await summariesOf(sql, removedIds);
    await sql.runAsync(`DELETE FROM workouts WHERE id ${IN_LIST}`, [JSON.stringify(removedIds)]);
    await reanalyzeAfter(sql, { added, removed }, profile, checkpoint);
}

/** Gives the new workouts' ids. */
export async function addSwims(
    sql: Sql,
    swims: readonly Swim[],
    now: number,
    checkpoint?: Checkpoint,
): Promise<string[]> {
    for (const swim of swims) validateSwim(swim, now);
    const workouts = swims.map((swim) => ({ ...swim, id: newId(swim), createdAt: now, updatedAt: now }));
    await change(sql, [], workouts, checkpoint);
    return workouts.map(({ id }) => id);
}

export async function updateWorkout(
    sql: Sql,
    workout: Workout,
    now: number,
    checkpoint?: Checkpoint,
): Promise<void> {
    validateSwim(workout, now);
    await change(sql, [workout.id], [{ ...workout, updatedAt: now }], checkpoint);
}

export function deleteWorkouts(sql: Sql, ids: readonly string[], checkpoint?: Checkpoint): Promise<void> {
    return change(sql, ids, [], checkpoint);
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
    return change(
        sql,
        workouts.map(({ id }) => id),
        workouts,
        checkpoint,
    );
}
