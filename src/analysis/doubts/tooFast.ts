/** Swimming that is too fast to be true, for anyone or for this swimmer. */
import type { MedianPaces } from '../../models/summary';
import {
    isRaceStroke,
    isTechniqueWork,
    type Pool,
    type Recording,
    type Stroke,
    STROKES,
} from '../../models/swim';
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

/** The swimmer's median pace in each stroke over their latest swims. */
export function usualPacesOf(swims: readonly MedianPaces[]): MedianPaces {
    const latest = swims.slice(-LATEST_SWIMS);
    const usual: MedianPaces = {};
    for (const stroke of STROKES) {
        const paces = latest.flatMap((swim) => swim[stroke] ?? []);
        if (paces.length > 0) usual[stroke] = median(paces);
    }
    return usual;
}

export interface SpeedLimits {
    /** What a length usually takes; null when nothing is known of the swimmer. */
    usualSec(stroke: Stroke): number | null;
    leastLengthSec: number;
    leastLapSec(lengthCount: number, stroke: Stroke): number;
}

export function speedLimitsOf(pool: Pool, usual: MedianPaces): SpeedLimits {
    const possible = Object.values(usual).filter((pace) => pace >= HUMAN_LIMIT_SEC_PER_100_M);
    const fastestStrokePace = possible.length > 0 ? Math.min(...possible) : 0;
    const lengthSecAt = (pace: number) => (pace * poolMetres(pool)) / 100;
    const leastSec = (...paces: number[]) => lengthSecAt(Math.max(HUMAN_LIMIT_SEC_PER_100_M, ...paces));
    const ownPace = (stroke: Stroke) => (isRaceStroke(stroke) ? usual[stroke] : undefined) ?? 0;
    return {
        usualSec: (stroke) =>
            fastestStrokePace ? lengthSecAt(Math.max(fastestStrokePace, ownPace(stroke))) : null,
        leastLengthSec: leastSec(fastestStrokePace * LEAST_SHARE.length),
        leastLapSec(lengthCount, stroke) {
            const isLong = Math.round(distanceOfLengths(lengthCount, pool)) >= LONG_DISTANCE;
            // A slow stroke counted double can look like fair freestyle, so it is held against its own pace too.
            const share = isLong ? LEAST_SHARE.long : LEAST_SHARE.short;
            return lengthCount * leastSec(fastestStrokePace * share, ownPace(stroke) * LEAST_SHARE.short);
        },
    };
}
