/** What the manual log opens with: a new swim, a plan or a workout, and any draft of it. */
import { emptyForm, formOfPlan, formOfSwim } from '../../logForm/convert';
import { isWithin } from '../../models/limits';
import type { LogForm, LogSubject } from '../../models/logForm';
import type { Workout } from '../../models/swim';
import { loadDraft } from '../../services/database/drafts';
import { loadWorkouts } from '../../services/database/loadWorkouts';
import { loadPlanToLog } from '../../services/database/plans';
import { entryOfSeconds } from '../../utils/padEntry';
import { useDependencies } from '../app/useDependencies';
import { useFlag } from '../app/useFlag';
import { useProfile } from '../queries/useProfile';
import { useReadOnce } from '../queries/useRead';

export interface LogStart {
    subject: LogSubject;
    workout: Workout | undefined;
    fresh: LogForm;
    draft: LogForm | null;
    totalGhost: string;
}

/** Outside these, the time since the first tap at the poolside was not the swim's. */
const SESSION_SEC = { min: 5 * 60, max: 3 * 60 * 60 };

function totalSince(startedAt: number | null | undefined, now: number): string {
    const seconds = Math.round((now - (startedAt ?? now)) / 1000);
    return isWithin(seconds, SESSION_SEC) ? entryOfSeconds(seconds) : '';
}

export function useLogStart(subject: LogSubject) {
    const { now } = useDependencies();
    const { pool } = useProfile();
    const [mode] = useFlag('logMode');
    return useReadOnce(async (sql): Promise<LogStart> => {
        const [workout] = subject.kind === 'edit' ? await loadWorkouts(sql, [subject.workoutId]) : [];
        const plan = subject.kind === 'plan' ? await loadPlanToLog(sql, now()) : null;
        const fresh = workout
            ? formOfSwim(workout)
            : plan
              ? formOfPlan(plan, now())
              : emptyForm(pool, now(), mode === 'total');
        const draft = await loadDraft(sql, subject);
        return { subject, workout, fresh, draft, totalGhost: totalSince(plan?.startedAt, now()) };
    });
}
