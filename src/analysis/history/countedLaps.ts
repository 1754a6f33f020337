/** Which laps may set a record or a pace, and how a lap with an offered fix counts. */
import type { Doubt } from '../../models/doubt';
import { isTechniqueWork, type Lap, type Pool } from '../../models/swim';
import { groupBy } from '../../utils/lists';
import { poolMetres } from '../../utils/units';
import { fixDoubts, hasFix } from '../doubts/fixes';
import { metresAt, metresOf, movingSecOf } from '../metrics/totals';

/** A lap as it counts towards the reference pace and the best laps. */
export interface CountedLap extends Pick<Lap, 'stroke' | 'timeSec' | 'restSec'> {
    metres: number;
    inDoubt: boolean;
}

/** Its time was measured, is the swimmer's own work, and they have not left it out. */
export function mayCount(lap: Lap): boolean {
    return (
        !lap.timeEstimated &&
        !lap.kit &&
        !lap.excluded &&
        (lap.stroke === 'free' || !isTechniqueWork(lap.stroke))
    );
}

function asFixed(lap: Lap, recorded: CountedLap, pool: Pool, doubts: readonly Doubt[]): CountedLap | null {
    if (!doubts.every(hasFix)) return null;

    const laps = fixDoubts(
        [lap],
        doubts.map((doubt) => ({ ...doubt, lap: 0 })),
    );
    if (laps.length === 0) return null;
    const fixed = { ...recorded, timeSec: movingSecOf(laps), metres: metresOf({ pool, laps }) };
    return fixed.timeSec / fixed.metres > recorded.timeSec / recorded.metres ? fixed : recorded;
}

/** One for each lap: null where it doesn't count, and the slower reading where a fix is offered. */
export function countedLaps(
    laps: readonly Lap[],
    pool: Pool,
    doubts: readonly Doubt[],
): (CountedLap | null)[] {
    const byLap = groupBy(doubts, (doubt) => doubt.lap);
    const length = poolMetres(pool);
    return laps.map((lap, index) => {
        if (!mayCount(lap)) return null;
        const own = byLap.get(index);
        const { stroke, timeSec, restSec } = lap;
        const recorded = { stroke, timeSec, restSec, metres: metresAt(lap, length), inDoubt: !!own };
        return own ? asFixed(lap, recorded, pool, own) : recorded;
    });
}
