/** Reads one row of Lanenote's own CSV, refusing a bad value by its row and column. */
import type { Lap, Pool, Unit } from '../../../models/swim';
import {
    lapTimeProblem,
    lengthCountProblem,
    poolLengthProblem,
    type Problem,
    restProblem,
} from '../../../models/validation';
import { roundTo } from '../../../utils/maths';
import type { Columns, Heading } from './lapColumns';
import { isBlank, parseNumber, parseSeconds } from './numbers';
import { parseStroke } from './strokeNames';
import { badCell, cellOf, type Row } from './table';

export interface LapRow {
    row: Row;
    lapNumber: number;
    /** Its `strokeCount` is as written, which may turn out to be per length. */
    lap: Lap;
    pool: Partial<Pool>;
}

/** Too few seconds or strokes for any length. It settles whether "1,200" has a decimal comma. */
const LEAST_PER_LENGTH = 2;

/** A length or a rest this long, written with hours, is a spreadsheet's reading of minutes and seconds. */
const MISREAD_SEC = 600;

const NOT_A_NUMBER = 'It must be a number.';
const NOT_A_TIME = 'It must be seconds, such as 100.5, or a time, such as 1:40.5.';

function misreadProblem(text: string, secondsEach: number): Problem {
    return secondsEach >= MISREAD_SEC && /:.*:/.test(text)
        ? 'A spreadsheet seems to have taken its minutes for hours. Write it in seconds.'
        : null;
}

/** Swimmers' short names for pools, written out. */
function spelledOut(pool: string): string {
    return pool
        .replace(/^(?=sc[my]$)/i, '25')
        .replace(/^(?=lcm$)/i, '50')
        .replace(/^33 ?1[/⁄]3/, '33.33')
        .replace(/ ?pool$/i, '');
}

function parseUnit(text: string): Unit | null {
    if (/^(m|met(re|er)s?|[sl]cm)\.?$/i.test(text)) return 'm';
    return /^(y|yds?|yards?|scy)\.?$/i.test(text) ? 'yd' : null;
}

export function readLapRow(row: Row, columns: Columns): LapRow {
    const text = (heading: Heading) => cellOf(row, columns[heading]);
    const refuse = (heading: Heading, reason: string): never => {
        throw badCell(row, heading, text(heading), reason);
    };
    const checked = (heading: Heading, value: number, problemOf: (value: number) => Problem) => {
        const unreadable = heading.endsWith('_sec') ? NOT_A_TIME : NOT_A_NUMBER;
        const problem = Number.isFinite(value) ? problemOf(value) : unreadable;
        return problem ? refuse(heading, problem) : value;
    };
    const optional = <T>(heading: Heading, read: (value: string) => T) =>
        isBlank(text(heading)) ? null : read(text(heading));
    const unitIn = (heading: Heading, value: string) =>
        parseUnit(value) ?? refuse(heading, 'The unit must be m or yd.');

    const lapNumber = checked('lap', parseNumber(text('lap').replace(/^(lap|#) ?/i, '')), (value) =>
        Number.isInteger(value) && value >= 0 ? null : 'Laps are numbered 1, 2, 3 and so on.',
    );
    const stroke = optional(
        'stroke',
        (name) =>
            parseStroke(name) ?? refuse('stroke', 'Use free, back, breast, fly, IM, mixed, kick or drill.'),
    );
    const lengthCount = checked('lengths', parseNumber(text('lengths')), lengthCountProblem);
    const least = lengthCount * LEAST_PER_LENGTH;
    const timeSec = checked(
        'time_sec',
        parseSeconds(text('time_sec'), least),
        (seconds) =>
            lapTimeProblem(seconds) ??
            misreadProblem(text('time_sec'), seconds / lengthCount) ??
            (seconds < least ? 'That is too short for its lengths. Minutes need a colon, as in 1:40.' : null),
    );
    const strokeCount = optional('strokes', (value) =>
        checked('strokes', parseNumber(value, least), (count) =>
            count < 0 ? 'It cannot be negative.' : null,
        ),
    );
    const restSec = optional('rest_sec', (value) =>
        checked(
            'rest_sec',
            parseSeconds(value),
            (seconds) =>
                restProblem(seconds) ??
                (/:.*:/.test(text('time_sec')) ? null : misreadProblem(value, seconds)),
        ),
    );

    const unit =
        optional('unit', (value) => unitIn('unit', value)) ??
        parseUnit(columns.headingUnit ?? '') ??
        undefined;
    const pool = optional('pool_length', (value) => {
        const [, number = '', suffix] = /^([^a-z]*)(.*)$/i.exec(spelledOut(value)) ?? [];
        const length = roundTo(checked('pool_length', parseNumber(number.trim()), poolLengthProblem), 2);
        const ownUnit = suffix ? unitIn('pool_length', suffix) : unit;
        if (unit && ownUnit !== unit) refuse('pool_length', `The unit column says ${unit}.`);
        return { length, unit: ownUnit };
    });

    return {
        row,
        lapNumber,
        lap: {
            stroke: stroke ?? 'mixed',
            lengthCount,
            timeSec,
            strokeCount: strokeCount || null,
            restSec,
            lengths: [],
            confirmed: false,
        },
        pool: pool ?? { unit },
    };
}

/** The seconds of a row whose stroke is "rest". */
export function readRestRow(row: Row, columns: Columns): number {
    const text = cellOf(row, columns.time_sec);
    const restSec = parseSeconds(text);
    if (restProblem(restSec)) throw badCell(row, 'time_sec', text, NOT_A_TIME);
    return restSec;
}
