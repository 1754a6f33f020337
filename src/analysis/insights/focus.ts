/** The swimming that a briefing is about, and the like swims that carry it. */
import type { Alike, LongSwim, SetFigures } from '../../models/insight';
import type { Repeat, SwumBlock } from '../../models/session';
import type { SwimFacts } from '../measureSwim';
import { mainSetOf, workOf } from '../session/blocks';
import { coreOfSet, LEAST_SHARE_FOR_A_CORE } from './coreOfSet';
import { distanceIn, figuresOf, type Group, groupsIn, isTelling } from './likeSwims';
import { longSwimOf } from './longSwim';
import { LEAST_FOR_A_VERDICT } from './pacing';

export interface Focus extends SetFigures {
    /** The main set, or the core of a sprawling one. A swim with none is about all but its warm-up and cool-down. */
    blocks: readonly SwumBlock[];
    /** The lines are not the whole main set. */
    isCore: boolean;
    /** The swims whose times say something. */
    work: readonly Repeat[];
    /** Like swims among them. The first are the key swims. */
    groups: readonly Group[];
    /** Where the work is mostly one stroke over several distances, the swims whose paces compare. */
    ladder: readonly Repeat[];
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
const LEAST_SHARE = { trusted: 0.4, longSwim: 0.35, inPlaceOfASet: 0.5, ladder: 0.6 };

/** Below this distance a swim is quick by nature, and says little of the pace that was held. */
const SHORTEST_PACED = 75;

function ladderIn(work: readonly Repeat[], key: Alike | null): Repeat[] {
    if (!key || key.stroke === 'mixed' || key.toldBy === 'speed' || key.distance < SHORTEST_PACED) return [];
    const swims = work.filter(({ stroke, distance }) => stroke === key.stroke && distance >= SHORTEST_PACED);
    const isEnough =
        swims.length >= LEAST_FOR_A_VERDICT &&
        swims.length > key.times.length &&
        distanceIn(swims) >= distanceIn(work) * LEAST_SHARE.ladder;
    return isEnough ? swims : [];
}

export function focusOf({ blocks: all }: SwimFacts): Focus {
    const main = mainSetOf(all);
    const core = coreOfSet(main);
    const isSet = core.length > 0;
    const blocks =
        [core, main, all.filter(({ part }) => part === 'other')].find(({ length }) => length > 0) ?? all;

    const swum = workOf(blocks);
    const isKnown =
        distanceIn(swum.filter(({ trusted }) => trusted)) >= distanceIn(swum) * LEAST_SHARE.trusted;
    const work = isKnown ? swum.filter(isTelling) : [];
    const groups = isKnown ? groupsIn(blocks) : [];
    const [key = []] = groups;
    const keyShare = distanceIn(key) / distanceIn(work);
    const isThread =
        main.length > 0 && key.length >= LEAST_FOR_A_VERDICT && keyShare >= LEAST_SHARE_FOR_A_CORE;
    const isLoose = !isSet && !isThread && keyShare < LEAST_SHARE.inPlaceOfASet;
    const single = key.length === 1 && keyShare >= LEAST_SHARE.longSwim && !isLoose && key[0];
    const figures = figuresOf(blocks, groups, isSet);
    return {
        lines: figures.lines,
        key: figures.key,
        paceSec: figures.paceSec,
        ladder: ladderIn(work, figures.key),
        blocks,
        isCore: core.length < main.length,
        work,
        groups,
        isLoose,
        longSwim: single ? longSwimOf(single) : null,
    };
}
