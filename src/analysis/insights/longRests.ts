/** Steady swims had rests that were long beside them. Sprints and a beginner's 50s have earned theirs. */
import type { InsightOf } from '../../models/insight';
import { formatClock } from '../../utils/format';
import { median } from '../../utils/maths';
import { spokenTime } from '../../utils/words';
import { workOf } from '../session/blocks';
import type { CoachFacts } from './focus';
import { isTelling, lapsSpanning, paceIn, restsAfter } from './likeSwims';
import { figures, type Wording } from './wording';

type LongRests = InsightOf<'long_rests'>;

/** The usual rest is a median, so that one break doesn't make a session of long rests. */
const LONG = { leastRests: 3, leastSec: 90, ofSwimTime: 0.6, leastDistance: 100 };

/** Work this much quicker than the whole session was hard. */
const HARD = 0.95;

export function detect({
    focus: { work, blocks },
    blocks: all,
    session: { kind },
}: CoachFacts): LongRests | null {
    const rests = restsAfter(work, blocks);
    if (rests.length < LONG.leastRests || kind === 'sprint' || kind === 'test') return null;
    const [restSec, swimSec] = [median(rests), median(work.map(({ timeSec }) => timeSec))];
    const isLong =
        restSec >= Math.max(LONG.leastSec, swimSec * LONG.ofSwimTime) &&
        median(work.map(({ distance }) => distance)) >= LONG.leastDistance &&
        paceIn(work) > paceIn(workOf(all).filter(isTelling)) * HARD;
    return isLong ? { kind: 'long_rests', restSec, swimSec, laps: lapsSpanning(blocks) } : null;
}

export function describe({ restSec, swimSec, laps }: LongRests): Wording {
    return {
        tone: 'work-on',
        chip: 'Long rests',
        text: `A typical rest of ${spokenTime(restSec)} between swims`,
        headlines: [],
        sentence: `Your typical rest was ${spokenTime(restSec)}, and trimming it is the simplest way to build endurance.`,
        meaning:
            'Long rests suit speed work. Endurance grows when you start again before you are fully fresh.',
        figures: figures({ 'Typical rest': formatClock(restSec), 'Typical swim': formatClock(swimSec) }),
        laps,
    };
}
