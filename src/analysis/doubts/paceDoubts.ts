/** Paces that can't be true, for anyone or for this swimmer: too fast, too slow, or beyond their best. */
import { sumBy } from 'es-toolkit/math';
import type { Doubt } from '../../models/doubt';
import { HUMAN_LIMIT_SEC_PER_100_M as HUMAN_LIMIT } from '../../models/limits';
import type { DoubtSummary, MedianPaces } from '../../models/summary';
import { isTechniqueWork, type Lap, type Swim } from '../../models/swim';
import { roundFloatError } from '../../utils/maths';
import { poolMetres, toMetres } from '../../utils/units';
import type { History } from '../history/history';
import { metresAt, pacePer100 } from '../metrics/totals';
import { beatsBest } from './beatsBest';
import { lengthsGainedBy } from './fixes';
import { isNear, type Yardstick } from './usualLength';
import { SLOWEST_SEC_PER_100_M } from './usualPaces';

/** The least share of their usual time in which a swimmer covers a long lap, a short one, or one length of a lap. */
const LEAST_SHARE = { long: 0.75, longInOwnStroke: 0.68, short: 0.6, length: 0.55 };
const LONG_DISTANCE = 200;

/** A beginner's pace is no swimming for someone who usually goes four times as fast. */
const TOO_SLOW = { secPer100M: 360, timesUsual: 4 };

/** Of the usual count. */
const FULL_STROKES = 0.8;

/** Past the push-off, not even a champion at full speed goes further than this for each count of one arm. */
const LONGEST_STROKE = { pushOffMetres: 10, metres: 3.3, underSecPer100M: 70 };

/** What a swim's paces are held against. Every pace here is in seconds per 100 m. */
export function paceContextOf(
    { pool, startAt, totalsOnly }: Pick<Swim, 'pool' | 'startAt' | 'totalsOnly'>,
    usual: MedianPaces,
    history: History<DoubtSummary>,
    yardstick: Yardstick,
) {
    const possible = Object.values(usual).filter((pace) => pace >= HUMAN_LIMIT);
    const safePace = Math.max(LONGEST_STROKE.underSecPer100M, Math.max(...possible) * LEAST_SHARE.long);
    return {
        lengthMetres: poolMetres(pool),
        startAt,
        totalsOnly,
        usual,
        history,
        yardstick,
        fastestStroke: possible.length > 0 ? Math.min(...possible) : 0,
        /** No lap at this pace or slower is too fast. */
        safePace,
        ordinaryPace: Math.max(safePace, usual.free ?? Infinity),
        /** Turns a pace into the time of a length. */
        perLength: poolMetres(pool) / 100,
        longMetres: toMetres(LONG_DISTANCE - 0.5, pool.unit),
    };
}
type PaceContext = ReturnType<typeof paceContextOf>;

/** 0 where it is unknown. */
function usualPaceOf({ kit, stroke }: Lap, { fastestStroke, usual }: PaceContext): number {
    return kit || fastestStroke === 0 ? 0 : Math.max(fastestStroke, usual[stroke] ?? 0);
}

/** A miscount is short of strokes as well as time. With the wrong pool set, the whole swim is quick. */
function isRealSprint(lap: Lap, { yardstick, fastestStroke, perLength }: PaceContext): boolean {
    const { lengths, lengthCount, timeSec, stroke, strokeCount } = lap;
    const usual = yardstick.usualFor(stroke);
    return (
        lengths.length > 0 &&
        (strokeCount ?? 0) / lengthCount >= usual.strokeCount * FULL_STROKES &&
        usual.timeSec >= fastestStroke * perLength * LEAST_SHARE.long &&
        lengths.every(
            (length) =>
                length.timeSec >= HUMAN_LIMIT * perLength && isNear(length.timeSec, timeSec / lengthCount),
        )
    );
}

/** This shows a pool that was set too long, with no earlier swim to go by. */
function hasGiantStrokes({ strokeCount, lengthCount }: Lap, metres: number, pace: number): boolean {
    if (pace >= LONGEST_STROKE.underSecPer100M || !strokeCount) return false;
    return (metres - lengthCount * LONGEST_STROKE.pushOffMetres) / strokeCount > LONGEST_STROKE.metres;
}

function impossiblePacesIn(lap: Lap, lapIndex: number, metres: number, context: PaceContext): Doubt[] {
    const { stroke, lengths, kit } = lap;
    const { perLength } = context;
    const pace = roundFloatError(pacePer100(lap.timeSec, metres));
    const isLong = metres >= context.longMetres;
    // Kit makes any pace possible that is possible at all.
    const fastest = kit ? 0 : context.fastestStroke;
    const own = usualPaceOf(lap, context);
    const usualSec = own * perLength || null;
    const whole = { lap: lapIndex, first: 0, count: lap.lengthCount };

    // A slow stroke counted double can look like fair freestyle, so it is held against its own pace too.
    const leastPace = isLong
        ? Math.max(own * LEAST_SHARE.longInOwnStroke, fastest * LEAST_SHARE.long)
        : own * LEAST_SHARE.short;
    if (pace < Math.max(leastPace, HUMAN_LIMIT)) {
        return isLong || !isRealSprint(lap, context) ? [{ kind: 'too-fast', ...whole, usualSec }] : [];
    }
    if (isLong && !isTechniqueWork(stroke) && !kit && hasGiantStrokes(lap, metres, pace))
        return [{ kind: 'too-fast', ...whole, usualSec: null }];

    const leastSec = Math.max(HUMAN_LIMIT, fastest * LEAST_SHARE.length) * perLength;
    const quick: Doubt[] = [];
    lengths.forEach(({ timeSec, confirmed }, first) => {
        if (timeSec < leastSec && !confirmed)
            quick.push({ kind: 'too-fast', lap: lapIndex, first, count: 1, usualSec });
    });
    if (quick.length === 0 || (!isLong && isRealSprint(lap, context))) return [];
    // Where the lengths agree on no usual one, an impossible length casts doubt on its neighbours too.
    return context.yardstick.agreed || lengths.length === 1 ? quick : [{ kind: 'scrambled', ...whole }];
}

function tooSlowIn(lap: Lap, lapIndex: number, pace: number, context: PaceContext): Doubt[] {
    const own = usualPaceOf(lap, context);
    const isFarSlower = !isTechniqueWork(lap.stroke) && own > 0 && pace > own * TOO_SLOW.timesUsual;
    const usualSec = own * context.perLength || null;
    return isFarSlower || pace > SLOWEST_SEC_PER_100_M
        ? [{ kind: 'too-slow', lap: lapIndex, first: 0, count: lap.lengthCount, usualSec }]
        : [];
}

/** Most laps need no closer look: a short untimed one that is slower than usual freestyle, and yet is swimming. */
export function isOrdinary(
    { stroke, timeSec, lengthCount, lengths, statedMetres }: Lap,
    context: PaceContext,
): boolean {
    if (lengths.length > 0 || statedMetres || (stroke !== 'free' && stroke !== 'mixed')) return false;
    const metres = lengthCount * context.lengthMetres;
    const pace = (timeSec * 100) / metres;
    return metres < context.longMetres && pace >= context.ordinaryPace && pace <= TOO_SLOW.secPer100M;
}

/** It allows for the lengths that the lap's offered fixes would add or remove. */
export function paceDoubtsIn(
    lap: Lap,
    lapIndex: number,
    fixes: readonly Doubt[],
    context: PaceContext,
): Doubt[] {
    if (lap.confirmed || lap.excluded || lap.timeEstimated) return [];
    const { stroke, timeSec } = lap;
    const { lengthMetres } = context;
    const metres =
        metresAt(lap, lengthMetres) + (fixes.length > 0 ? sumBy(fixes, lengthsGainedBy) * lengthMetres : 0);
    const secPer100M = (timeSec * 100) / metres;

    if (secPer100M < context.safePace || lap.lengths.length > 0) {
        const impossible = impossiblePacesIn(lap, lapIndex, metres, context);
        if (impossible.length > 0) return impossible;
    }
    if (secPer100M > TOO_SLOW.secPer100M)
        return fixes.length > 0 ? [] : tooSlowIn(lap, lapIndex, secPer100M, context);
    if (lap.kit || context.totalsOnly || isTechniqueWork(stroke)) return [];

    const { startAt, history, usual, fastestStroke } = context;
    const beyond = beatsBest({ stroke, metres, secPer100M }, startAt, history, usual.free ?? fastestStroke);
    return beyond ? [{ lap: lapIndex, first: 0, count: lap.lengthCount, ...beyond }] : [];
}
