/** Picks the set that a session was about: the one with the most hard, structured swimming in it. */
import { clamp, sumBy } from '../../../utils/maths';
import type { Draft } from './draftBlock';
import { isTechnique } from './effort';
import type { MeasuredRepeat } from './repeats';

/** A line weighs its distance, times those of these that apply. */
const WEIGHT = { single: 0.55, pair: 0.85, technique: 0.4, loneLength: 0.7, easy: 0.3, early: 0.2 };

/** Each 1% by which a line is quicker than the session adds 5% to its weight, up to a limit. */
const EFFORT = { gain: 5, most: 0.15 };

/** Where nothing has a pattern, one or two swims are a main set only if they are this much of the session, or this much quicker. */
const LONE_SET = { leastShare: 0.3, leastDistance: 200, quicker: 0.08 };

const LONG_SWIM = 800;
const LONGEST_WARM_UP_SWIM = 500;

function structureOf({ repeats, distance }: Draft): number {
    if (repeats.length > 2) return 1;
    return repeats.length === 2 || (distance >= LONG_SWIM && repeats[0]?.laps.first !== 0)
        ? WEIGHT.pair
        : WEIGHT.single;
}

/** A swim that starts early and goes on and on is more than a warm-up. */
function sizeOf({ distance, early, easy }: MeasuredRepeat): number {
    const warmingUp = early ? Math.min(distance, LONGEST_WARM_UP_SWIM) : 0;
    return (
        (distance - warmingUp * (1 - WEIGHT.early)) *
        (easy ? WEIGHT.easy : distance < 50 ? WEIGHT.loneLength : 1)
    );
}

function weightOf(draft: Draft, sessionEase: number): number {
    const size = draft.repeats.reduce((sum, repeat) => sum + sizeOf(repeat), 0) * structureOf(draft);
    if (isTechnique(draft)) return size * WEIGHT.technique;
    return size * Math.exp(clamp(sessionEase - draft.ease, -EFFORT.most, EFFORT.most) * EFFORT.gain);
}

/** The index of the main set, or -1 in a swim with no structure. */
export function pickMainSet(sets: readonly Draft[][], sessionEase: number): number {
    const weights = sets.map((set) => set.reduce((sum, draft) => sum + weightOf(draft, sessionEase), 0));
    const index = weights.reduce((best, weight, at) => (weight > (weights[best] ?? 0) ? at : best), 0);

    const main = sets[index] ?? [];
    const only = main[0];
    if (!only || main.length > 1 || only.repeats.length > 2) return only ? index : -1;
    const standsOut = only.distance >= LONE_SET.leastDistance && sessionEase - only.ease >= LONE_SET.quicker;
    const drafts = sets.flat();
    const hasStructure = drafts.some(({ repeats }) => repeats.length > 2);
    const isLarge = only.distance >= sumBy(drafts, ({ distance }) => distance) * LONE_SET.leastShare;
    // Effort in other strokes is too rough a measure to tell.
    return isLarge || hasStructure || (standsOut && only.line.strokes[0] === 'free') ? index : -1;
}
