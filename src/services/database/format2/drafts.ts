/** What the second format changes for drafts: a cell no longer stands for the one above it. */
import type { Migration, Sql } from '../sql';
import { asWrittenNow, type FirstRecording, offsetOfFirstFormat, withProvenance } from './swims';

type Cells = Record<'reps' | 'stroke' | 'lengths' | 'time' | 'strokes' | 'rest', string | null>;

interface FirstForm {
    startAt: number;
    hasClockTime: boolean;
    pool: FirstRecording['pool'];
    totalsOnly: boolean;
    rows: (Cells & { original?: FirstRecording['laps'][number] })[];
}

const BLANK = {
    reps: null,
    stroke: null,
    lengths: null,
    time: null,
    strokes: null,
    rest: null,
    distance: null,
    sendOff: null,
};

/** Each row takes what it showed. A plan's target times are left behind: they were never swum. */
function withGhostsTaken(rows: FirstForm['rows']): FirstForm['rows'] {
    let above: Cells = BLANK;
    return rows.map(({ original, ...row }) => {
        const stroke = row.stroke ?? above.stroke;
        const lengths = row.lengths ?? above.lengths;
        const isSameStroke = (stroke ?? 'free') === (above.stroke ?? 'free');
        above = {
            reps: row.reps,
            stroke,
            lengths,
            time: row.time ?? (isSameStroke && lengths === above.lengths ? above.time : null),
            strokes: row.strokes ?? (isSameStroke ? above.strokes : null),
            rest: row.rest ?? above.rest,
        };
        // The lengths that a stored lap showed were not typed, and must give way to its stated distance.
        return {
            ...BLANK,
            ...above,
            ...(lengths === String(original?.lengthCount) && { lengths: null }),
            original,
        };
    });
}

interface DraftRow {
    name: string;
    form: string;
    /** These are of the workout that it edits, if any. */
    source: string | null;
    length: number;
    unit: string;
}

function converted({ form: stored, source, length, unit }: DraftRow) {
    const form: FirstForm = JSON.parse(stored);
    const originals = form.rows.flatMap((row) => row.original ?? []);
    const { laps } = withProvenance({ pool: { length, unit }, laps: originals }, source ?? 'manual');
    const rows = withGhostsTaken(form.rows).map((row) => ({
        ...row,
        original: row.original && laps.shift(),
    }));
    const totalsOnly = form.totalsOnly && rows.length === 1 && (rows[0]?.reps ?? '1') === '1';
    return {
        ...form,
        pool: asWrittenNow(form.pool),
        utcOffsetMin: offsetOfFirstFormat(form.startAt, form.hasClockTime),
        startAssumed: source === null,
        totalsOnly,
        whole: totalsOnly ? rows[0] : BLANK,
        nonStop: source !== null && !totalsOnly,
        rows: totalsOnly ? [BLANK] : rows,
    };
}

async function convertDrafts(sql: Sql): Promise<void> {
    const drafts = await sql.getAllAsync<DraftRow>(
        'SELECT name, form, source, pool_length AS length, unit FROM drafts LEFT JOIN workouts ON id = workout_id',
        [],
    );
    for (const draft of drafts)
        await sql.runAsync('UPDATE drafts SET form = ? WHERE name = ?', [
            JSON.stringify(converted(draft)),
            draft.name,
        ]);
}

export const DRAFTS: Migration = [convertDrafts];
