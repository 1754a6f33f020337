/** Insights as typed facts. Times are seconds; distances and paces are in the pool's unit unless named. */
import * as z from 'zod/mini';
import { againstPlanSchema } from './followedPlan';
import { lapRangeSchema, lineSchema } from './session';
import { RACE_STROKES, STROKES } from './swim';
import { ZONES } from './zone';

const number = z.number();
const numberOrNull = z.nullable(number);
const stroke = z.enum(STROKES);
const raceStroke = z.enum(RACE_STROKES);

/** How three or more like swims went. `in-groups` is a pattern that starts again with each group. */
const PACINGS = [
    'held',
    'held-but-one',
    'fast-last',
    'quick-first',
    'descended',
    'descended-in-groups',
    'quickened',
    'peaked',
    'faded',
    'faded-in-groups',
    'dipped',
    'uneven',
] as const;

/** What tells some swims from the rest of their set. */
export const toldBySchema = z.enum([
    'nothing',
    'distance',
    'stroke',
    'speed',
    'steady',
    'working',
    'earlier',
    'later',
]);

/** Trusted swims of one distance and stroke, such as the 300s of three rounds. */
const seriesSchema = z.object({
    distance: number,
    stroke,
    /** As swum, in order. */
    times: z.array(number),
    /** The index of each one's first lap. */
    laps: z.array(number),
    toldBy: toldBySchema,
    /** The watch gave some of them another stroke. */
    hasStrayLabels: z.boolean(),
});
export type Series = z.infer<typeof seriesSchema>;

/** The same with their verdict. */
export const alikeSchema = z.extend(seriesSchema, {
    /** Null for fewer than three. */
    pacing: z.nullable(z.enum(PACINGS)),
    /** The size of each group or round, where the pacing goes by them. */
    groups: z.optional(z.array(number)),
});
export type Alike = z.infer<typeof alikeSchema>;

/** Trusted swims of one stroke and effort over several distances, in the order swum. */
const ladderSchema = z.object({
    stroke,
    swims: z.array(z.object({ distance: number, timeSec: number, lap: number })),
    toldBy: toldBySchema,
});
export type Ladder = z.infer<typeof ladderSchema>;

const ladderTrendSchema = z.enum(['held', 'fast-last', 'quick-first', 'quickened', 'slowed', 'varied']);
export type LadderTrend = z.infer<typeof ladderTrendSchema>;

export const strandSchema = z.union([seriesSchema, ladderSchema]);
export type StrandFacts = z.infer<typeof strandSchema>;

/** Swims that are told beside the key ones. They were work if they were about as hard. */
export const besideSchema = z.object({ strand: strandSchema, wasWork: z.boolean() });

/** One unbroken swim by its splits, all as swum. */
const longSwimSchema = z.object({
    distance: number,
    stroke,
    laps: lapRangeSchema,
    /** A 100, or the whole lengths nearest to it. Lengths left over at the end have no split. */
    splitDistance: number,
    splits: z.array(number),
    /** The first and the last stretch of this distance: the halves, less any middle length. */
    halfDistance: number,
    firstHalfSec: number,
    lastHalfSec: number,
    pacing: z.enum(['even', 'negative', 'positive', 'fast-start', 'uneven']),
});
export type LongSwim = z.infer<typeof longSwimSchema>;

/** A best time over a record distance, and the one that it beat. */
const bestTimeSchema = z.object({
    stroke: raceStroke,
    distance: number,
    timeSec: number,
    previousSec: number,
    approximate: z.boolean(),
    /** The distance of the longer swim that it was part of. */
    within: numberOrNull,
    laps: lapRangeSchema,
});
export type BestTime = z.infer<typeof bestTimeSchema>;

/** How a main set went on one day. */
export const setResultSchema = z.object({
    paceSec: number,
    /** The pace leaves out the steady swims between fast ones. */
    isOfFastOnes: z.optional(z.boolean()),
    restSec: numberOrNull,
    heartRate: numberOrNull,
});
export type SetResult = z.infer<typeof setResultSchema>;

const timedSchema = z.object({ distance: number, stroke, timeSec: number });

const totalsSchema = z.object({ day: number, distance: number, timeSec: number });

const fact = <Kind extends string, Shape extends z.core.$ZodLooseShape>(kind: Kind, shape: Shape) =>
    z.object({ kind: z.literal(kind), ...shape });

export const insightSchema = z.discriminatedUnion('kind', [
    fact('pr', {
        record: bestTimeSchema,
        others: z.array(bestTimeSchema),
        isIncidental: z.boolean(),
        isToConfirm: z.optional(z.boolean()),
    }),
    fact('test', { stroke, longSec: number, shortSec: number, paceSec: numberOrNull, laps: lapRangeSchema }),
    againstPlanSchema,
    fact('set_held', { repeats: alikeSchema }),
    fact('set_descended', { repeats: alikeSchema }),
    fact('pace_drop', { repeats: alikeSchema }),
    fact('set_uneven', { repeats: alikeSchema }),
    fact('pair', { repeats: alikeSchema, trend: z.enum(['quicker', 'level', 'slower']) }),
    fact('standout', { swim: alikeSchema }),
    fact('ladder_pace', { ladder: ladderSchema, trend: ladderTrendSchema }),
    fact('stroke_mix', { strokes: z.array(seriesSchema), laps: lapRangeSchema }),
    fact('round_times', {
        times: z.array(number),
        trend: z.enum(['quicker', 'slower', 'level']),
        /** One round, where only the order of the strokes shows that there were rounds. */
        byTurns: z.nullable(z.object({ reps: number, distance: number })),
        laps: lapRangeSchema,
    }),
    fact('second_time', { ladder: ladderSchema, trend: z.enum(['quicker', 'slower', 'level', 'varied']) }),
    fact('best_swims', { longest: timedSchema, quickest: z.nullable(timedSchema) }),
    fact('negative_split', { swim: longSwimSchema }),
    fact('positive_split', { swim: longSwimSchema }),
    fact('fast_start', { swim: longSwimSchema }),
    fact('split_range', { swim: longSwimSchema }),
    fact('sound_lengths', {
        stroke,
        count: number,
        paceSec: number,
        earlySec: number,
        lateSec: number,
        /** No length is in doubt. */
        isWhole: z.optional(z.boolean()),
        trend: z.enum(['level', 'quicker', 'slower']),
        laps: lapRangeSchema,
    }),
    fact('same_set', {
        lines: z.array(lineSchema),
        now: setResultSchema,
        then: setResultSchema,
        day: number,
    }),
    fact('same_distance', { now: totalsSchema, then: totalsSchema, first: z.nullable(totalsSchema) }),
    fact('other_sets', {
        /** The one that matters most is first. */
        sets: z.array(
            z.extend(besideSchema, {
                lines: z.array(lineSchema),
                isEarlier: z.boolean(),
                isSharp: z.boolean(),
            }),
        ),
    }),
    fact('stroke_drift', {
        distance: number,
        stroke,
        reps: number,
        early: number,
        late: number,
        laps: lapRangeSchema,
    }),
    fact('long_rests', { restSec: number, swimSec: number, laps: lapRangeSchema }),
    fact('volume_jump', { weekMetres: number, usualMetres: number }),
    fact('comeback', { days: number }),
    fact('reference_improved', {
        distance: number,
        stroke,
        timeSec: number,
        paceSec: number,
        previousSec: number,
    }),
    fact('season_best', { best: bestTimeSchema }),
    fact('long_best', { reps: number, distance: number, stroke, paceSec: number, previousSec: numberOrNull }),
    fact('longest_swim', { distance: number, previous: number }),
    fact('swolf_best', { stroke: raceStroke, swolf: number, previous: number, strokesPerLength: number }),
    fact('technique_day', { work: z.array(z.enum(['drill', 'kick'])), distance: number, share: number }),
    fact('zone_heavy', { repeats: alikeSchema, zone: z.literal(ZONES), count: number, referenceSec: number }),
    fact('above_usual', { repeats: alikeSchema, paceSec: number, usualSec: number }),
    fact('regular', { swims: number, weeks: number }),
    fact('first_swim', { distance: number }),
]);

export type Insight = z.infer<typeof insightSchema>;
export type InsightKind = Insight['kind'];
export type InsightOf<Kind extends InsightKind> = Extract<Insight, { kind: Kind }>;
