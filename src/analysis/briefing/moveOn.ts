/** Chooses which one thing moves on from the set that was swum. */
import { maxBy } from 'es-toolkit/array';
import { mean } from 'es-toolkit/math';
import type { NextStep } from '../../models/briefing';
import type { Alike, Insight, InsightKind, LongSwim } from '../../models/insight';
import { median } from '../../utils/maths';
import { LEARNER_PACE_SEC } from '../insights/fastOnes';
import type { CoachFacts } from '../insights/focus';
import { type Group, paceIn } from '../insights/likeSwims';
import { slips } from '../insights/otherWork';
import { firstOf, isDescent, isEven, isSlower, lastOf } from '../insights/pacing';
import { savedSec } from '../insights/pyramid';
import { gotQuicker } from '../insights/setDescended';
import { PACED_FROM } from '../insights/setPhrases';
import { swungAbout } from '../insights/splitRange';
import { pacePer100 } from '../metrics/totals';
import { workOf } from '../session/blocks';
import {
    again,
    anotherRound,
    further,
    inPieces,
    isAnHourSwim,
    lessRest,
    moreRepeats,
    quicker,
    settleIn,
    type Today,
    todayOf,
} from './moves';
import { leftOutOf } from './subject';

/** Rest this long, and most of the swim's own time, is cut before anything is added. */
const AMPLE_REST = { sec: 45, ofSwim: 0.8 };

const SHORTEST_REST_CUT_SEC = 15;

/** Times further than this from their mean were meant to differ. */
const MEANT = 0.065;

const SLOW_RUNG = { share: 0.02, secPer100: 2 };

function liftSlowRung(facts: CoachFacts): NextStep | null {
    const paced = new Set(facts.focus.ladder);
    const slowest = maxBy(
        facts.focus.groups.filter(([first]) => paced.has(first)),
        paceIn,
    );
    // The longest swim is the slowest by nature, and a slow shortest one was an easy swim.
    const lags =
        slowest &&
        [...paced].some(({ distance }) => distance > slowest[0].distance) &&
        [...paced].some(({ distance }) => distance < slowest[0].distance) &&
        isSlower(paceIn(slowest), paceIn([...paced]), SLOW_RUNG.share);
    return lags ? quicker(todayOf(slowest, facts), 'slow-rung', SLOW_RUNG.secPer100) : null;
}

/** Other swims of the set that slipped while the key ones held. */
function stopSlip(facts: CoachFacts, said: readonly Insight[]): NextStep | undefined {
    const set = said.find((insight) => insight.kind === 'second_set')?.set;
    if (!set || set.lines.length > 0 || !slips(set.key)) return undefined;
    const group = facts.focus.groups.find(([{ laps }]) => laps.first === set.key.laps[0]);
    return group && { ...again(todayOf(group, facts), 'stop-slip'), toldBy: set.key.toldBy };
}

const startedQuickly = (swim: LongSwim | null) => swim !== null && firstOf(swim.splits) < median(swim.splits);

function buildOn(today: Today, kinds: ReadonlySet<InsightKind>, wasHeld: boolean): NextStep {
    const { reps, distance, timeSec } = today.wish;
    const canBeBuilt =
        today.blocks.length === 0 && reps < 3 && distance >= PACED_FROM && !kinds.has('negative_split');
    return (
        lessRest(today, Math.max(AMPLE_REST.sec, timeSec * AMPLE_REST.ofSwim)) ??
        moreRepeats(today) ??
        quicker(today, wasHeld ? 'quicker-after-holding' : 'quicker') ??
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
        const best = insight.kind === 'pr' ? insight.record : insight.kind === 'season_best' && insight.best;
        return best && laps.includes(best.laps.first);
    });
    if (holdsABest || pacing === 'faded-but-last')
        return times.length > 1 ? tighten(today, times) : again(today, 'even-out');
    return again(today, 'start-slower');
}

/** Uneven times may have been asked for, or be other strokes, so the step leaves the quick ones alone. */
function afterUneven(today: Today, { times, stroke, toldBy }: Alike): NextStep {
    const wereMeant =
        !isEven(times, MEANT) && pacePer100(mean(times), today.wish.distance) < LEARNER_PACE_SEC;
    if (stroke === 'mixed' || toldBy === 'stroke' || wereMeant)
        return quicker(today, 'compare') ?? again(today, 'consolidate');
    return tighten(today, times);
}

/** Pacing is put right before anything is added. */
export function moveOn(key: Alike, group: Group, facts: CoachFacts, said: readonly Insight[]): NextStep {
    const kinds = new Set(said.map(({ kind }) => kind));
    const today = todayOf(group, facts);
    today.isAtBest ||= kinds.has('season_best') && group.length > 1 && isEven(key.times);
    const cameBackSlower = said.some((insight) => insight.kind === 'pyramid' && savedSec(insight.pairs) < 0);
    const ladder = said.find((insight) => insight.kind === 'ladder_pace');

    if (kinds.has('comeback')) return settleIn(today);
    if (
        group.length * 2 <= today.wish.reps &&
        leftOutOf(workOf(facts.focus.blocks), facts.swim.pool)?.why === 'doubted'
    )
        return again(today, 'clean-turns');
    if (said.some((insight) => insight.kind === 'split_range' && swungAbout(insight)))
        return again(today, 'even-out');
    if (kinds.has('positive_split') && !startedQuickly(facts.focus.longSwim)) return again(today, 'even-out');
    if (cameBackSlower || kinds.has('pace_drop') || kinds.has('positive_split') || kinds.has('fast_start'))
        return afterFade(today, key, said);

    if (isAnHourSwim(key)) return again(today, 'negative-split');
    const rounds = said.find((insight) => insight.kind === 'round_times');
    if (rounds?.trend === 'slower')
        return { ...again(today, 'start-slower'), roundSec: Math.round(mean(rounds.times)) };
    if (rounds?.isTheStory && rounds.trend !== 'level')
        return {
            ...(quicker(today, 'match-best-round') ?? again(today, 'match-best-round')),
            roundSec: Math.ceil(Math.min(...rounds.times)),
        };

    const mended =
        stopSlip(facts, said) ||
        (kinds.has('long_rests') && lessRest(today)) ||
        (ladder?.trend === 'varied' && liftSlowRung(facts));
    if (mended) return mended;
    if (gotQuicker(key)) {
        const startedSlow = firstOf(key.times) > mean(key.times);
        const reason = isDescent(key)
            ? 'descend-again'
            : startedSlow && facts.focus.ladder.length === 0
              ? 'hold-quicker'
              : 'quicker';
        return quicker(today, reason) ?? again(today, 'consolidate');
    }
    if (key.pacing === 'held-but-one' && lastOf(key.times) === Math.max(...key.times))
        return again(today, 'to-the-end');
    if (key.pacing === 'uneven') return afterUneven(today, key);
    if (key.pacing === 'quick-first') return again(today, 'close-the-gap');
    const pair = said.find((insight) => insight.kind === 'pair');
    if (pair?.trend === 'slower') return quicker(today, 'level-pair') ?? again(today, 'even-out');
    if (pair?.trend === 'quicker' && !isEven(key.times))
        return quicker(today, 'descend-again') ?? again(today, 'consolidate');
    return buildOn(
        today,
        kinds,
        kinds.has('set_held') || rounds?.trend === 'level' || ladder?.trend === 'held',
    );
}
