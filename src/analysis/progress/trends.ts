/** Week-by-week figures for the trend charts. */
import type { Pool, StrokeCounting } from '../../models/swim';
import type { WeekSlice } from '../../models/views';
import type { Week } from '../../utils/dates';
import { groupBy } from '../../utils/lists';
import { maxBy, mean, sumBy } from '../../utils/maths';
import { thirds } from '../sets/pacing';

/** Null is a week with nothing to average. */
export type WeeklyValues = (number | null)[];

export interface Trends {
    weeks: readonly Week[];
    swims: number;
    metres: number[];
    movingSec: number[];
    paceSecPer100M: WeeklyValues;
    score: WeeklyValues;
    /** For the pool and the way of counting strokes that have the most swims, as others don't compare. */
    swolf: { values: WeeklyValues; swims: number; pool: Pool; strokeCounting: StrokeCounting } | null;
}

type Amount = Exclude<keyof WeekSlice, 'pool' | 'strokeCounting'>;

export function trendsOf(weeks: readonly Week[], slices: readonly WeekSlice[]): Trends {
    const weekly = (amount: Amount, from = slices) => {
        const byWeek = groupBy(from, (slice) => slice.weekIndex);
        return weeks.map((_, index) => sumBy(byWeek.get(index) ?? [], (slice) => slice[amount]));
    };
    const ratios = (top: Amount, bottom: Amount, from = slices) => {
        const bottoms = weekly(bottom, from);
        return weekly(top, from).map((value, index) => (bottoms[index] ? value / bottoms[index] : null));
    };

    const swolfSwims = (some: readonly WeekSlice[]) => sumBy(some, (slice) => slice.swolfSwims);
    const kinds = groupBy(
        slices,
        ({ pool, strokeCounting }) => `${pool.length}${pool.unit} ${strokeCounting}`,
    );
    const comparable = maxBy([...kinds.values()], swolfSwims) ?? [];
    const kind = comparable.find((slice) => slice.swolfSwims > 0);
    return {
        weeks,
        swims: sumBy(slices, (slice) => slice.swims),
        metres: weekly('metres'),
        movingSec: weekly('movingSec'),
        paceSecPer100M: ratios('pacedSec', 'pacedMetres').map(
            (secPerMetre) => secPerMetre && secPerMetre * 100,
        ),
        score: ratios('scoreSum', 'swims'),
        swolf: kind
            ? {
                  values: ratios('swolfSum', 'swolfSwims', comparable),
                  swims: swolfSwims(comparable),
                  pool: kind.pool,
                  strokeCounting: kind.strokeCounting,
              }
            : null,
    };
}

/** The last third of the weeks that have a value against the first third, so that one odd week doesn't decide it. */
export function changeOver(values: WeeklyValues): number {
    const { first, last } = thirds(values.filter((value) => value !== null));
    return mean(last) - mean(first);
}
