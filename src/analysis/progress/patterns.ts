/** What holds across weeks, as typed facts. Each needs several swims behind it, so one odd day makes none. */
import { groupBy, maxBy } from 'es-toolkit/array';
import { mean } from 'es-toolkit/math';
import type { Line } from '../../models/session';
import type { Pool } from '../../models/swim';
import type { PeriodSlice, Totals, WorkoutDetail } from '../../models/views';
import { type Day, dayOfSwim, type DayRange } from '../../utils/days';
import { thirds } from '../insights/times';
import type { TimedOuting } from './setHistory';
import { AVERAGES, byPeriod, totalOf, totalsOf } from './trends';

/** A set that was swum lately, with its last few outings as work, oldest first. */
export interface RecentSet {
    lines: readonly Line[];
    pool: Pool;
    outings: readonly TimedOuting[];
}

/** A swim whose main set slowed, and by what share from its first repeats to its last. */
export interface Fade {
    workoutId: string;
    day: Day;
    share: number;
}

/** Four weeks, and the four after them. */
export type Spans = readonly [DayRange, DayRange];
type InBothSpans<T> = readonly [T, T];

export type Pattern =
    | ({ kind: 'set_improving' } & RecentSet)
    | { kind: 'fading'; fades: Fade[]; swims: number }
    | { kind: 'pace' | 'swolf'; spans: Spans; pool: string; values: InBothSpans<number>; swims: number }
    | { kind: 'volume'; spans: Spans; totals: InBothSpans<Totals> }
    | { kind: 'streak'; weeks: DayRange; totals: Totals };

export interface PatternSources {
    sets: readonly RecentSet[];
    /** The last few workouts, newest first. */
    latest: readonly WorkoutDetail[];
    spans: Spans;
    slices: readonly PeriodSlice[];
    /** The unbroken weeks with a swim that end with the last swim's. */
    streak: { weeks: DayRange; totals: Totals };
}

const MOST_PATTERNS = 3;
const SPAN_DAYS = 28;
const LEAST = {
    setDays: 14,
    swimsInASpan: 4,
    setGainSec: 2,
    fades: 3,
    fadeDays: 7,
    paceShare: 0.02,
    swolfShare: 0.03,
    volumeShare: 0.2,
    streakWeeks: 4,
};

export function spansUpTo(day: Day): Spans {
    const from = day + 1 - SPAN_DAYS;
    return [
        { from: from - SPAN_DAYS, to: from },
        { from, to: day + 1 },
    ];
}

const daysOver = (swims: readonly { day: Day }[]) => (swims.at(-1)?.day ?? 0) - (swims[0]?.day ?? 0);

/** Its latest outings were never slower than the one before, and quicker at least twice, in the seconds shown. */
function improvingRun({ outings }: RecentSet): readonly TimedOuting[] {
    const paces = outings.map(({ pace }) => Math.round(pace));
    let first = paces.length - 1;
    while ((paces[first - 1] ?? 0) >= (paces[first] ?? Infinity)) first--;
    const [run, shown] = [outings.slice(first), paces.slice(first)];
    const holds =
        new Set(shown).size > 2 &&
        Math.max(...shown) - Math.min(...shown) >= LEAST.setGainSec &&
        daysOver(run) >= LEAST.setDays;
    return holds ? run : [];
}

function improvingSets({ sets }: PatternSources): Pattern[] {
    return sets
        .map((set) => ({ ...set, kind: 'set_improving' as const, outings: improvingRun(set) }))
        .filter(({ outings }) => outings.length > 0)
        .sort((a, b) => b.outings.length - a.outings.length);
}

function fadeOf({ workout, analysis }: WorkoutDetail): Fade | [] {
    const repeats = analysis.insights.find((insight) => insight.kind === 'pace_drop')?.repeats;
    if (repeats?.pacing !== 'faded') return [];
    const { first, last } = thirds(repeats.times);
    return { workoutId: workout.id, day: dayOfSwim(workout), share: mean(last) / mean(first) - 1 };
}

function fading({ latest }: PatternSources): Pattern | null {
    const fades = latest.flatMap(fadeOf).reverse();
    const holds = fades.length >= LEAST.fades && daysOver(fades) >= LEAST.fadeDays;
    return holds ? { kind: 'fading', fades, swims: latest.length } : null;
}

/** Within the pool that was swum most, because a move to another pool changes both pace and SWOLF. */
function shift(kind: 'pace' | 'swolf', { spans, slices }: PatternSources): Pattern | null {
    const { swims, of } = AVERAGES[kind];
    const alike = groupBy(slices, ({ pool, strokeCounting }) =>
        kind === 'pace' ? pool : pool + strokeCounting,
    );
    const commonest = maxBy(Object.values(alike), (group) => totalOf(group, swims)) ?? [];
    const [before = [], after = []] = byPeriod(spans, commonest);
    const pool = commonest[0]?.pool;
    if (!pool || [before, after].some((span) => totalOf(span, swims) < LEAST.swimsInASpan)) return null;
    const values = [of(before), of(after)] as const;
    const holds = Math.abs(values[1] / values[0] - 1) >= LEAST[`${kind}Share`];
    return holds ? { kind, spans, pool, values, swims: totalOf(commonest, swims) } : null;
}

function volume({ spans, slices, streak }: PatternSources): Pattern | null {
    const [before = [], after = []] = byPeriod(spans, slices);
    const totals = [totalsOf(before), totalsOf(after)] as const;
    const change = totals[1].metres / totals[0].metres - 1;
    // More swimming after a break, or in a log that has only just begun, is no build-up.
    const isRegular = change < 0 || streak.weeks.from <= spans[0].from;
    const holds = totals[0].swims >= LEAST.swimsInASpan && isRegular && Math.abs(change) >= LEAST.volumeShare;
    return holds ? { kind: 'volume', spans, totals } : null;
}

function unbrokenWeeks({ streak }: PatternSources): Pattern | null {
    return streak.weeks.to - streak.weeks.from >= 7 * LEAST.streakWeeks
        ? { kind: 'streak', ...streak }
        : null;
}

/** Up to three, the most telling first. */
export function findPatterns(sources: PatternSources): Pattern[] {
    const [bestSet, secondSet] = improvingSets(sources);
    return [
        bestSet,
        fading(sources),
        shift('pace', sources),
        shift('swolf', sources),
        volume(sources),
        secondSet,
        unbrokenWeeks(sources),
    ]
        .flatMap((pattern) => pattern ?? [])
        .slice(0, MOST_PATTERNS);
}
