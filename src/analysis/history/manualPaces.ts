/** The paces that the swimmer set, and the days for which each holds. */
import type { ManualPaces } from '../../models/profile';
import type { Day } from '../../utils/days';

/** Before any swim. */
export const FIRST_DAY: Day = Number.MIN_SAFE_INTEGER;

/** Oldest first. The last never ends. */
function periodsOf({ earlierPaces = [], manualPaceSecPer100M }: ManualPaces) {
    return [...earlierPaces, { untilDay: Infinity, secPer100M: manualPaceSecPer100M }];
}

export function manualPacesOn(paces: ManualPaces, day: Day) {
    const fromThen = periodsOf(paces).filter(({ untilDay }) => day < untilDay);
    return {
        /** Null where the pace was automatic. */
        inForce: fromThen[0]?.secPer100M ?? null,
        /** For a swim with no automatic pace either: the next that was set. */
        next: fromThen.find(({ secPer100M }) => secPer100M !== null)?.secPer100M ?? null,
    };
}

/** Sets a pace, or null for the automatic one, from a day on or for all swims. */
export function withManualPace<P extends ManualPaces>(
    paces: P,
    secPer100M: number | null,
    from: Day | 'all',
): P {
    const changed = { ...paces, manualPaceSecPer100M: secPer100M };
    delete changed.earlierPaces;
    if (from === 'all') return changed;

    const before = [
        ...periodsOf(paces).filter(({ untilDay }) => untilDay < from),
        { untilDay: from, secPer100M: manualPacesOn(paces, from - 1).inForce },
    ];
    if (before.at(-1)?.secPer100M === secPer100M) before.pop();
    return before.length > 0 ? { ...changed, earlierPaces: before } : changed;
}

/** The day from which the present setting holds; null when it holds for all swims. */
export function paceSetOn({ earlierPaces }: ManualPaces): Day | null {
    return earlierPaces?.at(-1)?.untilDay ?? null;
}

/** The first day on which one of a day's paces differs between two settings, if it ever does. */
export function firstDifference(a: ManualPaces, b: ManualPaces, pace: 'inForce' | 'next'): Day | undefined {
    const changes = [a, b].flatMap(({ earlierPaces = [] }) => earlierPaces.map(({ untilDay }) => untilDay));
    return [FIRST_DAY, ...changes]
        .sort((one, other) => one - other)
        .find((day) => manualPacesOn(a, day)[pace] !== manualPacesOn(b, day)[pace]);
}
