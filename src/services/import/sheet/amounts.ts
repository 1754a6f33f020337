/** How far and how long a row says: enough to tell a lap from a rest or a total. NaN is a cell that can't be read. */
import { sumBy } from 'es-toolkit/math';
import { type Distance, parseDistance, parseDistanceUnit, parseNumber, parseSeconds } from '../csv/numbers';
import type { Row } from '../csv/table';
import type { MatchedCells } from './matchedCells';

export interface Amounts {
    reps: number;
    /** Of one repeat, as the distance is. */
    lengths: number | null;
    distance: Distance | null;
    timeSec: number | null;
    durationSec: number | null;
}

/** Too few seconds or strokes for any length. It settles whether "1,200" has a decimal comma. */
const LEAST_PER_LENGTH = 2;

/** "4 x 100" is four of "100". */
export function splitRepeats(text: string): { reps?: number; each: string } {
    const [whole, reps] = /^(\d{1,3}) ?[x×*] ?(?=\d)/i.exec(text) ?? [];
    return whole ? { reps: Number(reps), each: text.slice(whole.length) } : { each: text };
}

type Extent = Pick<Amounts, 'lengths' | 'distance'>;

/** Before the pool is known. */
export const roughMetresOf = ({ lengths, distance }: Extent) =>
    lengths ? lengths * 25 : (distance?.value ?? 0);

export const leastFor = (extent: Extent) => (roughMetresOf(extent) / 25) * LEAST_PER_LENGTH;

function sumOf<T>(parts: readonly T[], valueOf: (part: T) => number): number | null {
    return parts.length > 0 ? sumBy(parts, valueOf) : null;
}

export function amountsOf(row: Row, cells: MatchedCells): Amounts {
    const [inLengths, inDistance] = [cells.parts(row, 'lengths'), cells.parts(row, 'distance')];
    const [whole, ...otherParts] = inDistance.length > 0 ? inDistance : inLengths;
    const repsInCell = (whole && otherParts.length === 0 && splitRepeats(whole.text).reps) || 1;
    const eachOf = (text: string) => (otherParts.length === 0 ? splitRepeats(text).each : text);
    const repsText = cells.text(row, 'reps');

    const lengths = sumOf(
        inLengths,
        ({ text, unit }) =>
            parseNumber(eachOf(text).replace(/ ?l(ap|ength)s?$/i, '')) * (unit === 'double' ? 2 : 1),
    );
    const distances = inDistance.map(({ text, unit }) =>
        parseDistance(eachOf(text), unit === 'pool' ? parseDistanceUnit(cells.text(row, 'unit')) : unit),
    );
    const [first] = distances;
    const distance = first
        ? {
              value: sumBy(distances, ({ value, unit }) => (unit === first.unit ? value : NaN)),
              unit: first.unit,
          }
        : null;
    const least = leastFor({ lengths, distance });
    const secondsIn = (field: 'time' | 'duration') =>
        sumOf(cells.parts(row, field), ({ text, unit }) => parseSeconds(text, unit, least));
    return {
        reps: (repsText ? parseNumber(repsText.replace(/ ?[x×]$/i, '')) : 1) * repsInCell,
        lengths,
        distance,
        timeSec: secondsIn('time'),
        durationSec: secondsIn('duration'),
    };
}
