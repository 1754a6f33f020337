/** Works out which of a session's lengths end a lap, and what rest the watch recorded after each. */
import { sumBy } from 'es-toolkit/math';
import type { RecordedLength } from '../assembleLaps';
import { believableHeartRate } from '../believable';
import { type FitLap, type FitLength, isActive, strokeOf, timerSecOf } from './profile';
import { splitByStart } from './splitByStart';

const SHORTEST_LENGTH_SEC = 1;

export interface WatchLength extends RecordedLength {
    startSec: number | undefined;
    /** On a lap's first length: when the lap began. */
    lapStartSec?: number;
}

/** The active lengths, each with the idle time that follows it. */
function activeLengths(lengths: readonly FitLength[]): WatchLength[] {
    const active: WatchLength[] = [];
    let previous: WatchLength | undefined;
    for (const length of lengths) {
        if (isActive(length)) {
            previous = {
                stroke: strokeOf(length),
                timeSec: timerSecOf(length),
                strokeCount: length.strokeCount ?? null,
                heartRate: undefined,
                startSec: length.startSec,
                pauseSec: 0,
                endsLap: false,
            };
            active.push(previous);
        } else if (previous) {
            previous.pauseSec += timerSecOf(length);
        }
    }
    return active;
}

/**
 * Length indexes are absent or stale in too many files to use. The laps' own counts are right when they
 * add up; when they don't, a repair tool has changed the lengths, and the laps' start times still hold.
 */
function lengthsByLap(laps: readonly FitLap[], lengths: WatchLength[], poolMetres: number): WatchLength[][] {
    const countOf = (lap: FitLap) =>
        lap.activeLengths || Math.round((lap.distanceCm ?? 0) / 100 / poolMetres);
    if (sumBy(laps, countOf) !== lengths.length) {
        return splitByStart(laps, lengths, ({ startSec, timeSec }) => startSec && startSec + timeSec / 2);
    }
    let next = 0;
    return laps.map((lap) => lengths.slice(next, (next += countOf(lap))));
}

export function linkLaps(
    laps: readonly FitLap[],
    lengths: readonly FitLength[],
    poolMetres: number,
): WatchLength[] {
    const isSwum = (length: WatchLength) => length.timeSec >= SHORTEST_LENGTH_SEC;
    const active = activeLengths(lengths);
    const groups = lengthsByLap(laps, active, poolMetres);
    let lapEnd: WatchLength | undefined;
    let restLapSec = 0;
    laps.forEach((lap, index) => {
        const swum = groups[index]?.filter(isSwum) ?? [];
        const [first, last] = [swum[0], swum.at(-1)];
        if (first && last) {
            const heartRate = believableHeartRate(lap.heartRate);
            if (heartRate) for (const length of swum) length.heartRate = heartRate;
            first.lapStartSec = lap.startSec;
            last.endsLap = true;
            lapEnd = last;
            restLapSec = 0;
        } else if (lapEnd) {
            // Idle lengths and rest laps describe the same pause, and a watch may write either or both.
            restLapSec += timerSecOf(lap);
            lapEnd.pauseSec = Math.max(lapEnd.pauseSec, restLapSec);
        }
    });
    return active.filter(isSwum);
}
