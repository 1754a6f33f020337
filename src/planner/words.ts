/** A plan as it is written on the board. */
import { repsTimesDistance, writeSet } from '../analysis/sets/names';
import { DRILLS } from '../data/drills';
import { PLAN_GOAL_NAMES } from '../data/labels';
import type { Plan, SetToSwim } from '../models/plan';
import { formatDistance } from '../utils/format';
import { totalOf } from './makePlan';

/** "Endurance, 2,000 m". */
export function planTitle({ goal, sets, pool }: Plan): string {
    return `${PLAN_GOAL_NAMES[goal]}, ${formatDistance(totalOf(sets), pool.unit)}`;
}

/** "4 × 200 free" or "6 × 50 catch-up". */
export function plannedSetTitle({ reps, distance, stroke, drill }: SetToSwim): string {
    return drill
        ? `${repsTimesDistance(reps, distance)} ${DRILLS[drill].name}`
        : writeSet(reps, distance, stroke);
}

/** "4 × 200 free, then 6 × 100 free". */
export function planGist({ goal, sets }: Plan): string {
    const work = sets.filter(({ part, zone }) => part === 'main' && (goal !== 'speed' || zone >= 4));
    return work.slice(0, 2).map(plannedSetTitle).join(', then ');
}
