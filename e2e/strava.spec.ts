import { TEST_CLIENT_IDS, TEST_SECRET } from '../dev/strava/testLogins';
import { expect, test } from './support/fixtures';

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

    test('a rejected refresh disconnects, and deletes the secrets', async ({ swimmer, page }) => {
        await connect(swimmer, TEST_CLIENT_IDS.revoked);
        await syncs(swimmer, 'Strava has ended the connection');
        await expect(swimmer.button('Connect')).toBeVisible();
        expect(await page.evaluate(() => sessionStorage.length)).toBe(0);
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
