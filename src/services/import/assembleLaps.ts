/** Turns a device's timed lengths and pauses into laps, the same way for every file format. */
import { lapOfLengths } from '../../analysis/metrics/laps';
import type { Lap, Length, Stroke } from '../../models/swim';
import { roundTo } from '../../utils/maths';

/** Inside a lap, a shorter pause is the turn. */
export const SHORTEST_REST_SEC = 8;

export interface RecordedLength {
    stroke: Stroke;
    timeSec: number;
    strokeCount: number | null;
    /** Before the next length. */
    pauseSec: number;
    /** It is the last length of one of the file's laps. */
    endsLap: boolean;
    /** The file gave only its lap's time, and this is an equal share. */
    averaged?: boolean;
}

const toMillisecond = (seconds: number) => roundTo(seconds, 3);

export function assembleLaps(recorded: readonly RecordedLength[]): { laps: Lap[]; fileLapCount: number } {
    const laps: Lap[] = [];
    let fileLapCount = 0;
    let lengths: Length[] = [];
    let anyTimed = false;
    recorded.forEach(({ stroke, timeSec, strokeCount, pauseSec, endsLap, averaged }, index) => {
        const isLast = index === recorded.length - 1;
        const rests = endsLap || isLast || pauseSec >= SHORTEST_REST_SEC;
        // In drill mode the swimmer keys in a distance: the watch neither times lengths nor counts strokes.
        const isDrill = stroke === 'drill';
        anyTimed ||= !isDrill && !averaged;
        lengths.push({
            stroke,
            timeSec: averaged ? timeSec : toMillisecond(rests ? timeSec : timeSec + pauseSec),
            strokeCount: isDrill ? null : strokeCount || null,
            confirmed: false,
        });
        if (endsLap || isLast) fileLapCount++;
        if (!rests) return;

        const lap = lapOfLengths(lengths, isLast && pauseSec === 0 ? null : toMillisecond(pauseSec));
        laps.push(anyTimed ? lap : { ...lap, lengths: [] });
        lengths = [];
        anyTimed = false;
    });
    return { laps, fileLapCount };
}
