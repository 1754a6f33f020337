/** A planned workout and what is asked of the planner. */
import type { Drill, PlanGoal } from './focusSet';
import type { Pool, RaceStroke, Stroke } from './swim';
import type { Zone } from './zone';

export { type Drill, PLAN_GOALS, type PlanGoal } from './focusSet';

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

/** What the log form starts from after a plan: the sets that were done, in order. */
export interface PlanToLog {
    pool: Pool;
    /** When the swim began, if it was followed at the poolside. */
    startedAt: number | null;
    rows: {
        reps: number;
        distance: number;
        stroke: Stroke;
        /** With a pull buoy. */
        pull: boolean;
        restSec: number;
        sendOffSec: number | null;
        targetSec: number | null;
        inMainSet: boolean;
    }[];
}
