/** Groups a swim's laps into sets, and picks out the main one. */
import type { CheckedLap } from '../../models/doubt';
import type { Repeat, Split, SwimSet } from '../../models/set';
import { isRaceStroke, isTechniqueWork, type Pool } from '../../models/swim';
import { type NonEmpty, runsOf } from '../../utils/lists';
import { clamp, maxBy, median, sumBy } from '../../utils/maths';
import { distanceOfLengths, efficiencyOf } from '../metrics/totals';
import { hundredsOf, meanTimeSec, verdictOf } from './pacing';
import { repeatsOf } from './repeats';

/** A rest ends a set when it is both this many times the set's usual rest and this much longer. */
const BREAK = { times: 2, extraSec: 30 };

/** Send-offs are read from a pace clock, in steps of five seconds, and left within a second or two. */
const SEND_OFF = { stepSec: 5, slackSec: 2.5, leastRepeats: 3 };

const LONGEST_WARM_UP = 600;
const COOL_DOWN = { slower: 1.2, leastSets: 2 };

function restsWithin(repeats: readonly Repeat[]): number[] {
    return repeats.slice(0, -1).flatMap((repeat) => repeat.restSec ?? []);
}

function splitAtBreaks(repeats: NonEmpty<Repeat>): NonEmpty<Repeat>[] {
    const rests = restsWithin(repeats).sort((a, b) => a - b);
    const usualSec = rests[(rests.length - 1) >> 1] ?? 0;
    const breakSec = Math.max(usualSec * BREAK.times, usualSec + BREAK.extraSec);
    return runsOf(repeats, (previous) => (previous.restSec ?? 0) <= breakSec);
}

/** A session's last repeat, swum far slower than the set before it, is the cool-down and not a collapse. */
function withCoolDownApart(groups: NonEmpty<Repeat>[]): NonEmpty<Repeat>[] {
    const [first, ...others] = groups.at(-1) ?? [];
    const last = others.pop();
    if (!first || !last || groups.length < COOL_DOWN.leastSets) return groups;
    const isCoolDown = [first, ...others].every(
        (repeat) => last.timeSec >= repeat.timeSec * COOL_DOWN.slower,
    );
    return isCoolDown ? [...groups.slice(0, -1), [first, ...others], [last]] : groups;
}

function intervalOf(repeats: readonly Repeat[], rests: readonly number[]): number | null {
    if (repeats.length < SEND_OFF.leastRepeats || rests.length < repeats.length - 1) return null;
    const cycles = rests.map((restSec, index) => restSec + (repeats[index]?.timeSec ?? 0));
    const usualSec = median(cycles);
    if (cycles.some((cycleSec) => Math.abs(cycleSec - usualSec) > SEND_OFF.slackSec)) return null;

    const onTheClock = Math.round(usualSec / SEND_OFF.stepSec) * SEND_OFF.stepSec;
    if (Math.abs(usualSec - onTheClock) <= 1) return onTheClock;
    // Even swimming with a fixed rest is steady too, but no coach would write it "on 1:07".
    const spreadOf = (values: readonly number[]) => Math.max(...values) - Math.min(...values);
    return spreadOf(cycles) < spreadOf(rests) - 1 ? Math.round(usualSec) : null;
}

function isLikeForLike([first, ...others]: NonEmpty<Repeat>): boolean {
    if (first.stroke !== 'mixed') return isRaceStroke(first.stroke);
    if (first.coarsestTiming > 1) return false;
    // The watch told no strokes apart, or else it saw the same ones in the same order each time.
    if (others.length === 0) return first.lengths.every((length) => length.stroke === 'mixed');
    return others.every(({ lengths }) =>
        lengths.every(({ stroke }, index) => stroke === first.lengths[index]?.stroke),
    );
}

function splitOf({ timeSec, lengths }: Repeat): Split {
    return { timeSec, strokesPerLength: efficiencyOf(lengths)?.strokesPerLength ?? null };
}

function setOf(repeats: NonEmpty<Repeat>, pool: Pool): SwimSet {
    const [first] = repeats;
    const trusted = repeats.filter((repeat) => !repeat.doubted);
    const rests = restsWithin(repeats);
    const likeForLike = isLikeForLike(repeats);
    const isOneStroke = likeForLike && first.stroke !== 'im';
    const splits = repeats.length > 1 ? trusted.map(splitOf) : isOneStroke ? hundredsOf(first, pool) : [];
    return {
        laps: { first: first.laps.first, last: (repeats.at(-1) ?? first).laps.last },
        repeats,
        stroke: first.stroke,
        distance: distanceOfLengths(first.lengths.length, pool),
        averageSec: meanTimeSec(trusted.length > 0 ? trusted : repeats),
        restSec: rests.length > 0 ? median(rests) : null,
        intervalSec: intervalOf(repeats, rests),
        likeForLike,
        splits,
        verdict: verdictOf(splits, likeForLike),
    };
}

export function findSets(laps: readonly CheckedLap[], pool: Pool): SwimSet[] {
    const isAlike = (a: Repeat, b: Repeat) => a.stroke === b.stroke && a.lengths.length === b.lengths.length;
    const groups = runsOf(repeatsOf(laps), isAlike).flatMap(splitAtBreaks);
    return withCoolDownApart(groups).map((repeats) => setOf(repeats, pool));
}

export function totalDistanceOf(set: SwimSet): number {
    return set.distance * set.repeats.length;
}

export function isWarmUp(set: SwimSet): boolean {
    return set.laps.first === 0 && set.repeats.length === 1 && set.distance <= LONGEST_WARM_UP;
}

/** The set with the most work in it. Repeats and speed count, so that a long warm-up doesn't win. */
export function mainSetOf(sets: readonly SwimSet[]): SwimSet | undefined {
    const swimPace = sumBy(sets, (set) => set.averageSec * set.repeats.length) / sumBy(sets, totalDistanceOf);
    return maxBy(sets, (set) => {
        const trustedLengths = sumBy(set.repeats, ({ lengths }) =>
            sumBy(lengths, ({ doubted }) => (doubted ? 0 : 1)),
        );
        const structure = isWarmUp(set) ? 0.6 : 1 + Math.min(set.repeats.length - 1, 2) / 4;
        const speed = clamp(swimPace / (set.averageSec / set.distance), 0.85, 1.25) ** 3;
        const purpose = isTechniqueWork(set.stroke) ? 0.4 : set.likeForLike ? 1 : 0.6;
        return trustedLengths * structure * speed * purpose;
    });
}
