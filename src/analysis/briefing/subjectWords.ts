/** A briefing's opening sentence, the headlines to fall back on, and what it must own up to. */
import type { Subject } from '../../models/briefing';
import type { Doubt } from '../../models/doubt';
import type { Swim } from '../../models/swim';
import { formatClock, formatDistance, formatMinutes } from '../../utils/format';
import { sumBy } from '../../utils/maths';
import { capitalised, inWords, spokenSplit, spokenTime } from '../../utils/words';
import { aSet, inTimes, nameRepeats, onRest, withFigures } from '../insights/setPhrases';
import { distanceOf, lengthCountOf, movingSecOf } from '../metrics/totals';
import { lineDistance } from '../session/lines';
import { shortNameOfSet } from '../session/notation';
import { onTheClock } from './setsToSwim';

type SetSubject = Extract<Subject, { about: 'set' }>;

export interface SubjectWords {
    headlines: string[];
    opening: string;
    caveat: string | null;
    /** For a paragraph that would otherwise be a single short line. */
    overview: string;
}

/** Doubts elsewhere are worth a word from this share of the swim. */
const MUCH_IN_DOUBT = 0.2;

function leftOutCaveat({ leftOut, hasTimes, lines }: SetSubject, { pool }: Swim): string | null {
    if (!leftOut) return null;
    const { count, why, distance, timeSec } = leftOut;
    if (!hasTimes) {
        const recorded = `${lines.length === 1 && lines[0]?.shape === 'single' ? 'It' : 'One swim'} was recorded as ${formatDistance(distance, pool.unit)} in ${spokenSplit(timeSec)}`;
        return {
            doubted:
                count === 1
                    ? `${recorded}, but some lengths look wrong, so check them.`
                    : 'The times don’t look right, so there is no verdict on them until you check them.',
            estimated: 'The times are estimates, so there is no pacing to judge.',
            kit: 'Kit changes your speed, so the times are not judged or compared.',
            excluded: 'You chose not to count it, so its times are not judged.',
            broken: 'The swims were broken up, so there is no pacing to judge.',
            other: 'Too few of the times can be counted to judge the pacing.',
        }[why];
    }
    const [swims, are, them] = count > 1 ? ['swims', 'are', 'them'] : ['swim', 'is', 'it'];
    const which = {
        doubted: `doubtful ${swims}`,
        estimated: `untimed ${swims}`,
        kit: `${swims} with kit`,
        excluded: `${swims} that you chose not to count`,
        broken: `${swims} recorded in parts`,
        other: `${swims} recorded as ${formatDistance(distance, pool.unit)}${count > 1 ? ' in all' : ''}`,
    };
    const until = why === 'doubted' ? ` until you check ${them}` : '';
    return `${capitalised(inWords(count))} ${which[why]} ${are} left out of these times${until}.`;
}

function doubtsCaveat({ laps }: Swim, doubts: readonly Doubt[]): string | null {
    const doubted = [...new Set(doubts.flatMap(({ lap }) => laps[lap] ?? []))];
    if (lengthCountOf(doubted) < lengthCountOf(laps) * MUCH_IN_DOUBT) return null;
    const have = doubted.length > 1 ? 'laps have' : 'lap has';
    return `${capitalised(inWords(doubted.length))} ${have} doubtful lengths for you to check.`;
}

function restOf({ restSec, lines }: SetSubject): string {
    if (restSec === null) return '';
    return onRest(
        lines,
        `${restSec === onTheClock(restSec) ? '' : 'about '}${spokenTime(onTheClock(restSec))}`,
    );
}

/** Where an insight goes on to give the key swims' times, the opening only sums up a whole set. */
export function describeSubject(
    subject: Subject,
    swim: Swim,
    doubts: readonly Doubt[],
    areTimesGiven: boolean,
): SubjectWords {
    const hasDoubts = doubts.length > 0;
    const distance = formatDistance(distanceOf(swim), swim.pool.unit);
    const movingSec = movingSecOf(swim.laps);
    const youSwam = hasDoubts ? 'The log shows' : 'You swam';
    const about = swim.laps.some((lap) => lap.timeEstimated) ? 'about ' : '';
    const swimming = movingSec < 60 ? spokenTime(movingSec) : formatMinutes(movingSec);
    const overview = `In all, ${youSwam.toLowerCase()} ${distance} in ${about}${swimming} of swimming time.`;

    if (subject.about === 'doubts')
        return {
            headlines: ['This swim needs a check before it counts'],
            opening: 'Most of this swim looks miscounted, so its distance and times say nothing yet.',
            caveat: 'Check the length of the pool first, and then the laps that are marked.',
            overview,
        };
    if (subject.about === 'totals')
        return {
            headlines: [`${distance} in ${formatClock(movingSec)}`],
            opening: `You swam ${distance} in ${formatClock(movingSec)}.`,
            caveat: 'Only the totals are known, and the time may include rests, so there is no pacing to read.',
            overview,
        };

    const { lines, key, hasTimes, isEasyDay } = subject;
    const figures = withFigures(subject);
    const caveat = leftOutCaveat(subject, swim) ?? doubtsCaveat(swim, doubts);
    const isOfWholeSet = subject.paceSec !== null || key?.toldBy === 'nothing';
    const summary = areTimesGiven && !isOfWholeSet ? '' : figures;
    const ofKey = key ? [capitalised(`${nameRepeats(key)} ${inTimes(key)}`)] : [];
    if (lines.length === 0)
        return {
            headlines: [
                `${subject.isCore ? 'A varied main set' : distance}${figures || (hasDoubts && !hasTimes ? ', with lengths to check' : subject.isCore ? '' : ' of varied swimming')}`,
                ...ofKey,
                distance,
            ],
            opening: `${subject.isCore ? 'The main set was a mix of swims' : `${youSwam} ${distance} in no set pattern`}${summary}.`,
            caveat,
            overview: `That took ${about}${swimming} of swimming time, not counting any rests.`,
        };

    const isAllOfIt = [sumBy(lines, lineDistance), subject.leftOut?.distance].includes(distanceOf(swim));
    const lead = isEasyDay
        ? 'This was an easy day, built on'
        : isAllOfIt
          ? 'You swam'
          : subject.isCore
            ? 'The core of the main set was'
            : 'The main set was';
    const name = shortNameOfSet(lines);
    return {
        headlines: [
            ...(isEasyDay ? [`An easy ${distance}`] : []),
            ...(!hasTimes && hasDoubts ? [`${name}, with lengths to check`] : []),
            capitalised(`${aSet(lines)}${figures}`),
            `${name}${figures}`,
            ...ofKey,
            name,
            distance,
        ],
        opening: `${lead} ${aSet(lines)}${restOf(subject)}${summary}.`,
        caveat,
        overview,
    };
}
