/** Plain sums over the times of like swims. */
import { mean } from 'es-toolkit/math';

/** A watch starts and stops a little off, so less than this is no difference. */
export const NOISE_SEC = 1;

/** So that a time exactly on an edge stays on it. */
const FLOAT_ERROR = 1e-8;

export function thirds<T>(items: readonly T[]): { first: T[]; last: T[] } {
    const count = Math.max(1, Math.round(items.length / 3));
    return { first: items.slice(0, count), last: items.slice(-count) };
}

export const firstOf = (times: readonly number[]) => times[0] ?? NaN;
export const lastOf = (times: readonly number[]) => times[times.length - 1] ?? NaN;

export const areAllOne = (times: readonly number[]) => times.every((timeSec) => timeSec === times[0]);

export function rangeOf(times: readonly number[]): { quickestSec: number; slowestSec: number } {
    return { quickestSec: Math.min(...times), slowestSec: Math.max(...times) };
}

export const endedBest = (times: readonly number[]) =>
    lastOf(times) <= Math.min(...times.slice(0, -1)) - NOISE_SEC / 2;

export function withoutSlowest(times: readonly number[]): number[] {
    const others = times.slice();
    others.splice(times.indexOf(Math.max(...times)), 1);
    return others;
}

/** By at least a share of the other time, and by more than a watch's noise. */
export function isSlower(timeSec: number, otherSec: number, share: number): boolean {
    const gapSec = timeSec - otherSec + FLOAT_ERROR;
    return gapSec >= NOISE_SEC && gapSec >= otherSec * share;
}

/** Even times lie this near their mean. A long set has more chances to stray. */
const evenShareOf = (count: number) => (count < 4 ? 0.02 : count < 8 ? 0.03 : count < 14 ? 0.04 : 0.05);

export function isEven(times: readonly number[], share = evenShareOf(times.length)): boolean {
    const meanSec = mean(times);
    const widestSec = Math.max(Math.max(...times) - meanSec, meanSec - Math.min(...times)) - FLOAT_ERROR;
    return widestSec <= meanSec * share || widestSec <= NOISE_SEC;
}

/** The most that the paces of swims of several distances lie apart, to be one pace. */
const ONE_PACE = { ofFew: 1.035, ofMany: 1.045 };

export const isOnePace = (paces: readonly number[]) =>
    Math.max(...paces) <= Math.min(...paces) * (paces.length > 4 ? ONE_PACE.ofMany : ONE_PACE.ofFew);

export function inGroups(times: readonly number[], sizes: readonly number[]): number[][] {
    let end = 0;
    return sizes.map((size) => times.slice(end, (end += size)));
}
