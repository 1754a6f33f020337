/** The scale of a chart of paces, on which faster is up. */
import { scaleLinear } from 'd3-scale';
import { paceOf } from '../../analysis/metrics/totals';
import type { Lap, Pool } from '../../models/swim';
import { formatClock } from '../../utils/format';
import { PLOT_HEIGHT } from '../charts/ChartFrame';

/** The base line lies this much slower than the slowest bar, so that small differences look small. */
const BASE = 1.12;
const TICK_STEPS_SEC = [5, 10, 15, 20, 30, 60, 120, 300];
const MOST_TICKS = 3;

export function paceScale(quickest: number, slowest: number, headroom: number) {
    const base = slowest * BASE;
    const topOf = scaleLinear([quickest, base], [headroom, PLOT_HEIGHT]).clamp(true);
    const leastStep = (base - quickest) / MOST_TICKS;
    const step = TICK_STEPS_SEC.find((seconds) => seconds >= leastStep) ?? Math.ceil(leastStep / 60) * 60;
    const ticks = [];
    for (let pace = Math.ceil(quickest / step) * step; pace <= base; pace += step)
        ticks.push({ y: topOf(pace), label: formatClock(pace) });
    return { topOf, ticks };
}

/** One typed time for every lap would draw as equal bars, which say nothing. */
export function isWorthCharting(laps: readonly Lap[], pool: Pool): boolean {
    return (
        laps.some(({ lengths }) => lengths.length > 0) ||
        new Set(laps.map((lap) => paceOf({ laps: [lap], pool }).toFixed(1))).size > 1
    );
}
