import { csvFile, expect, test } from './support/fixtures';

/** The planner takes its seed from the clock, so a test reads the plan that it was given. */
const lines = (swimmer) => swimmer.page.getByRole('heading', { level: 3 }).allInnerTexts();

async function openPlanner(swimmer, onboarding = { pace: '140' }) {
    await swimmer.onboard(onboarding);
    await swimmer.openTab('Insights');
    await swimmer.tap('Plan a workout');
}

/** A briefing's next step after an even 8 × 100, made into the next workout. Gives its repeats and their target. */
async function planNextStep(swimmer) {
    await swimmer.onboard({ pace: '140' });
    await swimmer.logSwim(['8', '4', '144', '', '20'], ['1', '4', '135']);
    await swimmer.tap('Plan this workout');
    const block = await swimmer.page.getByRole('group', { name: 'Main set' }).innerText();
    const [, reps, distance, minutes, seconds] = /^(\d+)\s×\s(\d+)[^]*From your briefing[^]*Hold (\d):(\d\d)/
        .exec(block)
        .map(Number);
    await swimmer.tap('Save workout');
    return { reps, lengths: distance / 25, targetSec: minutes * 60 + seconds };
}

test.describe('plans', { tag: '@plans' }, () => {
    test('one block is swapped, and the others and the total stay', async ({ swimmer }) => {
        await openPlanner(swimmer);
        await expect(swimmer.text(/^2,000\sm · \d+\smin swimming/)).toBeVisible();
        const before = await lines(swimmer);
        await swimmer
            .button(/^Swap /)
            .first()
            .click();
        await expect
            .poll(async () => (await lines(swimmer)).filter((line, index) => line !== before[index]))
            .toHaveLength(1);

        await swimmer.tap('Save workout');
        await expect(swimmer.text('Endurance, 2,000 m')).toBeVisible();
    });

    test('a time target is swimming time until the rests are fitted in, which is remembered', async ({
        swimmer,
        page,
    }) => {
        await openPlanner(swimmer, { pace: '' });
        await swimmer.choose('Speed');
        await swimmer.choose('Time');
        await expect(swimmer.text('assumes 2:00 /100 m')).toBeVisible();
        await expect(swimmer.choice('45 min swimming')).toBeChecked();
        await expect(swimmer.text(/^1,950\sm · /)).toBeVisible();
        await swimmer.choose('45 min with rests');
        await expect(swimmer.text(/swimming · (3\d|4[0-5])\smin with rests/)).toBeVisible();

        await page.reload();
        await swimmer.openTab('Insights');
        await swimmer.tap('Plan a workout');
        await swimmer.choose('Time');
        await expect(swimmer.choice('45 min with rests')).toBeChecked();
        await swimmer.choose('45 min swimming');
        await swimmer.tap(/^Target time: \d/, ...'120', 'Done');
        await expect(swimmer.text('A plan is at most 5,000 m')).toBeVisible();
    });

    test('the poolside view keeps its place across a restart, and leads to a log of what was done', async ({
        swimmer,
        page,
    }) => {
        await openPlanner(swimmer);
        await swimmer.tap('Save workout', 'Swim it now');
        await swimmer.button('Set done').dblclick();
        await expect(swimmer.button(/^Done: /)).toHaveCount(1);
        await swimmer.tap('Set done');
        await expect(swimmer.text('300 / 2,000')).toBeVisible();

        await page.reload();
        await swimmer.tap(/^Workout under way/);
        await expect(swimmer.button(/^Done: /)).toHaveCount(2);
        await swimmer.tap('Finish here', 'Log this swim', ...'900');
        await swimmer.save();
        await expect(swimmer.text(/none of the \w+ repeats in the planned main set/)).toBeVisible();
        await expect(swimmer.text('New record')).toHaveCount(0);
        await swimmer.backToTab('Insights');
        await expect(swimmer.text('Done: Endurance, 2,000 m')).toBeVisible();
    });

    test('an imported swim is compared with its plan, which is then done, with a way back', async ({
        swimmer,
    }) => {
        const { reps, lengths, targetSec } = await planNextStep(swimmer);
        const today = new Date().toISOString().slice(0, 10);
        const laps = [[16, 520], ...Array(reps).fill([lengths, targetSec - 4])];
        await swimmer.openTab('Home');
        await swimmer.preview(
            csvFile(
                'date,lap,stroke,lengths,time_sec,rest_sec',
                ...laps.map((lap, index) => `${today},${index + 1},free,${lap},20`),
            ),
        );
        await swimmer.save();
        await expect(swimmer.button('Plan: 4 s under target')).toBeVisible();

        await swimmer.backToTab('Insights');
        await swimmer.tap('See how it went', 'It wasn’t');
        await expect(swimmer.button(/^Plan: /)).toHaveCount(0);
        await swimmer.tap('Back');
        await expect(swimmer.text('From your briefing')).toBeVisible();
    });

    test('saving another plan asks first when times were typed for the last one', async ({ swimmer }) => {
        await openPlanner(swimmer);
        await swimmer.tap(
            'Save workout',
            'Plan another',
            'Back',
            'Log this workout',
            /^Row 1 time/,
            ...'400',
            'Back',
            'Plan another',
        );
        await swimmer.choose('Speed');
        await swimmer.tap('Save workout');
        await expect(swimmer.text('with the times that you have typed for it')).toBeVisible();
        await swimmer.tap('Yes, replace it');
        await expect(swimmer.text('Speed, 2,000 m')).toBeVisible();
    });

    test('a plan that was swum quicker than its send-offs is logged with its own total', async ({
        swimmer,
        page,
    }) => {
        await page.clock.setFixedTime(new Date(Date.UTC(2027, 0, 8, 12)));
        await swimmer.onboard({ pace: '200' });
        await swimmer.openTab('Insights');
        await swimmer.tap(
            'Plan a workout',
            'Save workout',
            'Log this workout',
            ...'2500',
            'Save workout',
            'Drop the send-offs',
        );
        await swimmer.save();
        await swimmer.backToTab('Workouts');
        await expect(swimmer.workoutRows()).toContainText('2,000 m · 25:00');
    });
});
