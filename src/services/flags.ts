/** Small remembered choices. */
import type { KeyValueStore } from './dependencies';

const TREND_WEEKS_KEY = 'lanenote.trendWeeks';

export const TREND_RANGES = [4, 12, 52] as const;
export type TrendWeeks = (typeof TREND_RANGES)[number];

export async function loadTrendWeeks(flags: KeyValueStore): Promise<TrendWeeks> {
    const stored = await flags.getItem(TREND_WEEKS_KEY);
    return TREND_RANGES.find((weeks) => String(weeks) === stored) ?? 12;
}

export function saveTrendWeeks(flags: KeyValueStore, weeks: TrendWeeks): Promise<void> {
    return flags.setItem(TREND_WEEKS_KEY, String(weeks));
}

export function forgetFlags(flags: KeyValueStore): Promise<void> {
    return flags.removeItem(TREND_WEEKS_KEY);
}
