/** Finds where repeats and rounds may start. Plain repeats are rounds of one swim. */
import { MOST_LENGTHS_OUT, type Place } from './fit';
import { followRounds, isEasier, pausesApart } from './followRounds';
import { COST, type Search, unevenness } from './search';

/** These bounds keep the search linear in the number of laps. */
const LONGEST_ROUND = { repeats: 24, steps: 8 };

/** Two swims of more lengths than this are repeats though one is a length out. */
const LONG_PAIR = 8;

/** A round that starts in the middle of like repeats, at no change of pace, is likely out of step. */
const MID_RUN = { cost: 1.5, paceSlack: 0.06 };

/** Whether the swim at `model` may have been cut in two or miscounted at `other`, going by distances alone. */
function mayBeFlaw(
    counts: readonly number[],
    model: number,
    other: number,
    next: number | undefined,
): boolean {
    const missing = (counts[model] ?? 0) - (counts[other] ?? Infinity);
    if (missing === counts[other + 1]) return next === undefined || next === counts[other + 2];
    return (next === undefined || next === counts[other + 1]) && Math.abs(missing) <= MOST_LENGTHS_OUT;
}

/** Whether the same round came just before, from where it has been followed already at no more cost. */
function isUnderWay({ lengthCounts: counts, costs }: Search, start: number, period: number): boolean {
    if (start < period || (costs[start] ?? 0) < (costs[start - period] ?? 0)) return false;
    for (let index = start; index < start + period; index++)
        if (counts[index] !== counts[index - period]) return false;
    return true;
}

/** Whether a swim follows one of its distance, at no change of pace and after no unusual rest. */
function runsOn({ lengthCounts: counts, recorded }: Search, index: number): boolean {
    if (index === 0 || counts[index - 1] !== counts[index]) return false;
    const previous = recorded[index - 1] as Place;
    const isAfterPause =
        index > 1 &&
        pausesApart(previous, recorded[index - 2] as Place) &&
        pausesApart(previous, recorded[index] as Place);
    return !isAfterPause && unevenness(previous, recorded[index] as Place) < MID_RUN.paceSlack;
}

function isMidRun(search: Search, index: number): boolean {
    return search.lengthCounts[index + 1] === search.lengthCounts[index] && runsOn(search, index);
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

const isOneOut = (count: number | undefined, model: number) => Math.abs((count ?? 0) - model) === 1;

export function offerRepeats(search: Search, start: number): void {
    const counts = search.lengthCounts;
    const count = counts[start] ?? 0;
    const mayRepeat =
        counts[start + 1] === count ||
        mayBeFlaw(counts, start, start + 1, count) ||
        (count > LONG_PAIR &&
            (isOneOut(counts[start + 1], count) || (start > 0 && isOneOut(counts[start - 1], count))));
    if (mayRepeat) followRounds(search, start, 1, COST.repeats);
}

function followModel(search: Search, start: number, period: number, cost: number): void {
    let steps = 0;
    for (let index = start; index < start + period; index = search.nextChanges[index] ?? Infinity) steps++;
    if (steps > 1 && steps <= LONGEST_ROUND.steps)
        followRounds(search, start, period, cost + steps * COST.step);
}

export function offerRounds(search: Search, start: number, period: number): void {
    const { lengthCounts: counts, recorded } = search;
    const end = start + period;
    let odd = start;
    while (odd < end && counts[odd] === counts[odd + period]) odd++;
    // Where the first two rounds differ, the flaw may be in either, or the second may lack its easy swim.
    const next = odd + 1 < end ? counts[odd + 1] : undefined;
    const isFirstModel =
        odd === end ||
        mayBeFlaw(counts, odd, odd + period, next) ||
        (odd === end - 1 && isEasier(recorded[odd] as Place, recorded[start] as Place));
    const isSecondModel =
        odd < end &&
        end + period <= counts.length &&
        mayBeFlaw(counts, odd + period, odd, next && counts[odd + period + 1]);
    if ((!isFirstModel && !isSecondModel) || isUnderWay(search, start, period)) return;

    // A round doesn't end in the middle of like repeats.
    if (counts[end - 2] === counts[end] && runsOn(search, end)) return;

    const cost = COST.rounds + (isMidRun(search, start) || isMidRun(search, end) ? MID_RUN.cost : 0);
    if (isFirstModel) followModel(search, start, period, cost);
    if (isSecondModel) followModel(search, end, period, cost);
}
