/** A session's blocks as a coach would take them for judging, where the times say more than the watch's labels. */
import { maxBy } from 'es-toolkit/array';
import type { Repeat, SwumBlock } from '../../models/session';
import { groupBy, runsOf } from '../../utils/lists';
import { lineOf } from '../session/lines';
import { isAsRecorded, isTelling, isWork, lapsSpanning } from './likeSwims';
import { firstOf, inGroups, isDescent, isEven, isSlower, pacingOf, withoutSlowest } from './pacing';

const LEAST_STROKES_JOINED = 3;
const MUCH_ALIKE = 0.03;
const LONG_SET = 7;

const isPlainAside = ({ part, shape, fast, kit, sendOffSec }: SwumBlock) =>
    part === 'other' && shape === 'repeats' && !fast && !kit && !sendOffSec;

/** Neighbouring lines of one distance, each in its own stroke, are one set by strokes. */
const goTogether = (a: SwumBlock, b: SwumBlock) =>
    isPlainAside(a) &&
    isPlainAside(b) &&
    a.steps[0]?.distance === b.steps[0]?.distance &&
    a.strokes[0] !== b.strokes[0];

function joined(blocks: readonly SwumBlock[]): SwumBlock {
    const repeats = blocks.flatMap((block) => block.repeats);
    const strokes = [...new Set(blocks.flatMap((block) => block.strokes))];
    const line = lineOf([{ reps: repeats.length, distance: repeats[0]?.distance ?? 0 }], strokes);
    return { ...line, part: 'other', laps: lapsSpanning(blocks), repeats };
}

/** Equal swims whose times make one plain pattern were like swims, though the watch called some of them mixed. */
function byItsTimes(block: SwumBlock): SwumBlock {
    const { strokes, steps, repeats } = block;
    if (
        strokes.length !== 2 ||
        !strokes.includes('mixed') ||
        steps.length > 1 ||
        repeats.length < 4 ||
        repeats.filter(isTelling).length < repeats.length - 1
    )
        return block;
    const times = repeats.map(({ timeSec }) => timeSec);
    const paced = pacingOf(times);
    const isOneRun =
        isEven(times.length > LONG_SET ? withoutSlowest(times) : times, MUCH_ALIKE) ||
        paced.pacing === 'descended';
    const isInEqualDescents = isDescent(paced) && new Set(paced.groups).size === 1;
    if (!isOneRun && !isInEqualDescents) return block;
    const [stroke] = maxBy([...groupBy(repeats, (repeat) => repeat.stroke)], ([, like]) => like.length) ?? [];
    return stroke ? { ...block, repeats: repeats.map((repeat) => ({ ...repeat, stroke })) } : block;
}

/** In a set of several strokes, a swim is judged in the stroke that its line gives it only where the watch agrees. */
function byItsLabels(block: SwumBlock): SwumBlock {
    const { strokes, repeats } = block;
    if (strokes.length < 2 || repeats.every(isAsRecorded)) return block;
    const isBorneOut = ({ distance, stroke }: Repeat) =>
        strokes.length === 2 &&
        repeats.some(
            (other) => other.distance === distance && other.stroke === stroke && isAsRecorded(other),
        );
    // Where the line and the watch seldom differ, either may be right.
    const isLineSound = repeats.filter(isAsRecorded).length * 4 >= repeats.length * 3;
    const asRecorded = (repeat: Repeat): Repeat =>
        repeat.stroke === 'im' || isAsRecorded(repeat) || isBorneOut(repeat)
            ? repeat
            : { ...repeat, stroke: isLineSound ? 'mixed' : (repeat.swum[0]?.stroke ?? 'mixed') };
    return { ...block, repeats: repeats.map(asRecorded) };
}

/** The slow swims of a set are no easy ones where each opens a run that gets quicker at every step. */
function asDescents(block: SwumBlock): SwumBlock {
    const { fast, ...line } = block;
    if (!fast || !line.repeats.every(({ trusted }) => trusted)) return block;
    const times = line.repeats.map(({ timeSec }) => timeSec);
    const paced = pacingOf(times);
    const stepsDown = (group: number[]) => isSlower(firstOf(group), group[1] ?? NaN, MUCH_ALIKE);
    if (
        !isDescent(paced) ||
        new Set(paced.groups).size > 1 ||
        !inGroups(times, paced.groups ?? [times.length]).every(stepsDown)
    )
        return block;
    return { ...line, repeats: line.repeats.map((repeat) => ({ ...repeat, easy: false })) };
}

const forJudging = (block: SwumBlock) => (isWork(block) ? byItsTimes(byItsLabels(asDescents(block))) : block);

export function workSetsOf(blocks: readonly SwumBlock[]): SwumBlock[] {
    return runsOf(blocks, goTogether).flatMap((run) =>
        run.length >= LEAST_STROKES_JOINED ? joined(run) : run.map(forJudging),
    );
}
