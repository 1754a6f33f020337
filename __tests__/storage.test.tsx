import { generateSwims } from '../dev/samples/generateSwims';
import { csvOf } from '../dev/samples/swimFiles';
import { addSwims } from '../src/services/database/logChanges';
import { withEndRuined } from '../test/damage';
import { disk, ownUri } from '../test/phone/files';
import { databases } from '../test/phone/sqlite';
import {
    installLog,
    launch,
    LOG_FILE,
    press,
    SAMPLE_FIT,
    sees,
    tap,
    type,
    willPick,
} from '../test/phone/swimmer';
import { NOW } from '../test/sqlite';
import { day } from '../test/swims';

let logs;
beforeEach(() => {
    logs = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockImplementation());
    willPick('sample.fit', SAMPLE_FIT);
});
afterEach(() => logs.forEach((log) => log.mockRestore()));

test('mounting the app again, as a change of font size does, opens the database no second time', async () => {
    await installLog();
    const app = launch();
    await sees('No workouts yet');
    app.remount();
    await sees('No workouts yet');
    databases.collectOldHandles();
    await tap('Import', 'Choose files', 'Save workout');
    await sees('Briefing');
});

test('a database that will not open is explained, and can be tried again', async () => {
    await installLog();
    disk.isLocked = true;
    launch();
    await sees(/Nothing has been deleted/);
    disk.isLocked = false;
    await tap('Try again');
    await sees('No workouts yet');
});

test('a database from a newer version is explained at each try, and can still be deleted', async () => {
    await installLog((sql) => sql.execAsync('PRAGMA user_version = 99'));
    launch();
    await tap('Try again');
    databases.collectOldHandles();
    await tap('Try again');
    await sees(/saved by a newer version/);

    await tap('Delete all data');
    await type('Type DELETE to confirm', 'DELETE');
    await tap('Delete everything');
    await sees('Where do you usually swim?');
});

test('full storage is named, and the same save works once there is room', async () => {
    await installLog();
    launch();
    willPick(
        'swims.csv',
        Buffer.from(csvOf(generateSwims({ count: 20, days: 40, endAt: day(300), seed: 1 }))),
    );
    await tap('Import', 'Choose files');
    databases.setFull(true);
    await tap('Save 20 workouts');
    await sees(/^Storage is full, so nothing was changed/);

    databases.setFull(false);
    await tap('Save 20 workouts');
    await sees('20 workouts imported');
});

test('a save that meets damage waits while the swimmer is told, and then goes through', async () => {
    // The lengths that were stored last are of old swims, which no screen reads on the way.
    await installLog(async (sql) => {
        for (const endAt of [day(300), day(100)])
            await addSwims(sql, generateSwims({ count: 10, days: 20, endAt, seed: 1 }), NOW);
    });
    const damaged = await withEndRuined(disk.files.get(LOG_FILE), 'lengths');
    disk.files.set(LOG_FILE, damaged);
    launch();
    await tap('Import', 'Choose files');
    await press('Save workout');
    await sees('20 swims saved');
    await sees('The lengths of some laps');

    await tap('Save a copy of the damaged file');
    await sees('Saved as lanenote-damaged.db');
    expect(Buffer.compare(disk.files.get(ownUri('lanenote-damaged.db')), damaged)).toBe(0);
    await tap('Continue with the new log');
    await sees('Briefing');
});
