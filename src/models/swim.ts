/** A swim as it was swum: what a file, the form and Strava all produce. */

export const STROKES = ['free', 'back', 'breast', 'fly', 'im', 'mixed', 'kick', 'drill'] as const;
export type Stroke = (typeof STROKES)[number];

/** The strokes that hold records and that a plan can be built around. */
export const RACE_STROKES = ['free', 'back', 'breast', 'fly', 'im'] as const;
export type RaceStroke = (typeof RACE_STROKES)[number];

export const MEDLEY_ORDER = ['fly', 'back', 'breast', 'free'] as const;

export const UNITS = ['m', 'yd'] as const;
export type Unit = (typeof UNITS)[number];

export type Source = 'fit' | 'csv' | 'manual' | 'strava';

/** Watches count one arm's strokes; people and FORM goggles count both. */
export type StrokeCounting = 'one-arm' | 'both-arms';

export const KITS = ['fins', 'paddles', 'pull-buoy'] as const;
export type Kit = (typeof KITS)[number];

export interface Pool {
    length: number;
    unit: Unit;
}

/** One timed crossing of the pool. */
export interface Length {
    stroke: Stroke;
    timeSec: number;
    strokeCount: number | null;
    /** The swimmer said it is right, so it raises no doubt. */
    confirmed: boolean;
}

/** Lengths swum without a rest. */
export interface Lap {
    stroke: Stroke;
    lengthCount: number;
    timeSec: number;
    /** The lap's total. */
    strokeCount: number | null;
    /** The rest that follows. Null is unknown; 0 means that the swimmer carried straight on. */
    restSec: number | null;
    /** All `lengthCount` lengths, or none when they were not timed one by one. */
    lengths: readonly Length[];
    /** The swimmer said its pace is right, so it raises no doubt. */
    confirmed: boolean;
    /** The average, in beats a minute. */
    heartRate?: number;
    /** Never empty. */
    kit?: readonly Kit[];
    /** As typed: from this lap's start to the next one's. */
    sendOffSec?: number;
    /** Nobody timed it: `timeSec` was worked out from a send-off or the swim's total. */
    timeEstimated?: boolean;
    /** Its distance, where that was stated and `lengthCount` only worked out from it. */
    statedMetres?: number;
    /** The swimmer took it out of records and the reference pace. */
    excluded?: boolean;
    /** The swimmer marked its block as the main set. */
    inMainSet?: boolean;
}

/** The part of a swim that fixes and edits change. */
export interface Recording {
    pool: Pool;
    laps: readonly Lap[];
    /** Start to finish, rests included. */
    durationSec: number;
    /** Only the distance and time are known. It is one lap, whose time may include rests. */
    totalsOnly: boolean;
}

export interface Swim extends Recording {
    /** Epoch milliseconds. */
    startAt: number;
    /** How far ahead of UTC the clock at the pool was. */
    utcOffsetMin: number;
    /** False when only the day is known; `startAt` is then midnight at the pool. */
    hasClockTime: boolean;
    source: Source;
    /** Strava's activity id, or an id made from an imported swim's own content. */
    externalId: string | null;
    /** What recorded it, such as "Garmin". */
    device: string | null;
    strokeCounting: StrokeCounting;
    /** The swim as it arrived, kept from its first fix or edit onwards. */
    recorded: Recording | null;
    note?: string;
    /** How hard it felt, from 1 to 10. */
    effort?: number;
}

/** A stored swim. */
export interface Workout extends Swim {
    id: string;
    createdAt: number;
    updatedAt: number;
}

export function isRaceStroke(stroke: Stroke): stroke is RaceStroke {
    return stroke !== 'mixed' && !isTechniqueWork(stroke);
}

export function isTechniqueWork(stroke: Stroke): boolean {
    return stroke === 'kick' || stroke === 'drill';
}

export function isSamePool(a: Pool, b: Pool): boolean {
    return a.length === b.length && a.unit === b.unit;
}
