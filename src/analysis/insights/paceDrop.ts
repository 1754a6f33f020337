/** The last third of a set or long swim was 3% slower than the first. */
import { formatPercent, formatSplit } from '../../utils/format';
import { capitalised, inWords, withArticle } from '../../utils/words';
import { setTitle } from '../sets/names';
import { fadeOf, isEven, meanTimeSec, thirds } from '../sets/pacing';
import { startedFast } from './fastStart';
import { figures, type InsightRule } from './finding';
import { setWhere, splitDistance, splitTime, theSet, weightIn } from './setPhrases';

const LEAST_SPLITS = 3;
const NO_SLIP = 0.02;

/** Tiredness seldom costs this much. It is as likely that the end was swum easy on purpose. */
const MAYBE_DELIBERATE = 0.15;

export const paceDrop: InsightRule = (facts) => {
    const set = setWhere(
        facts,
        (candidate) =>
            candidate.verdict === 'faded' &&
            candidate.splits.length >= LEAST_SPLITS &&
            !startedFast(candidate),
    );
    if (!set) return null;

    const { splits } = set;
    const { first, last } = thirds(splits);
    const [early, late] = [splitTime(meanTimeSec(first)), splitTime(meanTimeSec(last))];
    const fade = fadeOf(splits);
    const percent = formatPercent(fade);
    const name = theSet(set, facts);
    const each = splitDistance(set);
    const third = first.length > 1 ? `${inWords(first.length)} ${each}s` : `${each}`;
    const took = first.length > 1 ? 'averaged' : 'took';

    const steadyCount = splits.findIndex((_, index) => !isEven(splits.slice(0, index + 1)));
    const steadySec = meanTimeSec(splits.slice(0, steadyCount));
    const heldThenSlipped =
        steadyCount >= Math.max(LEAST_SPLITS, splits.length / 2) &&
        fadeOf(splits.slice(0, steadyCount)) < NO_SLIP &&
        splits.slice(steadyCount).every((split) => split.timeSec > steadySec * (1 + NO_SLIP));
    const slipCount = splits.length - steadyCount;
    const slip = `the last ${slipCount > 1 ? `${inWords(slipCount)} slowed to an average of` : 'one slowed to'}`;

    const words = heldThenSlipped
        ? {
              headlines: [`Steady for ${inWords(steadyCount)} ${each}s, then the pace slipped`],
              sentences: [
                  `In ${name} you held about ${splitTime(steadySec)} for ${inWords(steadyCount)} ${each}s, then ${slip} ${splitTime(meanTimeSec(splits.slice(steadyCount)))}.`,
              ],
          }
        : {
              headlines: [
                  `${capitalised(name)} slowed towards the end`,
                  `${capitalised(withArticle(percent))} fade across ${name}`,
                  `The opening pace of ${name} didn’t last`,
              ],
              sentences: [
                  `${capitalised(name)} faded by ${percent}: the first ${third} ${took} ${early} and the last ${first.length > 1 ? `${inWords(first.length)} ` : ''}${late}.`,
                  `You opened ${name} at ${early} per ${each} and closed it at ${late}, ${percent} slower.`,
                  `Over ${name} the pace slipped from ${early} to ${late} per ${each}.`,
              ],
          };
    return {
        kind: 'pace_drop',
        tone: 'work-on',
        set,
        weight: weightIn(set, facts, 56 + Math.min(splits.length, 10) + Math.min(fade * 200, 20)),
        chip: `Faded ${percent}`,
        text: `${setTitle(set)} faded by ${percent}`,
        figures: figures({
            [`First ${third}`]: formatSplit(meanTimeSec(first)),
            [`Last ${third}`]: formatSplit(meanTimeSec(last)),
            Slower: percent,
        }),
        headlines: words.headlines,
        sentences:
            fade < MAYBE_DELIBERATE
                ? words.sentences
                : [
                      `${capitalised(name)} slowed from ${early} to ${late} per ${each}, so unless you eased off on purpose, it started too fast.`,
                  ],
        advice: ['even-out'],
    };
};
