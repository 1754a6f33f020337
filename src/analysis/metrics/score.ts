/** The Swim Score: distance, pace and consistency, out of 100. */
import { clamp } from 'es-toolkit/math';
import { type Score, SCORE_WEIGHTS } from '../../models/analysis';
import type { Recording } from '../../models/swim';
import { coefficientOfVariation, roundFloatError } from '../../utils/maths';
import { poolMetres } from '../../utils/units';
import { metresAt, metresOf, movingSecOf, pacePer100 } from './totals';

const FULL_DISTANCE_RATIO = 1.5;
const PACE_RATIO = { none: 0.8, full: 1.2 };

/** What a ratio counts as when there is nothing to compare with. */
const NEUTRAL_RATIO = 1;

export function scoreOf(
    swim: Pick<Recording, 'pool' | 'laps'>,
    usualMetres: number | null,
    referenceSecPer100M: number | null,
    metres = metresOf(swim),
): Score {
    const distanceRatio = usualMetres === null ? NEUTRAL_RATIO : metres / usualMetres;
    const pace = pacePer100(movingSecOf(swim.laps), metres);
    const paceRatio = referenceSecPer100M === null ? NEUTRAL_RATIO : referenceSecPer100M / pace;
    const length = poolMetres(swim.pool);
    const variation = coefficientOfVariation(swim.laps.map((lap) => lap.timeSec / metresAt(lap, length)));

    const paceFactor = (paceRatio - PACE_RATIO.none) / (PACE_RATIO.full - PACE_RATIO.none);
    const parts = {
        distance: SCORE_WEIGHTS.distance * clamp(distanceRatio / FULL_DISTANCE_RATIO, 0, 1),
        pace: SCORE_WEIGHTS.pace * clamp(paceFactor, 0, 1),
        consistency: SCORE_WEIGHTS.consistency * Math.max(0, 1 - variation),
    };
    const exactTotal = parts.distance + parts.pace + parts.consistency;
    return { total: Math.round(roundFloatError(exactTotal)), parts, usualMetres, variation };
}
