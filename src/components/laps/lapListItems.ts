/** A swim's sets and laps as one flat list, so that a long swim draws only the rows in view. */
import { findSets, mainSetOf } from '../../analysis/sets/findSets';
import type { CheckedLap } from '../../models/doubt';
import type { SwimSet } from '../../models/set';
import type { Pool } from '../../models/swim';
import { runsOf } from '../../utils/lists';

type Content = { set: SwimSet; isMain: boolean } | { lap: CheckedLap; index: number };

/** Neighbouring items are drawn as one card. */
export type LapListItem = Content & { key: string; opensCard: boolean; closesCard: boolean };

export function lapListItems(laps: readonly CheckedLap[], pool: Pool): LapListItem[] {
    const sets = findSets(laps, pool);
    const mainSet = sets.length > 1 ? mainSetOf(sets) : undefined;
    // A lone lap says all that its heading would, so lone laps share a card without one.
    const hasHeading = (set: SwimSet) =>
        set.laps.last > set.laps.first || set.verdict !== null || set === mainSet;
    const contentsOf = (set: SwimSet): Content[] => [
        ...(hasHeading(set) ? [{ set, isMain: set === mainSet }] : []),
        ...laps
            .slice(set.laps.first, set.laps.last + 1)
            .map((lap, offset) => ({ lap, index: set.laps.first + offset })),
    ];
    return runsOf(sets, (previous, set) => !hasHeading(previous) && !hasHeading(set)).flatMap((card) =>
        card.flatMap(contentsOf).map((content, position, all) => ({
            ...content,
            key: 'set' in content ? `set ${content.set.laps.first}` : `lap ${content.index}`,
            opensCard: position === 0,
            closesCard: position === all.length - 1,
        })),
    );
}
