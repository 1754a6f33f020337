/** What `npm run analyze` prints of one swim. */
import { sumBy } from 'es-toolkit/math';
import { briefingOf } from '../src/analysis/briefing/briefingOf';
import { fixDoubts } from '../src/analysis/doubts/fixes';
import { distanceOf, lengthCountOf, movingSecOf } from '../src/analysis/metrics/totals';
import { writeLine } from '../src/analysis/session/notation';
import type { Analysis } from '../src/models/analysis';
import type { Session } from '../src/models/session';
import type { Swim, Unit } from '../src/models/swim';
import { dayOfSwim, formatDayAs, formatTimeOfDay } from '../src/utils/days';
import { roundFloatError } from '../src/utils/maths';
import { fromMetricPace } from '../src/utils/units';

function localStartOf(swim: Swim): string {
    const day = formatDayAs(dayOfSwim(swim), 'yyyy-MM-dd');
    return swim.hasClockTime ? `${day} ${formatTimeOfDay(swim)}` : day;
}

/** Lengths are counted from 1, as recorded. */
function linesOf({ laps: swum }: Swim, { blocks }: Session) {
    return blocks.map((block) => ({
        part: block.part,
        text: writeLine(block),
        firstLength: lengthCountOf(swum.slice(0, block.laps.first)) + 1,
        lastLength: lengthCountOf(swum.slice(0, block.laps.last + 1)),
    }));
}

export function analyzedSwim(swim: Swim & { isDated: boolean }, analysis: Analysis, unit: Unit) {
    const { doubts, reference, score, records, insights } = analysis;
    const briefing = briefingOf(swim, analysis, unit);
    const { reps, distance, stroke, zone, targetSec } = briefing.keySet;
    return {
        startAt: swim.isDated ? new Date(swim.startAt).toISOString() : null,
        localStart: swim.isDated ? localStartOf(swim) : null,
        durationSec: roundFloatError(swim.durationSec),
        poolLength: swim.pool.length,
        unit: swim.pool.unit,
        distance: distanceOf(swim),
        lengths: lengthCountOf(swim.laps),
        laps: swim.laps.length,
        strokes: roundFloatError(sumBy(swim.laps, (lap) => lap.strokeCount ?? 0)) || null,
        movingSec: roundFloatError(movingSecOf(swim.laps)),
        distanceIfFixed: distanceOf({ pool: swim.pool, laps: fixDoubts(swim.laps, doubts) }),
        referencePace: reference && roundFloatError(fromMetricPace(reference.secPer100M, swim.pool.unit)),
        score: score.total,
        doubts: doubts.length,
        records: records.map(({ stroke, distance, timeSec }) => ({ stroke, distance, timeSec })),
        session: linesOf(swim, analysis.session),
        kind: analysis.session.kind,
        insights: insights.map((insight) => insight.kind),
        headline: briefing.headline,
        briefing: briefing.paragraph,
        nextStep: briefing.nextStep,
        next: { reps, distance, stroke, zone, targetSec },
    };
}
