/** Gathers what the patterns across weeks are found in. They are as of the last swim, however long ago it was. */
import { uniqBy } from 'es-toolkit/array';
import { findPatterns, type Pattern, type RecentSet, spansUpTo } from '../../analysis/progress/patterns';
import { startOfLastYear } from '../../analysis/progress/periods';
import { isWork, setsOf } from '../../analysis/progress/setHistory';
import type { Block } from '../../models/session';
import { isRaceStroke } from '../../models/swim';
import type { Totals, WorkoutDetail } from '../../models/views';
import { type Day, dayOfSwim, weekOfDay } from '../../utils/days';
import { periodSlices } from './progressViews';
import { latestOutings } from './setViews';
import { firstRow, type Sql } from './sql';

const MOST_SETS = 12;
const OUTINGS_A_SET = 5;

/** A single swim between sets is mostly a breather, and the pace of a drill is not its point. */
const isSwumForPace = ({ part, shape, strokes }: Block) =>
    (shape === 'single' ? part === 'main' : isWork(part)) && strokes.every(isRaceStroke);

async function recentSets(sql: Sql, latest: readonly WorkoutDetail[], since: Day): Promise<RecentSet[]> {
    const swum = latest.flatMap(({ workout: { pool }, analysis }) =>
        setsOf(analysis.session.blocks, pool)
            .filter(({ blocks }) => blocks.every(isSwumForPace))
            .map(({ key, blocks }) => ({ key, lines: blocks, pool })),
    );
    return Promise.all(
        uniqBy(swum, ({ key }) => key)
            .slice(0, MOST_SETS)
            .map(async ({ key, ...set }) => ({
                ...set,
                outings: await latestOutings(sql, key, since, OUTINGS_A_SET),
            })),
    );
}

/** The weeks in a row with a swim, back from the one that holds `day`. */
async function streakUpTo(sql: Sql, day: Day) {
    const { from: monday, to } = weekOfDay(day);
    const row = await firstRow<Totals & { from: Day }>(
        sql,
        `WITH RECURSIVE weeks (monday) AS (
            SELECT ? UNION ALL SELECT monday - 7 FROM weeks
            WHERE EXISTS (SELECT 1 FROM trend_figures WHERE local_day >= monday - 7 AND local_day < monday)
        ), streak (monday) AS (SELECT MIN(monday) FROM weeks)
        SELECT monday AS "from", COUNT(*) AS swims, TOTAL(metres) AS metres, TOTAL(moving_sec) AS movingSec
        FROM streak CROSS JOIN trend_figures ON local_day >= monday AND local_day < ?`,
        [monday, to],
    );
    const { from, ...totals } = row ?? { from: monday, swims: 0, metres: 0, movingSec: 0 };
    return { weeks: { from, to }, totals };
}

/** `latest` are the last few workouts, newest first. */
export async function loadPatterns(sql: Sql, latest: readonly WorkoutDetail[]): Promise<Pattern[]> {
    if (!latest[0]) return [];
    const lastDay = dayOfSwim(latest[0].workout);
    const spans = spansUpTo(lastDay);
    return findPatterns({
        sets: await recentSets(sql, latest, startOfLastYear(lastDay)),
        latest,
        spans,
        slices: await periodSlices(sql, spans),
        streak: await streakUpTo(sql, lastDay),
    });
}
