/** What the manual log calls its cells, and how it shows what is in them. */
import { ENTRY_KINDS } from '../../logForm/rows';
import type { Cell } from '../../models/logForm';
import { DASH } from '../../utils/format';
import { entryOfSeconds, secondsOfEntry, showTimeEntry } from '../../utils/padEntry';

export const COLUMNS = [
    { field: 'reps', heading: 'Reps', name: 'reps', weight: 0.9 },
    { field: 'stroke', heading: 'Stroke', name: 'stroke', weight: 1.1 },
    { field: 'lengths', heading: 'Lengths', name: 'lengths', weight: 1 },
    { field: 'time', heading: 'Time', name: 'time', weight: 1.2 },
    { field: 'strokes', heading: 'Str/len', name: 'strokes per length', weight: 0.9 },
    { field: 'rest', heading: 'Rest', name: 'rest', weight: 0.95 },
] as const;

/** A time shows as keyed while it is being typed, and tidied afterwards: 0:90, then 1:30. */
export function showEntry(field: Cell['field'], entry: string, isBeingTyped: boolean): string {
    if (entry === '') return DASH;
    if (ENTRY_KINDS[field] !== 'time') return field === 'reps' ? `${entry} ×` : entry;
    const seconds = secondsOfEntry(entry);
    return showTimeEntry(isBeingTyped || Number.isNaN(seconds) ? entry : entryOfSeconds(seconds));
}
