/** How a run of like swims was paced, from their times alone. */
import { mean } from 'es-toolkit/math';
import type { Alike } from '../../models/insight';
import { runsOf } from '../../utils/lists';
import { roundFloatError } from '../../utils/maths';

export const LEAST_FOR_A_VERDICT = 3;

/** Even times lie this near their mean. A long set has more chances to stray. */
const evenShareOf = (count: number) => (count < 4 ? 0.02 : count === 4 ? 0.025 : 0.03);

/** A watch starts and stops a little off, so less than this is no difference. */
const NOISE_SEC = 1;

const CHANGE = {
    fade: 0.03,
    descent: 0.02,
    quickened: 0.025,
    standsOut: 0.02,
    oneOff: 0.04,
    jump: 0.055,
    inGroups: 0.035,
};

/** A last repeat this near the early ones has come back. */
const BACK_ON_PACE = 0.015;

const MOSTLY = 0.75;
const WELL_BETWEEN = 0.15;

const GROUP_SIZES = [3, 4, 5, 6];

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

export function withoutSlowest(times: readonly number[]): number[] {
    const slowest = times.indexOf(Math.max(...times));
    return times.filter((_, index) => index !== slowest);
}

/** By at least a share of the other time, and by more than a watch's noise. */
export function isSlower(timeSec: number, otherSec: number, share: number): boolean {
    return roundFloatError(timeSec - otherSec - Math.max(otherSec * share, NOISE_SEC)) >= 0;
}

export function isEven(times: readonly number[], share = evenShareOf(times.length)): boolean {
    const meanSec = mean(times);
    const widestSec = Math.max(Math.max(...times) - meanSec, meanSec - Math.min(...times));
    return roundFloatError(widestSec - Math.max(meanSec * share, NOISE_SEC)) <= 0;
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
    const onPaceSec = earlySec * (1 + BACK_ON_PACE);
    const half = times.length >> 1;
    return (
        lastOf(times) > onPaceSec &&
        !(first.length === 1 && isSlower(earlySec, Math.min(...times), CHANGE.fade)) &&
        isSlower(mean(last), earlySec, CHANGE.fade) &&
        mean(times.slice(-half)) > mean(times.slice(0, half)) * (1 + BACK_ON_PACE) &&
        last.filter((timeSec) => timeSec > onPaceSec).length * 2 > last.length
    );
}

/** With no jump and no real recovery, which a change of stroke would give. */
export function slidesSteadily(times: readonly number[]): boolean {
    return times.every((timeSec, index) => {
        const before = times[index - 1] ?? timeSec;
        return !isSlower(timeSec, before, CHANGE.jump) && !isSlower(before, timeSec, CHANGE.standsOut);
    });
}

/** From its quickest swim to its slowest, by steps too small to show in the thirds. */
function drifts(times: readonly number[]): boolean {
    const { quickestSec, slowestSec } = rangeOf(times);
    const { first, last } = thirds(times);
    return (
        firstOf(times) === quickestSec &&
        lastOf(times) === slowestSec &&
        isSlower(slowestSec, quickestSec, CHANGE.oneOff) &&
        isSlower(mean(last), mean(first), CHANGE.quickened)
    );
}

/** The end must beat the middle too, or the set peaked and fell back. */
function endsQuicker(times: readonly number[]): boolean {
    const { first, last } = thirds(times);
    const earlySec = mean(first);
    const stepsBack = times.some((timeSec, index) =>
        isSlower(timeSec, times[index - 1] ?? timeSec, BACK_ON_PACE),
    );
    return (
        Math.max(...last) < earlySec &&
        isSlower(firstOf(times), lastOf(times), BACK_ON_PACE) &&
        (last.length > 1 || !stepsBack) &&
        isSlower(earlySec, mean(last), CHANGE.quickened) &&
        mean(last) <= mean(times.slice(first.length, -last.length)) + NOISE_SEC / 2
    );
}

function standsOut(timeSec: number, others: readonly number[]): boolean {
    return isSlower(Math.min(...others), timeSec, CHANGE.standsOut) && isEven(others) && !isFade(others);
}

/** One step may go the wrong way by a little, but the last must be the quickest. */
export const descendsAsAGroup = (group: readonly number[]) =>
    lastOf(group) <= Math.min(...group) + NOISE_SEC / 2 &&
    descends(
        group,
        group.length > 2 ? CHANGE.inGroups : CHANGE.jump,
        Math.max(NOISE_SEC, (firstOf(group) - lastOf(group)) / 3),
    );

/** Some swim lies well between its first and last, so it is more than slow swims and fast ones. */
function hasAMiddle(group: readonly number[]): boolean {
    const marginSec = (firstOf(group) - lastOf(group)) * WELL_BETWEEN;
    return group.some(
        (timeSec) => timeSec >= lastOf(group) + marginSec && timeSec <= firstOf(group) - marginSec,
    );
}

/** Groups that only the times show must each be a staircase, and a long set of them may have a few swims between. */
function areDescents(groups: readonly number[][], areGiven: boolean): boolean {
    if (groups.length < 2) return false;
    if (areGiven)
        return (
            groups.every((group) => group.length > 2 && descendsAsAGroup(group)) &&
            groups.filter(hasAMiddle).length * 2 >= groups.length
        );
    const full = groups.filter(({ length }) => length > 2);
    return (
        full.length > (full.length < groups.length ? 2 : 1) &&
        full.every((group) => descendsAsAGroup(group) && hasAMiddle(group)) &&
        full.flat().length >= groups.flat().length * MOSTLY
    );
}

const fadesAsAGroup = (group: readonly number[]) => isSlower(lastOf(group), firstOf(group), CHANGE.standsOut);

/** No group reaches from one run into the next. */
function keepsTo(runs: readonly number[], sizes: readonly number[]): boolean {
    const endsOf = (counts: readonly number[], end = 0) => counts.map((count) => (end += count));
    return endsOf(runs).every((end) => endsOf(sizes).includes(end));
}

/** Sets such as "3 × (4 × 50), descend 1 to 4", whether or not anything lay between the groups. */
function groupPacing(times: readonly number[], runs: number[]): Pick<Alike, 'pacing' | 'groups'> | null {
    if (times.length < LEAST_FOR_A_VERDICT * 2 || isEven(times, BACK_ON_PACE)) return null;
    const equalGroups = GROUP_SIZES.filter((size) => times.length % size === 0).map((size) =>
        new Array<number>(times.length / size).fill(size),
    );
    const sizesUntil = (restarts: (before: number, timeSec: number) => boolean) =>
        runsOf(times, (before, timeSec) => !restarts(before, timeSec)).map(({ length }) => length);
    const descents = sizesUntil((before, timeSec) => isSlower(timeSec, before, CHANGE.inGroups));
    const descending = [runs, ...equalGroups, descents].find(
        (sizes) => areDescents(inGroups(times, sizes), sizes !== descents) && keepsTo(runs, sizes),
    );
    if (descending) return { pacing: 'descended-in-groups', groups: descending };

    const isInRounds =
        runs.length > 1 &&
        times.length >= runs.length * LEAST_FOR_A_VERDICT &&
        inGroups(times, runs).every(fadesAsAGroup);
    // Groups that only the times show need the clearer sign.
    const slides = sizesUntil((before, timeSec) => isSlower(before, timeSec, CHANGE.fade));
    const fading = isInRounds
        ? runs
        : [...equalGroups, slides].find(
              (sizes) =>
                  sizes.length > 1 &&
                  sizes.every((size) => GROUP_SIZES.includes(size)) &&
                  keepsTo(runs, sizes) &&
                  inGroups(times, sizes).every(
                      (group) =>
                          fadesAsAGroup(group) &&
                          firstOf(group) <= Math.min(...group) + NOISE_SEC &&
                          lastOf(group) > mean(group) &&
                          hasAMiddle(group),
                  ),
          );
    const restarts =
        fading &&
        inGroups(times, fading).every(
            (group, index, all) =>
                firstOf(group) * (isInRounds ? 1 : 1 + BACK_ON_PACE) < mean(all[index - 1] ?? [Infinity]),
        );
    return restarts && !isEven(times) ? { pacing: 'faded-in-groups', groups: fading } : null;
}

/** The first that fits, from the most particular pattern to none. */
function plainPacing(times: readonly number[]): Alike['pacing'] {
    if (descends(times, CHANGE.descent)) return 'descended';
    const isAllEven = isEven(times);
    const isLong = times.length > LEAST_FOR_A_VERDICT;
    const after = thirds(times.slice(1));
    const hasSettled = !isSlower(mean(after.last), mean(after.first), BACK_ON_PACE / (isLong ? 1 : 2));
    if (hasSettled && standsOut(firstOf(times), times.slice(1)) && (!isAllEven || isFade(times)))
        return 'quick-first';

    const others = withoutSlowest(times);
    const isOneOff = !isAllEven && isLong && isEven(others) && !isFade(others);
    if (isOneOff && isSlower(Math.max(...times), Math.max(...others), CHANGE.oneOff)) return 'held-but-one';
    if (isFade(times) || drifts(times)) return 'faded';

    const allButLast = times.slice(0, -1);
    if (isLong && standsOut(lastOf(times), allButLast)) return 'fast-last';
    if (isOneOff && (times.length > 4 || isEven(others, BACK_ON_PACE / 2)))
        return isSlower(Math.max(...times), Math.max(...others), BACK_ON_PACE) ? 'held-but-one' : 'held';
    if (endsQuicker(times)) return 'quickened';
    if (isAllEven) return 'held';
    return times.length > 5 &&
        isFade(allButLast) &&
        lastOf(times) <= mean(thirds(allButLast).first) * (1 + CHANGE.fade)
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
