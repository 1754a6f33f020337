/** The lines of one set. */
import { runsOf } from '../../../utils/lists';
import { distanceIn } from '../blocks';
import { type Draft, draftOf } from './draftBlock';
import { refined, roughPatterns } from './findPatterns';
import type { MeasuredRepeat } from './repeats';
import { isMarked } from './rows';

/** Outside the main set, this many short lines in a row, of one or two swims each, are written as one. */
const LOOSE = { leastLines: 3, longest: 500 };

const isTheSwimmersWord = ({ repeats, line }: Draft) => line.kit !== undefined || repeats[0]?.typed === true;

const isLoose = (draft: Draft) =>
    draft.repeats.length <= 2 && distanceIn(draft.repeats) < LOOSE.longest && !isTheSwimmersWord(draft);

export function writeSet(repeats: MeasuredRepeat[], sessionEase: number, isMain = false): Draft[] {
    if (repeats.length === 1) return [draftOf({ shape: 'single', repeats }, sessionEase)];
    const drafts = refined(roughPatterns(repeats)).map((pattern) => draftOf(pattern, sessionEase));
    if (isMain || drafts.length < LOOSE.leastLines) return drafts;
    return runsOf(drafts, (a, b) => isLoose(a) && isLoose(b)).flatMap((run) => {
        if (run.length < LOOSE.leastLines) return run;
        return draftOf({ shape: 'mixed', repeats: run.flatMap((draft) => draft.repeats) }, sessionEase);
    });
}

/** Swimming that is no set, such as a warm-up, is written as one line if it has many, unless it was typed or has drills. */
export function writeLoosely(repeats: MeasuredRepeat[], sessionEase: number): Draft[] {
    if (repeats.length === 0) return [];
    if (repeats.length === 1 || repeats.some(isMarked)) return writeSet(repeats, sessionEase);
    const patterns = roughPatterns(repeats, LOOSE.leastLines - 1);
    // Nothing in it is work, so nothing is an easy swim between.
    return patterns.length < LOOSE.leastLines &&
        !patterns.some(({ shape }) => shape === 'ladder' && patterns.length > 1)
        ? refined(patterns).map((pattern) => draftOf(pattern, Infinity))
        : [draftOf({ shape: 'mixed', repeats }, Infinity)];
}
