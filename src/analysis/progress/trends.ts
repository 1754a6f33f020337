/** The figures of the trend charts. Every average is over the swims themselves, never over other averages. */
import { groupBy, maxBy } from 'es-toolkit/array';
import { mean, sumBy } from 'es-toolkit/math';
import type { PeriodSlice, Totals } from '../../models/views';
import type { Day, DayRange } from '../../utils/days';
import { pacePer100 } from '../metrics/totals';
import type { Calendar, TrendRange } from './periods';

/** With fewer swims than this, a figure has no trend. */
export const LEAST_SWIMS = 2;

export interface Series {
    /** One for each period. Null is a period with nothing to go by. */
    values: (number | null)[];
    /** The figure for the whole range. */
    overall: number;
}

export type SwolfSeries = Series & Pick<PeriodSlice, 'pool' | 'strokeCounting'>;

export interface Trends {
    totals: Totals;
    distance: { metres: number[]; average: number; isLastLeftOut: boolean };
    paceSecPer100M: Series | null;
    score: Series | null;
    /** One for each pool and way of counting strokes, as these don't compare. The one with most swims is first. */
    swolfs: SwolfSeries[];
    /** `overall` is the latest. */
    referenceSecPer100M: Series | null;
}

export interface RangeTrends extends Calendar, Trends {
    range: TrendRange;
    /** That of the swimmer's first swim; today for an empty log. */
    firstDay: Day;
}

type Slices = readonly PeriodSlice[];
type Amount = {
    [Key in keyof PeriodSlice]: PeriodSlice[Key] extends number ? Key : never;
}[keyof PeriodSlice];

export const totalOf = (slices: Slices, amount: Amount) => sumBy(slices, (slice) => slice[amount]);

/** Each figure that is an average: how many swims have it, and its mean over them. */
export const AVERAGES = {
    pace: {
        swims: 'timedSwims',
        of: (slices: Slices) => pacePer100(totalOf(slices, 'timedSec'), totalOf(slices, 'timedMetres')),
    },
    score: { swims: 'swims', of: (slices: Slices) => totalOf(slices, 'scoreSum') / totalOf(slices, 'swims') },
    swolf: {
        swims: 'swolfSwims',
        of: (slices: Slices) => totalOf(slices, 'swolfSum') / totalOf(slices, 'swolfSwims'),
    },
} as const;

export function totalsOf(slices: Slices): Totals {
    const [swims, metres] = [totalOf(slices, 'swims'), totalOf(slices, 'metres')];
    return { swims, metres, movingSec: totalOf(slices, 'movingSec') };
}

/** The slices of each period. */
export function byPeriod(periods: readonly DayRange[], slices: Slices): Slices[] {
    const groups = groupBy(slices, (slice) => slice.periodIndex);
    return periods.map((_, index) => groups[index] ?? []);
}

function averageSeries(
    figure: keyof typeof AVERAGES,
    periods: readonly DayRange[],
    slices: Slices,
): Series | null {
    const { swims, of } = AVERAGES[figure];
    const counted = slices.filter((slice) => slice[swims] > 0);
    if (totalOf(counted, swims) < LEAST_SWIMS) return null;

    const each = byPeriod(periods, counted);
    return {
        values: each.map((ofPeriod) => (ofPeriod.length > 0 ? of(ofPeriod) : null)),
        overall: of(counted),
    };
}

function swolfSeries(periods: readonly DayRange[], slices: Slices): SwolfSeries[] {
    return Object.values(groupBy(slices, ({ pool, strokeCounting }): string => `${pool} ${strokeCounting}`))
        .sort((a, b) => totalOf(b, 'swolfSwims') - totalOf(a, 'swolfSwims'))
        .flatMap((alike) => {
            const [series, [first]] = [averageSeries('swolf', periods, alike), alike];
            return series && first
                ? { ...series, pool: first.pool, strokeCounting: first.strokeCounting }
                : [];
        });
}

function referenceSeries(each: readonly Slices[]): Series | null {
    const values = each.map(
        (slices) => maxBy(slices, (slice) => slice.referenceAt ?? -Infinity)?.referenceSecPer100M ?? null,
    );
    const known = values.filter((value) => value !== null);
    const latest = known.length > 1 && known.at(-1);
    return latest ? { values, overall: latest } : null;
}

/** Periods before the first swim ever weren't missed. The last isn't over, so it can raise the average but not lower it. */
function distanceTrend(metres: number[], firstIndex: number): Trends['distance'] {
    const counted = metres.slice(Math.max(0, firstIndex));
    const finished = counted.slice(0, -1);
    const isLastLeftOut = mean(finished) > mean(counted);
    return { metres, average: mean(isLastLeftOut ? finished : counted), isLastLeftOut };
}

/** `firstDay` is that of the swimmer's first swim, which may be long before the periods. */
export function trendsOf(periods: readonly DayRange[], slices: Slices, firstDay: Day): Trends {
    const each = byPeriod(periods, slices);
    return {
        totals: totalsOf(slices),
        distance: distanceTrend(
            each.map((ofPeriod) => totalOf(ofPeriod, 'metres')),
            periods.findIndex(({ to }) => firstDay < to),
        ),
        paceSecPer100M: averageSeries('pace', periods, slices),
        score: averageSeries('score', periods, slices),
        swolfs: swolfSeries(periods, slices),
        referenceSecPer100M: referenceSeries(each),
    };
}
