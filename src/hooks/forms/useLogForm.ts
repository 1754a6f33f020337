/** Typing a swim: the form, the cell in focus, the draft that is kept as it changes, and saving. */
import { useEffect, useState } from 'react';
import { editedSwim, swimOfForm } from '../../logForm/convert';
import { cellAfter, entryAt, withEntry } from '../../logForm/edits';
import { formProblems } from '../../logForm/problems';
import { ENTRY_KINDS } from '../../logForm/rows';
import type { Checkpoint } from '../../models/checkpoint';
import type { Cell, LogForm } from '../../models/logForm';
import { discardDraft, saveDraft } from '../../services/database/drafts';
import { addSwims, updateWorkout } from '../../services/database/logChanges';
import { clearNextPlan } from '../../services/database/plans';
import type { Sql } from '../../services/database/sql';
import { buzz } from '../../services/device/haptics';
import { showError } from '../../services/device/toasts';
import { type PadKey, withKey } from '../../utils/padEntry';
import { useServices } from '../app/useServices';
import { useTask } from '../mutations/useTask';
import { useRoutes } from '../ui/useRoutes';
import type { LogStart } from './useLogStart';

interface Typing {
    form: LogForm;
    focus: Cell | null;
    /** Nothing has been keyed since the focus moved, so the next key replaces the cell. */
    replaces: boolean;
}

function afterKey(typing: Typing, key: PadKey): Typing {
    const { form, focus, replaces } = typing;
    if (!focus) return typing;
    // A digit starts the cell afresh. Backspace shortens what was typed, but clears a ghost whole.
    const isGhost = focus.row !== null && form.rows[focus.row]?.[focus.field] === null;
    const entry = withKey(
        replaces && (key !== 'delete' || isGhost) ? '' : entryAt(form, focus),
        key,
        ENTRY_KINDS[focus.field],
    );
    return { form: withEntry(form, focus, entry), focus, replaces: false };
}

/** Gives the id of a workout that is new. */
async function store(
    sql: Sql,
    { subject, workout }: LogStart,
    form: LogForm,
    now: number,
    checkpoint: Checkpoint,
) {
    await discardDraft(sql, subject);
    if (subject.kind === 'plan') await clearNextPlan(sql);
    if (!workout) return (await addSwims(sql, [swimOfForm(form)], now, checkpoint))[0];
    await updateWorkout(sql, editedSwim(workout, form), now, checkpoint);
    return undefined;
}

export type LogEditor = ReturnType<typeof useLogForm>;

export function useLogForm(start: LogStart) {
    const { subject, fresh, draft } = start;
    const { database, now } = useServices();
    const routes = useRoutes();
    const run = useTask();
    const firstCell: Cell | null = subject.kind === 'new' ? { row: 0, field: 'reps' } : null;
    const [{ form, focus }, setTyping] = useState<Typing>({
        form: draft ?? fresh,
        focus: draft ? null : firstCell,
        replaces: true,
    });
    const [triedToSave, setTriedToSave] = useState(false);
    const [isRestored, setRestored] = useState(draft !== null);

    useEffect(() => {
        database
            .write((sql) => (form === fresh ? discardDraft(sql, subject) : saveDraft(sql, subject, form)))
            .catch((error: unknown) =>
                showError(error, 'Your draft couldn’t be kept. Save before you leave.'),
            );
    }, [database, subject, form, fresh]);

    const focusOn = (cell: Cell | null) =>
        setTyping((typing) => ({ ...typing, focus: cell, replaces: true }));

    async function save() {
        const [problem] = formProblems(form);
        setTriedToSave(true);
        if (problem) return focusOn(problem.cell);
        await run('Saving and scoring', async ({ checkpoint }) => {
            const id = await database.write((sql) => store(sql, start, form, now(), checkpoint));
            buzz('save');
            if (id) routes.replace('Workout', { id, justSaved: true });
            else routes.goBack();
        });
    }

    return {
        form,
        focus,
        isRestored,
        problems: triedToSave ? formProblems(form) : [],
        focusOn,
        save,
        press: (key: PadKey) => setTyping((typing) => afterKey(typing, key)),
        next: () =>
            setTyping((typing) => ({
                ...typing,
                focus: typing.focus && cellAfter(typing.form, typing.focus),
                replaces: true,
            })),
        change: (changed: LogForm) => setTyping((typing) => ({ ...typing, form: changed })),
        startAgain() {
            setRestored(false);
            setTriedToSave(false);
            setTyping({ form: fresh, focus: firstCell, replaces: true });
        },
    };
}
