/** The steps of backing up and restoring, for tests and the benchmark. */
import { readFile } from 'node:fs/promises';
import type { Swimmer } from './swimmer';

export async function openBackupScreen(swimmer: Swimmer): Promise<void> {
    await swimmer.openTab('Settings');
    await swimmer.tap(/^Backup and export/);
}

/** The file that the browser downloads during an action. */
export async function downloadOf({ page }: Swimmer, action: () => Promise<unknown>) {
    const [download] = await Promise.all([page.waitForEvent('download'), action()]);

    return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** On the Restore screen. */
export async function chooseBackup(swimmer: Swimmer, file: { name: string; content: Buffer }): Promise<void> {
    const [chooser] = await Promise.all([
        swimmer.page.waitForEvent('filechooser'),
        swimmer.tap('Choose a backup'),
    ]);
    await chooser.setFiles({ name: file.name, mimeType: 'application/octet-stream', buffer: file.content });
}
