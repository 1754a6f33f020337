/** The four trends, in the profile's unit, each with its average and how it has changed. */
import { changeOver, type Trends, type WeeklyValues } from '../../analysis/progress/trends';
import { COUNTING_NAMES } from '../../data/labels';
import type { Unit } from '../../models/swim';
import { formatClock, formatNumber, formatPool } from '../../utils/format';
import { mean } from '../../utils/maths';
import { fromMetres, fromMetricPace } from '../../utils/units';
import type { Trend } from './TrendCard';

export const LEAST_SWIMS = 2;

function lineOf(values: WeeklyValues, shape: Trend['shape'], [down, up]: [string, string]) {
    const change = Math.round(changeOver(values));
    return {
        values,
        shape,
        average: mean(values.filter((value) => value !== null)),
        change: change
            ? {
                  label: `${Math.abs(change)} ${change < 0 ? down : up} in ${values.length - values.findIndex((value) => value !== null)} weeks`,
                  isGood: change < 0 === (shape === 'lower-is-up'),
              }
            : undefined,
    };
}

/** Weeks before the first swim weren't missed. This week isn't over, so it can raise the average but not lower it. */
function weeklyAverage(distances: readonly number[]): number {
    const sinceFirst = distances.slice(distances.findIndex(Boolean));
    return Math.max(mean(sinceFirst), mean(sinceFirst.slice(0, -1)) || 0);
}

export function trendCards({ metres, paceSecPer100M, swolf, score }: Trends, unit: Unit): Trend[] {
    const distances = metres.map((week) => fromMetres(week, unit));
    const paces = paceSecPer100M.map((pace) => pace && fromMetricPace(pace, unit));
    return [
        {
            title: 'Weekly distance',
            term: 'weekly-distance',
            shape: 'bars',
            values: distances,
            average: weeklyAverage(distances),
            show: formatNumber,
            unit,
        },
        {
            title: 'Average pace',
            term: 'pace',
            ...lineOf(paces, 'lower-is-up', ['s faster', 's slower']),
            show: formatClock,
            unit: `/100 ${unit}`,
            lacking: paces.some(Boolean) ? null : 'Swims known only by their totals have no pace.',
        },
        {
            title: 'Average SWOLF',
            term: 'swolf',
            ...lineOf(swolf?.values ?? [], 'lower-is-up', ['lower', 'higher']),
            show: formatNumber,
            unit: '',
            note: swolf
                ? `${formatPool(swolf.pool)} pool, strokes counted on ${COUNTING_NAMES[swolf.strokeCounting].toLowerCase()}`
                : undefined,
            lacking:
                (swolf?.swims ?? 0) < LEAST_SWIMS
                    ? 'It takes two swims with stroke counts in the same pool.'
                    : null,
        },
        {
            title: 'Swim Score',
            term: 'swim-score',
            ...lineOf(score, 'higher-is-up', ['lower', 'higher']),
            show: formatNumber,
            unit: '',
        },
    ];
}
