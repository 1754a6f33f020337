/** Swims that belong together though other swims lie between them, wherever the session's lines were cut. */
import type { Repeat, SwumBlock } from '../../models/session';
import { groupBy, runsOf } from '../../utils/lists';
import { maxBy } from '../../utils/maths';
import { lineOf } from '../session/lines';
import { distanceIn, type Group, isTelling, isWork, lapsSpanning, paceIn } from './likeSwims';
import { LEAST_FOR_A_VERDICT } from './pacing';

/** How far apart neighbours in a thread may be, in swimming between them and in pace. */
const NEAR = { distance: 500, timesItsOwn: 2, likePace: 0.055, longPace: 0.035, outsideTheWork: 0.025 };

export const SHORTEST_LONG_SWIM = 150;

interface Placed {
    repeat: Repeat;
    /** The distance swum before it. */
    from: number;
    isWork: boolean;
}

type Run = [Placed, ...Placed[]];

function placedIn(blocks: readonly SwumBlock[], isWanted: (repeat: Repeat) => boolean): Placed[] {
    const placed: Placed[] = [];
    let from = 0;
    for (const block of blocks) {
        for (const repeat of block.repeats) {
            if (isWanted(repeat) && isTelling(repeat)) placed.push({ repeat, from, isWork: isWork(block) });
            from += repeat.distance;
        }
    }
    return placed;
}

const repeatsOf = (run: readonly Placed[]) => run.map(({ repeat }) => repeat);

function areNear(a: Run, b: Run, widestPace: number): boolean {
    const gap = b[0].from - a[0].from - distanceIn(repeatsOf(a));
    const paceGap = Math.abs(paceIn(repeatsOf(a)) / paceIn(repeatsOf(b)) - 1);
    return (
        gap <= Math.max(NEAR.distance, a[0].repeat.distance * NEAR.timesItsOwn) &&
        paceGap <= (a[0].isWork && b[0].isWork ? widestPace : NEAR.outsideTheWork)
    );
}

const followsOn = (a: Repeat, b: Repeat) => a.laps.last + 1 === b.laps.first;

/** Some like swims, with the neighbouring runs of their distance, stroke, size and pace: further rounds of them. */
export function likeThread(key: Group, blocks: readonly SwumBlock[]): Repeat[] {
    const { distance, stroke } = key[0];
    // One swim may have its twin in what was taken for the warm-up.
    const like = placedIn(
        key.length > 1 ? blocks.filter(isWork) : blocks,
        (repeat) => repeat.distance === distance && repeat.stroke === stroke,
    );
    if (like.length === key.length) return key;
    const runs = runsOf(
        like,
        (a, b) => followsOn(a.repeat, b.repeat) && key.includes(a.repeat) === key.includes(b.repeat),
    );
    const chains = runsOf(
        runs,
        (a, b) =>
            Math.max(a.length, b.length) <= Math.min(a.length, b.length) * 2 && areNear(a, b, NEAR.likePace),
    );
    return (
        chains
            .map((chain) => repeatsOf(chain.flat()))
            .find((chain) => key.every((swim) => chain.includes(swim))) ?? key
    );
}

/** The furthest run of long swims in one stroke at about one pace, such as a ladder with swims between its rungs. */
export function longThread(blocks: readonly SwumBlock[]): Repeat[] {
    const long = placedIn(
        blocks,
        ({ distance, stroke }) => distance >= SHORTEST_LONG_SWIM && stroke !== 'mixed',
    );
    if (long.length < LEAST_FOR_A_VERDICT) return [];
    const chains = [...groupBy(long, ({ repeat }) => repeat.stroke).values()]
        .flatMap((swims) => runsOf(swims, (a, b) => areNear([a], [b], NEAR.longPace)))
        .filter(
            (chain) =>
                chain.length >= LEAST_FOR_A_VERDICT && chain.filter(({ isWork }) => !isWork).length <= 1,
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
