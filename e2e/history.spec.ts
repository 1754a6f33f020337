import { csvFile, expect, test } from './support/fixtures';

const times = (count, lap) => Array.from({ length: count }, () => lap);
const WARM_UP = ['free', 20, 620];
const COOL_DOWN = ['back', 6, 200];
const hundreds = (count, timeSec) => times(count, ['free', 4, timeSec]);
const ladders = (...paces) =>
    paces.flatMap((pace) => [1, 2, 3].map((rung) => ['free', 4 * rung, pace * rung]));
const session = (mainSet) => [WARM_UP, ...mainSet, COOL_DOWN];

/** Each swim is its date, its laps and its pool. Every length takes 15 strokes. */
const logFile = (swims) =>
    csvFile(
        'date,lap,stroke,lengths,time_sec,strokes,rest_sec,pool_length',
        ...swims.flatMap(([date, laps, pool = 25]) =>
            laps.map(([stroke, lengths, timeSec], index) =>
                [`${date} 07:00`, index + 1, stroke, lengths, timeSec, 15 * lengths, 20, pool].join(),
            ),
        ),
    );

const YEARS = [
    ['2018-05-14', session([['free', 4, 99], ...hundreds(9, 105)])],
    ['2019-03-08', session([...hundreds(10, 104), ...times(4, ['fly', 2, 55])])],
    ['2019-04-02', times(5, ['free', 4, 220]), 50],
    ['2019-05-07', times(5, ['free', 4, 216]), 50],
    ['2024-08-14', session(ladders(106, 106, 106))],
    ['2024-12-11', session(ladders(103, 104, 105))],
    ['2025-03-21', session(ladders(102, 101, 100))],
];

async function withLog(swimmer, swims, tab) {
    await swimmer.onboard();
    await swimmer.preview(logFile(swims));
    await swimmer.tap(`Save ${swims.length} workouts`);
    await swimmer.openTab(tab);
}

const MORE = 'Weekly target: more';

const cardOf = (swimmer, chart) => swimmer.picture(chart).locator('..');

test.describe('with years of swims', { tag: '@history' }, () => {
    test.use({ timezoneId: 'Europe/Berlin', startsAt: '2025-03-23T12:00:00+01:00' });

    test('a set’s history shows each time, this one against the last, and opens each swim', async ({
        swimmer,
        page,
    }) => {
        await withLog(swimmer, YEARS, 'Workouts');
        await expect(swimmer.workoutRows().first()).toContainText('3 × (100, 200, 300)');
        await swimmer.workoutRows().first().click();
        await swimmer.tap('Swum 3 times');

        await expect(page.getByRole('heading', { level: 1 })).toHaveText('3 × (100, 200, 300) free');
        await expect(swimmer.text('1:41 /100 m on 21 Mar')).toBeVisible();
        await expect(swimmer.text('5 s faster since August')).toBeVisible();
        await expect(page.getByRole('row', { name: 'Round 3' })).toHaveText('Round 310:3010:00−30');

        await swimmer.tap('11 Dec 2024 1:44', 'Swum 3 times');
        await expect(page.getByRole('row', { name: 'Round 1' })).toHaveText('Round 110:3610:18−18');
    });

    test('search finds sets, strokes and months, and the filters narrow it', async ({ swimmer }) => {
        await withLog(swimmer, YEARS, 'Workouts');
        const [search, rows] = [swimmer.field('Search workouts'), swimmer.workoutRows()];
        await search.fill('10x100');
        await expect(rows).toContainText(['8 Mar 2019', '14 May 2018']);
        await expect(rows).toHaveCount(2);
        await search.fill('butterfly');
        await expect(rows).toHaveText([/4\s×\s50\sfly/]);
        await search.fill('march');
        await expect(rows).toHaveText([/21\sMar/, /8\sMar\s2019/]);
        await swimmer.tap('Records');
        await expect(rows).toHaveText([/21\sMar/]);

        await swimmer.tap('Pool');
        await swimmer.choose(/^50 m pool/);
        await swimmer.tap('Show all workouts');
        await expect(rows).toHaveCount(YEARS.length);
        await swimmer.tap('Pool');
        await swimmer.choose('50 m pool 2 swims');
        await expect(rows).toHaveCount(2);
    });

    test('any month is three taps away, and the way back is one', async ({ swimmer }) => {
        await withLog(swimmer, YEARS, 'Workouts');
        await swimmer.tap('Go to a month', '2019', 'March 2019: 1 swim, 1,850 m');
        await expect(swimmer.workoutRows()).toHaveText([/8\sMar\s2019/, /14\sMay\s2018/]);
        await swimmer.tap('Up to Mar 2019');
        await expect(swimmer.workoutRows()).toHaveCount(YEARS.length);
    });

    test('All has lifetime totals, the reference pace over time and a SWOLF line for each pool', async ({
        swimmer,
        page,
    }) => {
        await withLog(swimmer, YEARS, 'Progress');
        await expect(swimmer.text('Need more sessions')).toBeVisible();
        await swimmer.tap('Show all time');
        await expect(swimmer.text('12,850 m')).toBeVisible();
        await expect(swimmer.picture(/^Reference over time over 83 months/)).toBeVisible();
        await swimmer.tap('SWOLF for: 25 m pool');
        await swimmer.choose('50 m pool');
        await expect(swimmer.picture(/^Average SWOLF .* between 69 and 70/)).toBeVisible();

        // The area under the line is one shape, though most months have no swim.
        await expect(
            swimmer
                .picture(/^Average pace/)
                .locator('path')
                .first(),
        ).toHaveAttribute('d', /^M[^M]+Z$/);
        await page.reload();
        await swimmer.openTab('Progress');
        await expect(swimmer.choice('All')).toBeChecked();
    });

    test('a record opens its progression, and “Don’t count this” can be undone', async ({ swimmer }) => {
        await withLog(swimmer, YEARS, 'Progress');
        await swimmer.tap('100 m 14 May 2018 1:39.0', 'Don’t count this');
        await expect(swimmer.button(/faster|First time/)).toContainText([
            '1:40.0',
            '1:43.0',
            '1:44.0',
            '1:45.0',
        ]);
        await swimmer.tap('Undo');
        await expect(swimmer.text('14 May 2018 · lap 2')).toBeVisible();

        await swimmer.tap('Don’t count this', 'Count it again');
        await expect(swimmer.text('Not counted')).toHaveCount(0);
        await swimmer.choose('Last 12 months');
        await expect(swimmer.text('21 Mar · lap 8')).toBeVisible();
        await swimmer.tap('Open the swim', 'Back', 'Back');
        await expect(swimmer.button('100 m 21 Mar 1:40.0')).toBeVisible();
    });

    test('Insights opens with a set that keeps improving, and groups the rest by swim', async ({
        swimmer,
    }) => {
        await withLog(swimmer, YEARS, 'Insights');
        const pattern = swimmer.button(/keeps getting quicker/);
        await expect(pattern).toContainText('1:4614 Aug1:4411 Dec1:4121 Mar');
        await expect(swimmer.workoutRows().first()).toContainText('Fri 21 Mar');
        await pattern.click();
        await expect(swimmer.text('Against last time')).toBeVisible();
    });

    test('a goal’s figures and its percent agree, in minutes and in another unit', async ({ swimmer }) => {
        const almostAnHour = ['2025-03-18', '2025-03-20'].map((date) => [date, [['free', 60, 1790]]]);
        await withLog(swimmer, almostAnHour, 'Settings');
        const goalCard = swimmer.button(/^Weekly goal/);
        await swimmer.tap(/^Weekly goal/, MORE, MORE, 'Save goal');
        await swimmer.choose('Yards');
        await swimmer.tap('Weekly goal 3,281 yd', 'Save goal');
        await swimmer.openTab('Home');
        await expect(goalCard).toHaveAccessibleName('Weekly goal: 3,281 of 3,281 yd, 100%');

        await goalCard.click();
        await swimmer.choose('Time');
        await swimmer.tap(MORE, 'Save goal');
        await expect(goalCard).toHaveAccessibleName('Weekly goal: 59 min of 1 h, 99%');
    });

    test.describe('and a finger', () => {
        test.use({ hasTouch: true });

        test('pace averages the swims, and its headline stays through a touch and a scroll', async ({
            swimmer,
            page,
        }) => {
            const thisWeek = ['17', '19', '21'].map((day) => [`2025-03-${day}`, hundreds(20, 100)]);
            await withLog(swimmer, [['2025-03-12', hundreds(4, 140)], ...thisWeek], 'Progress');
            await page.reload();
            await swimmer.openTab('Progress');
            await swimmer.choose('4 weeks');
            const [chart, card] = [
                swimmer.picture(/^Average pace over 4/),
                cardOf(swimmer, /^Average pace over 4/),
            ];
            await chart.tap({ position: { x: 220, y: 50 } });
            await expect(card).toContainText('Week of 10 Mar: 2:20');
            await expect(card).toContainText('1:43 /100 m');

            const before = await chart.boundingBox();
            const screen = await page.context().newCDPSession(page);
            const touch = (type, rise) =>
                screen.send('Input.dispatchTouchEvent', {
                    type,
                    touchPoints: type === 'touchEnd' ? [] : [{ x: before.x + 220, y: before.y + 50 - rise }],
                });
            await touch('touchStart', 0);
            for (const rise of [20, 50, 90, 140]) await touch('touchMove', rise);
            await touch('touchEnd', 140);
            await expect(card).not.toContainText('Week of');
            await expect(card).toContainText('1:43 /100 m');
            expect((await chart.boundingBox()).y).toBeLessThan(before.y);
        });
    });
});
