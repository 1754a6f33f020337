/** Sends one request to Strava, and turns whatever goes wrong into a failure with its own message. */
import {
    type AxiosInstance,
    type AxiosRequestConfig,
    type AxiosResponse,
    create,
    type CreateAxiosDefaults,
    isAxiosError,
} from 'axios';
import type { ZodMiniType } from 'zod/mini';
import { Cancelled } from '../../models/errors';
import { DAY_MS } from '../../utils/days';
import { type FailureKind, isFailure, StravaFailure } from './failures';
import type { Credentials } from './grant';
import { ErrorReply } from './replies';

export const STRAVA_SITE = 'https://www.strava.com';

/** Strava plans to move this to its own host by June 2027. See docs/strava.md. */
export const API_BASE = '/api/v3';

const TIMEOUT_MS = 20_000;
const QUARTER_HOUR_MS = 15 * 60 * 1000;

export function createStravaHttp(settings?: CreateAxiosDefaults): AxiosInstance {
    return create({
        baseURL: STRAVA_SITE,
        timeout: TIMEOUT_MS,
        validateStatus: null,
        // A phone would otherwise keep replies, with every activity's start position, in its disk cache.
        headers: { 'Cache-Control': 'no-store' },
        ...settings,
    });
}

export interface Line {
    http: AxiosInstance;
    now(): number;
}

/** Limits start again on the quarter hour, or at midnight UTC once the day's allowance is spent. */
function resumeAt({ headers }: AxiosResponse, now: number): number {
    const daily = (name: string) => Number(String(headers[name]).split(',')[1]);
    const isDaySpent = ['x-ratelimit', 'x-readratelimit'].some(
        (kind) => daily(`${kind}-usage`) >= daily(`${kind}-limit`),
    );
    const windowMs = isDaySpent ? DAY_MS : QUARTER_HOUR_MS;
    return (Math.floor(now / windowMs) + 1) * windowMs;
}

function failureOf(response: AxiosResponse, now: number): StravaFailure {
    const { status } = response;
    const codes = ErrorReply.safeParse(response.data).data?.errors.map(({ code }) => code.toLowerCase());
    if (status === 429) return new StravaFailure('rate-limited', resumeAt(response, now));
    if (status >= 500) return new StravaFailure('server-error');
    if (status === 404) return new StravaFailure('not-found');
    if (status === 403 && codes?.includes('inactive')) return new StravaFailure('inactive');
    if (status === 401 && codes?.includes('missing')) return new StravaFailure('missing-scope');
    // A 400 without Strava's list of errors came from something in between, such as a hotel's sign-in page.
    return new StravaFailure(status === 401 || (status === 400 && codes) ? 'rejected' : 'bad-reply');
}

export function parsed<T>(shape: ZodMiniType<T>, data: unknown): T {
    const result = shape.safeParse(data);
    if (!result.success) throw new StravaFailure('bad-reply');
    return result.data;
}

export async function send({ http, now }: Line, request: AxiosRequestConfig): Promise<unknown> {
    const sentAt = now();
    const response = await http.request(request).catch((error: unknown) => {
        if (!isAxiosError(error)) throw error;
        if (error.code === 'ERR_CANCELED') throw new Cancelled();
        // Android reports a time-out as any other network error.
        const timedOut = error.code === 'ECONNABORTED' || now() - sentAt >= TIMEOUT_MS;
        throw new StravaFailure(timedOut ? 'timed-out' : 'offline');
    });
    if (response.status >= 300) throw failureOf(response, now());
    return response.data;
}

/** Trades a code or a refresh token for tokens. Strava turning it down means `rejection`. */
export async function requestTokens(
    line: Line,
    { clientId, clientSecret }: Credentials,
    grant: Record<string, string>,
    rejection: FailureKind,
): Promise<unknown> {
    try {
        return await postForm(line, '/oauth/token', {
            client_id: clientId,
            client_secret: clientSecret,
            ...grant,
        });
    } catch (error) {
        throw isFailure(error, 'rejected') ? new StravaFailure(rejection) : error;
    }
}

export function postForm(
    line: Line,
    url: string,
    form: Record<string, string>,
    auth?: AxiosRequestConfig['auth'],
): Promise<unknown> {
    const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
    return send(line, { method: 'POST', url, data: new URLSearchParams(form).toString(), headers, auth });
}
