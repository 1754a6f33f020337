/** Completes what a reader found, so that every format gives the same draft. */
import { fingerprintOf } from '../../analysis/duplicates/fingerprint';
import { elapsedSecOf } from '../../analysis/metrics/totals';
import type { ImportedSwim } from '../../models/fileReading';
import { onPhoneClock } from '../../utils/days';

type Found = Pick<ImportedSwim, 'source' | 'startAt' | 'pool' | 'laps'> &
    Partial<Omit<ImportedSwim, 'externalId' | 'recorded'>>;

export function draftSwim(found: Found): ImportedSwim {
    return {
        hasClockTime: true,
        device: null,
        strokeCounting: 'one-arm',
        totalsOnly: false,
        poolAssumed: false,
        fileLapCount: found.laps.length,
        placeInFile: 0,
        ...found,
        utcOffsetMin: found.utcOffsetMin ?? onPhoneClock(found.startAt ?? 0).utcOffsetMin,
        durationSec: Math.max(found.durationSec ?? 0, elapsedSecOf(found.laps)),
        externalId: `${found.source}-${fingerprintOf(found).toString(36)}`,
        recorded: null,
    };
}
