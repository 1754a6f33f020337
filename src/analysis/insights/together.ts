/** A set of several lines may be two sets, or have recovery swims of the same distance as its work. */
import type { Series } from '../../models/insight';
import type { Repeat, SwumBlock } from '../../models/session';
import { median } from '../../utils/maths';
import { type Group, paceIn } from './likeSwims';
import { LEARNER_PACE_SEC } from './pacing';
import { isEven } from './times';

export interface Part {
    swims: Group;
    toldBy: Series['toldBy'];
}

const IN_RUNS = { least: 3, share: 0.6, slower: 1.06, thanAny: 1.025, lastSlower: 1.07 };

/** Like swims part where this far lies between them, far more than elsewhere, unless their times are near. */
const APART = { distance: 500, timesAnyOther: 2, pace: 0.025, paceInRounds: 0.05 };

/** Where most like swims came in runs, a lone slower one elsewhere was a recovery, and so was a far slower last one. */
function withoutRecoveries(swims: Group): Part[] | null {
    const follows = (index: number) =>
        index > 0 && swims[index]?.laps.first === (swims[index - 1] as Repeat).laps.last + 1;
    const inRuns = swims.filter((_, index) => follows(index) || follows(index + 1));
    if (inRuns.length < Math.max(IN_RUNS.least, swims.length * IN_RUNS.share)) return null;
    const times = inRuns.map(({ timeSec }) => timeSec);
    const limitSec = Math.min(median(times) * IN_RUNS.slower, Math.max(...times) * IN_RUNS.thanAny);
    const easesOff = (index: number) =>
        !follows(index + 1) &&
        swims.every(
            (other, place) =>
                place >= index || other.timeSec * IN_RUNS.lastSlower < (swims[index] as Repeat).timeSec,
        ) &&
        index > 2;
    const working = swims.filter(
        (swim, index) => swim.timeSec <= limitSec || (inRuns.includes(swim) && !easesOff(index)),
    ) as Group;
    return working.length < swims.length ? [{ swims: working, toldBy: 'working' }] : null;
}

/** Whether the best of some swims is about as quick as the best of the others. */
function haveOneBest(a: readonly Repeat[], b: readonly Repeat[]): boolean {
    return isEven(
        [a, b].map((swims) => Math.min(...swims.map(({ timeSec }) => timeSec))),
        APART.pace / 2,
    );
}

/** The index of the first swim after a long break from them, or after the edge of a line that is a set in itself. */
function breakIn(swims: Group, blocks: readonly SwumBlock[]): number {
    const whole = blocks.find(
        ({ shape, rounds, steps }) =>
            (shape === 'pyramid' &&
                steps.length > 4 &&
                new Set(steps.map(({ distance }) => distance)).size > 2 &&
                !steps[1]?.between) ||
            (rounds > 2 && steps.length === 1),
    )?.laps;
    const isInWhole = ({ laps }: Repeat) => whole && laps.first >= whole.first && laps.first <= whole.last;
    const edge = whole ? swims.findIndex((swim) => isInWhole(swim) !== isInWhole(swims[0])) : -1;
    if (edge > 1) return edge;

    const gaps = swims.map(({ from, distance }, index) =>
        index > 0 ? from - distance - (swims[index - 1] as Repeat).from : 0,
    );
    const widest = Math.max(...gaps);
    const index = gaps.indexOf(widest);
    if (
        widest < APART.distance ||
        gaps.some((gap, place) => place !== index && gap * APART.timesAnyOther > widest)
    )
        return -1;
    if (index < 2 || index > swims.length - 2 || haveOneBest(swims.slice(0, index), swims.slice(index)))
        return -1;
    const change = Math.abs(paceIn(swims.slice(index)) / paceIn(swims.slice(0, index)) - 1);
    return change > (index * 2 === swims.length && index > 2 ? APART.paceInRounds : APART.pace) ? index : -1;
}

/** Some like swims in the parts that are judged together. Null where they all are. */
export function belongingTogether(swims: Group, blocks: readonly SwumBlock[]): Part[] | null {
    if (paceIn(swims) >= LEARNER_PACE_SEC) return null;
    const index = breakIn(swims, blocks);
    if (index < 0) return withoutRecoveries(swims);
    return [
        { swims: swims.slice(0, index) as Group, toldBy: 'earlier' },
        { swims: swims.slice(index) as Group, toldBy: 'later' },
    ];
}
