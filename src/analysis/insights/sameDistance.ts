/** A swim that is known only by its totals, against earlier ones like it in this pool and stroke. */
import type { InsightOf } from '../../models/insight';
import { isSamePool } from '../../models/swim';
import { formatClock, formatDistance } from '../../utils/format';
import { roundFloatError } from '../../utils/maths';
import { fromMetres } from '../../utils/units';
import { capitalised, spokenDay, spokenTime } from '../../utils/words';
import { distanceOf, movingSecOf, pacePer100 } from '../metrics/totals';
import type { CoachFacts } from './focus';
import { per100 } from './setPhrases';
import { isSlower } from './times';
import { figures, type Voice, type Wording } from './wording';

type SameDistance = InsightOf<'same_distance'>;
type Totals = SameDistance['now'];

const PROGRESS = 0.05;

const paceOf = ({ timeSec, distance }: Totals) => pacePer100(timeSec, distance);

export function detect({ swim, history, day }: CoachFacts): SameDistance | null {
    if (!swim.totalsOnly) return null;
    const now = { day, distance: distanceOf(swim), timeSec: movingSecOf(swim.laps) };
    const earlier = history.recent.flatMap(({ notes: { totalsSec, untimedStroke }, metres, pool, day }) =>
        totalsSec && untimedStroke === swim.laps[0]?.stroke && isSamePool(pool, swim.pool)
            ? { day, distance: roundFloatError(fromMetres(metres, pool.unit)), timeSec: totalsSec }
            : [],
    );
    const then = earlier.filter(({ distance }) => distance === now.distance).at(-1) ?? earlier.at(-1);
    const [first] = earlier;
    if (!then || !first) return null;
    const hasComeOn = first !== then && isSlower(paceOf(first), paceOf(now), PROGRESS);
    return { kind: 'same_distance', now, then, first: hasComeOn ? first : null };
}

export function describe({ now, then, first }: SameDistance, { pool: { unit }, day }: Voice): Wording {
    const isAsFar = now.distance === then.distance;
    const measure = (totals: Totals) => Math.round(isAsFar ? totals.timeSec : paceOf(totals));
    const savedSec = measure(then) - measure(now);
    const date = spokenDay(then.day, day);
    const change =
        savedSec === 0
            ? `the same ${isAsFar ? 'time' : 'time per 100'} as`
            : `${spokenTime(Math.abs(savedSec))}${isAsFar ? '' : ' per 100'} ${savedSec > 0 ? 'less' : 'more'} than`;
    const text = `${formatDistance(now.distance, unit)} in ${change} last time`;
    const since = first
        ? ` On ${spokenDay(first.day, day)} you took ${per100(paceOf(first))}, so you have come a long way.`
        : '';
    const totalsOf = ({ distance, timeSec }: Totals) =>
        `${formatDistance(distance, unit)} in ${formatClock(timeSec)}`;
    return {
        tone: savedSec > 0 || first ? 'strength' : 'note',
        chip: capitalised(`${change} last time`),
        text,
        headlines: savedSec > 0 ? [text] : [],
        sentence: `That is ${change} ${isAsFar ? 'this distance' : `your ${formatDistance(then.distance, unit)}`} took on ${date}.${since}`,
        meaning: 'A total may include rests, so it falls both when you swim faster and when you stop less.',
        figures: figures({ 'This swim': totalsOf(now), [`On ${date}`]: totalsOf(then) }),
        laps: null,
    };
}
