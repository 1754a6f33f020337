/** The trends over the chosen number of weeks. The choice is remembered. */
import { trendsOf } from '../../analysis/progress/trends';
import { weekSlices } from '../../services/database/progressViews';
import { weeksUpTo } from '../../utils/dates';
import { useFlag } from '../app/useFlag';
import { useToday } from '../ui/useToday';
import { useRead } from './useRead';

export const TREND_RANGES = [4, 12, 52] as const;

export function useTrends() {
    const [chosen, chooseRange] = useFlag('trendWeeks');
    const range = chosen === 'all' ? 52 : chosen;
    const today = useToday();
    return {
        query: useRead(['trends', today, range], async (sql) => {
            const weeks = weeksUpTo(today, range);
            return { range, trends: trendsOf(weeks, await weekSlices(sql, weeks)) };
        }),
        chooseRange,
    };
}
