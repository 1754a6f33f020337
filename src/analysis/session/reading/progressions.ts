/** Lines that step one way in distance, as 6 × 150, 6 × 100, 6 × 50 do. */
import { type Draft, draftOf } from './draftBlock';
import { isEasyBeside } from './easySwims';
import { distanceBetween, isLone, isOneEffort, MOST_SIZE_RATIO, ratio } from './effort';

const STEPS = { least: 3, mostRatio: 2 };
const CLOSE_EFFORT = 0.045;

/** What lies between two steps is at most this many lines, and this share of the smaller step. */
const BETWEEN = { mostLines: 2, mostShare: 0.6 };

/** How many steps a line gives to a progression that goes up (1) or down (-1); 0 if it can't be part of one. */
function stepsOf({ line: { shape, steps } }: Draft, way: number): number {
    if (shape === 'single' || shape === 'repeats') return 1;
    return shape === 'ladder' && ((steps[1]?.distance ?? 0) - (steps[0]?.distance ?? 0)) * way > 0
        ? steps.length
        : 0;
}

function endOfWay(drafts: readonly Draft[], start: number, way: number): number {
    let end = start;
    let last = drafts[start] as Draft;
    let steps = stepsOf(last, way);
    let loneSwims = last.repeats.length === 1 ? 1 : 0;
    for (
        let index = start + 1;
        steps > 0 && index <= end + 1 + BETWEEN.mostLines && index < drafts.length;
        index++
    ) {
        const next = drafts[index] as Draft;
        const a = last.line.steps[last.line.steps.length - 1];
        const b = next.line.steps[0];
        if (
            !a ||
            !b ||
            (b.distance - a.distance) * way < 0 ||
            ratio(a.distance, b.distance) > STEPS.mostRatio
        )
            continue;
        const isLevel = a.distance === b.distance;
        const isNextStep =
            (!isLevel || (index === end + 1 && Math.abs(last.ease - next.ease) < CLOSE_EFFORT)) &&
            ratio(a.reps * a.distance, b.reps * b.distance) <= MOST_SIZE_RATIO &&
            stepsOf(next, way) > 0 &&
            // Only between real sets may the stroke change from step to step.
            (last.line.strokes[0] === next.line.strokes[0] ||
                (a.reps > 1 && b.reps > 1 && a.reps + b.reps > 4)) &&
            distanceBetween(drafts, end, index) <=
                BETWEEN.mostShare * Math.min(last.distance, next.distance) &&
            // An easier lone swim, or last line, is more likely a recovery or the cool-down.
            ((!isLone(next) && index < drafts.length - 1) || next.ease - last.ease < CLOSE_EFFORT) &&
            isOneEffort(last, next);
        if (!isNextStep) continue;
        steps += stepsOf(next, way) - (isLevel ? 1 : 0);
        if (isLone(next) && !isLevel) loneSwims++;
        end = index;
        last = next;
    }
    return steps >= STEPS.least && loneSwims * 2 <= steps ? end : start;
}

/** The last line of the progression that starts at `start`, or `start` where none does. */
export function endOfProgression(drafts: readonly Draft[], start: number): number {
    if (start === drafts.length - 1 || drafts[start]?.line.shape === 'rounds') return start;
    return Math.max(endOfWay(drafts, start, 1), endOfWay(drafts, start, -1));
}

function isPlain({ line, repeats, work }: Draft): boolean {
    return (
        line.rounds === 1 &&
        line.shape !== 'pyramid' &&
        work.length === repeats.length &&
        !repeats[0]?.swum[0].sendOffSec
    );
}

/** Plain steps are one line when they go one way, or up and back, with nothing or the same easy swim between them. */
export function asOneLine(set: readonly Draft[], sessionEase: number): Draft | null {
    if (!set.every(isPlain)) return null;
    const { work } = set[0] as Draft;
    const easy = set.filter((draft) => isLone(draft) && isEasyBeside(draft.repeats, work, sessionEase));
    const isRegular =
        easy.length === 0 ||
        (easy.length === set.length >> 1 &&
            easy.every(
                (draft, index) => draft === set[2 * index + 1] && draft.distance === easy[0]?.distance,
            ));

    const distances = set.flatMap((draft) =>
        easy.includes(draft) ? [] : draft.line.steps.map(({ distance }) => distance),
    );
    const steps = distances.filter((distance, index) => index === 0 || distance !== distances[index - 1]);
    if (!isRegular || steps.length < STEPS.least || distances.length > steps.length + 1) return null;
    const ways = new Set(steps.slice(1).map((distance, index) => distance > (steps[index] ?? 0)));
    const isMirrored =
        steps.length > STEPS.least &&
        steps.every((distance, index) => distance === steps.at(-1 - index)) &&
        new Set(steps).size * 2 > steps.length;
    if (ways.size > 1 && !isMirrored) return null;

    for (const { repeats } of easy) for (const repeat of repeats) repeat.easy = true;
    return draftOf(
        { shape: isMirrored ? 'pyramid' : 'ladder', repeats: set.flatMap(({ repeats }) => repeats) },
        sessionEase,
    );
}
