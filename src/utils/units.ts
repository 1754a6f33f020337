/** Conversions between metres and yards. */
import { exactLengthOf, type Pool, type Unit } from '../models/swim';

const METRES_IN: Record<Unit, number> = { m: 1, yd: 0.9144 };

export function toMetres(distance: number, unit: Unit): number {
    return distance * METRES_IN[unit];
}

export function fromMetres(metres: number, unit: Unit): number {
    return metres / METRES_IN[unit];
}

export function poolMetres(pool: Pool): number {
    return (Number.isInteger(pool.length) ? pool.length : exactLengthOf(pool)) * METRES_IN[pool.unit];
}

/** Seconds per 100 of `unit`, as seconds per 100 m. */
export function toMetricPace(secPer100: number, unit: Unit): number {
    return secPer100 / METRES_IN[unit];
}

/** Seconds per 100 m, as seconds per 100 of `unit`. */
export function fromMetricPace(secPer100M: number, unit: Unit): number {
    return secPer100M * METRES_IN[unit];
}
