/** How backups, and the swims in them, are spoken of. */
import { uniq } from 'es-toolkit/array';
import { type Day, formatDate, formatRecentDay, formatStart, onPhoneClock } from '../../utils/days';

/** "Today, 07:30". */
export function whenMade(madeAt: number, today: Day): string {
    return formatStart({ ...onPhoneClock(madeAt), hasClockTime: true }, today, formatRecentDay);
}

const datesOf = (days: readonly Day[]) => uniq(days).sort((a, b) => a - b);

/** "3 Mar 2025 to 8 Jan", or the one date. */
export function spanOf(days: readonly Day[], today: Day): string {
    const dates = datesOf(days);
    return uniq([...dates.slice(0, 1), ...dates.slice(-1)])
        .map((day) => formatDate(day, today))
        .join(' to ');
}

const MOST_DATES_LISTED = 4;

/** A few dates one by one, or the span of many. */
export function listOfDates(days: readonly Day[], today: Day): string {
    const dates = datesOf(days);
    return dates.length > MOST_DATES_LISTED
        ? `From ${spanOf(dates, today)}`
        : dates.map((day) => formatDate(day, today)).join(', ');
}
