/** Doubts: places where a watch seems to have miscounted, or a figure was mistyped. */
import * as z from 'zod/mini';
import type { Lap, Length } from './swim';

const span = { lap: z.number(), first: z.number(), count: z.number() };

/** Neighbouring lengths of one lap, by index. */
export type Span = Record<keyof typeof span, number>;

/** What one such length usually takes this swimmer. */
const usualSec = z.number();

export const doubtSchema = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('false-turn'), ...span, usualSec }),
    z.object({ kind: z.literal('missed-turn'), ...span, usualSec, parts: z.number() }),
    z.object({ kind: z.literal('rest-inside'), ...span, usualSec }),
    z.object({ kind: z.literal('phantom'), ...span, usualStrokes: z.number() }),
    z.object({ kind: z.literal('too-many-strokes'), ...span }),
    z.object({ kind: z.literal('scrambled'), ...span }),
    z.object({ kind: z.literal('too-fast'), ...span, usualSec: z.nullable(usualSec) }),
    z.object({ kind: z.literal('too-slow'), ...span, usualSec: z.nullable(usualSec) }),
    z.object({
        kind: z.literal('beats-best'),
        ...span,
        bestSecPer100M: z.number(),
        against: z.enum(['stroke', 'any-stroke', 'recent-form']),
    }),
]);
export type Doubt = z.infer<typeof doubtSchema>;

export interface CheckedLength extends Length {
    /** An open doubt covers it, so it stays out of records and insights. */
    doubted?: boolean;
}

export interface CheckedLap extends Lap {
    /** An open doubt covers the lap or one of its lengths. */
    doubted?: boolean;
    lengths: readonly CheckedLength[];
}
