/** Everything that is worked out about a swim before anything is said about it. */
import type { Score } from '../models/analysis';
import type { CheckedLap, Doubt } from '../models/doubt';
import type { LongLap, PaceOffer, Reference, SetPace } from '../models/pace';
import type { ManualPaces } from '../models/profile';
import type { RecordSet, SwumEffort } from '../models/record';
import type { Session, SwumBlock } from '../models/session';
import type { BestLap, MedianPaces, StrokeTotals, Summary } from '../models/summary';
import { isSamePool, type Swim } from '../models/swim';
import { type Day, dayOfSwim } from '../utils/days';
import { roundFloatError } from '../utils/maths';
import { fromMetres } from '../utils/units';
import { checkSwim } from './doubts/checkSwim';
import { checkedLaps, isMostlyInDoubt } from './doubts/findDoubts';
import { usualPacesOf } from './doubts/usualPaces';
import { type History, RECENT_MS, swimsSince, usualMetresAt } from './history/history';
import { paceOfferOf, setPaceOf } from './history/paceOffers';
import { bestEfforts, poolKey, recordsAmong } from './history/records';
import { automaticPaceOf, bestLongLap, quickestOf, referenceOn } from './history/referencePace';
import { scoreOf } from './metrics/score';
import { strokeTotalsOf } from './metrics/strokeTotals';
import { metresOf } from './metrics/totals';
import { mainSetOf, storedBlocks } from './session/blocks';
import { kindOf } from './session/kind';
import { setKeyOf } from './session/lines';
import { readBlocks } from './session/readBlocks';

export type IdentifiedSwim = Swim & { id: string };

export interface SwimFacts {
    swim: IdentifiedSwim;
    day: Day;
    history: History;
    /** Of the whole swim: in the pool's unit, and in metres. */
    distance: number;
    metres: number;
    doubts: Doubt[];
    mostlyInDoubt: boolean;
    /** None for a totals-only swim, whose time may include rests and so says nothing of pace. */
    laps: readonly CheckedLap[];
    strokes: StrokeTotals;
    medianPaces: MedianPaces;

    blocks: SwumBlock[];
    /** The blocks as they are stored, and the kind of day. */
    session: Session;
    mainSetKey: string | null;
    /** The latest earlier swim with the same main set in this pool, however long ago. */
    lastTime: Summary | null;

    efforts: readonly SwumEffort[];
    /** Its new entries in the table of records, and those of them that are worth announcing. */
    bestTimes: RecordSet[];
    records: RecordSet[];
    ownBestLaps: BestLap[];
    doubtedBests: BestLap[];

    longLap: LongLap | null;
    setPace: SetPace | null;
    hasAutomaticPace: boolean;
    reference: Reference | null;
    /** The pace in force without this swim. */
    referenceBefore: Reference | null;
    paceOffer: PaceOffer | null;
    score: Score;
}

export function measureSwim(swim: IdentifiedSwim, history: History, paces: ManualPaces): SwimFacts {
    const { id: workoutId, startAt, pool } = swim;
    const { recent } = history;
    const day = dayOfSwim(swim);
    const metres = metresOf(swim);

    const { medianPaces, doubts, counted, bestLaps, doubtedBests } = checkSwim(swim, history);
    const checked = checkedLaps(swim.laps, doubts);
    const laps = swim.totalsOnly ? [] : checked;
    const efforts = bestEfforts(laps, pool);
    const bestTimes = recordsAmong(efforts, pool, history);

    const blocks = readBlocks(laps, swim, doubts);
    const setKey = setKeyOf(mainSetOf(blocks));
    const mainSetKey = setKey && `${poolKey(pool)} ${setKey}`;

    const longLap = bestLongLap(counted, pool.unit, efforts);
    const setPace = setPaceOf(blocks, pool.unit);
    const own = { workoutId, day, longLap, setPace };
    const before = quickestOf(swimsSince(recent, startAt - RECENT_MS));
    const quickest = quickestOf([own], before);
    const automatic = automaticPaceOf(quickest);
    const reference = referenceOn(day, automatic, paces);

    const usualMetres = usualMetresAt(history, startAt);
    const referenceBefore = reference?.from ? automaticPaceOf(before) : reference;
    const kind = kindOf(blocks, {
        pool,
        // Against a pace that only this swim gives, its set would be at threshold whatever the effort.
        referenceSecPer100M:
            reference && referenceBefore && !reference.provisional ? reference.secPer100M : null,
        usualMetres,
        usualSecPer100M() {
            const inThisPool = recent.filter((earlier) => isSamePool(earlier.pool, pool));
            return usualPacesOf({}, startAt, inThisPool).free;
        },
        goal: swim.plan?.goal,
    });

    return {
        swim,
        day,
        history,
        distance: roundFloatError(fromMetres(metres, pool.unit)),
        metres,
        doubts,
        mostlyInDoubt: doubts.length > 0 && isMostlyInDoubt(checked),
        laps,
        strokes: strokeTotalsOf(laps, pool),
        medianPaces,
        blocks,
        session: { blocks: storedBlocks(blocks), kind },
        mainSetKey,
        lastTime: (mainSetKey && history.mainSets.get(mainSetKey)) || null,
        efforts,
        bestTimes,
        records: bestTimes.filter((record) => !record.outpaced),
        ownBestLaps: bestLaps,
        doubtedBests,
        longLap,
        setPace,
        hasAutomaticPace: automatic !== null,
        reference,
        referenceBefore,
        paceOffer: paceOfferOf(blocks, pool.unit, reference, own, quickest),
        score: scoreOf(swim, usualMetres, reference?.secPer100M ?? null, metres),
    };
}
