/** What is asked of the planner, the plan that it gives, and saving that as the next workout. */
import { useMemo, useState } from 'react';
import { PLAN_DISTANCE } from '../../models/limits';
import type { PlanGoal, FocusSet, StrokePaces } from '../../models/plan';
import type { GoalType } from '../../models/profile';
import type { RaceStroke } from '../../models/swim';
import { MAIN_SHARE, makePlan, type PlanInputs, seedForAnother } from '../../planner/makePlan';
import { saveNextPlan } from '../../services/database/plans';
import { buzz } from '../../services/device/haptics';
import { clamp } from '../../utils/maths';
import { fromMetres } from '../../utils/units';
import { useServices } from '../app/useServices';
import { useTask } from '../mutations/useTask';
import { useProfile } from '../queries/useProfile';
import { useRoutes } from '../ui/useRoutes';

export interface PlanChoices {
    goal: PlanGoal;
    stroke: RaceStroke;
    by: GoalType;
    distance: number;
    minutes: number;
    trimmed: boolean;
    seed: number;
}

export interface PlannerStart {
    focusSet: FocusSet | undefined;
    paces: StrokePaces;
    usualMetres: number | null;
}

export const PLAN_STEP = { distance: 100, minutes: 5 };
const STARTING = { distance: 2000, minutes: 45 };

export function usePlanner({ focusSet, paces, usualMetres }: PlannerStart) {
    const { now } = useServices();
    const routes = useRoutes();
    const run = useTask();
    const profile = useProfile();
    const pool = focusSet?.pool ?? profile.pool;

    const [choices, setChoices] = useState((): PlanChoices => {
        const usualSteps = Math.round(
            (usualMetres === null ? STARTING.distance : fromMetres(usualMetres, pool.unit)) /
                PLAN_STEP.distance,
        );
        // A pair of lengths to spare, as the warm-up and cool-down may round up.
        const roomForFocusSet = focusSet
            ? (focusSet.set.reps * focusSet.set.distance + 2 * pool.length) / MAIN_SHARE
            : 0;
        const steps = Math.max(usualSteps, Math.ceil(roomForFocusSet / PLAN_STEP.distance));
        return {
            goal: focusSet?.goal ?? 'endurance',
            stroke: focusSet?.stroke ?? 'free',
            by: 'distance',
            distance: clamp(steps * PLAN_STEP.distance, PLAN_DISTANCE.min, PLAN_DISTANCE.max),
            minutes: STARTING.minutes,
            trimmed: false,
            seed: now() % 2 ** 31,
        };
    });

    const inputs = useMemo((): PlanInputs => {
        const { goal, stroke, by, distance, minutes, trimmed, seed } = choices;
        return {
            request: {
                goal,
                stroke,
                pool,
                targetDistance: by === 'distance' ? distance : null,
                targetDurationMin: by === 'time' ? minutes : null,
            },
            focusSet: focusSet?.goal === goal && focusSet.stroke === stroke ? focusSet.set : null,
            paces,
            trimmed,
            seed,
        };
    }, [choices, focusSet, paces, pool]);
    const plan = useMemo(() => makePlan(inputs), [inputs]);

    return {
        choices,
        plan,
        choose: (change: Partial<PlanChoices>) => setChoices({ ...choices, trimmed: false, ...change }),
        regenerate: () => setChoices({ ...choices, seed: seedForAnother(inputs) }),
        save: () =>
            run('Saving', async ({ database }) => {
                await database.write((sql) => saveNextPlan(sql, plan, now()));
                buzz('save');
                routes.popTo('Tabs', { screen: 'Insights' });
            }),
    };
}
