/** What is wrong with a log form, cell by cell, by the same limits that check every swim. */
import { BLANK_LAP } from '../analysis/corrections/lapEdits';
import { distanceOf, elapsedSecOf, lapDistance, lapPaceSecPer100M } from '../analysis/metrics/totals';
import { HUMAN_LIMIT_SEC_PER_100_M } from '../models/limits';
import { type Cell, DURATION_CELL, type LogForm, ROW_FIELDS, type RowField } from '../models/logForm';
import { exactLengthOf, type Lap, type Pool } from '../models/swim';
import {
    lapTimeProblem,
    lengthCountProblem,
    type Problem,
    restProblem,
    strokesPerLengthProblem,
    UNCLEAR_TIME,
} from '../models/validation';
import { formatClock, formatDistance } from '../utils/format';
import { secondsOfEntry } from '../utils/padEntry';
import { type FormReading, hasOwnTotal, readForm, type RowReading } from './readForm';
import { BLANK_ROW } from './rows';

export interface CellProblem {
    /** A problem with a row's distance is on `lengths`, however that was given. */
    cell: Cell;
    message: string;
}

const HOW_TO_KEY = 'key 45:00 as 4500 or 1:05:00 as 10500';

const LEAST_SEND_OFF_SEC_PER_100_M = 50;

/** "200 m in 40:00". */
export function distanceInTime(lap: Lap, pool: Pool): string {
    return `${formatDistance(lapDistance(lap, pool), pool.unit)} in ${formatClock(lap.timeSec)}`;
}

/** Whether a row's pace is the swimmer's doing, as against that of a stored lap that was left alone. */
export function hasNewPace({ lap, row: { original } }: RowReading): boolean {
    const extentOf = ({ statedMetres, lengthCount }: Lap) => statedMetres ?? lengthCount;
    return lap.timeSec !== original?.timeSec || extentOf(lap) !== extentOf(original);
}

function isTooFast(reading: RowReading, pool: Pool): boolean {
    return hasNewPace(reading) && lapPaceSecPer100M(reading.lap, pool) < HUMAN_LIMIT_SEC_PER_100_M;
}

function clockProblem(entry: string | null): Problem {
    return entry && Number.isNaN(secondsOfEntry(entry)) ? UNCLEAR_TIME : null;
}

const isUntimed = ({ row, lap }: RowReading) => !row.time && (lap.timeEstimated || lap.timeSec === 0);

function extentProblem({ place, lap, reps }: RowReading, lengthsBefore: number, pool: Pool): Problem {
    if (place === 'whole' && lap.lengthCount === 0) return 'Enter the distance that you swam.';
    const isUnderALength = lapDistance(lap, pool) < exactLengthOf(pool) / 2;
    return (
        lengthCountProblem(isUnderALength ? 0 : lap.lengthCount) ??
        lengthCountProblem(lengthsBefore + Math.max(1, reps) * lap.lengthCount)
    );
}

/** The likeliest slips are a distance keyed as lengths, and minutes keyed as seconds. */
function timeProblem(reading: RowReading, pool: Pool): Problem {
    const { place, row, lap } = reading;
    if (isUntimed(reading)) return place === 'whole' ? 'Enter the time that it took.' : null;
    return (
        clockProblem(row.time) ??
        lapTimeProblem(lap.timeSec) ??
        (isTooFast(reading, pool)
            ? `No one swims ${distanceInTime(lap, pool)}. Check the distance, and ${HOW_TO_KEY}.`
            : null)
    );
}

function sendOffProblem(reading: RowReading, pool: Pool): Problem {
    const { sendOffSec, timeSec } = reading.lap;
    if (sendOffSec === undefined) return clockProblem(reading.row.sendOff);
    if (timeSec > sendOffSec)
        return `A send-off runs from one start to the next, so it can’t be less than the ${formatClock(timeSec)} swum.`;
    const distance = formatDistance(lapDistance(reading.lap, pool), pool.unit);
    return isUntimed(reading) &&
        lapPaceSecPer100M({ ...reading.lap, timeSec: sendOffSec }, pool) < LEAST_SEND_OFF_SEC_PER_100_M
        ? `No one swims ${distance} on ${formatClock(sendOffSec)}. If that was your rest, choose Rest.`
        : null;
}

function rowProblems(reading: RowReading, lengthsBefore: number, pool: Pool): CellProblem[] {
    const { place, row, reps, lap } = reading;
    // A timed length with too many strokes is a watch's miscount, which has its own doubt.
    const isCountChecked = row.strokes !== null || lap.lengths.length === 0;
    const messages: Partial<Record<RowField, Problem>> = {
        reps: reps >= 1 ? null : 'Reps must be at least 1.',
        lengths: extentProblem(reading, lengthsBefore, pool),
        time: timeProblem(reading, pool),
        strokes: isCountChecked
            ? strokesPerLengthProblem(
                  Number(row.strokes ?? (lap.strokeCount ?? 0) / (lap.lengthCount || Infinity)),
              )
            : null,
        rest: lap.sendOffSec ? null : (clockProblem(row.rest) ?? restProblem(lap.restSec ?? 0)),
        sendOff: sendOffProblem(reading, pool),
    };
    return ROW_FIELDS.flatMap((field) =>
        messages[field] ? [{ cell: { row: place, field }, message: messages[field] }] : [],
    );
}

/** A total that the swimmer gave is never changed for them. A recorded one grows with its laps. */
function totalProblem(form: LogForm, { rows, laps, totalSec }: FormReading): CellProblem | null {
    const isGiven = hasOwnTotal(form) && (form.duration !== '' || form.keptTotal?.wasTyped);
    const fromTotal = form.totalsOnly
        ? []
        : rows.filter(
              (reading) => isUntimed(reading) && !reading.lap.sendOffSec && reading.lap.lengthCount > 0,
          );
    const starved = fromTotal.find((reading) => reading.lap.timeSec === 0 || isTooFast(reading, form.pool));
    if (!isGiven || totalSec === null) {
        const message = `${lapTimeProblem(0)} Or give it a send-off, or the swim a total time.`;
        return starved ? { cell: { row: starved.place, field: 'time' }, message } : null;
    }
    const elapsedSec = Math.round(elapsedSecOf(laps));
    const message =
        clockProblem(form.duration) ??
        (totalSec < elapsedSec
            ? `The total can’t be less than the ${formatClock(elapsedSec)} of laps and rests.`
            : null) ??
        (starved
            ? `${formatClock(totalSec)} is too short for ${formatDistance(distanceOf({ pool: form.pool, laps }), form.pool.unit)}. Check that no distance was keyed as lengths, and ${HOW_TO_KEY}.`
            : null);
    return message ? { cell: DURATION_CELL, message } : null;
}

export function formProblems(form: LogForm): CellProblem[] {
    const reading = readForm(form);
    if (reading.rows.length === 0) {
        const place = form.totalsOnly ? 'whole' : 0;
        return rowProblems({ place, row: BLANK_ROW, reps: 1, lap: BLANK_LAP }, 0, form.pool);
    }
    let lengthsBefore = 0;
    const problems = reading.rows.flatMap((row) => {
        const own = rowProblems(row, lengthsBefore, form.pool);
        lengthsBefore += row.reps * row.lap.lengthCount;
        return own;
    });
    const ofTotal = totalProblem(form, reading);
    return ofTotal ? [...problems, ofTotal] : problems;
}
