import { formatClock, formatMinutes, formatNumber, formatSplit } from '../format';
import { entryOfSeconds, secondsOfEntry, showTimeEntry, withKey } from '../padEntry';
import { withArticle } from '../words';

test('rounding carries into the minutes', () => {
    expect([119.6, 59.5, 3599.7, 3852].map(formatClock)).toEqual(['2:00', '1:00', '1:00:00', '1:04:12']);
    expect([59.96, 41.24, 91.4].map(formatSplit)).toEqual(['1:00.0', '41.2', '1:31.4']);
    expect([3580, 7500].map(formatMinutes)).toEqual(['1 h', '2 h 5 min']);
});

test('numbers are grouped in thousands, and their decimals are not', () => {
    expect([formatNumber(1654517), formatNumber(999.6), formatNumber(1234.5678, 4)]).toEqual([
        '1,654,517',
        '1,000',
        '1,234.5678',
    ]);
});

test('a number takes the article that it is spoken with', () => {
    expect(
        ['8 × 50', '11 × 50', '1100', '110', '400'].map((phrase) => withArticle(phrase).split(' ')[0]),
    ).toEqual(['an', 'an', 'an', 'a', 'a']);
});

describe('times on the number pad', () => {
    test.each([
        ['140', '1:40', 100],
        ['20', '0:20', 20],
        ['90', '0:90', 90],
        ['140.5', '1:40.5', 100.5],
        ['10412', '1:04:12', 3852],
        ['175', '1:75', NaN],
    ])('%s shows as %s and is %d s', (entry, shown, seconds) => {
        expect([showTimeEntry(entry), secondsOfEntry(entry)]).toEqual([shown, seconds]);
    });

    test('a time gives back the keys that make it', () => {
        expect([0, 20, 100, 119.97, 3852.4].map(entryOfSeconds)).toEqual([
            '0',
            '20',
            '140',
            '200',
            '10412.4',
        ]);
    });

    test('keys that do not fit are ignored', () => {
        expect([withKey('4', '.', 'whole'), withKey('1.5', '.', 'time'), withKey('0', '7', 'whole')]).toEqual(
            ['4', '1.5', '7'],
        );
    });
});
