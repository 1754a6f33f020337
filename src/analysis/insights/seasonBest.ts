/** No record, but the main set held the best time at a record distance in this pool in 90 days. */
import type { InsightOf } from '../../models/insight';
import type { SwumEffort } from '../../models/record';
import { formatSplit } from '../../utils/format';
import { maxBy } from '../../utils/maths';
import { spokenSplit } from '../../utils/words';
import { RECENT_MS, swimsSince } from '../history/history';
import { recordKey } from '../history/records';
import type { CoachFacts } from './focus';
import { lapsSpanning } from './likeSwims';
import { bestTimeOf, nameBestTime } from './personalRecord';
import { nameSwims } from './setPhrases';
import { figures, type Wording } from './wording';

type SeasonBest = InsightOf<'season_best'>;

/** The best of a handful of swims is no news, and nor is a margin inside a watch's error. */
const LEAST = { swims: 6, marginSec: 0.3, distance: 100 };

export function detect({ swim, history, efforts, records, focus }: CoachFacts): SeasonBest | null {
    const season = swimsSince(history.recent, swim.startAt - RECENT_MS);
    const { first, last } = lapsSpanning(focus.blocks);
    const isAimedAt = ({ distance, laps }: SwumEffort) =>
        laps.first >= first &&
        laps.last <= last &&
        (distance >= LEAST.distance || distance === focus.key?.distance);
    const bests = efforts.filter(isAimedAt).flatMap((effort) => {
        const key = recordKey(swim.pool, effort);
        const isMatched = season.some(
            ({ bestValues }) => (bestValues[key] ?? Infinity) < effort.timeSec + LEAST.marginSec,
        );
        if (isMatched) return [];
        const times = season.flatMap(({ bestValues }) => bestValues[key] ?? []);
        const isRecord = records.some((record) => recordKey(swim.pool, record) === key);
        return times.length < LEAST.swims || isRecord ? [] : bestTimeOf(effort, Math.min(...times));
    });
    const best = maxBy(bests, ({ distance }) => distance);
    return best ? { kind: 'season_best', best } : null;
}

export function describe({ best }: SeasonBest): Wording {
    const text = `Your best ${nameSwims(best)} in 90 days, ${spokenSplit(best.timeSec)}`;
    return {
        tone: 'strength',
        chip: `90-day best ${nameSwims(best)}`,
        text,
        headlines: [],
        sentence: `The ${nameBestTime(best)} is your quickest in this pool in 90 days.`,
        meaning: 'A best of the last 90 days says more about your form today than an old record does.',
        figures: figures({
            'This swim': formatSplit(best.timeSec),
            'Next best in 90 days': formatSplit(best.previousSec),
        }),
        laps: best.laps,
    };
}
