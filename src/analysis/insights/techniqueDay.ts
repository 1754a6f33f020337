/** A quarter or more of the distance was drill or kick. */
import type { InsightOf } from '../../models/insight';
import { isTechniqueWork } from '../../models/swim';
import { formatDistance, formatPercent } from '../../utils/format';
import { capitalised, listed } from '../../utils/words';
import { distanceOf } from '../metrics/totals';
import type { CoachFacts } from './focus';
import { figures, type Voice, type Wording } from './wording';

type TechniqueDay = InsightOf<'technique_day'>;

const LEAST_SHARE = 0.25;

export function detect({ swim, laps, strokes }: CoachFacts): TechniqueDay | null {
    if (!strokes.drill && !strokes.kick) return null;
    const technique = laps.filter(({ stroke }) => isTechniqueWork(stroke));
    const work = (['drill', 'kick'] as const).filter((stroke) =>
        technique.some((lap) => lap.stroke === stroke),
    );
    const distance = distanceOf({ pool: swim.pool, laps: technique });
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
