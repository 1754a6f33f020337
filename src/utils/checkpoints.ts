/** Checkpoints, which keep the screen answering during long work. */
import type { Checkpoint } from '../models/checkpoint';
import { Cancelled } from '../models/errors';

/** How long work may hold the screen before it gives it a turn. */
const SLICE_MS = 60;

export function createCheckpoint(onProgress: (shareDone: number) => void, signal?: AbortSignal): Checkpoint {
    let sliceStart = performance.now();
    return async (shareDone) => {
        if (performance.now() - sliceStart >= SLICE_MS) {
            onProgress(shareDone);
            await new Promise((resolve) => setTimeout(resolve));
            sliceStart = performance.now();
        }
        if (signal?.aborted) throw new Cancelled();
    };
}

/** A checkpoint for one stage, which takes the whole from one share done to another. */
export function partOf(whole: Checkpoint | undefined, from: number, to: number): Checkpoint | undefined {
    return whole && ((shareDone) => whole(from + (to - from) * shareDone));
}

const ITEMS_A_STEP = 200;

/** Maps a long list, passing the checkpoint every so often. */
export async function inSteps<T, R>(
    items: readonly T[],
    checkpoint: Checkpoint | undefined,
    transform: (item: T) => R,
): Promise<R[]> {
    const results: R[] = [];
    for (const item of items) {
        results.push(transform(item));
        if (checkpoint && results.length % ITEMS_A_STEP === 0)
            await checkpoint(results.length / items.length);
    }
    return results;
}
