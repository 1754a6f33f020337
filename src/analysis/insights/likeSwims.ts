/** Sorts a set's swims into those that can be compared with each other, and weighs them. */
import { meanBy } from 'es-toolkit/math';
import type { Alike, SetFigures } from '../../models/insight';
import type { LapRange, Line, Repeat, SwumBlock } from '../../models/session';
import { isTechniqueWork, type Lap, type Stroke } from '../../models/swim';
import { type NonEmpty, runsOf } from '../../utils/lists';
import { median, roundFloatError } from '../../utils/maths';
import { pacePer100 } from '../metrics/totals';
import { alikeRepeats, workOf } from '../session/blocks';
import { fastOnes } from './fastOnes';
import { areAllOne, isDescent, isEven, LEAST_FOR_A_VERDICT, pacingOf, slidesSteadily } from './pacing';

export type Group = NonEmpty<Repeat>;

/** Speed counts for much, so that three sprints outweigh the 100s swum between them. */
const IMPORTANCE = { speedPower: 5, mixed: 0.4, withVerdict: 1.4 };

/** At one effort, pace slows by about 5% for each doubling of the distance up to 100, and 3% after. */
const FATIGUE_POWER = { short: 0.07, long: 0.045 };

/** How much slower each stroke is at one effort, for a swimmer who is good at it. */
const OF_FREESTYLE: Partial<Record<Stroke, number>> = { fly: 1.03, im: 1.07, back: 1.12, breast: 1.13 };

/** A swim that is left out was a like one if its time is this near theirs. */
const NEARLY_ALIKE = 0.06;

const LEVEL = 0.018;

export const isWork = ({ part }: SwumBlock) => part === 'main' || part === 'other';

const hasKit = ({ kit }: Lap) => kit !== undefined;

/** Full-stroke work, measured, in no doubt and without kit. */
export function isTelling({ trusted, easy, stroke, swum }: Repeat): boolean {
    return trusted && !easy && !isTechniqueWork(stroke) && !swum.some(hasKit);
}

export function distanceIn(repeats: readonly Repeat[]): number {
    let distance = 0;
    for (const repeat of repeats) distance += repeat.distance;
    return distance;
}

export function paceIn(repeats: readonly Repeat[]): number {
    let timeSec = 0;
    for (const repeat of repeats) timeSec += repeat.timeSec;
    return roundFloatError(pacePer100(timeSec, distanceIn(repeats)));
}

const asAFreestyle100 = (paceSec: number, { distance, stroke }: Repeat) =>
    (paceSec * (100 / distance) ** (distance < 100 ? FATIGUE_POWER.short : FATIGUE_POWER.long)) /
    (OF_FREESTYLE[stroke] ?? 1);

/** What their pace is worth in a 100 free, so that 25s and 400s in any stroke compare. The lower, the harder. */
export const effortOf = (group: Group) => asAFreestyle100(paceIn(group), group[0]);

export const effortOfSwim = (swim: Repeat) => asAFreestyle100(pacePer100(swim.timeSec, swim.distance), swim);

export function lapsSpanning(parts: readonly { laps: LapRange }[]): LapRange {
    return { first: parts[0]?.laps.first ?? 0, last: parts.at(-1)?.laps.last ?? 0 };
}

/** The known rests after some repeats of these blocks, but for the one that follows the blocks. */
export function restsAfter(repeats: readonly Repeat[], blocks: readonly SwumBlock[]): number[] {
    const { last } = lapsSpanning(blocks);
    return repeats
        .filter(({ restSec, laps }) => restSec && laps.last < last)
        .map(({ restSec }) => restSec ?? 0);
}

export function usualRestAfter(repeats: readonly Repeat[], blocks: readonly SwumBlock[]): number | null {
    const rests = restsAfter(repeats, blocks);
    return rests.length > 0 ? median(rests) : null;
}

/** How much some like swims matter beside others, given an effort to hold them all against. */
export function importanceOf(group: Group, usualEffort: number): number {
    return (
        distanceIn(group) *
        (usualEffort / effortOf(group)) ** (group.length > 1 ? IMPORTANCE.speedPower : 1) *
        (group[0].stroke === 'mixed' ? IMPORTANCE.mixed : 1) *
        (group.length >= LEAST_FOR_A_VERDICT ? IMPORTANCE.withVerdict : 1)
    );
}

export function byImportance(groups: Group[]): Group[] {
    if (groups.length < 2) return groups;
    const usualEffort = meanBy(groups, effortOf);
    return groups
        .map((group) => ({ group, importance: importanceOf(group, usualEffort) }))
        .sort((a, b) => b.importance - a.importance)
        .map(({ group }) => group);
}

export const isAsRecorded = ({ stroke, swum }: Repeat) => swum[0]?.stroke === stroke;

/** Among several strokes, a lap that the watch called something else may well be. */
function sureOnes(group: Group): Group {
    const [first, ...others] = group.filter(isAsRecorded);
    return first ? [first, ...others] : group;
}

const hasSwimsBetween = ({ steps }: Line) => steps.some(({ between }) => between);

export const isBetween = ([{ distance }]: Group, blocks: readonly SwumBlock[]) =>
    blocks.some(hasSwimsBetween) &&
    blocks.every(({ steps }) => steps.every((step) => step.distance !== distance || step.between));

/** Like swims, the most important first, and those that only come between the others last. */
export function groupsIn(blocks: readonly SwumBlock[]): Group[] {
    const groups = alikeRepeats(blocks).filter((group): group is Group => group.every(isTelling));
    if (groups.length < 2) return groups.map(fastOnes);
    const hasSeveralStrokes = groups.some(([{ stroke }]) => stroke !== groups[0]?.[0].stroke);
    const ranked = byImportance((hasSeveralStrokes ? groups.map(sureOnes) : groups).map(fastOnes));
    return ranked.sort((a, b) => Number(isBetween(a, blocks)) - Number(isBetween(b, blocks)));
}

function toldBy(group: Group, blocks: readonly SwumBlock[]): Alike['toldBy'] {
    const [{ distance, stroke }] = group;
    if (blocks.length === 1 && blocks[0]?.repeats.length === group.length) return 'nothing';
    const members = new Set(group);
    const others = blocks.flatMap(({ repeats }) => repeats.filter((other) => !members.has(other)));
    const asFar = others.filter((other) => other.distance === distance);

    const slower = asFar.filter(
        (other) => other.stroke === stroke && (other.easy || (isTelling(other) && isAsRecorded(other))),
    );
    if (slower.length > 0)
        return asFar.length === 1 && group.length > LEAST_FOR_A_VERDICT ? 'one-easy' : 'speed';
    if (
        (stroke === 'free' ? asFar : others).some(
            (other) => (other.stroke !== stroke || !isAsRecorded(other)) && !other.easy,
        )
    )
        return 'stroke';
    if (asFar.some(({ easy }) => easy)) return 'speed';
    return asFar.length > 0 ? 'trust' : others.length > 0 ? 'distance' : 'nothing';
}

/** A verdict must also hold with any like swim put back that a miscount or a doubt took out. */
function standsWithAll(group: Group, blocks: readonly SwumBlock[], pacing: Alike['pacing']): boolean {
    const [{ distance, stroke }] = group;
    const meanSec = meanBy(group, ({ timeSec }) => timeSec);
    const isLeftOut = (swim: Repeat) =>
        !swim.trusted &&
        swim.distance === distance &&
        swim.stroke === stroke &&
        Math.abs(swim.timeSec / meanSec - 1) <= NEARLY_ALIKE;
    if (!blocks.some(({ repeats }) => repeats.some(isLeftOut))) return true;
    const all = workOf(blocks).filter((swim) => isLeftOut(swim) || group.includes(swim));
    return pacingOf(all.map(({ timeSec }) => timeSec)).pacing === pacing;
}

/**
 * Swims with no pattern may each have had another aim, so only even ones get a verdict. Mixed laps may each be
 * another mix, as may a small part of a set of many strokes, so they get one
 * only for a pattern too plain for that.
 */
export function alikeOf(group: Group, blocks: readonly SwumBlock[], isSet = true): Alike {
    const [{ distance, stroke }] = group;
    const times = group.map((repeat) => roundFloatError(repeat.timeSec));
    const runs = runsOf(group, (a, b) => a.round === b.round && a.laps.last + 1 === b.laps.first);
    // One time typed for a whole row says nothing of the pacing.
    const paced =
        areAllOne(times) && group[0].swum[0]?.lengths.length === 0
            ? { pacing: null }
            : pacingOf(
                  times,
                  runs.map((run) => run.length),
              );
    const isPlainToSee =
        isDescent(paced) ||
        (paced.pacing === 'quickened' && stroke === 'mixed' && times.at(-1) === Math.min(...times)) ||
        (stroke === 'mixed' && slidesSteadily(times.slice(times.length > LEAST_FOR_A_VERDICT ? 1 : 0)));
    const isAmongStrokes =
        blocks.some(({ strokes }) => strokes.length > 2) &&
        distanceIn(group) * 3 < distanceIn(workOf(blocks));
    const isSure = stroke !== 'mixed' && !isAmongStrokes;
    const stands =
        paced.pacing === null ||
        paced.pacing === 'held' ||
        (isSet && (isSure || isPlainToSee) && standsWithAll(group, blocks, paced.pacing));
    const told = toldBy(group, blocks);
    return {
        distance,
        stroke,
        times,
        laps: group.map(({ laps }) => laps.first),
        toldBy: told === 'nothing' && !isSet ? 'distance' : told,
        ...(stands ? paced : { pacing: isEven(times, LEVEL) ? 'held' : 'uneven' }),
    };
}

export const lineOfBlock = ({ repeats, part, laps, ...line }: SwumBlock): Line => line;

export function figuresOf(blocks: readonly SwumBlock[], groups: readonly Group[], isSet = true): SetFigures {
    const [group] = groups;
    const key = group ? alikeOf(group, blocks, isSet) : null;
    const isOneStroke = groups.every(([{ stroke }]) => stroke === key?.stroke);
    const isLadder = isSet && groups.length > 3 && group?.length === 1 && !blocks.some(hasSwimsBetween);
    const hasOnePace = groups.length > 1 && (isOneStroke || isLadder) && key?.toldBy !== 'speed';
    return {
        lines: isSet ? blocks.map(lineOfBlock) : [],
        key,
        paceSec: hasOnePace ? paceIn(groups.flat()) : null,
    };
}
