import { POOL_25M, timedLap, times, typedLap, typedSet } from '../../../../test/swims';
import { findSets, mainSetOf } from '../findSets';
import { setName } from '../names';

const setsOf = (laps) => findSets(laps, POOL_25M);
const namesOf = (laps) => setsOf(laps).map(setName);
const withRests = (...pairs) => pairs.map(([timeSec, restSec]) => typedLap(4, timeSec, { restSec }));

test.each([
    ['4 × 100 free on 2:00', withRests([98, 22], [104, 16], [108, 13], [100, 90])],
    ['4 × 100 free, rest 0:20', withRests([98, 20], [104, 20], [110, 21], [100, 90])],
    ['4 × 100 free, rest 0:19', withRests(...times(4, [108, 19]))],
    ['4 × 100 free', withRests(...times(4, [100, null]))],
    ['400 free', withRests(...times(4, [100, 0]))],
])('names a set %s', (name, laps) => {
    expect(namesOf(laps)).toEqual([name]);
});

test('a set ends at another stroke, another distance or a much longer rest', () => {
    const laps = [
        ...withRests([100, 15], [100, 120], [100, 15], [100, 15]),
        typedLap(4, 120, { stroke: 'back' }),
        typedLap(2, 60, { stroke: 'back' }),
    ];
    expect(namesOf(laps)).toEqual([
        '2 × 100 free, rest 0:15',
        '2 × 100 free, rest 0:15',
        '100 back',
        '50 back',
    ]);
});

test('an easy last repeat is the cool-down, and not a fade', () => {
    const sets = setsOf([
        typedLap(16, 460),
        ...typedSet(2, times(4, 50)),
        ...typedSet(8, [200, 201, 200, 250]),
    ]);
    expect(sets.slice(2).map((set) => [set.repeats.length, set.verdict])).toEqual([
        [3, 'held'],
        [1, null],
    ]);
});

test.each([
    ['held', [100, 101, 100, 99, 100, 101, 100, 100, 101, 99, 100, 101]],
    ['descended', [106, 105, 104, 103, 102, 101, 100, 99, 98, 97, 96, 95]],
    ['faded', [94, 94, 95, 95, 96, 98, 100, 102, 104, 106, 108, 110]],
])('a 12 × 100 that %s', (verdict, repeatTimes) => {
    expect(setsOf(typedSet(4, repeatTimes))[0].verdict).toBe(verdict);
});

test('one long swim is read by its 100s, without the push-off length', () => {
    const [set] = setsOf([timedLap([18, ...times(15, 25)])]);
    expect([set.verdict, set.splits.map(({ timeSec }) => timeSec)]).toEqual(['held', times(4, 100)]);
});

test('there is no verdict on averaged lengths, or on repeats that may differ in stroke', () => {
    expect(
        setsOf([typedLap(40, 1000), ...typedSet(4, [90, 100, 110], { stroke: 'mixed' })]).map(
            (set) => set.verdict,
        ),
    ).toEqual([null, null]);
});

test('the main set is the work, and not a longer warm-up', () => {
    const sets = setsOf([typedLap(24, 700), ...typedSet(2, times(8, 44)), typedLap(8, 250)]);
    expect(setName(mainSetOf(sets))).toMatch(/^8 × 50 free/);
});
