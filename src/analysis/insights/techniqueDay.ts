/** A quarter or more of the distance was drill or kick. */
import type { InsightOf } from '../../models/insight';
import { formatDistance, formatPercent } from '../../utils/format';
import { sumBy } from '../../utils/maths';
import { capitalised, listed } from '../../utils/words';
import { distanceOf, distanceOfLengths } from '../metrics/totals';
import type { CoachFacts } from './focus';
import { figures, type Voice, type Wording } from './wording';

type TechniqueDay = InsightOf<'technique_day'>;

const LEAST_SHARE = 0.25;

export function detect({ swim, byStroke }: CoachFacts): TechniqueDay | null {
    const work = (['drill', 'kick'] as const).filter((stroke) => byStroke.has(stroke));
    const lengthCount = sumBy(work, (stroke) => byStroke.get(stroke)?.length ?? 0);
    const distance = distanceOfLengths(lengthCount, swim.pool);
    const share = distance / distanceOf(swim);
    return share >= LEAST_SHARE ? { kind: 'technique_day', work, distance, share } : null;
}

export function describe({ work, distance, share }: TechniqueDay, { pool }: Voice): Wording {
    const [what, amount, percent] = [listed(work), formatDistance(distance, pool.unit), formatPercent(share)];
    const text = `A technique day, with ${amount} of ${what}`;
    return {
        tone: 'strength',
        chip: `${percent} ${what}`,
        text,
        headlines: [text],
        sentence: `You gave ${amount} to ${what}, where feel matters and pace doesn’t.`,
        meaning: 'Drill and kick slow the average pace, and have no zone. They pay off in full stroke.',
        figures: figures({ [capitalised(what)]: amount, 'Share of the swim': percent }),
        laps: null,
    };
}
