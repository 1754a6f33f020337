/** Lays a swim's repeats beside those of a plan, in order, allowing for some that were added, dropped or miscounted. */
import type { PlannedRepeat } from '../../models/followedPlan';
import type { Repeat } from '../../models/session';
import { isRaceStroke } from '../../models/swim';

export interface Pair {
    planned: PlannedRepeat;
    swum: Repeat;
}

/** A lap this far from its planned distance may be that lap, miscounted. */
const MISCOUNT_SHARE = 0.26;

/** By the number on the board, so that a plan in metres can be swum in yards. */
export const isPlannedDistance = ({ planned, swum }: Pair) => Math.abs(planned.distance - swum.distance) < 1;

/** A watch may call anything mixed, and gives kick and drill whatever label it likes. */
export function isPlannedStroke({ planned, swum }: Pair): boolean {
    return planned.stroke === swum.stroke || swum.stroke === 'mixed' || !isRaceStroke(planned.stroke);
}

/** The distance that a pair accounts for, less the more the two differ. 0 when they can't be the same swim. */
function worthOf(pair: Pair): number {
    const { planned, swum } = pair;
    if (Math.abs(planned.distance - swum.distance) > planned.distance * MISCOUNT_SHARE) return 0;
    const timeLikeness = 1 - Math.min(0.3, Math.abs(Math.log(swum.timeSec / planned.timeSec)));
    return (
        planned.distance *
        timeLikeness *
        (isPlannedDistance(pair) ? 1 : 0.4) *
        (isPlannedStroke(pair) ? 1 : 0.5)
    );
}

/** The pairs that are worth most together, found as a diff finds the longest common subsequence. */
export function pairRepeats(plan: readonly PlannedRepeat[], swim: readonly Repeat[]): Pair[] {
    interface Path {
        worth: number;
        pair?: Pair;
        before?: Path;
    }
    const start: Path = { worth: 0 };
    // The best path through the planned repeats so far and the first so many swum ones.
    let best: Path[] = [];
    for (const planned of plan) {
        const row = [start];
        swim.forEach((swum, index) => {
            const [before = start, above = start, left = start] = [best[index], best[index + 1], row[index]];
            const unpaired = above.worth >= left.worth ? above : left;
            const pair = { planned, swum };
            const worth = before.worth + worthOf(pair);
            row.push(worth > unpaired.worth + 1e-6 ? { worth, pair, before } : unpaired);
        });
        best = row;
    }
    const pairs: Pair[] = [];
    for (let path = best.at(-1); path?.pair; path = path.before) pairs.unshift(path.pair);
    return pairs;
}
