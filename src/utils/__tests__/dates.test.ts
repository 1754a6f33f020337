import { format } from 'date-fns/format';
import { formatStart, weekOf, weeksUpTo } from '../dates';

const local = (instant) => format(instant, 'EEE yyyy-MM-dd HH:mm');
const hoursIn = ({ from, to }) => (to - from) / 3_600_000;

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
        const week = weekOf(new Date(2027, 0, 3, 23, 59).getTime());
        expect([local(week.from), local(week.to)]).toEqual(['Mon 2026-12-28 00:00', 'Mon 2027-01-04 00:00']);
        expect(weekOf(week.to).from).toBe(week.to);
    });

    test('52 weeks follow each other with no gap or overlap, each from a Monday midnight', () => {
        const weeks = weeksUpTo(new Date(2027, 0, 3, 0, 30).getTime(), 52);
        expect(weeks.slice(1).map(({ from }) => from)).toEqual(weeks.slice(0, -1).map(({ to }) => to));
        expect(new Set(weeks.map(({ from }) => format(from, 'EEE HH:mm')))).toEqual(new Set(['Mon 00:00']));
    });
});

test('the weeks in which the clocks change are an hour shorter and longer', () => {
    setTimeZone('Europe/London');
    expect([Date.UTC(2026, 2, 25), Date.UTC(2026, 9, 21)].map((instant) => hoursIn(weekOf(instant)))).toEqual(
        [167, 169],
    );
});

test('one instant falls in different weeks on either side of the world', () => {
    const instant = Date.UTC(2027, 0, 3, 20);
    setTimeZone('Pacific/Auckland');
    expect(local(weekOf(instant).from)).toBe('Mon 2027-01-04 00:00');
    setTimeZone('America/Los_Angeles');
    expect(local(weekOf(instant).from)).toBe('Mon 2026-12-28 00:00');
});

test('a swim with no clock time shows only its day', () => {
    const startAt = new Date(2026, 2, 14).getTime();
    expect(formatStart({ startAt, hasClockTime: false }, startAt)).toBe('Sat 14 Mar');
});
