import { gunzipSync, gzipSync } from 'node:zlib';
import { generateSwims } from '../../../../dev/samples/generateSwims';
import { fileOf } from '../../../../test/files';
import { NOW } from '../../../../test/sqlite';
import { day, swimOf, timedLap, times } from '../../../../test/swims';
import { backupOf, fillLog, installApp } from '../../../../test/wholeLog';
import { MAX_FILE_BYTES, MAX_LENGTHS_PER_SWIM } from '../../../models/limits';
import { readBackup } from '../backupFile';
import { isBackupFile } from '../isBackup';
import { LinePacker, unpackLines } from '../packedLines';
import { previewRestore } from '../restore';

async function bytesWith(swims) {
    const app = await installApp();
    await app.database.write((sql) => fillLog(sql, swims));
    return (await backupOf(app)).bytes();
}

let bytes;
let lines;
beforeAll(async () => {
    bytes = await bytesWith(generateSwims({ count: 3, days: 9, endAt: day(390), seed: 1 }));
    lines = gunzipSync(bytes)
        .toString()
        .trimEnd()
        .split('\n')
        .map((line) => JSON.parse(line));
});

const packed = (values) => new Uint8Array(gzipSync(values.map((value) => JSON.stringify(value)).join('\n')));
const withLine = (index, change) =>
    packed(lines.map((line, at) => (at === index ? { ...line, ...change } : line)));

test('it is plain gzip of JSON lines, with no cache and nothing of the Strava connection', async () => {
    expect(lines[0]).toEqual({ format: 'lanenote-backup', version: 1, madeAt: NOW, swims: 4 });
    expect(lines).toHaveLength(6);
    expect(JSON.stringify(lines)).not.toMatch(/"424242"|token|secret|score|insight/i);
    expect(await readBackup(packed(lines))).toEqual(await readBackup(bytes));
});

test('cut off anywhere, it is refused', async () => {
    const ends = [...times(40).map((_, part) => Math.floor((bytes.length * part) / 40)), -9, -8, -4, -1];
    for (const end of ends) await expect(readBackup(bytes.slice(0, end))).rejects.toThrow('damaged');
});

test('with any byte changed, it is refused or gives the same', async () => {
    const whole = await readBackup(bytes);
    for (let at = 0; at < bytes.length; at += 7) {
        const changed = bytes.map((byte, index) => (index === at ? byte ^ (1 << (at % 8)) : byte));
        const [{ value, reason }] = await Promise.allSettled([readBackup(changed)]);
        expect(value ?? reason.name).toEqual(value ? whole : 'Refusal');
    }
});

test.each([
    ['a newer version', () => packed([{ ...lines[0], version: 2 }, { unheardOf: true }]), 'newer version'],
    ['a swim that breaks a limit', () => withLine(2, { pool: { length: 5, unit: 'm' } }), 'damaged'],
    ['a swim twice', () => withLine(2, { id: lines[3].id }), 'damaged'],
    ['a swim too few', () => packed(lines.slice(0, -1)), 'damaged'],
    ['a goal that is none', () => withLine(1, { goal: { type: 'laps' } }), 'damaged'],
    ['another gzip', () => packed([{ hello: 1 }]), 'isn’t a Lanenote backup'],
    ['a sheet', () => new TextEncoder().encode('date,lap'), 'isn’t a Lanenote backup'],
])('%s is refused in plain words', (_name, make, words) => expect(readBackup(make())).rejects.toThrow(words));

test('the longest swim that can be stored comes back, with its recording', async () => {
    const longest = swimOf(times(MAX_LENGTHS_PER_SWIM / 50, timedLap(times(50, 25.1))), { source: 'fit' });
    const { workouts } = await readBackup(await bytesWith([longest]));
    expect(workouts[0].recorded.laps).toEqual(longest.laps);
});

test('text in any script survives the cuts between pieces', async () => {
    const written = times(20_000).map((_, index) => `${Math.sin(index)} müde 🏊 泳`);
    const packer = new LinePacker();
    packer.add(written);
    const read = [];
    await unpackLines(packer.finish(), (line) => read.push(line));
    expect(read).toEqual(written);
});

test('a backup is known by its content or its name, and the limit on swim files is not its limit', async () => {
    const huge = { ...fileOf(bytes, 'backup.lanenote'), size: MAX_FILE_BYTES * 10 };
    const files = [fileOf(bytes, '1234'), huge, fileOf(packed(['swim']), 'swim.fit.gz'), fileOf('')];
    expect(await Promise.all(files.map(isBackupFile))).toEqual([true, true, false, false]);
    expect((await previewRestore(await installApp(), huge)).swims.missing).toHaveLength(4);
});
