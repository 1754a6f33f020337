/** The glossary entry that is open as a sheet, over whichever screen asked for it. */
import { create } from 'zustand';
import type { TermKey } from '../data/glossary';

export const useGlossaryStore = create<{ openTerm: TermKey | null }>(() => ({ openTerm: null }));

export function showTerm(openTerm: TermKey | null): void {
    useGlossaryStore.setState({ openTerm });
}
