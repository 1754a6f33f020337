/** What an insight rule gives: the insight, its weight, and the words that a briefing can use for it. */
import type { Figure, Insight } from '../../models/briefing';
import type { LapRange, SwimSet } from '../../models/set';
import type { SwimFacts } from '../measureSwim';

/** The kinds of next step. Those that work on a set need the finding's `set`. */
export type Advice =
    | 'even-out'
    | 'progress'
    | 'hold-middle'
    | 'lengthen'
    | 'drill'
    | 'easy'
    | 'steady'
    | 'threshold'
    | 'speed';

export interface Finding extends Omit<Insight, 'laps'> {
    /** Needed only where they are not the set's. */
    laps?: LapRange;
    set?: SwimSet;
    /** How much it matters to this swimmer, from about 30 to 100. */
    weight: number;
    /** Ways to say it, of which the briefing picks one. Sentences are 26 words at most and cite a figure. */
    headlines: readonly string[];
    sentences: readonly string[];
    /** The next steps that follow from it. With none, it leaves the choice to others. */
    advice: readonly Advice[];
}

export type InsightRule = (facts: SwimFacts) => Finding | null;

export function figures(values: Record<string, string>): Figure[] {
    return Object.entries(values).map(([label, value]) => ({ label, value }));
}
