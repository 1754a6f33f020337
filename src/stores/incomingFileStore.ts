/** A file on its way to the screen that reads it. Routes can't carry it, as their parameters must be plain data. */
import { create } from 'zustand';
import type { SwimFile } from '../services/import/readSwimFile';

export type FileRoute = 'Import' | 'Restore';

export const useIncomingFileStore = create<{ incoming: { file: SwimFile; route: FileRoute } | null }>(() => ({
    incoming: null,
}));
