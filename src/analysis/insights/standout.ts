/** One swim carries a main set of several, by being clearly the hardest in it. */
import type { Insight, InsightOf } from '../../models/insight';
import { capitalised } from '../../utils/words';
import type { CoachFacts } from './focus';
import { isToldAsABest } from './seasonBest';
import { evidenceOfRepeats, inTimes, nameSwims, theRepeats } from './setPhrases';
import type { Wording } from './wording';

type Standout = InsightOf<'standout'>;

const HARDER = 0.02;

export function detect(
    { focus: { strands, key, isLoose, longSwim } }: CoachFacts,
    found: readonly Insight[],
): Standout | null {
    const lead = strands[0];
    if (
        !key ||
        lead?.swims.length !== 1 ||
        strands.length === 1 ||
        isLoose ||
        longSwim ||
        isToldAsABest(lead, found)
    )
        return null;
    return strands.every(
        (other) => other === lead || other.ease - lead.ease >= HARDER || other.swims[0].distance < 50,
    )
        ? { kind: 'standout', swim: key }
        : null;
}

export function describe({ swim }: Standout): Wording {
    const text = `A strong ${nameSwims(swim)} ${inTimes(swim)}`;
    return {
        tone: 'strength',
        chip: `Strong ${nameSwims(swim)}`,
        text,
        headlines: [text],
        sentence: `${capitalised(theRepeats(swim))} ${inTimes(swim)} was the best of it.`,
        meaning: 'Allowing for distance and stroke, this was the hardest swim of the set.',
        ...evidenceOfRepeats(swim),
    };
}
