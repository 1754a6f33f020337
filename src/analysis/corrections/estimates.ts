/** Times for laps that nobody timed, from their send-offs or the swim's total. */
import { sumBy } from 'es-toolkit/math';
import type { Lap, Pool, Stroke, Swim } from '../../models/swim';
import { roundFloatError } from '../../utils/maths';
import { elapsedSecOf, lapMetres, movingSecOf } from '../metrics/totals';
import { withOptional } from './marks';

/** How long each stroke takes, against freestyle. */
const SLOWNESS: Record<Stroke, number> = {
    free: 1,
    back: 1.1,
    fly: 1.1,
    im: 1.1,
    mixed: 1.1,
    breast: 1.25,
    drill: 1.25,
    kick: 1.4,
};

/** A send-off leaves some rest: 100s on 2:00 take about 1:42. */
const SWUM_SHARE_OF_SEND_OFF = 0.85;

/** A total holds pauses that nobody typed, so a blank lap is at most this much slower than the others. */
const MOST_SLOWDOWN = 1.3;

const isUntimed = (lap: Lap) => lap.timeSec === 0 && lap.lengthCount > 0;

/** The metres of freestyle that would take as long. */
const workOf = (lap: Lap, pool: Pool) => lapMetres(lap, pool) * SLOWNESS[lap.stroke];

/** Seconds a metre of freestyle, over the laps that have a time. Infinity where none has. */
function knownPace(laps: readonly Lap[], pool: Pool): number {
    const timed = laps.filter((lap) => lap.timeSec > 0 && lap.lengthCount > 0);
    return timed.length > 0 ? movingSecOf(timed) / sumBy(timed, (lap) => workOf(lap, pool)) : Infinity;
}

/** A long send-off means a long rest, not a slow swim: all take the pace of the tightest, or of the timed laps. */
function fromSendOffs(laps: readonly Lap[], pool: Pool): Lap[] {
    const pace = laps
        .filter(isUntimed)
        .reduce(
            (quickest, lap) =>
                Math.min(
                    quickest,
                    ((lap.sendOffSec ?? Infinity) * SWUM_SHARE_OF_SEND_OFF) / workOf(lap, pool),
                ),
            knownPace(laps, pool),
        );
    return laps.map((lap) => {
        if (!isUntimed(lap) || !lap.sendOffSec) return lap;
        const timeSec = Math.round(pace * workOf(lap, pool));
        return { ...lap, timeSec, restSec: roundFloatError(lap.sendOffSec - timeSec), timeEstimated: true };
    });
}

/** Shares out what the other laps and the known rests leave of the total. No rest is made up. */
function fromTotal(laps: readonly Lap[], pool: Pool, totalSec: number): Lap[] {
    const work = sumBy(laps.filter(isUntimed), (lap) => workOf(lap, pool));
    const pace = Math.min((totalSec - elapsedSecOf(laps)) / work, knownPace(laps, pool) * MOST_SLOWDOWN);
    // Rounded down, so that together they never come to more than the total.
    const shareOf = (lap: Lap) => Math.floor(roundFloatError(pace * workOf(lap, pool)) * 1024) / 1024;
    return laps.map((lap) =>
        isUntimed(lap) && pace > 0 ? { ...lap, timeSec: shareOf(lap), timeEstimated: true } : lap,
    );
}

/** A lap is untimed while its time is 0. With nothing to go on, it stays so. */
export function estimateTimes(laps: readonly Lap[], pool: Pool, totalSec: number | null): readonly Lap[] {
    if (!laps.some(isUntimed)) return laps;
    const sentOff = fromSendOffs(laps, pool);
    return totalSec === null ? sentOff : fromTotal(sentOff, pool, totalSec);
}

/**
 * Whether a swim's laps were all typed. Its estimates then stand on each other, and are worked out again after
 * any change. Among a watch's laps, an estimate came from one recorded rest, and stays.
 */
export function hasTypedLaps({ source, recorded }: Pick<Swim, 'source' | 'recorded'>): boolean {
    return source === 'manual' || recorded?.totalsOnly === true;
}

export function withoutEstimate(lap: Lap): Lap {
    return lap.timeEstimated ? withOptional<Lap>({ ...lap, timeSec: 0 }, { timeEstimated: false }) : lap;
}
