/** The trends over a range that ends today. */
import type { TrendRange } from '../../analysis/progress/periods';
import { loadTrends } from '../../services/database/progressViews';
import { useDay } from '../ui/useDay';
import { useRead } from './useRead';

export function useTrends(range: TrendRange) {
    const today = useDay();
    return useRead(['trends', range, today], (sql) => loadTrends(sql, range, today));
}
