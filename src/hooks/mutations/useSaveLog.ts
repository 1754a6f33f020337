/** Saves a finished log form, as a new workout or over the one that it edits, and goes on to show it. */
import { useState } from 'react';
import { identityOf } from '../../analysis/duplicates/identity';
import { editedSwim, swimOfForm } from '../../logForm/convert';
import type { Duplicate, DuplicateChoice } from '../../models/duplicate';
import type { LogForm, LogSubject } from '../../models/logForm';
import type { Workout } from '../../models/swim';
import { discardDraft } from '../../services/database/drafts';
import { findDuplicates } from '../../services/database/duplicates';
import { updateWorkout } from '../../services/database/logChanges';
import { saveNewSwims } from '../../services/database/newSwims';
import { buzz } from '../../services/device/haptics';
import { useFlag } from '../app/useFlag';
import { useRoutes } from '../ui/useRoutes';
import { type Tools, useTask } from './useTask';

export function useSaveLog(subject: LogSubject, workout: Workout | undefined) {
    const routes = useRoutes();
    const run = useTask();
    const [, setMode] = useFlag('logMode');
    const [duplicate, setDuplicate] = useState<Duplicate | null>(null);

    async function update(edited: Workout, { database, now, checkpoint }: Tools) {
        await database.write(async (sql) => {
            await discardDraft(sql, subject);
            await updateWorkout(sql, edited, now(), checkpoint);
        });
        buzz('save');
        routes.goBack();
    }

    async function add(
        form: LogForm,
        choice: DuplicateChoice | undefined,
        { database, now, checkpoint }: Tools,
    ) {
        const swim = swimOfForm(form, now());
        const [match] = await database.read((sql) => findDuplicates(sql, [identityOf(swim)]));
        // Two swims typed one after the other share a start only because neither was given one.
        const isAnother =
            form.startAssumed &&
            match?.other.source === 'manual' &&
            match.other.durationSec !== swim.durationSec;
        const found = isAnother ? null : match;
        if (found && !choice) return setDuplicate(found);

        const newSwim = { swim, duplicate: found, choice, followsPlan: subject.kind === 'plan' };
        const [id] = await database.write(async (sql) => {
            await discardDraft(sql, subject);
            return saveNewSwims(sql, [newSwim], now(), checkpoint);
        });
        if (!id) return routes.goBack();
        buzz('save');
        if (subject.kind === 'new') setMode(form.totalsOnly ? 'total' : 'sets');
        routes.replace('Workout', { id, justSaved: true });
    }

    return {
        /** The swim that a new one seems to repeat. Saving again with a choice settles it. */
        duplicate,
        dismissDuplicate: () => setDuplicate(null),
        store(form: LogForm, choice?: DuplicateChoice) {
            setDuplicate(null);
            return run('Saving and scoring', (tools) =>
                workout ? update(editedSwim(workout, form), tools) : add(form, choice, tools),
            );
        },
    };
}
