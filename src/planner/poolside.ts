/** Keeping one's place in a plan while it is swum. */
import { range } from 'es-toolkit/math';
import type { PoolsidePlace, SavedPlan, Timed } from '../models/plan';
import { durationOf } from './targets';

export const NOT_STARTED: PoolsidePlace = { done: [], current: 0, startedAt: null };

/** A tick older than this was made on another occasion. */
const LONGEST_SWIM_MS = 4 * 60 * 60 * 1000;

export function stageOf({ blocks, place }: SavedPlan): 'planned' | 'under-way' | 'over' {
    if (place.done.length === 0) return 'planned';
    return place.current < blocks.length ? 'under-way' : 'over';
}

export function doneBlocks<B>({ blocks, place }: { blocks: B[]; place: PoolsidePlace }): B[] {
    return blocks.filter((_, index) => place.done.includes(index));
}

/** Ticks the current block, and moves on to the next that is still to be swum. */
export function afterBlockDone({ blocks, place }: Timed<SavedPlan>, now: number): PoolsidePlace {
    const { current } = place;
    const done = [...place.done, current];
    const doneMs = durationOf(doneBlocks({ blocks, place: { ...place, done } })).totalSec * 1000;
    const isSameSwim = place.startedAt !== null && now - place.startedAt < LONGEST_SWIM_MS;
    return {
        done,
        current: range(current + 1, blocks.length).find((index) => !done.includes(index)) ?? blocks.length,
        startedAt: isSameSwim ? place.startedAt : Math.round(now - doneMs),
    };
}

/** Goes to any block: ahead, to skip some, or back, which takes its tick away. */
export function movedTo(index: number, place: PoolsidePlace): PoolsidePlace {
    const done = place.done.filter((one) => one !== index);
    return { done, current: index, startedAt: done.length > 0 ? place.startedAt : null };
}
