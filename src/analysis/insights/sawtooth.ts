/** Times that go one way for a while and then start again, as in "descend 1 to 4" or a fade after each breather. */
import { sumBy } from 'es-toolkit/math';
import { joined, runsOf } from '../../utils/lists';
import { firstOf, inGroups, lastOf } from './times';

/** A slope takes this many swims, and changes by this share in all. No one step is nearly all of that. */
const SLOPE = { leastSwims: 3, change: 0.045, mostInAStep: 0.75, wobble: 0.008, shareOfSet: 0.75 };

function isASlope(run: readonly number[], way: number): boolean {
    const changeSec = (lastOf(run) - firstOf(run)) * way;
    return (
        changeSec >= firstOf(run) * SLOPE.change &&
        run.every(
            (timeSec, index) =>
                ((run[index + 1] ?? timeSec) - timeSec) * way <= changeSec * SLOPE.mostInAStep,
        )
    );
}

/** The size of each slope, with a 1 for each swim outside them. `way` is -1 for descents. Null unless they are most of the set. */
export function slopesIn(times: readonly number[], rounds: readonly number[], way: 1 | -1): number[] | null {
    // No slope goes on from one round into the next, unless the swims come one to a round.
    const parts = rounds.length * 2 > times.length ? [times] : inGroups(times, rounds);
    const runs = joined(
        parts.map((part) => runsOf(part, (last, next) => (next / last - 1) * way > -SLOPE.wobble)),
    );
    const slopes = runs.filter((run) => run.length >= SLOPE.leastSwims && isASlope(run, way));
    if (slopes.length < 2 || sumBy(slopes, ({ length }) => length) < times.length * SLOPE.shareOfSet)
        return null;
    return runs.flatMap((run) => (slopes.includes(run) ? run.length : run.map(() => 1)));
}
