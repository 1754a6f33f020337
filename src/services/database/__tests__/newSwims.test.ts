import { omit } from 'es-toolkit/object';
import { NOW, openLog } from '../../../../test/sqlite';
import { day, swimOf, timedLap, times, typedLap } from '../../../../test/swims';
import { identityOf } from '../../../analysis/duplicates/identity';
import { MINUTE_MS } from '../../../utils/days';
import { findDuplicates } from '../duplicates';
import { DUPLICATES } from '../format2/duplicates';
import { loadWorkouts } from '../loadWorkouts';
import { saveNewSwims } from '../newSwims';

const TYPED = swimOf([typedLap(40, 1200)], { note: 'Busy lane', effort: 7 });
const WATCH = swimOf([timedLap(times(41, 30))], {
    source: 'fit',
    externalId: 'fit-1',
    startAt: day(0) - 60 * MINUTE_MS,
});

let database, connection;
beforeEach(async () => ({ database, connection } = await openLog()));

const duplicateOf = async (swim) =>
    (await database.read((sql) => findDuplicates(sql, [identityOf(swim)])))[0];
async function save(swim, choice?) {
    const duplicate = await duplicateOf(swim);
    return database.write((sql) => saveNewSwims(sql, [{ swim, duplicate, choice }], NOW));
}
const workouts = () =>
    database.read((sql) =>
        loadWorkouts(
            sql,
            connection.dump().workouts.map(([id]) => id),
        ),
    );

test('a match names the stored swim', async () => {
    const [workoutId] = await save(WATCH);
    expect(await duplicateOf(TYPED)).toMatchObject({
        reason: 'same-day',
        workoutId,
        other: omit(identityOf(WATCH), ['oddLengths']),
    });
});

test.each([
    [undefined, ['manual']],
    ['skip', ['manual']],
    ['keep-both', ['fit', 'manual']],
    ['replace', ['fit']],
])('with the choice %s, the log holds %j', async (choice, sources) => {
    await save(TYPED);
    await save(WATCH, choice);
    expect((await workouts()).map(({ source }) => source).sort()).toEqual(sources);
});

test('Replace keeps the note and effort, beside a note that the new swim has', async () => {
    await save(TYPED);
    await save(WATCH, 'replace');
    expect(await workouts()).toMatchObject([{ source: 'fit', note: 'Busy lane', effort: 7 }]);
    await save({ ...TYPED, note: 'Cold water', effort: 5 }, 'replace');
    await save({ ...WATCH, note: 'Busy lane', effort: 9 }, 'replace');
    expect(await workouts()).toMatchObject([{ note: 'Cold water\nBusy lane', effort: 5 }]);
});

test('a replacement that can’t be saved leaves the old swim', async () => {
    await save(TYPED);
    await expect(save({ ...WATCH, laps: [typedLap(41, 0)] }, 'replace')).rejects.toThrow('a time above 0');
    expect(await workouts()).toMatchObject([TYPED]);
});

test('a sheet’s swim from before offsets were kept is found from any time zone, and a later one is not mistaken', async () => {
    const read = (hours) => ({
        ...TYPED,
        source: 'csv',
        externalId: `csv-${hours}`,
        startAt: day(0) + hours * 60 * MINUTE_MS,
    });
    await save(read(0));
    expect(await duplicateOf(read(9))).toBeNull();
    await connection.execAsync(`DROP TABLE unknown_zones; ${DUPLICATES[0]}`);
    expect([await duplicateOf(read(9)), await duplicateOf(read(24))]).toEqual([expect.anything(), null]);
});
