import { FORM_LINES, GARMIN_CSV, GARMIN_ROWS, readOne } from '../../../../test/files';
import { POOL_25M, POOL_25YD, timedLap, times, typedLap } from '../../../../test/swims';

describe('Garmin Connect’s splits', () => {
    const DRILL = typedLap(40, 1320, { stroke: 'drill' });

    test('give lengths, rests and drills, and leave the date and the unit to be asked', async () => {
        expect(await readOne(GARMIN_CSV, { pool: POOL_25YD })).toMatchObject({
            startAt: null,
            pool: POOL_25YD,
            poolAssumed: true,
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
        ['sums under the summary', `${GARMIN_CSV}\nTotal,,,110,2750,55:00,,,,,,,330,,`],
    ])('count no laps in %s', async (_, text) => {
        expect(await readOne(text)).toEqual(await readOne(GARMIN_CSV));
    });

    test('refuse a lap that has a distance and no lengths, which would skew the pool', async () => {
        await expect(readOne(GARMIN_CSV.replace('"Drill","40"', '"Drill",""'))).rejects.toThrow(
            'Row 15: Lengths is empty',
        );
    });

    test('give averaged laps when the length rows were folded away', async () => {
        const { laps } = await readOne(GARMIN_CSV.replace(/^"","1\.\d+".*\n/gm, ''));
        expect(laps).toEqual([typedLap(10, 267, { strokeCount: 110, restSec: 30 }), DRILL]);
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
