/** The Swim Score's parts with their inputs in words, saying so where a part stands on a default. */
import { type Analysis, SCORE_WEIGHTS, type ScoreParts } from '../../models/analysis';
import type { Recording, Unit } from '../../models/swim';
import { formatMetresIn, formatMetricPaceIn, formatNumber, formatPercent } from '../../utils/format';
import { roundToTotal } from '../../utils/maths';
import { fromMetres } from '../../utils/units';
import { capitalised } from '../../utils/words';
import { metresOf, movingSecOf, pacePer100 } from './totals';

function consistencyBasis(lapCount: number, variation: number): string {
    if (lapCount === 1) return 'One lap, nothing to compare';
    return variation < 0.005 ? 'Laps all at one pace' : `Laps vary by ${formatPercent(variation)}`;
}

function againstUsual(total: number, usualScore: number): string {
    const gap = total - Math.round(usualScore);
    return gap === 0 ? 'Same as your usual' : `${Math.abs(gap)} ${gap > 0 ? 'above' : 'below'} your usual`;
}

/** `unit` is the profile's, as the inputs span swims. */
export function explainScore(
    swim: Recording,
    { score, reference, usualScore, insights }: Analysis,
    unit: Unit,
) {
    const metres = metresOf(swim);
    const pace = formatMetricPaceIn(pacePer100(movingSecOf(swim.laps), metres), unit);
    const per100 = unit === swim.pool.unit ? '' : ` /100 ${unit}`;
    const bases: Record<keyof ScoreParts, string> = {
        distance:
            score.usualMetres === null
                ? insights.some(({ kind }) => kind === 'first_swim')
                    ? 'No earlier swims yet'
                    : 'No swims in the 4 weeks before'
                : `${formatMetresIn(metres, unit)}, usual ${formatNumber(fromMetres(score.usualMetres, unit))}`,
        pace: reference
            ? `${pace}${per100}, reference ${formatMetricPaceIn(reference.secPer100M, unit)}`
            : 'No reference pace yet',
        consistency: consistencyBasis(swim.laps.length, score.variation),
    };
    const points = roundToTotal(score.parts, score.total);
    return {
        parts: (Object.keys(bases) as (keyof ScoreParts)[]).map((part) => ({
            name: capitalised(part),
            points: points[part],
            outOf: SCORE_WEIGHTS[part],
            basis: bases[part],
        })),
        againstUsual: usualScore === null ? null : againstUsual(score.total, usualScore),
    };
}
