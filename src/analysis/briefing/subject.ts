/** What a session was about, which its briefing opens with. */
import { sumBy } from 'es-toolkit/math';
import type { SetSubject, Subject } from '../../models/briefing';
import type { CheckedLap } from '../../models/doubt';
import type { Repeat, SwumBlock } from '../../models/session';
import { isTechniqueWork, type Pool } from '../../models/swim';
import { median, roundFloatError } from '../../utils/maths';
import { type CoachFacts, isTooLittle } from '../insights/focus';
import { isTelling, restsAfter } from '../insights/likeSwims';
import { MOST_LISTED } from '../insights/setPhrases';
import { distanceOf, movingSecOf } from '../metrics/totals';
import { lapsOf, mainSetOf, workOf } from '../session/blocks';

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
    if (all((lap) => lap.kit)) return 'kit';
    return repeats.every(({ swum }) => swum.length > 1) ? 'broken' : 'other';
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

export function subjectOf(facts: CoachFacts): Subject {
    const { swim, mostlyInDoubt, session, focus } = facts;
    if (isTooLittle(facts)) return { about: 'little' };
    if (mostlyInDoubt) return { about: 'doubts' };
    if (swim.totalsOnly) return { about: 'totals', isUsual: swimsUntimed(facts) };
    const { lines, key, paceSec, blocks } = focus;
    const work = workOf(blocks);
    const leftOut = focus.scope === 'distance' ? null : leftOutOf(work, swim.pool);
    const areFewAndAlike =
        work.length > 1 &&
        work.length <= MOST_LISTED &&
        work.every(({ distance }) => distance === work[0]?.distance);
    return {
        about: 'set',
        mainDistance: sumBy(mainSetOf(session.blocks), ({ laps }) =>
            distanceOf({ pool: swim.pool, laps: swim.laps.slice(laps.first, laps.last + 1) }),
        ),
        lines,
        key: focus.isLoose ? null : key,
        // With no set to name, a pace reads as the whole swim's.
        paceSec: lines.length > 0 || blocks.length === focus.sets.length ? paceSec : null,
        hasTimes: key !== null,
        restSec: lines.length > 0 && focus.scope !== 'thread' ? steadyRestSec(blocks) : null,
        leftOut,
        unsureTimes:
            !key && leftOut?.why === 'doubted' && areFewAndAlike
                ? work.map(({ swum }) => roundFloatError(movingSecOf(swum)))
                : [],
        scope: focus.scope,
        isSpreadOut:
            focus.scope === 'thread' &&
            work.some(({ laps }, index) => index > 0 && laps.first - 1 !== work[index - 1]?.laps.last),
        isEasyDay: session.kind === 'recovery',
    };
}
