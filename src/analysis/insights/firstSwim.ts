/** There is no earlier swim in the log. */
import { formatDistance } from '../../utils/format';
import { distanceOf } from '../metrics/totals';
import { figures, type InsightRule } from './finding';

export const firstSwim: InsightRule = ({ swim, history, score }) => {
    if (history.recent.length > 0) return null;
    const distance = formatDistance(distanceOf(swim), swim.pool.unit);
    return {
        kind: 'first_swim',
        tone: 'strength',
        weight: 40,
        chip: 'First swim',
        text: `The first swim in your log, ${distance}`,
        figures: figures({ 'Starting distance': distance, 'Starting score': String(score.total) }),
        headlines: ['Your starting point is set', `${distance} to open your log`],
        sentences: [
            `This is the first swim in your log, so the next one will be scored against these ${distance}.`,
            `With no earlier swim to compare, this ${distance} becomes your baseline.`,
        ],
        advice: [],
    };
};
