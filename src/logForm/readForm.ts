/** Reads a whole log form: its laps, with blank times estimated, and its total. */
import { sumBy } from 'es-toolkit/math';
import { estimateTimes } from '../analysis/corrections/estimates';
import { elapsedSecOf } from '../analysis/metrics/totals';
import type { LogForm, LogRow, RowPlace } from '../models/logForm';
import type { Lap } from '../models/swim';
import { roundFloatError } from '../utils/maths';
import { secondsOfEntry } from '../utils/padEntry';
import { isBlank, lapOfRow, repsOf } from './rows';

export interface RowReading {
    place: RowPlace;
    row: LogRow;
    reps: number;
    lap: Lap;
}

export interface FormReading {
    /** Without the blank ones. */
    rows: RowReading[];
    laps: readonly Lap[];
    /** The total that was typed or kept. Null where it is only the laps and rests added up. */
    totalSec: number | null;
    /** The total that the swim would be saved with. */
    durationSec: number;
}

/** What a lap is known to have taken, up to the start of the next. */
export function knownSecOf({ timeSec, restSec, sendOffSec }: Lap): number {
    return sendOffSec ?? (timeSec > 0 ? timeSec + (restSec ?? 0) : 0);
}

/** "Just the total" has one time, unless a file gave both a moving time and a total. */
export function hasOwnTotal(form: LogForm): boolean {
    return !form.totalsOnly || form.keptTotal !== undefined;
}

/** No whole swim takes under a minute, so for a total "40" is 40:00. */
export function totalEntryOf(keys: string): string {
    return /^[1-9]\d?$/.test(keys) ? `${keys}00` : keys;
}

/** An edited swim keeps its total, less the time of any laps that were removed. */
function totalSecOf(form: LogForm, rows: readonly RowReading[]): number | null {
    if (hasOwnTotal(form) && form.duration !== '') return secondsOfEntry(totalEntryOf(form.duration)) || 0;
    if (!form.keptTotal) return null;
    const { totalSec, lapsSec } = form.keptTotal;
    const leftSec = sumBy(rows, ({ row, reps }) => (row.original ? reps * knownSecOf(row.original) : 0));
    return totalSec - Math.max(0, roundFloatError(lapsSec - leftSec));
}

export function readForm(form: LogForm): FormReading {
    const { pool } = form;
    const read = (row: LogRow, place: RowPlace): RowReading[] =>
        isBlank(row) ? [] : [{ place, row, reps: repsOf(row), lap: lapOfRow(row, pool) }];
    const whole = { ...form.whole, time: form.whole.time && totalEntryOf(form.whole.time) };
    const typed = form.totalsOnly ? read(whole, 'whole') : form.rows.flatMap(read);
    const totalSec = totalSecOf(form, typed);
    const laps = estimateTimes(
        typed.flatMap(({ reps, lap }) => new Array<Lap>(reps).fill(lap)),
        pool,
        form.totalsOnly ? null : totalSec,
    );

    let lapCount = 0;
    const rows = typed.map((reading) => {
        lapCount += reading.reps;
        return { ...reading, lap: (reading.reps > 0 && laps[lapCount - 1]) || reading.lap };
    });
    return { rows, laps, totalSec, durationSec: Math.max(totalSec ?? 0, elapsedSecOf(laps)) };
}
