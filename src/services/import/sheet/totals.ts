/** Finds the rows of a sheet that sum up others, and would double the distance if they were read. */
import type { Row } from '../csv/table';
import type { Amounts } from './amounts';
import type { MatchedCells } from './matchedCells';
import { RunningSums } from './runningSums';

const SUM_WORD =
    /\b((sub|grand)?tota(l[es]?|al|lt|ux)|sum(me|ma|mary)?|(ins)?gesamt|average|avg|mean|overall|ytd)\b|итого|合计|合計/i;

const NAMING_FIELDS = ['lap', 'stroke', 'sport'] as const;

const LONGEST_LABEL = 40;

/** Two rounded times can be this far from their rounded sum. */
const ROUNDING_SEC = 0.51;

/**
 * Takes each row with figures in turn, and says why it is a total, or null. A row is `named` when it has what
 * sets it apart as swum: a swim its own date, and a lap its own stroke or its number in the count.
 */
export function totalFinder(
    cells: MatchedCells,
): (row: Row, amounts: Amounts, isNamed: boolean) => string | null {
    const asWritten = new RunningSums();
    const withRepeats = new RunningSums();
    let isAboveNamed = false;
    return (row, { reps, lengths, distance, timeSec, durationSec }, isNamed) => {
        const size = distance?.value ?? lengths ?? 0;
        const seconds = timeSec ?? durationSec;
        const labels = () => row.cells.filter((cell) => cell.length < LONGEST_LABEL && SUM_WORD.test(cell));
        // Under no heading, a label belongs to some sums beside the table. In a note, it may be only a word.
        const isInTable = (label: string, isExact: boolean) =>
            cells.header.cells[row.cells.indexOf(label)] && (isExact || label !== cells.text(row, 'note'));
        const above = asWritten.rowsAddingUpTo(size) ?? withRepeats.rowsAddingUpTo(size);
        if (above) {
            const isExact = seconds === null || Math.abs(seconds - above.seconds) <= ROUNDING_SEC;
            // A total's time may take in rests that no row shows.
            const isLonger = isAboveNamed && above.count > 2 && (seconds ?? 0) > above.seconds;
            const isLabelled = labels().some((label) => !isNamed || isInTable(label, isExact));
            if (isLabelled || (!isNamed && (isExact || isLonger))) {
                return `It is the total of the ${above.count} rows above it.`;
            }
        }
        const mayBeRemark = (label: string) =>
            cells.match.rowIs === 'lap' && label === cells.text(row, 'note');
        if (
            isNamed
                ? NAMING_FIELDS.some((field) => SUM_WORD.test(cells.text(row, field)))
                : !labels().every(mayBeRemark)
        )
            return 'It is marked as a total or an average.';

        asWritten.add(size, seconds ?? 0);
        withRepeats.add(size * reps, (seconds ?? 0) * reps);
        if (size > 0) isAboveNamed = isNamed;
        return null;
    };
}
