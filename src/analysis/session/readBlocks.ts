/** Reads a swim's laps back into the lines that its coach wrote. */
import type { CheckedLap, Doubt } from '../../models/doubt';
import type { Part, SwumBlock } from '../../models/session';
import type { Swim } from '../../models/swim';
import { runsOf } from '../../utils/lists';
import { checkedLaps } from '../doubts/findDoubts';
import { type Draft, draftOf } from './draftBlock';
import { findPatterns, type Pattern } from './findPatterns';
import { findTest } from './findTest';
import { joinSets } from './joinSets';
import { pickMainSet } from './mainSet';
import { type MeasuredRepeat, repeatsOf } from './repeats';
import { splitRepeats } from './splitRepeats';

/** This many lines in a row with no pattern to speak of are written as one. */
const LEAST_LOOSE_LINES = 3;
const LONG_SWIM = 500;
const WARM_UP = { mostDistance: 1200, slower: 0.03 };
const COOL_DOWN = { mostDistance: 800, slower: 0.05 };

const isMarked = ({ swum }: MeasuredRepeat) => swum[0].inMainSet === true;

function setsIn(repeats: MeasuredRepeat[], { pool, source }: Pick<Swim, 'pool' | 'source'>): Draft[][] {
    const isTyped = source === 'manual';
    const drafts: Draft[] = [];
    for (const found of findPatterns(repeats, pool)) {
        const patterns: Pattern[] =
            found.shape === 'repeats' ? splitRepeats(found.repeats, isTyped) : [found];
        for (const pattern of patterns) drafts.push(draftOf(pattern, isTyped));
    }
    return joinSets(drafts, isTyped);
}

/** What came before the main set, the main set, and what came after. */
function aroundMainSet(
    repeats: MeasuredRepeat[],
    swim: Pick<Swim, 'pool' | 'source'>,
): [Draft[], Draft[], Draft[]] {
    const read = (from: number, to?: number) => setsIn(repeats.slice(from, to), swim).flat();
    const marks = repeats.map(isMarked);
    const test = findTest(repeats);
    const [first, last] = marks.includes(true)
        ? [marks.indexOf(true), marks.lastIndexOf(true)]
        : (test ?? []);
    if (first !== undefined && last !== undefined) {
        if (first !== test?.[0] || last !== test[1])
            return [read(0, first), read(first, last + 1), read(last + 1)];
        for (const repeat of repeats.slice(first + 1, last)) repeat.easy = true;
        return [
            read(0, first),
            [draftOf({ shape: 'test', repeats: repeats.slice(first, last + 1) }, true)],
            read(last + 1),
        ];
    }
    const sets = setsIn(repeats, swim);
    const main = pickMainSet(sets);
    const index = sets.indexOf(main);
    return [sets.slice(0, Math.max(0, index)).flat(), main, sets.slice(index + 1).flat()];
}

function withLooseLinesJoined(drafts: readonly Draft[]): Draft[] {
    const isLoose = ({ repeats, distance }: Draft) => repeats.length <= 2 && distance < LONG_SWIM;
    return runsOf(drafts, (a, b) => isLoose(a) && isLoose(b)).flatMap((run) =>
        run.length < LEAST_LOOSE_LINES
            ? run
            : draftOf({ shape: 'mixed', repeats: run.flatMap(({ repeats }) => repeats) }, true),
    );
}

/** How many lines from one end of the swim are easier than the main set. */
function countEasyLines(drafts: readonly Draft[], mainEase: number, limit: typeof WARM_UP): number {
    let distance = 0;
    const count = drafts.findIndex((draft, index) => {
        distance += draft.distance;
        return (
            draft.ease < mainEase + (index === 0 ? 0 : limit.slower) ||
            (index > 0 && distance > limit.mostDistance)
        );
    });
    return count < 0 ? drafts.length : count;
}

function blockOf({ line, repeats }: Draft, part: Part): SwumBlock {
    const laps = { first: repeats[0]?.laps.first ?? 0, last: repeats.at(-1)?.laps.last ?? 0 };
    return { ...line, part, laps, repeats };
}

/** The blocks cover every lap, in order. They depend on nothing but the swim and its doubts. */
export function readBlocks(
    laps: readonly CheckedLap[],
    swim: Pick<Swim, 'pool' | 'source'>,
    doubts: readonly Doubt[],
): SwumBlock[] {
    const [before, main, after] = aroundMainSet(repeatsOf(laps, swim.pool, doubts), swim).map(
        withLooseLinesJoined,
    ) as [Draft[], Draft[], Draft[]];
    const mainEase = Math.min(...main.map(({ ease }) => ease));
    const warmUps = Math.max(1, countEasyLines(before, mainEase, WARM_UP));
    const coolDowns = countEasyLines([...after].reverse(), mainEase, COOL_DOWN);
    return [
        ...before.map((draft, index) => blockOf(draft, index < warmUps ? 'warm-up' : 'other')),
        ...main.map((draft) => blockOf(draft, 'main')),
        ...after.map((draft, index) =>
            blockOf(draft, index < after.length - coolDowns ? 'other' : 'cool-down'),
        ),
    ];
}

/** The same for a stored swim, with the doubts of its analysis. */
export function blocksOf(
    swim: Pick<Swim, 'pool' | 'source' | 'laps' | 'totalsOnly'>,
    doubts: readonly Doubt[],
): SwumBlock[] {
    return swim.totalsOnly ? [] : readBlocks(checkedLaps(swim.laps, doubts), swim, doubts);
}
