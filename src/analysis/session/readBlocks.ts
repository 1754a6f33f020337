/** Reads a swim's laps back into the lines that its coach wrote. */
import type { CheckedLap, Doubt } from '../../models/doubt';
import type { Part, SwumBlock } from '../../models/session';
import type { Recording } from '../../models/swim';
import { joined } from '../../utils/lists';
import { checkedLaps } from '../doubts/findDoubts';
import { asPlanned } from './reading/asPlanned';
import { type Draft, draftOf } from './reading/draftBlock';
import { findTest } from './reading/findTest';
import { mendFlaws } from './reading/flaws';
import { findSets } from './reading/mainSet';
import { countCoolDowns, countWarmUps, endsInASwimDown } from './reading/parts';
import { meanOf, type MeasuredRepeat, type Repeats, repeatsOf, type Setting } from './reading/repeats';
import { isOneSwimWithStops, mainSetIn } from './reading/unstructured';
import { writeLoosely, writeSet } from './reading/writeSet';

/** The first and last repeat that the swimmer marked as the main set. */
function markedIn(repeats: Repeats): [number, number] | null {
    let marked: [number, number] | null = null;
    for (let index = 0; index < repeats.length; index++)
        if (repeats[index]?.swum[0].inMainSet) (marked ??= [index, index])[1] = index;
    return marked;
}

function testOf(repeats: MeasuredRepeat[], sessionEase: number): Draft {
    for (const between of repeats.slice(1, -1)) between.easy = true;
    return draftOf({ shape: 'test', repeats }, sessionEase);
}

function setsBetween(repeats: Repeats, starts: readonly number[], first: number, end: number) {
    const sets: MeasuredRepeat[][] = [];
    let from = first;
    for (const start of starts)
        if (start > first && start < end) sets.push(repeats.slice(from, (from = start)));
    if (from < end) sets.push(repeats.slice(from, end));
    return sets;
}

function addSet(blocks: SwumBlock[], part: Part, drafts: readonly Draft[]): SwumBlock[] {
    for (const { line, repeats } of drafts) {
        const laps = {
            first: repeats[0]?.laps.first ?? 0,
            last: repeats[repeats.length - 1]?.laps.last ?? 0,
        };
        const { shape, rounds, steps, strokes, fast, sendOffSec, kit } = line;
        blocks.push({ shape, rounds, steps, strokes, fast, sendOffSec, kit, part, laps, repeats });
    }
    return blocks;
}

/**
 * The blocks cover every lap, in order, and depend on nothing but the swim and its doubts. The main set is the one
 * that the swimmer marked, or else a test, or else the one with the strongest claim.
 */
export function readBlocks(
    laps: readonly CheckedLap[],
    swim: Setting,
    doubts: readonly Doubt[],
): SwumBlock[] {
    if (laps.length === 0) return [];
    const repeats = repeatsOf(laps, swim, doubts);
    mendFlaws(repeats, swim.pool);
    const sessionEase = meanOf(repeats, 'ease');
    const { from, distance } = repeats[repeats.length - 1] as MeasuredRepeat;
    const total = from + distance;

    const test = findTest(repeats, swim.pool);
    const known = markedIn(repeats) ?? test;
    if (!known && isOneSwimWithStops(repeats, total))
        return addSet([], 'main', [draftOf({ shape: 'mixed', repeats }, sessionEase)]);
    const { starts, main: strongest } = findSets(repeats, sessionEase);
    const range = known ?? mainSetIn(repeats, strongest, total, sessionEase);
    if (!range) return addSet([], 'other', writeLoosely(repeats, sessionEase));

    const first = range[0];
    const last =
        !known && range[1] === repeats.length - 1 && endsInASwimDown(repeats.slice(first))
            ? range[1] - 1
            : range[1];
    const main = repeats.slice(first, last + 1);
    const lines =
        first === test?.[0] && last === test[1]
            ? [testOf(main, sessionEase)]
            : ((known && swim.plan && asPlanned(main, swim.plan.mainLines)) ??
              writeSet(main, sessionEase, true));
    const work = joined(lines.map((line) => line.work));
    const before = setsBetween(repeats, starts, 0, first);
    const after = setsBetween(repeats, starts, last + 1, repeats.length);
    const warmUp = before.splice(0, countWarmUps(before, work, total, sessionEase));
    const coolDown = after.splice(after.length - countCoolDowns(after, work, total, sessionEase));

    const blocks = addSet([], 'warm-up', writeLoosely(joined(warmUp), sessionEase));
    for (const set of before) addSet(blocks, 'other', writeSet(set, sessionEase));
    addSet(blocks, 'main', lines);
    for (const set of after) addSet(blocks, 'other', writeSet(set, sessionEase));
    return addSet(blocks, 'cool-down', writeLoosely(joined(coolDown), sessionEase));
}

/** The same for a stored swim, with the doubts of its analysis. */
export function blocksOf(
    swim: Setting & Pick<Recording, 'laps' | 'totalsOnly'>,
    doubts: readonly Doubt[],
): SwumBlock[] {
    return swim.totalsOnly ? [] : readBlocks(checkedLaps(swim.laps, doubts), swim, doubts);
}
