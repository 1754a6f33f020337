/** The reference pace that a set or a test suggests, and when it is offered. */
import { minBy } from 'es-toolkit/array';
import { REFERENCE_PACE_SEC, isWithin } from '../../models/limits';
import type { PaceOffer, Reference, SetPace } from '../../models/pace';
import type { ManualPaces } from '../../models/profile';
import type { Repeat, SwumBlock } from '../../models/session';
import type { Unit } from '../../models/swim';
import { type Day, DAY_MS } from '../../utils/days';
import { median, roundTo } from '../../utils/maths';
import { toMetricPace } from '../../utils/units';
import { movingSecOf, pacePer100 } from '../metrics/totals';
import { alikeRepeats, distanceIn, mainSetOf, testOf } from '../session/blocks';
import { mayCount } from './countedLaps';
import { RECENT_MS } from './history';
import { paceSetOn } from './manualPaces';
import {
    isTooSlowFor,
    paceFromTimeTrials,
    type PaceSummary,
    type Quickest,
    setOfferOf,
} from './referencePace';

/** Less than this says nothing of the pace that a swimmer can hold. */
const LEAST = { reps: 3, each: 50, total: 300 };

/** Repeats this long are swum at about the reference pace. */
const HELD_DISTANCE = 200;

/** How much quicker repeats go for each halving of that distance. */
const GAIN = { shortRests: 0.035, unknownRests: 0.08, longRests: 0.13 };

/** Of a repeat's own time. */
const SHORT_REST = 0.4;

function paceOfRepeats(repeats: readonly Repeat[], unit: Unit): SetPace | null {
    const { distance, stroke, swum } = repeats[0] as Repeat;
    const reps = repeats.length;
    if (reps < LEAST.reps || distance < LEAST.each || reps * distance < LEAST.total) return null;
    if (!swum.every(mayCount)) return null;

    const timeSec = movingSecOf(repeats) / reps;
    const rests = repeats
        .filter(({ restSec }, index) => restSec !== null && index < reps - 1)
        .map(({ restSec }) => restSec as number);
    const isShort = rests.length > 0 && median(rests) <= timeSec * SHORT_REST;
    const gain = rests.length === 0 ? GAIN.unknownRests : isShort ? GAIN.shortRests : GAIN.longRests;
    const halvings = Math.max(0, Math.log2(HELD_DISTANCE / distance));
    const secPer100 = Math.round(pacePer100(timeSec, distance) * (1 + gain * halvings));
    if (!isWithin(secPer100, REFERENCE_PACE_SEC)) return null;
    return {
        distance,
        unit,
        stroke,
        timeSec: roundTo(timeSec, 2),
        reps,
        secPer100M: toMetricPace(secPer100, unit),
    };
}

function quickestIn(blocks: readonly SwumBlock[], unit: Unit): SetPace | null {
    if (blocks.length === 0) return null;
    const paces = alikeRepeats(blocks, LEAST.each).map((repeats) => paceOfRepeats(repeats, unit));
    return minBy(paces, (pace) => pace?.secPer100M ?? Infinity) ?? null;
}

/** What the main set suggests, unless the other sets show even that to be too slow. */
export function setPaceOf(blocks: readonly SwumBlock[], unit: Unit): SetPace | null {
    const main = quickestIn(mainSetOf(blocks), unit);
    const other = quickestIn(
        blocks.filter(
            ({ part, repeats }) =>
                part === 'other' && repeats.length >= LEAST.reps && distanceIn(repeats) >= LEAST.total,
        ),
        unit,
    );
    return main && !isTooSlowFor(main.secPer100M, other) ? main : other;
}

function testOffer(
    blocks: readonly SwumBlock[],
    unit: Unit,
    { workoutId, day }: PaceSummary,
): PaceOffer | null {
    const test = testOf(blocks);
    if (!test || ![test.long, test.short].every(({ swum }) => swum.every(mayCount))) {
        return null;
    }
    const [sec400, sec200] = [test.long.timeSec, test.short.timeSec];
    const { secPer100, problem } = paceFromTimeTrials(sec400, sec200);
    if (problem) return null;
    return { workoutId, day, basis: 'test', secPer100M: toMetricPace(secPer100, unit), sec400, sec200 };
}

/** A test offers its pace. A set does where there is none, or where it shows that one to be too slow. */
export function paceOfferOf(
    blocks: readonly SwumBlock[],
    unit: Unit,
    reference: Reference | null,
    own: PaceSummary,
    { bySet }: Quickest,
): PaceOffer | null {
    const test = testOffer(blocks, unit, own);
    if (test || reference?.provisional) return test ?? setOfferOf(bySet);
    return !reference || isTooSlowFor(reference.secPer100M, own.setPace) ? setOfferOf(own) : null;
}

/** A swim's offer lapses once it is taken, a later pace is set, or the log has moved on by 90 days. */
export function isStillOffered(offer: PaceOffer, day: Day, latestSwimDay: Day, paces: ManualPaces): boolean {
    return (
        offer.secPer100M !== paces.manualPaceSecPer100M &&
        (paceSetOn(paces) ?? day) <= day &&
        (latestSwimDay - day) * DAY_MS <= RECENT_MS
    );
}
