/** Gives the lines around a main set their parts, and writes those with no pattern as one. */
import type { Part, SwumBlock } from '../../../models/session';
import { runsOf } from '../../../utils/lists';
import { type Draft, draftOf } from './draftBlock';
import { isTailOf } from './effort';
import { meanOf } from './repeats';

/** A session's lines. With no main set, all of them come `before`. */
export interface Outline {
    before: Draft[];
    main: Draft[];
    after: Draft[];
}

/** This many short lines in a row, of one or two swims each, are written as one. A main set is spelled out further. */
const LOOSE = { leastLines: 3, leastInMainSet: 5, longest: 500 };
const WARM_UP = { longest: 1200, slower: 0.04 };
const COOL_DOWN = { longest: 800, short: 400, slower: 0.1, perRepeat: 0.012, slack: 0.05 };

function isLoose({ repeats, distance, line }: Draft): boolean {
    return repeats.length <= 2 && distance < LOOSE.longest && !line.kit && !repeats[0]?.typed;
}

/** Where the warm-up gives way to harder swimming. */
function startsWork(a: Draft, b: Draft): boolean {
    return a.repeats[0]?.early === true && !b.repeats[0]?.early && a.ease - b.ease > WARM_UP.slower;
}

function withLooseLinesJoined(drafts: Draft[], leastLines: number, isBreak?: typeof startsWork): Draft[] {
    if (drafts.length < leastLines) return drafts;
    return runsOf(drafts, (a, b) => isLoose(a) && isLoose(b) && !isBreak?.(a, b)).flatMap((run) =>
        run.length < leastLines
            ? run
            : draftOf({ shape: 'mixed', repeats: run.flatMap(({ repeats }) => repeats) }, 0),
    );
}

/** The first line, and early ones that are easier than the main set. A lone swim need only be no harder. */
function countWarmUps(before: readonly Draft[], main: Draft): number {
    let swum = 0;
    const count = before.findIndex(({ distance, ease, repeats, isTechnique }, index) => {
        swum += distance;
        const isEasier =
            isTechnique || ease - main.ease > (repeats.length > 1 ? WARM_UP.slower : -WARM_UP.slower);
        return index > 0 && !(repeats[0]?.early && swum <= WARM_UP.longest && isEasier);
    });
    return count < 0 ? before.length : count;
}

/** Short repeats are quick without being hard, so they must be slower by the clock too: than the same stroke, if any. */
function isNoHarder({ ease, work, line }: Draft, main: Draft, slower: number): boolean {
    const stroke = line.strokes[0];
    const like = main.work.filter((repeat) => repeat.stroke === stroke);
    const isSlowerByClock =
        meanOf(work, 'logPace') - meanOf(like.length > 0 ? like : main.work, 'logPace') >= slower;
    const isFreeAfterStroke = stroke === 'free' && like.length === 0 && (work[0]?.distance ?? 0) >= 50;
    const slack = stroke === 'free' || work.length <= 2 ? COOL_DOWN.slack : 0;
    return (isSlowerByClock || isFreeAfterStroke) && ease - main.ease >= slower - slack;
}

/** A short last line if it is no harder than the main set, and otherwise lines that are easy for the session too. */
function countCoolDowns(after: readonly Draft[], main: Draft, sessionEase: number): number {
    let swum = 0;
    const count = [...after].reverse().findIndex((draft, index) => {
        swum += draft.distance;
        const longest = draft.ease > sessionEase + WARM_UP.slower ? COOL_DOWN.longest : COOL_DOWN.short;
        // The more it looks like a set, the slower it must be.
        const slower =
            index > 0
                ? COOL_DOWN.slower
                : Math.min(COOL_DOWN.slower, (draft.repeats.length - 2.5) * COOL_DOWN.perRepeat);
        return (
            swum > longest ||
            draft.ease < sessionEase - WARM_UP.slower ||
            !isNoHarder(draft, main, slower) ||
            isTailOf(draft, main)
        );
    });
    return count < 0 ? after.length : count;
}

function blockOf({ line, repeats }: Draft, part: Part): SwumBlock {
    const laps = { first: repeats[0]?.laps.first ?? 0, last: repeats[repeats.length - 1]?.laps.last ?? 0 };
    return Object.assign(line, { part, laps, repeats });
}

function blocksOf(drafts: Draft[], part: Part): SwumBlock[] {
    return withLooseLinesJoined(drafts, part === 'main' ? LOOSE.leastInMainSet : LOOSE.leastLines).map(
        (draft) => blockOf(draft, part),
    );
}

export function blocksOfOutline(outline: Outline, sessionEase: number): SwumBlock[] {
    const { main, after } = outline;
    if (main.length === 0) return blocksOf(outline.before, 'other');
    const largest = main.reduce((a, b) => (b.distance > a.distance ? b : a));
    const before = withLooseLinesJoined(outline.before, LOOSE.leastLines, startsWork);
    const warmUps = countWarmUps(before, largest);
    const firstCoolDown = after.length - countCoolDowns(after, largest, sessionEase);
    return before
        .map((draft, index) => blockOf(draft, index < warmUps ? 'warm-up' : 'other'))
        .concat(
            blocksOf(main, 'main'),
            blocksOf(after.slice(0, firstCoolDown), 'other'),
            blocksOf(after.slice(firstCoolDown), 'cool-down'),
        );
}
