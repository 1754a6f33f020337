/** This week's swims day by day, their totals, and the goal's progress. */
import { swimWeekOf } from '../../analysis/progress/week';
import { loadGoal } from '../../services/database/goals';
import { linesOfDays } from '../../services/database/workoutViews';
import { weekOfDay } from '../../utils/days';
import { useDay } from '../ui/useDay';
import { useProfile } from './useProfile';
import { useRead } from './useRead';

export function useThisWeek() {
    const { unit } = useProfile();
    const week = weekOfDay(useDay());
    return useRead(['week', week.from, unit], async (sql) =>
        swimWeekOf(week, await linesOfDays(sql, week), await loadGoal(sql), unit),
    );
}
