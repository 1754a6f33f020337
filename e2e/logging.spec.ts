import { expect, FOUR_HUNDREDS, SAMPLE_CSV, SAMPLE_FIT, test } from './support/fixtures';

test.beforeEach(({ swimmer }) => swimmer.onboard());

test('8 × 100 takes at most 16 taps from Home to its score, and is there after a restart', async ({
    swimmer,
    page,
}) => {
    const taps = [
        'Log manually',
        '8',
        'Next',
        '4',
        'Next',
        ...'140',
        'Next',
        ...'18',
        'Next',
        ...'20',
        'Save workout',
    ];
    expect(taps.length).toBeLessThanOrEqual(16);
    await swimmer.tap(...taps);
    await expect(swimmer.picture('Swim Score 72')).toBeVisible();
    await expect(page.getByRole('heading', { name: '8 × 100 free on 2:00' })).toBeVisible();

    await page.reload();
    await expect(swimmer.button(/^Last swim/)).toContainText('800 m · 13:20 · 1:40 /100');
});

test('a hardware keyboard types a swim, and a new row takes the values above it', async ({
    swimmer,
    page,
}) => {
    await swimmer.tap('Log manually');
    await swimmer.button('Next').waitFor();
    await page.keyboard.type('2\n4\n1:40\n18\n20');
    await swimmer.tap('Add lap', /^Row 2 time/);
    await page.keyboard.type('1:509');
    await page.keyboard.press('Backspace');
    await expect(swimmer.text('5:10 moving · 1:43 /100 m')).toBeVisible();
    await swimmer.save();
    await expect(swimmer.button('Lap 3, 100 free, 1:50.0, rest 0:20')).toBeVisible();
});

test('a mistake is named beside its row, and nothing typed is lost, even across a restart', async ({
    swimmer,
    page,
}) => {
    await swimmer.tap('Log manually');
    await swimmer.keyRows(['4', '4', '', '180']);
    await swimmer.tap('Save workout');
    await expect(page.getByRole('alert')).toHaveText(
        'A lap needs a time above 0. Stroke count must be between 0 and 100 per length.',
    );

    await swimmer.tap('Back', 'Log manually');
    await expect(swimmer.text('Your unsaved draft')).toBeVisible();
    await page.reload();
    await swimmer.tap('Log manually', /^Row 1 time/, ...'140', 'Next', ...'18');
    await swimmer.save();
    await swimmer.tap('Back', 'Log manually');
    await expect(swimmer.button('Row 1 lengths: –')).toBeVisible();
});

test('the date, the pool and the stroke can be chosen, but not a date in the future', async ({ swimmer }) => {
    await swimmer.tap('Log manually');
    await swimmer.keyRows(['2', '3', '150']);
    await swimmer.tap(/^Date: /);
    await swimmer.field('Date and time').fill('2099-01-01T07:00');
    await expect(swimmer.text('The date cannot be in the future.')).toBeVisible();
    await swimmer.field('Date and time').fill('2026-03-14T07:30');
    await swimmer.tap('Done', /^Pool: /);
    await swimmer.choose(/^Custom/);
    await swimmer.tap(...'33', 'Decimal point', ...'33', 'Done', /^Row 1 stroke:/);
    await swimmer.choose('Back');
    await swimmer.save();
    await expect(swimmer.text('Sat 14 Mar 2026, 07:30')).toBeVisible();
    await expect(swimmer.button(/^Lap 2, 100 back/)).toBeVisible();
});

test('editing an imported swim keeps the timed lengths of the laps it leaves alone', async ({ swimmer }) => {
    await swimmer.preview(SAMPLE_FIT);
    await swimmer.save();
    await swimmer.tap('Edit', /^Row 1 lengths/, ...'16');
    await swimmer.save();
    await expect(swimmer.tile('Distance')).toContainText('2,000 m');
    await swimmer.tap(/^Lap 6,/);
    await expect(swimmer.button(/^Length \d/)).toHaveCount(4);
});

test('one Undo brings back two workouts that were deleted in a row', async ({ swimmer }) => {
    await swimmer.preview(SAMPLE_FIT, SAMPLE_CSV);
    await swimmer.tap('Save 2 workouts', /Watch file$/, 'Delete', /CSV file$/, 'Delete', 'Undo');
    await expect(swimmer.workoutRows()).toHaveCount(2);
});

test('a swipe deletes a workout without opening it, and Undo brings it back', async ({ swimmer, page }) => {
    await swimmer.logSwim(FOUR_HUNDREDS);
    await swimmer.backToTab('Workouts');
    await swimmer.workoutRows().hover({ position: { x: 300, y: 30 } });
    const { y } = await swimmer.workoutRows().boundingBox();
    await page.mouse.down();
    await page.mouse.move(80, y + 30, { steps: 12 });
    await page.mouse.up();
    await expect(swimmer.text('No workouts yet')).toBeVisible();

    await swimmer.tap('Undo', /^Swim Score 72/);
    await expect(swimmer.tile('Distance')).toContainText('400 m');
});
