/** How far and how long a swim went in each stroke. */
import type { CheckedLap } from '../models/doubt';
import type { StrokeTotals } from '../models/summary';
import type { Pool, Stroke } from '../models/swim';
import { poolMetres } from '../utils/units';

/** Doubted swimming is left out. A mixed lap counts for the strokes of its lengths, where they were timed. */
export function strokeTotalsOf(laps: readonly CheckedLap[], pool: Pool): StrokeTotals {
    const totals: StrokeTotals = {};
    const add = (stroke: Stroke, lengthCount: number, timeSec: number) => {
        const total = (totals[stroke] ??= { metres: 0, timeSec: 0 });
        total.metres += lengthCount * poolMetres(pool);
        total.timeSec += timeSec;
    };
    for (const lap of laps) {
        if (lap.lengths.length === 0 && !lap.doubted) add(lap.stroke, lap.lengthCount, lap.timeSec);
        for (const length of lap.lengths) {
            if (!length.doubted) add(lap.stroke === 'mixed' ? length.stroke : lap.stroke, 1, length.timeSec);
        }
    }
    return totals;
}
