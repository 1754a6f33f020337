/** The main sets of each goal. */
import { range } from 'es-toolkit/math';
import type { PlanGoal } from '../../models/focusSet';
import { MEDLEY_ORDER } from '../../models/swim';
import {
    COUNTS,
    drill,
    isFly,
    isMedley,
    isOneStroke,
    isSteadyStroke,
    kick,
    type Recipe,
    ROUNDS,
    swim,
} from './recipe';

const MEDLEY_ORDER_NOTE = 'Fly, back, breast, free';

/** 1, 2, 3, 2, 1. */
const upAndDown = (top: number) => [...range(1, top), ...range(top, 0, -1)];

const ENDURANCE: readonly Recipe[] = [
    {
        note: 'Hold one pace from first to last',
        suits: isSteadyStroke,
        counts: COUNTS,
        distances: [25, 50, 100, 150, 200],
        sets: (d, n, { main }) => [swim(n, d, main, 3)],
    },
    {
        note: 'Settle in, and keep your stroke long',
        suits: isSteadyStroke,
        counts: [3, 4, 5, 6, 8],
        distances: [50, 100, 200, 300, 400, 500],
        sets: (d, n, { main }) => [swim(n, d, main, 2)],
    },
    {
        note: 'Each quicker than the last',
        suits: isSteadyStroke,
        rounds: [1, 2, 3, 4],
        counts: [3, 4],
        distances: [50, 100, 200],
        sets: (d, n, { main }) => [swim(n, d, main, 3, 'descend')],
    },
    {
        note: 'Lift the pace as they get shorter',
        suits: isSteadyStroke,
        rounds: [2, 3, 4],
        distances: [25, 50, 100],
        sets: (d, _, { main }) => [swim(1, 3 * d, main, 2), swim(1, 2 * d, main, 3), swim(1, d, main, 3)],
    },
    {
        note: 'Steady on the long rungs, strong on the last two',
        suits: isSteadyStroke,
        rounds: [1, 2],
        counts: [4, 5, 6],
        distances: [25, 50, 100],
        sets: (d, n, { main }) => range(n, 0, -1).map((rung) => swim(1, rung * d, main, rung > 2 ? 2 : 3)),
    },
    {
        note: 'Steady on the way up, strong on the way down',
        suits: isSteadyStroke,
        counts: [3, 4, 5],
        distances: [25, 50, 100],
        sets: (d, n, { main }) =>
            upAndDown(n).map((rung, index) => swim(1, rung * d, main, index < n ? 2 : 3)),
    },
    {
        note: 'Start steady, then hold a strong pace',
        suits: isSteadyStroke,
        counts: [2, 3, 4, 5, 6],
        distances: [25, 50, 100],
        sets: (d, n, { main }) => [swim(n, 3 * d, main, 2), swim(n, 2 * d, main, 3), swim(n, d, main, 3)],
    },
    {
        note: 'The long one steady, the short ones strong',
        suits: isSteadyStroke,
        rounds: [2, 3, 4],
        counts: [2, 4],
        distances: [25, 50, 100],
        sets: (d, n, { main }) => [swim(1, n * d, main, 2), swim(n, d, main, 3)],
    },
    {
        note: 'Keep your rhythm, and recover on the easy swim',
        suits: (sizing) => isOneStroke(sizing) && sizing.main !== sizing.easy,
        rounds: [1, ...ROUNDS],
        counts: [1, 3, 4, 6],
        distances: [25, 50],
        sets: (d, n, { main, easy }) => [swim(n, d, main, 3), swim(1, n % 2 ? d : 2 * d, easy, 1)],
    },
    {
        note: 'Long and low, then quicker on the short ones',
        suits: isFly,
        rounds: ROUNDS,
        counts: [1, 2],
        distances: [25],
        sets: (d, n, { easy }) => [swim(n, 2 * d, 'fly', 2), swim(2, d, 'fly', 3), swim(1, 2 * d, easy, 1)],
    },
    {
        note: 'Find the rhythm in the drill, then keep it',
        suits: isFly,
        rounds: ROUNDS,
        counts: [4],
        distances: [25, 50],
        sets: (d, n, { easy, drills }) => [drill(1, d, drills[1]), swim(n, d, 'fly', 2), swim(1, d, easy, 1)],
    },
    {
        note: 'An even effort through all four strokes',
        suits: isMedley,
        counts: COUNTS,
        distances: [100, 200],
        sets: (d, n) => [swim(n, d, 'im', 3)],
    },
    {
        note: MEDLEY_ORDER_NOTE,
        suits: isMedley,
        counts: [2, 4, 8, 12, 16],
        distances: [25, 50],
        sets: (d, n) => [swim(n, d, 'im', 3, 'medley-order')],
    },
    {
        note: 'A medley in pieces. Single-arm fly is fine',
        suits: isMedley,
        rounds: [2, 3, 4, 5],
        counts: [1, 2, 3],
        distances: [25, 50],
        sets: (d, n) => MEDLEY_ORDER.map((stroke) => swim(1, stroke === 'fly' ? d : n * d, stroke, 2)),
    },
    {
        note: 'Work the medleys, and keep moving between them',
        suits: isMedley,
        rounds: ROUNDS,
        counts: [2, 3],
        distances: [100, 200],
        sets: (d, n, { easy }) => [swim(n, d, 'im', 3), swim(1, d, easy, 2)],
    },
];

const SPEED: readonly Recipe[] = [
    {
        note: 'Hard and even, then recover fully',
        rounds: [3, 4, 5, 6, 8],
        counts: [50, 100],
        distances: [100],
        sets: (d, easyDistance, { main, easy }) => [swim(1, d, main, 4), swim(1, easyDistance, easy, 1)],
    },
    {
        note: 'Race each one, and take all the rest',
        suits: isOneStroke,
        rounds: [1, 3, 4, 5, 6, 8, 10],
        distances: [25, 50],
        sets: (d, _, { main, easy }) => [swim(1, d, main, 5), swim(1, d, easy, 1)],
    },
    {
        note: 'Explode off the wall, and finish to the touch',
        suits: isOneStroke,
        rounds: [2, 3, 4],
        counts: [2, 4],
        distances: [25, 50],
        sets: (d, n, { main, easy }) => [swim(4, d, main, 5), swim(1, n * d, easy, 1)],
    },
    {
        note: 'Quicker as they get shorter',
        suits: isSteadyStroke,
        rounds: [2, 3, 4],
        distances: [25],
        sets: (d, _, { main, easy }) => [
            swim(1, 4 * d, main, 4),
            swim(1, 2 * d, main, 5),
            swim(2, d, main, 5),
            swim(1, 100, easy, 1),
        ],
    },
    {
        note: 'Swim it whole, then beat that in two halves',
        suits: isSteadyStroke,
        rounds: [2, 3, 4],
        counts: [100, 200],
        distances: [50],
        sets: (d, easyDistance, { main, easy }) => [
            swim(1, 2 * d, main, 4),
            swim(2, d, main, 5),
            swim(1, easyDistance, easy, 1),
        ],
    },
    {
        note: 'A medley in pieces, at the pace that you would race it',
        suits: isMedley,
        rounds: [2, 3, 4],
        counts: [100, 200],
        distances: [50],
        sets: (d, easyDistance, { easy }) => [
            ...MEDLEY_ORDER.map((stroke) => swim(1, d, stroke, 4)),
            swim(1, easyDistance, easy, 1),
        ],
    },
    {
        note: `${MEDLEY_ORDER_NOTE}, each flat out`,
        suits: isMedley,
        counts: [2, 4, 8, 12, 16],
        distances: [25, 50],
        sets: (d, n) => [swim(n, d, 'im', 5, 'medley-order')],
    },
];

const TECHNIQUE: readonly Recipe[] = [
    {
        note: 'Carry the drill’s feel into the swim',
        rounds: [1, ...ROUNDS, 8],
        counts: [1, 2, 4],
        distances: [25, 50],
        sets: (d, n, { main, drills }) => [drill(Math.min(n, 2), d, drills[1]), swim(1, n * d, main, 2)],
    },
    {
        note: 'Two drills, then put them together',
        rounds: ROUNDS,
        counts: [2, 4],
        distances: [25, 50],
        sets: (d, n, { main, drills }) => [
            drill(1, d, drills[0]),
            drill(1, d, drills[1]),
            swim(1, n * d, main, 2),
        ],
    },
    {
        note: 'Build the stroke from the legs up',
        suits: isOneStroke,
        rounds: ROUNDS,
        counts: [1, 2],
        distances: [25, 50],
        sets: (d, n, { main, drills }) => [kick(1, d), drill(1, d, drills[1]), swim(2, n * d, main, 2)],
    },
    {
        note: 'A drill, then each stroke as long as you can make it',
        suits: isMedley,
        rounds: [1, 2, 3, 4],
        distances: [25, 50],
        sets: (d, _, { drills }) => [
            drill(2, d, drills[1]),
            ...MEDLEY_ORDER.map((stroke) => swim(1, d, stroke, 2)),
        ],
    },
];

/** Fly is hard work at any speed, and so is a medley, so an easy day has only a taste of them. */
const RECOVERY: readonly Recipe[] = [
    {
        note: 'Slow, quiet strokes',
        suits: isSteadyStroke,
        counts: [2, 3, 4, 5, 6, 8, 10, 12, 16],
        distances: [25, 50, 100, 150, 200, 300],
        sets: (d, n, { main }) => [swim(n, d, main, 1)],
    },
    {
        note: 'Breathe easily, and glide off each wall',
        suits: isSteadyStroke,
        counts: [3, 4],
        distances: [25, 50, 100],
        sets: (d, n, { main }) => upAndDown(n).map((rung) => swim(1, rung * d, main, 1)),
    },
    {
        note: 'Change stroke to loosen the shoulders',
        suits: isSteadyStroke,
        rounds: ROUNDS,
        counts: [2, 3],
        distances: [25, 50, 100],
        sets: (d, n, { main, easy, other }) => [
            swim(1, n * d, main, 1),
            swim(1, d, main === other ? easy : other, 1),
        ],
    },
    {
        note: 'One lazy length of fly, with a long glide',
        suits: isFly,
        rounds: [1, 3, 4, 5, 6],
        counts: [1, 3, 5, 7, 11],
        distances: [25],
        sets: (d, n, { easy }) => [swim(1, d, 'fly', 1), swim(1, n * d, easy, 1)],
    },
    {
        note: 'Unhurried, with single-arm fly if you like',
        suits: isMedley,
        rounds: [2, 3, 4],
        counts: [1, 2, 3],
        distances: [100],
        sets: (d, n, { easy }) => [swim(1, n * d, easy, 1), swim(1, d, 'im', 1)],
    },
    {
        note: `${MEDLEY_ORDER_NOTE}, with single-arm fly if you like`,
        suits: isMedley,
        counts: [2, 4, 8, 12],
        distances: [25, 50],
        sets: (d, n) => [swim(n, d, 'im', 1, 'medley-order')],
    },
];

export const MAIN_SETS: Record<PlanGoal, readonly Recipe[]> = {
    endurance: ENDURANCE,
    speed: SPEED,
    technique: TECHNIQUE,
    recovery: RECOVERY,
};
