/** Finds the cheapest way to write a run of repeats, by dynamic programming over their distances. */
import type { Shape } from '../../../models/session';
import type { Pool } from '../../../models/swim';
import { exactPlace, repeatAt } from './fit';
import { offerLadders } from './ladders';
import type { MeasuredRepeat } from './repeats';
import { offerRounds } from './rounds';
import { COST, offer, type Search } from './search';

export interface Pattern {
    shape: Shape;
    repeats: MeasuredRepeat[];
    /** How many repeats make a round. Without it they are all one round. */
    period?: number;
}

/** The patterns cover the repeats, in order. */
export function findPatterns(repeats: readonly MeasuredRepeat[], pool: Pool): Pattern[] {
    const recorded = repeats.map(exactPlace);
    const lengthCounts = repeats.map((repeat) => repeat.lengthCount);
    const nextChanges = new Array<number>(repeats.length).fill(repeats.length);
    for (let index = repeats.length - 2; index >= 0; index--)
        nextChanges[index] =
            lengthCounts[index] === lengthCounts[index + 1] ? (nextChanges[index + 1] ?? 0) : index + 1;
    const costs = new Array<number>(repeats.length + 1).fill(Infinity).fill(0, 0, 1);
    const endings = new Array<undefined>(repeats.length + 1).fill(undefined);
    const search: Search = { recorded, lengthCounts, nextChanges, costs, endings };

    recorded.forEach((place, start) => {
        const alone = (costs[start] ?? 0) + COST.single;
        if (alone < (costs[start + 1] ?? 0)) offer(search, alone, 'single', [place]);
        offerRounds(search, start);
        if (nextChanges[start] === start + 1) offerLadders(search, start);
    });

    const patterns: Pattern[] = [];
    for (let writing = search.endings[repeats.length]; writing;) {
        const { shape, period, places, count } = writing;
        patterns.push({
            shape,
            repeats: places.slice(0, count).map((place) => repeatAt(place, repeats, pool)),
            period: shape === 'rounds' ? period : undefined,
        });
        writing = search.endings[places[0]?.start ?? 0];
    }
    return patterns.reverse();
}
