/** A briefing's opening sentence, the headlines to fall back on, and what it must own up to. */
import type { Subject } from '../../models/briefing';
import type { Swim } from '../../models/swim';
import { formatClock, formatDistance, formatMinutes } from '../../utils/format';
import { sumBy } from '../../utils/maths';
import { capitalised, inWords, spokenTime } from '../../utils/words';
import { aSet, inTimes, nameRepeats, withFigures } from '../insights/setPhrases';
import { distanceOf, movingSecOf } from '../metrics/totals';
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

function caveatOf({ leftOut, key }: SetSubject): string | null {
    if (!leftOut) return null;
    const { count, why } = leftOut;
    if (!key)
        return {
            doubted:
                'Some lengths look miscounted, so there is no verdict on the pacing until you check them.',
            estimated: 'The times are estimates, so there is no pacing to judge.',
            kit: 'Kit changes your speed, so the times are not judged or compared.',
            other: 'Too few of the times can be counted to judge the pacing.',
        }[why];
    const [swims, are, them] = count > 1 ? ['swims', 'are', 'them'] : ['swim', 'is', 'it'];
    const which = {
        doubted: `doubtful ${swims}`,
        estimated: `untimed ${swims}`,
        kit: `${swims} with kit`,
        other: `odd ${swims}`,
    };
    const until = why === 'doubted' ? ` until you check ${them}` : '';
    return `${capitalised(inWords(count))} ${which[why]} ${are} left out of these times${until}.`;
}

function restOf({ restSec }: SetSubject): string {
    if (restSec === null) return '';
    return ` on ${restSec === onTheClock(restSec) ? '' : 'about '}${spokenTime(onTheClock(restSec))} rest`;
}

export function describeSubject(subject: Subject, swim: Swim, hasDoubts: boolean): SubjectWords {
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

    const { lines, key, isEasyDay } = subject;
    const figures = withFigures(subject);
    const caveat = caveatOf(subject);
    const ofKey = key ? [capitalised(`${nameRepeats(key)} ${inTimes(key)}`)] : [];
    if (lines.length === 0)
        return {
            headlines: [
                `${distance}${figures || (hasDoubts ? ', with lengths to check' : '')}`,
                ...ofKey,
                distance,
            ],
            opening: `${youSwam} ${distance} in no set pattern${figures}.`,
            caveat,
            overview: `That took ${about}${swimming} of swimming time, not counting any rests.`,
        };

    const isAllOfIt = Math.abs(sumBy(lines, lineDistance) - distanceOf(swim)) < 1;
    const lead = isEasyDay ? 'This was an easy day, built on' : isAllOfIt ? 'You swam' : 'The main set was';
    const name = shortNameOfSet(lines);
    return {
        headlines: [
            ...(isEasyDay ? [`An easy day: ${name}`, `An easy ${distance}`] : []),
            ...(!key && hasDoubts ? [`${name}, with lengths to check`] : []),
            capitalised(`${aSet(lines)}${figures}`),
            `${name}${figures}`,
            ...ofKey,
            name,
            distance,
        ],
        opening: `${lead} ${aSet(lines)}${restOf(subject)}${figures}.`,
        caveat,
        overview,
    };
}
