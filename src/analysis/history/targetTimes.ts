/** The times to aim for, in plans and in a briefing's next step. */
import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Reference, StrokePaces } from '../../models/pace';
import type { Summary } from '../../models/summary';
import { isRaceStroke, RACE_STROKES, type RaceStroke, type Stroke } from '../../models/swim';
import type { Zone } from '../../models/zone';
import { strokePaceOver } from '../metrics/strokeTotals';

/** A pace well inside each zone, as a multiple of the reference pace. */
export const ZONE_TARGETS: Record<Zone, number> = { 1: 1.2, 2: 1.1, 3: 1.02, 4: 0.97, 5: 0.92 };

/** Less than this of a stroke says too little about the swimmer's pace in it. */
const MIN_RECENT_METRES = 90;

type RecentSwims = readonly Pick<Summary, 'strokes'>[];

function mostSwumIn(recent: RecentSwims): RaceStroke {
    const metresIn = (stroke: Stroke) => sumBy(recent, ({ strokes }) => strokes[stroke]?.metres ?? 0);
    return maxBy(RACE_STROKES, metresIn) ?? 'free';
}

/**
 * The reference pace is for the stroke of the lap that set it, or else for the one that is swum most. The other
 * strokes scale it by how they compare with that one in recent swims.
 */
export function strokePacesOf(reference: Reference | null, recent: RecentSwims): StrokePaces {
    if (!reference) return {};
    const { secPer100M, from } = reference;
    const anchor = from && isRaceStroke(from.stroke) ? from.stroke : mostSwumIn(recent);
    const paces: StrokePaces = { [anchor]: secPer100M };
    const anchorPace = strokePaceOver(recent, anchor, MIN_RECENT_METRES);
    for (const stroke of RACE_STROKES) {
        const pace = anchorPace && stroke !== anchor && strokePaceOver(recent, stroke, MIN_RECENT_METRES);
        if (pace) paces[stroke] = (secPer100M * pace) / anchorPace;
    }
    return paces;
}
