/** A long swim with no trend: how close together its splits were. */
import type { InsightOf } from '../../models/insight';
import { capitalised, spokenSplit, withArticle } from '../../utils/words';
import type { CoachFacts } from './focus';
import { between, evidenceOfLongSwim, fromTo, halvesTook, nameSwims, plural } from './setPhrases';
import { isEven, isSlower, lastOf, rangeOf, withoutSlowest } from './times';
import type { Wording } from './wording';

type SplitRange = InsightOf<'split_range'>;

const LEVEL_HALVES = 0.01;

/** One split this much slower than all others may hold a stop, and then the halves say nothing. */
const A_STOP = 0.08;

export function detect({ focus: { longSwim } }: CoachFacts): SplitRange | null {
    const hasNoTrend = longSwim?.pacing === 'even' || longSwim?.pacing === 'uneven';
    return hasNoTrend ? { kind: 'split_range', swim: longSwim } : null;
}

export const swungAbout = ({ swim }: Pick<SplitRange, 'swim'>) =>
    swim.pacing === 'uneven' && !isEven([swim.firstHalfSec, swim.lastHalfSec], LEVEL_HALVES);

export function describe({ swim }: SplitRange): Wording {
    const [whole, split] = [plural(swim.distance, 1), plural(swim.splitDistance, 1)];
    const shared = {
        meaning: 'Level splits are the cheapest way to cover a distance.',
        ...evidenceOfLongSwim(swim),
    };
    if (swim.pacing === 'even') {
        const text = `An evenly paced ${nameSwims(swim)}`;
        const sentence = `You paced the ${whole} evenly, with every ${split} split ${between(swim.splits)}.`;
        return { ...shared, tone: 'strength', chip: 'Even splits', text, headlines: [text], sentence };
    }
    const { quickestSec, slowestSec } = rangeOf(swim.splits);
    const range = `${split} splits ${fromTo(quickestSec, slowestSec)}`;
    const name = capitalised(withArticle(nameSwims(swim)));
    if (swungAbout({ swim })) {
        const others = withoutSlowest(swim.splits);
        const which = lastOf(swim.splits) === slowestSec ? 'the last' : 'one';
        const isOneOff = isSlower(slowestSec, Math.max(...others), A_STOP);
        const sentence = isOneOff
            ? `You held the ${split} splits of the ${whole} ${between(others)}, but ${which} dropped to ${spokenSplit(slowestSec, others)}.`
            : `You had speed in the ${whole}, but it came and went, with ${range}.`;
        return {
            ...shared,
            tone: 'note',
            chip: 'Splits varied',
            text: `${name} with ${range}`,
            headlines: [`${name}, ${isOneOff ? `steady but for one ${split}` : 'with uneven splits'}`],
            namesAStrength: true,
            sentence,
        };
    }
    const text = `${name} with level halves`;
    const sentence = `Your pace lasted through the ${whole}: ${halvesTook(swim)}, with ${range}.`;
    return { ...shared, tone: 'strength', chip: 'Level halves', text, headlines: [text], sentence };
}
