/** Most of the key swims lay in one of the hard zones, by a reference pace that they didn't set themselves. */
import { ZONE_NAMES } from '../../data/labels';
import type { InsightOf } from '../../models/insight';
import { ZONES } from '../../models/zone';
import { formatPace } from '../../utils/format';
import { roundFloatError } from '../../utils/maths';
import { fromMetricPace } from '../../utils/units';
import { capitalised } from '../../utils/words';
import { pacePer100 } from '../metrics/totals';
import { zoneOf } from '../metrics/zones';
import type { CoachFacts } from './focus';
import { LEAST_FOR_A_VERDICT } from './pacing';
import { evidenceOfRepeats, nameRepeats, per100, theRepeats } from './setPhrases';
import { figures, type Voice, type Wording } from './wording';

type ZoneHeavy = InsightOf<'zone_heavy'>;

const MOST = 0.7;

/** Shorter swims are quick by nature, whatever the effort. */
const LEAST_DISTANCE = 100;

export function detect({ focus: { key, lines }, reference, swim }: CoachFacts): ZoneHeavy | null {
    if (!key || key.times.length < LEAST_FOR_A_VERDICT || lines.length === 0 || key.distance < LEAST_DISTANCE)
        return null;
    if (!reference || reference.provisional || reference.from?.workoutId === swim.id) return null;
    // A zone tells the effort only in the stroke that the reference pace is for.
    if (key.stroke !== (reference.from?.stroke ?? 'free')) return null;

    const referenceSec = roundFloatError(fromMetricPace(reference.secPer100M, swim.pool.unit));
    const zones = key.times.map((timeSec) => zoneOf(pacePer100(timeSec, key.distance), referenceSec));
    // Z1 and Z2 are left unsaid: against a best 200, hard work over long repeats or in a long pool lands there too.
    if (!zones.some((zone) => zone > 2)) return null;
    for (const zone of ZONES.slice(2)) {
        const count = zones.filter((other) => other === zone).length;
        if (count >= zones.length * MOST)
            return { kind: 'zone_heavy', repeats: key, zone, count, referenceSec };
    }
    return null;
}

export function describe({ repeats, zone, count, referenceSec }: ZoneHeavy, { pool }: Voice): Wording {
    const all = repeats.times.length;
    const effort = ZONE_NAMES[zone].toLowerCase();
    const them = `${count < all ? 'most of ' : ''}${theRepeats(repeats)} were`;
    const evidence = evidenceOfRepeats(repeats);
    return {
        ...evidence,
        tone: 'strength',
        chip: `Z${zone}, ${effort}`,
        text: `${capitalised(nameRepeats(repeats))}, ${count < all ? 'mostly ' : ''}in Z${zone}`,
        headlines: [],
        sentence: `${capitalised(them)} in Z${zone}, ${effort} work against your reference pace of ${per100(referenceSec)}.`,
        meaning: 'A week goes best with most of its distance in Z1 and Z2, and one or two sets above.',
        figures: [...evidence.figures, ...figures({ 'Reference pace': formatPace(referenceSec, pool.unit) })],
    };
}
