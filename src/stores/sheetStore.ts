/** The sheets that are open, lowest first. */
import { create } from 'zustand';

export interface OpenSheet {
    id: string;
    title: string;
    close(): void;
}

export const useSheetStore = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

/** Gives the way to take it off the list again. */
export function listSheet(sheet: OpenSheet): () => void {
    useSheetStore.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
    return () =>
        useSheetStore.setState(({ sheets }) => ({ sheets: sheets.filter((open) => open !== sheet) }));
}
