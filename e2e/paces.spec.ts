import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { fitMessagesOf } from '../dev/samples/swimFiles';
import { writeFit } from '../dev/samples/writeFit';
import { swimOf, timedLap, times } from '../test/swims';
import { csvFile, expect, test } from './support/fixtures';

const HEADER = 'date,lap,stroke,lengths,time_sec,rest_sec,pool_length,unit';

/** A swim's rows. Each lap is its lengths, its time and its rest. */
const rowsOf = (daysAgo, laps) =>
    laps.map(
        (lap, index) => `${format(subDays(Date.now(), daysAgo), 'yyyy-MM-dd')},${index + 1},free,${lap},25,m`,
    );

const EASY_400_THEN_100S = ['16,444,60', ...times(12, '4,97,20')];

async function saveSwim(swimmer, daysAgo, laps) {
    await swimmer.preview(csvFile(HEADER, ...rowsOf(daysAgo, laps)));
    await swimmer.save();
}

test.describe('@paces', () => {
    test.beforeEach(({ swimmer }) => swimmer.onboard());

    test('a pace that a warm-up set is provisional, and one tap takes the main set’s', async ({
        swimmer,
    }) => {
        await saveSwim(swimmer, 2, EASY_400_THEN_100S);
        await expect(swimmer.text('1:51 looks too slow for you')).toBeVisible();
        await expect(swimmer.picture(/^Time in zones.*Z5 72%/)).toBeVisible();

        await swimmer.tap('Use 1:40 as my pace');
        await expect(swimmer.picture(/^Time in zones.*Z2 28%.*Z4 72%/)).toBeVisible();
        await expect(swimmer.button('About Provisional pace')).toBeHidden();

        await swimmer.tap('Undo');
        await expect(swimmer.picture(/^Time in zones.*Z5 72%/)).toBeVisible();
        await swimmer.backToTab('Progress');
        await expect(swimmer.text('Provisional zones')).toBeVisible();
        await swimmer.tap('Use 1:40 as my pace');
        await expect(swimmer.text('set by you')).toBeVisible();
    });

    test('a 400 and 200 test offers its pace', async ({ swimmer }) => {
        await saveSwim(swimmer, 1, ['12,370,90', '16,380,180', '4,130,120', '8,180,60', '4,130,']);
        await expect(swimmer.text('Your 400 in 6:20 and 200 in 3:00 give 1:40 per 100 m.')).toBeVisible();
        await swimmer.tap('Use 1:40 as my pace');
        await expect(swimmer.button('Use 1:40 as my pace')).toBeHidden();
        await swimmer.backToTab('Settings');
        await expect(swimmer.button(/^Reference pace.*1:40/)).toBeVisible();
    });

    test('a typed pace holds from today, or for all swims', async ({ swimmer }) => {
        await saveSwim(swimmer, 3, ['8,200,']);
        for (const [reach, zones] of [
            ['From today', /Z3 100%/],
            ['All swims', /Z1 100%/],
        ]) {
            await swimmer.backToTab('Settings');
            await swimmer.tap(/^Reference pace/);
            await swimmer.choose('Typed');
            await swimmer.field('Pace per 100 m').fill('120');
            await swimmer.choose(reach);
            await swimmer.tap('Save pace');
            await swimmer.openTab('Workouts');
            await swimmer.workoutRows().first().click();
            await expect(swimmer.picture(zones)).toBeVisible();
        }
    });

    test('a lap far beyond the swimmer’s best is a record only once they say that it is right', async ({
        swimmer,
    }) => {
        const usual = times(4, '4,100,20');
        await swimmer.preview(
            csvFile(HEADER, ...times(20, usual).flatMap((laps, index) => rowsOf(60 - index * 2, laps))),
        );
        await swimmer.tap('Save 20 workouts');
        await swimmer.openTab('Home');
        await saveSwim(swimmer, 1, [...usual, '4,90,']);
        await expect(swimmer.text('This beats your best by 10%')).toBeVisible();
        await swimmer.backToTab('Progress');
        await expect(swimmer.button(/100.*1:40\.0/)).toBeVisible();

        await swimmer.openTab('Workouts');
        await swimmer.workoutRows().filter({ hasText: '500' }).click();
        await swimmer.tap('It’s right');
        await expect(swimmer.text('This beats your best')).toBeHidden();
        await swimmer.backToTab('Progress');
        await expect(swimmer.button(/100.*1:30\.0/)).toBeVisible();
    });

    test('a phantom length at the wall is made a rest in the preview', async ({ swimmer }) => {
        const laps = [
            timedLap(times(8, 28)),
            timedLap([...times(8, 28), { timeSec: 18, strokeCount: 2 }]),
            timedLap(times(8, 28)),
        ];
        await swimmer.preview({ name: 'swim.fit', content: writeFit(fitMessagesOf(swimOf(laps))) });
        await swimmer.tap('Make it a rest');
        await swimmer.save();
        await expect(swimmer.tile('Distance')).toContainText('600');
        await expect(swimmer.text('Check this swim')).toBeHidden();
    });
});
