import { gunzipSync, gzipSync } from 'node:zlib';
import { afterStatement, withEndRuined } from '../test/damage';
import { chooseBackup, downloadOf, openBackupScreen } from './support/backups';
import { expect, FOUR_HUNDREDS, historyFile, SAMPLE_FIT, test } from './support/fixtures';
import { changeLogFile, fillStorage } from './support/storage';
import { Swimmer } from './support/swimmer';

async function backUp(swimmer) {
    await openBackupScreen(swimmer);
    const file = await downloadOf(swimmer, () => swimmer.tap('Back up now'));
    await expect(swimmer.text(/^Today, /)).toBeVisible();
    await swimmer.tap('Back');
    return file;
}

async function deleteAllData(swimmer) {
    await swimmer.openTab('Settings');
    await swimmer.tap('Delete all data');
    await swimmer.field('Type DELETE to confirm').fill('DELETE');
    await swimmer.tap('Delete everything');
    await expect(swimmer.text('Where do you usually swim?')).toBeVisible();
}

async function importHistory(swimmer, count) {
    await swimmer.preview(historyFile(count));
    await swimmer.tap(/^Save [\d,]+\sworkouts/);
    await swimmer.text('workouts imported').waitFor();
    await swimmer.openTab('Home');
}

/** A watch's swim with its miscount fixed, and a typed one. */
async function addTwoSwims(swimmer) {
    await swimmer.preview(SAMPLE_FIT);
    await swimmer.tap('Join them');
    await swimmer.save();
    await swimmer.tap('Back');
    await swimmer.logSwim(FOUR_HUNDREDS);
    await swimmer.tap('Back');
}

async function workoutList(swimmer, count) {
    await swimmer.openTab('Workouts');
    await expect(swimmer.workoutRows()).toHaveCount(count);
    await swimmer.settle();
    return swimmer.workoutRows().allTextContents();
}

test.describe('Backup', { tag: '@backup' }, () => {
    test.beforeEach(({ swimmer }) => swimmer.onboard());

    test('after deleting all data, a backup restores the same log from onboarding', async ({
        swimmer,
        page,
    }) => {
        await addTwoSwims(swimmer);
        const before = await workoutList(swimmer, 2);
        const backup = await backUp(swimmer);
        expect(backup.name).toMatch(/^backup-[\d-]{10}\.lanenote$/);
        await deleteAllData(swimmer);

        await swimmer.tap('Restore a backup');
        await chooseBackup(swimmer, backup);
        await expect(swimmer.text('2,400 m')).toBeVisible();
        await swimmer.tap('Restore');
        await expect(swimmer.text('2 swims restored')).toBeInViewport();
        await page.reload();
        expect(await workoutList(swimmer, 2)).toEqual(before);
        await swimmer.openTab('Settings');
        await expect(swimmer.text('Last backup: Today')).toBeVisible();
    });

    test('picked in Import, a backup adds what is missing and replaces only what is chosen', async ({
        swimmer,
    }) => {
        await addTwoSwims(swimmer);
        const backup = await backUp(swimmer);
        await swimmer.choose('Yards');
        await swimmer.openTab('Home');
        await swimmer.tap(/^Last swim/, 'Delete');

        await swimmer.preview(backup);
        await expect(swimmer.text('1 other swim on this phone stays')).toBeVisible();
        await expect(swimmer.choice('Keep')).toBeChecked();
        await swimmer.tap('Restore');
        await expect(swimmer.text('1 swim restored')).toBeInViewport();

        await swimmer.preview({ ...backup, name: 'renamed' });
        await expect(swimmer.text(/Here: .*yards/)).toBeVisible();
        await expect(swimmer.button('Done')).toBeVisible();
        await swimmer.choose('Replace');
        await swimmer.tap('Restore and replace');

        await swimmer.preview(backup);
        await expect(swimmer.text('Nothing to restore')).toBeVisible();
    });

    test('a damaged or newer backup, or another file, is refused in plain words', async ({ swimmer }) => {
        await importHistory(swimmer, 3);
        const { name, content } = await backUp(swimmer);
        await deleteAllData(swimmer);
        await swimmer.tap('Restore a backup');

        await chooseBackup(swimmer, { name, content: content.subarray(0, -20) });
        await expect(swimmer.text('damaged or cut short')).toBeVisible();
        await chooseBackup(swimmer, {
            name,
            content: gzipSync(String(gunzipSync(content)).replace('"version":1', '"version":2')),
        });
        await expect(swimmer.text('made by a newer version')).toBeVisible();
        await chooseBackup(swimmer, SAMPLE_FIT);
        await expect(swimmer.text('isn’t a Lanenote backup')).toBeVisible();
        await swimmer.tap('Back');
        await swimmer.onboard();
    });

    test('exported laps import again to the same swims', async ({ swimmer }) => {
        await importHistory(swimmer, 3);
        const before = await workoutList(swimmer, 3);
        await openBackupScreen(swimmer);
        const sheet = await downloadOf(swimmer, () => swimmer.tap(/^Export all laps/));
        await swimmer.tap('Back');
        await deleteAllData(swimmer);

        await swimmer.onboard({ pool: '50 m' });
        await swimmer.preview(sheet);
        await swimmer.tap('Save 3 workouts');
        expect(await workoutList(swimmer, 3)).toEqual(before);
    });

    test('Home mentions a backup once ten typed swims are in none', async ({ swimmer, page }) => {
        await importHistory(swimmer, 9);
        await changeLogFile(page, (bytes) => afterStatement(bytes, "UPDATE workouts SET source = 'manual'"));
        await swimmer.button(/^Last swim/).waitFor();
        await expect(swimmer.text('aren’t backed up')).toHaveCount(0);
        await swimmer.logSwim(FOUR_HUNDREDS);
        await swimmer.tap('Back', /^10\sswims that you typed/);
        await downloadOf(swimmer, () => swimmer.tap('Back up now'));
        await swimmer.tap('Back');
        await swimmer.button(/^Last swim/).waitFor();
        await expect(swimmer.text('aren’t backed up')).toHaveCount(0);
    });

    test('a damaged cache is rebuilt without a question, and saving works', async ({ swimmer, page }) => {
        await importHistory(swimmer, 3);
        const before = await workoutList(swimmer, 3);
        await changeLogFile(page, (bytes) => withEndRuined(bytes, 'bests'));
        await swimmer.logSwim(FOUR_HUNDREDS);
        await page.reload();
        expect((await workoutList(swimmer, 4)).slice(1)).toEqual(before);
    });

    test('a cut-off database is explained and kept until the swimmer agrees, and a backup fills the gap', async ({
        swimmer,
        page,
    }) => {
        await importHistory(swimmer, 200);
        const backup = await backUp(swimmer);
        await changeLogFile(page, (bytes) => bytes.slice(0, bytes.length * 0.7));
        await expect(swimmer.text('Your log’s file is damaged')).toBeVisible();
        await page.reload();
        const saved = parseInt(await swimmer.text(/swims\ssaved/).textContent(), 10);
        expect(saved).toBeGreaterThan(100);

        await swimmer.tap('Continue with the new log');
        await swimmer.preview(backup);
        await swimmer.tap('Restore');
        await expect(swimmer.text(`${200 - saved} swims restored`)).toBeInViewport();
    });

    test('full storage is named and changes nothing, and backing up and deleting still work', async ({
        swimmer,
        page,
    }) => {
        await addTwoSwims(swimmer);
        const freeSomeSpace = await fillStorage(page);
        await swimmer.preview(historyFile(600));
        await swimmer.tap(/^Save [\d,]+\sworkouts/);
        await expect(swimmer.text('Storage is full')).toBeInViewport();
        await swimmer.tap('Back', 'Discard', 'Back');
        await workoutList(swimmer, 2);

        await openBackupScreen(swimmer);
        const { content } = await downloadOf(swimmer, () => swimmer.tap('Back up now'));
        expect(String(gunzipSync(content))).toContain('"swims":2');
        await swimmer.tap('Back');
        await deleteAllData(swimmer);
        await freeSomeSpace();
        await swimmer.onboard();
    });
});

test.describe('"Open with Lanenote"', { tag: '@import' }, () => {
    test.use({ entry: 'dev' });

    test('a file waits through onboarding, and then gets the usual preview', async ({ swimmer, page }) => {
        await swimmer.button('Continue').waitFor();
        await page.evaluate((bytes) => {
            const dataTransfer = new DataTransfer();
            dataTransfer.items.add(new File([bytes], 'sample.fit'));
            dispatchEvent(new DragEvent('drop', { dataTransfer }));
        }, new Uint8Array(SAMPLE_FIT.content));
        await expect(swimmer.text('Your file opens after')).toBeVisible();
        await swimmer.tap('Continue', 'Get started', 'Join them');
        await swimmer.save();
        await expect(swimmer.text('2,000 m').first()).toBeVisible();
    });
});

// Only storage on disk fails a write with an exception, which leaves SQLite's COMMIT half done.
test(
    'a save that ran out of room is never finished by a later one',
    { tag: '@backup' },
    async ({ playwright, launchOptions, viewport }, testInfo) => {
        const context = await playwright.chromium.launchPersistentContext(testInfo.outputPath('profile'), {
            ...launchOptions,
            viewport,
        });
        const swimmer = new Swimmer(await context.newPage());
        const failToImport = async (count) => {
            const freeSomeSpace = await fillStorage(swimmer.page);
            await swimmer.preview(historyFile(count));
            await swimmer.tap(/^Save [\d,]+\sworkouts/);
            await expect(swimmer.text('Storage is full, so nothing was changed')).toBeInViewport();
            await swimmer.tap('Back', 'Discard', 'Back');
            return freeSomeSpace;
        };
        await swimmer.page.goto(process.env.APP_URL);
        await swimmer.onboard();
        await (
            await failToImport(500)
        )();
        await swimmer.logSwim(FOUR_HUNDREDS);
        await swimmer.page.reload();
        await workoutList(swimmer, 1);

        await swimmer.openTab('Home');
        await failToImport(500);
        await deleteAllData(swimmer);
        await context.close();
    },
);
