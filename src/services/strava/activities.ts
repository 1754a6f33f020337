/** Turns Strava's swim activities into ordinary swims. */
import type { SwimIdentity } from '../../analysis/duplicates/duplicates';
import { COMMON_POOLS, isWholeLengths, poolThatFits } from '../../analysis/metrics/pools';
import { elapsedSecOf } from '../../analysis/metrics/totals';
import type { Pool, Swim } from '../../models/swim';
import { onPhoneClock } from '../../utils/days';
import { poolMetres } from '../../utils/units';
import { lapsByDistance, type Stretch } from '../import/lapsByDistance';
import { STRAVA_SITE } from './http';
import { idOf, type StravaLap, type StravaSwim } from './replies';

export function activityAddress(id: string): string {
    return `${STRAVA_SITE}/activities/${encodeURIComponent(id)}`;
}

/** Strava doesn't say. An outdoor pool can have a position too, but its distance is whole lengths. */
export function isOpenWater({ start_latlng, trainer, distance }: StravaSwim, usualPool: Pool): boolean {
    return (
        Boolean(start_latlng?.length) &&
        !trainer &&
        ![usualPool, ...COMMON_POOLS].some((pool) => isWholeLengths(distance, pool))
    );
}

export function activityIdentity(activity: StravaSwim, usualPool: Pool): SwimIdentity {
    return {
        startAt: Date.parse(activity.start_date),
        externalId: idOf(activity),
        metres: activity.distance,
        recordedMetres: activity.distance,
        poolMetres: poolMetres(usualPool),
    };
}

/** Strava gives no stroke and no stroke count, and none is made up. */
function stretchOf({ distance, moving_time, elapsed_time }: StravaLap): Stretch {
    return {
        metres: distance,
        timeSec: (distance > 0 && moving_time) || elapsed_time,
        stroke: 'mixed',
        strokeCount: null,
    };
}

export function swimOfActivity(
    activity: StravaSwim,
    stravaLaps: readonly StravaLap[],
    usualPool: Pool,
): Swim {
    const distances = [activity, ...stravaLaps].map(({ distance }) => distance);
    const pool =
        poolThatFits(distances, usualPool) ?? poolThatFits([activity.distance], usualPool) ?? usualPool;
    const { laps, totalsOnly } = lapsByDistance(stravaLaps.map(stretchOf), stretchOf(activity), pool);
    return {
        ...onPhoneClock(Date.parse(activity.start_date)),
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
