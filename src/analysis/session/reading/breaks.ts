/** The signs that one set ends and another starts inside a run of one distance. Signs add up, and 1 is a break. */
import { median } from '../../../utils/maths';
import { meanOf, type MeasuredRepeat } from './repeats';

type Side = readonly MeasuredRepeat[];

/** How many repeats on each side are looked at. */
const VIEW = 4;

/** A sign that is not enough alone. */
const HINT = 0.5;

/**
 * The step in pace that is a break by itself. The least is needed to leave a warm-up, and the most to slow
 * down, since a set may fade. A side of one or two repeats adds to it, unless they ease off after a whole set.
 */
const PACE_STEP = {
    fromWarmUp: 0.06,
    quicker: 0.1,
    slower: 0.12,
    beyondFade: 0.2,
    forTwo: 0.03,
    forOne: 0.07,
    leastGap: 0.03,
};

/** A long rest is both this many times the usual one and this much longer. Less stands out where rests are kept strictly. */
const LONG_REST = {
    loose: { times: 2, extraSec: 30 },
    strict: { times: 1.4, extraSec: 20 },
    strictWithinSec: 3,
};
const NEW_REST = { times: 1.4, extraSec: 8, sameCycleSec: 4 };

/** Rests above this are long ones. It takes the lower median, as every other rest may be long. */
export function longRestSecOf(repeats: Side): number {
    if (repeats[0]?.restSec === null) return Infinity;
    const rests = restsIn(repeats);
    const usualSec = rests.sort((a, b) => a - b)[(rests.length - 1) >> 1] ?? Infinity;
    const strictCount = rests.filter(
        (restSec) => Math.abs(restSec - usualSec) <= LONG_REST.strictWithinSec,
    ).length;
    const { times, extraSec } =
        strictCount * 2 >= rests.length && rests.length > 2 ? LONG_REST.strict : LONG_REST.loose;
    return Math.max(usualSec * times, usualSec + extraSec);
}

/** Kit and a typed send-off are the swimmer's own word. */
export function isMarkedApart(a: MeasuredRepeat, b: MeasuredRepeat): boolean {
    const { sendOffSec, kit } = a.swum[0];
    return sendOffSec !== b.swum[0].sendOffSec || kit?.join() !== b.swum[0].kit?.join();
}

/** Typed rows of three or more, each with its own rest. */
function isNewRow(repeats: Side, start: number, index: number): boolean {
    if (index - start < 3 || repeats.length - index < 3) return false;
    const [a, b, c, d, e] = repeats.slice(index - 3, index + 2).map(({ restSec }) => restSec);
    return a === b && b === c && c !== d && d === e;
}

const easeOf = ({ ease }: MeasuredRepeat) => ease;
const countOf = (side: Side, { stroke }: MeasuredRepeat) =>
    side.filter((repeat) => repeat.stroke === stroke).length;
const restsIn = (side: Side) => side.slice(0, -1).flatMap((repeat) => repeat.restSec ?? []);
const cycleOf = (side: Side) => median(side.map(({ timeSec }) => timeSec)) + median(restsIn(side));
const spreadOf = (side: Side) => Math.max(...side.map(easeOf)) - Math.min(...side.map(easeOf));
const riseOf = (side: Side) => (side[side.length - 1]?.ease ?? 0) - (side[0]?.ease ?? 0);

function extraStepFor(fewest: number): number {
    if (fewest > 2) return 0;
    return fewest === 2 ? PACE_STEP.forTwo : PACE_STEP.forOne;
}

/** How far apart the two sides' nearest repeats must be. */
function leastGapFor(before: Side, fewest: number, step: number, leavesWarmUp: boolean): number {
    if (fewest < 3) return Math.max(Math.abs(step) / 2, step < 0 ? spreadOf(before) : 0);
    return leavesWarmUp && step < 0 && fewest === VIEW ? 0 : PACE_STEP.leastGap;
}

function paceSign(before: Side, after: Side, leavesWarmUp: boolean, slowerStep: number): number {
    const step = meanOf(after, 'ease') - meanOf(before, 'ease');
    const fewest = Math.min(before.length, after.length);
    const quickerStep = leavesWarmUp && after.length > 2 ? PACE_STEP.fromWarmUp : PACE_STEP.quicker;
    const easesOff = step > 0 && before.length === VIEW;
    const needed = (step > 0 ? slowerStep : quickerStep) + (easesOff ? 0 : extraStepFor(fewest));
    const size = Math.abs(step);
    // One length is timed too roughly to be a line of its own.
    if (size < needed * HINT || (fewest === 1 && (after[0]?.distance ?? 0) < 50 && size < 2 * needed))
        return 0;

    const gap =
        Math.min(...(step > 0 ? after : before).map(easeOf)) -
        Math.max(...(step > 0 ? before : after).map(easeOf));
    const leastGap = leastGapFor(before, fewest, step, leavesWarmUp);
    // A steady descent or fade also leaves its halves apart, but it slopes within them too.
    const slope =
        (Math.sign(step) * (riseOf(before) + riseOf(after))) / Math.max(1, before.length + after.length - 2);
    return gap >= leastGap && gap > 3 * slope ? size / needed : 0;
}

/** Easy repeats throughout, beside fast ones that have easy swims among them. `work` starts at the break. */
function allEasySign(easy: Side, work: Side): number {
    const hardest = Math.min(...easy.map(easeOf));
    const areFast = work.map(({ ease }) => hardest - ease >= PACE_STEP.slower);
    const fastCount = areFast.filter(Boolean).length;
    if (!areFast[0] || fastCount < VIEW / 2 || fastCount === work.length) return 0;
    return easy.length > 2 || (easy.length > 1 && easy[0]?.laps.first === 0) ? 1 : HINT;
}

function strokeSign(before: Side, after: Side): number {
    const last = before[before.length - 1] as MeasuredRepeat;
    const next = after[0] as MeasuredRepeat;
    if (last.stroke === next.stroke) return 0;
    // Strokes that come by turns are one set.
    if (countOf(before, next) > 0 || countOf(after, last) > 0) return 0;

    const fewer = Math.min(countOf(before, last), countOf(after, next));
    const more = Math.max(countOf(before, last), countOf(after, next));
    if (last.typed || last.isTechnique !== next.isTechnique)
        return more > 1 || before.length + after.length < VIEW ? 1 + HINT * (more - 1) : 0;
    if (more < 3) return 0;

    // One odd label at the others' pace is a stray one, and `mixed` says little even in a run.
    const isNamed = last.stroke !== 'mixed' && next.stroke !== 'mixed';
    if (fewer > 1) return isNamed && fewer + more >= 6 ? 1 : HINT;
    if (Math.abs(last.logPace - next.logPace) < PACE_STEP.fromWarmUp) return isNamed ? HINT : 0;
    return isNamed && Math.min(before.length, after.length) === 1 && last.distance >= 100 ? 1 : HINT;
}

function longRestSign(before: Side, after: Side, longRestSec: number): number {
    const last = before[before.length - 1] as MeasuredRepeat;
    const next = after[0] as MeasuredRepeat;
    const jump = next.ease - last.ease;
    // Fast repeats may each have a long rest, and one more swim at the same pace is still part of its set.
    const isOneOfMany =
        jump > PACE_STEP.quicker &&
        [before.at(-3), after[1]].some(
            (near) => near && (near.restSec ?? 0) > longRestSec && next.ease - near.ease > PACE_STEP.quicker,
        );
    const isOneMore =
        Math.min(before.length, after.length) === 1 &&
        Math.abs(jump) < PACE_STEP.fromWarmUp &&
        last.stroke === next.stroke;
    return isOneOfMany || isOneMore || before.length + after.length <= VIEW ? HINT : 1;
}

function restSign(before: Side, after: Side, longRestSec: number): number {
    const betweenSec = before[before.length - 1]?.restSec;
    if (!betweenSec) return 0;
    if (betweenSec > longRestSec) return longRestSign(before, after, longRestSec);

    const [earlier, later] = [restsIn(before), restsIn(after)];
    if (earlier.length === 0 || later.length === 0) return 0;
    const [short, long] = median(earlier) < median(later) ? [earlier, later] : [later, earlier];
    const longestShort = Math.max(...short);
    const isNewRest =
        Math.min(...long) >= Math.max(longestShort * NEW_REST.times, longestShort + NEW_REST.extraSec) &&
        Math.abs(cycleOf(before) - cycleOf(after)) > NEW_REST.sameCycleSec;
    return isNewRest ? HINT : 0;
}

/** The signs of a break just before `index`, in a set that began at `start`. */
export function breakSign(repeats: Side, start: number, index: number, longRestSec: number): number {
    const last = repeats[index - 1];
    const next = repeats[index];
    if (!last || !next) return 0;
    if (isMarkedApart(last, next) || (last.typed && isNewRow(repeats, start, index))) return Infinity;
    const isSeamless =
        (last.stroke === next.stroke ||
            (!last.typed && (last.stroke === 'mixed' || next.stroke === 'mixed'))) &&
        Math.abs(next.ease - last.ease) < PACE_STEP.leastGap &&
        (last.restSec ?? 0) <= longRestSec;
    if (isSeamless) return 0;

    const before = repeats.slice(Math.max(start, index - VIEW), index);
    const after = repeats.slice(index, index + VIEW);
    const isWarmUp = repeats[start]?.early === true;
    const jump = next.ease - last.ease;
    // What is left of a swim's very first set is no cool-down while it is as long as what went before.
    const isLikelyFade = repeats[start]?.laps.first === 0 && repeats.length - index >= index - start;
    let pace = paceSign(before, after, isWarmUp, isLikelyFade ? PACE_STEP.beyondFade : PACE_STEP.slower);
    if (jump >= PACE_STEP.slower) pace ||= allEasySign(after, [...before].reverse());
    if (-jump >= PACE_STEP.slower && isWarmUp) pace ||= allEasySign(before, after);
    return pace + strokeSign(before, after) + restSign(before, after, longRestSec);
}
