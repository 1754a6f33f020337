/** How the pace of one stroke moved over several distances, and the words for it. */
import { STROKE_WORDS } from '../../data/labels';
import type { Ladder, LadderTrend } from '../../models/insight';
import { formatClock } from '../../utils/format';
import { groupBy } from '../../utils/lists';
import { listed } from '../../utils/words';
import { paceIn } from './likeSwims';
import { listTimes, plural } from './setPhrases';
import { firstOf, isOnePace, isSlower, lastOf } from './times';

type Swims = Ladder['swims'];

const CHANGE = { lifted: 0.025, inAll: 0.03, wobbleSec: 0.5 };

export function trendOf(swims: Swims): LadderTrend {
    const paces = swims.map(({ timeSec, distance }) => (timeSec * 100) / distance);
    const before = paces.slice(0, -1);
    const goes = (way: number) =>
        before.every((paceSec, index) => ((paces[index + 1] as number) - paceSec) * way > -CHANGE.wobbleSec);
    const hasQuickened = isSlower(firstOf(paces), lastOf(paces), CHANGE.inAll) && goes(-1);
    if (
        paces.length > 2 &&
        isSlower(Math.min(...before), lastOf(paces), CHANGE.lifted) &&
        (isOnePace(before) || !hasQuickened)
    )
        return 'fast-last';
    if (hasQuickened) return 'quickened';
    if (isOnePace(paces)) return 'held';
    const after = paces.slice(1);
    if (paces.length > 2 && isOnePace(after) && isSlower(Math.min(...after), firstOf(paces), CHANGE.lifted))
        return 'quick-first';
    return goes(1) ? 'slowed' : 'varied';
}

/** The swims of each distance, in the order first swum. */
export const rungsOf = (swims: Swims) => [...groupBy(swims, ({ distance }) => distance).values()];

const nameRung = (rung: Swims) => plural(rung[0]?.distance ?? 0, rung.length);

const MOST_NAMED = 5;

/** "the 300, 200s and 100", with the stroke where the set has others. */
export function theRungs({ stroke, toldBy }: Ladder, swims: Swims): string {
    const rungs = rungsOf(swims);
    const which = toldBy === 'stroke' ? `${STROKE_WORDS[stroke].word} ` : '';
    if (rungs.length <= MOST_NAMED) return `the ${which}${listed(rungs.map(nameRung))}`;
    const distances = swims.map(({ distance }) => distance);
    return `the ${which}swims from ${plural(Math.min(...distances), 1)} to ${plural(Math.max(...distances), 1)}`;
}

/** "1:22 to 1:24 per 100", from the quickest swim to the slowest. */
export function paceRange(swims: Swims): string {
    const paces = swims.map((swim) => paceIn([swim]));
    const [quickest, slowest] = [Math.min(...paces), Math.max(...paces)].map((paceSec) =>
        formatClock(paceSec),
    );
    return `${quickest === slowest ? quickest : `${quickest} to ${slowest}`} per 100`;
}

/** "the 300s in 4:07 and 4:05". */
export const rungInTimes = (rung: Swims) =>
    `the ${nameRung(rung)} in ${listTimes(rung.map(({ timeSec }) => timeSec))}`;

export const lapsOfLadder = ({ swims }: Ladder) => ({
    first: swims[0]?.lap ?? 0,
    last: swims.at(-1)?.lap ?? 0,
});
