/** The sums behind fitting shapes to times. Times are logarithms here, so that 0.03 is 3% at any distance. */
import type { Pacing } from './pacing';

export interface Search {
    values: number[];
    /** By index, over the values before it: themselves, their squares, and each times its index. */
    sums: number[];
    squares: number[];
    moments: number[];
    /** The scatter that any times have, squared. A closer fit than this proves nothing. */
    noise: number;
    best: Pacing;
    /** Of the best: its squared error, and that with its cost. */
    error: number;
    score: number;
}

const NOISE = { share: 0.005, sec: 0.25 };

export function searchIn(times: readonly number[]): Search {
    const firstSec = times[0] as number;
    const noise = (NOISE.share + NOISE.sec / firstSec) ** 2;
    const search: Search = {
        values: [],
        sums: [0],
        squares: [0],
        moments: [0],
        noise,
        best: { pacing: null },
        error: 0,
        score: Infinity,
    };
    for (let index = 0, sum = 0, square = 0, moment = 0; index < times.length; index++) {
        const value = Math.log((times[index] as number) / firstSec);
        search.values.push(value);
        search.sums.push((sum += value));
        search.squares.push((square += value * value));
        search.moments.push((moment += value * index));
    }
    return search;
}

/** The straight line through the values from `start` up to `end`, and their squared error from it and from their mean. */
export function lineThrough({ sums, squares, moments }: Search, start: number, end: number) {
    const count = end - start;
    const sum = (sums[end] as number) - (sums[start] as number);
    const offMean = (squares[end] as number) - (squares[start] as number) - (sum * sum) / count;
    const moment = (moments[end] as number) - (moments[start] as number) - (sum * (start + end - 1)) / 2;
    const slope = count > 1 ? (moment * 12) / (count * (count * count - 1)) : 0;
    return { mean: sum / count, rise: slope * (count - 1), offMean, offLine: offMean - slope * moment };
}

/** Keeps a shape if it is the best so far, and tells whether it was. */
export function offer(search: Search, error: number, cost: number, pacing: Pacing['pacing']): boolean {
    const count = search.values.length;
    const score = count * Math.log(search.noise + error / count) + cost;
    if (score >= search.score) return false;
    search.score = score;
    search.error = error;
    search.best = { pacing };
    return true;
}
