import { gzipSync } from 'node:zlib';
import { fileOf, GARMIN_CSV, read, READ_OPTIONS } from '../../../../test/files';
import { times } from '../../../../test/swims';
import { Cancelled } from '../../../models/errors';
import { createCheckpoint } from '../../../utils/checkpoints';
import { readFiles } from '../readFiles';

test.each([
    ['PK\x03\x04\x14\x00 123_ACTIVITY.fit', 'ZIP archive. Unzip it'],
    ['PK\x03\x04\x14\x00 [Content_Types].xml', 'spreadsheet file'],
    [gzipSync('date,lap'), 'gzip'],
    [Buffer.from('\ufeffdate,lap', 'utf16le'), 'UTF-16'],
    ['<?xml version="1.0"?><gpx>', 'GPX or TCX'],
    [new Uint8Array(100), 'neither a FIT file nor a CSV'],
    ['', 'empty'],
])('names another kind of file (%#)', async (content, reason) => {
    await expect(read(content)).rejects.toThrow(reason);
});

test('a file over 20 MB is refused unread, and stops no other', async () => {
    const huge = { name: 'huge.fit', size: 20 * 1024 * 1024 + 1, bytes: jest.fn() };
    const outcomes = await readFiles([huge, fileOf(GARMIN_CSV, 'named-wrongly.fit')], READ_OPTIONS);
    expect(outcomes.map(({ refusal, swims }) => [refusal, swims.length])).toEqual([
        [expect.stringContaining('over 20 MB'), 0],
        [null, 1],
    ]);
    expect(huge.bytes).not.toHaveBeenCalled();
});

test('more than 500 files are refused at once', async () => {
    await expect(readFiles(times(501, fileOf('')), READ_OPTIONS)).rejects.toThrow('up to 500 files');
});

test('reading can be cancelled', async () => {
    const checkpoint = createCheckpoint(() => {}, AbortSignal.abort());
    await expect(readFiles([fileOf(GARMIN_CSV)], { ...READ_OPTIONS, checkpoint })).rejects.toThrow(Cancelled);
});
