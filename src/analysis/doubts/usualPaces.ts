/** The paces that a swimmer usually swims at, stroke by stroke. */
import type { MedianPaces } from '../../models/summary';
import { isTechniqueWork, type Recording, STROKES } from '../../models/swim';
import { groupBy } from '../../utils/lists';
import { median } from '../../utils/maths';
import { poolMetres } from '../../utils/units';
import { LATEST_SWIMS } from '../history/history';
import { allLengthsOf } from '../metrics/laps';
import { pacePer100 } from '../metrics/totals';
import { withoutFragments } from './usualLength';

const LENGTHS_FOR_A_MEDIAN = 5;

export function medianPacesOf({ laps, pool, totalsOnly }: Recording): MedianPaces {
    const lengths = withoutFragments(
        totalsOnly ? [] : allLengthsOf(laps).filter(({ stroke }) => !isTechniqueWork(stroke)),
    );
    const enough = Math.min(LENGTHS_FOR_A_MEDIAN, lengths.length / 2);
    const paces: MedianPaces = {};
    for (const [stroke, ofStroke] of groupBy(lengths, (length) => length.stroke)) {
        if (ofStroke.length < enough) continue;
        paces[stroke] = pacePer100(median(ofStroke.map((length) => length.timeSec)), poolMetres(pool));
    }
    return paces;
}

/** The swimmer's median pace in each stroke over their latest swims. */
export function usualPacesOf(swims: readonly MedianPaces[]): MedianPaces {
    const latest = swims.slice(-LATEST_SWIMS);
    const usual: MedianPaces = {};
    for (const stroke of STROKES) {
        const paces = latest.flatMap((swim) => swim[stroke] ?? []);
        if (paces.length > 0) usual[stroke] = median(paces);
    }
    return usual;
}
