/** The second half of a long swim was clearly slower than the first. */
import type { InsightOf } from '../../models/insight';
import { capitalised, withArticle } from '../../utils/words';
import type { CoachFacts } from './focus';
import { evidenceOfLongSwim, halvesTook, nameSwims, plural } from './setPhrases';
import type { Wording } from './wording';

type PositiveSplit = InsightOf<'positive_split'>;

export function detect({ focus: { longSwim } }: CoachFacts): PositiveSplit | null {
    return longSwim?.pacing === 'positive' ? { kind: 'positive_split', swim: longSwim } : null;
}

export function describe({ swim }: PositiveSplit): Wording {
    const text = `${capitalised(withArticle(nameSwims(swim)))} that slowed in its second half`;
    return {
        tone: 'work-on',
        chip: 'Slower second half',
        text,
        headlines: [text],
        sentence: `You had good speed early, but the ${plural(swim.distance, 1)} slowed: ${halvesTook(swim)}.`,
        namesAStrength: true,
        meaning:
            'Time gained early in a long swim costs more later. Level halves are usually quicker overall.',
        ...evidenceOfLongSwim(swim),
    };
}
