/** Chooses the swimming that a briefing leads with. It is the main set, unless like laps tell a larger or surer story. */
import type { Scope } from '../../models/briefing';
import type { LapRange, Repeat, SwumBlock } from '../../models/session';
import { meanBy, sumBy } from '../../utils/maths';
import { mainSetOf, workOf } from '../session/blocks';
import {
    alikeOf,
    byImportance,
    distanceIn,
    effortOf,
    type Group,
    groupsIn,
    isTelling,
    isWork,
    paceIn,
} from './likeSwims';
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

const LONG_SWIM = 300;
const LONG_RECORD = 200;

const isPlain = ({ steps, rounds, fast }: SwumBlock) => steps.length === 1 && rounds === 1 && !fast;

const hasRungs = ({ shape }: SwumBlock) => shape === 'ladder' || shape === 'pyramid';

/** A line stitched from laps of other distances, or a ladder of many strokes, may not be what was on the board. */
export function isSure(block: SwumBlock): boolean {
    const { shape, strokes } = block;
    if (shape === 'mixed' || (shape === 'ladder' && strokes.length > 2)) return false;
    if (isPlain(block)) return true;
    const work = workOf([block]);
    return (
        work.every(({ distance }) => distance === work[0]?.distance) ||
        work.filter(({ trusted }) => !trusted).length * 4 <= work.length
    );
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

const heartOfThread = (thread: readonly Repeat[]) => heartOf('thread', [blockOfThread(thread)]);

/** The key swims' own thread, or a longer one of long swims. Either must add to what the set already tells. */
function threadBeyond(
    key: Group,
    told: readonly SwumBlock[],
    isWhole: boolean,
    sets: readonly SwumBlock[],
): Repeat[] | null {
    const isLadder = told.some(hasRungs);
    const toldDistance = distanceIn(
        workOf(told).filter((swim) =>
            isWhole || isLadder ? isTelling(swim) && swim.stroke === key[0].stroke : key.includes(swim),
        ),
    );
    const like = isLadder ? [] : likeThread(key, sets);
    const long = longThread(sets);
    if (long.length > 0 && meanBy(long, (swim) => effortOf([swim])) <= effortOf(key) * OUTWEIGHS.effort) {
        const work = workOf(sets.filter(isWork));
        const distance = distanceIn(long.filter((swim) => work.includes(swim)));
        if (distance >= Math.max(toldDistance, distanceIn(like)) * OUTWEIGHS.longDistance) return long;
    }
    const isEnough = like.length >= (key[0].distance >= LONG_SWIM ? 2 : LEAST_FOR_A_VERDICT);
    return isEnough && distanceIn(like) >= toldDistance * OUTWEIGHS.distance ? like : null;
}

const isUneven = ({ blocks, groups: [key] }: Omit<Heart, 'scope'>) =>
    key && alikeOf(key, blocks).pacing === 'uneven';

function byMainSet(main: readonly SwumBlock[], sets: readonly SwumBlock[]): Heart {
    const middle =
        [main, sets.filter(({ part }) => part === 'other')].find(({ length }) => length > 0) ?? sets;
    const groups = byImportance(middle.flatMap((block) => groupsIn([block])));
    const [key] = groups;
    const isWhole = isOneSet(main, groups) || (!key && main.length === 1 && main[0]?.shape !== 'mixed');
    const core = isWhole
        ? main
        : main.filter((block) => key && isSure(block) && block.repeats.includes(key[0]));

    const farLonger = !isWhole && key && main.find(({ shape, repeats }) => shape === 'single' && distanceIn(repeats) >= distanceIn(key) * 2 && repeats[0]?.stroke !== 'mixed' && !repeats[0]?.trusted);
    if (farLonger) return heartOf('core', [farLonger]);

    const thread = key && threadBeyond(key, core, isWhole, sets);
    const byThread = thread && heartOfThread(thread);
    // More swims are no gain where they only blur a pattern.
    if (
        byThread &&
        !(
            core.length > 0 &&
            key.length >= LEAST_FOR_A_VERDICT &&
            isUneven(byThread) &&
            !isUneven({ blocks: core, groups })
        )
    )
        return byThread;
    if (isWhole) return main.length === 1 ? { scope: 'main', blocks: main, groups } : heartOf('main', main);
    if (core.length > 0) return heartOf('core', core);
    return key && key.length > 1 && main.length > 0 ? heartOfThread(key) : heartOf('swim', middle);
}

/** The set that these swims carry, or else the swims alone. */
function around(group: Group, sets: readonly SwumBlock[]): Heart {
    const block = sets.find(({ repeats }) => repeats.includes(group[0]));
    const heart = block && isSure(block) ? heartOf('core', [block]) : null;
    return heart?.groups[0]?.includes(group[0]) ? heart : heartOfThread(group);
}

/** `record` is the longest new record. It takes the lead if it is a long one, or the main set rests on one short swim. */
export function heartOfSession(
    sets: readonly SwumBlock[],
    record?: { distance: number; laps: LapRange },
): Heart {
    const main = mainSetOf(sets);
    const isGiven = main.some(({ shape, repeats }) => shape === 'test' || repeats[0]?.swum[0]?.inMainSet);
    if (isGiven && main.length <= MOST_LINES) return heartOf('main', main);

    const heart = byMainSet(main, sets);
    const [key] = heart.groups;
    const isSlight =
        key?.length === 1 &&
        key[0].distance < LONG_SWIM &&
        !(heart.scope === 'main' && heart.blocks.some(hasRungs)) &&
        heart.scope !== 'thread';
    const isRecord = ({ laps, distance }: Repeat) =>
        laps.first === record?.laps.first && distance === record.distance;
    const isOutshone =
        record &&
        record.distance >= LONG_RECORD &&
        !heart.blocks.some(({ repeats }) => repeats.some(isRecord));
    if (!isSlight && !isOutshone) return heart;

    const groups = byImportance(sets.filter(isWork).flatMap((block) => groupsIn([block])));
    const better =
        (isSlight || heart.scope !== 'main'
            ? groups.find((group) => group.some(isRecord) && (group.length > 1 || isOutshone))
            : undefined) ??
        (isSlight
            ? groups.find(
                  (group) => group.length >= LEAST_FOR_A_VERDICT && distanceIn(group) >= key[0].distance,
              )
            : undefined);
    if (better) return better[0] === key?.[0] ? heart : around(better, sets);
    const isASmallPart = distanceIn(workOf(heart.blocks)) * 4 <= distanceIn(workOf(sets));
    return isSlight && isASmallPart && !record ? heartOf('swim', sets) : heart;
}
