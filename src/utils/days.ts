/** Calendar days and weeks. A swim keeps the day and clock time of its pool, wherever the phone is. */
import { format } from 'date-fns/format';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { Swim } from '../models/swim';

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** A date on the calendar, in no time zone: whole days since 1 January 1970. */
export type Day = number;

/** From one day up to, and not including, another. */
export interface DayRange {
    from: Day;
    to: Day;
}

export type LocalStart = Pick<Swim, 'startAt' | 'utcOffsetMin'>;

/** An instant, with the offset that the phone's time zone has then. */
export function onPhoneClock(instant: number): LocalStart {
    return { startAt: instant, utcOffsetMin: 0 - new Date(instant).getTimezoneOffset() };
}

const wallClockMs = ({ startAt, utcOffsetMin }: LocalStart) => startAt + utcOffsetMin * MINUTE_MS;

export function dayOfSwim(swim: LocalStart): Day {
    return Math.floor(wallClockMs(swim) / DAY_MS);
}

/** The day that the phone shows at an instant. */
export function dayOnPhone(instant: number | Date): Day {
    return dayOfSwim(onPhoneClock(Number(instant)));
}

/** Noon of a day on the phone, for date-fns to work with. */
export function dateOfDay(day: Day): Date {
    return new Date(1970, 0, 1 + day, 12);
}

/** Monday to Sunday. */
export function weekOfDay(day: Day): DayRange {
    const from = dayOnPhone(startOfISOWeek(dateOfDay(day)));
    return { from, to: from + 7 };
}

/** In a date-fns pattern. */
export function formatDayAs(day: Day, pattern: string): string {
    return format(dateOfDay(day), pattern);
}

/** "8 Jan", with the year when it is not this one. */
export function formatDate(day: Day, today: Day): string {
    const isThisYear = dateOfDay(day).getFullYear() === dateOfDay(today).getFullYear();
    return formatDayAs(day, isThisYear ? 'd MMM' : 'd MMM yyyy');
}

/** "Fri 8 Jan", with the year when it is not this one. */
export function formatDay(day: Day, today: Day): string {
    return `${formatDayAs(day, 'EEE')} ${formatDate(day, today)}`;
}

/** "Today", "Yesterday" or the day. */
export function formatRecentDay(day: Day, today: Day): string {
    return ['Today', 'Yesterday'][today - day] ?? formatDay(day, today);
}

/** "06:45". */
export function formatTimeOfDay(swim: LocalStart): string {
    return new Date(wallClockMs(swim)).toISOString().slice(11, 16);
}

/** "Fri 8 Jan, 06:45", or the day alone for a swim with no clock time. */
export function formatStart(
    swim: LocalStart & Pick<Swim, 'hasClockTime'>,
    today: Day,
    nameOf = formatDay,
): string {
    const day = nameOf(dayOfSwim(swim), today);
    return swim.hasClockTime ? `${day}, ${formatTimeOfDay(swim)}` : day;
}
