/** Every insight's rule, in order of how much its finding matters. */
import type { Insight, InsightKind, InsightOf } from '../../models/insight';
import * as aboveUsual from './aboveUsual';
import * as againstPlan from './againstPlan';
import * as bestSwims from './bestSwims';
import * as comeback from './comeback';
import * as fastStart from './fastStart';
import * as firstSwim from './firstSwim';
import { type CoachFacts, isTooLittle } from './focus';
import * as ladderPace from './ladderPace';
import * as longBest from './longBest';
import * as longestSwim from './longestSwim';
import * as longRests from './longRests';
import * as negativeSplit from './negativeSplit';
import * as otherSets from './otherSets';
import * as paceDrop from './paceDrop';
import * as paceTest from './paceTest';
import * as pair from './pair';
import * as personalRecord from './personalRecord';
import * as positiveSplit from './positiveSplit';
import * as referenceImproved from './referenceImproved';
import * as regular from './regular';
import * as roundTimes from './roundTimes';
import * as sameDistance from './sameDistance';
import * as sameSet from './sameSet';
import * as seasonBest from './seasonBest';
import * as secondTime from './secondTime';
import * as setDescended from './setDescended';
import * as setHeld from './setHeld';
import * as setUneven from './setUneven';
import * as soundLengths from './soundLengths';
import * as splitRange from './splitRange';
import * as standout from './standout';
import * as strokeDrift from './strokeDrift';
import * as strokeMix from './strokeMix';
import * as swolfBest from './swolfBest';
import * as techniqueDay from './techniqueDay';
import * as volumeJump from './volumeJump';
import type { Voice, Wording } from './wording';
import * as zoneHeavy from './zoneHeavy';

interface Rule<Fact extends Insight> {
    /** `found` are the findings of the rules before it. */
    detect(facts: CoachFacts, found: readonly Insight[]): Fact | null;
    describe(insight: Fact, voice: Voice): Wording;
}

const RULES: { [Kind in InsightKind]: Rule<InsightOf<Kind>> } = {
    test: paceTest,
    pr: personalRecord,
    against_plan: againstPlan,
    season_best: seasonBest,
    second_time: secondTime,
    set_descended: setDescended,
    pace_drop: paceDrop,
    round_times: roundTimes,
    stroke_mix: strokeMix,
    set_held: setHeld,
    ladder_pace: ladderPace,
    pair,
    standout,
    set_uneven: setUneven,
    negative_split: negativeSplit,
    positive_split: positiveSplit,
    fast_start: fastStart,
    split_range: splitRange,
    sound_lengths: soundLengths,
    stroke_drift: strokeDrift,
    volume_jump: volumeJump,
    best_swims: bestSwims,
    comeback,
    other_sets: otherSets,
    same_set: sameSet,
    same_distance: sameDistance,
    long_best: longBest,
    long_rests: longRests,
    longest_swim: longestSwim,
    reference_improved: referenceImproved,
    technique_day: techniqueDay,
    swolf_best: swolfBest,
    zone_heavy: zoneHeavy,
    above_usual: aboveUsual,
    regular,
    first_swim: firstSwim,
};

/** Each of these quotes the times of the key swims. */
export const ABOUT_THE_KEY_SWIMS: ReadonlySet<InsightKind> = new Set([
    'set_descended',
    'pace_drop',
    'set_held',
    'set_uneven',
    'pair',
    'stroke_mix',
    'standout',
    'second_time',
    'ladder_pace',
] as const);

const ABOUT_ONE_LONG_SWIM = ['negative_split', 'positive_split', 'fast_start', 'split_range'] as const;

/** How the main set went. These follow straight on from its name, and an easy day has none of them. */
export const ABOUT_THE_SET: ReadonlySet<InsightKind> = new Set([
    ...ABOUT_THE_KEY_SWIMS,
    ...ABOUT_ONE_LONG_SWIM,
    'round_times',
    'sound_lengths',
    'stroke_drift',
    'same_set',
    'same_distance',
    'long_rests',
] as const);

/** True of many swims, so they are said only for want of another strength. */
export const STANDBY: ReadonlySet<InsightKind> = new Set(['above_usual', 'regular', 'first_swim'] as const);

const INSIGHTS_COVERED = 3;

const KINDS = Object.keys(RULES) as InsightKind[];
const allBut = (kinds: readonly InsightKind[]) =>
    KINDS.filter((kind) => !kinds.includes(kind)).map((kind) => RULES[kind].detect);
const DETECTORS = {
    easyDay: allBut([...ABOUT_THE_SET]),
    longSwim: allBut([]),
    set: allBut(ABOUT_ONE_LONG_SWIM),
};

/** A long time away comes before all else but a record, and a record set in a warm-up after all else. */
function rankOf(insight: Insight): number {
    if (insight.kind === 'test') return -2;
    if (insight.kind === 'pr') return insight.isIncidental ? 1 : -2;
    if (STANDBY.has(insight.kind) || insight.kind === 'zone_heavy') return 2;
    return insight.kind === 'comeback' && insight.days >= comeback.LONG_AWAY_DAYS ? -1 : 0;
}

/** Two rules may find much the same thing. Each of these kinds gives way to the ones beside it. */
const SAID_BETTER_BY: Partial<Record<InsightKind, InsightKind[]>> = {
    above_usual: ['same_set'],
    pair: ['stroke_mix', 'round_times'],
    set_held: ['stroke_mix'],
    set_uneven: ['stroke_mix', 'round_times'],
    pace_drop: ['round_times'],
    set_descended: ['round_times'],
    round_times: ['second_time'],
    standout: ['stroke_mix'],
    best_swims: ['long_best', 'sound_lengths'],
    reference_improved: ['test'],
    long_best: ['reference_improved'],
};

export function findInsights(facts: CoachFacts): Insight[] {
    if (facts.mostlyInDoubt || isTooLittle(facts)) return [];
    const found: Insight[] = [];
    const sort = facts.session.kind === 'recovery' ? 'easyDay' : facts.focus.longSwim ? 'longSwim' : 'set';
    DETECTORS[sort].forEach((detect) => {
        const insight = detect(facts, found);
        if (insight) found.push(insight);
    });
    if (found.length < 2) return found;
    return found
        .filter(
            ({ kind }) =>
                !SAID_BETTER_BY[kind]?.some((better) => found.some((other) => other.kind === better)),
        )
        .sort((a, b) => rankOf(a) - rankOf(b));
}

/** Those that a briefing always speaks of. The screen shows the zones, so they are told only on a quiet day. */
export function topInsights<Ranked extends { kind: InsightKind }>(insights: readonly Ranked[]): Ranked[] {
    return insights
        .filter(({ kind }, rank) => !STANDBY.has(kind) && (kind !== 'zone_heavy' || rank < 2))
        .slice(0, INSIGHTS_COVERED);
}

export function describeInsight(insight: Insight, voice: Voice): Wording {
    const rule: Rule<Insight> = RULES[insight.kind];
    return rule.describe(insight, voice);
}
