/** What is asked of the planner, and the plan that it gives, with any blocks that were swapped. */
import { clamp } from 'es-toolkit/math';
import { useMemo, useState } from 'react';
import type { FocusSet, PlanGoal } from '../../models/focusSet';
import { PLAN_DISTANCE } from '../../models/limits';
import type { Plan } from '../../models/plan';
import { isSamePool, type Pool, type RaceStroke } from '../../models/swim';
import { blockDistance } from '../../planner/blocks';
import { MAIN_SHARE, makePlan, type PlanInputs, seedForAnother } from '../../planner/makePlan';
import { withBlockSwapped } from '../../planner/swapBlock';
import { fromMetres } from '../../utils/units';
import { useDependencies } from '../app/useDependencies';
import { useFlag } from '../app/useFlag';
import type { PlannerStart } from '../queries/usePlan';
import { useProfile } from '../queries/useProfile';

export const PLAN_TARGETS = ['distance', 'time'] as const;
export const PLAN_STEP = { distance: 100, minutes: 5 };
const STARTING = { distance: 2000, minutes: 45 };

export interface PlanChoices {
    goal: PlanGoal;
    stroke: RaceStroke;
    /** Null until the swimmer says which stroke their typed pace is for. */
    ownStroke: RaceStroke | null;
    by: (typeof PLAN_TARGETS)[number];
    distance: number;
    minutes: number;
    seed: number;
}

/** The swimmer's usual distance, or more where a briefing's set needs it. */
function startingDistance(usualMetres: number | null, focusSet: FocusSet | undefined, pool: Pool): number {
    const usual = usualMetres === null ? STARTING.distance : fromMetres(usualMetres, pool.unit);
    // A pair of lengths to spare, as the warm-up and cool-down may round up.
    const needed = focusSet ? (blockDistance(focusSet) + 2 * pool.length) / MAIN_SHARE : 0;
    const steps = Math.max(Math.round(usual / PLAN_STEP.distance), Math.ceil(needed / PLAN_STEP.distance));
    return clamp(steps * PLAN_STEP.distance, PLAN_DISTANCE.min, PLAN_DISTANCE.max);
}

export type PlannerState = ReturnType<typeof usePlanner>;

export function usePlanner({ swimmer, habits, usualMetres }: PlannerStart, focusSet: FocusSet | undefined) {
    const { now } = useDependencies();
    const profile = useProfile();
    const [pool, setPool] = useState(focusSet?.pool ?? profile.pool);
    const [fitsRests, setFitsRests] = useFlag('plansFitRests');
    const [choices, setChoices] = useState((): PlanChoices => ({
        goal: focusSet?.goal ?? 'endurance',
        stroke: focusSet?.stroke ?? swimmer.usualStroke ?? 'free',
        ownStroke: null,
        by: 'distance',
        distance: startingDistance(usualMetres, focusSet, pool),
        minutes: STARTING.minutes,
        seed: now() % 2 ** 31,
    }));

    const inputs = useMemo((): PlanInputs => {
        const { goal, stroke, by, distance, minutes, seed } = choices;
        const request = {
            goal,
            stroke,
            // Many people swim little but breaststroke. Whoever plans another stroke mostly trains in freestyle.
            ownStroke: choices.ownStroke ?? (stroke === 'breast' ? stroke : 'free'),
            pool,
            targetDistance: by === 'distance' ? distance : null,
            targetDurationMin: by === 'time' ? minutes : null,
        };
        const isFocused =
            focusSet?.goal === goal && focusSet.stroke === stroke && isSamePool(focusSet.pool, pool);
        return { request, focusSet: isFocused ? focusSet : null, swimmer, habits, fitsRests, seed };
    }, [choices, focusSet, swimmer, habits, fitsRests, pool]);

    const written = useMemo(() => makePlan(inputs), [inputs]);
    const [swaps, setSwaps] = useState<{ from?: Plan; to?: Plan; count: number }>({ count: 0 });
    const plan = (swaps.from === written && swaps.to) || written;
    const alternatives = useMemo(
        () =>
            plan.blocks.map((_, index) =>
                withBlockSwapped(plan, index, { ...inputs, seed: inputs.seed + swaps.count + 1 }),
            ),
        [plan, inputs, swaps.count],
    );

    return {
        choices,
        inputs,
        plan,
        setFitsRests,
        setPool,
        choose: (change: Partial<PlanChoices>) => setChoices({ ...choices, ...change }),
        regenerate: () => setChoices({ ...choices, seed: seedForAnother(plan, inputs) }),
        /** What swaps a block, where there is another to take its place. */
        swapperOf(index: number) {
            const to = alternatives[index];
            return to ? () => setSwaps({ from: written, to, count: swaps.count + 1 }) : undefined;
        },
    };
}
