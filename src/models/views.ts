/** What screens read of the log. */
import type { Analysis, UsualScores } from './analysis';
import type { Effort } from './record';
import type { Part } from './session';
import type { Pool, StrokeCounting, Unit, Workout } from './swim';

export interface WorkoutDetail {
    workout: Workout;
    analysis: Analysis;
    usualScores?: UsualScores | null;
}

/** A workout as one line of a list. */
export interface WorkoutLine extends Pick<Workout, 'id' | 'startAt' | 'source' | 'durationSec'> {
    /** The day at the pool, in days since 1970. */
    day: number;
    distance: number;
    unit: Unit;
    metres: number;
    movingSec: number;
    score: number;
    recordsBroken: number;
    openDoubts: number;
}

/** Some swims, added up. */
export interface Totals {
    swims: number;
    metres: number;
    movingSec: number;
}

export interface PersonalRecord extends Pick<Effort, 'stroke' | 'distance' | 'timeSec' | 'approximate'> {
    pool: Pool;
    workoutId: string;
    achievedAt: number;
}

/** The swims of one week that share a pool and a way of counting strokes, added up. */
export interface WeekSlice {
    weekIndex: number;
    pool: Pool;
    strokeCounting: StrokeCounting;
    swims: number;
    metres: number;
    movingSec: number;
    /** Leaves out totals-only swims, whose time may include rests. */
    pacedMetres: number;
    pacedSec: number;
    scoreSum: number;
    swolfSum: number;
    swolfSwims: number;
}

/** One block of a workout's session, by its index. */
export interface SetInWorkout {
    workoutId: string;
    block: number;
}

/** What a record is held for. */
export type RecordEvent = Pick<PersonalRecord, 'pool' | 'stroke' | 'distance'>;

/** One time that a set was swum. */
export interface SetOuting extends SetInWorkout {
    day: number;
    part: Part;
    /** Seconds per 100 of the pool's unit. Null when none of its times can be quoted. */
    pace: number | null;
}
