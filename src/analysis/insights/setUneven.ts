/** The times of the key swims differed, with no trend to judge. */
import type { InsightOf } from '../../models/insight';
import { roundTo } from '../../utils/maths';
import { capitalised, spokenGap, spokenSplit } from '../../utils/words';
import type { CoachFacts } from './focus';
import { rangeOf } from './pacing';
import {
    evidenceOfRepeats,
    fromTo,
    listTimes,
    MOST_LISTED,
    nameRepeats,
    plural,
    theRepeats,
} from './setPhrases';
import type { Wording } from './wording';

type SetUneven = InsightOf<'set_uneven'>;

export function detect({ focus: { key, isLoose } }: CoachFacts): SetUneven | null {
    return key?.pacing === 'uneven' && !isLoose ? { kind: 'set_uneven', repeats: key } : null;
}

export function describe({ repeats }: SetUneven): Wording {
    const { distance, times, stroke, toldBy } = repeats;
    const { quickestSec, slowestSec } = rangeOf(times);
    const range = fromTo(quickestSec, slowestSec);
    const went =
        times.length > MOST_LISTED
            ? `ranged from a best of ${spokenSplit(quickestSec, times)} to ${spokenSplit(slowestSec, times)}`
            : `took ${listTimes(times)}`;
    const endedBest =
        stroke !== 'mixed' &&
        toldBy !== 'stroke' &&
        toldBy !== 'trust' &&
        times.indexOf(quickestSec) === times.length - 1;
    const remark = endedBest
        ? ', and you saved the quickest for last'
        : times.length > MOST_LISTED || stroke === 'mixed'
          ? ''
          : `, so your best was ${spokenGap(roundTo(slowestSec, 1) - roundTo(quickestSec, 1))} quicker than your slowest`;
    return {
        tone: endedBest ? 'strength' : 'note',
        chip: endedBest ? `Last ${plural(distance, 1)} quickest` : `${plural(distance, times.length)} varied`,
        text: `${capitalised(nameRepeats(repeats))}, ${range}`,
        headlines: [],
        namesAStrength: true,
        sentence: `${capitalised(theRepeats(repeats))} ${went}${remark}.`,
        meaning:
            'Times that go up and down are right if the set asked for it. If not, pick one pace and keep to it.',
        ...evidenceOfRepeats(repeats),
    };
}
