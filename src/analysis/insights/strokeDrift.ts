/** Late in the key swims, each length took 8% and one stroke more than early on, for no more speed. */
import { meanBy } from 'es-toolkit/math';
import type { InsightOf } from '../../models/insight';
import type { Length } from '../../models/swim';
import { formatCount, formatNumber } from '../../utils/format';
import { roundFloatError, roundTo } from '../../utils/maths';
import { allLengthsOf } from '../metrics/laps';
import { efficiencyOf } from '../metrics/totals';
import { lapsOf } from '../session/blocks';
import type { CoachFacts, Focus } from './focus';
import { type Group, lapsSpanning } from './likeSwims';
import { LEAST_FOR_A_VERDICT } from './pacing';
import { nameSwims, plural } from './setPhrases';
import { thirds } from './times';
import { figures, type Wording } from './wording';

type StrokeDrift = InsightOf<'stroke_drift'>;

const DRIFT = { share: 0.08, strokes: 1 };

/** Up to 1% quicker is no more speed. */
const NO_FASTER = 0.99;

/** The lengths of the first and last third: of the repeats, or of one long swim after its push-off. */
function endsOf(key: Group, { longSwim, lines }: Focus): { first: Length[]; last: Length[] } | null {
    if (key.length >= LEAST_FOR_A_VERDICT && lines.length > 0) {
        const { first, last } = thirds(key);
        return { first: allLengthsOf(lapsOf(first)), last: allLengthsOf(lapsOf(last)) };
    }
    return longSwim?.laps === key[0].laps ? thirds(allLengthsOf(key[0].swum).slice(1)) : null;
}

export function detect({ focus }: CoachFacts): StrokeDrift | null {
    const key = focus.likes[0]?.swims;
    if (!key?.[0].swum[0]?.strokeCount || key[0].stroke === 'mixed') return null;
    const ends = endsOf(key, focus);
    const early = ends && efficiencyOf(ends.first)?.strokesPerLength;
    const late = ends && efficiencyOf(ends.last)?.strokesPerLength;
    if (!early || !late) return null;

    const lengthSec = (lengths: Length[]) => meanBy(lengths, ({ timeSec }) => timeSec);
    const hasDrifted = roundFloatError(late - early - Math.max(DRIFT.strokes, early * DRIFT.share)) >= 0;
    if (!hasDrifted || lengthSec(ends.last) < lengthSec(ends.first) * NO_FASTER) return null;
    const [{ distance, stroke }] = key;
    return { kind: 'stroke_drift', distance, stroke, reps: key.length, early, late, laps: lapsSpanning(key) };
}

export function describe(insight: StrokeDrift): Wording {
    const { distance, reps, laps } = insight;
    const [early, late] = [formatNumber(insight.early, 1), formatNumber(insight.late, 1)];
    return {
        tone: 'work-on',
        chip: `Up ${formatCount(roundTo(insight.late - insight.early, 0), 'stroke')}`,
        text: `Strokes per length rose from ${early} to ${late} in the ${nameSwims(insight, reps)}`,
        headlines: [`${nameSwims(insight, reps)}, with a shorter stroke by the end`],
        sentence: `Your stroke shortened through the ${plural(distance, reps)}, from an average of ${early} strokes a length to ${late}, for no more speed.`,
        meaning:
            'More strokes for the same speed means that each one holds less water, usually from tiredness.',
        figures: figures({ 'Strokes a length, first third': early, 'Strokes a length, last third': late }),
        laps,
    };
}
