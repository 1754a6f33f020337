/** Writes a workout for a goal, a stroke, and a distance or a time. */
import { clamp, range, sumBy } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import type { FocusSet } from '../models/focusSet';
import { PLAN_DISTANCE } from '../models/limits';
import type { Plan, PlanBlock, PlanPart, PlanRequest } from '../models/plan';
import { exactLengthOf } from '../models/swim';
import { type Random, seededRandom } from '../utils/random';
import { fromMetricPace } from '../utils/units';
import { mainBlockOf, totalDistance } from './blocks';
import { fillPart } from './fillPart';
import { focusOption } from './focusBlock';
import { optionsFor } from './options';
import { COOL_DOWN, MAIN_PARTS, type Slot, WARM_UP } from './outlines';
import { type Sizing, sizingOf } from './sizing';
import { type Habits, ownStrokeOf, paceIn, SESSION_PACE, type Swimmer } from './swimmer';
import { durationOf, withTimes } from './targets';

const WARM_UP_SHARE = 0.15;
export const MAIN_SHARE = 1 - 2 * WARM_UP_SHARE;

const TRIES_FOR_A_NEW_PLAN = 12;

export interface PlanInputs {
    request: PlanRequest;
    swimmer: Swimmer;
    habits: Habits;
    /** A set to build the main part around. */
    focusSet: FocusSet | null;
    seed: number;
    /** With a time target: swim less than the formula gives, so that the rests fit too. */
    fitsRests: boolean;
}

/** What the request comes to, before the limits on a plan's distance. */
function wantedDistance({ request, swimmer }: Pick<PlanInputs, 'request' | 'swimmer'>): number {
    const { targetDistance, targetDurationMin, pool } = request;
    const { secPer100M } = swimmer.reference ?? paceIn(ownStrokeOf(swimmer, request), swimmer, request);
    const secPer100 = fromMetricPace(secPer100M, pool.unit) * SESSION_PACE;
    return targetDistance ?? (((targetDurationMin ?? 0) * 60) / secPer100) * 100;
}

function writePart(
    part: PlanPart,
    outline: readonly Slot[],
    lengths: number,
    sizing: Sizing,
    random: Random,
    focusSet: FocusSet | null = null,
): PlanBlock[] {
    const focus = focusSet && focusOption(focusSet, lengths, sizing);
    const slots = outline.filter(({ from = 0 }) => lengths * sizing.pool.length >= from);
    // A briefing's set has the size that it has, and the other slots share what it leaves.
    const sharing = slots.filter(({ role }) => !focus || role !== 'main');
    const lengthsPerShare = (lengths - (focus?.lengths ?? 0)) / (sumBy(sharing, ({ share }) => share) || 1);
    const open = slots.map(({ role, share }) =>
        focus && role === 'main'
            ? { options: [focus], wantedLengths: focus.lengths, isEssential: true }
            : {
                  options: optionsFor(role, sizing, random),
                  wantedLengths: share * lengthsPerShare,
                  isEssential: role === 'main',
              },
    );
    const blocks = fillPart(open, lengths);
    if (!blocks) throw new RangeError(`No ${part} of ${lengths} lengths could be written.`);
    return blocks.map((block) => ({ ...block, part }));
}

function planOver(distance: number, { request, swimmer, habits, focusSet, seed }: PlanInputs): Plan {
    const random = seededRandom(seed);
    const sizing = sizingOf(request, distance, swimmer, habits, random);
    // Everything is counted in pairs of lengths, so that each part ends where it began.
    const pairs = Math.max(3, Math.round(distance / exactLengthOf(request.pool) / 2));
    const endPairs = Math.max(1, Math.round(pairs * WARM_UP_SHARE));
    const blocks = [
        ...writePart('warm-up', WARM_UP, 2 * endPairs, sizing, random),
        ...writePart('main', MAIN_PARTS[request.goal], 2 * (pairs - 2 * endPairs), sizing, random, focusSet),
        ...writePart('cool-down', COOL_DOWN, 2 * endPairs, sizing, random),
    ];
    return { ...request, blocks };
}

/** The share of a plan, rests included, that fits its target time. By whole minutes, as it is shown. */
function shareThatFits(plan: Plan, swimmer: Swimmer): number {
    const minutes = Math.round(durationOf(withTimes(plan, swimmer).blocks).totalSec / 60);
    return Math.min(1, (plan.targetDurationMin ?? Infinity) / minutes);
}

export function makePlan(inputs: PlanInputs): Plan {
    let distance = clamp(wantedDistance(inputs), PLAN_DISTANCE.min, PLAN_DISTANCE.max);
    for (;;) {
        const plan = planOver(distance, inputs);
        const share = inputs.fitsRests ? shareThatFits(plan, inputs.swimmer) : 1;
        if (share === 1 || distance === PLAN_DISTANCE.min) return plan;
        // A shorter plan has other sets and other rests, so it goes only half of the way each time.
        distance = Math.max(
            PLAN_DISTANCE.min,
            Math.min(distance * Math.sqrt(share), distance - 2 * plan.pool.length),
        );
    }
}

/** The limit on a plan's distance that kept it from its target time, if one did. */
export function limitReached(plan: Plan, inputs: PlanInputs): keyof typeof PLAN_DISTANCE | null {
    const wanted = wantedDistance(inputs);
    if (wanted < PLAN_DISTANCE.min || (inputs.fitsRests && shareThatFits(plan, inputs.swimmer) < 1))
        return 'min';
    return wanted > PLAN_DISTANCE.max && totalDistance(plan.blocks) >= PLAN_DISTANCE.max - plan.pool.length
        ? 'max'
        : null;
}

/** The next seed whose plan has another main set or, where there is no other, differs at all. */
export function seedForAnother(current: Plan, inputs: PlanInputs): number {
    let differing: number | undefined;
    for (const seed of range(inputs.seed + 1, inputs.seed + 1 + TRIES_FOR_A_NEW_PLAN)) {
        const plan = makePlan({ ...inputs, seed });
        if (isEqual(plan.blocks, current.blocks)) continue;
        if (inputs.focusSet || !isEqual(mainBlockOf(plan), mainBlockOf(current))) return seed;
        differing ??= seed;
    }
    return differing ?? inputs.seed + 1;
}
