/** The blocks around the main set, by role. */
import { range } from 'es-toolkit/math';
import type { Role } from '../../models/plan';
import type { Sizing } from '../sizing';
import { drill, FEW, isMedley, isOneStroke, kick, type Recipe, swim } from './recipe';

const steadyZone = ({ goal }: Sizing) => (goal === 'recovery' ? 1 : 2);
const isWorkDay = ({ goal }: Sizing) => goal !== 'recovery';

/** Close enough together to give every even number of lengths in any pool. */
const ANY_DISTANCE = range(10, 610, 10);

const DRILL_SET: Recipe = {
    note: '',
    counts: FEW,
    distances: [25, 50],
    sets: (d, n, { drills }) => [drill(n, d, drills[0])],
};

export const OTHER_SETS: Record<Exclude<Role, 'main'>, readonly Recipe[]> = {
    loosen: [
        { note: 'Long and easy', distances: ANY_DISTANCE, sets: (d, _, { easy }) => [swim(1, d, easy, 1)] },
        {
            note: 'Start slowly, and let your breathing settle',
            counts: [2, 3, 4],
            distances: [25, 50, 100, 200],
            sets: (d, n, { easy }) => [swim(n, d, easy, 1)],
        },
        {
            note: 'Stretch out',
            rounds: [1, 2],
            counts: [2, 3],
            distances: [50, 100],
            sets: (d, n, { easy, other }) => [swim(1, n * d, easy, 1), swim(1, d, other, 1)],
        },
    ],
    prepare: [
        {
            note: 'Start each one easy, and finish it quick',
            suits: isWorkDay,
            counts: FEW,
            distances: [25, 50],
            sets: (d, n, { easy }) => [swim(n, d, easy, 2, 'build')],
        },
        {
            note: 'A tight streamline off every wall',
            suits: ({ goal }) => goal === 'recovery' || goal === 'technique',
            counts: FEW,
            distances: [25, 50],
            sets: (d, n, { easy }) => [swim(n, d, easy, 1)],
        },
        {
            note: 'Fly, back, breast, free, to wake each one up',
            suits: (sizing) => isWorkDay(sizing) && isMedley(sizing),
            counts: [4, 8],
            distances: [25],
            sets: (d, n) => [swim(n, d, 'im', 2, 'medley-order')],
        },
    ],
    skill: [
        {
            note: 'Hips high, with or without a board',
            counts: FEW,
            distances: [25, 50, 100],
            sets: (d, n) => [kick(n, d)],
        },
        DRILL_SET,
        {
            note: 'Legs first, then the drill',
            rounds: [2, 3, 4],
            distances: [25, 50],
            sets: (d, _, { drills }) => [kick(1, d), drill(1, d, drills[0])],
        },
    ],
    drill: [DRILL_SET, { ...DRILL_SET, sets: (d, n, { drills }) => [drill(n, d, drills[1])] }],
    'lead-in': [
        {
            note: 'Each quicker, to be ready for the fast ones',
            rounds: [1, 2],
            counts: [3, 4],
            distances: [50, 100],
            sets: (d, n, { easy }) => [swim(n, d, easy, 3, 'descend')],
        },
    ],
    second: [
        {
            note: 'Hold your form now that you are tired',
            suits: ({ goal }) => goal === 'endurance',
            counts: [4, 6, 8, 12],
            distances: [25, 50, 100],
            sets: (d, n, sizing) => [
                swim(n, d, sizing.main, 3, isMedley(sizing) ? 'medley-order' : undefined),
            ],
        },
        {
            note: 'Count your strokes, then take one off each length',
            suits: ({ goal }) => goal === 'technique',
            counts: FEW,
            distances: [25, 50, 100],
            sets: (d, n, { main }) => [swim(n, d, main, 2)],
        },
        {
            note: 'Add your seconds to your strokes, and lower the sum',
            suits: (sizing) => sizing.goal === 'technique' && isOneStroke(sizing),
            counts: [4, 6, 8],
            distances: [50],
            sets: (d, n, { main }) => [swim(n, d, main, 2)],
        },
    ],
    steady: [
        {
            note: 'With a pull buoy: long strokes, quiet legs',
            suits: ({ easy, usualRepeat }) => easy === 'free' && usualRepeat(easy) >= 90,
            counts: [2, 3, 4, 5, 6],
            distances: [100, 150, 200, 300],
            sets: (d, n, sizing) => [swim(n, d, 'free', steadyZone(sizing), 'pull')],
        },
        {
            note: 'Smooth, with tidy turns',
            counts: [2, 3, 4, 6],
            distances: [25, 50, 100, 150, 200, 300],
            sets: (d, n, sizing) => [swim(n, d, sizing.easy, steadyZone(sizing))],
        },
        {
            note: 'One relaxed pace all the way down',
            distances: [50, 100],
            counts: [4],
            sets: (d, n, sizing) =>
                range(n).map((rung) => swim(1, (n - rung) * d, sizing.easy, steadyZone(sizing))),
        },
    ],
    change: [
        {
            note: 'Or any stroke but your usual one',
            counts: [1, 2, 3, 4, 6],
            distances: [25, 50, 100],
            sets: (d, n, { other }) => [swim(n, d, other, 1)],
        },
    ],
    easy: [
        {
            note: 'As easy as you like',
            counts: [1, 2, 3, 4, 5, 6, 7, 8],
            distances: ANY_DISTANCE,
            sets: (d, n, { easy }) => [swim(n, d, easy, 1)],
        },
    ],
};
