import { FORM_LINES, GARMIN_CSV, GARMIN_ROWS, read, readOne } from '../../../../test/files';
import { POOL_25M, POOL_25YD, timedLap, times, typedLap } from '../../../../test/swims';

describe('Garmin Connect’s splits', () => {
    const DRILL = { ...typedLap(40, 1320, { stroke: 'drill' }), heartRate: 120 };

    test('give lengths, rests and drills, and leave the date and the unit to be asked', async () => {
        expect(await readOne(GARMIN_CSV, { pool: POOL_25YD })).toMatchObject({
            startAt: null,
            pool: POOL_25YD,
            laps: [timedLap(times(10, 25.5), { strokeCount: 11, restSec: 42 }), DRILL],
        });
    });

    test('read the same in another language, after a trip through a spreadsheet', async () => {
        const translate = (cell) =>
            ({
                Freestyle: 'Freistil',
                Rest: 'Erholung',
                Drill: 'Technik',
                Summary: 'Übersicht',
                '1.10': '1,1',
                '1,000': '1.000',
            })[cell] ?? cell.replace('.', ',');
        const [header, ...rows] = GARMIN_ROWS;
        const text = [
            ['Schwimmen'],
            header.map((_, index) => `Spalte ${'x'.repeat(index)}`),
            ...rows.map((row) => row.map(translate)),
        ]
            .map((row) => row.join(';'))
            .join('\r\n');
        expect(await readOne(text)).toEqual(await readOne(GARMIN_CSV));
    });

    test.each([
        ['a summary that was typed over', GARMIN_CSV.replace('Summary', '8 Jan, in all')],
        ['a summary with no label', GARMIN_CSV.replace('Summary', '')],
        ['sums under the summary', `${GARMIN_CSV}\nTotal,,,110,2750,55:00,,,,,,,330,,`],
    ])('count no laps in %s', async (_, text) => {
        expect(await readOne(text)).toEqual(await readOne(GARMIN_CSV));
    });

    test('refuse a lap that has a distance and no lengths, which would skew the pool', async () => {
        await expect(readOne(GARMIN_CSV.replace('"Drill","40"', '"Drill",""'))).rejects.toThrow(
            'Row 15: Lengths is empty',
        );
    });

    const rewritten = (change) =>
        GARMIN_ROWS.map((row, index) => change([...row], index).join(';')).join('\n');

    test.each([
        ['the first column cut', (row) => row.slice(1)],
        ['a column added', (row, index) => [...row.slice(0, 7), index ? '' : 'Notes', ...row.slice(7)]],
        ['minutes saved as hours', (row) => row.map((cell) => cell.replace(/^(\d+:\d\d)$/, '$1:00'))],
        [
            'lengths that have no numbers',
            (row) => (row[1].includes('.') ? Object.assign(row, { 1: '', 3: '--' }) : row),
        ],
    ])('read the same with %s', async (_name, change) => {
        expect(await readOne(rewritten(change))).toEqual(await readOne(GARMIN_CSV));
    });

    test('keep their strokes, and make up no heart rate, when it is cut out', async () => {
        const { laps } = await readOne(rewritten((row) => [...row.slice(0, 10), ...row.slice(12)]));
        expect([laps[0].strokeCount, laps[0].heartRate]).toEqual([110, undefined]);
    });

    test('are refused when their columns have been moved about', async () => {
        const swapped = rewritten((row) => Object.assign(row, { 3: row[4], 4: row[3] })).replace(
            /^;1\..*\n/gm,
            '',
        );
        await expect(read(swapped.replace('1,000', '1000'))).rejects.toThrow('as if columns had been moved');
    });

    test('drop the rest of a watch left paused for a day', async () => {
        const { laps } = await readOne(GARMIN_CSV.replaceAll('0:30.0', '30:10:00'));
        expect(laps.map(({ restSec }) => restSec)).toEqual([null, null]);
    });

    test('say so when they fall short of their own sums', async () => {
        expect((await read(GARMIN_CSV)).skippedRows).toEqual([]);
        const lapLost = await read(GARMIN_CSV.replace(/^.*Drill.*\n/m, ''));
        expect(lapLost.skippedRows).toMatchObject([
            { row: 15, reason: 'It gives a total of 1,250, but the laps above it come to 250.' },
        ]);
        const lengthLost = await read(GARMIN_CSV.replace(/^"","1\.4".*\n/m, ''));
        expect(lengthLost.swims[0].laps[0]).toMatchObject({ lengthCount: 10, lengths: [] });
        expect(lengthLost.skippedRows).toHaveLength(10);
    });

    test('give averaged laps when the length rows were folded away', async () => {
        const { laps } = await readOne(GARMIN_CSV.replace(/^"","1\.\d+".*\n/gm, ''));
        expect(laps).toEqual([
            { ...typedLap(10, 267, { strokeCount: 110, restSec: 30 }), heartRate: 120 },
            DRILL,
        ]);
    });
});

describe('FORM’s CSV', () => {
    const [header, ...rows] = FORM_LINES;

    test('counts both arms, and takes rest that covers distance as kick', async () => {
        expect(await readOne(FORM_LINES.join('\n'))).toMatchObject({
            startAt: Date.UTC(2026, 2, 4, 18, 30),
            pool: POOL_25M,
            strokeCounting: 'both-arms',
            laps: [
                { stroke: 'free', timeSec: 50.5, strokeCount: 40, restSec: 6 },
                timedLap([35, 36], { stroke: 'kick', strokeCount: null, restSec: null }),
            ],
        });
    });

    test('gives each lap its heart rate, weighted by time', async () => {
        const beats = ['Avg BPM (moving)', 120, 150, 0, 0, 0];
        const { laps } = await readOne(FORM_LINES.map((line, index) => `${line},${beats[index]}`).join('\n'));
        expect(laps.map(({ heartRate }) => heartRate)).toEqual([135, undefined]);
    });

    test('gives two swims for two exports pasted together', async () => {
        const { swims } = await read(
            [...FORM_LINES, ...FORM_LINES.map((line) => line.replace('03/04', '03/06'))].join('\n'),
        );
        expect(swims.map(({ laps }) => laps.length)).toEqual([2, 2]);
    });

    test('is asked about when a spreadsheet has respelled its dates', async () => {
        const text = FORM_LINES.join('\n').replaceAll('03/04/', '04.03.');
        await expect(read(text)).rejects.toThrow('its day or its month first');
        expect(await readOne(text, { answers: { dateOrder: 'day-first' } })).toEqual(
            await readOne(FORM_LINES.join('\n')),
        );
    });

    test('reads the same under a preamble, with its rows out of order and a total', async () => {
        const shuffled = [
            'Swim Date,Swim Title,Pool Size',
            '03/04/2026,,25',
            '',
            header,
            ...[...rows].reverse(),
            'Total,,,100,,,,,40',
        ];
        expect(await readOne(shuffled.join('\n'))).toEqual(await readOne(FORM_LINES.join('\n')));
    });
});
