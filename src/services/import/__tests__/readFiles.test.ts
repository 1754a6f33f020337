import { gzipSync, strToU8, Zip, ZipPassThrough, zipSync } from 'fflate';
import { deflateRawSync } from 'node:zlib';
import { fitMessagesOf } from '../../../../dev/samples/swimFiles';
import { writeFit } from '../../../../dev/samples/writeFit';
import { fileOf, GARMIN_CSV, READ_OPTIONS } from '../../../../test/files';
import { swimOf, timedLap, times } from '../../../../test/swims';
import { Cancelled } from '../../../models/errors';
import { createCheckpoint } from '../../../utils/checkpoints';
import { readFiles } from '../readFiles';

const MB = 2 ** 20;
const swimFit = (lengthCount) => writeFit(fitMessagesOf(swimOf([timedLap(times(lengthCount, 25))])));
const RUN = writeFit([{ kind: 'session', fields: { sport: 1 } }]);

const pick = (...contents) =>
    readFiles(
        contents.map((content) => fileOf(content)),
        READ_OPTIONS,
    );
const refusalOf = async (content) => (await pick(content)).outcomes[0].refusal?.message;
const lengthCountsOf = ({ outcomes }) =>
    outcomes.flatMap(({ swims }) => swims.map(({ laps }) => laps[0].lengthCount));

/** As servers write it: each entry's size comes after it. A deflated entry is given packed, and claims to be no larger. */
function streamedZip(entries, compression = 0) {
    const pieces = [];
    const zip = new Zip((_, piece) => pieces.push(piece));
    for (const [index, content] of entries.entries()) {
        const entry = Object.assign(new ZipPassThrough(`file${index}`), { compression });
        zip.add(entry);
        entry.push(content, true);
    }
    zip.end();
    return Buffer.concat(pieces);
}

test.each([
    [zipSync({ '[Content_Types].xml': strToU8('<Types/>') }), 'spreadsheet file'],
    [zipSync({ 'apple_health_export/export.xml': strToU8('<a/>') }), 'Apple Health'],
    ['<?xml version="1.0"?>\n<!DOCTYPE HealthData [', 'Apple Health'],
    [gzipSync(strToU8('<?xml version="1.0"?><TrainingCenterDatabase>')), 'a TCX file'],
    ['<?xml version="1.0"?><gpx>', 'a GPX file'],
    ['[{"date": "2026-03-14"}]', 'a JSON file'],
    [gzipSync(strToU8('{"format":"lanenote-backup"}')), 'a Lanenote backup'],
    [Buffer.from('\ufeffdate,lap', 'utf16le'), 'UTF-16'],
    [new Uint8Array(100), 'neither a FIT file nor a CSV'],
    ['', 'empty'],
    [zipSync({ 'run.fit': RUN }), 'Not a pool swim file'],
    [zipSync({ 'run.fit': RUN, 'me.json': strToU8('{}') }), 'holds 2 files, and no pool swim'],
])('names a file that holds no swim (%#)', async (content, reason) => {
    expect(await refusalOf(content)).toContain(reason);
});

test('a file over 20 MB is refused unread, and stops no other', async () => {
    const huge = { name: 'huge.fit', size: 20 * MB + 1, bytes: jest.fn() };
    const ofUnknownSize = { ...fileOf(new Uint8Array(20 * MB + 1)), size: 0 };
    const { outcomes } = await readFiles(
        [huge, ofUnknownSize, fileOf(GARMIN_CSV, 'named-wrongly.fit')],
        READ_OPTIONS,
    );
    expect(outcomes.map(({ refusal }) => refusal?.message.includes('over 20 MB'))).toEqual([
        true,
        true,
        undefined,
    ]);
    expect(huge.bytes).not.toHaveBeenCalled();
});

test('more than 500 files are refused at once', async () => {
    await expect(pick(...times(501, ''))).rejects.toThrow('up to 500 files');
});

test('300 runs beside 2 swims are only counted', async () => {
    const picked = await pick(...times(300, RUN), swimFit(2), swimFit(4));
    expect([picked.outcomes.length, picked.otherActivities]).toEqual([2, 300]);
});

test.each([GARMIN_CSV, zipSync({ 'a.fit': swimFit(2) })])(
    'reading can be cancelled (%#)',
    async (content) => {
        const checkpoint = createCheckpoint(() => {}, AbortSignal.abort());
        await expect(readFiles([fileOf(content)], { ...READ_OPTIONS, checkpoint })).rejects.toThrow(
            Cancelled,
        );
    },
);

describe('an archive', () => {
    const inner = zipSync({
        1: swimFit(2),
        2: RUN,
        '3.fit.gz': gzipSync(swimFit(4)),
        'cut.fit': swimFit(6).slice(0, 200),
    });

    test('gives its swims, names a damaged one, and counts the rest, with progress that only rises', async () => {
        const shares = [];
        const bytes = zipSync({
            'me.json': strToU8('{}'),
            'friends.csv': strToU8('name\nJo'),
            '__MACOSX/._a': RUN,
            'in/part.zip': inner,
        });
        const picked = await readFiles([fileOf(bytes)], {
            ...READ_OPTIONS,
            checkpoint: async (share) => void shares.push(share),
        });
        expect(lengthCountsOf(picked)).toEqual([2, 4]);
        expect(picked).toMatchObject({ otherActivities: 1, otherFiles: 2 });
        expect(picked.outcomes.map(({ name, refusal }) => `${name} ${Boolean(refusal)}`)).toEqual([
            '1 false',
            '3.fit false',
            'cut.fit true',
        ]);
        expect(shares).toEqual([...shares].sort((a, b) => a - b));
    });

    test('written as a stream is read, with another stored inside it', async () => {
        expect(lengthCountsOf(await pick(streamedZip([inner, swimFit(8)])))).toEqual([2, 4, 8]);
    });

    const paddedRun = (size) => deflateRawSync(Buffer.concat([RUN], size), { level: 1 });
    const stored = zipSync({ 'a.csv': strToU8(GARMIN_CSV) }, { level: 0 });

    test.each([
        ['a file of over 20 MB', () => streamedZip([deflateRawSync(swimFit(2)), paddedRun(21 * MB)], 8)],
        ['a file of over 20 MB', () => gzipSync(new Uint8Array(21 * MB), { level: 1 })],
        ['unpacks to over 200 MB', () => streamedZip(times(11, paddedRun(19 * MB)), 8)],
        ['over 5,000 files', () => streamedZip(times(2, streamedZip(times(2500, RUN))))],
        ['deeper than a ZIP within a ZIP', () => zipSync({ a: zipSync({ b: inner }) })],
        ['damaged or cut off', () => inner.slice(0, -30)],
        ['damaged or cut off', () => gzipSync(strToU8(GARMIN_CSV)).slice(0, -30)],
        ['damaged or cut off', () => Object.assign(stored.slice(), { 300: 0x39 })],
    ])(
        'is refused whole: %s',
        async (reason, make) => {
            const { outcomes } = await pick(make());
            expect(outcomes).toMatchObject([
                { swims: [], refusal: { message: expect.stringContaining(reason) } },
            ]);
        },
        60_000,
    );
});
