/** How far and how long a row says: enough to tell a lap from a rest or a total. NaN is a cell that can't be read. */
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

export function amountsOf(row: Row, cells: MatchedCells): Amounts {
    const { units } = cells;
    const inLengths = splitRepeats(cells.text(row, 'lengths'));
    const inDistance = splitRepeats(cells.text(row, 'distance'));
    const repsText = cells.text(row, 'reps');

    const lengths = inLengths.each
        ? parseNumber(inLengths.each.replace(/ ?l(ap|ength)s?$/i, '')) * (units.lengths === 'double' ? 2 : 1)
        : null;
    const distance = inDistance.each
        ? parseDistance(
              inDistance.each,
              units.distance === 'pool' ? parseDistanceUnit(cells.text(row, 'unit')) : units.distance,
          )
        : null;
    const secondsIn = (field: 'time' | 'duration') => {
        const text = cells.text(row, field);
        return text ? parseSeconds(text, units[field], leastFor({ lengths, distance })) : null;
    };
    return {
        reps:
            (repsText ? parseNumber(repsText.replace(/ ?[x×]$/i, '')) : 1) *
            (inDistance.reps ?? inLengths.reps ?? 1),
        lengths,
        distance,
        timeSec: secondsIn('time'),
        durationSec: secondsIn('duration'),
    };
}
