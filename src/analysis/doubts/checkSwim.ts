/** The first stage of an analysis: what can be believed of a swim. */
import type { Doubt } from '../../models/doubt';
import type { BestLap, DoubtSummary, MedianPaces } from '../../models/summary';
import type { Swim } from '../../models/swim';
import { bestLapsOf } from '../history/bestLaps';
import { type CountedLap, countedLaps } from '../history/countedLaps';
import type { History } from '../history/history';
import { lapPaceValues } from './beatsBest';
import { findDoubts } from './findDoubts';
import { medianPacesOf } from './usualPaces';

export interface SwimCheck {
    medianPaces: MedianPaces;
    doubts: Doubt[];
    counted: (CountedLap | null)[];
    bestLaps: BestLap[];
    doubtedBests: BestLap[];
}

function doubtedBestsOf({ laps, pool }: Swim, doubts: readonly Doubt[]): BestLap[] {
    const quick = doubts.flatMap(({ kind, lap }) => (kind === 'beats-best' && laps[lap]) || []);
    return bestLapsOf(countedLaps(quick, pool, []));
}

export function checkSwim(swim: Swim, history: History<DoubtSummary>): SwimCheck {
    const medianPaces = medianPacesOf(swim);
    const doubts = findDoubts(swim, medianPaces, history);
    const counted = swim.totalsOnly ? [] : countedLaps(swim.laps, swim.pool, doubts);
    return {
        medianPaces,
        doubts,
        counted,
        bestLaps: bestLapsOf(counted),
        doubtedBests: doubts.length > 0 ? doubtedBestsOf(swim, doubts) : [],
    };
}

/** Enough to find later swims' doubts without analysing this one further. */
export function doubtSummaryOf(swim: Omit<DoubtSummary, 'bestValues' | 'mainSetKey'>): DoubtSummary {
    const { workoutId, startAt, hasDoubts, medianPaces, bestLaps, doubtedBests } = swim;
    const bestValues = lapPaceValues(bestLaps);
    return {
        workoutId,
        startAt,
        hasDoubts,
        medianPaces,
        bestLaps,
        doubtedBests,
        bestValues,
        mainSetKey: null,
    };
}
