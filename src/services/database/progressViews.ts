/** Swims added up by week or month, for trends, goals and the calendar. */
import { calendarOf, type TrendRange } from '../../analysis/progress/periods';
import { byPeriod, type RangeTrends, totalsOf, trendsOf } from '../../analysis/progress/trends';
import type { PeriodSlice, Totals } from '../../models/views';
import type { Day, DayRange } from '../../utils/days';
import type { Sql } from './sql';
import { loggedDays } from './workoutViews';

export function periodSlices(sql: Sql, periods: readonly DayRange[]): Promise<PeriodSlice[]> {
    // Beside a lone MAX, SQLite takes a bare column from the row that holds the maximum.
    return sql.getAllAsync(
        `SELECT period.key AS periodIndex, pool, stroke_counting AS strokeCounting,
            COUNT(*) AS swims, TOTAL(metres) AS metres, TOTAL(moving_sec) AS movingSec,
            COUNT(timed_sec) AS timedSwims, TOTAL(timed_metres) AS timedMetres, TOTAL(timed_sec) AS timedSec,
            TOTAL(score) AS scoreSum, TOTAL(swolf) AS swolfSum, COUNT(swolf) AS swolfSwims,
            reference_sec_per_100_m AS referenceSecPer100M,
            MAX(iif(reference_sec_per_100_m IS NULL, NULL, start_at)) AS referenceAt
        FROM json_each(?) AS period CROSS JOIN trend_figures
            ON local_day >= period.value ->> 'from' AND local_day < period.value ->> 'to'
        GROUP BY period.key, pool, stroke_counting`,
        [JSON.stringify(periods)],
    );
}

export async function periodTotals(sql: Sql, periods: readonly DayRange[]): Promise<(DayRange & Totals)[]> {
    const each = byPeriod(periods, await periodSlices(sql, periods));
    return periods.map((period, index) => ({ ...period, ...totalsOf(each[index] ?? []) }));
}

export async function loadTrends(sql: Sql, range: TrendRange, today: Day): Promise<RangeTrends> {
    const logged = await loggedDays(sql);
    const { step, periods } = calendarOf(range, today, logged);
    const firstDay = logged?.from ?? today;
    return {
        range,
        step,
        periods,
        firstDay,
        ...trendsOf(periods, await periodSlices(sql, periods), firstDay),
    };
}
