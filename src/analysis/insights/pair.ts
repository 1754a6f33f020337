/** Two key swims. They are too few for a verdict on pacing, so the second is only set against the first. */
import type { InsightOf } from '../../models/insight';
import { roundTo } from '../../utils/maths';
import { capitalised, spokenGap } from '../../utils/words';
import { workOf } from '../session/blocks';
import type { CoachFacts } from './focus';
import { evidenceOfRepeats, listTimes, nameRepeats, plural, theRepeats } from './setPhrases';
import { areAllOne, firstOf, isSlower, lastOf, NOISE_SEC } from './times';
import type { Wording } from './wording';

type Pair = InsightOf<'pair'>;

/** In their own distance. A slower one this much later in a loose set may have had another aim. */
const FAR_APART = 4;

const CHANGE = { quicker: 0.01, slower: 0.02 };

export function detect({ focus: { key, isLoose, strands, blocks } }: CoachFacts): Pair | null {
    if (key?.times.length !== 2 || isLoose || strands[0]?.rungs || areAllOne(key.times)) return null;
    // With a third left out, there is no telling which is the second.
    if (workOf(blocks).some(({ trusted, distance }) => !trusted && distance === key.distance)) return null;
    const [first, second] = strands[0]?.swims ?? [];
    if (
        first &&
        second &&
        second.timeSec > first.timeSec * (1 + CHANGE.slower) &&
        second.from - first.from > first.distance * FAR_APART &&
        blocks.length > 1
    )
        return null;
    const [firstSec, secondSec] = [firstOf(key.times), lastOf(key.times)];
    if (isSlower(firstSec, secondSec + NOISE_SEC / 2, CHANGE.quicker))
        return { kind: 'pair', repeats: key, trend: 'quicker' };
    return {
        kind: 'pair',
        repeats: key,
        trend: isSlower(secondSec, firstSec + NOISE_SEC, CHANGE.slower) ? 'slower' : 'level',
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
        headlines: [text],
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
