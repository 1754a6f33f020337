/** Every lap as Lanenote's CSV, which opens in a spreadsheet and imports again to the same laps. */
import Papa from 'papaparse';
import { lapDistance } from '../../analysis/metrics/totals';
import type { Checkpoint } from '../../models/checkpoint';
import type { Lap, Swim } from '../../models/swim';
import { joinBytes } from '../../utils/bytes';
import { dayOnPhone, formatDayAs, MINUTE_MS } from '../../utils/days';
import { roundTo } from '../../utils/maths';
import { forEachPage } from '../database/backups';
import type { Sql } from '../database/sql';
import type { Dependencies, SavedFile } from '../dependencies';

type Cell = string | number | boolean | null | undefined;

function localStartOf({ startAt, utcOffsetMin, hasClockTime }: Swim): string {
    const text = new Date(startAt + utcOffsetMin * MINUTE_MS).toISOString();
    return hasClockTime ? `${text.slice(0, 10)} ${text.slice(11, 19)}` : text.slice(0, 10);
}

const LAP_COLUMNS: Record<string, (lap: Lap, swim: Swim) => Cell> = {
    stroke: (lap) => lap.stroke,
    lengths: (lap) => lap.lengthCount,
    time_sec: (lap) => lap.timeSec,
    strokes_per_lap: (lap) => lap.strokeCount,
    rest_sec: (lap) => lap.restSec,
    pool_length: (_, { pool }) => pool.length,
    unit: (_, { pool }) => pool.unit,
    distance: (lap, { pool }) => lapDistance(lap, pool),
    heart_rate: (lap) => lap.heartRate,
    kit: (lap) => lap.kit?.join(' '),
    send_off_sec: (lap) => lap.sendOffSec,
    time_estimated: (lap) => lap.timeEstimated,
    excluded: (lap) => lap.excluded,
    main_set: (lap) => lap.inMainSet,
    utc_offset_min: (_, swim) => swim.utcOffsetMin,
};

/** These are filled on a swim's first row only. */
const SWIM_COLUMNS: Record<string, (swim: Swim) => Cell> = {
    duration_sec: (swim) => swim.durationSec,
    totals_only: (swim) => swim.totalsOnly,
    stroke_counting: (swim) => swim.strokeCounting,
    effort: (swim) => swim.effort,
    note: (swim) => swim.note,
};

/** Excel needs this mark to read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would run gets an apostrophe, as does text that already looks so guarded. */
const FORMULA = /^'*[=+\-@\t\r]/;

function written(cell: Cell): string | number {
    if (typeof cell === 'number') return roundTo(cell, 3);
    return cell === true ? 'yes' : cell || '';
}

function rowsOf(swim: Swim): (string | number)[][] {
    const date = localStartOf(swim);
    const lapColumns = Object.values(LAP_COLUMNS);
    const swimCells = Object.values(SWIM_COLUMNS).map((cellOf) => written(cellOf(swim)));
    const blanks = swimCells.map(() => '');
    return swim.laps.map((lap, index) => [
        date,
        index + 1,
        ...lapColumns.map((cellOf) => written(cellOf(lap, swim))),
        ...(index === 0 ? swimCells : blanks),
    ]);
}

export async function writeLaps(sql: Sql, checkpoint?: Checkpoint): Promise<Uint8Array<ArrayBuffer>> {
    const header = ['date', 'lap', ...Object.keys(LAP_COLUMNS), ...Object.keys(SWIM_COLUMNS)];
    const pieces: Uint8Array[] = [];
    const add = (lines: string) => pieces.push(new TextEncoder().encode(`${lines}\r\n`));
    add(BYTE_ORDER_MARK + header.join());
    await forEachPage(
        sql,
        (swims) => add(Papa.unparse(swims.flatMap(rowsOf), { escapeFormulae: FORMULA })),
        checkpoint,
    );
    return joinBytes(pieces);
}

export async function exportLaps(
    { database, files, now }: Dependencies,
    checkpoint?: Checkpoint,
): Promise<SavedFile> {
    return files.save({
        title: `lanenote-laps-${formatDayAs(dayOnPhone(now()), 'yyyy-MM-dd')}`,
        extension: '.csv',
        mimeType: 'text/csv',
        bytes: await database.read((sql) => writeLaps(sql, checkpoint)),
    });
}
