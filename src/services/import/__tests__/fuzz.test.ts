import * as fc from 'fast-check';
import { gzipSync, strToU8, zipSync } from 'fflate';
import { csvOf, fitMessagesOf } from '../../../../dev/samples/swimFiles';
import { sealFit, writeFit } from '../../../../dev/samples/writeFit';
import { FORM_LINES, GARMIN_CSV, fileOf, READ_OPTIONS } from '../../../../test/files';
import { day, analyzeLast, swimOf, timedLap } from '../../../../test/swims';
import { missingFields } from '../../../models/columnMatch';
import { validateSwim } from '../../../models/swimSchema';
import { outcomeOf, readFiles } from '../readFiles';

const SWIM = swimOf([
    timedLap([24, 26, 27, 26]),
    timedLap([30, 31], { stroke: 'back' }),
    timedLap([40, 40], { stroke: 'drill' }),
]);
const RUNS = 400;

async function resultOf(content) {
    const { outcomes } = await readFiles([fileOf(content)], READ_OPTIONS);
    const [{ name, opened }] = outcomes;
    const match = opened?.sheet?.guess;
    const { swims, refusal, skippedRows } =
        match && missingFields(match).length === 0
            ? await outcomeOf(name, opened, { match }, READ_OPTIONS)
            : outcomes[0];
    expect([refusal?.message, ...skippedRows.map(({ reason }) => reason)].join()).not.toMatch(
        /NaN|undefined|Infinity|could not be opened/,
    );
    for (const read of swims) {
        const swim = { ...read, startAt: read.startAt ?? day(0) };
        validateSwim(swim, READ_OPTIONS.now);
        expect(String(analyzeLast([swim]).score.total)).toMatch(/^(\d\d?|100)$/);
    }
    return refusal ? 'refused' : 'read';
}

async function fuzz(contents) {
    const outcomes = new Set();
    await fc.assert(
        fc.asyncProperty(contents, async (content) => void outcomes.add(await resultOf(content))),
        { seed: 3, numRuns: RUNS },
    );
    expect(outcomes).toEqual(new Set(['read', 'refused']));
}

const editsOf = (length, replacement) =>
    fc.array(fc.tuple(fc.noBias(fc.nat(length - 1)), replacement), { minLength: 1, maxLength: 5 });

test('a FIT file with changed bytes and a right checksum gives a valid swim or a refusal', async () => {
    const original = writeFit(fitMessagesOf(SWIM).filter(({ kind }) => kind !== 'record'));
    await fuzz(
        editsOf(original.length, fc.oneof(fc.nat(255), fc.constantFrom(0, 255))).map((edits) => {
            const bytes = original.slice();
            for (const [at, byte] of edits) bytes[at] = byte;
            return sealFit(bytes);
        }),
    );
});

test.each([
    ['Lanenote’s', csvOf([SWIM])],
    [
        'A diary’s',
        'Date,Start,Distance (km),Time,Pool,RPE,Notes\n14 Mar 2026,7am,1.5,40:00,25 m,6,ok\n16/03/26,18:05,2,1h05,SCY,7,\n,,3.5,,,,Total',
    ],
    [
        'A set list’s',
        'Date,Reps,Distance,Stroke,Time,Interval,Strokes\n2026-03-14,1,400,free,8:00,,18\n,8,100,pull,,2:00,19\n,,0,rest,0:30,,',
    ],
    ['Garmin’s', GARMIN_CSV],
    ['FORM’s', FORM_LINES.join('\n')],
])('%s CSV with changed text gives a valid swim or a refusal', async (_name, original) => {
    const scraps = fc.constantFrom(
        '',
        ',',
        ';',
        '"',
        '\n',
        ':',
        '.',
        '-',
        '0',
        '9',
        '999999999',
        '1e999',
        ' ',
        'x',
        '__proto__',
    );
    await fuzz(
        editsOf(original.length, scraps).map((edits) =>
            edits.reduce((text, [at, scrap]) => text.slice(0, at) + scrap + text.slice(at + 1), original),
        ),
    );
});

test('an archive with changed bytes gives a valid swim or a refusal', async () => {
    const original = zipSync(
        {
            'a.zip': zipSync(
                { 'swim.csv.gz': gzipSync(strToU8(csvOf([SWIM])), { mtime: 0 }) },
                { mtime: day(0) },
            ),
        },
        { mtime: day(0) },
    );
    await fuzz(
        editsOf(original.length, fc.nat(255)).map((edits) =>
            Object.assign(original.slice(), Object.fromEntries(edits)),
        ),
    );
});
