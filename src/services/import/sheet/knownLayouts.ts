/** The sheets whose columns the app knows without asking: its own, and Garmin's and Strava's activity lists. */
import { poolThatFits } from '../../../analysis/metrics/pools';
import { type ColumnMatch, type ColumnUse, type Field, withColumn } from '../../../models/columnMatch';
import type { Pool, StrokeCounting } from '../../../models/swim';
import { fromMetres } from '../../../utils/units';
import { looksLikeDate } from '../csv/dates';
import { parseNumber } from '../csv/numbers';
import { cellOf, mostly, type Row, type Table } from '../csv/table';
import { guessMatch, samplesOf } from './guessMatch';
import { specColumnsProblem } from './specColumns';

export interface Layout {
    match: ColumnMatch;
    /** Otherwise the match is only a guess, for the swimmer to confirm. */
    isKnown: boolean;
    /** Lanenote's own columns, in which a bad value stops the file. */
    isStrict: boolean;
    device?: string;
    strokeCounting?: StrokeCounting;
    isOpenWater?(row: Row): boolean;
}

/** The guess for some fields only, and fixed places for the others. */
function matchOf(guess: ColumnMatch, kept: readonly Field[], fixed: Record<number, ColumnUse>): ColumnMatch {
    const columns = guess.columns.map((use) => (use && kept.includes(use.field) ? use : null));
    return Object.entries(fixed).reduce<ColumnMatch>(
        (match, [column, use]) => withColumn(match, Number(column), use),
        { rowIs: 'swim', columns },
    );
}

/** In every language it begins: type, date, favourite, title, distance, calories, time. */
function garminList({ rows }: Table, guess: ColumnMatch): Partial<Layout> | null {
    const holds = (column: number, passes: (cell: string) => unknown) =>
        mostly(samplesOf(rows, column, 5), passes);
    if (!holds(2, (cell) => /^(true|false|wahr|falsch|vrai|faux)$/i.test(cell))) return null;
    if (!holds(1, looksLikeDate) || !holds(6, (cell) => /^\d+:\d\d/.test(cell))) return null;
    const match = matchOf(guess, ['time', 'heartRate', 'strokes'], {
        0: { field: 'sport' },
        1: { field: 'date', unit: 'local' },
        4: { field: 'distance', unit: 'pool' },
        6: { field: 'duration', unit: 'min' },
    });
    return { match, device: 'Garmin', strokeCounting: 'one-arm' };
}

/** In every language, its elapsed time and distance come twice: the second time round a moving time, and in metres. */
function stravaList({ header, rows }: Table, guess: ColumnMatch, usualPool: Pool): Partial<Layout> | null {
    const { cells } = header;
    const elapsed = cells.indexOf(cellOf(header, 5), 7);
    if (!cellOf(header, 5) || elapsed < 0 || cells[elapsed + 2] !== cells[6]) return null;
    const match = matchOf(guess, ['pool', 'heartRate', 'effort'], {
        1: { field: 'date', unit: 'utc' },
        3: { field: 'sport' },
        4: { field: 'note' },
        [elapsed]: { field: 'duration', unit: 'sec' },
        [elapsed + 1]: { field: 'time', unit: 'sec' },
        [elapsed + 2]: { field: 'distance', unit: 'm' },
    });
    const pool = match.columns.findIndex((use) => use?.field === 'pool');
    const file = cells.findIndex((_, column) => samplesOf(rows, column, 1)[0]?.startsWith('activities/'));
    return {
        match: withColumn(match, pool, { field: 'pool', unit: 'm' }),
        device: 'Strava',
        // Strava calls every swim a swim. A typed one has a round distance, and one from a pool whole lengths.
        isOpenWater(row) {
            const metres = parseNumber(cellOf(row, elapsed + 2), 10);
            if (cellOf(row, pool) || !(metres > 0)) return false;
            if (cellOf(row, file).includes('.gpx')) return true;
            const isRound =
                Number.isInteger(metres) || Math.abs(((fromMetres(metres, 'yd') + 5) % 10) - 5) < 0.1;
            return !poolThatFits([metres], usualPool) && !(isRound && !cellOf(row, file));
        },
    };
}

export function layoutOf(table: Table, usualPool: Pool): Layout {
    const match = guessMatch(table, usualPool.unit);
    const isStrict = specColumnsProblem(table.header) === null;
    const list = isStrict ? null : (garminList(table, match) ?? stravaList(table, match, usualPool));
    return { match, isStrict, isKnown: isStrict || list !== null, ...list };
}
