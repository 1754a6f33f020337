/** The Swim Score's parts with their inputs in words, and what the score should be held against. */
import { SCORE_WEIGHTS, type ScoreParts } from '../../models/analysis';
import type { Lap, Unit } from '../../models/swim';
import type { WorkoutDetail } from '../../models/views';
import { formatMetricPaceIn, formatNumber, formatPercent } from '../../utils/format';
import { roundToTotal } from '../../utils/maths';
import { fromMetres } from '../../utils/units';
import { capitalised } from '../../utils/words';
import { isBroken } from '../history/records';

function consistencyBasis(laps: readonly Lap[], variation: number): string {
    if (laps.length === 1) return 'only one lap';
    if (laps.every((lap) => lap.timeEstimated)) return 'laps not timed';
    return variation < 0.005 ? 'all one pace' : `laps vary ${formatPercent(variation)}`;
}

/** The score mostly rewards distance, so it is not held against a day that was about something else. */
function standing({ analysis: { score, records, session }, usualScores }: WorkoutDetail): string | null {
    if (!usualScores) return null;
    const { low, high, kind } = usualScores;
    if (score.total < low) {
        if (records.some(isBroken)) return 'A record counts for more than the score';
        if (session.kind === 'test') return 'A test is about its times, not its score';
        if (session.kind === 'recovery') return 'An easy day is meant to score less';
    }
    return `Your ${kind ? `${kind} days` : 'swims mostly'} score ${low === high ? low : `${low}–${high}`}`;
}

function caveat({ workout: { totalsOnly, laps } }: WorkoutDetail): string | null {
    if (totalsOnly) return 'This score stands on an estimate: only the totals are known.';
    const untimed = laps.filter((lap) => lap.timeEstimated).length;
    if (untimed === 0) return null;
    const which =
        untimed === laps.length ? 'the laps were' : untimed === 1 ? 'one lap was' : `${untimed} laps were`;
    return `This score stands on an estimate: ${which} not timed.`;
}

/** The inputs are in the swim's own unit, to be read against its metrics. They name it where it isn't the profile's. */
export function explainScore(detail: WorkoutDetail, profileUnit: Unit) {
    const { pool, laps } = detail.workout;
    const { score, reference } = detail.analysis;
    const unit = pool.unit === profileUnit ? '' : ` ${pool.unit}`;
    const bases: Record<keyof ScoreParts, string> = {
        distance:
            score.usualMetres === null
                ? 'no recent swims'
                : `usual ${formatNumber(fromMetres(score.usualMetres, pool.unit))}${unit}`,
        pace: reference
            ? `reference ${formatMetricPaceIn(reference.secPer100M, pool.unit)}`
            : 'no reference yet',
        consistency: consistencyBasis(laps, score.variation),
    };
    const points = roundToTotal(score.parts, score.total);
    return {
        parts: (Object.keys(bases) as (keyof ScoreParts)[]).map((part) => ({
            part,
            name: capitalised(part),
            points: points[part],
            outOf: SCORE_WEIGHTS[part],
            basis: bases[part],
        })),
        standing: standing(detail),
        caveat: caveat(detail),
    };
}
