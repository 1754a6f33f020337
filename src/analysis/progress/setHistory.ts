/** One set over time: which of its outings compare, and one outing against another. */
import { countBy, maxBy, uniq, without } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Block, Line, Part, SwumBlock } from '../../models/session';
import type { Pool, Stroke, StrokeCounting } from '../../models/swim';
import { type SetOuting, WHOLE_MAIN_SET } from '../../models/views';
import { formatPool } from '../../utils/format';
import { allLengthsOf } from '../metrics/laps';
import { efficiencyOf } from '../metrics/totals';
import { heartRateOf, lapsOf, mainSetOf, roundsOf, usualRestSec, workOf } from '../session/blocks';
import { setKeyOf, workSteps } from '../session/lines';

/** Equal for the same set in the same pool. Swimming with no pattern has none. */
function historyKeyOf(lines: readonly Line[], pool: Pool): string | null {
    const key = setKeyOf(lines);
    return key && `${formatPool(pool)} ${key}`;
}

/** The sets of a session that have a history: each block with a pattern, and a main set of several such blocks. */
export function setsOf<B extends Block>(session: readonly B[], pool: Pool) {
    const main = mainSetOf(session).filter((block) => setKeyOf([block]));
    const sets = session.map((block, index) => ({ index, part: block.part, blocks: [block] }));
    if (main.length > 1) sets.unshift({ index: WHOLE_MAIN_SET, part: 'main', blocks: main });
    return sets.flatMap((set) => {
        const key = historyKeyOf(set.blocks, pool);
        return key ? { ...set, key } : [];
    });
}

export const isWork = (part: Part) => part === 'main' || part === 'other';

/** "1 back,3 free" for 4 × 200 free and back, which on another day may be mostly back. */
export function strokeMixOf(blocks: readonly SwumBlock[]): string | null {
    // How many laps a watch calls mixed varies from day to day.
    if (without(uniq(blocks.flatMap((block) => block.strokes)), 'mixed').length < 2) return null;
    const counts = Object.entries(countBy(workOf(blocks), (repeat) => repeat.stroke));
    return counts
        .sort()
        .map(([stroke, count]) => `${count} ${stroke}`)
        .join();
}

/** A set is another effort as a warm-up, as work and as a cool-down, and with another mix of strokes. */
export function isLikeEffort(a: SetOuting, b: SetOuting): boolean {
    return a.strokeMix === b.strokeMix && (a.part === b.part || (isWork(a.part) && isWork(b.part)));
}

export type TimedOuting = SetOuting & { pace: number };

export const isTimed = (outing: SetOuting): outing is TimedOuting => outing.pace !== null;

export const isWhollyTimed = (outing: SetOuting) => outing.timedRepeats === outing.repeats;

/** Among a set's outings, oldest first: the first that compares with this one, and the one to hold it against. */
export function earlierOutings(outings: readonly SetOuting[], current: SetOuting) {
    const earlier = outings
        .slice(0, outings.indexOf(current))
        .filter(isTimed)
        .filter(({ workoutId }) => workoutId !== current.workoutId);
    const alike = earlier.filter((outing) => isLikeEffort(outing, current));
    return {
        first: alike[0],
        last:
            alike.at(-1) ??
            earlier.filter(({ part }) => isWork(part) === isWork(current.part)).at(-1) ??
            earlier.at(-1),
    };
}

export interface SwumSet {
    blocks: readonly SwumBlock[];
    strokeCounting: StrokeCounting;
}

/** A figure last time and this time. Null is one that can't be quoted. */
export interface Compared {
    before: number | null;
    now: number | null;
}

export interface SetComparison {
    by: 'round' | 'repeat';
    times: (Compared & { distance: number; stroke: Stroke })[];
    restSec: Compared;
    strokesPerLength: Compared;
    heartRate: Compared;
}

export interface SetHistory {
    lines: readonly Line[];
    pool: Pool;
    /** Oldest first. */
    outings: SetOuting[];
    /** The one that the history was opened from. */
    current: SetOuting;
    /** The first one that compares with it, and the one that `comparison` holds it against. */
    first: TimedOuting | undefined;
    last: TimedOuting | undefined;
    comparison: SetComparison;
}

function piecesOf({ blocks }: SwumSet, by: SetComparison['by']) {
    const pieces = by === 'round' ? blocks.flatMap(roundsOf) : workOf(blocks).map((repeat) => [repeat]);
    return pieces.flatMap((piece) => {
        const work = piece.filter((repeat) => !repeat.easy);
        const longest = maxBy(work, (repeat) => repeat.distance);
        if (!longest) return [];
        return {
            distance: sumBy(work, (repeat) => repeat.distance),
            stroke: longest.stroke,
            timeSec: work.every((repeat) => repeat.trusted) ? sumBy(work, (repeat) => repeat.timeSec) : null,
        };
    });
}

/**
 * Round by round where rounds hold unlike swims, all timed, and otherwise repeat by repeat, without easy swims.
 * Like meets like: the second 100 fly of this time meets the second 100 fly of last time, wherever it came.
 */
export function compareSets(before: SwumSet | null, now: SwumSet): SetComparison {
    const hasWholeRounds = (set: SwumSet) =>
        set.blocks.every((block) => block.rounds > 1 && workSteps(block).length > 1) &&
        workOf(set.blocks).every((repeat) => repeat.trusted);
    const by = [before ?? now, now].every(hasWholeRounds) ? 'round' : 'repeat';
    const unmet = before ? piecesOf(before, by) : [];
    const both = (figureOf: (set: SwumSet) => number | null): Compared => ({
        before: before && figureOf(before),
        now: figureOf(now),
    });
    const trustedLaps = ({ blocks }: SwumSet) => lapsOf(workOf(blocks).filter((repeat) => repeat.trusted));
    return {
        by,
        times: piecesOf(now, by).map(({ distance, stroke, timeSec }) => {
            const index = unmet.findIndex((piece) => piece.distance === distance && piece.stroke === stroke);
            const [met] = index < 0 ? [] : unmet.splice(index, 1);
            return { distance, stroke, before: met?.timeSec ?? null, now: timeSec };
        }),
        restSec: both(({ blocks: [block, another] }) => (block && !another ? usualRestSec(block) : null)),
        strokesPerLength: both((set) =>
            set.strokeCounting === now.strokeCounting
                ? (efficiencyOf(allLengthsOf(trustedLaps(set)))?.strokesPerLength ?? null)
                : null,
        ),
        heartRate: both((set) => heartRateOf(trustedLaps(set))),
    };
}
