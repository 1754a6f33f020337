/** Finds where repeats and rounds may start. Plain repeats are rounds of one swim. */
import { MOST_LENGTHS_OUT, type Place } from './fit';
import { followRounds } from './followRounds';
import { COST, type Search, unevenness } from './search';

/** These bounds keep the search linear in the number of laps. */
const LONGEST_ROUND = { repeats: 24, steps: 8 };

/** Two swims of more lengths than this are repeats though one is a length out. */
const LONG_PAIR = 8;

/** A round that starts in the middle of like repeats, at no change of pace, is likely out of step. */
const MID_RUN = { cost: 1.5, paceSlack: 0.06 };

/** A quick look at the distances alone: whether the swims from `start` come again, but for one flaw or an open end. */
function comesAgain(counts: readonly number[], start: number, period: number): boolean {
    const end = start + period;
    let index = start;
    while (index < end && counts[index] === counts[index + period]) index++;
    if (index === end || (index === end - 1 && period > 1)) return true;

    const missing = (counts[index] ?? 0) - (counts[index + period] ?? Infinity);
    const next = counts[index + 1 < end ? index + 1 : start];
    if (missing === counts[index + period + 1])
        return index + 1 === end || next === counts[index + period + 2];
    const isLast = period === 1 && (counts[index] ?? 0) > LONG_PAIR;
    return missing * missing <= MOST_LENGTHS_OUT ** 2 && (isLast || next === counts[index + period + 1]);
}

/** Whether the same round came just before, from where it has been followed already at no more cost. */
function isUnderWay({ lengthCounts: counts, costs }: Search, start: number, period: number): boolean {
    if (start < period || (costs[start] ?? 0) < (costs[start - period] ?? 0)) return false;
    for (let index = start; index < start + period; index++)
        if (counts[index] !== counts[index - period]) return false;
    return true;
}

function isMidRun({ lengthCounts: counts, recorded }: Search, index: number): boolean {
    if (index === 0 || counts[index - 1] !== counts[index]) return false;
    return (
        counts[index + 1] === counts[index] &&
        unevenness(recorded[index - 1] as Place, recorded[index] as Place) < MID_RUN.paceSlack
    );
}

/** The numbers of swims after which a change of distance comes again, with at most one side of it flawed. */
export function periodsOf({ lengthCounts: counts, nextChanges }: Search, change: number): number[] {
    const periods: number[] = [];
    const limit = Math.min(counts.length - 1, change + LONGEST_ROUND.repeats);
    let again = nextChanges[change] ?? Infinity;
    for (let steps = 0; again <= limit && steps <= LONGEST_ROUND.steps; steps++) {
        if (counts[again] === counts[change] || counts[again - 1] === counts[change - 1])
            periods.push(again - change);
        again = nextChanges[again] ?? Infinity;
    }
    // A swim may end where the easy swim between its last two would have come again.
    if (change + 2 === counts.length && counts[change + 1] === counts[change - 1]) periods.push(2);
    return periods;
}

export function offerRepeats(search: Search, start: number): void {
    const counts = search.lengthCounts;
    const count = counts[start] ?? 0;
    const mayFollowMiscount =
        count > LONG_PAIR && start > 0 && Math.abs((counts[start - 1] ?? 0) - count) === 1;
    if (mayFollowMiscount || comesAgain(counts, start, 1)) followRounds(search, start, 1, COST.repeats);
}

function followModel(search: Search, start: number, period: number, cost: number): void {
    let steps = 0;
    for (let index = start; index < start + period; index = search.nextChanges[index] ?? Infinity) steps++;
    if (steps > 1 && steps <= LONGEST_ROUND.steps)
        followRounds(search, start, period, cost + steps * COST.step);
}

export function offerRounds(search: Search, start: number, period: number): void {
    const { lengthCounts, nextChanges } = search;
    const end = start + period;
    if (
        (nextChanges[start] ?? end) >= end ||
        !comesAgain(lengthCounts, start, period) ||
        isUnderWay(search, start, period)
    )
        return;

    // A round doesn't end in the middle of like repeats.
    const endsMidRun =
        lengthCounts[end - 2] === lengthCounts[end] && lengthCounts[end - 1] === lengthCounts[end];
    if (
        endsMidRun &&
        unevenness(search.recorded[end - 1] as Place, search.recorded[end] as Place) < MID_RUN.paceSlack
    )
        return;

    const cost = COST.rounds + (isMidRun(search, start) || isMidRun(search, end) ? MID_RUN.cost : 0);
    followModel(search, start, period, cost);

    // Where the first two rounds differ, the flaw may as well be in the first.
    let same = 0;
    while (same < period && lengthCounts[start + same] === lengthCounts[end + same]) same++;
    if (same < period && end + period <= lengthCounts.length) followModel(search, end, period, cost);
}
