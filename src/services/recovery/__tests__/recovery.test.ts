import { readFileSync } from 'node:fs';
import { generateSwims } from '../../../../dev/samples/generateSwims';
import { afterStatement, pageSizeOf, withEndRuined, withPageRuined } from '../../../../test/damage';
import { NOW } from '../../../../test/sqlite';
import { day, swimOf, times, typedLap } from '../../../../test/swims';
import { backupOf, contentsOf, fillLog, installApp } from '../../../../test/wholeLog';
import { seededRandom } from '../../../utils/random';
import { previewRestore, restore } from '../../backup/restore';
import { CACHE_TABLES } from '../../database/cacheTables';
import { addSwims } from '../../database/logChanges';
import { StoredDatabase } from '../../database/storedDatabase';
import { eraseEverything } from '../../eraseEverything';
import { saveFlags } from '../../flags';

const season = (count, endAt = day(390)) => generateSwims({ count, days: count * 2, endAt, seed: 1 });

let sound;
beforeAll(async () => {
    const app = await installApp();
    await app.database.write((sql) => fillLog(sql, season(30)));
    // Otherwise free pages would hold stale copies of rows.
    await app.disk.connections.log.execAsync('VACUUM');
    sound = {
        backup: await backupOf(app),
        contents: await contentsOf(app),
        bytes: await app.disk.bytes('log'),
    };
});
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

/** An app on this file, whose swimmer agrees to any recovery. `told` is what they were told. */
async function appOn(bytes) {
    const app = { ...(await installApp(bytes)), told: [] };
    app.database.recovery.subscribe(({ stage, losses, agree }) => {
        if (stage === 'asking') agree(app.told.push(losses));
    });
    return app;
}

/** Meets damage wherever it is, as sooner or later some screen would. */
const checkFile = async (sql) => {
    const [{ integrity_check: verdict }] = await sql.getAllAsync('PRAGMA integrity_check', []);
    if (verdict !== 'ok') throw new Error(`malformed: ${verdict}`);
};

describe('a damaged cache is rebuilt without a word', () => {
    test.each([...CACHE_TABLES, 'workouts_by_start', 'sqlite_autoindex_laps_1'])(
        'a page of %s',
        async (name) => {
            const app = await appOn(await withEndRuined(sound.bytes, name));
            await app.database.read(checkFile);
            expect([await contentsOf(app), app.told]).toEqual([sound.contents, []]);
            expect([console.warn.mock.calls.length, Object.keys(app.disk.connections)]).toEqual([1, ['log']]);
        },
    );

    test.each([
        "UPDATE analyses SET analysis = '{\"sco'",
        "UPDATE analyses SET analysis = '{}'",
        'DROP TABLE insights',
        'ALTER TABLE laps RENAME COLUMN stroke TO strqke',
    ])('%s', async (statement) => {
        const app = await appOn(await afterStatement(sound.bytes, statement));
        expect([await contentsOf(app), app.told]).toEqual([sound.contents, []]);
    });

    test('the save that met it goes through, once', async () => {
        const app = await appOn(await withEndRuined(sound.bytes, 'analyses'));
        await app.database.write((sql) => addSwims(sql, [swimOf([typedLap(4, 100)], { startAt: NOW })], NOW));
        expect((await contentsOf(app)).swims).toHaveLength(sound.contents.swims.length + 1);
    });

    test('in a file of the first format, which then migrates', async () => {
        const first = readFileSync(require.resolve('../../database/__tests__/formats/1.db'));
        const app = await appOn(await withEndRuined(first, 'insights'));
        expect([(await contentsOf(app)).briefings.length, app.told]).toEqual([3, []]);
    });

    test('a broken constraint in a sound file is no damage', async () => {
        const app = await appOn(sound.bytes);
        const twice = app.database.write((sql) => sql.execAsync('INSERT INTO profile SELECT * FROM profile'));
        await expect(twice).rejects.toThrow('constraint failed');
        expect(console.warn).not.toHaveBeenCalled();
    });

    test('a fault that only looks like damage comes out, and costs one rebuild', async () => {
        const app = await appOn(sound.bytes);
        const faulty = () => app.database.read(async () => JSON.parse('{'));
        await expect(faulty()).rejects.toThrow('JSON');
        await expect(faulty()).rejects.toThrow('JSON');
        expect(console.warn).toHaveBeenCalledTimes(1);
    });
});

describe('worse damage', () => {
    /** No swim is wrong, whatever is gone was told of, and a backup brings it all back. */
    async function expectHonestRecovery(bytes) {
        const app = await appOn(bytes);
        await app.database.read(checkFile);
        const contents = await contentsOf(app);
        const [losses] = app.told;
        if (!losses) return expect(contents).toEqual(sound.contents);

        const withoutLengths = (swims) =>
            swims.map((swim) => ({ ...swim, laps: swim.laps.map((lap) => ({ ...lap, lengths: [] })) }));
        const asTold = losses.others.includes('The lengths of some laps') ? withoutLengths : (swims) => swims;
        const isSaved = ({ id }) => contents.swims.some((swim) => swim.id === id);
        const lostStarts = sound.contents.swims
            .filter((swim) => !isSaved(swim))
            .map(({ startAt }) => startAt);
        expect(asTold(contents.swims)).toEqual(asTold(sound.contents.swims.filter(isSaved)));
        expect([losses.savedSwims, losses.lostStarts ?? lostStarts]).toEqual([
            contents.swims.length,
            lostStarts,
        ]);
        return { app, losses };
    }

    test('wherever a page is ruined, the rest is saved and the loss is told', async () => {
        for (let page = 2; page <= sound.bytes.length / pageSizeOf(sound.bytes); page += 9)
            await expectHonestRecovery(withPageRuined(sound.bytes, page));
    });

    test('a page in the middle of the laps costs only its own swims, which a backup brings back', async () => {
        const { swims } = sound.contents;
        const lapOfMiddleSwim = Buffer.from(sound.bytes).indexOf(
            `${swims[15].id}\x02${swims[15].laps[2].stroke}`,
        );
        const { app, losses } = await expectHonestRecovery(
            withPageRuined(sound.bytes, Math.ceil(lapOfMiddleSwim / pageSizeOf(sound.bytes))),
        );
        expect(losses.lostStarts).toContain(swims[15].startAt);
        expect(losses.lostStarts.length).toBeLessThan(9);

        await restore(app, (await previewRestore(app, sound.backup)).backup, []);
        expect(await contentsOf(app)).toEqual(sound.contents);
    });

    test.each([0.95, 0.7, 0.5, 0.2])('a file cut to %d of its size', (share) =>
        expectHonestRecovery(sound.bytes.slice(0, sound.bytes.length * share)).then(() => {}),
    );

    test('a lost profile is made again from the latest swim', async () => {
        const { app, losses } = await expectHonestRecovery(await withEndRuined(sound.bytes, 'profile'));
        expect(losses).toMatchObject({ lostStarts: [], others: ['Pool, unit and reference pace'] });
        expect((await contentsOf(app)).profile).toEqual(sound.contents.profile);
    });

    test('a garbled plan goes, with its draft', async () => {
        const app = await appOn(
            await afterStatement(sound.bytes, "UPDATE planned_workouts SET blocks = '[{'"),
        );
        const { plan, drafts } = await contentsOf(app);
        expect([plan, drafts.length, app.told[0].others]).toEqual([null, 2, ['Next workout']]);
    });

    test('a garbled swim that no screen has met doesn’t stop a backup', async () => {
        const app = await appOn(
            await afterStatement(sound.bytes, "UPDATE laps SET stroke = 'fr?e' WHERE id = 99"),
        );
        const { backup } = await previewRestore(app, await backupOf(app));
        expect([backup.workouts.length, app.told[0].lostStarts.length]).toEqual([
            sound.contents.swims.length - 1,
            1,
        ]);
    });

    test('after any scribble on the file, the log can be read, saved to and backed up', async () => {
        const random = seededRandom(13);
        const planAt = Buffer.from(sound.bytes).indexOf('{"savedAt"');
        for (const at of [
            planAt,
            ...times(12).map(() => 20_000 + Math.floor(random() * (sound.bytes.length - 20_000))),
        ]) {
            const app = await appOn(sound.bytes.slice().fill(0x7b, at, at + 64));
            await contentsOf(app);
            await app.database.write((sql) => addSwims(sql, season(1, day(380)), NOW));
            expect((await previewRestore(app, await backupOf(app))).backup.workouts.length).toBeGreaterThan(
                0,
            );
        }
    });

    test('a file that is no database at all gives an empty log', async () => {
        const { losses } = await expectHonestRecovery(withPageRuined(sound.bytes, 1));
        expect(losses).toMatchObject({ savedSwims: 0, lostStarts: null });
    });

    test('the damaged file is kept as it is until the swimmer agrees, and a kill just after loses nothing', async () => {
        const damaged = await withEndRuined(sound.bytes, 'laps');
        const app = await installApp(damaged);
        const asked = new Promise((resolve) =>
            app.database.recovery.subscribe(({ losses }) => losses && resolve(losses)),
        );
        const { savedSwims } = await Promise.race([asked, contentsOf(app)]);
        expect(Buffer.compare(await app.database.damagedFile(), damaged)).toBe(0);

        await app.disk.remove('log');
        const relaunched = { ...app, database: new StoredDatabase(app.disk) };
        expect((await contentsOf(relaunched)).swims).toHaveLength(savedSwims);
        expect(savedSwims).toBeGreaterThan(20);
    });
});

describe('full storage', () => {
    const fill = (connection) => connection.execAsync('PRAGMA max_page_count = 1');

    test('is named, changes nothing, and stops no backup', async () => {
        const app = await appOn(sound.bytes);
        await app.database.read(fill);
        await expect(app.database.write((sql) => addSwims(sql, season(40, day(200)), NOW))).rejects.toThrow(
            'Storage is full, so',
        );
        expect(await contentsOf(app)).toEqual(sound.contents);
        expect(await (await backupOf(app)).bytes()).toEqual(await sound.backup.bytes());
    });

    test('during a recovery leaves the damaged file, and no other', async () => {
        const damaged = await withEndRuined(sound.bytes, 'analyses');
        const app = await appOn(damaged);
        const { open } = app.disk;
        app.disk.open = (slot) => open(slot).then((connection) => fill(connection).then(() => connection));
        await expect(contentsOf(app)).rejects.toThrow('Storage is full');
        expect([
            Object.keys(app.disk.connections),
            Buffer.compare(await app.disk.bytes('log'), damaged),
        ]).toEqual([['log'], 0]);
    });
});

test('deleting all data runs no statement, so neither damage nor full storage can stop it', async () => {
    const app = await appOn(withPageRuined(sound.bytes, 1));
    await saveFlags(app.flags, { theme: 'light' });
    await app.disk.open('spare');
    const onStatement = (app.disk.connections.log.onStatement = jest.fn());

    await eraseEverything(app);
    expect([app.disk.connections, app.flags.items.size, onStatement.mock.calls]).toEqual([{}, 0, []]);
    expect(await contentsOf(app)).toMatchObject({ profile: null, swims: [] });
});

test('if one store can’t be emptied, the others still are, and the failure comes out', async () => {
    const app = await appOn(sound.bytes);
    app.flags.removeItem = () => Promise.reject(new Error('locked'));
    app.files.forget = jest.fn();
    await expect(eraseEverything(app)).rejects.toThrow('locked');
    expect([app.disk.connections, app.files.forget.mock.calls.length]).toEqual([{}, 1]);
});
