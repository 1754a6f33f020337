/** Fitting what was recorded to what a pattern expects, with a cost for each flaw. */
import type { Pool } from '../../../models/swim';
import { type MeasuredRepeat, recount, rejoin, slowerIfMiscounted, slowerThan } from './repeats';

/** A place in a pattern, filled by the repeats from `start` up to `end`. */
export interface Place {
    start: number;
    end: number;
    lengthCount: number;
    /** The repeat that it was expected to resemble. */
    like: MeasuredRepeat;
    cost: number;
    /** How far it bears the pattern out. A flaw counts against it, and a pattern needs a sum of 0 or more. */
    support: number;
    /** It is two fair swims that merely add up, so it needs the pattern on both sides of it. */
    onlyInside: boolean;
}

/**
 * A line of its own costs 2, so only a flaw below that is taken in at a pattern's edge. A miscount is plain
 * when the pace is far too quick, or the count is odd: few sets end at the far wall.
 */
const FLAW_COST = { plainMiscount: 1.5, miscount: 2.2, cutInTwo: 2.3, cutInHalf: 4.5 };
const FLAW_SUPPORT = { slight: 0, plain: -1, miscount: -2, cut: -3 };

export const MOST_LENGTHS_OUT = 2;

/** A swimmer loses count only in a swim of some lengths. */
const MISCOUNT = {
    oneOutFrom: 4,
    twoOutFrom: 12,
    slightShare: 1 / 12,
    paceSlack: 0.1,
    tooQuick: 0.35,
    tooOdd: 0.25,
};
const LONGEST_STUMBLE_SEC = 8;

/** Either the watch miscounted, and the time is as expected, or the swimmer did, and the pace is. */
function isMiscount(repeat: MeasuredRepeat, lengthCount: number, like: MeasuredRepeat): boolean {
    if (repeat.isTechnique !== like.isTechnique) return false;
    // A likely lap is never bent to fit an unlikely one.
    if (like.oddness - repeat.oddness > MISCOUNT.tooOdd) return false;
    const gap = slowerThan(repeat, like);
    const isNear =
        lengthCount >=
        (Math.abs(repeat.lengthCount - lengthCount) > 1 ? MISCOUNT.twoOutFrom : MISCOUNT.oneOutFrom);
    return (
        (isNear && Math.abs(gap) < MISCOUNT.paceSlack * (repeat.stroke === like.stroke ? 1 : 0.3)) ||
        Math.abs(gap + slowerIfMiscounted(repeat, lengthCount)) <
            Math.max(MISCOUNT.paceSlack, Math.abs(gap) / 4)
    );
}

/** Two laps as one swim, where their pace is right. If the rest between is unknown, one must be a mere scrap. */
function cutInTwo({ start, like: a }: Place, { end, like: b }: Place, like: MeasuredRepeat): Place | null {
    const logPace = Math.log((a.timeSec + b.timeSec) / (a.distance + b.distance));
    const shorter = Math.min(a.lengthCount, b.lengthCount);
    const mayBeOneSwim =
        (shorter === 1 || a.stroke === b.stroke || a.stroke === 'mixed' || b.stroke === 'mixed') &&
        !a.typed &&
        (a.restSec === null ? shorter <= MOST_LENGTHS_OUT : a.restSec <= LONGEST_STUMBLE_SEC) &&
        a.isTechnique === b.isTechnique &&
        Math.abs(logPace - like.logPace) < MISCOUNT.paceSlack;
    if (!mayBeOneSwim) return null;

    const onlyInside = shorter > MOST_LENGTHS_OUT;
    const cost = a.lengthCount === b.lengthCount ? FLAW_COST.cutInHalf : FLAW_COST.cutInTwo;
    const isStumble = shorter * 4 <= a.lengthCount + b.lengthCount && !onlyInside;
    const support = isStumble ? FLAW_SUPPORT.plain : FLAW_SUPPORT.cut;
    return { start, end, lengthCount: a.lengthCount + b.lengthCount, like, cost, support, onlyInside };
}

function miscounted({ start, end, like: repeat }: Place, lengthCount: number, like: MeasuredRepeat): Place {
    const gap = slowerThan(repeat, like);
    const isPlain = repeat.lengthCount % 2 > lengthCount % 2 || gap < -MISCOUNT.tooQuick;
    const isSlight = Math.abs(repeat.lengthCount - lengthCount) <= lengthCount * MISCOUNT.slightShare;
    const hasRightTime = Math.abs(gap + slowerIfMiscounted(repeat, lengthCount)) < Math.abs(gap) / 3;
    const support = isSlight
        ? FLAW_SUPPORT.slight
        : hasRightTime
          ? FLAW_SUPPORT.plain
          : FLAW_SUPPORT.miscount;
    return {
        start,
        end,
        lengthCount,
        like,
        cost: isPlain ? FLAW_COST.plainMiscount : FLAW_COST.miscount,
        support,
        onlyInside: false,
    };
}

/** The place that a repeat fills as it stands. */
export function exactPlace(repeat: MeasuredRepeat, start: number): Place {
    return {
        start,
        end: start + 1,
        lengthCount: repeat.lengthCount,
        like: repeat,
        cost: 0,
        support: 1,
        onlyInside: false,
    };
}

/** Fills a place with what stands at an index, or with that and its neighbour in the given direction. */
export function fit(
    recorded: readonly Place[],
    index: number,
    direction: 1 | -1,
    lengthCount: number,
    like: MeasuredRepeat,
): Place | null {
    const place = index < 0 ? undefined : recorded[index];
    if (!place || lengthCount < 1) return null;
    const missing = lengthCount - place.lengthCount;
    if (missing === 0) return place;

    const neighbour = missing > 0 && index + direction >= 0 ? recorded[index + direction] : undefined;
    if (neighbour?.lengthCount === missing) {
        const cut = direction > 0 ? cutInTwo(place, neighbour, like) : cutInTwo(neighbour, place, like);
        if (cut) return cut;
    }

    if (Math.abs(missing) > MOST_LENGTHS_OUT) return null;
    if (isMiscount(place.like, lengthCount, like)) return miscounted(place, lengthCount, like);

    // Where fast and easy repeats or strokes take turns, its fellow may be a swim or two away.
    if (
        index === 0 ||
        recorded[index - 1]?.lengthCount !== lengthCount ||
        recorded[index + 1]?.lengthCount !== lengthCount
    )
        return null;
    const fellow = recorded
        .slice(Math.max(0, index - 2), index + 3)
        .find((near) => near.lengthCount === lengthCount && isMiscount(place.like, lengthCount, near.like));
    return fellow ? miscounted(place, lengthCount, fellow.like) : null;
}

/** The repeat that fills a flawed place, as the board has it. */
export function repeatAt(place: Place, repeats: readonly MeasuredRepeat[], pool: Pool): MeasuredRepeat {
    const repeat = repeats.slice(place.start, place.end).reduce(rejoin);
    recount(repeat, place.lengthCount, place.like, pool);
    return repeat;
}
