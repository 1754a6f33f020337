/** A planned workout and what is asked of the planner. */
import type { Pool, RaceStroke, Stroke } from './swim';
import type { Zone } from './zone';

export const PLAN_GOALS = ['endurance', 'speed', 'technique', 'recovery'] as const;
export type PlanGoal = (typeof PLAN_GOALS)[number];

export type Drill =
    | 'closed-fists'
    | 'sculling'
    | 'single-arm'
    | 'fingertip-drag'
    | 'six-one-six'
    | 'catch-up'
    | 'six-kicks-and-switch'
    | 'two-kicks-one-pull'
    | 'counted-glide'
    | 'three-three-three'
    | 'body-dolphin'
    | 'swim-golf';

/** A set to swim, as a coach would write it on the board. */
export interface SetToSwim {
    reps: number;
    /** Of each repeat, in the pool's unit: always whole lengths. */
    distance: number;
    stroke: Stroke;
    zone: Zone;
    restSec: number;
    /** The time to aim for on each repeat, where the swimmer's pace in this stroke is known. */
    targetSec: number | null;
    drill: Drill | null;
}

/** The set that a briefing's next step asks for, for the planner to build a workout around. */
export interface FocusSet {
    goal: PlanGoal;
    stroke: RaceStroke;
    pool: Pool;
    set: SetToSwim;
}

/** The swimmer's reference pace in each stroke that it is known for, in seconds per 100 m. */
export type StrokePaces = Partial<Record<Stroke, number>>;

export const PLAN_PARTS = ['warm-up', 'main', 'cool-down'] as const;
export type PlanPart = (typeof PLAN_PARTS)[number];

export interface PlanSet extends SetToSwim {
    part: PlanPart;
    /** How to swim it. */
    note: string;
}

/** What the swimmer asked for. Exactly one of the two targets is set. */
export interface PlanRequest {
    goal: PlanGoal;
    stroke: RaceStroke;
    pool: Pool;
    /** In the pool's unit. */
    targetDistance: number | null;
    targetDurationMin: number | null;
}

export interface Plan extends PlanRequest {
    sets: PlanSet[];
    /** With rests. */
    estimatedSec: number;
}
