/** The work that mattered most after the key swims: other swims of the main set, or another set. */
import type { InsightOf, SetFigures } from '../../models/insight';
import type { SwumBlock } from '../../models/session';
import { runsOf } from '../../utils/lists';
import { maxBy, mean, sumBy } from '../../utils/maths';
import { capitalised, spokenSplit, withArticle } from '../../utils/words';
import { workOf } from '../session/blocks';
import { repeatsLine } from '../session/lines';
import type { CoachFacts } from './focus';
import { alikeOf, distanceIn, effortOf, figuresOf, type Group, groupsIn, importanceOf } from './likeSwims';
import { ladderSwims } from './ladderPace';
import { firstOf, isDescent, lastOf } from './pacing';
import {
    acrossGroups,
    aSet,
    between,
    evidenceOfRepeats,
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

/** Easy swims weigh nothing, nor does one short swim unless it was quick. */
function weightBeside(key: Group | undefined, group: Group): number {
    const [{ stroke, distance }] = group;
    const effort = effortOf(group);
    const keyEffort = key ? effortOf(key) : effort;
    if (group.length === 1 && distance < PACED_FROM && effort >= keyEffort) return 0;
    if (stroke !== 'mixed' && stroke !== 'free' && stroke !== key?.[0].stroke)
        return importanceOf(group, Math.max(keyEffort, effort));
    return effort > keyEffort * EASY ? 0 : importanceOf(group, keyEffort);
}

interface Candidate {
    importance: number;
    figures(): SetFigures;
}

/** A block is one set. Where it has no pattern, or many strokes, each run of like swims in it is one. */
function candidatesIn(block: SwumBlock, key: Group | undefined): Candidate[] {
    const groups = groupsIn([block]);
    if (block.shape !== 'mixed') {
        const weighed = block.strokes.length > 1 ? groups.slice(0, 1) : groups;
        return [
            {
                importance: sumBy(weighed, (group) => weightBeside(key, group)),
                figures: () => figuresOf([block], groups),
            },
        ];
    }
    return groups
        .filter((group) => runsOf(group, (a, b) => a.laps.last + 1 === b.laps.first).length === 1)
        .map((group) => {
            const line = repeatsLine(group.length, group[0].distance, group[0].stroke);
            return {
                importance: weightBeside(key, group),
                figures: () => figuresOf([{ ...block, ...line, repeats: group }], [group]),
            };
        });
}

export function detect({ focus, blocks }: CoachFacts): SecondSet | null {
    const [key, ...rest] = focus.groups;
    if (focus.isLoose) return null;
    const paced = ladderSwims(focus);
    const withinMainSet = rest
        .filter((group) =>
            paced.includes(group[0])
                ? isDescent(alikeOf(group, focus.blocks))
                : group.length > 1 || group[0].distance >= PACED_FROM,
        )
        .map((group): Candidate => ({
            // Half of the main set is never left unsaid.
            importance:
                distanceIn(group) * 2 >= distanceIn(focus.work)
                    ? distanceIn(group)
                    : weightBeside(key, group),
            figures: () => ({
                lines: [],
                key: alikeOf(group, focus.blocks, focus.lines.length > 0),
                paceSec: null,
            }),
        }));
    const otherSets = blocks
        .filter((block) => (block.part === 'other' || block.part === 'main') && !focus.blocks.includes(block))
        .flatMap((block) => candidatesIn(block, key));

    const best = maxBy([...withinMainSet, ...otherSets], ({ importance }) => importance);
    const ofKey = key ? importanceOf(key, effortOf(key)) : distanceIn(workOf(focus.blocks));
    if (!best?.importance || best.importance < ofKey * LEAST_IMPORTANCE) return null;
    const set = best.figures();
    return set.key && { kind: 'second_set', set: { ...set, key: set.key } };
}

/** Only what went well is remarked on, as the aim of a lesser set is not known. */
function sentenceOf({ set }: SecondSet): string {
    const { lines, key, paceSec } = set;
    const { times, pacing, toldBy } = key;
    const descent = key.groups
        ? `down in groups, ${acrossGroups(key)}`
        : `down from ${spokenSplit(firstOf(times))} to ${spokenSplit(lastOf(times))}`;
    if (lines.length === 0) {
        const them = capitalised(theRepeats(key));
        if (isDescent(key)) return `${them} came ${descent}.`;
        if (pacing === 'held') return `${them} stayed ${between(times)}.`;
        return `${them} ${pacing ? `averaged ${spokenSplit(mean(times))}` : `took ${listTimes(times)}`}.`;
    }
    const them = toldBy === 'nothing' ? 'them' : theRepeats(key);
    const lead = `You also swam ${aSet(lines)}`;
    if (isDescent(key)) return `${lead}, taking ${them} ${descent}.`;
    if (pacing === 'quickened' || pacing === 'fast-last')
        return `${lead}, finishing ${them} with ${withArticle(spokenSplit(lastOf(times)))}.`;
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
