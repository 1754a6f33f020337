/** One zone, or Z4 and Z5 together, took an outsized share of the moving time. */
import { ZONE_NAMES } from '../../data/labels';
import { type Zone, ZONES } from '../../models/zone';
import { formatPercent } from '../../utils/format';
import { sumBy } from '../../utils/maths';
import { isBroken } from '../history/records';
import type { SwimFacts } from '../measureSwim';
import { movingSecOf } from '../metrics/totals';
import { zoneShares } from '../metrics/zones';
import type { Finding, InsightRule } from './finding';

interface Emphasis extends Pick<Finding, 'tone' | 'weight' | 'headlines' | 'advice'> {
    zones: readonly Zone[];
    outsized: number;
    meanings: readonly string[];
}

const SOME_HARD_WORK = 0.1;

const EMPHASES: readonly Emphasis[] = [
    {
        zones: [4, 5],
        outsized: 0.4,
        tone: 'work-on',
        weight: 56,
        headlines: ['A hard session, above your reference pace', 'Plenty of fast work today'],
        meanings: ['which makes it a hard day', 'all of it quicker than your reference pace'],
        advice: ['easy'],
    },
    {
        zones: [3],
        outsized: 0.5,
        tone: 'strength',
        weight: 48,
        headlines: ['A solid block of threshold work', 'Right on your reference pace'],
        meanings: ['a firm pace for you', 'within 5% of your reference pace'],
        advice: ['steady', 'drill'],
    },
    {
        zones: [2],
        outsized: 0.6,
        tone: 'strength',
        weight: 42,
        headlines: ['A steady aerobic session', 'Endurance work, mostly in Z2'],
        meanings: [
            'the steady pace that builds endurance',
            'a steady pace that you can recover from quickly',
        ],
        advice: ['threshold', 'speed'],
    },
    {
        zones: [1],
        outsized: 0.7,
        tone: 'work-on',
        weight: 38,
        headlines: ['An easy day, well off your reference pace', 'Mostly easy swimming'],
        meanings: [
            'which suits recovery but is unlikely to move your pace',
            'more than 15% slower than your reference pace',
        ],
        advice: ['steady', 'threshold'],
    },
];

/** Zones say how hard a swim was only in the reference's own stroke: all breaststroke looks easy beside free. */
function sharesInReferenceStroke({ reference, laps, swim }: SwimFacts): Record<Zone, number> | null {
    // A swim that set the reference sits in Z3 by definition.
    if (!reference || reference.from?.workoutId === swim.id) return null;
    const telling = laps.filter((lap) => !lap.doubted && lap.stroke === (reference.from?.stroke ?? 'free'));
    if (telling.length === 0) return null;
    const shares = zoneShares(telling, swim.pool, reference.secPer100M);
    for (const zone of ZONES) shares[zone] *= movingSecOf(telling) / movingSecOf(laps);
    return shares;
}

export function hadHardWork({ laps, swim, reference, records }: SwimFacts): boolean {
    const shares = reference && zoneShares(laps, swim.pool, reference.secPer100M);
    return records.some(isBroken) || (shares !== null && shares[3] + shares[4] + shares[5] >= SOME_HARD_WORK);
}

export const zoneHeavy: InsightRule = (facts) => {
    const telling = sharesInReferenceStroke(facts);
    const emphasis =
        telling && EMPHASES.find(({ zones, outsized }) => sumBy(zones, (zone) => telling[zone]) >= outsized);
    if (!emphasis || !facts.reference) return null;

    const { zones, tone, weight, headlines, meanings, advice } = emphasis;
    const shares = zoneShares(facts.laps, facts.swim.pool, facts.reference.secPer100M);
    // Easy swimming around a fast set is no easy day.
    if (zones.includes(1) && hadHardWork(facts)) return null;
    const share = formatPercent(sumBy(zones, (zone) => shares[zone]));
    const name = zones.map((zone) => `Z${zone}`).join(' and ');
    return {
        kind: 'zone_heavy',
        tone,
        weight,
        chip: `${share} in ${name}`,
        text: `${share} of the swim was in ${name}`,
        figures: ZONES.map((zone) => ({
            label: `Z${zone} ${ZONE_NAMES[zone]}`,
            value: formatPercent(shares[zone]),
        })),
        headlines,
        sentences: meanings.flatMap((meaning) => [
            `You spent ${share} of your swimming time in ${name}, ${meaning}.`,
            `${name} took ${share} of the session, ${meaning}.`,
        ]),
        advice,
    };
};
