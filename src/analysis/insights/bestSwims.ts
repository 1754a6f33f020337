/** In swimming with no pattern, the longest swim and the quickest. */
import { maxBy, minBy } from 'es-toolkit/array';
import type { InsightOf } from '../../models/insight';
import type { Repeat } from '../../models/session';
import { formatPace } from '../../utils/format';
import { roundFloatError } from '../../utils/maths';
import { spokenSplit, withArticle } from '../../utils/words';
import { pacePer100 } from '../metrics/totals';
import type { CoachFacts } from './focus';
import { paceIn } from './likeSwims';
import { nameSwims, per100 } from './setPhrases';
import type { Voice, Wording } from './wording';

type BestSwims = InsightOf<'best_swims'>;
type Timed = BestSwims['longest'];

/** A far shorter swim than the longest is quicker by nature. */
const LEAST_OF_LONGEST = 0.25;

const timed = ({ distance, stroke, timeSec }: Repeat): Timed => ({
    distance,
    stroke,
    timeSec: roundFloatError(timeSec),
});
const paceOf = ({ timeSec, distance }: Timed) => pacePer100(timeSec, distance);

export function detect({ focus: { work, isLoose } }: CoachFacts): BestSwims | null {
    const longest = maxBy(work, ({ distance }) => distance);
    if (!isLoose || !longest) return null;
    const quickest = minBy(
        work.filter(({ distance }) => distance >= longest.distance * LEAST_OF_LONGEST),
        (swim) => paceIn([swim]),
    );
    return {
        kind: 'best_swims',
        longest: timed(longest),
        quickest: quickest && quickest !== longest ? timed(quickest) : null,
    };
}

export function describe({ longest, quickest }: BestSwims, { pool }: Voice): Wording {
    const name = (swim: Timed) =>
        `${withArticle(nameSwims(swim))} in ${spokenSplit(swim.timeSec)}${swim.distance > 100 ? ` (${per100(paceOf(swim))})` : ''}`;
    return {
        tone: 'strength',
        chip: 'Best swims',
        text: `Your best swim was ${name(quickest ?? longest)}`,
        headlines: [],
        sentence: quickest
            ? `The best of it was ${name(longest)} for distance, and ${name(quickest)} for speed.`
            : `The best of it, for both distance and speed, was ${name(longest)}.`,
        meaning: 'Equal repeats make progress easier to see than swims of many distances do.',
        figures: [longest, ...(quickest ? [quickest] : [])].map((swim) => ({
            label: nameSwims(swim),
            value: formatPace(paceOf(swim), pool.unit),
        })),
        laps: null,
    };
}
