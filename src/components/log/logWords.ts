/** What the manual log calls its cells, and how it shows what is in them. */
import { lapDistance, pacePer100 } from '../../analysis/metrics/totals';
import { writeReps } from '../../analysis/session/notation';
import { KIT_NAMES } from '../../data/kit';
import { type FormReading, totalEntryOf } from '../../logForm/readForm';
import { isBlank, lapOfRow, repsOf } from '../../logForm/rows';
import { entryAt } from '../../logForm/typing';
import type { Cell, LogForm, LogRow } from '../../models/logForm';
import type { Pool } from '../../models/swim';
import { DASH, formatClock, formatNumber, formatPace } from '../../utils/format';
import { entryOfSeconds, secondsOfEntry, showTimeEntry } from '../../utils/padEntry';

/** `label` heads a column or a choice, and `name` is read out. */
export const FIELD_WORDS: Record<Cell['field'], { label: string; name: string }> = {
    reps: { label: 'Reps', name: 'reps' },
    lengths: { label: 'Lengths', name: 'lengths' },
    distance: { label: 'Distance', name: 'distance' },
    time: { label: 'Time', name: 'time' },
    strokes: { label: 'Str/len', name: 'strokes per length' },
    rest: { label: 'Rest', name: 'rest' },
    sendOff: { label: 'Send-off', name: 'send-off' },
    duration: { label: 'Total time', name: 'total time' },
};

/** Each column's share of the table's width. */
export const COLUMN_WEIGHTS = { reps: 0.82, stroke: 1.05, extent: 1.05, time: 1.15, strokes: 0.83, gap: 1.1 };

/** A time shows as keyed while it is being typed, and tidied afterwards: 0:90, then 1:30. */
export function showEntry(field: Cell['field'], entry: string, isBeingTyped = false): string {
    if (entry === '') return DASH;
    if (field === 'reps') return `${entry} ×`;
    if (field === 'distance') return formatNumber(Number(entry));
    if (field === 'lengths' || field === 'strokes') return entry;
    const seconds = secondsOfEntry(entry);
    return showTimeEntry(isBeingTyped || Number.isNaN(seconds) ? entry : entryOfSeconds(seconds));
}

/** "8 × 100 m · 1:40 /100 m · fins". */
export function rowSummary(row: LogRow, pool: Pool): string {
    if (isBlank(row)) return '';
    const lap = lapOfRow(row, pool);
    const distance = lapDistance(lap, pool);
    const parts = [
        distance > 0 && `${writeReps(repsOf(row), Math.round(distance))} ${pool.unit}`,
        distance > 0 &&
            lap.timeSec > 0 &&
            !lap.timeEstimated &&
            formatPace(pacePer100(lap.timeSec, distance), pool.unit),
        lap.kit?.map((kit) => KIT_NAMES[kit].toLowerCase()).join(', '),
        lap.restSec === 0 && 'no stop after it',
        row.original?.lengths.length && lap.lengths.length === 0 && 'replaces its timed lengths',
    ];
    return parts.filter(Boolean).join(' · ');
}

function showTotalKeys(keys: string, isBeingTyped: boolean): string {
    const entry = totalEntryOf(keys);
    return isBeingTyped && entry !== keys ? `${keys} min` : showEntry('duration', entry, isBeingTyped);
}

export function showCell(form: LogForm, cell: Cell, isBeingTyped: boolean): string {
    const keys = cell.row === 'whole' && cell.field === 'time' && form.whole.time;
    return keys
        ? showTotalKeys(keys, isBeingTyped)
        : showEntry(cell.field, entryAt(form, cell), isBeingTyped);
}

/** As typed, or else what the swim would be saved with, once every lap has a time. */
export function showTotal(
    form: LogForm,
    { laps, totalSec, durationSec }: FormReading,
    isBeingTyped: boolean,
): string {
    const isKnown = totalSec !== null || (laps.length > 0 && laps.every((lap) => lap.timeSec > 0));
    return form.duration === '' && isKnown
        ? formatClock(durationSec)
        : showTotalKeys(form.duration, isBeingTyped);
}
