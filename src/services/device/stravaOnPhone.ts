/** Strava's needs on a phone: the keychain or keystore, and the system browser for signing in. */
import { delay } from 'es-toolkit/promise';
import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';
import { addEventListener } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { StravaDependencies } from '../dependencies';
import { createStravaHttp, STRAVA_SITE } from '../strava/http';

/** Strava checks only the host, and always accepts localhost. The scheme is the one in app.json. */
const REDIRECT_URI = 'lanenote://localhost/strava';

const LATE_REDIRECT_MS = 1500;

/** Android says that the browser was dismissed as soon as the app is in front, which can be before the redirect. */
async function prompt(request: AuthRequest): Promise<AuthSessionResult> {
    let links: { remove(): void } | undefined;
    const redirected = new Promise<AuthSessionResult>((resolve) => {
        links = addEventListener('url', ({ url }) => {
            if (url.startsWith(REDIRECT_URI)) resolve(request.parseReturnUrl(url));
        });
    });
    try {
        const result = await request.promptAsync({
            authorizationEndpoint: `${STRAVA_SITE}/oauth/mobile/authorize`,
        });
        if (Platform.OS !== 'android' || result.type !== 'dismiss') return result;
        return await Promise.race([redirected, delay(LATE_REDIRECT_MS).then(() => result)]);
    } finally {
        links?.remove();
    }
}

export function stravaOnPhone(): StravaDependencies {
    // Never in a backup, and still writable if the phone locks while a token is being replaced.
    const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
    return {
        http: createStravaHttp(),
        secrets: {
            getItem: (key) => SecureStore.getItemAsync(key, options),
            setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
            removeItem: (key) => SecureStore.deleteItemAsync(key, options),
        },
        async authorize(clientId, scope) {
            // The secret is never passed here: the library would write it into the browser's address.
            const request = new AuthRequest({
                clientId,
                scopes: [scope],
                redirectUri: REDIRECT_URI,
                usePKCE: false,
                extraParams: { approval_prompt: 'force' },
            });
            const result = await prompt(request);
            return { sentState: request.state, reply: 'params' in result ? result.params : null };
        },
    };
}
