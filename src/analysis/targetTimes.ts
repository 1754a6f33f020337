/** The times to aim for, in plans and in a briefing's next step. */
import type { StrokePaces } from '../models/plan';
import type { Summary } from '../models/summary';
import { type Pool, RACE_STROKES, type Stroke } from '../models/swim';
import type { Zone } from '../models/zone';
import { sumBy } from '../utils/maths';
import { toMetres } from '../utils/units';
import { pacePer100 } from './metrics';

/** A pace well inside each zone, as a multiple of the reference pace. */
export const ZONE_TARGETS: Record<Zone, number> = { 1: 1.2, 2: 1.1, 3: 1.02, 4: 0.97, 5: 0.92 };

/** Less than this of a stroke says too little about the swimmer's pace in it. */
const MIN_RECENT_METRES = 90;

type RecentSwims = readonly Pick<Summary, 'strokes'>[];

function recentPace(recent: RecentSwims, stroke: Stroke): number | null {
    const metres = sumBy(recent, (swim) => swim.strokes[stroke]?.metres ?? 0);
    const timeSec = sumBy(recent, (swim) => swim.strokes[stroke]?.timeSec ?? 0);
    return metres >= MIN_RECENT_METRES ? pacePer100(timeSec, metres) : null;
}

/** Freestyle takes the reference pace. Another stroke scales it by how the two compare in recent swims. */
export function strokePacesOf(referenceSecPer100M: number | null, recent: RecentSwims): StrokePaces {
    if (referenceSecPer100M === null) return {};
    const paces: StrokePaces = { free: referenceSecPer100M };
    const freePace = recentPace(recent, 'free');
    if (freePace === null) return paces;
    for (const stroke of RACE_STROKES) {
        const pace = stroke === 'free' ? null : recentPace(recent, stroke);
        if (pace !== null) paces[stroke] = (referenceSecPer100M * pace) / freePace;
    }
    return paces;
}

/** Whole seconds for one repeat, or null when the swimmer's pace in its stroke is unknown. */
export function targetSecFor(
    { distance, stroke, zone }: { distance: number; stroke: Stroke; zone: Zone },
    pool: Pool,
    paces: StrokePaces,
): number | null {
    const pace = paces[stroke];
    if (pace === undefined) return null;
    return Math.round((pace * ZONE_TARGETS[zone] * toMetres(distance, pool.unit)) / 100);
}
