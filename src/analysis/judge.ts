/** Judges one swim. The result depends on nothing but the swim, the swims before it and the profile. */
import type { Judgement } from '../models/judgement';
import type { Profile } from '../models/profile';
import type { Summary } from '../models/summary';
import type { Swim } from '../models/swim';
import { meanBy } from '../utils/maths';
import { type History, Timeline, usualSwims } from './history';
import { metresOf } from './metrics';
import { bestLongLap, referenceAt } from './referencePace';
import { scoreOf } from './score';
import { strokeTotalsOf } from './strokeTotals';

/** Stored judgements are a cache. Raising this has them all made again at the next start. */
export const ANALYSIS_VERSION = 1;

/** The settings that a judgement depends on. */
export type JudgingProfile = Pick<Profile, 'unit' | 'manualPaceSecPer100M'>;

export interface Analysis {
    judgement: Judgement;
    summary: Summary;
}

type IdentifiedSwim = Swim & { id: string };

export function judge(swim: IdentifiedSwim, history: History, profile: JudgingProfile): Analysis {
    const { id: workoutId, startAt, pool } = swim;
    const laps = swim.laps.map((lap) => ({
        ...lap,
        doubted: false,
        lengths: lap.lengths.map((length) => ({ ...length, doubted: false })),
    }));
    // The time of a totals-only swim may include rests, so it says nothing of pace.
    const pacedLaps = swim.totalsOnly ? [] : laps;

    const longLap = bestLongLap(pacedLaps, pool);
    const reference = referenceAt(startAt, [...history.recent, { workoutId, startAt, longLap }], profile);

    const usual = usualSwims(history, startAt);
    const usualOf = (figure: 'metres' | 'score') =>
        usual.length > 0 ? meanBy(usual, (earlier) => earlier[figure]) : null;
    const score = scoreOf(swim, usualOf('metres'), reference?.secPer100M ?? null);

    return {
        judgement: { score, usualScore: usualOf('score'), reference },
        summary: {
            workoutId,
            startAt,
            pool,
            metres: metresOf(swim),
            score: score.total,
            longLap,
            strokes: strokeTotalsOf(pacedLaps, pool),
            marks: {},
        },
    };
}

/** Judges a whole log from scratch, and gives it oldest first. */
export function judgeAll<S extends IdentifiedSwim>(
    swims: readonly S[],
    profile: JudgingProfile,
): (Analysis & { swim: S })[] {
    const timeline = new Timeline();
    return [...swims]
        .sort((a, b) => a.startAt - b.startAt)
        .map((swim) => {
            const analysis = judge(swim, timeline.moveTo(swim.startAt), profile);
            timeline.add(analysis.summary);
            return { swim, ...analysis };
        });
}
