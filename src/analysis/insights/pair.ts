/** Two key swims. They are too few for a verdict on pacing, so the second is only set against the first. */
import type { InsightOf } from '../../models/insight';
import { roundTo } from '../../utils/maths';
import { capitalised, spokenGap } from '../../utils/words';
import type { CoachFacts } from './focus';
import { areAllOne, firstOf, isSlower, lastOf } from './pacing';
import { evidenceOfRepeats, listTimes, MOST_LISTED, nameRepeats, plural, theRepeats } from './setPhrases';
import type { Wording } from './wording';

type Pair = InsightOf<'pair'>;

const CHANGE = { quicker: 0.01, slower: 0.02 };

export function detect({ focus: { key, isLoose, blocks, ladder } }: CoachFacts): Pair | null {
    if (key?.times.length !== 2 || key.toldBy === 'trust' || isLoose || areAllOne(key.times)) return null;
    if (blocks.some(({ shape }) => (shape === 'pyramid' && ladder.length > MOST_LISTED) || shape === 'test'))
        return null;
    const [firstSec, secondSec] = [firstOf(key.times), lastOf(key.times)];
    if (isSlower(firstSec, secondSec, CHANGE.quicker))
        return { kind: 'pair', repeats: key, trend: 'quicker' };
    return {
        kind: 'pair',
        repeats: key,
        trend: isSlower(secondSec, firstSec, CHANGE.slower) ? 'slower' : 'level',
    };
}

export function describe({ repeats, trend }: Pair): Wording {
    const { times, distance } = repeats;
    const gap = spokenGap(roundTo(firstOf(times), 1) - roundTo(lastOf(times), 1));
    const took = `${capitalised(theRepeats(repeats))} took ${listTimes(times)}`;
    const text = `${capitalised(nameRepeats(repeats))}, ${trend === 'level' ? 'well matched' : `the second ${gap} ${trend}`}`;
    return {
        tone: trend === 'slower' ? 'note' : 'strength',
        chip: trend === 'level' ? `${plural(distance, 2)} matched` : `Second ${plural(distance, 1)} ${trend}`,
        text,
        headlines: trend === 'slower' ? [] : [text],
        sentence: {
            quicker: `${took}, so you came back ${gap} quicker on the second.`,
            level: `${took}, a well-matched pair.`,
            slower: `${took}: a good first one, with the second ${gap} slower.`,
        }[trend],
        namesAStrength: true,
        meaning: 'A second swim as quick as the first shows that you judged the first one well.',
        ...evidenceOfRepeats(repeats),
    };
}
