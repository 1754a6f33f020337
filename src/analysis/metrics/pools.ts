/** Telling a pool from distances in metres, which is how files and Strava store yard pools too. */
import { exactLengthOf, type Lap, type Pool, type Unit } from '../../models/swim';
import { roundTo } from '../../utils/maths';
import { fromMetres, poolMetres, toMetres } from '../../utils/units';
import { withLengthCount } from './laps';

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

/** A pool as it is stored: to the centimetre, and with 33.3 written as 33.33. */
export function poolOf(length: number, unit: Unit): Pool {
    return { length: roundTo(exactLengthOf({ length }), 2), unit };
}

/** In the unit that makes it a whole number, so 22.86 m is 25 yd; otherwise in the unit that was stated. */
export function poolOfMetres(metres: number, stated: Unit): Pool {
    for (const unit of [stated, 'm', 'yd'] as const) {
        const length = Math.round(fromMetres(metres, unit));
        if (Math.abs(toMetres(length, unit) - metres) < POOL_TOLERANCE_M) return { length, unit };
    }
    return poolOf(fromMetres(metres, stated), stated);
}

export function lengthsIn(metres: number, pool: Pool): number {
    return Math.round(metres / poolMetres(pool));
}

/** The fields of a lap whose distance was stated, and whose lengths were never counted. */
export function statedDistance(metres: number, pool: Pool): { statedMetres: number; lengthCount: number } {
    return { statedMetres: metres, lengthCount: Math.max(1, lengthsIn(metres, pool)) };
}

/** In another pool, whatever was known stays: a stated distance, or else the number of lengths. */
export function lapInPool(lap: Lap, pool: Pool): Lap {
    if (lap.statedMetres === undefined) return lap;
    return withLengthCount(lap, statedDistance(lap.statedMetres, pool).lengthCount);
}

export function isWholeLengths(metres: number, pool: Pool): boolean {
    return Math.abs(lengthsIn(metres, pool) * poolMetres(pool) - metres) < DISTANCE_TOLERANCE_M;
}

/** The first pool, starting from the swimmer's own, in which every distance is whole lengths. */
export function poolThatFits(distancesM: readonly number[], usual: Pool): Pool | null {
    const pools = [usual, ...COMMON_POOLS, ...RARER_POOLS];
    return pools.find((pool) => distancesM.every((metres) => isWholeLengths(metres, pool))) ?? null;
}
