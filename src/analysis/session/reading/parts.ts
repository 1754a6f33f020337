/** Tells the warm-up and the cool-down from the other sets around a main set. */
import { meanOf, type MeasuredRepeat, type Repeats } from './repeats';

/** A warm-up commonly takes this share of a swim, and one that began within that may run on. */
const WARM_UP = {
    share: 0.3,
    mostShare: 0.42,
    never: 0.6,
    usual: 800,
    longest: 1200,
    slower: 0.04,
    harder: 0.06,
};
const COOL_DOWN = { share: 0.36, longest: 800, short: 400, slower: 0.1, perRepeat: 0.012, slack: 0.05 };

const SWIM_DOWN = { after: 3, slower: 0.05 };

const startOf = (set: Repeats) => (set[0] as MeasuredRepeat).from;

function endOf(set: Repeats): number {
    const { from, distance } = set[set.length - 1] as MeasuredRepeat;
    return from + distance;
}

/** The first set and those soon after it, up to one that is hard both for the session and beside the main set. */
export function countWarmUps(
    before: readonly Repeats[],
    work: Repeats,
    total: number,
    sessionEase: number,
): number {
    if (before.length === 1 && before[0]?.length === 1) return 1;
    const hardEase = (meanOf(work, 'ease') + sessionEase) / 2;
    const usualEnd = Math.min(WARM_UP.usual, total * WARM_UP.share);
    const count = before.findIndex((set, index) => {
        const slower = set[0]?.isTechnique ? Infinity : meanOf(set, 'ease') - hardEase;
        const areRepeats =
            set.length > 2 &&
            set.every(({ distance, stroke }) => distance === set[0]?.distance && stroke === set[0].stroke);
        if (set.length > 1 && endOf(set) > Math.max(WARM_UP.usual, total * WARM_UP.never)) return true;
        if (index === 0)
            return (
                set.length > 1 &&
                slower <
                    (endOf(set) >
                        Math.min(WARM_UP.longest, Math.max(WARM_UP.usual, total * WARM_UP.mostShare)) ||
                    areRepeats
                        ? WARM_UP.slower / 4
                        : -WARM_UP.harder)
            );
        return (
            startOf(set) >= usualEnd ||
            endOf(set) > WARM_UP.longest ||
            slower < (areRepeats ? WARM_UP.slower : -WARM_UP.harder / 4)
        );
    });
    return count < 0 ? before.length : count;
}

/** A swim's last lap is no part of the level repeats before it if it is plainly slower than each. */
export function endsInASwimDown(main: Repeats): boolean {
    const last = main[main.length - 1] as MeasuredRepeat;
    const before = main.slice(-1 - SWIM_DOWN.after, -1);
    if (
        last.typed ||
        before.length < SWIM_DOWN.after ||
        before.some(({ distance, stroke }) => distance !== last.distance || stroke !== last.stroke)
    )
        return false;
    const paces = before.map(({ logPace }) => logPace);
    return (
        last.logPace - Math.max(...paces) >=
        Math.max(SWIM_DOWN.slower, (Math.max(...paces) - Math.min(...paces)) * 2)
    );
}

/** Short repeats are quick without being hard, so they must be slower by the clock too: than the same stroke, if any. */
function isNoHarder(set: Repeats, work: Repeats, slower: number): boolean {
    const { stroke, distance } = set[0] as MeasuredRepeat;
    const like = work.filter((repeat) => repeat.stroke === stroke);
    const isSlowerByClock =
        meanOf(set, 'logPace') - meanOf(like.length > 0 ? like : work, 'logPace') >= slower;
    const isFreeAfterStroke = stroke === 'free' && like.length === 0 && distance >= 50;
    const slack = stroke === 'free' || set.length <= 2 ? COOL_DOWN.slack : 0;
    return (
        (isSlowerByClock || isFreeAfterStroke) && meanOf(set, 'ease') - meanOf(work, 'ease') >= slower - slack
    );
}

/** A short last set if it is no harder than the main one, and otherwise sets that are easy for the session too. */
export function countCoolDowns(
    after: readonly Repeats[],
    work: Repeats,
    total: number,
    sessionEase: number,
): number {
    let count = 0;
    for (; count < after.length; count++) {
        const set = after[after.length - 1 - count] as Repeats;
        const ease = meanOf(set, 'ease');
        const longest = ease > sessionEase + WARM_UP.slower ? COOL_DOWN.longest : COOL_DOWN.short;
        // The more it looks like a set, the slower it must be.
        const slower =
            count > 0
                ? COOL_DOWN.slower
                : Math.min(COOL_DOWN.slower, (set.length - 2.5) * COOL_DOWN.perRepeat);
        const isMoreOfTheSet =
            set.length > 1 &&
            set[0]?.distance === work.at(-1)?.distance &&
            ease - meanOf(work, 'ease') < WARM_UP.slower;
        if (
            isMoreOfTheSet ||
            total - startOf(set) > Math.min(longest, total * COOL_DOWN.share) ||
            ease < sessionEase - WARM_UP.slower ||
            !isNoHarder(set, work, slower)
        )
            break;
    }
    return count;
}
