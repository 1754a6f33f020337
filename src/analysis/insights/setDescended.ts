/** The key swims of the main set got quicker. */
import { sum } from 'es-toolkit/math';
import type { Alike, InsightOf } from '../../models/insight';
import { capitalised, inWords, spokenSplit } from '../../utils/words';
import type { CoachFacts } from './focus';
import { gotQuicker } from './pacing';
import {
    acrossGroups,
    earlyAndLate,
    evidenceOfRepeats,
    fromTo,
    acrossRounds,
    listTimes,
    MOST_LISTED,
    nameRepeats,
    plural,
    theRepeats,
} from './setPhrases';
import { firstOf, lastOf } from './times';
import type { Wording } from './wording';

type SetDescended = InsightOf<'set_descended'>;

export function detect({ focus: { key } }: CoachFacts): SetDescended | null {
    return key && gotQuicker(key) ? { kind: 'set_descended', repeats: key } : null;
}

function wordsOf(repeats: Alike): { text: string; sentence: string } {
    const { times, pacing, groups } = repeats;
    const [name, them] = [nameRepeats(repeats), theRepeats(repeats)];
    const best = spokenSplit(Math.min(...times), times);
    if (pacing === 'descended-in-groups') {
        const descents = groups?.filter((size) => size > 2) ?? [];
        const inGroups = `in ${inWords(descents.length)} groups`;
        const count = sum(descents);
        return {
            text: `${count < times.length ? plural(repeats.distance, count) : `${name},`} descended ${inGroups}`,
            sentence: `You descended ${count < times.length ? `${inWords(count)} of ` : ''}${them} ${inGroups}, ${acrossGroups(repeats)}, with a best of ${best}.`,
        };
    }
    if (pacing === 'quickened')
        return {
            text: `${name}, quicker at the end`,
            sentence: `You finished ${them} quicker than you began${groups ? `, ${acrossRounds(repeats)}` : `: ${earlyAndLate(times)}`}${times.length > MOST_LISTED ? `, with a best of ${best}` : ''}.`,
        };
    if (pacing === 'peaked')
        return {
            text: `${name}, brought down to ${best}`,
            sentence: `You brought ${them} down ${fromTo(firstOf(times), Math.min(...times))}, before the last slipped back to ${spokenSplit(lastOf(times), times)}.`,
        };
    const isEveryTime = times.every((timeSec, index) => timeSec < (times[index - 1] ?? Infinity));
    const descent =
        times.length > MOST_LISTED ? `, ${fromTo(firstOf(times), lastOf(times))}` : `: ${listTimes(times)}`;
    return {
        text: `${name}, ${isEveryTime ? 'each one quicker' : 'descended'}`,
        sentence: `You took ${them} down${isEveryTime ? ' every time' : ''}${descent}.`,
    };
}

export function describe({ repeats }: SetDescended): Wording {
    const { text, sentence } = wordsOf(repeats);
    return {
        tone: 'strength',
        chip: `${plural(repeats.distance, repeats.times.length)} ${repeats.pacing === 'quickened' ? 'quickened' : 'descended'}`,
        text: capitalised(text),
        headlines: [capitalised(text)],
        sentence,
        meaning: 'Getting quicker as you tire takes control early on, and is how good races are swum.',
        ...evidenceOfRepeats(repeats),
    };
}
