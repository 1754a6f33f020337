/** Offers single swims of changing distance with the same thing between each: 400, 100, 300, 100, 200. */
import type { Place } from './fit';
import { COST, edgeCost, offer, type Search, unevenness } from './search';

const RUNGS = { least: 3, most: 12 };
const MOST_BETWEEN = 12;

/** The most that two rungs, or the swims after them, differ in effort. */
const ONE_EFFORT = { rungs: 0.09, between: 0.15 };

/** What lies between rungs that follow no rule must stand apart from them: by its count, its stroke or this much effort. */
const STANDS_APART = 0.08;
const IRREGULAR_RUNG_COST = 0.6;

function standsApart({ like: between }: Place, { like: rung }: Place, reps: number): boolean {
    return reps > 1 || between.stroke !== rung.stroke || between.ease - rung.ease > STANDS_APART;
}

export function offerSpacedRungs(search: Search, start: number): void {
    const { lengthCounts: counts, nextChanges, recorded } = search;
    const period = (nextChanges[start + 1] ?? Infinity) - start;
    const betweenCount = counts[start + 1] ?? 0;
    if (
        period > MOST_BETWEEN + 1 ||
        start + 2 * period >= counts.length ||
        counts[start + period + 1] !== betweenCount
    )
        return;

    const first = recorded[start] as Place;
    const step = (counts[start + period] ?? 0) - first.lengthCount;
    if (first.lengthCount <= betweenCount || first.like.isTechnique) return;

    const mayBeIrregular = !first.like.early && standsApart(recorded[start + 1] as Place, first, period - 1);
    let irregular = 0;
    let areAllEqual = true;
    for (
        let rungs = 2, index = start + period;
        rungs <= RUNGS.most && index < counts.length;
        rungs++, index += period
    ) {
        const rung = recorded[index] as Place;
        const isRegular =
            step !== 0 && irregular === 0 && rung.lengthCount === first.lengthCount + step * (rungs - 1);
        if (!isRegular) irregular++;
        areAllEqual &&= rung.lengthCount === first.lengthCount;
        const previous = recorded[index - period] as Place;
        if (unevenness(previous, rung) > ONE_EFFORT.rungs || rung.like.isTechnique) return;
        if (
            !isRegular &&
            !(mayBeIrregular && rung.lengthCount > betweenCount && rung.like.stroke === first.like.stroke)
        )
            return;

        const isFollowed =
            counts[index + 1] === betweenCount &&
            (nextChanges[index + 1] ?? 0) >= index + period &&
            unevenness(recorded[index + 1 - period] as Place, recorded[index + 1] as Place) <=
                ONE_EFFORT.between;
        if (rungs >= RUNGS.least && !areAllEqual) {
            const cost =
                (search.costs[start] ?? 0) +
                COST.spacedRungs +
                (irregular && rungs * IRREGULAR_RUNG_COST) +
                edgeCost(first, recorded[start + period] as Place);
            offer(search, cost, 'ladder', recorded.slice(start, index + 1), period);
            if (isFollowed) offer(search, cost, 'ladder', recorded.slice(start, index + period), period);
        }
        if (!isFollowed) return;
    }
}
