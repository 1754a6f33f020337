import { csvFile, expect, FOUR_HUNDREDS, SAMPLE_CSV, SAMPLE_FIT, test } from './support/fixtures';

const lapsFile = (...laps) =>
    csvFile(
        'date,lap,stroke,lengths,time_sec,rest_sec',
        ...laps.map((figures, index) => `2026-03-16,${index + 1},free,${figures}`),
    );

test.describe('changing a saved swim', { tag: '@logging' }, () => {
    test.beforeEach(({ swimmer }) => swimmer.onboard());

    test('changing an imported lap’s strokes keeps its length times', async ({ swimmer }) => {
        await swimmer.preview(SAMPLE_FIT);
        await swimmer.save();
        await swimmer.tap('Edit', /^Row 6 strokes per length/, ...'14');
        await swimmer.save();
        await swimmer.tap(/^Lap 6,/);
        await expect(swimmer.button(/^Length \d/).filter({ hasText: /14\sstrokes/ })).toHaveCount(8);
    });

    test('a typed count stays per length when the lap is corrected', async ({ swimmer }) => {
        await swimmer.logSwim(['1', '16', '730', '20']);
        await swimmer.tap(/^Lap 1,/, 'Correct this lap', /^Lengths: 16/, ...'12', 'Done', 'Apply');
        await expect(swimmer.tile('Distance')).toContainText('300 m');
        await expect(swimmer.tile('Stroke count')).toContainText('20');
    });

    test('going back to as recorded keeps the preview’s pool, and undoes an edited date', async ({
        swimmer,
        page,
    }) => {
        await swimmer.preview(lapsFile('8,480,30', '6,370,'));
        await swimmer.tap(/^25 m pool/);
        await swimmer.choose(/^50 m/);
        await swimmer.save();
        await swimmer.tap('Edit', /^Date: /);
        await swimmer.field('Date and time').fill('2026-03-10T07:30');
        await swimmer.tap('Done', /^Row 1 lengths/, '7');
        await swimmer.save();
        await expect(swimmer.tile('Distance')).toContainText('650 m');

        await swimmer.tap(/^Back to as recorded/);
        await expect(swimmer.tile('Distance')).toContainText('700 m');
        await expect(page.getByRole('heading', { name: /^Mon 16 Mar( 2026)?$/ })).toBeVisible();
    });

    test('two laps can be joined, and a rest made into lengths', async ({ swimmer }) => {
        await swimmer.preview(lapsFile('3,75,2', '1,24,160', '4,103,'));
        await swimmer.save();
        await swimmer.tap(/^Lap 1,/, 'Correct this lap', /^Join with lap 2/);
        await expect(swimmer.button(/^Lap 1, 100 free, 1:41/)).toBeVisible();
        await swimmer.tap(
            'Correct this lap',
            /^Make the rest into lengths/,
            'Lengths: more',
            'Lengths: more',
            'Add 100 m kick',
        );
        await expect(swimmer.button(/^Lap 2, 100 kick/)).toContainText(/≈\s2:40/);
        await expect(swimmer.tile('Distance')).toContainText('300 m');
    });

    test('kit, or not counting a lap, takes it out of the records without the editor', async ({
        swimmer,
        page,
    }) => {
        await swimmer.logSwim(['1', '4', '125'], ['1', '4', '132'], ['1', '4', '140']);
        for (const [lap, mark] of [
            [/^Lap 1,/, 'Fins'],
            [/^Lap 2,/, 'Don’t count this'],
        ]) {
            await swimmer.tap(lap, 'Correct this lap');
            await page.getByRole('checkbox', { name: mark }).click();
            await swimmer.tap('Apply', lap);
        }
        await swimmer.backToTab('Progress');
        await expect(swimmer.button(/^100 m.*1:40\.0/)).toBeVisible();
    });

    test('a note and an effort are added without the editor, and kept', async ({ swimmer, page }) => {
        await swimmer.logSwim(FOUR_HUNDREDS);
        await swimmer.tap(/^Add a note/);
        await page.getByRole('textbox', { name: 'Note' }).fill('Busy lane, shoulder fine');
        await swimmer.choose('Effort 7');
        await swimmer.tap('Done');
        await swimmer.button(/^Busy lane/).waitFor();
        await page.reload();
        await swimmer.tap(/^Last swim/);
        await expect(swimmer.button('Busy lane, shoulder fine Felt 7 of 10')).toBeVisible();
    });

    test('with the clock set back, an old swim can still be edited', async ({ swimmer, page }) => {
        await swimmer.logSwim(FOUR_HUNDREDS);
        await page.clock.setSystemTime(new Date(2020, 0, 1));
        await swimmer.tap('Edit', /^Row 1 reps/, '6');
        await swimmer.save();
        await expect(swimmer.tile('Distance')).toContainText('600 m');
    });

    test('a swim imported in Berlin keeps its day in London, where its file is still a duplicate', async ({
        swimmer,
        page,
    }) => {
        const browser = await page.context().newCDPSession(page);
        const flyTo = async (timezoneId) => {
            await browser.send('Emulation.setTimezoneOverride', { timezoneId });
            await page.reload();
        };
        await flyTo('Europe/Berlin');
        await swimmer.preview(lapsFile('8,240,30', '6,185,'));
        await swimmer.save();
        await flyTo('Europe/London');
        await swimmer.preview(lapsFile('8,240,30', '6,185,'));
        await swimmer.tap('Skip');
        await swimmer.openTab('Workouts');
        await expect(swimmer.workoutRows()).toHaveText([/Mon\s16\sMar/]);
        await expect(page.getByRole('heading', { name: /^16\D+22\sMar/ })).toBeVisible();
    });

    test('among 100 laps the headings stay in view, and a far row’s problem is brought into it', async ({
        swimmer,
        page,
    }) => {
        await swimmer.preview(lapsFile(...Array.from({ length: 100 }, (_, lap) => `2,${50 + lap / 10},15`)));
        await swimmer.save();
        await swimmer.tap('Edit');
        await swimmer.button(/^Row 3 time/).hover();
        // The list scrolls only as far as it has been drawn.
        await expect(async () => {
            await page.mouse.wheel(0, 600);
            await expect(swimmer.button(/^Row 60 time/)).toBeAttached({ timeout: 300 });
        }).toPass({ intervals: [50] });
        await swimmer.tap(/^Row 60 time/, '1');
        await expect(swimmer.text('Str/len')).toBeInViewport();

        await swimmer.button(/^Row 60 time/).hover();
        await page.mouse.wheel(0, -9000);
        await expect(swimmer.button(/^Row 1 time/)).toBeInViewport();
        await swimmer.tap('Save workout');
        await expect(page.getByRole('alert')).toBeInViewport();
    });

    test('one Undo brings back two workouts that were deleted in a row', async ({ swimmer }) => {
        await swimmer.preview(SAMPLE_FIT, SAMPLE_CSV);
        await swimmer.tap('Save 2 workouts', /Watch file$/, 'Delete', /CSV file$/, 'Delete', 'Undo');
        await expect(swimmer.workoutRows()).toHaveCount(2);
    });

    test('a swipe deletes a workout without opening it, and Undo brings it back', async ({
        swimmer,
        page,
    }) => {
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
});
