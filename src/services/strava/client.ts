/** Reads a swimmer's activities from Strava, keeping the access token fresh. */
import { sortBy } from 'es-toolkit/array';
import type { KeyValueStore } from '../dependencies';
import { isFailure, StravaFailure } from './failures';
import { type Grant, loadGrant, saveGrant } from './grant';
import { API_BASE, type Line, parsed, requestTokens, send } from './http';
import {
    ActivitiesReply,
    idOf,
    LapsReply,
    RefreshReply,
    type StravaLap,
    type StravaSwim,
    SwimActivity,
} from './replies';

export interface StravaClient {
    /** The swims that started after an instant, or all of them for null, oldest first. */
    listSwims(since: number | null): Promise<{ swims: StravaSwim[]; malformed: number }>;
    laps(id: string): Promise<StravaLap[]>;
}

const ACTIVITIES_A_PAGE = 200;
const EXPIRY_MARGIN_SEC = 60;

/** `signal` stops a read, but never a refresh, whose new token would be lost. */
export function createStravaClient(line: Line, secrets: KeyValueStore, signal?: AbortSignal): StravaClient {
    let refreshing: Promise<Grant> | null = null;

    async function currentGrant(): Promise<Grant> {
        const grant = await loadGrant(secrets);
        if (!grant) throw new StravaFailure('disconnected');
        return grant;
    }

    async function refresh(stale: Grant): Promise<Grant> {
        const grant = await currentGrant();
        if (grant.accessToken !== stale.accessToken) return grant;
        const form = { grant_type: 'refresh_token', refresh_token: grant.refreshToken };
        const reply = await requestTokens(line, grant, form, 'disconnected');
        // Secrets that were deleted meanwhile must not be written back.
        await currentGrant();
        // The old refresh token is already dead, so the new one is stored before anything else can fail.
        return saveGrant(secrets, grant, parsed(RefreshReply, reply));
    }

    /** A second refresh with the same token would be rejected, so callers share the one under way. */
    function refreshed(stale: Grant): Promise<Grant> {
        return (refreshing ??= refresh(stale).finally(() => (refreshing = null)));
    }

    async function get(path: string, params?: object): Promise<unknown> {
        const getWith = ({ accessToken }: Grant) =>
            send(line, {
                url: API_BASE + path,
                params,
                signal,
                headers: { Authorization: `Bearer ${accessToken}` },
            });
        const grant = await currentGrant();
        if (grant.expiresAt - EXPIRY_MARGIN_SEC < line.now() / 1000) return getWith(await refreshed(grant));
        try {
            return await getWith(grant);
        } catch (error) {
            if (!isFailure(error, 'rejected')) throw error;
            return getWith(await refreshed(grant));
        }
    }

    return {
        async listSwims(since) {
            const after = since === null ? undefined : Math.floor(since / 1000);
            // An upload while paging shifts the pages, so that an activity can come twice.
            const swims = new Map<string, StravaSwim>();
            let malformed = 0;
            // A short page need not be the last one.
            for (let page = 1; ; page++) {
                const reply = await get('/athlete/activities', { after, page, per_page: ACTIVITIES_A_PAGE });
                const activities = parsed(ActivitiesReply, reply);
                if (activities.length === 0) break;
                for (const activity of activities.filter(
                    ({ sport_type, type }) => (sport_type ?? type) === 'Swim',
                )) {
                    const swim = SwimActivity.safeParse(activity).data;
                    if (swim) swims.set(idOf(swim), swim);
                    else malformed++;
                }
            }
            return { swims: sortBy([...swims.values()], [(swim) => Date.parse(swim.start_date)]), malformed };
        },

        async laps(id) {
            try {
                return parsed(LapsReply, await get(`/activities/${encodeURIComponent(id)}/laps`));
            } catch (error) {
                if (isFailure(error, 'not-found')) return [];
                throw error;
            }
        },
    };
}
