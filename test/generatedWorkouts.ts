/** Seeded workouts of every shape, each as its coach wrote it and as a watch or a log would have recorded it. */
import { pickOne, seededRandom } from '../src/utils/random';
import { POOL_25M, POOL_25YD, POOL_50M, swimOf, typedLap } from './swims';

/** As multiples of the swimmer's pace for hard 100s. */
const EFFORT = { flatOut: 0.9, fast: 0.93, work: 1, steady: 1.08, loose: 1.14, easy: 1.25 };
const MEDLEY = ['fly', 'back', 'breast', 'free'];

const swims = (count, distance, stroke = 'free', effort = 'work') =>
    Array.from({ length: count }, () => ({ distance, stroke, effort }));
const each = (distances, stroke) => distances.flatMap((distance) => swims(1, distance, stroke));
const rounds = (count, roundAt) => Array.from({ length: count }, (_, index) => roundAt(index)).flat();
const rungs = (step, count) => Array.from({ length: count }, (_, index) => step * (index + 1));

/** Each gives its text and its swims. The texts are spelled out here, apart from the app's notation. */
export const MAIN_SETS = {
    repeats({ pick }) {
        const [count, distance] = pick([
            [16, 50],
            [10, 100],
            [12, 100],
            [6, 150],
            [8, 200],
            [4, 300],
            [3, 400],
        ]);
        const stroke = pick(['free', 'free', 'back', 'breast']);
        return [`${count} × ${distance} ${stroke}`, swims(count, distance, stroke)];
    },
    'strokes by turns'({ pick }) {
        const [pairs, distance] = pick([
            [3, 400],
            [4, 200],
            [6, 100],
        ]);
        const [stroke, word] = pick([
            ['im', 'IM'],
            ['back', 'back'],
        ]);
        return [
            `${pairs * 2} × ${distance} free and ${word}`,
            rounds(pairs, () => [...swims(1, distance), ...swims(1, distance, stroke)]),
        ];
    },
    'IM order'({ pick }) {
        const count = pick([16, 20, 24]);
        return [`${count} × 50 in IM order`, rounds(count, (index) => swims(1, 50, MEDLEY[index % 4]))];
    },
    rounds({ pick }) {
        const count = pick([2, 3, 4]);
        const [text, round] = pick([
            ['100, 200, 300', () => each([100, 200, 300])],
            ['200, 4 × 50', () => [...swims(1, 200), ...swims(4, 50)]],
            ['3 × 100, 400', () => [...swims(3, 100), ...swims(1, 400)]],
            [
                '2 × 100, 4 × 50, 150 easy',
                () => [...swims(2, 100), ...swims(4, 50), ...swims(1, 150, 'free', 'easy')],
            ],
        ]);
        return [`${count} × (${text}) free`, rounds(count, round)];
    },
    'rounds by stroke'() {
        const strokes = ['free', 'back', 'breast'];
        return [
            '3 × (200, 4 × 50) free, back and breast',
            rounds(3, (index) => [...swims(1, 200, strokes[index]), ...swims(4, 50, strokes[index])]),
        ];
    },
    ladder({ pick, pool }) {
        const [step, count] = pick([
            [pool.length, 8],
            [50, 6],
            [100, 4],
            [100, 5],
        ]);
        return pick([
            [`${step} to ${step * count} ladder`, each(rungs(step, count))],
            [`${step * count} to ${step} ladder`, each(rungs(step, count).reverse())],
        ]);
    },
    pyramid({ pick }) {
        const [step, count] = pick([
            [50, 4],
            [100, 3],
            [100, 4],
        ]);
        const up = rungs(step, count);
        return [
            `${step} to ${step * count} pyramid`,
            each([...up, ...up.slice(0, pick([-1, count])).reverse()]),
        ];
    },
    steps({ pick }) {
        const steps = pick([
            [
                [6, 150],
                [6, 100],
                [6, 50],
            ],
            [
                [8, 50],
                [4, 100],
                [2, 200],
            ],
            [
                [3, 300],
                [4, 200],
                [5, 100],
            ],
        ]);
        return [
            `${steps.map((step) => step.join(' × ')).join(', ')} free`,
            steps.flatMap((step) => swims(...step)),
        ];
    },
    'easy between'({ pick }) {
        const [count, distance] = pick([
            [5, 100],
            [8, 100],
            [5, 200],
            [3, 400],
        ]);
        const stroke = pick(['free', 'breast']);
        const all = rounds(count, () => [
            ...swims(1, distance, stroke, 'fast'),
            ...swims(1, 50, 'free', 'easy'),
        ]);
        return [`${count} × ${distance} ${stroke}, 50 easy between`, pick([all, all.slice(0, -1)])];
    },
    'fast and easy'() {
        const efforts = [1, 0, 1, 1, 0, 1, 1, 1, 0, 1].map((isFast) => (isFast ? 'fast' : 'easy'));
        return ['10 × 100 free, seven fast', efforts.flatMap((effort) => swims(1, 100, 'free', effort))];
    },
    'one swim'({ pick }) {
        const [text, distance] = pick([
            ['1,000', 1000],
            ['1,500', 1500],
            ['2,000', 2000],
        ]);
        return [`${text} free`, swims(1, distance)];
    },
    test({ pick }) {
        const recovery = swims(1, pick([200, 300]), 'free', 'easy');
        return [
            '400 and 200 test',
            [...swims(1, 400, 'free', 'fast'), ...recovery, ...swims(1, 200, 'free', 'flatOut')],
        ];
    },
};

const WARM_UPS = [
    [['400 free', swims(1, 400, 'free', 'loose')]],
    [['600 mixed', swims(1, 600, 'mixed', 'loose')]],
    [['4 × 100 free', swims(4, 100, 'free', 'loose')]],
    [['3 × 200 free', swims(3, 200, 'free', 'loose')]],
    [
        ['300 free', swims(1, 300, 'free', 'loose')],
        ['4 × 50 drill', swims(4, 50, 'drill', 'steady')],
    ],
    [
        ['200 free', swims(1, 200, 'free', 'loose')],
        ['2 × 100 kick', swims(2, 100, 'kick', 'steady')],
    ],
];

const COOL_DOWNS = [
    [],
    [['200 free', swims(1, 200, 'free', 'easy')]],
    [['100 back', swims(1, 100, 'back', 'easy')]],
    [['3 × 100 free', swims(3, 100, 'free', 'easy')]],
];

export function generatedWorkout(shape, seed) {
    const random = seededRandom(seed);
    const pick = (choices) => pickOne(choices, random);
    const between = (low, high) => low + (high - low) * random();
    const pool = pick([POOL_25M, POOL_25YD, POOL_50M]);
    const hasRests = random() < 0.5;
    const pace = between(75, 150);
    const strokes = {
        free: 1,
        fly: between(1, 1.15),
        mixed: between(1.03, 1.1),
        im: between(1.08, 1.18),
        back: between(1.1, 1.2),
        breast: between(1.12, 1.3),
        drill: between(1.15, 1.4),
        kick: between(1.3, 1.6),
    };

    const parts = {
        'warm-up': pick(WARM_UPS),
        main: [MAIN_SETS[shape]({ pick, pool })],
        'cool-down': pick(COOL_DOWNS),
    };
    const lapsOf = ([, toSwim]) => {
        const restSec = pick([10, 15, 20, 30]);
        return toSwim.map(({ distance, stroke, effort }, index) => {
            const secPer100 =
                pace * strokes[stroke] * EFFORT[effort] * (distance / 100) ** 0.04 * between(0.98, 1.02);
            return typedLap(distance / pool.length, (secPer100 * distance) / 100, {
                // A lone swim has nothing to show that its label is wrong.
                stroke:
                    toSwim.length > 3 && !['kick', 'drill'].includes(stroke) && random() < 0.08
                        ? 'mixed'
                        : stroke,
                restSec: !hasRests
                    ? null
                    : index === toSwim.length - 1
                      ? between(40, 120)
                      : restSec + between(-1, 1),
            });
        });
    };
    const [warmUp, main, coolDown] = Object.values(parts).map((lines) => lines.flatMap(lapsOf));
    if (main.length > 4 && random() < 0.4) {
        const miscounted = pick(main);
        miscounted.lengthCount += miscounted.lengthCount > 1 ? pick([-1, 1]) : 1;
    }
    return {
        board: Object.entries(parts).flatMap(([part, lines]) => lines.map(([text]) => `${part}: ${text}`)),
        swim: swimOf([...warmUp, ...main, ...coolDown], { source: 'csv', pool }),
    };
}
