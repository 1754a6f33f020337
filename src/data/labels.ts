/** What the app calls strokes, zones, units and the like. */
import type { PlanGoal } from '../models/focusSet';
import type { GoalType } from '../models/profile';
import type { Source, Stroke, StrokeCounting, Unit } from '../models/swim';
import type { Zone } from '../models/zone';

/** `word` follows a distance ("100 free"), `label` stands on a control, and `name` is for sentences. */
export const STROKE_WORDS: Record<Stroke, { word: string; label: string; name: string }> = {
    free: { word: 'free', label: 'Free', name: 'freestyle' },
    back: { word: 'back', label: 'Back', name: 'backstroke' },
    breast: { word: 'breast', label: 'Breast', name: 'breaststroke' },
    fly: { word: 'fly', label: 'Fly', name: 'butterfly' },
    im: { word: 'IM', label: 'IM', name: 'medley' },
    mixed: { word: 'mixed', label: 'Mixed', name: 'mixed strokes' },
    kick: { word: 'kick', label: 'Kick', name: 'kick' },
    drill: { word: 'drill', label: 'Drill', name: 'drill' },
};

export const ZONE_NAMES: Record<Zone, string> = {
    1: 'Easy',
    2: 'Steady',
    3: 'Threshold',
    4: 'Hard',
    5: 'Sprint',
};

export const PLAN_GOAL_NAMES: Record<PlanGoal, string> = {
    endurance: 'Endurance',
    speed: 'Speed',
    technique: 'Technique',
    recovery: 'Recovery',
};

export const UNIT_NAMES: Record<Unit, string> = { m: 'Metres', yd: 'Yards' };

export const SOURCE_NAMES: Record<Source, string> = {
    fit: 'Watch file',
    csv: 'CSV file',
    manual: 'Logged by hand',
    strava: 'Strava',
};

export const COUNTING_NAMES: Record<StrokeCounting, string> = {
    'both-arms': 'Both arms',
    'one-arm': 'One arm',
};

export const GOAL_TYPE_NAMES: Record<GoalType, string> = { distance: 'Distance', time: 'Time' };
