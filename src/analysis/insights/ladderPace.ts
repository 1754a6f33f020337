/** How the pace of one stroke moved with the distance, in work of several distances. */
import { maxBy, minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { STROKE_WORDS } from '../../data/labels';
import type { InsightOf, Rung } from '../../models/insight';
import type { Repeat } from '../../models/session';
import { formatClock, formatDistance, formatPace } from '../../utils/format';
import { groupBy, runsOf } from '../../utils/lists';
import { capitalised, listed } from '../../utils/words';
import { workOf } from '../session/blocks';
import { writeReps } from '../session/notation';
import type { CoachFacts } from './focus';
import { lapsSpanning, paceIn } from './likeSwims';
import { gotSlower } from './paceDrop';
import { firstOf, isEven, isSlower, lastOf, LEAST_FOR_A_VERDICT, pacingOf } from './pacing';
import { gotQuicker } from './setDescended';
import { per100, plural } from './setPhrases';
import type { Voice, Wording } from './wording';

type LadderPace = InsightOf<'ladder_pace'>;

const HELD = { eachRung: 0.02, pair: 0.01, acrossAPyramid: 0.025, eachSwim: 0.045 };
const QUICKENED = { inAll: 0.03, eachStepSec: 0.7 };

const MOST_RUNGS_LISTED = 3;

const rungOf = (repeats: readonly Repeat[]): Rung => ({
    reps: repeats.length,
    distance: repeats[0]?.distance ?? 0,
    paceSec: paceIn(repeats),
});

function quickens(rungs: readonly Rung[]): boolean {
    const paces = rungs.map(({ paceSec }) => paceSec);
    return (
        rungs.length >= LEAST_FOR_A_VERDICT &&
        isSlower(firstOf(paces), lastOf(paces), QUICKENED.inAll) &&
        paces.every((paceSec, index) => paceSec <= (paces[index - 1] ?? Infinity) - QUICKENED.eachStepSec)
    );
}

const rungsByDistance = (swims: readonly Repeat[]) =>
    [...groupBy(swims, ({ distance }) => distance).values()].map(rungOf);
const areLevel = (rungs: readonly Rung[]) =>
    isEven(
        rungs.map(({ paceSec }) => paceSec),
        HELD.eachRung,
    );

const isHeld = (swims: readonly Repeat[]) =>
    areLevel(rungsByDistance(swims)) &&
    isEven(
        swims.map((swim) => paceIn([swim])),
        HELD.eachSwim,
    );

export function detect({ focus }: CoachFacts): LadderPace | null {
    const { key, lines, ladder, work, blocks } = focus;
    if (!key || ladder.length === 0 || focus.scope === 'distance') return null;
    const { stroke } = key;
    const all = workOf(blocks);
    const factOf = (
        trend: LadderPace['trend'],
        swims: readonly Repeat[],
        rungs = rungsByDistance(swims),
    ): LadderPace => {
        const beside = all.some((swim) => swim.stroke !== stroke)
            ? 'strokes'
            : all.length > swims.length
              ? 'distances'
              : 'nothing';
        return { kind: 'ladder_pace', trend, stroke, rungs, beside, laps: lapsSpanning(swims) };
    };

    const withShortOnes = work.filter((swim) => swim.stroke === stroke);
    const inOrder = runsOf(withShortOnes, (a, b) => a.distance === b.distance).map(rungOf);
    if (lines.length > 0 && withShortOnes.length === all.length && quickens(inOrder))
        return factOf('quickened', all, inOrder);
    if (gotSlower(key) || gotQuicker(key) || key.pacing === 'uneven') return null;

    const pairShare = blocks.some(({ shape }) => shape === 'pyramid') ? HELD.acrossAPyramid : HELD.pair;
    const hasATrend = focus.groups.some((group) => {
        const times = group.map(({ timeSec }) => timeSec);
        return (
            ladder.includes(group[0]) &&
            (group.length > 2 ? pacingOf(times).pacing !== 'held' : !isEven(times, pairShare))
        );
    });
    const held = !hasATrend && [withShortOnes, ladder].find(isHeld);
    if (held) return factOf('held', held);
    const last = withShortOnes.at(-1);
    const before = withShortOnes.slice(0, -1);
    if (
        last &&
        !hasATrend &&
        before.every(({ distance }) => distance > last.distance) &&
        isHeld(before) &&
        paceIn([last]) < paceIn(before)
    )
        return factOf('fast-last', withShortOnes);
    // An average of two far-apart swims was never swum.
    const isAveragedFairly = focus.groups.every((group) =>
        isEven(
            group.map(({ timeSec }) => timeSec),
            HELD.eachSwim,
        ),
    );
    return lines.length > 0 && key.pacing === null && isAveragedFairly
        ? factOf('varied', withShortOnes)
        : null;
}

/** "1:22 per 100 on the 100s and 1:23 on the 300". */
function listRungs(rungs: readonly (Rung | undefined)[], join: (parts: string[]) => string): string {
    return join(
        rungs
            .filter((rung) => rung !== undefined)
            .map(
                ({ reps, distance, paceSec }, index) =>
                    `${(index === 0 ? per100 : formatClock)(paceSec)} on the ${plural(distance, reps)}`,
            ),
    );
}

const fromTo = (parts: string[]) => `from ${parts.join(' to ')}`;

function wordsOf({ trend, rungs, stroke, beside }: LadderPace, { pool }: Voice) {
    const total = sumBy(rungs, ({ reps, distance }) => reps * distance);
    const work = `${formatDistance(total, pool.unit)} of ${STROKE_WORDS[stroke].name}`;
    if (trend === 'quickened')
        return {
            chip: 'Pace built',
            text: `${work}, quicker at every step`,
            sentence: `Your average pace quickened at every step, ${listRungs([rungs[0], rungs.at(-1)], fromTo)}.`,
        };

    if (trend === 'fast-last')
        return {
            chip: 'Fast finish',
            text: `${work}, level with a fast finish`,
            sentence: `You kept a level average, with ${listRungs(rungs.slice(0, -1), listed)}, and then quickened to ${listRungs(rungs.slice(-1), listed)}.`,
        };

    const ends = [minBy(rungs, (rung) => rung.paceSec), maxBy(rungs, (rung) => rung.paceSec)];
    const [quickest, slowest] = ends.map((rung) => formatClock(rung?.paceSec ?? 0));
    const inStroke = beside === 'strokes' ? ` in ${STROKE_WORDS[stroke].name}` : '';
    if (trend === 'held') {
        const them = `the ${listed(rungs.map(({ distance, reps }) => plural(distance, reps)))}${inStroke}`;
        const pace = quickest === slowest ? quickest : `between ${quickest} and ${slowest}`;
        return {
            chip: beside === 'nothing' ? 'One pace throughout' : 'Pace held',
            text: `${beside === 'nothing' ? work : capitalised(them)} held at one pace`,
            sentence: `Your pace hardly moved with the distance: ${them} averaged ${pace} per 100.`,
        };
    }
    return {
        chip: 'Pace by distance',
        text: `${work} at ${quickest} to ${slowest} per 100`,
        sentence:
            rungs.length > MOST_RUNGS_LISTED
                ? `Your average pace${inStroke} ran ${listRungs(ends, fromTo)}.`
                : `You averaged ${listRungs(rungs, listed)}${inStroke}.`,
    };
}

export function describe(insight: LadderPace, voice: Voice): Wording {
    const { trend, rungs, laps } = insight;
    const words = wordsOf(insight, voice);
    return {
        ...words,
        tone: trend === 'varied' ? 'note' : 'strength',
        headlines: trend === 'varied' ? [] : [words.text],
        meaning: 'The less your pace slows as the swims get longer, the better your endurance.',
        figures: rungs.map(({ reps, distance, paceSec }) => ({
            label: writeReps(reps, distance),
            value: formatPace(paceSec, voice.pool.unit),
        })),
        laps,
    };
}
