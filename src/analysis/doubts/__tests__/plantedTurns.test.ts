import { swimOf, timedLap } from '../../../../test/swims';
import { pickOne, seededRandom } from '../../../utils/random';
import { editLengths, joinLengths } from '../../corrections/lengthEdits';
import { Timeline } from '../../history/history';
import { checkSwim } from '../checkSwim';
import { fixDoubts } from '../fixes';

const SWIMS = 1000;
const SLOWER_THAN_FREE = { free: 1, back: 1.15, breast: 1.3, fly: 1.05 };

/** Time and strokes against steady swimming. */
const [SPRINT, STEADY, EASY] = [
    [0.78, 1.05],
    [1, 1],
    [1.2, 1.05],
];

/** A swimmer of any speed, over five to nine sets of any stroke and effort. Each length is up to 10% off. */
function cleanSwim(random) {
    const between = (least, most) => least + random() * (most - least);
    const poolLength = pickOne([25, 25, 50], random);
    const [lengthSec, strokes] = [poolLength * between(0.8, 1.7), poolLength * between(0.35, 0.7)];
    const laps = Array.from({ length: Math.floor(between(5, 10)) }).flatMap(() => {
        const stroke = pickOne(['free', 'free', 'free', 'free', 'back', 'breast', 'fly'], random);
        const effort = pickOne([SPRINT, STEADY, STEADY, STEADY, EASY], random);
        const lengthCount = pickOne(effort === SPRINT ? [1, 2, 100 / poolLength] : [2, 4, 4, 8, 16], random);
        const length = (_, index) => ({
            timeSec:
                lengthSec *
                SLOWER_THAN_FREE[stroke] *
                effort[0] *
                (index === 0 ? 0.93 : 1) *
                between(0.9, 1.1),
            strokeCount: Math.round(strokes * effort[1] * between(0.9, 1.1)),
        });
        return Array.from({ length: pickOne([1, 2, 4], random) }, () =>
            timedLap(Array.from({ length: lengthCount }, length), { stroke }),
        );
    });
    return swimOf(laps, { pool: { length: poolLength, unit: 'm' } });
}

function anySpan(laps, count, random) {
    return pickOne(
        laps.flatMap(({ lengths }, lap) =>
            lengths.slice(count - 1).map((_, first) => ({ lap, first, count })),
        ),
        random,
    );
}

function plantFalseTurn(laps, random) {
    const share = 0.2 + random() * 0.6;
    return editLengths(laps, anySpan(laps, 1, random), (length) => {
        const strokeCount = Math.round(length.strokeCount * share);
        return [
            { ...length, timeSec: length.timeSec * share, strokeCount },
            {
                ...length,
                timeSec: length.timeSec * (1 - share),
                strokeCount: length.strokeCount - strokeCount,
            },
        ];
    });
}

const plantMissedTurn = (laps, random) => joinLengths(laps, anySpan(laps, 2, random));

const doubtsIn = (swim) => checkSwim(swim, new Timeline().moveTo(swim.startAt)).doubts;

function countOver(seed, holds) {
    const random = seededRandom(seed);
    return Array.from({ length: SWIMS }).filter(() => holds(cleanSwim(random), random)).length;
}

const isPutRight = (plant) => (clean, random) => {
    const laps = plant(clean.laps, random);
    const fixed = fixDoubts(laps, doubtsIn({ ...clean, laps }));
    return fixed.map((lap) => lap.lengthCount).join() === clean.laps.map((lap) => lap.lengthCount).join();
};

// The counts show in the tests' names, and docs/figures.md quotes them.
test.each([
    [countOver(1, isPutRight(plantFalseTurn)), 'false'],
    [countOver(2, isPutRight(plantMissedTurn)), 'missed'],
])('%d of 1,000 planted %s turns are found and put right', (found) => {
    expect(found).toBeGreaterThanOrEqual(SWIMS * 0.95);
});

test.each([countOver(3, (swim) => doubtsIn(swim).length > 0)])(
    '%d of 1,000 clean swims are doubted',
    (doubted) => {
        expect(doubted).toBeLessThan(SWIMS * 0.01);
    },
);
