/** No record, but the day's work held the best time at a record distance in this pool in 90 days. */
import { maxBy } from 'es-toolkit/array';
import type { BestTime, Insight, InsightOf } from '../../models/insight';
import type { SwumEffort } from '../../models/record';
import type { LapRange } from '../../models/session';
import type { Summary } from '../../models/summary';
import { formatSplit } from '../../utils/format';
import { spokenSplit } from '../../utils/words';
import { RECENT_MS, swimsSince } from '../history/history';
import { recordKey } from '../history/records';
import type { CoachFacts } from './focus';
import { lapsSpanning } from './likeSwims';
import { bestTimeOf, nameBestTime } from './personalRecord';
import { nameSwims } from './setPhrases';
import type { Strand } from './strands';
import { figures, type Wording } from './wording';

type SeasonBest = InsightOf<'season_best'>;

/** The best of a handful of swims is no news, and nor is a margin inside a watch's error. */
const LEAST = { swims: 6, marginSec: 0.3, distance: 100 };

const FAR_OFF_THE_RECORD = 1.09;

function asSeasonBest(
    effort: SwumEffort,
    lately: readonly Summary[],
    { swim, history }: CoachFacts,
): BestTime | null {
    const key = recordKey(swim.pool, effort);
    const recordSec = history.bests.get(key) ?? Infinity;
    if (effort.timeSec < recordSec || effort.timeSec > recordSec * FAR_OFF_THE_RECORD) return null;
    const toBeatSec = effort.timeSec + LEAST.marginSec;
    if (lately.some(({ bestValues }) => (bestValues[key] ?? Infinity) < toBeatSec)) return null;
    const times = lately.flatMap(({ bestValues }) => bestValues[key] ?? []);
    return times.length < LEAST.swims ? null : bestTimeOf(effort, Math.min(...times));
}

/** The record or the 90-day best that an insight announces. */
export function bestToldBy(insight: Insight) {
    if (insight.kind === 'pr') return insight.record;
    return insight.kind === 'season_best' ? insight.best : null;
}

/** One swim that a record's or a 90-day best's own sentence gives. */
export function isToldAsABest({ swims }: Strand, found: readonly Insight[]): boolean {
    return (
        swims.length === 1 &&
        found.some((insight) => {
            const best = bestToldBy(insight);
            return best && best.within === null && best.laps.first === swims[0].laps.first;
        })
    );
}

const isWork = ({ first }: LapRange, { focus }: CoachFacts) =>
    focus.otherSets.some(({ likes }) =>
        likes.some(
            ({ swims, ease }) =>
                ease <= (focus.likes[0]?.ease ?? ease) && swims.some(({ laps }) => laps.first === first),
        ),
    );

export function detect(facts: CoachFacts): SeasonBest | null {
    const { blocks, key } = facts.focus;
    const { first, last } = lapsSpanning(blocks);
    const aimedAt = facts.efforts.filter(({ distance, stroke, laps, within }) =>
        laps.first >= first && laps.last <= last
            ? distance >= LEAST.distance || (distance === key?.distance && stroke === key.stroke)
            : distance >= LEAST.distance && within === null && isWork(laps, facts),
    );
    if (aimedAt.length === 0) return null;
    const lately = swimsSince(facts.history.recent, facts.swim.startAt - RECENT_MS);
    const best = maxBy(
        aimedAt.map((effort) => asSeasonBest(effort, lately, facts)),
        (time) => time?.distance ?? 0,
    );
    // A quicker one that the watch gave another stroke would give it the lie.
    return best &&
        (best.distance !== key?.distance ||
            best.stroke !== key.stroke ||
            best.timeSec <= Math.min(...key.times))
        ? { kind: 'season_best', best }
        : null;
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
