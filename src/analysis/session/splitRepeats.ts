/** Parts a run of one distance into the sets or rounds that pace, rests and strokes show. */
import { isTechniqueWork } from '../../models/swim';
import { runsOf } from '../../utils/lists';
import { median } from '../../utils/maths';
import type { Pattern } from './findPatterns';
import { meanOf, type MeasuredRepeat } from './repeats';

type Side = readonly MeasuredRepeat[];

/** How many repeats on each side of a possible break are looked at. */
const VIEW = 4;

/**
 * The step in pace that makes a break by itself. Slowing takes more, since a set may fade, and so does a
 * side of only one or two repeats.
 */
const PACE_STEP = { quicker: 0.07, slower: 0.12, forTwo: 0.03, forOne: 0.08, leastGap: 0.02 };

/** A rest is a break when it is both this many times the usual rest and this much longer. */
const LONG_REST = { times: 2, extraSec: 30 };
const NEW_REST = { times: 1.4, extraSec: 8, sameCycleSec: 4 };
const DESCENT = { gain: 0.04, reset: 0.06 };
const ALIKE_ROUNDS = 0.06;

/** A sign that is not enough alone. Signs add up, and 1 is a break. */
const HINT = 0.5;

function paceSign(before: Side, after: Side): number {
    const step = meanOf(after, 'logPace') - meanOf(before, 'logPace');
    const fewest = Math.min(before.length, after.length);
    const needed =
        (step > 0 ? PACE_STEP.slower : PACE_STEP.quicker) +
        (fewest === 1 ? PACE_STEP.forOne : fewest === 2 ? PACE_STEP.forTwo : 0);
    const size = Math.abs(step);
    if (size < needed * HINT) return 0;

    const [lower, upper] = [before, after].map((side) =>
        side.map(({ logPace }) => logPace * Math.sign(step)),
    ) as [number[], number[]];
    const gap = Math.min(...upper) - Math.max(...lower);
    // A steady descent or fade also leaves its halves apart, but it slopes within them too.
    const slope = (rise(lower) + rise(upper)) / Math.max(1, before.length + after.length - 2);
    const isStep = gap >= (fewest < 3 ? size / 2 : PACE_STEP.leastGap) && gap > 3 * slope;
    return isStep ? size / needed : 0;
}

const rise = (values: readonly number[]) => (values.at(-1) ?? 0) - (values[0] ?? 0);

function strokeSign(before: Side, after: Side, isTyped: boolean): number {
    const [last, next] = [before.at(-1)?.stroke, after[0]?.stroke];
    if (!last || !next || last === next) return 0;
    if (before.some(({ stroke }) => stroke === next) || after.some(({ stroke }) => stroke === last)) return 0;

    const runLength = (side: Side) => runsOf(side, (a, b) => a.stroke === b.stroke)[0]?.length ?? 0;
    const runs = [runLength([...before].reverse()), runLength(after)];
    const [shorter, longer] = [Math.min(...runs), Math.max(...runs)];
    if (isTyped || isTechniqueWork(last) !== isTechniqueWork(next)) return longer > 1 ? 1 : 0;
    if (longer < 3) return 0;
    return shorter >= 3 && last !== 'mixed' && next !== 'mixed' ? 1 : HINT;
}

function restSign(before: Side, after: Side): number {
    const restsIn = (side: Side) => side.slice(0, -1).flatMap((repeat) => repeat.restSec ?? []);
    const between = before.at(-1)?.restSec;
    if (!between) return 0;
    const [earlier, later] = [restsIn(before), restsIn(after)];
    const usual = median([...earlier, ...later]);
    if (between > Math.max(usual * LONG_REST.times, usual + LONG_REST.extraSec))
        return Math.min(before.length, after.length) > 1 ? 1 : HINT;

    if (earlier.length === 0 || later.length === 0) return 0;
    const [short, long] = median(earlier) < median(later) ? [earlier, later] : [later, earlier];
    const longestShort = Math.max(...short);
    const cycleOf = (side: Side, rests: number[]) =>
        median(side.map(({ timeSec }) => timeSec)) + median(rests);
    const isNewRest =
        Math.min(...long) >= Math.max(longestShort * NEW_REST.times, longestShort + NEW_REST.extraSec) &&
        Math.abs(cycleOf(before, earlier) - cycleOf(after, later)) > NEW_REST.sameCycleSec;
    return isNewRest ? HINT : 0;
}

/** One descent ends, and the next starts slower. */
function isNewDescent(before: Side, after: Side): boolean {
    if ((after[0]?.logPace ?? 0) - (before.at(-1)?.logPace ?? 0) < DESCENT.reset) return false;
    return [before.slice(-3), after.slice(0, 3)].every(
        ([a, b, c]) =>
            a &&
            b &&
            c &&
            a.logPace > b.logPace - 0.005 &&
            b.logPace > c.logPace - 0.005 &&
            a.ease - c.ease > DESCENT.gain,
    );
}

/** Kit and a typed send-off are the swimmer's own word. */
function isMarkedApart({ swum: [a] }: MeasuredRepeat, { swum: [b] }: MeasuredRepeat): boolean {
    return a.sendOffSec !== b.sendOffSec || (a.kit?.join() ?? '') !== (b.kit?.join() ?? '');
}

function breakSign(before: Side, after: Side, isTyped: boolean): number {
    const [last, next] = [before.at(-1), after[0]];
    if (!last || !next) return 0;
    if (isMarkedApart(last, next)) return Infinity;
    if (isNewDescent(before, after)) return 1;
    return paceSign(before, after) + strokeSign(before, after, isTyped) + restSign(before, after);
}

function splitAtBreaks(repeats: MeasuredRepeat[], isTyped: boolean): MeasuredRepeat[][] {
    const parts: MeasuredRepeat[][] = [];
    let start = 0;
    const signAt = (index: number) =>
        breakSign(
            repeats.slice(Math.max(start, index - VIEW), index),
            repeats.slice(index, index + VIEW),
            isTyped,
        );
    for (let index = 1; index < repeats.length; index++) {
        const sign = signAt(index);
        if (sign < 1 || sign < signAt(index + 1)) continue;
        parts.push(repeats.slice(start, index));
        start = index;
    }
    return [...parts, repeats.slice(start)];
}

const plain = (repeats: MeasuredRepeat[]): Pattern => ({
    shape: repeats.length > 1 ? 'repeats' : 'single',
    repeats,
});

/** Parts of one size and effort are rounds, whose stroke may change if there are three or more. */
export function splitRepeats(repeats: MeasuredRepeat[], isTyped: boolean): Pattern[] {
    const parts = splitAtBreaks(repeats, isTyped);
    const isNextRound = (a: Side, b: Side) =>
        a.length === b.length &&
        a.length > 1 &&
        !!a[0] &&
        !!b[0] &&
        !isMarkedApart(a[0], b[0]) &&
        isTechniqueWork(a[0].stroke) === isTechniqueWork(b[0].stroke) &&
        Math.abs(meanOf(a, 'ease') - meanOf(b, 'ease')) <
            ALIKE_ROUNDS * (a[0].stroke === b[0].stroke ? 1 : 2);

    return runsOf(parts, isNextRound).flatMap((rounds): Pattern[] => {
        const [first, second] = rounds;
        const areRounds = rounds.length > 2 || (second && first[0]?.stroke === second[0]?.stroke);
        return areRounds
            ? [{ shape: 'rounds', repeats: rounds.flat(), period: first.length }]
            : rounds.map(plain);
    });
}
