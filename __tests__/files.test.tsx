import { act } from '@testing-library/react-native';
import { addSwims } from '../src/services/database/logChanges';
import { disk, handOver } from '../test/phone/files';
import {
    copiesOfFiles,
    installLog,
    launch,
    openWithLanenote,
    ownFiles,
    SAMPLE_FIT,
    sees,
    seesNo,
    tap,
    type,
    willPick,
} from '../test/phone/swimmer';
import { system } from '../test/phone/system';
import { NOW } from '../test/sqlite';
import { swimOf, typedLap } from '../test/swims';
import { backupOf, fillLog, installApp } from '../test/wholeLog';

const SWIMS = [swimOf([typedLap(8, 240)], { note: 'müde 🏊' })];

async function launchAtBackup() {
    await installLog((sql) => addSwims(sql, SWIMS, NOW));
    launch();
    await tap('Settings', 'Backup and export');
}

describe('picking', () => {
    test('leaves the swimmer’s own file and no copy, not even one from before a kill', async () => {
        await installLog();
        willPick('sample.fit', SAMPLE_FIT);
        handOver('sample.fit', 'Documents/Inbox');
        launch();
        await sees('No workouts yet');
        expect(copiesOfFiles()).toEqual([]);

        await tap('Import', 'Choose files', 'Save workout');
        await sees('Briefing');
        expect([copiesOfFiles(), ownFiles()]).toEqual([[], ['sample.fit']]);
    });

    test('refuses a file over 20 MB, though Android gives its size as 0', async () => {
        await installLog();
        launch();
        willPick('video.fit', new Uint8Array(21 * 1024 * 1024));
        await tap('Import', 'Choose files');
        await sees(/over 20 MB/);
    });
});

describe('"Open with Lanenote"', () => {
    test('from a cold start waits through onboarding, and comes only once', async () => {
        await openWithLanenote('sample.fit', SAMPLE_FIT);
        const app = launch();
        await sees('Your file opens after these two steps');
        await tap('Continue', 'Get started');
        await sees('2,025 m');
        await tap('Save workout');
        await sees('Briefing');
        expect([copiesOfFiles(), ownFiles()]).toEqual([[], ['sample.fit']]);

        app.remount();
        await sees('This week');
        await seesNo('Save workout');
    });

    test('while the app runs leads to the preview, where another kind of link leads nowhere', async () => {
        await installLog();
        launch();
        await tap('Settings');
        await act(async () => system.openLink('lanenote://localhost/strava?code=1'));
        await sees('Delete all data');
        await openWithLanenote('sample.fit', SAMPLE_FIT);
        await sees('2,025 m');
    });

    test('takes a backup straight to Restore, in place of onboarding', async () => {
        const oldPhone = await installApp();
        await oldPhone.database.write((sql) => fillLog(sql, SWIMS));
        await openWithLanenote('1234', await (await backupOf(oldPhone)).bytes());
        launch();
        await sees('In this backup');
        await tap('Restore');
        await sees('2 swims restored');
        await sees('This week');
    });
});

describe('saving', () => {
    test('a backup never overwrites an earlier one, and restores after Delete all data', async () => {
        await launchAtBackup();
        await tap('Back up now', 'Back up now', 'Export all laps');
        await sees(/^Saved and checked lanenote-laps/);
        const [first] = ownFiles();
        expect(ownFiles()).toEqual([
            expect.stringMatching(/^backup-2027-02-0\d\.lanenote$/),
            first.replace('.', '-2.'),
            expect.stringMatching(/\.csv$/),
        ]);

        await tap('Back', 'Delete all data');
        await type('Type DELETE to confirm', 'DELETE');
        willPick(first);
        await tap('Delete everything', 'Restore a backup', 'Choose a backup', 'Restore');
        await sees('1 swim restored');
        await tap('Settings');
        await sees(/^Last backup: Today/);
    });

    test('a closed picker, a full folder and a file that reads back wrong each leave no backup', async () => {
        await launchAtBackup();
        disk.cancelsFolderPicker = true;
        await tap('Back up now');
        await seesNo(/saved/i);

        disk.cancelsFolderPicker = false;
        disk.onWrite = () => {
            throw disk.fullError();
        };
        await tap('Back up now');
        await sees(/^Storage is full there/);

        disk.onWrite = (bytes) => bytes.slice(0, -1);
        await tap('Back up now');
        await sees(/didn’t keep the file whole/);
        await sees('None yet');
        expect(ownFiles()).toEqual([]);
    });
});
