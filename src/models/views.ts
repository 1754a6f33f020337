/** What screens read of the log. A `day` is the day at the pool, in days since 1970. */
import type { Analysis, UsualScores } from './analysis';
import type { SwumEffort } from './record';
import type { Block, Part, SessionKind } from './session';
import type { Pool, StrokeCounting, Unit, Workout } from './swim';

export interface WorkoutDetail {
    workout: Workout;
    analysis: Analysis;
    usualScores: UsualScores | null;
}

/** A workout as one line of a list. */
export interface WorkoutLine extends Pick<Workout, 'id' | 'startAt' | 'source' | 'durationSec'> {
    day: number;
    /** In `unit`, which is the pool's. */
    distance: number;
    unit: Unit;
    metres: number;
    movingSec: number;
    score: number;
    recordsBroken: number;
    openDoubts: number;
    blocks: Block[];
    note: string | null;
}

/** What narrows the list of workouts. A swim must meet all of it. */
export interface WorkoutFilter {
    text?: string;
    records?: boolean;
    doubts?: boolean;
    kind?: SessionKind;
    /** As it is written: "25 yd". */
    pool?: string;
}

/** Some swims, added up. */
export interface Totals {
    swims: number;
    metres: number;
    movingSec: number;
}

/** The swims of one week or month that share a pool and a way of counting strokes, added up. */
export interface PeriodSlice extends Totals {
    periodIndex: number;
    /** As it is written: "25 yd". */
    pool: string;
    strokeCounting: StrokeCounting;
    /** These three leave out estimated times, and totals-only swims, whose time may include rests. */
    timedSwims: number;
    timedMetres: number;
    timedSec: number;
    scoreSum: number;
    swolfSum: number;
    swolfSwims: number;
    /** The reference pace of the last swim that had one, and that swim's start. */
    referenceSecPer100M: number | null;
    referenceAt: number | null;
}

/** A swim's best time over a record distance. */
export interface DatedEffort extends SwumEffort {
    pool: Pool;
    workoutId: string;
    day: number;
}

/** What a record is held for. */
export type RecordEvent = Pick<DatedEffort, 'pool' | 'stroke' | 'distance'>;

export interface RecordHistory {
    /** Each time that beat all before it, oldest first. The last one stands. */
    progression: DatedEffort[];
    /** The best of each month that has a time, oldest first. */
    monthlyBests: DatedEffort[];
}

/** Stands in place of an index for the whole of a main set that spans several blocks. */
export const WHOLE_MAIN_SET = -1;

/** One block of a workout's session, by its index. */
export interface SetInWorkout {
    workoutId: string;
    block: number;
}

/** One time that a set was swum. */
export interface SetOuting extends SetInWorkout {
    day: number;
    part: Part;
    /** Seconds per 100 of the pool's unit. Null when none of its times can be quoted. */
    pace: number | null;
    /** How many swims of work it had, and how many of them the pace stands on. */
    repeats: number;
    timedRepeats: number;
    /** For a set of several strokes: equal where as many of its swims were in each. */
    strokeMix: string | null;
}
