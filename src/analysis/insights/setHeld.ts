/** Four or more repeats, or the 100s of a long swim, stayed within 2% of their mean. */
import { formatSplit } from '../../utils/format';
import { capitalised, inWords, spokenGap } from '../../utils/words';
import { setTitle } from '../sets/names';
import { isEven, meanTimeSec, rangeOf } from '../sets/pacing';
import { figures, type InsightRule } from './finding';
import { restClause, setWhere, splitDistance, splitTime, theSet, weightIn } from './setPhrases';

const LEAST_SPLITS = 4;

export const setHeld: InsightRule = (facts) => {
    const set = setWhere(
        facts,
        ({ verdict, splits, stroke }) =>
            verdict === 'held' && stroke !== 'drill' && splits.length >= LEAST_SPLITS && isEven(splits),
    );
    if (!set) return null;

    const { quickestSec, slowestSec } = rangeOf(set.splits);
    const spread = spokenGap(slowestSec - quickestSec);
    const average = splitTime(meanTimeSec(set.splits));
    const name = theSet(set, facts);
    const each = splitDistance(set);
    // One time typed for every repeat has no spread to admire.
    const isIdentical = slowestSec - quickestSec < 0.05;
    return {
        kind: 'set_held',
        tone: 'strength',
        set,
        weight: weightIn(set, facts, 58 + Math.min(set.splits.length, 14)),
        chip: `Held ${average}`,
        text: `${setTitle(set)} held at ${average} per ${each}`,
        figures: figures({
            [`Average ${each}`]: formatSplit(meanTimeSec(set.splits)),
            Quickest: formatSplit(quickestSec),
            Slowest: formatSplit(slowestSec),
        }),
        headlines: [
            `${setTitle(set)}, even from first to last`,
            `No drift in ${name}`,
            `You held ${name} to the end`,
            `${capitalised(inWords(set.splits.length))} steady ${each}s at ${average}`,
        ],
        sentences: isIdentical
            ? [`Every ${each} of ${name} is logged at ${average}${restClause(set)}: a pace you can repeat.`]
            : [
                  `You held ${name} at ${average} per ${each}${restClause(set)}, with only ${spread} between quickest and slowest.`,
                  `${capitalised(name)} was well analyzed: the ${each}s averaged ${average} and stayed within ${spread} of each other.`,
                  `Just ${spread} separated the quickest and slowest ${each} of ${name}, so ${average} is a pace you control.`,
              ],
        advice: ['progress'],
    };
};
