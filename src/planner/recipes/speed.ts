/** Main sets for speed, in Z4 and Z5. */
import { MEDLEY_ORDER } from '../../models/swim';
import {
    isMedley,
    isOneStroke,
    isSteadyStroke,
    MEDLEY_ORDER_NOTE,
    type Recipe,
    recover,
    swim,
} from './recipe';

export const SPEED: readonly Recipe[] = [
    {
        note: 'Hard and even, then recover fully',
        rounds: [3, 4, 5, 6, 8],
        counts: [50, 100],
        distances: [100],
        sets: (d, easyDistance, { main, easy }) => [swim(1, d, main, 4), recover(easyDistance, easy)],
    },
    {
        note: 'Race each one, and take all the rest',
        suits: isOneStroke,
        rounds: [1, 3, 4, 5, 6, 8, 10],
        distances: [25, 50],
        sets: (d, _, { main, easy }) => [swim(1, d, main, 5), recover(d, easy)],
    },
    {
        note: 'Explode off the wall, and finish to the touch',
        suits: isOneStroke,
        rounds: [2, 3, 4],
        counts: [2, 4],
        distances: [25, 50],
        sets: (d, n, { main, easy }) => [swim(4, d, main, 5), recover(n * d, easy)],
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
            recover(100, easy),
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
            recover(easyDistance, easy),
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
            recover(easyDistance, easy),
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
