/** Plain facts and headlines, for a swim with too few insights to fill a briefing. */
import type { Split } from '../../models/set';
import {
    formatClock,
    formatCount,
    formatDistance,
    formatMetresIn,
    formatMetricPaceIn,
} from '../../utils/format';
import { inWords, spokenGap, withArticle } from '../../utils/words';
import { restClause, splitDistance, splitTime, theSet } from '../insights/setPhrases';
import type { SwimFacts } from '../measureSwim';
import { distanceOf } from '../metrics/totals';
import { totalDistanceOf } from '../sets/findSets';
import { setTitle } from '../sets/names';
import { rangeOf } from '../sets/pacing';
import {
    againstLastTotals,
    recurringSwim,
    shareOfUsual,
    SHORT_DAY,
    strokePaceAgainstUsual,
} from './comparisons';
import type { Topic } from './plainStrength';

export interface Fact {
    topic: Topic;
    sentence: string;
}

const ABOUT_USUAL = 0.1;

/** A main set smaller than this is only the largest of many pieces. */
const SHARE_TO_BUILD_AROUND = 0.3;

function timesOf(splits: readonly Split[]): string {
    const { quickestSec, slowestSec } = rangeOf(splits);
    const [quickest, slowest] = [splitTime(quickestSec), splitTime(slowestSec)];
    return quickest === slowest ? `each took ${quickest}` : `ranged from ${quickest} to ${slowest}`;
}

function mainSetFact(facts: SwimFacts): Fact | null {
    const set = facts.mainSet;
    if (!set?.likeForLike || set.splits.length < 3) return null;
    return {
        topic: set,
        sentence: `In ${theSet(set, facts)}${restClause(set)}, the ${splitDistance(set)}s ${timesOf(set.splits)}.`,
    };
}

function roundsFact(facts: SwimFacts): Fact | null {
    const rounds = recurringSwim(facts);
    return (
        rounds && {
            topic: 'rounds',
            sentence: `The ${inWords(rounds.splits.length)} separate ${rounds.name} ${timesOf(rounds.splits)}.`,
        }
    );
}

function paceFact(facts: SwimFacts): Fact | null {
    const pace = strokePaceAgainstUsual(facts);
    // In a swim of one set, this would only say its average again.
    if (!pace || (facts.sets.length === 1 && facts.swim.laps.length > 1)) return null;
    const gapSec = pace.paceSec - pace.usualSec;
    const against =
        Math.abs(gapSec) <= 1
            ? 'much the same as'
            : `${spokenGap(gapSec)} ${gapSec < 0 ? 'quicker' : 'slower'} than`;
    return {
        topic: 'pace',
        sentence: `Overall, your ${pace.name} averaged ${formatClock(pace.paceSec)} per 100, ${against} over the last four weeks.`,
    };
}

function totalsFact(facts: SwimFacts): Fact | null {
    const last = againstLastTotals(facts);
    if (!last) return null;
    const gap = spokenGap(last.savedSec);
    const against =
        Math.abs(last.savedSec) < 1 ? 'as long as' : `${gap} ${last.savedSec > 0 ? 'less' : 'more'} than`;
    return { topic: 'last-totals', sentence: `It took ${against} the same distance did on ${last.date}.` };
}

function distanceFact(facts: SwimFacts): Fact | null {
    const { score, profile } = facts;
    const share = shareOfUsual(facts);
    if (score.usualMetres === null) return null;
    const against = share > 1 + ABOUT_USUAL ? 'above' : share > 1 - ABOUT_USUAL ? 'close to' : 'under';
    return {
        topic: 'distance',
        sentence: `The distance was ${against} your recent average of ${formatMetresIn(score.usualMetres, profile.unit)}.`,
    };
}

function referenceFact({ reference, profile, swim, doubts }: SwimFacts): Fact | null {
    const topic = 'reference_improved';
    if (!reference && doubts.length === 0) {
        return {
            topic,
            sentence: 'There are no zones yet, as a reference pace needs a timed lap of 200 or more.',
        };
    }
    if (reference?.from?.workoutId !== swim.id) return null;
    const pace = `${formatMetricPaceIn(reference.secPer100M, profile.unit)} per 100 ${profile.unit}`;
    return { topic, sentence: `This swim sets your reference pace at ${pace}, which your zones now follow.` };
}

function whatWouldTellMore({ sets, laps }: SwimFacts): Fact[] {
    const hasSet = sets.some((set) => set.likeForLike && set.splits.length >= 3);
    const hasStrokes = laps.some((lap) => lap.strokeCount);
    return [
        hasSet
            ? 'Repeating the main set in a week or two would show which way you are heading.'
            : 'Four or more equal repeats of one stroke would show how well you hold a pace.',
        hasStrokes
            ? 'The more swims you log, the more there is to compare this one with.'
            : 'Stroke counts would add SWOLF, which shows what your speed costs you.',
    ].map((sentence) => ({ topic: 'more', sentence }));
}

/** In the order in which they are worth facts. Each is worked out only if it is asked for. */
export function* plainFactsOf(facts: SwimFacts): Generator<Fact> {
    for (const factOf of [totalsFact, mainSetFact, roundsFact, paceFact, referenceFact, distanceFact]) {
        const fact = factOf(facts);
        if (fact) yield fact;
    }
    yield* whatWouldTellMore(facts);
}

export function plainHeadlines(facts: SwimFacts): string[] {
    const { swim, mainSet, sets } = facts;
    const distance = formatDistance(distanceOf(swim), swim.pool.unit);
    if (shareOfUsual(facts) < SHORT_DAY)
        return ['A shorter session than usual', `A light day, at ${distance}`];
    if (!mainSet) return [`${distance} more in the log`];
    if (totalDistanceOf(mainSet) < distanceOf(swim) * SHARE_TO_BUILD_AROUND) {
        return [`A varied session in ${formatCount(sets.length, 'part')}`, `${distance} of varied swimming`];
    }
    return sets.length === 1
        ? [`A straight ${setTitle(mainSet)}`]
        : [
              `A session built around ${withArticle(setTitle(mainSet))}`,
              `${setTitle(mainSet)} at the focusSet of it`,
          ];
}
