/** Sorts a set's swims into those that can be compared with each other, and weighs them. */
import type { Alike, SetFigures } from '../../models/insight';
import type { LapRange, Line, Repeat, SwumBlock } from '../../models/session';
import { isTechniqueWork } from '../../models/swim';
import { type NonEmpty, runsOf } from '../../utils/lists';
import { median, roundFloatError, sumBy } from '../../utils/maths';
import { pacePer100 } from '../metrics/totals';
import { alikeRepeats } from '../session/blocks';
import { isDescent, isSlower, LEAST_FOR_A_VERDICT, pacingOf } from './pacing';

export type Group = NonEmpty<Repeat>;

/** Speed counts for much, so that three sprints outweigh the 100s swum between them. */
const IMPORTANCE = { speedPower: 5, mixed: 0.4, withVerdict: 1.4 };

/** At one effort, pace slows by about 3% for each doubling of the distance. */
const FATIGUE_POWER = 0.045;

/** A gap this wide in a set's times parts the fast swims from the steady ones. */
const TWO_SPEEDS = 0.06;

/** Full-stroke work, measured, in no doubt and without kit. */
export function isTelling({ trusted, easy, stroke, swum }: Repeat): boolean {
    return trusted && !easy && !isTechniqueWork(stroke) && !swum.some((lap) => lap.kit);
}

export const distanceIn = (repeats: readonly Repeat[]) => sumBy(repeats, (repeat) => repeat.distance);

export function paceIn(repeats: readonly Repeat[]): number {
    const timeSec = sumBy(repeats, (repeat) => repeat.timeSec);
    return roundFloatError(pacePer100(timeSec, distanceIn(repeats)));
}

/** What their pace is worth over 100, so that the effort of 25s and of 400s can be compared. */
export const effortOf = (group: Group) => paceIn(group) * (100 / group[0].distance) ** FATIGUE_POWER;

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
    const usualEffort =
        sumBy(groups, (group) => effortOf(group) * distanceIn(group)) / sumBy(groups, distanceIn);
    return groups
        .map((group) => ({ group, importance: importanceOf(group, usualEffort) }))
        .sort((a, b) => b.importance - a.importance)
        .map(({ group }) => group);
}

/** Of a set with fast swims spread among steady ones, as in "every third fast", only the fast ones. */
function fastOnes(group: Group): Group {
    if (group.length < 5) return group;
    const times = group.map(({ timeSec }) => timeSec).sort((a, b) => a - b);
    const gap = times.findIndex(
        (timeSec, index) => index > 1 && isSlower(timeSec, times[index - 1] ?? NaN, TWO_SPEEDS),
    );
    if (gap < 0 || gap > times.length - 2) return group;
    const isFast = ({ timeSec }: Repeat) => timeSec < (times[gap] ?? 0);
    const isSpread = runsOf(group, (a, b) => isFast(a) === isFast(b)).length > 3;
    return isSpread ? (group.filter(isFast) as Group) : group;
}

/** Like swims, the most important first. */
export function groupsIn(blocks: readonly SwumBlock[]): Group[] {
    return byImportance(
        alikeRepeats(blocks)
            .filter((group): group is Group => group.every(isTelling))
            .map(fastOnes),
    );
}

function toldBy(group: Group, blocks: readonly SwumBlock[]): Alike['toldBy'] {
    const [{ distance, stroke }] = group;
    const members = new Set(group);
    const has = (test: (other: Repeat) => boolean) =>
        blocks.some(({ repeats }) => repeats.some((other) => !members.has(other) && test(other)));
    const isSlowTwin = (other: Repeat) => other.easy || (other.stroke === stroke && isTelling(other));

    if (has((other) => other.distance === distance && other.stroke === stroke && isSlowTwin(other)))
        return 'speed';
    if (
        has(
            (other) =>
                (other.distance === distance || stroke !== 'free') && other.stroke !== stroke && !other.easy,
        )
    )
        return 'stroke';
    if (has((other) => other.distance === distance && other.easy)) return 'speed';
    if (has((other) => other.distance === distance)) return 'trust';
    return has(() => true) ? 'distance' : 'nothing';
}

/**
 * Swims with no pattern may each have had another aim, so only even ones get a verdict. Mixed laps may each be
 * another mix, so they never fade.
 */
export function alikeOf(group: Group, blocks: readonly SwumBlock[], isSet = true): Alike {
    const [{ distance, stroke }] = group;
    const times = group.map((repeat) => roundFloatError(repeat.timeSec));
    const runs = runsOf(group, (a, b) => a.round === b.round && a.laps.last + 1 === b.laps.first);
    const paced = pacingOf(
        times,
        runs.map((run) => run.length),
    );
    const stands =
        (isSet && (stroke !== 'mixed' || isDescent(paced))) ||
        paced.pacing === null ||
        paced.pacing === 'held';
    const told = toldBy(group, blocks);
    return {
        distance,
        stroke,
        times,
        laps: group.map(({ laps }) => laps.first),
        toldBy: told === 'nothing' && !isSet ? 'distance' : told,
        ...(stands ? paced : { pacing: 'uneven' }),
    };
}

export const lineOfBlock = ({ repeats, part, laps, ...line }: SwumBlock): Line => line;

export function figuresOf(blocks: readonly SwumBlock[], groups: readonly Group[], isSet = true): SetFigures {
    const [group] = groups;
    const key = group ? alikeOf(group, blocks, isSet) : null;
    const isOneStroke = groups.every(([{ stroke }]) => stroke === key?.stroke);
    const isLadder = isSet && groups.length > 3 && group?.length === 1;
    const hasOnePace = groups.length > 1 && (isOneStroke || isLadder) && key?.toldBy !== 'speed';
    return {
        lines: isSet ? blocks.map(lineOfBlock) : [],
        key,
        paceSec: hasOnePace ? paceIn(groups.flat()) : null,
    };
}
