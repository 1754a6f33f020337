/** Changes to whole laps, behind both the correction sheets and the log form. */
import { isEqual } from 'es-toolkit/predicate';
import { KITS, type Lap, type LapMarks, MEDLEY_ORDER, type Pool, type Stroke } from '../../models/swim';
import { roundFloatError } from '../../utils/maths';
import { labelledAsCounted, lapOfLengths, withLengthCount } from '../metrics/laps';
import { statedDistance } from '../metrics/pools';
import { lapMetres, lengthCountOf, metresOf, movingSecOf } from '../metrics/totals';
import { heartRateOf } from '../session/blocks';
import { amend, type Amendable } from './amend';
import { estimateTimes, hasTypedLaps, withoutEstimate } from './estimates';
import { withOptional } from './marks';

/** What the swimmer gives for a lap. Whatever is left out stays as it is, and null clears a figure. */
export interface LapChange extends Pick<LapMarks, 'kit' | 'excluded' | 'inMainSet'> {
    stroke?: Stroke;
    lengthCount?: number;
    metres?: number;
    /** A lap with none waits for `estimateTimes`. */
    timeSec?: number | null;
    strokesPerLength?: number | null;
    restSec?: number | null;
    sendOffSec?: number;
}

/** What a typed lap starts from. */
export const BLANK_LAP: Lap = {
    stroke: 'free',
    lengthCount: 0,
    timeSec: 0,
    strokeCount: null,
    restSec: null,
    lengths: [],
    confirmed: false,
};

/** Its timed lengths are relabelled to match. */
function inStroke(lap: Lap, stroke: Stroke): Lap {
    const legOf = (index: number) =>
        MEDLEY_ORDER[Math.floor((index * MEDLEY_ORDER.length) / lap.lengthCount)];
    const lengths = lap.lengths.map((length, index) => ({
        ...length,
        stroke: stroke === 'im' ? (legOf(index) ?? stroke) : stroke,
    }));
    return { ...lap, stroke, lengths };
}

/** With another distance or time, its timed lengths no longer add up to it, and its pace is not the one confirmed. */
function atAnotherPace(lap: Lap, marks: LapMarks): Lap {
    return withOptional<Lap>({ ...lap, lengths: [], confirmed: false }, marks);
}

function withStrokes(lap: Lap, perLength: number | null): Lap {
    const strokeCount = perLength === null ? null : roundFloatError(perLength * lap.lengthCount);
    const lengths = lap.lengths.map((length) => ({ ...length, strokeCount: perLength }));
    return withOptional<Lap>({ ...lap, strokeCount, lengths }, { countedPerLength: perLength !== null });
}

export function changeLap(before: Lap, change: LapChange, pool: Pool): Lap {
    const { stroke, lengthCount, metres, timeSec, strokesPerLength, restSec, sendOffSec, ...marks } = change;
    const isAnother = (distanceM: number) => !(Math.abs(distanceM - lapMetres(before, pool)) < 0.001);
    let lap = withOptional<Lap>(before, marks);
    if (lengthCount !== undefined && isAnother(lapMetres({ lengthCount }, pool)))
        lap = atAnotherPace(withLengthCount(lap, lengthCount), { statedMetres: undefined });
    if (metres !== undefined && isAnother(metres))
        lap = atAnotherPace(withLengthCount(lap, statedDistance(metres, pool).lengthCount), {
            statedMetres: metres,
        });
    if (timeSec !== undefined)
        lap = atAnotherPace({ ...lap, timeSec: timeSec ?? 0 }, { timeEstimated: false });
    if (stroke !== undefined && stroke !== lap.stroke) lap = inStroke(lap, stroke);
    if (strokesPerLength !== undefined) lap = withStrokes(lap, strokesPerLength);
    if (restSec !== undefined) lap = withOptional<Lap>({ ...lap, restSec }, { sendOffSec: undefined });
    if (sendOffSec !== undefined) lap = { ...lap, sendOffSec };

    // On a send-off, the rest is whatever the swim leaves of it.
    if (lap.sendOffSec === undefined || (timeSec === undefined && sendOffSec === undefined)) return lap;
    return { ...lap, restSec: roundFloatError(lap.sendOffSec - lap.timeSec) };
}

export function correctLap<S extends Amendable>(swim: S, index: number, change: LapChange): S {
    const laps = swim.laps.map((lap, at) => (at === index ? changeLap(lap, change, swim.pool) : lap));
    const figuresOf = (lap?: Lap) => lap && [lap.stroke, lapMetres(lap, swim.pool)];
    if (!hasTypedLaps(swim) || isEqual(figuresOf(laps[index]), figuresOf(swim.laps[index])))
        return amend(swim, { laps });
    return amend(swim, { laps: estimateTimes(laps.map(withoutEstimate), swim.pool, swim.durationSec) });
}

function joined(first: Lap, second: Lap, pool: Pool): Lap {
    const both = [first, second];
    const gapSec = first.restSec ?? 0;
    const isTimed = both.every((lap) => lap.lengths.length > 0);
    const lengths = both
        .flatMap(labelledAsCounted)
        .map((length, index) =>
            index === first.lengthCount - 1
                ? { ...length, timeSec: roundFloatError(length.timeSec + gapSec) }
                : length,
        );
    const figures: Lap = isTimed
        ? lapOfLengths(lengths, second.restSec)
        : {
              ...BLANK_LAP,
              stroke: first.stroke === second.stroke && first.stroke !== 'im' ? first.stroke : 'mixed',
              lengthCount: lengthCountOf(both),
              timeSec: roundFloatError(movingSecOf(both) + gapSec),
              strokeCount: first.strokeCount && second.strokeCount && first.strokeCount + second.strokeCount,
              restSec: second.restSec,
          };
    return withOptional(figures, {
        heartRate: Math.round(heartRateOf(both) ?? 0),
        statedMetres: (first.statedMetres ?? second.statedMetres) && metresOf({ pool, laps: both }),
        countedPerLength: first.countedPerLength && second.countedPerLength,
        kit: KITS.filter((kit) => both.some((lap) => lap.kit?.includes(kit))),
        timeEstimated: first.timeEstimated ?? second.timeEstimated,
        excluded: first.excluded ?? second.excluded,
        inMainSet: first.inMainSet ?? second.inMainSet,
    });
}

/** Joins a lap with the next. The rest between them was never taken, so it counts as swimming. */
export function joinLaps(laps: readonly Lap[], index: number, pool: Pool): Lap[] {
    const [first, second] = laps.slice(index, index + 2);
    if (!first || !second) return [...laps];
    return [...laps.slice(0, index), joined(first, second, pool), ...laps.slice(index + 2)];
}

/**
 * Makes a lap of the rest after another, as a watch takes kick for a rest. It gets all of that time, as an
 * estimate, since no one knows how much of it was spent at the wall.
 */
export function restAsLengths(
    laps: readonly Lap[],
    index: number,
    swum: Pick<Lap, 'stroke' | 'lengthCount'>,
): Lap[] {
    return laps.flatMap((lap, at) =>
        at === index && lap.restSec
            ? [
                  withOptional<Lap>({ ...lap, restSec: null }, { sendOffSec: undefined }),
                  { ...BLANK_LAP, ...swum, timeSec: lap.restSec, timeEstimated: true },
              ]
            : lap,
    );
}
