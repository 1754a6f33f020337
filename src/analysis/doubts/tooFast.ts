/** Swimming that is too fast to be true, for anyone or for this swimmer. */
import type { MedianPaces } from '../../models/summary';
import { isTechniqueWork, type Pool, type Recording, type Stroke } from '../../models/swim';
import { groupBy } from '../../utils/lists';
import { median } from '../../utils/maths';
import { poolMetres } from '../../utils/units';
import { LATEST_SWIMS } from '../history';
import { lengthsOrAverages } from '../laps';
import { distanceOfLengths, pacePer100 } from '../metrics';

/** No one swims faster than 2.5 m/s. */
const HUMAN_LIMIT_SEC_PER_100_M = 40;

/** The least share of their usual time in which a swimmer covers a long lap, a short one, or one length of a lap. */
const LEAST_SHARE = { long: 0.75, short: 0.6, length: 0.55 };
const LONG_DISTANCE = 200;

const LENGTHS_FOR_A_MEDIAN = 5;

export function medianPacesOf({ laps, pool, totalsOnly }: Recording): MedianPaces {
    const lengths = totalsOnly ? [] : laps.flatMap(lengthsOrAverages);
    const enough = Math.min(LENGTHS_FOR_A_MEDIAN, lengths.length / 2);
    const paces: MedianPaces = {};
    for (const [stroke, ofStroke] of groupBy(lengths, (length) => length.stroke)) {
        if (isTechniqueWork(stroke) || ofStroke.length < enough) continue;
        paces[stroke] = pacePer100(median(ofStroke.map((length) => length.timeSec)), poolMetres(pool));
    }
    return paces;
}

/** The median pace of the swimmer's fastest stroke over their latest swims, in seconds per 100 m. */
export function usualPaceOf(swims: readonly MedianPaces[]): number | null {
    const samples = swims
        .slice(-LATEST_SWIMS)
        .flatMap((paces) => Object.entries(paces) as [Stroke, number][]);
    const medians = [...groupBy(samples, ([stroke]) => stroke).values()]
        .map((ofStroke) => median(ofStroke.map(([, pace]) => pace)))
        .filter((pace) => pace >= HUMAN_LIMIT_SEC_PER_100_M);
    return medians.length > 0 ? Math.min(...medians) : null;
}

export interface SpeedLimits {
    /** What a length usually takes; null when nothing is known of the swimmer. */
    usualSec: number | null;
    leastLengthSec: number;
    leastLapSec(lengthCount: number): number;
}

export function speedLimitsOf(pool: Pool, usualSecPer100M: number | null): SpeedLimits {
    const lengthSecAt = (pace: number) => (pace * poolMetres(pool)) / 100;
    const leastSec = (share: number) =>
        lengthSecAt(Math.max(HUMAN_LIMIT_SEC_PER_100_M, (usualSecPer100M ?? 0) * share));
    return {
        usualSec: usualSecPer100M === null ? null : lengthSecAt(usualSecPer100M),
        leastLengthSec: leastSec(LEAST_SHARE.length),
        leastLapSec(lengthCount) {
            const isLong = Math.round(distanceOfLengths(lengthCount, pool)) >= LONG_DISTANCE;
            return lengthCount * leastSec(isLong ? LEAST_SHARE.long : LEAST_SHARE.short);
        },
    };
}
