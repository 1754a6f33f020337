/** The part of a main set that one sentence can name, and whose like swims had one aim. */
import type { SwumBlock } from '../../models/session';
import { sumBy } from '../../utils/maths';
import { workOf } from '../session/blocks';
import { byImportance, distanceIn, type Group, groupsIn, paceIn } from './likeSwims';
import { LEAST_FOR_A_VERDICT } from './pacing';

interface WeighedLine {
    block: SwumBlock;
    groups: Group[];
}

const MOST = { wholeLines: 3, coreLines: 4, steps: 5 };

/** Like swims in two lines had one aim when their paces are this close. */
const SAME_AIM = 0.035;

/** Of the main set's work. */
export const LEAST_SHARE_FOR_A_CORE = 0.35;

const blocksIn = (lines: readonly WeighedLine[]) => lines.map(({ block }) => block);

const isShort = (lines: readonly WeighedLine[], mostLines = MOST.coreLines) =>
    lines.length <= mostLines && sumBy(lines, ({ block }) => block.steps.length) <= MOST.steps;

const isLike = (group: Group, key: Group) =>
    group[0].distance === key[0].distance && group[0].stroke === key[0].stroke;
const isTwin = (group: Group, key: Group) =>
    isLike(group, key) && Math.abs(paceIn(group) / paceIn(key) - 1) <= SAME_AIM;

function hasOneAim(lines: readonly WeighedLine[], key: Group): boolean {
    const like = lines.flatMap(({ groups }) => groups.filter((group) => isLike(group, key)));
    return (
        sumBy(like, ({ length }) => length) < LEAST_FOR_A_VERDICT || like.every((group) => isTwin(group, key))
    );
}

/**
 * All of a short set. Else its plain lines in the key stroke, without the other strokes between them. Else its
 * weightiest line and that line's twins. It has none where no line stands out.
 */
export function coreOfSet(main: readonly SwumBlock[]): readonly SwumBlock[] {
    const patterned = main.filter(({ shape }) => shape !== 'mixed');
    if (main.length < 2) return patterned;
    const lines = patterned.map((block) => ({ block, groups: groupsIn([block]) }));
    const [key] = byImportance(lines.flatMap(({ groups }) => groups));
    if (lines.length === main.length && isShort(lines, MOST.wholeLines) && (!key || hasOneAim(lines, key)))
        return main;
    if (!key) return [];

    const holding = lines.filter(({ groups }) => groups.includes(key));
    const ofItsStroke = lines.filter(({ block }) => block.strokes.join() === key[0].stroke);
    const twins = lines.filter(
        ({ block, groups }) =>
            groups.includes(key) ||
            (block.steps.length <= 2 && !block.fast && groups[0] && isTwin(groups[0], key)),
    );
    const isThread =
        holding.every((line) => ofItsStroke.includes(line)) &&
        ofItsStroke.every(({ block }) => block.steps.length === 1 && block.rounds === 1 && !block.fast) &&
        hasOneAim(ofItsStroke, key);
    const core = blocksIn(isThread && isShort(ofItsStroke) ? ofItsStroke : isShort(twins) ? twins : holding);
    const isEnough = distanceIn(workOf(core)) >= distanceIn(workOf(main)) * LEAST_SHARE_FOR_A_CORE;
    return isEnough || key.length >= LEAST_FOR_A_VERDICT ? core : [];
}
