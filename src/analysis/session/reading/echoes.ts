/** Lines that come round again, and so are one set though they make no exact rounds. */
import type { Step } from '../../../models/session';
import type { Draft } from './draftBlock';
import { distanceBetween, isLone, isOneEffort, isSameSort, isWarmUp, MOST_SIZE_RATIO, ratio } from './effort';
import { meanOf } from './repeats';

/** The most that swims of one distance differ in effort within a set. A whole line swum again may differ more. */
const SAME_EFFORT = { onePace: 0.035, sameSwims: 0.06, sameLine: 0.1 };
const BETWEEN = { mostLines: 2, easier: 0.1 };
const SERIES_RATIO = 2;
const LONG_SWIM = 250;
const SHORTEST_LONE_ECHO = 200;

const isLong = ({ line: { steps } }: Draft) => steps.length === 1 && (steps[0]?.distance ?? 0) >= LONG_SWIM;
const shareAStroke = (a: Draft, b: Draft) => a.line.strokes.some((stroke) => b.line.strokes.includes(stroke));
const isSlight = (draft: Draft) => isLone(draft) && draft.distance < SHORTEST_LONE_ECHO;

/** Lines with the same count in each step, as 2 × (3 × 100, 150) and 3 × (3 × 75, 125) have. */
function areBuiltAlike({ line: a }: Draft, { line: b }: Draft): boolean {
    return (
        a.shape === b.shape &&
        a.steps.length === b.steps.length &&
        a.steps.every(({ reps }, index) => reps === b.steps[index]?.reps)
    );
}

/** The count of a line's step of work at a distance, or 0. */
function repsAt({ line: { steps } }: Draft, distance: number): number {
    for (let index = 0; index < steps.length; index++) {
        const step = steps[index] as Step;
        if (step.distance === distance && !step.easy) return step.reps;
    }
    return 0;
}

function isWithin(some: Draft, all: Draft): boolean {
    return (
        repsAt(all, some.work[0]?.distance ?? 0) > 0 &&
        some.line.steps.every(({ easy, distance }) => easy || repsAt(all, distance) > 0)
    );
}

/** A part of one more round, or of one that went astray: not a set of its own, nor the warm-up. */
function isLeftOver({ line, repeats }: Draft, whole: Draft): boolean {
    return (
        !repeats[0]?.early &&
        (whole.line.rounds > 1 || line.steps.length > 1) &&
        line.steps.every(({ reps, distance, easy }) => easy || reps <= 2 * repsAt(whole, distance))
    );
}

const easeOfShared = (own: Draft, other: Draft) =>
    meanOf(
        own.work.filter(({ distance }) => repsAt(other, distance) > 0),
        'ease',
    );

/** Whether one line swims only distances that the other has as work, and swims them as hard. */
function isMoreOfTheSame(a: Draft, b: Draft): boolean {
    const isAWithin = isWithin(a, b);
    const isBWithin = isWithin(b, a);
    const haveSameDistances = isAWithin && isBWithin;
    if (!haveSameDistances && !(isAWithin && isLeftOver(a, b)) && !(isBWithin && isLeftOver(b, a)))
        return false;

    const gap = haveSameDistances ? a.ease - b.ease : easeOfShared(a, b) - easeOfShared(b, a);
    const isSameLine =
        (a.line.steps.length > 1 && b.line.steps.length > 1) || (a.repeats.length > 2 && areBuiltAlike(a, b));
    return (
        Math.abs(gap) <= (isSameLine ? SAME_EFFORT.sameLine : SAME_EFFORT.sameSwims) &&
        !isWarmUp(a, gap) &&
        isSameSort(a, b)
    );
}

/** Whether two pieces of work are each followed by much the same thing, which makes rounds of them. */
function areLooseRounds(drafts: readonly Draft[], first: number, second: number): boolean {
    const a = drafts[first] as Draft;
    const b = drafts[second] as Draft;
    const afterA = drafts[first + 1] as Draft;
    const afterB = drafts[second + 1];
    if (
        !afterB ||
        (afterA.work[0]?.distance !== afterB.work[0]?.distance &&
            afterA.repeats.length !== afterB.repeats.length) ||
        ratio(afterA.distance, afterB.distance) > MOST_SIZE_RATIO ||
        ratio(a.work[0]?.distance ?? 0, b.work[0]?.distance ?? 0) > MOST_SIZE_RATIO
    )
        return false;

    // Lone swims come again by chance, unless they are easy ones.
    const isMarked = (!isLone(afterA) && !isLone(afterB)) || afterA.ease - a.ease >= BETWEEN.easier;
    if (!isMarked && (isLone(a) || isLone(b))) return false;
    const isFollowedAlike =
        isMoreOfTheSame(afterA, afterB) ||
        (afterA.repeats.length > 2 && areBuiltAlike(afterA, afterB) && isOneEffort(afterA, afterB));
    if (!isFollowedAlike) return false;
    const isWorkTheLarger = distanceBetween(drafts, first, second) <= Math.max(a.distance, b.distance);
    return (
        isMoreOfTheSame(a, b) ||
        (isMarked && isWorkTheLarger && a.line.steps.length + b.line.steps.length === 2 && isOneEffort(a, b))
    );
}

/** The same line again at another distance: 4 × 200 and 4 × 100 at one pace, or rounds built alike. */
function areInSeries(a: Draft, b: Draft): boolean {
    if (a.repeats.length < 3 || ratio(a.distance, b.distance) > SERIES_RATIO || !areBuiltAlike(a, b))
        return false;
    const isOnePace =
        a.line.strokes.join() === b.line.strokes.join() &&
        Math.abs(meanOf(a.work, 'logPace') - meanOf(b.work, 'logPace')) <= SAME_EFFORT.onePace;
    return (a.line.steps.length > 1 ? shareAStroke(a, b) : isOnePace) && isOneEffort(a, b);
}

/** Long swims of one stroke at one effort are one set, whatever their distances. */
function areLongSwims(a: Draft, b: Draft): boolean {
    const gap = a.ease - b.ease;
    return (
        Math.abs(gap) <= SAME_EFFORT.onePace &&
        isLong(a) &&
        isLong(b) &&
        a.line.strokes[0] === b.line.strokes[0] &&
        isSameSort(a, b) &&
        !isWarmUp(a, gap)
    );
}

/** The last line that the line at `start` is tied to by coming round again. */
export function endOfEcho(drafts: readonly Draft[], start: number): number {
    const first = drafts[start] as Draft;
    const mostBetween = first.line.steps.length > 1 ? BETWEEN.mostLines + 1 : BETWEEN.mostLines;
    for (let index = Math.min(start + 1 + mostBetween, drafts.length - 1); index > start; index--) {
        if (index > start + 1 && areLooseRounds(drafts, start, index)) return index + 1;
        const echo = drafts[index] as Draft;
        const between = distanceBetween(drafts, start, index);
        if (
            between > Math.min(first.distance, echo.distance) * (isLong(first) && isLong(echo) ? 2 : 1) ||
            isSlight(first) ||
            isSlight(echo)
        )
            continue;
        if (between > 0 && ratio(first.distance, echo.distance) > MOST_SIZE_RATIO && first.line.rounds === 1)
            continue;
        if (areInSeries(first, echo) || areLongSwims(first, echo)) return index;
        // In another stroke, only the whole line again belongs to the set.
        const isWholeLine =
            first.repeats.length === echo.repeats.length ||
            Math.min(first.line.steps.length, echo.line.steps.length) > 1;
        if (isMoreOfTheSame(first, echo) && (isWholeLine || shareAStroke(first, echo))) return index;
    }
    return start;
}
