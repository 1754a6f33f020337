import { cannedActivities } from '../../../../dev/strava/cannedActivities';
import { errorReply } from '../../../../dev/strava/fakeStrava';
import { NOW } from '../../../../test/sqlite';
import { LOGIN, startStrava } from '../../../../test/stravaServer';
import { POOL_25M, times } from '../../../../test/swims';
import { DAY_MS } from '../../../utils/days';
import { createStravaClient } from '../client';
import { connect } from '../connection';
import { loadGrant } from '../grant';
import { syncSwims } from '../sync';

let world, client;

beforeEach(async () => {
    world = await startStrava(cannedActivities(NOW));
    client = createStravaClient(world.connector, world.connector.secrets);
    await connect(world.connector, LOGIN);
    world.requests.length = 0;
});
afterEach(() => world.stop());

const sync = () => syncSwims({ ...world.connector, client, usualPool: POOL_25M });

describe('tokens', () => {
    test('a 401 refreshes once for all callers, and the new tokens are stored before they are used', async () => {
        world.strava.acceptsAccessToken = false;
        const storedWhenUsed = [];
        world.intercept = ({ authorization }) => {
            if (authorization === 'Bearer access-2')
                storedWhenUsed.push([...world.connector.secrets.items.values()].join());
        };
        await Promise.all([client.laps('9001'), client.laps('9002')]);
        expect(world.requests.filter(({ path }) => path === '/oauth/token')).toHaveLength(1);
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
        { status: 200, data: { activities: [] } },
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
