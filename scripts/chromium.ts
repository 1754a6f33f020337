/** Finds the Chromium that browser tests, benchmarks and pictures are made in. */
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export function chromiumPath(): string {
    const folders: string[] = process.env.PATH?.split(delimiter) ?? [];
    const path =
        process.env.CHROMIUM ??
        NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
    if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its executable.');
    return path;
}
