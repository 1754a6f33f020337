/** How a run of like swims was paced, from their times alone. */
import { mean } from 'es-toolkit/math';
import type { Alike, Series } from '../../models/insight';
import { bestFit } from './fits';
import { firstOf, isEven, isSlower, lastOf, NOISE_SEC, thirds, withoutSlowest } from './times';

export const LEAST_FOR_A_VERDICT = 3;

/** From this pace per 100, times vary widely with no change of aim. */
export const LEARNER_PACE_SEC = 125;

export const isLearnerPace = (times: readonly number[], distance: number) =>
    mean(times) * 100 >= LEARNER_PACE_SEC * distance;

/** From this many swims, the shape that fits the times best gives the verdict. */
const LEAST_FOR_A_FIT = 5;

const LONG_SWIM_SEC = 150;
const SLIDE = { sec: 4, share: 0.036, leastSec: 2.5 };

const CHANGE = { level: 0.012, descent: 0.02, standsOut: 0.025, fade: 0.028 };

/** The gap that parts a few swims of two efforts, and the wider one where the fast ones came first, as in a fade. */
const TWO_EFFORTS = { gap: 0.06, fastFirst: 0.09, inASlide: 0.115, learner: 0.22 };

export interface Pacing extends Pick<Alike, 'pacing' | 'groups'> {
    /** Which were the fast ones, where they had two efforts. */
    areFast?: boolean[];
}

const areLevel = (times: readonly number[]) =>
    isEven(times, times.length > 2 ? CHANGE.descent : CHANGE.level);

function twoEfforts(times: readonly number[], gap: number, gapIfFastFirst: number): boolean[] | undefined {
    const sorted = [...times].sort((a, b) => a - b);
    const slowSec = sorted.find(
        (timeSec, index) =>
            index > 0 &&
            isSlower(
                timeSec,
                sorted[index - 1] as number,
                times.slice(0, index).every((early) => early < timeSec) ? gapIfFastFirst : gap,
            ),
    );
    return slowSec === undefined ? undefined : times.map((timeSec) => timeSec < slowSec);
}

/** Three or four times are too few to fit, so the first of these that holds is their verdict. */
function pacingOfFew(times: readonly number[]): Pacing {
    const first = firstOf(times);
    const last = lastOf(times);
    const before = times.slice(0, -1);
    const after = times.slice(1);
    const goes = (way: number) =>
        after.every((timeSec, index) => (timeSec / (times[index] as number) - 1) * way > -CHANGE.level / 2);
    const isADescent =
        goes(-1) &&
        isSlower(first, last + NOISE_SEC / 2, CHANGE.level) &&
        isSlower(first, last, CHANGE.descent);
    if (
        areLevel(before) &&
        isSlower(Math.min(...before), last, CHANGE.standsOut) &&
        !(isADescent && isSlower(first, lastOf(before), CHANGE.level))
    )
        return { pacing: 'fast-last' };
    if (isADescent) return { pacing: 'descended' };
    const isAFade = goes(1) && isSlower(last, first, CHANGE.fade);
    const slides = isAFade && !areLevel(after) && !areLevel(before);
    const areFast = isEven(times)
        ? undefined
        : twoEfforts(times, TWO_EFFORTS.gap, slides ? TWO_EFFORTS.inASlide : TWO_EFFORTS.fastFirst);
    if (areFast) return { pacing: 'uneven', areFast };
    if (
        isAFade &&
        isSlower(last, firstOf(after), CHANGE.descent) &&
        isSlower(lastOf(before), first, CHANGE.level)
    )
        return { pacing: 'faded' };
    if (
        isEven(after, after.length > 2 ? CHANGE.descent : CHANGE.level * 1.25) &&
        isSlower(Math.min(...after), first, CHANGE.standsOut)
    )
        return { pacing: 'quick-first' };
    const others = withoutSlowest(times);
    if (areLevel(others) && isSlower(Math.max(...times), Math.max(...others), CHANGE.fade))
        return { pacing: 'held-but-one' };
    if (isAFade) return { pacing: 'faded' };
    if (times.length > LEAST_FOR_A_VERDICT) {
        const early = times.slice(0, 2);
        const late = times.slice(2);
        if (isSlower(Math.min(...late), Math.max(...early), CHANGE.descent)) return { pacing: 'faded' };
        if (isSlower(Math.min(...early), Math.max(...late), CHANGE.level)) return { pacing: 'quickened' };
    }
    if (first === Math.max(...times) && last === Math.min(...times)) return { pacing: 'quickened' };
    return { pacing: isEven(times, first < LONG_SWIM_SEC ? undefined : CHANGE.descent) ? 'held' : 'uneven' };
}

/** How far apart the times of one pace may lie: a share of the time, and more for the timing and for each swim. */
const ONE_PACE = { share: 0.026, sec: 0.9, perSwim: 0.0015 };

const WORTH_TELLING: Pacing['pacing'][] = ['descended', 'fast-last', 'faded', 'quick-first'];

/** A fade is told by its first and last thirds, so they must show it. */
function endsSlower(times: readonly number[]): boolean {
    const { first, last } = thirds(times);
    return isSlower(mean(last), mean(first), CHANGE.fade);
}

/** `runs` are the sizes of the groups that other swimming parts the times into. */
export function pacingOf(times: readonly number[], runs = [times.length]): Pacing {
    const count = times.length;
    if (count < LEAST_FOR_A_VERDICT) return { pacing: null };
    const quickestSec = Math.min(...times);
    const rangeSec = Math.max(...times) - quickestSec;
    const isOnePace =
        rangeSec <= quickestSec * (ONE_PACE.share + ONE_PACE.perSwim * Math.min(count, 12)) + ONE_PACE.sec;
    // Within one pace, only a descent is worth a verdict, or a few swims that slid from their first.
    const mayHaveSlid =
        count < LEAST_FOR_A_FIT &&
        rangeSec >= Math.min(SLIDE.sec, Math.max(SLIDE.leastSec, quickestSec * SLIDE.share)) &&
        times[0] === quickestSec;
    if (
        isOnePace &&
        ((times[count - 1] !== quickestSec && !mayHaveSlid) || rangeSec < quickestSec * CHANGE.standsOut)
    )
        return { pacing: 'held' };
    const found = count < LEAST_FOR_A_FIT ? pacingOfFew(times) : bestFit(times, runs);
    if (
        found.pacing === 'faded' &&
        !found.groups &&
        !found.areFast &&
        count > LEAST_FOR_A_FIT &&
        !endsSlower(times)
    )
        return { pacing: isEven(times) ? 'held' : 'uneven' };
    // One step down at the end is no descent.
    if (
        found.pacing === 'descended' &&
        count > LEAST_FOR_A_VERDICT &&
        !isSlower(times[1] as number, times[count - 2] as number, CHANGE.level / 4) &&
        isSlower(times[count - 2] as number, quickestSec, CHANGE.descent) &&
        isEven(times.slice(0, -1))
    )
        return { pacing: 'fast-last' };
    return isOnePace && !WORTH_TELLING.includes(found.pacing) ? { pacing: 'held' } : found;
}

function runsOfLaps(laps: readonly number[]): number[] {
    const runs = [];
    for (let index = 1, start = 0; index <= laps.length; index++) {
        if (laps[index] === (laps[index - 1] as number) + 1) continue;
        runs.push(index - start);
        start = index;
    }
    return runs;
}

/** With which of them were the fast ones, unless they all had one aim. A learner's that far apart were another stroke. */
export function pacingAmong({ times, laps, distance }: Series): Pacing {
    const found = pacingOf(times, runsOfLaps(laps));
    if (isLearnerPace(times, distance))
        found.areFast = twoEfforts(times, TWO_EFFORTS.learner, TWO_EFFORTS.learner);
    else if (times.length < LEAST_FOR_A_VERDICT)
        found.areFast = twoEfforts(times, TWO_EFFORTS.gap, TWO_EFFORTS.fastFirst);
    return found;
}

/** However rough, they began with their best and ended far slower. */
function slidAway(times: readonly number[]): boolean {
    const { first, last } = thirds(times);
    return (
        times.length > LEAST_FOR_A_FIT &&
        first.includes(Math.min(...times)) &&
        isSlower(Math.min(...last), Math.max(...first), CHANGE.fade)
    );
}

/** Of rough times, or of two efforts that are judged together. */
function asAWhole(times: readonly number[], areFast: readonly boolean[] = []): Pacing['pacing'] {
    const slow = areFast.indexOf(false);
    if (slow < 1 || areFast.includes(true, slow)) return slidAway(times) ? 'faded' : 'uneven';
    return slow === times.length - 1 && isEven(times.slice(0, -1)) ? 'held-but-one' : 'faded';
}

export function paced(series: Series, known?: Pacing | null): Alike {
    const { pacing, groups, areFast } = known ?? pacingOf(series.times, runsOfLaps(series.laps));
    return { pacing: pacing === 'uneven' ? asAWhole(series.times, areFast) : pacing, groups, ...series };
}

export const isDescent = ({ pacing }: Pacing) => pacing === 'descended' || pacing === 'descended-in-groups';
export const gotQuicker = (swims: Pacing) =>
    isDescent(swims) || swims.pacing === 'quickened' || swims.pacing === 'peaked';
export const gotSlower = ({ pacing }: Pacing) =>
    pacing === 'faded' || pacing === 'faded-in-groups' || pacing === 'dipped';
export const wasHeld = ({ pacing }: Pacing) =>
    pacing === 'held' || pacing === 'held-but-one' || pacing === 'fast-last' || pacing === 'quick-first';
