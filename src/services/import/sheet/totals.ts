/** Finds the rows of a sheet that sum up others, and would double the distance if they were read. */
import { cellOf, type Row } from '../csv/table';
import type { Amounts } from './amounts';
import type { MatchedCells } from './matchedCells';
import { RunningSums } from './runningSums';

export interface Neighbours {
    before: Row | undefined;
    after: Row | undefined;
}

/** "Week total" or "Total for March" is a label wherever it stands. */
const TOTAL_LABEL = /(^| )((sub)?totals?|sum(me|mary)?|gesamt):?$|^totals? for /i;

/** "Average" and "Total Immersion" may be only remarks. */
const SUM_WORD =
    /\b((sub)?tota(l[es]?|al|lt|ux)|sum(me|ma|mary)?|(ins)?gesamt|average|avg|mean|overall|ytd)\b|итого|合计|合計/i;

/** Two rounded times can be this far from their rounded sum. */
const ROUNDING_SEC = 0.51;

/** Under no heading, a word beside a swum row belongs to some sums next to the table. */
function labelOf({ cells: texts }: Row, { header, match }: MatchedCells, isNamed: boolean) {
    if (!SUM_WORD.test(texts.join())) return null;
    let label: 'sure' | 'likely' | null = null;
    for (const [column, text] of texts.entries()) {
        if (!SUM_WORD.test(text)) continue;
        const field = match.columns[column]?.field;
        if (field === 'lap' || field === 'date') return 'sure';
        if (!isNamed && (column === 0 || (field !== 'note' && (field || TOTAL_LABEL.test(text)))))
            return 'sure';
        if (TOTAL_LABEL.test(text) && header.cells[column]) label = 'likely';
    }
    return label;
}

/** A total ends its swim, or looks unlike its laps. The 300 of "100, 200, 300, 400" does neither. */
function isAmidLaps(row: Row, { before, after }: Neighbours, cells: MatchedCells): boolean {
    if (!before || !after || !['', cells.text(row, 'date')].includes(cells.text(after, 'date'))) return false;
    return [before, after].every((other) =>
        cells.header.cells.every((_, column) => !cellOf(row, column) === !cellOf(other, column)),
    );
}

/**
 * Takes each row with figures in turn, and says why it is a total, or null. A row `isNamed` when it has what sets
 * it apart as swum: a swim its own date, and a lap its own stroke or its number in the count.
 */
export function totalFinder(
    cells: MatchedCells,
): (row: Row, amounts: Amounts, isNamed: boolean, neighbours: Neighbours) => string | null {
    const asWritten = new RunningSums();
    const withRepeats = new RunningSums();
    let isAboveNamed = false;
    return (row, { reps, lengths, distance, timeSec, durationSec }, isNamed, neighbours) => {
        const size = distance?.value ?? lengths ?? 0;
        const seconds = timeSec ?? durationSec;
        const label = labelOf(row, cells, isNamed);
        const above =
            (label || !isNamed) && (asWritten.rowsAddingUpTo(size) ?? withRepeats.rowsAddingUpTo(size));
        if (above) {
            const isExact = Math.abs((seconds ?? NaN) - above.seconds) <= ROUNDING_SEC;
            const isBare = seconds === null && !cells.text(row, 'sendOff');
            // A total's time may take in rests that no row shows.
            const isLonger = isAboveNamed && above.count > 2 && (seconds ?? 0) > above.seconds;
            if (
                label ||
                cells.match.rowIs === 'swim' ||
                isBare ||
                ((isExact || isLonger) && !isAmidLaps(row, neighbours, cells))
            )
                return `It is the total of the ${above.count} rows above it.`;
        }
        if (label === 'sure') return 'It is marked as a total or an average.';

        asWritten.add(size, seconds ?? 0);
        withRepeats.add(size * reps, (seconds ?? 0) * reps);
        if (size > 0) isAboveNamed = isNamed;
        return null;
    };
}
