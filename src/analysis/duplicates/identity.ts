/** Takes from a swim what the duplicate rule reads. */
import { sumBy } from 'es-toolkit/math';
import type { SwimIdentity } from '../../models/duplicate';
import type { Lap, Swim } from '../../models/swim';
import { metresOf } from '../metrics/totals';

type MaybeUndated = Omit<Swim, 'startAt'> & { startAt: number | null };

function detailOf({ totalsOnly, laps }: MaybeUndated): SwimIdentity['detail'] {
    if (totalsOnly) return 'totals';
    return laps.some((lap) => lap.lengths.length > 0) ? 'lengths' : 'laps';
}

const ODD_RATIO = 1.5;

function oddLengthsIn({ lengths, timeSec }: Lap): number {
    const meanSec = timeSec / lengths.length;
    return lengths.filter(
        (length) => length.timeSec * ODD_RATIO < meanSec || length.timeSec > meanSec * ODD_RATIO,
    ).length;
}

export function identityOf(swim: MaybeUndated): SwimIdentity {
    const { startAt, utcOffsetMin, hasClockTime, durationSec, source, externalId, pool } = swim;
    return {
        startAt,
        utcOffsetMin,
        hasClockTime,
        durationSec,
        source,
        externalId,
        pool,
        metres: metresOf(swim),
        recordedMetres: metresOf(swim.recorded ?? swim),
        detail: detailOf(swim),
        oddLengths: sumBy(swim.laps, oddLengthsIn),
    };
}
