/** A session as a coach writes it on the board: a few lines, each of them a block of laps. */
import * as z from 'zod/mini';
import type { CheckedLap } from './doubt';
import { KITS, type Stroke, STROKES } from './swim';

const strokeSchema = z.enum(STROKES);

/** The indexes of a first and a last lap. */
export const lapRangeSchema = z.object({ first: z.number(), last: z.number() });
export type LapRange = z.infer<typeof lapRangeSchema>;

/** Equal swims in a row: the "4 × 50" of "3 × (4 × 50, 100 easy)". */
const stepSchema = z.object({
    reps: z.number(),
    /** Of each swim, in the pool's unit. */
    distance: z.number(),
    /** Only where the steps of a line differ in stroke. */
    stroke: z.optional(strokeSchema),
    easy: z.optional(z.boolean()),
    /** It comes between a ladder's rungs, or between rounds: the last round goes without it. */
    between: z.optional(z.boolean()),
});
export type Step = z.infer<typeof stepSchema>;

/**
 * - `single`: 1,500 free
 * - `repeats`: 8 × 200 free
 * - `rounds`: 3 × (100, 200, 300); 3 × (4 × 100); 5 × 100, 50 easy between
 * - `ladder`: 25 to 200 ladder; 6 × 150, 6 × 100, 6 × 50
 * - `pyramid`: 100 to 400 pyramid
 * - `test`: 400 and 200 test, with whatever lay between as easy steps
 * - `mixed`: 900 mixed, in 7 laps
 */
const SHAPES = ['single', 'repeats', 'rounds', 'ladder', 'pyramid', 'test', 'mixed'] as const;
export type Shape = (typeof SHAPES)[number];

/** One line of the board, without times. Swum blocks, plans and next steps all have one. */
export const lineSchema = z.object({
    shape: z.enum(SHAPES),
    /** How many times the steps are swum: above 1 only for `rounds`. */
    rounds: z.number(),
    steps: z.array(stepSchema),
    /** The strokes of its work, in the order first swum. */
    strokes: z.array(strokeSchema),
    /** How many of its repeats are fast, where the others are easy. */
    fast: z.optional(z.number()),
    sendOffSec: z.optional(z.number()),
    /** Where all of its work was swum with the same kit. */
    kit: z.optional(z.array(z.enum(KITS))),
});
export type Line = z.infer<typeof lineSchema>;

export const PARTS = ['warm-up', 'main', 'other', 'cool-down'] as const;
export type Part = (typeof PARTS)[number];

/** A line that was swum. The main set is the neighbouring blocks whose part is `main`. */
export const blockSchema = z.extend(lineSchema, { part: z.enum(PARTS), laps: lapRangeSchema });
export type Block = z.infer<typeof blockSchema>;

const SESSION_KINDS = ['endurance', 'threshold', 'sprint', 'technique', 'recovery', 'test'] as const;
export type SessionKind = (typeof SESSION_KINDS)[number];

export const sessionSchema = z.object({
    /** In order, covering every lap. A totals-only swim has none. */
    blocks: z.array(blockSchema),
    /** Null where the data can't tell. */
    kind: z.nullable(z.enum(SESSION_KINDS)),
});
export type Session = z.infer<typeof sessionSchema>;

/** One swim of a block: a lap, or several with no rest between them. It is derived, never stored. */
export interface Repeat {
    laps: LapRange;
    /** The laps themselves. */
    swum: readonly CheckedLap[];
    /** As on the board, in the pool's unit. */
    distance: number;
    /** With a stray label put right. */
    stroke: Stroke;
    timeSec: number;
    restSec: number | null;
    /** Counted from 0. */
    round: number;
    /** An easy swim between the work. */
    easy: boolean;
    /** Its time can be quoted: measured, of the distance on the board, in no doubt and not left out. */
    trusted: boolean;
    /** The logarithm of its pace as if it were a 100 free: 0.05 more is swimming 5% easier. */
    ease: number;
    /** The swimmer typed it, so its stroke is no stray label and its distance no miscount. */
    typed: boolean;
    /** The distance swum before it. */
    from: number;
}

export interface SwumBlock extends Block {
    repeats: readonly Repeat[];
}
