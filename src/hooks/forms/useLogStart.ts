/** What the manual log opens with: a new swim, a plan or a workout, and any draft of it. */
import { emptyForm, formOfPlan, formOfSwim } from '../../logForm/convert';
import type { LogForm, LogSubject } from '../../models/logForm';
import type { Workout } from '../../models/swim';
import { loadDraft } from '../../services/database/drafts';
import { loadWorkouts } from '../../services/database/loadWorkouts';
import { loadNextPlan } from '../../services/database/plans';
import { useServices } from '../app/useServices';
import { useProfile } from '../queries/useProfile';
import { useReadOnce } from '../queries/useRead';

export interface LogStart {
    subject: LogSubject;
    workout: Workout | undefined;
    fresh: LogForm;
    draft: LogForm | null;
}

export function useLogStart(subject: LogSubject) {
    const { now } = useServices();
    const { pool } = useProfile();
    return useReadOnce(async (sql): Promise<LogStart> => {
        const [workout] = subject.kind === 'edit' ? await loadWorkouts(sql, [subject.workoutId]) : [];
        const plan = subject.kind === 'plan' ? await loadNextPlan(sql) : null;
        const fresh = workout ? formOfSwim(workout) : plan ? formOfPlan(plan, now()) : emptyForm(pool, now());
        return { subject, workout, fresh, draft: await loadDraft(sql, subject) };
    });
}
