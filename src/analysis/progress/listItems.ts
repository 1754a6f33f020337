/** Workouts under headings: by week with its distance, or by month where only some of them are listed. */
import { sumBy } from 'es-toolkit/math';
import type { WorkoutLine } from '../../models/views';
import { type Day, type DayRange, weekOfDay } from '../../utils/days';
import { runsOf } from '../../utils/lists';
import { monthOfDay } from './periods';

export type ListHeading =
    | { type: 'week'; key: string; days: DayRange; metres: number }
    | { type: 'month'; key: string; days: DayRange };

export type ListItem =
    ListHeading | { type: 'swim'; key: string; line: WorkoutLine; isFirst: boolean; isLast: boolean };

/** `lines` are newest first. A week that `before` cuts short is named and totalled for the days that are listed. */
export function listItemsOf(
    lines: readonly WorkoutLine[],
    type: ListHeading['type'],
    before: Day,
): ListItem[] {
    const daysAround = type === 'week' ? weekOfDay : monthOfDay;
    return runsOf(lines, (later, line) => line.day >= daysAround(later.day).from).flatMap(
        (run): ListItem[] => {
            const { from, to } = daysAround(run[0].day);
            const days = { from, to: Math.min(to, before) };
            return [
                { type, key: `${type} ${from}`, days, metres: sumBy(run, (line) => line.metres) },
                ...run.map((line, index) => ({
                    type: 'swim' as const,
                    key: line.id,
                    line,
                    isFirst: index === 0,
                    isLast: index === run.length - 1,
                })),
            ];
        },
    );
}
