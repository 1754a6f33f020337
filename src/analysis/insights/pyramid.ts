/** The way back of a pyramid against the way out, distance by distance. */
import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { InsightOf } from '../../models/insight';
import { formatNumber, formatSplit } from '../../utils/format';
import { roundFloatError } from '../../utils/maths';
import { spokenGap, spokenSplit } from '../../utils/words';
import { workOf } from '../session/blocks';
import type { CoachFacts } from './focus';
import { isTelling } from './likeSwims';
import type { Wording } from './wording';

type Pyramid = InsightOf<'pyramid'>;

const LEAST_PAIRS = 2;

/** Tiring a little is no fault, so a slower way back needs the wider margin. Far slower was meant. */
const CHANGE = { quicker: 0.008, slower: 0.025, easedOff: 0.12 };

export const savedSec = (pairs: Pyramid['pairs']) => sumBy(pairs, ({ upSec, downSec }) => upSec - downSec);

export function detect({ focus: { scope, blocks, lines } }: CoachFacts): Pyramid | null {
    if (scope === 'thread') return null;
    const block = lines.length === 1 && blocks.find(({ shape }) => shape === 'pyramid');
    if (!block) return null;
    const work = workOf([block]);
    const pairs = work.slice(0, work.length >> 1).flatMap((up, index) => {
        const down = work.at(-1 - index);
        const isAlike = down?.distance === up.distance && down.stroke === up.stroke && up.stroke !== 'mixed';
        return isAlike && isTelling(up) && isTelling(down)
            ? {
                  distance: up.distance,
                  upSec: roundFloatError(up.timeSec),
                  downSec: roundFloatError(down.timeSec),
              }
            : [];
    });
    if (pairs.length < Math.max(LEAST_PAIRS, work.length >> 1)) return null;
    const saved = savedSec(pairs) / sumBy(pairs, ({ upSec }) => upSec);
    const hasEasedOff = pairs.some(({ upSec, downSec }) => downSec > upSec * (1 + CHANGE.easedOff));
    return saved >= CHANGE.quicker || (saved <= -CHANGE.slower && !hasEasedOff)
        ? { kind: 'pyramid', pairs, laps: block.laps }
        : null;
}

export function describe({ pairs, laps }: Pyramid): Wording {
    const saved = savedSec(pairs);
    const way = saved > 0 ? 'quicker' : 'slower';
    const clearest = maxBy(pairs, (pair) => savedSec([pair]) * saved);
    const example = clearest
        ? `, with the ${formatNumber(clearest.distance)} in ${spokenSplit(clearest.downSec, [clearest.upSec])} against ${spokenSplit(clearest.upSec, [clearest.downSec])}`
        : '';
    const text = `A pyramid, ${way} on the way back`;
    return {
        tone: saved > 0 ? 'strength' : 'work-on',
        chip: `Came back ${way}`,
        text,
        headlines: [text],
        sentence: `The way back was ${spokenGap(saved)} ${way} in all than the way out${example}.`,
        meaning:
            'A pyramid repeats each distance when you are tired, so it shows how well you judged the start.',
        figures: pairs.map(({ distance, upSec, downSec }) => ({
            label: `${formatNumber(distance)}, out and back`,
            value: `${formatSplit(upSec)}, ${formatSplit(downSec)}`,
        })),
        laps,
    };
}
