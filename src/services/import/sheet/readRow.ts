/** Reads one row of a sheet that was swum, refusing a bad value by its row and column. */
import { poolOfMetres } from '../../../analysis/metrics/pools';
import type { Field } from '../../../models/columnMatch';
import { EFFORT, isWithin } from '../../../models/limits';
import type { Lap, Pool, Stroke, Swim } from '../../../models/swim';
import {
    lapTimeProblem,
    lengthCountProblem,
    poolLengthProblem,
    type Problem,
    restProblem,
} from '../../../models/validation';
import { believableHeartRate, LONGEST_PAUSE_SEC } from '../believable';
import {
    mayBeMinutesAsHours,
    parseDistanceUnit,
    parseNumber,
    parsePool,
    parseSeconds,
    parseUnit,
} from '../csv/numbers';
import { parseKit, parseStroke } from '../csv/strokeNames';
import type { Row } from '../csv/table';
import { type Amounts, leastFor, roughMetresOf } from './amounts';
import type { MatchedCells } from './matchedCells';

export interface SwumRow extends Amounts {
    stroke: Stroke;
    /** As written, which may turn out to be per length. */
    strokes: number | null;
    restSec: number | null;
    /** The sheet has no column for rests, so they follow from its send-offs. */
    restsUntilSendOff: boolean;
    pool: Partial<Pool>;
    ofLap: Pick<Lap, 'heartRate' | 'kit' | 'sendOffSec' | 'timeEstimated' | 'excluded' | 'inMainSet'>;
    ofSwim: Partial<Pick<Swim, 'note' | 'effort' | 'strokeCounting' | 'totalsOnly'>>;
}

/** A length or a rest this long, written with hours, is a spreadsheet's reading of minutes and seconds. */
const MISREAD_SEC = 600;

/** No length of 25 m is quicker. */
const QUICKEST_LENGTH_SEC = 9;

const NOT_A_NUMBER = 'It must be a number.';
export const NOT_A_TIME = 'It must be a number, such as 100.5, or a time, such as 1:40.5.';
const MISREAD = 'A spreadsheet seems to have taken its minutes for hours. Write it in seconds.';

/** In a diary "1:05" and "35:10:00" can stand beside "45:00". For a whole swim only one reading can be swum. */
function asSwimmable(text: string, seconds: number, lengths: number): number {
    if (/^\d:\d\d$/.test(text) && seconds < lengths * QUICKEST_LENGTH_SEC) return seconds * 60;
    return mayBeMinutesAsHours(text) && seconds >= lengths * MISREAD_SEC ? seconds / 60 : seconds;
}

function poolOf(row: Row, cells: MatchedCells, isStrict: boolean): Partial<Pool> {
    const [unitText, poolText] = [cells.text(row, 'unit'), cells.text(row, 'pool')];
    const unit = unitText ? parseUnit(unitText) : undefined;
    if (unitText && !unit && !(cells.has('distance') && parseDistanceUnit(unitText))) {
        throw cells.refusal(row, 'unit', 'The unit must be m or yd.');
    }
    if (!poolText || (!isStrict && parseNumber(poolText) === 0)) return { unit };

    const stated = parsePool(poolText, unit ?? cells.units.pool);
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

/** Marks and remarks. One that can't be read changes no figure, so it costs the row nothing. */
function extrasOf(row: Row, cells: MatchedCells): Pick<SwumRow, 'ofLap' | 'ofSwim'> {
    const text = (field: Field) => cells.text(row, field);
    const isYes = (field: Field) => cells.has(field) && /^(yes|true|[xy1])$/i.test(text(field));
    const ofLap: SwumRow['ofLap'] = {};
    const ofSwim: SwumRow['ofSwim'] = {};

    const heartRate = believableHeartRate(parseFloat(text('heartRate')));
    if (heartRate) ofLap.heartRate = heartRate;
    const kit = parseKit(`${text('kit')} ${text('stroke')}`);
    if (kit.length > 0) ofLap.kit = kit;
    for (const mark of ['timeEstimated', 'excluded', 'inMainSet'] as const)
        if (isYes(mark)) ofLap[mark] = true;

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

/** `isStrict` is for Lanenote's own columns, where a word that is no stroke is a mistake and not a set's name. */
export function readRow(row: Row, amounts: Amounts, cells: MatchedCells, isStrict: boolean): SwumRow {
    const text = (field: Field) => cells.text(row, field);
    const check = (
        field: Field,
        value: number,
        unreadable: string,
        problemOf: (value: number) => Problem,
    ) => {
        const problem = Number.isNaN(value) ? unreadable : problemOf(value);
        if (problem) throw cells.refusal(row, field, problem);
        return value;
    };
    const { reps, distance } = amounts;
    const isSwim = cells.match.rowIs === 'swim';

    const stroke = text('stroke') ? parseStroke(text('stroke')) : 'mixed';
    if (!stroke && isStrict)
        throw cells.refusal(row, 'stroke', 'Use free, back, breast, fly, IM, mixed, kick or drill.');
    check(
        'reps',
        reps,
        NOT_A_NUMBER,
        () => lengthCountProblem(reps) && 'Repeats are a whole number, from 1.',
    );

    // Beside a distance, lengths that make no sense are not needed.
    const lengths =
        distance && !isStrict && lengthCountProblem(amounts.lengths ?? 0) ? null : amounts.lengths;
    if (lengths !== null || !cells.has('distance'))
        check('lengths', lengths ?? NaN, NOT_A_NUMBER, lengthCountProblem);
    else {
        check(
            'distance',
            distance?.value ?? NaN,
            'It must be a distance, such as 1500 or 1.5 km.',
            (value) =>
                value < 10 ? 'That is less than a length.' : lengthCountProblem(Math.ceil(value / 100)),
        );
    }

    const least = leastFor({ lengths, distance });
    const roughLengths = roughMetresOf({ lengths, distance }) / 25;
    const secondsIn = (field: 'time' | 'duration', written: number) =>
        check(
            field,
            isSwim ? asSwimmable(text(field), written, roughLengths) : written,
            NOT_A_TIME,
            (seconds) => {
                if (
                    field === 'time' &&
                    mayBeMinutesAsHours(text(field)) &&
                    seconds >= roughLengths * reps * MISREAD_SEC
                )
                    return MISREAD;
                if (seconds > 0 && seconds < least)
                    return 'That is too short for its lengths. Minutes need a colon, as in 1:40.';
                return field === 'time' || isSwim ? lapTimeProblem(seconds) : null;
            },
        );
    const pauseIn = (field: 'rest' | 'sendOff') =>
        check(
            field,
            parseSeconds(text(field).replace(/^@ ?/, ''), cells.units[field]),
            NOT_A_TIME,
            (seconds) => {
                const isMisread =
                    mayBeMinutesAsHours(text(field)) && seconds >= MISREAD_SEC && !/:.*:/.test(text('time'));
                return isMisread ? MISREAD : restProblem(seconds);
            },
        );

    const { ofLap, ofSwim } = extrasOf(row, cells);
    const sendOffSec = text('sendOff') ? pauseIn('sendOff') : 0;
    if (sendOffSec > 0) ofLap.sendOffSec = sendOffSec;

    // A watch that was left running spoils the time with rests, and an activity list may give no moving time.
    const restsSec = (amounts.durationSec ?? 0) - (amounts.timeSec ?? 0);
    const isDurationSpare = Boolean(amounts.timeSec) && !(restsSec >= 0 && restsSec <= LONGEST_PAUSE_SEC);
    const durationSec =
        amounts.durationSec === null || (isSwim && isDurationSpare)
            ? null
            : secondsIn('duration', amounts.durationSec);
    const isUntimed = isSwim
        ? durationSec !== null && (amounts.timeSec ?? 0) === 0
        : amounts.timeSec === null && (sendOffSec > 0 || cells.has('duration'));
    const timeField = cells.has('time') || !cells.has('duration') ? 'time' : 'duration';

    const strokes = text('strokes') ? parseNumber(text('strokes'), least) : 0;
    if (isStrict)
        check('strokes', strokes, NOT_A_NUMBER, (count) => (count < 0 ? 'It cannot be negative.' : null));
    return {
        reps,
        lengths,
        distance: distance && distance.value > 0 ? distance : null,
        timeSec: isUntimed ? (isSwim ? durationSec : null) : secondsIn(timeField, amounts.timeSec ?? NaN),
        durationSec,
        stroke: stroke ?? 'mixed',
        strokes: strokes > 0 ? strokes : null,
        restSec: text('rest') ? pauseIn('rest') : null,
        restsUntilSendOff: !cells.has('rest'),
        pool: poolOf(row, cells, isStrict),
        ofLap,
        ofSwim,
    };
}
