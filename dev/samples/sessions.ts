/** The sessions that the sample swimmer takes turns at. */
import type { Stroke } from '../../src/models/swim';

/** Repeats, lengths of 25 in each, stroke, time against the swimmer's threshold pace, and seconds of rest. */
export type SampleSet = readonly [
    reps: number,
    lengths: number,
    stroke: Stroke,
    effort: number,
    restSec: number,
];

const WARM_UP: SampleSet = [1, 16, 'free', 1.13, 60];
const COOL_DOWN: SampleSet = [1, 8, 'back', 1.1, 0];

export const HUNDREDS: readonly SampleSet[] = [
    WARM_UP,
    [4, 2, 'drill', 1.05, 20],
    [12, 4, 'free', 0.99, 20],
    COOL_DOWN,
];

export const SESSIONS: readonly (readonly SampleSet[])[] = [
    HUNDREDS,
    [WARM_UP, [5, 8, 'free', 1.02, 25], [4, 2, 'breast', 1.02, 20], COOL_DOWN],
    [
        WARM_UP,
        [8, 2, 'free', 0.85, 45],
        [1, 8, 'free', 1.18, 60],
        [8, 1, 'free', 0.78, 40],
        [4, 4, 'free', 1.08, 15],
        COOL_DOWN,
    ],
    [
        [1, 8, 'free', 1.15, 45],
        [1, 60, 'free', 1.07, 120],
        [4, 2, 'back', 1.02, 15],
        [1, 4, 'breast', 1.1, 0],
    ],
    [
        WARM_UP,
        [6, 4, 'im', 1, 30],
        [4, 4, 'back', 1.03, 20],
        [4, 4, 'breast', 1.02, 25],
        [1, 8, 'free', 1.18, 0],
    ],
    [WARM_UP, [3, 16, 'free', 1.04, 40], [6, 4, 'free', 0.97, 20], COOL_DOWN],
    [[1, 12, 'free', 1.15, 45], [10, 2, 'drill', 1.05, 20], [6, 4, 'free', 1.08, 20], COOL_DOWN],
];
