/** Does to the browser's storage what a failing or full phone does to its own. */
import { expect } from '@playwright/test';

/** The browser's SQLite keeps a file's name in a header of this size, before the file itself. */
const HEADER_BYTES = 4096;

/** Closes the app, has `change` make new bytes for its database file, and opens the app again. */
export async function changeLogFile(page, change) {
    const app = page.url();
    await page.goto(new URL('metadata.json', app).href);
    const file = await page.evaluateHandle(async () => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
        for await (const handle of folder.values()) {
            if (/^\/lanenote(-dev)?\.db\0/.test(await (await handle.getFile()).slice(0, 32).text()))
                return handle;
        }
    });
    const before = await file.evaluate(
        async (handle, from) => new Uint8Array(await (await handle.getFile()).slice(from).arrayBuffer()),
        HEADER_BYTES,
    );
    const after = new Uint8Array(await change(before));
    // The file stays locked for a moment after the app has gone.
    await expect(() =>
        file.evaluate(
            async (handle, [position, data]) => {
                const stream = await handle.createWritable({ keepExistingData: true });
                await stream.truncate(position);
                await stream.write({ type: 'write', position, data });
                await stream.close();
            },
            [HEADER_BYTES, after],
        ),
    ).toPass({ timeout: 20_000 });
    await page.goto(app);
}

/** Leaves the app no more room than it has taken. Gives the way to free some. */
export async function fillStorage(page) {
    const devTools = await page.context().newCDPSession(page);
    const { origin } = new URL(page.url());
    await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
    return () => devTools.send('Storage.overrideQuotaForOrigin', { origin });
}
