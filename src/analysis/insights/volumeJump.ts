/** The last seven days held half as much again as a usual week. */
import { DAY_MS } from '../../utils/dates';
import { formatMetresIn, formatPercent } from '../../utils/format';
import { mean, sumBy } from '../../utils/maths';
import { metresOf } from '../metrics/totals';
import { figures, type InsightRule } from './finding';

const WEEK_MS = 7 * DAY_MS;
const JUMP = 0.5;

/** Of the four weeks before, this many must have a swim for there to be a usual week. */
const LEAST_ACTIVE_WEEKS = 3;

export const volumeJump: InsightRule = ({ swim, history, profile }) => {
    const [earlierThisWeek = 0, ...weeksBefore] = [0, 1, 2, 3, 4].map((weeksAgo) =>
        sumBy(history.recent, ({ startAt, metres }) => {
            // Half a day's grace, so that last Monday evening's swim isn't in this Monday morning's week.
            const age = swim.startAt - startAt + DAY_MS / 2;
            return Math.floor(age / WEEK_MS) === weeksAgo ? metres : 0;
        }),
    );
    const activeWeeks = weeksBefore.filter(Boolean);
    const weekMetres = earlierThisWeek + metresOf(swim);
    const rise = weekMetres / mean(activeWeeks) - 1;
    if (activeWeeks.length < LEAST_ACTIVE_WEEKS || rise < JUMP || weekMetres <= Math.max(...activeWeeks))
        return null;

    const week = formatMetresIn(weekMetres, profile.unit);
    const usual = formatMetresIn(mean(activeWeeks), profile.unit);
    const percent = formatPercent(rise);
    return {
        kind: 'volume_jump',
        tone: 'work-on',
        weight: 50 + Math.min(rise * 10, 12),
        chip: `Volume up ${percent}`,
        text: `${week} in seven days, ${percent} above your usual week`,
        figures: figures({ 'Last seven days': week, 'Usual week': usual }),
        headlines: ['A big week, well above your usual', `Your weekly distance is up ${percent}`],
        sentences: [
            `You have swum ${week} in seven days against a usual ${usual}, a jump that needs some recovery.`,
            `The last seven days add up to ${week}, ${percent} more than your usual week.`,
        ],
        advice: ['easy'],
    };
};
