/** Settles the pool of each swim in a sheet: as stated, as answered, or as its distances suggest. */
import { isWholeLengths, poolOf } from '../../../analysis/metrics/pools';
import type { ReadOptions } from '../../../models/fileReading';
import { exactLengthOf, type Pool, type Unit } from '../../../models/swim';
import { poolLengthProblem } from '../../../models/validation';
import { toMetres } from '../../../utils/units';
import { assumedUnit } from '../assumedUnit';
import { mostly } from '../csv/table';
import type { MatchedCells } from './matchedCells';
import type { Entry } from './sortRows';

export interface SheetPool {
    pool: Pool;
    /** What the sheet itself leaves out. */
    lacks: 'length' | 'unit' | null;
    /** Its rows give the same distance for each length, so their two columns say the same thing. */
    isDistanceSound: boolean;
}

const SHORT_COURSE = 25;

/** For swims that name no pool: the swimmer's own, unless most of the sheet's distances say otherwise. */
export function likelyPool(entries: readonly Entry[], usual: Pool): Pool {
    const distances = entries.flatMap(({ swum }) => swum?.distance ?? []);
    const other: Unit = usual.unit === 'm' ? 'yd' : 'm';
    const unit = mostly(distances, (distance) => distance.unit === other) ? other : usual.unit;
    const shortCourse = { length: SHORT_COURSE, unit };
    const fits = (pool: Pool) =>
        entries.every(
            ({ swum }) => !swum?.distance || isWholeLengths(toMetres(swum.distance.value, unit), pool),
        );
    return [usual, shortCourse].find(fits) ?? (unit === usual.unit ? usual : shortCourse);
}

/** The pool need only be on one of a swim's rows, but the rows must not disagree. */
function stated<K extends keyof Pool>(
    entries: readonly Entry[],
    key: K,
    cells: MatchedCells,
): Pool[K] | undefined {
    const value = entries.find(({ swum }) => swum?.pool[key])?.swum?.pool[key];
    const other = entries.find(({ swum }) => (swum?.pool[key] ?? value) !== value);
    if (!other) return value;
    const field = key === 'unit' && cells.has('unit') ? 'unit' : 'pool';
    throw cells.refusal(other.row, field, `Another lap of this swim says ${value}.`);
}

function distancePerLength(entries: readonly Entry[]): number | undefined {
    const [length, ...others] = new Set(
        entries.flatMap(({ swum }) =>
            swum?.distance && swum.lengths ? poolOf(swum.distance.value / swum.lengths, 'm').length : [],
        ),
    );
    if (length === undefined || others.length > 0 || poolLengthProblem(length)) return undefined;
    return Number.isInteger(length * 2) || exactLengthOf({ length }) !== length ? length : undefined;
}

export function poolOfSwim(
    entries: readonly Entry[],
    cells: MatchedCells,
    likely: Pool,
    options: ReadOptions,
): SheetPool {
    const distance = entries.find(({ swum }) => swum?.distance?.unit)?.swum?.distance;
    const length = stated(entries, 'length', cells);
    const unit = stated(entries, 'unit', cells) ?? distance?.unit;
    const workedOut = cells.has('distance') ? distancePerLength(entries) : undefined;
    const isDistanceSound = workedOut !== undefined;
    const poolOfLength = (known: number) =>
        poolOf(known, unit ?? assumedUnit(poolOf(known, 'm').length, options));
    if (length !== undefined)
        return { pool: poolOfLength(length), lacks: unit ? null : 'unit', isDistanceSound };

    const isThereAndBack = unit === 'yd' && workedOut === 2 * SHORT_COURSE;
    const suitsLikely =
        !unit || unit === likely.unit || (distance && isWholeLengths(toMetres(distance.value, unit), likely));
    const pool =
        options.answers?.pool ??
        (suitsLikely && !workedOut
            ? likely
            : poolOfLength(isThereAndBack ? SHORT_COURSE : (workedOut ?? SHORT_COURSE)));
    return { pool, lacks: 'length', isDistanceSound };
}
