/** Makes laps for a swim that is known by its distances, with no lengths. */
import { sumBy } from 'es-toolkit/math';
import { isWholeLengths, lengthsIn, statedDistance } from '../../analysis/metrics/pools';
import type { Lap, Pool, Stroke } from '../../models/swim';
import { strokesPerLengthProblem } from '../../models/validation';
import { poolMetres } from '../../utils/units';
import { believableHeartRate, LONGEST_PAUSE_SEC } from './believable';

/** A lap or a whole swim. With no distance it is a rest. */
export interface Stretch {
    metres: number;
    timeSec: number;
    stroke: Stroke;
    strokeCount: number | null;
    heartRate?: number;
}

/** Null for less than half a length. */
function lapOf({ metres, timeSec, stroke, strokeCount, heartRate }: Stretch, pool: Pool): Lap | null {
    const lengthCount = lengthsIn(metres, pool);
    if (!(lengthCount > 0)) return null;
    // 100 yd is stored as 91.4 m.
    const exactMetres = isWholeLengths(metres, pool) ? lengthCount * poolMetres(pool) : metres;
    return {
        stroke,
        ...statedDistance(exactMetres, pool),
        timeSec,
        strokeCount: strokesPerLengthProblem((strokeCount ?? 0) / lengthCount) ? null : strokeCount,
        restSec: null,
        lengths: [],
        confirmed: false,
        ...(believableHeartRate(heartRate) && { heartRate }),
    };
}

/** Falls back on the total, as one lap, when the stretches say no more than it does or don't add up to it. */
export function lapsByDistance(
    stretches: readonly Stretch[],
    total: Stretch,
    pool: Pool,
): { laps: Lap[]; totalsOnly: boolean } {
    const laps: Lap[] = [];
    for (const stretch of stretches) {
        const lap = lapOf(stretch, pool);
        const previous = laps[laps.length - 1];
        if (lap) laps.push(lap);
        else if (previous && stretch.timeSec <= LONGEST_PAUSE_SEC)
            previous.restSec = (previous.restSec ?? 0) + stretch.timeSec;
    }
    const whole = lapOf(total, pool);
    if (!whole) return { laps, totalsOnly: laps.length === 1 };

    const addsUp = sumBy(laps, (lap) => (lap.timeSec > 0 ? lap.lengthCount : NaN)) === whole.lengthCount;
    return addsUp && laps.length > 1 ? { laps, totalsOnly: false } : { laps: [whole], totalsOnly: true };
}
