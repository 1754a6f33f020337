/** Effort zones, from a lap's pace against the reference pace. */
import type { CheckedLap } from '../../models/doubt';
import { isTechniqueWork, type Pool } from '../../models/swim';
import type { Zone } from '../../models/zone';
import { roundFloatError } from '../../utils/maths';
import { lapPaceSecPer100M, movingSecOf } from './totals';

/** The fast edge of each zone, as pace over reference pace. Z5 has none. */
export const ZONE_FAST_EDGES = { 1: 1.15, 2: 1.05, 3: 1, 4: 0.95 } as const;

/** Both paces must be in the same unit. */
export function zoneOf(pace: number, referencePace: number): Zone {
    const ratio = roundFloatError(pace / referencePace);
    const edges = ZONE_FAST_EDGES;
    if (ratio > edges[1]) return 1;
    if (ratio > edges[2]) return 2;
    if (ratio >= edges[3]) return 3;
    return ratio >= edges[4] ? 4 : 5;
}

/** Kick and drill are slow by design, an estimate was never measured, and a lap in doubt may be miscounted. */
export function hasZone(lap: CheckedLap): boolean {
    return !isTechniqueWork(lap.stroke) && !lap.timeEstimated && !lap.doubted;
}

export function lapZone(lap: CheckedLap, pool: Pool, referenceSecPer100M: number): Zone | null {
    return hasZone(lap) ? zoneOf(lapPaceSecPer100M(lap, pool), referenceSecPer100M) : null;
}

/** Each zone's share of the time of the laps that have a zone. All are 0 where no lap has one. */
export function zoneShares(
    laps: readonly CheckedLap[],
    pool: Pool,
    referenceSecPer100M: number,
): Record<Zone, number> {
    const zonedSec = movingSecOf(laps.filter(hasZone));
    const shares = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 };
    for (const lap of laps) {
        const zone = lapZone(lap, pool, referenceSecPer100M);
        if (zone) shares[zone] += lap.timeSec / zonedSec;
    }
    return shares;
}
