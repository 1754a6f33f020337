/** A swim that seems to be one that is already here, and what the swimmer does about it. */
import type { Pool, Source, Swim } from './swim';

export const DUPLICATE_CHOICES = ['skip', 'keep-both', 'replace'] as const;
export type DuplicateChoice = (typeof DUPLICATE_CHOICES)[number];

/** The little of a swim that the duplicate rule reads. */
export interface SwimIdentity {
    /** Null for a file's swim whose date is still to be asked for. */
    startAt: number | null;
    utcOffsetMin: number;
    hasClockTime: boolean;
    /** A sheet's swim from the first data format, whose clock time may be hours out. */
    zoneUnknown?: boolean;
    durationSec: number;
    source: Source;
    externalId: string | null;
    pool: Pool;
    metres: number;
    /** Before any fixes. */
    recordedMetres: number;
    /** The most that it has times for. */
    detail: 'totals' | 'laps' | 'lengths';
    /** Of an incoming swim: its lengths that are far from their lap's usual time, as miscounts are. */
    oddLengths?: number;
}

export interface Duplicate {
    /** The first two leave no real doubt. The others are only likely. */
    reason: 'same-id' | 'same-start' | 'overlap' | 'same-day';
    other: SwimIdentity;
    /** Set when the other swim is in the log. */
    workoutId?: string;
    /** Set when the other swim is in the same list: its place there. */
    keptIndex?: number;
}

/** A swim on its way into the log. */
export interface NewSwim<S = Swim> {
    swim: S;
    duplicate?: Duplicate | null;
    /** A duplicate is skipped unless this says otherwise. */
    choice?: DuplicateChoice;
    /** It was logged from the next workout, so it belongs to that plan however little of it was swum. */
    followsPlan?: boolean;
}
