import { day, POOL_25YD, swimOf, timedLap, times, typedLap } from '../../../../test/swims';
import { MINUTE_MS } from '../../../utils/days';
import { amend, asRecorded } from '../../corrections/amend';
import { inheriting, keptSwims } from '../choices';
import { matchDuplicates } from '../duplicates';
import { fingerprintOf } from '../fingerprint';
import { identityOf } from '../identity';

/** A recording at 07:00, at 30 s a length. */
const lengths = (count, rest = {}) => swimOf([typedLap(count, count * 30)], { source: 'fit', ...rest });
const at = (minutes, utcOffsetMin = 0) => ({ startAt: day(0) + minutes * MINUTE_MS, utcOffsetMin });
const typed = (count, rest = at(600)) => lengths(count, { source: 'manual', ...rest });
const diary = (count, utcOffsetMin = 0) =>
    lengths(count, { source: 'csv', hasClockTime: false, ...at(-7 * 60 - utcOffsetMin, utcOffsetMin) });

const asStored = (identities) => identities.map((other, index) => ({ other, workoutId: `stored-${index}` }));
const match = (incoming, stored = []) =>
    matchDuplicates(incoming.map(identityOf), asStored(stored.map(identityOf)));
const reasons = (incoming, stored) => match(incoming, stored).map((duplicate) => duplicate?.reason);

test.each([
    ['two minutes later', lengths(40, at(2)), 'same-start'],
    ['the same distance in yards', lengths(44, { pool: POOL_25YD }), 'same-start'],
    ['fixed since it was recorded', { ...lengths(36), recorded: lengths(40) }, 'same-start'],
    ['at 07:00 too, read in another time zone', lengths(40, at(5 * 60, -5 * 60)), 'same-start'],
    ['at that instant, on another day’s clock', lengths(40, at(0, -10 * 60)), 'same-start'],
    ['three minutes later', lengths(40, at(3)), 'overlap'],
    ['twice as far', lengths(80), 'overlap'],
    ['a short one inside it', lengths(2, at(17)), 'overlap'],
    ['straight after it', lengths(40, at(19.5)), undefined],
    ['recorded that evening', lengths(40, at(600)), undefined],
    ['typed that evening, 5% shorter', typed(38), 'same-day'],
    ['typed that evening, 7% shorter', typed(37), undefined],
    ['typed during it, at another distance', typed(20, at(5)), undefined],
    ['typed after the pool’s midnight', typed(40, at(600, 8 * 60)), undefined],
    ['in a diary of that day, wherever that is read', diary(42, 13 * 60), 'same-day'],
])('against a recording of 1,000 m: a swim %s', (_name, swim, reason) => {
    expect([reasons([swim], [lengths(40)]), reasons([lengths(40)], [swim])]).toEqual([[reason], [reason]]);
});

test('an id is enough, with no date or another one', () => {
    const known = lengths(40, { externalId: 'fit-1' });
    expect(reasons([{ ...known, startAt: null }], [known])).toEqual(['same-id']);
    expect(reasons([{ ...known, startAt: day(90) }], [known])).toEqual(['same-id']);
});

test('an id is made as the first data format made it', () => {
    expect(fingerprintOf(lengths(40)).toString(36)).toBe('14mm8pkpfyr');
});

test('a watch left running for a day doesn’t hide the next swim', () => {
    expect(reasons([lengths(40, at(600))], [lengths(40, { durationSec: 86_400 })])).toEqual([undefined]);
});

test('two swims of one day from one source are two swims', () => {
    expect(reasons([typed(40, at(0))], [typed(40)])).toEqual([undefined]);
    expect(reasons([diary(40), diary(40)], [])).toEqual([undefined, undefined]);
});

test('a diary read again in another time zone pairs off with its swims', () => {
    const found = match([diary(40), diary(40)], [diary(40, 60), diary(40, 60)]);
    expect(found.map(({ workoutId }) => workoutId)).toEqual(['stored-0', 'stored-1']);
});

test('one typed swim stands for only one of a day’s two recordings', () => {
    expect(reasons([lengths(40), lengths(40, at(300))], [typed(40)])).toEqual(['same-day', undefined]);
});

describe('copies in one import', () => {
    const totals = lengths(40, { source: 'csv', totalsOnly: true });
    const watch = swimOf([timedLap(times(42, 30))], { source: 'fit' });
    const kept = (choices, stored) => {
        const found = match([totals, watch], stored);
        const list = [totals, watch].map((swim, index) => ({
            swim,
            duplicate: found[index],
            choice: choices[index],
        }));
        return keptSwims(list).map(({ swim, replacesId }) => [swim.source, replacesId]);
    };

    test.each([
        ['the one with timed lengths is kept', [], [], [['fit', undefined]]],
        [
            'both can be kept',
            ['keep-both'],
            [],
            [
                ['csv', undefined],
                ['fit', undefined],
            ],
        ],
        ['the other can be kept in its place', ['replace'], [], [['csv', undefined]]],
        ['neither is added to a log that has it', [], [typed(42)], []],
        ['only one replaces the log’s', ['replace', 'replace'], [typed(42)], [['csv', 'stored-0']]],
    ])('%s', (_name, choices, stored, expected) => expect(kept(choices, stored)).toEqual(expected));
});

test.each([
    ['of one distance, against another', () => diary(41), () => diary(40)],
    [
        'of many distances, read in another zone',
        (index) => diary(1 + (index % 200), 60),
        (index) => diary(1 + (index % 200)),
    ],
    ['at one clock time', (index) => lengths(1 + index), (index) => lengths(1 + index)],
    ['against typed ones', () => diary(40), (index) => typed(40, at(index / 4))],
])(
    'ten times the swims on one date, %s, are looked at about ten times as often',
    (_name, incoming, stored) => {
        const looksAt = (count) => {
            let looks = 0;
            const watched = (swimAt) =>
                Array.from(
                    { length: count },
                    (_, index) =>
                        new Proxy(identityOf(swimAt(index)), { get: (swim, key) => (looks++, swim[key]) }),
                );
            matchDuplicates(watched(incoming), asStored(watched(stored)));
            return looks;
        };
        expect(looksAt(3000) / looksAt(300)).toBeLessThan(12);
    },
);

describe('a recording with a false turn, and the same repaired', () => {
    const raw = swimOf([timedLap([30, 30, 14, 16, 30])], { source: 'fit', externalId: 'raw' });
    const repaired = swimOf([timedLap([30, 30, 30, 30])], { source: 'fit', externalId: 'repaired' });

    test('the repaired file stands, whichever was picked first', () => {
        expect(match([raw, repaired])).toMatchObject([{ keptIndex: 1 }, null]);
        expect(match([repaired, raw])).toMatchObject([null, { keptIndex: 0 }]);
    });

    test('replacing a fixed swim with its own file keeps the fix, and the way back', () => {
        const replaced = inheriting(raw, [amend(raw, { laps: repaired.laps })]);
        expect([replaced.laps, asRecorded(replaced)]).toEqual([repaired.laps, raw]);
    });
});
