/** Completes what a reader found, so that every format gives the same draft. */
import { fingerprintOf } from '../../analysis/duplicates/fingerprint';
import { elapsedSecOf } from '../../analysis/metrics/totals';
import type { ImportedSwim } from '../../models/fileReading';
import { onPhoneClock } from '../../utils/days';

type Found = Pick<ImportedSwim, 'source' | 'startAt' | 'pool' | 'poolAssumed' | 'laps'> &
    Partial<Omit<ImportedSwim, 'externalId' | 'recorded'>>;

export function draftSwim(found: Found): ImportedSwim {
    return {
        utcOffsetMin: onPhoneClock(found.startAt ?? 0).utcOffsetMin,
        hasClockTime: true,
        device: null,
        strokeCounting: 'one-arm',
        totalsOnly: false,
        fileLapCount: found.laps.length,
        ...found,
        durationSec: Math.max(found.durationSec ?? 0, elapsedSecOf(found.laps)),
        externalId: `${found.source}-${fingerprintOf(found).toString(36)}`,
        recorded: null,
    };
}
