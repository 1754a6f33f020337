import { AxeBuilder } from '@axe-core/playwright';
import { csvFile, expect, SAMPLE_FIT, test } from './support/fixtures';

/** Each row is a count, the lengths of a 25 m pool, the time, and a stroke if it isn't freestyle. */
const lapsOn = (date, rows) =>
    rows
        .flatMap(([count, lengths, timeSec, stroke = 'free']) =>
            Array(count).fill(`${stroke},${lengths},${timeSec},20,25`),
        )
        .map((row, index) => `${date} 07:00,${index + 1},${row}`);
const fileOf = (...swims) =>
    csvFile('date,lap,stroke,lengths,time_sec,rest_sec,pool_length', ...swims.flat());

const ladder = (pace) => [4, 8, 12].map((lengths) => [1, lengths, (pace * lengths) / 4]);
const SQUAD_NIGHT = [
    [1, 16, 480],
    [4, 2, 80, 'kick'],
    ...ladder(102),
    ...ladder(101),
    ...ladder(100),
    [6, 2, 50, 'back'],
    [1, 6, 195],
];
const SQUAD_FILE = fileOf(lapsOn('2026-03-02', SQUAD_NIGHT));
const LADDERS = 'Main set: 3 × (100, 200, 300) free, 1,800 m';

const boardOf = (swimmer) =>
    swimmer
        .button(/^(Warm-up|Main set|Then|Cool-down): /)
        .evaluateAll((lines) => lines.map((line) => line.ariaLabel));

async function scrollTo(swimmer, locator) {
    await expect(async () => {
        await swimmer
            .button(/^Lap \d+,/)
            .last()
            .scrollIntoViewIfNeeded();
        await expect(locator).toBeVisible({ timeout: 500 });
    }).toPass();
}

test.describe('the session', { tag: '@session' }, () => {
    test.beforeEach(({ swimmer }) => swimmer.onboard({ pace: '1:40' }));

    test('reads as the whiteboard, in the preview and once saved', async ({ swimmer }) => {
        const board = [
            'Warm-up: 400 free, 400 m',
            'Warm-up: 4 × 50 kick, 200 m',
            LADDERS,
            'Then: 6 × 50 back, 300 m',
            'Cool-down: 150 free, 150 m',
        ];
        await swimmer.preview(SQUAD_FILE);
        await expect.poll(() => boardOf(swimmer)).toEqual(board);
        await swimmer.save();
        await expect.poll(() => boardOf(swimmer)).toEqual(board);
        await expect(swimmer.button('Threshold day')).toBeVisible();
        await expect(swimmer.text('1:41 per 100 · Z3')).toBeVisible();
        await expect(swimmer.tile('Pace')).toContainText('1:49');
        await expect(swimmer.text('Full-stroke pace 1:45 per 100, without the kick.')).toBeVisible();

        const chart = swimmer.picture('Pace over 9 swims: from 1:40 to 1:42 per 100.');
        await chart.click({ position: { x: (await chart.boundingBox()).width - 10, y: 80 } });
        await expect(swimmer.text('300 free · 5:00.0 · Z3')).toBeVisible();
    });

    test('lists every lap under its block and round, with no zone on kick', async ({ swimmer }) => {
        await swimmer.preview(SQUAD_FILE);
        await swimmer.save();
        await expect(swimmer.button('Lap 1, 400 free, 8:00.0, rest 0:20, Z1')).toBeVisible();
        await expect(swimmer.button('Lap 2, 50 kick, 1:20.0, rest 0:20')).toBeVisible();
        await scrollTo(swimmer, swimmer.button('Lap 14, 300 free, 5:00.0, rest 0:20, Z3'));
        for (const roundTime of [/^10:12$/, /^10:06$/, /^10:00$/])
            await expect(swimmer.text(roundTime)).toBeVisible();
    });

    test('keeps the main set that the swimmer marks, until it is unmarked', async ({ swimmer, page }) => {
        await swimmer.preview(SQUAD_FILE);
        await swimmer.save();
        await swimmer.tap(/^Then: 6 × 50 back/);
        await swimmer.settle();
        const { violations } = await new AxeBuilder({ page }).analyze();
        expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
        await swimmer.tap(/Make this the main set/);
        await expect(swimmer.button('Main set: 6 × 50 back, 300 m')).toBeVisible();

        await page.reload();
        await swimmer.openTab('Workouts');
        await expect(swimmer.workoutRows()).toContainText(/6\s×\s50\sback/);
        await swimmer.workoutRows().click();
        await swimmer.tap('Main set: 6 × 50 back, 300 m', /Unmark as the main set/);
        await expect(swimmer.button(LADDERS)).toBeVisible();
    });

    test('writes kit into a block’s line, and can undo that', async ({ swimmer }) => {
        await swimmer.preview(SQUAD_FILE);
        await swimmer.save();
        await swimmer.tap(/^Warm-up: 4 × 50 kick/, /^Kit/);
        await swimmer.page.getByRole('checkbox', { name: 'Fins' }).click();
        await swimmer.tap('Apply');
        await expect(swimmer.button('Warm-up: 4 × 50 kick with fins, 200 m')).toBeVisible();
        await swimmer.tap('Undo');
        await expect(swimmer.button('Warm-up: 4 × 50 kick, 200 m')).toBeVisible();
    });

    test('leads from any block to its history, and holds the score against its kind of day', async ({
        swimmer,
    }) => {
        await swimmer.preview(
            fileOf(...['02', '05', '09', '12'].map((day) => lapsOn(`2026-03-${day}`, SQUAD_NIGHT))),
        );
        await swimmer.tap(/^Save 4/);
        await swimmer.openTab('Workouts');
        await swimmer.workoutRows().first().click();
        await expect(swimmer.text(/^Your threshold days score \d+$/)).toBeVisible();
        await expect(swimmer.button('Swum 4 times')).toBeVisible();

        await swimmer.tap(/^Then: 6 × 50 back/);
        await swimmer.page.getByRole('dialog').getByRole('button', { name: 'Swum 4 times' }).click();
        await expect(swimmer.page.getByRole('heading', { level: 1, name: '6 × 50 back' })).toBeVisible();
        await expect(swimmer.page.getByRole('dialog')).toBeHidden();
    });

    test('shows a watch’s heart rate, and a doubted lap at the distance of its fix, with no zone', async ({
        swimmer,
    }) => {
        await swimmer.preview(SAMPLE_FIT);
        await swimmer.save();
        await expect(swimmer.button('Warm-up: 400 free, 425 m, in doubt')).toBeVisible();
        await expect(swimmer.tile('Heart rate')).toContainText(/1\d\d\sbpm/);
        await expect(
            swimmer.button(/^Lap 1, 425 free, [\d:.]+, rest [\d:]+, 1\d\d bpm, in doubt$/),
        ).toBeVisible();
        await swimmer.tap('Join them');
        await expect(swimmer.button('Warm-up: 400 free, 400 m')).toBeVisible();
        await expect(swimmer.button(/^Lap 1, 400 free, .*, Z2, 1\d\d bpm$/)).toBeVisible();
    });

    test('says why a lap that came up a length short is left out of its set’s average', async ({
        swimmer,
    }) => {
        await swimmer.preview(
            fileOf(
                lapsOn('2026-03-02', [
                    [2, 16, 400],
                    [1, 15, 398],
                    [2, 16, 402],
                ]),
            ),
        );
        await expect(swimmer.text('One 400 was recorded as 375')).toBeVisible();
        await expect(swimmer.text(/^Average 6:41.*from 4 of 5/).first()).toBeVisible();
    });

    test('counts the miscounted swims of a line, and gives one of them', async ({ swimmer }) => {
        await swimmer.preview(
            fileOf(
                lapsOn('2026-03-02', [
                    [3, 16, 400],
                    [1, 15, 398],
                    [4, 16, 402],
                    [1, 17, 401],
                    [2, 16, 403],
                ]),
            ),
        );
        await expect(swimmer.text('2 swims look miscounted: one 400 was recorded as 375')).toBeVisible();
    });

    test('claims no session, zone or moving time for a swim known by its totals', async ({ swimmer }) => {
        await swimmer.logTotal('1500', '4000');
        await expect(swimmer.text(/score stands on an estimate/)).toBeVisible();
        await expect(swimmer.button('Lap 1, 1,500 free, 40:00.0')).toBeVisible();
        await expect(swimmer.text(/^(Moving time|Time in zones|The session)$/)).toHaveCount(0);
    });

    test('charts no equal typed times, and claims no moving time for a total shared out', async ({
        swimmer,
    }) => {
        await swimmer.logSwim(['8', '4', '140', '18', '20']);
        await expect(swimmer.text('Time in zones')).toBeVisible();
        await expect(swimmer.picture(/^Pace over/)).toHaveCount(0);

        await swimmer.tap('Back');
        await swimmer.preview(
            csvFile(
                'date,lap,stroke,lengths,time_sec,time_estimated,pool_length',
                '2026-03-02 07:00,1,free,16,600,true,25',
                '2026-03-02 07:00,2,free,32,1200,true,25',
            ),
        );
        await swimmer.save();
        await expect(swimmer.text('The time and the pace include any rests.')).toBeVisible();
        await expect(swimmer.text('Moving time')).toHaveCount(0);
    });
});
