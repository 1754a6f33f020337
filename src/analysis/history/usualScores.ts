/** The range that a score is shown against. The formula mostly rewards distance, so kinds of day differ. */
import type { UsualScores } from '../../models/analysis';
import type { SessionKind } from '../../models/session';
import { DAY_MS } from '../../utils/days';

/** The earlier swims that are looked through. */
export const SCORES_FROM = { swims: 60, withinMs: 180 * DAY_MS };

const SCORES = { least: 3, most: 10 };

/** Of the scores at each end. */
const SHARE_LEFT_OUT = 0.2;

/** Takes the earlier swims newest first. With too few of that kind, it goes by all of them. */
export function usualScoresOf(
    earlier: readonly (readonly [score: number, kind: SessionKind | null])[],
    ownKind: SessionKind | null,
): UsualScores | null {
    const alike = earlier.filter(([, kind]) => kind === ownKind);
    const kind = alike.length >= SCORES.least ? ownKind : null;
    const scores = (kind ? alike : earlier).slice(0, SCORES.most).map(([score]) => score);
    if (scores.length < SCORES.least) return null;

    const leftOut = Math.floor(scores.length * SHARE_LEFT_OUT);
    const middle = scores.sort((a, b) => a - b).slice(leftOut, scores.length - leftOut);
    return { low: Math.min(...middle), high: Math.max(...middle), kind };
}
