import { cannedActivities, repeats, swimActivity } from '../../../../dev/strava/cannedActivities';
import { errorReply } from '../../../../dev/strava/fakeStrava';
import { NOW } from '../../../../test/sqlite';
import { LOGIN, startStrava } from '../../../../test/stravaServer';
import { POOL_25M, POOL_25YD, swimOf, timedLap, times } from '../../../../test/swims';
import { DAY_MS } from '../../../utils/dates';
import { loadWorkouts } from '../../database/loadWorkouts';
import { addSwims, deleteWorkout } from '../../database/logChanges';
import { loadStravaLink, removeStravaHistory } from '../../database/stravaLink';
import { createStravaClient } from '../client';
import { connect } from '../connection';
import { loadGrant } from '../grant';
import { describeSync, syncSwims } from '../sync';

let world, database, client;

beforeEach(async () => {
    world = await startStrava(cannedActivities(NOW));
    ({ database } = world.connector);
    client = createStravaClient(world.connector, world.connector.secrets);
    await connect(world.connector, LOGIN);
    world.requests.length = 0;
});
afterEach(() => world.stop());

const sync = () => syncSwims({ client, database, usualPool: POOL_25M, now: world.connector.now });
const said = async () => describeSync((await sync()).counts);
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

test('a swim uploaded after the last sync, but swum before it, arrives', async () => {
    await sync();
    world.clock += DAY_MS;
    world.strava.activities.push(aSwim(1, 20));
    expect((await sync()).counts.added).toBe(1);
    expect(answered('/athlete').at(-1).params.get('after')).toBe(String((NOW - 30 * DAY_MS) / 1000));
});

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
    expect([(await sync()).counts.added, (await workouts()).length]).toEqual([0, 2]);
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
});

test('cancelling stops the request under way, and keeps the swims that had arrived', async () => {
    const stop = new AbortController();
    client = createStravaClient(world.connector, world.connector.secrets, stop.signal);
    world.intercept = ({ path }) => (path.includes('9002') ? (stop.abort() ?? 'hang') : undefined);
    expect(await sync()).toMatchObject({ counts: { added: 1 }, failure: { kind: 'stopped' } });
    expect(await lastSyncAt()).toBeNull();
});

describe('tokens', () => {
    test('a 401 refreshes once for all callers, and the new tokens are stored before they are used', async () => {
        world.strava.acceptsAccessToken = false;
        const storedWhenUsed = [];
        world.intercept = ({ authorization }) => {
            if (authorization === 'Bearer access-2')
                storedWhenUsed.push([...world.connector.secrets.items.values()].join());
        };
        await Promise.all([client.laps('9001'), client.laps('9002')]);
        expect(answered('/oauth/token')).toHaveLength(1);
        expect(storedWhenUsed).toEqual(times(2, expect.stringContaining('refresh-2')));
    });

    test('an expired one is refreshed before it is tried', async () => {
        world.clock += DAY_MS;
        await sync();
        expect(new Set(world.requests.map(({ status }) => status))).toEqual(new Set([200]));
        expect(world.requests[0].path).toBe('/oauth/token');
    });

    test('and the secret reach neither an address nor the database', async () => {
        world.strava.acceptsAccessToken = false;
        await sync();
        expect(
            JSON.stringify([
                world.requests.map(({ path, search }) => path + search),
                world.connection.dump(),
            ]),
        ).not.toMatch(/access-|refresh-|secret/);
    });
});

const UNAUTHORIZED = errorReply(401, 'Authorization Error', 'Athlete', 'access_token', 'invalid');
const limited = (usage) => ({
    status: 429,
    data: {},
    headers: { 'X-ReadRateLimit-Limit': '100,1000', 'X-ReadRateLimit-Usage': usage },
});

test.each([
    ['no connection', 'drop', undefined, /^No connection, try later$/],
    ['a time-out', 'hang', undefined, /took too long/],
    ['a server error', { status: 597, data: '<html>' }, undefined, /having trouble/],
    [
        'a reply of the wrong shape',
        { status: 200, data: [{ sport_type: 'Swim', id: 'x' }] },
        undefined,
        /doesn’t understand/,
    ],
    ['a sign-in page in the way', { status: 200, data: '<html>' }, undefined, /doesn’t understand/],
    ['the quarter hour’s limit', limited('101,200'), undefined, /after 07:15/],
    ['the day’s limit', limited('20,1001'), undefined, /after 00:00/],
    [
        'a missing scope',
        errorReply(401, 'Authorization Error', 'AccessToken', 'activity:read_permission', 'missing'),
        undefined,
        /isn’t allowed to read/,
    ],
    [
        'an inactive application',
        errorReply(403, 'Forbidden', 'Application', 'Status', 'Inactive'),
        undefined,
        /application is inactive/,
    ],
    ['a second 401', UNAUTHORIZED, undefined, /didn’t accept the connection/],
    [
        'a rejected refresh',
        UNAUTHORIZED,
        errorReply(400, 'Bad Request', 'RefreshToken', 'refresh_token', 'invalid'),
        /ended the connection/,
    ],
    ['no connection during a refresh', UNAUTHORIZED, 'drop', /^No connection/],
    ['a server error during a refresh', UNAUTHORIZED, { status: 502, data: '' }, /having trouble/],
])('%s has its own message, and changes nothing', async (_name, apiReply, tokenReply, message) => {
    await sync();
    const before = world.connection.dump();
    world.clock += 60_000;
    if (apiReply === 'hang') world.connector.http.defaults.timeout = 50;
    world.intercept = ({ path }) => (path.startsWith('/oauth') ? tokenReply : apiReply);

    const { failure } = await sync();

    expect(failure.message).toMatch(message);
    expect(failure.cause).toBeUndefined();
    expect(world.connection.dump()).toEqual(before);
    expect(await loadGrant(world.connector.secrets)).toMatchObject(LOGIN);
});
