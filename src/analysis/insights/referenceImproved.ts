/** A lap of this swim brought the automatic reference pace down. */
import { formatClock, formatPace } from '../../utils/format';
import { fromMetricPace } from '../../utils/units';
import { referenceAt } from '../history/referencePace';
import { writeSet } from '../sets/names';
import { figures, type InsightRule } from './finding';

const LEAST_GAIN_SEC = 1;

export const referenceImproved: InsightRule = ({ swim, history, profile, reference }) => {
    if (reference?.from?.workoutId !== swim.id) return null;
    const previous = referenceAt(swim.startAt, history.recent, profile);
    if (!previous) return null;

    const { unit } = profile;
    const nowSec = fromMetricPace(reference.secPer100M, unit);
    const beforeSec = fromMetricPace(previous.secPer100M, unit);
    if (beforeSec - nowSec < LEAST_GAIN_SEC) return null;

    const lap = writeSet(1, reference.from.distance, reference.from.stroke);
    const [now, before] = [formatClock(nowSec), formatClock(beforeSec)];
    return {
        kind: 'reference_improved',
        tone: 'strength',
        weight: 74 + Math.min(beforeSec - nowSec, 8),
        chip: `Reference now ${now}`,
        text: `Your reference pace improved to ${formatPace(nowSec, unit)}`,
        figures: figures({
            Now: formatPace(nowSec, unit),
            Before: formatPace(beforeSec, unit),
            'Set by': lap,
        }),
        headlines: [`Your reference pace improves to ${now}`, `That ${lap} moved your zones`],
        sentences: [
            `Your best ${lap} brings your reference pace down from ${before} to ${now} per 100 ${unit}, so your zones move with it.`,
            `Your reference pace improves from ${before} to ${now} per 100 ${unit}, thanks to the ${lap}.`,
        ],
        advice: ['threshold'],
    };
};
