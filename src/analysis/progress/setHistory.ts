/** One set over time: which of its outings compare, and one outing against another. */
import { sumBy } from 'es-toolkit/math';
import type { Line, Part, Repeat, SwumBlock } from '../../models/session';
import type { Pool, StrokeCounting } from '../../models/swim';
import type { SetOuting } from '../../models/views';
import { formatPool } from '../../utils/format';
import { allLengthsOf } from '../metrics/laps';
import { efficiencyOf } from '../metrics/totals';
import { heartRateOf, lapsOf, roundsOf, usualRestSec, workOf } from '../session/blocks';
import { setKeyOf, workSteps } from '../session/lines';

/** Equal for the same set in the same pool. Swimming with no pattern has none. */
export function historyKeyOf(line: Line, pool: Pool): string | null {
    const key = setKeyOf([line]);
    return key && `${formatPool(pool)} ${key}`;
}

export const isWork = (part: Part) => part === 'main' || part === 'other';

/** The same set swum as a warm-up, as work and as a cool-down is three different efforts. */
export function isLikeEffort(a: SetOuting, b: SetOuting): boolean {
    return a.part === b.part || (isWork(a.part) && isWork(b.part));
}

export type TimedOuting = SetOuting & { pace: number };

export const isTimed = (outing: SetOuting): outing is TimedOuting => outing.pace !== null;

/** Among a set's outings, oldest first: the first that compares with this one, and the one to hold it against. */
export function earlierOutings(outings: readonly SetOuting[], current: SetOuting) {
    const earlier = outings
        .slice(0, outings.indexOf(current))
        .filter(isTimed)
        .filter(({ workoutId }) => workoutId !== current.workoutId);
    const alike = earlier.filter((outing) => isLikeEffort(outing, current));
    return { first: alike[0], last: alike.at(-1) ?? earlier.at(-1) };
}

export interface SwumSet {
    block: SwumBlock;
    strokeCounting: StrokeCounting;
}

/** A figure last time and this time. Null is one that can't be quoted. */
export interface Compared {
    before: number | null;
    now: number | null;
}

export interface SetComparison {
    by: 'round' | 'repeat';
    times: (Compared & { distance: number })[];
    restSec: Compared;
    strokesPerLength: Compared;
    heartRate: Compared;
}

export interface SetHistory {
    line: Line;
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

function piecesOf(block: SwumBlock, by: SetComparison['by']): Repeat[][] {
    return by === 'round'
        ? roundsOf(block).map((round) => round.filter((repeat) => !repeat.easy))
        : workOf([block]).map((repeat) => [repeat]);
}

const distanceOfPiece = (piece: readonly Repeat[]) => sumBy(piece, (repeat) => repeat.distance);

function timeOfPiece(piece: readonly Repeat[]): number | null {
    return piece.every((repeat) => repeat.trusted) ? sumBy(piece, (repeat) => repeat.timeSec) : null;
}

/** Round by round where a round holds unlike swims, and otherwise repeat by repeat. Easy swims are left out. */
export function compareSets(before: SwumSet | null, now: SwumSet): SetComparison {
    const by = now.block.rounds > 1 && workSteps(now.block).length > 1 ? 'round' : 'repeat';
    const earlierPieces = before ? piecesOf(before.block, by) : [];
    const both = (figureOf: (set: SwumSet) => number | null): Compared => ({
        before: before && figureOf(before),
        now: figureOf(now),
    });
    const trustedLaps = ({ block }: SwumSet) => lapsOf(workOf([block]).filter((repeat) => repeat.trusted));
    return {
        by,
        times: piecesOf(now.block, by).map((piece, index) => {
            const [distance, earlier = []] = [distanceOfPiece(piece), earlierPieces[index]];
            const isSameSwim = distanceOfPiece(earlier) === distance;
            return { distance, before: isSameSwim ? timeOfPiece(earlier) : null, now: timeOfPiece(piece) };
        }),
        restSec: both(({ block }) => usualRestSec(block)),
        strokesPerLength: both((set) =>
            set.strokeCounting === now.strokeCounting
                ? (efficiencyOf(allLengthsOf(trustedLaps(set)))?.strokesPerLength ?? null)
                : null,
        ),
        heartRate: both((set) => heartRateOf(trustedLaps(set))),
    };
}
