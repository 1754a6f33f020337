/** What a log form may hold by mistake. Each is possible, so the swimmer is asked once, on saving. */
import { distanceOf, lapDistance, lapPaceSecPer100M, metresOf, pacePer100 } from '../analysis/metrics/totals';
import { REFERENCE_PACE_SEC } from '../models/limits';
import { type Cell, DURATION_CELL, type LogForm } from '../models/logForm';
import { isTechniqueWork } from '../models/swim';
import { dayOfSwim, dayOnPhone } from '../utils/days';
import { formatClock, formatDistance, formatPace, formatPool } from '../utils/format';
import { distanceInTime, hasNewPace } from './problems';
import { type FormReading, hasOwnTotal, readForm, type RowReading } from './readForm';

/** A question's `text` names its figures, so an answer holds until one of them changes. */
export type Question =
    | { kind: 'day'; text: string }
    | { kind: 'non-stop'; text: string }
    | { kind: 'slip'; text: string; reason: string; cell: Cell };

/** In seconds per 100 m. */
const SLOWEST = { swimming: REFERENCE_PACE_SEC.max, technique: 480, withRests: 600 };
const WRONG_POOL_SLOWDOWN = 1.8;
const LONGEST_REST_SEC = 10 * 60;

/** From here, one lap is more likely a whole session than one swim. */
const SESSION_DISTANCE = 500;

export function isDoubtfullySlow(reading: RowReading, form: LogForm): boolean {
    const { lap } = reading;
    const ownLimit = isTechniqueWork(lap.stroke) ? SLOWEST.technique : SLOWEST.swimming;
    const limit = form.totalsOnly && !form.nonStop ? SLOWEST.withRests : ownLimit;
    return hasNewPace(reading) && !lap.timeEstimated && lapPaceSecPer100M(lap, form.pool) > limit;
}

function rowSlips(reading: RowReading, form: LogForm): Question[] {
    const { place, row, lap } = reading;
    const { pool } = form;
    const slips: Question[] = [];
    if (isDoubtfullySlow(reading, form)) {
        slips.push({
            kind: 'slip',
            text: `${distanceInTime(lap, pool)}?`,
            reason: `That is ${formatPace(pacePer100(lap.timeSec, lapDistance(lap, pool)), pool.unit)}.${reading.reps > 1 ? ' A row’s time is for one repeat.' : ''}`,
            cell: { row: place, field: 'time' },
        });
    }
    if ((row.rest || row.sendOff) && (lap.restSec ?? 0) > LONGEST_REST_SEC) {
        slips.push({
            kind: 'slip',
            text: `${formatClock(lap.restSec ?? 0)} of rest?`,
            reason: `That is after each ${formatDistance(lapDistance(lap, pool), pool.unit)}.`,
            cell: { row: place, field: row.rest ? 'rest' : 'sendOff' },
        });
    }
    return slips;
}

function totalSlips(form: LogForm, { laps, durationSec }: FormReading): Question[] {
    const swim = { pool: form.pool, laps };
    if (!hasOwnTotal(form) || !form.duration || pacePer100(durationSec, metresOf(swim)) <= SLOWEST.withRests)
        return [];
    const distance = distanceOf(swim);
    const text = `${formatDistance(distance, form.pool.unit)} in ${formatClock(durationSec)}?`;
    const reason = `That is ${formatPace(pacePer100(durationSec, distance), form.pool.unit)}, with rests.`;
    return [{ kind: 'slip', text, reason, cell: DURATION_CELL }];
}

/** Lengths counted in the wrong pool make a whole swim half as quick as it was. */
function poolSlips(
    { pool, totalsOnly }: LogForm,
    { rows }: FormReading,
    referenceSecPer100M: number,
): Question[] {
    const timed = rows.filter(({ lap }) => !lap.timeEstimated && !isTechniqueWork(lap.stroke));
    const [first] = timed;
    const isSlow = (reading: RowReading) =>
        hasNewPace(reading) &&
        lapPaceSecPer100M(reading.lap, pool) > referenceSecPer100M * WRONG_POOL_SLOWDOWN;
    if (totalsOnly || !first || !timed.every(isSlow)) return [];
    return [
        {
            kind: 'slip',
            text: `${distanceInTime(first.lap, pool)}?`,
            reason: `That is about half your usual speed. Was it a ${formatPool(pool)} pool?`,
            cell: { row: first.place, field: 'time' },
        },
    ];
}

/** One long lap sets records, which it mustn't if it is a session's total. */
function nonStopQuestions(form: LogForm, { laps, totalSec }: FormReading): Question[] {
    const [lap] = laps;
    const isOpen = laps.length === 1 && !form.totalsOnly && !form.nonStop && !lap?.timeEstimated;
    if (!isOpen || !lap || (totalSec ?? 0) > lap.timeSec || lapDistance(lap, form.pool) < SESSION_DISTANCE)
        return [];
    return [
        {
            kind: 'non-stop',
            text: `Was the ${formatDistance(lapDistance(lap, form.pool), form.pool.unit)} non-stop?`,
        },
    ];
}

/** For a form with no problems. */
export function formQuestions(form: LogForm, now: number, referenceSecPer100M = Infinity): Question[] {
    const reading = readForm(form);
    const isDayInDoubt = form.startAssumed && dayOfSwim(form) !== dayOnPhone(now);
    return [
        ...reading.rows.flatMap((row) => rowSlips(row, form)),
        ...poolSlips(form, reading, referenceSecPer100M),
        ...totalSlips(form, reading),
        ...nonStopQuestions(form, reading),
        ...(isDayInDoubt ? [{ kind: 'day', text: 'Which day was this swim?' } as const] : []),
    ];
}

/** The answer that a form's one lap was really a total, with rests. */
export function withRestsIncluded(form: LogForm): LogForm {
    return { ...form, totalsOnly: true, nonStop: false, whole: readForm(form).rows[0]?.row ?? form.whole };
}
