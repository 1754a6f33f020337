/** The swimmer's best laps by stroke and distance, which say what they can do. */
import type { BestLap, DoubtSummary } from '../../models/summary';
import type { Stroke, Unit } from '../../models/swim';
import { roundTo } from '../../utils/maths';
import { toMetres } from '../../utils/units';
import { pacePer100 } from '../metrics/totals';
import type { CountedLap } from './countedLaps';
import { RECENT_MS, swimsSince } from './history';

/** So that 100 yd counts as long as 100 m. */
const ABOUT_AS_LONG = 0.9;

/** Of a swim's laps, those that no longer lap of the same stroke matches for pace. */
export function bestLapsOf(laps: readonly (CountedLap | null)[]): BestLap[] {
    const longestFirst = laps
        .filter((lap) => lap !== null)
        .sort((a, b) => b.metres - a.metres || a.timeSec - b.timeSec);
    const best: BestLap[] = [];
    const counts: Partial<Record<Stroke, number>> = {};
    const quickest: Partial<Record<Stroke, BestLap>> = {};
    for (const { stroke, metres, timeSec } of longestFirst) {
        const secPer100M = pacePer100(timeSec, metres);
        const count = (counts[stroke] = (counts[stroke] ?? 0) + 1);
        const toBeat = quickest[stroke];
        if (!toBeat || secPer100M < toBeat.secPer100M)
            best.push((quickest[stroke] = { stroke, metres, secPer100M, count }));
        else if (metres === toBeat.metres) toBeat.count = count;
    }
    for (const lap of best) {
        lap.metres = roundTo(lap.metres, 2);
        lap.secPer100M = roundTo(lap.secPer100M, 4);
    }
    return best;
}

/** The best laps of each swim in the 90 days up to an instant. */
export function recentBestLaps(swims: readonly DoubtSummary[], instant: number): BestLap[] {
    return ([] as BestLap[]).concat(...swimsSince(swims, instant - RECENT_MS).map((swim) => swim.bestLaps));
}

/** Seconds per 100 m of the best lap of a stroke, at that distance or longer. */
export function bestPace(bestLaps: readonly BestLap[], stroke: Stroke, metres: number): number | null {
    const leastMetres = metres * ABOUT_AS_LONG;
    let best = Infinity;
    for (const lap of bestLaps) {
        if (lap.stroke === stroke && lap.metres >= leastMetres && lap.secPer100M < best)
            best = lap.secPer100M;
    }
    return best < Infinity ? best : null;
}

/** The quickest time that may be asked for: no quicker than that best lap, and slower than it for repeats. */
export function quickestAllowedSec(
    bestLaps: readonly BestLap[],
    { stroke, distance, reps }: { stroke: Stroke; distance: number; reps: number },
    unit: Unit,
): number | null {
    const metres = toMetres(distance, unit);
    const pace = bestPace(bestLaps, stroke, metres);
    if (pace === null) return null;
    const bestSec = roundTo((pace * metres) / 100, 2);
    return reps > 1 ? Math.floor(bestSec) + 1 : Math.ceil(bestSec);
}
