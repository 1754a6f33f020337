/** Late in a set, each length took 8% and one stroke more than early on, for no more speed. */
import type { Split, SwimSet } from '../../models/set';
import { formatNumber } from '../../utils/format';
import { meanBy, roundFloatError } from '../../utils/maths';
import { setTitle } from '../sets/names';
import { fadeOf, thirds } from '../sets/pacing';
import { figures, type InsightRule } from './finding';
import { setWhere, theSet, weightIn } from './setPhrases';

const DRIFT = { share: 0.08, strokes: 1, leastSplits: 3 };

/** Up to 1% quicker is no more speed. */
const NO_FASTER = -0.01;

function driftOf({ splits }: SwimSet) {
    const { first, last } = thirds(splits);
    const strokesIn = (part: readonly Split[]) => meanBy(part, (split) => split.strokesPerLength ?? NaN);
    const [early, late] = [strokesIn(first), strokesIn(last)];
    return { early, late, extra: roundFloatError(late - early) };
}

function drifted(set: SwimSet): boolean {
    if (!set.likeForLike || set.splits.length < DRIFT.leastSplits) return false;
    const { early, extra } = driftOf(set);
    return (
        extra >= Math.max(DRIFT.strokes, roundFloatError(early * DRIFT.share)) &&
        fadeOf(set.splits) > NO_FASTER
    );
}

export const strokeDrift: InsightRule = (facts) => {
    const set = setWhere(facts, drifted);
    if (!set) return null;

    const drift = driftOf(set);
    const [early, late] = [formatNumber(drift.early, 1), formatNumber(drift.late, 1)];
    const extra = formatNumber(drift.extra, 1);
    const name = theSet(set, facts);
    return {
        kind: 'stroke_drift',
        tone: 'work-on',
        set,
        weight: weightIn(set, facts, 54 + Math.min((drift.extra / drift.early) * 60, 12)),
        chip: `+${extra} ${extra === '1' ? 'stroke' : 'strokes'}`,
        text: `Strokes per length rose from ${early} to ${late} in the ${setTitle(set)}`,
        figures: figures({ 'Strokes per length, early': early, 'Strokes per length, late': late }),
        headlines: ['More strokes late on, for no more speed', `Your stroke count crept up in ${name}`],
        sentences: [
            `Your count rose from ${early} to ${late} strokes a length over ${name}, with no gain in speed.`,
            `By the end of ${name} a length took ${late} strokes instead of ${early}, and was no quicker for it.`,
        ],
        advice: ['lengthen'],
    };
};
