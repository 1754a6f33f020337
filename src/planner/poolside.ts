/** Keeping one's place in a plan while it is swum. */
import { range } from 'es-toolkit/math';
import type { PoolsidePlace, SavedPlan, Timed } from '../models/plan';
import { durationOf } from './targets';

export const NOT_STARTED: PoolsidePlace = { done: [], current: 0, startedAt: null };

export function doneBlocks<B>({ blocks, place }: { blocks: B[]; place: PoolsidePlace }): B[] {
    return blocks.filter((_, index) => place.done.includes(index));
}

/** Ticks the current block, and moves on to the next that is still to be swum. */
export function afterBlockDone({ blocks, place }: Timed<SavedPlan>, now: number): PoolsidePlace {
    const { current } = place;
    const done = [...place.done, current];
    const blockMs = durationOf(blocks.slice(current, current + 1)).totalSec * 1000;
    return {
        done,
        current: range(current + 1, blocks.length).find((index) => !done.includes(index)) ?? blocks.length,
        startedAt: place.startedAt ?? Math.round(now - blockMs),
    };
}

/** Goes to any block: ahead, to skip some, or back, which takes its tick away. */
export function movedTo(index: number, place: PoolsidePlace): PoolsidePlace {
    const done = place.done.filter((one) => one !== index);
    return { done, current: index, startedAt: done.length > 0 ? place.startedAt : null };
}
