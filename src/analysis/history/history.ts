/** What a swim is analyzed against: the swims before it, as a recent window and all-time bests. */
import type { Summary } from '../../models/summary';
import { DAY_MS } from '../../utils/dates';
import { REFERENCE_WINDOW_MS } from './referencePace';

/** However long ago they were, this many of the latest swims stay in view. */
export const LATEST_SWIMS = 10;

const USUAL_WINDOW_MS = 28 * DAY_MS;

export interface History {
    /** The swims of the last 90 days, and at least the latest ten, oldest first. */
    recent: readonly Summary[];
    /**
     * The best of every earlier swim's `bestValues`. An analysis may depend on a best only where the swim's
     * own mark is the first or at least as good: that is how a change finds the swims it affects.
     */
    bests: ReadonlyMap<string, number>;
}

const NO_HISTORY: History = { recent: [], bests: new Map() };

/** The swims of the four weeks before an instant, which give the usual distance and score. */
export function usualSwims({ recent }: History, instant: number): Summary[] {
    return recent.filter((swim) => swim.startAt >= instant - USUAL_WINDOW_MS);
}

/** Oldest first. Content orders swims that share a start, so that the order of imports can't. */
export function inSwimOrder(swims: readonly Summary[]): Summary[] {
    const contentOf = (swim: Summary) => JSON.stringify({ ...swim, workoutId: null }) + swim.workoutId;
    return [...swims].sort((a, b) => a.startAt - b.startAt || (contentOf(a) < contentOf(b) ? -1 : 1));
}

/** Carries a history forward through swims taken in order of their start. */
export class Timeline {
    private recent: readonly Summary[];
    private readonly bests: Map<string, number>;
    /** Swims with the same start don't count for each other, so they wait here until time moves on. */
    private simultaneous: Summary[] = [];

    constructor({ recent, bests }: History = NO_HISTORY) {
        this.recent = recent;
        this.bests = new Map(bests);
    }

    /** The history as of `instant`, which holds until the timeline moves on. */
    moveTo(instant: number): History {
        if (this.simultaneous.some((swim) => swim.startAt < instant)) this.admitSimultaneous();
        const firstKept = this.recent.findIndex(
            (swim, index) =>
                swim.startAt >= instant - REFERENCE_WINDOW_MS || index >= this.recent.length - LATEST_SWIMS,
        );
        if (firstKept > 0) this.recent = this.recent.slice(firstKept);
        return { recent: this.recent, bests: this.bests };
    }

    add(swim: Summary): void {
        this.moveTo(swim.startAt);
        this.simultaneous.push(swim);
    }

    private admitSimultaneous(): void {
        for (const swim of this.simultaneous) {
            for (const [key, value] of improvedBests(swim, this.bests)) this.bests.set(key, value);
        }
        this.recent = [...this.recent, ...inSwimOrder(this.simultaneous)];
        this.simultaneous = [];
    }
}

/** The bestValues of a swim that are a first, or better than the best so far. */
export function improvedBests(
    { bestValues }: Pick<Summary, 'bestValues'>,
    bests: History['bests'],
): [string, number][] {
    return Object.entries(bestValues).filter(([key, value]) => value < (bests.get(key) ?? Infinity));
}

const factsCache = new WeakMap<Summary, string>();

/** All of a summary but what was said, which matters to the very next swim only. */
function factsOf(swim: Summary): string {
    let facts = factsCache.get(swim);
    if (facts === undefined) factsCache.set(swim, (facts = JSON.stringify({ ...swim, said: null })));
    return facts;
}

function hasSameRecent({ recent: a }: History, { recent: b }: History): boolean {
    return (
        a.length === b.length &&
        a.at(-1)?.said.join() === b.at(-1)?.said.join() &&
        a.every((swim, index) => swim === b[index] || factsOf(swim) === factsOf(b[index] as Summary))
    );
}

/** Whether a swim is analyzed the same against either history. */
export function analyzesAlike(a: History, b: History, { bestValues }: Summary): boolean {
    return (
        hasSameRecent(a, b) &&
        Object.entries(bestValues).every(([key, value]) => {
            const [bestA = Infinity, bestB = Infinity] = [a.bests.get(key), b.bests.get(key)];
            return bestA === bestB || value > Math.max(bestA, bestB);
        })
    );
}

/** Whether every swim is analyzed the same against either history. */
export function isSameHistory(a: History, b: History): boolean {
    return (
        hasSameRecent(a, b) &&
        a.bests.size === b.bests.size &&
        [...a.bests].every(([key, value]) => b.bests.get(key) === value)
    );
}
