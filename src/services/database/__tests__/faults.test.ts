import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSwims } from '../../../../dev/samples/generateSwims';
import { expectAllOrNothing, NOW, openLog, openSqlite } from '../../../../test/sqlite';
import { day, PROFILE, swimOf, typedLap } from '../../../../test/swims';
import { Cancelled } from '../../../models/errors';
import { Database } from '../database';
import { loadWorkouts } from '../loadWorkouts';
import { addSwims, deleteWorkout, updateWorkout } from '../logChanges';
import { saveProfile } from '../profile';

const season = (count, seed) => generateSwims({ count, days: 30, endAt: day(0), seed });

async function logWithSwims() {
    const log = await openLog();
    const [id] = await log.database.write((sql) => addSwims(sql, season(4, 1), NOW));
    const [oldest] = await log.database.read((sql) => loadWorkouts(sql, [id]));
    return { ...log, oldest };
}

test.each([
    ['an import', (sql) => addSwims(sql, season(3, 2), NOW)],
    ['an edit', (sql, oldest) => updateWorkout(sql, { ...oldest, laps: oldest.laps.slice(1) }, NOW)],
    ['a delete', (sql, oldest) => deleteWorkout(sql, oldest.id)],
    ['a change of pace', (sql) => saveProfile(sql, { ...PROFILE, manualPaceSecPer100M: 90 }, NOW)],
])('whichever statement of %s fails, the error comes out and the data is as before', async (_name, job) => {
    const { connection, database, oldest } = await logWithSwims();
    await expectAllOrNothing(connection, () => database.write((sql) => job(sql, oldest)));
});

test.each([
    ['an empty file', undefined],
    ['the first format', readFileSync(join(__dirname, 'formats/1.db'))],
])('whichever statement of migrating %s fails, the file is as before', async (_name, bytes) => {
    const connection = await openSqlite(bytes);
    await expectAllOrNothing(connection, () => Database.open(connection));
});

test('a cancelled import, or one with a bad swim in it, keeps nothing', async () => {
    const { connection, database } = await logWithSwims();
    const before = connection.dump();
    const cancelLate = async (shareDone) => {
        if (shareDone > 0.6) throw new Cancelled();
    };
    await expect(database.write((sql) => addSwims(sql, season(100, 2), NOW, cancelLate))).rejects.toThrow(
        Cancelled,
    );
    await expect(
        database.write((sql) => addSwims(sql, [...season(2, 2), swimOf([typedLap(4, 0)])], NOW)),
    ).rejects.toThrow('time above 0');
    expect(connection.dump()).toEqual(before);
});

test('writes that are asked for together run one after the other', async () => {
    const { connection, database } = await openLog();
    await Promise.all(season(5, 1).map((swim) => database.write((sql) => addSwims(sql, [swim], NOW))));
    expect(connection.dump().workouts).toHaveLength(5);
});

test('deleting a workout leaves none of its rows behind', async () => {
    const { connection, database } = await openLog();
    const empty = connection.dump();
    const [id] = await database.write((sql) => addSwims(sql, season(1, 1), NOW));
    await database.write((sql) => deleteWorkout(sql, id));
    expect(connection.dump()).toEqual(empty);
});

test('a database from a newer version is refused, and left as it is', async () => {
    const { connection } = await logWithSwims();
    await connection.execAsync('PRAGMA user_version = 99');
    const before = connection.dump();
    await expect(Database.open(connection)).rejects.toThrow('newer version of Lanenote');
    expect(connection.dump()).toEqual(before);
});

test('a damaged database is refused, with no attempt to write to it', async () => {
    const connection = await openSqlite(new Uint8Array(4096).fill(7));
    const statements = [];
    connection.onStatement = (source) => statements.push(source.trim().split(' ')[0]);
    await expect(Database.open(connection)).rejects.toThrow('not a database');
    expect(new Set(statements)).toEqual(new Set(['PRAGMA']));
});
