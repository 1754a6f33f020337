/** A number that stands for a swim's content. */
import { type Lap, STROKES } from '../../models/swim';
import { scramble } from '../../utils/random';

const HIGH_BITS = 21;

/**
 * A 53-bit hash of the start and the laps. It names an imported swim and seeds a briefing's wording,
 * so that neither depends on ids or on the order of imports.
 */
export function fingerprintOf({ startAt, laps }: { startAt: number | null; laps: readonly Lap[] }): number {
    let low = 1;
    let high = 2;
    const take = (value: number) => {
        const whole = Math.round(value);
        low = scramble(low + whole);
        high = Math.imul(high, 31) ^ low;
    };
    take((startAt ?? 0) / 1000);
    for (const lap of laps) {
        take(lap.lengthCount * STROKES.length + STROKES.indexOf(lap.stroke));
        take(lap.timeSec * 1000);
        take(lap.strokeCount ?? -1);
        take((lap.restSec ?? -1) * 1000);
    }
    return (scramble(high) >>> (32 - HIGH_BITS)) * 2 ** 32 + low;
}
