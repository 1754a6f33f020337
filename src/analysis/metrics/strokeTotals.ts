/** How far and how long a swim went in each stroke. */
import { maxBy } from 'es-toolkit/array';
import type { CheckedLap } from '../../models/doubt';
import type { StrokeTotals } from '../../models/summary';
import { type Pool, RACE_STROKES, type RaceStroke, type Stroke } from '../../models/swim';
import { roundTo } from '../../utils/maths';
import { poolMetres } from '../../utils/units';
import { strokeWithin } from './laps';
import { metresAt, pacePer100 } from './totals';

function addTo(totals: StrokeTotals, lap: CheckedLap, stroke: Stroke, metres: number, timeSec: number): void {
    const total = (totals[stroke] ??= { metres: 0, timeSec: 0 });
    total.metres += metres;
    total.timeSec += timeSec;
    if (!lap.timeEstimated && !lap.kit && !lap.excluded) return;
    const unpaced = (total.unpaced ??= { metres: 0, timeSec: 0 });
    unpaced.metres += metres;
    unpaced.timeSec += timeSec;
}

/** Doubted swimming is left out. */
export function strokeTotalsOf(laps: readonly CheckedLap[], pool: Pool): StrokeTotals {
    const totals: StrokeTotals = {};
    const metres = poolMetres(pool);
    for (const lap of laps) {
        if (!lap.doubted && (lap.lengths.length === 0 || lap.stroke !== 'mixed')) {
            addTo(totals, lap, lap.stroke, metresAt(lap, metres), lap.timeSec);
            continue;
        }
        for (const length of lap.lengths) {
            if (!length.doubted) addTo(totals, lap, strokeWithin(lap, length), metres, length.timeSec);
        }
    }
    for (const total of Object.values(totals)) {
        total.metres = roundTo(total.metres, 4);
        total.timeSec = roundTo(total.timeSec, 4);
    }
    return totals;
}

export function mostSwumStroke(totals: StrokeTotals): RaceStroke {
    return maxBy(RACE_STROKES, (stroke) => totals[stroke]?.metres ?? 0) ?? 'free';
}

/** One stroke's pace over some swims, in seconds per 100 m; null when they hold too little of it. */
export function strokePaceOver(
    swims: readonly { strokes: StrokeTotals }[],
    stroke: Stroke,
    leastMetres: number,
): number | null {
    let [metres, timeSec] = [0, 0];
    for (const { strokes } of swims) {
        const total = strokes[stroke];
        if (!total) continue;
        metres += total.metres - (total.unpaced?.metres ?? 0);
        timeSec += total.timeSec - (total.unpaced?.timeSec ?? 0);
    }
    return metres >= leastMetres ? pacePer100(timeSec, metres) : null;
}
