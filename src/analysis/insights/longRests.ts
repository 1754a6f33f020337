/** Much of the session was spent at the wall, and not to recover from sprints. */
import { formatMinutes, formatPercent } from '../../utils/format';
import { median, sumBy } from '../../utils/maths';
import { spokenTime } from '../../utils/words';
import { lapPaceSecPer100M, movingSecOf } from '../metrics/totals';
import { figures, type InsightRule } from './finding';

const LONG = { share: 1 / 3, leastRests: 3, leastSec: 180 };

/** A lap this much quicker than the swim's median pace has earned a long rest. */
const SPRINT = 0.9;

export const longRests: InsightRule = ({ laps, swim: { pool }, medianPaces, reference }) => {
    const rested = laps.slice(0, -1).filter((lap) => lap.restSec);
    const restSecOf = (some: typeof rested) => sumBy(some, (lap) => lap.restSec ?? 0);
    const unearned = rested.filter((lap) => {
        const hardPace = Math.max(
            (medianPaces[lap.stroke] ?? 0) * SPRINT,
            (reference?.secPer100M ?? 0) * 0.95,
        );
        return lapPaceSecPer100M(lap, pool) >= hardPace;
    });
    const restSec = restSecOf(rested);
    const movingSec = movingSecOf(laps);
    const isLong = restSecOf(unearned) >= Math.max(LONG.leastSec, (restSec + movingSec) * LONG.share);
    // Someone who can't yet swim two lengths together needs their rests.
    if (unearned.length < LONG.leastRests || !isLong || laps.every((lap) => lap.lengthCount === 1))
        return null;

    const share = formatPercent(restSec / (restSec + movingSec));
    const usual = spokenTime(median(rested.map((lap) => lap.restSec ?? 0)));
    return {
        kind: 'long_rests',
        tone: 'work-on',
        weight: 52,
        chip: `${share} resting`,
        text: `Rests took ${share} of the session`,
        figures: figures({
            Resting: formatMinutes(restSec),
            Swimming: formatMinutes(movingSec),
            'Usual rest': usual,
        }),
        headlines: ['A lot of this session was spent at the wall', `Rests took ${share} of your pool time`],
        sentences: [
            `Rests added up to ${formatMinutes(restSec)}, ${share} of the session, so there is room to swim more in the same time.`,
            `You spent ${formatMinutes(restSec)} at the wall and ${formatMinutes(movingSec)} swimming; shorter rests would build more endurance.`,
        ],
        advice: ['steady'],
    };
};
