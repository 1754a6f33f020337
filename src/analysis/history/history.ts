/** What a swim is analysed against: the swims before it, as a recent window and all-time bests. */
import { meanBy } from 'es-toolkit/math';
import type { DoubtSummary, Summary } from '../../models/summary';
import { DAY_MS } from '../../utils/days';

export const RECENT_MS = 90 * DAY_MS;

/** However long ago they were, this many of the latest swims stay in view. */
export const LATEST_SWIMS = 20;

const USUAL_MS = 28 * DAY_MS;

/** Its size doesn't grow with the log. */
export interface History<S extends DoubtSummary = Summary> {
    /** The swims of the last 90 days, and at least the latest twenty, oldest first. */
    recent: readonly S[];
    /**
     * The best of every earlier swim's `bestValues`. Doubts aside, a best may make a difference only to a
     * swim that improves on it, or on a shorter record: that is how a change finds the swims that it affects.
     */
    bests: ReadonlyMap<string, number>;
    /** The latest swim of each main set, among those that a timeline has passed. */
    mainSets: ReadonlyMap<string, S>;
}

/** Takes them oldest first. */
export function swimsSince<S extends { startAt: number }>(swims: readonly S[], instant: number): S[] {
    const first = swims.findIndex((swim) => swim.startAt >= instant);
    return first < 0 ? [] : swims.slice(first);
}

/** The mean distance of the swims in the four weeks before an instant. */
export function usualMetresAt({ recent }: History, instant: number): number | null {
    return meanBy(swimsSince(recent, instant - USUAL_MS), (swim) => swim.metres) || null;
}

const contentOf = ({ bestLaps, workoutId }: DoubtSummary) =>
    `${bestLaps.map((lap) => lap.secPer100M).join()} ${workoutId}`;

/** Oldest first. Content orders swims that share a start, so that the order of imports can't. */
export function inSwimOrder<S extends DoubtSummary>(swims: readonly S[]): S[] {
    return [...swims].sort((a, b) => a.startAt - b.startAt || (contentOf(a) < contentOf(b) ? -1 : 1));
}

/** The values of a swim that are a first, or better than the best so far. */
export function improvedValues({ bestValues }: DoubtSummary, bests: History['bests']): [string, number][] {
    const improved: [string, number][] = [];
    for (const key in bestValues) {
        const value = bestValues[key] as number;
        if (value < (bests.get(key) ?? Infinity)) improved.push([key, value]);
    }
    return improved;
}

/** Carries a history forward through swims taken in order of their start. */
export class Timeline<S extends DoubtSummary = Summary> {
    private readonly history: { recent: S[]; bests: Map<string, number>; mainSets: Map<string, S> };
    /** Swims with the same start don't count for each other, so they wait here until time moves on. */
    private simultaneous: S[] = [];

    constructor(from?: Pick<History<S>, 'recent' | 'bests'>) {
        this.history = {
            recent: [...(from?.recent ?? [])],
            bests: new Map(from?.bests),
            mainSets: new Map(),
        };
    }

    /** The history as of `instant`, which holds until the timeline moves on. */
    moveTo(instant: number): History<S> {
        if ((this.simultaneous[0]?.startAt ?? instant) < instant) this.admitSimultaneous();
        const { recent } = this.history;
        while (recent.length > LATEST_SWIMS && (recent[0] as S).startAt < instant - RECENT_MS) recent.shift();
        return this.history;
    }

    add(swim: S): void {
        this.moveTo(swim.startAt);
        this.simultaneous.push(swim);
    }

    private admitSimultaneous(): void {
        const { recent, bests, mainSets } = this.history;
        for (const swim of inSwimOrder(this.simultaneous)) {
            recent.push(swim);
            for (const [key, value] of improvedValues(swim, bests)) bests.set(key, value);
            if (swim.mainSetKey !== null) mainSets.set(swim.mainSetKey, swim);
        }
        this.simultaneous = [];
    }
}
