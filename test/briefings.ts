/** Swims written as on a whiteboard, and their briefings. */
import { briefingOf } from '../src/analysis/briefing/briefingOf';
import { analyzeLast, day, PROFILE, swimOf, timedLap, typedLap } from './swims';

/** One untimed lap of a 25 pool for each time, with no rest known. */
export const set = (distance, lapTimes, rest = {}) =>
    lapTimes.map((timeSec) => typedLap(distance / 25, timeSec, rest));

/** Each swim is a distance and its time. */
export const rungs = (...swims) => swims.flatMap(([distance, timeSec]) => set(distance, [timeSec]));

/** One unbroken swim, from the time of each of its 100s. */
export const bySplits = (splits, rest = {}) =>
    timedLap(
        splits.flatMap((timeSec) => new Array(4).fill(timeSec / 4)),
        rest,
    );

/** A main set between a slow warm-up and cool-down. */
export const sessionOf = (main, days = 0, rest = {}) =>
    swimOf([typedLap(14, 440), ...main, typedLap(6, 200, { stroke: 'back' })], {
        startAt: day(days),
        ...rest,
    });

export const withPace = (manualPaceSecPer100M) => ({ ...PROFILE, manualPaceSecPer100M });

/** The briefing of the last of some swims, with the facts behind it. */
export function brief(swims, profile = PROFILE) {
    const log = [swims].flat();
    const analysis = analyzeLast(log, profile);
    const briefing = briefingOf(log.at(-1), analysis, profile.unit);
    return {
        ...briefing,
        analysis,
        kinds: analysis.insights.map(({ kind }) => kind),
        everything: [briefing.headline, briefing.paragraph, briefing.nextStep].join(' '),
    };
}
