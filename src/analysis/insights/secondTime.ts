/** Distances that were each swum twice, as in a pyramid or two rounds: the second time against the first. */
import { sumBy } from 'es-toolkit/math';
import { STROKE_WORDS } from '../../data/labels';
import type { InsightOf, Ladder } from '../../models/insight';
import { formatNumber, formatSplit } from '../../utils/format';
import { capitalised, listed } from '../../utils/words';
import { isMirrored } from '../session/blocks';
import type { CoachFacts } from './focus';
import { lapsOfLadder, rungInTimes, rungsOf } from './ladders';
import { factsOfLadder, type Strand } from './strands';
import type { Wording } from './wording';

type SecondTime = InsightOf<'second_time'>;
type Swim = Ladder['swims'][number];

/** Tiring a little is no fault, so a slower second time needs the wider margin. */
const CHANGE = { quicker: 0.008, slower: 0.018, apart: 0.034 };
const MOST_QUOTED = 3;

/** There and back, or the same way twice. */
export function isSwumTwice({ swims, toldBy, rungs = [] }: Strand): boolean {
    if (swims.length < 4 || rungs.length !== Math.ceil(swims.length / 2)) return false;
    // Only a set that was written so goes down and then up again.
    const isAPyramid =
        isMirrored(swims) && (toldBy === 'nothing' || swims[0].distance < (swims[1]?.distance ?? 0));
    return (
        isAPyramid ||
        (swims.length % 2 === 0 &&
            swims.every(({ distance }, index) => distance === swims[index % rungs.length]?.distance))
    );
}

/** The longest first. */
const pairsOf = ({ swims }: Ladder) =>
    rungsOf(swims)
        .filter((rung): rung is [Swim, Swim] => rung.length === 2)
        .sort(([a], [b]) => b.distance - a.distance);

const changeIn = ([first, second]: [Swim, Swim]) => second.timeSec / first.timeSec - 1;

const overallChange = (pairs: [Swim, Swim][]) =>
    sumBy(pairs, (pair) => pair[1].timeSec) / sumBy(pairs, (pair) => pair[0].timeSec) - 1;

export function detect({ focus: { strands, isLoose } }: CoachFacts): SecondTime | null {
    if (!strands[0]?.rungs || isLoose || !isSwumTwice(strands[0])) return null;
    const ladder = factsOfLadder(strands[0]);
    const pairs = pairsOf(ladder);
    const change = overallChange(pairs);
    const isLevel = pairs.every((pair) => Math.abs(changeIn(pair)) < CHANGE.apart);
    const trend =
        change <= -CHANGE.quicker * (pairs.every((pair) => changeIn(pair) < 0) ? 1 : 2)
            ? 'quicker'
            : change >= CHANGE.slower * (pairs.every((pair) => changeIn(pair) > 0) ? 1 : 1.5)
              ? 'slower'
              : isLevel
                ? 'level'
                : 'varied';
    return { kind: 'second_time', ladder, trend };
}

export function describe({ ladder, trend }: SecondTime): Wording {
    const pairs = pairsOf(ladder);
    const longest = pairs[0] as [Swim, Swim];
    const isPyramid = isMirrored(ladder.swims);
    const [set, first, second] = isPyramid
        ? ['A pyramid', 'the way out', 'the way back']
        : ['Two rounds', 'the first', 'the second round'];
    const isAtEvery = pairs.every((pair) => changeIn(pair) < 0 === (trend === 'quicker'));
    const extent = isAtEvery ? '' : ' overall';
    const verdict = {
        quicker: `was quicker${extent} than ${first}`,
        slower: `was slower${extent} than ${first}`,
        level: `matched ${first} closely`,
        varied: `was a little ${overallChange(pairs) > 0 ? 'slower' : 'quicker'} overall than ${first}`,
    }[trend];
    const top = rungsOf(ladder.swims).find(
        ([swim, again]) => !again && (swim?.distance ?? 0) > longest[0].distance,
    );
    const inStroke = ladder.toldBy === 'stroke' ? `In the ${STROKE_WORDS[ladder.stroke].word} swims, ` : '';
    const text = `${set}, ${trend === 'quicker' || trend === 'slower' ? `${trend} ${isPyramid ? 'on the way back' : 'the second time'}` : trend === 'level' ? 'with the pace held to the end' : `with ${rungInTimes(longest)}`}`;
    return {
        tone: trend === 'slower' ? 'work-on' : trend === 'varied' ? 'note' : 'strength',
        chip: trend === 'varied' ? 'Each distance twice' : `Came back ${trend}`,
        text,
        headlines: [text],
        sentence: `${capitalised(`${inStroke}${second}`)} ${verdict}: ${listed(pairs.slice(0, MOST_QUOTED).map(rungInTimes)).replace(/ and the /, ', and the ')}${top && isPyramid ? `, around ${rungInTimes(top)}` : ''}.`,
        namesAStrength: true,
        meaning: 'Each distance comes again when you are tired, so it shows how well you judged the start.',
        figures: pairs.map(([once, again]) => ({
            label: `${formatNumber(once.distance)}, first and second`,
            value: `${formatSplit(once.timeSec)}, ${formatSplit(again.timeSec)}`,
        })),
        laps: lapsOfLadder(ladder),
    };
}
