/** The reference pace that zones, the score and target times stand on. */
import { minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { LongLap, PaceOffer, Reference } from '../../models/pace';
import type { ManualPaces } from '../../models/profile';
import type { SwumEffort } from '../../models/record';
import type { Summary } from '../../models/summary';
import type { Unit } from '../../models/swim';
import { type Problem, referencePaceProblem, UNCLEAR_TIME } from '../../models/validation';
import type { Day } from '../../utils/days';
import { runsOf } from '../../utils/lists';
import { roundFloatError } from '../../utils/maths';
import { fromMetres, toMetres } from '../../utils/units';
import { pacePer100 } from '../metrics/totals';
import type { CountedLap } from './countedLaps';
import { manualPacesOn } from './manualPaces';

/** In the pool's own unit. */
const LONG_LAP_DISTANCE = 200;

/** At this, 100s that were held on short rests would fall in Z5, where no one can hold a set. */
const TOO_SLOW = 1.02;

export type PaceSummary = Pick<Summary, 'workoutId' | 'day' | 'longLap' | 'setPace'>;

function joined(laps: readonly CountedLap[]): CountedLap {
    const stroke = laps[0]?.stroke;
    return {
        stroke: stroke && laps.every((lap) => lap.stroke === stroke) ? stroke : 'mixed',
        metres: sumBy(laps, (lap) => lap.metres),
        timeSec: roundFloatError(sumBy(laps, (lap) => lap.timeSec)),
        restSec: null,
        inDoubt: laps.some((lap) => lap.inDoubt),
    };
}

/** The quickest lap of 200 or more. Laps with no rest between them also count together. */
export function bestLongLap(
    laps: readonly (CountedLap | null)[],
    unit: Unit,
    efforts: readonly SwumEffort[],
): LongLap | null {
    const stretches = laps.some((lap) => lap?.restSec === 0)
        ? runsOf(laps, (previous, lap) => previous?.restSec === 0 && lap !== null).filter(
              (run) => run.length > 1,
          )
        : [];
    // Six lengths of a 33.33 m pool are a 200.
    const leastMetres = toMetres(LONG_LAP_DISTANCE - 0.5, unit);
    const swims =
        stretches.length > 0
            ? laps.concat(stretches.map((stretch) => joined(stretch as CountedLap[])))
            : laps;
    const long = swims.filter((lap): lap is CountedLap => lap !== null && lap.metres >= leastMetres);
    const best = minBy(long, (lap) => lap.timeSec / lap.metres);
    if (!best) return null;

    const { stroke, timeSec, metres, inDoubt } = best;
    const distance = Math.round(fromMetres(metres, unit));
    const split = minBy(
        efforts.filter(({ distance }) => distance === LONG_LAP_DISTANCE),
        ({ timeSec }) => timeSec,
    );
    const quickerSplit =
        split?.within && split.timeSec < roundFloatError((timeSec * LONG_LAP_DISTANCE) / distance)
            ? { timeSec: split.timeSec, within: split.within }
            : null;
    return {
        distance,
        unit,
        stroke,
        timeSec,
        secPer100M: pacePer100(timeSec, metres),
        inDoubt,
        quickerSplit,
    };
}

/** Of some swims, the one with the quickest long lap and the one whose set suggests the quickest pace. */
export type Quickest = Partial<Record<'byLongLap' | 'bySet', PaceSummary>>;

const paceOr = (found: { secPer100M: number } | null | undefined) => found?.secPer100M ?? Infinity;

export function quickestOf(swims: readonly PaceSummary[], { byLongLap, bySet }: Quickest = {}): Quickest {
    let longLapPace = paceOr(byLongLap?.longLap);
    let quickestSet = paceOr(bySet?.setPace);
    for (const swim of swims) {
        const { longLap, setPace } = swim;
        if (longLap && longLap.secPer100M < longLapPace) {
            byLongLap = swim;
            longLapPace = longLap.secPer100M;
        }
        if (setPace && setPace.secPer100M < quickestSet) {
            bySet = swim;
            quickestSet = setPace.secPer100M;
        }
    }
    return { byLongLap, bySet };
}

export function setOfferOf(swim: PaceSummary | undefined): PaceOffer | null {
    return swim?.setPace ? { workoutId: swim.workoutId, day: swim.day, basis: 'set', ...swim.setPace } : null;
}

export function isTooSlowFor(secPer100M: number, suggested: { secPer100M: number } | null): boolean {
    return suggested !== null && secPer100M > suggested.secPer100M * TOO_SLOW;
}

export function automaticPaceOf({ byLongLap: best, bySet }: Quickest): Reference | null {
    if (!best?.longLap) return null;
    const { workoutId, day, longLap } = best;
    return {
        secPer100M: longLap.secPer100M,
        from: { workoutId, day, ...longLap },
        provisional: isTooSlowFor(longLap.secPer100M, bySet?.setPace ?? null),
    };
}

/** The pace in force on a day, given the automatic one. */
export function referenceOn(day: Day, automatic: Reference | null, paces: ManualPaces): Reference | null {
    const { inForce, next } = manualPacesOn(paces, day);
    const manual = automatic ? inForce : next;
    return manual === null ? automatic : { secPer100M: manual, from: null, provisional: false };
}

/** Seconds per 100 from a 400 and a 200 time trial: the pace of the extra 200. */
export function paceFromTimeTrials(sec400: number, sec200: number): { secPer100: number; problem: Problem } {
    const secPer100 = (sec400 - sec200) / 2;
    if (Number.isNaN(secPer100)) return { secPer100, problem: UNCLEAR_TIME };
    if (!(sec400 > 0 && sec200 > 0))
        return { secPer100, problem: 'Enter both times, in minutes and seconds.' };
    if (sec200 * 2 >= sec400) return { secPer100, problem: 'The 200 must be at a faster pace than the 400.' };
    return { secPer100, problem: referencePaceProblem(secPer100) };
}
