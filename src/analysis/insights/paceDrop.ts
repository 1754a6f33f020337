/** The last key swims of the main set were slower than its first. */
import type { Alike, InsightOf } from '../../models/insight';
import { capitalised, inWords, spokenSplit } from '../../utils/words';
import type { CoachFacts } from './focus';
import { gotSlower } from './pacing';
import {
    acrossGroups,
    acrossRounds,
    earlyAndLate,
    fromTo,
    evidenceOfRepeats,
    nameRepeats,
    plural,
    theRepeats,
} from './setPhrases';
import { firstOf, lastOf } from './times';
import type { Wording } from './wording';

type PaceDrop = InsightOf<'pace_drop'>;

export function detect({ focus: { key } }: CoachFacts): PaceDrop | null {
    // Single lengths among other strokes differ by what came before them.
    return key && gotSlower(key) && (key.distance >= 50 || key.toldBy !== 'stroke' || key.groups)
        ? { kind: 'pace_drop', repeats: key }
        : null;
}

function wordsOf(repeats: Alike): { text: string; sentence: string } {
    const { times, pacing } = repeats;
    const [name, them] = [nameRepeats(repeats), theRepeats(repeats)];
    const slides = repeats.groups?.filter((size) => size > 1).length ?? 0;
    if (pacing === 'faded-in-groups')
        return {
            text: `${name}, slowing within each group`,
            sentence: `You had good speed when fresh, but ${them} slowed within ${inWords(slides)} groups, ${acrossGroups(repeats)}.`,
        };
    if (pacing === 'dipped')
        return {
            text: `${name}: a fade, then a better finish`,
            sentence: `${capitalised(them)} drifted ${fromTo(firstOf(times), Math.max(...times))}, before you brought the last back to ${spokenSplit(lastOf(times), times)}.`,
        };
    return {
        text: `${name}, slower towards the end`,
        sentence: `You had good speed early, but ${them} slowed${repeats.groups ? `, ${acrossRounds(repeats)}` : `: ${earlyAndLate(times)}`}.`,
    };
}

export function describe({ repeats }: PaceDrop): Wording {
    const { text, sentence } = wordsOf(repeats);
    const { distance, times } = repeats;
    return {
        tone: 'work-on',
        chip: `${plural(distance, times.length)} faded`,
        text: capitalised(text),
        headlines: [capitalised(text)],
        sentence,
        namesAStrength: true,
        meaning: 'A fade usually comes from the start. Going out a little slower often lowers the average.',
        ...evidenceOfRepeats(repeats),
    };
}
