/** Swims that belong together though other swims lie between them, wherever the session's lines were cut. */
import type { Repeat, SwumBlock } from '../../models/session';
import { groupBy, runsOf } from '../../utils/lists';
import { maxBy, sumBy } from '../../utils/maths';
import { lineOf } from '../session/lines';
import { fastOnes, LEARNER_PACE_SEC } from './fastOnes';
import { distanceIn, type Group, isTelling, isWork, lapsSpanning, paceIn } from './likeSwims';
import { isSlower, LEAST_FOR_A_VERDICT, pacingOf, rangeOf } from './pacing';

/** How far apart neighbours in a thread may be, in swimming between them and in pace. */
const NEAR = { distance: 700, timesItsOwn: 2, likePace: 0.065, longPace: 0.035, outsideTheWork: 0.025 };

/** A short session at a learner's pace has no real warm-up or sets, and its times vary widely. */
const LEARNER = { distance: 1200, likePace: 0.25 };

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

/** More swims are no gain where they only blur a pattern, or make one of runs that go up and down. */
function tellsOneStory(runs: readonly (readonly Repeat[])[]): boolean {
    const { pacing } = pacingOf(
        runs.flat().map(({ timeSec }) => timeSec),
        runs.map(({ length }) => length),
    );
    if (pacing !== 'faded' && pacing !== 'quickened')
        return pacing !== 'uneven' && pacing !== 'faded-but-last';
    const paces = runs.map(paceIn);
    const fromQuickest = pacing === 'faded' ? paces : paces.reverse();
    return fromQuickest.every(
        (paceSec, index) => !isSlower(fromQuickest[index - 1] ?? 0, paceSec, NEAR.outsideTheWork),
    );
}

/** Some like swims, with every other run of their distance and stroke that was swum near them at much their pace. */
export function likeThread(key: Group, blocks: readonly SwumBlock[]): Group {
    const { distance, stroke } = key[0];
    const like = placedIn(blocks, (repeat) => repeat.distance === distance && repeat.stroke === stroke);
    if (like.length === key.length) return key;

    const isLearning =
        sumBy(blocks, ({ repeats }) => distanceIn(repeats)) <= LEARNER.distance &&
        paceIn(key) >= LEARNER_PACE_SEC;
    const { quickestSec, slowestSec } = rangeOf(key.map(({ timeSec }) => timeSec));
    const isAtTheirPace = ({ repeat: { timeSec }, block }: Placed) =>
        isWork(block) || isLearning
            ? timeSec <= slowestSec * (1 + (isLearning ? LEARNER : NEAR).likePace) &&
              timeSec >= quickestSec * (1 - NEAR.likePace * 1.5)
            : // One swim may have its twin in what was taken for the warm-up.
              key.length === 1 && Math.abs(timeSec / slowestSec - 1) <= NEAR.outsideTheWork;
    const home = like.find(({ repeat }) => repeat === key[0])?.block;
    const near = runsOf(
        like,
        (a, b) => a.block === b.block && key.includes(a.repeat) === key.includes(b.repeat),
    )
        .filter((run) => key.includes(run[0].repeat) || run[0].block !== home)
        .flatMap((run) => (isLearning ? run.filter(isAtTheirPace) : run.every(isAtTheirPace) ? run : []));
    const thread = runsOf(near, areClose)
        .map(repeatsOf)
        .find((chain) => key.every((swim) => chain.includes(swim))) as Group | undefined;
    if (!thread || thread.length === key.length || fastOnes(thread) !== thread) return key;
    return isLearning || key.length < LEAST_FOR_A_VERDICT || tellsOneStory(runsOf(thread, followsOn))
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
                chain.filter(({ block }) => !isWork(block)).length <= 1,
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
