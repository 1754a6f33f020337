/** The statistics and rounding that es-toolkit doesn't cover. Averages of nothing are NaN. */
import { mean, meanBy, sumBy } from 'es-toolkit/math';

/** A typed array sorts with no callback, which is several times quicker than es-toolkit's median where there is no JIT. */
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
