/** The stand-in Strava behind a real HTTP server on loopback, with a fresh log connected to it. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { FakeStrava, TEST_CODE } from '../dev/strava/fakeStrava';
import { TEST_CLIENT_IDS, TEST_SECRET } from '../dev/strava/testLogins';
import { createStravaHttp } from '../src/services/strava/http';
import { memoryStore, NOW, openLog } from './sqlite';

export const LOGIN = { clientId: TEST_CLIENT_IDS.working, clientSecret: TEST_SECRET };
export const APPROVAL = { state: 'sent', code: TEST_CODE, scope: 'read,activity:read_all' };

/** `intercept` can give a request its own reply, or 'hang' or 'drop'. */
export async function startStrava(activities) {
    const world = { clock: NOW, requests: [], intercept: (_request) => undefined };
    const strava = new FakeStrava(activities, () => world.clock);
    const server = createServer(async (incoming, response) => {
        const { pathname: path, search } = new URL(incoming.url, 'http://127.0.0.1');
        const request = {
            path,
            search,
            params: new URLSearchParams((await text(incoming)) || search),
            authorization: incoming.headers.authorization,
        };
        const reply = world.intercept(request) ?? strava.answer(request);
        world.requests.push({ ...request, status: reply.status });
        if (reply === 'drop') incoming.socket.destroy();
        else if (reply !== 'hang')
            response
                .writeHead(reply.status, reply.headers)
                .end(typeof reply.data === 'string' ? reply.data : JSON.stringify(reply.data));
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');

    const { database, connection } = await openLog();
    const connector = {
        database,
        secrets: memoryStore(),
        http: createStravaHttp({ baseURL: `http://127.0.0.1:${server.address().port}`, proxy: false }),
        authorize: async () => ({ sentState: 'sent', reply: APPROVAL }),
        now: () => world.clock,
    };
    return Object.assign(world, {
        strava,
        connector,
        connection,
        stop: () => server.close().closeAllConnections(),
    });
}
