/** The saved plan with today's times, and what the planner starts from. */
import { useId } from 'react';
import { swimmerOf } from '../../planner/swimmer';
import { loadCurrentPaces } from '../../services/database/currentPaces';
import { loadDraft } from '../../services/database/drafts';
import { loadHabits, loadNextPlan, loadPlanState } from '../../services/database/plans';
import type { Sql } from '../../services/database/sql';
import type { Day } from '../../utils/days';
import { useDependencies } from '../app/useDependencies';
import { useDay } from '../ui/useDay';
import { useRead } from './useRead';

export function planStateRead(today: Day, now: () => number) {
    return [['plan', today], (sql: Sql) => loadPlanState(sql, now())] as const;
}

export function usePlanState() {
    const { now } = useDependencies();
    return useRead(...planStateRead(useDay(), now));
}

export function usePlannerStart() {
    const { now } = useDependencies();
    // It is read for each opening, as typing a draft is no task and refreshes nothing.
    return useRead(['planner', useId()], async (sql) => {
        const paces = await loadCurrentPaces(sql, now());
        const next = await loadNextPlan(sql, now());
        return {
            swimmer: swimmerOf(paces),
            habits: await loadHabits(sql, now()),
            usualMetres: paces.usualMetres,
            /** What saving another plan would throw away. */
            atStake: {
                times: (await loadDraft(sql, { kind: 'plan' })) !== null,
                ticks: Boolean(next?.place.done.length),
            },
        };
    });
}

export type PlannerStart = NonNullable<ReturnType<typeof usePlannerStart>['data']>;
