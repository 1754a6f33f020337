/** The key swim was the longest of its stroke in 90 days, or the quickest over such a distance. */
import { STROKE_WORDS } from '../../data/labels';
import type { InsightOf } from '../../models/insight';
import { formatPace } from '../../utils/format';
import { roundFloatError } from '../../utils/maths';
import { fromMetricPace, toMetres, toMetricPace } from '../../utils/units';
import { bestPace, recentBestLaps } from '../history/bestLaps';
import { RECENT_MS, swimsSince } from '../history/history';
import { pacePer100 } from '../metrics/totals';
import type { CoachFacts } from './focus';
import { nameSwims, PACED_FROM, plural } from './setPhrases';
import { figures, type Voice, type Wording } from './wording';

type LongBest = InsightOf<'long_best'>;

const LEAST_SWIMS = 6;
const LEAST_DISTANCE = 200;

export function detect({ focus: { key }, swim, history, efforts }: CoachFacts): LongBest | null {
    if (!key || key.distance < LEAST_DISTANCE || key.stroke === 'mixed') return null;
    const { distance, stroke } = key;
    // A record distance has its own bests.
    const isRecordDistance = efforts.some((effort) => effort.distance === distance);
    if (isRecordDistance && distance < PACED_FROM) return null;
    const lately = swimsSince(history.recent, swim.startAt - RECENT_MS);
    const { unit } = swim.pool;
    const metres = toMetres(distance, unit);
    const paceSec = roundFloatError(pacePer100(Math.min(...key.times), distance));
    const secPer100M = toMetricPace(paceSec, unit);
    if (
        lately.length < LEAST_SWIMS ||
        lately.some(({ bestLaps }) => (bestPace(bestLaps, stroke, metres) ?? Infinity) <= secPer100M)
    )
        return null;

    const best = bestPace(recentBestLaps(lately, swim.startAt), stroke, metres);
    const previousSec = best && roundFloatError(fromMetricPace(best, unit));
    const isBest = previousSec === null ? distance >= PACED_FROM : !isRecordDistance;
    return isBest
        ? { kind: 'long_best', reps: key.times.length, distance, stroke, paceSec, previousSec }
        : null;
}

export function describe(insight: LongBest, { pool: { unit } }: Voice): Wording {
    const { distance, stroke, reps, paceSec, previousSec } = insight;
    const { name } = STROKE_WORDS[stroke];
    const best =
        previousSec === null
            ? `your longest unbroken ${name} in 90 days`
            : `your best ${name} pace at that distance or more in 90 days`;
    return {
        tone: 'strength',
        chip: previousSec === null ? 'Longest in 90 days' : `90-day best ${nameSwims(insight)}`,
        text: `${nameSwims(insight)}: ${best}`,
        headlines: [],
        sentence: `Today’s ${reps > 1 && previousSec !== null ? 'quickest ' : ''}${plural(distance, 1)} is ${best}.`,
        meaning: 'Long unbroken swims are the plainest test of endurance.',
        figures: figures({
            [nameSwims(insight)]: formatPace(paceSec, unit),
            ...(previousSec !== null && { 'Next best in 90 days': formatPace(previousSec, unit) }),
        }),
        laps: null,
    };
}
