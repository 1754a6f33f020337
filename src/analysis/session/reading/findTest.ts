/** Recognises a 400 and a 200, each swum flat out with a full recovery between: the test of threshold pace. */
import { isTechniqueWork } from '../../../models/swim';
import { sumBy } from '../../../utils/maths';
import { meanOf, type MeasuredRepeat } from './repeats';

export const TEST_DISTANCES = { long: 400, short: 200 };

/** The 200 is quicker per 100 than the 400, but not by more than this. */
const MOST_GAIN = 0.12;

/** Both are this much quicker than all the rest of the session taken together. */
const STANDS_OUT = 0.08;
const RECOVERY = { leastSec: 120, mostRepeats: 8, slower: 0.1 };

function isTest(repeats: readonly MeasuredRepeat[], first: number, last: number): boolean {
    const [a, b] = [repeats[first], repeats[last]];
    if (!a || !b) return false;
    const [long, short] = a.distance > b.distance ? [a, b] : [b, a];
    const gain = long.logPace - short.logPace;
    const strokes = [long.stroke, short.stroke];
    if (gain <= 0 || gain > MOST_GAIN || strokes.some((stroke) => isTechniqueWork(stroke) || stroke === 'im'))
        return false;
    if (long.stroke !== short.stroke && !strokes.includes('mixed')) return false;

    const between = repeats.slice(first + 1, last);
    const recoverySec = (a.restSec ?? 0) + sumBy(between, ({ timeSec, restSec }) => timeSec + (restSec ?? 0));
    if (recoverySec < RECOVERY.leastSec && (a.restSec !== null || between.length > 0)) return false;
    if (between.some(({ logPace }) => logPace < long.logPace + RECOVERY.slower)) return false;

    const others = [...repeats.slice(0, first), ...repeats.slice(last + 1)];
    if (others.length === 0) return recoverySec >= RECOVERY.leastSec;
    return (
        meanOf(others, 'ease') - Math.max(long.ease, short.ease) >= STANDS_OUT &&
        others.every(
            ({ distance, logPace, trusted }) =>
                distance < short.distance || !trusted || logPace > long.logPace + STANDS_OUT / 2,
        )
    );
}

/** The indexes of the test's two swims, in the order swum. Only the quickest of each distance can be one. */
export function findTest(repeats: readonly MeasuredRepeat[]): [number, number] | null {
    let [long, short] = [-1, -1];
    repeats.forEach(({ distance, timeSec }, index) => {
        if (distance < TEST_DISTANCES.short - 1) return;
        const rounded = Math.round(distance);
        if (rounded === TEST_DISTANCES.long && timeSec < (repeats[long]?.timeSec ?? Infinity)) long = index;
        if (rounded === TEST_DISTANCES.short && timeSec < (repeats[short]?.timeSec ?? Infinity))
            short = index;
    });
    const [first, last] = [Math.min(long, short), Math.max(long, short)];
    return first >= 0 && last - first <= RECOVERY.mostRepeats + 1 && isTest(repeats, first, last)
        ? [first, last]
        : null;
}
