/** The sheets whose columns the app knows without asking: its own, and Garmin's and Strava's activity lists. */
import { COMMON_POOLS, isWholeLengths } from '../../../analysis/metrics/pools';
import {
    type ColumnMatch,
    type ColumnUse,
    type Field,
    type FieldUnit,
    hasField,
    missingFields,
    withColumn,
} from '../../../models/columnMatch';
import type { Pool, StrokeCounting } from '../../../models/swim';
import { fromMetres } from '../../../utils/units';
import { looksLikeDate } from '../csv/dates';
import { parseDistance } from '../csv/numbers';
import { cellOf, columnOf, mostly, type Row, type Table } from '../csv/table';
import { samplesOf } from './columnContents';
import { guessMatch } from './guessMatch';
import { rankOf, readHeading } from './headings';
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

/** In every language its moving time stands between a second elapsed time and a second distance, which is in metres. */
function stravaColumnsOf({ cells }: Row): Record<number, ColumnUse> | null {
    const comesTwice = (heading = '') =>
        heading !== '' && cells.indexOf(heading) !== cells.lastIndexOf(heading);
    const moving = cells.findIndex(
        (heading, at) =>
            heading && !comesTwice(heading) && comesTwice(cells[at - 1]) && comesTwice(cells[at + 1]),
    );
    const side = [1, -1].find((step) => rankOf('distance', readHeading(cells[moving + step] ?? '')) >= 0);
    if (moving < 0 || !side) return null;
    return {
        [moving - side]: { field: 'duration', unit: 'sec' },
        [moving]: { field: 'time', unit: 'sec' },
        [moving + side]: { field: 'distance', unit: 'm' },
    };
}

/** Older lists have each column once, and are left to the guess. */
function stravaList({ header, rows }: Table, guess: ColumnMatch, usualPool: Pool): Partial<Layout> | null {
    const fixed = stravaColumnsOf(header);
    const isOlder = ['Activity ID', 'Activity Date'].every((heading) => columnOf(header, heading) >= 0);
    if (!fixed && !isOlder) return null;
    const named = fixed
        ? matchOf(guess, ['date', 'sport', 'pool', 'heartRate', 'effort', 'note'], fixed)
        : guess;
    const inPlaceOf: Partial<Record<FieldUnit, FieldUnit>> = { local: 'utc', pool: 'm' };
    const columns = named.columns.map((use) =>
        use?.unit ? { ...use, unit: inPlaceOf[use.unit] ?? use.unit } : use,
    );
    const match: ColumnMatch = { rowIs: 'swim', columns };
    const [pool = -1, distance = -1] = ['pool', 'distance'].map((field) =>
        columns.findIndex((use) => use?.field === field),
    );
    const file = header.cells.findIndex((_, column) =>
        samplesOf(rows, column, 1)[0]?.startsWith('activities/'),
    );
    return {
        match,
        isKnown: hasField(match, 'sport') && missingFields(match).length === 0,
        device: 'Strava',
        // Strava calls every swim a swim. A typed one has a round distance, and one from a pool whole lengths.
        isOpenWater(row) {
            const metres = parseDistance(cellOf(row, distance), columns[distance]?.unit).value;
            if (parseFloat(cellOf(row, pool)) > 0 || !(metres > 0)) return false;
            if (cellOf(row, file).includes('.gpx')) return true;
            const isRound =
                Number.isInteger(metres) || Math.abs(((fromMetres(metres, 'yd') + 5) % 10) - 5) < 0.1;
            return (
                ![usualPool, ...COMMON_POOLS].some((each) => isWholeLengths(metres, each)) &&
                !(isRound && !cellOf(row, file))
            );
        },
    };
}

export function layoutOf(table: Table, usualPool: Pool): Layout {
    const match = guessMatch(table, usualPool.unit);
    const isStrict = specColumnsProblem(table.header) === null;
    const list = isStrict ? null : (garminList(table, match) ?? stravaList(table, match, usualPool));
    return { match, isStrict, isKnown: isStrict || list !== null, ...list };
}
