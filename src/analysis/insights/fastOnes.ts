/** Finds the fast swims among steady or easy ones of the same distance, as in "every third fast". */
import type { Repeat } from '../../models/session';
import { type NonEmpty, runsOf } from '../../utils/lists';
import {
    firstOf,
    isDescent,
    isEven,
    isSlower,
    LEAST_FOR_A_VERDICT,
    pacingOf,
    withoutSlowest,
} from './pacing';

const LEAST_SWIMS = 5;

/** From this pace per 100, times vary widely with no change of aim. */
export const LEARNER_PACE_SEC = 125;

/** The gap in a set's times that parts fast swims spread through it, fast swims together, and any from easy ones. */
const GAP = { spread: 0.045, together: 0.09, easy: 0.15 };

/** One swim this far from all the others had another aim, or was in another stroke. */
const ODD_ONE_OUT = 0.22;

/** Those on the quick side of a gap that has two or more swims on each side. */
function beforeAGap(swims: readonly Repeat[], times: readonly number[]): Repeat[] | null {
    const sorted = [...times].sort((a, b) => a - b);
    const countBefore = (share: number) =>
        sorted.findIndex(
            (timeSec, index) =>
                index > 1 && index < sorted.length - 1 && isSlower(timeSec, sorted[index - 1] ?? NaN, share),
        );
    const quickest = (count: number) => swims.filter(({ timeSec }) => timeSec < (sorted[count] ?? 0));

    if (firstOf(sorted) * 100 >= LEARNER_PACE_SEC * (swims[0]?.distance ?? 0))
        return countBefore(ODD_ONE_OUT) > 0 ? quickest(countBefore(ODD_ONE_OUT)) : null;
    const spread = countBefore(GAP.spread);
    if (spread < 0) return null;
    const beforeEasy = quickest(countBefore(GAP.easy));
    if (beforeEasy.length > 0) return beforeEasy;
    // A burst that opens the set is a fade.
    const burst = quickest(countBefore(GAP.together));
    if (burst.length > 0 && burst[0] !== swims[0]) return burst;

    const [fastSec = 0, slowSec = 0] = sorted.slice(spread - 1);
    const isSpread =
        spread * 3 <= swims.length * 2 &&
        slowSec - fastSec >= fastSec - firstOf(sorted) &&
        runsOf(times, (a, b) => a < slowSec === b < slowSec).length > 4;
    const fast = isSpread ? quickest(spread) : null;
    return fast && pacingOf(fast.map(({ timeSec }) => timeSec)).pacing !== 'uneven' ? fast : null;
}

/** Those that beat both neighbours at a regular beat, however the set drifted. */
function onABeat(swims: readonly Repeat[], times: readonly number[]): Repeat[] | null {
    const beats = [...times.keys()].filter((index) =>
        isSlower(
            Math.min(times[index - 1] ?? Infinity, times[index + 1] ?? Infinity),
            times[index] ?? NaN,
            GAP.spread,
        ),
    );
    const [first = 0, second = 0] = beats;
    const every = second - first;
    const isRegular =
        (first > 0 || every === 2) &&
        beats.length >= LEAST_FOR_A_VERDICT &&
        beats.length === Math.ceil(swims.length / every) &&
        beats.every((index, beat) => index === first + beat * every);
    return isRegular ? swims.filter((_, index) => beats.includes(index)) : null;
}

function byAnOddOneOut(swims: readonly Repeat[], times: readonly number[]): Repeat[] | null {
    const [quickestSec = 0, secondSec = 0] = [...times].sort((a, b) => a - b);
    if (isSlower(secondSec, quickestSec, ODD_ONE_OUT))
        return swims.filter(({ timeSec }) => timeSec === quickestSec);
    const nextSec = Math.max(...withoutSlowest(times));
    return isSlower(Math.max(...times), nextSec, ODD_ONE_OUT)
        ? swims.filter(({ timeSec }) => timeSec <= nextSec)
        : null;
}

/** All of them where they had one aim, or were descended. */
export function fastOnes(swims: NonEmpty<Repeat>): NonEmpty<Repeat> {
    if (swims.length < LEAST_FOR_A_VERDICT) return swims;
    const times = swims.map(({ timeSec }) => timeSec);
    if (isEven(times)) return swims;
    const fast =
        (swims.length >= LEAST_SWIMS && (beforeAGap(swims, times) ?? onABeat(swims, times))) ||
        byAnOddOneOut(swims, times);
    return fast && !isDescent(pacingOf(times)) ? (fast as NonEmpty<Repeat>) : swims;
}
