/** The planner's store of set shapes. Distances are wishes: the planner fits them to the pool. */
import type { PlanGoal } from '../models/plan';
import type { Zone } from '../models/zone';

export interface Block {
    /** `main` is the plan's stroke, and `easy` is that stroke too unless it is fly or medley. */
    stroke: 'main' | 'easy' | 'other' | 'drill' | 'kick';
    distance: number;
    zone: Zone;
    restSec: number;
    /** Its part of the shape's distance, against the other blocks' shares. */
    share: number;
    note: string;
}

export type Shape = readonly Block[];

function block(
    share: number,
    distance: number,
    stroke: Block['stroke'],
    zone: Zone,
    restSec: number,
    note: string,
): Block {
    return { share, distance, stroke, zone, restSec, note };
}

/** A drill's note is its own cue. */
const drill = (share: number, distance: number) => block(share, distance, 'drill', 1, 20, '');

export const WARM_UPS: readonly Shape[] = [
    [block(2, 200, 'easy', 1, 20, 'Long and easy'), block(1, 50, 'easy', 2, 15, 'Build through each')],
    [block(2, 100, 'easy', 1, 15, 'Relaxed breathing'), block(1, 50, 'kick', 1, 15, 'Small, steady kick')],
    [
        block(1, 100, 'easy', 1, 15, 'Start slowly'),
        block(1, 100, 'other', 1, 15, 'Loose shoulders'),
        block(1, 50, 'easy', 2, 15, 'Lift the pace'),
    ],
    [block(1, 150, 'easy', 1, 20, 'Stretch out'), block(1, 50, 'easy', 2, 15, 'A little quicker')],
];

export const COOL_DOWNS: readonly Shape[] = [
    [block(1, 100, 'other', 1, 15, 'Loose')],
    [block(1, 50, 'other', 1, 15, 'Slow and long'), block(2, 200, 'easy', 1, 15, 'As easy as you like')],
    [block(1, 100, 'easy', 1, 15, 'Let your breathing settle')],
];

export const MAIN_SHAPES: Record<PlanGoal, readonly Shape[]> = {
    endurance: [
        [block(4, 200, 'main', 2, 20, 'Even pace'), block(3, 100, 'main', 3, 15, 'Strong to the last')],
        [
            block(1, 400, 'main', 2, 30, 'Settle in'),
            block(1, 200, 'main', 2, 20, 'Second half quicker'),
            block(1, 100, 'main', 3, 15, 'Hold your form'),
        ],
        [
            block(1, 100, 'main', 3, 15, 'Find the pace'),
            block(2, 300, 'main', 2, 25, 'Long and steady'),
            block(1, 100, 'main', 3, 15, 'Match the first ones'),
        ],
        [
            block(2, 150, 'main', 2, 20, 'Last length firmer'),
            block(1, 50, 'main', 3, 10, 'Short rest, same speed'),
        ],
        [
            block(3, 100, 'main', 3, 15, 'All within two seconds'),
            block(2, 200, 'easy', 2, 20, 'Smooth and steady'),
        ],
        [
            block(1, 50, 'main', 3, 15, 'Set the rhythm'),
            block(3, 400, 'easy', 2, 30, 'Same pace throughout'),
            block(2, 100, 'main', 3, 20, 'Finish well'),
        ],
    ],
    speed: [
        [block(2, 50, 'main', 4, 40, 'Fast and tidy'), block(1, 25, 'main', 5, 45, 'Flat out')],
        [block(1, 100, 'main', 4, 60, 'Hard, and even'), block(1, 50, 'main', 5, 60, 'Race pace')],
        [
            block(1, 25, 'main', 5, 40, 'Explode off the wall'),
            block(2, 50, 'main', 4, 45, 'Keep the speed'),
            block(1, 25, 'main', 5, 45, 'Race to the touch'),
        ],
        [block(3, 75, 'main', 4, 50, 'Build to the finish'), block(2, 50, 'main', 5, 60, 'Best effort')],
    ],
    technique: [
        [
            drill(1, 50),
            block(1, 100, 'main', 2, 20, 'Keep that feeling'),
            drill(1, 50),
            block(1, 100, 'main', 2, 20, 'Count your strokes'),
        ],
        [
            drill(2, 50),
            block(1, 50, 'kick', 1, 20, 'Hips high'),
            block(2, 100, 'main', 2, 20, 'One stroke fewer a length'),
        ],
        [drill(1, 25), drill(2, 50), block(3, 150, 'main', 2, 20, 'Long and unhurried')],
        [
            block(1, 50, 'main', 2, 20, 'Note your stroke count'),
            drill(2, 50),
            block(1, 50, 'main', 2, 20, 'Now beat that count'),
        ],
    ],
    recovery: [
        [block(2, 100, 'main', 1, 20, 'Slow and smooth'), block(1, 50, 'other', 1, 20, 'Open the shoulders')],
        [
            block(3, 200, 'easy', 1, 30, 'Slow, quiet strokes'),
            block(1, 50, 'kick', 1, 20, 'Gentle'),
            block(2, 50, 'main', 1, 20, 'Glide off each wall'),
        ],
        [block(2, 150, 'main', 1, 25, 'Breathe easily'), block(1, 100, 'other', 1, 20, 'Unhurried')],
    ],
};
