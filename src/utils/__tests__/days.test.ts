import { dayOfSwim, dayOnPhone, formatDayAs, formatRecentDay, formatStart, weekOfDay } from '../days';

const named = (day) => formatDayAs(day, 'EEE yyyy-MM-dd');

describe.each([
    'UTC',
    'Europe/London',
    'America/Los_Angeles',
    'America/Santiago',
    'Asia/Kolkata',
    'Pacific/Auckland',
])('in %s', (zone) => {
    beforeEach(() => setTimeZone(zone));

    test('a week runs from Monday to Sunday, across New Year', () => {
        const week = weekOfDay(dayOnPhone(new Date(2027, 0, 3, 23, 59)));
        expect([named(week.from), named(week.to)]).toEqual(['Mon 2026-12-28', 'Mon 2027-01-04']);
    });

    test('every day of a year is in the week of its Monday, whenever the clocks change', () => {
        const monday = dayOnPhone(new Date(2026, 0, 5));
        for (let days = 0; days < 366; days++)
            expect(weekOfDay(monday + days).from).toBe(monday + days - (days % 7));
    });

    test('a swim keeps the day and clock time of its pool', () => {
        const inBerlin = { startAt: Date.UTC(2026, 2, 15, 23, 30), utcOffsetMin: 60, hasClockTime: true };
        const day = dayOfSwim(inBerlin);
        expect(formatStart(inBerlin, day)).toBe('Mon 16 Mar, 00:30');
        expect(formatStart(inBerlin, day + 1, formatRecentDay)).toBe('Yesterday, 00:30');
        expect(formatStart({ ...inBerlin, hasClockTime: false }, day + 365)).toBe('Mon 16 Mar 2026');
    });
});
