/** The furthest that the swimmer has gone in one session. */
import { sumBy } from 'es-toolkit/math';
import type { InsightOf } from '../../models/insight';
import { formatDistance } from '../../utils/format';
import { roundFloatError } from '../../utils/maths';
import { fromMetres, poolMetres } from '../../utils/units';
import { LONGEST_KEY } from '../history/bestValues';
import type { CoachFacts } from './focus';
import { figures, type Voice, type Wording } from './wording';

type LongestSwim = InsightOf<'longest_swim'>;

/** A length or two more in a long session is no news. */
const FURTHER = 1.02;

export function detect({ swim, history, doubts, distance, metres }: CoachFacts): LongestSwim | null {
    const previousMetres = -(history.bests.get(LONGEST_KEY) ?? NaN);
    if (!(metres > previousMetres)) return null;
    const doubtedMetres = sumBy(doubts, (doubt) => doubt.count) * poolMetres(swim.pool);
    if (metres - doubtedMetres < previousMetres * FURTHER) return null;
    const previous = roundFloatError(fromMetres(previousMetres, swim.pool.unit));
    return { kind: 'longest_swim', distance, previous };
}

export function describe(insight: LongestSwim, { pool: { unit } }: Voice): Wording {
    const [distance, previous] = [
        formatDistance(insight.distance, unit),
        formatDistance(insight.previous, unit),
    ];
    return {
        tone: 'strength',
        chip: 'Longest session',
        text: `Your longest session so far, ${distance}`,
        headlines: [`${distance}, your furthest yet`],
        sentence: `At ${distance}, this is the longest session in your log, up from ${previous}.`,
        figures: figures({ 'This swim': distance, 'Previous longest': previous }),
        laps: null,
    };
}
