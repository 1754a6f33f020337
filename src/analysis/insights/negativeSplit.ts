/** The second half of a long swim was quicker than the first. */
import type { InsightOf } from '../../models/insight';
import { capitalised, withArticle } from '../../utils/words';
import type { CoachFacts } from './focus';
import { evidenceOfLongSwim, halvesTook, nameSwims, plural } from './setPhrases';
import type { Wording } from './wording';

type NegativeSplit = InsightOf<'negative_split'>;

export function detect({ focus: { longSwim } }: CoachFacts): NegativeSplit | null {
    return longSwim?.pacing === 'negative' ? { kind: 'negative_split', swim: longSwim } : null;
}

export function describe({ swim }: NegativeSplit): Wording {
    const text = `${capitalised(withArticle(nameSwims(swim)))} with a quicker second half`;
    return {
        tone: 'strength',
        chip: 'Negative split',
        text,
        headlines: [text],
        sentence: `You built through the ${plural(swim.distance, 1)}: ${halvesTook(swim)}.`,
        meaning: 'A quicker second half means that you judged the start well and had something left.',
        ...evidenceOfLongSwim(swim),
    };
}
