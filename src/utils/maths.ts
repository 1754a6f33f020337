/** The statistics and rounding that es-toolkit doesn't cover. Averages of nothing are NaN. */
import { mean, sumBy } from 'es-toolkit/math';

/** Used again and again, as making a typed array costs more than sorting a short one. */
const SCRATCH = new Float64Array(512);

/** A typed array sorts with no callback, which is several times quicker than es-toolkit's median where there is no JIT. */
export function median(values: readonly number[]): number {
    const sorted =
        values.length > SCRATCH.length ? new Float64Array(values.length) : SCRATCH.subarray(0, values.length);
    sorted.set(values);
    sorted.sort();
    const middle = (sorted.length - 1) / 2;
    return ((sorted[Math.floor(middle)] ?? NaN) + (sorted[Math.ceil(middle)] ?? NaN)) / 2;
}

/** The population standard deviation over the mean. */
export function coefficientOfVariation(values: readonly number[]): number {
    const average = mean(values);
    const squares = values.reduce((sum, value) => sum + (value - average) * (value - average), 0);
    return roundFloatError(Math.sqrt(squares / values.length) / average);
}

const POWERS_OF_TEN = [1, 10, 100, 1000, 10000];

export function roundTo(value: number, decimals: number): number {
    const scale = POWERS_OF_TEN[decimals] ?? 10 ** decimals;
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
