/** Tells whether a swim was a plan being swum, and ties the two together. */
import { union } from 'es-toolkit/array';
import type { FollowedPlan } from '../../models/followedPlan';
import type { Repeat } from '../../models/session';
import type { Lap, Swim } from '../../models/swim';
import { dayOfSwim } from '../../utils/days';
import { withOptional } from '../corrections/marks';
import { distanceOf } from '../metrics/totals';
import { distanceIn } from '../session/blocks';
import { repeatsOf } from '../session/reading/repeats';
import { isPlannedDistance, isPlannedStroke, type Pair, pairRepeats } from './pairRepeats';

/** A swim is the plan with nearly all of its main set, or with half of that and little that wasn't planned. */
const ENOUGH = [
    { ofMainSet: 0.85, ofSwim: 0.45 },
    { ofMainSet: 0.5, ofSwim: 0.7 },
];

/** Of the swum set, the share that has to be the planned one. */
const ONE_PIECE = 0.7;
const TOTAL_TOLERANCE = 0.05;
const SAME_PACE = 0.06;

/** Repeats that weren't planned, but are just like the main set's work. */
function moreOfTheSame(pairs: readonly Pair[], repeats: readonly Repeat[]): Repeat[] {
    const paired = new Set(pairs.map(({ swum }) => swum));
    const work = pairs.filter(({ planned }) => planned.main === 'work').map(({ swum }) => swum);
    const isAlike = (a: Repeat, b: Repeat) =>
        a.distance === b.distance && a.stroke === b.stroke && Math.abs(a.timeSec / b.timeSec - 1) < SAME_PACE;
    return repeats.filter((repeat) => !paired.has(repeat) && work.some((one) => isAlike(repeat, one)));
}

/** From the first repeat of the main set to its last, with any that the swimmer added at either end. */
function swumMainSet(pairs: readonly Pair[], repeats: readonly Repeat[]): Repeat[] {
    const main = pairs.filter(({ planned }) => planned.main).map(({ swum }) => swum);
    const added = new Set<Repeat | undefined>(moreOfTheSame(pairs, repeats));
    let first = repeats.findIndex((repeat) => repeat === main[0]);
    let last = repeats.findIndex((repeat) => repeat === main.at(-1));
    while (added.has(repeats[first - 1])) first--;
    while (added.has(repeats[last + 1])) last++;
    return first < 0 ? [] : repeats.slice(first, last + 1);
}

/** A recording must have ended after the plan was saved. Any other swim's time is too loose to go by. */
function isAfterSaving(swim: Swim, { savedAt }: FollowedPlan): boolean {
    if (swim.hasClockTime && swim.source !== 'manual')
        return swim.startAt + swim.durationSec * 1000 >= savedAt;
    return dayOfSwim(swim) >= dayOfSwim({ ...swim, startAt: savedAt });
}

export function followsPlan(swim: Swim, plan: FollowedPlan): boolean {
    if (!isAfterSaving(swim, plan)) return false;
    if (swim.totalsOnly) return Math.abs(distanceOf(swim) / distanceIn(plan.repeats) - 1) <= TOTAL_TOLERANCE;

    const repeats = repeatsOf(swim.laps, swim, []);
    const pairs = pairRepeats(plan.repeats, repeats);
    const asPlanned = pairs
        .filter((pair) => isPlannedDistance(pair) && isPlannedStroke(pair))
        .map(({ planned }) => planned);
    const workIn = (planned: typeof asPlanned) => distanceIn(planned.filter(({ main }) => main === 'work'));

    const pairedMainSet = pairs.filter(({ planned }) => planned.main).map(({ swum }) => swum);
    const isInOnePiece =
        distanceIn(pairedMainSet) >=
        distanceIn(union(swumMainSet(pairs, repeats), moreOfTheSame(pairs, repeats))) * ONE_PIECE;
    const mainSetShare = workIn(asPlanned) / workIn(plan.repeats);
    const swimShare = distanceIn(asPlanned) / distanceOf(swim);
    return (
        isInOnePiece &&
        ENOUGH.some(({ ofMainSet, ofSwim }) => mainSetShare >= ofMainSet && swimShare >= ofSwim)
    );
}

/** Whether each lap is in the plan's main set. */
function mainSetMarks(swim: Swim, plan: FollowedPlan): boolean[] {
    const repeats = swim.totalsOnly ? [] : repeatsOf(swim.laps, swim, []);
    const main = swumMainSet(pairRepeats(plan.repeats, repeats), repeats);
    const [first, last] = [main[0]?.laps.first ?? 0, main.at(-1)?.laps.last ?? -1];
    return swim.laps.map((_, index) => index >= first && index <= last);
}

/** The swim remembers the plan, and the plan says which laps were the main set, unless the swimmer has. */
export function tiedToPlan(swim: Swim, plan: FollowedPlan): Swim {
    if (swim.laps.some((lap) => lap.inMainSet) || !followsPlan(swim, plan)) return { ...swim, plan };
    const marks = mainSetMarks(swim, plan);
    return {
        ...swim,
        plan,
        laps: swim.laps.map((lap, index) => withOptional<Lap>(lap, { inMainSet: marks[index] })),
    };
}

/** The way back. A main set that the swimmer has marked since stays. */
export function untiedFromPlan<S extends Swim>(tied: S): S {
    const marks = tied.plan ? mainSetMarks(tied, tied.plan) : [];
    const isPlansMark = tied.laps.every((lap, index) => Boolean(lap.inMainSet) === marks[index]);
    const laps = isPlansMark
        ? tied.laps.map((lap) => withOptional<Lap>(lap, { inMainSet: false }))
        : tied.laps;
    const swim = { ...tied, laps };
    delete swim.plan;
    return swim;
}
