/** Reads a swim's laps back into the lines that its coach wrote. */
import type { CheckedLap, Doubt } from '../../models/doubt';
import type { SwumBlock } from '../../models/session';
import type { Pool, Recording } from '../../models/swim';
import { checkedLaps } from '../doubts/findDoubts';
import { asPlanned } from './reading/asPlanned';
import { type Draft, draftOf } from './reading/draftBlock';
import { findPatterns } from './reading/findPatterns';
import { findTest } from './reading/findTest';
import { joinSets } from './reading/joinSets';
import { pickMainSet, withLikeLines } from './reading/mainSet';
import { withNextRounds } from './reading/nextRounds';
import { asOneSwim } from './reading/oneSwim';
import { blocksOfOutline, type Outline } from './reading/parts';
import { meanOf, type MeasuredRepeat, repeatsOf, type Setting } from './reading/repeats';
import { splitRepeats } from './reading/splitRepeats';

/** Distances give the patterns. Pace, rests and strokes then part them, and join them into sets. */
function setsOf(repeats: readonly MeasuredRepeat[], pool: Pool, sessionEase: number): Draft[][] {
    const drafts: Draft[] = [];
    findPatterns(repeats, pool).forEach((found) => {
        if (found.shape !== 'repeats') drafts.push(draftOf(found, sessionEase));
        else splitRepeats(found.repeats).forEach((pattern) => drafts.push(draftOf(pattern, sessionEase)));
    });
    return joinSets(drafts, sessionEase);
}

/** The first and last repeat that the swimmer marked as the main set. */
function markedIn(repeats: readonly MeasuredRepeat[]): [number, number] | null {
    let marked: [number, number] | null = null;
    for (let index = 0; index < repeats.length; index++)
        if (repeats[index]?.swum[0].inMainSet) (marked ??= [index, index])[1] = index;
    return marked;
}

function testOf(repeats: MeasuredRepeat[], sessionEase: number): Draft {
    for (const between of repeats.slice(1, -1)) between.easy = true;
    return draftOf({ shape: 'test', repeats }, sessionEase);
}

/** The main set is the one that the swimmer marked, or else a test, or else the weightiest. */
function outlineOf(
    repeats: readonly MeasuredRepeat[],
    { pool, plan }: Setting,
    sessionEase: number,
): Outline {
    const test = findTest(repeats, pool);
    const known = markedIn(repeats) ?? test;
    if (!known) {
        const sets = setsOf(repeats, pool, sessionEase);
        const drafts = sets.flat();
        const whole = asOneSwim(drafts);
        if (whole) return { before: [], main: [whole], after: [] };
        const main = withLikeLines(withNextRounds(pickMainSet(sets, drafts), drafts), drafts);
        const start = main[0] ? drafts.indexOf(main[0]) : drafts.length;
        return { before: drafts.slice(0, start), main, after: drafts.slice(start + main.length) };
    }

    const [first, last] = known;
    const main = repeats.slice(first, last + 1);
    const isTest = first === test?.[0] && last === test[1];
    const lines = isTest ? [testOf(main, sessionEase)] : plan && asPlanned(main, plan.mainLines);
    return {
        before: setsOf(repeats.slice(0, first), pool, sessionEase).flat(),
        main: lines ?? setsOf(main, pool, sessionEase).flat(),
        after: setsOf(repeats.slice(last + 1), pool, sessionEase).flat(),
    };
}

/** The blocks cover every lap, in order. They depend on nothing but the swim and its doubts. */
export function readBlocks(
    laps: readonly CheckedLap[],
    swim: Setting,
    doubts: readonly Doubt[],
): SwumBlock[] {
    const repeats = repeatsOf(laps, swim, doubts);
    const sessionEase = meanOf(repeats, 'ease');
    return blocksOfOutline(outlineOf(repeats, swim, sessionEase), sessionEase);
}

/** The same for a stored swim, with the doubts of its analysis. */
export function blocksOf(
    swim: Setting & Pick<Recording, 'laps' | 'totalsOnly'>,
    doubts: readonly Doubt[],
): SwumBlock[] {
    return swim.totalsOnly ? [] : readBlocks(checkedLaps(swim.laps, doubts), swim, doubts);
}
