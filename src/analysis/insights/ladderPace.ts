/** How the pace moved through a main set that has several distances and few swims of each. */
import { maxBy, minBy } from 'es-toolkit/array';
import { STROKE_WORDS } from '../../data/labels';
import type { InsightOf, Ladder } from '../../models/insight';
import { formatClock, formatDistance, formatPace } from '../../utils/format';
import { capitalised, listed, spokenSplit } from '../../utils/words';
import { distanceIn, workOf } from '../session/blocks';
import { writeReps } from '../session/notation';
import type { CoachFacts } from './focus';
import { lapsOfLadder, paceRange, rungInTimes, rungsOf, theRungs, trendOf } from './ladders';
import { paceIn } from './likeSwims';
import { isSwumTwice } from './secondTime';
import { per100, plural } from './setPhrases';
import { factsOfLadder } from './strands';
import type { Voice, Wording } from './wording';

type LadderPace = InsightOf<'ladder_pace'>;
type Swim = Ladder['swims'][number];

export function detect({ focus: { strands, isLoose, blocks } }: CoachFacts): LadderPace | null {
    const [lead] = strands;
    if (!lead?.rungs || isLoose || blocks[0]?.shape === 'test' || isSwumTwice(lead)) return null;
    const ladder = factsOfLadder(lead);
    if (ladder.toldBy === 'nothing' && lead.swims.length < workOf(blocks).length) ladder.toldBy = 'distance';
    return { kind: 'ladder_pace', ladder, trend: trendOf(ladder.swims) };
}

function wordsOf({ ladder, trend }: LadderPace, { pool }: Voice) {
    const { swims, stroke } = ladder;
    const [first, last] = [swims[0], swims.at(-1)] as [Swim, Swim];
    const isRepeated = ({ distance }: Swim) => swims.filter((swim) => swim.distance === distance).length > 1;
    const name = (swim: Swim) =>
        `the ${!isRepeated(swim) ? '' : swims.find(({ distance }) => distance === swim.distance) === swim ? 'first ' : 'second '}${plural(swim.distance, 1)}`;
    const on = (swim: Swim) =>
        `${formatClock(paceIn([swim]))}${swim.distance === 100 ? '' : ' pace'} on ${name(swim)}`;
    const inStroke = ladder.toldBy === 'stroke' ? `${STROKE_WORDS[stroke].word} ` : '';
    const fromTo = (from: Swim, to: Swim) => `from ${per100(paceIn([from]))} on ${name(from)} to ${on(to)}`;
    const longest = rungInTimes(maxBy(rungsOf(swims), ([swim]) => swim?.distance ?? 0) ?? []);
    const work =
        swims.length > 3 && ladder.toldBy === 'nothing'
            ? `${formatDistance(distanceIn(swims), pool.unit)} ${stroke === 'mixed' ? 'mixed' : `of ${STROKE_WORDS[stroke].name}`}`
            : rungsOf(swims).length > 3
              ? capitalised(
                    `${inStroke}swims of up to ${plural(Math.max(...swims.map(({ distance }) => distance)), 1)}`,
                )
              : capitalised(theRungs(ladder, swims));

    switch (trend) {
        case 'held':
            return {
                chip: 'Pace held',
                text: `${work} at ${paceRange(swims)}`,
                sentence:
                    swims.length === 2
                        ? `You held ${paceRange(swims)}, with ${listed(rungsOf(swims).map(rungInTimes))}.`
                        : `Your pace hardly moved with the distance: you held ${paceRange(swims)} over ${theRungs(ladder, swims)}, with ${longest}.`,
            };
        case 'fast-last':
            return {
                chip: 'Fast finish',
                text: `${work}, with a fast finish`,
                sentence: `You held ${paceRange(swims.slice(0, -1))} over ${isRepeated(last) ? 'the earlier swims' : theRungs(ladder, swims.slice(0, -1))}, then lifted to ${on(last)}.`,
            };
        case 'quick-first':
            return {
                chip: 'Pace held',
                text: `${work}, level after a quick start`,
                sentence: `After ${on(first)}, you held ${paceRange(swims.slice(1))} over ${isRepeated(first) ? 'the others' : theRungs(ladder, swims.slice(1))}, with ${longest}.`,
            };
        case 'quickened':
            return {
                chip: 'Pace built',
                text: `${work}, getting quicker`,
                sentence: `Your ${inStroke}pace built ${last.distance > first.distance ? 'even as the swims grew' : 'as you went'}, ${fromTo(first, last)}, with ${longest}.`,
            };
        case 'slowed':
            return {
                chip: 'Pace eased',
                text:
                    last.distance > first.distance
                        ? `${work} at ${paceRange(swims)}`
                        : `${work}, quickest at the start`,
                sentence: `Your best ${inStroke}pace came first, and eased ${last.distance > first.distance ? 'as the swims grew' : 'as you went'}, ${fromTo(first, last)}.`,
            };
        case 'varied': {
            const long = swims.filter(
                ({ distance }) =>
                    distance > 100 && distance * 2 >= Math.max(...swims.map((swim) => swim.distance)),
            );
            const best = minBy(long, (swim) => paceIn([swim])) ?? first;
            return {
                chip: 'Pace by distance',
                text: `${work} at ${paceRange(swims)}`,
                sentence:
                    swims.length < 4
                        ? `${inStroke ? `In the ${inStroke}swims, you` : 'You'} swam ${listed(rungsOf(swims).map(rungInTimes))}, with your best pace on ${name(minBy(swims, (swim) => paceIn([swim])) ?? first)}.`
                        : `You swam ${theRungs(ladder, swims)} at ${paceRange(swims)}, ${long.length > 1 ? 'and the best of the longer ones was' : 'with'} ${name(best)} in ${spokenSplit(best.timeSec)} (${per100(paceIn([best]))}).`,
            };
        }
    }
}

export function describe(insight: LadderPace, voice: Voice): Wording {
    const { trend, ladder } = insight;
    const words = wordsOf(insight, voice);
    return {
        ...words,
        tone: trend === 'varied' || trend === 'slowed' ? 'note' : 'strength',
        headlines: [words.text],
        namesAStrength: true,
        meaning: 'The less your pace slows as the swims get longer, the better your endurance.',
        figures: rungsOf(ladder.swims).map((rung) => ({
            label: writeReps(rung.length, rung[0]?.distance ?? 0),
            value: formatPace(paceIn(rung), voice.pool.unit),
        })),
        laps: lapsOfLadder(ladder),
    };
}
