/** The swimming that a briefing is about, and the swims that carry it. */
import { clamp } from 'es-toolkit/math';
import type { Scope } from '../../models/briefing';
import type { Alike, LongSwim } from '../../models/insight';
import type { Line, Repeat, SwumBlock } from '../../models/session';
import type { SwimFacts } from '../measureSwim';
import { distanceIn, mainSetOf, workOf } from '../session/blocks';
import { easeOf, isTelling, judged, lineOfBlock } from './likeSwims';
import { longSwimOf } from './longSwim';
import { mayBeMiscounted } from './personalRecord';
import { strandsOf } from './rungs';
import { likeSwimsIn, type Strand } from './strands';

/** Swims are compared only within their set. */
export interface WorkSet {
    blocks: readonly SwumBlock[];
    /** Its work as like swims, and the same with like swims joined into ladders. The weightiest are first. */
    likes: readonly Strand[];
    strands: readonly Strand[];
    weight: number;
}

/** The first of its like swims are the key ones. */
export interface Focus extends Omit<WorkSet, 'weight'> {
    scope: Scope;
    /** The rest of the session's work. */
    otherSets: WorkSet[];
    /** None where there is no set to name. */
    lines: Line[];
    /** The swims whose times say something. */
    work: readonly Repeat[];
    key: Alike | null;
    /** There is no main set, and no like swims are enough of the work to stand in for one. */
    isLoose: boolean;
    /** The key swim by its splits, where it is one swim and much of the work. */
    longSwim: LongSwim | null;
}

/** What an insight's rule looks at. */
export interface CoachFacts extends SwimFacts {
    focus: Focus;
}

/** Shares of the work. With less of it trusted than this, what is left doesn't speak for the set. */
const LEAST_SHARE = { trusted: 0.4, longSwim: 0.5, inPlaceOfASet: 0.5, ofLeadForARecord: 0.4 };
export const MOST_OF_A_SET = 0.45;

const TOO_LITTLE = { metres: 300, ofUsual: 0.15 };

/** One short swim is worth no word unless it was harder than this beside its session. */
const SLIGHTLY_HARDER = 0.06;

/** A first swim with this share of the session is told, whatever it was for. */
const LONG_OPENER = { share: 0.35, least: 450, surely: 800 };

function workSetOf(blocks: readonly SwumBlock[], sessionEase: number): WorkSet {
    const likes = likeSwimsIn(blocks, sessionEase);
    const weight = likes.reduce((sum, like) => sum + like.weight, 0);
    return { blocks, likes, strands: strandsOf(likes, blocks), weight };
}

/** Outside the main set, each line stands alone. */
function otherSetsIn(session: readonly SwumBlock[], total: number, ease: number): WorkSet[] {
    const sets: WorkSet[] = [];
    session.forEach((block, index) => {
        const { distance, stroke, ease: own } = block.repeats[0] as Repeat;
        const isLongOpener =
            index === 0 &&
            distance >= clamp(total * LONG_OPENER.share, LONG_OPENER.least, LONG_OPENER.surely) &&
            stroke !== 'mixed';
        const isSlight =
            block.repeats.length === 1 && (distance < 50 || (distance < 200 && own > ease - SLIGHTLY_HARDER));
        if ((block.part === 'other' && !isSlight) || (block.part === 'warm-up' && isLongOpener))
            sets.push(workSetOf([block], ease));
    });
    return sets;
}

/** What is trusted doesn't where it is little, or where one far longer swim is in doubt. */
function speaksForTheSet(swum: readonly Repeat[]): boolean {
    const trusted = swum.filter((swim) => swim.trusted);
    const longest = Math.max(...trusted.map(({ distance }) => distance));
    const total = distanceIn(swum);
    return (
        distanceIn(trusted) >= total * LEAST_SHARE.trusted &&
        !swum.some(({ distance }) => distance > longest && distance >= total * MOST_OF_A_SET)
    );
}

/** The swims that broke a record lead, unless they are slight, or it is one swim that may be miscounted. */
function withRecordFirst(strands: readonly Strand[], { records, doubts }: SwimFacts): readonly Strand[] {
    const least = (strands[0]?.weight ?? 0) * LEAST_SHARE.ofLeadForARecord;
    const holder = strands.find(
        ({ swims, weight, rungs }) =>
            !rungs &&
            weight >= least &&
            records.some(
                ({ laps, previousSec, within }) =>
                    previousSec && !within && swims.some((swim) => swim.laps.first === laps.first),
            ),
    );
    if (!holder) return strands;
    const others = strands.filter((strand) => strand !== holder);
    return mayBeMiscounted(doubts) && holder.swims.length === 1 ? [...others, holder] : [holder, ...others];
}

export function focusOf(facts: SwimFacts): Focus {
    const { blocks: session, distance, records } = facts;
    const hasMainSet = session.some(({ part }) => part === 'main');
    const isOneSwimWithStops = hasMainSet && session.length === 1 && session[0]?.shape === 'mixed';
    const hasSets = hasMainSet && !isOneSwimWithStops;
    const ease = easeOf(session);
    const set = workSetOf(hasSets ? mainSetOf(session) : session, ease);
    const otherSets = hasSets ? otherSetsIn(session, distance, ease) : [];
    const scope = hasSets ? 'main' : hasMainSet ? 'distance' : 'swim';
    const { blocks } = set;

    const swum = workOf(blocks);
    const work = swum.filter(isTelling);
    const isKnown = work.length === swum.length || speaksForTheSet(swum);
    const strands = !isKnown ? [] : records.length > 0 ? withRecordFirst(set.strands, facts) : set.strands;
    const first = strands[0]?.rungs?.[0] ?? strands[0];
    const keyShare = (first?.distance ?? 0) / distanceIn(work);
    const isLoose = scope === 'distance' || (scope === 'swim' && keyShare < LEAST_SHARE.inPlaceOfASet);
    const isOneSwim = first?.swims.length === 1 && keyShare >= LEAST_SHARE.longSwim && !isLoose;
    return {
        scope,
        blocks,
        otherSets,
        lines: hasSets ? blocks.map(lineOfBlock) : [],
        work: isKnown ? work : [],
        likes: !first
            ? []
            : first === set.likes[0]
              ? set.likes
              : [first, ...set.likes.filter((like) => like !== first)],
        strands,
        key: first ? judged(first, blocks) : null,
        isLoose,
        longSwim: isOneSwim ? longSwimOf(first.swims[0]) : null,
    };
}

/** A lap or two from someone who swims far more is a recording that stopped, or a dip. */
export function isTooLittle({ swim, score, records, metres }: SwimFacts): boolean {
    return (
        metres < (score.usualMetres ?? 0) * TOO_LITTLE.ofUsual &&
        (swim.laps.length <= 2 || metres <= TOO_LITTLE.metres) &&
        !records.some(({ previousSec }) => previousSec)
    );
}
