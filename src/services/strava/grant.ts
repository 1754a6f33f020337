/** The swimmer's API application and tokens. They are kept in secure storage, and nowhere else. */
import type { KeyValueStore } from '../dependencies';
import type { TokenReply } from './replies';

const KEY = 'strava-grant';

export interface Credentials {
    clientId: string;
    clientSecret: string;
}

export interface Grant extends Credentials {
    accessToken: string;
    refreshToken: string;
    /** Epoch seconds. */
    expiresAt: number;
}

export async function loadGrant(secrets: KeyValueStore): Promise<Grant | null> {
    const stored = await secrets.getItem(KEY);
    return stored === null ? null : (JSON.parse(stored) as Grant);
}

/** As one item, so that the two tokens can never be out of step. */
export async function saveGrant(
    secrets: KeyValueStore,
    { clientId, clientSecret }: Credentials,
    reply: TokenReply,
): Promise<Grant> {
    const grant = {
        clientId,
        clientSecret,
        accessToken: reply.access_token,
        refreshToken: reply.refresh_token,
        expiresAt: reply.expires_at,
    };
    await secrets.setItem(KEY, JSON.stringify(grant));
    return grant;
}

export function forgetGrant(secrets: KeyValueStore): Promise<void> {
    return secrets.removeItem(KEY);
}
