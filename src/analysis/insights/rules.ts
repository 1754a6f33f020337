/** Every insight's rule, in order of how much its finding matters. */
import type { Insight, InsightKind, InsightOf } from '../../models/insight';
import * as aboveUsual from './aboveUsual';
import * as againstPlan from './againstPlan';
import * as bestSwims from './bestSwims';
import * as comeback from './comeback';
import * as fastestSwims from './fastestSwims';
import * as fastStart from './fastStart';
import * as firstSwim from './firstSwim';
import { type CoachFacts, isTooLittle } from './focus';
import * as ladderPace from './ladderPace';
import * as longBest from './longBest';
import * as longestSwim from './longestSwim';
import * as longRests from './longRests';
import * as negativeSplit from './negativeSplit';
import * as paceDrop from './paceDrop';
import * as paceTest from './paceTest';
import * as pair from './pair';
import * as personalRecord from './personalRecord';
import * as positiveSplit from './positiveSplit';
import * as pyramid from './pyramid';
import * as referenceImproved from './referenceImproved';
import * as regular from './regular';
import * as roundTimes from './roundTimes';
import * as sameDistance from './sameDistance';
import * as sameSet from './sameSet';
import * as seasonBest from './seasonBest';
import * as secondSet from './secondSet';
import * as setDescended from './setDescended';
import * as setHeld from './setHeld';
import * as setUneven from './setUneven';
import * as soundLengths from './soundLengths';
import * as splitRange from './splitRange';
import * as strokeDrift from './strokeDrift';
import * as strokeMix from './strokeMix';
import * as swolfBest from './swolfBest';
import * as techniqueDay from './techniqueDay';
import * as volumeJump from './volumeJump';
import type { Voice, Wording } from './wording';
import * as zoneHeavy from './zoneHeavy';

interface Rule<Fact extends Insight> {
    detect(facts: CoachFacts): Fact | null;
    describe(insight: Fact, voice: Voice): Wording;
}

const RULES: { [Kind in InsightKind]: Rule<InsightOf<Kind>> } = {
    test: paceTest,
    pr: personalRecord,
    against_plan: againstPlan,
    pyramid,
    set_descended: setDescended,
    pace_drop: paceDrop,
    round_times: roundTimes,
    stroke_mix: strokeMix,
    set_held: setHeld,
    ladder_pace: ladderPace,
    pair,
    negative_split: negativeSplit,
    positive_split: positiveSplit,
    fast_start: fastStart,
    split_range: splitRange,
    sound_lengths: soundLengths,
    stroke_drift: strokeDrift,
    volume_jump: volumeJump,
    set_uneven: setUneven,
    best_swims: bestSwims,
    comeback,
    fastest_swims: fastestSwims,
    same_set: sameSet,
    same_distance: sameDistance,
    second_set: secondSet,
    season_best: seasonBest,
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
] as const);

/** How the main set went. These follow straight on from its name, and an easy day has none of them. */
export const ABOUT_THE_SET: ReadonlySet<InsightKind> = new Set([
    ...ABOUT_THE_KEY_SWIMS,
    'pyramid',
    'round_times',
    'ladder_pace',
    'negative_split',
    'positive_split',
    'fast_start',
    'split_range',
    'sound_lengths',
    'stroke_drift',
    'same_set',
    'same_distance',
    'long_rests',
] as const);

/** True of many swims, so they are said only for want of another strength. */
export const STANDBY: ReadonlySet<InsightKind> = new Set(['above_usual', 'regular', 'first_swim'] as const);

const INSIGHTS_COVERED = 3;

const DETECTORS = (Object.keys(RULES) as InsightKind[]).map((kind) => ({
    detect: RULES[kind].detect,
    judgesTheSet: ABOUT_THE_SET.has(kind),
}));

/** A long time away comes before all else but a record, and a record set in a warm-up after all else. */
function rankOf(insight: Insight): number {
    if (insight.kind === 'test') return -2;
    if (insight.kind === 'pr') return insight.isIncidental ? 1 : -2;
    if (insight.kind === 'fastest_swims' && insight.lead) return -0.75;
    if (insight.kind === 'round_times' && insight.isTheStory) return -0.5;
    if (STANDBY.has(insight.kind) || insight.kind === 'zone_heavy') return 2;
    return insight.kind === 'comeback' && insight.days >= comeback.LONG_AWAY_DAYS ? -1 : 0;
}

const tellsOf = ({ set, third }: InsightOf<'second_set'>, { swims }: InsightOf<'fastest_swims'>) =>
    swims[0]?.laps.some((lap) => set.key.laps.includes(lap) || third?.key.laps.includes(lap)) === true;

/** Two rules may find much the same thing. */
function saysItBetter(other: Insight, insight: Insight): boolean {
    switch (insight.kind) {
        case 'round_times':
            return (
                !insight.isTheStory &&
                (other.kind === 'set_descended' ||
                    other.kind === 'pace_drop' ||
                    (insight.trend === 'level' &&
                        (other.kind === 'set_held' || other.kind === 'ladder_pace')))
            );
        case 'above_usual':
            return other.kind === 'same_set';
        case 'pair':
            return (
                other.kind === 'stroke_mix' ||
                other.kind === 'round_times' ||
                (other.kind === 'ladder_pace' && other.trend !== 'varied')
            );
        case 'fastest_swims':
            return (
                (other.kind === 'ladder_pace' && other.trend === 'quickened') ||
                (other.kind === 'second_set' &&
                    tellsOf(other, insight) &&
                    (other.set.key.groups !== undefined || !insight.lead))
            );
        case 'pace_drop':
            return other.kind === 'round_times' && other.isTheStory;
        case 'set_held':
        case 'set_uneven':
            return (
                (other.kind === 'round_times' && (other.isTheStory || other.trend === 'slower')) ||
                other.kind === 'stroke_mix' ||
                (other.kind === 'ladder_pace' && other.trend === 'held')
            );
        case 'best_swims':
            return (
                other.kind === 'ladder_pace' || other.kind === 'long_best' || other.kind === 'sound_lengths'
            );
        case 'ladder_pace':
            return other.kind === 'round_times'
                ? other.trend === 'quicker' || other.trend === 'slower'
                : other.kind === 'pyramid' || (other.kind === 'pair' && insight.trend === 'varied');
        case 'reference_improved':
            return other.kind === 'test';
        case 'long_best':
            return other.kind === 'reference_improved' && other.distance === insight.distance;
        case 'second_set': {
            const best = other.kind === 'pr' ? other.record : other.kind === 'season_best' && other.best;
            const { lines, key } = insight.set;
            if (other.kind === 'fastest_swims') return other.lead && !key.groups && tellsOf(insight, other);
            return best
                ? key.laps.length === 1 && key.laps[0] === best.laps.first
                : other.kind === 'stroke_mix' && (lines.length === 0 || insight.third?.lines.length === 0);
        }
        default:
            return false;
    }
}

export function findInsights(facts: CoachFacts): Insight[] {
    if (facts.mostlyInDoubt || isTooLittle(facts)) return [];
    const found: Insight[] = [];
    const isEasyDay = facts.session.kind === 'recovery';
    for (const { detect, judgesTheSet } of DETECTORS) {
        const insight = isEasyDay && judgesTheSet ? null : detect(facts);
        if (insight) found.push(insight);
    }
    return found
        .filter((insight) => !found.some((other) => saysItBetter(other, insight)))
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
