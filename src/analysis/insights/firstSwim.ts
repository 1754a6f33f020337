/** There is no earlier swim in the log. */
import type { InsightOf } from '../../models/insight';
import { formatDistance } from '../../utils/format';
import { distanceOf } from '../metrics/totals';
import type { CoachFacts } from './focus';
import { figures, type Voice, type Wording } from './wording';

type FirstSwim = InsightOf<'first_swim'>;

export function detect({ swim, history, focus, doubts }: CoachFacts): FirstSwim | null {
    const isAMark = focus.key !== null || doubts.length === 0;
    return history.recent.length === 0 && isAMark ? { kind: 'first_swim', distance: distanceOf(swim) } : null;
}

export function describe({ distance }: FirstSwim, { pool }: Voice): Wording {
    return {
        tone: 'strength',
        chip: 'First swim',
        text: 'The first swim in your log',
        headlines: [],
        sentence: 'As your first logged swim, it gives you a mark to build on.',
        meaning: 'Later swims are held against this one. Swim the same set again to see what changes.',
        figures: figures({ 'Distance as recorded': formatDistance(distance, pool.unit) }),
        laps: null,
    };
}
