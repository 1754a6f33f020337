/** The work that mattered most after the key swims: other swims of the same set, or up to two other sets. */
import { mean } from 'es-toolkit/math';
import type { Alike, InsightOf } from '../../models/insight';
import { MEDLEY_ORDER } from '../../models/swim';
import { capitalised, spokenSplit } from '../../utils/words';
import type { CoachFacts, Focus } from './focus';
import { alikeOf, effortOf, figuresOf, type Group, importanceOf } from './likeSwims';
import { type Candidate, candidatesOf, slips } from './otherWork';
import { firstOf, isDescent, isEven, lastOf } from './pacing';
import {
    acrossGroups,
    aSet,
    between,
    evidenceOfRepeats,
    fromTo,
    inTimes,
    listTimes,
    nameRepeats,
    plural,
    theRepeats,
    withFigures,
} from './setPhrases';
import type { Wording } from './wording';

type SecondSet = InsightOf<'second_set'>;
type Told = SecondSet['set'];

/** Of the key swims' importance, for a second and a third set. A descent is worth telling at half the size. */
const LEAST_IMPORTANCE = { second: 0.25, third: 0.5, descentCounts: 2, heldCounts: 1.3, withNoKey: 200 };

const FAR_APART = 0.06;
const MOST_WEIGHED = 3;

function toldOf({ block, groups }: Candidate, focus: Focus): Told {
    const group = groups[0] as Group;
    if (!block)
        return { lines: [], key: alikeOf(group, focus.blocks, focus.lines.length > 0), paceSec: null };
    const { lines, key, paceSec } = figuresOf([block], groups);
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
        .sort((a, b) => b.weight - a.weight)
        .slice(0, MOST_WEIGHED)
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
