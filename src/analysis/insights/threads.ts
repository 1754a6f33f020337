/** Swims that belong together though other swims lie between them, wherever the session's lines were cut. */
import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Repeat, SwumBlock } from '../../models/session';
import { groupBy, runsOf } from '../../utils/lists';
import { lengthCountOf } from '../metrics/totals';
import { lineOf } from '../session/lines';
import { LEARNER_PACE_SEC } from './fastOnes';
import { distanceIn, type Group, isTelling, isWork, lapsSpanning, paceIn } from './likeSwims';
import { LEAST_FOR_A_VERDICT, pacingOf, rangeOf } from './pacing';

/** How far apart neighbours in a thread may be, in swimming between them and in pace. */
const NEAR = { distance: 700, timesItsOwn: 2, likePace: 0.065, longPace: 0.035, outsideTheWork: 0.025 };

/** A session this short at a learner's pace has no real warm-up or sets. */
const LEARNER_DISTANCE = 1200;

export const SHORTEST_LONG_SWIM = 150;

interface Placed {
    repeat: Repeat;
    /** The distance swum before it. */
    from: number;
    block: SwumBlock;
}

function placedIn(blocks: readonly SwumBlock[], isWanted: (repeat: Repeat) => boolean): Placed[] {
    const placed: Placed[] = [];
    let from = 0;
    for (const block of blocks) {
        for (const repeat of block.repeats) {
            if (isWanted(repeat) && isTelling(repeat)) placed.push({ repeat, from, block });
            from += repeat.distance;
        }
    }
    return placed;
}

const repeatsOf = (run: readonly Placed[]) => run.map(({ repeat }) => repeat);

const areClose = (a: Placed, b: Placed) =>
    b.from - a.from - a.repeat.distance <= Math.max(NEAR.distance, a.repeat.distance * NEAR.timesItsOwn);

function areNear(a: Placed, b: Placed): boolean {
    const paceGap = Math.abs(paceIn([a.repeat]) / paceIn([b.repeat]) - 1);
    return (
        areClose(a, b) &&
        paceGap <= (isWork(a.block) && isWork(b.block) ? NEAR.longPace : NEAR.outsideTheWork)
    );
}

const followsOn = (a: Repeat, b: Repeat) => a.laps.last + 1 === b.laps.first;

const strokesOf = ({ stroke, swum }: Repeat) => [stroke, swum[0]?.stroke];

/** A thread is told by its count and range, so no sound swim like its own may lie within it unsaid. */
export function leavesNoneOut(thread: readonly Repeat[], blocks: readonly SwumBlock[]): boolean {
    const { first, last } = lapsSpanning(thread);
    const isLeftOut = (swim: Repeat) =>
        swim.laps.first > first &&
        swim.laps.last < last &&
        !swim.swum.some(({ doubted }) => doubted) &&
        !thread.includes(swim) &&
        thread.some(
            (own) =>
                lengthCountOf(own.swum) === lengthCountOf(swim.swum) &&
                strokesOf(own).some((stroke) => strokesOf(swim).includes(stroke)),
        );
    return !blocks.some(({ repeats }) => repeats.some(isLeftOut));
}

/** Runs of unlike sizes may be separate sets, so they join only at one pace or in one descent. */
function tellsOneStory(thread: readonly Repeat[], key: Group): boolean {
    const sizes = runsOf(thread, followsOn).map(({ length }) => length);
    const { pacing } = pacingOf(
        thread.map(({ timeSec }) => timeSec),
        sizes,
    );
    if (pacing === null || pacing === 'held' || pacing === 'held-but-one' || pacing === 'descended')
        return true;
    return (
        Math.max(...sizes) - Math.min(...sizes) <= 1 &&
        (pacing !== 'uneven' || key.length < LEAST_FOR_A_VERDICT)
    );
}

/** Some like swims, with every other run of their distance and stroke that was swum near them at much their pace. */
export function likeThread(key: Group, blocks: readonly SwumBlock[]): Repeat[] {
    const { distance, stroke } = key[0];
    const like = placedIn(blocks, (repeat) => repeat.distance === distance && repeat.stroke === stroke);
    if (like.length === key.length) return key;
    if (
        paceIn(key) >= LEARNER_PACE_SEC &&
        sumBy(blocks, ({ repeats }) => distanceIn(repeats)) <= LEARNER_DISTANCE
    )
        return leavesNoneOut(repeatsOf(like), blocks) ? repeatsOf(like) : key;

    const { quickestSec, slowestSec } = rangeOf(key.map(({ timeSec }) => timeSec));
    const isAtTheirPace = ({ repeat: { timeSec }, block }: Placed) =>
        isWork(block)
            ? timeSec <= slowestSec * (1 + NEAR.likePace) &&
              timeSec >= quickestSec * (1 - NEAR.likePace * 1.5)
            : // One swim may have its twin in what was taken for the warm-up.
              key.length === 1 && Math.abs(timeSec / slowestSec - 1) <= NEAR.outsideTheWork;
    const home = like.find(({ repeat }) => repeat === key[0])?.block;
    const near = runsOf(
        like,
        (a, b) => a.block === b.block && key.includes(a.repeat) === key.includes(b.repeat),
    ).filter((run) => key.includes(run[0].repeat) || (run[0].block !== home && run.every(isAtTheirPace)));
    const thread = runsOf(near.flat(), areClose)
        .map(repeatsOf)
        .find((chain) => key.every((swim) => chain.includes(swim)));
    return thread && thread.length > key.length && leavesNoneOut(thread, blocks) && tellsOneStory(thread, key)
        ? thread
        : key;
}

/** The furthest run of long swims in one stroke at about one pace, such as a ladder with swims between its rungs. */
export function longThread(blocks: readonly SwumBlock[]): Repeat[] {
    const long = placedIn(
        blocks,
        ({ distance, stroke }) => distance >= SHORTEST_LONG_SWIM && stroke !== 'mixed',
    );
    if (long.length < LEAST_FOR_A_VERDICT) return [];
    const chains = [...groupBy(long, ({ repeat }) => repeat.stroke).values()]
        .flatMap((swims) => runsOf(swims, areNear))
        .filter(
            (chain) =>
                chain.length >= LEAST_FOR_A_VERDICT &&
                chain.filter(({ block }) => !isWork(block)).length <= 1 &&
                leavesNoneOut(repeatsOf(chain), blocks),
        );
    return maxBy(chains.map(repeatsOf), distanceIn) ?? [];
}

/** A thread as a set of its own. Equal runs of it are its rounds. */
export function blockOfThread(thread: readonly Repeat[]): SwumBlock {
    const strokes = thread.slice(0, 1).map(({ stroke }) => stroke);
    const steps = runsOf(thread, (a, b) => a.distance === b.distance).map((run) => ({
        reps: run.length,
        distance: run[0].distance,
    }));
    const runs = runsOf(thread, followsOn);
    const size = thread.length / runs.length;
    const isInRounds = steps.length === 1 && size > 1 && runs.every(({ length }) => length === size);
    const line = isInRounds
        ? lineOf(
              steps.map((step) => ({ ...step, reps: size })),
              strokes,
              runs.length,
          )
        : lineOf(steps, strokes);
    return { ...line, part: 'main', laps: lapsSpanning(thread), repeats: thread };
}
