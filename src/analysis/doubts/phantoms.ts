/** Phantoms: a length that the watch counted while the swimmer stood at the wall. */
import type { Doubt } from '../../models/doubt';
import { isTechniqueWork, type Lap } from '../../models/swim';
import type { Yardstick } from './usualLength';

/** Shares of the usual stroke count. */
const FAR_TOO_FEW = 0.3;
const WHOLE_LENGTH = 0.85;

/** The last length of a lap, when it has far too few strokes and the length before it needs none of them. */
export function phantomIn({ lengths, kit }: Lap, lap: number, yardstick: Yardstick): Doubt | null {
    const [last, previous] = [lengths.at(-1), lengths.at(-2)];
    // With no strokes at all it may be kick, and with fins a length takes few.
    if (!last?.strokeCount || last.confirmed || isTechniqueWork(last.stroke) || kit) return null;

    const usualStrokes = yardstick.usualFor(last.stroke).strokeCount;
    const isPreviousWhole =
        !previous ||
        (previous.strokeCount ?? 0) >= yardstick.usualFor(previous.stroke).strokeCount * WHOLE_LENGTH;
    return yardstick.agreed && isPreviousWhole && last.strokeCount < usualStrokes * FAR_TOO_FEW
        ? { kind: 'phantom', lap, first: lengths.length - 1, count: 1, usualStrokes }
        : null;
}
