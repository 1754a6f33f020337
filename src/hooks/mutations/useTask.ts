/** Runs what the swimmer asks for as a mutation: with progress, a message on failure, and fresh screens after. */
import { MutationObserver, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { Checkpoint } from '../../models/checkpoint';
import { Cancelled } from '../../models/errors';
import type { Dependencies } from '../../services/dependencies';
import { showError } from '../../services/device/toasts';
import { createCheckpoint } from '../../utils/checkpoints';
import { useDependencies } from '../app/useDependencies';

export type Tools = Dependencies & { checkpoint: Checkpoint; signal: AbortSignal };
type Work = (tools: Tools) => Promise<void>;

interface TaskOptions {
    cancellable?: boolean;
    /** The swimmer carries on using the app meanwhile. */
    background?: boolean;
    /** What to say when it fails for no reason that the swimmer could act on. */
    onFault?: string;
    retry?: () => unknown;
}

export interface Task extends TaskOptions {
    label: string;
    work: Work;
    stop: AbortController;
    shareDone: StoreApi<number>;
}

const TASKS = { mutationKey: ['task'] };
const NOTHING_CHANGED = 'That didn’t work, and nothing was changed. Try again.';

async function perform(task: Task, dependencies: Dependencies): Promise<void> {
    const {
        work,
        stop: { signal },
        shareDone,
        onFault = NOTHING_CHANGED,
        retry,
    } = task;
    try {
        await work({ ...dependencies, signal, checkpoint: createCheckpoint(shareDone.setState, signal) });
    } catch (error) {
        if (!(error instanceof Cancelled))
            showError(error, onFault, retry && { label: 'Try again', onPress: retry });
    }
}

/** What it gives resolves once the screens show the outcome. It never rejects, as a failure has been shown by then. */
export function useTask(): (label: string, work: Work, options?: TaskOptions) => Promise<void> {
    const dependencies = useDependencies();
    const queries = useQueryClient();
    return useCallback(
        async (label, work, options) => {
            // `useMutation` would draw the whole screen again as the task starts, and as it ends.
            const mutation = new MutationObserver(queries, {
                ...TASKS,
                // Its work may hold a whole import.
                gcTime: 0,
                mutationFn: (task: Task) => perform(task, dependencies),
                // It stays pending until then, so that the next tap can't act on what was there before.
                onSettled: () => queries.invalidateQueries(),
            });
            await mutation.mutate({
                ...options,
                label,
                work,
                stop: new AbortController(),
                shareDone: createStore(() => 0),
            });
            mutation.reset();
        },
        [dependencies, queries],
    );
}

/** Oldest first. */
export function useRunningTasks(): Task[] {
    return useMutationState({
        filters: { ...TASKS, status: 'pending' },
        select: ({ state }) => state.variables as Task,
    });
}
