/** A lap that was miscounted or cut in two is read as the distance that the swims around it expect. */
import type { Pool } from '../../../models/swim';
import { distanceOfLengths } from '../../metrics/totals';
import { expectedAt, isAsExpected, PACE, type Reading } from './expectations';
import { meanOf, type MeasuredRepeat, type Repeats } from './repeats';

/** The longer of the two gives the whole its stroke. */
function rejoined(a: MeasuredRepeat, b: MeasuredRepeat): MeasuredRepeat {
    return Object.assign(a.lengthCount >= b.lengthCount ? a : b, {
        laps: { first: a.laps.first, last: b.laps.last },
        swum: [...a.swum, ...b.swum],
        from: a.from,
        lengthCount: a.lengthCount + b.lengthCount,
        timeSec: a.timeSec + b.timeSec,
        restSec: b.restSec,
        trusted:
            a.trusted && b.trusted && (a.stroke === b.stroke || Math.min(a.lengthCount, b.lengthCount) === 1),
    });
}

/** Gives a repeat the board's distance, and whichever of its two paces is nearer the expected one. */
export function recount(repeat: MeasuredRepeat, lengthCount: number, logPace: number, pool: Pool): void {
    const gap = repeat.logPace - logPace;
    const slower = Math.log(repeat.lengthCount / lengthCount);
    const shift = Math.abs(gap + slower) < Math.abs(gap) ? slower : 0;
    repeat.trusted &&= lengthCount === repeat.lengthCount;
    repeat.lengthCount = lengthCount;
    repeat.distance = distanceOfLengths(lengthCount, pool);
    repeat.logPace += shift;
    repeat.ease += shift;
}

/** A like neighbour that is one length shorter and took the same time. */
function shorterTwin(repeats: Repeats, index: number): Reading | null {
    const { distance, lengthCount, timeSec, stroke } = repeats[index] as MeasuredRepeat;
    const like = [repeats[index - 1], repeats[index + 1]].find(
        (other) =>
            other?.lengthCount === lengthCount - 1 &&
            other.stroke === stroke &&
            Math.abs(other.timeSec / timeSec - 1) < PACE.same,
    );
    return like && lengthCount > 4 && distance % 100 > 0
        ? { count: like.lengthCount, last: index, like, support: 0 }
        : null;
}

/** One length over a round distance, and harder than any other swim, is more likely a miscount than an effort. */
function isUnlikely(repeats: Repeats, index: number): boolean {
    const { distance, lengthCount, ease } = repeats[index] as MeasuredRepeat;
    if (lengthCount < 3 || (distance - distance / lengthCount) % (distance > 100 ? 100 : 50) !== 0)
        return false;
    return repeats.every((other, place) => {
        if (place === index || !other.trusted || other.lengthCount === 1) return true;
        if (other.distance !== distance) return other.ease > ease;
        const isOneSet = distance < 100 || Math.abs(place - index) === 1;
        return !isOneSet || other.ease > ease + PACE.slack;
    });
}

export function mendFlaws(repeats: MeasuredRepeat[], pool: Pool): void {
    const usualEase = meanOf(repeats, 'ease');
    const counts = repeats.map(({ lengthCount }) => lengthCount);
    const search = { repeats, counts, usualEase };
    for (let index = 0; index < repeats.length; index++) {
        let repeat = repeats[index] as MeasuredRepeat;
        const count = repeat.lengthCount;
        const isOdd = Math.abs(repeat.ease - usualEase) > PACE.odd;
        if (!isOdd && isAsExpected(repeat, repeats[index + 1])) continue;
        const isInARun =
            counts[index + 1] === count
                ? counts[index + 2] === count || (index > 0 && counts[index - 1] === count)
                : index > 1 && counts[index - 1] === count && counts[index - 2] === count;
        const isSure = repeat.typed || repeat.swum[0].confirmed || repeat.swum[0].kit || (isInARun && !isOdd);
        const isQuick = !isSure && repeat.ease < usualEase - PACE.slack;
        const expected = isSure
            ? null
            : (expectedAt(search, index) ?? (isQuick ? shorterTwin(repeats, index) : null));
        if (expected) {
            if (expected.last > index) repeat = rejoined(repeat, repeats[expected.last] as MeasuredRepeat);
            recount(repeat, expected.count, expected.like.logPace, pool);
            repeats.splice(index, expected.last - index + 1, repeat);
            counts.splice(index, expected.last - index + 1, expected.count);
        } else if (isQuick && isUnlikely(repeats, index)) repeat.trusted = false;
        // A lap that can't be trusted is no evidence of hard swimming.
        if (!expected && !repeat.trusted && repeat.ease < usualEase - PACE.unlikely) repeat.ease = usualEase;
    }
}
