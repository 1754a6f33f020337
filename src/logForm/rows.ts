/** Reads one row of a log form: the lap that it makes, and what its cells show. */
import { BLANK_LAP, changeLap, type LapChange } from '../analysis/corrections/lapEdits';
import { lapInPool, lengthsIn } from '../analysis/metrics/pools';
import { distanceOfLengths, lapDistance } from '../analysis/metrics/totals';
import { type Cell, type GapField, type LogRow, ROW_FIELDS, type RowField } from '../models/logForm';
import { exactLengthOf, type Lap, type Pool } from '../models/swim';
import { roundTo } from '../utils/maths';
import { type EntryKind, entryOfSeconds, secondsOfEntry } from '../utils/padEntry';
import { toMetres } from '../utils/units';

export const BLANK_ROW: LogRow = {
    reps: null,
    stroke: null,
    lengths: null,
    distance: null,
    time: null,
    strokes: null,
    rest: null,
    sendOff: null,
};

const ENTRY_KINDS: Record<Cell['field'], EntryKind> = {
    reps: 'whole',
    lengths: 'whole',
    distance: 'large',
    time: 'time',
    strokes: 'decimal',
    rest: 'clock',
    sendOff: 'clock',
    duration: 'clock',
};

export function entryKindOf({ row, field }: Cell): EntryKind {
    return row === 'whole' && field === 'time' ? 'clock' : ENTRY_KINDS[field];
}

/** A row with nothing in it is passed over. */
export function isBlank(row: LogRow): boolean {
    return !row.original && !row.stroke && ROW_FIELDS.every((field) => !row[field]);
}

export function repsOf(row: LogRow): number {
    return row.reps ? Number(row.reps) : 1;
}

/** Two lengths of a 33⅓ m pool are keyed as 66 or 67. */
function metresOfEntry(entry: string, pool: Pool): number {
    const nearest = distanceOfLengths(lengthsIn(toMetres(Number(entry), pool.unit), pool), pool);
    return toMetres(Math.abs(nearest - Number(entry)) < 1 ? nearest : Number(entry), pool.unit);
}

function extentChange({ lengths, distance }: LogRow, pool: Pool): LapChange {
    if (distance && Number(distance) > 0) return { metres: metresOfEntry(distance, pool) };
    return (lengths ?? distance) === null ? {} : { lengthCount: Number(lengths) };
}

/** The keys that would give a lap's figure. */
function entryOfLap(lap: Lap, field: RowField, pool: Pool): string {
    const { lengthCount, timeSec, strokeCount, restSec, sendOffSec } = lap;
    const hasTime = timeSec > 0 && !lap.timeEstimated;
    switch (field) {
        case 'reps':
            return '';
        case 'lengths':
            return lengthCount > 0 ? String(roundTo(lapDistance(lap, pool) / exactLengthOf(pool), 1)) : '';
        case 'distance':
            return lengthCount > 0 ? String(Math.round(lapDistance(lap, pool))) : '';
        case 'time':
            return hasTime ? entryOfSeconds(timeSec) : '';
        case 'strokes':
            return strokeCount !== null && lengthCount > 0
                ? String(roundTo(strokeCount / lengthCount, 1))
                : '';
        case 'rest':
            if (restSec === null || restSec < 0 || (sendOffSec && !hasTime)) return '';
            return entryOfSeconds(restSec < 1 ? restSec : Math.round(restSec));
        case 'sendOff':
            return sendOffSec ? entryOfSeconds(sendOffSec) : '';
    }
}

/** One of a row's repeats. A figure that is missing or unclear counts as 0 here, and `formProblems` finds it. */
export function lapOfRow(row: LogRow, pool: Pool): Lap {
    const lap = changeLap(lapInPool(row.original ?? BLANK_LAP, pool), extentChange(row, pool), pool);
    /** Keying again what a cell showed leaves the exact figure behind it. */
    const read = (field: RowField, valueOf: (entry: string) => number) => {
        const entry = row[field];
        if (entry === null || entry === entryOfLap(lap, field, pool)) return undefined;
        return entry === '' ? null : valueOf(entry) || 0;
    };
    const sendOffSec = read('sendOff', secondsOfEntry);
    const change: LapChange = {
        stroke: row.stroke ?? undefined,
        timeSec: read('time', secondsOfEntry),
        strokesPerLength: read('strokes', Number),
        restSec: sendOffSec === undefined ? read('rest', secondsOfEntry) : null,
        sendOffSec: sendOffSec || undefined,
        kit: row.kit ?? lap.kit,
        inMainSet: row.inMainSet ?? lap.inMainSet,
    };
    return changeLap(lap, change, pool);
}

/** What was typed in a cell, or else what follows from the rest of its row. */
export function entryOfRow(row: LogRow, field: RowField, pool: Pool): string {
    return row[field] ?? entryOfLap(lapOfRow(row, pool), field, pool);
}

/** Whether a row has a send-off or a rest. Null while it has neither. */
export function gapFieldOf(row: LogRow, pool: Pool): GapField | null {
    if (entryOfRow(row, 'sendOff', pool)) return 'sendOff';
    return entryOfRow(row, 'rest', pool) ? 'rest' : null;
}
