import { day, POOL_25YD, swimOf, typedLap } from '../../../../test/swims';
import { amend } from '../../corrections/amend';
import { identityOf, markDuplicates } from '../duplicates';

const lengths = (count, rest = {}) => swimOf([typedLap(count, count * 30)], { source: 'fit', ...rest });
const repeats = (swim, known) => markDuplicates([identityOf(swim)], [identityOf(known)])[0];

test.each([
    ['two minutes later', lengths(40, { startAt: day(0) + 120_000 }), true],
    ['over two minutes later', lengths(40, { startAt: day(0) + 121_000 }), false],
    ['a length longer', lengths(41), false],
    ['the same distance in yards', lengths(44, { pool: POOL_25YD }), true],
    ['the same number of yards', lengths(40, { pool: POOL_25YD }), false],
])('a swim %s', (_name, swim, isDuplicate) => {
    expect(repeats(swim, lengths(40))).toBe(isDuplicate);
});

test('a fixed swim still matches both how it was recorded and how it is now', () => {
    const fixed = amend(lengths(42), { laps: lengths(40).laps });
    expect([40, 41, 42].map((count) => repeats(lengths(count), fixed))).toEqual([true, false, true]);
});

test('the same external id matches whatever the date', () => {
    expect(repeats(lengths(40, { startAt: null, externalId: 'a' }), lengths(8, { externalId: 'a' }))).toBe(
        true,
    );
});

test('of two copies in one import, the second is the duplicate', () => {
    expect(markDuplicates([lengths(40), lengths(40)].map(identityOf), [])).toEqual([false, true]);
});

test('two different swims of one distance, on a day with no clock times, are both new', () => {
    const swims = ['morning', 'evening'].map((externalId) =>
        lengths(40, { externalId, hasClockTime: false }),
    );
    expect(markDuplicates(swims.map(identityOf), [])).toEqual([false, false]);
});
