import { pacingOf } from '../pacing';

test.each([
    [null, [100, 120]],
    ['held', [100, 102, 98]],
    ['held', [17, 18, 17.5, 17.9]],
    ['held-but-one', [100, 101, 112, 100, 101]],
    ['held-but-one', [76, 75, 76, 77.6, 77.4, 82.6]],
    ['uneven', [213, 222, 209, 220]],
    ['fast-last', [100, 101, 100, 96]],
    ['descended', [168, 160, 157]],
    ['quickened', [104, 105, 101, 102, 98, 99]],
    ['descended-in-groups', [44, 42, 39, 36, 45, 41, 38, 35]],
    ['faded', [100, 102, 104]],
    ['faded', [78, 82, 85, 82, 87, 90]],
    ['dipped', [74, 74, 77, 78, 79, 80, 74]],
    ['quick-first', [170, 180, 177]],
    ['quick-first', [91, 96, 97, 96]],
    ['uneven', [100, 108, 96, 102]],
    ['peaked', [100, 98, 96, 94, 92, 99]],
    ['faded', [71.3, 72.2, 73.1, 74.4]],
    ['quick-first', [379.6, 391.1, 390.6]],
    ['fast-last', [85.6, 83.8, 83.8, 84.1, 80.8]],
])('%s: %j', (pacing, times) => {
    expect(pacingOf(times).pacing).toBe(pacing);
});

test('a fade that starts again in each round is told by rounds', () => {
    expect(pacingOf([38, 40, 42, 39, 40, 42], [3, 3])).toEqual({ pacing: 'faded-in-groups', groups: [3, 3] });
});

test('descents may be of unequal sizes, with other swims around them', () => {
    expect(pacingOf([47.5, 51, 45.5, 45, 43, 42, 40.5, 48.5, 46.5, 44.5, 43, 40.3])).toEqual({
        pacing: 'descended-in-groups',
        groups: [1, 6, 5],
    });
});

test.each([
    ['every other one', [90, 80, 91, 81, 90, 79], [80, 81, 79]],
    ['a few among steady ones', [90, 91, 78, 90, 89, 91, 77, 90, 79], [78, 77, 79]],
    ['two hard ones before two easy ones', [87, 87.4, 100.7, 104.8], [87, 87.4]],
    ['none, where each group only starts quickly', [83, 88, 90, 94, 86, 85, 89, 90, 91, 90], []],
])('the fast swims are %s', (_, times, fast) => {
    const { areFast = [] } = pacingOf(times);
    expect(times.filter((_, index) => areFast[index])).toEqual(fast);
});

test('no descent goes on from one round into the next', () => {
    const times = [87.9, 85, 83, 81, 82, 81.8, 82, 81, 79, 77, 76.9, 77.5, 79.9, 77.3, 75.1];
    expect(pacingOf(times, [5, 5, 5]).groups).toEqual([4, 1, 5, 1, 1, 3]);
});
