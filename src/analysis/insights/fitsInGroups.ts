/** Shapes that go by groups, as in "3 × (4 × 50), descend 1 to 4" or "every third fast". */
import { lineThrough, offer, type Search } from './trendLines';

const COST = { pattern: 2.5, perGroup: 2, perPlace: 1.5 };
const LEAST = {
    descent: 0.03,
    fade: 0.018,
    acrossGroups: 0.027,
    anotherEffort: 0.09,
    wobble: 0.008,
    byTurns: 0.045,
    timesTheNoise: 2.5,
};
const LARGEST_GROUP = 6;

/** Each group goes the same way from its first swim to its last, or their averages do. */
function fitGroups(search: Search, sizes: number[], cost: number, areGiven: boolean): void {
    const { values } = search;
    const sum = { offLine: 0, offMean: 0, rise: 0 };
    const way = { down: true, up: true, quicker: true, slower: true };
    let start = 0;
    let firstMean = NaN;
    let lastMean = NaN;
    for (const size of sizes) {
        const { mean, offLine, offMean } = lineThrough(search, start, start + size);
        const rise = (values[start + size - 1] as number) - (values[start] as number);
        // One easy swim and then level ones is no descent, and the last must be about the quickest.
        const last = values[start + size - 1] as number;
        way.down &&=
            size > 2 &&
            -rise >= LEAST.descent * 0.6 &&
            (values[start + 1] as number) - last >= -rise / 5 &&
            last <= Math.min(...values.slice(start, start + size)) + LEAST.wobble;
        way.up &&=
            rise >= LEAST.fade &&
            !((values[start] as number) >= lastMean + (areGiven ? LEAST.descent : -LEAST.wobble));
        if (!areGiven && Math.abs(mean - lastMean) > LEAST.byTurns) way.up = false;
        if (!areGiven && !way.down && !way.up) return;
        way.quicker &&= !(mean > lastMean + LEAST.wobble);
        way.slower &&= !(mean < lastMean - LEAST.wobble);
        sum.offLine += offLine;
        sum.offMean += offMean;
        sum.rise += rise / sizes.length;
        if (start === 0) firstMean = mean;
        lastMean = mean;
        start += size;
    }
    const change = lastMean - firstMean;
    const goesOneWay =
        areGiven && Math.abs(change) >= LEAST.byTurns && (change > 0 ? way.slower : way.quicker);
    const within =
        way.down && -sum.rise >= LEAST.descent
            ? 'descended-in-groups'
            : way.up && !goesOneWay && sum.rise >= LEAST.descent && 'faded-in-groups';
    if (
        within &&
        offer(search, sum.offLine, cost + COST.perGroup * (sizes.length - (way.down ? 2 : 1)), within)
    )
        search.best.groups = sizes;
    const across =
        change >= Math.max(LEAST.acrossGroups, LEAST.timesTheNoise * Math.sqrt(search.noise)) && way.slower
            ? 'faded'
            : -change >= LEAST.acrossGroups && way.quicker && 'quickened';
    if (
        areGiven &&
        across &&
        (sizes.length > 2 || Math.abs(change) < LEAST.anotherEffort) &&
        offer(search, way.up && goesOneWay ? sum.offLine : sum.offMean, cost, across)
    )
        search.best.groups = sizes;
}

/** The same places in every group are the fast ones. */
function fitTurns(search: Search, size: number): void {
    const { values } = search;
    const means = [];
    let error = search.squares[values.length] as number;
    for (let place = 0; place < size; place++) {
        let sum = 0;
        let count = 0;
        for (let index = place; index < values.length; index += size, count++) sum += values[index] as number;
        error -= (sum * sum) / count;
        means.push(sum / count);
    }
    const quickest = Math.min(...means);
    const slowest = Math.max(...means);
    if (slowest - quickest < LEAST.byTurns) return;
    const areFastPlaces = means.map((mean) => mean - quickest < (slowest - quickest) * 0.4);
    // Any set starts quickly, so two quick starts are no pattern.
    if (areFastPlaces[0] && values.length <= size * 2) return;
    const areFast = values.map((_, index) => areFastPlaces[index % size] as boolean);
    // However the set drifted, each fast one beat the steadier ones beside it.
    const holds = values.every(
        (value, index) =>
            index === 0 ||
            areFast[index] === areFast[index - 1] ||
            areFast[index] === value < (values[index - 1] as number),
    );
    const slowestFast = Math.max(...values.filter((_, index) => areFast[index]));
    const overlap = values.filter((value, index) => !areFast[index] && value < slowestFast).length;
    const { offMean, offLine } = lineThrough(search, 0, values.length);
    if (
        holds &&
        overlap < 2 &&
        offer(
            search,
            Math.max(error / 2, error - offMean + offLine),
            COST.pattern + COST.perPlace * size,
            'uneven',
        )
    )
        search.best.areFast = areFast;
}

/** `runs` are the groups that other swimming made. The times may show groups of their own within them. */
export function fitInGroups(search: Search, runs: number[]): void {
    const { values } = search;
    const areRounds = runs.length > 1 && !runs.includes(1);
    if (areRounds) fitGroups(search, runs, COST.pattern / 2, true);
    if (Math.max(...values) - Math.min(...values) < LEAST.byTurns) return;
    for (let size = 2; size <= LARGEST_GROUP && size * 2 <= values.length; size++) {
        if (runs.length > 1 && runs.length * 2 <= values.length && runs.some((run) => run % size > 0))
            continue;
        const before = search.best;
        if (size > 2 && values.length % size === 0)
            fitGroups(search, new Array<number>(values.length / size).fill(size), COST.pattern, false);
        if (
            search.best === before &&
            before.groups?.[0] !== size &&
            values.length >= size * (size > 3 ? 2 : 3) - 1
        )
            fitTurns(search, size);
    }
}
