/** A swim's trusted lengths by stroke, and how far and how long it went in each. */
import type { CheckedLap } from '../../models/doubt';
import type { StrokeTotals } from '../../models/summary';
import { type Length, type Pool, RACE_STROKES, type RaceStroke, type Stroke } from '../../models/swim';
import { maxBy, sumBy, roundFloatError } from '../../utils/maths';
import { poolMetres } from '../../utils/units';
import { lengthsOrAverages, strokeWithin } from './laps';
import { pacePer100 } from './totals';

export type LengthsByStroke = ReadonlyMap<Stroke, readonly Length[]>;

/** Doubted swimming is left out. */
export function lengthsByStroke(laps: readonly CheckedLap[]): LengthsByStroke {
    const byStroke = new Map<Stroke, Length[]>();
    for (const lap of laps) {
        for (const length of lengthsOrAverages(lap)) {
            if (length.doubted) continue;
            const stroke = strokeWithin(lap, length);
            const lengths = byStroke.get(stroke);
            if (lengths) lengths.push(length);
            else byStroke.set(stroke, [length]);
        }
    }
    return byStroke;
}

export function strokeTotalsOf(byStroke: LengthsByStroke, pool: Pool): StrokeTotals {
    const totals: StrokeTotals = {};
    for (const [stroke, lengths] of byStroke) {
        totals[stroke] = {
            metres: roundFloatError(lengths.length * poolMetres(pool)),
            timeSec: roundFloatError(sumBy(lengths, (length) => length.timeSec)),
        };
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
        metres += total.metres;
        timeSec += total.timeSec;
    }
    return metres >= leastMetres ? pacePer100(timeSec, metres) : null;
}
