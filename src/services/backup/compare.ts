/** Holds a backup against the log: what the log lacks, and what it has in another version. */
import { omit } from 'es-toolkit/object';
import { isEqual, isEqualWith } from 'es-toolkit/predicate';
import { matchDuplicates } from '../../analysis/duplicates/duplicates';
import { identityOf } from '../../analysis/duplicates/identity';
import type { Checkpoint } from '../../models/checkpoint';
import type { Workout } from '../../models/swim';
import { inSteps, partOf } from '../../utils/checkpoints';
import { forEachPage } from '../database/backups';
import type { Sql } from '../database/sql';
import type { Flags } from '../flags';
import type { Backup } from './backupFile';
import { loadBelongings, type StoredBelongings } from './belongings';

/** What a log has only one of, so that restoring it may mean replacing it. */
export const SETTINGS = ['profile', 'goal', 'plan', 'choices'] as const;
export type Setting = (typeof SETTINGS)[number];

export interface SwimComparison {
    missing: Workout[];
    /** The backup's version of each, with the id of the log's. */
    differing: { workout: Workout; storedId: string }[];
    sameCount: number;
    /** How many swims of the log are not in the backup. */
    otherCount: number;
}

export interface Comparison {
    swims: SwimComparison;
    stored: StoredBelongings;
    missing: Setting[];
    differing: Setting[];
}

const asSwum = (workout: Workout) => omit(workout, ['id', 'createdAt', 'updatedAt']);

/** Times that were added up in another order differ in their last digits. */
const isSameNumber = (a: unknown, b: unknown) =>
    typeof a === 'number' && typeof b === 'number' ? Math.abs(a - b) < 1e-6 : undefined;

export const isSameSwim = (a: Workout, b: Workout) => isEqualWith(asSwum(a), asSwum(b), isSameNumber);

/** A swim is found by its id or, where its file was imported again since, by the duplicate rule. */
async function compareSwims(
    sql: Sql,
    workouts: readonly Workout[],
    checkpoint?: Checkpoint,
): Promise<SwimComparison> {
    const unmatched = new Map(workouts.map((workout) => [workout.id, workout]));
    const others = new Map<string, Workout>();
    const differing: SwimComparison['differing'] = [];
    const pair = (workout: Workout, stored: Workout) => {
        unmatched.delete(workout.id);
        others.delete(stored.id);
        if (!isSameSwim(workout, stored)) differing.push({ workout, storedId: stored.id });
    };

    const pairById = (stored: Workout) => {
        const workout = unmatched.get(stored.id);
        if (workout) pair(workout, stored);
        else others.set(stored.id, stored);
    };
    await forEachPage(sql, (page) => page.forEach(pairById), partOf(checkpoint, 0, 0.8));

    if (others.size > 0) {
        const rest = [...unmatched.values()];
        const candidates = [...others].map(([workoutId, stored]) => ({
            workoutId,
            other: identityOf(stored),
        }));
        const duplicates = matchDuplicates(rest.map(identityOf), candidates);
        await inSteps([...rest.entries()], partOf(checkpoint, 0.8, 1), ([index, workout]) => {
            const duplicate = duplicates[index];
            const stored = others.get(duplicate?.workoutId ?? '');
            // Two swims of one day may well be two, and one too many is better than one lost.
            if (stored && duplicate?.reason !== 'same-day') pair(workout, stored);
        });
    }
    const sameCount = workouts.length - unmatched.size - differing.length;
    return { missing: [...unmatched.values()], differing, sameCount, otherCount: others.size };
}

export async function compareBackup(
    sql: Sql,
    backup: Backup,
    choices: Flags,
    checkpoint?: Checkpoint,
): Promise<Comparison> {
    const stored = await loadBelongings(sql);
    // Whether Import's help was read is nothing to ask about.
    const { hasImported } = backup.choices;
    const ours = { ...stored, choices: stored.profile && { ...choices, hasImported } };
    const theirs = { ...backup.belongings, choices: backup.choices };
    const unlike = SETTINGS.filter((name) => theirs[name] && !isEqual(ours[name], theirs[name]));
    return {
        swims: await compareSwims(sql, backup.workouts, checkpoint),
        stored,
        missing: unlike.filter((name) => !ours[name]),
        differing: unlike.filter((name) => ours[name]),
    };
}
