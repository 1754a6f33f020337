/** Main sets for recovery, in Z1. Fly and medley are hard work at any speed, so there is only a taste of them. */
import {
    isFly,
    isMedley,
    isSteadyStroke,
    MEDLEY_ORDER_NOTE,
    type Recipe,
    ROUNDS,
    swim,
    upAndDown,
} from './recipe';

export const RECOVERY: readonly Recipe[] = [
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
