/** What an insight is worded with, and the words that it gives. */
import type { Figure, WordedInsight } from '../../models/briefing';
import type { Pool, Unit } from '../../models/swim';
import type { Day } from '../../utils/days';

export interface Voice {
    /** The swim's own figures are in its pool's unit. */
    pool: Pool;
    /** The profile's, for figures that add up several swims. */
    unit: Unit;
    /** The day of the swim. */
    day: Day;
}

export interface Wording extends Omit<WordedInsight, 'kind'> {
    /** The briefing takes the first that fits. With none, the insight never leads. */
    headlines: string[];
    /** For the paragraph, where the main set has been named. */
    sentence: string;
    /** It is no praise as a whole, but its sentence names the best of the swimming. */
    namesAStrength?: boolean;
    /** Ever shorter, for a paragraph that has no room for all of it. */
    shorterSentences?: string[];
}

export function figures(values: Record<string, string>): Figure[] {
    return Object.entries(values).map(([label, value]) => ({ label, value }));
}
