/** The work that mattered most after the key swims: other swims of the main set, or another set. */
import type { InsightOf, SetFigures } from '../../models/insight';
import type { SwumBlock } from '../../models/session';
import type { Stroke } from '../../models/swim';
import { runsOf } from '../../utils/lists';
import { maxBy, mean, sumBy } from '../../utils/maths';
import { capitalised, spokenSplit } from '../../utils/words';
import { workOf } from '../session/blocks';
import { repeatsLine } from '../session/lines';
import type { CoachFacts, Focus } from './focus';
import { alikeOf, distanceIn, effortOf, figuresOf, type Group, groupsIn, importanceOf } from './likeSwims';
import { firstOf, isDescent, lastOf } from './pacing';
import {
    acrossGroups,
    aSet,
    between,
    evidenceOfRepeats,
    fromTo,
    inTimes,
    listTimes,
    nameRepeats,
    PACED_FROM,
    plural,
    theRepeats,
    withFigures,
} from './setPhrases';
import type { Wording } from './wording';

type SecondSet = InsightOf<'second_set'>;

/** Of the key swims' importance. */
const LEAST_IMPORTANCE = 0.25;

/** Swims at this much less effort than the key ones were easy, unless their stroke is a slower one. */
const EASY = 1.08;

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
    if (group.length === 1 && distance < PACED_FROM && (effort >= keyEffort || !key?.isSet)) return 0;
    if (stroke !== 'mixed' && stroke !== 'free' && stroke !== key?.stroke)
        return importanceOf(group, Math.max(keyEffort, effort));
    return effort > keyEffort * EASY ? 0 : importanceOf(group, keyEffort);
}

interface Candidate {
    weight: number;
    /** None for swims of the main set. */
    block?: SwumBlock;
    groups: Group[];
}

/** A block is one set. Where it has no pattern, each run of like swims in it is one. */
function candidatesIn(block: SwumBlock, key: Key | undefined): Candidate[] {
    const groups = groupsIn([block]);
    if (block.shape !== 'mixed') {
        if (sumBy(groups, distanceIn) * 2 <= distanceIn(workOf([block]))) return [];
        const weighed = block.strokes.length > 1 ? groups.slice(0, 1) : groups;
        return [{ weight: sumBy(weighed, (group) => weightOf(group, key)), block, groups }];
    }
    return groups
        .filter((group) => runsOf(group, (a, b) => a.laps.last + 1 === b.laps.first).length === 1)
        .map((group) => ({ weight: weightOf(group, key), block, groups: [group] }));
}

function figuresOfCandidate({ block, groups }: Candidate, focus: Focus): SetFigures {
    const group = groups[0] as Group;
    if (!block)
        return { lines: [], key: alikeOf(group, focus.blocks, focus.lines.length > 0), paceSec: null };
    if (block.shape !== 'mixed') return figuresOf([block], groups);
    const { distance, stroke } = group[0];
    return figuresOf([{ ...block, ...repeatsLine(group.length, distance, stroke), repeats: group }], groups);
}

export function detect({ focus, blocks }: CoachFacts): SecondSet | null {
    if (focus.isLoose) return null;
    const keySwims = focus.groups[0];
    const key = keySwims && {
        stroke: keySwims[0].stroke,
        effort: effortOf(keySwims),
        isSet: keySwims.length > 1,
    };
    const candidates: Candidate[] = [];
    for (const group of focus.groups.slice(1)) {
        const isWorthTelling = focus.ladder.includes(group[0])
            ? group.length > 2 && isDescent(alikeOf(group, focus.blocks))
            : group.length > 1 || (group[0].distance >= PACED_FROM && focus.paceSec === null);
        // Half of the main set is never left unsaid.
        const isHalf = distanceIn(group) * 2 >= distanceIn(focus.work);
        if (isWorthTelling)
            candidates.push({ weight: isHalf ? distanceIn(group) : weightOf(group, key), groups: [group] });
    }
    for (const block of blocks) {
        if ((block.part === 'other' || block.part === 'main') && !focus.blocks.includes(block))
            candidates.push(...candidatesIn(block, key));
    }

    const best = maxBy(candidates, ({ weight }) => weight);
    const ofKey = key ? importanceOf(keySwims, key.effort) : distanceIn(workOf(focus.blocks));
    if (!best?.weight || best.weight < ofKey * LEAST_IMPORTANCE) return null;
    const set = figuresOfCandidate(best, focus);
    return set.key && { kind: 'second_set', set: { ...set, key: set.key } };
}

/** Only what went well is remarked on, as the aim of a lesser set is not known. */
function sentenceOf({ set }: SecondSet): string {
    const { lines, key, paceSec } = set;
    const { times, pacing, toldBy } = key;
    const descent = key.groups
        ? `down in groups, ${acrossGroups(key)}`
        : `down ${fromTo(firstOf(times), lastOf(times))}`;
    if (lines.length === 0) {
        const them = capitalised(theRepeats(key));
        if (isDescent(key)) return `${them} came ${descent}.`;
        if (pacing === 'held') return `${them} stayed ${between(times)}.`;
        return `${them} ${pacing ? `averaged ${spokenSplit(mean(times), times)}` : `took ${listTimes(times)}`}.`;
    }
    const them = toldBy === 'nothing' ? 'them' : theRepeats(key);
    const lead = `You also swam ${aSet(lines)}`;
    if (isDescent(key)) return `${lead}, taking ${them} ${descent}.`;
    if (toldBy === 'nothing' && (pacing === 'quickened' || pacing === 'fast-last'))
        return `${lead}, building ${them} ${fromTo(firstOf(times), lastOf(times))}.`;
    if (pacing === 'held' && paceSec === null) return `${lead}, holding ${them} ${between(times)}.`;
    return `${lead}${withFigures(set)}.`;
}

export function describe(insight: SecondSet): Wording {
    const { key } = insight.set;
    const verdict = isDescent(key) ? 'descended' : key.pacing === 'held' && 'held';
    const swims = plural(key.distance, key.times.length);
    return {
        tone: verdict ? 'strength' : 'note',
        chip: verdict ? `Also ${swims} ${verdict}` : `Also ${theRepeats(key)}`,
        text: `${capitalised(nameRepeats(key))} ${inTimes(key)}`,
        headlines: [],
        sentence: sentenceOf(insight),
        ...evidenceOfRepeats(key),
    };
}
