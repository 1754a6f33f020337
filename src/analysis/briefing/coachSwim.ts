/** What a coach makes of a swim's facts. All of it is figures: `briefingOf` finds the words. */
import type { Coaching, CoachNotes } from '../../models/briefing';
import { focusOf } from '../insights/focus';
import { findInsights, topInsights } from '../insights/rules';
import { resultOf } from '../insights/sameSet';
import type { SwimFacts } from '../measureSwim';
import { movingSecOf } from '../metrics/totals';
import { nextStepOf } from './nextStep';
import { subjectOf } from './subject';

export function coachSwim(swimFacts: SwimFacts): { coaching: Coaching; notes: CoachNotes } {
    const facts = Object.assign(swimFacts, { focus: focusOf(swimFacts) });
    const insights = findInsights(facts);
    const { totalsOnly, laps } = facts.swim;
    const isUntimed = totalsOnly || laps.every(({ timeEstimated }) => timeEstimated);
    const notes: CoachNotes = {
        mainSet: facts.mostlyInDoubt ? null : resultOf(facts),
        totalsSec: totalsOnly ? movingSecOf(laps) : null,
    };
    if (isUntimed) notes.untimedStroke = laps[0]?.stroke;
    return {
        coaching: {
            insights,
            briefing: {
                subject: subjectOf(facts, insights),
                nextStep: nextStepOf(facts, topInsights(insights)),
            },
        },
        notes,
    };
}
