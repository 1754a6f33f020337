/** The work of a session beside its key swims, each piece weighed against them. */
import { minBy } from 'es-toolkit/array';
import { mean, sumBy } from 'es-toolkit/math';
import type { Alike } from '../../models/insight';
import type { SwumBlock } from '../../models/session';
import type { Stroke } from '../../models/swim';
import { runsOf } from '../../utils/lists';
import { workOf } from '../session/blocks';
import { repeatsLine } from '../session/lines';
import { isSure } from './chooseFocus';
import type { Focus } from './focus';
import {
    alikeOf,
    distanceIn,
    effortOf,
    type Group,
    groupsIn,
    importanceOf,
    isBetween,
    isWork,
} from './likeSwims';
import { firstOf, isDescent, pacingOf, slidesSteadily } from './pacing';
import { MOST_LISTED, PACED_FROM } from './setPhrases';

/** Swims whose best took this much less effort than the key ones were easy, unless their stroke is a slower one. */
const EASY = 1.07;

const OUTDOES = 0.97;

/** An opening swim with this share of the session is told, whatever it was for. */
const MUCH_OF_THE_SESSION = 0.4;

const SHORTEST_SET = { steady: 150, quick: 100 };

interface Key {
    stroke: Stroke;
    effort: number;
    isSet: boolean;
}

/** Easy swims weigh nothing, nor does one short swim unless it outdid a set. */
function weightOf(group: Group, key: Key | undefined): number {
    const { stroke, distance } = group[0];
    const effort = effortOf(group);
    const keyEffort = key?.effort ?? effort;
    if (group.length === 1 && distance < PACED_FROM && (effort >= keyEffort * OUTDOES || !key?.isSet))
        return 0;
    const isQuick = effort < keyEffort && (stroke !== 'free' || key?.stroke === 'free');
    if (distanceIn(group) < (isQuick ? SHORTEST_SET.quick : SHORTEST_SET.steady)) return 0;
    if (stroke !== 'mixed' && stroke !== 'free' && stroke !== key?.stroke)
        return importanceOf(group, Math.max(keyEffort, effort));
    const quickest = minBy(group, ({ timeSec }) => timeSec) ?? group[0];
    return effortOf([quickest]) > keyEffort * EASY ? 0 : importanceOf(group, keyEffort);
}

export const slips = ({ pacing, times }: Alike) =>
    pacing === 'faded' &&
    firstOf(times) < mean(times) &&
    slidesSteadily(times.length > MOST_LISTED ? times.slice(0, -1) : times);

const hasATrend = (swims: Alike) => isDescent(swims) || slips(swims);

export interface Candidate {
    weight: number;
    /** None for swims of the key swims' own set. */
    block?: SwumBlock;
    groups: Group[];
}

/** A block is one set. Where its pattern is unsure, or some of it is told already, each run of like swims in it is one. */
function candidatesIn(block: SwumBlock, key: Key | undefined, { scope, work }: Focus): Candidate[] {
    const [only, other] = block.repeats;
    if (
        distanceIn(block.repeats) < SHORTEST_SET.quick ||
        (only && !other && only.distance < PACED_FROM && weightOf([only], key) === 0)
    )
        return [];
    const groups = groupsIn([block]);
    const isPartlyTold = scope === 'thread' && block.repeats.some((swim) => work.includes(swim));
    if (isSure(block) && !isPartlyTold) {
        const isKnown = block.repeats.filter(({ trusted }) => trusted).length * 2 > block.repeats.length;
        return isKnown ? [{ weight: sumBy(groups, (group) => weightOf(group, key)), block, groups }] : [];
    }
    return groups
        .filter(
            (group) =>
                !group.some((swim) => work.includes(swim)) &&
                runsOf(group, (a, b) => a.laps.last + 1 === b.laps.first).length === 1,
        )
        .map((group) => {
            const line = repeatsLine(group.length, group[0].distance, group[0].stroke);
            return {
                weight: weightOf(group, key),
                block: { part: block.part, laps: block.laps, repeats: group, ...line },
                groups: [group],
            };
        });
}

const isLongOpener = ({ shape, repeats }: SwumBlock, { sets }: Focus) =>
    shape === 'single' &&
    distanceIn(repeats) >= PACED_FROM &&
    repeats[0]?.stroke !== 'mixed' &&
    distanceIn(repeats) >= distanceIn(workOf(sets)) * MUCH_OF_THE_SESSION;

const isClosingDescent = ({ part, shape, repeats }: SwumBlock) =>
    part === 'cool-down' && shape === 'repeats' && isDescent(pacingOf(repeats.map(({ timeSec }) => timeSec)));

export function candidatesOf(focus: Focus, key: Key | undefined): Candidate[] {
    const candidates: Candidate[] = [];
    for (const group of focus.groups.slice(1)) {
        // Swims between the work may be meant to get easier.
        if (isBetween(group, focus.blocks) && slips(alikeOf(group, focus.blocks))) continue;
        const isWorthTelling = focus.ladder.includes(group[0])
            ? (group.length > 2 && hasATrend(alikeOf(group, focus.blocks))) ||
              (group.length > 1 && effortOf(group) < (key?.effort ?? 0) * OUTDOES)
            : group.length > 1 || (group[0].distance >= PACED_FROM && focus.paceSec === null);
        // Half of the set is never left unsaid.
        const isHalf = distanceIn(group) * 2 >= distanceIn(focus.work);
        if (isWorthTelling)
            candidates.push({ weight: isHalf ? distanceIn(group) : weightOf(group, key), groups: [group] });
    }
    for (const block of focus.sets) {
        if (
            (isWork(block) || isLongOpener(block, focus) || isClosingDescent(block)) &&
            !focus.blocks.includes(block)
        )
            candidates.push(...candidatesIn(block, key, focus));
    }
    // The rest of the main set is told however easy it was.
    for (const candidate of candidates) {
        const distance = candidate.block?.part === 'main' ? sumBy(candidate.groups, distanceIn) : 0;
        if (distance >= PACED_FROM) candidate.weight = Math.max(candidate.weight, distance);
    }
    return candidates;
}
