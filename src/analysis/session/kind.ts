/** The kind of day that a swim was, from its main set. */
import { sumBy } from 'es-toolkit/math';
import type { PlanGoal } from '../../models/focusSet';
import type { Repeat, SessionKind, SwumBlock } from '../../models/session';
import { isTechniqueWork, type Pool } from '../../models/swim';
import { fromMetres, fromMetricPace } from '../../utils/units';
import { pacePer100 } from '../metrics/totals';
import { zoneOf } from '../metrics/zones';
import { mainSetOf, workOf, workPaceOf } from './blocks';
import { lineDistance } from './lines';

interface Context {
    pool: Pool;
    /** Null where there is none that can be relied on. */
    referenceSecPer100M: number | null;
    usualMetres: number | null;
    /** The swimmer's usual freestyle pace in this pool. Only asked for where a day might be a recovery. */
    usualSecPer100M?(): number | undefined;
    /** Of the plan that the swim followed. It settles what the laps leave open, and never overrules them. */
    goal?: PlanGoal;
}

/** The share of the main set's work that decides its kind. */
const SHARE = { technique: 0.3, most: 0.5, recovery: 0.9 };

/** Short repeats are quick by nature, so sprints must also have their rest, or be far quicker still. */
const SPRINT = {
    longest: 100,
    mostPerEasySwim: 5,
    restPerSwim: 0.75,
    ofReference: 0.99,
    ofReferenceUnrested: 0.9,
    ofSession: 0.88,
};
const LEAST_WORK = { threshold: 400, endurance: 600, enduranceByDistanceAlone: 1000 };
const LONG_REPEAT = 200;

const RECOVERY = { ofUsual: 0.7, usualIfUnknown: 1900, slower: 1.07 };
const LOOSENER = {
    ofUsual: 0.45,
    short: 1000,
    ofUsualIfShort: 0.65,
    quickest: 0.96,
    quickestLength: 0.82,
    shortest: 50,
};

/** The paces to beat for a sprint, with and without a long rest or an easy swim after it. */
interface SprintPaces {
    rested: number;
    unrested: number;
}

function sprintPacesOf(blocks: readonly SwumBlock[], pool: Pool, reference: number | null): SprintPaces {
    if (reference)
        return { rested: reference * SPRINT.ofReference, unrested: reference * SPRINT.ofReferenceUnrested };
    const otherFreestyle = blocks.filter(({ part, strokes }) => part !== 'main' && strokes.join() === 'free');
    return { rested: (workPaceOf(otherFreestyle, pool) ?? 0) * SPRINT.ofSession, unrested: 0 };
}

/** How much of the work's distance is of each sort. */
function tally(
    work: readonly Repeat[],
    hasEasySwims: boolean,
    sprintPaces: SprintPaces,
    reference: number | null,
) {
    const sums = { all: 0, technique: 0, freestyle: 0, long: 0, sprint: 0, easy: 0, steady: 0, hard: 0 };
    let previousRestSec = 0;
    work.forEach(({ distance, stroke, timeSec, restSec, trusted, swum }) => {
        sums.all += distance;
        const isTechnique = stroke !== 'free' && isTechniqueWork(stroke);
        if (isTechnique) sums.technique += distance;
        if (stroke === 'free') sums.freestyle += distance;
        if (distance >= LONG_REPEAT) sums.long += distance;
        const isRested =
            hasEasySwims || Math.max(restSec ?? 0, previousRestSec) >= timeSec * SPRINT.restPerSwim;
        previousRestSec = restSec ?? 0;
        if (!trusted || swum[0]?.kit || isTechnique) return;

        const pace = (timeSec * 100) / distance;
        if (distance <= SPRINT.longest && pace < (isRested ? sprintPaces.rested : sprintPaces.unrested))
            sums.sprint += distance;
        if (!reference) return;
        const zone = zoneOf(pace, reference);
        if (zone === 1) sums.easy += distance;
        else if (zone === 2) sums.steady += distance;
        else sums.hard += distance;
    });
    return sums;
}

/** Half a usual swim with nothing quick in it, or else a shorter one in Z1 that is slow for this swimmer too. */
function isLighterThanUsual(
    blocks: readonly SwumBlock[],
    isInZone1: boolean,
    { pool, usualMetres, usualSecPer100M }: Context,
): boolean {
    const distance = sumBy(blocks, lineDistance);
    const share = distance / (usualMetres ? fromMetres(usualMetres, pool.unit) : RECOVERY.usualIfUnknown);
    const isALoosener =
        usualMetres !== null &&
        share <= (distance <= LOOSENER.short ? LOOSENER.ofUsualIfShort : LOOSENER.ofUsual);
    if (!isALoosener && !(isInZone1 && share <= RECOVERY.ofUsual)) return false;
    const usual = usualSecPer100M ? usualSecPer100M() : 0;
    if (usual === undefined) return isInZone1 && isALoosener;
    const usualPace = fromMetricPace(usual, pool.unit);
    if (!isALoosener && (workPaceOf(mainSetOf(blocks), pool) ?? 0) < usualPace * RECOVERY.slower)
        return false;
    return workOf(blocks).every(
        ({ distance, timeSec, stroke, trusted }) =>
            !trusted ||
            pacePer100(timeSec, distance) >=
                usualPace *
                    (distance < LOOSENER.shortest
                        ? LOOSENER.quickestLength
                        : stroke === 'free' && distance < LONG_REPEAT
                          ? LOOSENER.quickest
                          : 1),
    );
}

/** Null where the data can't tell. */
export function kindOf(blocks: readonly SwumBlock[], context: Context): SessionKind | null {
    const { pool, referenceSecPer100M, goal } = context;
    const main = mainSetOf(blocks);
    if (main.length === 0) return null;
    if (main[0]?.shape === 'test') return 'test';

    const reference = referenceSecPer100M && fromMetricPace(referenceSecPer100M, pool.unit);
    const repeats = workOf(main);
    const easyCount = sumBy(main, (block) => block.repeats.length) - repeats.length;
    const hasEasySwims = easyCount * SPRINT.mostPerEasySwim >= repeats.length;
    const work = tally(repeats, hasEasySwims, sprintPacesOf(blocks, pool, reference), reference);
    const most = work.all * SHARE.most;
    if (work.technique >= work.all * SHARE.technique) return 'technique';
    if (
        work.sprint >= most ||
        (goal === 'speed' && (work.easy + work.steady < most || work.freestyle < most))
    )
        return 'sprint';
    if (work.hard >= most) return work.all >= LEAST_WORK.threshold ? 'threshold' : null;

    if (goal === 'recovery' || goal === 'technique') return goal;

    // A slow zone shows an easy effort only in freestyle: hard breaststroke is slow too.
    if (
        work.freestyle * 3 >= work.all &&
        work.easy + work.steady >= most &&
        isLighterThanUsual(blocks, work.easy >= work.all * SHARE.recovery, context)
    )
        return 'recovery';
    if (work.freestyle >= most && work.easy + work.steady >= most && work.all >= LEAST_WORK.endurance)
        return 'endurance';
    return work.long >= most && work.all >= LEAST_WORK.enduranceByDistanceAlone ? 'endurance' : null;
}
