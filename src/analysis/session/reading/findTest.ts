/** Recognises a 400 and a 200, each swum flat out with a full recovery between: the test of threshold pace. */
import { sumBy } from 'es-toolkit/math';
import { isTechniqueWork, type Pool } from '../../../models/swim';
import { recount } from './flaws';
import { copyOf, meanOf, type MeasuredRepeat } from './repeats';

const TEST_DISTANCES = { long: 400, short: 200 };

/** The 200 is quicker per 100 than the 400, but not by more than this. */
const MOST_GAIN = 0.12;

/** Both are this much quicker than all the rest of the session taken together. */
const STANDS_OUT = 0.08;
const RECOVERY = { leastSec: 120, mostRepeats: 8, slower: 0.1 };

function isTest(repeats: readonly MeasuredRepeat[], first: number, last: number): boolean {
    const a = repeats[first];
    const b = repeats[last];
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

function quickestOf(repeats: readonly MeasuredRepeat[], wanted: number): number {
    let quickest = -1;
    for (let index = 0, leastSec = Infinity; index < repeats.length; index++) {
        const { distance, timeSec } = repeats[index] as MeasuredRepeat;
        if (distance !== wanted || timeSec >= leastSec) continue;
        quickest = index;
        leastSec = timeSec;
    }
    return quickest;
}

/** The repeats, with any that is one length off a 400 taken as a miscounted 400. */
function withLongRecounted(repeats: readonly MeasuredRepeat[], pool: Pool): readonly MeasuredRepeat[] {
    const lengthCount = Math.round(TEST_DISTANCES.long / pool.length);
    return repeats.map((repeat) => {
        if (repeat.typed || Math.abs(repeat.lengthCount - lengthCount) !== 1) return repeat;
        const recounted = copyOf(repeat);
        recount(recounted, lengthCount, Math.log(repeat.timeSec / TEST_DISTANCES.long), pool);
        return recounted;
    });
}

/** The indexes of the test's two swims, in the order swum. Only the quickest of each distance can be one. */
export function findTest(recorded: readonly MeasuredRepeat[], pool: Pool): [number, number] | null {
    if (!recorded.some(({ distance }) => distance >= TEST_DISTANCES.long - pool.length)) return null;
    const short = quickestOf(recorded, TEST_DISTANCES.short);
    if (short < 0) return null;
    const mayBeMiscounted = recorded.some(
        ({ distance }) => Math.abs(distance - TEST_DISTANCES.long) === pool.length,
    );
    const repeats = mayBeMiscounted ? withLongRecounted(recorded, pool) : recorded;
    const long = quickestOf(repeats, TEST_DISTANCES.long);
    if (long < 0 || Math.abs(long - short) > RECOVERY.mostRepeats + 1) return null;
    const swims: [number, number] = long < short ? [long, short] : [short, long];
    if (!isTest(repeats, ...swims)) return null;
    // The recount stands only now that it makes a test.
    Object.assign(recorded[long] as MeasuredRepeat, repeats[long]);
    return swims;
}
