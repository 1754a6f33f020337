/** Swimming that is too fast to be true, for anyone or for this swimmer. */
import type { Doubt } from '../../models/doubt';
import type { MedianPaces } from '../../models/summary';
import type { Lap, Pool } from '../../models/swim';
import { poolMetres } from '../../utils/units';
import { distanceOfLengths } from '../metrics/totals';
import { isNear, type Yardstick } from './usualLength';

/** No one swims faster than 2.5 m/s. */
export const HUMAN_LIMIT_SEC_PER_100_M = 40;

/** The least share of their usual time in which a swimmer covers a long lap, a short one, or one length of a lap. */
const LEAST_SHARE = { long: 0.75, longInOwnStroke: 0.68, short: 0.6, length: 0.55 };
const LONG_DISTANCE = 200;

/** Of the usual count. */
const FULL_STROKES = 0.8;

/** Gives the check for one lap, which allows for the lengths that its offered fixes would add or remove. */
export function speedCheck(pool: Pool, usual: MedianPaces, yardstick: Yardstick) {
    const lengthSecAt = (secPer100M = 0) => (secPer100M * poolMetres(pool)) / 100;
    const humanLimitSec = lengthSecAt(HUMAN_LIMIT_SEC_PER_100_M);
    const possible = Object.values(usual).filter((pace) => pace >= HUMAN_LIMIT_SEC_PER_100_M);
    const fastestStrokeSec = possible.length > 0 ? lengthSecAt(Math.min(...possible)) : 0;

    /** A miscount is short of strokes as well as time. With the wrong pool set, the whole swim is quick. */
    const isRealSprint = ({ lengths, lengthCount, timeSec, stroke, strokeCount }: Lap) =>
        lengths.length > 0 &&
        (strokeCount ?? 0) / lengthCount >= yardstick.usualFor(stroke).strokeCount * FULL_STROKES &&
        yardstick.usualFor(stroke).timeSec >= fastestStrokeSec * LEAST_SHARE.long &&
        lengths.every(
            (length) => length.timeSec >= humanLimitSec && isNear(length.timeSec, timeSec / lengthCount),
        );

    return (lap: Lap, lapIndex: number, lengthsGained: number): Doubt[] => {
        const lengthCount = lap.lengthCount + lengthsGained;
        const isLong = Math.round(distanceOfLengths(lengthCount, pool)) >= LONG_DISTANCE;
        // A slow stroke counted double can look like fair freestyle, so it is held against its own pace too.
        const usualSec = Math.max(fastestStrokeSec, lengthSecAt(usual[lap.stroke]));
        const leastMeanSec = Math.max(
            humanLimitSec,
            usualSec * (isLong ? LEAST_SHARE.longInOwnStroke : LEAST_SHARE.short),
            isLong ? fastestStrokeSec * LEAST_SHARE.long : 0,
        );
        const leastLengthSec = Math.max(humanLimitSec, fastestStrokeSec * LEAST_SHARE.length);

        const doubts: Doubt[] = [];
        const doubt = (first: number, count: number) =>
            doubts.push({
                kind: 'too-fast',
                lap: lapIndex,
                first,
                count,
                usualSec: usualSec >= humanLimitSec ? usualSec : null,
            });
        // Where the lengths agree on no usual one, an impossible length casts doubt on its neighbours too.
        const isScrambled = !yardstick.agreed && lap.lengths.some(({ timeSec }) => timeSec < leastLengthSec);
        if (isScrambled || lap.timeSec < leastMeanSec * lengthCount) doubt(0, lap.lengthCount);
        else {
            lap.lengths.forEach(({ timeSec, confirmed }, index) => {
                if (timeSec < leastLengthSec && !confirmed) doubt(index, 1);
            });
        }
        return doubts.length === 0 || lap.confirmed || (!isLong && isRealSprint(lap)) ? [] : doubts;
    };
}
