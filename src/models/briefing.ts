/** What the coach has to say about a swim. */
import type { FocusSet } from './plan';
import type { LapRange } from './set';

export type InsightKind =
    | 'pr'
    | 'set_held'
    | 'set_descended'
    | 'pace_drop'
    | 'fast_start'
    | 'negative_split'
    | 'stroke_drift'
    | 'swolf_best'
    | 'same_set'
    | 'zone_heavy'
    | 'reference_improved'
    | 'longest_swim'
    | 'volume_jump'
    | 'comeback'
    | 'long_rests'
    | 'technique_day'
    | 'stroke_mix'
    | 'first_swim';

export type Tone = 'strength' | 'work-on';

/** One of the figures that an insight stands on, ready to show. */
export interface Figure {
    label: string;
    value: string;
}

export interface Insight {
    kind: InsightKind;
    tone: Tone;
    /** A few words: "Faded 5%". */
    chip: string;
    /** One line that stands alone in a list: "The last four 100s faded by 5%". */
    text: string;
    figures: Figure[];
    /** Null when it is about the whole swim. */
    laps: LapRange | null;
}

export interface Briefing {
    headline: string;
    paragraph: string;
    nextStep: string;
    /** The set that the next step asks for. */
    focusSet: FocusSet;
}

/** What is stored of the coach's view of a swim. */
export interface Coaching {
    /** Ranked: the one that matters most is first. */
    insights: Insight[];
    briefing: Briefing;
}

/** What the coach remembers of a swim, for later ones. */
export interface CoachNotes {
    /** The sets that a later swim can be compared with. */
    sets: SetSummary[];
    /** What its briefing covered. */
    said: InsightKind[];
}

export interface SetSummary {
    /** "8 × 100 free". */
    title: string;
    averageSec: number;
    restSec: number | null;
}
