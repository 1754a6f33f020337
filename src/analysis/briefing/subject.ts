/** What a session was about, which its briefing opens with. */
import type { SetSubject, Subject } from '../../models/briefing';
import type { CheckedLap } from '../../models/doubt';
import type { Insight } from '../../models/insight';
import type { Repeat, SwumBlock } from '../../models/session';
import { isTechniqueWork, type Pool } from '../../models/swim';
import { median, roundFloatError } from '../../utils/maths';
import { type CoachFacts, type Focus, isTooLittle } from '../insights/focus';
import { isTelling, lapsSpanning, paceIn, restsAfter, wasRejoined } from '../insights/likeSwims';
import { isToldAsABest } from '../insights/seasonBest';
import { MOST_LISTED } from '../insights/setPhrases';
import { factsOf, type Strand } from '../insights/strands';
import { distanceOf, movingSecOf } from '../metrics/totals';
import { distanceIn, lapsOf, workOf } from '../session/blocks';
import { outlineOf } from './outline';

type LeftOut = SetSubject['leftOut'];

/** Rests are alike when this share of them is this near the median. */
const ALIKE_RESTS = { share: 0.75, within: 0.25, withinSec: 5 };

export function steadyRestSec(blocks: readonly SwumBlock[]): number | null {
    const rests = restsAfter(workOf(blocks), blocks);
    if (rests.length === 0 || blocks.some(({ sendOffSec }) => sendOffSec)) return null;
    const usualSec = median(rests);
    const slackSec = Math.max(usualSec * ALIKE_RESTS.within, ALIKE_RESTS.withinSec);
    const alike = rests.filter((restSec) => Math.abs(restSec - usualSec) <= slackSec);
    return alike.length >= rests.length * ALIKE_RESTS.share ? usualSec : null;
}

function whyLeftOut(repeats: readonly Repeat[]): NonNullable<LeftOut>['why'] {
    const all = (test: (lap: CheckedLap) => unknown) => repeats.every(({ swum }) => swum.some(test));
    if (all((lap) => lap.doubted)) return 'doubted';
    if (all((lap) => lap.timeEstimated)) return 'estimated';
    if (all((lap) => lap.excluded)) return 'excluded';
    return all((lap) => lap.kit) ? 'kit' : 'other';
}

export function leftOutOf(work: readonly Repeat[], pool: Pool): LeftOut {
    const repeats = work.filter((repeat) => !isTelling(repeat) && !isTechniqueWork(repeat.stroke));
    if (repeats.length === 0) return null;
    const laps = lapsOf(repeats);
    return {
        count: repeats.length,
        distance: distanceOf({ pool, laps }),
        timeSec: roundFloatError(movingSecOf(laps)),
        why: whyLeftOut(repeats),
    };
}

/** Someone who has lately been asked for times is not asked again. */
export const swimsUntimed = ({ history }: CoachFacts) =>
    history.recent.some(({ notes }) => notes.untimedStroke);

/** Beside the leading strand: the least weight or share that is told, how much easier work may be, and how many are told. */
const BESIDE = { leastWeight: 0.2, muchOfTheSet: 0.26, work: 0.05, mayHaveSlipped: 0.08, most: 3 };

/** How much harder than the session a fast swim is, and at the least one that isn't easy. */
const HARD = { fast: 0.09, notEasy: -0.02 };

/** Recovery swims and a few odd lengths are worth no word. `much` is a distance that is told in any case. */
function isWorthTelling({ swims, distance, hard, weight }: Strand, lead: Strand, much: number): boolean {
    if (swims.some(wasRejoined)) return false;
    if (hard >= HARD.fast && swims[0].distance % 50 === 0) return true;
    if (distance >= Math.max(100, much)) return true;
    const isSlight = distance < (swims.length === 1 ? 200 : 100);
    return (
        !isSlight &&
        hard > HARD.notEasy &&
        (distance >= much / 2 || weight >= lead.weight * BESIDE.leastWeight)
    );
}

function othersOf({ strands, work }: Focus, insights: readonly Insight[]): SetSubject['others'] {
    const lead = strands[0];
    if (!lead || strands.length === 1) return [];
    const byStroke = insights.find((insight) => insight.kind === 'stroke_mix')?.strokes[0]?.distance;
    const much = distanceIn(work) * BESIDE.muchOfTheSet;
    return strands
        .filter(
            (strand) =>
                strand !== lead &&
                strand.swims[0].distance !== byStroke &&
                isWorthTelling(strand, lead, much) &&
                !isToldAsABest(strand, insights),
        )
        .slice(0, BESIDE.most)
        .map((strand) => ({
            strand: factsOf(strand),
            wasWork: strand.ease - lead.ease <= BESIDE.mayHaveSlipped && strand.toldBy !== 'steady',
        }));
}

/** Work of several distances has one pace only in one stroke and at about one effort. */
function paceOfAll({ likes, work }: Focus): number | null {
    const first = likes[0];
    const isOne =
        first &&
        likes.length > 1 &&
        likes.every(
            ({ swims, ease }) =>
                swims[0].stroke === first.swims[0].stroke && Math.abs(ease - first.ease) <= BESIDE.work,
        );
    return isOne ? paceIn(work) : null;
}

export function subjectOf(facts: CoachFacts, insights: readonly Insight[]): Subject {
    const { swim, mostlyInDoubt, session, focus } = facts;
    if (isTooLittle(facts)) return { about: 'little' };
    if (mostlyInDoubt) return { about: 'doubts' };
    if (swim.totalsOnly) return { about: 'totals', isUsual: swimsUntimed(facts) };
    const { lines, key, blocks, strands } = focus;
    const work = workOf(blocks);
    const { first, last } = lapsSpanning(blocks);
    const lead = strands[0];
    // A miscount far from the swims that are told needs no word.
    const isMissed = ({ distance, swum, trusted }: Repeat) =>
        !lead ||
        lead.rungs ||
        distance === key?.distance ||
        distance >= lead.distance ||
        trusted ||
        swum[0]?.doubted;
    const leftOut =
        focus.scope === 'distance' || work.length === focus.work.length
            ? null
            : leftOutOf(work.filter(isMissed), swim.pool);
    const areFewAndAlike =
        work.length > 1 &&
        work.length <= MOST_LISTED &&
        work.every(({ distance }) => distance === work[0]?.distance);
    const mainDistance = distanceOf({ pool: swim.pool, laps: swim.laps.slice(first, last + 1) });
    return {
        about: 'set',
        mainDistance,
        lines,
        outline: lines.length > 1 ? outlineOf(focus, mainDistance) : null,
        key: focus.isLoose ? null : key,
        lead: lead?.rungs ? factsOf(lead) : null,
        others:
            lines.length > 0 && session.kind !== 'test' && session.kind !== 'recovery'
                ? othersOf(focus, insights)
                : [],
        paceSec: paceOfAll(focus),
        rejoined: lead?.swims.filter(wasRejoined).map(({ distance }) => distance) ?? [],
        hasTimes: key !== null,
        restSec: lines.length > 0 ? steadyRestSec(blocks) : null,
        leftOut,
        unsureTimes:
            !key && leftOut?.why === 'doubted' && areFewAndAlike
                ? work.map(({ swum }) => roundFloatError(movingSecOf(swum)))
                : [],
        scope: focus.scope,
        isEasyDay: session.kind === 'recovery',
    };
}
