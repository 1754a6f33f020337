/** Three or more of the four strokes each had a real part in the swim. */
import { STROKE_WORDS } from '../../data/labels';
import { MEDLEY_ORDER } from '../../models/swim';
import { formatDistance, formatPercent } from '../../utils/format';
import { sumBy } from '../../utils/maths';
import { capitalised, inWords, listed } from '../../utils/words';
import { distanceOf, distanceOfLengths } from '../metrics/totals';
import type { InsightRule } from './finding';

const LEAST_STROKES = 3;
const LEAST_SHARE_EACH = 0.08;

export const strokeMix: InsightRule = ({ swim, laps }) => {
    // Inside a mixed lap a watch's labels are too often wrong to build on.
    const lengthsOf = (stroke: string) =>
        sumBy(laps, (lap) => (lap.stroke === stroke && !lap.doubted ? lap.lengthCount : 0));
    const total = distanceOf(swim);
    const swum = MEDLEY_ORDER.map((stroke) => ({
        stroke,
        distance: distanceOfLengths(lengthsOf(stroke) + lengthsOf('im') / MEDLEY_ORDER.length, swim.pool),
    })).filter(({ distance }) => distance >= total * LEAST_SHARE_EACH);
    if (swum.length < LEAST_STROKES) return null;

    const others = swum.filter(({ stroke }) => stroke !== 'free');
    const names = listed(others.map(({ stroke }) => STROKE_WORDS[stroke].word));
    const distance = sumBy(others, (other) => other.distance);
    const amount = formatDistance(distance, swim.pool.unit);
    return {
        kind: 'stroke_mix',
        tone: 'strength',
        weight: 33 + swum.length * 3,
        chip: `${swum.length} strokes`,
        text: `${amount} of ${names} in one session`,
        figures: swum.map((part) => ({
            label: capitalised(STROKE_WORDS[part.stroke].name),
            value: formatDistance(part.distance, swim.pool.unit),
        })),
        headlines: [`${capitalised(inWords(swum.length))} strokes in one session`, 'A well-mixed session'],
        sentences: [
            `With ${amount} of ${names}, the work was spread well across the strokes.`,
            `${capitalised(names)} made up ${formatPercent(distance / total)} of the distance, a good range for one session.`,
        ],
        advice: [],
    };
};
