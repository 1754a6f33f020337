import { omit } from 'es-toolkit/object';
import { read, readOne } from '../../../../test/files';
import { POOL_25M, POOL_25YD, POOL_50M, typedLap } from '../../../../test/swims';

const HEADER = 'date,lap,stroke,lengths,time_sec';
const CLEAN = `${HEADER},strokes,rest_sec,pool_length
2026-03-14 18:30,1,free,4,100.5,72,20,25
2026-03-14 18:30,2,breast,40,1250,800,,25
`;
const withDate = (date) => CLEAN.replaceAll('2026-03-14 18:30', date);
const eachLine = (change) => CLEAN.trim().split('\n').map(change).join('\n');
const csv = (extraColumns, ...rows) => [HEADER + extraColumns, ...rows].join('\n');

const swimsIn = async (text) => (await read(text)).swims.map((swim) => omit(swim, ['placeInFile', 'note']));

beforeAll(() => setTimeZone('Europe/Berlin'));

test('reads a clean file, in local time', async () => {
    expect(await readOne(CLEAN)).toMatchObject({
        startAt: Date.UTC(2026, 2, 14, 17, 30),
        pool: POOL_25M,
        durationSec: 1370.5,
        laps: [
            typedLap(4, 100.5, { strokeCount: 72, restSec: 20 }),
            typedLap(40, 1250, { stroke: 'breast', strokeCount: 800 }),
        ],
    });
});

test.each(
    Object.entries({
        'semicolons and decimal commas': CLEAN.replaceAll(',', ';')
            .replace('.', ',')
            .replace('1250', '1.250'),
        tabs: CLEAN.replaceAll(',', '\t'),
        'spaces after commas': CLEAN.replaceAll(',', ', '),
        'Windows line ends and a byte-order mark': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
        'old Mac line ends': CLEAN.replaceAll('\n', '\r'),
        'full-width characters': CLEAN.replace('free,4', 'ｆｒｅｅ,４'),
        'upper case': CLEAN.toUpperCase(),
        'headings as words': CLEAN.replace('time_sec', 'Time (sec)').replace('pool_length', 'Pool Length'),
        'a title, empty rows and a note': `My swims, March\n\n${CLEAN.replaceAll('\n', '\n,,,,\n')}# felt good`,
        'a total of every column': `${CLEAN}Total,3,,44,1350.5`,
        'a total underneath': `${CLEAN}Total,,,44,1350.5`,
        'a repeated header': CLEAN.replace(/\n(?=.*breast)/, `\n${CLEAN.split('\n')[0]}\n`),
        'columns in another order': eachLine((line) => line.split(',').reverse().join()),
        'rows in another order': eachLine((_, index, lines) => lines[[0, 2, 1][index]]),
        'a column of notes': eachLine((line, index) => `${line},${index ? '"easy, then\nhard"' : 'notes'}`),
        'the date on the first row only': CLEAN.replace('2026-03-14 18:30,2', ',2'),
        'minutes and seconds': CLEAN.replace('100.5', '1:40.5')
            .replace('1250', '0:20:50')
            .replace(',20,', ',0:20,'),
        'grouped thousands': CLEAN.replace('1250', '"1,250"'),
        'whole numbers with decimals': CLEAN.replace('1,free,4', '1.0,free,4.000'),
        'other stroke names': CLEAN.replace('free', 'Front Crawl').replace('breast', 'BR'),
        'a dash for a blank': CLEAN.replace(',,', ',-,'),
        'notes that sound like totals': eachLine(
            (line, index) => `${line},${['notes', 'Total Immersion', 'average'][index]}`,
        ).replace('2026-03-14 18:30,2', ',2'),
        'an unlabelled sum and an unfilled row': `${CLEAN}2026-03-14 18:30,3,,,\n,,,44,1350.5`,
        'a row for the rest': CLEAN.replace(',20,25', ',,25\n,,Rest,,:20'),
        'near spellings of headings': CLEAN.replace(
            'strokes,rest_sec,pool_length',
            'Stroke count,Rest (s),Pool (m)',
        ),
        'strokes inside phrases': CLEAN.replace('free', 'Easy free').replace('breast', '1000 brst'),
        'the pool by its short name': CLEAN.replaceAll(',25', ',SCM'),
        'a time for each lap': CLEAN.replace('18:30,2', '18:32,2'),
        'a column for the start time': withDate('2026-03-14,18:30').replace('date', 'date,Start time'),
        'a time from and to': withDate('14/03/2026 18:30-19:30'),
        'a time with a dot': withDate('Sa 14.03.2026 6.30pm'),
        'day first': withDate('14.03.26 18:30'),
        'month first': withDate('3/14/2026 6:30 PM'),
        'a date in words': withDate('"Saturday, March 14th, 2026 at 6:30pm"'),
        'a spreadsheet’s date': withDate('14-Mar-26 18:30:00'),
        'a spreadsheet’s day count': withDate('46095.7708333'),
        'a date in UTC': withDate('2026-03-14T17:30:00.000Z'),
        'a date with an offset': withDate('2026/03/14 18:30 +01:00'),
    }),
)('reads the same with %s', async (_name, text) => {
    expect(await swimsIn(text)).toEqual(await swimsIn(CLEAN));
});

test.each([
    [CLEAN.replace('time_sec', 'seconds'), 'This CSV is missing the column time_sec.'],
    ['My swims\ndate;stroke;time_sec\n', 'This CSV is missing the columns lap, lengths.'],
    [CLEAN.replace('strokes', 'Lengths'), 'This CSV has two columns for lengths.'],
    [CLEAN.replace('free,4', 'free,0'), 'Row 2: lengths is "0". A lap needs at least 1 length.'],
    [CLEAN.replace('100.5', '1'.repeat(100_000)), /^Row 2: time_sec is "1{40}…"/],
    [withDate('########'), 'The column was too narrow'],
    [HEADER, 'no laps under it'],
    [CLEAN.replace('breast', 'doggy'), 'Row 3: stroke is "doggy".'],
    [CLEAN.replace('100.5', 'fast'), 'Row 2: time_sec is "fast".'],
    [CLEAN.replace('100.5', ''), 'Row 2: time_sec is empty.'],
    [CLEAN.replace('4,100.5', ','), 'Row 2: lengths is empty.'],
    [CLEAN.replace('100.5', '0'), 'Row 2: time_sec is "0". A lap needs a time above 0.'],
    [CLEAN.replace('100.5', '01:40:00'), 'taken its minutes for hours'],
    [CLEAN.replace('100.5', '100,5'), 'Row 2: It has more values than the header has columns'],
    [CLEAN.replace('free,4', 'free,2.5'), 'Row 2: lengths is "2.5".'],
    [CLEAN.replace(',72,', ',404,'), 'Row 2: strokes is "404".'],
    [CLEAN.replace(',20,25', ',20,9'), 'Row 2: pool_length is "9".'],
    [CLEAN.replace(',,25', ',,50'), 'Row 3: pool_length is "50". Another lap of this swim says 25.'],
    [`${CLEAN}2026-03-14 18:30,2,free,4,99,70,,25`, 'Row 4: lap is "2". This swim already has that lap.'],
    [CLEAN.replace('breast', '"breast'), 'Row 3 has a stray quotation mark'],
    [
        eachLine((line, index) => `${line},${['notes', '"easy" pace', '"hard"'][index]}`),
        'Row 2 has a stray quotation mark',
    ],
    [CLEAN.replace('100.5', '1.40'), 'Minutes need a colon'],
    [CLEAN.replace(',20,', ',0:20:00,'), 'Row 2: rest_sec is "0:20:00". A spreadsheet'],
    [withDate('2026-02-30'), 'Row 2: date is "2026-02-30".'],
    [withDate('2099-01-01'), 'cannot be in the future'],
])('refusal %#: names the cause', async (text, reason) => {
    await expect(read(text)).rejects.toThrow(reason);
});

test('rows with one date are one swim, until lap 1 comes round again', async () => {
    const { swims } = await read(
        csv(
            '',
            ...['15,1', '14,1', '14,2', '15,2', '14,1'].map((dayAndLap) => `2026-03-${dayAndLap},free,4,100`),
        ),
    );
    expect(
        swims.map(({ startAt, laps, hasClockTime }) => [
            new Date(startAt).getDate(),
            laps.length,
            hasClockTime,
        ]),
    ).toEqual([
        [14, 2, false],
        [14, 1, false],
        [15, 2, false],
    ]);
});

test('a file of many thousand rows loses none, and still names a bad row', async () => {
    const rows = Array.from({ length: 12_000 }, (_, index) => `2026-03-14,${(index % 30) + 1},free,4,100`);
    expect((await read(csv('', ...rows))).swims.map(({ laps }) => laps.length)).toEqual(
        new Array(400).fill(30),
    );
    await expect(read(csv('', ...rows, '2026-03-14,1,free,4,x'))).rejects.toThrow('Row 12002');
});

test.each([
    [',pool_length,unit', ',25,Yards', POOL_25YD, false],
    [',Pool length (yd)', ',25', POOL_25YD, false],
    [',pool_length', ',25 yd', POOL_25YD, false],
    [',pool_length', ',25', POOL_25M, false],
    ['', '', POOL_50M, true],
])('the pool from "%s" as "%s"', async (columns, cells, pool, poolAssumed) => {
    expect(await readOne(csv(columns, `2026-03-14,1,free,4,200${cells}`), { pool: POOL_50M })).toMatchObject({
        pool,
        poolAssumed,
    });
});

const withStrokes = (...rows) =>
    read(csv(',strokes', ...rows.map((row, index) => `2026-03-14,${index + 1},${row}`)));
const totalsOf = ({ swims }) => swims[0].laps.map((lap) => lap.strokeCount);

test.each([
    ['grow with the lengths', ['free,2,50,36', 'free,4,100,74'], [36, 74]],
    ['stay level', ['free,1,25,18', 'free,2,50,19'], [18, 38]],
    ['are level only across different strokes', ['free,2,50,44', 'breast,4,130,48'], [44, 48]],
    ['would be under 6 per 25 m', ['free,4,100,18', 'free,4,100,19'], [72, 76]],
])('strokes that %s', async (_name, rows, totals) => {
    expect(totalsOf(await withStrokes(...rows))).toEqual(totals);
});

test('the swimmer’s word on the strokes wins over the guess, and a sheet counts both arms until they say otherwise', async () => {
    const text = csv(',strokes', '2026-03-14,1,free,2,50,18');
    expect(await readOne(text)).toMatchObject({ strokeCounting: 'both-arms', laps: [{ strokeCount: 18 }] });
    expect(
        await readOne(text, { answers: { strokesPer: 'length', strokeCounting: 'one-arm' } }),
    ).toMatchObject({
        strokeCounting: 'one-arm',
        laps: [{ strokeCount: 36, countedPerLength: true }],
    });
    expect(totalsOf(await read(text.replace('strokes', 'strokes per length')))).toEqual([36]);
});

test('a pool with no unit is asked about once for each length, and one of 50 is metres on a yard profile too', async () => {
    const text = csv(
        ',pool_length',
        ...['14,1,free,4,100,25', '15,1,free,2,100,50', '16,1,free,2,100,50'].map((row) => `2026-03-${row}`),
    );
    const assumed = await read(text, { pool: POOL_25YD });
    expect(assumed.open.unitless).toEqual([POOL_25YD, POOL_50M]);
    const answered = await read(text, { pool: POOL_25YD, answers: { units: { 25: 'm' } } });
    expect(answered.swims.map(({ pool }) => pool)).toEqual([POOL_25M, POOL_50M, POOL_50M]);
});

test('a bad row stops the file until the swimmer goes on without it', async () => {
    const text = CLEAN.replace('100.5', 'fast');
    await expect(read(text)).rejects.toMatchObject({ canBeSkipped: true, rows: [{ row: 2 }] });
    expect(await read(text, { answers: { skipsBadRows: true } })).toMatchObject({
        swims: [{ laps: [{ lengthCount: 40 }] }],
        skippedRows: [{ row: 2, kind: 'unreadable' }],
    });
});
