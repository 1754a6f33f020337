/** Builders for the swims that tests need. */
import { analyzeAll } from '../src/analysis/analyzeSwim';
import { lapOfLengths } from '../src/analysis/metrics/laps';
import { elapsedSecOf } from '../src/analysis/metrics/totals';

export const POOL_25M = { length: 25, unit: 'm' };
export const POOL_50M = { length: 50, unit: 'm' };
export const POOL_25YD = { length: 25, unit: 'yd' };

export const PROFILE = { pool: POOL_25M, unit: 'm', manualPaceSecPer100M: null };

/** 07:00 UTC on Monday 5 January 2026, plus a number of days. */
export const day = (days) => Date.UTC(2026, 0, 5 + days, 7);

export const times = (count, item) => Array.from({ length: count }, () => item);

/** A lap with no timed lengths, as typed. */
export function typedLap(lengthCount, timeSec, rest = {}) {
    return {
        stroke: 'free',
        lengthCount,
        timeSec,
        strokeCount: null,
        restSec: null,
        lengths: [],
        confirmed: false,
        ...rest,
    };
}

/** A lap from a watch. Each length is its time, or an object with what differs from the lap's defaults. */
export function timedLap(lengths, { stroke = 'free', strokeCount = 10, restSec = 20 } = {}) {
    const lengthOf = (length) => ({
        stroke,
        strokeCount,
        confirmed: false,
        ...(typeof length === 'number' ? { timeSec: length } : length),
    });
    return lapOfLengths(lengths.map(lengthOf), restSec);
}

export function swimOf(laps, rest = {}) {
    return {
        startAt: day(0),
        utcOffsetMin: 0,
        hasClockTime: true,
        source: 'manual',
        externalId: null,
        device: null,
        pool: POOL_25M,
        durationSec: elapsedSecOf(laps),
        strokeCounting: 'one-arm',
        totalsOnly: false,
        laps,
        recorded: null,
        ...rest,
    };
}

/** Gives swims the ids that analysing needs: swim-0, swim-1 and so on. */
export const withIds = (swims) => swims.map((swim, index) => ({ ...swim, id: `swim-${index}` }));

/** The analysis of the latest of some swims. */
export const analyzeLast = (swims, profile = PROFILE) => analyzeAll(withIds(swims), profile).at(-1).analysis;

/** Typed repeats of one distance, with these times and 20 s rest. */
export const typedSet = (lengthCount, repeatTimes, rest = {}) =>
    repeatTimes.map((timeSec) => typedLap(lengthCount, timeSec, { restSec: 20, ...rest }));
