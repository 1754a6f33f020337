/** The table behind the search for the cheapest way to write a swim. */
import type { Shape } from '../../../models/session';
import type { Place } from './fit';

/** What each thing costs to write. */
export const COST = { single: 2, repeats: 2.2, ladder: 3, pyramid: 3.2, rounds: 2, step: 1 };

/** A pattern that ends the cheapest writing of the repeats up to it. */
export interface Writing {
    shape: Shape;
    /** How many of its places make a round. */
    period: number;
    /** The pattern takes the first `count` of them. */
    places: readonly Place[];
    count: number;
}

export interface Search {
    /** Each repeat as it stands. */
    recorded: readonly Place[];
    lengthCounts: readonly number[];
    /** By index: where the distance next changes. */
    nextChanges: readonly number[];
    /** By index: the least cost of writing the repeats before it, and how that writing ends. */
    costs: number[];
    endings: (Writing | undefined)[];
}

/** Keeps a pattern if it is the cheapest way yet to reach its end. `cost` includes all that comes before it. */
export function offer(
    search: Search,
    cost: number,
    shape: Shape,
    places: readonly Place[],
    period = places.length,
): void {
    const { end } = places[places.length - 1] as Place;
    if (cost >= (search.costs[end] ?? Infinity)) return;
    search.costs[end] = cost;
    search.endings[end] = { shape, period, places, count: places.length };
}

/** How unlike two swims of one pattern were in effort. A flawed one says nothing. */
export function unevenness(a: Place, b: Place): number {
    return a.cost + b.cost > 0 ? 0 : Math.abs(a.like.ease - b.like.ease);
}
