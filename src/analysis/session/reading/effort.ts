/** What lines must share to be one set. */
import type { Draft } from './draftBlock';
import { meanOf } from './repeats';

/** The most that two lines of one set differ in effort. Across strokes the measure is rougher. */
const EFFORT_SLACK = 0.08;
const OTHER_STROKE_SLACK = 0.11;
const TAIL_SLACK = 0.03;
const WARM_UP_SLOWER = 0.02;

/** The most that the lines of one set differ in size. */
export const MOST_SIZE_RATIO = 3;

export const ratio = (a: number, b: number) => (a > b ? a / b : b / a);
export const isLone = ({ repeats }: Draft) => repeats.length === 1;
export const isSameSort = (a: Draft, b: Draft) =>
    a.isTechnique === b.isTechnique && a.line.kit?.join() === b.line.kit?.join();

/** An early line is the warm-up if it is `slower` than what follows. A short first line is, unless it is far harder. */
export function isWarmUp({ repeats }: Draft, slower: number): boolean {
    if (repeats[0]?.laps.first === 0 && repeats[repeats.length - 1]?.early) return slower > -EFFORT_SLACK;
    return (
        repeats[(repeats.length - 1) >> 1]?.early === true &&
        slower > WARM_UP_SLOWER * (repeats[0]?.laps.first === 0 ? 1 : 2)
    );
}

/** `a` is the earlier line. */
export function isOneEffort(a: Draft, b: Draft): boolean {
    const gap = a.ease - b.ease;
    if (isWarmUp(a, gap) || !isSameSort(a, b)) return false;
    const strokes = [a.line.strokes[0], b.line.strokes[0]];
    const isAnotherStroke =
        strokes[0] !== strokes[1] && !strokes.includes('mixed') && !isLone(a) && !isLone(b);
    if (Math.abs(gap) <= (isAnotherStroke ? OTHER_STROKE_SLACK : EFFORT_SLACK)) return true;
    // A set may hold one pace as its distance changes.
    return (
        strokes[0] === strokes[1] &&
        Math.abs(meanOf(a.work, 'logPace') - meanOf(b.work, 'logPace')) <= EFFORT_SLACK
    );
}

/** More of a set's repeats at its pace, which are no cool-down though they come last. */
export function isTailOf(tail: Draft, set: Draft | undefined): boolean {
    return (
        set?.line.shape === 'repeats' &&
        tail.work.every(({ distance }) => distance === set.work[0]?.distance) &&
        tail.line.strokes.some((stroke) => set.line.strokes.includes(stroke)) &&
        Math.abs(meanOf(tail.work, 'logPace') - meanOf(set.work, 'logPace')) <= TAIL_SLACK
    );
}

export function distanceBetween(drafts: readonly Draft[], first: number, last: number): number {
    let distance = 0;
    for (let index = first + 1; index < last; index++) distance += drafts[index]?.distance ?? 0;
    return distance;
}
