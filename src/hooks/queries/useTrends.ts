/** The trends over the chosen number of weeks. The choice is remembered. */
import { trendsOf } from '../../analysis/progress/trends';
import { weekSlices } from '../../services/database/progressViews';
import { loadTrendWeeks, saveTrendWeeks, type TrendWeeks } from '../../services/flags';
import { weeksUpTo } from '../../utils/dates';
import { useRead } from './useRead';
import { useServices } from '../app/useServices';
import { useTask } from '../mutations/useTask';
import { useToday } from '../ui/useToday';

export function useTrends() {
    const { flags } = useServices();
    const run = useTask();
    const today = useToday();
    return {
        query: useRead(['trends', today], async (sql) => {
            const range = await loadTrendWeeks(flags);
            const weeks = weeksUpTo(today, range);
            return { range, trends: trendsOf(weeks, await weekSlices(sql, weeks)) };
        }),
        chooseRange: (range: TrendWeeks) => run('Saving', () => saveTrendWeeks(flags, range)),
    };
}
