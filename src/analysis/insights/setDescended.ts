/** Each repeat was faster than the one before. */
import { formatPercent, formatSplit } from '../../utils/format';
import { capitalised, spokenGap } from '../../utils/words';
import { setTitle } from '../sets/names';
import { rangeOf } from '../sets/pacing';
import { figures, type InsightRule } from './finding';
import { setWhere, splitDistance, splitTime, theSet, weightIn } from './setPhrases';

export const setDescended: InsightRule = (facts) => {
    const set = setWhere(facts, ({ verdict }) => verdict === 'descended');
    if (!set) return null;

    const { quickestSec, slowestSec } = rangeOf(set.splits);
    const [from, to] = [splitTime(slowestSec), splitTime(quickestSec)];
    const gain = spokenGap(slowestSec - quickestSec);
    const name = theSet(set, facts);
    const each = splitDistance(set);
    return {
        kind: 'set_descended',
        tone: 'strength',
        set,
        weight: weightIn(set, facts, 62 + Math.min(set.splits.length, 12)),
        chip: `Descended ${gain}`,
        text: `${setTitle(set)} descended from ${from} to ${to}`,
        figures: figures({
            [`First ${each}`]: formatSplit(slowestSec),
            [`Last ${each}`]: formatSplit(quickestSec),
            Gain: formatPercent(1 - quickestSec / slowestSec),
        }),
        headlines: [
            `Each ${each} quicker than the last`,
            `${setTitle(set)}, descended by ${gain}`,
            `You saved the best ${each} for last`,
        ],
        sentences: [
            `You descended ${name} from ${from} to ${to}, each ${each} quicker than the one before.`,
            `${capitalised(name)} got faster all the way, from ${from} for the first ${each} to ${to} for the last.`,
            `Every ${each} of ${name} beat the one before it, ending on ${to} after opening on ${from}.`,
        ],
        advice: ['hold-middle'],
    };
};
