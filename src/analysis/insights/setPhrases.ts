/** Phrases and figures that several insights use for a set's swims. */
import { mean } from 'es-toolkit/math';
import { STROKE_WORDS } from '../../data/labels';
import type { Alike, LongSwim, Series } from '../../models/insight';
import type { Line } from '../../models/session';
import type { Stroke } from '../../models/swim';
import { formatClock, formatNumber, formatSplit } from '../../utils/format';
import { roundTo } from '../../utils/maths';
import { inWords, listed, spokenSplit, withArticle } from '../../utils/words';
import { pacePer100 } from '../metrics/totals';
import { repeatsLine } from '../session/lines';
import { nameLine, spaced, writeLine, writeReps } from '../session/notation';
import { LEARNER_PACE_SEC } from './pacing';
import { areAllOne, firstOf, inGroups, lastOf, rangeOf, thirds } from './times';
import { figures, type Wording } from './wording';

/** Up to this many times are quoted one by one. */
export const MOST_LISTED = 5;

/** Above this, "14 50s" would be two figures side by side. */
export const MOST_COUNTED_IN_WORDS = 12;

/** From this distance a time says less than its pace. */
export const PACED_FROM = 400;

/** "8 × 100 free", or "400 free". */
export function nameSwims({ distance, stroke }: { distance: number; stroke: Stroke }, reps = 1): string {
    return nameLine(repeatsLine(reps, distance, stroke));
}

function aLine(line: Line): string {
    const name = writeLine(line);
    return line.shape === 'single' || /ladder|pyramid|test/.test(name) ? withArticle(name) : name;
}

const isPlain = ({ shape, fast, strokes }: Line) =>
    (shape === 'single' || shape === 'repeats') && fast === undefined && strokes.length < 2;

/** A set inside a sentence: "8 × 100 free on 1:45", "a 400 free" or "a 100 to 400 pyramid". */
export function aSet(lines: readonly Line[]): string {
    const [first] = lines;
    if (!first || lines.length === 1 || !lines.every(isPlain)) return lines.map(aLine).join(', then ');
    const isOneStroke = lines.every(
        (line) => line.strokes[0] === first.strokes[0] && !line.sendOffSec && !line.kit,
    );
    return listed(
        lines.map((line, index) =>
            aLine(isOneStroke && index < lines.length - 1 ? { ...line, strokes: [] } : line),
        ),
    );
}

/** " on 20 s rest", after a comma where the set's name ends in a remark of its own. */
export function onRest(lines: readonly Line[], rest: string): string {
    const last = lines.at(-1);
    const hasRemark =
        last && (last.fast !== undefined || last.steps.some(({ easy, between }) => easy ?? between));
    return `${hasRemark ? ',' : ''} on ${rest} rest`;
}

/** "300s", or "300" for one. */
export const plural = (distance: number, count: number) => `${formatNumber(distance)}${count > 1 ? 's' : ''}`;

export const per100 = (paceSec: number) => `${formatClock(paceSec)} per 100`;

type Named = Pick<Series, 'distance' | 'stroke' | 'toldBy'> & Partial<Series>;

/** What sets them apart by effort. A learner's quicker swims were no sprints. */
function byEffort({ toldBy, times = [], distance }: Named): string {
    const isLearner = pacePer100(firstOf(times), distance) >= LEARNER_PACE_SEC;
    if (toldBy === 'speed') return isLearner ? 'quicker' : 'fast';
    if (toldBy === 'steady') return isLearner ? 'slower' : 'steadier';
    return toldBy === 'working' || toldBy === 'earlier' || toldBy === 'later' ? toldBy : '';
}

const byStroke = ({ toldBy, stroke }: Named) =>
    toldBy === 'stroke' ||
    toldBy === 'earlier' ||
    toldBy === 'later' ||
    (stroke !== 'free' && toldBy !== 'nothing' && toldBy !== 'distance')
        ? STROKE_WORDS[stroke].word
        : '';

/** Within their set: "the 300s", "the fast 100s", "the free 400s" or "the 400 free". */
export function theSwims(swims: Named, count: number): string {
    if (count === 1)
        return spaced(
            'the',
            byEffort(swims),
            swims.hasStrayLabels ? plural(swims.distance, 1) : nameSwims(swims),
        );
    return spaced('the', byEffort(swims), byStroke(swims), plural(swims.distance, count));
}

export const theRepeats = (repeats: Series) => theSwims(repeats, repeats.times.length);

/** Standing alone: "8 × 100 free" for a whole set, and "three 300s" for part of one. */
export function nameRepeats(repeats: Series): string {
    const { distance, stroke, times, toldBy } = repeats;
    const which = spaced(
        toldBy === 'earlier' || toldBy === 'later' ? '' : byEffort(repeats),
        stroke === 'free' ? byStroke(repeats) : STROKE_WORDS[stroke].word,
    );
    if (toldBy === 'nothing' || times.length === 1 || (times.length > MOST_COUNTED_IN_WORDS && !which))
        return repeats.hasStrayLabels ? writeReps(times.length, distance) : nameSwims(repeats, times.length);
    return spaced(inWords(times.length), which, plural(distance, times.length));
}

export const listTimes = (times: readonly number[]) =>
    listed(times.map((timeSec) => spokenSplit(timeSec, times)));

export const fromTo = (fromSec: number, toSec: number) =>
    `from ${spokenSplit(fromSec, [toSec])} to ${spokenSplit(toSec, [fromSec])}`;

/** "between 1:38 and 1:41", or "at 1:40" where they are all the same. */
export function between(times: readonly number[], among = times): string {
    const [quickest, slowest] = [
        spokenSplit(Math.min(...times), among),
        spokenSplit(Math.max(...times), among),
    ];
    return quickest === slowest ? `at ${quickest}` : `between ${quickest} and ${slowest}`;
}

/** "the first three averaged 1:38 and the last three 1:44", or each time of a short set. */
export function earlyAndLate(times: readonly number[]): string {
    if (times.length <= MOST_LISTED) return listTimes(times);
    const { first, last } = thirds(times);
    const count = inWords(first.length);
    return `the first ${count} averaged ${spokenSplit(mean(first), times)} and the last ${count} ${spokenSplit(mean(last), times)}`;
}

/** "averaging 1:23.7 in the first group and 1:28.5 in the last". */
export function acrossRounds({ times, groups = [] }: Alike): string {
    const averages = inGroups(times, groups).map((round) => spokenSplit(mean(round), times));
    return `averaging ${averages[0]} in the first group and ${averages.at(-1)} in the ${averages.length > 2 ? 'last' : 'second'}`;
}

/** "from an average of 42.9 s on the first of each to 35.5 s on the last". */
export function acrossGroups(repeats: Alike): string {
    const [first, last] = [firstOf, lastOf].map((end) =>
        spokenSplit(
            mean(
                inGroups(repeats.times, repeats.groups ?? [])
                    .filter(({ length }) => length > 1)
                    .map(end),
            ),
            repeats.times,
        ),
    );
    return `from an average of ${first} on the first of each to ${last} on the last`;
}

/** "in 5:12 (1:18 per 100)", "in 4:08 and 4:05" or "averaging 1:40". */
export function inTimes({ distance, times }: Series): string {
    if (times.length > 1 && areAllOne(times)) return `in ${spokenSplit(firstOf(times))} each`;
    if (times.length > 2) return `averaging ${spokenSplit(mean(times), times)}`;
    const isPaced = times.length === 1 && distance >= PACED_FROM;
    return `in ${listTimes(times)}${isPaced ? ` (${per100(pacePer100(firstOf(times), distance))})` : ''}`;
}

type Evidence = Pick<Wording, 'figures' | 'chart' | 'laps'>;

export function evidenceOfRepeats({ times, laps }: Series): Evidence {
    const { quickestSec, slowestSec } = rangeOf(times);
    const range = { first: firstOf(laps), last: lastOf(laps) };
    if (times.length === 1) return { laps: range, figures: figures({ Time: formatSplit(quickestSec) }) };
    return {
        laps: range,
        figures: figures({
            Average: formatSplit(mean(times)),
            'Quickest to slowest': spokenSplit(roundTo(slowestSec, 1) - roundTo(quickestSec, 1)),
        }),
        chart: {
            title: 'Each repeat',
            bars: times.map((timeSec, index) => ({ label: `Lap ${(laps[index] ?? 0) + 1}`, timeSec })),
        },
    };
}

/** "first half" and "second half", or "first 225" and "last 225" where a middle length is in neither. */
function nameHalves({ distance, halfDistance }: LongSwim): [string, string] {
    const half = formatNumber(halfDistance);
    return Math.abs(halfDistance * 2 - distance) < 1
        ? ['first half', 'second half']
        : [`first ${half}`, `last ${half}`];
}

/** "the first half took 8:02 and the second half 7:51". */
export function halvesTook(swim: LongSwim): string {
    const [first, last] = nameHalves(swim);
    return `the ${first} took ${spokenSplit(swim.firstHalfSec, [swim.lastHalfSec])} and the ${last} ${spokenSplit(swim.lastHalfSec, [swim.firstHalfSec])}`;
}

export function evidenceOfLongSwim(swim: LongSwim): Evidence {
    const [first, last] = nameHalves(swim);
    return {
        laps: swim.laps,
        figures: figures({
            [`The ${first}`]: formatSplit(swim.firstHalfSec),
            [`The ${last}`]: formatSplit(swim.lastHalfSec),
        }),
        chart: {
            title: `Each ${formatNumber(swim.splitDistance)} split`,
            bars: swim.splits.map((timeSec, index) => ({
                label: `To ${formatNumber(swim.splitDistance * (index + 1))}`,
                timeSec,
            })),
        },
    };
}
