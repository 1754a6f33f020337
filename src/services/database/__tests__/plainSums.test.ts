// Every figure on Home and Progress, as the database gives it, against a plain sum over the swims themselves.
import * as fc from 'fast-check';
import { anySwim } from '../../../../test/arbitraries';
import { dayOf, logOf } from '../../../../test/history';
import { checkedLaps } from '../../../analysis/doubts/findDoubts';
import { bestEfforts } from '../../../analysis/history/records';
import { startOfLastYear, TREND_RANGES } from '../../../analysis/progress/periods';
import { swimWeekOf } from '../../../analysis/progress/week';
import { weekOfDay } from '../../../utils/days';
import { loadTrends } from '../progressViews';
import { recordHistory, standingRecords } from '../recordViews';
import { loadDetails } from '../workoutDetails';
import { linesOfDays } from '../workoutViews';

const HOUR_MS = 3_600_000;
const LAST_DAY = dayOf('2026-03-31');

/** Mostly in the last weeks, at any hour and anywhere in the world, and some with laps that nobody timed. */
const anyDatedSwim = fc
    .tuple(
        anySwim,
        fc.noBias(fc.oneof(fc.nat(24 * 10), fc.nat(24 * 80), fc.nat(24 * 700))),
        fc.constantFrom(0, 60, -480, 780, 330),
        fc.constantFrom(0, 0, 0, 1, 2),
        fc.constantFrom('one-arm', 'one-arm', 'both-arms'),
    )
    .map(([swim, hoursAgo, utcOffsetMin, untimedEvery, strokeCounting]) => ({
        ...swim,
        startAt: (LAST_DAY * 24 - hoursAgo) * HOUR_MS,
        utcOffsetMin,
        strokeCounting,
        laps: swim.laps.map((lap, index) =>
            index % untimedEvery === 0 && !swim.totalsOnly
                ? { ...lap, lengths: [], timeEstimated: true }
                : lap,
        ),
    }));

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);
const average = (items, valueOf) => sum(items, valueOf) / items.length;
const near = (value) => (value === null ? null : expect.closeTo(value, 4));

const mondayOf = (day) => day - ((day + 3) % 7);
const monthOf = (day) =>
    new Date(day * 24 * HOUR_MS).getUTCFullYear() * 12 + new Date(day * 24 * HOUR_MS).getUTCMonth();

/** The score, the reference pace and the doubts are each swim's own, as its screen shows them. */
function plainFigures(swim, { workout: { id }, analysis }) {
    const { pool, laps } = swim;
    const metresOf = (some) =>
        sum(some, (lap) => lap.lengthCount) *
        (pool.length === 33.33 ? 100 / 3 : pool.length) *
        (pool.unit === 'yd' ? 0.9144 : 1);
    const timed = laps.filter((lap) => !lap.timeEstimated && !swim.totalsOnly);
    const stroked = timed.filter((lap) => lap.strokeCount);
    return {
        id,
        startAt: swim.startAt,
        day: Math.floor((swim.startAt / HOUR_MS + swim.utcOffsetMin / 60) / 24),
        counting: `${pool.length} ${pool.unit} ${swim.strokeCounting}`,
        metres: metresOf(laps),
        movingSec: sum(laps, (lap) => lap.timeSec),
        timedMetres: metresOf(timed),
        timedSec: sum(timed, (lap) => lap.timeSec),
        swolf: sum(stroked, (lap) => lap.timeSec + lap.strokeCount) / sum(stroked, (lap) => lap.lengthCount),
        score: analysis.score.total,
        reference: analysis.reference?.secPer100M,
        efforts: swim.totalsOnly
            ? []
            : bestEfforts(checkedLaps(laps, analysis.doubts), pool).map((effort) => ({ ...effort, pool })),
    };
}

const totalsOf = (swims) => ({
    swims: swims.length,
    metres: near(sum(swims, (swim) => swim.metres)),
    movingSec: near(sum(swims, (swim) => swim.movingSec)),
});

function expectHome(week, swims, today, goal) {
    const ofWeek = swims.filter(({ day }) => mondayOf(day) === mondayOf(today));
    expect(week.totals).toEqual(totalsOf(ofWeek));
    expect(week.days.map(({ day, metres, lines }) => [day, metres, lines.map(({ id }) => id)])).toEqual(
        [0, 1, 2, 3, 4, 5, 6].map((weekday) => {
            const ofDay = ofWeek.filter(({ day }) => day === mondayOf(today) + weekday);
            return [mondayOf(today) + weekday, totalsOf(ofDay).metres, ofDay.map(({ id }) => id)];
        }),
    );
    const percent =
        (100 * sum(ofWeek, (swim) => (goal.type === 'time' ? swim.movingSec : swim.metres))) / goal.target;
    expect(Math.abs(week.progress.percent - percent)).toBeLessThanOrEqual(
        percent > 99 && percent < 100 ? 1 : 0.5001,
    );
}

function expectTrends(trends, swims, today, range) {
    const weeksLogged = (mondayOf(today) - mondayOf(Math.min(...swims.map(({ day }) => day)))) / 7 + 1;
    const byMonth = range === 'all' && weeksLogged > 60;
    const ago = ({ day }) =>
        byMonth ? monthOf(today) - monthOf(day) : (mondayOf(today) - mondayOf(day)) / 7;
    const logged = Math.max(...swims.map(ago)) + 1;
    const count = range === 'all' ? Math.max(4, logged) : range;
    const shown = swims.filter((swim) => ago(swim) < count);
    const split = (some) =>
        Array.from({ length: count }, (_, index) => some.filter((swim) => ago(swim) === count - 1 - index));
    const series = (some, figureOf) => {
        if (some.length < 2) return null;
        return {
            values: split(some).map((period) => (period.length > 0 ? near(figureOf(period)) : null)),
            overall: near(figureOf(some)),
        };
    };

    const metresOf = (some) => sum(some, (swim) => swim.metres);
    const counted = Math.min(count, logged);
    const beforeNow = counted > 1 ? metresOf(shown.filter((swim) => ago(swim) > 0)) / (counted - 1) : 0;
    const references = split(shown.filter((swim) => swim.reference)).map(
        (period) => period.at(-1)?.reference ?? null,
    );
    const known = references.filter(Boolean);
    expect(trends).toMatchObject({
        totals: totalsOf(shown),
        distance: {
            metres: split(shown).map(metresOf).map(near),
            average: near(Math.max(metresOf(shown) / counted, beforeNow)),
        },
        paceSecPer100M: series(
            shown.filter((swim) => swim.timedSec > 0),
            (some) => (100 * sum(some, (swim) => swim.timedSec)) / sum(some, (swim) => swim.timedMetres),
        ),
        score: series(shown, (some) => average(some, (swim) => swim.score)),
        referenceSecPer100M:
            known.length < 2
                ? null
                : {
                      values: references.map(near),
                      overall: near(known.at(-1)),
                  },
    });

    for (const counting of new Set(swims.map((swim) => swim.counting))) {
        const alike = shown.filter((swim) => swim.swolf && swim.counting === counting);
        const found = trends.swolfs.find(
            ({ pool, strokeCounting }) => `${pool} ${strokeCounting}` === counting,
        );
        expect({ found: found ?? null }).toMatchObject({
            found: series(alike, (some) => average(some, (swim) => swim.swolf)),
        });
    }
}

async function expectRecords(sql, swims, since) {
    const nameOf = ({ pool, stroke, distance }) => `${pool.length} ${pool.unit} ${distance} ${stroke}`;
    const progressions = {};
    for (const { id, efforts } of swims.filter(({ day }) => day >= since)) {
        for (const effort of efforts) {
            const earlier = (progressions[nameOf(effort)] ??= []);
            if (earlier.every(([, timeSec]) => effort.timeSec < timeSec)) earlier.push([id, effort.timeSec]);
        }
    }
    const gist = ({ workoutId, timeSec }) => [workoutId, timeSec];
    const standing = await standingRecords(sql, since);
    expect(standing.map(nameOf).sort()).toEqual(Object.keys(progressions).sort());
    for (const record of standing) {
        const { progression } = await recordHistory(sql, record, since);
        expect(progression.map(gist)).toEqual(progressions[nameOf(record)]);
        expect(gist(record)).toEqual(progressions[nameOf(record)].at(-1));
    }
}

afterAll(() => setTimeZone('UTC'));

test('every figure on Home and Progress is a plain sum over the swims', async () => {
    const anyGoal = fc.record({
        type: fc.constantFrom('distance', 'time'),
        target: fc.constantFrom(600, 3000, 9000),
    });
    const anyZone = fc.constantFrom('UTC', 'Pacific/Auckland', 'America/Los_Angeles', 'Europe/Berlin');
    const anyLog = fc.uniqueArray(anyDatedSwim, {
        minLength: 1,
        maxLength: 16,
        size: 'max',
        selector: (swim) => swim.startAt,
    });
    await fc.assert(
        fc.asyncProperty(anyLog, fc.nat(6), anyGoal, anyZone, async (log, daysLater, goal, zone) => {
            setTimeZone(zone);
            const today = LAST_DAY + daysLater;
            const { sql, ids } = await logOf(log);
            const details = await loadDetails(sql, ids);
            const swims = log
                .map((swim, index) => plainFigures(swim, details[index]))
                .sort((a, b) => a.startAt - b.startAt);

            const week = weekOfDay(today);
            expectHome(swimWeekOf(week, await linesOfDays(sql, week), goal, 'm'), swims, today, goal);
            for (const range of TREND_RANGES)
                expectTrends(await loadTrends(sql, range, today), swims, today, range);
            for (const since of [null, startOfLastYear(today)]) await expectRecords(sql, swims, since);
        }),
        { seed: 14, numRuns: 40, endOnFailure: true },
    );
}, 60_000);
