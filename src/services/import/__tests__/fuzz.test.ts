import * as fc from 'fast-check';
import { csvOf, fitMessagesOf } from '../../../../dev/samples/swimFiles';
import { sealFit, writeFit } from '../../../../dev/samples/writeFit';
import { FORM_LINES, GARMIN_CSV, read } from '../../../../test/files';
import { day, analyzeLast, swimOf, timedLap } from '../../../../test/swims';
import { Refusal } from '../../../models/errors';
import { recordingProblem } from '../../../models/validation';

const SWIM = swimOf([
    timedLap([24, 26, 27, 26]),
    timedLap([30, 31], { stroke: 'back' }),
    timedLap([40, 40], { stroke: 'drill' }),
]);
const RUNS = 1500;

async function outcomeOf(content) {
    const reading = await read(content).catch((error) => {
        if (!(error instanceof Refusal)) throw error;
        expect(error.message).not.toMatch(/NaN|undefined|Infinity/);
    });
    for (const swim of reading?.swims ?? []) {
        expect(recordingProblem(swim)).toBeNull();
        expect(String(analyzeLast([{ ...swim, startAt: swim.startAt ?? day(0) }]).score.total)).toMatch(
            /^(\d\d?|100)$/,
        );
    }
    return reading ? 'read' : 'refused';
}

async function fuzz(contents) {
    const outcomes = new Set();
    await fc.assert(
        fc.asyncProperty(contents, async (content) => void outcomes.add(await outcomeOf(content))),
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
