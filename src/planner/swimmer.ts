/** What the planner knows of a swimmer: their paces, and the repeats and rests that they are used to. */
import { maxBy } from 'es-toolkit/array';
import { median, sum, sumBy } from 'es-toolkit/math';
import { unbrokenRuns } from '../analysis/metrics/laps';
import { strokePaceOver } from '../analysis/metrics/strokeTotals';
import { metresOf, pacePer100 } from '../analysis/metrics/totals';
import type { Reference, StrokePaces } from '../models/pace';
import type { PlanRequest } from '../models/plan';
import type { BestLap, Summary } from '../models/summary';
import {
    isTechniqueWork,
    RACE_STROKES,
    type RaceStroke,
    type Recording,
    type Stroke,
    STROKES,
} from '../models/swim';
import { groupBy } from '../utils/lists';

export interface Swimmer {
    reference: Reference | null;
    /** Their reference pace in each stroke that it can be told for, in seconds per 100 m. */
    paces: StrokePaces;
    /** For when no pace is known. It sizes a plan, and gives no targets. */
    assumedPace: number;
    bestLaps: readonly BestLap[];
    /** Null until a swim shows it. */
    usualStroke: RaceStroke | null;
}

export interface Habits {
    /** Three quarters of their swimming in a stroke is in repeats no longer than this. */
    repeatMetres: Partial<Record<Stroke, number>>;
    /** Their usual rest between repeats. */
    restSec: number | null;
}

/** A whole session averages this much slower than the reference pace. */
export const SESSION_PACE = 1.15;

const DEFAULT_PACE_SEC_PER_100_M = 120;

/** Someone with no lap long enough for a reference pace swims their short ones about this much slower than it. */
const SHORT_REPEATS_PACE = 1.05;
const LEAST_METRES_FOR_A_PACE = 90;

/** Stands in for a stroke that the swimmer hasn't swum. */
const SLOWER_THAN_FREE: Record<Stroke, number> = {
    free: 1,
    back: 1.15,
    breast: 1.25,
    fly: 1.15,
    im: 1.15,
    mixed: 1.15,
    kick: 1.5,
    drill: 1.3,
};

const QUICKEST_FLY = 1.1;

/** Anything shorter is a turn, and anything longer a break between sets. */
const REST_SEC = { least: 5, most: 120 };

type Form = Pick<Swimmer, 'reference' | 'paces' | 'bestLaps'> & { recent: readonly Summary[] };

export function swimmerOf({ reference, paces, bestLaps, recent }: Form): Swimmer {
    const known = { ...paces };
    for (const stroke of STROKES) {
        const swum = strokePaceOver(recent, stroke, LEAST_METRES_FOR_A_PACE);
        if (swum && isTechniqueWork(stroke)) known[stroke] = swum;
        else if (swum && !reference) known[stroke] = swum / SHORT_REPEATS_PACE;
    }
    // Fly is mostly swum in short bursts, which flatter it.
    if (known.fly && known.free) known.fly = Math.max(known.fly, known.free * QUICKEST_FLY);
    const metresIn = (stroke: Stroke) => sumBy(recent, ({ strokes }) => strokes[stroke]?.metres ?? 0);
    const wholeSwims = recent.flatMap(({ notes: { totalsSec }, metres }) =>
        totalsSec ? pacePer100(totalsSec, metres) : [],
    );
    return {
        reference,
        paces: known,
        assumedPace: median(wholeSwims) / SESSION_PACE || DEFAULT_PACE_SEC_PER_100_M,
        bestLaps,
        usualStroke: maxBy(RACE_STROKES.filter(metresIn), metresIn) ?? null,
    };
}

export function ownStrokeOf({ usualStroke }: Swimmer, { ownStroke }: PlanRequest): RaceStroke {
    return usualStroke ?? ownStroke;
}

export interface StrokePace {
    secPer100M: number;
    /** `estimated` is scaled from their pace in another stroke. */
    basis: 'known' | 'estimated' | 'assumed';
}

/** Whether the swimmer typed a pace, and no swim shows which stroke that is for. */
export function isPaceUnplaced({ reference, usualStroke }: Swimmer): boolean {
    return reference !== null && usualStroke === null;
}

export function paceIn(stroke: Stroke, swimmer: Swimmer, request: PlanRequest): StrokePace {
    const own = ownStrokeOf(swimmer, request);
    const paces: StrokePaces = isPaceUnplaced(swimmer)
        ? { [own]: swimmer.reference?.secPer100M }
        : swimmer.paces;
    const from = [stroke, own, ...RACE_STROKES].find((one) => paces[one]);
    const secPer100M =
        (paces[from ?? own] ?? swimmer.assumedPace) *
        (SLOWER_THAN_FREE[stroke] / SLOWER_THAN_FREE[from ?? own]);
    return { secPer100M, basis: !from ? 'assumed' : from === stroke ? 'known' : 'estimated' };
}

function upperQuartileByDistance(distances: readonly number[]): number {
    let left = sum(distances) * 0.75;
    return [...distances].sort((a, b) => a - b).find((metres) => (left -= metres) <= 0) ?? 0;
}

export function habitsOf(swims: readonly Recording[]): Habits {
    const repeats = swims.flatMap(({ pool, laps }) =>
        unbrokenRuns(laps).map((run) => ({
            stroke: run[0].stroke,
            metres: metresOf({ pool, laps: run }),
            restSec: run.at(-1)?.restSec ?? 0,
        })),
    );
    const repeatMetres: Habits['repeatMetres'] = {};
    for (const [stroke, swum] of groupBy(repeats, (repeat) => repeat.stroke))
        repeatMetres[stroke] = upperQuartileByDistance(swum.map(({ metres }) => metres));
    const rests = repeats
        .map(({ restSec }) => restSec)
        .filter((sec) => sec >= REST_SEC.least && sec <= REST_SEC.most);
    return { repeatMetres, restSec: median(rests) || null };
}
