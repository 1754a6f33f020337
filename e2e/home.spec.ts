import { csvFile, expect, test } from './support/fixtures';

test.describe('Home and the look', { tag: '@home' }, () => {
    test.use({ startsAt: new Date(2027, 0, 8, 20), colorScheme: 'light' });
    test.beforeEach(({ swimmer }) => swimmer.onboard());

    test('the week shows its total without a goal, a record day, and both swims of a day', async ({
        swimmer,
    }) => {
        await swimmer.preview(
            csvFile(
                'date,lap,stroke,lengths,time_sec',
                '2027-01-04 07:00,1,free,16,420',
                '2027-01-06 07:00,1,free,16,410',
                '2027-01-06 18:00,1,back,24,720',
            ),
        );
        await swimmer.tap('Save 3 workouts');
        await swimmer.openTab('Home');
        await expect(swimmer.text('1,400 m')).toBeVisible();
        await expect(swimmer.text('3 swims · 26 min')).toBeVisible();
        await expect(swimmer.picture('Tuesday: no swim')).toBeVisible();

        await swimmer.tap('Wednesday: 400 m with a record and 600 m', /^600 m/);
        await expect(swimmer.text('Wed 6 Jan, 18:00')).toBeVisible();
    });

    test('the theme follows the phone until one is chosen, and that is kept', async ({ swimmer, page }) => {
        const title = page.getByRole('heading', { level: 1 });
        const [onLight, onDark] = ['rgb(16, 34, 43)', 'rgb(243, 250, 248)'];
        await expect(title).toHaveCSS('color', onLight);
        await page.emulateMedia({ colorScheme: 'dark' });
        await expect(title).toHaveCSS('color', onDark);

        await swimmer.openTab('Settings');
        await swimmer.choose('Light');
        await expect(title).toHaveCSS('color', onLight);
        await page.reload();
        await expect(title).toHaveCSS('color', onLight);
    });

    test('a plan for another pool is the next workout on Home', async ({ swimmer }) => {
        await swimmer.openTab('Insights');
        await swimmer.tap('Plan a workout', 'Pool: 25 m');
        await swimmer.choose(/^25 yd/);
        await swimmer.tap('Save workout');
        await swimmer.openTab('Home');
        await expect(swimmer.button(/^Next workout/)).toContainText('2,000 yd');
    });
});
