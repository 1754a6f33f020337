/** What the coach makes of a swim: the facts that are stored, and the words that are shown. */
import * as z from 'zod/mini';
import { type FocusSet, focusSetSchema, type SetToSwim, setToSwimSchema } from './focusSet';
import {
    alikeSchema,
    type InsightKind,
    insightSchema,
    setResultSchema,
    strandSchema,
    besideSchema,
    toldBySchema,
} from './insight';
import { type LapRange, lineSchema } from './session';
import { STROKES } from './swim';

/** Why a swim of the main set has no say in its figures. */
const LEFT_OUT_REASONS = ['doubted', 'estimated', 'kit', 'excluded', 'other'] as const;

/** A main set, one long swim with stops, or no set. */
const scopeSchema = z.enum(['main', 'distance', 'swim']);
export type Scope = z.infer<typeof scopeSchema>;

/** A set of several lines by its distances, in the order first swum. */
const outlineSchema = z.array(
    z.object({
        distance: z.number(),
        /** How many came together each time. */
        runs: z.array(z.number()),
        isWork: z.boolean(),
        /** Where they were all alike. */
        stroke: z.nullable(z.enum(STROKES)),
    }),
);
export type Outline = z.infer<typeof outlineSchema>;

/** What the session was about. */
const subjectSchema = z.discriminatedUnion('about', [
    z.object({
        about: z.literal('set'),
        /** None for swimming with no pattern. */
        lines: z.array(lineSchema),
        outline: z.nullable(outlineSchema),
        /** The like swims that carry it. Null when none can be trusted. */
        key: z.nullable(alikeSchema),
        /** The ladder that holds them, if any, and the set's others that are worth a word. */
        lead: z.nullable(strandSchema),
        others: z.array(besideSchema),
        /** The average per 100, where all its work is one stroke and effort over several distances. */
        paceSec: z.nullable(z.number()),
        /** Of the whole main set, as recorded. */
        mainDistance: z.number(),
        /** Only where the rests were much alike. */
        restSec: z.nullable(z.number()),
        /** Their distance and time are as recorded. */
        leftOut: z.nullable(
            z.object({
                count: z.number(),
                distance: z.number(),
                timeSec: z.number(),
                why: z.enum(LEFT_OUT_REASONS),
            }),
        ),
        /** The distances of the key swims that were recorded in two parts. */
        rejoined: z.array(z.number()),
        /** Some of its times can be trusted. */
        hasTimes: z.boolean(),
        scope: scopeSchema,
        /** Of a few like swims whose distances are in doubt. */
        unsureTimes: z.array(z.number()),
        isEasyDay: z.boolean(),
    }),
    z.object({ about: z.literal('totals'), isUsual: z.boolean() }),
    z.object({ about: z.literal('doubts') }),
    z.object({ about: z.literal('little') }),
]);
export type Subject = z.infer<typeof subjectSchema>;
export type SetSubject = Extract<Subject, { about: 'set' }>;

const NEXT_STEP_REASONS = [
    'start-slower',
    'even-out',
    'hold-quicker',
    'descend-again',
    'add-repeat',
    'add-round',
    'quicker',
    'quicker-after-holding',
    'less-rest',
    'go-further',
    'in-pieces',
    'slow-rung',
    'negative-split',
    'consolidate',
    'tighten',
    'match-best-round',
    'level-pair',
    'stop-slip',
    'close-the-gap',
    'one-rung',
    'from-a-best',
    'into-repeats',
    'more-in-hand',
    'to-the-end',
    'compare',
    'settle-in',
    'pick-up',
    'add-structure',
    'use-test',
    'recover',
    'lengthen-stroke',
    'check-pool',
    'clean-turns',
    'confirm',
    'check-entry',
    'time-it',
    'add-distance',
    'no-kit',
    'full-stroke',
] as const;
export type NextStepReason = (typeof NEXT_STEP_REASONS)[number];

const nextStepSchema = z.object({
    reason: z.enum(NEXT_STEP_REASONS),
    lines: z.array(lineSchema),
    /** The repeats that the time and the zone are for. */
    key: setToSwimSchema,
    toldBy: toldBySchema,
    /** A zone goes by feel where the reference pace is unsound, by name where there is none, and reads low in a slower stroke or near a long best. */
    zoneBy: z.enum(['pace', 'slower-stroke', 'near-best', 'test', 'feel', 'name']),
    /** How much quicker its time is than today's, where that is the step. */
    savedSec: z.optional(z.number()),
    /** How much slower its time is than was wished, to stay within reach. */
    easedSec: z.optional(z.number()),
    /** The last swim of a descent. */
    finish: z.optional(z.pick(setToSwimSchema, { targetSec: true, zone: true })),
    /** It asks for today's ladder or set of several lines again, which the subject names. */
    isSameSet: z.optional(z.boolean()),
    /** Its set is a small part of today's session. */
    isPart: z.optional(z.boolean()),
    /** The time for each round, where that is the aim. */
    roundSec: z.optional(z.number()),
    focusSet: focusSetSchema,
});
export type NextStep = z.infer<typeof nextStepSchema>;

/** What is stored. It holds no words, and nothing that depends on the profile's unit. */
export const coachingSchema = z.object({
    /** Ranked: the one that matters most is first. */
    insights: z.array(insightSchema),
    briefing: z.object({ subject: subjectSchema, nextStep: nextStepSchema }),
});
export type Coaching = z.infer<typeof coachingSchema>;

/** What the coach remembers of a swim for later ones. It depends on no other swim's briefing. */
export const coachNotesSchema = z.object({
    /** Null where the main set can't be compared with another day's. */
    mainSet: z.nullable(setResultSchema),
    /** The time of a swim that is known only by its totals. */
    totalsSec: z.nullable(z.number()),
    /** The first stroke of a swim that has no timed lap. */
    untimedStroke: z.optional(z.enum(STROKES)),
});
export type CoachNotes = z.infer<typeof coachNotesSchema>;

/** A `note` is neither praise nor something to mend. */
export type Tone = 'strength' | 'work-on' | 'note';

/** One of the figures that an insight stands on, ready to show. */
export interface Figure {
    label: string;
    value: string;
}

/** Times side by side, for a chart. */
export interface TimeChart {
    title: string;
    bars: { label: string; timeSec: number }[];
}

export interface WordedInsight {
    kind: InsightKind;
    tone: Tone;
    /** A few words: "300s descended". */
    chip: string;
    /** One line that stands alone in a list: "4 × 200 free slowed by 5%". */
    text: string;
    /** Why it matters to a swimmer. */
    meaning?: string;
    figures: Figure[];
    chart?: TimeChart;
    /** Null when it is about the whole swim. */
    laps: LapRange | null;
}

export interface Briefing {
    headline: string;
    paragraph: string;
    nextStep: string;
    /** The same in its two parts: the reason, and the set to swim. */
    nextStepParts: { why: string; what: string };
    /** The repeats that the next step's time and zone are for. */
    keySet: SetToSwim;
    /** All that the next step asks for. */
    focusSet: FocusSet;
    insights: WordedInsight[];
}
