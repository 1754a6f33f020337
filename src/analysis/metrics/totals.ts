/** A swim's plain figures: distance, time, pace, SWOLF and strokes. */
import { exactLengthOf, type Lap, type Length, type Pool } from '../../models/swim';
import { roundFloatError } from '../../utils/maths';
import { fromMetres, poolMetres } from '../../utils/units';

interface LapsInPool {
    pool: Pool;
    laps: readonly Lap[];
}

export function lengthCountOf(laps: readonly Lap[]): number {
    return laps.reduce((sum, lap) => sum + lap.lengthCount, 0);
}

/** In the pool's unit. */
export function distanceOfLengths(lengthCount: number, pool: Pool): number {
    return roundFloatError(lengthCount * exactLengthOf(pool));
}

type LapExtent = Pick<Lap, 'lengthCount' | 'statedMetres'>;

/** Given the metres of one length. A stated distance stands, whether or not it is whole lengths. */
export function metresAt(lap: LapExtent, length: number): number {
    return lap.statedMetres ?? lap.lengthCount * length;
}

export function lapMetres(lap: LapExtent, pool: Pool): number {
    return roundFloatError(metresAt(lap, poolMetres(pool)));
}

/** In the pool's unit. */
export function lapDistance(lap: LapExtent, pool: Pool): number {
    return roundFloatError(fromMetres(lapMetres(lap, pool), pool.unit));
}

export function metresOf({ pool, laps }: LapsInPool): number {
    const length = poolMetres(pool);
    return roundFloatError(laps.reduce((sum, lap) => sum + metresAt(lap, length), 0));
}

/** In the pool's unit. */
export function distanceOf(swim: LapsInPool): number {
    return roundFloatError(fromMetres(metresOf(swim), swim.pool.unit));
}

export function movingSecOf(laps: readonly Pick<Lap, 'timeSec'>[]): number {
    return laps.reduce((sum, lap) => sum + lap.timeSec, 0);
}

/** Moving time plus the known rests between laps: the least that the swim can have taken. */
export function elapsedSecOf(laps: readonly Lap[]): number {
    return laps.slice(0, -1).reduce((sum, lap) => sum + (lap.restSec ?? 0), movingSecOf(laps));
}

/** Seconds per 100 of whatever unit the distance is in. */
export function pacePer100(timeSec: number, distance: number): number {
    return (timeSec * 100) / distance;
}

/** Seconds per 100 of the pool's unit. */
export function paceOf(swim: LapsInPool): number {
    return pacePer100(movingSecOf(swim.laps), distanceOf(swim));
}

export function lapPaceSecPer100M(lap: LapExtent & Pick<Lap, 'timeSec'>, pool: Pool): number {
    return pacePer100(lap.timeSec, lapMetres(lap, pool));
}

export interface Efficiency {
    swolf: number;
    strokesPerLength: number;
}

/** Means over the lengths that have strokes; null when none has. */
export function efficiencyOf(lengths: readonly Length[]): Efficiency | null {
    let counted = 0;
    let timeSec = 0;
    let strokes = 0;
    for (const length of lengths) {
        if (!length.strokeCount) continue;
        counted++;
        timeSec += length.timeSec;
        strokes += length.strokeCount;
    }
    return counted > 0 ? { swolf: (timeSec + strokes) / counted, strokesPerLength: strokes / counted } : null;
}
