/** Small statistics. Averages of nothing are NaN. */

export function sumBy<T>(items: readonly T[], valueOf: (item: T) => number): number {
    let total = 0;
    for (const item of items) total += valueOf(item);
    return total;
}

export function meanBy<T>(items: readonly T[], valueOf: (item: T) => number): number {
    return sumBy(items, valueOf) / items.length;
}

export function mean(values: readonly number[]): number {
    return meanBy(values, (value) => value);
}

export function median(values: readonly number[]): number {
    const sorted = new Float64Array(values).sort();
    const middle = (sorted.length - 1) / 2;
    return ((sorted[Math.floor(middle)] ?? NaN) + (sorted[Math.ceil(middle)] ?? NaN)) / 2;
}

/** The population standard deviation over the mean. */
export function coefficientOfVariation(values: readonly number[]): number {
    const average = mean(values);
    return Math.sqrt(meanBy(values, (value) => (value - average) ** 2)) / average;
}

/** The item with the lowest value; the first of equals. */
export function minBy<T>(items: readonly T[], valueOf: (item: T) => number): T | undefined {
    let best: T | undefined;
    let lowest = Infinity;
    for (const item of items) {
        const value = valueOf(item);
        if (value < lowest) {
            best = item;
            lowest = value;
        }
    }
    return best;
}

/** The item with the highest value; the first of equals. */
export function maxBy<T>(items: readonly T[], valueOf: (item: T) => number): T | undefined {
    return minBy(items, (item) => -valueOf(item));
}

export function clamp(value: number, min: number, max: number): number {
    return Math.min(max, Math.max(min, value));
}

export function roundTo(value: number, decimals: number): number {
    const scale = 10 ** decimals;
    return Math.round(value * scale) / scale;
}

/** Removes what floating-point sums and unit conversions add, so that a value exactly on an edge stays on it. */
export function roundFloatError(value: number): number {
    return Math.round(value * 1e8) / 1e8;
}

/** Whole numbers that add up to `total`: those with the largest fractions are rounded up. */
export function roundToTotal<K extends PropertyKey>(
    parts: Record<K, number>,
    total: number,
): Record<K, number> {
    const byFraction = Object.entries<number>(parts).sort(([, a], [, b]) => (b % 1) - (a % 1));
    const missing = total - sumBy(byFraction, ([, value]) => Math.floor(value));
    const rounded = byFraction.map(([key, value], place) => [
        key,
        Math.floor(value) + (place < missing ? 1 : 0),
    ]);
    return Object.fromEntries(rounded) as Record<K, number>;
}
