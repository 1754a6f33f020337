import { AxeBuilder } from '@axe-core/playwright';
import { csvFile, expect, SAMPLE_FIT, test } from './support/fixtures';

/** A main set of free, as lengths and seconds, between a slow warm-up and cool-down. */
const swimOn = (date, ...main) =>
    csvFile(
        'date,lap,stroke,lengths,time_sec',
        ...[[14, 440], ...main, [6, 200, 'back']].map(([lengths, sec, stroke = 'free'], lap) =>
            [date, lap + 1, stroke, lengths, sec].join(),
        ),
    );

const ladders = (date, ...threeHundreds) =>
    swimOn(
        date,
        ...threeHundreds.flatMap((sec) => [
            [4, 93],
            [8, 188],
            [12, sec],
        ]),
    );

async function saveEach(swimmer, ...files) {
    await swimmer.onboard();
    for (const [index, file] of files.entries()) {
        if (index > 0) await swimmer.backToTab('Home');
        await swimmer.preview(file);
        await swimmer.save();
    }
}

test('a briefing tells the main set, how it went and how it went last time @briefing', async ({
    swimmer,
}) => {
    await saveEach(swimmer, ladders('2026-03-02', 294, 295, 296), ladders('2026-03-09', 288, 283, 278));
    await expect(swimmer.text('Three 300s, each one quicker')).toBeVisible();
    await expect(swimmer.text(/^The main set was/)).toContainText(
        'The main set was 3 × (100, 200, 300) free, averaging 1:34 per 100. You took the 300s down every time: 4:48, 4:43 and 4:38. ' +
            'The 200s took 3:08 each, and the 100s took 1:33 each. Your average was 2 s per 100 quicker than the same set on 2 March.',
    );
});

test('a chip opens the laps that it stands on @briefing', async ({ swimmer, page }) => {
    await saveEach(swimmer, ladders('2026-03-09', 288, 283, 278));
    await swimmer.tap('300s descended');
    const sheet = page.getByRole('dialog');
    await expect(sheet).toContainText(/Lap\s44:48\.0Lap\s74:43\.0Lap\s104:38\.0/);
    await expect(sheet).toContainText('Average4:43.0');
    await swimmer.settle();
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
});

test('the next step goes to the planner with its set and its time @briefing', async ({ swimmer }) => {
    await saveEach(swimmer, swimOn('2026-03-09', ...[194, 197, 200, 203, 206].map((sec) => [8, sec])));
    await expect(swimmer.text('Swim 5 × 200 free, holding 3:20 in Z3.')).toBeVisible();
    await swimmer.tap('Plan this workout');
    await swimmer.button('Regenerate').waitFor();
    await expect(swimmer.text(/^5\s×\s200\sfree/)).toBeVisible();
    await expect(swimmer.text(/3:20/).first()).toBeVisible();
});

test('a newcomer’s sample swim is briefed on its main set @briefing', async ({ swimmer }) => {
    await saveEach(swimmer, SAMPLE_FIT);
    const paragraph = swimmer.text(/^The main set was/);
    await expect(paragraph).toContainText('3 × (200, 100, 2 × 50) free');
    await expect(paragraph).not.toContainText(/warm-up|cool-down|2,025/);
});
