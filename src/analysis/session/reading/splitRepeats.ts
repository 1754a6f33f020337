/** Parts a run of one distance into the rounds that pace, rests and strokes show, or into the rows that were typed. */
import type { Pattern } from './findPatterns';
import { meanOf, type MeasuredRepeat } from './repeats';
import { isMarkedApart, rowsOf } from './rows';
import { labelsComeEvery, strokesOf, usualStrokeOf } from './strayLabels';

const LONGEST_ROUND = 12;
const LEAST_LABELS = 8;
const DESCENT = { leastRepeats: 3, gain: 0.04, wobble: 0.01 };

/** The most that one round differs from the next in effort. Across strokes the measure is rougher. */
const ONE_EFFORT = { sameStroke: 0.06, descents: 0.1, otherStroke: 0.2 };

/** A long rest is both this many times the usual one and this much longer. */
const LONG_REST = { times: 1.8, extraSec: 25 };

type Round = readonly MeasuredRepeat[];

/** It takes the lower median, as every other rest may be long. */
function longRestSecOf(repeats: Round): number {
    if (repeats[0]?.restSec === null) return Infinity;
    const rests = repeats.slice(0, -1).flatMap(({ restSec }) => restSec ?? []);
    const usualSec = rests.sort((a, b) => a - b)[(rests.length - 1) >> 1] ?? Infinity;
    return Math.max(usualSec * LONG_REST.times, usualSec + LONG_REST.extraSec);
}

function descends(round: Round): boolean {
    const gain = (round[0]?.logPace ?? 0) - (round.at(-1)?.logPace ?? 0);
    return (
        round.length >= DESCENT.leastRepeats &&
        gain >= DESCENT.gain &&
        round.every(
            ({ logPace }, index) =>
                index === 0 || logPace < (round[index - 1]?.logPace ?? 0) + DESCENT.wobble,
        ) &&
        // One easy swim and then level ones is no descent.
        (round[1]?.logPace ?? 0) - (round.at(-1)?.logPace ?? 0) >= gain / 4
    );
}

function isMostlyOneStroke(round: Round): boolean {
    const usual = usualStrokeOf(round);
    return round.filter(({ stroke }) => stroke !== usual).length * 4 <= round.length;
}

/** Rounds show by a long rest after each, by descending and starting again, or by three strokes in turn. */
function areRounds(repeats: Round, period: number, end: number, longRestSec: number): boolean {
    for (let index = period; index < end; index += period) {
        const last = repeats[index - 1] as MeasuredRepeat;
        const next = repeats[index] as MeasuredRepeat;
        const rests = (last.restSec ?? 0) > longRestSec && end > 4;
        const startsAgain = next.logPace - last.logPace >= DESCENT.gain;
        const changesStroke = next.stroke !== last.stroke;
        if (!rests && !startsAgain && !changesStroke) return false;

        const before = repeats.slice(index - period, index);
        const after = repeats.slice(index, index + period);
        const isNewRound =
            rests ||
            (descends(before) && descends(after)) ||
            (changesStroke &&
                period > 2 &&
                end > 2 * period &&
                isMostlyOneStroke(before) &&
                isMostlyOneStroke(after) &&
                usualStrokeOf(before) !== usualStrokeOf(after));
        if (!isNewRound || isMarkedApart(last, next) || before[0]?.isTechnique !== next.isTechnique)
            return false;
        const slack =
            before[0]?.stroke === next.stroke
                ? rests
                    ? ONE_EFFORT.sameStroke
                    : ONE_EFFORT.descents
                : ONE_EFFORT.otherStroke;
        if (Math.abs(meanOf(before, 'ease') - meanOf(after, 'ease')) > slack) return false;
    }
    return true;
}

/** The same labels in the same order, as in 4 × (2 × 50 drill, 50 free). Strokes that each take one turn need no rounds. */
function areLabelRounds(repeats: Round, period: number): boolean {
    if (
        period < 3 ||
        repeats.length < LEAST_LABELS ||
        repeats.length % period > 0 ||
        !labelsComeEvery(repeats, period)
    )
        return false;
    return (
        strokesOf(repeats.slice(0, period)).length < period &&
        ![2, 3, 4].some((shorter) => shorter < period && labelsComeEvery(repeats, shorter))
    );
}

export const plain = (repeats: MeasuredRepeat[]): Pattern => ({
    shape: repeats.length > 1 ? 'repeats' : 'single',
    repeats,
});

/** One swim may be left over after three rounds or more. */
function asRounds(repeats: MeasuredRepeat[], longRestSec: number): Pattern[] | null {
    const firstStroke = repeats[0]?.stroke;
    const strokesVary = repeats.some(({ stroke }) => stroke !== firstStroke);
    for (let period = 2; period <= LONGEST_ROUND && period * 2 <= repeats.length; period++) {
        if (strokesVary && areLabelRounds(repeats, period)) return [{ shape: 'rounds', repeats, period }];
        const spare = repeats.length % period;
        const end = repeats.length - spare;
        if (spare > (end > 2 * period ? 1 : 0) || !areRounds(repeats, period, end, longRestSec)) continue;
        const rounds: Pattern = { shape: 'rounds', repeats: repeats.slice(0, end), period };
        return spare > 0 ? [rounds, plain(repeats.slice(end))] : [rounds];
    }
    return null;
}

export function splitRepeats(repeats: MeasuredRepeat[]): Pattern[] {
    const longRestSec = longRestSecOf(repeats);
    const whole = repeats.length > 3 && asRounds(repeats, longRestSec);
    if (whole) return whole;
    const rows = rowsOf(repeats);
    return rows.length > 1
        ? rows.flatMap((row) => asRounds(row, longRestSec) ?? plain(row))
        : [plain(repeats)];
}
