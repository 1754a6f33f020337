/** A few words on swims that are not the key ones. */
import { mean } from 'es-toolkit/math';
import type { Alike, Ladder, StrandFacts } from '../../models/insight';
import { formatClock } from '../../utils/format';
import { inWords, spokenSplit } from '../../utils/words';
import { paceRange, rungInTimes, rungsOf, theRungs, trendOf } from './ladders';
import { areSpacedEvenly, paceIn } from './likeSwims';
import { isDescent, paced } from './pacing';
import {
    acrossRounds,
    between,
    earlyAndLate,
    fromTo,
    inTimes,
    listTimes,
    MOST_LISTED,
    per100,
    theRepeats,
} from './setPhrases';
import { areAllOne, firstOf, isEven, lastOf } from './times';

/** Times further than this from their average had no one pace. */
const FAR_APART = 0.06;

/** A fade plain enough to tell by its first and last times. */
export const slips = ({ pacing, times, groups, laps }: Alike) =>
    pacing === 'faded' &&
    (groups !== undefined ||
        (areSpacedEvenly(laps) && firstOf(times) < mean(times) && lastOf(times) > mean(times)));

function howRepeatsWent(swims: Alike, wasWork: boolean): string {
    const { times, pacing, groups } = swims;
    if (times.length < 3 || areAllOne(times)) return inTimes(swims).replace('in', 'took');
    const ends = fromTo(firstOf(times), lastOf(times));
    const [average, best] = [mean(times), Math.min(...times)].map((timeSec) => spokenSplit(timeSec, times));
    if (isDescent(swims))
        return groups
            ? `came down in ${inWords(groups.filter((size) => size > 1).length)} groups, to a best of ${best}`
            : `came down ${ends}`;
    if (pacing === 'quickened')
        return groups
            ? `quickened, ${acrossRounds(swims)}`
            : times.length > MOST_LISTED
              ? `quickened (${earlyAndLate(times)})`
              : `took ${listTimes(times)}`;
    if (wasWork && slips(swims)) return groups ? `slipped, ${acrossRounds(swims)}` : `slipped ${ends}`;
    if (slips(swims) && !groups && swims.stroke !== 'mixed') return `eased ${ends}`;
    if (wasWork && pacing === 'faded' && times.length > MOST_LISTED && swims.stroke !== 'mixed')
        return `slowed (${earlyAndLate(times)})`;
    if (pacing === 'quick-first' && times.length > 3)
        return `settled ${between(times.slice(1), times)} after a first in ${best}`;
    if (pacing === 'held') return `stayed ${between(times)}`;
    if (times.length <= 4) return `took ${listTimes(times)}`;
    if (pacing === 'fast-last')
        return `sat ${between(times.slice(0, -1), times)} before a last one in ${best}`;
    return isEven(times, FAR_APART) ? `averaged ${average}` : `averaged ${average}, with a best of ${best}`;
}

function howLadderWent({ swims }: Ladder): string {
    if (swims.length === 2) return `took ${listTimes(swims.map(({ timeSec }) => timeSec))}`;
    const trend = trendOf(swims);
    if (trend === 'quickened')
        return `quickened from ${formatClock(paceIn(swims.slice(0, 1)))} to ${per100(paceIn(swims.slice(-1)))}`;
    const longest = rungsOf(swims).reduce((a, b) => ((b[0]?.distance ?? 0) > (a[0]?.distance ?? 0) ? b : a));
    return `went at ${paceRange(swims)}${longest.length === 1 ? `, with ${rungInTimes(longest)}` : ''}`;
}

export const theStrand = (strand: StrandFacts) =>
    'swims' in strand ? theRungs(strand, strand.swims) : theRepeats(strand);

/** What follows their name: "stayed between 1:20 and 1:22". Only work can slip, as other swims may be meant to ease off. */
export const howItWent = (strand: StrandFacts, wasWork: boolean) =>
    'swims' in strand ? howLadderWent(strand) : howRepeatsWent(paced(strand), wasWork);
