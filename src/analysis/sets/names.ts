/** Sets as a coach writes them. */
import { STROKE_WORDS } from '../../data/labels';
import type { SwimSet } from '../../models/set';
import type { Stroke } from '../../models/swim';
import { formatClock } from '../../utils/format';

/** "8 × 100", or "400" for one repeat. */
export function repsTimesDistance(reps: number, distance: number): string {
    return `${reps > 1 ? `${reps} × ` : ''}${Math.round(distance)}`;
}

/** "8 × 100 free", or "400 free" for one repeat. */
export function writeSet(reps: number, distance: number, stroke: Stroke): string {
    return `${repsTimesDistance(reps, distance)} ${STROKE_WORDS[stroke].word}`;
}

export function setTitle(set: SwimSet): string {
    return writeSet(set.repeats.length, set.distance, set.stroke);
}

/** "12 × 100 free on 2:00" or "12 × 100 free, rest 0:20". */
export function setName(set: SwimSet): string {
    if (set.intervalSec !== null) return `${setTitle(set)} on ${formatClock(set.intervalSec)}`;
    return set.restSec === null ? setTitle(set) : `${setTitle(set)}, rest ${formatClock(set.restSec)}`;
}
