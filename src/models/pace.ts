/** The reference pace, and the swimming that sets or suggests one. Every pace is in seconds per 100 m. */
import * as z from 'zod/mini';
import { type Stroke, STROKES, UNITS } from './swim';

const swum = {
    /** In `unit`. */
    distance: z.number(),
    unit: z.enum(UNITS),
    stroke: z.enum(STROKES),
    timeSec: z.number(),
};

const inSwim = { workoutId: z.string(), day: z.number() };

/** A lap of 200 or more, which can set the reference pace. */
export const longLapSchema = z.object({
    ...swum,
    secPer100M: z.number(),
    /** It has an offered fix, so its distance and time are those of the slower reading. */
    inDoubt: z.boolean(),
    /** A 200 of that swim which was quicker still, but only part of a longer swim. */
    quickerSplit: z.nullable(z.object({ timeSec: z.number(), within: z.number() })),
});
export type LongLap = z.infer<typeof longLapSchema>;

/** Like repeats with their average time, and the reference pace that they suggest. */
export const setPaceSchema = z.object({ ...swum, reps: z.number(), secPer100M: z.number() });
export type SetPace = z.infer<typeof setPaceSchema>;

export const referenceSchema = z.object({
    secPer100M: z.number(),
    /** The lap that it came from; null when the swimmer set it. */
    from: z.nullable(z.extend(longLapSchema, inSwim)),
    /** It is automatic, and the swimmer's own sets show it to be too slow. */
    provisional: z.boolean(),
});
export type Reference = z.infer<typeof referenceSchema>;

/** A pace that one tap makes the reference. */
export const paceOfferSchema = z.discriminatedUnion('basis', [
    z.extend(setPaceSchema, { ...inSwim, basis: z.literal('set') }),
    z.object({
        ...inSwim,
        basis: z.literal('test'),
        secPer100M: z.number(),
        sec400: z.number(),
        sec200: z.number(),
    }),
]);
export type PaceOffer = z.infer<typeof paceOfferSchema>;

/** The swimmer's reference pace in each stroke that it is known for. */
export type StrokePaces = Partial<Record<Stroke, number>>;
