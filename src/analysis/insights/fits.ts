/** Fits the shapes that a set's times can take, and keeps the one that explains most for the least said. */
import { fitInGroups } from './fitsInGroups';
import type { Pacing } from './pacing';
import { slopesIn } from './sawtooth';
import { isEven, withoutSlowest } from './times';
import { type Search, lineThrough, offer, searchIn } from './trendLines';

/** What each shape costs to claim. One that may lie anywhere in the set costs more in a longer one. */
const COST = { trend: 2.5, oneEnd: 3, trendAndEnd: 6, anywhere: 2.5, turn: 5, perChoice: 1.3 };

/** The least that each must amount to, as a share of the time. */
const LEAST = {
    trend: 0.034,
    cleanGap: 0.032,
    oneOff: 0.028,
    newGear: 0.06,
    twoEfforts: 0.05,
    easy: 0.11,
    level: 0.022,
};

/** A fit that leaves this many times the noise has missed something. */
const ROUGH = 3;

function fitTrends(search: Search): void {
    const { values } = search;
    const count = values.length;
    const first = values[0] as number;
    const last = values[count - 1] as number;
    const all = lineThrough(search, 0, count);
    if (all.rise >= LEAST.trend) offer(search, all.offLine, COST.trend, 'faded');
    if (-all.rise >= LEAST.trend) {
        const isEveryTime = values.every(
            (value, index) => index === 0 || value < (values[index - 1] as number) + LEAST.level / 4,
        );
        offer(search, all.offLine, isEveryTime ? 0 : COST.trend, isEveryTime ? 'descended' : 'quickened');
    }

    const after = lineThrough(search, 1, count);
    const opening = first - (after.mean - after.rise / 2);
    if (Math.abs(after.rise) >= LEAST.trend && Math.abs(opening) >= LEAST.oneOff && opening * after.rise < 0)
        offer(search, after.offLine, COST.trendAndEnd, after.rise > 0 ? 'faded' : 'quickened');
    const before = lineThrough(search, 0, count - 1);
    const closing = last - (before.mean + before.rise / 2);
    if (Math.abs(before.rise) >= LEAST.trend && Math.abs(closing) >= LEAST.oneOff && closing < LEAST.easy) {
        const beatsAll = last < Math.min(...values.slice(0, -1)) - LEAST.level;
        const afterAFade = closing > 0 ? 'faded' : beatsAll ? 'fast-last' : 'dipped';
        const afterADescent = closing > 0 ? 'peaked' : 'quickened';
        offer(search, before.offLine, COST.trendAndEnd, before.rise > 0 ? afterAFade : afterADescent);
    }

    // A slide to the slowest, and then a better level.
    const turn = values.indexOf(Math.max(...values)) + 1;
    if (turn < count / 2 || turn < 3 || turn > count - 2) return;
    const slide = lineThrough(search, 0, turn);
    const recovery = lineThrough(search, turn, count);
    if (slide.rise >= LEAST.newGear * 0.7 && (values[turn - 1] as number) - last >= LEAST.oneOff)
        offer(
            search,
            slide.offLine + recovery.offLine,
            COST.turn + Math.log(count),
            recovery.mean < first - LEAST.oneOff ? 'quickened' : 'dipped',
        );
}

function oneOffAt(values: readonly number[], index: number, isSlow: boolean): Pacing['pacing'] {
    if (!isSlow && index === 0) return 'quick-first';
    const value = values[index] as number;
    if (values.some((other, place) => place !== index && Math.abs(other - value) <= LEAST.level / 2))
        return null;
    if (isSlow) return 'held-but-one';
    return index === values.length - 1 ? 'fast-last' : null;
}

/** One swim stands apart from level ones: at either end, or as the quickest or slowest anywhere. */
function fitOneOff(search: Search): void {
    const { values } = search;
    const count = values.length;
    const { mean, offMean } = lineThrough(search, 0, count);
    for (const value of [Math.min(...values), Math.max(...values)]) {
        const index = values.indexOf(value);
        const gap = ((value - mean) * count) / (count - 1);
        if (Math.abs(gap) < LEAST.oneOff) continue;
        const isAtAnEnd = index === 0 || index === count - 1;
        const isAnotherEffort =
            gap >= LEAST.easy || (index < count - 1 && -gap >= (index === 0 ? LEAST.easy : LEAST.twoEfforts));
        const pacing = isAnotherEffort ? 'uneven' : oneOffAt(values, index, gap > 0);
        const cost = isAtAnEnd ? COST.oneEnd : COST.anywhere + COST.perChoice * Math.log(count);
        if (pacing && offer(search, offMean - gap * (value - mean), cost, pacing) && isAnotherEffort)
            search.best.areFast = values.map((_, other) => (other === index) === gap < 0);
    }
}

/** A change of pace that lasts. A large one is another effort, unless it is a drop that a fade might give. */
function fitStep(search: Search): void {
    const { values, sums } = search;
    const count = values.length;
    const { mean, offMean } = lineThrough(search, 0, count);
    for (let step = 2; step <= count - 2; step++) {
        const gap = (((sums[step] as number) / step - mean) * -count) / (count - step);
        if (gap < LEAST.trend && gap > -LEAST.trend) continue;
        const isAnotherEffort = gap >= LEAST.easy || -gap >= LEAST.newGear;
        const error = offMean - (gap * gap * step * (count - step)) / count;
        if (
            offer(
                search,
                error,
                COST.anywhere + COST.perChoice * Math.log(count),
                gap > 0 ? 'faded' : 'quickened',
            ) &&
            isAnotherEffort
        )
            search.best.areFast = values.map((_, index) => index < step === gap > 0);
    }
}

/** Fast swims scattered among steadier ones, with a clear gap between the two. */
function fitTwoEfforts(search: Search): void {
    const { values } = search;
    const count = values.length;
    const sorted = new Float64Array(values).sort();
    const { mean, offMean } = lineThrough(search, 0, count);
    let sum = sorted[0] as number;
    let choices = Math.log(count);
    for (let fast = 2; fast <= count - 2; fast++) {
        const slowestFast = sorted[fast - 1] as number;
        sum += slowestFast;
        choices += Math.log((count - fast + 1) / fast);
        const gap = ((mean - sum / fast) * count) / (count - fast);
        if (
            gap < LEAST.twoEfforts ||
            (sorted[fast] as number) - slowestFast < LEAST.cleanGap * (fast > count * 0.6 ? 2 : 1)
        )
            continue;
        // The steadier swims need not be level, so a wide gap excuses their scatter.
        const error = (offMean - (gap * gap * fast * (count - fast)) / count) * (gap >= LEAST.easy ? 0.5 : 1);
        if (offer(search, error, COST.anywhere + choices * COST.perChoice, 'uneven'))
            search.best.areFast = values.map((value) => value <= slowestFast);
    }
}

export function bestFit(times: readonly number[], runs: number[]): Pacing {
    const search = searchIn(times);
    offer(search, lineThrough(search, 0, times.length).offMean, 0, 'held');
    fitTrends(search);
    fitOneOff(search);
    fitStep(search);
    if (search.error > search.noise * times.length) fitTwoEfforts(search);
    if (times.length > 5) fitInGroups(search, runs);
    const { pacing, areFast, groups } = search.best;
    if (
        times.length > 5 &&
        !pacing?.endsWith('in-groups') &&
        (areFast || search.error > search.noise * times.length * ROUGH)
    ) {
        const descents = slopesIn(times, runs, -1);
        if (descents) return { pacing: 'descended-in-groups', groups: descents };
        const fades = groups || (pacing === 'faded' && !areFast) ? null : slopesIn(times, runs, 1);
        if (fades) return { pacing: 'faded-in-groups', groups: fades };
    }
    if (pacing === 'dipped' && times.length > 9 && isEven(withoutSlowest(times))) return { pacing: 'held' };
    const claimsLevel =
        pacing === 'held' || pacing === 'held-but-one' || pacing === 'quick-first' || pacing === 'fast-last';
    const isTooRough =
        pacing === 'held'
            ? !isEven(times)
            : Math.sqrt(search.error / times.length) > (pacing === 'fast-last' ? LEAST.oneOff : LEAST.level);
    return claimsLevel && !areFast && isTooRough ? { pacing: 'uneven' } : search.best;
}
