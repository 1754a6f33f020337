/** The work that mattered most after the key swims: other swims of the main set, or another set. */
import type { InsightOf } from '../../models/insight';
import type { Repeat } from '../../models/session';
import type { NonEmpty } from '../../utils/lists';
import { maxBy, mean, sumBy } from '../../utils/maths';
import { capitalised, spokenSplit } from '../../utils/words';
import { alikeOf, type CoachFacts, figuresOf, groupsIn, importanceOf, paceIn } from './focus';
import { ladderSwims } from './ladderPace';
import { firstOf, lastOf } from './pacing';
import {
    aSet,
    between,
    evidenceOfRepeats,
    inTimes,
    listTimes,
    nameRepeats,
    plural,
    theRepeats,
    withFigures,
} from './setPhrases';
import type { Wording } from './wording';

type SecondSet = InsightOf<'second_set'>;

/** Of the key swims' importance. */
const LEAST_IMPORTANCE = 0.3;

/** Swims this much slower than the key ones were easy, unless their stroke is a slower one. */
const EASY = 1.07;

export function detect({ focus, blocks }: CoachFacts): SecondSet | null {
    const [key, ...rest] = focus.groups;
    if (!key) return null;
    const keyPace = paceIn(key);
    const weigh = (group: NonEmpty<Repeat>) => {
        const [{ stroke, distance }] = group;
        const isOwnStroke = stroke !== 'mixed' && stroke !== key[0].stroke;
        if (isOwnStroke) return importanceOf(group, Math.max(keyPace, paceIn(group)));
        // Long swims are slower than sprints without being easy.
        const isEasy = paceIn(group) > keyPace * EASY && distance < key[0].distance * 4;
        return isEasy ? 0 : importanceOf(group, keyPace);
    };

    const isSet = focus.lines.length > 0;
    const paced = ladderSwims(focus);
    const withinMainSet = rest
        .filter(([first]) => !paced.includes(first))
        .map((group) => ({
            importance: weigh(group),
            figures: () => ({ lines: [], key: alikeOf(group, focus.blocks, isSet), paceSec: null }),
        }));
    const otherSets = blocks
        .filter((block) => block.part === 'other' && block.shape !== 'mixed' && !focus.blocks.includes(block))
        .map((block) => {
            const groups = groupsIn([block]);
            return { importance: sumBy(groups, weigh), figures: () => figuresOf([block], groups) };
        });

    const best = maxBy([...withinMainSet, ...otherSets], ({ importance }) => importance);
    if (!best || best.importance < importanceOf(key, keyPace) * LEAST_IMPORTANCE) return null;
    const set = best.figures();
    return set.key && { kind: 'second_set', set: { ...set, key: set.key } };
}

/** Only what went well is remarked on, as the aim of a lesser set is not known. */
function sentenceOf({ set }: SecondSet): string {
    const { lines, key, paceSec } = set;
    const { times, pacing, toldBy } = key;
    const descent = `down from ${spokenSplit(firstOf(times))} to ${spokenSplit(lastOf(times))}`;
    if (lines.length === 0) {
        const them = capitalised(theRepeats(key));
        if (pacing === 'descended') return `${them} came ${descent}.`;
        if (pacing === 'held') return `${them} stayed ${between(times)}.`;
        return `${them} ${pacing ? `averaged ${spokenSplit(mean(times))}` : `took ${listTimes(times)}`}.`;
    }
    const them = toldBy === 'nothing' ? 'them' : theRepeats(key);
    const lead = `You also swam ${aSet(lines)}`;
    if (pacing === 'descended') return `${lead}, taking ${them} ${descent}.`;
    if (pacing === 'held' && paceSec === null) return `${lead}, holding ${them} ${between(times)}.`;
    return `${lead}${withFigures(set)}.`;
}

export function describe(insight: SecondSet): Wording {
    const { key } = insight.set;
    const verdict = key.pacing === 'descended' || key.pacing === 'held' ? key.pacing : null;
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
