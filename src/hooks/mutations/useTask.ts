/** Runs what the swimmer asks for, one thing at a time: with progress, a message on failure, and fresh screens after. */
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Checkpoint } from '../../models/checkpoint';
import { Cancelled } from '../../models/errors';
import type { Services } from '../../services/dependencies';
import { showError } from '../../services/device/toasts';
import { useTaskStore } from '../../stores/taskStore';
import { createCheckpoint } from '../../utils/checkpoints';
import { useServices } from '../app/useServices';

export type Tools = Services & { checkpoint: Checkpoint; signal: AbortSignal };
type Work = (tools: Tools) => Promise<void>;

interface TaskOptions {
    cancellable?: boolean;
    /** What to say when it fails for no reason that the swimmer could act on. */
    onFault?: string;
    retry?: () => unknown;
}

const NOTHING_CHANGED = 'That didn’t work, and nothing was changed. Try again.';

export function useTask(): (label: string, work: Work, options?: TaskOptions) => Promise<void> {
    const services = useServices();
    const queries = useQueryClient();
    return useCallback(
        async (label, work, { cancellable = false, onFault = NOTHING_CHANGED, retry } = {}) => {
            // This is also why a double tap saves once.
            if (useTaskStore.getState().task) return;
            const stop = new AbortController();
            const cancel = cancellable ? () => stop.abort() : null;
            const report = (shareDone: number) =>
                useTaskStore.setState({ task: { label, shareDone, cancel } });
            report(0);
            try {
                await work({
                    ...services,
                    signal: stop.signal,
                    checkpoint: createCheckpoint(report, stop.signal),
                });
            } catch (error) {
                if (!(error instanceof Cancelled))
                    showError(error, onFault, retry && { label: 'Try again', onPress: retry });
            } finally {
                // Held until the screen shows the result, so that the next tap can't act on what was there before.
                await queries.invalidateQueries();
                useTaskStore.setState({ task: null });
            }
        },
        [services, queries],
    );
}
