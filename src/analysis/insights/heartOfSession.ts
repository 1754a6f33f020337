/** Chooses the swimming that a briefing leads with. It is the main set, unless like laps tell a larger or surer story. */
import type { Scope } from '../../models/briefing';
import type { Repeat, SwumBlock } from '../../models/session';
import { sumBy } from '../../utils/maths';
import { mainSetOf, workOf } from '../session/blocks';
import { byImportance, distanceIn, effortOf, type Group, groupsIn, isTelling, paceIn } from './likeSwims';
import { LEAST_FOR_A_VERDICT } from './pacing';
import { blockOfThread, likeThread, longThread } from './threads';

export interface Heart {
    scope: Scope;
    blocks: readonly SwumBlock[];
    groups: Group[];
}

const MOST_LINES = 3;

/** Like swims in two lines had one aim when their paces are this close. */
const SAME_AIM = 0.035;

/** A thread takes a set's place when it is this much further, at nearly its effort. */
const OUTWEIGHS = { distance: 1.3, longDistance: 1.45, effort: 1.05 };

const isPlain = ({ steps, rounds, fast }: SwumBlock) => steps.length === 1 && rounds === 1 && !fast;

/** A line stitched from laps of other distances, or a ladder of many strokes, may not be what was on the board. */
export function isSure(block: SwumBlock): boolean {
    const { shape, strokes, repeats } = block;
    if (shape === 'mixed' || (shape === 'ladder' && strokes.length > 2)) return false;
    return isPlain(block) || repeats.filter(({ trusted }) => !trusted).length * 4 <= repeats.length;
}

function isOneSet(main: readonly SwumBlock[], groups: readonly Group[]): boolean {
    if (main.length === 1) return main.every(isSure);
    const [key] = groups;
    const like = groups.filter(
        ([{ distance, stroke }]) => distance === key?.[0].distance && stroke === key[0].stroke,
    );
    const hasOneAim =
        !key ||
        sumBy(like, ({ length }) => length) < LEAST_FOR_A_VERDICT ||
        like.every((group) => Math.abs(paceIn(group) / paceIn(key) - 1) <= SAME_AIM);
    return main.length > 1 && main.length <= MOST_LINES && main.every(isPlain) && hasOneAim;
}

function heartOf(scope: Scope, blocks: readonly SwumBlock[]): Heart {
    return { scope, blocks, groups: groupsIn(blocks) };
}

/** The key swims' own thread, or a longer one of long swims. Either must add to what the set already tells. */
function threadBeyond(key: Group, toldDistance: number, sets: readonly SwumBlock[]): Repeat[] | null {
    const like = likeThread(key, sets);
    const long = longThread(sets);
    const longEffort = sumBy(long, (swim) => effortOf([swim])) / long.length;
    const work = workOf(sets.filter(({ part }) => part === 'main' || part === 'other'));
    const isLonger =
        distanceIn(long.filter((swim) => work.includes(swim))) >=
        Math.max(toldDistance, distanceIn(like)) * OUTWEIGHS.longDistance;
    if (isLonger && longEffort <= effortOf(key) * OUTWEIGHS.effort) return long;
    return like.length >= LEAST_FOR_A_VERDICT && distanceIn(like) >= toldDistance * OUTWEIGHS.distance
        ? like
        : null;
}

export function heartOfSession(sets: readonly SwumBlock[]): Heart {
    const main = mainSetOf(sets);
    const isGiven = main.some(({ shape, repeats }) => shape === 'test' || repeats[0]?.swum[0]?.inMainSet);
    if (isGiven && main.length <= MOST_LINES) return heartOf('main', main);

    const middle =
        [main, sets.filter(({ part }) => part === 'other')].find(({ length }) => length > 0) ?? sets;
    const groups = byImportance(middle.flatMap((block) => groupsIn([block])));
    const [key] = groups;
    const isWhole = isOneSet(main, groups) || (!key && main.length === 1 && main[0]?.shape !== 'mixed');
    const core = isWhole
        ? main
        : main.filter((block) => key && isSure(block) && block.repeats.includes(key[0]));

    const told = workOf(core).filter((swim) => isTelling(swim) && swim.stroke === key?.[0].stroke);
    const toldDistance =
        isWhole && main.length === 1
            ? distanceIn(told)
            : core.length > 0 && key
              ? distanceIn(isWhole ? told : key)
              : 0;
    const thread = key && threadBeyond(key, toldDistance, sets);
    if (thread) return heartOf('thread', [blockOfThread(thread)]);
    if (isWhole) return main.length === 1 ? { scope: 'main', blocks: main, groups } : heartOf('main', main);
    return core.length > 0 ? heartOf('core', core) : heartOf('swim', middle);
}
