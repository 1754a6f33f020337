/** The weekly goal. */
import { weeksUpTo } from '../../analysis/progress/periods';
import { loadGoal } from '../../services/database/goals';
import { periodTotals } from '../../services/database/progressViews';
import { useDay } from '../ui/useDay';
import { useRead, useReadOnce } from './useRead';

const RECENT_WEEKS = 4;

/** Null when there is none. */
export function useGoal() {
    return useRead(['goal'], loadGoal);
}

/** What the goal's form starts from. This week isn't over, so it would pull the suggestions down. */
export function useGoalStart() {
    const weeks = weeksUpTo(useDay() - 7, RECENT_WEEKS);
    return useReadOnce(async (sql) => ({
        goal: await loadGoal(sql),
        recentWeeks: await periodTotals(sql, weeks),
    }));
}
