/** A swim that is known only by its totals, against the last such swim of that distance in this pool. */
import type { InsightOf } from '../../models/insight';
import { isSamePool } from '../../models/swim';
import { formatClock, formatDistance } from '../../utils/format';
import { capitalised, spokenDay, spokenTime } from '../../utils/words';
import { distanceOf, metresOf, movingSecOf } from '../metrics/totals';
import type { CoachFacts } from './focus';
import { figures, type Voice, type Wording } from './wording';

type SameDistance = InsightOf<'same_distance'>;

export function detect({ swim, history }: CoachFacts): SameDistance | null {
    if (!swim.totalsOnly) return null;
    const before = history.recent
        .filter(
            ({ notes, metres, pool }) =>
                notes.totalsSec && metres === metresOf(swim) && isSamePool(pool, swim.pool),
        )
        .at(-1);
    if (!before?.notes.totalsSec) return null;
    return {
        kind: 'same_distance',
        distance: distanceOf(swim),
        timeSec: movingSecOf(swim.laps),
        previousSec: before.notes.totalsSec,
        day: before.day,
    };
}

export function describe({ distance, timeSec, previousSec, day }: SameDistance, voice: Voice): Wording {
    const savedSec = Math.round(previousSec) - Math.round(timeSec);
    const date = spokenDay(day, voice.day);
    const change =
        savedSec === 0
            ? 'the same time'
            : `${spokenTime(Math.abs(savedSec))} ${savedSec > 0 ? 'less' : 'more'}`;
    const than = savedSec === 0 ? 'as' : 'than';
    const text = `${formatDistance(distance, voice.pool.unit)} in ${change} ${than} last time`;
    return {
        tone: savedSec > 0 ? 'strength' : 'note',
        chip: capitalised(`${change} ${than} last time`),
        text,
        headlines: savedSec > 0 ? [text] : [],
        sentence: `That is ${change} ${than} this distance took on ${date}.`,
        meaning: 'A total may include rests, so it falls both when you swim faster and when you stop less.',
        figures: figures({ 'This swim': formatClock(timeSec), [`On ${date}`]: formatClock(previousSec) }),
        laps: null,
    };
}
