/** What a briefing must own up to: the swims that its figures leave out, and why. */
import { maxBy } from 'es-toolkit/array';
import type { Analysis } from '../../models/analysis';
import type { SetSubject } from '../../models/briefing';
import type { Doubt } from '../../models/doubt';
import type { Lap, Swim } from '../../models/swim';
import { formatDistance } from '../../utils/format';
import { capitalised, inWords, listed, spokenSplit, withArticle } from '../../utils/words';
import { listTimes, per100, plural } from '../insights/setPhrases';
import { firstOf, isEven } from '../insights/times';
import { lapDistance, lengthCountOf, pacePer100 } from '../metrics/totals';

/** Doubts outside the main set are worth a word from this share of the swim. */
const MUCH_IN_DOUBT = 0.25;

function leftOutCaveat(
    { leftOut, hasTimes, lines, unsureTimes, key }: SetSubject,
    { pool, source }: Swim,
): string | null {
    if (!leftOut) return null;
    const { count, why, distance, timeSec } = leftOut;
    if (unsureTimes.length > 0)
        return `They took ${listTimes(unsureTimes)}, but the lengths or times of ${count === unsureTimes.length ? 'all' : inWords(count)} of them look wrong, so check them.`;
    if (!hasTimes) {
        const [only] = lines.length === 1 && lines[0]?.shape === 'single' ? lines[0].steps : [];
        const as =
            only?.distance === distance
                ? 'took'
                : `was recorded as ${formatDistance(distance, pool.unit)} in`;
        const recorded = `${only ? 'It' : 'One swim'} ${as} ${spokenSplit(timeSec)}`;
        return {
            doubted:
                count === 1
                    ? `${recorded}, but ${source === 'manual' ? 'that looks mistyped, so check it' : 'some lengths look wrong, so check them'}.`
                    : `${capitalised(inWords(count))} of those swims have doubtful lengths, so there is no verdict until you check them.`,
            estimated: 'The times are estimates, so there is no pacing to judge.',
            kit: 'Kit changes your speed, so the times are not judged or compared.',
            excluded: 'You chose not to count it, so its times are not judged.',
            other: 'Too few of the times can be counted to judge the pacing.',
        }[why];
    }
    const paceSec = pacePer100(timeSec, distance);
    if (
        why === 'other' &&
        key?.times.length === 1 &&
        isEven([paceSec, pacePer100(firstOf(key.times), key.distance)]) &&
        count === 1
    )
        return `Another, recorded as ${formatDistance(distance, pool.unit)}, matched that pace at ${per100(paceSec)}.`;
    const [swims, are, them] = count > 1 ? ['swims', 'are', 'them'] : ['swim', 'is', 'it'];
    const which = {
        doubted: `doubtful ${swims}`,
        estimated: `untimed ${swims}`,
        kit: `${swims} with kit`,
        excluded: `${swims} that you chose not to count`,
        other:
            count > 1
                ? 'swims that look miscounted'
                : `swim, recorded as ${formatDistance(distance, pool.unit)} in ${spokenSplit(timeSec)}, looks miscounted and`,
    };
    const until = why === 'doubted' ? ` until you check ${them}` : '';
    return `${capitalised(inWords(count))} ${which[why]} ${are} left out of these times${until}.`;
}

function doubtsCaveat({ laps, pool }: Swim, doubts: readonly Doubt[]): string | null {
    const doubted = [...new Set(doubts.flatMap(({ lap }) => laps[lap] ?? []))];
    if (lengthCountOf(doubted) < lengthCountOf(laps) * MUCH_IN_DOUBT) return null;
    const longest = maxBy(doubted, ({ timeSec }) => timeSec) as Lap;
    const swim = `${withArticle(plural(lapDistance(longest, pool), 1))} in ${spokenSplit(longest.timeSec)}`;
    return doubted.length > 1
        ? `${capitalised(inWords(doubted.length))} laps have doubtful lengths for you to check, the longest recorded as ${swim}.`
        : `Another swim, recorded as ${swim}, has doubtful lengths for you to check.`;
}

/** A swim of the set beat today's record, but the watch gave it another stroke. */
function noRecordCaveat({ key }: SetSubject, records: Analysis['records']): string | null {
    const bestSec = Math.min(...(key?.times ?? []));
    const isQuicker = records.some(
        ({ distance, stroke, timeSec, previousSec }) =>
            previousSec && distance === key?.distance && stroke === key.stroke && bestSec < timeSec,
    );
    return isQuicker
        ? `The ${spokenSplit(bestSec, key?.times)} was recorded in other strokes, so it sets no record.`
        : null;
}

export function caveatOf(subject: SetSubject, swim: Swim, { doubts, records }: Analysis): string | null {
    const { rejoined } = subject;
    const swims = listed(rejoined.map((distance) => withArticle(plural(distance, 1))));
    const inParts =
        rejoined.length > 0
            ? `Your watch recorded ${swims} as two laps, which are added together here.`
            : null;
    const caveat =
        leftOutCaveat(subject, swim) ?? noRecordCaveat(subject, records) ?? doubtsCaveat(swim, doubts);
    return inParts && caveat ? `${inParts} ${caveat}` : (inParts ?? caveat);
}
