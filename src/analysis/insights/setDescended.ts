/** The key swims of the main set got quicker. */
import type { Alike, InsightOf } from '../../models/insight';
import { capitalised, inWords } from '../../utils/words';
import type { CoachFacts } from './focus';
import { firstOf, lastOf } from './pacing';
import {
    acrossGroups,
    earlyAndLate,
    evidenceOfRepeats,
    fromTo,
    groupsOf,
    listTimes,
    MOST_LISTED,
    nameRepeats,
    plural,
    theRepeats,
} from './setPhrases';
import type { Wording } from './wording';

type SetDescended = InsightOf<'set_descended'>;

export function gotQuicker({ pacing }: Alike): boolean {
    return pacing === 'descended' || pacing === 'descended-in-groups' || pacing === 'quickened';
}

export function detect({ focus: { key } }: CoachFacts): SetDescended | null {
    return key && gotQuicker(key) ? { kind: 'set_descended', repeats: key } : null;
}

function wordsOf(repeats: Alike): { text: string; sentence: string } {
    const { times, pacing } = repeats;
    const groups = groupsOf(repeats);
    const count = groups.flat().length;
    const name = nameRepeats(repeats);
    if (pacing === 'descended-in-groups')
        return {
            text: `${count < times.length ? plural(repeats.distance, count) : `${name},`} descended in ${inWords(groups.length)} groups`,
            sentence: `You descended ${count < times.length ? `${inWords(count)} of ` : ''}${theRepeats(repeats)} in ${inWords(groups.length)} groups, ${acrossGroups(repeats)}.`,
        };
    if (pacing === 'quickened')
        return {
            text: `${name}, quicker at the end`,
            sentence: `You finished ${theRepeats(repeats)} quicker than you began: ${earlyAndLate(times)}.`,
        };
    const descent =
        times.length > MOST_LISTED ? `, ${fromTo(firstOf(times), lastOf(times))}` : `: ${listTimes(times)}`;
    return {
        text: `${name}, each one quicker`,
        sentence: `You took ${theRepeats(repeats)} down every time${descent}.`,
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
