/** Fitting what was recorded to what a pattern expects, with a cost for each flaw. */
import type { Pool } from '../../models/swim';
import { type MeasuredRepeat, recounted, rejoined, slowerIfMiscounted } from './repeats';

/** A place in a pattern, filled by the repeats from `start` up to `end`. */
export interface Place {
    start: number;
    end: number;
    lengthCount: number;
    /** The repeat that it was expected to resemble. */
    like: MeasuredRepeat;
    cost: number;
}

/**
 * A line of its own costs 2, so only a flaw below that is taken in at a pattern's edge. An odd count ends at
 * the far wall, which few sets do.
 */
const FLAW_COST = { oddCount: 1.5, evenCount: 2.2, cutInTwo: 2.3, cutInHalf: 4.5 };

const MISCOUNT = { mostLengths: 2, mostShare: 0.25, paceSlack: 0.1 };
const LONGEST_STUMBLE_SEC = 8;

/** Either the watch miscounted, and the time is as expected, or the swimmer did, and the pace is. */
function isMiscount(repeat: MeasuredRepeat, lengthCount: number, like: MeasuredRepeat): boolean {
    if (repeat.stroke !== like.stroke && repeat.stroke !== 'mixed' && like.stroke !== 'mixed') return false;
    const gap = repeat.logPace - like.logPace;
    const isSlight = Math.abs(repeat.lengthCount - lengthCount) <= lengthCount * MISCOUNT.mostShare;
    return (
        (isSlight && Math.abs(gap) < MISCOUNT.paceSlack) ||
        Math.abs(gap + slowerIfMiscounted(repeat, lengthCount)) < MISCOUNT.paceSlack
    );
}

/** Fills a place with the repeat at an index, or with that and its neighbour in the given direction. */
export function fit(
    repeats: readonly MeasuredRepeat[],
    index: number,
    direction: 1 | -1,
    lengthCount: number,
    like: MeasuredRepeat,
): Place | null {
    const repeat = repeats[index];
    if (!repeat || lengthCount < 1) return null;
    const missing = lengthCount - repeat.lengthCount;
    if (missing === 0) return { start: index, end: index + 1, lengthCount, like, cost: 0 };

    const start = direction > 0 ? index : index - 1;
    if (
        repeats[index + direction]?.lengthCount === missing &&
        (repeats[start]?.restSec ?? 0) <= LONGEST_STUMBLE_SEC
    ) {
        const cost = missing === repeat.lengthCount ? FLAW_COST.cutInHalf : FLAW_COST.cutInTwo;
        return { start, end: start + 2, lengthCount, like, cost };
    }

    if (Math.abs(missing) > MISCOUNT.mostLengths || !isMiscount(repeat, lengthCount, like)) return null;
    const isOdd = repeat.lengthCount % 2 > lengthCount % 2;
    return {
        start: index,
        end: index + 1,
        lengthCount,
        like,
        cost: FLAW_COST[isOdd ? 'oddCount' : 'evenCount'],
    };
}

/** The repeat that fills a place, as the board has it. */
export function repeatAt(place: Place, repeats: readonly MeasuredRepeat[], pool: Pool): MeasuredRepeat {
    const repeat = repeats.slice(place.start, place.end).reduce(rejoined);
    return repeat.lengthCount === place.lengthCount
        ? repeat
        : recounted(repeat, place.lengthCount, place.like, pool);
}
