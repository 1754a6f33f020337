/** The first swim after a fortnight or more away. */
import type { InsightOf } from '../../models/insight';
import { spokenDay } from '../../utils/words';
import type { CoachFacts } from './focus';
import { figures, type Voice, type Wording } from './wording';

type Comeback = InsightOf<'comeback'>;

const DAYS_AWAY = { least: 14, always: 42 };

/** After this long, being back matters more than how the set went. */
export const LONG_AWAY_DAYS = 28;

export function detect({ day, history: { recent } }: CoachFacts): Comeback | null {
    const previous = recent.at(-1);
    if (!previous) return null;
    const days = day - previous.day;
    // For someone who swims once a fortnight, a fortnight is no time away.
    const gapBefore = previous.day - (recent.at(-2) ?? previous).day;
    const isAway = days >= Math.max(DAYS_AWAY.least, Math.min(gapBefore * 1.5, DAYS_AWAY.always));
    return isAway ? { kind: 'comeback', days } : null;
}

function timeAway(days: number): string {
    if (days < LONG_AWAY_DAYS) return `${days} days`;
    if (days >= 730) return `${Math.round(days / 365)} years`;
    return days < 90 ? `${Math.round(days / 7)} weeks` : `${Math.round(days / 30.4)} months`;
}

export function describe({ days }: Comeback, { day }: Voice): Wording {
    const away = timeAway(days);
    const text = `Back in the water after ${away}`;
    return {
        tone: 'strength',
        chip: `Back after ${away}`,
        text,
        headlines: [text],
        sentence: `This was your first logged swim in ${away}, so take these times as a fresh starting point.`,
        meaning:
            'Feel for the water returns within a few swims. Build the distance first, and the speed after.',
        figures: figures({ 'Previous swim': spokenDay(day - days, day), 'Time away': away }),
        laps: null,
    };
}
