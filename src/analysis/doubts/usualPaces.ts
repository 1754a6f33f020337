/** The paces that a swimmer usually swims at, stroke by stroke. */
import type { DoubtSummary, MedianPaces } from '../../models/summary';
import { isTechniqueWork, type Recording, type Stroke } from '../../models/swim';
import { DAY_MS } from '../../utils/days';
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

export function medianPacesOf({ laps, pool, totalsOnly }: Recording): MedianPaces {
    const byStroke: Partial<Record<Stroke, number[]>> = {};
    const add = (stroke: Stroke, pace: number, count: number) => {
        if (isTechniqueWork(stroke) || pace > SLOWEST_SEC_PER_100_M) return;
        const paces = (byStroke[stroke] ??= []);
        for (let added = 0; added < count; added++) paces.push(pace);
    };
    const lengthMetres = poolMetres(pool);
    for (const lap of totalsOnly ? [] : laps.filter(mayCount)) {
        if (lap.lengths.length === 0) add(lap.stroke, lapPaceSecPer100M(lap, pool), lap.lengthCount);
        for (const { stroke, timeSec } of lap.lengths) add(stroke, pacePer100(timeSec, lengthMetres), 1);
    }

    const all = ([] as number[]).concat(...Object.values(byStroke));
    const fragmentPace = median(all) * FRAGMENT;
    const enough = Math.min(LENGTHS_FOR_A_MEDIAN, all.length / 2);
    const medians: MedianPaces = {};
    for (const [stroke, paces] of Object.entries(byStroke)) {
        const whole = paces.filter((pace) => pace >= fragmentPace);
        if (whole.length >= enough) medians[stroke as Stroke] = roundTo(median(whole), 3);
    }
    return medians;
}

/** The median in each stroke, over a swim and those just before it. */
export function usualPacesOf(
    own: MedianPaces,
    startAt: number,
    recent: readonly DoubtSummary[],
): MedianPaces {
    const earlier = swimsSince(recent.slice(-EARLIER_SWIMS.most), startAt - EARLIER_SWIMS.withinMs);
    const byStroke: Partial<Record<Stroke, number[]>> = {};
    for (const { medianPaces } of earlier) {
        for (const name in medianPaces) {
            const stroke = name as Stroke;
            (byStroke[stroke] ??= []).push(medianPaces[stroke] as number);
        }
    }
    const usual = { ...own };
    for (const [name, paces] of Object.entries(byStroke)) {
        const stroke = name as Stroke;
        if (paces.length >= EARLIER_SWIMS.least) usual[stroke] = median(paces.concat(own[stroke] ?? []));
    }
    return usual;
}
