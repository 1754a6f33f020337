/** Long pieces of one stroke with no pattern, none far from their common pace, are one swim with pauses in it. */
import { type Draft, draftOf } from './draftBlock';
import { meanOf } from './repeats';

const PIECES = { least: 5, long: 400, slower: 0.08, quicker: 0.05 };

/** `drafts` are all of a swim's lines. */
export function asOneSwim(drafts: readonly Draft[]): Draft | null {
    if (drafts.some(({ repeats }) => repeats.length > 2)) return null;
    const pieces = drafts.flatMap(({ repeats }) => repeats);
    if (pieces.length < PIECES.least || pieces.every(({ distance }) => distance < PIECES.long)) return null;

    const pace = meanOf(pieces, 'logPace');
    const isOne = pieces.every(({ stroke, logPace, early, typed, swum }) => {
        if (typed || swum[0].kit || stroke !== pieces[0]?.stroke) return false;
        // It may start quickly. A slower start is a warm-up.
        return early ? logPace <= pace : logPace - pace <= PIECES.slower && pace - logPace <= PIECES.quicker;
    });
    return isOne ? draftOf({ shape: 'mixed', repeats: pieces }, 0) : null;
}
