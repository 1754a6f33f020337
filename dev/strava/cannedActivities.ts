/** Activities for the stand-in Strava, in the shapes that the real one gives. */
import { sumBy } from 'es-toolkit/math';
import { DAY_MS, MINUTE_MS, onPhoneClock } from '../../src/utils/days';

export interface FakeLap {
    distance: number;
    moving_time: number;
    elapsed_time: number;
}

export type FakeActivity = Record<string, unknown> & { id_str: string; start_date: string; laps: FakeLap[] };

const lap = (distance: number, timeSec: number): FakeLap => ({
    distance,
    moving_time: timeSec,
    elapsed_time: timeSec,
});

const written = (instant: number) => new Date(instant).toISOString().replace(/\.\d+/, '');

/** Repeats, each followed by a rest lap. */
export function repeats(count: number, distance: number, timeSec: number): FakeLap[] {
    return Array.from({ length: count }, (_, index) => [
        lap(distance, timeSec + (index % 3)),
        lap(0, 20),
    ]).flat();
}

export function swimActivity(
    id: number | string,
    startAt: number,
    laps: FakeLap[],
    differences: object = {},
): FakeActivity {
    const timeSec = sumBy(laps, (one) => one.elapsed_time);
    return {
        id: Number(id),
        id_str: String(id),
        sport_type: 'Swim',
        start_date: written(startAt),
        start_date_local: written(startAt + onPhoneClock(startAt).utcOffsetMin * MINUTE_MS),
        ...lap(Math.round(sumBy(laps, (one) => one.distance) * 10) / 10, timeSec),
        trainer: true,
        manual: false,
        start_latlng: [],
        external_id: `garmin_ping_${id}`,
        laps,
        ...differences,
    };
}

/** Three pool swims (metres, yards, and one typed in), a lake swim and a run. */
export function cannedActivities(now: number): FakeActivity[] {
    const daysAgo = (days: number) => (Math.floor(now / DAY_MS) - days + 0.3) * DAY_MS;
    const outdoors = { trainer: false, start_latlng: [0.1, 0.1] };
    return [
        swimActivity(9001, daysAgo(9), [
            ...repeats(1, 400, 452),
            ...repeats(10, 100, 101),
            ...repeats(1, 200, 240),
        ]),
        swimActivity(9002, daysAgo(6), repeats(6, 182.88, 190)),
        swimActivity(9003, daysAgo(5), [lap(1432.7, 1900)], outdoors),
        swimActivity(9004, daysAgo(4), [lap(5000, 1620)], { ...outdoors, sport_type: 'Run' }),
        swimActivity(9005, daysAgo(2), [], {
            ...lap(1500, 2100),
            manual: true,
            trainer: false,
            external_id: null,
        }),
    ];
}
