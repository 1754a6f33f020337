/** Main sets for technique: drills, and full stroke in Z2. */
import { MEDLEY_ORDER } from '../../models/swim';
import { drill, isMedley, isOneStroke, kick, type Recipe, ROUNDS, swim } from './recipe';

export const TECHNIQUE: readonly Recipe[] = [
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
