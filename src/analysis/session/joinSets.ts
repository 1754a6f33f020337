/** Joins the lines that a coach wrote as one set: steps up or down in distance, and lines that come round again. */
import { sumBy } from 'es-toolkit';
import { isTechniqueWork } from '../../models/swim';
import { type Draft, draftOf } from './draftBlock';

/** The most that two lines of one set differ in effort. Across strokes the measure is rougher. */
const ONE_EFFORT = { sameStroke: 0.065, otherStroke: 0.09 };

/** What lies between two lines of a set is at most this share of the smaller; more where it is easy. */
const FILLER = { mostLines: 2, share: 0.35, easyShare: 0.6, slower: 0.1 };
const STEPS = { least: 3, mostRatio: 2, mostTotalRatio: 3 };
const WARM_UP_SLOWER = 0.025;
const SHORTEST_LONE_ECHO = 300;

const isTechnique = ({ line }: Draft) => line.strokes.every(isTechniqueWork);
const distanceOf = (drafts: readonly Draft[]) => sumBy(drafts, (draft) => draft.distance);

function isOneEffort(a: Draft, b: Draft): boolean {
    if (a.line.shape === 'test' || b.line.shape === 'test' || isTechnique(a) !== isTechnique(b)) return false;
    const opensSwim = a.repeats[0]?.laps.first === 0;
    if (opensSwim && a.ease - b.ease > (a.line.shape === 'single' ? -WARM_UP_SLOWER : WARM_UP_SLOWER))
        return false;
    const isSameStroke = a.line.strokes.join() === b.line.strokes.join();
    return Math.abs(a.ease - b.ease) <= ONE_EFFORT[isSameStroke ? 'sameStroke' : 'otherStroke'];
}

function isEasyBetween(filler: Draft, a: Draft, b: Draft): boolean {
    return filler.ease - Math.max(a.ease, b.ease) >= FILLER.slower;
}

function areFillers(between: readonly Draft[], a: Draft, b: Draft): boolean {
    const share = between.every((filler) => isEasyBetween(filler, a, b)) ? FILLER.easyShare : FILLER.share;
    return distanceOf(between) <= share * Math.min(a.distance, b.distance);
}

const ratio = (a: number, b: number) => Math.max(a / b, b / a);

/** How many steps a line adds to a progression that goes up (1) or down (-1); 0 if it can't be part of one. */
function stepsOf({ line: { shape, steps } }: Draft, way: number): number {
    if (steps.length === 1) return 1;
    return shape === 'ladder' && Math.sign((steps[1]?.distance ?? 0) - (steps[0]?.distance ?? 0)) === way
        ? steps.length
        : 0;
}

/** The indexes of the lines from `start` that step one way in distance, as 6 × 150, 6 × 100, 6 × 50 do. */
function progressionFrom(drafts: readonly Draft[], start: number, way: number): number[] {
    const members = [start];
    let last = drafts[start] as Draft;
    let steps = stepsOf(last, way);
    for (let index = start + 1, from = start; steps > 0 && index <= from + 1 + FILLER.mostLines; index++) {
        const next = drafts[index];
        if (!next) break;
        const [a, b] = [last.line.steps.at(-1)?.distance ?? 0, next.line.steps[0]?.distance ?? 0];
        const isNextStep =
            Math.sign(b - a) !== -way &&
            ratio(a, b) <= STEPS.mostRatio &&
            stepsOf(next, way) > 0 &&
            ratio(last.distance / stepsOf(last, way), next.distance / stepsOf(next, way)) <=
                STEPS.mostTotalRatio &&
            isOneEffort(last, next) &&
            areFillers(drafts.slice(from + 1, index), last, next);
        if (!isNextStep) continue;
        steps += stepsOf(next, way) - (a === b ? 1 : 0);
        members.push((from = index));
        last = next;
    }
    return steps >= STEPS.least && members.some((index) => drafts[index]?.line.shape !== 'single')
        ? members
        : [start];
}

/** A progression is one line, unless what lies between its steps varies. */
function asOneLine(drafts: Draft[], work: readonly Draft[], isTyped: boolean): Draft[] {
    const fillers = drafts.filter((draft) => !work.includes(draft));
    const [first] = work;
    const isOneEasySwim = (filler: Draft) =>
        !!first &&
        filler.line.shape === 'single' &&
        filler.distance === fillers[0]?.distance &&
        isEasyBetween(filler, first, first);
    const isRegular =
        fillers.length === 0 || (fillers.length === work.length - 1 && fillers.every(isOneEasySwim));
    const hasOwnWords = ({ line }: Draft) => line.rounds > 1 || line.fast || line.sendOffSec;
    if (!isRegular || work.some(hasOwnWords)) return drafts;
    for (const { repeats } of fillers) for (const repeat of repeats) repeat.easy = true;
    return [draftOf({ shape: 'ladder', repeats: drafts.flatMap(({ repeats }) => repeats) }, isTyped)];
}

function progressions(drafts: readonly Draft[], isTyped: boolean): Draft[][] {
    const sets: Draft[][] = [];
    for (let start = 0; start < drafts.length;) {
        const [up, down] = [progressionFrom(drafts, start, 1), progressionFrom(drafts, start, -1)];
        const members = up.length > down.length ? up : down;
        const set = drafts.slice(start, (members.at(-1) ?? start) + 1);
        sets.push(
            set.length > 1
                ? asOneLine(
                      set,
                      members.flatMap((index) => drafts[index] ?? []),
                      isTyped,
                  )
                : set,
        );
        start += set.length;
    }
    return sets;
}

/** Two lines of the same distances, or rounds that are built alike. */
function isEcho(a: Draft | undefined, b: Draft | undefined): boolean {
    if (!a || !b || a.line.steps.length !== b.line.steps.length) return false;
    const isAlike =
        a.line.steps.length > 1
            ? a.line.shape === b.line.shape &&
              a.line.steps.every(({ reps }, index) => reps === b.line.steps[index]?.reps)
            : a.line.steps[0]?.distance === b.line.steps[0]?.distance;
    return isAlike && isOneEffort(a, b);
}

/** The index of the last line that the line at `start` is tied to by coming round again. */
function lastEchoOf(drafts: readonly Draft[], start: number): number {
    const first = drafts[start] as Draft;
    for (let index = start + 1; index <= start + 4 && index < drafts.length; index++) {
        const echo = drafts[index] as Draft;
        if (!isEcho(first, echo)) continue;
        if (index > start + 1 && isEcho(drafts[start + 1], drafts[index + 1])) return index + 1;
        const smaller = Math.min(first.distance, echo.distance);
        const isByChance =
            first.line.shape === 'single' && echo.line.shape === 'single' && smaller < SHORTEST_LONE_ECHO;
        if (!isByChance && distanceOf(drafts.slice(start + 1, index)) <= smaller) return index;
    }
    return start;
}

/** The sets of a session, in order. Most are one line. */
export function joinSets(lines: readonly Draft[], isTyped: boolean): Draft[][] {
    const stepped = progressions(lines, isTyped);
    const drafts = stepped.flat();
    const sets: Draft[][] = [];
    let index = 0;
    let reach = -1;
    for (const set of stepped) {
        if (index <= reach) sets.at(-1)?.push(...set);
        else sets.push([...set]);
        for (const end = index + set.length; index < end; index++)
            reach = Math.max(reach, lastEchoOf(drafts, index));
    }
    return sets;
}
