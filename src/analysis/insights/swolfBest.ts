/** The best SWOLF yet in a stroke, among swims in the same pool whose strokes were counted the same way. */
import { STROKE_WORDS } from '../../data/labels';
import { formatNumber, formatPool } from '../../utils/format';
import { maxBy } from '../../utils/maths';
import { swolfValues } from '../history/bestValues';
import { figures, type InsightRule } from './finding';

const LEAST_GAIN = 0.1;

export const swolfBest: InsightRule = (facts) => {
    const improved = swolfValues(facts)
        .map((mark) => ({ ...mark, previous: facts.history.bests.get(mark.key) ?? NaN }))
        .filter(({ swolf, previous }) => previous - swolf >= LEAST_GAIN);
    const best = maxBy(improved, (mark) => mark.lengthCount);
    if (!best) return null;

    const [swolf, previous] = [formatNumber(best.swolf, 1), formatNumber(best.previous, 1)];
    const stroke = STROKE_WORDS[best.stroke].name;
    const pool = formatPool(facts.swim.pool);
    return {
        kind: 'swolf_best',
        tone: 'strength',
        weight: 66 + Math.min(best.previous - best.swolf, 4) * 2,
        chip: `Best SWOLF, ${swolf}`,
        text: `Your best ${stroke} SWOLF so far, ${swolf}`,
        figures: figures({
            SWOLF: swolf,
            'Previous best': previous,
            'Strokes per length': formatNumber(best.strokesPerLength, 1),
        }),
        headlines: [`Your best ${stroke} SWOLF so far`, `A new low for your ${stroke} SWOLF`],
        sentences: [
            `Your ${stroke} SWOLF of ${swolf} is your best in the ${pool} pool, down from ${previous}.`,
            `Seconds plus strokes came to ${swolf} a length in ${stroke}, better than your previous best SWOLF of ${previous}.`,
        ],
        advice: ['lengthen'],
    };
};
