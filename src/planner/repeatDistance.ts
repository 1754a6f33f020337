/** Fits a repeat to a pool and a stroke. */
import { distanceOfLengths } from '../analysis/metrics/totals';
import { MEDLEY_ORDER, type Pool, type RaceStroke, type Stroke } from '../models/swim';

/** The furthest that an amateur can be asked to go in one repeat. */
const LONGEST_REPEAT: Partial<Record<Stroke, number>> = { fly: 50, im: 200, breast: 200, back: 200 };

/** The whole lengths nearest to a distance. A medley takes an equal number in each stroke. */
export function repeatLengths(wanted: number, stroke: Stroke, pool: Pool): number {
    const step = stroke === 'im' ? MEDLEY_ORDER.length : 1;
    const distance = Math.min(wanted, LONGEST_REPEAT[stroke] ?? Infinity);
    return step * Math.max(1, Math.round(distance / pool.length / step - 0.01));
}

export function repeatDistance(wanted: number, stroke: Stroke, pool: Pool): number {
    return distanceOfLengths(repeatLengths(wanted, stroke, pool), pool);
}

/** No one swims fly or medley to recover. */
export function easyStroke(stroke: RaceStroke): RaceStroke {
    return stroke === 'fly' || stroke === 'im' ? 'free' : stroke;
}
