/** A set in rounds, by each round's whole time. Like rounds compare, whatever strokes are in them. */
import { chunk, minBy } from 'es-toolkit/array';
import { mean, sumBy } from 'es-toolkit/math';
import type { InsightOf } from '../../models/insight';
import type { Repeat, SwumBlock } from '../../models/session';
import { formatSplit } from '../../utils/format';
import { roundFloatError } from '../../utils/maths';
import { capitalised, inWords } from '../../utils/words';
import { roundsOf, distanceIn } from '../session/blocks';
import type { CoachFacts } from './focus';
import { isTelling, paceIn } from './likeSwims';
import { gotQuicker } from './pacing';
import { between, fromTo, listTimes, plural } from './setPhrases';
import { firstOf, isEven, isSlower, lastOf } from './times';
import { figures, type Wording } from './wording';

type RoundTimes = InsightOf<'round_times'>;

const SIZES_BY_TURNS = [4, 3, 5];
const LEAST_SHARE_BY_TURNS = 0.85;
const CHANGE = { quicker: 0.01, slower: 0.018, plainFade: 0.035, even: 0.009 };
const MUCH_OF_THE_WORK = 0.4;
const SPRINT = 0.9;
const MOST_ROUNDS_LISTED = 5;

/** A watch calls any stroke mixed or free, so only the other labels tell two swims apart. */
const isOtherStroke = (a: Repeat, b: Repeat) =>
    a.stroke !== b.stroke && a.stroke !== 'mixed' && b.stroke !== 'mixed';

/** Rounds as written, or equal swims whose strokes come round by turns. */
function roundsIn(block: SwumBlock): Repeat[][] {
    const { repeats, rounds, steps, strokes } = block;
    if (rounds > 1) return roundsOf(block);
    if (steps.length > 1 || strokes.length < 2) return [];
    const size = SIZES_BY_TURNS.find((each) => {
        const again = repeats.slice(each).filter(({ stroke }, index) => stroke === repeats[index]?.stroke);
        return (
            repeats.length % each === 0 &&
            again.length > 0 &&
            again.length >= (repeats.length - each) * LEAST_SHARE_BY_TURNS
        );
    });
    const alternates = repeats.every(({ stroke }, index) => stroke === repeats[index % 2]?.stroke);
    return size && !alternates ? chunk(repeats, size) : [];
}

function trendOf(times: readonly number[]): RoundTimes['trend'] | 'varied' {
    const steps = times.slice(1).map((timeSec, index) => timeSec - (times[index] ?? NaN));
    if (steps.every((step) => step < 0) && isSlower(firstOf(times), lastOf(times), CHANGE.quicker))
        return 'quicker';
    if (steps.every((step) => step > 0) && isSlower(lastOf(times), firstOf(times), CHANGE.slower))
        return 'slower';
    return isEven(times, CHANGE.even) ? 'level' : 'varied';
}

export function detect({
    focus: { blocks, lines, likes, work, key: judged },
}: CoachFacts): RoundTimes | null {
    const block = blocks[0];
    const pacing = judged?.pacing;
    if (!block || lines.length !== 1 || likes.length < 2) return null;
    const key = likes[0]?.swims ?? [];
    // Fast swims are the story of their rounds, and so are those that are much of the work, unless they hide a fade.
    if (likes[0]?.toldBy === 'speed' || paceIn(key) < paceIn(work) * SPRINT) return null;
    const keyLeads = key[0]?.stroke !== 'mixed' && distanceIn(key) >= distanceIn(work) * MUCH_OF_THE_WORK;
    if (keyLeads && (block.rounds < 3 || pacing !== 'held')) return null;
    const rounds = roundsIn(block);
    const [first = []] = rounds;
    const areAlike = rounds.every(
        (round) =>
            round.length === first.length &&
            distanceIn(round.filter(({ stroke }, index) => stroke !== first[index]?.stroke)) * 4 <=
                distanceIn(round) &&
            round.every(
                (swim, index) =>
                    isTelling(swim) &&
                    swim.distance === first[index]?.distance &&
                    !isOtherStroke(swim, first[index]),
            ),
    );
    if (first.length < 2 || !areAlike) return null;

    const times = rounds.map((round) => roundFloatError(sumBy(round, ({ timeSec }) => timeSec)));
    const trend = trendOf(times);
    if (
        trend === 'varied' ||
        (trend !== 'quicker' && judged && gotQuicker(judged)) ||
        (trend === 'slower' && minBy(key, ({ timeSec }) => timeSec) === key.at(-1))
    )
        return null;
    if (keyLeads && !(trend === 'slower' && isSlower(lastOf(times), firstOf(times), CHANGE.plainFade)))
        return null;
    const byTurns = block.rounds > 1 ? null : { reps: first.length, distance: first[0]?.distance ?? 0 };
    return { kind: 'round_times', times, trend, byTurns, laps: block.laps };
}

function wordsOf({ times, trend, byTurns }: RoundTimes) {
    const rounds = `${inWords(times.length)} rounds${byTurns ? ` of ${inWords(byTurns.reps)} ${plural(byTurns.distance, 2)}` : ''}`;
    const isListed = times.length <= MOST_ROUNDS_LISTED;
    const inOrder = isListed ? `: ${listTimes(times)}` : `, ${fromTo(firstOf(times), lastOf(times))}`;
    const each = times.length > 2 ? 'each' : 'the second';
    const took = isListed ? `took ${listTimes(times)}` : `came in ${between(times)}`;
    return {
        quicker: {
            text: `${rounds}, ${each} one quicker`,
            sentence: `Over ${rounds}, you swam ${each} one quicker${inOrder}.`,
        },
        slower: {
            text: `${rounds}, ${each} one slower`,
            sentence: `The first of the ${rounds} was your best, and ${each} ${times.length > 2 ? 'one after ' : ''}was slower${inOrder}.`,
        },
        level: {
            text: `${rounds}, evenly paced`,
            sentence: `You kept the ${rounds} level: the swimming in them ${took}.`,
        },
    }[trend];
}

export function describe(insight: RoundTimes): Wording {
    const { times, trend, laps } = insight;
    const { text, sentence } = wordsOf(insight);
    return {
        tone: trend === 'slower' ? 'work-on' : 'strength',
        chip: `Rounds ${trend}`,
        text: capitalised(text),
        headlines: [capitalised(text)],
        sentence,
        namesAStrength: trend === 'slower',
        meaning: 'A round’s time is all its swimming without the rests, so it shows how you lasted.',
        figures: figures({ Average: formatSplit(mean(times)) }),
        chart: {
            title: 'Each round',
            bars: times.map((timeSec, index) => ({ label: `Round ${index + 1}`, timeSec })),
        },
        laps,
    };
}
