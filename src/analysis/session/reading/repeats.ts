/** A swim as repeats, each measured so that it can be held against any other. */
import { sumBy } from 'es-toolkit/math';
import type { CheckedLap, Doubt } from '../../../models/doubt';
import type { Repeat } from '../../../models/session';
import { isTechniqueWork, type Stroke, type Swim } from '../../../models/swim';
import { type NonEmpty, runsOf } from '../../../utils/lists';
import { roundTo } from '../../../utils/maths';
import { lengthsGainedBy } from '../../doubts/fixes';
import { allLengthsOf, strokeOfLengths } from '../../metrics/laps';
import { distanceOfLengths, lapDistance, lengthCountOf, metresOf, movingSecOf } from '../../metrics/totals';

export interface MeasuredRepeat extends Repeat {
    swum: NonEmpty<CheckedLap>;
    /** As on the board, so a stated 75 in a 50 m pool is 1.5. */
    lengthCount: number;
    /** It is kick or drill. */
    isTechnique: boolean;
    /** A logarithm, so that a difference of 0.05 is 5% at any speed. */
    logPace: number;
}

export type Repeats = readonly MeasuredRepeat[];

export type Setting = Pick<Swim, 'pool' | 'source' | 'plan'>;

/** How much slower than freestyle a stroke commonly is, at one effort. */
const STROKE_ALLOWANCE: Record<Stroke, number> = {
    free: 0,
    fly: 0,
    mixed: 0.04,
    im: 0.1,
    back: 0.15,
    breast: 0.14,
    drill: 0.15,
    kick: 0.3,
};

/** Pace slows by about 3% as the distance doubles, up to a 400. A lone short length is much of it push-off. */
const DISTANCE_ALLOWANCE = { perLog: 0.04, longest: 400, loneLength: 0.05 };

function distanceAllowance(distance: number): number {
    const { perLog, longest, loneLength } = DISTANCE_ALLOWANCE;
    return (
        perLog * Math.log((distance < longest ? distance : longest) / 100) - (distance < 50 ? loneLength : 0)
    );
}

/** A drill straight after a whole swim is no part of it. */
const goesOn = (lap: CheckedLap, next: CheckedLap) =>
    lap.restSec === 0 &&
    (lap.lengthCount < 4 || isTechniqueWork(lap.stroke) || !isTechniqueWork(next.stroke));

/** Laps with no rest between them. */
function asOneLap(laps: NonEmpty<CheckedLap>, pool: Setting['pool']) {
    const { stroke } = laps[0];
    return {
        stroke: laps.every((lap) => lap.stroke === stroke) ? stroke : strokeOfLengths(allLengthsOf(laps)),
        lengthCount: lengthCountOf(laps),
        timeSec: movingSecOf(laps),
        restSec: laps.at(-1)?.restSec ?? null,
        statedMetres: laps.some((lap) => lap.statedMetres) ? metresOf({ pool, laps }) : undefined,
        doubted: laps.some((lap) => lap.doubted),
        timeEstimated: laps.some((lap) => lap.timeEstimated),
        excluded: laps.some((lap) => lap.excluded),
    };
}

/** A lap with an offered fix takes the distance that the fix gives. */
export function repeatsOf(
    laps: readonly CheckedLap[],
    { pool, source }: Setting,
    doubts: readonly Doubt[],
): MeasuredRepeat[] {
    const gains: number[] = [];
    for (const doubt of doubts) gains[doubt.lap] = (gains[doubt.lap] ?? 0) + lengthsGainedBy(doubt);

    const isWholePool = Number.isInteger(pool.length);
    const typed = source === 'manual';
    let next = 0;
    let allowance = 0;
    let previous: MeasuredRepeat | undefined;
    const runs = laps.some((lap) => lap.restSec === 0)
        ? runsOf(laps, goesOn)
        : laps.map((lap): NonEmpty<CheckedLap> => [lap]);
    return runs.map((swum) => {
        const first = next;
        next += swum.length;
        const lap = swum.length > 1 ? asOneLap(swum, pool) : swum[0];
        const { stroke, timeSec, restSec } = lap;
        const gain = lap.doubted ? sumBy(swum, (_, index) => gains[first + index] ?? 0) : 0;
        const lengthCount = lap.lengthCount + gain;
        const distance =
            lap.statedMetres && !gain
                ? lapDistance(lap, pool)
                : isWholePool
                  ? lengthCount * pool.length
                  : distanceOfLengths(lengthCount, pool);
        const logPace = Math.log(timeSec / distance);
        if (distance !== previous?.distance) allowance = distanceAllowance(distance);
        previous = {
            laps: { first, last: next - 1 },
            swum,
            distance,
            stroke,
            timeSec,
            restSec,
            round: 0,
            easy: false,
            trusted: !(lap.doubted || lap.timeEstimated || lap.excluded),
            ease: logPace - STROKE_ALLOWANCE[stroke] - allowance,
            lengthCount: lap.statedMetres ? roundTo(distance / pool.length, 1) : lengthCount,
            from: previous ? previous.from + previous.distance : 0,
            typed,
            isTechnique: stroke !== 'free' && stroke !== 'mixed' && isTechniqueWork(stroke),
            logPace,
        };
        return previous;
    });
}

/** A spread would give the copy another hidden class, which slows every reader of repeats where there is no JIT. */
export function copyOf<R extends Repeat>(repeat: R, stroke = repeat.stroke): R {
    const blank = {
        laps: repeat.laps,
        swum: repeat.swum,
        distance: 0,
        stroke: 'free',
        timeSec: 0.5,
        restSec: null,
        round: 0,
        easy: false,
        trusted: false,
        ease: 0.5,
        lengthCount: 0,
        from: 0,
        typed: false,
        isTechnique: false,
        logPace: 0.5,
    };
    return Object.assign(blank, repeat, { stroke });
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

/** The mean of a pace over the repeats, by their distance. */
export function meanOf(repeats: Repeats, pace: 'ease' | 'logPace'): number {
    if (repeats.length === 1) return (repeats[0] as MeasuredRepeat)[pace];
    const sum = repeats.reduce(
        (all, repeat) => all + (pace === 'ease' ? repeat.ease : repeat.logPace) * repeat.lengthCount,
        0,
    );
    return sum / repeats.reduce((lengths, repeat) => lengths + repeat.lengthCount, 0);
}
