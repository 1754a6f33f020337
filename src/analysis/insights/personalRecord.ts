/** An earlier record was beaten. A first time at a distance is only a benchmark. */
import { formatSplit } from '../../utils/format';
import { maxBy } from '../../utils/maths';
import { capitalised, inWords, spokenGap, spokenSplit } from '../../utils/words';
import { isBroken } from '../history/records';
import { writeSet } from '../sets/names';
import type { InsightRule } from './finding';

/** Watches time a length to a few tenths, so a smaller margin is not worth quoting. */
const QUOTABLE_SEC = 0.1;

export const personalRecord: InsightRule = ({ records }) => {
    const broken = records.filter(isBroken);
    const best = maxBy(broken, (record) => record.distance);
    if (!best) return null;

    const event = writeSet(1, best.distance, best.stroke);
    const time = `${best.approximate ? 'about ' : ''}${spokenSplit(best.timeSec)}`;
    const marginSec = best.previousSec - best.timeSec;
    const margin = marginSec < QUOTABLE_SEC ? 'a fraction' : spokenGap(marginSec);
    const [other, ...more] = broken.filter((record) => record !== best);
    const others =
        more.length > 0
            ? `${inWords(more.length + 1)} other records`
            : other && `the ${writeSet(1, other.distance, other.stroke)} record`;
    const too = others ? `, and ${others} fell too` : '';
    return {
        kind: 'pr',
        tone: 'strength',
        weight: 100 + broken.length,
        chip: other ? `${broken.length} records` : `${event} record`,
        text: `New ${event} record, ${time}`,
        figures: broken.map((record) => ({
            label: writeSet(1, record.distance, record.stroke),
            value: `${formatSplit(record.timeSec)}, was ${formatSplit(record.previousSec)}`,
        })),
        headlines: other
            ? [
                  `${capitalised(inWords(broken.length))} records in one swim`,
                  `Your fastest ${event}, and more records besides`,
              ]
            : [
                  `A new ${event} record`,
                  `Your fastest ${event} yet`,
                  `${capitalised(margin)} off your ${event} record`,
              ],
        sentences: [
            `Your ${event} in ${time} beat your record by ${margin}${too}.`,
            `You took ${margin} off your ${event} record with ${time}${too}.`,
            `The ${event} record now stands at ${time}, better by ${margin}${too}.`,
        ],
        advice: [],
    };
};
