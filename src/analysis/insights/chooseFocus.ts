/** Chooses the swimming that a briefing leads with. It is the main set, unless like laps tell a larger or surer story. */
import { maxBy } from 'es-toolkit/array';
import { meanBy, sumBy } from 'es-toolkit/math';
import type { Scope } from '../../models/briefing';
import type { LapRange, Repeat, SwumBlock } from '../../models/session';
import { mainSetOf, workOf } from '../session/blocks';
import {
    byImportance,
    distanceIn,
    effortOf,
    type Group,
    groupsIn,
    effortOfSwim,
    isTelling,
    isWork,
    paceIn,
} from './likeSwims';
import { LEAST_FOR_A_VERDICT } from './pacing';
import { blockOfThread, leavesNoneOut, likeThread, longThread, SHORTEST_LONG_SWIM } from './threads';

export interface FocusChoice {
    scope: Scope;
    blocks: readonly SwumBlock[];
    groups: Group[];
}

const MOST_LINES = 3;

/** Like swims in two lines had one aim when their paces are this close. */
const SAME_AIM = 0.035;

/** A thread takes a set's place when it is this much further, at nearly its effort. */
const OUTWEIGHS = { distance: 1.3, longDistance: 1.45, effort: 1.05 };

const NEARLY_ALL = 0.8;
const LONG_SWIM = 300;
const MIDDLE_DISTANCE = 200;
const FAR_HARDER = 0.87;

const isPlain = ({ steps, rounds, fast }: SwumBlock) => steps.length === 1 && rounds === 1 && !fast;

const hasRungs = ({ shape }: SwumBlock) => shape === 'ladder' || shape === 'pyramid';

const isMostlyFree = (swims: readonly Repeat[]) =>
    distanceIn(swims.filter(({ stroke }) => stroke === 'free')) * 4 >= distanceIn(swims) * 3;

/** A line stitched from laps of other distances, or a ladder of many strokes, may not be what was on the board. */
export function isSure(block: SwumBlock): boolean {
    const { shape, strokes } = block;
    if (shape === 'mixed') return false;
    if (isPlain(block)) return true;
    const work = workOf([block]);
    if (shape === 'ladder' && strokes.length > 2 && !isMostlyFree(work)) return false;
    // Two rounds can't show that laps with no known rest between them were one swim.
    if (block.rounds === 2 && work.some(({ trusted, swum }) => !trusted && swum.length > 1)) return false;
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
    return (
        main.length > 1 &&
        main.length <= MOST_LINES &&
        main.every(
            (block) => isPlain(block) || (hasRungs(block) && block.strokes.length === 1 && isSure(block)),
        ) &&
        hasOneAim
    );
}

function choiceOf(scope: Scope, blocks: readonly SwumBlock[]): FocusChoice {
    return { scope, blocks, groups: groupsIn(blocks) };
}

const withNoSet = (sets: readonly SwumBlock[]) =>
    choiceOf('swim', sets.some(isWork) ? sets.filter(isWork) : sets);

const choiceOfThread = (thread: readonly Repeat[]) => choiceOf('thread', [blockOfThread(thread)]);

/** The key swims' own thread, or a longer one of long swims. Either must add to what the set already tells. */
function threadBeyond(
    key: Group,
    told: readonly SwumBlock[],
    isWhole: boolean,
    sets: readonly SwumBlock[],
): Repeat[] | null {
    const isLadder = told.some(hasRungs);
    const toldDistance = distanceIn(
        workOf(told).filter((swim) => isTelling(swim) && swim.stroke === key[0].stroke),
    );
    const like = isLadder ? [] : likeThread(key, sets);
    const long = isWhole && key[0].distance < SHORTEST_LONG_SWIM ? [] : longThread(sets);
    const keepsTheSet = !isWhole || key.every((swim) => long.includes(swim));
    if (long.length > 0 && keepsTheSet && meanBy(long, effortOfSwim) <= effortOf(key) * OUTWEIGHS.effort) {
        const work = workOf(sets.filter(isWork));
        const distance = distanceIn(long.filter((swim) => work.includes(swim)));
        if (distance >= Math.max(toldDistance, distanceIn(like)) * OUTWEIGHS.longDistance) return long;
    }
    const isEnough = like.length >= (key[0].distance >= MIDDLE_DISTANCE ? 2 : LEAST_FOR_A_VERDICT);
    const leastDistance = isWhole
        ? Math.max(distanceIn(key) * OUTWEIGHS.distance, toldDistance)
        : distanceIn(key) + 1;
    return isEnough && distanceIn(like) >= leastDistance ? like : null;
}

/** A long swim with a doubtful length still outweighs a sound one of half its size. */
function dwarfs({ shape, repeats: [swim] }: SwumBlock, key: Group): boolean {
    return (
        shape === 'single' &&
        swim?.trusted === false &&
        swim.stroke !== 'mixed' &&
        swim.distance >= distanceIn(key) * 2
    );
}

function byMainSet(main: readonly SwumBlock[], sets: readonly SwumBlock[]): FocusChoice {
    const middle =
        [main, sets.filter(({ part }) => part === 'other')].find(({ length }) => length > 0) ?? sets;
    const groups = byImportance(middle.flatMap((block) => groupsIn([block])));
    const [key] = groups;
    const isWhole = isOneSet(main, groups) || (!key && main.length === 1 && main[0]?.shape !== 'mixed');
    if (!key) return isWhole ? choiceOf('main', main) : withNoSet(sets);

    const longest = main.length > 1 && main.find((block) => dwarfs(block, key));
    if (longest) return choiceOf('core', [longest]);

    const core = isWhole ? main : main.filter((block) => isSure(block) && block.repeats.includes(key[0]));
    const set: FocusChoice =
        isWhole && main.length === 1
            ? { scope: 'main', blocks: main, groups }
            : choiceOf(isWhole ? 'main' : 'core', core);
    const swims =
        (key.length === 1 || sets.some((block) => isWork(block) && !core.includes(block))) &&
        threadBeyond(key, core, isWhole, sets);
    if (swims) return choiceOfThread(swims);
    if (core.length > 0) return set;
    return key.length > 1 && main.length > 0 && leavesNoneOut(key, sets)
        ? choiceOfThread(key)
        : withNoSet(sets);
}

/** The set that the first of the wanted like swims carry, or else those swims alone. */
function around(isWanted: (group: Group) => boolean, sets: readonly SwumBlock[]): FocusChoice | null {
    const group = byImportance(sets.filter(isWork).flatMap((block) => groupsIn([block]))).find(isWanted);
    if (!group) return null;
    const thread = likeThread(group, sets);
    if (thread.length > group.length) return choiceOfThread(thread);
    const quickestSec = Math.min(...group.map(({ timeSec }) => timeSec));
    const choice = choiceOf(
        'core',
        sets.filter((block) => block.repeats.includes(group[0]) && isSure(block)),
    );
    if (choice.groups[0]?.includes(group[0])) return choice;
    const quickest = group.filter(({ timeSec }) => timeSec <= quickestSec * (1 + SAME_AIM * 2));
    return leavesNoneOut(quickest, sets) ? choiceOfThread(quickest) : null;
}

/** Long swims of chance distances in one stroke, timed by the length, and next to nothing else. */
function isOneSwimWithStops(sets: readonly SwumBlock[]): boolean {
    if (!sets[0]?.repeats[0]?.swum[0]?.lengths.length || sets.some(hasRungs)) return false;
    const swims = sets.flatMap(({ repeats }) => repeats);
    const stroke = maxBy(swims, ({ distance }) => distance)?.stroke;
    const long = swims.filter((swim) => swim.stroke === stroke && swim.distance >= MIDDLE_DISTANCE);
    return (
        stroke !== 'mixed' &&
        new Set(long.map(({ distance }) => distance)).size > LEAST_FOR_A_VERDICT &&
        distanceIn(long) >= distanceIn(swims) * NEARLY_ALL
    );
}

/** `record` is the longest new record. Its swims lead where the main set is unsure, or rests on one short swim. */
export function chooseFocus(
    sets: readonly SwumBlock[],
    record?: { distance: number; laps: LapRange },
): FocusChoice {
    const main = mainSetOf(sets);
    const isGiven = main.some(({ shape, repeats }) => shape === 'test' || repeats[0]?.swum[0]?.inMainSet);
    if (isGiven && main.length <= MOST_LINES) return choiceOf('main', main);

    if (isOneSwimWithStops(sets)) return choiceOf('distance', sets);

    const choice = byMainSet(main, sets);
    const {
        scope,
        blocks,
        groups: [key],
    } = choice;
    const isRecord = ({ laps, distance }: Repeat) =>
        laps.first === record?.laps.first && distance === record.distance;
    if (blocks.some(({ repeats }) => repeats.some(isRecord))) return choice;

    const isLongRecord = record !== undefined && record.distance >= MIDDLE_DISTANCE;
    const isLadder = scope === 'thread' || (scope === 'main' && blocks.some(hasRungs));
    if (key?.length !== 1 || key[0].distance >= LONG_SWIM || isLadder) {
        const outshines = (group: Group) =>
            group.some(isRecord) &&
            (scope !== 'main' || (key?.length === 1 && group.length >= LEAST_FOR_A_VERDICT));
        const isFarHarder = (group: Group) =>
            key !== undefined &&
            group[0].distance >= MIDDLE_DISTANCE &&
            meanBy(group, effortOfSwim) < meanBy(key, effortOfSwim) * FAR_HARDER;
        return (
            (isLongRecord && around(outshines, sets)) ||
            (scope === 'thread' && around(isFarHarder, sets)) ||
            choice
        );
    }

    const isASmallPart =
        workOf(blocks).length < LEAST_FOR_A_VERDICT &&
        distanceIn(workOf(blocks)) * 4 <= distanceIn(workOf(sets));
    return (
        around((group) => group.some(isRecord) && (isLongRecord || group.length > 1), sets) ??
        around(
            (group) =>
                group.length >= LEAST_FOR_A_VERDICT &&
                distanceIn(group) >= key[0].distance &&
                effortOf(group) <= effortOf(key) * OUTWEIGHS.effort,
            sets,
        ) ??
        (isASmallPart ? choiceOf('swim', sets) : choice)
    );
}
