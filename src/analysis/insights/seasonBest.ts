/** No record, but the main set held the best time at a record distance in this pool in 90 days. */
import { maxBy } from 'es-toolkit/array';
import type { BestTime, InsightOf } from '../../models/insight';
import type { SwumEffort } from '../../models/record';
import { formatSplit } from '../../utils/format';
import { spokenSplit } from '../../utils/words';
import { RECENT_MS } from '../history/history';
import { recordKey } from '../history/records';
import type { CoachFacts } from './focus';
import { lapsSpanning } from './likeSwims';
import { bestTimeOf, nameBestTime } from './personalRecord';
import { nameSwims } from './setPhrases';
import { figures, type Wording } from './wording';

type SeasonBest = InsightOf<'season_best'>;

/** The best of a handful of swims is no news, and nor is a margin inside a watch's error. */
const LEAST = { swims: 6, marginSec: 0.3, distance: 100 };

function asSeasonBest(effort: SwumEffort, { swim, history }: CoachFacts): BestTime | null {
    const key = recordKey(swim.pool, effort);
    const isRecord = effort.timeSec < (history.bests.get(key) ?? Infinity);
    if (isRecord) return null;
    const times: number[] = [];
    for (const { startAt, bestValues } of history.recent) {
        const timeSec = bestValues[key];
        if (timeSec === undefined || startAt < swim.startAt - RECENT_MS) continue;
        if (timeSec < effort.timeSec + LEAST.marginSec) return null;
        times.push(timeSec);
    }
    return times.length < LEAST.swims ? null : bestTimeOf(effort, Math.min(...times));
}

export function detect(facts: CoachFacts): SeasonBest | null {
    const { blocks, key } = facts.focus;
    const { first, last } = lapsSpanning(blocks);
    const aimedAt = facts.efforts.filter(
        ({ distance, stroke, laps }) =>
            laps.first >= first &&
            laps.last <= last &&
            (distance >= LEAST.distance || (distance === key?.distance && stroke === key.stroke)),
    );
    const best = maxBy(
        aimedAt.map((effort) => asSeasonBest(effort, facts)),
        (time) => time?.distance ?? 0,
    );
    return best ? { kind: 'season_best', best } : null;
}

export function describe({ best }: SeasonBest): Wording {
    const text = `Your best ${nameSwims(best)} in 90 days, ${spokenSplit(best.timeSec)}`;
    return {
        tone: 'strength',
        chip: `90-day best ${nameSwims(best)}`,
        text,
        headlines: best.within === null ? [text] : [],
        sentence: `The ${nameBestTime(best)} is your quickest in this pool in 90 days.`,
        meaning: 'A best of the last 90 days says more about your form today than an old record does.',
        figures: figures({
            'This swim': formatSplit(best.timeSec),
            'Next best in 90 days': formatSplit(best.previousSec),
        }),
        laps: best.laps,
    };
}
