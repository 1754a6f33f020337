/** Connecting to Strava, and disconnecting from it. */
import type { Database } from '../database/database';
import { saveStravaLink } from '../database/stravaLink';
import type { StravaDependencies } from '../dependencies';
import { StravaFailure } from './failures';
import { type Credentials, forgetGrant, forgetTokens, loadCredentials, loadGrant, saveGrant } from './grant';
import { parsed, postForm, requestTokens } from './http';
import { ExchangeReply, idOf } from './replies';

/** The narrower `activity:read` would silently leave out private swims. */
const SCOPE = 'activity:read_all';

export type Connector = StravaDependencies & { database: Database; now(): number };

/** With no credentials given, it uses those that were kept. */
export async function connect(connector: Connector, given?: Credentials): Promise<void> {
    const credentials = given ?? (await loadCredentials(connector.secrets));
    if (!credentials) throw new StravaFailure('wrong-credentials');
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

/** For when Strava has ended the access. The client ID and secret stay, to connect again with. */
export async function loseConnection({ secrets, database }: Connector): Promise<void> {
    await forgetTokens(secrets);
    await database.write((sql) => saveStravaLink(sql, null));
}

/** Keeps the workouts. Gives false when Strava couldn't be told. */
export function disconnect(connector: Connector): Promise<boolean> {
    return revokeAccess(connector).finally(() =>
        connector.database.write((sql) => saveStravaLink(sql, null)),
    );
}

/** Every secret leaves the phone, even when Strava can't be told. Gives false if access may still stand there. */
export async function revokeAccess(connector: Omit<Connector, 'database'>): Promise<boolean> {
    const grant = await loadGrant(connector.secrets).finally(() => forgetGrant(connector.secrets));
    if (!grant) return true;
    try {
        const auth = { username: grant.clientId, password: grant.clientSecret };
        await postForm(connector, '/oauth/revoke', { token: grant.refreshToken }, auth);
        return true;
    } catch (error) {
        if (error instanceof StravaFailure) return false;
        throw error;
    }
}
