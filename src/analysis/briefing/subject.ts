/** What a session was about, which its briefing opens with. */
import type { Subject } from '../../models/briefing';
import type { CheckedLap } from '../../models/doubt';
import type { Repeat, SwumBlock } from '../../models/session';
import { isTechniqueWork, type Pool } from '../../models/swim';
import { median, roundFloatError } from '../../utils/maths';
import type { CoachFacts } from '../insights/focus';
import { isTelling, restsAfter } from '../insights/likeSwims';
import { distanceOf, movingSecOf } from '../metrics/totals';
import { lapsOf, workOf } from '../session/blocks';

type LeftOut = Extract<Subject, { about: 'set' }>['leftOut'];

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

export function subjectOf({ swim, mostlyInDoubt, session: { kind }, focus }: CoachFacts): Subject {
    if (mostlyInDoubt) return { about: 'doubts' };
    if (swim.totalsOnly) return { about: 'totals' };
    const { lines, key, paceSec, blocks } = focus;
    return {
        about: 'set',
        lines,
        key: focus.isLoose ? null : key,
        paceSec,
        hasTimes: key !== null,
        restSec: lines.length > 0 ? steadyRestSec(blocks) : null,
        leftOut: leftOutOf(workOf(blocks), swim.pool),
        isCore: focus.isCore,
        isEasyDay: kind === 'recovery',
    };
}
