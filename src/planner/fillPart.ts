/**
 * Picks one block for each slot of a part, so that together they take exactly its lengths.
 *
 * Say that the main part is 56 lengths (1,400 m), and its slots want about 7 lengths of kick or drill, a main set of 37
 * and 11 of steady swimming. No set that a coach would write has those sizes. So each way to make 56 is given a
 * cost: how far its blocks are from the sizes wanted, plus their flaws and a little chance. The cheapest might be
 * 4 × 50 kick (8), a 100 to 300 pyramid (36) and 3 × 100 pull (12).
 */
import type { LooseBlock, Option } from './options';

export interface OpenSlot {
    options: readonly Option[];
    wantedLengths: number;
    /** It is left empty only when none of its blocks fits. */
    isEssential: boolean;
}

interface Filling {
    blocks: LooseBlock[];
    lengths: number;
    cost: number;
}

/** A slot that is empty or under half its size costs about what a block's chance does, and so gains nothing. */
const TOKEN_COST = 0.15;
const ESSENTIAL_COST = 1000;

function cheapestOfEachSize(fillings: readonly Filling[], mostLengths: number): Filling[] {
    const bySize = new Map<number, Filling>();
    for (const filling of fillings) {
        const toBeat = bySize.get(filling.lengths)?.cost ?? Infinity;
        if (filling.lengths <= mostLengths && filling.cost < toBeat) bySize.set(filling.lengths, filling);
    }
    return [...bySize.values()];
}

function choicesFor({ options, wantedLengths, isEssential }: OpenSlot, partLengths: number): Filling[] {
    const miss = (lengths: number) =>
        Math.abs(lengths - wantedLengths) / partLengths + (lengths < wantedLengths / 2 ? TOKEN_COST : 0);
    const choices = options.map(({ block, lengths, flaws, taste }) => ({
        blocks: [block],
        lengths,
        cost: miss(lengths) + flaws + taste,
    }));
    const emptyCost = isEssential ? ESSENTIAL_COST : miss(0);
    return cheapestOfEachSize([...choices, { blocks: [], lengths: 0, cost: emptyCost }], partLengths);
}

/** Null when no choice of blocks adds up. */
export function fillPart(slots: readonly OpenSlot[], partLengths: number): LooseBlock[] | null {
    let soFar: Filling[] = [{ blocks: [], lengths: 0, cost: 0 }];
    for (const slot of slots) {
        const extended = choicesFor(slot, partLengths).flatMap((choice) =>
            soFar
                .filter(({ lengths }) => lengths + choice.lengths <= partLengths)
                .map(({ blocks, lengths, cost }) => ({
                    blocks: blocks.concat(choice.blocks),
                    lengths: lengths + choice.lengths,
                    cost: cost + choice.cost,
                })),
        );
        soFar = cheapestOfEachSize(extended, partLengths);
    }
    return soFar.find(({ lengths }) => lengths === partLengths)?.blocks ?? null;
}
