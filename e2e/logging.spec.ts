import { AxeBuilder } from '@axe-core/playwright';
import { csvFile, expect, test } from './support/fixtures';

const SUNDAY = new Date(2026, 2, 15, 9);
const TUESDAY = new Date(2026, 2, 17, 19);

/** Counts the taps that reach the page, up to a saved swim's score. */
async function tapsToScore(swimmer, steps) {
    const taps = await swimmer.page.evaluateHandle(() => {
        const seen = { count: 0 };
        addEventListener('pointerdown', () => seen.count++, true);
        return seen;
    });
    await steps();
    await swimmer.save();
    await expect(swimmer.picture(/^Swim Score \d+/)).toBeVisible();
    return taps.evaluate(({ count }) => count);
}

test.describe('logging a swim', { tag: '@logging' }, () => {
    test.use({ startsAt: SUNDAY });
    test.beforeEach(({ swimmer }) => swimmer.onboard());

    test('1,500 m in 40:00 takes at most 12 taps, and claims no record, zone or moving time', async ({
        swimmer,
    }) => {
        const taps = await tapsToScore(swimmer, async () => {
            await swimmer.tap('Log manually');
            await swimmer.choose('Just the total');
            await swimmer.tap(...'1500', 'Next', ...'4000');
        });
        expect(taps).toBe(12);
        await expect(swimmer.tile('Distance')).toContainText('1,500 m');
        await expect(swimmer.tile('Pace')).toContainText('2:40');
        await expect(swimmer.text(/^(New record|Moving time|Z1)/)).toHaveCount(0);

        await swimmer.tap('Back');
        await swimmer.page.clock.setSystemTime(TUESDAY);
        expect(
            await tapsToScore(swimmer, () => swimmer.tap('Log manually', ...'15', '00', 'Next', ...'40')),
        ).toBe(8);
    });

    test('8 × 100 with strokes and rest takes at most 16 taps, and is there after a restart', async ({
        swimmer,
        page,
    }) => {
        const keys = ['8', 'Next', '4', 'Next', ...'140', 'Next', ...'18', 'Next', ...'20'];
        expect(await tapsToScore(swimmer, () => swimmer.tap('Log manually', ...keys))).toBe(15);
        await expect(swimmer.picture('Swim Score 72')).toBeVisible();
        await expect(swimmer.tile('SWOLF')).toContainText('43');

        await page.reload();
        await expect(swimmer.button(/^Last swim/)).toContainText('800 m');
    });

    test('last week’s session again, with a new total, takes at most 11 taps and none of its times', async ({
        swimmer,
        page,
    }) => {
        await swimmer.logSwim(['1', '16', '730', '20'], ['4', '4', '140', '18', '20']);
        await swimmer.tap('Back');
        await page.clock.setSystemTime(new Date(2026, 2, 22, 9));

        const steps = ['Log manually', 'Start from an earlier swim', /^Sun 15 Mar · 800 m/, ...'1300'];
        expect(await tapsToScore(swimmer, () => swimmer.tap(...steps))).toBe(8);
        await expect(swimmer.button(/^Lap 2, 100 free/)).toContainText(/≈\s1:30/);
        await expect(swimmer.tile('SWOLF')).toContainText('–');
        await expect(swimmer.text('New record')).toHaveCount(0);
    });

    test('the sets on a whiteboard are saved by distance and send-off, with no times', async ({
        swimmer,
    }) => {
        await swimmer.tap('Log manually', '8', 'Next');
        await swimmer.choose('Distance');
        await swimmer.tap('1', '00', 'Next', 'Next', 'Next');
        await swimmer.choose('Send-off');
        await swimmer.tap('2', '00');
        await expect(swimmer.button('Row 1 time: ≈1:42')).toBeVisible();
        await swimmer.save();
        await expect(swimmer.text('8 × 100 free on 2:00').first()).toBeVisible();
        await expect(swimmer.text(/estimate/).first()).toBeVisible();

        await swimmer.tap('Back', 'Log manually');
        await expect(swimmer.button('Row 1 distance: –')).toBeVisible();
    });

    test('a keyboard types a swim, and the row above counts only where it is taken', async ({
        swimmer,
        page,
    }) => {
        await swimmer.tap('Log manually');
        await swimmer.button('Next').waitFor();
        await page.keyboard.type('2\n4\n1:40\n18\n20\n\n');
        await swimmer.tap('Use 4');
        await page.keyboard.type('1:509');
        await page.keyboard.press('Backspace');
        await page.keyboard.type('\n\n');
        await expect(swimmer.text('5:10 moving · 1:43 /100 m')).toBeVisible();
        await swimmer.tap(/^Row 1 stroke:/);
        await swimmer.choose('Back');
        await swimmer.save();
        await expect(swimmer.button('Lap 3, 100 free, 1:50.0')).toBeVisible();
        await expect(swimmer.tile('SWOLF')).toContainText('43');
    });

    test('rows can be split, inserted, moved and removed', async ({ swimmer }) => {
        await swimmer.tap('Log manually');
        await swimmer.keyRows(['3', '4', '']);
        await swimmer.tap(
            'More for row 1',
            /^Split into 3 rows/,
            ...'141',
            'Next',
            ...'142',
            'Next',
            ...'143',
        );
        await swimmer.tap('More for row 3', 'Insert a row above', 'Next', '2', 'Next', ...'55');
        await swimmer.tap('More for row 3', 'Move down', /^Row 1 time/, 'More for row 1', 'Remove it');
        await swimmer.save();
        await expect(swimmer.button(/^Lap \d/)).toHaveText([/1:42/, /1:43/, /55/]);
    });

    test('a mistake is named beside its row, and nothing typed is lost, even across a restart', async ({
        swimmer,
        page,
    }) => {
        await swimmer.tap('Log manually');
        await swimmer.keyRows(['4', '4', '', '180']);
        await swimmer.tap('Save workout');
        await expect(page.getByRole('alert')).toContainText(
            'Stroke count must be between 0 and 100 per length. A lap needs a time above 0.',
        );

        await swimmer.tap('Back', 'Log manually');
        await expect(swimmer.text('Your unsaved draft')).toBeVisible();
        await page.reload();
        await swimmer.tap('Log manually', /^Row 1 time/, ...'140', 'Next', ...'18');
        await swimmer.save();
        await swimmer.tap('Back', 'Log manually');
        await expect(swimmer.button('Row 1 lengths: –')).toBeVisible();
    });

    test('a 200 in 40:00 gets a question, and a total under the laps a message', async ({
        swimmer,
        page,
    }) => {
        await swimmer.tap('Log manually');
        await swimmer.keyRows(['2', '8', '4000', '', '30']);
        await swimmer.tap('Save workout');
        await expect(page.getByRole('heading', { name: '200 m in 40:00?' })).toBeVisible();
        await swimmer.tap('Change it', ...'400', /^Total time/, ...'815', 'Save workout');
        await expect(page.getByRole('alert')).toHaveText(
            'The total can’t be less than the 8:30 of laps and rests.',
        );
        await swimmer.tap('Add them up');
        await swimmer.save();
        await expect(swimmer.tile('Pace')).toContainText('2:00');
    });

    test('a draft begun on Sunday and saved on Tuesday asks for its day', async ({ swimmer, page }) => {
        await swimmer.tap('Log manually');
        await swimmer.keyRows(['4', '4', '140']);
        await swimmer.tap('Back');
        await page.clock.setSystemTime(TUESDAY);
        await swimmer.tap('Log manually', 'Save workout');
        await expect(swimmer.button('Sun 15 Mar')).toBeVisible();
        await swimmer.tap('Today');
        await expect(page.getByRole('heading', { name: /^Tue 17 Mar, 19:0/ })).toBeVisible();
    });

    test('the date, the pool and a note can be given, but not a date in the future', async ({
        swimmer,
        page,
    }) => {
        await swimmer.tap('Log manually');
        await swimmer.keyRows(['20', '3', '150']);
        await swimmer.tap(/^Date: /);
        await swimmer.field('Date and time').fill('2099-01-01T07:00');
        await expect(swimmer.text('The date cannot be in the future.')).toBeVisible();
        await swimmer.field('Date and time').fill('2026-03-14T07:30');
        await swimmer.tap('Done', /^Pool: /);
        await swimmer.choose(/^Custom/);
        await swimmer.tap(...'33', 'Decimal point', '3', 'Done', 'Note');
        await page.getByRole('textbox', { name: 'Note' }).pressSequentially('Lane 4');
        await swimmer.tap('Close');
        await swimmer.save();
        await expect(page.getByRole('heading', { name: 'Sat 14 Mar, 07:30' })).toBeVisible();
        await expect(swimmer.tile('Distance')).toContainText('2,000 m');
        await expect(swimmer.button(/^Lane 4/)).toBeVisible();
    });

    test('a total that a file of that day already holds is a possible duplicate', async ({ swimmer }) => {
        await swimmer.preview(
            csvFile('date,lap,stroke,lengths,time_sec,pool_length', '2026-03-15 07:00,1,free,60,1900,25'),
        );
        await swimmer.save();
        await swimmer.tap('Back', 'Log manually');
        await swimmer.choose('Just the total');
        await swimmer.tap(...'1500', 'Next', ...'4000', 'Save workout', 'Skip');
        await swimmer.openTab('Workouts');
        await expect(swimmer.workoutRows()).toHaveCount(1);
    });

    test('the form and its sheets are accessible', async ({ swimmer, page }) => {
        const check = async () => {
            await swimmer.settle();
            const { violations } = await new AxeBuilder({ page }).analyze();
            const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
            expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
        };
        await swimmer.tap('Log manually', '8', 'Next', '4');
        await check();
        for (const opener of ['More for row 1', /^Row 1 stroke:/, 'Note']) {
            await swimmer.tap(opener);
            await check();
            await swimmer.tap('Close');
        }
        await swimmer.choose('Just the total');
        await check();
    });
});
