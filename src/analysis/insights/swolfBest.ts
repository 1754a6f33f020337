/** The best SWOLF yet in a stroke, among swims in the same pool whose strokes were counted the same way. */
import { maxBy } from 'es-toolkit/array';
import { STROKE_WORDS } from '../../data/labels';
import type { InsightOf } from '../../models/insight';
import { formatNumber, formatPool } from '../../utils/format';
import { swolfValues } from '../history/bestValues';
import type { CoachFacts } from './focus';
import { figures, type Voice, type Wording } from './wording';

type SwolfBest = InsightOf<'swolf_best'>;

const LEAST_GAIN = 0.3;
const LEAST_EARLIER_SWIMS = 3;

export function detect(facts: CoachFacts): SwolfBest | null {
    // In a young log nearly every swim is a best.
    if (facts.history.recent.length < LEAST_EARLIER_SWIMS) return null;
    const improved = swolfValues(facts)
        .map((value) => ({ ...value, previous: facts.history.bests.get(value.key) ?? NaN }))
        .filter(({ swolf, previous }) => previous - swolf >= LEAST_GAIN);
    const best = maxBy(improved, ({ lengthCount }) => lengthCount);
    if (!best) return null;
    const { stroke, swolf, previous, strokesPerLength } = best;
    return { kind: 'swolf_best', stroke, swolf, previous, strokesPerLength };
}

export function describe(insight: SwolfBest, { pool }: Voice): Wording {
    const [swolf, previous] = [formatNumber(insight.swolf, 1), formatNumber(insight.previous, 1)];
    const stroke = STROKE_WORDS[insight.stroke].name;
    return {
        tone: 'strength',
        chip: `Best SWOLF, ${swolf}`,
        text: `Your best ${stroke} SWOLF so far, ${swolf}`,
        headlines: [],
        sentence: `Your ${stroke} SWOLF averaged ${swolf}, your best in the ${formatPool(pool)} pool and down from ${previous}.`,
        meaning: 'SWOLF adds the seconds and the strokes of a length, so a lower one is more efficient.',
        figures: figures({
            SWOLF: swolf,
            'Previous best': previous,
            'Strokes per length': formatNumber(insight.strokesPerLength, 1),
        }),
        laps: null,
    };
}
