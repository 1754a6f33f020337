/** Records over the period that the swimmer chose: all of them, or the history of one. */
import { startOfLastYear } from '../../analysis/progress/periods';
import { uncountedEfforts } from '../../analysis/progress/uncountedEfforts';
import type { RecordEvent } from '../../models/views';
import {
    recordHistory,
    standingRecords,
    workoutsWithUncountedLaps,
} from '../../services/database/recordViews';
import type { Day } from '../../utils/days';
import { useFlag } from '../app/useFlag';
import { useDay } from '../ui/useDay';
import { useRead } from './useRead';

/** Null is all time. */
function usePeriodStart(): Day | null {
    const today = useDay();
    const [period] = useFlag('recordsPeriod');
    return period === 'year' ? startOfLastYear(today) : null;
}

/** Null for a swimmer who has never set one. */
export function useRecords() {
    const since = usePeriodStart();
    return useRead(['records', since], async (sql) => {
        const records = await standingRecords(sql, since);
        return records.length > 0 || (await standingRecords(sql)).length > 0 ? records : null;
    });
}

export function useRecordHistory(event: RecordEvent) {
    const since = usePeriodStart();
    return useRead(['record', event, since], async (sql) => ({
        ...(await recordHistory(sql, event, since)),
        uncounted: uncountedEfforts(await workoutsWithUncountedLaps(sql, event.pool), event),
    }));
}
