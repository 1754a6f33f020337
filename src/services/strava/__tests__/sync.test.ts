import { cannedActivities, repeats, swimActivity } from '../../../../dev/strava/cannedActivities';
import { NOW } from '../../../../test/sqlite';
import { LOGIN, startStrava } from '../../../../test/stravaServer';
import { POOL_25M, POOL_25YD, swimOf, timedLap, times, typedLap } from '../../../../test/swims';
import { metresOf } from '../../../analysis/metrics/totals';
import { DAY_MS } from '../../../utils/days';
import { loadWorkouts } from '../../database/loadWorkouts';
import { addSwims, deleteWorkout } from '../../database/logChanges';
import { countStravaWorkouts, loadStravaLink, removeStravaHistory } from '../../database/stravaLink';
import { createStravaClient } from '../client';
import { connect, disconnect } from '../connection';
import { answerQuestions, syncSwims } from '../sync';
import { describeProblem, describeSync } from '../syncWords';

let world, database, client;

beforeEach(async () => {
    world = await startStrava(cannedActivities(NOW));
    ({ database } = world.connector);
    client = createStravaClient(world.connector, world.connector.secrets);
    await connect(world.connector, LOGIN);
    world.requests.length = 0;
});
afterEach(() => world.stop());

const job = () => ({ client, database, usualPool: POOL_25M, now: world.connector.now });
const sync = () => syncSwims(job());
const said = async () => describeSync(await sync());
const workouts = () =>
    database.read((sql) =>
        loadWorkouts(
            sql,
            world.connection.dump().workouts.map(([id]) => id),
        ),
    );
const lastSyncAt = async () => (await database.read(loadStravaLink)).lastSyncAt;
const answered = (pathPart) =>
    world.requests.filter(({ path, status }) => path.includes(pathPart) && status === 200);
const aSwim = (id, daysAgo, differences) =>
    swimActivity(id, NOW - daysAgo * DAY_MS, repeats(4, 100, 100), differences);

test('brings pool swims in with their rests and pools, and invents no strokes', async () => {
    expect(await said()).toBe('3 new swims, 1 open water skipped');
    const [metres, yards, typedIn] = await workouts();
    expect(metres).toMatchObject({
        source: 'strava',
        externalId: '9001',
        device: 'Garmin',
        pool: POOL_25M,
        totalsOnly: false,
    });
    expect(metres.laps[1]).toMatchObject({
        lengthCount: 4,
        timeSec: 101,
        restSec: 20,
        stroke: 'mixed',
        strokeCount: null,
        lengths: [],
    });
    expect([yards.pool, yards.laps[0].lengthCount]).toEqual([POOL_25YD, 8]);
    expect(typedIn).toMatchObject({ totalsOnly: true, laps: [{ lengthCount: 60, timeSec: 2100 }] });
    expect([await lastSyncAt(), answered('/laps').length]).toEqual([NOW, 2]);
});

test('tells 70 lengths of 25 yd from 1,600 m, keeps a 64-bit id exact, and counts what it skips', async () => {
    const noLaps = (distance) => ({ distance, laps: [], moving_time: 2000 });
    world.strava.activities = [
        aSwim('9223372036854775807', 4, noLaps(1600.2)),
        aSwim(2, 3, noLaps(1600)),
        aSwim(3, 2, noLaps(0)),
        aSwim(4, 1, noLaps(900_000)),
    ];
    expect(await said()).toBe('2 new swims, 1 with no distance skipped, 1 with impossible figures skipped');
    expect(await workouts()).toMatchObject([
        { externalId: '9223372036854775807', pool: POOL_25YD },
        { pool: POOL_25M, totalsOnly: true },
    ]);
});

test.each([20, 49, 380])(
    'a swim added %i days late arrives, after those since the last sync',
    async (days) => {
        await sync();
        world.clock += DAY_MS;
        world.requests.length = 0;
        world.strava.activities.push(aSwim(1, days), aSwim(2, -0.5));
        expect(await said()).toBe('2 new swims');
        expect(answered('/athlete')[0].params.get('after')).toBe(String(NOW / 1000));
        expect(answered('/laps').map(({ path }) => path.split('/').at(-2))).toEqual(['2', '1']);
    },
);

test.each([
    ['a null distance', { distance: null }, '1 new swim, 1 with no distance skipped'],
    ['no start', { start_date: '2027-01-01' }, '1 new swim, 1 with impossible figures skipped'],
    [
        'no time',
        { moving_time: null, elapsed_time: null, laps: [] },
        '1 new swim, 1 with impossible figures skipped',
    ],
])('an activity with %s is counted, holds up no other, and is tried again', async (_name, fault, words) => {
    world.strava.activities = [aSwim(1, 60, fault), aSwim(2, 1)];
    expect(await said()).toBe(words);
    world.strava.activities[0] = aSwim(1, 60);
    expect([await said(), (await workouts()).length]).toEqual(['1 new swim', 2]);
});

test.each([
    ['a server error', { status: 500, data: '' }],
    ['the wrong shape', { status: 200, data: {} }],
])('so is one whose laps give %s', async (_name, reply) => {
    world.strava.activities = [aSwim(1, 60), aSwim(2, 1)];
    world.intercept = ({ path }) => (path.endsWith('/1/laps') ? reply : undefined);
    const result = await sync();
    expect([describeSync(result), describeProblem(result), await lastSyncAt()]).toEqual([
        '1 new swim',
        'Strava had trouble sending 1 swim. The next sync tries again.',
        null,
    ]);
    world.intercept = () => undefined;
    expect([await said(), (await workouts()).length]).toEqual(['1 new swim', 2]);
});

test('a GPS swim of exactly 1,500 m is open water, unless its laps are a pool’s', async () => {
    const outdoors = (id, laps) =>
        swimActivity(id, NOW - id * DAY_MS, laps, { trainer: false, start_latlng: [0.1, 0.1] });
    const autoLaps = repeats(3, 500, 480).filter(({ distance }) => distance > 0);
    world.strava.activities = [
        outdoors(1, repeats(1, 1500, 1400)),
        outdoors(2, autoLaps),
        outdoors(3, repeats(15, 100, 100)),
    ];
    expect([await said(), await said()]).toEqual(['1 new swim, 2 open water skipped', 'No new swims']);
    expect(await workouts()).toMatchObject([{ externalId: '3' }]);
});

test('rest inside a lap is kept, with any rest lap after it', async () => {
    const lap = { distance: 100, moving_time: 100, elapsed_time: 125 };
    world.strava.activities = [swimActivity(1, NOW - DAY_MS, [lap, lap, { ...lap, distance: 0 }, lap])];
    await sync();
    const [{ laps }] = await workouts();
    expect(laps.map(({ timeSec, restSec }) => [timeSec, restSec])).toEqual([
        [100, 25],
        [100, 150],
        [100, 25],
    ]);
});

test('a swim keeps the clock of its pool, and a distance that is no whole number of lengths', async () => {
    const inAuckland = { start_date_local: new Date(NOW - DAY_MS + 13 * 3_600_000).toISOString() };
    world.strava.activities = [
        aSwim(1, 1, { ...inAuckland, distance: 1010, moving_time: 2000, manual: true }),
    ];
    await sync();
    const [workout] = await workouts();
    expect([workout.utcOffsetMin, metresOf(workout)]).toEqual([780, 1010]);
});

describe('a swim that may be one that was typed', () => {
    beforeEach(async () => {
        const typed = swimOf([typedLap(16, 500)], { startAt: NOW - 0.5 * DAY_MS, note: 'Tired' });
        await database.write((sql) => addSwims(sql, [typed], NOW));
        world.strava.activities = [aSwim(1, 1)];
    });

    test('stays out, and is asked about until it is answered', async () => {
        expect([await said(), await said()]).toEqual(times(2, 'No new swims, 1 to check'));
        expect([(await workouts()).length, answered('/laps')]).toEqual([1, []]);
    });

    test.each([
        ['skip', [{ source: 'manual' }]],
        ['keep-both', [{ source: 'strava' }, { source: 'manual' }]],
        ['replace', [{ source: 'strava', note: 'Tired', totalsOnly: false }]],
    ])('is settled for good by %s', async (choice, log) => {
        const answer = await answerQuestions((await sync()).questions, choice, job());
        expect([answer.questions, await said()]).toEqual([[], 'No new swims']);
        expect(await workouts()).toMatchObject(log);
    });

    test('is still asked about when its laps couldn’t be fetched', async () => {
        const { questions } = await sync();
        world.intercept = () => 'drop';
        expect(await answerQuestions(questions, 'replace', job())).toMatchObject({
            questions,
            failure: { kind: 'offline' },
        });
        expect(await workouts()).toMatchObject([{ source: 'manual' }]);
    });
});

test.each(['/laps', '/oauth/token'])(
    'disconnecting while %s is under way leaves nothing behind',
    async (part) => {
        world.strava.acceptsAccessToken = false;
        world.connector.http.interceptors.response.use(async (response) => {
            if (response.config.url.endsWith(part)) await disconnect(world.connector);
            return response;
        });
        await sync();
        expect([
            await workouts(),
            await database.read(loadStravaLink),
            world.connector.secrets.items.size,
        ]).toEqual([[], null, 0]);
    },
);

test('300 swims finish across rate limits, with none fetched twice', async () => {
    world.strava.activities = Array.from({ length: 300 }, (_, index) => aSwim(index + 1, index + 1));
    const added = [];
    while ((await lastSyncAt()) === null && added.length < 10) {
        world.strava.readsLeft = 100;
        added.push((await sync()).counts.added);
    }
    expect(added).toEqual([97, 97, 97, 9]);
    expect([(await workouts()).length, answered('/laps').length]).toEqual([300, 300]);
});

test('a deleted swim stays deleted', async () => {
    await sync();
    const [{ id }] = await workouts();
    await database.write((sql) => deleteWorkout(sql, id));
    expect([await said(), (await workouts()).length]).toEqual(['No new swims', 2]);
});

test('a swim already imported from its FIT file is not doubled, nor removed with Strava’s', async () => {
    await database.write((sql) =>
        addSwims(
            sql,
            [swimOf([timedLap(times(16, 25))], { source: 'fit', startAt: NOW - DAY_MS + 30_000 })],
            NOW,
        ),
    );
    world.strava.activities = [aSwim(1, 1), aSwim(2, 2)];
    expect(await said()).toBe('1 new swim, 1 already here');
    expect(await database.write(removeStravaHistory)).toBe(1);
    expect(await workouts()).toMatchObject([{ source: 'fit' }]);

    world.strava.activities.pop();
    expect([await said(), await database.read(countStravaWorkouts)]).toEqual([
        'No new swims, 1 already here',
        0,
    ]);
});

test('cancelling stops the request under way, and keeps the swims that had arrived', async () => {
    const stop = new AbortController();
    client = createStravaClient(world.connector, world.connector.secrets, stop.signal);
    world.intercept = ({ path }) => (path.includes('9002') ? (stop.abort() ?? 'hang') : undefined);
    expect(await sync()).toMatchObject({ counts: { added: 1 }, failure: { kind: 'stopped' } });
    expect(await lastSyncAt()).toBeNull();
});
