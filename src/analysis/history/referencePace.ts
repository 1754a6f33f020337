/** The reference pace that zones, the score and target times stand on. */
import type { Reference } from '../../models/analysis';
import type { CheckedLap } from '../../models/doubt';
import type { Profile } from '../../models/profile';
import type { LongLap, Summary } from '../../models/summary';
import { isTechniqueWork, type Lap, type Pool } from '../../models/swim';
import { type Problem, referencePaceProblem } from '../../models/validation';
import { DAY_MS } from '../../utils/dates';
import { type NonEmpty, runsOf } from '../../utils/lists';
import { minBy } from '../../utils/maths';
import { unbrokenRuns } from '../metrics/laps';
import { distanceOf, metresOf, movingSecOf, pacePer100 } from '../metrics/totals';

export const REFERENCE_WINDOW_MS = 90 * DAY_MS;

/** In the pool's own unit. */
const LONG_LAP_DISTANCE = 200;

const counts = (lap: CheckedLap) => !lap.doubted && !isTechniqueWork(lap.stroke);

function asLongLap(laps: NonEmpty<Lap>, pool: Pool): LongLap {
    const [{ stroke }] = laps;
    return {
        // Six lengths of a 33.33 m pool are a 200.
        distance: Math.round(distanceOf({ pool, laps })),
        stroke: laps.every((lap) => lap.stroke === stroke) ? stroke : 'mixed',
        secPer100M: pacePer100(movingSecOf(laps), metresOf({ pool, laps })),
    };
}

/** The quickest lap of 200 or more. Laps with no rest between them also count together. */
export function bestLongLap(laps: readonly CheckedLap[], pool: Pool): LongLap | null {
    const stretches = unbrokenRuns(laps)
        .flatMap((run) => runsOf(run, (previous, lap) => counts(previous) && counts(lap)))
        .filter((stretch) => stretch.length > 1);
    const candidates = [...laps.filter(counts).map((lap): NonEmpty<Lap> => [lap]), ...stretches]
        .map((stretch) => asLongLap(stretch, pool))
        .filter(({ distance }) => distance >= LONG_LAP_DISTANCE);
    return minBy(candidates, (lap) => lap.secPer100M) ?? null;
}

/** The pace in force at an instant, given the swims up to it. */
export function referenceAt(
    instant: number,
    swims: readonly Pick<Summary, 'workoutId' | 'startAt' | 'longLap'>[],
    { manualPaceSecPer100M }: Pick<Profile, 'manualPaceSecPer100M'>,
): Reference | null {
    if (manualPaceSecPer100M !== null) return { secPer100M: manualPaceSecPer100M, from: null };
    const best = minBy(swims, ({ startAt, longLap }) =>
        longLap && startAt >= instant - REFERENCE_WINDOW_MS ? longLap.secPer100M : Infinity,
    );
    if (!best?.longLap) return null;
    const { secPer100M, distance, stroke } = best.longLap;
    return { secPer100M, from: { workoutId: best.workoutId, startAt: best.startAt, distance, stroke } };
}

/** Seconds per 100 from a 400 and a 200 time trial: the pace of the extra 200. */
export function paceFromTimeTrials(sec400: number, sec200: number): { secPer100: number; problem: Problem } {
    const secPer100 = (sec400 - sec200) / 2;
    if (!(sec400 > 0 && sec200 > 0))
        return { secPer100, problem: 'Enter both times, in minutes and seconds.' };
    if (sec200 * 2 >= sec400) return { secPer100, problem: 'The 200 must be at a faster pace than the 400.' };
    return { secPer100, problem: referencePaceProblem(secPer100) };
}
