/** What holds across weeks, in words, with the figures that it stands on. */
import type { Pattern, Spans } from '../../analysis/progress/patterns';
import { nameSet } from '../../analysis/session/notation';
import type { Figure } from '../../models/briefing';
import type { Unit } from '../../models/swim';
import { type Day, formatDate } from '../../utils/days';
import { formatClock, formatMetresIn, formatMinutes, formatNumber, formatPercent } from '../../utils/format';
import { roundTo } from '../../utils/maths';
import { fromMetricPace } from '../../utils/units';
import { capitalised, inWords } from '../../utils/words';
import type { IconName } from '../common/Icon';
import { formatDays } from '../progress/periodWords';

export interface PatternWords {
    icon: IconName;
    isGood: boolean;
    title: string;
    text: string;
    evidence: Figure[];
}

export function patternWords(pattern: Pattern, unit: Unit, today: Day): PatternWords {
    const dayName = (day: Day) => formatDate(day, day);
    const bySpan = (spans: Spans, values: readonly string[]) =>
        spans.map((span, index) => ({ label: formatDays(span, span.to - 1), value: values[index] ?? '' }));
    const trend = (isGood: boolean) => ({ isGood, icon: isGood ? 'trending-up' : 'trending-down' }) as const;

    switch (pattern.kind) {
        case 'set_improving': {
            const paces = pattern.outings.map(({ pace }) => Math.round(pace));
            return {
                ...trend(true),
                title: `${nameSet(pattern.lines)} keeps getting quicker`,
                text: `Down ${Math.max(...paces) - Math.min(...paces)} s per 100 ${pattern.pool.unit} over ${inWords(paces.length)} swims.`,
                evidence: pattern.outings.map(({ day, pace }) => ({
                    label: dayName(day),
                    value: formatClock(pace),
                })),
            };
        }
        case 'fading':
            return {
                ...trend(false),
                title: 'Your main sets tend to fade',
                text: `In ${inWords(pattern.fades.length)} of your last ${inWords(pattern.swims)} swims, the end was slower than the start.`,
                evidence: pattern.fades
                    .slice(-5)
                    .map(({ day, share }) => ({ label: dayName(day), value: `+${formatPercent(share)}` })),
            };
        case 'pace': {
            const [before = 0, after = 0] = pattern.values.map((pace) =>
                Math.round(fromMetricPace(pace, unit)),
            );
            return {
                ...trend(after < before),
                title: `${Math.abs(after - before)} s ${after < before ? 'quicker' : 'slower'} than a month before`,
                text: `Average pace per 100 ${unit}, over ${pattern.swims} swims in the ${pattern.pool} pool.`,
                evidence: bySpan(pattern.spans, [before, after].map(formatClock)),
            };
        }
        case 'swolf': {
            const [before = 0, after = 0] = pattern.values.map((swolf) => roundTo(swolf, 1));
            return {
                icon: 'waves',
                isGood: after < before,
                title: `SWOLF ${formatNumber(Math.abs(after - before), 1)} ${after < before ? 'lower' : 'higher'} than a month before`,
                text: `The average of ${pattern.swims} swims in the ${pattern.pool} pool.`,
                evidence: bySpan(pattern.spans, [before.toFixed(1), after.toFixed(1)]),
            };
        }
        case 'volume': {
            const [before, after] = pattern.totals;
            const change = after.metres / before.metres - 1;
            return {
                icon: 'chart-bar',
                isGood: change > 0,
                title: `Distance ${change > 0 ? 'up' : 'down'} ${formatPercent(Math.abs(change))} in a month`,
                text: `${capitalised(inWords(after.swims))} ${after.swims === 1 ? 'swim' : 'swims'} in four weeks, against ${inWords(before.swims)} in the four before.`,
                evidence: bySpan(
                    pattern.spans,
                    pattern.totals.map(({ metres }) => formatMetresIn(metres, unit)),
                ),
            };
        }
        case 'streak': {
            const { weeks, totals } = pattern;
            return {
                icon: 'calendar-check-outline',
                isGood: true,
                title: `${capitalised(inWords((weeks.to - weeks.from) / 7))} weeks in a row`,
                text: `At least one swim in every week from ${formatDate(weeks.from, today)}.`,
                evidence: [
                    { label: 'Swims', value: formatNumber(totals.swims) },
                    { label: 'Distance', value: formatMetresIn(totals.metres, unit) },
                    { label: 'Swimming', value: formatMinutes(totals.movingSec) },
                ],
            };
        }
    }
}
