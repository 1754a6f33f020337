/** Judges one swim. The result depends on nothing but the swim, the swims before it and the profile. */
import type { Insight } from '../models/briefing';
import type { Judgement } from '../models/judgement';
import type { Summary } from '../models/summary';
import { INSIGHTS_COVERED, writeBriefing } from './briefing/writeBriefing';
import { type History, Timeline } from './history';
import type { Finding } from './insights/finding';
import { findInsights } from './insights/findInsights';
import { comparableSets } from './insights/sameSet';
import { marksOf } from './marks';
import { metresOf, movingSecOf } from './metrics';
import { type IdentifiedSwim, type JudgingProfile, readSwim } from './reading';

/** Stored judgements are a cache. Raising this has them all made again at the next start. */
export const ANALYSIS_VERSION = 1;

export interface Analysis {
    judgement: Judgement;
    summary: Summary;
}

function asInsight({ kind, tone, chip, text, figures, laps, set }: Finding): Insight {
    return { kind, tone, chip, text, figures, laps: laps ?? set?.laps ?? null };
}

export function judge(swim: IdentifiedSwim, history: History, profile: JudgingProfile): Analysis {
    const reading = readSwim(swim, history, profile);
    const { score, usualScore, reference, doubts, records, longLap, strokes, medianPaces } = reading;
    const findings = findInsights(reading);
    return {
        judgement: {
            score,
            usualScore,
            reference,
            doubts,
            records,
            insights: findings.map(asInsight),
            briefing: writeBriefing(reading, findings),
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
            sets: comparableSets(reading),
            said: findings.slice(0, INSIGHTS_COVERED).map((finding) => finding.kind),
            marks: marksOf(reading),
        },
    };
}

/** Judges a whole log from scratch, and gives it oldest first. */
export function judgeAll<S extends IdentifiedSwim>(
    swims: readonly S[],
    profile: JudgingProfile,
): (Analysis & { swim: S })[] {
    const timeline = new Timeline();
    return [...swims]
        .sort((a, b) => a.startAt - b.startAt)
        .map((swim) => {
            const analysis = judge(swim, timeline.moveTo(swim.startAt), profile);
            timeline.add(analysis.summary);
            return { swim, ...analysis };
        });
}
