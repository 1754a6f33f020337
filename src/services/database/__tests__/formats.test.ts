import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileOf } from '../../../../test/files';
import { times } from '../../../../test/swims';
import { backupOf, contentsOf, installApp } from '../../../../test/wholeLog';
import { BACKUP_VERSION } from '../../backup/backupFile';
import { previewRestore, restore } from '../../backup/restore';
import { MIGRATIONS } from '../migrations';
import { loadProfile, refreshAnalysis } from '../profile';
import { loadStravaLink } from '../stravaLink';

// Each format has a file that it wrote, and a list of what is in it. Neither is ever written again.
const fixture = (name) => new Uint8Array(readFileSync(join(__dirname, 'formats', name)));
const listOf = (name) => JSON.parse(Buffer.from(fixture(`${name}.json`)));
const upTo = (last) => times(last).map((_, index) => index + 1);

/** The first format's list, in today's shapes. A plan's times are now worked out when it is shown. */
function fromFirstFormat({ plan: { sets, estimatedSec: _, ...plan }, draft, seenOnStrava, ...rest }) {
    return {
        ...rest,
        plan: { ...plan, blocks: sets.map(({ part, note, ...set }) => ({ part, note, sets: [set] })) },
        drafts: [{ subject: { kind: 'new' }, form: draft }],
        stravaActivities: seenOnStrava,
    };
}

// A sound file must never be taken for a damaged one.
jest.spyOn(console, 'warn').mockImplementation((_message, cause) => {
    throw cause;
});

async function launchOn(bytes) {
    const app = await installApp(bytes);
    await app.database.write(async (sql) => refreshAnalysis(sql, await loadProfile(sql)));
    return app;
}

async function restored(file) {
    const app = await installApp();
    await restore(app, (await previewRestore(app, file)).backup, []);
    return contentsOf(app);
}

test.each(upTo(MIGRATIONS.length))(
    'a database of format %d opens whole, and can be backed up',
    async (format) => {
        const { stravaLink, ...expected } = format === 1 ? fromFirstFormat(listOf(format)) : listOf(format);
        const app = await launchOn(fixture(`${format}.db`));

        const contents = await contentsOf(app);
        expect(contents).toMatchObject({
            ...expected,
            briefings: expected.swims.map(() => ({ headline: expect.any(String) })),
        });
        expect(await app.database.read(loadStravaLink)).toMatchObject(stravaLink);
        expect(await restored(await backupOf(app))).toEqual(contents);
    },
);

test.each(upTo(BACKUP_VERSION))('a backup of version %d restores whole', async (version) => {
    const name = `backup-${version}`;
    expect(await restored(fileOf(fixture(`${name}.lanenote`)))).toMatchObject(listOf(name));
});
