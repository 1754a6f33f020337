/** Turns a device's timed lengths and pauses into laps, the same way for every file format. */
import { lapOfLengths } from '../../analysis/metrics/laps';
import type { Lap, Length, Stroke } from '../../models/swim';
import { strokesPerLengthProblem } from '../../models/validation';
import { median, roundTo } from '../../utils/maths';
import { LONGEST_PAUSE_SEC } from './believable';

/** Inside a lap, a shorter pause is the turn. */
export const SHORTEST_REST_SEC = 8;

export interface RecordedLength {
    stroke: Stroke;
    timeSec: number;
    strokeCount: number | null;
    heartRate?: number;
    /** Before the next length. */
    pauseSec: number;
    /** It is the last length of one of the file's laps. */
    endsLap: boolean;
    /** The file gave only its lap's time, and this is an equal share. */
    averaged?: boolean;
}

const toMillisecond = (seconds: number) => roundTo(seconds, 3);

/** The average over the time that has one. */
function heartRateOf(recorded: readonly RecordedLength[]): number {
    let beats = 0;
    let seconds = 0;
    for (const { heartRate, timeSec } of recorded) {
        if (!heartRate) continue;
        beats += heartRate * timeSec;
        seconds += timeSec;
    }
    return Math.round(beats / seconds);
}

/** `usualSec` stands in for a length that the watch was left running through. */
function lapOf(recorded: readonly RecordedLength[], restSec: number | null, usualSec: () => number): Lap {
    let anyTimed = false;
    let anyAbsurd = false;
    const lengths = recorded.map(({ stroke, timeSec, strokeCount, pauseSec, averaged }, index): Length => {
        // In drill mode the swimmer keys in a distance: the watch neither times lengths nor counts strokes.
        const isDrill = stroke === 'drill';
        const isAbsurd = timeSec > LONGEST_PAUSE_SEC;
        anyTimed ||= !isDrill && !averaged;
        anyAbsurd ||= isAbsurd;
        const turnSec = index < recorded.length - 1 ? pauseSec : 0;
        return {
            stroke,
            timeSec: isAbsurd ? usualSec() : averaged ? timeSec : toMillisecond(timeSec + turnSec),
            strokeCount:
                isDrill || (averaged && strokesPerLengthProblem(strokeCount ?? 0))
                    ? null
                    : strokeCount || null,
            confirmed: false,
        };
    });
    const lap = lapOfLengths(lengths, restSec);
    const heartRate = heartRateOf(recorded);
    if (heartRate) lap.heartRate = heartRate;
    if (anyAbsurd) lap.timeEstimated = true;
    if (anyAbsurd || !anyTimed) lap.lengths = [];
    return lap;
}

export function assembleLaps(recorded: readonly RecordedLength[]): { laps: Lap[]; fileLapCount: number } {
    const laps: Lap[] = [];
    let usual: number | undefined;
    const usualSec = () => (usual ??= median(recorded.map(({ timeSec }) => timeSec)));
    let fileLapCount = 0;
    let first = 0;
    recorded.forEach(({ pauseSec, endsLap }, index) => {
        const isLast = index === recorded.length - 1;
        if (endsLap || isLast) fileLapCount++;
        else if (pauseSec < SHORTEST_REST_SEC) return;

        const isRestUnknown = (isLast && pauseSec === 0) || pauseSec > LONGEST_PAUSE_SEC;
        laps.push(
            lapOf(recorded.slice(first, index + 1), isRestUnknown ? null : toMillisecond(pauseSec), usualSec),
        );
        first = index + 1;
    });
    return { laps, fileLapCount };
}
