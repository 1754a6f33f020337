/** The first 100 was 5 s quicker than a level remainder. */
import type { SwimSet } from '../../models/set';
import { formatSplit } from '../../utils/format';
import { roundFloatError } from '../../utils/maths';
import { spokenGap, spokenTime } from '../../utils/words';
import { setTitle } from '../sets/names';
import { fadeOf, isEven, meanTimeSec, ROUGHLY_EVEN } from '../sets/pacing';
import { figures, type InsightRule } from './finding';
import { setWhere, splitDistance, theSet, weightIn } from './setPhrases';

const LEAD_SEC = 5;
const LEAST_REMAINDER = 3;
const LEVEL_FADE = 0.03;

export function startedFast(set: SwimSet): boolean {
    const [first, ...remainder] = set.splits;
    return (
        first !== undefined &&
        set.likeForLike &&
        !set.repeats[0]?.doubted &&
        splitDistance(set) === 100 &&
        remainder.length >= LEAST_REMAINDER &&
        roundFloatError(meanTimeSec(remainder) - first.timeSec) >= LEAD_SEC &&
        isEven(remainder, ROUGHLY_EVEN) &&
        Math.abs(fadeOf(remainder)) < LEVEL_FADE
    );
}

export const fastStart: InsightRule = (facts) => {
    const set = setWhere(facts, startedFast);
    if (!set) return null;

    const openingSec = meanTimeSec(set.splits.slice(0, 1));
    const settledSec = meanTimeSec(set.splits.slice(1));
    const lead = spokenGap(Math.round(settledSec) - Math.round(openingSec));
    const name = theSet(set, facts);
    return {
        kind: 'fast_start',
        tone: 'work-on',
        set,
        weight: weightIn(set, facts, 60 + Math.min(settledSec - openingSec, 15)),
        chip: `Went out ${lead} fast`,
        text: `${setTitle(set)} opened ${lead} per 100 too fast`,
        figures: figures({
            'Opening pace': formatSplit(openingSec),
            'Pace after that': formatSplit(settledSec),
        }),
        headlines: ['A quick first 100, then you settled', `Out fast in ${name}, level after that`],
        sentences: [
            `You opened ${name} at ${spokenTime(openingSec)} pace, ${lead} per 100 quicker than the ${spokenTime(settledSec)} you then settled into.`,
            `The first 100 of ${name} was ${lead} quicker than the rest, which sat level at about ${spokenTime(settledSec)}.`,
        ],
        advice: ['even-out'],
    };
};
