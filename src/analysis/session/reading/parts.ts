/** Gives the lines around a main set their parts, and writes those with no pattern as one. */
import type { Part, SwumBlock } from '../../../models/session';
import { runsOf } from '../../../utils/lists';
import { type Draft, draftOf } from './draftBlock';
import { meanOf } from './repeats';

/** A session's lines. With no main set, all of them come `before`. */
export interface Outline {
    before: Draft[];
    main: Draft[];
    after: Draft[];
}

/** This many short lines in a row, of one or two swims each, are written as one. A main set is spelled out further. */
const LOOSE = { leastLines: 3, leastInMainSet: 5, longest: 500 };
const LONGEST_WARM_UP = 1200;
const COOL_DOWN = { longest: 800, last: -0.005, earlier: 0.1, slack: 0.05 };

function withLooseLinesJoined(drafts: Draft[], leastLines: number): Draft[] {
    if (drafts.length < leastLines) return drafts;
    const isLoose = ({ repeats, distance, line }: Draft) =>
        repeats.length <= 2 && distance < LOOSE.longest && !line.kit && !repeats[0]?.typed;
    return runsOf(drafts, (a, b) => isLoose(a) && isLoose(b)).flatMap((run) =>
        run.length < leastLines
            ? run
            : draftOf({ shape: 'mixed', repeats: run.flatMap(({ repeats }) => repeats) }, 0),
    );
}

/** The first line, and those that start early and are easier than the main set. */
function countWarmUps(before: readonly Draft[], main: Draft): number {
    let swum = 0;
    const count = before.findIndex(({ distance, ease, repeats }, index) => {
        swum += distance;
        return index > 0 && !(repeats[0]?.early && swum <= LONGEST_WARM_UP && ease > main.ease);
    });
    return count < 0 ? before.length : count;
}

/** Short repeats are quick without being hard, so they must be slower by the clock too. */
function isNoHarder({ ease, work, line }: Draft, main: Draft, slower: number): boolean {
    const isSlowerByClock = meanOf(work, 'logPace') - meanOf(main.work, 'logPace') >= slower;
    const isFreeAfterStroke =
        line.strokes[0] === 'free' && main.line.strokes.some((stroke) => stroke !== 'free');
    return (
        (isSlowerByClock || (isFreeAfterStroke && (work[0]?.distance ?? 0) >= 50)) &&
        ease - main.ease >= slower - COOL_DOWN.slack
    );
}

/** The last line if it is no harder than the main set, and before it those that are clearly easier. */
function countCoolDowns(after: readonly Draft[], main: Draft): number {
    let swum = 0;
    const count = [...after].reverse().findIndex((draft, index) => {
        swum += draft.distance;
        return (
            swum > COOL_DOWN.longest ||
            !isNoHarder(draft, main, index === 0 ? COOL_DOWN.last : COOL_DOWN.earlier)
        );
    });
    return count < 0 ? after.length : count;
}

function blockOf({ line, repeats }: Draft, part: Part): SwumBlock {
    const laps = { first: repeats[0]?.laps.first ?? 0, last: repeats[repeats.length - 1]?.laps.last ?? 0 };
    return Object.assign(line, { part, laps, repeats });
}

export function blocksOfOutline(outline: Outline): SwumBlock[] {
    const before = withLooseLinesJoined(outline.before, LOOSE.leastLines);
    if (outline.main.length === 0) return before.map((draft) => blockOf(draft, 'other'));
    const main = withLooseLinesJoined(outline.main, LOOSE.leastInMainSet);
    const after = withLooseLinesJoined(outline.after, LOOSE.leastLines);

    const drafts = before.concat(main, after);
    const largest = main.reduce((a, b) => (b.distance > a.distance ? b : a));
    const warmUps = countWarmUps(before, largest);
    const firstCoolDown = drafts.length - countCoolDowns(after, largest);
    return drafts.map((draft, index) => {
        if (index < before.length) return blockOf(draft, index < warmUps ? 'warm-up' : 'other');
        if (index < before.length + main.length) return blockOf(draft, 'main');
        return blockOf(draft, index < firstCoolDown ? 'other' : 'cool-down');
    });
}
