/** Analyses one swim. The result depends on nothing but the swim, the swims before it and the profile. */
import type { Analysis } from '../models/analysis';
import type { Summary } from '../models/summary';
import { coachSwim } from './briefing/coachSwim';
import { bestValuesOf } from './history/bestValues';
import { type History, Timeline } from './history/history';
import { type IdentifiedSwim, type AnalysisProfile, measureSwim } from './measureSwim';
import { metresOf, movingSecOf } from './metrics/totals';

/** Stored analyses are a cache. Raising this has them all made again at the next start. */
export const ANALYSIS_VERSION = 1;

export interface AnalysisAndSummary {
    analysis: Analysis;
    summary: Summary;
}

export function analyzeSwim(
    swim: IdentifiedSwim,
    history: History,
    profile: AnalysisProfile,
): AnalysisAndSummary {
    const facts = measureSwim(swim, history, profile);
    const { score, usualScore, reference, doubts, records, longLap, strokes, medianPaces } = facts;
    const { coaching, notes } = coachSwim(facts);
    return {
        analysis: {
            score,
            usualScore,
            reference,
            doubts,
            records,
            ...coaching,
        },
        summary: {
            workoutId: swim.id,
            startAt: swim.startAt,
            pool: { length: swim.pool.length, unit: swim.pool.unit },
            metres: metresOf(swim),
            totalsOnlySec: swim.totalsOnly ? movingSecOf(swim.laps) : null,
            score: score.total,
            longLap,
            strokes,
            medianPaces,
            ...notes,
            bestValues: bestValuesOf(facts),
        },
    };
}

/** Analyses a whole log from scratch, and gives it oldest first. */
export function analyzeAll<S extends IdentifiedSwim>(
    swims: readonly S[],
    profile: AnalysisProfile,
): (AnalysisAndSummary & { swim: S })[] {
    const timeline = new Timeline();
    return [...swims]
        .sort((a, b) => a.startAt - b.startAt)
        .map((swim) => {
            const analysis = analyzeSwim(swim, timeline.moveTo(swim.startAt), profile);
            timeline.add(analysis.summary);
            return { swim, ...analysis };
        });
}
