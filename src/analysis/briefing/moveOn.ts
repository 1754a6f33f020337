/** Chooses which one thing moves on from the set that was swum. */
import type { NextStep } from '../../models/briefing';
import type { Alike, Insight, InsightKind, LongSwim } from '../../models/insight';
import { maxBy, mean, median } from '../../utils/maths';
import type { CoachFacts } from '../insights/focus';
import { ladderSwims } from '../insights/ladderPace';
import { type Group, paceIn } from '../insights/likeSwims';
import { firstOf, isDescent, isSlower } from '../insights/pacing';
import { savedSec } from '../insights/pyramid';
import { gotQuicker } from '../insights/setDescended';
import { PACED_FROM } from '../insights/setPhrases';
import { again, further, inPieces, lessRest, moreRepeats, quicker, type Today, todayOf } from './moves';

/** Rest this long, and most of the swim's own time, is cut before anything is added. */
const AMPLE_REST = { sec: 45, ofSwim: 0.8 };

const SLOW_RUNG = { share: 0.02, secPer100: 2 };

function liftSlowRung(facts: CoachFacts): NextStep | null {
    const paced = new Set(ladderSwims(facts.focus));
    const slowest = maxBy(
        facts.focus.groups.filter(([first]) => paced.has(first)),
        paceIn,
    );
    const lags = slowest && isSlower(paceIn(slowest), paceIn([...paced]), SLOW_RUNG.share);
    return lags ? quicker(todayOf(slowest, facts), 'slow-rung', SLOW_RUNG.secPer100) : null;
}

const startedQuickly = (swim: LongSwim | null) => swim !== null && firstOf(swim.splits) < median(swim.splits);

function buildOn(today: Today, wasBuilt: boolean): NextStep {
    const { reps, distance, timeSec } = today.wish;
    const canBeBuilt = today.blocks.length === 0 && reps < 3 && distance >= PACED_FROM && !wasBuilt;
    return (
        lessRest(today, Math.max(AMPLE_REST.sec, timeSec * AMPLE_REST.ofSwim)) ??
        moreRepeats(today) ??
        quicker(today, 'quicker') ??
        further(today) ??
        inPieces(today) ??
        lessRest(today) ??
        moreRepeats(today, true) ??
        again(today, canBeBuilt ? 'negative-split' : 'consolidate')
    );
}

/** Pacing is put right before anything is added. */
export function moveOn(key: Alike, group: Group, facts: CoachFacts, said: readonly Insight[]): NextStep {
    const today = todayOf(group, facts);
    const has = (...kinds: InsightKind[]) => said.some(({ kind }) => kinds.includes(kind));
    const cameBackSlower = said.some((insight) => insight.kind === 'pyramid' && savedSec(insight.pairs) < 0);
    const hasSlowRung = said.some((insight) => insight.kind === 'ladder_pace' && insight.trend === 'varied');

    if (has('comeback')) return again(today, 'settle-in');
    if (group.length * 2 <= today.wish.reps && facts.doubts.length > 0) return again(today, 'clean-turns');
    if (has('positive_split') && !startedQuickly(facts.focus.longSwim)) return again(today, 'even-out');
    if (cameBackSlower || has('pace_drop', 'positive_split', 'fast_start'))
        return again(today, 'start-slower');

    const mended = (has('long_rests') && lessRest(today)) || (hasSlowRung && liftSlowRung(facts));
    if (mended) return mended;
    if (gotQuicker(key))
        return (
            quicker(today, isDescent(key) ? 'descend-again' : 'hold-quicker') ?? again(today, 'hold-quicker')
        );
    // Uneven times may have been asked for, so the step leaves the quick ones alone.
    if (key.pacing === 'uneven')
        return again(today, 'tighten', {
            timeSec: Math.floor(mean([mean(key.times), Math.max(...key.times)])),
        });
    return buildOn(today, has('negative_split'));
}
