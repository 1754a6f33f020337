/** What is wrong with a log form, cell by cell, by the same rules that check every swim. */
import { HUMAN_LIMIT_SEC_PER_100_M } from '../analysis/doubts/tooFast';
import { distanceOfLengths, lapPaceSecPer100M, movingSecOf } from '../analysis/metrics/totals';
import { type Cell, type LogForm, ROW_FIELDS, type RowField } from '../models/logForm';
import type { Lap, Pool } from '../models/swim';
import {
    lapTimeProblem,
    lengthCountProblem,
    type Problem,
    restProblem,
    strokesPerLengthProblem,
} from '../models/validation';
import { formatClock, formatDistance } from '../utils/format';
import { secondsOfEntry } from '../utils/padEntry';
import { type FilledRow, filledRows, lapOfRow, lapsOfForm } from './rows';

export interface CellProblem {
    cell: Cell;
    message: string;
}

function timeEntryProblem(entry: string): Problem {
    return entry !== '' && Number.isNaN(secondsOfEntry(entry))
        ? 'Minutes and seconds go up to 59. For 2:55, key 255.'
        : null;
}

/** The likeliest slips are a distance keyed as lengths, and minutes keyed as seconds. */
function speedProblem(lap: Lap, original: Lap | undefined, pool: Pool): Problem {
    const isAsStored = lap.timeSec === original?.timeSec && lap.lengthCount === original.lengthCount;
    if (isAsStored || !(lapPaceSecPer100M(lap, pool) < HUMAN_LIMIT_SEC_PER_100_M)) return null;
    const distance = formatDistance(distanceOfLengths(lap.lengthCount, pool), pool.unit);
    return `No one swims ${distance} in ${formatClock(lap.timeSec)}. Check the lengths, and key 45:00 as 4500.`;
}

function rowProblems(row: FilledRow, lengthsBefore: number, pool: Pool): Record<RowField, Problem> {
    const lap = lapOfRow(row);
    const reps = Number(row.reps);
    return {
        reps: reps >= 1 ? null : 'Reps must be at least 1.',
        lengths:
            lengthCountProblem(lap.lengthCount) ??
            lengthCountProblem(lengthsBefore + Math.max(1, reps) * lap.lengthCount),
        time:
            timeEntryProblem(row.time) ??
            lapTimeProblem(lap.timeSec) ??
            speedProblem(lap, row.original, pool),
        strokes: lap.lengths.length > 0 ? null : strokesPerLengthProblem(Number(row.strokes)),
        rest: timeEntryProblem(row.rest) ?? restProblem(lap.restSec ?? 0),
    };
}

function durationProblem(form: LogForm): Problem {
    const movingSec = movingSecOf(lapsOfForm(form));
    const isTooShort = secondsOfEntry(form.duration) < Math.floor(movingSec);
    return (
        timeEntryProblem(form.duration) ??
        (isTooShort ? `The total can’t be less than the ${formatClock(movingSec)} of swimming.` : null)
    );
}

export function formProblems(form: LogForm): CellProblem[] {
    let lengthsBefore = 0;
    const problems = filledRows(form.rows).flatMap((filled, row) => {
        const messages = rowProblems(filled, lengthsBefore, form.pool);
        lengthsBefore += Number(filled.reps) * Number(filled.lengths);
        return ROW_FIELDS.flatMap((field): CellProblem[] =>
            messages[field] ? [{ cell: { row, field }, message: messages[field] }] : [],
        );
    });
    const message = durationProblem(form);
    return message ? [...problems, { cell: { row: null, field: 'duration' }, message }] : problems;
}
