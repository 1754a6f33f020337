/** A swim as repeats, each measured so that it can be held against any other. */
import type { CheckedLap, Doubt } from '../../models/doubt';
import type { Repeat } from '../../models/session';
import type { Pool, Stroke } from '../../models/swim';
import type { NonEmpty } from '../../utils/lists';
import { lengthsGainedBy } from '../doubts/fixes';
import { allLengthsOf, strokeOfLengths, unbrokenRuns } from '../metrics/laps';
import { distanceOf, distanceOfLengths } from '../metrics/totals';

/** Paces are logarithms, so that a difference of 0.05 is 5% at any speed. */
export interface MeasuredRepeat extends Repeat {
    swum: NonEmpty<CheckedLap>;
    /** As on the board. */
    lengthCount: number;
    logPace: number;
    /** The pace as if it were a 100 free: higher is easier swimming. */
    ease: number;
}

/** How much slower than freestyle a stroke commonly is, at one effort. */
const STROKE_ALLOWANCE: Record<Stroke, number> = {
    free: 0,
    fly: 0,
    mixed: 0.05,
    im: 0.1,
    back: 0.13,
    breast: 0.14,
    drill: 0.15,
    kick: 0.3,
};

/** Pace slows by about 3% as the distance doubles, and a lone length is mostly push-off. */
const DISTANCE_ALLOWANCE = 0.04;
const LONE_LENGTH_ALLOWANCE = 0.05;

function measured(swum: NonEmpty<CheckedLap>, first: number, gained: number, pool: Pool): MeasuredRepeat {
    let { stroke } = swum[0];
    let lengthCount = gained;
    let timeSec = 0;
    let restSec: number | null = null;
    let trusted = true;
    let isOneStroke = true;
    for (const lap of swum) {
        lengthCount += lap.lengthCount;
        timeSec += lap.timeSec;
        restSec = lap.restSec;
        if (lap.doubted || lap.timeEstimated || lap.excluded) trusted = false;
        if (lap.stroke !== stroke) isOneStroke = false;
    }
    if (!isOneStroke) stroke = strokeOfLengths(allLengthsOf(swum));

    const distance = gained === 0 ? distanceOf({ pool, laps: swum }) : distanceOfLengths(lengthCount, pool);
    const logPace = Math.log(timeSec / distance);
    const allowance =
        STROKE_ALLOWANCE[stroke] +
        DISTANCE_ALLOWANCE * Math.log(distance / 100) -
        (lengthCount === 1 && pool.length < 50 ? LONE_LENGTH_ALLOWANCE : 0);
    return {
        laps: { first, last: first + swum.length - 1 },
        swum,
        distance,
        stroke,
        timeSec,
        restSec,
        round: 0,
        easy: false,
        trusted,
        lengthCount,
        logPace,
        ease: logPace - allowance,
    };
}

/** A lap with an offered fix takes the distance that the fix gives. */
export function repeatsOf(
    laps: readonly CheckedLap[],
    pool: Pool,
    doubts: readonly Doubt[],
): MeasuredRepeat[] {
    const gains = new Int32Array(laps.length);
    for (const doubt of doubts) gains[doubt.lap] = (gains[doubt.lap] ?? 0) + lengthsGainedBy(doubt);

    let next = 0;
    return unbrokenRuns(laps).map((swum) => {
        const first = next;
        let gained = 0;
        while (next < first + swum.length) gained += gains[next++] ?? 0;
        return measured(swum, first, gained, pool);
    });
}

/** One swim that the watch cut in two. */
export function rejoined(a: MeasuredRepeat, b: MeasuredRepeat): MeasuredRepeat {
    return {
        ...(a.lengthCount >= b.lengthCount ? a : b),
        laps: { first: a.laps.first, last: b.laps.last },
        swum: [...a.swum, ...b.swum],
        lengthCount: a.lengthCount + b.lengthCount,
        distance: a.distance + b.distance,
        timeSec: a.timeSec + b.timeSec,
        restSec: b.restSec,
        trusted: false,
    };
}

/** How much slower a repeat would have been, had the watch miscounted it and it was really this long. */
export function slowerIfMiscounted(repeat: MeasuredRepeat, lengthCount: number): number {
    return Math.log(repeat.lengthCount / lengthCount);
}

/** A repeat that is a length or two out, at the board's distance. Its pace is whichever reading is nearer `like`'s. */
export function recounted(
    repeat: MeasuredRepeat,
    lengthCount: number,
    like: MeasuredRepeat,
    pool: Pool,
): MeasuredRepeat {
    const gap = repeat.logPace - like.logPace;
    const slower = slowerIfMiscounted(repeat, lengthCount);
    const shift = Math.abs(gap + slower) < Math.abs(gap) ? slower : 0;
    return {
        ...repeat,
        lengthCount,
        distance: distanceOfLengths(lengthCount, pool),
        logPace: repeat.logPace + shift,
        ease: repeat.ease + shift,
        trusted: false,
    };
}

/** The mean of a pace over repeats, by their distance. */
export function meanOf(repeats: readonly MeasuredRepeat[], pace: 'ease' | 'logPace'): number {
    let sum = 0;
    let lengths = 0;
    for (const repeat of repeats) {
        sum += repeat[pace] * repeat.lengthCount;
        lengths += repeat.lengthCount;
    }
    return sum / lengths;
}
