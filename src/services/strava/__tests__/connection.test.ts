import { APPROVAL, LOGIN, startStrava } from '../../../../test/stravaServer';
import { loadStravaLink } from '../../database/stravaLink';
import { connect, disconnect, loseConnection, revokeAccess } from '../connection';

let world;
beforeEach(async () => {
    world = await startStrava([]);
});
afterEach(() => world.stop());

const stored = async () => [
    await world.connector.database.read(loadStravaLink),
    world.connector.secrets.items.size,
];

test('connecting stores the grant, and disconnecting revokes and deletes it', async () => {
    await connect(world.connector, LOGIN);
    expect(await stored()).toEqual([{ athleteId: '42', lastSyncAt: null }, 1]);

    expect(await disconnect(world.connector)).toBe(true);
    expect(world.requests.at(-1)).toMatchObject({
        path: '/oauth/revoke',
        authorization: `Basic ${btoa(`${LOGIN.clientId}:${LOGIN.clientSecret}`)}`,
    });
    expect(await stored()).toEqual([null, 0]);
});

test('disconnecting with no connection still deletes the grant, and says that Strava was not told', async () => {
    await connect(world.connector, LOGIN);
    world.intercept = () => 'drop';
    expect([await disconnect(world.connector), await stored()]).toEqual([false, [null, 0]]);
});

test('when Strava ends the access, the client ID and secret stay to connect again with', async () => {
    await connect(world.connector, LOGIN);
    await loseConnection(world.connector);
    expect([await stored(), [...world.connector.secrets.items.values()]]).toEqual([
        [null, 1],
        [JSON.stringify(LOGIN)],
    ]);
    await connect(world.connector);
    expect(await stored()).toEqual([{ athleteId: '42', lastSyncAt: null }, 1]);
});

test('revoking needs no database, and deletes a secret that has no tokens too', async () => {
    await connect(world.connector, LOGIN);
    await loseConnection(world.connector);
    expect([await revokeAccess({ ...world.connector, database: null }), await stored()]).toEqual([
        true,
        [null, 0],
    ]);
});

test.each([
    ['the page was closed', null, LOGIN, 'denied'],
    ['the swimmer said no', { state: 'sent', error: 'access_denied' }, LOGIN, 'denied'],
    ['the state is not the one sent', { ...APPROVAL, state: 'other' }, LOGIN, 'wrong-state'],
    ['activities were unticked', { ...APPROVAL, scope: 'read' }, LOGIN, 'missing-scope'],
    ['the secret is wrong', APPROVAL, { ...LOGIN, clientSecret: 'typo' }, 'wrong-credentials'],
])('nothing is stored when %s', async (_name, reply, login, kind) => {
    const authorize = async () => ({ sentState: 'sent', reply });
    await expect(connect({ ...world.connector, authorize }, login)).rejects.toMatchObject({ kind });
    expect(await stored()).toEqual([null, 0]);
});
