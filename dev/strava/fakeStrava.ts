/** A stand-in for Strava's API. Development reaches it in the app, and tests over a loopback server. */
import type { FakeActivity } from './cannedActivities';
import { TEST_SECRET } from './testLogins';

export const TEST_CODE = 'test-code';

export interface FakeRequest {
    path: string;
    /** From the address or from a posted form. */
    params: URLSearchParams;
    authorization: string | undefined;
}

export interface FakeReply {
    status: number;
    data: unknown;
    headers?: Record<string, string>;
}

export function errorReply(
    status: number,
    message: string,
    resource: string,
    field: string,
    code: string,
): FakeReply {
    return { status, data: { message, errors: [{ resource, field, code }] } };
}

const ok = (data: unknown): FakeReply => ({ status: 200, data });

const TOKEN_LIFE_SEC = 6 * 60 * 60;

export class FakeStrava {
    /** Reads that it will still answer before a 429. */
    readsLeft = Infinity;
    acceptsAccessToken = true;
    acceptsRefreshToken = true;
    /** Each refresh replaces both tokens. Null takes up whichever is shown first, as after the app restarts. */
    private generation: number | null = null;

    constructor(
        public activities: FakeActivity[],
        private readonly now: () => number,
    ) {}

    answer({ path, params, authorization }: FakeRequest): FakeReply {
        if (path === '/oauth/token') return this.grant(params);
        if (path === '/oauth/revoke') {
            this.acceptsAccessToken = this.acceptsRefreshToken = false;
            return ok('');
        }
        if (!this.acceptsAccessToken || !this.isCurrent('Bearer access', authorization)) {
            return errorReply(401, 'Authorization Error', 'Athlete', 'access_token', 'invalid');
        }
        if (this.readsLeft-- <= 0) {
            const headers = { 'x-readratelimit-limit': '100,1000', 'x-readratelimit-usage': '101,350' };
            return {
                ...errorReply(429, 'Rate Limit Exceeded', 'Application', 'read rate limit', 'exceeded'),
                headers,
            };
        }
        if (path === '/api/v3/athlete/activities') return ok(this.list(params));
        const laps = this.activities.find(({ id_str }) => path === `/api/v3/activities/${id_str}/laps`)?.laps;
        return laps?.length ? ok(laps) : errorReply(404, 'Record Not Found', 'Activity', 'id', 'invalid');
    }

    private isCurrent(kind: string, token: string | null | undefined): boolean {
        this.generation ??= Number(token?.split('-')[1]);
        return token === `${kind}-${this.generation}`;
    }

    private grant(form: URLSearchParams): FakeReply {
        const isExchange = form.get('grant_type') === 'authorization_code';
        if (form.get('client_secret') !== TEST_SECRET)
            return errorReply(401, 'Authorization Error', 'Application', '', 'invalid');
        if (isExchange && form.get('code') !== TEST_CODE)
            return errorReply(400, 'Bad Request', 'AuthorizationCode', 'code', 'invalid');
        if (
            !isExchange &&
            !(this.acceptsRefreshToken && this.isCurrent('refresh', form.get('refresh_token')))
        ) {
            return errorReply(400, 'Bad Request', 'RefreshToken', 'refresh_token', 'invalid');
        }
        this.generation = (this.generation ?? 0) + 1;
        this.acceptsAccessToken = this.acceptsRefreshToken = true;
        return ok({
            token_type: 'Bearer',
            access_token: `access-${this.generation}`,
            refresh_token: `refresh-${this.generation}`,
            expires_at: Math.floor(this.now() / 1000) + TOKEN_LIFE_SEC,
            expires_in: TOKEN_LIFE_SEC,
            ...(isExchange && { athlete: { id: 42 } }),
        });
    }

    private list(query: URLSearchParams): object[] {
        const size = Number(query.get('per_page') ?? 30);
        const first = (Number(query.get('page') ?? 1) - 1) * size;
        return this.activities
            .filter(({ start_date }) => Date.parse(start_date) / 1000 > Number(query.get('after')))
            .sort((a, b) => b.start_date.localeCompare(a.start_date))
            .slice(first, first + size)
            .map((activity) => ({ ...activity, laps: undefined }));
    }
}
