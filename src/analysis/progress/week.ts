/** One week as Home shows it: each day's swims, their totals and the goal. */
import { range, sumBy } from 'es-toolkit/math';
import type { WeeklyGoal } from '../../models/profile';
import type { Unit } from '../../models/swim';
import type { Totals, WorkoutLine } from '../../models/views';
import type { Day, DayRange } from '../../utils/days';
import { type GoalProgress, progressTowards } from './goals';

export interface WeekDay {
    day: Day;
    /** In the order swum. */
    lines: WorkoutLine[];
    metres: number;
}

export interface SwimWeek {
    /** Monday to Sunday. */
    days: WeekDay[];
    totals: Totals;
    /** Null without a goal. */
    progress: GoalProgress | null;
}

const metresOfLines = (lines: readonly WorkoutLine[]) => sumBy(lines, (line) => line.metres);

export function swimWeekOf(
    { from, to }: DayRange,
    lines: readonly WorkoutLine[],
    goal: WeeklyGoal | null,
    unit: Unit,
): SwimWeek {
    const totals = {
        swims: lines.length,
        metres: metresOfLines(lines),
        movingSec: sumBy(lines, (line) => line.movingSec),
    };
    return {
        days: range(from, to).map((day) => {
            const ofDay = lines.filter((line) => line.day === day).sort((a, b) => a.startAt - b.startAt);
            return { day, lines: ofDay, metres: metresOfLines(ofDay) };
        }),
        totals,
        progress: goal && progressTowards(goal, totals, unit),
    };
}
