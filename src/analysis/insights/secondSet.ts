/** The work that mattered most after the key swims: other swims of the same set, or up to two other sets. */
import type { Alike, InsightOf } from '../../models/insight';
import type { SwumBlock } from '../../models/session';
import { MEDLEY_ORDER, type Stroke } from '../../models/swim';
import { runsOf } from '../../utils/lists';
import { mean, minBy, sumBy } from '../../utils/maths';
import { capitalised, spokenSplit } from '../../utils/words';
import { workOf } from '../session/blocks';
import { repeatsLine } from '../session/lines';
import type { CoachFacts, Focus } from './focus';
import { isSure } from './heartOfSession';
import {
    alikeOf,
    distanceIn,
    effortOf,
    figuresOf,
    type Group,
    groupsIn,
    importanceOf,
    isWork,
} from './likeSwims';
import { firstOf, isDescent, isEven, lastOf, pacingOf, slidesSteadily } from './pacing';
import {
    acrossGroups,
    aSet,
    between,
    evidenceOfRepeats,
    fromTo,
    inTimes,
    listTimes,
    MOST_LISTED,
    nameRepeats,
    PACED_FROM,
    plural,
    theRepeats,
    withFigures,
} from './setPhrases';
import { blockOfThread, likeThread } from './threads';
import type { Wording } from './wording';

type SecondSet = InsightOf<'second_set'>;
type Told = SecondSet['set'];

/** Of the key swims' importance, for a second and a third set. A descent is worth telling at half the size. */
const LEAST_IMPORTANCE = { second: 0.25, third: 0.5, descentCounts: 2, heldCounts: 1.3, withNoKey: 200 };

/** Swims whose best took this much less effort than the key ones were easy, unless their stroke is a slower one. */
const EASY = 1.07;

const OUTDOES = 0.97;
const FAR_APART = 0.06;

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

interface Candidate {
    weight: number;
    /** None for swims of the key swims' own set. */
    block?: SwumBlock;
    groups: Group[];
}

/** A block is one set. Where its pattern is unsure, or some of it is told already, each run of like swims in it is one. */
function candidatesIn(block: SwumBlock, key: Key | undefined, { scope, work }: Focus): Candidate[] {
    if (distanceIn(block.repeats) < SHORTEST_SET.quick) return [];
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

function candidatesOf(focus: Focus, key: Key | undefined): Candidate[] {
    const candidates: Candidate[] = [];
    for (const group of focus.groups.slice(1)) {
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

function toldOf({ block, groups }: Candidate, focus: Focus): Told {
    const group = groups[0] as Group;
    if (!block)
        return { lines: [], key: alikeOf(group, focus.blocks, focus.lines.length > 0), paceSec: null };
    const others = focus.sets.filter(
        (set) => isWork(set) && !set.repeats.some((swim) => focus.work.includes(swim)),
    );
    const thread = group.length > 2 ? likeThread(group, others) : group;
    const { lines, key, paceSec } =
        thread.length > group.length
            ? figuresOf([blockOfThread(thread)], [thread])
            : figuresOf([block], groups);
    return { lines, key: key as Told['key'], paceSec };
}

/** A descent is worth more words than times that lie far apart for no reason. */
function interestOf(swims: Alike): number {
    if (isDescent(swims)) return LEAST_IMPORTANCE.descentCounts;
    if (swims.pacing === 'held') return LEAST_IMPORTANCE.heldCounts;
    return slips(swims) || isEven(swims.times, FAR_APART) ? 1 : 1 / 2;
}

export function detect({ focus }: CoachFacts): SecondSet | null {
    if (focus.isLoose) return null;
    const keySwims = focus.groups[0];
    const key = keySwims && {
        stroke: keySwims[0].stroke,
        effort: effortOf(keySwims),
        isSet: keySwims.length > 1,
    };
    const ofKey = key
        ? importanceOf(keySwims, key.effort)
        : LEAST_IMPORTANCE.withNoKey / LEAST_IMPORTANCE.second;
    const [second, ...lesser] = candidatesOf(focus, key)
        .filter(({ weight }) => weight * LEAST_IMPORTANCE.descentCounts >= ofKey * LEAST_IMPORTANCE.second)
        .map((candidate) => {
            const set = toldOf(candidate, focus);
            return {
                set,
                share: (candidate.weight / ofKey) * interestOf(set.key),
            };
        })
        .sort((a, b) => b.share - a.share);
    if (!second || second.share < LEAST_IMPORTANCE.second) return null;
    const third = lesser.find(({ set }) => !set.key.laps.some((lap) => second.set.key.laps.includes(lap)));
    return {
        kind: 'second_set',
        set: second.set,
        mayLead: focus.key?.pacing === 'uneven' && second.share >= 1,
        third: third && third.share >= LEAST_IMPORTANCE.third ? third.set : null,
    };
}

/** How it went, with its swims as `them`. A fade is told as a fact, since a lesser set may have been meant to ease off. */
function howItWent({ key, paceSec }: Told, them: string): string | null {
    const { times, pacing, toldBy } = key;
    const ends = fromTo(firstOf(times), lastOf(times));
    if (isDescent(key)) return `taking ${them} down ${key.groups ? `in groups, ${acrossGroups(key)}` : ends}`;
    if (pacing === 'held' && paceSec === null) return `holding ${them} ${between(times)}`;
    if (toldBy !== 'nothing') return null;
    if ((pacing === 'quickened' || pacing === 'fast-last') && lastOf(times) === Math.min(...times))
        return `building ${ends}`;
    return slips(key) ? `slipping ${ends}` : null;
}

function sentenceOf(set: Told, opening: string): string {
    const { lines, key } = set;
    const { times, pacing, toldBy } = key;
    if (lines.length > 0) {
        const how = howItWent(set, toldBy === 'nothing' ? 'them' : theRepeats(key));
        const isMedley = lines.some(({ strokes }) => strokes.join() === MEDLEY_ORDER.join());
        return `${opening} ${aSet(lines)}${isMedley && !isDescent(key) ? '' : how ? `, ${how}` : withFigures(set)}.`;
    }
    const them = capitalised(theRepeats(key));
    if (isDescent(key) || (pacing === 'quickened' && lastOf(times) === Math.min(...times)))
        return `${them} came down ${key.groups ? `in groups, ${acrossGroups(key)}` : fromTo(firstOf(times), lastOf(times))}.`;
    if (slips(key)) return `${them} slipped ${fromTo(firstOf(times), lastOf(times))}.`;
    if (pacing === 'held') return `${them} stayed ${between(times)}.`;
    return `${them} ${times.length > 2 ? `averaged ${spokenSplit(mean(times), times)}` : `took ${listTimes(times)}`}.`;
}

export function describe({ set, third, mayLead }: SecondSet): Wording {
    const { key } = set;
    const verdict = isDescent(key) ? 'descended' : key.pacing === 'held' && 'held';
    const inOrder = (third ? [set, third] : [set]).sort(
        (a, b) => a.lines.length - b.lines.length || firstOf(a.key.laps) - firstOf(b.key.laps),
    );
    return {
        tone: verdict ? 'strength' : 'note',
        chip: verdict
            ? `Also ${plural(key.distance, key.times.length)} ${verdict}`
            : `Also ${theRepeats(key)}`,
        text: `${capitalised(nameRepeats(key))} ${inTimes(key)}`,
        headlines:
            mayLead && verdict
                ? [`${capitalised(nameRepeats(key))}, ${verdict === 'held' ? 'evenly paced' : verdict}`]
                : [],
        isOfTheSet: inOrder.every(({ lines }) => lines.length === 0),
        sentence: inOrder
            .map((told, index) =>
                sentenceOf(told, inOrder[index - 1]?.lines.length ? 'Another set was' : 'You also swam'),
            )
            .join(' '),
        ...evidenceOfRepeats(key),
    };
}
