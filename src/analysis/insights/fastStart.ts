/** A long swim's first split was well ahead of all the others, push-off aside. */
import type { InsightOf } from '../../models/insight';
import { capitalised, spokenSplit, withArticle } from '../../utils/words';
import type { CoachFacts } from './focus';
import { between, evidenceOfLongSwim, nameSwims, plural } from './setPhrases';
import { firstOf } from './times';
import type { Wording } from './wording';

type FastStart = InsightOf<'fast_start'>;

export function detect({ focus: { longSwim } }: CoachFacts): FastStart | null {
    return longSwim?.pacing === 'fast-start' ? { kind: 'fast_start', swim: longSwim } : null;
}

export function describe({ swim }: FastStart): Wording {
    const { distance, splitDistance, splits } = swim;
    const text = `${capitalised(withArticle(nameSwims(swim)))}, steady after a fast start`;
    return {
        tone: 'work-on',
        chip: 'Fast start',
        text,
        headlines: [text],
        sentence: `The ${plural(distance, 1)} opened with ${withArticle(plural(splitDistance, 1))} split of ${spokenSplit(firstOf(splits), splits)}, then held steady ${between(splits.slice(1), splits)}.`,
        namesAStrength: true,
        meaning: 'The start of a long swim always feels easy. Hold back there, and spend it at the end.',
        ...evidenceOfLongSwim(swim),
    };
}
