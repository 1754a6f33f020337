import * as fc from 'fast-check';
import { generateSwims } from '../../../../dev/samples/generateSwims';
import { anyMarkedSwim } from '../../../../test/arbitraries';
import { expectAllOrNothing, NOW } from '../../../../test/sqlite';
import { day, POOL_25YD, POOL_50M, PROFILE, swimOf, typedLap } from '../../../../test/swims';
import { backupOf, contentsOf, fillLog, installApp } from '../../../../test/wholeLog';
import { Cancelled } from '../../../models/errors';
import { PLAN_GOALS } from '../../../models/focusSet';
import { loadBackupStatus } from '../../database/backups';
import { CACHE_TABLES } from '../../database/cacheTables';
import { saveGoal } from '../../database/goals';
import { addSwims, deleteWorkout, updateWorkout } from '../../database/logChanges';
import { repeatPlan } from '../../database/plans';
import { saveProfile } from '../../database/profile';
import { eraseEverything } from '../../eraseEverything';
import { FLAGS, saveFlags } from '../../flags';
import { SHELVES } from '../belongings';
import { SETTINGS } from '../compare';
import { previewRestore, restore } from '../restore';

const EVERYTHING = ['swims', ...SETTINGS];
const season = (count) => generateSwims({ count, days: 30, endAt: day(390), seed: 1 });
const dumpOf = (app) => app.disk.connections.log.dump();

async function usedApp(swims = season(4)) {
    const app = await installApp();
    await app.database.write((sql) => fillLog(sql, swims));
    return app;
}

async function restoreInto(app, file, replacing = []) {
    const preview = await previewRestore(app, file);
    await restore(app, preview.backup, replacing);
    return preview;
}

const anyPace = fc.option(fc.double({ min: 60, max: 200, noNaN: true }));
const anySettings = fc.record({
    profile: fc.record(
        {
            pool: fc.constantFrom(POOL_25YD, POOL_50M),
            unit: fc.constantFrom('m', 'yd'),
            manualPaceSecPer100M: anyPace,
            earlierPaces: fc.tuple(
                fc.record({ untilDay: fc.integer({ min: 20458, max: 20800 }), secPer100M: anyPace }),
            ),
        },
        { requiredKeys: ['pool', 'unit', 'manualPaceSecPer100M'] },
    ),
    goal: fc.option(
        fc.record({
            type: fc.constantFrom('distance', 'time'),
            target: fc.double({ min: 600, max: 2e4, noNaN: true }),
        }),
    ),
    request: fc.record({ goal: fc.constantFrom(...PLAN_GOALS) }),
    choices: fc.record(
        Object.fromEntries(Object.entries(FLAGS).map(([name, values]) => [name, fc.constantFrom(...values)])),
    ),
});

test('any log comes back the same after deleting all data, and restoring twice changes nothing', () =>
    fc.assert(
        fc.asyncProperty(
            fc.array(anyMarkedSwim, { minLength: 1, maxLength: 8 }),
            anySettings,
            async (swims, settings) => {
                const app = await installApp();
                await app.database.write((sql) => fillLog(sql, swims, settings));
                await saveFlags(app.flags, settings.choices);
                const cachesOf = (dump) => CACHE_TABLES.map((table) => dump[table].length);
                const before = [await contentsOf(app), cachesOf(dumpOf(app))];

                const file = await backupOf(app);
                await eraseEverything(app);
                expect(await contentsOf(app)).toMatchObject({ profile: null, swims: [] });
                await restoreInto(app, file);
                expect([await contentsOf(app), cachesOf(dumpOf(app))]).toEqual(before);

                const restored = dumpOf(app);
                const again = await restoreInto(app, file, EVERYTHING);
                expect(again).toMatchObject({
                    swims: { missing: [], differing: [] },
                    missing: [],
                    differing: [],
                    addsAnswers: false,
                });
                expect(dumpOf(app)).toEqual(restored);
            },
        ),
        { seed: 13, numRuns: 20 },
    ));

test('every table is backed up, unless it is a cache or true of one install only', async () => {
    const app = await usedApp();
    const backedUp = ['workouts', 'laps', 'lengths', ...Object.values(SHELVES).map(({ table }) => table)];
    const leftOut = [...CACHE_TABLES, 'strava_link', 'last_backup', 'pragma_user_version'];
    expect(Object.keys(dumpOf(app)).sort()).toEqual([...backedUp, ...leftOut].sort());

    const other = await installApp();
    await restoreInto(other, await backupOf(app));
    const sizes = (of) => backedUp.map((table) => dumpOf(of)[table].length);
    expect(sizes(app)).not.toContain(0);
    expect(sizes(other)).toEqual(sizes(app));
});

describe('into an app that has been used since', () => {
    /** One swim deleted, one given a note, one added, and another goal, plan, pace and theme. */
    async function movedOn() {
        const app = await usedApp();
        const [file, backedUp] = [await backupOf(app), await contentsOf(app)];
        await app.database.write(async (sql) => {
            await deleteWorkout(sql, backedUp.swims[1].id);
            await updateWorkout(sql, { ...backedUp.swims[0], note: 'Written later' }, NOW + 1);
            await addSwims(sql, [swimOf([typedLap(4, 100)], { startAt: day(395) })], NOW + 2);
            await saveGoal(sql, { type: 'time', target: 3600 }, NOW);
            await repeatPlan(sql, NOW + 3);
            await saveProfile(sql, { ...PROFILE, manualPaceSecPer100M: 99 }, NOW);
        });
        await saveFlags(app.flags, { theme: 'light' });
        return { app, file, backedUp, since: await contentsOf(app) };
    }

    test('what is missing is added, and nothing is replaced unasked', async () => {
        const { app, file, backedUp, since } = await movedOn();
        const preview = await restoreInto(app, file);
        expect(preview).toMatchObject({
            swims: {
                missing: [backedUp.swims[1]],
                differing: [{ workout: backedUp.swims[0] }],
                sameCount: 3,
                otherCount: 1,
            },
            differing: SETTINGS,
        });
        const { swims, profile, goal, plan, drafts, choices } = since;
        expect(await contentsOf(app)).toMatchObject({
            swims: [swims[0], backedUp.swims[1], ...swims.slice(1)],
            ...{ profile, goal, plan, drafts, choices },
        });
    });

    test('only what was chosen is replaced, and a newer swim always stays', async () => {
        const { app, file, backedUp, since } = await movedOn();
        await restoreInto(app, file, ['goal']);
        expect(await contentsOf(app)).toMatchObject({ goal: backedUp.goal, profile: since.profile });

        await restoreInto(app, file, EVERYTHING);
        const { swims, analyses: _, briefings: __, ...rest } = await contentsOf(app);
        expect(backedUp).toMatchObject(rest);
        expect(swims).toEqual([...backedUp.swims.slice(0, -1), since.swims.at(-2), backedUp.swims.at(-1)]);
    });

    test('whichever statement fails, the error comes out and the data is as before', async () => {
        const { app, file } = await movedOn();
        const { backup } = await previewRestore(app, file);
        await expectAllOrNothing(app.disk.connections.log, async () => {
            expect(await app.flags.getItem('lanenote.theme')).toBe('light');
            await restore(app, backup, EVERYTHING);
        });
    });

    test('files that were imported again are not doubled, and their fixes are offered', async () => {
        const file = await backupOf(await usedApp());
        const app = await installApp();
        await app.database.write(async (sql) => {
            await saveProfile(sql, PROFILE, NOW);
            await addSwims(sql, season(4), NOW);
        });
        const { swims } = await restoreInto(app, file, ['swims']);
        expect([swims.sameCount, swims.differing.length, swims.missing.length]).toEqual([3, 1, 1]);
        expect((await contentsOf(app)).swims.map(({ recorded }) => recorded !== null)).toEqual([
            true,
            false,
            false,
            false,
            false,
        ]);
    });
});

test('into an empty app, a failed statement or a cancel leaves it empty', async () => {
    const app = await installApp();
    const { backup } = await previewRestore(app, await backupOf(await usedApp(season(2))));
    const cancelLate = async (shareDone) => {
        if (shareDone > 0.1) throw new Cancelled();
    };
    await expect(restore(app, backup, [], cancelLate)).rejects.toThrow(Cancelled);
    expect(await contentsOf(app)).toMatchObject({ profile: null, goal: null, swims: [] });
    await expectAllOrNothing(app.disk.connections.log, () => restore(app, backup, []));
});

test('a phone whose clock is set back still restores', async () => {
    const app = { ...(await installApp()), now: () => day(0) };
    await restoreInto(app, await backupOf(await usedApp()));
    expect((await contentsOf(app)).swims).toHaveLength(5);
});

test('typed and corrected swims are at risk until a backup holds them', async () => {
    const app = await usedApp();
    const statusOf = ({ database }) => database.read(loadBackupStatus);
    expect(await statusOf(app)).toEqual({ lastMadeAt: null, swimsAtRisk: 2 });

    const unsaved = { ...app, files: { save: () => Promise.reject(new Cancelled()) } };
    await expect(backupOf(unsaved)).rejects.toThrow(Cancelled);
    expect((await statusOf(app)).lastMadeAt).toBeNull();

    const other = await installApp();
    await restoreInto(other, await backupOf(app));
    const safe = { lastMadeAt: NOW, swimsAtRisk: 0 };
    expect([await statusOf(app), await statusOf(other)]).toEqual([safe, safe]);
});

test('counting the swims at risk reads only those swims', async () => {
    const { database, disk } = await usedApp();
    const statements = [];
    disk.connections.log.onStatement = (source) => statements.push(source);
    await database.read(loadBackupStatus);
    const plan = await disk.connections.log.getAllAsync(`EXPLAIN QUERY PLAN ${statements.at(-1)}`, [0]);
    expect(plan[0].detail).toMatch(/^SEARCH .* workouts_by_hand/);
});
