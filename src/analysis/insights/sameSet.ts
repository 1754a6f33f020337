/** The main set against the last time that it was the main set in this pool. */
import type { InsightOf, SetResult } from '../../models/insight';
import { formatClock, formatNumber, formatSplit } from '../../utils/format';
import { roundTo } from '../../utils/maths';
import { capitalised, spokenDay, spokenGap, spokenTime } from '../../utils/words';
import { heartRateOf, lapsOf, workOf, distanceIn } from '../session/blocks';
import { shortNameOfSet } from '../session/notation';
import type { CoachFacts } from './focus';
import { paceIn, usualRestAfter } from './likeSwims';
import { figures, type Voice, type Wording } from './wording';

type SameSet = InsightOf<'same_set'>;

/** The mix of strokes may differ on another day, so most of the work must be trusted, and in one. */
const LEAST_SHARE_KNOWN = 0.75;

/** A wider gap than this was swum with another aim, and is no change in form. */
const WIDEST_GAP = 0.08;

/** Beating an old time in a set is news at any date. Falling short of one from another year is not. */
const NEWS_FOR_DAYS = 365;

const NO_CHANGE = { paceSec: 0.7, restSec: 5, heartRate: 3 };

export function resultOf({ focus }: CoachFacts): SetResult | null {
    const { blocks: main, work, key, likes } = focus;
    if (!key || key.stroke === 'mixed' || focus.scope !== 'main') return null;
    const known = distanceIn(likes.filter(({ swims }) => swims[0].stroke === key.stroke));
    if (known < distanceIn(workOf(main)) * LEAST_SHARE_KNOWN) return null;
    const fast =
        key.toldBy === 'speed' && likes.every(({ swims }) => swims[0].distance === key.distance)
            ? likes[0]?.swims
            : undefined;
    return {
        paceSec: paceIn(fast ?? work),
        restSec: usualRestAfter(work, main),
        heartRate: work.some(({ swum }) => swum[0]?.heartRate) ? heartRateOf(lapsOf(work)) : null,
        ...(fast && { isOfFastOnes: true }),
    };
}

export function detect(facts: CoachFacts): SameSet | null {
    const { focus, lastTime, day } = facts;
    const then = lastTime?.notes.mainSet;
    const now = then && resultOf(facts);
    if (
        !now ||
        lastTime.day === day ||
        now.isOfFastOnes !== then.isOfFastOnes ||
        Math.abs(now.paceSec / then.paceSec - 1) > WIDEST_GAP
    )
        return null;
    const isQuicker = now.paceSec <= then.paceSec - NO_CHANGE.paceSec;
    if ((!isQuicker || focus.work.length === 1) && day - lastTime.day > NEWS_FOR_DAYS) return null;
    return { kind: 'same_set', lines: focus.lines, now, then, day: lastTime.day };
}

/** What else differed, since a pace means little without its cost. */
function atWhatCost({ now, then }: SameSet): string {
    const moreRest = now.restSec !== null && then.restSec !== null ? now.restSec - then.restSec : 0;
    if (Math.abs(moreRest) >= NO_CHANGE.restSec)
        return `, on ${spokenTime(Math.abs(moreRest))} ${moreRest > 0 ? 'more' : 'less'} rest`;
    if (now.heartRate === null || then.heartRate === null) return '';
    const beats = Math.round(now.heartRate) - Math.round(then.heartRate);
    return Math.abs(beats) < NO_CHANGE.heartRate
        ? ', at much the same heart rate'
        : `, with your heart rate ${Math.abs(beats)} beats ${beats > 0 ? 'higher' : 'lower'}`;
}

function nowAndThen(now: number | null, then: number | null, format: (value: number) => string) {
    return now === null || then === null ? null : `${format(now)}, was ${format(then)}`;
}

export function describe(insight: SameSet, voice: Voice): Wording {
    const { lines, now, then } = insight;
    const savedSec = roundTo(roundTo(then.paceSec, 1) - roundTo(now.paceSec, 1), 1);
    const isLevel = Math.abs(savedSec) < NO_CHANGE.paceSec;
    const way = savedSec > 0 ? 'quicker' : 'slower';
    const change = isLevel ? 'level with' : `${spokenGap(savedSec)} per 100 ${way} than`;
    const date = spokenDay(insight.day, voice.day);
    const name = capitalised(shortNameOfSet(lines));
    const tone = isLevel ? 'note' : savedSec > 0 ? 'strength' : 'work-on';
    const rest = nowAndThen(now.restSec, then.restSec, formatClock);
    const heartRate = nowAndThen(now.heartRate, then.heartRate, formatNumber);
    return {
        tone,
        chip: `Same set, ${isLevel ? 'level' : way}`,
        text: `${name}, ${change} ${isLevel ? '' : 'on '}${date}`,
        headlines:
            tone === 'strength' && voice.day - insight.day <= NEWS_FOR_DAYS
                ? [`${name}, quicker than last time`]
                : [],
        sentence: `Your average${now.isOfFastOnes ? ' on the fast ones' : ''} was ${change} the same set on ${date}${atWhatCost(insight)}.`,
        meaning:
            'The same set in the same pool is the fairest measure of form, though one day proves little.',
        figures: figures({
            'Last time': date,
            [`Per 100 ${voice.pool.unit}`]: `${formatSplit(now.paceSec)}, was ${formatSplit(then.paceSec)}`,
            ...(rest && { 'Usual rest': rest }),
            ...(heartRate && { 'Heart rate': heartRate }),
        }),
        laps: null,
    };
}
