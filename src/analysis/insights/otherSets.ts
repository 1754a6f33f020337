/** The sets that mattered most after the main one, and any that held the day's hardest swimming. */
import type { Insight, InsightOf } from '../../models/insight';
import { capitalised, withArticle } from '../../utils/words';
import { distanceIn, workOf } from '../session/blocks';
import type { CoachFacts, WorkSet } from './focus';
import { lapsOfLadder } from './ladders';
import { lineOfBlock, wasRejoined } from './likeSwims';
import { isDescent, paced } from './pacing';
import { isToldAsABest } from './seasonBest';
import { aSet, evidenceOfRepeats, nameRepeats } from './setPhrases';
import { factsOf, type Strand } from './strands';
import { howItWent, theStrand } from './strandWords';
import type { Wording } from './wording';

type OtherSets = InsightOf<'other_sets'>;
type Told = OtherSets['sets'][number];

const MOST_TOLD = 3;

/** Against the main set's leading strand. */
const SHARE = { least: 0.2, sharpest: 1, ofSession: 0.2, ofSessionAsRepeats: 0.16 };
const EFFORT = { sharp: 0.075, work: 0.03, easy: 0.08 };

/** One short swim is told only if it was the hardest. */
const LONE_SWIM = { shortest: 200 };

const LONGEST_NAME = 40;

/** One short swim looks hard in a slow stroke if it is only mislabelled. */
const isBelievable = ({ swims, distance }: Strand) =>
    distance >= 100 ||
    (distance >= 50 && (swims.length > 1 || swims[0].stroke === 'free' || swims[0].stroke === 'fly'));

function weighed({ blocks, strands, weight }: WorkSet, lead: Strand | undefined, total: number) {
    let strand = strands[0];
    if (!strand) return null;
    const leadEase = lead?.ease ?? strand.ease;
    const sharpest = strands.find(
        (each) =>
            each.hard >= EFFORT.sharp &&
            (each.ease - leadEase <= EFFORT.work || each.distance >= LONE_SWIM.shortest) &&
            isBelievable(each),
    );
    if (sharpest && sharpest.weight * 2 > strand.weight) strand = sharpest;
    const easier = strand.ease - leadEase;
    if (strand.swims.length === 1 && strand.swims[0].stroke === 'mixed' && strand.distance % 100 > 0)
        return null;
    let share = weight / (lead ?? strand).weight;
    const isSharp = strand === sharpest;
    if (isSharp) share += SHARE.sharpest * (strand.swims[0].distance < 50 ? SHARE.least : 1);
    else if (
        distanceIn(strands) >=
            total * (strand.swims.length > 3 ? SHARE.ofSessionAsRepeats : SHARE.ofSession) &&
        strand.distance >= LONE_SWIM.shortest
    )
        share += SHARE.least;
    else if (
        easier > EFFORT.easy ||
        (strand.swims.length < 3 && (strand.distance < LONE_SWIM.shortest || easier > EFFORT.work))
    )
        return null;
    return share < SHARE.least ? null : { blocks, strand, share, isSharp, wasWork: easier <= EFFORT.work };
}

export function detect({ focus, distance }: CoachFacts, found: readonly Insight[]): OtherSets | null {
    if (focus.lines.length === 0) return null;
    const candidates = focus.otherSets
        .map((set) => weighed(set, focus.strands[0], distance))
        .filter((set) => set !== null)
        .filter(({ strand }) => !isToldAsABest(strand, found) && !strand.swims.some(wasRejoined));
    if (candidates.length === 0) return null;

    const told = candidates.sort((a, b) => b.share - a.share).slice(0, MOST_TOLD);
    const sets = told.map(({ blocks: own, strand, isSharp, wasWork }) => ({
        lines: workOf(own).every(({ trusted }) => trusted) ? own.map(lineOfBlock) : [],
        strand: factsOf(strand),
        isEarlier: strand.swims[0].laps.first < (focus.blocks[0]?.laps.first ?? 0),
        isSharp,
        wasWork,
    }));
    return { kind: 'other_sets', sets };
}

function nameOf({ strand }: Told): string {
    if ('swims' in strand) return theStrand({ ...strand, toldBy: 'stroke' });
    const name = nameRepeats({
        ...strand,
        toldBy: strand.toldBy === 'nothing' ? 'nothing' : strand.toldBy === 'speed' ? 'speed' : 'stroke',
    });
    return strand.times.length === 1 ? withArticle(name) : name;
}

function clauseOf(told: Told): string {
    const { lines, strand, wasWork } = told;
    const how = howItWent(strand, wasWork);
    const set = aSet(lines);
    const isNamed = set.length <= LONGEST_NAME && lines.length === 1 && lines[0]?.shape !== 'mixed';
    if (isNamed && strand.toldBy === 'nothing') return `, ${set} ${how}`;
    return isNamed && 'times' in strand && strand.times.length > 1
        ? ` came ${set}, where ${theStrand(strand)} ${how}`
        : `, ${nameOf(told)} ${how}`;
}

const lapOf = ({ strand }: Told) => ('swims' in strand ? strand.swims[0]?.lap : strand.laps[0]) ?? 0;

function inOrder(sets: readonly Told[]): string {
    return [...sets]
        .sort((a, b) => lapOf(a) - lapOf(b))
        .map((told, index, all) => {
            const when =
                told.isEarlier === all[index - 1]?.isEarlier
                    ? told.isEarlier === all[index - 2]?.isEarlier
                        ? 'Then'
                        : 'After that'
                    : told.isEarlier
                      ? 'Earlier'
                      : index > 0
                        ? 'After the main set'
                        : 'Later';
            return `${when}${clauseOf(told)}.`;
        })
        .join(' ');
}

export function describe({ sets }: OtherSets): Wording {
    const first = sets[0] as Told;
    const { strand } = first;
    const swims = 'swims' in strand ? null : paced(strand);
    const verdict = first.isSharp
        ? 'fast'
        : swims && (isDescent(swims) ? 'descended' : swims.pacing === 'held' && 'held');
    return {
        tone: verdict ? 'strength' : 'note',
        chip: `Also ${swims ? nameOf(first) : 'a ladder'}${verdict ? `, ${verdict}` : ''}`,
        text: capitalised(`${nameOf(first)} ${howItWent(strand, first.wasWork)}`),
        headlines: [],
        sentence: inOrder(sets),
        shorterSentences: sets.slice(1).map((_, index) => inOrder(sets.slice(0, -1 - index))),
        ...(swims
            ? evidenceOfRepeats(swims)
            : { figures: [], laps: 'swims' in strand ? lapsOfLadder(strand) : null }),
    };
}
