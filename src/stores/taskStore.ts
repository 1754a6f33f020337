/** The one task that may be running: a save, an import or a sync. */
import { create } from 'zustand';

export interface RunningTask {
    label: string;
    shareDone: number;
    cancel: (() => void) | null;
}

export const useTaskStore = create<{ task: RunningTask | null }>(() => ({ task: null }));
