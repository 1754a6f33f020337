/** Finds the cheapest way to write a run of repeats, by dynamic programming over their distances. */
import type { Shape } from '../../../models/session';
import type { Pool } from '../../../models/swim';
import { exactPlace, type Place, repeatAt } from './fit';
import { offerLadders } from './ladders';
import type { MeasuredRepeat } from './repeats';
import { offerRepeats, offerRounds, periodsOf } from './rounds';
import { COST, offer, type Search } from './search';
import { offerSpacedRungs } from './spacedRungs';

export interface Pattern {
    shape: Shape;
    repeats: MeasuredRepeat[];
    /** How many repeats make a round, or a rung with what follows it. Without it they are all one round. */
    period?: number;
}

function newSearch(repeats: readonly MeasuredRepeat[]): Search {
    const lengthCounts: number[] = [];
    const nextChanges: number[] = [];
    const costs = [0];
    const endings = [undefined];
    for (let index = 1; index <= repeats.length; index++) {
        const { lengthCount } = repeats[index - 1] as MeasuredRepeat;
        lengthCounts.push(lengthCount);
        costs.push(Infinity);
        endings.push(undefined);
        if (repeats[index]?.lengthCount !== lengthCount)
            while (nextChanges.length < index) nextChanges.push(index);
    }
    return { recorded: repeats.map(exactPlace), lengthCounts, nextChanges, costs, endings };
}

/** Offers every pattern that starts within a run of one distance. */
function offerFromRun(search: Search, first: number, end: number): void {
    const { costs, endings, recorded } = search;
    const { single } = COST;
    const periods = periodsOf(search, end);
    for (let start = first; start < end; start++) {
        const cost = costs[start] ?? 0;
        if (cost + single < (costs[start + 1] ?? 0))
            offer(search, cost + single, 'single', [recorded[start] as Place]);
        // Within a run, repeats start afresh only where another pattern has taken its first swims.
        const shape = endings[start]?.shape;
        if (start === first || (shape !== 'repeats' && shape !== 'single') || cost < (costs[start - 1] ?? 0))
            offerRepeats(search, start);
        for (let index = 0; index < periods.length; index++) {
            const period = periods[index] ?? 0;
            if (start + period > end) offerRounds(search, start, period);
        }
    }
    offerLadders(search, end - 1);
    offerSpacedRungs(search, end - 1);
}

/** The patterns cover the repeats, in order. */
export function findPatterns(repeats: readonly MeasuredRepeat[], pool: Pool): Pattern[] {
    const search = newSearch(repeats);
    for (let first = 0; first < repeats.length;) {
        const end = search.nextChanges[first] ?? repeats.length;
        offerFromRun(search, first, end);
        first = end;
    }

    const patterns: Pattern[] = [];
    for (let writing = search.endings[repeats.length]; writing;) {
        const { shape, period, places, count } = writing;
        const swum: MeasuredRepeat[] = [];
        for (let index = 0; index < count; index++) {
            const place = places[index] as Place;
            swum.push(place.cost > 0 ? repeatAt(place, repeats, pool) : place.like);
        }
        patterns.push({ shape, repeats: swum, period: shape === 'repeats' ? count : period });
        writing = search.endings[places[0]?.start ?? 0];
    }
    return patterns.reverse();
}
