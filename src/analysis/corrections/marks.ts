/** What the swimmer says about a swim or its laps, without changing a figure. */
import { isEqual } from 'es-toolkit/predicate';
import type { LapRange } from '../../models/session';
import type { Kit, Lap, LapMarks, Remarks } from '../../models/swim';
import { amend, type Amendable } from './amend';

/** Sets optional fields. One that is off or empty is left out, so that equal swims are stored alike. */
export function withOptional<T extends object>(item: T, fields: Partial<T>): T {
    const changed = { ...item, ...fields };
    for (const name in fields) {
        const value = fields[name];
        if (!value || (Array.isArray(value) && value.length === 0)) delete changed[name];
    }
    return changed;
}

const isIn = (index: number, { first, last }: LapRange) => index >= first && index <= last;

function markLaps<S extends Amendable>(swim: S, marksOf: (index: number) => LapMarks): S {
    return amend(swim, { laps: swim.laps.map((lap, index) => withOptional<Lap>(lap, marksOf(index))) });
}

export function withKit<S extends Amendable>(swim: S, laps: LapRange, kit: readonly Kit[]): S {
    return markLaps(swim, (index) => (isIn(index, laps) ? { kit } : {}));
}

/** "Don't count this", and the way back. */
export function withExcluded<S extends Amendable>(swim: S, laps: LapRange, excluded: boolean): S {
    return markLaps(swim, (index) => (isIn(index, laps) ? { excluded } : {}));
}

/** Some laps with the equal ones beside them: a typed 10 × 100 is one time, and counts or doesn't as a whole. */
export function withEqualLaps(laps: readonly Lap[], { first, last }: LapRange): LapRange {
    while (first > 0 && isEqual(laps[first - 1], laps[first])) first--;
    while (last < laps.length - 1 && isEqual(laps[last + 1], laps[last])) last++;
    return { first, last };
}

/** Null leaves the main set to be read from the laps again. */
export function withMainSet<S extends Amendable>(swim: S, laps: LapRange | null): S {
    return markLaps(swim, (index) => ({ inMainSet: laps !== null && isIn(index, laps) }));
}

export function withRemarks<S extends Remarks>(swim: S, { note, effort }: Remarks): S {
    return withOptional(swim, { note: note?.trim(), effort } as Partial<S>);
}
