/** A briefing's opening sentence, the headlines to fall back on, and what it must own up to. */
import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Analysis } from '../../models/analysis';
import type { SetSubject, Subject } from '../../models/briefing';
import type { Swim } from '../../models/swim';
import { formatClock, formatDistance, formatMinutes } from '../../utils/format';
import { capitalised, inWords, spokenSplit, spokenTime, withArticle } from '../../utils/words';
import { isDescent } from '../insights/pacing';
import {
    aSet,
    inTimes,
    MOST_LISTED,
    nameRepeats,
    nameSwims,
    onRest,
    per100,
    plural,
    theRepeats,
} from '../insights/setPhrases';
import { howItWent, theStrand } from '../insights/strandWords';
import { distanceOf, movingSecOf, pacePer100 } from '../metrics/totals';
import { lineDistance } from '../session/lines';
import { shortNameOfSet } from '../session/notation';
import { caveatOf } from './caveats';
import { isAnHourSwim } from './moves';
import { outlineInWords } from './outline';
import { onTheClock } from './setsToSwim';

export interface SubjectWords {
    headlines: string[];
    opening: string;
    /** On the set's other swims, in ever shorter forms. */
    restOfSet?: string[];
    caveat: string | null;
    /** For a paragraph that would otherwise be a single short line. */
    overview: string;
}

function restOf({ restSec, lines }: SetSubject): string {
    if (restSec === null) return '';
    return onRest(
        lines,
        `${restSec === onTheClock(restSec) ? '' : 'about '}${spokenTime(onTheClock(restSec))}`,
    );
}

/** What follows a set's name: ", in 4:08 and 4:05", ", averaging 1:22 per 100" or ", with the 200s averaging 2:41". */
function withFigures({ key, paceSec, lines }: SetSubject): string {
    if (paceSec !== null) return `, averaging ${per100(paceSec)}`;
    if (!key) return '';
    if (key.toldBy !== 'nothing' || lines.length === 0) return `, with ${theRepeats(key)} ${inTimes(key)}`;
    return `${key.times.length > 1 ? ',' : ''} ${inTimes(key)}`;
}

function howManyFast({ lines: [line, ...others], key }: SetSubject): string {
    if (key?.toldBy === 'working' && others.length === 0 && line?.steps[0]?.reps === key.times.length + 1)
        return `, with one ${plural(key.distance, 1)} easy`;
    const isUnsaid = line?.shape === 'repeats' && line.fast === undefined && others.length === 0;
    return isUnsaid && key?.toldBy === 'speed'
        ? `, ${inWords(key.times.length)} of them ${theRepeats(key).split(' ')[1]}`
        : '';
}

/** The set with a figure for all of it, or else its size: some of its swims alone would be a fragment. */
function headlinesOf(subject: SetSubject, size: string): string[] {
    const { lines, key, paceSec } = subject;
    const [name, shortName] = [capitalised(aSet(lines)), shortNameOfSet(lines)];
    const shape = lines.length === 1 ? lines[0]?.shape : null;
    const isAsRecorded = subject.scope === 'main' && subject.mainDistance === sumBy(lines, lineDistance);
    const isLadder = shape === 'ladder' || shape === 'pyramid';
    const figures =
        paceSec !== null || key?.toldBy === 'nothing' ? withFigures(subject) : howManyFast(subject);
    return [
        ...(key && isAnHourSwim(key) ? [`An hour’s swim: ${nameSwims(key)}`] : []),
        ...(figures
            ? [`${name}${figures}`, `${shortName}${figures}`, ...(isLadder ? [`A ${shape}${figures}`] : [])]
            : []),
        ...(key &&
        key.times.length > 1 &&
        !isLadder &&
        key.distance * key.times.length * 2 >= sumBy(lines, lineDistance)
            ? [`${capitalised(nameRepeats(key))} ${inTimes(key)}`]
            : []),
        ...(key && lines.length > 1
            ? [
                  capitalised(
                      `${key.times.length > 1 ? nameRepeats(key) : withArticle(nameSwims(key))} ${inTimes(key)}`,
                  ),
              ]
            : []),
        ...(isAsRecorded ? [] : [`A session built on ${aSet(lines)}`]),
        ...(key && !isLadder && isAsRecorded
            ? [`${size} as ${aSet(lines)}`, ...(lines.length === 1 ? [`${size} as ${shortName}`] : [])]
            : key
              ? []
              : [name]),
        capitalised(
            withArticle(`${size} ${subject.scope !== 'main' ? 'session' : isLadder ? shape : 'main set'}`),
        ),
    ];
}

const inSentences = (clauses: string[]) =>
    chunk(clauses, 2)
        .map((two) => `${capitalised(two.join(', and '))}.`)
        .join(' ');

/** Where an insight goes on to give the key swims' times, the opening only sums up a whole set. */
export function describeSubject(
    subject: Subject,
    swim: Swim,
    analysis: Analysis,
    areTimesGiven: boolean,
): SubjectWords {
    const hasDoubts = analysis.doubts.length > 0;
    const distance = formatDistance(distanceOf(swim), swim.pool.unit);
    const movingSec = movingSecOf(swim.laps);
    const youSwam = hasDoubts ? 'The log shows' : 'You swam';
    const about = swim.laps.some((lap) => lap.timeEstimated) ? 'about ' : '';
    const swimming = movingSec < 60 ? spokenTime(movingSec) : formatMinutes(movingSec);
    const overview = `In all, ${youSwam.toLowerCase()} ${distance} in ${about}${swimming} of swimming time.`;

    if (subject.about === 'doubts')
        return {
            headlines: ['This swim needs a check before it counts'],
            opening: `Most of this swim looks ${swim.source === 'manual' ? 'mistyped' : 'miscounted'}, so its distance and times say nothing yet.`,
            caveat:
                swim.source === 'manual'
                    ? 'Check the laps that are marked.'
                    : 'Check the length of the pool first, and then the laps that are marked.',
            overview,
        };
    if (subject.about === 'little')
        return {
            headlines: [`Only ${distance} recorded`],
            opening: `Only ${distance} was recorded, in ${spokenSplit(movingSec)}, which is too little to judge.`,
            caveat: 'If you swam more, edit this swim to add it.',
            overview,
        };
    if (subject.about === 'totals')
        return {
            headlines: [`${distance} in ${formatClock(movingSec)}`],
            opening: `You swam ${distance} in ${formatClock(movingSec)}, which is ${per100(pacePer100(movingSec, distanceOf(swim)))} with any rests counted in.`,
            caveat: subject.isUsual ? null : 'Only the totals are known, so there is no pacing to read.',
            overview: '',
        };

    const { lines, key, hasTimes, isEasyDay } = subject;
    // Beside the times of some 100s, another average per 100 would read as theirs.
    const paceSec = areTimesGiven && key?.distance === 100 ? null : subject.paceSec;
    const figures = withFigures({ ...subject, paceSec });
    const caveat = caveatOf(subject, swim, analysis);
    const isOfWholeSet = subject.paceSec !== null || key?.toldBy === 'nothing';
    // An average says something only of swims that had one aim.
    const isAveraged =
        key?.toldBy === 'nothing' &&
        key.times.length > MOST_LISTED &&
        !isDescent(key) &&
        key.pacing !== 'fast-last';
    const summary =
        areTimesGiven && (!isOfWholeSet || paceSec === null) && !isAveraged ? howManyFast(subject) : figures;
    const size = subject.scope === 'main' ? formatDistance(subject.mainDistance, swim.pool.unit) : distance;
    const toCheck = !hasTimes && subject.leftOut?.why === 'doubted';
    if (lines.length === 0) {
        const what = `${distance} of ${subject.scope === 'distance' ? 'distance' : 'varied'} swimming`;
        const how =
            subject.scope === 'distance'
                ? `${swimming}, as one long swim with a few stops`
                : toCheck
                  ? swimming
                  : `no set pattern${summary}`;
        return {
            headlines: [
                toCheck ? `${distance}, with lengths to check` : `${what}${isOfWholeSet ? figures : ''}`,
                what,
            ],
            opening: `${youSwam} ${distance} in ${how}.`,
            caveat,
            overview: `That took ${about}${swimming} of swimming time, not counting any rests.`,
        };
    }

    const isAllOfIt = [sumBy(lines, lineDistance), subject.leftOut?.distance].includes(distanceOf(swim));
    const isAGuess = toCheck && sumBy(lines, lineDistance) !== subject.mainDistance;
    const outline = outlineInWords(subject);
    const set = outline
        ? `${formatDistance(subject.mainDistance, swim.pool.unit)} ${outline}`
        : `${isAGuess ? 'what looks like ' : ''}${aSet(lines)}`;
    const ofAnEasyDay =
        isAllOfIt || outline ? 'This was an easy day:' : `This was an easy ${distance}, built around`;
    const lead = isEasyDay
        ? ofAnEasyDay
        : isAllOfIt
          ? 'You swam'
          : `The main ${lines.length > 1 ? 'work' : 'set'} was`;
    const clauses = subject.others.map(
        ({ strand, wasWork }) => `${theStrand(strand)} ${howItWent(strand, wasWork)}`,
    );
    return {
        headlines: [
            ...(isEasyDay
                ? [`An easy ${distance}`]
                : toCheck
                  ? [`${distance} recorded, with lengths to check`]
                  : []),
            ...headlinesOf(subject, size),
        ],
        opening: outline
            ? `${lead} ${set}.${key && !areTimesGiven ? ` ${capitalised(theStrand(key))} ${howItWent(key, true)}.` : ''}`
            : `${lead} ${set}${restOf(subject)}${summary}.`,
        restOfSet: clauses.map((_, index) => inSentences(clauses.slice(0, clauses.length - index))),
        caveat,
        overview: isEasyDay ? 'Easy swimming helps you recover, and its times need no judging.' : overview,
    };
}
