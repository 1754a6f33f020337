/** Chooses which one thing moves on from the set that was swum. */
import { maxBy } from 'es-toolkit/array';
import { mean } from 'es-toolkit/math';
import type { NextStep } from '../../models/briefing';
import type { Alike, Insight, InsightKind, LongSwim } from '../../models/insight';
import { median } from '../../utils/maths';
import type { CoachFacts } from '../insights/focus';
import { paceIn, seriesOf } from '../insights/likeSwims';
import { isDescent, isLearnerPace, paced } from '../insights/pacing';
import { bestToldBy } from '../insights/seasonBest';
import { PACED_FROM } from '../insights/setPhrases';
import { swungAbout } from '../insights/splitRange';
import type { Strand } from '../insights/strands';
import { slips } from '../insights/strandWords';
import { firstOf, inGroups, isEven, isOnePace, isSlower, lastOf } from '../insights/times';
import { workOf } from '../session/blocks';
import {
    anotherRound,
    intoRepeats,
    further,
    inPieces,
    isAnHourSwim,
    lessRest,
    moreRepeats,
    quicker,
    settleIn,
} from './moves';
import { setToSwim } from './setsToSwim';
import { leftOutOf } from './subject';
import { again, type Today, todayOf } from './today';

/** Rest this long, and most of the swim's own time, is cut before anything is added. */
const AMPLE_REST = { sec: 45, ofSwim: 0.8 };

/** From a descent's average to its last swim. */
const LEAST_DESCENT = 0.01;

const SHORTEST_REST_CUT_SEC = 15;

/** Times further than this from their mean were meant to differ. */
const MEANT = 0.06;

const SLOW_RUNG = { slower: 0.02, secPer100: 2, ofLongest: 0.4 };

/** Other swims must be this much of the key ones, and nearly as hard, for their slip to set the step. */
const SLIP = { leastWeight: 0.3, easier: 0.06, least: 0.045 };

/** A ladder moves on by its easiest long rung, or by its longest where none lags. */
function liftARung({ rungs = [], swims }: Strand, facts: CoachFacts): NextStep | null {
    const longest = maxBy(rungs, ({ swims }) => swims[0].distance);
    if (!longest) return null;
    const long = rungs.filter(
        ({ swims }) => swims[0].distance >= longest.swims[0].distance * SLOW_RUNG.ofLongest,
    );
    const easiest = maxBy(long, (rung) => rung.ease) ?? longest;
    const lags =
        easiest !== longest &&
        !isOnePace(swims.map((swim) => swim.timeSec / swim.distance)) &&
        swims.every(
            (swim) =>
                easiest.swims.includes(swim) ||
                isSlower(paceIn(easiest.swims), paceIn([swim]), SLOW_RUNG.slower),
        );
    return lags
        ? quicker(todayOf(easiest, facts), 'slow-rung', SLOW_RUNG.secPer100)
        : quicker(todayOf(longest, facts), 'one-rung');
}

/** Other swims of the set that slipped while the key ones held. */
function stopSlip(facts: CoachFacts): NextStep | null {
    const [lead, next] = facts.focus.strands;
    if (
        !lead ||
        !next ||
        next.rungs ||
        next.toldBy === 'steady' ||
        next.weight < lead.weight * SLIP.leastWeight ||
        next.ease - lead.ease > SLIP.easier
    )
        return null;
    const series = seriesOf(next.swims, next.toldBy);
    return series.stroke !== 'mixed' &&
        isSlower(lastOf(series.times), firstOf(series.times) + 1, SLIP.least) &&
        slips(paced(series))
        ? again(todayOf(next, facts), 'stop-slip')
        : null;
}

/** The same finish from a quicker start. */
function descendAgain(today: Today, { times, groups = [times.length] }: Alike): NextStep {
    const step = quicker({ ...today, isAtBest: false }, 'descend-again') ?? again(today, 'consolidate');
    const { targetSec, zone } = setToSwim(
        {
            ...today.wish,
            reps: 1,
            timeSec: mean(
                inGroups(times, groups)
                    .filter(({ length }) => length > 2)
                    .map(lastOf),
            ),
            feel: 3,
        },
        today.facts,
    );
    if (isSlower(step.key.targetSec ?? 0, targetSec ?? Infinity, LEAST_DESCENT))
        step.finish = { targetSec, zone };
    else if (step.reason === 'descend-again') step.reason = 'hold-quicker';
    return step;
}

const startedQuickly = (swim: LongSwim) => firstOf(swim.splits) < median(swim.splits);

function buildOn(today: Today, kinds: readonly InsightKind[]): NextStep {
    const { reps, distance, timeSec } = today.wish;
    const canBeBuilt =
        today.blocks.length === 0 && reps < 3 && distance >= PACED_FROM && !kinds.includes('negative_split');
    return (
        lessRest(today, Math.max(AMPLE_REST.sec, timeSec * AMPLE_REST.ofSwim)) ??
        moreRepeats(today) ??
        quicker(today, kinds.includes('set_held') ? 'quicker-after-holding' : 'quicker') ??
        further(today) ??
        inPieces(today) ??
        lessRest(today) ??
        moreRepeats(today, true) ??
        anotherRound(today) ??
        lessRest(today, SHORTEST_REST_CUT_SEC) ??
        again(today, canBeBuilt ? 'negative-split' : 'consolidate')
    );
}

const tighten = (today: Today, times: readonly number[]) =>
    again(today, 'tighten', { timeSec: Math.floor(mean([mean(times), Math.max(...times)])) });

/** A quick start that set a best was no mistake. */
function afterFade(
    today: Today,
    { times, laps, distance, pacing }: Alike,
    said: readonly Insight[],
): NextStep {
    const holdsABest = said.some((insight) => {
        if (insight.kind === 'long_best' || insight.kind === 'reference_improved')
            return insight.distance === distance;
        const best = bestToldBy(insight);
        return best && laps.includes(best.laps.first);
    });
    if (holdsABest || pacing === 'dipped')
        return times.length > 1 ? tighten(today, times) : again(today, 'even-out');
    return again(today, pacing === 'quick-first' ? 'close-the-gap' : 'start-slower');
}

/** Uneven times may have been asked for, or be other strokes, so the step leaves the quick ones alone. */
function afterUneven(today: Today, { times, stroke, distance }: Alike): NextStep {
    const wereMeant = !isEven(times, MEANT) && !isLearnerPace(times, distance);
    return stroke === 'mixed' || wereMeant
        ? (quicker(today, 'compare') ?? again(today, 'consolidate'))
        : tighten(today, times);
}

/** Pacing is put right before anything is added. */
export function moveOn(key: Alike, like: Strand, facts: CoachFacts, said: readonly Insight[]): NextStep {
    const kinds = said.map(({ kind }) => kind);
    const today = todayOf(like, facts);
    today.isAtBest ||=
        said.some((insight) => insight.kind === 'season_best' && insight.best.distance === key.distance) &&
        isEven(key.times);

    if (kinds.includes('comeback')) return settleIn(today);
    if (
        key.times.length * 2 <= today.wish.reps &&
        leftOutOf(workOf(facts.focus.blocks), facts.swim.pool)?.why === 'doubted'
    )
        return again(today, 'clean-turns');
    if (isAnHourSwim(key)) return inPieces(today) ?? again(today, 'negative-split');
    for (const insight of said) {
        const { kind } = insight;
        if (
            kind === 'split_range'
                ? swungAbout(insight)
                : kind === 'positive_split' && !startedQuickly(insight.swim)
        )
            return again(today, 'even-out');
        if (
            kind === 'pace_drop' ||
            kind === 'positive_split' ||
            kind === 'fast_start' ||
            (kind === 'second_time' && insight.trend === 'slower')
        )
            return afterFade(today, key, said);
        if (kind === 'round_times' && insight.trend === 'slower')
            return { ...again(today, 'start-slower'), roundSec: Math.round(mean(insight.times)) };
        if (kind === 'round_times' && insight.trend === 'quicker')
            return {
                ...(quicker(today, 'match-best-round') ?? again(today, 'match-best-round')),
                roundSec: Math.ceil(Math.min(...insight.times)),
            };
        if (kind === 'pair' && insight.trend === 'slower') return again(today, 'level-pair');
        if (kind === 'pair' && !isEven(key.times))
            return quicker(today, 'hold-quicker') ?? again(today, 'consolidate');
    }

    const isAlone =
        key.times.length === 1 && !facts.focus.strands[0]?.rungs && key.distance < facts.distance / 2;
    if (
        isAlone &&
        ((today.isAtBest && today.blocks.length !== 1) || (today.isPart && today.blocks.length === 0))
    )
        return intoRepeats(today);
    if (kinds.includes('stroke_mix') && !kinds.includes('set_descended')) return buildOn(today, kinds);
    const mended =
        stopSlip(facts) ??
        (kinds.includes('long_rests') ? lessRest(today) : null) ??
        liftARung(facts.focus.strands[0] ?? like, facts);
    if (mended) return mended;
    const { pacing, times } = key;
    if (isDescent(key) || (pacing === 'quickened' && !key.groups && lastOf(times) === Math.min(...times)))
        return descendAgain(today, key);
    if (pacing === 'quickened') return quicker(today, 'hold-quicker') ?? again(today, 'consolidate');
    if (pacing === 'fast-last') {
        const steady = {
            ...today,
            wish: { ...today.wish, timeSec: mean(times.slice(0, -1)) },
            isAtBest: false,
        };
        return quicker(steady, 'more-in-hand') ?? again(today, 'consolidate');
    }
    if (pacing === 'held-but-one' && firstOf(times) < Math.max(...times))
        return again(today, lastOf(times) === Math.max(...times) ? 'to-the-end' : 'even-out');
    if (pacing === 'uneven') return afterUneven(today, key);
    if (pacing === 'quick-first') return afterFade(today, key, said);
    return buildOn(today, kinds);
}
