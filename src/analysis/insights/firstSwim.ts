/** There is no earlier swim in the log. */
import { formatDistance } from '../../utils/format';
import { distanceOf } from '../metrics';
import { figures, type InsightRule } from './finding';

export const firstSwim: InsightRule = ({ swim, history, score }) => {
    if (history.recent.length > 0) return null;
    const distance = formatDistance(distanceOf(swim), swim.pool.unit);
    return {
        kind: 'first_swim',
        tone: 'strength',
        weight: 45,
        chip: 'First swim',
        text: `The first swim in your log, ${distance}`,
        figures: figures({ 'Starting distance': distance, 'Starting score': String(score.total) }),
        headlines: ['Your starting point is set', `${distance} to open your log`],
        sentences: [
            `As the first swim in your log, these ${distance} are the mark that the next is measured against.`,
            `There is no earlier swim to compare with, so these ${distance} become your baseline.`,
        ],
        advice: [],
    };
};
