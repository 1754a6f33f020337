/** The first swim after a fortnight or more away. */
import { DAY_MS } from '../../utils/dates';
import { spokenDate } from '../../utils/words';
import { figures, type InsightRule } from './finding';

const LEAST_DAYS_AWAY = 14;
const ALWAYS_AWAY_DAYS = 42;

function timeAway(days: number): string {
    if (days < 28) return `${days} days`;
    if (days >= 730) return `${Math.round(days / 365)} years`;
    return days < 90 ? `${Math.round(days / 7)} weeks` : `${Math.round(days / 30.4)} months`;
}

export const comeback: InsightRule = ({ swim, history }) => {
    const previous = history.recent.at(-1);
    const days = previous ? Math.round((swim.startAt - previous.startAt) / DAY_MS) : 0;
    const daysBefore = previous
        ? (previous.startAt - (history.recent.at(-2) ?? previous).startAt) / DAY_MS
        : 0;
    // For someone who swims once a fortnight, a fortnight is no time away.
    if (!previous || days < Math.max(LEAST_DAYS_AWAY, Math.min(daysBefore * 1.5, ALWAYS_AWAY_DAYS)))
        return null;

    const away = timeAway(days);
    return {
        kind: 'comeback',
        tone: 'strength',
        weight: 55 + Math.min(days / 2, 30),
        chip: `Back after ${away}`,
        text: `Back in the water after ${away}`,
        figures: figures({ 'Previous swim': spokenDate(previous.startAt, swim.startAt), 'Time away': away }),
        headlines: [`Back in the water after ${away}`, `Your first swim in ${away}`],
        sentences: [
            `This is your first logged swim in ${away}, and getting back in is what counts today.`,
            `You are back after ${away} with nothing logged, so take today’s times as a fresh starting point.`,
        ],
        advice: ['steady', 'drill'],
    };
};
