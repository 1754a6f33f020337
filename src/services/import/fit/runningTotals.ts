/** Some watches give each length the strokes of the whole swim so far. */
import type { RecordedLength } from '../assembleLaps';

/** Fewer rising counts than this could be a swimmer tiring. */
const LENGTHS_TO_TELL = 5;

function areRunningTotals(counts: readonly number[], sessionTotal: number | undefined): boolean {
    const [first = 0] = counts;
    const last = counts[counts.length - 1] ?? 0;
    if (counts.some((count, index) => count < (counts[index - 1] ?? 0))) return false;
    return last === sessionTotal || (counts.length >= LENGTHS_TO_TELL && last > (first * counts.length) / 2);
}

/** Turns running totals into each length's own count, and leaves ordinary counts alone. */
export function undoRunningTotals(
    lengths: readonly RecordedLength[],
    sessionTotal: number | undefined,
): void {
    const counted = lengths.filter((length) => length.strokeCount);
    const counts = counted.map((length) => length.strokeCount ?? 0);
    if (!areRunningTotals(counts, sessionTotal)) return;
    counted.forEach((length, index) => {
        length.strokeCount = (counts[index] ?? 0) - (counts[index - 1] ?? 0);
    });
}
