/** The unit of a pool whose file gives only its length. */
import type { ReadOptions } from '../../models/fileReading';
import { exactLengthOf, type Unit } from '../../models/swim';

/** Pools of these lengths are metric everywhere. */
const METRIC_LENGTHS = [50, 100 / 3];

export function assumedUnit(length: number, { pool, answers }: ReadOptions): Unit {
    return answers?.units?.[length] ?? (METRIC_LENGTHS.includes(exactLengthOf({ length })) ? 'm' : pool.unit);
}
