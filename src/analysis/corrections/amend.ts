/** Changes a swim while keeping the way back to how it was recorded. */
import { isSamePool, type Lap, type Pool, type Recording, type Swim } from '../../models/swim';
import { poolMetres } from '../../utils/units';
import { lengthsIn } from '../metrics/pools';
import { elapsedSecOf } from '../metrics/totals';

export type Amendable = Recording & Pick<Swim, 'recorded' | 'source'>;

export function amend<S extends Amendable>(swim: S, change: Partial<Recording>): S {
    const { pool, laps, durationSec, totalsOnly } = swim;
    // A typed swim is the swimmer's own word, so there is no recording to go back to.
    const recorded =
        swim.recorded ?? (swim.source === 'manual' ? null : { pool, laps, durationSec, totalsOnly });
    const amended = { ...swim, ...change, recorded };
    return { ...amended, durationSec: Math.max(amended.durationSec, elapsedSecOf(amended.laps)) };
}

export function asRecorded<S extends Amendable>(swim: S): S {
    return { ...swim, ...swim.recorded, recorded: null };
}

/** Strava and some watches give distances, from which the lengths were only worked out. */
function isKnownByDistance({ source, laps }: Amendable): boolean {
    const hasNoLengths = laps.every((lap) => lap.lengths.length === 0 && lap.stroke !== 'drill');
    return source === 'strava' || (source === 'fit' && hasNoLengths);
}

/** In another pool, whatever was measured stays: the number of lengths, or else the distance. */
export function inPool<S extends Amendable>(swim: S, pool: Pool): S {
    if (isSamePool(pool, swim.pool)) return swim;
    const recount = (lap: Lap) => ({
        ...lap,
        lengthCount: Math.max(1, lengthsIn(lap.lengthCount * poolMetres(swim.pool), pool)),
    });
    return amend(swim, { pool, laps: isKnownByDistance(swim) ? swim.laps.map(recount) : swim.laps });
}
