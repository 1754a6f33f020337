/** What Home shows: this week with its goal, the latest swim (null in an empty log), and the saved plan. */
import type { QueryClient } from '@tanstack/react-query';
import { swimWeekOf } from '../../analysis/progress/week';
import type { Unit } from '../../models/swim';
import { loadGoal } from '../../services/database/goals';
import type { Sql } from '../../services/database/sql';
import { latestDetails } from '../../services/database/workoutDetails';
import { linesOfDays } from '../../services/database/workoutViews';
import type { Dependencies } from '../../services/dependencies';
import { type Day, dayOnPhone, weekOfDay } from '../../utils/days';
import { useDay } from '../ui/useDay';
import { together } from './together';
import { planStateRead, usePlanState } from './usePlan';
import { useProfile } from './useProfile';
import { useRead } from './useRead';

function swimsRead(today: Day, unit: Unit) {
    const days = weekOfDay(today);
    const job = async (sql: Sql) => ({
        week: swimWeekOf(days, await linesOfDays(sql, days), await loadGoal(sql), unit),
        last: (await latestDetails(sql, 1))[0] ?? null,
    });
    return [['home', days.from, unit], job] as const;
}

export function useHome() {
    return together(useRead(...swimsRead(useDay(), useProfile().unit)), usePlanState());
}

/** Home is then drawn once, and whole, as the splash screen goes. A read that fails is logged, and Home tries it again. */
export async function prefetchHome(
    queries: QueryClient,
    { database, now }: Dependencies,
    unit: Unit,
): Promise<void> {
    const today = dayOnPhone(now());
    await Promise.allSettled(
        [swimsRead(today, unit), planStateRead(today, now)].map(([queryKey, job]) =>
            queries.query({ queryKey, queryFn: () => database.read<unknown>(job) }),
        ),
    );
}
