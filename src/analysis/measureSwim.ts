/** Everything that is worked out about a swim before anything is said about it. */
import type { Score } from '../models/analysis';
import type { CheckedLap, Doubt } from '../models/doubt';
import type { LongLap, PaceOffer, Reference, SetPace } from '../models/pace';
import type { ManualPaces, Profile } from '../models/profile';
import type { RecordSet, SwumEffort } from '../models/record';
import type { Session, SessionKind, SwumBlock } from '../models/session';
import type { SwimSet } from '../models/set';
import type { BestLap, MedianPaces, StrokeTotals, Summary } from '../models/summary';
import type { Swim } from '../models/swim';
import { type Day, dayOfSwim } from '../utils/days';
import { checkSwim } from './doubts/checkSwim';
import { checkedLaps, isMostlyInDoubt } from './doubts/findDoubts';
import { recentBestLaps } from './history/bestLaps';
import { type History, usualMetresAt } from './history/history';
import { paceOfferOf, setPaceOf } from './history/paceOffers';
import { bestEfforts, poolKey, recordsAmong } from './history/records';
import { automaticPaceAt, bestLongLap, referenceOn } from './history/referencePace';
import { scoreOf } from './metrics/score';
import { type LengthsByStroke, lengthsByStroke, strokeTotalsOf } from './metrics/strokeTotals';
import { mainSetOf, storedBlocks } from './session/blocks';
import { kindOf } from './session/kind';
import { setKeyOf } from './session/lines';
import { readBlocks } from './session/readBlocks';
import { findSets, mainSetOf as oldMainSetOf } from './sets/findSets';

/** The settings that an analysis depends on. */
export type AnalysisProfile = ManualPaces & Pick<Profile, 'unit'>;

export type IdentifiedSwim = Swim & { id: string };

export interface SwimFacts {
    swim: IdentifiedSwim;
    day: Day;
    history: History;
    doubts: Doubt[];
    mostlyInDoubt: boolean;
    /** None for a totals-only swim, whose time may include rests and so says nothing of pace. */
    laps: readonly CheckedLap[];
    byStroke: LengthsByStroke;
    strokes: StrokeTotals;
    medianPaces: MedianPaces;

    blocks: SwumBlock[];
    /** The blocks as they are stored, and the kind of day. */
    session: Session;
    kind: SessionKind | null;
    mainSetKey: string | null;
    /** The latest earlier swim with the same main set in this pool, however long ago. */
    lastTime: Summary | null;

    efforts: readonly SwumEffort[];
    records: RecordSet[];
    ownBestLaps: BestLap[];
    /** Those of the 90 days up to and including this swim. */
    bestLaps: BestLap[];

    longLap: LongLap | null;
    setPace: SetPace | null;
    hasAutomaticPace: boolean;
    reference: Reference | null;
    /** The pace in force without this swim. */
    referenceBefore: Reference | null;
    paceOffer: PaceOffer | null;
    score: Score;

    profile: AnalysisProfile;
    sets: readonly SwimSet[];
    mainSet: SwimSet | undefined;
    usualScore: number | null;
}

export function measureSwim(swim: IdentifiedSwim, history: History, profile: AnalysisProfile): SwimFacts {
    const { id: workoutId, startAt, pool } = swim;
    const { recent } = history;
    const day = dayOfSwim(swim);

    const { medianPaces, doubts, counted, bestLaps } = checkSwim(swim, history);
    const checked = checkedLaps(swim.laps, doubts);
    const laps = swim.totalsOnly ? [] : checked;
    const byStroke = lengthsByStroke(laps);
    const efforts = bestEfforts(laps, pool);

    const blocks = readBlocks(laps, swim, doubts);
    const setKey = setKeyOf(mainSetOf(blocks));
    const mainSetKey = setKey && `${poolKey(pool)} ${setKey}`;

    const longLap = bestLongLap(counted, pool.unit, efforts);
    const setPace = setPaceOf(blocks, pool.unit);
    const own = { workoutId, startAt, day, longLap, setPace };
    const automatic = automaticPaceAt(startAt, [...recent, own]);
    const reference = referenceOn(day, automatic, profile);

    const usualMetres = usualMetresAt(history, startAt);
    const referenceSecPer100M = reference && !reference.provisional ? reference.secPer100M : null;
    const kind = kindOf(blocks, { pool, referenceSecPer100M, usualMetres });
    const sets = findSets(laps, pool);

    return {
        swim,
        day,
        history,
        doubts,
        mostlyInDoubt: isMostlyInDoubt(checked),
        laps,
        byStroke,
        strokes: strokeTotalsOf(byStroke, pool),
        medianPaces,
        blocks,
        session: { blocks: storedBlocks(blocks), kind },
        kind,
        mainSetKey,
        lastTime: (mainSetKey && history.mainSets.get(mainSetKey)) || null,
        efforts,
        records: recordsAmong(efforts, pool, history),
        ownBestLaps: bestLaps,
        bestLaps: recentBestLaps(recent, startAt).concat(bestLaps),
        longLap,
        setPace,
        hasAutomaticPace: automatic !== null,
        reference,
        referenceBefore: referenceOn(day, automaticPaceAt(startAt, recent), profile),
        paceOffer: paceOfferOf(blocks, pool.unit, reference, { own, recent }),
        score: scoreOf(swim, usualMetres, reference?.secPer100M ?? null),
        profile,
        sets,
        mainSet: oldMainSetOf(sets),
        usualScore: null,
    };
}
