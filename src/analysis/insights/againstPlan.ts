/** What was swum, beside the plan that it followed. */
import { maxBy } from 'es-toolkit/array';
import { meanBy, sumBy } from 'es-toolkit/math';
import { STROKE_WORDS } from '../../data/labels';
import type { AgainstPlan } from '../../models/followedPlan';
import { formatClock, formatDistance, formatNumber } from '../../utils/format';
import { groupBy } from '../../utils/lists';
import { inWords, spokenTime } from '../../utils/words';
import { distanceOf } from '../metrics/totals';
import { isPlannedDistance, isPlannedStroke, type Pair, pairRepeats } from '../plans/pairRepeats';
import { nameSet } from '../session/notation';
import type { CoachFacts } from './focus';
import { figures, type Voice, type Wording } from './wording';

/** A pace clock is read to the second, and a long swim drifts by more. */
const ON_TARGET = { sec: 1, share: 0.015 };

function timesOf(work: readonly Pair[], keyLaps: readonly number[]): AgainstPlan['times'] {
    const timed = work.filter(
        (pair) =>
            pair.planned.isTarget && pair.swum.trusted && !pair.swum.swum[0]?.kit && isPlannedDistance(pair),
    );
    const alike = groupBy(timed, ({ planned }) => `${planned.distance} ${planned.stroke}`);
    // The repeats that the rest of the briefing is about come first, so that it quotes one set of times.
    const weightOf = ({ planned, swum }: Pair) =>
        planned.distance * (keyLaps.includes(swum.laps.first) ? 100 : 1);
    const most = maxBy([...alike.values()], (pairs) => sumBy(pairs, weightOf));
    if (!most?.[0]) return null;
    const { distance, stroke } = most[0].planned;
    return {
        distance,
        ...(work.some(({ planned }) => planned.stroke !== stroke) && { stroke }),
        count: most.length,
        meanSec: meanBy(most, ({ swum }) => swum.timeSec),
        meanTargetSec: meanBy(most, ({ planned }) => planned.timeSec),
    };
}

export function detect({ swim, blocks, focus }: CoachFacts): AgainstPlan | null {
    if (!swim.plan) return null;
    const { goal, unit, mainLines, repeats } = swim.plan;
    const pairs = pairRepeats(
        repeats,
        blocks.flatMap((block) => block.repeats),
    );
    const paired = pairs.filter(({ planned }) => planned.main === 'work');
    // The odd lap with another stroke's label was still swum. A whole set in another stroke is another set.
    const inStroke = paired.filter(isPlannedStroke);
    const work = inStroke.length * 2 >= paired.length ? paired : inStroke;
    const [first, last] = [work[0]?.swum.laps.first, work.at(-1)?.swum.laps.last];
    return {
        kind: 'against_plan',
        goal,
        unit,
        mainLines,
        plannedDistance: sumBy(repeats, ({ distance }) => distance),
        swumDistance: distanceOf(swim),
        repeats: swim.totalsOnly
            ? null
            : { planned: repeats.filter(({ main }) => main === 'work').length, swum: work.length },
        // A target in metres says nothing of a time in yards.
        times: unit === swim.pool.unit ? timesOf(inStroke, focus.key?.laps ?? []) : null,
        laps: first === undefined || last === undefined ? null : { first, last },
    };
}

/** By the whole seconds that are shown. */
function verdictOn({ meanSec, meanTargetSec }: NonNullable<AgainstPlan['times']>) {
    const gapSec = Math.round(meanSec) - Math.round(meanTargetSec);
    if (Math.abs(gapSec) <= Math.max(ON_TARGET.sec, meanTargetSec * ON_TARGET.share))
        return { isMet: true, words: 'on target' };
    return {
        isMet: gapSec < 0,
        words: `${spokenTime(Math.abs(gapSec))} ${gapSec < 0 ? 'under' : 'over'} target`,
    };
}

export function describe(insight: AgainstPlan, { pool }: Voice): Wording {
    const { goal, mainLines, repeats, times, laps } = insight;
    const planned = formatDistance(insight.plannedDistance, insight.unit);
    const swum = formatDistance(insight.swumDistance, pool.unit);
    const isCutShort = repeats !== null && repeats.swum < repeats.planned;
    const extent = isCutShort
        ? `${repeats.swum > 0 ? inWords(repeats.swum) : 'none'} of the ${inWords(repeats.planned)} repeats in the planned main set`
        : swum === planned
          ? `the planned ${planned}`
          : `${swum} against a planned ${planned}`;
    const facts = { Planned: planned, Swum: swum, 'Planned main set': nameSet(mainLines) };
    if (!times) {
        return {
            tone: 'note',
            chip: isCutShort ? 'Plan cut short' : 'Plan done',
            text: `You swam ${extent}`,
            headlines: isCutShort ? [] : [`Your ${goal} plan, done`],
            sentence: `You swam ${extent}.`,
            figures: figures(facts),
            laps,
        };
    }

    const { isMet, words } = verdictOn(times);
    const isOne = times.count === 1;
    const repeat = `${times.stroke ? `${STROKE_WORDS[times.stroke].word} ` : ''}${formatNumber(times.distance)}${isOne ? '' : 's'}`;
    const [time, target] = [times.meanSec, times.meanTargetSec].map(spokenTime);
    const against = `the ${repeat} ${isOne ? 'took' : 'averaged'} ${time === target ? `the target of ${target}` : `${time} against a target of ${target}`}`;
    // Beating the targets of an easy day is no virtue.
    const isStrength =
        isMet && !isCutShort && (words === 'on target' || goal === 'endurance' || goal === 'speed');
    return {
        tone: isStrength ? 'strength' : 'note',
        chip: `Plan: ${words}`,
        text: `In your ${goal} plan, ${against}`,
        headlines: isStrength ? [`Your ${goal} plan, with the ${repeat} ${words}`] : [],
        sentence: `You swam ${extent}, and ${against}.`,
        figures: figures({
            ...facts,
            [`Target for the ${repeat}`]: formatClock(times.meanTargetSec),
            [isOne ? 'Your time' : 'Your average']: formatClock(times.meanSec),
        }),
        laps,
    };
}
