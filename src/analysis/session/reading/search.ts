/** The table behind the search for the cheapest way to write a swim. */
import type { Shape } from '../../../models/session';
import type { Place } from './fit';

/** What each thing costs to write. */
export const COST = {
    single: 2,
    repeats: 2.2,
    ladder: 3,
    pyramid: 3.2,
    spacedRungs: 4.8,
    rounds: 2.3,
    step: 1,
};
const EASY_EDGE = { cost: 2.1, sameStroke: 0.11, otherStroke: 0.17 };

/** A pattern that ends the cheapest writing of the repeats up to it. */
interface Writing {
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

/** A first or last swim that is far easier than its fellow is more likely a warm-up or a cool-down, and a line of its own. */
export function edgeCost({ like: edge, cost }: Place, fellow: Place): number {
    const { ease, stroke, isTechnique } = fellow.like;
    if (cost > 0) return 0;
    if (edge.stroke === stroke) return edge.ease - ease > EASY_EDGE.sameStroke ? EASY_EDGE.cost : 0;
    const slack =
        edge.stroke === 'mixed' || edge.stroke === 'free' ? EASY_EDGE.sameStroke : EASY_EDGE.otherStroke;
    return edge.ease - ease > slack || edge.isTechnique !== isTechnique ? EASY_EDGE.cost : 0;
}
