import { expect, historyFile, SAMPLE_FIT, test } from './support/fixtures';
import { Swimmer } from './support/swimmer';

test.beforeEach(({ swimmer }) => swimmer.onboard());

test('a double tap on Save saves once', async ({ swimmer }) => {
    await swimmer.preview(SAMPLE_FIT);
    await swimmer.button('Save workout').dblclick();
    await swimmer.button('Edit').waitFor();
    await swimmer.backToTab('Workouts');
    await expect(swimmer.workoutRows()).toHaveCount(1);
});

test('a reload in the middle of a long import leaves the log as it was', async ({ swimmer, page }) => {
    await swimmer.preview(SAMPLE_FIT);
    await swimmer.save();
    await swimmer.tap('Back');
    await swimmer.preview(historyFile(8000));
    await swimmer.tap(/^Save [\d,]+ workouts/);
    // By now there is more than SQLite's cache holds, so part of it is in the file.
    await page.locator('[aria-label="Saving and scoring"]').waitFor();
    await page.waitForFunction(
        () => Number(document.querySelector('[aria-label="Saving and scoring"]').ariaValueNow) >= 70,
        null,
        { timeout: 90_000 },
    );

    await expect(async () => {
        await page.reload();
        await expect(swimmer.button(/^Last swim/)).toBeVisible({ timeout: 5000 });
    }).toPass();
    await swimmer.openTab('Workouts');
    await expect(swimmer.workoutRows()).toHaveText([/2,025\sm/]);
    await swimmer.tap(/^Swim Score/, /^Lap 6,/);
    await expect(swimmer.button(/^Length \d/)).toHaveCount(8);
});

test('a second tab says why it cannot open the log, and opens it once the first is closed', async ({
    swimmer,
    page,
    context,
}) => {
    await swimmer.logSwim(['1', '4', '140']);
    const second = new Swimmer(await context.newPage());
    await second.page.goto(process.env.APP_URL);
    await expect(second.text('may be open in another tab')).toBeVisible();
    await page.close();
    await expect(async () => {
        await second.tap('Reload');
        await expect(second.button(/^Last swim/)).toBeVisible({ timeout: 10_000 });
    }).toPass();
});
