/** The order of the blocks in each part of a plan, and roughly how the distance is shared among them. */
import type { PlanGoal } from '../models/focusSet';
import type { Role } from '../models/plan';

export interface Slot {
    role: Role;
    /** Against the other slots. One with no share only takes up what they leave. */
    share: number;
    /** A shorter part goes without it. */
    from?: number;
}

export const WARM_UP: readonly Slot[] = [
    { role: 'loosen', share: 5 },
    { role: 'prepare', share: 4, from: 150 },
];

export const COOL_DOWN: readonly Slot[] = [
    { role: 'change', share: 2, from: 150 },
    { role: 'easy', share: 3 },
];

export const MAIN_PARTS: Record<PlanGoal, readonly Slot[]> = {
    endurance: [
        { role: 'skill', share: 2, from: 500 },
        { role: 'main', share: 10 },
        { role: 'easy', share: 0 },
        { role: 'steady', share: 3, from: 1000 },
        { role: 'second', share: 3, from: 2000 },
    ],
    speed: [
        { role: 'skill', share: 2, from: 500 },
        { role: 'lead-in', share: 3, from: 1200 },
        { role: 'main', share: 9 },
        { role: 'easy', share: 0 },
        { role: 'steady', share: 3, from: 700 },
    ],
    technique: [
        { role: 'drill', share: 3 },
        { role: 'main', share: 9 },
        { role: 'easy', share: 0 },
        { role: 'second', share: 3, from: 600 },
        { role: 'steady', share: 4, from: 1600 },
    ],
    recovery: [
        { role: 'skill', share: 2, from: 500 },
        { role: 'main', share: 8 },
        { role: 'steady', share: 3, from: 1000 },
        { role: 'easy', share: 0 },
    ],
};
