/** A round of the main set that was read as other lines, just before or after it, still belongs to it. */
import type { Draft } from './draftBlock';
import type { MeasuredRepeat } from './repeats';

type Repeats = readonly MeasuredRepeat[];

const ROUND = { shortest: 3, longest: 12, leastAlike: 0.65, slower: 0.04 };

/** How many repeats from `first`, going `way`, are those of `period` before over again: most of a round, or none. */
function echoLength(repeats: Repeats, first: number, way: 1 | -1, period: number): number {
    let alike = 0;
    let length = 0;
    let slower = 0;
    let previous: MeasuredRepeat | undefined;
    let isVaried = false;
    let hasWork = false;
    for (let step = 0; step < period && step - alike <= period * (1 - ROUND.leastAlike); step++) {
        const repeat = repeats[first + way * step];
        const model = repeats[first + way * (step - period)];
        if (!repeat || !model) break;
        if (repeat.distance !== model.distance || repeat.isTechnique !== model.isTechnique) continue;
        alike++;
        length = step + 1;
        slower += repeat.ease - model.ease;
        isVaried ||= previous !== undefined && previous.distance !== repeat.distance;
        hasWork ||= !model.easy;
        previous = repeat;
    }
    const isRound = alike >= Math.max(ROUND.shortest, period * ROUND.leastAlike) && isVaried && hasWork;
    return isRound && slower / alike <= ROUND.slower ? length : 0;
}

/** How many of the lines, nearest first, hold that many repeats. None, if the last would be mostly something else. */
function linesHolding(count: number, lines: readonly Draft[]): number {
    let left = count;
    const index = lines.findIndex(({ repeats }) => (left -= repeats.length) <= 0);
    return count > 0 && -left * 2 <= (lines[index]?.repeats.length ?? 0) ? index + 1 : 0;
}

/** `drafts` are all of a swim's lines. */
export function withNextRounds(main: Draft[], drafts: readonly Draft[]): Draft[] {
    if (!main[0] || (main.length === 1 && main[0].line.steps.length === 1)) return main;
    const start = drafts.indexOf(main[0]);
    const end = start + main.length;
    const repeats: MeasuredRepeat[] = [];
    drafts.forEach((draft) => repeats.push(...draft.repeats));
    const first = repeats.indexOf(main[0].repeats[0] as MeasuredRepeat);
    const count = main.reduce((sum, draft) => sum + draft.repeats.length, 0);

    let before = 0;
    let after = 0;
    for (let period = ROUND.shortest; period <= Math.min(ROUND.longest, count); period++) {
        if (!before && echoLength(repeats, first - 1, -1, period) === period) before = period;
        after ||= echoLength(repeats, first + count, 1, period);
    }
    if (!before && !after) return main;
    return drafts.slice(
        start - linesHolding(before, drafts.slice(0, start).reverse()),
        end + linesHolding(after, drafts.slice(end)),
    );
}
