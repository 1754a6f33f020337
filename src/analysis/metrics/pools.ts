/** Telling a pool from distances in metres, which is how files and Strava store yard pools too. */
import type { Pool, Unit } from '../../models/swim';
import { roundTo } from '../../utils/maths';
import { fromMetres, poolMetres, toMetres } from '../../utils/units';

export const COMMON_POOLS: readonly Pool[] = [
    { length: 25, unit: 'm' },
    { length: 50, unit: 'm' },
    { length: 25, unit: 'yd' },
];

const RARER_POOLS: readonly Pool[] = [
    { length: 20, unit: 'm' },
    { length: 33.33, unit: 'm' },
    { length: 20, unit: 'yd' },
    { length: 18, unit: 'm' },
    { length: 15, unit: 'm' },
];

/** A pool's length is stored to the centimetre. */
const POOL_TOLERANCE_M = 0.011;

/** Distances are stored to 0.1 m. Any looser, and 70 lengths of 25 yd pass for 64 of 25 m. */
const DISTANCE_TOLERANCE_M = 0.11;

/** In the unit that makes it a whole number, so 22.86 m is 25 yd; otherwise in the unit that was stated. */
export function poolOfMetres(metres: number, stated: Unit): Pool {
    for (const unit of [stated, 'm', 'yd'] as const) {
        const length = Math.round(fromMetres(metres, unit));
        if (Math.abs(toMetres(length, unit) - metres) < POOL_TOLERANCE_M) return { length, unit };
    }
    return { length: roundTo(fromMetres(metres, stated), 2), unit: stated };
}

export function lengthsIn(metres: number, pool: Pool): number {
    return Math.round(metres / poolMetres(pool));
}

export function isWholeLengths(metres: number, pool: Pool): boolean {
    return Math.abs(lengthsIn(metres, pool) * poolMetres(pool) - metres) < DISTANCE_TOLERANCE_M;
}

/** The first pool, starting from the swimmer's own, in which every distance is whole lengths. */
export function poolThatFits(distancesM: readonly number[], usual: Pool): Pool | null {
    const pools = [usual, ...COMMON_POOLS, ...RARER_POOLS];
    return pools.find((pool) => distancesM.every((metres) => isWholeLengths(metres, pool))) ?? null;
}
