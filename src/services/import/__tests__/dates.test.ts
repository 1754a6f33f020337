import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it as italian } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { pt } from 'date-fns/locale/pt';
import { sv } from 'date-fns/locale/sv';
import { dateAdvice, dateReaderOf } from '../csv/dates';

beforeAll(() => setTimeZone('Europe/Berlin'));

/** Each as the clock at the pool showed it, with its offset from UTC. */
function readAll(texts, answers = {}) {
    const reader = dateReaderOf(texts, { now: Date.UTC(2027, 0, 8), answers });
    return texts.map((text) => {
        const start = reader.startOf(text);
        const shown = start && new Date(start.startAt + start.utcOffsetMin * 60_000).toISOString();
        return start && `${shown.slice(0, start.hasClockTime ? 16 : 10)} ${start.utcOffsetMin}`;
    });
}

test.each([
    ['2026-07-14', '2026-07-14 120'],
    ['2026-03-14T00:00:00.000Z', '2026-03-14 60'],
    ['2026-03-14T06:30:00Z', '2026-03-14T07:30 60'],
    ['2026-03-14T07:30-08:00', '2026-03-14T07:30 -480'],
    ['20260314T073000', '2026-03-14T07:30 60'],
    ['Sat Mar 14 2026 07:30:00 GMT+0530 (India Standard Time)', '2026-03-14T07:30 330'],
    ['07:30 14/03/26', '2026-03-14T07:30 60'],
    ['14.3.2026 klo 7.30', '2026-03-14T07:30 60'],
    ['2026/3/14 下午7:30', '2026-03-14T19:30 60'],
    ['2026年3月14日', '2026-03-14 60'],
    ['Tues 03/02/2026', '2026-02-03 60'],
    ['1er avril 2026 à 12h15', '2026-04-01T12:15 120'],
    ['05/01/2027', '2027-01-05 60'],
    ['1773469800', '2026-03-14T07:30 60'],
    ['14. marraskuuta 2026', null],
    ['Mon 14 March 2026', null],
    ['2026-03-14 07:30 PST', null],
    ['2026-03-14 or so', null],
    ['2026-03-14 13:30 pm', null],
])('%s is %s', (text, expected) => {
    expect(readAll([text])).toEqual([expected]);
});

test.each([de, es, fr, italian, nl, pt, sv])('every month is read in $code, in full and short', (locale) => {
    const days = Array.from({ length: 12 }, (_, month) => new Date(2026, month, 14));
    for (const pattern of ['EEEE d MMMM yyyy', 'd MMM yyyy']) {
        const read = readAll(days.map((date) => format(date, pattern, { locale })));
        expect(read.map((text) => text?.slice(0, 10))).toEqual(
            days.map((date) => format(date, 'yyyy-MM-dd')),
        );
    }
});

test.each([
    [['03/04/2026'], 'its day or its month first', { dateOrder: 'month-first' }, '2026-03-04 60'],
    [
        ['03/04/2026', '13/04/2026', '04/14/2026'],
        'its day or its month first',
        { dateOrder: 'day-first' },
        '2026-04-03 120',
    ],
    [['26-03-02', '26-03-16'], 'its day or its year first', { dateOrder: 'year-first' }, '2026-03-02 60'],
    [['19-03-21', '19-03-25'], 'its day or its year first', { dateOrder: 'year-first' }, '2019-03-21 60'],
    [
        ['2026-03-14 07:30-08:00'],
        'finishing time or in a time zone',
        { dash: 'offset' },
        '2026-03-14T07:30 -480',
    ],
    [
        ['2026-03-14 07:30-08:00'],
        'finishing time or in a time zone',
        { dash: 'until' },
        '2026-03-14T07:30 60',
    ],
])('%j are asked about', (texts, question, answers, first) => {
    expect(() => readAll(texts)).toThrow(question);
    expect(readAll(texts, answers)[0]).toBe(first);
});

test.each([
    [['03/04/2026', '25/04/2026'], '2026-04-03 120'],
    [
        ['03/04/2026', '13/04/2026', ...Array.from({ length: 11 }, (_, day) => `04/${day + 14}/2026`)],
        '2026-03-04 60',
    ],
    [['02/03/26', '14/03/26'], '2026-03-02 60'],
    [['2026-03-14 07:30-08:00', '2026-03-16 18:00-19:00'], '2026-03-14T07:30 60'],
    [['2026-03-14 07:30-08:00', '2026-03-16 18:00-08:00'], '2026-03-14T07:30 -480'],
])('%j settle each other', (texts, first) => {
    expect(readAll(texts)[0]).toBe(first);
});

test('a date with no year is called that', () => {
    expect(dateAdvice('14-Mar')).toContain('no year');
});
