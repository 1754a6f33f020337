import { expect, FOUR_HUNDREDS, historyFile, test } from './support/fixtures';

test('trends need two swims, show a value on touch, and remember their range', async ({ swimmer, page }) => {
    await swimmer.onboard();
    await swimmer.openTab('Progress');
    await expect(swimmer.text('Need more sessions')).toBeVisible();

    await swimmer.openTab('Home');
    await swimmer.preview(historyFile(30));
    await swimmer.tap('Save 30 workouts');
    await swimmer.openTab('Progress');
    await swimmer.choose('4 weeks');
    await swimmer.picture(/^Weekly distance over 4 weeks/).click();
    await expect(swimmer.text(/^Week of \d+.*: [\d,]+\sm$/)).toBeVisible();

    await page.reload();
    await swimmer.openTab('Progress');
    await expect(swimmer.choice('4 weeks')).toBeChecked();
});

test('a pace comes from a 400 and a 200, and another unit converts it and the goal', async ({ swimmer }) => {
    await swimmer.onboard();
    await swimmer.openTab('Settings');
    await swimmer.tap(/^Weekly goal/, 'Save goal', /^Reference pace/);
    await swimmer.choose('From a test');
    await swimmer.field('400 m time').fill('6:30');
    await swimmer.field('200 m time').fill('3:20');
    await swimmer.tap('Save pace');
    await expect(swimmer.text('The 200 must be at a faster pace')).toBeVisible();
    await swimmer.field('200 m time').fill('3:10');
    await swimmer.tap('Save pace');

    await swimmer.choose('Yards');
    await expect(swimmer.button('Reference pace 1:31 /100 yd')).toBeVisible();
    await expect(swimmer.button('Weekly goal 2,187 yd')).toBeVisible();
});

test('the glossary can be searched', async ({ swimmer }) => {
    await swimmer.onboard();
    await swimmer.openTab('Settings');
    await swimmer.tap('Glossary');
    await swimmer.field('Search').fill('catch-UP');
    await expect(swimmer.button('SWOLF')).toHaveCount(0);
    await swimmer.tap('Catch-up');
    await expect(swimmer.text('shoulder-width apart')).toBeInViewport();
});

test('deleting all data needs the word, and leaves a fresh install', async ({ swimmer, page }) => {
    await swimmer.onboard();
    await swimmer.logSwim(FOUR_HUNDREDS);
    await swimmer.backToTab('Progress');
    await swimmer.choose('52 weeks');
    await swimmer.openTab('Settings');
    await swimmer.tap('Delete all data');
    await swimmer.field('Type DELETE to confirm').fill('delete');
    await expect(swimmer.button('Delete everything')).toBeDisabled();
    await swimmer.field('Type DELETE to confirm').fill('DELETE');
    await swimmer.tap('Delete everything');

    await swimmer.onboard({ pool: '25 yd' });
    await swimmer.openTab('Progress');
    await expect(swimmer.choice('12 weeks')).toBeChecked();
    await expect(swimmer.text('Personal records')).toHaveCount(0);
    await page.goto(`${process.env.APP_URL}/metadata.json`);
    const stored = await page.evaluate(async () => {
        const read = async (entry) =>
            entry.kind === 'file'
                ? (await entry.getFile()).text()
                : (await Promise.all((await Array.fromAsync(entry.values())).map(read))).join();
        return JSON.stringify(localStorage) + (await read(await navigator.storage.getDirectory()));
    });
    expect([
        stored.includes('CREATE TABLE workouts'),
        /both-arms|first_swim|trendWeeks/.test(stored),
    ]).toEqual([true, false]);
});

test.describe('late on a Sunday', () => {
    test.use({ timezoneId: 'Pacific/Auckland', startsAt: '2027-01-10T23:00:00+13:00' });

    test('Home turns over to a new week at midnight', async ({ swimmer, page }) => {
        await swimmer.onboard();
        await swimmer.tap(/^Set a weekly goal/, 'Save goal');
        await swimmer.logSwim(['25', '4', '150']);
        await swimmer.tap('Back');
        await expect(swimmer.button(/^Weekly goal/)).toContainText('125%');
        await page.clock.fastForward('01:01:00');
        await expect(swimmer.text('Monday 11 January')).toBeVisible();
        await expect(swimmer.button(/^Weekly goal/)).toHaveAccessibleName('Weekly goal: 0 of 2,000 m, 0%');
    });
});
