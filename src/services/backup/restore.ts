/** Restores a backup: it adds what the log lacks, and replaces only what the swimmer chose. */
import { difference, differenceBy, differenceWith, uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { Checkpoint } from '../../models/checkpoint';
import { Refusal } from '../../models/errors';
import type { Draft } from '../../models/logForm';
import type { Profile } from '../../models/profile';
import { partOf } from '../../utils/checkpoints';
import { addUnknownZones, loadBackupStatus, noteBackup } from '../database/backups';
import { saveColumnMatches } from '../database/columnMatches';
import { saveDraft } from '../database/drafts';
import { storeGoal } from '../database/goals';
import { loadWorkouts } from '../database/loadWorkouts';
import { changeLog } from '../database/logChanges';
import { loadSavedPlan, storePlan } from '../database/plans';
import { saveProfile } from '../database/profile';
import type { Sql } from '../database/sql';
import { markActivitiesSeen } from '../database/stravaLink';
import type { Dependencies } from '../dependencies';
import { loadFlags, saveFlags } from '../flags';
import type { SwimFile } from '../import/readSwimFile';
import { type Backup, NOT_A_BACKUP, readBackup } from './backupFile';
import { loadBelongings, type StoredBelongings } from './belongings';
import { compareBackup, type Comparison, isSameSwim, type Setting } from './compare';
import { hasBackupName } from './isBackup';

const LARGEST_UNNAMED_BYTES = 100 * 1024 * 1024;

export type Replaceable = Setting | 'swims';

export interface RestorePreview extends Comparison {
    backup: Backup;
    /** It has drafts or remembered answers that the log lacks. */
    addsAnswers: boolean;
}

/** A draft of an edit, or of a plan, means nothing beside another version of that swim or plan. */
async function fits(sql: Sql, { subject }: Draft, { workouts, belongings }: Backup): Promise<boolean> {
    if (subject.kind === 'plan') {
        const plan = await loadSavedPlan(sql);
        return plan !== null && plan.savedAt === belongings.plan?.savedAt;
    }
    if (subject.kind !== 'edit') return true;
    const [stored] = await loadWorkouts(sql, [subject.workoutId]);
    return workouts.some((workout) => workout.id === stored?.id && isSameSwim(workout, stored));
}

/** These are only ever added, so that nothing needs asking. */
async function missingAnswers(sql: Sql, backup: Backup, stored: StoredBelongings) {
    const { drafts, columnMatches, stravaActivities, unknownZones } = backup.belongings;
    const fitting = [];
    for (const draft of differenceWith(drafts, stored.drafts, (a, b) => isEqual(a.subject, b.subject)))
        if (await fits(sql, draft, backup)) fitting.push(draft);
    return {
        drafts: fitting,
        columnMatches: differenceBy(columnMatches, stored.columnMatches, ({ header }) => header),
        stravaActivities: difference(stravaActivities, stored.stravaActivities),
        unknownZones: difference(uniq(unknownZones), stored.unknownZones),
    };
}

export async function previewRestore(
    { database, flags }: Dependencies,
    file: SwimFile,
    checkpoint?: Checkpoint,
): Promise<RestorePreview> {
    // A video picked by mistake must not be read into memory.
    if (file.size > LARGEST_UNNAMED_BYTES && !hasBackupName(file)) throw new Refusal(NOT_A_BACKUP);
    const backup = await readBackup(await file.bytes(), partOf(checkpoint, 0, 0.6));
    const choices = await loadFlags(flags);
    return database.read(async (sql) => {
        const comparison = await compareBackup(sql, backup, choices, partOf(checkpoint, 0.6, 1));
        const answers = await missingAnswers(sql, backup, comparison.stored);
        return {
            ...comparison,
            backup,
            addsAnswers: Object.values(answers).some(({ length }) => length > 0),
        };
    });
}

async function addAnswers(sql: Sql, backup: Backup): Promise<void> {
    const answers = await missingAnswers(sql, backup, await loadBelongings(sql));
    for (const { subject, form } of answers.drafts) await saveDraft(sql, subject, form);
    await saveColumnMatches(sql, answers.columnMatches);
    await markActivitiesSeen(sql, answers.stravaActivities);
    await addUnknownZones(sql, answers.unknownZones);
}

/** All of the log changes in one transaction. Gives the profile as it then is. */
export async function restore(
    { database, flags, now }: Dependencies,
    backup: Backup,
    replacing: readonly Replaceable[],
    checkpoint?: Checkpoint,
): Promise<Profile> {
    const { profile, goal, plan } = backup.belongings;
    const choices = await loadFlags(flags);
    const outcome = await database.write(async (sql) => {
        // A sync may have changed the log since the preview.
        const { swims, stored, missing, differing } = await compareBackup(
            sql,
            backup,
            choices,
            partOf(checkpoint, 0, 0.05),
        );
        const takes = (name: Setting) =>
            missing.includes(name) || (differing.includes(name) && replacing.includes(name));
        const replaced = replacing.includes('swims') ? swims.differing : [];

        if (takes('profile')) await saveProfile(sql, profile, now(), partOf(checkpoint, 0.05, 0.1));
        if (takes('goal')) await storeGoal(sql, goal);
        if (plan && takes('plan')) await storePlan(sql, plan);
        await changeLog(
            sql,
            replaced.map(({ storedId }) => storedId),
            [...swims.missing, ...replaced.map(({ workout }) => workout)],
            partOf(checkpoint, 0.1, 1),
        );
        await addAnswers(sql, backup);

        const holdsTheWholeLog = swims.otherCount === 0 && replaced.length === swims.differing.length;
        const { lastMadeAt } = await loadBackupStatus(sql);
        if (holdsTheWholeLog && lastMadeAt === null) await noteBackup(sql, backup.madeAt);
        return {
            profile: takes('profile') ? profile : (stored.profile ?? profile),
            takesChoices: takes('choices'),
        };
    });
    // These are kept apart from the database. The log is restored by now, whether or not they can be saved.
    if (outcome.takesChoices) await saveFlags(flags, backup.choices).catch(console.error);
    return outcome.profile;
}
