/** The weeks or months of a trend chart, in words. */
import { type Calendar, monthOfDay } from '../../analysis/progress/periods';
import { type Day, type DayRange, formatDate, formatDayAs } from '../../utils/days';
import { formatCount } from '../../utils/format';

export function periodWords({ step, periods }: Calendar, today: Day) {
    const nameOf = (index: number) => {
        const from = periods[index]?.from ?? today;
        return step === 'week' ? formatDate(from, today) : formatDayAs(from, 'MMM yyyy');
    };
    return {
        /** "12 weeks". */
        span: formatCount(periods.length, step),
        ends: [nameOf(0), `This ${step}`] as const,
        /** "Week of 3 Mar: 8,200 yd". */
        readout: (index: number, value: string) =>
            `${step === 'week' ? 'Week of ' : ''}${nameOf(index)}: ${value}`,
    };
}

/** "4 – 10 Jan" or "28 Dec – 3 Jan", with the year when it is not this one. */
export function formatDays({ from, to }: DayRange, today: Day): string {
    const last = formatDate(to - 1, today);
    if (to - from === 1) return last;
    return `${formatDayAs(from, to <= monthOfDay(from).to ? 'd' : 'd MMM')} – ${last}`;
}
