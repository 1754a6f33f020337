/** What a briefing must own up to: the swims that its figures leave out, and why. */
import type { SetSubject } from '../../models/briefing';
import type { Doubt } from '../../models/doubt';
import type { Swim } from '../../models/swim';
import { formatDistance } from '../../utils/format';
import { capitalised, inWords, spokenSplit } from '../../utils/words';
import { firstOf, isEven } from '../insights/pacing';
import { listTimes, per100 } from '../insights/setPhrases';
import { lengthCountOf, pacePer100 } from '../metrics/totals';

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
                    : 'The times don’t look right, so there is no verdict on them until you check them.',
            estimated: 'The times are estimates, so there is no pacing to judge.',
            kit: 'Kit changes your speed, so the times are not judged or compared.',
            excluded: 'You chose not to count it, so its times are not judged.',
            broken: 'The swims were broken up, so there is no pacing to judge.',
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
        broken: `${swims} that may have been recorded in parts`,
        other: `${swims} recorded as ${formatDistance(distance, pool.unit)}${count > 1 ? ' in all' : ` in ${spokenSplit(timeSec)}`}`,
    };
    const until = why === 'doubted' ? ` until you check ${them}` : '';
    return `${capitalised(inWords(count))} ${which[why]} ${are} left out of these times${until}.`;
}

function doubtsCaveat({ laps }: Swim, doubts: readonly Doubt[]): string | null {
    const doubted = [...new Set(doubts.flatMap(({ lap }) => laps[lap] ?? []))];
    if (lengthCountOf(doubted) < lengthCountOf(laps) * MUCH_IN_DOUBT) return null;
    const have = doubted.length > 1 ? 'laps have' : 'lap has';
    return `${capitalised(inWords(doubted.length))} ${have} doubtful lengths for you to check.`;
}

export function caveatOf(subject: SetSubject, swim: Swim, doubts: readonly Doubt[]): string | null {
    return leftOutCaveat(subject, swim) ?? doubtsCaveat(swim, doubts);
}
