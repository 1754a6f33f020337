/** A swim as repeats: its laps, with those that had no rest between them taken as one. */
import type { CheckedLap } from '../../models/doubt';
import type { Repeat } from '../../models/set';
import { allLengthsOf, strokeOfLengths, unbrokenRuns } from '../metrics/laps';
import { movingSecOf } from '../metrics/totals';

export function repeatsOf(laps: readonly CheckedLap[]): Repeat[] {
    let next = 0;
    return unbrokenRuns(laps).map((run) => {
        const first = next;
        next += run.length;
        const [{ stroke }] = run;
        const lengths = allLengthsOf(run);
        return {
            laps: { first, last: next - 1 },
            stroke: run.every((lap) => lap.stroke === stroke) ? stroke : strokeOfLengths(lengths),
            lengths,
            coarsestTiming: Math.max(...run.map((lap) => (lap.lengths.length > 0 ? 1 : lap.lengthCount))),
            timeSec: movingSecOf(run),
            restSec: run.at(-1)?.restSec ?? null,
            doubted: run.some((lap) => lap.doubted),
        };
    });
}
