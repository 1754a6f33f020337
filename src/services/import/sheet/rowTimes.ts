/** Checks the times in one row of a sheet. */
import { lapTimeProblem, type Problem, restProblem } from '../../../models/validation';
import { LONGEST_PAUSE_SEC } from '../believable';
import { isMinutesAsHours, parseSeconds } from '../csv/numbers';
import type { Row } from '../csv/table';
import { type Amounts, leastFor, roughMetresOf } from './amounts';
import type { MatchedCells } from './matchedCells';

export const NOT_A_TIME = 'It must be a number, such as 100.5, or a time, such as 1:40.5.';
const MISREAD = 'A spreadsheet seems to have taken its minutes for hours. Write it in seconds.';
const TOO_SHORT = 'That is too short for its lengths. Minutes need a colon, as in 1:40.';

/** No length of 25 m is quicker. */
const QUICKEST_LENGTH_SEC = 9;

/** In a diary "1:05" and "35:10:00" can stand beside "45:00". For a whole swim only one reading can be swum. */
function asSwimmable(text: string, seconds: number, lengths: number): number {
    if (/^\d:\d\d$/.test(text) && seconds < lengths * QUICKEST_LENGTH_SEC) return seconds * 60;
    return isMinutesAsHours(text, lengths) ? seconds / 60 : seconds;
}

function swumSecOf(
    row: Row,
    field: 'time' | 'duration',
    written: number,
    amounts: Amounts,
    cells: MatchedCells,
): number {
    const text = cells.text(row, field);
    const lengths = (roughMetresOf(amounts) * amounts.reps) / 25;
    const isSwim = cells.match.rowIs === 'swim';
    const problemOf = (seconds: number): Problem => {
        if (!isSwim && isMinutesAsHours(text, lengths)) return MISREAD;
        return lapTimeProblem(seconds) ?? (seconds < leastFor(amounts) ? TOO_SHORT : null);
    };
    return cells.checked(
        row,
        field,
        isSwim ? asSwimmable(text, written, lengths) : written,
        NOT_A_TIME,
        problemOf,
    );
}

export function pauseOf(row: Row, field: 'rest' | 'sendOff', cells: MatchedCells): number | null {
    const text = cells.text(row, field);
    if (!text) return null;
    const isMisread = isMinutesAsHours(text, 1) && !/:.*:/.test(cells.text(row, 'time'));
    const seconds = parseSeconds(text.replace(/^@ ?/, ''), cells.units[field]);
    return cells.checked(row, field, seconds, NOT_A_TIME, isMisread ? () => MISREAD : restProblem);
}

/** A lap's time is null where a send-off or the swim's total can give an estimate. */
export function timesOf(
    row: Row,
    amounts: Amounts,
    cells: MatchedCells,
): Pick<Amounts, 'timeSec' | 'durationSec'> {
    const { timeSec, durationSec } = amounts;
    const checked = (field: 'time' | 'duration', written: number | null) =>
        swumSecOf(row, field, written ?? NaN, amounts, cells);
    if (cells.match.rowIs === 'lap') {
        const isUntimed = timeSec === null && (cells.text(row, 'sendOff') || cells.has('duration'));
        return { timeSec: isUntimed ? null : checked('time', timeSec), durationSec: durationSec || null };
    }
    // An activity list may give no moving time, and a watch that was left running spoils the time with rests.
    if ((timeSec ?? 0) === 0 && durationSec !== null)
        return { timeSec: checked('duration', durationSec), durationSec: null };
    if (!cells.has('time') && cells.has('endTime'))
        throw cells.refusal(row, 'endTime', 'It must be a time of day after the start.');
    const movingSec = checked('time', timeSec);
    const withRests = asSwimmable(
        cells.text(row, 'duration'),
        durationSec ?? NaN,
        roughMetresOf(amounts) / 25,
    );
    return { timeSec: movingSec, durationSec: withRests - movingSec <= LONGEST_PAUSE_SEC ? withRests : null };
}
