import { goalOfTyped, goalProgress, suggestedTargets, typedFigureOf } from '../goals';

const swum = (...distances) => distances.map((metres) => ({ metres, movingSec: metres }));
const TWO_KM = { type: 'distance', target: 2000 };

test('the percent may pass 100, but does not reach it early', () => {
    expect(
        [swum(1000, 500), swum(1995), swum(2000), swum(2000, 600)].map(
            (swims) => goalProgress(TWO_KM, swims).percent,
        ),
    ).toEqual([75, 99, 100, 130]);
});

test('a time goal counts moving time', () => {
    expect(goalProgress(goalOfTyped('time', 60, 'm'), swum(900)).percent).toBe(25);
});

test('another unit converts the goal', () => {
    expect(typedFigureOf(TWO_KM, 'yd')).toBe(2187);
});

test('suggestions start from the recent weeks that had a swim', () => {
    expect(suggestedTargets('distance', [5200, 0, 6100, 6400], 'm')).toEqual({
        usual: 5900,
        figures: [6000, 6500, 7500],
    });
    expect(suggestedTargets('distance', [100, 0, 0, 0], 'm').figures).toEqual([500, 1000, 1500]);
});
