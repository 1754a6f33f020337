/** A swim's blocks, rounds and laps as one flat list, so that a long swim draws only the rows in view. */
import { roundsOf } from '../../analysis/session/blocks';
import type { CheckedLap } from '../../models/doubt';
import type { Repeat, SwumBlock } from '../../models/session';
import { runsOf } from '../../utils/lists';
import { partName } from '../session/blockWords';

type Content =
    | { block: SwumBlock; part: string | null }
    | { round: readonly Repeat[] }
    | { lap: CheckedLap; index: number; easy: boolean };

/** Neighbouring items are drawn as one card. */
export type LapListItem = Content & { key: string; opensCard: boolean; closesCard: boolean };

/** Shorter rounds, such as a swim and the easy one after it, need no heading. */
const SHORTEST_NAMED_ROUND = 3;

const isOneLap = ({ laps }: SwumBlock) => laps.first === laps.last;

function contentsOf(block: SwumBlock): Content[] {
    const rounds = roundsOf(block);
    const areNamed = rounds.length > 1 && (rounds[0]?.length ?? 0) >= SHORTEST_NAMED_ROUND;
    return rounds.flatMap((round) => [
        ...(areNamed ? [{ round }] : []),
        ...round.flatMap(({ swum, laps, easy }) =>
            swum.map((lap, offset) => ({ lap, index: laps.first + offset, easy })),
        ),
    ]);
}

/** `laps` are for a totals-only swim, which has no blocks. */
export function lapListItems(blocks: readonly SwumBlock[], laps: readonly CheckedLap[]): LapListItem[] {
    // Lone laps of one part share a card and a heading.
    const cards = runsOf(blocks, (a, b) => isOneLap(a) && isOneLap(b) && a.part === b.part).map(
        (card): Content[] => {
            const [block] = card;
            const part = partName(block, blocks);
            return [...(part || !isOneLap(block) ? [{ block, part }] : []), ...card.flatMap(contentsOf)];
        },
    );
    if (blocks.length === 0) cards.push(laps.map((lap, index) => ({ lap, index, easy: false })));

    return cards.flatMap((card, cardIndex) =>
        card.map((content, position) => ({
            ...content,
            key: 'lap' in content ? `lap ${content.index}` : `heading ${cardIndex} ${position}`,
            opensCard: position === 0,
            closesCard: position === card.length - 1,
        })),
    );
}
