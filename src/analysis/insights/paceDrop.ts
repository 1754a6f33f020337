/** The last key swims of the main set were slower than its first. */
import { mean } from 'es-toolkit/math';
import type { Alike, InsightOf } from '../../models/insight';
import { capitalised, spokenSplit } from '../../utils/words';
import type { CoachFacts } from './focus';
import { lastOf, thirds } from './pacing';
import { acrossGroups, earlyAndLate, evidenceOfRepeats, nameRepeats, plural, theRepeats } from './setPhrases';
import type { Wording } from './wording';

type PaceDrop = InsightOf<'pace_drop'>;

export function gotSlower({ pacing }: Alike): boolean {
    return pacing === 'faded' || pacing === 'faded-in-groups' || pacing === 'faded-but-last';
}

export function detect({ focus: { key } }: CoachFacts): PaceDrop | null {
    return key && gotSlower(key) ? { kind: 'pace_drop', repeats: key } : null;
}

function wordsOf(repeats: Alike): { text: string; sentence: string } {
    const { times, pacing } = repeats;
    const [name, them] = [nameRepeats(repeats), theRepeats(repeats)];
    if (pacing === 'faded-in-groups')
        return {
            text: `${name}, slowing within each group`,
            sentence: `You found your speed again for each group, but ${them} slowed within it, ${acrossGroups(repeats)}.`,
        };
    if (pacing === 'faded-but-last') {
        const { first, last } = thirds(times.slice(0, -1));
        return {
            text: `${name}: a fade, then a good finish`,
            sentence: `${capitalised(them)} drifted from an average of ${spokenSplit(mean(first), times)} early on to ${spokenSplit(mean(last), times)}, before you brought the last back to ${spokenSplit(lastOf(times), times)}.`,
        };
    }
    return {
        text: `${name}, slower towards the end`,
        sentence: `You had good speed early, but ${them} slowed: ${earlyAndLate(times)}.`,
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
