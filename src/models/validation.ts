/** The limits on each figure, for the swim's schema, the readers and the forms. Each gives a sentence, or null when all is well. */
import {
    EFFORT,
    isWithin,
    MAX_LAP_SEC,
    MAX_LENGTHS_PER_SWIM,
    MAX_NOTE_LENGTH,
    POOL_LENGTH,
    REFERENCE_PACE_SEC,
    STROKES_PER_LENGTH,
} from './limits';
import type { Lap, Recording, Remarks } from './swim';

export type Problem = string | null;

/** For a time that was keyed as 1:75. */
export const UNCLEAR_TIME = 'Minutes and seconds go up to 59. The last two digits are the seconds.';

export function poolLengthProblem(length: number): Problem {
    return isWithin(length, POOL_LENGTH)
        ? null
        : `Pool length must be between ${POOL_LENGTH.min} and ${POOL_LENGTH.max}.`;
}

export function startProblem(startAt: number, now: number): Problem {
    if (!Number.isFinite(startAt)) return 'Enter a date and time.';
    return startAt > now ? 'The date cannot be in the future.' : null;
}

export function lengthCountProblem(lengthCount: number): Problem {
    if (lengthCount > MAX_LENGTHS_PER_SWIM) {
        return `A swim can hold at most ${MAX_LENGTHS_PER_SWIM.toLocaleString('en')} lengths.`;
    }
    if (!(lengthCount >= 1)) return 'A lap needs at least 1 length.';
    return Number.isInteger(lengthCount) ? null : 'Lengths must be a whole number.';
}

export function lapTimeProblem(timeSec: number): Problem {
    if (timeSec > MAX_LAP_SEC) return 'A lap cannot take more than 24 hours.';
    return timeSec > 0 ? null : 'A lap needs a time above 0.';
}

export function restProblem(restSec: number): Problem {
    return restSec >= 0 && restSec <= MAX_LAP_SEC ? null : 'A rest must be between 0 and 24 hours.';
}

export function strokesPerLengthProblem(strokes: number): Problem {
    return isWithin(strokes, STROKES_PER_LENGTH)
        ? null
        : `Stroke count must be between ${STROKES_PER_LENGTH.min} and ${STROKES_PER_LENGTH.max} per length.`;
}

export function referencePaceProblem(secPer100: number): Problem {
    if (Number.isNaN(secPer100)) return UNCLEAR_TIME;
    return isWithin(secPer100, REFERENCE_PACE_SEC) ? null : 'The pace must be between 0:40 and 6:00 per 100.';
}

export function remarksProblem({ note = '', effort = EFFORT.min }: Remarks): Problem {
    if (note.length > MAX_NOTE_LENGTH)
        return `A note can hold at most ${MAX_NOTE_LENGTH.toLocaleString('en')} characters.`;
    return Number.isInteger(effort) && isWithin(effort, EFFORT)
        ? null
        : `Effort must be a whole number from ${EFFORT.min} to ${EFFORT.max}.`;
}

function timedLengthsProblem({ lengths, lengthCount }: Lap): Problem {
    if (lengths.length > 0 && lengths.length !== lengthCount)
        return 'Its timed lengths don’t match its count.';
    return lengths.every((length) => length.timeSec > 0) ? null : 'Each length needs a time above 0.';
}

export function lapProblem(lap: Lap): Problem {
    // A timed length with too many strokes is a watch's miscount: a doubt to offer, not a reason to refuse.
    const typedStrokes = lap.lengths.length === 0 ? lap.strokeCount : null;
    return (
        lengthCountProblem(lap.lengthCount) ??
        lapTimeProblem(lap.timeSec) ??
        restProblem(lap.restSec ?? 0) ??
        strokesPerLengthProblem((typedStrokes ?? 0) / lap.lengthCount) ??
        timedLengthsProblem(lap)
    );
}

export function recordingProblem({ pool, laps }: Recording): Problem {
    if (laps.length === 0) return 'A workout needs at least 1 lap.';
    let lengthCount = 0;
    for (const [index, lap] of laps.entries()) {
        const problem = lapProblem(lap);
        if (problem) return `Lap ${index + 1}: ${problem}`;
        lengthCount += lap.lengthCount;
    }
    return poolLengthProblem(pool.length) ?? lengthCountProblem(lengthCount);
}
