/** Guesses the unit of a column whose heading names none, from what a swimmer could have swum. */
import { minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { ColumnMatch, Field, FieldUnit } from '../../../models/columnMatch';
import type { Unit } from '../../../models/swim';
import { median } from '../../../utils/maths';
import { parseDistance, parseSeconds } from '../csv/numbers';
import { cellOf, type Row, type Table } from '../csv/table';
import { amountsOf, roughMetresOf } from './amounts';
import { readHeading } from './headings';
import { MatchedCells } from './matchedCells';
import { isOtherSport } from './sports';

export interface SampleRow {
    row: Row;
    metres: number;
}

export const ROWS_TO_TELL = 40;

const USUAL_SEC_PER_METRE = 1.5;

/** Nobody logs fewer metres than this, nor more kilometres. */
const LEAST_METRES = 15;

/** How far a pace is from a swimmer's, from 0 to 1. A tenfold miss is as wrong as any. */
export function oddnessOfPace(secPerMetre: number, usual = USUAL_SEC_PER_METRE): number {
    const miss = Math.abs(Math.log10(secPerMetre / usual));
    return miss < 1 ? miss : 1;
}

/** The first rows that are swimming and have a distance. */
export function sampleRowsOf({ header, rows }: Table, match: ColumnMatch): SampleRow[] {
    const cells = new MatchedCells(header, match);
    const samples: SampleRow[] = [];
    for (const row of rows) {
        const metres = isOtherSport(row, cells) ? 0 : roughMetresOf(amountsOf(row, cells));
        if (metres > 0 && samples.push({ row, metres }) === ROWS_TO_TELL) break;
    }
    return samples;
}

function guessDistanceUnit(samples: readonly SampleRow[], column: number, usual: Unit): FieldUnit {
    const bare = samples
        .map(({ row }) => parseDistance(cellOf(row, column)))
        .filter(({ value, unit }) => value > 0 && !unit);
    if (!(median(bare.map(({ value }) => value)) < LEAST_METRES)) return 'pool';
    return usual === 'm' ? 'km' : 'mi';
}

/** "35.10, 41.55, 38.07": two decimals that never reach 60, and are not just simple fractions. */
function areMinutesDotSeconds(cells: readonly string[]): boolean {
    const decimals = [...new Set(cells.flatMap((cell) => /^\d+[.,](\d+)$/.exec(cell)?.[1] ?? []))];
    return (
        decimals.every((digits) => /^[0-5]\d?$/.test(digits)) &&
        decimals.filter((digits) => digits.length === 2 && !/^(00|17|25|33|50)$/.test(digits)).length >= 3
    );
}

export function oddnessOfTimes(samples: readonly SampleRow[], column: number, unit: FieldUnit): number {
    const oddnessOf = ({ row, metres }: SampleRow) =>
        oddnessOfPace(parseSeconds(cellOf(row, column), unit, 10) / metres);
    return sumBy(samples, oddnessOf) / samples.length;
}

/** Of units that fit equally, as with "35:10", a lap's is seconds and a swim's minutes. */
export function guessTimeUnit(
    samples: readonly SampleRow[],
    column: number,
    rowIs: ColumnMatch['rowIs'],
): FieldUnit {
    const usual = rowIs === 'lap' ? 'sec' : 'min';
    const best =
        minBy([usual, 'sec', 'min', 'hours', 'days', 'ms'] as const, (unit) =>
            oddnessOfTimes(samples, column, unit),
        ) ?? usual;
    return best === 'min' && areMinutesDotSeconds(samples.map(({ row }) => cellOf(row, column)))
        ? 'min.sec'
        : best;
}

/** Gives a unit to each column that takes one and has none yet. The distance comes first, as the times go by it. */
export function withUnits(table: Table, match: ColumnMatch, usual: Unit): ColumnMatch {
    function unitOf(sofar: ColumnMatch, field: Field, column: number): FieldUnit | undefined {
        const { isUtc, distanceUnit, timeUnit, strokesPer } = readHeading(cellOf(table.header, column));
        if (field === 'distance') {
            const hasUnitColumn = sofar.columns.some((use) => use?.field === 'unit');
            return (
                distanceUnit ??
                (hasUnitColumn ? 'pool' : guessDistanceUnit(sampleRowsOf(table, sofar), column, usual))
            );
        }
        if (field === 'time' || field === 'duration') {
            return timeUnit ?? guessTimeUnit(sampleRowsOf(table, sofar), column, sofar.rowIs);
        }
        const others: Partial<Record<Field, FieldUnit>> = {
            date: isUtc ? 'utc' : 'local',
            lengths: 'single',
            rest: timeUnit ?? 'sec',
            sendOff: timeUnit ?? 'sec',
            strokes: strokesPer,
            pool: distanceUnit ?? 'pool',
        };
        return others[field];
    }
    const fill = (sofar: ColumnMatch, only?: Field): ColumnMatch => ({
        ...sofar,
        columns: sofar.columns.map((use, column) =>
            use && !use.unit && use.field === (only ?? use.field)
                ? { ...use, unit: unitOf(sofar, use.field, column) }
                : use,
        ),
    });
    return fill(fill(match, 'distance'));
}
