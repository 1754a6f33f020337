import { read, readAsGuessed, swimInWords } from '../../../../test/files';
import { POOL_25YD, POOL_50M } from '../../../../test/swims';
import { MatchNeeded, OtherKindOfFile } from '../../../models/fileReading';

/** Takes a sheet with " / " between its rows. */
async function wordsOf(sheet, options = {}) {
    const { swims, skippedRows } = await readAsGuessed(sheet.split(' / '), options);
    return [...swims.map(swimInWords), ...skippedRows.map(({ row, kind }) => `${row} ${kind}`)].join('; ');
}

const OWN = 'date,lap,stroke,lengths,time_sec';

describe('rows', () => {
    test.each([
        [
            'with no number or stroke',
            '2026-03-14,1,free,4,100 / ,,,4,101 / 2026-03-16,,,8,200',
            '14 Mar, 200 m in 3:21; 16 Mar, 200 m in 3:20',
        ],
        [
            'under a date of its own',
            '2026-03-14,1,free,4,100 / 2026-03-16 / ,1,free,8,200',
            '14 Mar, 100 m in 1:40; 16 Mar, 200 m in 3:20',
        ],
        [
            'that sum those above',
            '2026-03-14,1,free,4,100 / ,2,free,4,101 / ,3,,8,201',
            '14 Mar, 200 m in 3:21; 4 total',
        ],
        [
            'that only happen to',
            '2026-03-14,1,free,4,100 / ,2,free,4,100 / ,3,free,8,200',
            '14 Mar, 400 m in 6:40',
        ],
        [
            'numbered on, where none has a stroke',
            '2026-03-14,1,,4,100 / ,2,,4,100 / ,3,,8,200',
            '14 Mar, 400 m in 6:40',
        ],
        [
            'under a title with a number',
            '2026-03-14,1,free,8,200 / Set 2 / ,2,free,4,100',
            '14 Mar, 300 m in 5:00; 3 no-distance',
        ],
        [
            'that sum a set, and then the swim',
            '2026-03-14,1,free,4,100 / ,2,free,4,101 / ,,,8,201 / ,3,back,2,60 / ,4,back,2,61 / ,,,4,121 / ,,,12,322',
            '14 Mar, 300 m in 5:22; 4 total; 7 total; 8 total',
        ],
        [
            'hours apart',
            '2026-03-14 07:00,1,free,4,100 / 2026-03-14 19:00,2,free,8,200',
            '14 Mar 07:00, 100 m in 1:40; 14 Mar 19:00, 200 m in 3:20',
        ],
        [
            'newest first, across midnight',
            '2026-03-15 00:01,3,free,4,102 / 2026-03-14 23:59,2,rest,0,20 / 2026-03-14 23:58,1,free,4,100',
            '14 Mar 23:58, 200 m in 3:22 of 3:42',
        ],
        [
            'of rest before any lap',
            '2026-03-14,1,rest,0,20 / 2026-03-14,2,free,4,100',
            '14 Mar, 100 m in 1:40; 2 no-distance',
        ],
        [
            'pasted in with another separator',
            '2026-03-14,1,free,4,100 / 2026-03-15;1;free;4;100',
            '14 Mar, 100 m in 1:40; 3 no-distance',
        ],
    ])('%s', async (_name, rows, expected) => {
        expect(await wordsOf(`${OWN} / ${rows}`)).toBe(expected);
    });

    test('under an unreadable date don’t join the swim above', async () => {
        const sheet = `${OWN} / 2026-03-14,1,free,4,100 / ####,1,free,4,100 / ,2,free,4,100`;
        expect(await wordsOf(sheet, { answers: { skipsBadRows: true } })).toBe(
            '14 Mar, 100 m in 1:40; 3 unreadable; 4 unreadable',
        );
    });
});

describe('a swimmer’s own sheet', () => {
    const SWIM = '14 Mar, 1500 m in 40:00';

    test.each([
        ['day,distance,time,, / 3-14-26,1500,40,,', SWIM],
        ['Date,Time,Laps / 2026-03-14,40:00,60', SWIM],
        ['My swims / Tag;Strecke (km);Dauer;Eintritt / 14.03.2026;1,5;40;4,50', SWIM],
        ['Date,Distance,Time / 2026-03-14,1.5,0:40', SWIM],
        ['Date,Distance,Time / 46095,"1,500 m",0.027777778', SWIM],
        ['Den;Uplaváno;Čas;Cena / 14. 3. 2026;1500;40:00;100', SWIM],
        ['2026-03-14,1500,40', SWIM],
        [
            'Date,Metres,Time / 2026-03-13,500,10 / 2026-03-14,1500,40 / 2026-03-15,, / ,2000,25',
            `13 Mar, 500 m in 10:00; ${SWIM}; 5 total`,
        ],
        [
            'Date,Stroke,Metres,Time / 2026-03-14,free,100,2:00 / ,back,,2:00 / ,free,50,1:00',
            '14 Mar, 150 m in 3:00; 3 unreadable',
        ],
        [
            'Date,Metres,Time,Feel / 2026-03-12,500,15,ok / 2026-03-13,1000,25,ok / 2026-03-14,1500,40,average',
            `12 Mar, 500 m in 15:00; 13 Mar, 1000 m in 25:00; ${SWIM}`,
        ],
        [
            'Date,Set,Metres,Time / 2026-03-14,Easy,400,8:00 / ,Total Immersion,100,3:00',
            '14 Mar, 500 m in 11:00',
        ],
        ['Päivä;Matka;Aika / 14.3.2026;1500;0.40.00', SWIM],
        [`set,${OWN} / 1,2026-03-14,1,free,40,1600 / 2,2026-03-14,1,back,20,800`, SWIM],
        ['Date,Travel time,Distance,Duration / 2026-03-14,25,1500,40', SWIM],
        [
            'Date,Distance,Swim time,Total time / 2026-03-14,1000,18:30,25:00',
            '14 Mar, 1000 m in 18:30 of 25:00',
        ],
        [
            'Date,Sport,Km,Minutes / 2026-03-14,Run,5,25 / ,Swim,1.5,40 / ,,6.5,65',
            `${SWIM}; 2 other-sport; 4 other-sport`,
        ],
        [
            'Date,Lap,Stroke,Metres,Time / 2026-03-14,1,free,100,1:40 / ,2,back,50,1:00 / ,Summary,mixed,150,3:00',
            '14 Mar, 150 m in 2:40; 4 total',
        ],
        ['Year,Month,Day,How many laps?,How long (minutes)? / 2026,3,14,60,40', SWIM],
        ['Date,Free,Back,Minutes / 2026-03-14,1000,500,40', SWIM],
        ['Date,Run (km),Run time,Swim (m),Swim time / 2026-03-14,5,0:25:00,1500,0:40:00', SWIM],
        ['Date,Distance,Time / ,yards,min / 2026-03-14,1500,40', '14 Mar, 1500 yd in 40:00'],
        ['Date,Lengths,Minutes,Seconds / 2026-03-14,60,35,10', '14 Mar, 1500 m in 35:10'],
        ['Date,Time,Distance,Duration / 2026-03-14,7:30,914,25', '14 Mar 07:30, 914 m in 25:00'],
        ['Date,Time In,Time Out,Lengths / 2026-03-14,06:00,06:45,60', '14 Mar 06:00, 1500 m in 45:00'],
        [
            'Date,Distance,Time / 2026-03-14,1500,40:00:00 / 2026-03-15,800,19:30 / 2026-03-16,2500,1:05',
            `${SWIM}; 15 Mar, 800 m in 19:30; 16 Mar, 2500 m in 1:05:00`,
        ],
        [
            'Date,Metres,Time,Total time / 2026-03-13,500,10,10 / 2026-03-14,1500,40,50 / ,2000,50, / 2026-03-15,0,0,50',
            `13 Mar, 500 m in 10:00; ${SWIM}; 4 total; 5 no-distance`,
        ],
        [
            'Date,Sport,Distance,Time / 2026-03-13,Run,10,55 / 2026-03-14,Swim,1500,40 / 2026-03-15,Open water swim,900,20',
            `${SWIM}; 2 other-sport; 4 other-sport`,
        ],
        [
            'Date,Where,Distance,Time / 2026-03-14,Club,1500,40 / 2026-03-15,Lake,900,20 / 2026-03-16,Club,900,',
            `${SWIM}; 3 other-sport; 4 unreadable`,
        ],
        [
            'date,interval,lengths,distance_m,duration_min / 2026-03-14,1,,100,1.75 / 2026-03-14,2,,0,0.5 / 2026-03-14,3,,100,2',
            '14 Mar, 200 m in 3:45 of 4:15',
        ],
        [
            'Date,Reps,Distance,Time,Rest (min) / 2026-03-14,1,400,8:00,1 / ,4,100,1:45,',
            '14 Mar, 800 m in 15:00 of 16:00',
        ],
        ['Date,Distance,Time / 2026-03-14,400,8:00 / ,4x100,7:00', '14 Mar, 800 m in 15:00'],
        [
            'Date,Distance,Time / 2026-03-14,1500,40 / 2026-03-16,1 mile,45',
            `${SWIM}; 16 Mar, 1760 yd in 45:00`,
        ],
        ...[
            'Date,Total distance,Swum,Minutes / 2026-03-14,1500,1500,40 / 2026-03-16,2600,1100,30 / 2026-03-18,4600,2000,50',
            'Date,Lengths,Minutes,Total miles / 2026-03-14,60,40,10.93 / 2026-03-16,44,30,11.62 / 2026-03-18,80,50,12.86',
            'Date,Lengths,Minutes,Total km / 2026-03-18,80,50,4.6 / 2026-03-16,44,30,2.6 / 2026-03-14,60,40,1.5',
        ].map((sheet) => [sheet, `${SWIM}; 16 Mar, 1100 m in 30:00; 18 Mar, 2000 m in 50:00`]),
        [
            'Date,Cool down,Total (m),Minutes / 2026-03-14,100,1500,40 / 2026-03-16,100,1600,42 / 2026-03-18,100,1700,44',
            `${SWIM}; 16 Mar, 1600 m in 42:00; 18 Mar, 1700 m in 44:00`,
        ],
        ['Date,Free,Back,Kick,Minutes / 2026-03-14,1000,300,200,40', SWIM],
        ['Date,Free,Breast,Sidestroke,Total,Time / 2026-03-14,30,20,10,60,40', SWIM],
        ['Date,Pool,Lengths,Time / 2026-03-14,Lido (50m),30,40', SWIM],
        ['Date,Pool length,Distance,Time / 2026-03-14,hotel,1500,40', SWIM],
        ['Datum;Zeit;Strecke;Dauer / 14.03.2026;18.15;1500;40', '14 Mar 18:15, 1500 m in 40:00'],
        ['Date,Time,Distance,Duration / 2026-03-14,0730,1500,40', '14 Mar 07:30, 1500 m in 40:00'],
        ['Date,Start,End,Distance / 2026-03-14,12:30,1:10,1500', '14 Mar 12:30, 1500 m in 40:00'],
        [
            'Date,Distance,Time / 2026-03-14,100,2:00 / ,200,4:00 / ,300,6:00 / ,400,8:10',
            '14 Mar, 1000 m in 20:10',
        ],
        ['Date,Set,Metres,Minutes / 2026-03-14,Warm up,700,20 / ,Main,800,20', SWIM],
        [
            'Date,Start,Metres,Minutes / 2026-03-14,07:00,1500,40 / ,18:00,1000,30',
            '14 Mar 07:00, 1500 m in 40:00; 14 Mar 18:00, 1000 m in 30:00',
        ],
        [
            'Date,Metres,Time,Notes / 2026-03-13,1000,30, / 2026-03-14,1500,40, / 2026-03-15,2500,70,Total for the week',
            `13 Mar, 1000 m in 30:00; ${SWIM}; 4 total`,
        ],
        ['Name,Date,Metres,Time / Riverside pool,2026-03-14,1500,40', SWIM],
        [
            'Date,Type,Metres,Time / 2026-03-14,Masters,1500,40 / 2026-03-15,Run,5000,30',
            `${SWIM}; 3 other-sport`,
        ],
        [
            'Date,Sport,Where,Metres,Time / 2026-03-14,Swim,Pool,1500,40 / 2026-03-15,Swim,Lake,900,20',
            `${SWIM}; 3 other-sport`,
        ],
        [
            `${OWN},name / 2026-03-13,1,free,4,100,Easy swim / 2026-03-14,1,free,60,2400,After my run`,
            `13 Mar, 100 m in 1:40; ${SWIM}`,
        ],
        [
            'Date,Yards,Meters,Minutes / 2026-03-13,2000,,40 / 2026-03-14,,1500,40',
            `13 Mar, 2000 yd in 40:00; ${SWIM}`,
        ],
        ['Date,Meters,Yards,Minutes / 2026-03-14,1500,1640,40', SWIM],
    ])('%s', async (sheet, expected) => {
        expect(await wordsOf(sheet)).toBe(expected);
    });

    test('gets the message about Lanenote’s columns, and matching only if it could hold swims', async () => {
        const message = 'This CSV is missing the columns lap, stroke, lengths, time_sec.';
        await expect(read('Date,Distance,Time\n2026-03-14,1500,40')).rejects.toThrow(message);
        await expect(read('Date,Distance,Time\n2026-03-14,1500,40')).rejects.toThrow(MatchNeeded);
        await expect(read('Date,Distance\n2026-03-14,1500')).rejects.toThrow(OtherKindOfFile);
    });

    test('gives a swim known by its totals, with what was said of it', async () => {
        const { swims } = await readAsGuessed(
            ['Date,Yards,Minutes,Avg HR,RPE,Gear,Notes', '2026-03-14,1000,20,141,7,fins,busy, but ½ fun'],
            { pool: POOL_50M },
        );
        expect(swims).toMatchObject([
            {
                totalsOnly: true,
                pool: POOL_25YD,
                poolAssumed: true,
                effort: 7,
                note: 'busy, but ½ fun',
                laps: [{ statedMetres: 914.4, heartRate: 141, kit: ['fins'] }],
            },
        ]);
    });

    test('has bare distances in the unit of the pool that is answered', async () => {
        expect(
            await wordsOf('Date,Distance,Time / 2026-03-14,1500,40', { answers: { pool: POOL_25YD } }),
        ).toBe('14 Mar, 1500 yd in 40:00');
    });

    test('names a finishing time that comes before the start', async () => {
        await expect(wordsOf('Date,Start,End,Metres / 2026-03-14,07:30,07:10,1500')).rejects.toThrow(
            'Row 2: End is "07:10".',
        );
    });

    test('is refused when its repeats come to millions of laps', async () => {
        const rows = new Array(300).fill('2026-03-14,5000,25,20');
        await expect(readAsGuessed(['Date,Reps,Distance,Time', ...rows])).rejects.toThrow(
            'over 1,000,000 laps',
        );
    });

    test('estimates laps that have only a send-off', async () => {
        const { swims } = await readAsGuessed([
            'Date,Distance,Interval',
            '2026-03-14,100,2:00',
            ',100,2:00',
            ',200,4:00',
            ',400,',
        ]);
        expect(swims[0].laps).toMatchObject([
            { sendOffSec: 120, timeEstimated: true },
            { sendOffSec: 120 },
            { sendOffSec: 240 },
        ]);
    });
});

describe('an activity list needs no matching', () => {
    const wordsIn = async (...lines) => (await read(lines.join('\n'))).swims.map(swimInWords);

    test('from Garmin', async () => {
        expect(
            await wordsIn(
                'Activiteittype,Datum,Favoriet,Titel,Afstand,Calorieën,Tijd,Aantal ronden,Tijd bewogen',
                'Zwembad,2026-03-16 18:05:00,false,a,"1,400",390,00:41:00,24,00:28:00',
                'Hardlopen,2026-03-15 09:00:00,false,b,7.20,500,00:40:00,8,00:39:50',
                'Zwembad,2026-03-14 07:30:00,false,c,800,--,00:20:00,6,00:00:00',
            ),
        ).toEqual(['14 Mar 07:30, 800 m in 20:00', '16 Mar 18:05, 1400 m in 28:00 of 41:00']);
    });

    test('unless the swimmer must pick which type is the pool swim', async () => {
        const text =
            'Típus,Dátum,Kedvenc,Cím,Táv,Kalória,Idő\nMedence,2026-03-14 07:30:00,false,a,"1,200",300,00:35:10';
        await expect(read(text)).rejects.toThrow(MatchNeeded);
    });

    test('from Strava, without its open water', async () => {
        expect(
            await wordsIn(
                'Activity ID,Activity Date,Activity Name,Activity Type,Elapsed Time,Distance,Filename,Gear,Elapsed Time,Moving Time,Distance,Pool Length',
                '1,"Mar 14, 2026, 6:05:00 PM",a,Swim,2400,914,activities/1.fit.gz,,2400.0,1500.0,914.4,22.86',
                '2,"Mar 15, 2026, 6:05:00 PM",b,Swim,2400,"1,234",activities/2.fit.gz,,2400.0,1500.0,1233.7,',
                '3,"Mar 16, 2026, 6:05:00 PM",c,Swim,1800,"1,010",,,1800.0,1800.0,1010.0,',
            ),
        ).toEqual(['14 Mar 18:05, 1000 yd in 25:00 of 40:00', '16 Mar 18:05, 1010 m in 30:00']);
    });
});
