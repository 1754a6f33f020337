/** What a session was about, which its briefing opens with. */
import type { Subject } from '../../models/briefing';
import type { Repeat } from '../../models/session';
import { isTechniqueWork } from '../../models/swim';
import { median } from '../../utils/maths';
import { type CoachFacts, type Focus, isTelling, restsAfter } from '../insights/focus';
import { lapsOf, workOf } from '../session/blocks';

type LeftOut = Extract<Subject, { about: 'set' }>['leftOut'];

/** Rests are alike when this share of them is this near the median. */
const ALIKE_RESTS = { share: 0.75, within: 0.25, withinSec: 5 };

function steadyRestSec({ blocks }: Focus): number | null {
    const rests = restsAfter(workOf(blocks), blocks);
    if (rests.length < 2 || blocks.some(({ sendOffSec }) => sendOffSec)) return null;
    const usualSec = median(rests);
    const slackSec = Math.max(usualSec * ALIKE_RESTS.within, ALIKE_RESTS.withinSec);
    const alike = rests.filter((restSec) => Math.abs(restSec - usualSec) <= slackSec);
    return alike.length >= rests.length * ALIKE_RESTS.share ? usualSec : null;
}

export function leftOutOf(work: readonly Repeat[]): LeftOut {
    const repeats = work.filter((repeat) => !isTelling(repeat) && !isTechniqueWork(repeat.stroke));
    if (repeats.length === 0) return null;
    const laps = lapsOf(repeats);
    const count = repeats.length;
    if (repeats.every(({ swum }) => swum.some((lap) => lap.doubted))) return { count, why: 'doubted' };
    if (laps.every((lap) => lap.timeEstimated)) return { count, why: 'estimated' };
    return { count, why: laps.every((lap) => lap.kit) ? 'kit' : 'other' };
}

export function subjectOf({ swim, mostlyInDoubt, session: { kind }, focus }: CoachFacts): Subject {
    if (mostlyInDoubt) return { about: 'doubts' };
    if (swim.totalsOnly) return { about: 'totals' };
    const { lines, key, paceSec, blocks } = focus;
    return {
        about: 'set',
        lines,
        key,
        paceSec,
        restSec: lines.length > 0 ? steadyRestSec(focus) : null,
        leftOut: leftOutOf(workOf(blocks)),
        isEasyDay: kind === 'recovery',
    };
}
