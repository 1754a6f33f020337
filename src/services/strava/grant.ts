/** The swimmer's API application and tokens. They are kept in secure storage, and nowhere else. */
import * as z from 'zod/mini';
import type { KeyValueStore } from '../dependencies';
import type { TokenReply } from './replies';

const KEY = 'strava-grant';

const credentialsSchema = z.object({ clientId: z.string(), clientSecret: z.string() });
export type Credentials = z.infer<typeof credentialsSchema>;

const grantSchema = z.extend(credentialsSchema, {
    accessToken: z.string(),
    refreshToken: z.string(),
    /** Epoch seconds. */
    expiresAt: z.number(),
});
export type Grant = z.infer<typeof grantSchema>;

async function load<T>(secrets: KeyValueStore, schema: z.ZodMiniType<T>): Promise<T | null> {
    return schema.safeParse(JSON.parse((await secrets.getItem(KEY)) ?? 'null')).data ?? null;
}

export const loadGrant = (secrets: KeyValueStore) => load(secrets, grantSchema);
export const loadCredentials = (secrets: KeyValueStore) => load(secrets, credentialsSchema);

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

/** Keeps the client ID and secret, which still work. */
export async function forgetTokens(secrets: KeyValueStore): Promise<void> {
    const credentials = await loadCredentials(secrets);
    if (credentials) await secrets.setItem(KEY, JSON.stringify(credentials));
}

export function forgetGrant(secrets: KeyValueStore): Promise<void> {
    return secrets.removeItem(KEY);
}
