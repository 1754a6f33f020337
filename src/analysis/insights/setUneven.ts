/** The times of the key swims differed, with no trend to judge. */
import { mean } from 'es-toolkit/math';
import type { InsightOf } from '../../models/insight';
import { capitalised, spokenSplit } from '../../utils/words';
import type { CoachFacts } from './focus';
import { isLearnerPace } from './pacing';
import {
    between,
    earlyAndLate,
    evidenceOfRepeats,
    fromTo,
    listTimes,
    MOST_LISTED,
    nameRepeats,
    plural,
    theRepeats,
} from './setPhrases';
import { endedBest, firstOf, isEven, isSlower, lastOf, rangeOf, thirds } from './times';
import type { Wording } from './wording';

type SetUneven = InsightOf<'set_uneven'>;

const NO_FADE = 0.01;
const MANY_EFFORTS = 0.12;

export function detect({ focus: { key, isLoose } }: CoachFacts): SetUneven | null {
    return key?.pacing === 'uneven' && !isLoose ? { kind: 'set_uneven', repeats: key } : null;
}

const hadManyEfforts = ({ times, distance, stroke, toldBy }: SetUneven['repeats']) =>
    toldBy !== 'speed' &&
    times.length > MOST_LISTED + 2 &&
    stroke !== 'mixed' &&
    !isLearnerPace(times, distance) &&
    isSlower(Math.max(...times), Math.min(...times), MANY_EFFORTS);

function howItEnded({ times, stroke }: SetUneven['repeats']): string {
    if (endedBest(times)) return ', and you saved the quickest for last';
    if (stroke === 'mixed') return '';
    const { first, last } = thirds(times);
    if (isSlower(mean(last), mean(first), NO_FADE))
        return times.length > MOST_LISTED ? `: ${earlyAndLate(times)}` : '';
    return lastOf(times) < (times.length > MOST_LISTED ? Math.max(...times) : mean(times)) &&
        firstOf(times) > Math.min(...times)
        ? ', with no fade by the end'
        : '';
}

function sentenceOf(repeats: SetUneven['repeats']): string {
    const { times } = repeats;
    if (hadManyEfforts(repeats)) {
        const sorted = [...times].sort((a, b) => a - b);
        return `You mixed your efforts in ${theRepeats(repeats)}: the three quickest took ${listTimes(sorted.slice(0, 3))}, and the easiest ${spokenSplit(lastOf(sorted), times)}.`;
    }
    const range = `${isEven(times) ? 'stayed' : 'moved up and down'} ${between(times)}`;
    return `${capitalised(theRepeats(repeats))} ${times.length > MOST_LISTED ? range : `took ${listTimes(times)}`}${howItEnded(repeats)}.`;
}

export function describe({ repeats }: SetUneven): Wording {
    const { distance, times } = repeats;
    const { quickestSec, slowestSec } = rangeOf(times);
    const range = fromTo(quickestSec, slowestSec);
    const hasEndedBest = endedBest(times);
    return {
        tone: hasEndedBest ? 'strength' : 'note',
        chip: hasEndedBest
            ? `Last ${plural(distance, 1)} quickest`
            : `${plural(distance, times.length)} varied`,
        text: `${capitalised(nameRepeats(repeats))}, ${range}`,
        headlines: [
            `${capitalised(nameRepeats(repeats))}, ${hasEndedBest ? 'finishing with the quickest' : `with a best of ${spokenSplit(quickestSec, times)}`}`,
        ],
        namesAStrength: true,
        sentence: sentenceOf(repeats),
        meaning:
            'Times that go up and down are right if the set asked for it. If not, pick one pace and keep to it.',
        ...evidenceOfRepeats(repeats),
    };
}
