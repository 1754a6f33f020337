/** Turns Strava's swim activities into ordinary swims. */
import { COMMON_POOLS, isWholeLengths, poolThatFits } from '../../analysis/metrics/pools';
import { elapsedSecOf } from '../../analysis/metrics/totals';
import type { Pool, Swim } from '../../models/swim';
import { MINUTE_MS, onPhoneClock } from '../../utils/days';
import { believableOffset } from '../import/believable';
import { lapsByDistance, type Stretch } from '../import/lapsByDistance';
import { STRAVA_SITE } from './http';
import { idOf, type StravaLap, type StravaSwim } from './replies';

export function activityAddress(id: string): string {
    return `${STRAVA_SITE}/activities/${encodeURIComponent(id)}`;
}

/**
 * Strava doesn't say. A swim with a position is open water, as a race can be exactly 1,500 m, unless its laps
 * show an outdoor pool: whole lengths, with rests between them. They are fetched only when that could be so.
 */
export async function isOpenWater(
    { start_latlng, trainer, distance }: StravaSwim,
    usualPool: Pool,
    fetchLaps: () => Promise<StravaLap[]>,
): Promise<boolean> {
    if (trainer || !start_latlng?.length) return false;
    const pool = [usualPool, ...COMMON_POOLS].find((one) => isWholeLengths(distance, one));
    if (!pool) return true;
    const laps = await fetchLaps();
    const hasRests = laps.slice(1, -1).some((lap) => lap.distance === 0);
    return (
        !hasRests ||
        poolThatFits(
            laps.map((lap) => lap.distance),
            pool,
        ) === null
    );
}

/** Strava gives no stroke and no stroke count, and none is made up. */
const stretchOf = (metres: number, timeSec: number): Stretch => ({
    metres,
    timeSec,
    stroke: 'mixed',
    strokeCount: null,
});

const swumSecOf = ({ distance, moving_time, elapsed_time }: StravaLap) =>
    (distance > 0 && moving_time) || elapsed_time;

/** The swimming in a lap, and then whatever of its time was rest. */
function stretchesOf(lap: StravaLap): Stretch[] {
    const restSec = lap.elapsed_time - swumSecOf(lap);
    return [stretchOf(lap.distance, swumSecOf(lap)), ...(restSec > 0 ? [stretchOf(0, restSec)] : [])];
}

/** `start_date_local` is the clock at the pool, though it is written as if it were UTC. */
function startOf({ start_date, start_date_local }: StravaSwim) {
    const startAt = Date.parse(start_date);
    const utcOffsetMin = believableOffset((Date.parse(start_date_local ?? '') - startAt) / MINUTE_MS);
    return utcOffsetMin === undefined ? onPhoneClock(startAt) : { startAt, utcOffsetMin };
}

export function swimOfActivity(
    activity: StravaSwim,
    stravaLaps: readonly StravaLap[],
    usualPool: Pool,
): Swim {
    const distances = [activity, ...stravaLaps].map(({ distance }) => distance);
    const pool =
        poolThatFits(distances, usualPool) ?? poolThatFits([activity.distance], usualPool) ?? usualPool;
    const whole = stretchOf(activity.distance, swumSecOf(activity));
    const { laps, totalsOnly } = lapsByDistance(stravaLaps.flatMap(stretchesOf), whole, pool);
    return {
        ...startOf(activity),
        hasClockTime: true,
        source: 'strava',
        externalId: idOf(activity),
        device: activity.device_name ?? (activity.external_id?.startsWith('garmin_') ? 'Garmin' : null),
        pool,
        laps,
        totalsOnly,
        durationSec: Math.max(activity.elapsed_time, elapsedSecOf(laps)),
        strokeCounting: 'one-arm',
        recorded: null,
    };
}
