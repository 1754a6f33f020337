/** Turns a shape into sets that take exactly a given number of lengths. */
import { distanceOfLengths } from '../analysis/metrics/totals';
import { DRILLS } from '../data/drills';
import type { Block, Shape } from '../data/setShapes';
import type { Drill, PlanSet } from '../models/plan';
import type { Pool, RaceStroke, Stroke } from '../models/swim';
import type { Zone } from '../models/zone';
import { minBy, sumBy } from '../utils/maths';
import { easyStroke, repeatDistance, repeatLengths } from './repeatDistance';

export type DraftSet = Omit<PlanSet, 'part' | 'targetSec'>;

export interface Filling {
    pool: Pool;
    stroke: RaceStroke;
    nextDrill(): Drill;
}

/** The counts that coaches write. */
const REPS = [0, 1, 2, 3, 4, 5, 6, 8, 10, 12];

const A_TASTE_REPS = 4;
const FLY = { mostReps: 8, leastRestSec: 30 };

/** How much worse a length left over is than one in the wrong block. */
const LEFTOVER_COST = 4;

/** However short a plan is, it keeps some of its stroke and, where it has drills, one of those. */
const ESSENTIAL_COST = 1000;

export function lengthsOf(sets: readonly DraftSet[], pool: Pool): number {
    return Math.round(sumBy(sets, (set) => set.reps * set.distance) / pool.length);
}

function strokeOf(block: Block, { stroke }: Filling): Stroke {
    if (block.stroke === 'main') return stroke;
    if (block.stroke === 'other') return stroke === 'back' ? 'free' : 'back';
    return block.stroke === 'easy' ? easyStroke(stroke) : block.stroke;
}

function oneRepeatOf(block: Block, filling: Filling): DraftSet {
    const { zone, restSec, note } = block;
    const { pool } = filling;
    const stroke = strokeOf(block, filling);
    const set = {
        reps: 1,
        distance: repeatDistance(block.distance, stroke, pool),
        stroke,
        zone,
        restSec,
        note,
        drill: null,
    };
    if (stroke === 'drill') {
        const drill = filling.nextDrill();
        return { ...set, drill, note: DRILLS[drill].cue };
    }
    if (stroke === 'fly') {
        const distance = zone === 1 ? pool.length : set.distance;
        return { ...set, distance, restSec: Math.max(restSec, FLY.leastRestSec) };
    }
    if (stroke === 'im' && set.distance > Math.min(block.distance * 1.5, 200)) {
        return {
            ...set,
            stroke: 'mixed',
            distance: repeatDistance(Math.min(block.distance, 50), 'mixed', pool),
            note: 'The next medley stroke each time',
        };
    }
    return set;
}

/** Fly is hard work at any speed, and so is a medley, so an easy day has only a taste of them. */
function mostRepsOf({ stroke, zone }: DraftSet): number {
    if (zone === 1 && (stroke === 'fly' || stroke === 'im')) return A_TASTE_REPS;
    return stroke === 'fly' ? FLY.mostReps : Infinity;
}

/** The counts that come closest to each block's share, and leave the least over. */
function bestReps(
    blocks: readonly { lengths: number; wanted: number; mostReps: number; isEssential: boolean }[],
    left: number,
): { reps: number[]; cost: number } {
    const [block, ...others] = blocks;
    if (!block) return { reps: [], cost: left * LEFTOVER_COST };
    const choices = REPS.filter((reps) => reps <= block.mostReps && reps * block.lengths <= left).map(
        (reps) => {
            const lengths = reps * block.lengths;
            const rest = bestReps(others, left - lengths);
            // An odd number of lengths ends at the far wall, away from the clock and the bottle.
            const awkwardness =
                (lengths % 2) * 3 + (reps > 0 ? 0 : block.isEssential ? ESSENTIAL_COST : block.wanted);
            return {
                reps: [reps, ...rest.reps],
                cost: rest.cost + Math.abs(lengths - block.wanted) + awkwardness,
            };
        },
    );
    return minBy(choices, (choice) => choice.cost) ?? { reps: [], cost: Infinity };
}

/** As much of the shape as fits. It may leave lengths over. */
export function fitShape(shape: Shape, lengths: number, filling: Filling): DraftSet[] {
    const { pool } = filling;
    // Up to two thirds, which leaves room for a second block.
    const longestRepeat = (shape.length > 1 ? 2 * Math.floor(lengths / 3) : lengths) * pool.length;
    const totalShare = sumBy(shape, (block) => block.share);
    const blocks = shape.map((block) => {
        const set = oneRepeatOf({ ...block, distance: Math.min(block.distance, longestRepeat) }, filling);
        const mostReps = mostRepsOf(set);
        const isEssential = ['main', 'drill'].some(
            (kind) => block === shape.find(({ stroke }) => stroke === kind),
        );
        return {
            set,
            lengths: lengthsOf([set], pool),
            wanted: (lengths * block.share) / totalShare,
            mostReps,
            isEssential,
        };
    });
    const { reps } = bestReps(blocks, lengths);
    return blocks.map(({ set }, index) => ({ ...set, reps: reps[index] ?? 0 })).filter((set) => set.reps > 0);
}

/** Plain swimming that takes exactly these lengths: 200s or 100s, then what is left in one piece. */
export function plainSwimming(
    lengths: number,
    zone: Zone,
    note: string,
    { pool, stroke: main }: Filling,
): DraftSet[] {
    const stroke = easyStroke(main);
    const setOf = (reps: number, each: number) => ({
        reps,
        distance: distanceOfLengths(each, pool),
        stroke,
        zone,
        restSec: 20,
        note,
        drill: null,
    });
    const [long, short] = [repeatLengths(200, stroke, pool), repeatLengths(100, stroke, pool)];
    const each =
        [long, short].find((size) => REPS.includes(lengths / size)) ??
        (lengths > long * 10 ? long * 2 : long);
    return [setOf(Math.floor(lengths / each), each), setOf(1, lengths % each)].filter(
        (set) => set.reps * set.distance > 0,
    );
}

export function fillShape(shape: Shape, lengths: number, filling: Filling): DraftSet[] {
    const { pool } = filling;
    // A very short warm-up or cool-down keeps only its first, easiest block.
    const isTiny =
        lengths <= Math.max(2, repeatLengths(100, 'free', pool)) &&
        shape.every(({ stroke }) => stroke !== 'main');
    const sets = fitShape(isTiny ? shape.slice(0, 1) : shape, lengths, filling);
    const zone = minBy(shape, (block) => block.zone)?.zone ?? 1;
    const leftover = plainSwimming(lengths - lengthsOf(sets, pool), zone, 'Smooth', filling);

    // A stray length or two is better added to a straight swim than written as a set.
    const [stray] = leftover;
    const host = sets.find(
        (set) => set.reps === 1 && stray?.reps === 1 && set.stroke === stray.stroke && leftover.length === 1,
    );
    if (!stray || !host) return [...sets, ...leftover];
    return sets.map((set) =>
        set === host ? { ...set, distance: distanceOfLengths(lengthsOf([host, stray], pool), pool) } : set,
    );
}
