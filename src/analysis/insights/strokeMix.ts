/** A main set that took three or more strokes over one distance, stroke by stroke. */
import { mean } from 'es-toolkit/math';
import { STROKE_WORDS } from '../../data/labels';
import type { InsightOf } from '../../models/insight';
import { MEDLEY_ORDER } from '../../models/swim';
import { formatSplit } from '../../utils/format';
import { inWords, listed, spokenSplit } from '../../utils/words';
import { distanceIn } from '../session/blocks';
import type { CoachFacts } from './focus';
import { type Group, lapsSpanning, seriesOf } from './likeSwims';
import { nameSwims, plural } from './setPhrases';
import type { Wording } from './wording';

type StrokeMix = InsightOf<'stroke_mix'>;

const LEAST = { strokes: 3, shareOfWork: 0.6, shareOfKey: 0.25 };

export function detect({ focus: { key, likes, work, blocks, lines } }: CoachFacts): StrokeMix | null {
    if (
        !key ||
        key.toldBy === 'speed' ||
        key.toldBy === 'distance' ||
        lines.length === 0 ||
        likes.length < LEAST.strokes
    )
        return null;
    const byStroke = MEDLEY_ORDER.map((stroke) =>
        work.filter((swim) => swim.stroke === stroke && swim.distance === key.distance),
    ).filter((swims): swims is Group => swims.length >= key.times.length * LEAST.shareOfKey);
    if (byStroke.length < LEAST.strokes || distanceIn(byStroke.flat()) < distanceIn(work) * LEAST.shareOfWork)
        return null;
    return {
        kind: 'stroke_mix',
        strokes: byStroke.map((swims) => seriesOf(swims, 'stroke')),
        laps: lapsSpanning(blocks),
    };
}

export function describe({ strokes, laps }: StrokeMix): Wording {
    const all = strokes.flatMap(({ times }) => times);
    const swims = plural(strokes[0]?.distance ?? 0, all.length);
    const each = strokes.map(
        ({ stroke, times }) => `${spokenSplit(mean(times), all)} ${STROKE_WORDS[stroke].word}`,
    );
    const text = `${swims} worked in ${inWords(strokes.length)} strokes`;
    return {
        tone: 'strength',
        chip: `${strokes.length} strokes`,
        text,
        headlines: [text],
        sentence: `You worked ${inWords(strokes.length)} strokes, and the ${swims} ${all.length > strokes.length ? 'averaged' : 'took'} ${listed(each)}.`,
        meaning: 'In a medley, the stroke furthest behind the others has the most time to give.',
        figures: strokes.map((swum) => ({
            label: nameSwims(swum, swum.times.length),
            value: formatSplit(mean(swum.times)),
        })),
        laps,
    };
}
