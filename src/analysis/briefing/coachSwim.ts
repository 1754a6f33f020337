/** What a coach makes of a swim's facts. */
import type { Coaching, CoachNotes, Insight } from '../../models/briefing';
import type { Finding } from '../insights/finding';
import { findInsights } from '../insights/findInsights';
import { comparableSets } from '../insights/sameSet';
import type { SwimFacts } from '../measureSwim';
import { INSIGHTS_COVERED, writeBriefing } from './writeBriefing';

function asInsight({ kind, tone, chip, text, figures, laps, set }: Finding): Insight {
    return { kind, tone, chip, text, figures, laps: laps ?? set?.laps ?? null };
}

export function coachSwim(facts: SwimFacts): { coaching: Coaching; notes: CoachNotes } {
    const findings = findInsights(facts);
    return {
        coaching: { insights: findings.map(asInsight), briefing: writeBriefing(facts, findings) },
        notes: {
            sets: comparableSets(facts),
            said: findings.slice(0, INSIGHTS_COVERED).map(({ kind }) => kind),
        },
    };
}
