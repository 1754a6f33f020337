import { analyzeLast, day, POOL_25YD, swimOf, typedLap, typedSet } from '../../../../test/swims';
import { explainScore } from '../scoreWords';

const explain = (swims, usualScores = null) =>
    explainScore({ workout: swims.at(-1), analysis: analyzeLast(swims), usualScores }, 'm');
const FOUR_HUNDREDS = swimOf(typedSet(4, [100, 100, 100, 100]), { startAt: day(2) });
const EARLIER = swimOf([typedLap(8, 180)]);

test('the parts add up to the score, and say what each stands on', () => {
    expect(explain([EARLIER, FOUR_HUNDREDS]).parts.map(({ points, basis }) => [points, basis])).toEqual([
        [40, 'usual 200'],
        [8, 'reference 1:30'],
        [30, 'all one pace'],
    ]);
    expect(explain([FOUR_HUNDREDS]).parts.map(({ basis }) => basis)).toEqual([
        'no recent swims',
        'no reference yet',
        'all one pace',
    ]);
});

test('a swim in yards is explained in yards', () => {
    const [distance, pace] = explain([EARLIER, { ...FOUR_HUNDREDS, pool: POOL_25YD }]).parts;
    expect([distance.basis, pace.basis]).toEqual(['usual 219 yd', 'reference 1:22']);
});

test('the score is held against the usual for its kind of day, but never against a record', () => {
    const usual = { low: 90, high: 95, kind: 'threshold' };
    expect(explain([FOUR_HUNDREDS]).standing).toBeNull();
    expect(explain([FOUR_HUNDREDS], usual).standing).toBe('Your threshold days score 90–95');
    const quicker = swimOf(typedSet(4, [97, 98]), { startAt: day(4) });
    expect(explain([FOUR_HUNDREDS, quicker], usual).standing).toBe('A record counts for more than the score');
});

test('it says when it stands on an estimate', () => {
    expect(explain([FOUR_HUNDREDS]).caveat).toBeNull();
    expect(explain([swimOf([typedLap(60, 2400)], { totalsOnly: true })]).caveat).toMatch(
        /estimate: only the totals/,
    );
    const partlyTimed = swimOf([typedLap(16, 440, { timeEstimated: true }), ...FOUR_HUNDREDS.laps]);
    expect(explain([partlyTimed]).caveat).toMatch(/estimate: one lap was not timed/);
});
