/** How a run of like swims was paced, from their times alone. */
import type { Alike } from '../../models/insight';
import { mean, roundFloatError } from '../../utils/maths';

export const LEAST_FOR_A_VERDICT = 3;

/** Even times lie this near their mean. A long set has more chances to stray. */
const EVEN = { share: 0.02, longShare: 0.03, longFrom: 5 };

/** A watch starts and stops a little off, so less than this is no difference. */
const NOISE_SEC = 1;

const CHANGE = { fade: 0.03, descent: 0.02, quickened: 0.025, standsOut: 0.02, oneOff: 0.05, inGroups: 0.04 };

/** A last repeat this near the early ones has come back. */
const BACK_ON_PACE = 0.015;

const GROUP_SIZES = [3, 4, 5, 6];

export function thirds<T>(items: readonly T[]): { first: T[]; last: T[] } {
    const count = Math.max(1, Math.round(items.length / 3));
    return { first: items.slice(0, count), last: items.slice(-count) };
}

export const firstOf = (times: readonly number[]) => times[0] ?? NaN;
export const lastOf = (times: readonly number[]) => times[times.length - 1] ?? NaN;

export function rangeOf(times: readonly number[]): { quickestSec: number; slowestSec: number } {
    return { quickestSec: Math.min(...times), slowestSec: Math.max(...times) };
}

/** By at least a share of the other time, and by more than a watch's noise. */
export function isSlower(timeSec: number, otherSec: number, share: number): boolean {
    return roundFloatError(timeSec - otherSec - Math.max(otherSec * share, NOISE_SEC)) >= 0;
}

export function isEven(
    times: readonly number[],
    share = times.length < EVEN.longFrom ? EVEN.share : EVEN.longShare,
): boolean {
    const meanSec = mean(times);
    const slackSec = Math.max(meanSec * share, NOISE_SEC);
    return times.every((timeSec) => roundFloatError(Math.abs(timeSec - meanSec) - slackSec) <= 0);
}

export function inGroups(times: readonly number[], sizes: readonly number[]): number[][] {
    let end = 0;
    return sizes.map((size) => times.slice(end, (end += size)));
}

function descends(times: readonly number[], gain: number, slackSec = 0): boolean {
    return (
        isSlower(firstOf(times), lastOf(times), gain) &&
        times.every((timeSec, index) => timeSec < (times[index - 1] ?? Infinity) + slackSec)
    );
}

/** One slow swim is no fade, so most of the late ones must be slower, the very last among them. */
function isFade(times: readonly number[]): boolean {
    const { first, last } = thirds(times);
    const earlySec = mean(first);
    const half = times.length >> 1;
    const isOffPace = (timeSec: number) => timeSec > earlySec * (1 + BACK_ON_PACE);
    return (
        isSlower(mean(last), earlySec, CHANGE.fade) &&
        mean(times.slice(-half)) > mean(times.slice(0, half)) * (1 + BACK_ON_PACE) &&
        isOffPace(lastOf(times)) &&
        last.filter(isOffPace).length * 2 > last.length
    );
}

/** Sets such as "3 × (4 × 50), descend 1 to 4", whether or not anything lay between the groups. */
function groupPacing(times: readonly number[], runs: number[]): Pick<Alike, 'pacing' | 'groups'> | null {
    const isGrouped = (sizes: number[]) => sizes.length > 1 && sizes.every((size) => size > 1);
    const equalGroups = GROUP_SIZES.filter((size) => times.length % size === 0).map((size) =>
        new Array<number>(times.length / size).fill(size),
    );
    const descending = [runs, ...equalGroups].find(
        (sizes) =>
            isGrouped(sizes) &&
            inGroups(times, sizes).every(
                (group) => group.length > 2 && descends(group, CHANGE.inGroups, NOISE_SEC),
            ),
    );
    if (descending) return { pacing: 'descended-in-groups', groups: descending };

    const fades =
        isGrouped(runs) &&
        times.length >= runs.length * LEAST_FOR_A_VERDICT &&
        inGroups(times, runs).every((group) => isSlower(lastOf(group), firstOf(group), CHANGE.standsOut));
    return fades && !isEven(times) ? { pacing: 'faded-in-groups', groups: runs } : null;
}

function plainPacing(times: readonly number[]): Alike['pacing'] {
    const [allButFirst, allButLast] = [times.slice(1), times.slice(0, -1)];
    const isLong = times.length > LEAST_FOR_A_VERDICT;
    const hasSettled = isLong || !isSlower(lastOf(times), times[1] ?? NaN, BACK_ON_PACE / 2);
    const standsOut = (timeSec: number, others: readonly number[]) =>
        isEven(others) && !isFade(others) && isSlower(Math.min(...others), timeSec, CHANGE.standsOut);

    if (descends(times, CHANGE.descent)) return 'descended';
    if (hasSettled && !isEven(times) && standsOut(firstOf(times), allButFirst)) return 'fast-first';
    const slowest = times.indexOf(Math.max(...times));
    const others = times.filter((_, index) => index !== slowest);
    const isOneOff = times.length > 4 && isEven(others);
    if (isOneOff && isSlower(times[slowest] ?? NaN, Math.max(...others), CHANGE.oneOff))
        return 'held-but-one';
    if (isFade(times)) return 'faded';
    if (isLong && standsOut(lastOf(times), allButLast)) return 'fast-last';

    const { first, last } = thirds(times);
    const isQuicker =
        isSlower(mean(first), mean(last), CHANGE.quickened) &&
        mean(last) <= mean(times.slice(first.length, -last.length)) + NOISE_SEC / 2 &&
        Math.max(...last) < mean(first);
    if (isEven(times)) return isQuicker ? 'quickened' : 'held';
    if (isOneOff) return 'held-but-one';
    if (isQuicker) return 'quickened';
    return times.length > 4 && isFade(allButLast) && lastOf(times) < mean(times)
        ? 'faded-but-last'
        : 'uneven';
}

export const isDescent = ({ pacing }: Pick<Alike, 'pacing'>) =>
    pacing === 'descended' || pacing === 'descended-in-groups';

/** `runs` are the sizes of the groups that other swimming, or a new round, parts the times into. */
export function pacingOf(times: readonly number[], runs = [times.length]): Pick<Alike, 'pacing' | 'groups'> {
    if (times.length < LEAST_FOR_A_VERDICT) return { pacing: null };
    return groupPacing(times, runs) ?? { pacing: plainPacing(times) };
}
