/** What a briefing says beside its insights: caveats on the figures, and plain facts for a quiet day. */
import {
    formatCount,
    formatDistance,
    formatMetresIn,
    formatMetricPaceIn,
    formatNumber,
    formatPercent,
} from '../../utils/format';
import { sumBy } from '../../utils/maths';
import { capitalised, inWords, withArticle } from '../../utils/words';
import type { Finding } from '../insights/finding';
import { restClause, splitDistance, splitTime, theSet } from '../insights/setTalk';
import { distanceOf, metresOf, movingSecOf, pacePer100 } from '../metrics';
import type { Reading } from '../reading';
import { totalDistanceOf } from '../sets/findSets';
import { setTitle } from '../sets/names';
import { rangeOf } from '../sets/pacing';
import { zoneOf } from '../zones';

const LOW_SCORE = { belowUsual: 5, withNoUsual: 55 };
const ABOUT_USUAL = 0.1;
const SHORT_DAY = 0.8;

/** A main set smaller than this is only the largest of many pieces. */
const SHARE_TO_BUILD_AROUND = 0.3;

function shareOfUsual({ swim, score }: Reading): number {
    return metresOf(swim) / (score.usualMetres ?? NaN);
}

/** The formula marks down short and easy days, which are part of training. */
function easyDayNote(reading: Reading, findings: readonly Finding[]): string | null {
    const { swim, score, usualScore, reference } = reading;
    const isLow =
        score.total <= (usualScore === null ? LOW_SCORE.withNoUsual : usualScore - LOW_SCORE.belowUsual);
    const isExplained = findings.some(({ kind }) => kind === 'pace_drop' || kind === 'technique_day');
    if (!isLow || isExplained || swim.totalsOnly) return null;

    const share = shareOfUsual(reading);
    if (share < SHORT_DAY) {
        return `The score of ${score.total} mostly reflects a short day, ${formatPercent(1 - share)} under your usual distance.`;
    }
    const pace = pacePer100(movingSecOf(swim.laps), metresOf(swim));
    if (!reference || zoneOf(pace, reference.secPer100M) > 1) return null;
    const inReferenceStroke =
        (reading.strokes[reference.from?.stroke ?? 'free']?.metres ?? 0) / metresOf(swim);
    return inReferenceStroke >= 0.8
        ? `A score of ${score.total} only says that this was an easy day, not a poor one.`
        : `The score of ${score.total} is held down by slower strokes, which the formula measures against one pace.`;
}

function doubtNote({ doubts }: Reading): string | null {
    const count = sumBy(doubts, (doubt) => doubt.count);
    if (count === 0) return null;
    return count === 1
        ? 'One doubtful length is left out of this until you check it.'
        : `${capitalised(inWords(count))} doubtful lengths are left out of this until you check them.`;
}

export function caveatsOf(reading: Reading, findings: readonly Finding[]): string[] {
    const totalsNote = reading.swim.totalsOnly
        ? 'Only the totals are known, and the time may include rests, so there is no pacing to read.'
        : null;
    return [totalsNote, easyDayNote(reading, findings), doubtNote(reading)].filter((note) => note !== null);
}

function mainSetFact(reading: Reading, covered: readonly Finding[]): string | null {
    const set = reading.mainSet;
    if (!set || set.splits.length < 2 || covered.some((finding) => finding.set === set)) return null;
    const { quickestSec, slowestSec } = rangeOf(set.splits);
    const [quickest, slowest] = [splitTime(quickestSec), splitTime(slowestSec)];
    const times = quickest === slowest ? `each took ${quickest}` : `ranged from ${quickest} to ${slowest}`;
    return `In ${theSet(set, reading)}${restClause(set)}, the ${splitDistance(set)}s ${times}.`;
}

function distanceFact(reading: Reading): string | null {
    const { score, profile } = reading;
    const share = shareOfUsual(reading);
    if (score.usualMetres === null || share > 1 + ABOUT_USUAL || share < SHORT_DAY) return null;
    const usual = formatMetresIn(score.usualMetres, profile.unit);
    return `The distance was ${share > 1 - ABOUT_USUAL ? 'close to' : 'a little under'} your recent average of ${usual}.`;
}

function scoreFact({ score, usualScore }: Reading): string | null {
    if (usualScore === null) return null;
    const gap = score.total - Math.round(usualScore);
    if (gap <= -LOW_SCORE.belowUsual) return null;
    const against = Math.abs(gap) <= 2 ? 'in line with' : `${Math.abs(gap)} ${gap > 0 ? 'above' : 'below'}`;
    return `Taken together, the swim scores ${against} your four-week average of ${formatNumber(usualScore)}.`;
}

function referenceFact({ reference, profile, swim }: Reading): string {
    if (!reference)
        return 'A timed lap of 200 or more would give you a reference pace, and zones to train by.';
    const pace = `${formatMetricPaceIn(reference.secPer100M, profile.unit)} per 100 ${profile.unit}`;
    return reference.from?.workoutId === swim.id
        ? `This swim sets your reference pace at ${pace}, which your zones now follow.`
        : `Your reference pace stays at ${pace}, so your zones are unchanged.`;
}

/** In the order in which they are worth reading. */
export function fillersOf(reading: Reading, covered: readonly Finding[]): string[] {
    const hasSet = reading.sets.some((set) => set.splits.length >= 3);
    return [
        mainSetFact(reading, covered),
        distanceFact(reading),
        scoreFact(reading),
        covered.some(({ kind }) => kind === 'reference_improved') ? null : referenceFact(reading),
        hasSet
            ? 'Repeating the same set in a week or two would show how you are moving.'
            : 'A set of four or more equal repeats would show how well you hold a pace.',
    ].filter((fact) => fact !== null);
}

export function plainHeadlines(reading: Reading): string[] {
    const { swim, mainSet, sets } = reading;
    const distance = formatDistance(distanceOf(swim), swim.pool.unit);
    const share = shareOfUsual(reading);
    if (share > 1 + ABOUT_USUAL * 2)
        return ['Further than you usually go', `${distance}, a longer session than usual`];
    if (share < SHORT_DAY) return ['A shorter session than usual', `A light day, at ${distance}`];
    if (!mainSet) return [`${distance} more in the log`];
    if (totalDistanceOf(mainSet) < distanceOf(swim) * SHARE_TO_BUILD_AROUND) {
        return [
            `A varied session in ${formatCount(sets.length, 'part')}`,
            `${distance} in many short pieces`,
        ];
    }
    return sets.length === 1
        ? [`A straight ${setTitle(mainSet)}`]
        : [
              `A session built around ${withArticle(setTitle(mainSet))}`,
              `${setTitle(mainSet)} at the heart of it`,
          ];
}
