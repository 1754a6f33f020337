/** The sessions that the sample swimmer's squad takes turns at. */
import type { Stroke } from '../../src/models/swim';

/** Repeats, lengths of 25 in each, stroke, time against the swimmer's threshold pace, and seconds of rest. */
export type SampleSet = readonly [
    reps: number,
    lengths: number,
    stroke: Stroke,
    effort: number,
    restSec: number,
];
export type SampleSession = readonly SampleSet[];

const WARM_UP: SampleSet = [1, 16, 'free', 1.14, 70];
const DRILLS: SampleSet = [4, 2, 'drill', 1.05, 20];
const COOL_DOWN: SampleSet = [1, 8, 'back', 1.12, 0];

/** The same sets again and again, each round a little quicker than the last. */
function rounds(count: number, gain: number, ...sets: SampleSet[]): SampleSet[] {
    return Array.from({ length: count }, (_, round) =>
        sets.map(([reps, lengths, stroke, effort, restSec]): SampleSet => [
            reps,
            lengths,
            stroke,
            effort * (1 - gain * round),
            restSec,
        ]),
    ).flat();
}

const rungs = (...lengthCounts: number[]) =>
    lengthCounts.map((lengths): SampleSet => [1, lengths, 'free', 1.02 + lengths * 0.003, 25]);

export const HUNDREDS: SampleSession = [WARM_UP, DRILLS, [12, 4, 'free', 0.99, 20], COOL_DOWN];

export const DESCENDING_ROUNDS: SampleSession = [
    WARM_UP,
    DRILLS,
    ...rounds(3, 0.018, [1, 8, 'free', 1.02, 30], [1, 4, 'free', 1, 20], [2, 2, 'free', 0.97, 20]),
    COOL_DOWN,
];

export const TWO_HUNDREDS: SampleSession = [
    WARM_UP,
    [5, 8, 'free', 1.02, 25],
    [4, 2, 'breast', 1.02, 20],
    COOL_DOWN,
];

export const PACE_TEST: SampleSession = [
    WARM_UP,
    [4, 2, 'free', 1.05, 25],
    [1, 16, 'free', 0.975, 180],
    [1, 8, 'back', 1.2, 120],
    [1, 8, 'free', 0.94, 120],
    [1, 8, 'free', 1.24, 0],
];

export const LOOSENER: SampleSession = [
    [1, 12, 'free', 1.18, 45],
    [10, 2, 'drill', 1.05, 20],
    [4, 4, 'free', 1.15, 20],
    COOL_DOWN,
];

export const SESSIONS: readonly SampleSession[] = [
    HUNDREDS,
    TWO_HUNDREDS,
    [
        WARM_UP,
        DRILLS,
        ...rounds(8, 0, [1, 2, 'free', 0.86, 30], [1, 2, 'back', 1.22, 30]),
        [4, 4, 'free', 1.12, 15],
        COOL_DOWN,
    ],
    [
        [1, 8, 'free', 1.18, 45],
        [1, 60, 'free', 1.07, 120],
        [4, 2, 'back', 1.02, 15],
        [1, 4, 'breast', 1.1, 0],
    ],
    [
        WARM_UP,
        [8, 4, 'im', 1, 30],
        [4, 2, 'back', 1.06, 20],
        [4, 2, 'breast', 1.04, 25],
        [1, 8, 'free', 1.2, 0],
    ],
    [WARM_UP, DRILLS, ...rungs(4, 8, 12, 16, 12, 8, 4), COOL_DOWN],
    LOOSENER,
    DESCENDING_ROUNDS,
    [WARM_UP, DRILLS, ...rounds(3, 0.012, ...rungs(4, 8, 12)), COOL_DOWN],
];
