/** A lap of this swim brought the automatic reference pace down. */
import type { InsightOf } from '../../models/insight';
import { formatClock, formatPace } from '../../utils/format';
import { roundFloatError } from '../../utils/maths';
import { fromMetricPace } from '../../utils/units';
import { spokenSplit } from '../../utils/words';
import { workOf } from '../session/blocks';
import type { CoachFacts } from './focus';
import { nameSwims } from './setPhrases';
import { figures, type Voice, type Wording } from './wording';

type ReferenceImproved = InsightOf<'reference_improved'>;

const LEAST_GAIN_SEC = 1;

export function detect({ swim, reference, referenceBefore, blocks }: CoachFacts): ReferenceImproved | null {
    if (reference?.from?.workoutId !== swim.id || !referenceBefore) return null;
    // A mixed lap is the likeliest to be miscounted, so it earns no praise.
    if (
        reference.from.stroke === 'mixed' ||
        reference.from.inDoubt ||
        reference.provisional ||
        referenceBefore.provisional
    )
        return null;
    const inPool = (secPer100M: number) => roundFloatError(fromMetricPace(secPer100M, swim.pool.unit));
    const [paceSec, previousSec] = [inPool(reference.secPer100M), inPool(referenceBefore.secPer100M)];
    const { distance, stroke, timeSec } = reference.from;
    const isBorneOut = workOf(blocks).some(
        (repeat) =>
            repeat.trusted &&
            [repeat, ...repeat.swum].some(
                (swum) => roundFloatError(swum.timeSec) === roundFloatError(timeSec),
            ),
    );
    return isBorneOut && previousSec - paceSec >= LEAST_GAIN_SEC
        ? { kind: 'reference_improved', distance, stroke, timeSec, paceSec, previousSec }
        : null;
}

export function describe(insight: ReferenceImproved, { pool: { unit } }: Voice): Wording {
    const { paceSec, previousSec } = insight;
    return {
        tone: 'strength',
        chip: `Reference now ${formatClock(paceSec)}`,
        text: `Your reference pace improved to ${formatPace(paceSec, unit)}`,
        headlines: [],
        sentence: `Today’s ${nameSwims(insight)} in ${spokenSplit(insight.timeSec)} brings your reference pace down from ${formatClock(previousSec)} to ${formatClock(paceSec)} per 100 ${unit}.`,
        meaning: 'Your zones are measured from this pace, so they have all moved with it.',
        figures: figures({
            Now: formatPace(paceSec, unit),
            Before: formatPace(previousSec, unit),
            'Set by': nameSwims(insight),
        }),
        laps: null,
    };
}
