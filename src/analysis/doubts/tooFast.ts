/** Paces that can't be true, for anyone or for this swimmer: too fast, too slow, or beyond their best. */
import type { Doubt } from '../../models/doubt';
import { HUMAN_LIMIT_SEC_PER_100_M } from '../../models/limits';
import type { DoubtSummary, MedianPaces } from '../../models/summary';
import { isTechniqueWork, type Lap, type Swim } from '../../models/swim';
import { roundTo } from '../../utils/maths';
import { poolMetres, toMetres } from '../../utils/units';
import { mayCount } from '../history/countedLaps';
import type { History } from '../history/history';
import { lapMetres, pacePer100 } from '../metrics/totals';
import { beatsBest } from './beatsBest';
import { isNear, type Yardstick } from './usualLength';
import { SLOWEST_SEC_PER_100_M } from './usualPaces';

export { HUMAN_LIMIT_SEC_PER_100_M };

/** The least share of their usual time in which a swimmer covers a long lap, a short one, or one length of a lap. */
const LEAST_SHARE = { long: 0.75, longInOwnStroke: 0.68, short: 0.6, length: 0.55 };
const LONG_DISTANCE = 200;

/** A beginner's pace is no swimming for someone who usually goes four times as fast. */
const TOO_SLOW = { secPer100M: 360, timesUsual: 4 };

/** Of the usual count. */
const FULL_STROKES = 0.8;

/** Past the push-off, not even a champion at full speed goes further than this for each count of one arm. */
const LONGEST_STROKE = { pushOffMetres: 10, metres: 3.3, underSecPer100M: 70 };

export type PaceContext = Pick<Swim, 'pool' | 'startAt' | 'totalsOnly'> & {
    usual: MedianPaces;
    history: History<DoubtSummary>;
};

/** Gives the check for one lap, which allows for the lengths that its offered fixes would add or remove. */
export function paceCheck({ pool, startAt, totalsOnly, usual, history }: PaceContext, yardstick: Yardstick) {
    const lengthMetres = poolMetres(pool);
    const longMetres = toMetres(LONG_DISTANCE - 0.5, pool.unit);
    const lengthSecAt = (secPer100M: number) => (secPer100M * lengthMetres) / 100;
    const possible = Object.values(usual).filter((pace) => pace >= HUMAN_LIMIT_SEC_PER_100_M);
    const fastestStroke = possible.length > 0 ? Math.min(...possible) : 0;

    /** A miscount is short of strokes as well as time. With the wrong pool set, the whole swim is quick. */
    const isRealSprint = ({ lengths, lengthCount, timeSec, stroke, strokeCount }: Lap) =>
        lengths.length > 0 &&
        (strokeCount ?? 0) / lengthCount >= yardstick.usualFor(stroke).strokeCount * FULL_STROKES &&
        yardstick.usualFor(stroke).timeSec >= lengthSecAt(fastestStroke) * LEAST_SHARE.long &&
        lengths.every(
            (length) =>
                length.timeSec >= lengthSecAt(HUMAN_LIMIT_SEC_PER_100_M) &&
                isNear(length.timeSec, timeSec / lengthCount),
        );

    /** This shows a pool that was set too long, with no earlier swim to go by. */
    const hasGiantStrokes = ({ strokeCount, lengthCount }: Lap, pace: number) =>
        pace < LONGEST_STROKE.underSecPer100M &&
        strokeCount !== null &&
        strokeCount > 0 &&
        ((lengthMetres - LONGEST_STROKE.pushOffMetres) * lengthCount) / strokeCount > LONGEST_STROKE.metres;

    return (lap: Lap, lapIndex: number, fixes: { count: number; lengthsGained: number }): Doubt[] => {
        if (lap.confirmed || lap.excluded || lap.timeEstimated) return [];
        const { stroke, lengths } = lap;
        const metres = lapMetres(lap, pool) + fixes.lengthsGained * lengthMetres;
        const pace = roundTo(pacePer100(lap.timeSec, metres), 4);
        const isLong = metres >= longMetres;
        // Kit makes any pace possible that is possible at all.
        const fastest = lap.kit ? 0 : fastestStroke;
        // A slow stroke counted double can look like fair freestyle, so it is held against its own pace too.
        const own = lap.kit ? 0 : Math.max(fastest, usual[stroke] ?? 0);
        const usualSec = own >= HUMAN_LIMIT_SEC_PER_100_M && !isNear(pace, own) ? lengthSecAt(own) : null;
        const whole = { lap: lapIndex, first: 0, count: lap.lengthCount };

        const leastPace = Math.max(
            HUMAN_LIMIT_SEC_PER_100_M,
            own * (isLong ? LEAST_SHARE.longInOwnStroke : LEAST_SHARE.short),
            isLong ? fastest * LEAST_SHARE.long : 0,
        );
        const isTooFast = pace < leastPace || (isLong && hasGiantStrokes(lap, pace));
        const leastSec = lengthSecAt(Math.max(HUMAN_LIMIT_SEC_PER_100_M, fastest * LEAST_SHARE.length));
        const quickLengths: Doubt[] = [];
        lengths.forEach(({ timeSec, confirmed }, first) => {
            if (timeSec >= leastSec || confirmed) return;
            quickLengths.push({
                kind: 'too-fast',
                ...whole,
                first,
                count: 1,
                usualSec: lengthSecAt(own) || null,
            });
        });

        if ((isTooFast || quickLengths.length > 0) && (isLong || !isRealSprint(lap))) {
            if (isTooFast) return [{ kind: 'too-fast', ...whole, usualSec }];
            // Where the lengths agree on no usual one, an impossible length casts doubt on its neighbours too.
            return yardstick.agreed || lengths.length === 1
                ? quickLengths
                : [{ kind: 'scrambled', ...whole }];
        }

        const isFarSlower = !isTechniqueWork(stroke) && own > 0 && pace > own * TOO_SLOW.timesUsual;
        if (fixes.count === 0 && pace > (isFarSlower ? TOO_SLOW.secPer100M : SLOWEST_SEC_PER_100_M)) {
            return [{ kind: 'too-slow', ...whole, usualSec }];
        }
        const beyond =
            !totalsOnly && mayCount(lap) && beatsBest({ stroke, metres, secPer100M: pace }, startAt, history);
        return beyond ? [{ ...beyond, ...whole }] : [];
    };
}
