/** Dates in local time, as the app shows them. Instants are epoch milliseconds. */
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** From one Monday's midnight up to, and not including, the next. */
export interface Week {
    from: number;
    to: number;
}

/** The week that holds `instant`, or the one `weeksLater` from it. */
export function weekOf(instant: number, weeksLater = 0): Week {
    const mondayAfter = (weeks: number) => startOfISOWeek(addWeeks(instant, weeks)).getTime();
    return { from: mondayAfter(weeksLater), to: mondayAfter(weeksLater + 1) };
}

/** The last few weeks, ending with the one that holds `now`. */
export function weeksUpTo(now: number, count: number): Week[] {
    return Array.from({ length: count }, (_, index) => weekOf(now, index + 1 - count));
}

/** "8 Jan", with the year when it is not this one. */
export function formatDate(instant: number, now: number): string {
    return format(instant, isSameYear(instant, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "Fri 8 Jan", with the year when it is not this one. */
export function formatDay(instant: number, now: number): string {
    return `${format(instant, 'EEE')} ${formatDate(instant, now)}`;
}

/** "Today", "Yesterday" or the day. */
export function formatRecentDay(instant: number, now: number): string {
    return ['Today', 'Yesterday'][differenceInCalendarDays(now, instant)] ?? formatDay(instant, now);
}

/** "Fri 8 Jan, 06:45", or the day alone for a swim with no clock time. */
export function formatStart(
    { startAt, hasClockTime }: { startAt: number; hasClockTime: boolean },
    now: number,
    dayOf = formatDay,
): string {
    return hasClockTime ? `${dayOf(startAt, now)}, ${format(startAt, 'HH:mm')}` : dayOf(startAt, now);
}
