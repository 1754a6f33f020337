// Check 11 is in strava.spec.ts.
import { csvFile, expect, FOUR_HUNDREDS, SAMPLE_FIT, test } from './support/fixtures';

test.describe('acceptance', { tag: '@acceptance' }, () => {
    test.beforeEach(({ swimmer }) => swimmer.onboard());

    test('1. first launch ends on an empty Home with the goal card', async ({ swimmer }) => {
        await expect(swimmer.text('No workouts yet')).toBeVisible();
        await expect(swimmer.button(/^Set a weekly goal/)).toBeVisible();
    });

    test('2. a typed swim shows its distance, pace and score', async ({ swimmer }) => {
        await swimmer.logSwim(FOUR_HUNDREDS);
        await expect(swimmer.tile('Distance')).toContainText('400 m');
        await expect(swimmer.tile('Pace')).toContainText('1:40 /100');
        await expect(swimmer.tile('SWOLF')).toContainText('43');
        await expect(swimmer.picture('Swim Score 72')).toBeVisible();
    });

    test('3. a CSV without time_sec is refused by that name, and adds nothing', async ({ swimmer }) => {
        await swimmer.preview(csvFile('date,lap,stroke,lengths', '2026-03-14,1,free,4'));
        await expect(swimmer.text('This CSV is missing the column time_sec.')).toBeVisible();
        await swimmer.tap('Back');
        await expect(swimmer.text('No workouts yet')).toBeVisible();
    });

    test('4. a FIT file previews its laps, and saving adds it to the list', async ({ swimmer }) => {
        await swimmer.preview(SAMPLE_FIT);
        await expect(swimmer.tile('Lap')).toContainText('18');
        await swimmer.save();
        await swimmer.backToTab('Workouts');
        await expect(swimmer.workoutRows()).toHaveText([/2,025\sm/]);
    });

    test('5. the same file again is a possible duplicate, and Skip adds nothing', async ({ swimmer }) => {
        await swimmer.preview(SAMPLE_FIT);
        await swimmer.save();
        await swimmer.tap('Back');
        await swimmer.preview({ ...SAMPLE_FIT, name: 'renamed.fit' });
        await expect(swimmer.text('Possible duplicate')).toBeVisible();
        await swimmer.tap('Skip');
        await swimmer.openTab('Workouts');
        await expect(swimmer.workoutRows()).toHaveCount(1);
    });

    test('6. 1,500 m of a 2,000 m goal is 75%', async ({ swimmer, page }) => {
        await swimmer.tap(/^Set a weekly goal/);
        await swimmer.choose(/^2,000 m/);
        await swimmer.tap('Save goal');
        await swimmer.logSwim(['15', '4', '150']);
        await swimmer.tap('Back');
        await expect(swimmer.button(/^Weekly goal/)).toContainText('1,500 / 2,000 m75%');
        await expect(page.getByRole('progressbar', { name: 'Weekly goal' })).toHaveAttribute(
            'aria-valuenow',
            '75',
        );
    });

    test('7. laps are shown, and lengths only once a lap is tapped', async ({ swimmer }) => {
        await swimmer.logSwim(FOUR_HUNDREDS);
        await expect(swimmer.button(/^Lap \d, 100 free/)).toHaveCount(4);
        await expect(swimmer.text('18 strokes')).toHaveCount(0);
        await swimmer.tap(/^Lap 2,/);
        await expect(swimmer.text('18 strokes')).toHaveCount(4);
    });

    test('8. a saved plan is the next workout on Insights', async ({ swimmer }) => {
        await swimmer.openTab('Insights');
        await swimmer.tap('Plan a workout');
        await swimmer.choose('Endurance');
        await swimmer.choose('Free');
        await swimmer.tap(/^Target distance: \d/, ...'2000', 'Done', 'Save workout');
        await expect(swimmer.text('Next workout')).toBeVisible();
        await expect(swimmer.text('Endurance, 2,000 m')).toBeVisible();
    });

    test('9. deleting a record’s workout falls back to the next best, and then to none', async ({
        swimmer,
    }) => {
        await swimmer.logSwim(['1', '4', '140']);
        await swimmer.tap('Back');
        await swimmer.logSwim(['1', '4', '132']);
        await expect(swimmer.text('New record')).toBeVisible();
        await swimmer.backToTab('Progress');
        for (const record of [/^100 m .* 1:32\.0$/, /^100 m .* 1:40\.0$/]) {
            await swimmer.tap(record, 'Open the swim', 'Delete');
            await swimmer.button('Edit').waitFor({ state: 'hidden' });
            await swimmer.tap('Back');
        }
        await expect(swimmer.page.getByRole('heading', { name: 'Progress', exact: true })).toBeVisible();
        await expect(swimmer.button(/^100 m /)).toHaveCount(0);
    });

    test('10. the "?" beside SWOLF opens its definition and formula', async ({ swimmer }) => {
        await swimmer.logSwim(FOUR_HUNDREDS);
        await swimmer.tap('About SWOLF');
        await expect(swimmer.text('a measure of efficiency')).toBeInViewport();
        await expect(swimmer.text('Seconds for the length + strokes for the length')).toBeInViewport();
    });

    test('12. with no reference pace, zones give way to the prompt to set one', async ({ swimmer }) => {
        await swimmer.logSwim(FOUR_HUNDREDS);
        await expect(swimmer.picture(/^Time in zones/)).toHaveCount(0);
        await swimmer.tap('Set a reference pace');
        await swimmer.field('Pace per 100 m').fill('140');
        await swimmer.tap('Save pace');
        await expect(swimmer.picture(/^Time in zones.*Z3 100%/)).toBeVisible();
    });
});
