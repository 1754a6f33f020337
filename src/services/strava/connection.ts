/** Connecting to Strava, and disconnecting from it. */
import type { Database } from '../database/database';
import { saveStravaLink } from '../database/stravaLink';
import type { StravaDependencies } from '../dependencies';
import { StravaFailure } from './failures';
import { type Credentials, forgetGrant, loadGrant, saveGrant } from './grant';
import { parsed, postForm, requestTokens } from './http';
import { ExchangeReply, idOf } from './replies';

/** The narrower `activity:read` would silently leave out private swims. */
const SCOPE = 'activity:read_all';

export type Connector = StravaDependencies & { database: Database; now(): number };

export async function connect(connector: Connector, credentials: Credentials): Promise<void> {
    const { sentState, reply } = await connector.authorize(credentials.clientId, SCOPE);
    if (!reply) throw new StravaFailure('denied');
    if (reply.state !== sentState) throw new StravaFailure('wrong-state');
    if (!reply.code) throw new StravaFailure('denied');
    if (!reply.scope?.split(/[, ]/).includes(SCOPE)) throw new StravaFailure('missing-scope');

    const form = { grant_type: 'authorization_code', code: reply.code };
    const exchanged = await requestTokens(connector, credentials, form, 'wrong-credentials');
    const { athlete, ...tokens } = parsed(ExchangeReply, exchanged);
    await saveGrant(connector.secrets, credentials, tokens);
    await connector.database.write((sql) =>
        saveStravaLink(sql, { athleteId: idOf(athlete), lastSyncAt: null }),
    );
}

/** Deletes the tokens and the secret, and keeps the workouts. */
export async function forgetConnection({ secrets, database }: Connector): Promise<void> {
    await forgetGrant(secrets);
    await database.write((sql) => saveStravaLink(sql, null));
}

/** The tokens leave the phone even when Strava can't be told. Gives whether it was. */
export async function disconnect(connector: Connector): Promise<boolean> {
    const grant = await loadGrant(connector.secrets).finally(() => forgetConnection(connector));
    if (!grant) return false;
    try {
        const auth = { username: grant.clientId, password: grant.clientSecret };
        await postForm(connector, '/oauth/revoke', { token: grant.refreshToken }, auth);
        return true;
    } catch (error) {
        if (error instanceof StravaFailure) return false;
        throw error;
    }
}
