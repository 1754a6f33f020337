/** A swim as repeats, each measured so that it can be held against any other. */
import type { CheckedLap, Doubt } from '../../../models/doubt';
import type { Repeat } from '../../../models/session';
import { isTechniqueWork, type Pool, type Stroke, type Swim } from '../../../models/swim';
import type { NonEmpty } from '../../../utils/lists';
import { lengthsGainedBy } from '../../doubts/fixes';
import { allLengthsOf, strokeOfLengths, unbrokenRuns } from '../../metrics/laps';
import { distanceOf, distanceOfLengths } from '../../metrics/totals';

/** Paces are logarithms, so that a difference of 0.05 is 5% at any speed. */
export interface MeasuredRepeat extends Repeat {
    swum: NonEmpty<CheckedLap>;
    /** As on the board. */
    lengthCount: number;
    /** The swimmer typed it, so its stroke is no stray label and it is no half of another. */
    typed: boolean;
    /** It is kick or drill. */
    isTechnique: boolean;
    /** It lies mostly within the distance that a warm-up commonly takes. */
    early: boolean;
    logPace: number;
    /** Its pace as if it were a 100 free: higher is easier swimming. */
    ease: number;
    /** How far that is from the session's, either way. */
    oddness: number;
}

export type Setting = Pick<Swim, 'pool' | 'source' | 'plan'>;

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

/** Pace slows by about 3% as the distance doubles, up to a 400. A lone short length is much of it push-off. */
const DISTANCE_ALLOWANCE = { perLog: 0.04, longest: 400, loneLength: 0.05 };

const BY_TIME = { tooQuick: 0.3, view: 3, slack: 0.06 };
const USUAL_WARM_UP = { share: 0.3, most: 800 };

function measured(
    swum: NonEmpty<CheckedLap>,
    first: number,
    gained: number,
    { pool, source }: Setting,
): MeasuredRepeat {
    const opening = swum[0];
    let lengthCount = gained;
    let timeSec = 0;
    let restSec: number | null = null;
    let trusted = true;
    let isOneStroke = true;
    let isStated = false;
    for (let index = 0; index < swum.length; index++) {
        const lap = swum[index] as CheckedLap;
        lengthCount += lap.lengthCount;
        timeSec += lap.timeSec;
        restSec = lap.restSec;
        if (lap.doubted || lap.timeEstimated || lap.excluded) trusted = false;
        if (lap.stroke !== opening.stroke) isOneStroke = false;
        if (lap.statedMetres) isStated = true;
    }
    const stroke = isOneStroke ? opening.stroke : strokeOfLengths(allLengthsOf(swum));
    const distance =
        isStated && gained === 0 ? distanceOf({ pool, laps: swum }) : distanceOfLengths(lengthCount, pool);

    const logPace = Math.log(timeSec / distance);
    const allowance =
        STROKE_ALLOWANCE[stroke] +
        DISTANCE_ALLOWANCE.perLog * Math.log(Math.min(distance, DISTANCE_ALLOWANCE.longest) / 100) -
        (distance < 50 ? DISTANCE_ALLOWANCE.loneLength : 0);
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
        typed: source === 'manual',
        isTechnique: isTechniqueWork(stroke),
        early: false,
        logPace,
        ease: logPace - allowance,
        oddness: NaN,
    };
}

/** A lap that is far too quick for its swim, in just the time of two shorter ones near it, is one of those. */
function placeByTime(repeats: readonly MeasuredRepeat[], pool: Pool): void {
    const usual = meanOf(repeats, 'ease');
    const quickest = usual - BY_TIME.tooQuick;
    for (let index = 0; index < repeats.length; index++) {
        const repeat = repeats[index] as MeasuredRepeat;
        repeat.oddness = Math.abs(repeat.ease - usual);
        if (repeat.ease >= quickest || repeat.typed || repeat.swum[0].confirmed || repeat.swum[0].kit)
            continue;
        const [a, b] = repeats
            .slice(Math.max(0, index - BY_TIME.view), index + BY_TIME.view + 1)
            .filter(
                ({ ease, lengthCount, timeSec }) =>
                    ease >= quickest &&
                    lengthCount === repeat.lengthCount - 1 &&
                    Math.abs(Math.log(timeSec / repeat.timeSec)) < BY_TIME.slack,
            );
        if (a && b) recount(repeat, a.lengthCount, a, pool);
    }
}

function markEarly(repeats: readonly MeasuredRepeat[]): void {
    let total = 0;
    for (let index = 0; index < repeats.length; index++) total += repeats[index]?.distance ?? 0;
    let warmUpLeft = Math.min(USUAL_WARM_UP.most, total * USUAL_WARM_UP.share);
    for (let index = 0; warmUpLeft > 0; index++) {
        const repeat = repeats[index] as MeasuredRepeat;
        repeat.early = index === 0 || repeat.distance < 2 * warmUpLeft;
        warmUpLeft -= repeat.distance;
    }
}

/** A doubted lap is no evidence of hard swimming, so it counts as no harder than the hardest sure one. */
function levelImplausible(repeats: readonly MeasuredRepeat[]): void {
    const hardest = repeats.reduce(
        (least, { ease, trusted }) => (trusted ? Math.min(least, ease) : least),
        Infinity,
    );
    if (hardest < Infinity) for (const repeat of repeats) repeat.ease = Math.max(repeat.ease, hardest);
}

/** A lap with an offered fix takes the distance that the fix gives. */
export function repeatsOf(
    laps: readonly CheckedLap[],
    setting: Setting,
    doubts: readonly Doubt[],
): MeasuredRepeat[] {
    const gains = doubts.length > 0 ? laps.map(() => 0) : null;
    if (gains)
        for (const doubt of doubts) gains[doubt.lap] = (gains[doubt.lap] ?? 0) + lengthsGainedBy(doubt);

    let next = 0;
    const repeats = unbrokenRuns(laps).map((swum) => {
        const first = next;
        next += swum.length;
        return measured(
            swum,
            first,
            gains?.slice(first, next).reduce((sum, gain) => sum + gain) ?? 0,
            setting,
        );
    });
    placeByTime(repeats, setting.pool);
    markEarly(repeats);
    if (doubts.length > 0) levelImplausible(repeats);
    return repeats;
}

/** How much slower one repeat was than another, allowing for their strokes but not their distances. */
export function slowerThan(repeat: MeasuredRepeat, other: MeasuredRepeat): number {
    // `mixed` may well be the other's stroke.
    if (repeat.stroke === 'mixed' || other.stroke === 'mixed') return repeat.logPace - other.logPace;
    return repeat.logPace - other.logPace - STROKE_ALLOWANCE[repeat.stroke] + STROKE_ALLOWANCE[other.stroke];
}

/** Its pace as if it were a 100, whatever its label says. */
export function paceAsHundred({ ease, stroke }: MeasuredRepeat): number {
    return ease + STROKE_ALLOWANCE[stroke];
}

/** Puts a stray label right. */
export function relabel(repeat: MeasuredRepeat, stroke: Stroke): void {
    repeat.ease += STROKE_ALLOWANCE[repeat.stroke] - STROKE_ALLOWANCE[stroke];
    repeat.stroke = stroke;
    repeat.isTechnique = isTechniqueWork(stroke);
}

/** Makes the longer of two repeats the one swim that the watch cut in two. */
export function rejoin(a: MeasuredRepeat, b: MeasuredRepeat): MeasuredRepeat {
    const whole: Partial<MeasuredRepeat> = {
        laps: { first: a.laps.first, last: b.laps.last },
        swum: [...a.swum, ...b.swum],
        lengthCount: a.lengthCount + b.lengthCount,
        timeSec: a.timeSec + b.timeSec,
        restSec: b.restSec,
        trusted: false,
    };
    return Object.assign(a.lengthCount >= b.lengthCount ? a : b, whole);
}

/** How much slower a repeat really was, if the watch miscounted it and it was this long. */
export function slowerIfMiscounted(repeat: MeasuredRepeat, lengthCount: number): number {
    return Math.log(repeat.lengthCount / lengthCount);
}

/** Gives a repeat the board's distance, and whichever of its two paces is nearer `like`'s. */
export function recount(repeat: MeasuredRepeat, lengthCount: number, like: MeasuredRepeat, pool: Pool): void {
    const gap = slowerThan(repeat, like);
    const slower = slowerIfMiscounted(repeat, lengthCount);
    const shift = Math.abs(gap + slower) < Math.abs(gap) ? slower : 0;
    repeat.lengthCount = lengthCount;
    repeat.distance = distanceOfLengths(lengthCount, pool);
    repeat.logPace += shift;
    repeat.ease += shift;
    repeat.oddness = like.oddness || 0;
    repeat.trusted = false;
}

/** The mean of a pace over the repeats, by their distance. */
export function meanOf(repeats: readonly MeasuredRepeat[], pace: 'ease' | 'logPace'): number {
    let sum = 0;
    let lengths = 0;
    for (let index = 0; index < repeats.length; index++) {
        const repeat = repeats[index] as MeasuredRepeat;
        sum += (pace === 'ease' ? repeat.ease : repeat.logPace) * repeat.lengthCount;
        lengths += repeat.lengthCount;
    }
    return sum / lengths;
}
