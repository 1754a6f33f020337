/** The kind of day that a swim was, from its main set. */
import type { Repeat, SessionKind, SwumBlock } from '../../models/session';
import { isTechniqueWork, type Pool } from '../../models/swim';
import type { Zone } from '../../models/zone';
import { sumBy } from '../../utils/maths';
import { fromMetres, fromMetricPace } from '../../utils/units';
import { pacePer100 } from '../metrics/totals';
import { zoneOf } from '../metrics/zones';
import { mainSetOf, workOf } from './blocks';

interface Context {
    pool: Pool;
    /** Null where there is none, or it is provisional. */
    referenceSecPer100M: number | null;
    usualMetres: number | null;
}

/** The share of the main set's work that decides its kind. */
const SHARE = { technique: 0.3, sprint: 0.5, threshold: 0.5, endurance: 0.5, recovery: 0.9 };

/** Short repeats are quick by nature, so sprints must also have their rest, or be far quicker still. */
const SPRINT = {
    longest: 100,
    restPerSwim: 0.75,
    ofReference: 0.97,
    ofReferenceUnrested: 0.9,
    ofSession: 0.88,
};
const THRESHOLD = { leastWork: 400 };
const ENDURANCE = { leastWork: 600, leastWorkByDistanceAlone: 1000, longRepeat: 200 };

/** An easy swim of the usual distance is endurance. */
const RECOVERY = { ofUsual: 0.85, mostWithNoUsual: 1500 };

const distanceIn = (repeats: readonly Repeat[]) => sumBy(repeats, (repeat) => repeat.distance);
const paceIn = (repeats: readonly Repeat[]) =>
    pacePer100(
        sumBy(repeats, (repeat) => repeat.timeSec),
        distanceIn(repeats),
    );

/** Null where the data can't tell. */
export function kindOf(blocks: readonly SwumBlock[], context: Context): SessionKind | null {
    const { pool, referenceSecPer100M, usualMetres } = context;
    const main = mainSetOf(blocks);
    if (main.length === 0) return null;
    if (main[0]?.shape === 'test') return 'test';

    const work = workOf(main);
    const workDistance = distanceIn(work);
    const isMostly = (kind: keyof typeof SHARE, counts: (repeat: Repeat) => boolean) =>
        distanceIn(work.filter(counts)) >= workDistance * SHARE[kind];
    if (isMostly('technique', ({ stroke }) => isTechniqueWork(stroke))) return 'technique';

    const reference = referenceSecPer100M && fromMetricPace(referenceSecPer100M, pool.unit);
    const isTimed = ({ trusted, swum }: Repeat) => trusted && !swum[0]?.kit;
    const paceOf = ({ timeSec, distance }: Repeat) => pacePer100(timeSec, distance);
    const hasEasySwims = main.some(({ repeats }) => repeats.some(({ easy }) => easy));
    const otherPace = reference ? 0 : paceIn(workOf(blocks.filter(({ part }) => part !== 'main')));
    const isSprint = (repeat: Repeat) => {
        if (repeat.distance > SPRINT.longest || !isTimed(repeat)) return false;
        const isRested = hasEasySwims || (repeat.restSec ?? 0) >= repeat.timeSec * SPRINT.restPerSwim;
        if (!reference) return isRested && paceOf(repeat) < otherPace * SPRINT.ofSession;
        return paceOf(repeat) < reference * (isRested ? SPRINT.ofReference : SPRINT.ofReferenceUnrested);
    };
    if (isMostly('sprint', isSprint)) return 'sprint';

    const isLong = isMostly('endurance', ({ distance }) => distance >= ENDURANCE.longRepeat);
    const byDistance = isLong && workDistance >= ENDURANCE.leastWorkByDistanceAlone ? 'endurance' : null;
    if (!reference) return byDistance;

    const isIn = (least: Zone, most: Zone) => (repeat: Repeat) => {
        const zone = zoneOf(paceOf(repeat), reference);
        return isTimed(repeat) && zone >= least && zone <= most;
    };
    if (isMostly('threshold', isIn(3, 5))) return workDistance >= THRESHOLD.leastWork ? 'threshold' : null;

    // A slow zone shows an easy effort only in freestyle: hard breaststroke is slow too.
    const isFreestyle = isMostly('endurance', ({ stroke }) => stroke === 'free');
    if (!isFreestyle) return byDistance;
    const total = sumBy(blocks, ({ repeats }) => distanceIn(repeats));
    const short = usualMetres
        ? fromMetres(usualMetres, pool.unit) * RECOVERY.ofUsual
        : RECOVERY.mostWithNoUsual;
    if (total <= short && isMostly('recovery', isIn(1, 1))) return 'recovery';
    return workDistance >= ENDURANCE.leastWork && isMostly('endurance', isIn(1, 2))
        ? 'endurance'
        : byDistance;
}
