/** How the pace of one stroke moved with the distance, in work of several distances. */
import { STROKE_WORDS } from '../../data/labels';
import type { InsightOf, Rung } from '../../models/insight';
import type { Repeat } from '../../models/session';
import { groupBy, runsOf } from '../../utils/lists';
import { formatClock, formatDistance, formatPace } from '../../utils/format';
import { maxBy, minBy, sumBy } from '../../utils/maths';
import { listed } from '../../utils/words';
import { writeReps } from '../session/notation';
import type { CoachFacts, Focus } from './focus';
import { distanceIn, lapsSpanning, paceIn } from './likeSwims';
import { gotSlower } from './paceDrop';
import { firstOf, isEven, isSlower, lastOf, LEAST_FOR_A_VERDICT } from './pacing';
import { detect as detectPyramid } from './pyramid';
import { gotQuicker } from './setDescended';
import { per100, plural } from './setPhrases';
import type { Voice, Wording } from './wording';

type LadderPace = InsightOf<'ladder_pace'>;

const LEAST_SHARE_OF_WORK = 0.6;
const HELD = { eachRung: 0.02, eachSwim: 0.06 };
const QUICKENED = 0.03;

/** Below this distance a swim is quick by nature, and says little of the pace that was held. */
const SHORTEST_PACED = 75;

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
        isSlower(firstOf(paces), lastOf(paces), QUICKENED) &&
        paces.every((paceSec, index) => paceSec < (paces[index - 1] ?? Infinity))
    );
}

/** The swims whose paces are compared: none where the work is not mostly one stroke over several distances. */
export function ladderSwims({ work, key }: Focus): Repeat[] {
    if (!key || key.stroke === 'mixed' || key.toldBy === 'speed' || key.distance < SHORTEST_PACED) return [];
    const swims = work.filter(({ stroke, distance }) => stroke === key.stroke && distance >= SHORTEST_PACED);
    const isEnough =
        swims.length >= LEAST_FOR_A_VERDICT &&
        swims.length > key.times.length &&
        distanceIn(swims) >= distanceIn(work) * LEAST_SHARE_OF_WORK;
    return isEnough ? swims : [];
}

export function detect(facts: CoachFacts): LadderPace | null {
    const { focus } = facts;
    const { key, lines } = focus;
    const swims = ladderSwims(focus);
    if (!key || swims.length === 0) return null;

    const byDistance = [...groupBy(swims, ({ distance }) => distance).values()].map(rungOf);
    const fact = { kind: 'ladder_pace', stroke: key.stroke, laps: lapsSpanning(swims) } as const;
    const inOrder = runsOf(swims, (a, b) => a.distance === b.distance).map(rungOf);
    if (lines.length > 0 && quickens(inOrder)) return { ...fact, trend: 'quickened', rungs: inOrder };
    if (gotSlower(key) || gotQuicker(key) || key.pacing === 'uneven') return null;

    const isHeld =
        isEven(
            byDistance.map(({ paceSec }) => paceSec),
            HELD.eachRung,
        ) &&
        isEven(
            swims.map((swim) => paceIn([swim])),
            HELD.eachSwim,
        );
    if (isHeld) return { ...fact, trend: 'held', rungs: byDistance };
    // A bare range is worth giving only for a set that has nothing better said of it.
    const isSaidBetter =
        lines.length === 0 ||
        detectPyramid(facts) ||
        isEven(
            byDistance.map(({ paceSec }) => paceSec),
            HELD.eachRung,
        );
    return isSaidBetter ? null : { ...fact, trend: 'varied', rungs: byDistance };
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

function wordsOf({ trend, rungs, stroke }: LadderPace, { pool }: Voice) {
    const total = sumBy(rungs, ({ reps, distance }) => reps * distance);
    const work = `${formatDistance(total, pool.unit)} of ${STROKE_WORDS[stroke].name}`;
    if (trend === 'quickened')
        return {
            chip: 'Pace built',
            text: `${work}, quicker at every step`,
            sentence: `Your average pace quickened at every step, ${listRungs([rungs[0], rungs.at(-1)], fromTo)}.`,
        };

    const ends = [minBy(rungs, (rung) => rung.paceSec), maxBy(rungs, (rung) => rung.paceSec)];
    const [quickest, slowest] = ends.map((rung) => formatClock(rung?.paceSec ?? 0));
    if (trend === 'held')
        return {
            chip: 'One pace throughout',
            text: `${work} held at one pace`,
            sentence: `Your pace hardly moved: every distance averaged ${quickest === slowest ? quickest : `between ${quickest} and ${slowest}`} per 100.`,
        };
    return {
        chip: 'Pace by distance',
        text: `${work} at ${quickest} to ${slowest} per 100`,
        sentence:
            rungs.length > MOST_RUNGS_LISTED
                ? `Your average pace ran ${listRungs(ends, fromTo)}.`
                : `You averaged ${listRungs(rungs, listed)}.`,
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
