/** The swimming that a briefing is about, and the like swims that carry it. */
import type { Alike, LongSwim, SetFigures } from '../../models/insight';
import type { LapRange, Line, Repeat, SwumBlock } from '../../models/session';
import { isTechniqueWork } from '../../models/swim';
import { type NonEmpty, runsOf } from '../../utils/lists';
import { maxBy, median, roundFloatError, sumBy } from '../../utils/maths';
import type { SwimFacts } from '../measureSwim';
import { pacePer100 } from '../metrics/totals';
import { alikeRepeats, mainSetOf, workOf } from '../session/blocks';
import { longSwimOf } from './longSwim';
import { LEAST_FOR_A_VERDICT, pacingOf } from './pacing';

export interface Focus extends SetFigures {
    /** The main set. A swim with none is about all but its warm-up and cool-down. */
    blocks: readonly SwumBlock[];
    /** The swims whose times say something. */
    work: readonly Repeat[];
    /** The same by distance and stroke. The first is the key. */
    groups: readonly NonEmpty<Repeat>[];
    /** One swim that is much of the work, by its splits. */
    longSwim: LongSwim | null;
}

/** What an insight's rule looks at. */
export interface CoachFacts extends SwimFacts {
    focus: Focus;
}

/** Speed counts for much, so that three sprints outweigh the 100s swum between them. */
const IMPORTANCE = { speedPower: 4, mixed: 0.5, withVerdict: 1.4 };

const LONG_SWIM_SHARE = 0.35;

/** With less of the work trusted than this, what is left doesn't speak for the set. */
const LEAST_SHARE_TRUSTED = 0.3;

/** Full-stroke work, measured, in no doubt and without kit. */
export function isTelling({ trusted, easy, stroke, swum }: Repeat): boolean {
    return trusted && !easy && !isTechniqueWork(stroke) && !swum.some((lap) => lap.kit);
}

export const distanceIn = (repeats: readonly Repeat[]) => sumBy(repeats, (repeat) => repeat.distance);

export function paceIn(repeats: readonly Repeat[]): number {
    const timeSec = sumBy(repeats, (repeat) => repeat.timeSec);
    return roundFloatError(pacePer100(timeSec, distanceIn(repeats)));
}

export function lapsSpanning(parts: readonly { laps: LapRange }[]): LapRange {
    return { first: parts[0]?.laps.first ?? 0, last: parts.at(-1)?.laps.last ?? 0 };
}

/** The known rests after some repeats of these blocks, but for the one that follows the blocks. */
export function restsAfter(repeats: readonly Repeat[], blocks: readonly SwumBlock[]): number[] {
    const { last } = lapsSpanning(blocks);
    return repeats.flatMap(({ restSec, laps }) => (restSec && laps.last < last ? restSec : []));
}

export function usualRestAfter(repeats: readonly Repeat[], blocks: readonly SwumBlock[]): number | null {
    const rests = restsAfter(repeats, blocks);
    return rests.length > 0 ? median(rests) : null;
}

/** How much some like swims matter beside others, given a pace to hold them all against. */
export function importanceOf(group: NonEmpty<Repeat>, usualPace: number): number {
    return (
        distanceIn(group) *
        (usualPace / paceIn(group)) ** IMPORTANCE.speedPower *
        (group[0].stroke === 'mixed' ? IMPORTANCE.mixed : 1) *
        (group.length >= LEAST_FOR_A_VERDICT ? IMPORTANCE.withVerdict : 1)
    );
}

/** Like swims, the most important first. */
export function groupsIn(blocks: readonly SwumBlock[]): NonEmpty<Repeat>[] {
    return alikeRepeats(blocks)
        .filter((group): group is NonEmpty<Repeat> => group.every(isTelling))
        .map((group) => ({ group, importance: importanceOf(group, 1) }))
        .sort((a, b) => b.importance - a.importance)
        .map(({ group }) => group);
}

function toldBy([{ distance, stroke }]: NonEmpty<Repeat>, blocks: readonly SwumBlock[]): Alike['toldBy'] {
    const has = (test: (repeat: Repeat) => boolean) => blocks.some(({ repeats }) => repeats.some(test));
    if (has((other) => other.distance === distance && other.stroke !== stroke && !other.easy))
        return 'stroke';
    if (has((other) => other.distance === distance && other.easy)) return 'speed';
    return has((other) => other.distance !== distance || !isTelling(other)) ? 'distance' : 'nothing';
}

/**
 * Times that differ are a verdict only in a set, and in one stroke: mixed laps may each be another mix, and
 * swims with no pattern may each have had another aim.
 */
export function alikeOf(group: NonEmpty<Repeat>, blocks: readonly SwumBlock[], isSet = true): Alike {
    const [{ distance, stroke }] = group;
    const times = group.map((repeat) => roundFloatError(repeat.timeSec));
    const runs = runsOf(group, (a, b) => a.round === b.round && a.laps.last + 1 === b.laps.first);
    const paced = pacingOf(
        times,
        runs.map((run) => run.length),
    );
    const stands = (isSet && stroke !== 'mixed') || paced.pacing === null || paced.pacing === 'held';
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

export function figuresOf(blocks: readonly SwumBlock[], groups: Focus['groups'], isSet = true): SetFigures {
    const [key] = groups;
    const isOneStroke = groups.length > 1 && groups.every(([{ stroke }]) => stroke === key?.[0].stroke);
    return {
        lines: isSet ? blocks.map(lineOfBlock) : [],
        key: key ? alikeOf(key, blocks, isSet) : null,
        paceSec: isOneStroke ? paceIn(groups.flat()) : null,
    };
}

export function focusOf({ blocks: all }: SwimFacts): Focus {
    const main = mainSetOf(all);
    const middle = main.length > 0 ? main : all.filter(({ part }) => part === 'other');
    const blocks = middle.length > 0 ? middle : all;
    const swum = workOf(blocks);
    const isKnown =
        distanceIn(swum.filter(({ trusted }) => trusted)) >= distanceIn(swum) * LEAST_SHARE_TRUSTED;
    const work = isKnown ? swum.filter(isTelling) : [];
    const groups = isKnown ? groupsIn(blocks) : [];
    const [longest, twin] = maxBy(groups, ([{ distance }]) => distance) ?? [];
    const isMuchOfIt = longest && !twin && longest.distance >= distanceIn(work) * LONG_SWIM_SHARE;
    return {
        ...figuresOf(blocks, groups, main.length > 0),
        blocks,
        work,
        groups,
        longSwim: isMuchOfIt ? longSwimOf(longest) : null,
    };
}
