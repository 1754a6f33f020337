import { cannedActivities } from '../dev/strava/cannedActivities';
import { TEST_CLIENT_IDS, TEST_SECRET } from '../dev/strava/testLogins';
import { csvFile, expect, test } from './support/fixtures';

test.use({ entry: 'dev' });

async function connect(swimmer, clientId = TEST_CLIENT_IDS.working, secret = TEST_SECRET) {
    await swimmer.field('Client ID').fill(clientId);
    await swimmer.field('Client secret').fill(secret);
    await swimmer.tap('Connect');
}

async function syncs(swimmer, message) {
    await swimmer.tap('Sync now');
    await expect(swimmer.text(message)).toBeInViewport();
}

async function hasWorkouts(swimmer, count) {
    await swimmer.backToTab('Workouts');
    await expect(swimmer.workoutRows()).toHaveCount(count);
}

test.describe('Strava', { tag: '@strava' }, () => {
    test.beforeEach(async ({ swimmer }) => {
        await swimmer.onboard();
        await swimmer.openTab('Settings');
        await swimmer.tap(/^Strava/);
    });

    test('connecting refuses a wrong secret, and lasts across a restart', async ({ swimmer, page }) => {
        await expect(swimmer.text('This needs a paid Strava subscription')).toBeVisible();
        await connect(swimmer, TEST_CLIENT_IDS.working, 'typo');
        await expect(swimmer.text('didn’t accept that client ID and secret')).toBeInViewport();
        await connect(swimmer);
        await expect(swimmer.text('Not synced yet')).toBeVisible();
        await page.reload();
        await swimmer.openTab('Settings');
        await swimmer.tap(/^Strava.*Connected/);
        await syncs(swimmer, '3 new swims');
    });

    test('a sync reports what it did, and a synced swim links back', async ({ swimmer }) => {
        await connect(swimmer);
        await syncs(swimmer, '3 new swims, 1 open water skipped');
        await expect(swimmer.text('Last sync: Today')).toBeVisible();
        await syncs(swimmer, 'No new swims');
        await hasWorkouts(swimmer, 3);
        await swimmer.tap(/1,200 yd.*Strava$/);
        await expect(swimmer.button('View on Strava')).toBeVisible();
    });

    test(
        '11. offline, a sync says so and changes nothing',
        { tag: '@acceptance' },
        async ({ swimmer, context }) => {
            await connect(swimmer);
            await syncs(swimmer, '3 new swims');
            await context.setOffline(true);
            await syncs(swimmer, 'No connection, try later');
            await hasWorkouts(swimmer, 3);
        },
    );

    test('a rate limit says when to resume, and the next sync carries on', async ({ swimmer }) => {
        await connect(swimmer, TEST_CLIENT_IDS.rateLimited);
        await syncs(swimmer, /Sync again after \d\d:\d\d/);
        await expect(swimmer.text('Not synced yet')).toBeVisible();
        await syncs(swimmer, '2 new swims');
        await hasWorkouts(swimmer, 3);
    });

    test('a rejected refresh disconnects, and keeps the client ID and secret until asked', async ({
        swimmer,
        page,
    }) => {
        await connect(swimmer, TEST_CLIENT_IDS.revoked);
        await syncs(swimmer, 'Strava has ended the connection');
        await expect(swimmer.button('Remove Strava workouts')).toHaveCount(0);
        await swimmer.tap('Connect again');
        await syncs(swimmer, 'Strava has ended the connection');
        await swimmer.tap('Forget my ID and secret', 'Yes, forget them');
        await expect(swimmer.field('Client ID')).toBeVisible();
        expect(await page.evaluate(() => sessionStorage.length)).toBe(0);
    });

    test('a sync goes on while the rest of the app is used', async ({ swimmer }) => {
        await connect(swimmer, TEST_CLIENT_IDS.slow);
        await syncs(swimmer, 'You can use the rest of the app meanwhile.');
        await swimmer.backToTab('Insights');
        await swimmer.tap('Plan a workout', 'Save workout');
        await expect(swimmer.text('Endurance, 2,000 m')).toBeVisible();
        await expect(swimmer.text('Strava: 3 new swims')).toBeInViewport();
    });

    test('a sync asks about a swim that may be in the log, and Replace leaves one', async ({ swimmer }) => {
        const date = cannedActivities(Date.now()).at(-1).start_date_local.slice(0, 10);
        await swimmer.backToTab('Home');
        await swimmer.preview(csvFile('date,lap,stroke,lengths,time_sec', `${date},1,free,62,2000`));
        await swimmer.save();
        await swimmer.backToTab('Settings');
        await swimmer.tap(/^Strava/);
        await connect(swimmer);
        await syncs(swimmer, '2 new swims, 1 to check');
        await expect(swimmer.text('Possible duplicate')).toBeVisible();
        await swimmer.tap('Replace');
        await expect(swimmer.text('1 swim replaced')).toBeVisible();
        await hasWorkouts(swimmer, 3);
    });

    test('disconnecting keeps the workouts, and offers to remove them', async ({ swimmer, page }) => {
        await connect(swimmer);
        await syncs(swimmer, '3 new swims');
        await swimmer.tap('Disconnect', 'Yes, disconnect');
        await expect(swimmer.text('Disconnected. Your workouts are kept.')).toBeVisible();
        expect(await page.evaluate(() => sessionStorage.length)).toBe(0);
        await hasWorkouts(swimmer, 3);

        await swimmer.openTab('Settings');
        await swimmer.tap(/^Strava/, 'Remove Strava workouts', 'Yes, remove them');
        await expect(swimmer.text('3 workouts from Strava removed')).toBeVisible();
        await hasWorkouts(swimmer, 0);
    });
});
