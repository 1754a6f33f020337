/** How two histories of the same instant differ, and which swims can tell. An unchanged summary is one object in both. */
import type { DoubtSummary } from '../../models/summary';
import { isQuickEnoughToDoubt } from '../doubts/beatsBest';
import type { History } from './history';
import { longerRecordKeys } from './records';

type AnyHistory = History<DoubtSummary>;

export function hasSameRecent({ recent: a }: AnyHistory, { recent: b }: AnyHistory): boolean {
    return a.length === b.length && a.every((swim, index) => swim === b[index]);
}

function beatsADifferingBest({ bestValues }: DoubtSummary, a: AnyHistory, b: AnyHistory): boolean {
    for (const key in bestValues) {
        const worst = Math.max(a.bests.get(key) ?? Infinity, b.bests.get(key) ?? Infinity);
        if ((bestValues[key] as number) >= worst) continue;
        if ([key, ...longerRecordKeys(key)].some((other) => a.bests.get(other) !== b.bests.get(other)))
            return true;
    }
    return false;
}

/** Whether a swim that was analysed against one history may come out otherwise against the other. */
export function isAffected(swim: DoubtSummary, was: AnyHistory, is: AnyHistory): boolean {
    const { hasDoubts, mainSetKey, bestLaps } = swim;
    return (
        !hasSameRecent(was, is) ||
        (mainSetKey !== null && was.mainSets.get(mainSetKey) !== is.mainSets.get(mainSetKey)) ||
        beatsADifferingBest(swim, was, is) ||
        hasDoubts ||
        bestLaps.some((lap) => isQuickEnoughToDoubt(lap, is.bests))
    );
}

/** Whether they differ in nothing but their main sets. */
export function haveConverged(a: AnyHistory, b: AnyHistory): boolean {
    if (a.bests.size !== b.bests.size) return false;
    for (const [key, value] of a.bests) if (b.bests.get(key) !== value) return false;
    return hasSameRecent(a, b);
}

/** The main sets whose latest swim is not the same in both. */
export function differingMainSets(a: AnyHistory, b: AnyHistory): string[] {
    const keys = new Set([...a.mainSets.keys(), ...b.mainSets.keys()]);
    return [...keys].filter((key) => a.mainSets.get(key) !== b.mainSets.get(key));
}
