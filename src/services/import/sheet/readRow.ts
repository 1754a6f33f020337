/** Reads one row of a sheet that was swum, refusing a bad value by its row and column. */
import { poolOfMetres } from '../../../analysis/metrics/pools';
import { EFFORT, isWithin, POOL_LENGTH } from '../../../models/limits';
import type { Lap, Pool, Stroke, Swim } from '../../../models/swim';
import { lengthCountProblem, poolLengthProblem, type Problem } from '../../../models/validation';
import { believableHeartRate } from '../believable';
import { parseDistanceUnit, parseNumber, parsePool, parseUnit } from '../csv/numbers';
import { parseKit, parseStroke } from '../csv/strokeNames';
import type { Row } from '../csv/table';
import { type Amounts, leastFor } from './amounts';
import type { MatchedCells } from './matchedCells';
import { pauseOf, timesOf } from './rowTimes';

export interface SwumRow extends Amounts {
    stroke: Stroke;
    /** As written, which may turn out to be per length. */
    strokes: number | null;
    restSec: number | null;
    pool: Partial<Pool>;
    ofLap: Pick<Lap, 'heartRate' | 'kit' | 'sendOffSec' | 'timeEstimated' | 'excluded' | 'inMainSet'>;
    ofSwim: Partial<Pick<Swim, 'note' | 'effort' | 'strokeCounting' | 'totalsOnly'>>;
}

const NOT_A_NUMBER = 'It must be a number.';
const NOT_A_DISTANCE = 'It must be a distance, such as 1500 or 1.5 km.';

const repsProblem = (reps: number) => lengthCountProblem(reps) && 'Repeats are a whole number, from 1.';
const strokesProblem = (count: number) => (count < 0 ? 'It cannot be negative.' : null);

function distanceProblem(distance: number): Problem {
    return distance < POOL_LENGTH.min
        ? 'That is less than a length.'
        : lengthCountProblem(Math.ceil(distance / POOL_LENGTH.max));
}

function poolOf(row: Row, cells: MatchedCells, isStrict: boolean): Partial<Pool> {
    const [unitText, poolText] = [cells.text(row, 'unit'), cells.text(row, 'pool')];
    const unit = unitText ? parseUnit(unitText) : undefined;
    if (unitText && !unit && !(cells.has('distance') && parseDistanceUnit(unitText))) {
        throw cells.refusal(row, 'unit', 'The unit must be m or yd.');
    }
    if (!poolText) return { unit };

    const stated = parsePool(poolText, unit ?? cells.units.pool);
    // Programs write 0 for no pool. People write its name, which costs a stated distance nothing.
    if (!isStrict && (stated.value === 0 || (Number.isNaN(stated.value) && cells.has('distance'))))
        return { unit };
    const problem = Number.isNaN(stated.value)
        ? 'It must be a length, such as 25 or 25 yd.'
        : unit && stated.unit !== unit && !cells.has('distance')
          ? `The unit column says ${unit}.`
          : poolLengthProblem(stated.value);
    if (problem) throw cells.refusal(row, 'pool', problem);
    // Programs that write every pool in metres give 25 yd as 22.86.
    return !unit && stated.unit === 'm'
        ? poolOfMetres(stated.value, 'm')
        : { length: stated.value, unit: stated.unit };
}

const MARKS = ['timeEstimated', 'excluded', 'inMainSet'] as const;
const EXTRAS = [
    ...MARKS,
    'sendOff',
    'heartRate',
    'kit',
    'stroke',
    'note',
    'effort',
    'strokeCounting',
    'totalsOnly',
] as const;

/** The send-off, marks and remarks. A mark that can't be read changes no figure, so it costs the row nothing. */
function extrasOf(row: Row, cells: MatchedCells): Pick<SwumRow, 'ofLap' | 'ofSwim'> {
    const text = (field: (typeof EXTRAS)[number]) => cells.text(row, field);
    const isYes = (field: (typeof EXTRAS)[number]) => /^(yes|true|[xy1])$/i.test(text(field));
    const ofLap: SwumRow['ofLap'] = {};
    const ofSwim: SwumRow['ofSwim'] = {};

    const sendOffSec = pauseOf(row, 'sendOff', cells);
    if (sendOffSec) ofLap.sendOffSec = sendOffSec;
    const heartRate = believableHeartRate(parseFloat(text('heartRate')));
    if (heartRate) ofLap.heartRate = heartRate;
    const kit = parseKit(`${text('kit')} ${text('stroke')}`);
    if (kit.length > 0) ofLap.kit = kit;
    for (const mark of MARKS) if (isYes(mark)) ofLap[mark] = true;

    // An apostrophe keeps a spreadsheet from running the note as a formula.
    const note = cells.note(row).replace(/^'(?='*[=+\-@\t\r])/, '');
    if (note) ofSwim.note = note;
    const effort = Math.round(parseFloat(text('effort')));
    if (isWithin(effort, EFFORT)) ofSwim.effort = effort;
    const counting = text('strokeCounting').toLowerCase();
    if (counting === 'one-arm' || counting === 'both-arms') ofSwim.strokeCounting = counting;
    if (isYes('totalsOnly')) ofSwim.totalsOnly = true;
    return { ofLap, ofSwim };
}

/** Beside a distance, lengths that make no sense are not needed. */
function extentOf(row: Row, written: Amounts, cells: MatchedCells, isStrict: boolean): Amounts {
    const reps = cells.checked(row, 'reps', written.reps, NOT_A_NUMBER, repsProblem);
    const lengths =
        written.distance && !isStrict && lengthCountProblem(written.lengths ?? 0) ? null : written.lengths;
    if (lengths === null && cells.has('distance')) {
        cells.checked(row, 'distance', written.distance?.value ?? NaN, NOT_A_DISTANCE, distanceProblem);
    } else {
        cells.checked(row, 'lengths', lengths ?? NaN, NOT_A_NUMBER, lengthCountProblem);
    }
    const distance = written.distance && written.distance.value > 0 ? written.distance : null;
    return { reps, lengths, distance, timeSec: written.timeSec, durationSec: written.durationSec };
}

/** `isStrict` is for Lanenote's own columns, where a word that is no stroke is a mistake and not a set's name. */
export function rowReader(cells: MatchedCells, isStrict: boolean): (row: Row, written: Amounts) => SwumRow {
    const poolIn = cells.remembering(['pool', 'unit'], (row) => poolOf(row, cells, isStrict));
    const extrasIn = cells.remembering(EXTRAS, (row) => extrasOf(row, cells));
    return (row, written) => {
        const stroke = parseStroke(cells.text(row, 'stroke') || 'mixed');
        if (!stroke && isStrict) {
            throw cells.refusal(row, 'stroke', 'Use free, back, breast, fly, IM, mixed, kick or drill.');
        }
        const amounts = extentOf(row, written, cells, isStrict);
        const { timeSec, durationSec } = timesOf(row, amounts, cells);
        const strokes = cells.has('strokes')
            ? parseNumber(cells.text(row, 'strokes') || '0', leastFor(amounts))
            : 0;
        if (isStrict) cells.checked(row, 'strokes', strokes, NOT_A_NUMBER, strokesProblem);
        const { ofLap, ofSwim } = extrasIn(row);
        return {
            reps: amounts.reps,
            lengths: amounts.lengths,
            distance: amounts.distance,
            timeSec,
            durationSec,
            stroke: stroke ?? 'mixed',
            strokes: strokes > 0 ? strokes : null,
            restSec: pauseOf(row, 'rest', cells),
            pool: poolIn(row),
            ofLap,
            ofSwim,
        };
    };
}
