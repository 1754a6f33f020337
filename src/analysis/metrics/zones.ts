/** Effort zones, from a lap's pace against the reference pace. */
import type { Lap, Pool } from '../../models/swim';
import type { Zone } from '../../models/zone';
import { roundFloatError } from '../../utils/maths';
import { lapPaceSecPer100M, movingSecOf } from './totals';

/** The fast edge of each zone, as pace over reference pace. Z5 has none. */
export const ZONE_FAST_EDGES = { 1: 1.15, 2: 1.05, 3: 1, 4: 0.95 } as const;

/** Both paces must be in the same unit. */
export function zoneOf(pace: number, referencePace: number): Zone {
    const ratio = roundFloatError(pace / referencePace);
    if (ratio > ZONE_FAST_EDGES[1]) return 1;
    if (ratio > ZONE_FAST_EDGES[2]) return 2;
    if (ratio >= ZONE_FAST_EDGES[3]) return 3;
    return ratio >= ZONE_FAST_EDGES[4] ? 4 : 5;
}

export function lapZone(lap: Lap, pool: Pool, referenceSecPer100M: number): Zone {
    return zoneOf(lapPaceSecPer100M(lap, pool), referenceSecPer100M);
}

/** Each zone's share of the moving time. */
export function zoneShares(
    laps: readonly Lap[],
    pool: Pool,
    referenceSecPer100M: number,
): Record<Zone, number> {
    const movingSec = movingSecOf(laps);
    const shares = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 };
    for (const lap of laps) shares[lapZone(lap, pool, referenceSecPer100M)] += lap.timeSec / movingSec;
    return shares;
}
