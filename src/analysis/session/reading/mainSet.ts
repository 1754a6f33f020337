/** Picks the set that a session was about: the one with the most hard, structured swimming in it. */
import { isTechniqueWork } from '../../../models/swim';
import { clamp, meanBy, sumBy } from '../../../utils/maths';
import type { Draft } from './draftBlock';
import { isTechnique } from './effort';
import { paceAsHundred } from './repeats';

/** A line weighs its distance, times those of these that apply. */
const WEIGHT = {
    single: 0.55,
    pair: 0.85,
    technique: 0.4,
    loneLength: 0.7,
    easy: 0.3,
    early: 0.2,
    earlyButQuick: 0.5,
};

/** Each 1% by which a line is quicker than the session adds 5% to its weight, up to a limit. */
const EFFORT = { gain: 5, most: 0.15 };

/** Where nothing has a pattern, one or two swims are a main set only if they are this much of the session, or this much quicker. */
const LONE_SET = { leastShare: 0.3, leastDistance: 200, quicker: 0.08 };

const LONG_SWIM = 800;
const LONGEST_WARM_UP_SWIM = 500;

function structureOf({ repeats, distance, line }: Draft): number {
    if (repeats.length > 2) return line.rounds === 2 ? WEIGHT.pair : 1;
    return repeats.length === 2 || (distance >= LONG_SWIM && repeats[0]?.laps.first !== 0)
        ? WEIGHT.pair
        : WEIGHT.single;
}

function sizeOf({ repeats }: Draft, earlyWeight: number): number {
    return repeats.reduce((sum, { distance, early, easy }) => {
        // A swim that starts early and goes on and on is more than a warm-up.
        const size = early
            ? distance - Math.min(distance, LONGEST_WARM_UP_SWIM) * (1 - earlyWeight)
            : distance;
        return sum + (easy ? size * WEIGHT.easy : distance < 50 ? size * WEIGHT.loneLength : size);
    }, 0);
}

/** Swimmers differ so widely in their other strokes that only half the allowance for a stroke is given here. */
function cautiousEaseOf({ ease, work, line: { strokes } }: Draft): number {
    const isPlain = strokes.every((stroke) => stroke === 'free') || strokes.some(isTechniqueWork);
    return isPlain ? ease : (ease + meanBy(work, paceAsHundred)) / 2;
}

function weightOf(draft: Draft, quicker: number): number {
    if (isTechnique(draft)) return sizeOf(draft, WEIGHT.early) * structureOf(draft) * WEIGHT.technique;
    const size = sizeOf(draft, quicker > 0 ? WEIGHT.earlyButQuick : WEIGHT.early);
    return size * structureOf(draft) * Math.exp(clamp(quicker, -EFFORT.most, EFFORT.most) * EFFORT.gain);
}

/** The index of the main set, or -1 in a swim with no structure. */
export function pickMainSet(sets: readonly Draft[][]): number {
    const drafts = sets.flat();
    const eases = drafts.map(cautiousEaseOf);
    const total = sumBy(drafts, ({ distance }) => distance);
    const sessionEase =
        drafts.reduce((sum, { distance }, at) => sum + distance * (eases[at] ?? 0), 0) / total;
    let next = 0;
    const weights = sets.map((set) =>
        set.reduce((sum, draft) => sum + weightOf(draft, sessionEase - (eases[next++] ?? 0)), 0),
    );
    const index = weights.reduce((best, weight, at) => (weight > (weights[best] ?? 0) ? at : best), 0);

    const main = sets[index] ?? [];
    const only = main[0];
    if (!only || main.length > 1 || only.repeats.length > 2) return only ? index : -1;
    const standsOut = only.distance >= LONE_SET.leastDistance && sessionEase - only.ease >= LONE_SET.quicker;
    const hasStructure = drafts.some(({ repeats }) => repeats.length > 2);
    const isLarge = only.distance >= total * LONE_SET.leastShare;
    // Effort in other strokes is too rough a measure to tell.
    return isLarge || hasStructure || (standsOut && only.line.strokes[0] === 'free') ? index : -1;
}
