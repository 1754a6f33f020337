/** The weeks and months that swims are added up by. */
import { addMonths } from 'date-fns/addMonths';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { startOfMonth } from 'date-fns/startOfMonth';
import { range } from 'es-toolkit/math';
import { dateOfDay, type Day, dayOnPhone, type DayRange, weekOfDay } from '../../utils/days';

export const TREND_RANGES = [4, 12, 52, 'all'] as const;
export type TrendRange = (typeof TREND_RANGES)[number];

export interface Calendar {
    step: 'week' | 'month';
    /** Oldest first, with no gap. */
    periods: DayRange[];
}

/** More bars than this don't fit a phone, so a longer log goes by months. */
const MOST_WEEKS = 60;

export function monthOfDay(day: Day): DayRange {
    const first = startOfMonth(dateOfDay(day));
    return { from: dayOnPhone(first), to: dayOnPhone(addMonths(first, 1)) };
}

/** Every month that holds one of these days. */
export function monthsOver({ from, to }: DayRange): DayRange[] {
    return eachMonthOfInterval({ start: dateOfDay(from), end: dateOfDay(to - 1) }).map((first) =>
        monthOfDay(dayOnPhone(first)),
    );
}

/** The last few weeks, ending with the one that holds `day`. */
export function weeksUpTo(day: Day, count: number): DayRange[] {
    const { to } = weekOfDay(day);
    return range(to - 7 * count, to, 7).map((from) => ({ from, to: from + 7 }));
}

/** The first day of the twelve months that end today. */
export function startOfLastYear(today: Day): Day {
    return dayOnPhone(addMonths(dateOfDay(today), -12)) + 1;
}

/** `logged` runs from the first swim to the last, which in another time zone may be the phone's tomorrow. */
export function calendarOf(trendRange: TrendRange, today: Day, logged: DayRange | null): Calendar {
    if (trendRange !== 'all') return { step: 'week', periods: weeksUpTo(today, trendRange) };
    const first = Math.min(today, logged?.from ?? today);
    const last = Math.max(today, logged ? logged.to - 1 : today);
    const weeks = (weekOfDay(last).to - weekOfDay(first).from) / 7;
    return weeks > MOST_WEEKS
        ? { step: 'month', periods: monthsOver({ from: first, to: last + 1 }) }
        : { step: 'week', periods: weeksUpTo(last, Math.max(weeks, TREND_RANGES[0])) };
}
