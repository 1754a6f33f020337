/** Everything that is worked out about a swim before anything is said about it. */
import type { Reference, Score } from '../models/analysis';
import type { CheckedLap, Doubt } from '../models/doubt';
import type { Profile } from '../models/profile';
import type { Effort, RecordSet } from '../models/record';
import type { SwimSet } from '../models/set';
import type { LongLap, MedianPaces, StrokeTotals } from '../models/summary';
import type { Swim } from '../models/swim';
import { meanBy } from '../utils/maths';
import { checkedLaps, findDoubts } from './doubts/findDoubts';
import { medianPacesOf, usualPacesOf } from './doubts/usualPaces';
import { type History, LATEST_SWIMS, usualSwims } from './history/history';
import { bestEfforts, recordsAmong } from './history/records';
import { bestLongLap, referenceAt } from './history/referencePace';
import { scoreOf } from './metrics/score';
import { type LengthsByStroke, lengthsByStroke, strokeTotalsOf } from './metrics/strokeTotals';
import { findSets, mainSetOf } from './sets/findSets';

/** The settings that an analysis depends on. */
export type AnalysisProfile = Pick<Profile, 'unit' | 'manualPaceSecPer100M'>;

export type IdentifiedSwim = Swim & { id: string };

export interface SwimFacts {
    swim: IdentifiedSwim;
    history: History;
    profile: AnalysisProfile;
    medianPaces: MedianPaces;
    doubts: Doubt[];
    /** None for a totals-only swim, whose time may include rests and so says nothing of pace. */
    laps: readonly CheckedLap[];
    byStroke: LengthsByStroke;
    strokes: StrokeTotals;
    sets: readonly SwimSet[];
    mainSet: SwimSet | undefined;
    longLap: LongLap | null;
    reference: Reference | null;
    efforts: readonly Effort[];
    records: RecordSet[];
    score: Score;
    usualScore: number | null;
}

export function measureSwim(swim: IdentifiedSwim, history: History, profile: AnalysisProfile): SwimFacts {
    const { id: workoutId, startAt, pool } = swim;

    const medianPaces = medianPacesOf(swim);
    const earlierPaces = history.recent.slice(-LATEST_SWIMS).map((earlier) => earlier.medianPaces);
    const doubts = findDoubts(swim, usualPacesOf([...earlierPaces, medianPaces]));
    const laps = swim.totalsOnly ? [] : checkedLaps(swim.laps, doubts);

    const byStroke = lengthsByStroke(laps);
    const sets = findSets(laps, pool);
    const efforts = bestEfforts(laps, pool);
    const longLap = bestLongLap(laps, pool);
    const reference = referenceAt(startAt, [...history.recent, { workoutId, startAt, longLap }], profile);

    const usual = usualSwims(history, startAt);
    const usualOf = (figure: 'metres' | 'score') =>
        usual.length > 0 ? meanBy(usual, (earlier) => earlier[figure]) : null;

    return {
        swim,
        history,
        profile,
        medianPaces,
        doubts,
        laps,
        byStroke,
        strokes: strokeTotalsOf(byStroke, pool),
        sets,
        mainSet: mainSetOf(sets),
        longLap,
        reference,
        efforts,
        records: recordsAmong(efforts, pool, history),
        score: scoreOf(swim, usualOf('metres'), reference?.secPer100M ?? null),
        usualScore: usualOf('score'),
    };
}
