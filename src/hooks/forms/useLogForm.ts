/** Typing a swim: the form, the draft that is kept as it changes, and what is asked before it is saved. */
import { useEffect, useState } from 'react';
import { isEmpty } from '../../logForm/edits';
import { formProblems } from '../../logForm/problems';
import { formQuestions, type Question } from '../../logForm/questions';
import { focusedOn, pointedAt, readyToType, type Typing } from '../../logForm/typing';
import { DURATION_CELL, type LogForm } from '../../models/logForm';
import { discardDraft, saveDraft } from '../../services/database/drafts';
import { showError } from '../../services/device/toasts';
import { useDependencies } from '../app/useDependencies';
import { useFlag } from '../app/useFlag';
import { useSaveLog } from '../mutations/useSaveLog';
import { useCurrentPaces } from '../queries/useCurrentPaces';
import type { LogStart } from './useLogStart';

/** Never changes, so that a row needn't be drawn again for a key in another. */
export type UpdateTyping = (change: (typing: Typing) => Typing) => void;

export type LogEditor = ReturnType<typeof useLogForm>;

function useKeptDraft({ subject, fresh }: LogStart, form: LogForm): void {
    const { database } = useDependencies();
    useEffect(() => {
        const isWorthKeeping = form !== fresh && !isEmpty(form);
        database
            .write((sql) => (isWorthKeeping ? saveDraft(sql, subject, form) : discardDraft(sql, subject)))
            .catch((error: unknown) =>
                showError(error, 'Your draft couldn’t be kept. Save before you leave.'),
            );
    }, [database, subject, form, fresh]);
}

export function useLogForm(start: LogStart) {
    const { subject, workout, fresh, draft, totalGhost } = start;
    const { now } = useDependencies();
    const reference = useCurrentPaces().data?.reference;
    const [extent] = useFlag('logDistanceAs');
    const [gap] = useFlag('logRestAs');
    const begin = (form: LogForm) => {
        const typing = { form, focus: null, replaces: true, isAcross: false, extent, gap, totalGhost };
        return subject.kind === 'plan' && form === fresh
            ? focusedOn(typing, DURATION_CELL)
            : readyToType(typing);
    };
    const [typing, setTyping] = useState(() => begin(draft ?? fresh));
    const [isRestored, setRestored] = useState(draft !== null);
    const [triedToSave, setTriedToSave] = useState(false);
    const [question, setQuestion] = useState<Question | null>(null);
    const [answered, setAnswered] = useState<readonly string[]>([]);
    const saving = useSaveLog(subject, workout);
    const update: UpdateTyping = setTyping;
    const change = (changed: LogForm) => update((before) => ({ ...before, form: changed }));
    useKeptDraft(start, typing.form);

    async function save(form: LogForm, settled: readonly string[]) {
        const [problem] = formProblems(form);
        setTriedToSave(problem !== undefined);
        if (problem) return update((before) => pointedAt(before, problem.cell));
        const open = formQuestions(form, now(), reference?.secPer100M).find(
            ({ text }) => !settled.includes(text),
        );
        setQuestion(open ?? null);
        if (!open) await saving.store(form);
    }

    return {
        ...saving,
        typing,
        form: typing.form,
        problems: triedToSave ? formProblems(typing.form) : [],
        isRestored,
        question,
        update,
        change,
        save: () => save(typing.form, answered),
        dismissQuestion: () => setQuestion(null),
        /** Takes the form as the answer leaves it, and goes on saving. */
        answer(form: LogForm) {
            const settled = [...answered, question?.text ?? ''];
            setAnswered(settled);
            setQuestion(null);
            change(form);
            return save(form, settled);
        },
        startAgain() {
            setRestored(false);
            setTriedToSave(false);
            setTyping(begin(fresh));
        },
    };
}
