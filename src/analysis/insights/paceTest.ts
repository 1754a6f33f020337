/** A 400 and a 200 swum as a test, and the threshold pace that they give. */
import type { InsightOf } from '../../models/insight';
import { formatClock, formatPace, formatSplit } from '../../utils/format';
import { roundFloatError } from '../../utils/maths';
import { spokenSplit } from '../../utils/words';
import { paceFromTimeTrials } from '../history/referencePace';
import { testOf } from '../session/blocks';
import type { CoachFacts } from './focus';
import { isTelling, lapsSpanning } from './likeSwims';
import { per100 } from './setPhrases';
import { figures, type Voice, type Wording } from './wording';

type PaceTest = InsightOf<'test'>;

export function detect({ focus: { blocks } }: CoachFacts): PaceTest | null {
    const test = testOf(blocks);
    if (!test || !isTelling(test.long) || !isTelling(test.short)) return null;
    const [longSec, shortSec] = [roundFloatError(test.long.timeSec), roundFloatError(test.short.timeSec)];
    const { secPer100, problem } = paceFromTimeTrials(longSec, shortSec);
    const paceSec = problem ? null : roundFloatError(secPer100);
    return { kind: 'test', stroke: test.long.stroke, longSec, shortSec, paceSec, laps: lapsSpanning(blocks) };
}

export function describe({ longSec, shortSec, paceSec, laps }: PaceTest, { pool }: Voice): Wording {
    const text = `A 400 and 200 test${paceSec === null ? '' : `: threshold pace ${per100(paceSec)}`}`;
    const result =
        paceSec === null
            ? 'They give no threshold pace, as the 200 must be the quicker per 100.'
            : `Half the gap between them, ${per100(paceSec)}, is your threshold pace.`;
    return {
        tone: paceSec === null ? 'note' : 'strength',
        chip: paceSec === null ? '400 and 200 test' : `Test pace ${formatClock(paceSec)}`,
        text,
        headlines: [text],
        sentence: `You tested yourself with a 400 in ${spokenSplit(longSec)} and a 200 in ${spokenSplit(shortSec)}. ${result}`,
        meaning:
            'This is about the pace that you could hold for 1,500. Test again in six weeks to see it move.',
        figures: figures({
            'The 400': formatSplit(longSec),
            'The 200': formatSplit(shortSec),
            ...(paceSec !== null && { 'Threshold pace': formatPace(paceSec, pool.unit) }),
        }),
        laps,
    };
}
