/** What the app calls strokes, zones and plan goals. */
import type { PlanGoal } from '../models/plan';
import type { Stroke } from '../models/swim';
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
