import { pacingOf } from '../pacing';

test.each([
    [null, [100, 120]],
    ['held', [100, 102, 98]],
    ['held', [17, 18, 17.5, 17.9]],
    ['held-but-one', [100, 101, 112, 100, 101]],
    ['held-but-one', [76, 75, 76, 77.6, 77.4, 87.6]],
    ['uneven', [213, 222, 209, 220]],
    ['fast-last', [100, 101, 100, 96]],
    ['descended', [168, 160, 157]],
    ['quickened', [104, 105, 101, 102, 98, 99]],
    ['descended-in-groups', [44, 42, 39, 36, 45, 41, 38, 35]],
    ['faded', [100, 102, 104]],
    ['faded', [78, 82, 85, 82, 87, 90]],
    ['faded-but-last', [74, 74, 77, 78, 79, 80, 74]],
    ['quick-first', [170, 180, 177]],
    ['quick-first', [91, 96, 97, 96]],
    ['uneven', [100, 108, 96, 102]],
    ['uneven', [193, 193, 175, 178, 184, 184]],
])('%s: %j', (pacing, times) => {
    expect(pacingOf(times).pacing).toBe(pacing);
});

test('a fade that starts again in each round is told by rounds', () => {
    expect(pacingOf([38, 40, 42, 39, 40, 42], [3, 3])).toEqual({ pacing: 'faded-in-groups', groups: [3, 3] });
});
