import * as fc from 'fast-check';
import { formatGoal } from '../../../utils/format';
import { goalOfTyped, goalToSave, progressTowards, suggestedTargets, typedFigureOf } from '../goals';

const week = (amount) => ({ swims: 1, metres: amount, movingSec: amount });
const TWO_KM = { type: 'distance', target: 2000 };
const THREE_KM = { type: 'distance', target: 3000 };
const AN_HOUR = goalOfTyped('time', 60, 'm');

function card(goal, amount, unit = 'm') {
    const { done, percent } = progressTowards(goal, week(amount), unit);
    return `${formatGoal({ ...goal, target: done }, unit)} / ${formatGoal(goal, unit)}, ${percent}%`;
}

test('the percent may pass 100, but does not reach it early', () => {
    const percents = [1500, 1995, 2000, 2600].map(
        (metres) => progressTowards(TWO_KM, week(metres), 'm').percent,
    );
    expect(percents).toEqual([75, 99, 100, 130]);
});

test('a time goal counts moving time, and 59:40 is not yet an hour', () => {
    expect([900, 3580, 3600].map((seconds) => card(AN_HOUR, seconds))).toEqual([
        '15 min / 1 h, 25%',
        '59 min / 1 h, 99%',
        '1 h / 1 h, 100%',
    ]);
});

test('a reached goal in metres stays reached in yards, saved unchanged or typed again', () => {
    expect(goalToSave(THREE_KM, 'distance', 3281, 'yd')).toEqual(THREE_KM);
    expect(goalToSave(THREE_KM, 'distance', 3500, 'yd').target).toBeCloseTo(3200.4);
    for (const goal of [THREE_KM, goalOfTyped('distance', 3281, 'yd')])
        expect(card(goal, 3000, 'yd')).toBe('3,281 yd / 3,281 yd, 100%');
});

test('the figures, the percent and what is left always agree on whether the goal is reached', () => {
    const anyUnit = fc.constantFrom('m', 'yd');
    const [anyType, anyFigure] = [fc.constantFrom('distance', 'time'), fc.integer({ min: 100, max: 3000 })];
    const nearMiss = fc.integer({ min: -900, max: 900 }).map((tenths) => tenths / 10);
    fc.assert(
        fc.property(
            anyType,
            anyFigure,
            anyUnit,
            anyUnit,
            nearMiss,
            (type, figure, typedIn, shownIn, miss) => {
                const goal = goalOfTyped(type, figure, typedIn);
                const { done, left, percent, share, isReached } = progressTowards(
                    goal,
                    week(goal.target + miss),
                    shownIn,
                );
                const shown = (target) => typedFigureOf({ type, target }, shownIn);
                const says = [shown(done) >= shown(goal.target), left === 0, percent >= 100, share >= 1];
                expect(says).toEqual(says.map(() => isReached));
                expect(shown(done) + shown(left)).toBe(Math.max(shown(done), shown(goal.target)));
            },
        ),
        { seed: 14, numRuns: 500 },
    );
});

test('another unit converts the goal', () => {
    expect(typedFigureOf(TWO_KM, 'yd')).toBe(2187);
});

test('suggestions start from the recent weeks that had a swim', () => {
    expect(suggestedTargets('distance', [5200, 0, 6100, 6400].map(week), 'm')).toEqual({
        usual: 5900,
        figures: [6000, 6500, 7500],
    });
    expect(suggestedTargets('distance', [100, 0, 0, 0].map(week), 'm').figures).toEqual([500, 1000, 1500]);
});
