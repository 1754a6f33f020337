/** The swimmer's best laps by stroke and distance, which say what they can do. */
import type { BestLap, DoubtSummary } from '../../models/summary';
import type { Stroke, Unit } from '../../models/swim';
import { joined } from '../../utils/lists';
import { roundTo } from '../../utils/maths';
import { toMetres } from '../../utils/units';
import type { CountedLap } from './countedLaps';
import { RECENT_MS, swimsSince } from './history';

/** So that 100 yd counts as long as 100 m. */
const ABOUT_AS_LONG = 0.9;

const likeIn = (laps: readonly BestLap[], { stroke, metres }: CountedLap) =>
    laps.find((lap) => lap.stroke === stroke && lap.metres === metres);

/** Of a swim's laps, those that no longer lap of the same stroke matches for pace. */
export function bestLapsOf(laps: readonly (CountedLap | null)[]): BestLap[] {
    const alike: BestLap[] = [];
    let like: BestLap | undefined;
    for (const lap of laps) {
        if (!lap) continue;
        const { stroke, metres } = lap;
        const secPer100M = (lap.timeSec * 100) / metres;
        if (like?.stroke !== stroke || like.metres !== metres) like = likeIn(alike, lap);
        if (!like) alike.push((like = { stroke, metres, secPer100M, count: 0 }));
        like.count++;
        if (secPer100M < like.secPer100M) like.secPer100M = secPer100M;
    }

    const counts: Partial<Record<Stroke, number>> = {};
    const toBeat: Partial<Record<Stroke, number>> = {};
    const best = alike
        .sort((a, b) => b.metres - a.metres || a.secPer100M - b.secPer100M)
        .filter((lap) => {
            const { stroke, secPer100M } = lap;
            counts[stroke] = lap.count += counts[stroke] ?? 0;
            const isBest = secPer100M < (toBeat[stroke] ?? Infinity);
            if (isBest) toBeat[stroke] = secPer100M;
            return isBest;
        });
    for (const lap of best) {
        lap.metres = roundTo(lap.metres, 2);
        lap.secPer100M = roundTo(lap.secPer100M, 4);
    }
    return best;
}

/** The best laps of each swim in the 90 days up to an instant. */
export function recentBestLaps(swims: readonly DoubtSummary[], instant: number): BestLap[] {
    return joined(swimsSince(swims, instant - RECENT_MS).map((swim) => swim.bestLaps));
}

/** Seconds per 100 m of the best lap of a stroke, at that distance or longer. */
export function bestPace(bestLaps: readonly BestLap[], stroke: Stroke, metres: number): number | null {
    const leastMetres = metres * ABOUT_AS_LONG;
    const best = bestLaps.reduce(
        (pace, lap) =>
            lap.stroke === stroke && lap.metres >= leastMetres && lap.secPer100M < pace
                ? lap.secPer100M
                : pace,
        Infinity,
    );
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
