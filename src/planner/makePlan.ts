/** Writes a workout for a goal, a stroke, and a distance or a time. */
import { targetSecFor, ZONE_TARGETS } from '../analysis/history/targetTimes';
import { drillsFor } from '../data/drills';
import { COOL_DOWNS, WARM_UPS } from '../data/setShapes';
import { PLAN_DISTANCE } from '../models/limits';
import type { Plan, PlanPart, PlanRequest, PlanSet, SetToSwim, StrokePaces } from '../models/plan';
import type { Pool, Stroke } from '../models/swim';
import { clamp, sumBy } from '../utils/maths';
import { inTurn, pickOne, seededRandom } from '../utils/random';
import { fromMetricPace, toMetres } from '../utils/units';
import { type DraftSet, fillShape } from './fillShape';
import { mainPart } from './mainPart';

export const ASSUMED_PACE_SEC_PER_100_M = 120;

const WARM_UP_SHARE = 0.15;
export const MAIN_SHARE = 1 - 2 * WARM_UP_SHARE;

/** A whole session averages this much slower than the reference pace. */
const SESSION_PACE = 1.15;

const BETWEEN_SETS_SEC = 30;
const TRIES_FOR_A_NEW_PLAN = 50;

/** For estimating a session's time only, where the swimmer's pace in a stroke is unknown. */
const SLOWER_THAN_FREE: Record<Stroke, number> = {
    free: 1,
    back: 1.15,
    breast: 1.25,
    fly: 1.1,
    im: 1.15,
    mixed: 1.15,
    kick: 1.4,
    drill: 1.2,
};

export interface PlanInputs {
    request: PlanRequest;
    paces: StrokePaces;
    /** A set to build the main part around. */
    focusSet: SetToSwim | null;
    seed: number;
    /** With a time target: swim less than the formula gives, so that the rests fit too. */
    trimmed: boolean;
}

const freePace = (paces: StrokePaces) => paces.free ?? ASSUMED_PACE_SEC_PER_100_M;

export function totalOf(sets: readonly SetToSwim[]): number {
    return sumBy(sets, (set) => set.reps * set.distance);
}

function targetDistanceOf(
    { targetDistance, targetDurationMin, pool }: PlanRequest,
    paces: StrokePaces,
): number {
    const secPer100 = fromMetricPace(freePace(paces), pool.unit) * SESSION_PACE;
    return clamp(
        targetDistance ?? (((targetDurationMin ?? 0) * 60) / secPer100) * 100,
        PLAN_DISTANCE.min,
        PLAN_DISTANCE.max,
    );
}

function estimateSec(sets: readonly PlanSet[], pool: Pool, paces: StrokePaces): number {
    const swimSec = ({ targetSec, distance, stroke, zone }: PlanSet) =>
        targetSec ??
        (freePace(paces) * SLOWER_THAN_FREE[stroke] * ZONE_TARGETS[zone] * toMetres(distance, pool.unit)) /
            100;
    const withRests = sumBy(sets, (set) => set.reps * swimSec(set) + (set.reps - 1) * set.restSec);
    return Math.round(withRests + sumBy(sets.slice(0, -1), (set) => Math.max(set.restSec, BETWEEN_SETS_SEC)));
}

function planOver(distance: number, { request, paces, focusSet, seed }: PlanInputs): Plan {
    const { goal, stroke, pool } = request;
    const random = seededRandom(seed);
    const filling = {
        pool,
        stroke,
        nextDrill: inTurn(
            drillsFor(stroke).filter((drill) => drill !== focusSet?.drill),
            random,
        ),
    };

    // Everything is counted in pairs of lengths, so that each part ends where it began.
    const pairs = Math.max(3, Math.round(distance / pool.length / 2));
    const warmUpPairs = Math.max(1, Math.round(pairs * WARM_UP_SHARE));
    const warmUps = WARM_UPS.filter((shape) => goal !== 'recovery' || shape.every(({ zone }) => zone === 1));
    const inPart = (part: PlanPart, drafts: DraftSet[]) =>
        drafts.map((draft) => ({ targetSec: targetSecFor(draft, pool, paces), ...draft, part }));
    const sets = [
        ...inPart('warm-up', fillShape(pickOne(warmUps, random), warmUpPairs * 2, filling)),
        ...inPart('main', mainPart(goal, (pairs - 2 * warmUpPairs) * 2, focusSet, filling, random)),
        ...inPart('cool-down', fillShape(pickOne(COOL_DOWNS, random), warmUpPairs * 2, filling)),
    ];
    return { ...request, sets, estimatedSec: estimateSec(sets, pool, paces) };
}

/** By whole minutes, as it is shown. */
export function overruns({ estimatedSec, targetDurationMin }: Plan): boolean {
    return targetDurationMin !== null && Math.round(estimatedSec / 60) > targetDurationMin;
}

export function makePlan(inputs: PlanInputs): Plan {
    let distance = targetDistanceOf(inputs.request, inputs.paces);
    let plan = planOver(distance, inputs);
    while (inputs.trimmed && overruns(plan) && distance > PLAN_DISTANCE.min) {
        const shareThatFits = ((plan.targetDurationMin ?? 0) * 60) / plan.estimatedSec;
        distance = Math.max(
            PLAN_DISTANCE.min,
            Math.min(distance * shareThatFits, distance - plan.pool.length),
        );
        plan = planOver(distance, inputs);
    }
    return plan;
}

/** The next seed whose plan has another main part or, where there is no room for one, differs at all. */
export function seedForAnother(inputs: PlanInputs): number {
    const written = (seed: number, parts: readonly PlanPart[]) =>
        JSON.stringify(makePlan({ ...inputs, seed }).sets.filter((set) => parts.includes(set.part)));
    const seeds = Array.from({ length: TRIES_FOR_A_NEW_PLAN }, (_, index) => inputs.seed + 1 + index);
    const differingIn = (...parts: PlanPart[]) => {
        const current = written(inputs.seed, parts);
        return seeds.find((seed) => written(seed, parts) !== current);
    };
    return differingIn('main') ?? differingIn('warm-up', 'cool-down') ?? inputs.seed + 1;
}
