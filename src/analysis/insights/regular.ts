/** The swimmer keeps turning up, which is the news in a swim with no times. */
import type { InsightOf } from '../../models/insight';
import { capitalised, inWords } from '../../utils/words';
import type { CoachFacts } from './focus';
import { figures, type Wording } from './wording';

type Regular = InsightOf<'regular'>;

const WEEKS = 4;
const LEAST_SWIMS = 6;

export function detect({ day, history, focus }: CoachFacts): Regular | null {
    if (focus.key) return null;
    const weeksAgo = history.recent
        .filter((earlier) => day - earlier.day < WEEKS * 7)
        .map((earlier) => Math.max(0, Math.floor((day - earlier.day) / 7)));
    const swims = weeksAgo.length + 1;
    const isEveryWeek = new Set([0, ...weeksAgo]).size === WEEKS;
    return isEveryWeek && swims >= LEAST_SWIMS ? { kind: 'regular', swims, weeks: WEEKS } : null;
}

export function describe({ swims, weeks }: Regular): Wording {
    const count = `${inWords(swims)} swims in ${inWords(weeks)} weeks`;
    return {
        tone: 'strength',
        chip: 'Swimming regularly',
        text: capitalised(count),
        headlines: [],
        sentence: `You are training regularly, with ${count}.`,
        meaning: 'Swimming every week does more for you than any one session can.',
        figures: figures({ [`Swims in the last ${weeks * 7} days`]: String(swims) }),
        laps: null,
    };
}
