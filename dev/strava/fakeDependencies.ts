/** Runs the app's real Strava client against the stand-in, with no network. The client ID picks what goes wrong. */
import { type AxiosAdapter, AxiosError } from 'axios';
import type { KeyValueStore, StravaDependencies } from '../../src/services/dependencies';
import { createStravaHttp } from '../../src/services/strava/http';
import { cannedActivities } from './cannedActivities';
import { FakeStrava, TEST_CODE } from './fakeStrava';
import { TEST_CLIENT_IDS } from './testLogins';

const LATENCY_MS = { usual: 100, slow: 2000 };

/** A browser has no secure storage. Only test logins get as far as this, which lasts until the tab closes. */
const tabSecrets: KeyValueStore = {
    getItem: async (key) => sessionStorage.getItem(key),
    setItem: async (key, value) => sessionStorage.setItem(key, value),
    removeItem: async (key) => sessionStorage.removeItem(key),
};

export function fakeStravaDependencies(secrets = tabSecrets): StravaDependencies {
    const strava = new FakeStrava(cannedActivities(Date.now()), () => Date.now());
    let connectedAs: string | null = null;

    const adapter: AxiosAdapter = async (config) => {
        await new Promise((resolve) =>
            setTimeout(resolve, LATENCY_MS[connectedAs === TEST_CLIENT_IDS.slow ? 'slow' : 'usual']),
        );
        const query = Object.entries<unknown>(config.params ?? {}).filter(([, value]) => value !== undefined);
        const params = new URLSearchParams(config.data ?? query);
        const isExchange = params.has('code');
        if (navigator.onLine === false || (connectedAs === TEST_CLIENT_IDS.offline && !isExchange)) {
            throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
        }

        const reply = strava.answer({
            path: config.url ?? '',
            params,
            authorization: config.headers.get('Authorization')?.toString(),
        });
        if (isExchange) {
            connectedAs = params.get('client_id');
            // Every first sync meets one 401, and has to refresh.
            strava.acceptsAccessToken = false;
            strava.acceptsRefreshToken = connectedAs !== TEST_CLIENT_IDS.revoked;
            strava.readsLeft = connectedAs === TEST_CLIENT_IDS.rateLimited ? 3 : Infinity;
        }
        if (reply.status === 429) strava.readsLeft = Infinity;
        return { headers: {}, statusText: '', config, ...reply };
    };

    return {
        http: createStravaHttp({ adapter }),
        secrets,
        authorize: async (_clientId, scope) => ({
            sentState: 'test',
            reply: { state: 'test', code: TEST_CODE, scope: `read,${scope}` },
        }),
    };
}
