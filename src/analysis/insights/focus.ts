/** The swimming that a briefing is about, and the like swims that carry it. */
import { maxBy } from 'es-toolkit/array';
import type { Alike, LongSwim, SetFigures } from '../../models/insight';
import type { Repeat, SwumBlock } from '../../models/session';
import type { SwimFacts } from '../measureSwim';
import { metresOf } from '../metrics/totals';
import { workOf } from '../session/blocks';
import { type FocusChoice, chooseFocus } from './chooseFocus';
import { distanceIn, figuresOf, isTelling } from './likeSwims';
import { longSwimOf } from './longSwim';
import { LEAST_FOR_A_VERDICT } from './pacing';
import { workSetsOf } from './workSets';

/** Its first group are the key swims. */
export interface Focus extends SetFigures, FocusChoice {
    /** The whole session. */
    sets: readonly SwumBlock[];
    /** The swims whose times say something. */
    work: readonly Repeat[];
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

const TOO_LITTLE = { metres: 300, ofUsual: 0.15 };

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

export function focusOf(facts: SwimFacts): Focus {
    const sets = workSetsOf(facts.blocks);
    const beaten = facts.records.filter(({ previousSec }) => previousSec);
    const choice = chooseFocus(
        sets,
        maxBy(beaten, ({ distance }) => distance),
    );
    const { scope, blocks } = choice;

    const swum = workOf(blocks);
    const isKnown =
        distanceIn(swum.filter(({ trusted }) => trusted)) >= distanceIn(swum) * LEAST_SHARE.trusted;
    const work = isKnown ? swum.filter(isTelling) : [];
    const groups = isKnown ? choice.groups : [];
    const keySwims = groups[0] ?? [];
    const keyShare = distanceIn(keySwims) / distanceIn(work);
    const isLoose = scope === 'distance' || (scope === 'swim' && keyShare < LEAST_SHARE.inPlaceOfASet);
    const single = keySwims.length === 1 && keyShare >= LEAST_SHARE.longSwim && !isLoose && keySwims[0];
    const { lines, key, paceSec } = figuresOf(blocks, groups, scope !== 'swim' && !isLoose);
    const longSwim = single ? longSwimOf(single) : null;
    return {
        sets,
        scope,
        blocks,
        groups,
        lines,
        key,
        paceSec,
        work,
        ladder: ladderIn(work, key),
        isLoose,
        longSwim,
    };
}

/** A lap or two from someone who swims far more is a recording that stopped, or a dip. */
export function isTooLittle({ swim, score, records }: SwimFacts): boolean {
    return (
        (swim.laps.length <= 2 || metresOf(swim) <= TOO_LITTLE.metres) &&
        !records.some(({ previousSec }) => previousSec) &&
        metresOf(swim) < (score.usualMetres ?? 0) * TOO_LITTLE.ofUsual
    );
}
