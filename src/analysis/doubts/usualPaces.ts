/** The paces that a swimmer usually swims at, stroke by stroke. */
import type { DoubtSummary, MedianPaces } from '../../models/summary';
import { isTechniqueWork, type Recording, type Stroke } from '../../models/swim';
import { DAY_MS } from '../../utils/days';
import { joined } from '../../utils/lists';
import { median, roundTo } from '../../utils/maths';
import { poolMetres } from '../../utils/units';
import { mayCount } from '../history/countedLaps';
import { swimsSince } from '../history/history';
import { lapPaceSecPer100M, pacePer100 } from '../metrics/totals';
import { FRAGMENT } from './usualLength';

/** Slower than this is no swimming. */
export const SLOWEST_SEC_PER_100_M = 900;

const LENGTHS_FOR_A_MEDIAN = 5;

/** Fewer or older swims than these say too little of the swimmer today. */
const EARLIER_SWIMS = { least: 3, most: 9, withinMs: 120 * DAY_MS };

type PacesByStroke = Map<Stroke, number[]>;

function addPace(byStroke: PacesByStroke, stroke: Stroke, pace: number, count: number): void {
    if (pace > SLOWEST_SEC_PER_100_M) return;
    let paces = byStroke.get(stroke);
    if (!paces) byStroke.set(stroke, (paces = []));
    while (count-- > 0) paces.push(pace);
}

export function medianPacesOf({ laps, pool, totalsOnly }: Recording): MedianPaces {
    const byStroke: PacesByStroke = new Map();
    const perSecond = pacePer100(1, poolMetres(pool));
    (totalsOnly ? [] : laps.filter(mayCount)).forEach((lap) => {
        const { lengths, lengthCount } = lap;
        if (lengths.length > 0)
            return lengths.forEach(({ stroke, timeSec }) =>
                addPace(byStroke, stroke, timeSec * perSecond, 1),
            );
        const pace = lap.statedMetres
            ? lapPaceSecPer100M(lap, pool)
            : (lap.timeSec / lengthCount) * perSecond;
        addPace(byStroke, lap.stroke, pace, lengthCount);
    });

    const all = [...byStroke.values()];
    const fragmentPace = laps.some((lap) => lap.lengths.length > 0) ? median(joined(all)) * FRAGMENT : 0;
    const enough = Math.min(LENGTHS_FOR_A_MEDIAN, all.reduce((count, paces) => count + paces.length, 0) / 2);
    const medians: MedianPaces = {};
    byStroke.forEach((paces, stroke) => {
        const whole = fragmentPace > 0 ? paces.filter((pace) => pace >= fragmentPace) : paces;
        if (whole.length >= enough && !isTechniqueWork(stroke)) medians[stroke] = roundTo(median(whole), 3);
    });
    return medians;
}

/** The median in each stroke, over a swim and those just before it. */
export function usualPacesOf(
    own: MedianPaces,
    startAt: number,
    recent: readonly DoubtSummary[],
): MedianPaces {
    const earlier = swimsSince(recent.slice(-EARLIER_SWIMS.most), startAt - EARLIER_SWIMS.withinMs);
    const byStroke: PacesByStroke = new Map();
    for (const { medianPaces } of earlier) {
        let stroke: Stroke;
        for (stroke in medianPaces) addPace(byStroke, stroke, medianPaces[stroke] as number, 1);
    }
    const usual: MedianPaces = Object.assign({}, own);
    byStroke.forEach((paces, stroke) => {
        if (paces.length >= EARLIER_SWIMS.least) usual[stroke] = median(paces.concat(own[stroke] ?? []));
    });
    return usual;
}
