/** Progress towards the weekly goal, and targets worth suggesting. */
import { mean } from 'es-toolkit/math';
import type { Range } from '../../models/limits';
import type { GoalType, WeeklyGoal } from '../../models/profile';
import type { Unit } from '../../models/swim';
import type { Totals } from '../../models/views';
import { roundFloatError } from '../../utils/maths';
import { fromMetres, toMetres } from '../../utils/units';

/** In the figures that are typed: the profile's unit, or minutes. */
export const GOAL_FIGURES: Record<GoalType, { range: Range; step: number; starters: number[] }> = {
    distance: { range: { min: 100, max: 200_000 }, step: 500, starters: [2000, 4000, 6000] },
    time: { range: { min: 5, max: 3000 }, step: 15, starters: [45, 90, 120] },
};

const STRETCHES = [1, 1.1, 1.25];

const amountOf = (type: GoalType, week: Totals) => (type === 'distance' ? week.metres : week.movingSec);

export interface GoalProgress {
    goal: WeeklyGoal;
    /** In metres or seconds, as whole units or minutes. It equals the target only once the goal is reached. */
    done: number;
    /** The same for what is still to swim: 0 only once the goal is reached. */
    left: number;
    /** For the bar. It may pass 1. */
    share: number;
    percent: number;
    isReached: boolean;
}

/** The figures never disagree: either all of them say that the goal is reached, or none does. */
export function progressTowards(goal: WeeklyGoal, week: Totals, unit: Unit): GoalProgress {
    const { type, target } = goal;
    const swum = amountOf(type, week);
    const [figure, wanted] = [typedFigureOf({ type, target: swum }, unit), typedFigureOf(goal, unit)];
    // A fraction of a yard or of a second is not worth another swim. Twenty seconds are still to do.
    const isReached = type === 'distance' ? figure >= wanted : Math.round(swum) >= target;
    const done = isReached ? figure : Math.min(figure, wanted - 1);
    const share = isReached ? Math.max(1, swum / target) : swum / target;
    return {
        goal,
        done: goalOfTyped(type, done, unit).target,
        left: goalOfTyped(type, Math.max(0, wanted - done), unit).target,
        share,
        percent: Math.min(isReached ? Infinity : 99, Math.round(roundFloatError(share * 100))),
        isReached,
    };
}

export function typedFigureOf({ type, target }: WeeklyGoal, unit: Unit): number {
    return Math.round(type === 'distance' ? fromMetres(target, unit) : target / 60);
}

export function goalOfTyped(type: GoalType, figure: number, unit: Unit): WeeklyGoal {
    return { type, target: type === 'distance' ? toMetres(figure, unit) : figure * 60 };
}

/** A figure that wasn't changed keeps the stored target, which in another unit it only rounds. */
export function goalToSave(
    stored: WeeklyGoal | null,
    type: GoalType,
    figure: number,
    unit: Unit,
): WeeklyGoal {
    const isUnchanged = stored?.type === type && typedFigureOf(stored, unit) === figure;
    return isUnchanged ? stored : goalOfTyped(type, figure, unit);
}

/** Three round figures to type, from about the recent weeks with a swim upwards. */
export function suggestedTargets(type: GoalType, recentWeeks: readonly Totals[], unit: Unit) {
    const { step, starters } = GOAL_FIGURES[type];
    const active = recentWeeks.map((week) => amountOf(type, week)).filter(Boolean);
    if (active.length === 0) return { usual: null, figures: starters };

    const usual = typedFigureOf({ type, target: mean(active) }, unit);
    let previous = 0;
    const figures = STRETCHES.map(
        (stretch) => (previous = Math.max(previous + step, step * Math.round((usual * stretch) / step))),
    );
    return { usual, figures };
}
