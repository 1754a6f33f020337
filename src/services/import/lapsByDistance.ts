/** Makes laps for a swim that is known by its distances, with no lengths. */
import { lengthsIn } from '../../analysis/metrics/pools';
import type { Lap, Pool, Stroke } from '../../models/swim';
import { sumBy } from '../../utils/maths';

/** A lap or a whole swim. With no distance it is a rest. */
export interface Stretch {
    metres: number;
    timeSec: number;
    stroke: Stroke;
    strokeCount: number | null;
}

function lapOf({ metres, timeSec, stroke, strokeCount }: Stretch, pool: Pool): Lap {
    const lengthCount = lengthsIn(metres, pool);
    return { stroke, lengthCount, timeSec, strokeCount, restSec: null, lengths: [], confirmed: false };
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
        if (lap.lengthCount > 0) laps.push(lap);
        else if (previous) previous.restSec = (previous.restSec ?? 0) + stretch.timeSec;
    }
    const whole = lapOf(total, pool);
    if (whole.lengthCount === 0) return { laps, totalsOnly: laps.length === 1 };

    const addsUp = sumBy(laps, (lap) => (lap.timeSec > 0 ? lap.lengthCount : NaN)) === whole.lengthCount;
    return addsUp && laps.length > 1 ? { laps, totalsOnly: false } : { laps: [whole], totalsOnly: true };
}
