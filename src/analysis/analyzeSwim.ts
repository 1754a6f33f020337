/** Analyses one swim. The result depends on nothing but the swim, the swims before it and the swimmer's own paces. */
import type { Analysis } from '../models/analysis';
import type { ManualPaces } from '../models/profile';
import type { Summary } from '../models/summary';
import { coachSwim } from './briefing/coachSwim';
import { bestValuesOf } from './history/bestValues';
import { Timeline } from './history/history';
import { type IdentifiedSwim, measureSwim, type SwimFacts } from './measureSwim';

/** Stored analyses are a cache. Raising this has them all made again at the next start. */
export const ANALYSIS_VERSION = 3;

export interface AnalysisAndSummary {
    analysis: Analysis;
    summary: Summary;
}

export function analyzeSwim(facts: SwimFacts): AnalysisAndSummary {
    const { swim, score, reference, paceOffer, doubts, bestTimes: records, session } = facts;
    const { coaching, notes } = coachSwim(facts);
    return {
        analysis: { score, reference, paceOffer, doubts, records, session, ...coaching },
        summary: {
            workoutId: swim.id,
            startAt: swim.startAt,
            day: facts.day,
            pool: { length: swim.pool.length, unit: swim.pool.unit },
            metres: facts.metres,
            hasDoubts: doubts.length > 0,
            mostlyInDoubt: facts.mostlyInDoubt,
            medianPaces: facts.medianPaces,
            bestLaps: facts.ownBestLaps,
            doubtedBests: facts.doubtedBests,
            longLap: facts.longLap,
            setPace: facts.setPace,
            strokes: facts.strokes,
            mainSetKey: facts.mainSetKey,
            bestValues: bestValuesOf(facts),
            notes,
        },
    };
}

/** Analyses a whole log from scratch, and gives it oldest first. */
export function analyzeAll<S extends IdentifiedSwim>(
    swims: readonly S[],
    paces: ManualPaces,
): (AnalysisAndSummary & { swim: S })[] {
    const timeline = new Timeline();
    return [...swims]
        .sort((a, b) => a.startAt - b.startAt)
        .map((swim) => {
            const analyzed = analyzeSwim(measureSwim(swim, timeline.moveTo(swim.startAt), paces));
            timeline.add(analyzed.summary);
            return { swim, ...analyzed };
        });
}
