/** The few messages, fields and codes of the FIT profile that a pool swim needs. */
import type { Stroke } from '../../../models/swim';

const TIMES = { 2: 'startSec', 7: 'elapsedMs', 8: 'timerMs' } as const;

/** Messages by their number, each with its fields by theirs. Everything else in a file is skipped. */
export const MESSAGES = {
    0: { name: 'fileIds', fields: { 1: 'manufacturer' } },
    18: {
        name: 'sessions',
        fields: {
            ...TIMES,
            3: 'latitude',
            5: 'sport',
            6: 'subSport',
            9: 'distanceCm',
            10: 'strokeCount',
            16: 'heartRate',
            44: 'poolLengthCm',
            46: 'poolUnit',
        },
    },
    19: {
        name: 'laps',
        fields: {
            ...TIMES,
            9: 'distanceCm',
            10: 'strokeCount',
            15: 'heartRate',
            38: 'stroke',
            40: 'activeLengths',
        },
    },
    20: { name: 'positions', fields: { 0: 'latitude', 253: 'atSec' } },
    34: { name: 'activities', fields: { 5: 'localSec', 253: 'atSec' } },
    101: {
        name: 'lengths',
        fields: { 2: 'startSec', 3: 'elapsedMs', 4: 'timerMs', 5: 'strokeCount', 7: 'stroke', 12: 'type' },
    },
} as const;

type MessageSpec = (typeof MESSAGES)[keyof typeof MESSAGES];

/** One FIT file's messages, in file order. A field that is absent or marked invalid is undefined. */
export type FitFile = {
    [Spec in MessageSpec as Spec['name']]: Partial<
        Record<Spec['fields'][keyof Spec['fields']] & string, number>
    >[];
};

export type FitSession = FitFile['sessions'][number];
export type FitLap = FitFile['laps'][number];
export type FitLength = FitFile['lengths'][number];

export const SPORT_SWIMMING = 5;
export const SUB_SPORT_OPEN_WATER = 18;
export const POOL_UNIT_STATUTE = 1;

const LENGTH_IDLE = 0;
const EPOCH_MS = Date.UTC(1989, 11, 31);

/** Smaller times count from when the watch was switched on: its clock was never set. */
const FIRST_CALENDAR_SEC = 0x10000000;

const STROKE_CODES: readonly Stroke[] = ['free', 'back', 'breast', 'fly', 'drill', 'mixed', 'im'];

export const MANUFACTURERS: Partial<Record<number, string>> = {
    1: 'Garmin',
    23: 'Suunto',
    32: 'Wahoo',
    71: 'TomTom',
    123: 'Polar',
    294: 'Coros',
};

export function instantOf(fitSec: number | undefined): number | null {
    return fitSec === undefined || fitSec < FIRST_CALENDAR_SEC ? null : EPOCH_MS + fitSec * 1000;
}

export function strokeOf({ stroke }: { stroke?: number }): Stroke {
    return STROKE_CODES[stroke ?? -1] ?? 'mixed';
}

export function isActive(length: FitLength): boolean {
    return length.type !== LENGTH_IDLE;
}

/** The time for which the watch's timer ran. */
export function timerSecOf({ timerMs, elapsedMs }: { timerMs?: number; elapsedMs?: number }): number {
    return (timerMs || elapsedMs || 0) / 1000;
}
