/** What a workout's row says. */
import { maxBy } from 'es-toolkit/array';
import { termsMet } from '../../analysis/progress/searchTerms';
import { mainSetOf } from '../../analysis/session/blocks';
import { nameLine, shortNameOfSet } from '../../analysis/session/notation';
import type { WorkoutLine } from '../../models/views';
import { type Day, formatDay } from '../../utils/days';
import { formatClock, formatDistance } from '../../utils/format';

/** A swim goes by its main set, or by its distance where it has none. */
export function rowWords(line: WorkoutLine, today: Day): { title: string; detail: string } {
    const mainSet = shortNameOfSet(mainSetOf(line.blocks));
    const distance = formatDistance(line.distance, line.unit);
    const details = [formatDay(line.day, today), mainSet && distance, formatClock(line.durationSec)];
    return { title: mainSet || distance, detail: details.filter(Boolean).join(' · ') };
}

/** Why a search found a swim, where its main set doesn't say: its note, or another of its sets. */
export function foundBy({ blocks, note, day }: WorkoutLine, query: string): string | null {
    const main = mainSetOf(blocks);
    const candidates = [
        { words: null, met: termsMet(query, { lines: main, text: shortNameOfSet(main), day }) },
        { words: `“${note}”`, met: termsMet(query, { text: note ?? '', day }) },
        ...blocks.map((block) => ({
            // Swimming with no pattern has a name that wouldn't show what was found in it.
            words: block.shape === 'mixed' ? `Within ${nameLine(block)}` : `With ${nameLine(block)}`,
            met: termsMet(query, { lines: [block], day }) - (block.shape === 'mixed' ? 0.5 : 0),
        })),
    ];
    return maxBy(candidates, ({ met }) => met)?.words ?? null;
}
