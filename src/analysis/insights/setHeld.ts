/** The key swims of the main set were all at one pace, or all but one were. */
import { mean } from 'es-toolkit/math';
import type { Alike, InsightOf } from '../../models/insight';
import { roundTo } from '../../utils/maths';
import { capitalised, inWords, spokenSplit } from '../../utils/words';
import type { CoachFacts } from './focus';
import { wasHeld } from './pacing';
import { between, evidenceOfRepeats, nameRepeats, plural, theRepeats } from './setPhrases';
import { endedBest, firstOf, isSlower, lastOf, thirds, rangeOf, withoutSlowest } from './times';
import type { Wording } from './wording';

type SetHeld = InsightOf<'set_held'>;

/** A wider spread than this reads as uneven, though it isn't over a long swim. */
const WIDEST_QUOTED_SEC = 4;
const SLIGHT_DRIFT = 0.017;

export function detect({ focus: { key } }: CoachFacts): SetHeld | null {
    return key && wasHeld(key) ? { kind: 'set_held', repeats: key } : null;
}

function wordsOf(repeats: Alike): { text: string; sentence: string } {
    const { times, pacing, toldBy } = repeats;
    const { quickestSec, slowestSec } = rangeOf(times);
    const name = nameRepeats(repeats);
    if (pacing === 'fast-last') {
        const last = spokenSplit(lastOf(times), times);
        return {
            text: `${name}, steady with a fast finish`,
            sentence: `You held ${theRepeats(repeats)} ${between(times.slice(0, -1), times)} until the last, which was your quickest at ${last}.`,
        };
    }
    if (pacing === 'quick-first')
        return {
            text: `${name}, steady after a quick first one`,
            sentence: `You opened ${theRepeats(repeats)} with a quick ${spokenSplit(quickestSec, times)}, then held the others ${between(times.slice(1), times)}.`,
        };
    if (pacing === 'held-but-one') {
        const held = `held ${theRepeats(repeats)} ${between(withoutSlowest(times), times)}`;
        const slowest = spokenSplit(slowestSec, times);
        return {
            text: `${name}, all but one on pace`,
            sentence:
                lastOf(times) === slowestSec
                    ? `You ${held} until the last, which took ${slowest}.`
                    : `${firstOf(times) === slowestSec ? 'After a first' : 'Apart from one'} in ${slowest}, you ${held}.`,
        };
    }
    const { first, last } = thirds(times);
    const finish = endedBest(times)
        ? ', and the last was the quickest'
        : isSlower(mean(last), mean(first), SLIGHT_DRIFT)
          ? ', with only a slight drift by the end'
          : '';
    const spreadSec = Math.ceil(roundTo(slowestSec - quickestSec, 1));
    return {
        text:
            spreadSec > WIDEST_QUOTED_SEC
                ? `${name}, evenly paced`
                : `${name}, all ${spreadSec > 0 ? `within ${spreadSec} s` : between(times)}`,
        sentence:
            toldBy === 'nothing'
                ? `Your pacing was even: you held all ${inWords(times.length)} ${between(times)}${finish}.`
                : `You paced ${theRepeats(repeats)} evenly, all ${between(times)}${finish}.`,
    };
}

export function describe({ repeats }: SetHeld): Wording {
    const { text, sentence } = wordsOf(repeats);
    return {
        tone: 'strength',
        chip: `${plural(repeats.distance, repeats.times.length)} held`,
        text: capitalised(text),
        headlines: [capitalised(text)],
        sentence,
        meaning: 'Even times show a pace that you own, and a set that is ready to grow.',
        ...evidenceOfRepeats(repeats),
    };
}
