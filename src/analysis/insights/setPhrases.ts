/** Choosing which set an insight is about, and referring to it. */
import type { SwimSet } from '../../models/set';
import { formatClock } from '../../utils/format';
import { maxBy } from '../../utils/maths';
import { spokenSplit, spokenTime } from '../../utils/words';
import type { SwimFacts } from '../measureSwim';
import { distanceOf } from '../metrics/totals';
import { isWarmUp, totalDistanceOf } from '../sets/findSets';
import { setTitle } from '../sets/names';

/** Anything smaller, beside the main set, is a warm-up or a cool-down. */
const SHARE_WORTH_A_REMARK = 0.2;

/** The main set if it fits, or else the largest sizeable set that does. */
export function setWhere(
    { sets, mainSet, swim }: SwimFacts,
    fits: (set: SwimSet) => boolean,
): SwimSet | undefined {
    if (mainSet && fits(mainSet)) return mainSet;
    const least = distanceOf(swim) * SHARE_WORTH_A_REMARK;
    return maxBy(
        sets.filter((set) => totalDistanceOf(set) >= least && !isWarmUp(set) && fits(set)),
        totalDistanceOf,
    );
}

/** What happened in the main set matters more. */
export function weightIn(set: SwimSet, { mainSet }: SwimFacts, weight: number): number {
    return set === mainSet ? weight : weight * 0.75;
}

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];

/** "the 8 × 100 free", or "the second 4 × 100 free" when the swim has more than one. */
export function theSet(set: SwimSet, { sets }: SwimFacts): string {
    const title = setTitle(set);
    const twins = sets.filter((other) => setTitle(other) === title);
    return twins.length > 1 ? `the ${ORDINALS[twins.indexOf(set)] ?? 'later'} ${title}` : `the ${title}`;
}

/** The distance that each of a set's splits is timed over: "50", or "100" for a long swim. */
export function splitDistance(set: SwimSet): number {
    return set.repeats.length > 1 ? Math.round(set.distance) : 100;
}

/** Short repeats differ by tenths. */
export function splitTime(timeSec: number): string {
    return timeSec < 60 ? spokenSplit(timeSec) : spokenTime(timeSec);
}

/** " on 2:00", " with 20 s rest" or nothing. */
export function restClause({ intervalSec, restSec }: Pick<SwimSet, 'intervalSec' | 'restSec'>): string {
    if (intervalSec !== null) return ` on ${formatClock(intervalSec)}`;
    return restSec === null ? '' : ` with ${spokenTime(restSec)} rest`;
}
