/** Reads a log form's rows: what each shows with its ghosts filled in, and the laps that they make. */
import { lapInStroke } from '../analysis/corrections/lengthEdits';
import type { LogForm, LogRow, RowField } from '../models/logForm';
import type { Lap, Stroke } from '../models/swim';
import { roundTo, roundFloatError } from '../utils/maths';
import { type EntryKind, entryOfSeconds, secondsOfEntry } from '../utils/padEntry';

export type FilledRow = LogRow & Record<RowField, string> & { stroke: Stroke };

export const ENTRY_KINDS: Record<RowField | 'duration', EntryKind> = {
    reps: 'whole',
    lengths: 'whole',
    time: 'time',
    strokes: 'decimal',
    rest: 'time',
    duration: 'time',
};

export const GHOST_ROW: LogRow = {
    reps: null,
    stroke: null,
    lengths: null,
    time: null,
    strokes: null,
    rest: null,
};

const ABOVE_THE_FIRST: FilledRow = {
    reps: '1',
    stroke: 'free',
    lengths: '',
    time: '',
    strokes: '',
    rest: '',
};

export function filledRows(rows: readonly LogRow[]): FilledRow[] {
    let above = ABOVE_THE_FIRST;
    return rows.map((row) => {
        const stroke = row.stroke ?? above.stroke;
        const lengths = row.lengths ?? above.lengths;
        // Another distance or stroke won't have taken the same time, nor another stroke the same count.
        const time = row.time ?? (lengths === above.lengths && stroke === above.stroke ? above.time : '');
        const strokes = row.strokes ?? (stroke === above.stroke ? above.strokes : '');
        above = {
            ...row,
            reps: row.reps ?? '1',
            stroke,
            lengths,
            time,
            strokes,
            rest: row.rest ?? above.rest,
        };
        return above;
    });
}

export function rowOfLap(lap: Lap, reps = 1): FilledRow {
    return {
        reps: String(reps),
        stroke: lap.stroke,
        lengths: String(lap.lengthCount),
        time: entryOfSeconds(lap.timeSec),
        strokes: lap.strokeCount === null ? '' : String(roundTo(lap.strokeCount / lap.lengthCount, 1)),
        rest:
            lap.restSec === null
                ? ''
                : entryOfSeconds(lap.restSec < 1 ? lap.restSec : Math.round(lap.restSec)),
        original: lap,
    };
}

/** One of a row's repeats. A lap keeps its timed lengths unless its lengths, time or strokes were changed. */
export function lapOfRow(row: FilledRow): Lap {
    const { original, stroke } = row;
    const shown = original && rowOfLap(original);
    const kept = (...fields: RowField[]) =>
        fields.every((field) => row[field] === shown?.[field]) ? original : undefined;

    const restSec = row.rest === '' ? null : (kept('rest')?.restSec ?? secondsOfEntry(row.rest));
    const unchanged = kept('lengths', 'time', 'strokes');
    if (unchanged)
        return { ...(stroke === unchanged.stroke ? unchanged : lapInStroke(unchanged, stroke)), restSec };

    const lengthCount = Number(row.lengths);
    const typedStrokes = row.strokes === '' ? null : roundFloatError(Number(row.strokes) * lengthCount);
    return {
        stroke,
        lengthCount,
        timeSec: kept('time')?.timeSec ?? secondsOfEntry(row.time),
        strokeCount: kept('lengths', 'strokes')?.strokeCount ?? typedStrokes,
        restSec,
        lengths: [],
        confirmed: false,
    };
}

/** A figure that is not typed yet counts as 0 here, which suits running totals. `formProblems` finds them. */
export function lapsOfForm({ rows }: LogForm): Lap[] {
    return filledRows(rows).flatMap((row) => {
        const lap = lapOfRow(row);
        const restSec = lap.restSec === null ? null : lap.restSec || 0;
        return new Array<Lap>(Number(row.reps)).fill({ ...lap, timeSec: lap.timeSec || 0, restSec });
    });
}
